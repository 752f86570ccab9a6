import { captureScreen } from '../support/captureScreen';
import { openDrawerScreen } from '../support/drawer';
import { test } from '../support/fixtures';
import {
  openComplaint,
  overrideReportList,
  REPORT_TEST_TIME,
  seedMatchingEmployer,
  seedMissingHours,
} from '../support/reports';

test.beforeEach(({ phone }) => phone.setClock(REPORT_TEST_TIME));

test('sending a complaint', async ({ page, phone, server }) => {
  const account = await server.createAccount({ name: '' });
  await seedMissingHours(account);
  await seedMatchingEmployer(account);
  await phone.signIn(account);
  await openComplaint(page);
  await captureScreen(phone, 'complaint/form', { variants: true, height: 1200 });

  await page.getByRole('textbox', { name: 'Your full name' }).fill('Test Worker');
  await phone.setOffline(true);
  await page.getByRole('button', { name: 'Send the PDF' }).click();
  await page.getByText('won’t be sent twice').waitFor();
  await captureScreen(phone, 'complaint/offline');

  await phone.setOffline(false);
  await page.getByRole('button', { name: 'Send the PDF' }).click();
  await page.getByText('Email sent').waitFor();
  await captureScreen(phone, 'complaint/sent', { variants: true });
});

test('choosing a report', async ({ account, page, phone }) => {
  await seedMissingHours(account);
  await seedMatchingEmployer(account);
  await phone.signIn(account);
  await openDrawerScreen(page, 'Reports and export');
  await page.getByText('No reports yet').waitFor();
  await captureScreen(phone, 'reports/workbook', { variants: true, height: 1150 });

  await page.getByRole('radio', { name: 'Last month' }).click();
  await page.getByRole('button', { name: 'Dates covered' }).click();
  await page.getByRole('button', { name: 'May 6, 2026' }).click();
  await page.getByRole('button', { name: 'May 20, 2026' }).click();
  await captureScreen(phone, 'reports/calendar', { variants: true });

  await page.getByRole('button', { name: 'Use these dates' }).click();
  await page.getByRole('radio', { name: 'Complaint PDF' }).click();
  await page.getByText('You chose').waitFor();
  await captureScreen(phone, 'reports/pdf', { height: 1500 });
});

test('past reports', async ({ account, page, phone }) => {
  await seedMissingHours(account);
  await phone.signIn(account);
  await openDrawerScreen(page, 'Reports and export');
  await overrideReportList(page, { status: 'queued', hasFile: false });
  await page.getByRole('button', { name: 'Send the workbook' }).click();
  await page.getByText('On its way').waitFor();
  await captureScreen(phone, 'reports/queued');

  await overrideReportList(page, { status: 'failed', failureCode: 'recipient_rejected' });
  await page.getByText('The email wasn’t sent').waitFor();
  await captureScreen(phone, 'reports/failed');

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: /Excel workbook.*Failed/ }).waitFor();
  await captureScreen(phone, 'reports/history', { variants: true, height: 1300 });
});

test('a blocked report', async ({ account, page, phone }) => {
  const name = 'Agrandissement du centre hospitalier régional, '.repeat(5).slice(0, 200);
  await account.seedEntry(await account.seedSite(), { date: '2026-06-15' });
  await account.seedEntry(await account.seedSite({ name }), { date: '2026-06-15' });
  await phone.signIn(account);
  await openDrawerScreen(page, 'Reports and export');
  await page.getByRole('button', { name: 'Send the workbook' }).click();
  await page.getByText('Not sent.').waitFor();
  await captureScreen(phone, 'reports/blocked', { variants: true });
});
