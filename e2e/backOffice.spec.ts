import { expect, type Page } from '@playwright/test';

import type { JobOfferList, SupportTicketList } from '@/lib/api/generated';

import { listAxeViolations } from './support/accessibility';
import type { Account } from './support/Account';
import { openBackOffice, submitAdminToken } from './support/backOffice';
import { test as phoneTest } from './support/fixtures';
import { publishOffer, subscribeAndConfirm } from './support/offers';
import type { TestServer } from './support/TestServer';
import { answerTicket, closeTicket, openBackOfficeTicket, seedTicket } from './support/tickets';

// The back office is a plain browser page, with no phone.
const test = phoneTest.extend({
  page: async ({ context }, provide) => provide(await context.newPage()),
});

async function openNewTicket(page: Page, server: TestServer, account: Account) {
  const subject = `Missing photo ${account.userId}`;
  await seedTicket(account, subject, '<b>Monday</b> is empty.', 'upload: 503');
  await openBackOfficeTicket(page, server, subject);
}

async function getLatestTicket(account: Account) {
  return (await account.request<SupportTicketList>('GET', '/support/tickets')).tickets[0];
}

async function fillOfferForm(page: Page, trade: string) {
  await page.getByLabel('Trade').selectOption(trade);
  await page.getByLabel('Region').selectOption('grand_montreal');
  await page.getByLabel('Employer').fill('Structures Nordet');
  await page.getByLabel('Start date').fill('2030-03-18');
  await page.getByLabel('How to apply').fill('Call the site office before noon.');
}

test('a wrong token is refused', async ({ page, server }) => {
  await page.goto(`${server.url}/admin`);
  await submitAdminToken(page, 'wrong');
  await expect(page.getByRole('alert')).toHaveText('That token is not correct.');
});

test('signing out ends the session', async ({ page, server }) => {
  await openBackOffice(page, server);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('Admin token')).toBeVisible();
  await page.goto(`${server.url}/admin/offers`);
  await expect(page.getByLabel('Admin token')).toBeVisible();
});

test('a ticket shows its message as text, with its log', async ({ account, page, server }) => {
  await openNewTicket(page, server, account);
  await expect(page.getByText('<b>Monday</b> is empty.')).toBeVisible();
  await page.getByText('Diagnostic log').click();
  await expect(page.getByText('upload: 503')).toBeVisible();
});

test('an answer reaches the worker by email and in the API', async ({ account, page, server }) => {
  const body = 'It uploads when the phone is online.';
  await openNewTicket(page, server, account);
  await answerTicket(page, body);

  expect(await getLatestTicket(account)).toMatchObject({ status: 'answered', replies: [{ body }] });
  expect((await server.waitForEmail(account.email)).text).toContain(body);
});

test('a ticket is closed', async ({ account, page, server }) => {
  await openNewTicket(page, server, account);
  await closeTicket(page);
  expect(await getLatestTicket(account)).toMatchObject({ status: 'closed' });
});

test('a published offer is delivered and shown as sent', async ({ page, server }) => {
  const account = await server.createAccount({ trade: 'diver' });
  await subscribeAndConfirm(account, ['email']);
  await openBackOffice(page, server, '/admin/offers');
  await page.getByRole('link', { name: 'New offer' }).click();
  await fillOfferForm(page, 'diver');
  await page.getByRole('button', { name: 'Publish offer' }).click();

  await expect(page.getByRole('status')).toHaveText('Offer published.');
  const delivery = page.getByRole('listitem').filter({ hasText: account.email });
  await expect(async () => {
    await page.reload();
    expect(await delivery.innerText()).toContain('Email sent');
  }).toPass();
  const { offers } = await account.request<JobOfferList>('GET', '/offers');
  expect(offers).toMatchObject([{ employer: 'Structures Nordet', startDate: '2030-03-18' }]);
});

test('a refused offer keeps what was typed', async ({ page, server }) => {
  await openBackOffice(page, server, '/admin/offers/new');
  await fillOfferForm(page, 'surveyor');
  await page.getByLabel('Contact phone').fill('555');
  await page.getByRole('button', { name: 'Publish offer' }).click();

  await expect(page.getByLabel('Contact phone')).toHaveAccessibleDescription(/full phone number/);
  await expect(page.getByLabel('Trade')).toHaveValue('surveyor');
  await expect(page.getByLabel('Employer')).toHaveValue('Structures Nordet');
});

test('the link in an alert unsubscribes after a confirmation', async ({ page, server }) => {
  const account = await server.createAccount({ trade: 'welder', locale: 'fr' });
  await subscribeAndConfirm(account, ['email']);
  await publishOffer(server, { trade: 'welder' });
  const { text } = await server.waitForEmail(account.email);

  await page.goto(String(/http\S+\/unsubscribe\S+/.exec(text)));
  await page.getByRole('button', { name: 'Me désabonner' }).click();

  await expect(page.getByRole('heading')).toHaveText('Les alertes d’emploi sont désactivées');
  expect(await account.request('GET', '/subscription')).toMatchObject({ subscribed: false });
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`${colorScheme} pages are styled, labelled and legible`, async ({ page, server }) => {
    const errors: string[] = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await page.emulateMedia({ colorScheme });
    await openBackOffice(page, server);
    for (const path of ['tickets', 'offers', 'offers/new', 'jobs']) {
      await page.goto(`${server.url}/admin/${path}`);
      await expect(page.getByRole('banner')).toHaveCSS('background-image', /linear-gradient/);
      expect(await listAxeViolations(page)).toEqual([]);
    }
    expect(errors).toEqual([]);
  });
}
