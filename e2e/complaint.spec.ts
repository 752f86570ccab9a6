import { expect } from '@playwright/test';

import { readPdfText } from './support/attachments';
import { test } from './support/fixtures';
import {
  openComplaint,
  REPORT_TEST_TIME,
  seedMatchingEmployer,
  seedMissingHours,
} from './support/reports';

test.beforeEach(({ phone }) => phone.setClock(REPORT_TEST_TIME));

test('acceptance check 6: the complaint PDF arrives with dates, sites, hours and the difference', async ({
  account,
  page,
  phone,
  server,
}) => {
  await seedMissingHours(account);
  await phone.signIn(account);
  await openComplaint(page);
  await expect(page.getByRole('group', { name: /^Missing from the reports, −8\sh/ })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Send to' })).toHaveValue(account.email);

  await page.getByRole('button', { name: 'Send the PDF' }).click();

  await expect(page.getByRole('heading', { name: 'Email sent' })).toBeVisible();
  const text = await readPdfText(await server.waitForAttachment(account.email, '.pdf'));
  expect(text).toContain('Test Worker');
  expect(text).toContain('April 26, 2026 to May 30, 2026');
  expect(text).toContain('Logged by the worker 160 h');
  expect(text).toContain('Declared by the employer 152 h');
  expect(text).toContain('−8 h missing from the employer’s report');
  expect(text).toContain('May 4, 2026');
  expect(text).toContain('May 29, 2026');
  expect(text.match(/Tour Horizon/g)).toHaveLength(20);

  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('heading', { name: 'Hours check' })).toBeVisible();
});

test('a PDF limited to one employer names no other', async ({ account, page, phone, server }) => {
  await seedMissingHours(account);
  await seedMatchingEmployer(account);
  await phone.signIn(account);
  await openComplaint(page);
  await expect(page.getByRole('group', { name: /^You logged, 168\sh/ })).toBeVisible();

  await page.getByRole('button', { name: 'Employer, All employers' }).click();
  await page.getByRole('radio', { name: 'Construction Boréal' }).click();
  await expect(page.getByRole('group', { name: /^You logged, 160\sh/ })).toBeVisible();
  await page.getByRole('button', { name: 'Send the PDF' }).click();

  const text = await readPdfText(await server.waitForAttachment(account.email, '.pdf'));
  expect(text).toContain('Construction Boréal');
  expect(text).not.toMatch(/Méridien|École du Parc/);
  await expect(page.getByRole('dialog')).toContainText('2026 · Construction Boréal');
});

test('the PDF is in the app’s language', async ({ account, page, phone, server }) => {
  await seedMissingHours(account);
  await phone.signIn(account);
  await openComplaint(page);
  await phone.setPreferences({ locale: 'fr' });

  await page.getByRole('button', { name: 'Envoyer le PDF' }).click();

  const text = await readPdfText(await server.waitForAttachment(account.email, '.pdf'));
  expect(text).toContain('Du 26 avril 2026 au 30 mai 2026');
  expect(text).toContain('−8 h en moins au rapport de l’employeur');
});

test('the PDF follows the profile’s period basis', async ({ page, phone, server }) => {
  const account = await server.createAccount({ periodBasis: 'calendar' });
  await seedMissingHours(account);
  await phone.signIn(account);
  await openComplaint(page);

  await page.getByRole('button', { name: 'Send the PDF' }).click();

  const text = await readPdfText(await server.waitForAttachment(account.email, '.pdf'));
  expect(text).toContain('May 1, 2026 to May 31, 2026');
});

test('a missing name is asked for and printed', async ({ page, phone, server }) => {
  const account = await server.createAccount({ name: '' });
  await seedMissingHours(account);
  await phone.signIn(account);
  await openComplaint(page);
  await page.getByRole('button', { name: 'Send the PDF' }).click();
  await expect(page.getByText('Fill this in.')).toBeVisible();

  await page.getByRole('textbox', { name: 'Your full name' }).fill('Named Worker');
  await page.getByRole('button', { name: 'Send the PDF' }).click();

  const text = await readPdfText(await server.waitForAttachment(account.email, '.pdf'));
  expect(text).toContain('Named Worker');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('heading', { name: 'Hours check' })).toBeVisible();
});

test('the preview follows a change from another phone', async ({ account, page, phone }) => {
  const { employer } = await seedMissingHours(account);
  await phone.signIn(account);
  await openComplaint(page);

  await account.seedDeclaredHours({ period: '2026-05', employer, hours: 140 });
  await phone.synchronize();

  await expect(
    page.getByRole('group', { name: /^Missing from the reports, −20\sh/ }),
  ).toBeVisible();
});
