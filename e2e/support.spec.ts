import { expect } from '@playwright/test';

import { openDrawerScreen } from './support/drawer';
import { test } from './support/fixtures';
import { answerTicket, fillTicket, openBackOfficeTicket } from './support/tickets';

test.beforeEach(async ({ account, page, phone }) => {
  await phone.signIn(account);
  await openDrawerScreen(page, 'Support');
  await page.getByRole('heading', { name: 'How can we help?' }).waitFor();
  await page.getByRole('button', { name: 'Write to support' }).click();
});

test('a ticket reaches the back office and its answer is readable offline', async ({
  account,
  context,
  page,
  phone,
  server,
}) => {
  const subject = `Missing photo ${account.userId}`;
  await fillTicket(page, subject, 'Monday has no photo.');
  await page.getByRole('switch', { name: 'Attach a diagnostic log' }).click();
  await page.getByRole('button', { name: 'Read the log' }).click();
  const log = await page.getByText('app version:').innerText();
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByRole('button', { name: subject })).toContainText('Sent');

  const agentPage = await context.newPage();
  await openBackOfficeTicket(agentPage, server, subject);
  await expect(agentPage.getByText('Monday has no photo.')).toBeVisible();
  await expect(agentPage.getByText('app version:')).toHaveText(log);
  await answerTicket(agentPage, 'It uploads when the phone is online.');

  await page.getByRole('button', { name: subject }).click();
  await expect(page.getByText('It uploads when the phone is online.')).toBeVisible();

  await phone.setOffline(true);
  await phone.launch();
  await openDrawerScreen(page, 'Support');
  await expect(page.getByRole('button', { name: subject })).toContainText('Answered');
  await page.getByRole('button', { name: subject }).click();
  await expect(page.getByText('It uploads when the phone is online.')).toBeVisible();
});

test('a draft survives a failed send and a relaunch', async ({ page, phone }) => {
  await phone.setOffline(true);
  await fillTicket(page, 'Wrong total', 'March shows 8 h too few.');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByText('Not sent. Your message is saved')).toBeVisible();

  await phone.setOffline(false);
  await phone.launch();
  await openDrawerScreen(page, 'Support');
  await page.getByRole('button', { name: 'Wrong total' }).click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue(
    'March shows 8 h too few.',
  );
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Your messages' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Wrong total' })).toHaveCount(1);
});

test('leaving the form keeps the draft until it is discarded', async ({ page }) => {
  await fillTicket(page, 'Wrong total', '');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Wrong total' }).click();
  await page.getByRole('button', { name: 'Discard draft' }).click();
  await page.getByRole('button', { name: 'Discard', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Write to support' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Wrong total' })).toBeHidden();
});

test('a blank subject and an overlong message are explained', async ({ page }) => {
  await fillTicket(page, '  ', 'a'.repeat(5001));
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  await expect(page.getByText('Fill this in.')).toBeVisible();
  await expect(page.getByText('This is too long.')).toBeVisible();
});
