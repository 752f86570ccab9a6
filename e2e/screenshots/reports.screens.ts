import { captureScreen } from '../support/captureScreen';
import { openDrawerScreen } from '../support/drawer';
import { rejectRequests } from '../support/entries';
import { test } from '../support/fixtures';
import { waitForSkeleton } from '../support/readFaults';
import {
  openComplaint,
  overrideReportList,
  REPORT_TEST_TIME,
  seedMatchingEmployer,
  seedMissingHours,
} from '../support/reports';
import { LONG_SITE_NAME } from '../support/sites';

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

test('a complaint preview that is not loaded', async ({ account, page, phone }) => {
  await seedMissingHours(account);
  await phone.signIn(account);
  await page.getByRole('tab', { name: 'Check' }).click();
  await rejectRequests(page, '**/hours-check*', { code: 'internal_error' });
  await page.getByRole('button', { name: 'Prepare complaint PDF' }).click();
  await page.getByRole('heading', { name: 'This didn’t load' }).waitFor();
  await captureScreen(phone, 'complaint/preview-error');

  await phone.setOffline(true);
  await page.getByText('Sending needs a connection').waitFor();
  await captureScreen(phone, 'complaint/preview-offline');

  await page.route('**/hours-check*', () => undefined);
  await phone.setOffline(false);
  await waitForSkeleton(page);
  await captureScreen(phone, 'complaint/preview-loading');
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
  await captureScreen(phone, 'reports/pdf', { variants: true, height: 1650 });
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
  await account.seedEntry(await account.seedSite(), { date: '2026-06-15' });
  await account.seedEntry(await account.seedSite({ name: LONG_SITE_NAME }), { date: '2026-06-15' });
  await phone.signIn(account);
  await openDrawerScreen(page, 'Reports and export');
  await page.getByRole('button', { name: 'Send the workbook' }).click();
  await page.getByText('Not sent.').waitFor();
  await captureScreen(phone, 'reports/blocked', { variants: true });
});
