import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { readWorkbook } from './support/attachments';
import { openDrawerScreen } from './support/drawer';
import { test } from './support/fixtures';
import { createExpense, overrideReportList, REPORT_TEST_TIME } from './support/reports';

test.beforeEach(({ phone }) => phone.setClock(REPORT_TEST_TIME));

test('acceptance check 7: the workbook has one row per entry in the range', async ({
  account,
  page,
  phone,
  server,
}) => {
  const towerSite = await account.seedSite({ name: 'Tour Horizon' });
  const schoolSite = await account.seedSite({ name: 'École du Parc', oneWayKm: 31.2 });
  const expenses = [createExpense('meal', 1850), createExpense('parking', 1200)];
  await account.seedEntry(towerSite, { date: '2026-04-30' });
  await account.seedEntry(towerSite, { date: '2026-05-01', end: '16:30', breakMin: 30, expenses });
  await account.seedEntry(schoolSite, { date: '2026-05-31', end: '12:15' });
  await account.seedEntry(towerSite, { date: '2026-06-01' });
  await phone.signIn(account);
  await openDrawerScreen(page, 'Reports and export');

  await page.getByRole('radio', { name: 'Last month' }).click();
  await expect(page.getByText('14.25 h logged')).toBeVisible();
  await page.getByRole('button', { name: 'Send the workbook' }).click();

  const workbook = await readWorkbook(await server.waitForAttachment(account.email, '.xlsx'));
  expect(workbook.Entries?.map((row) => row.slice(0, 6))).toEqual([
    ['Date', 'Site', 'Regular (h)', 'Overtime (h)', 'km', 'Expenses'],
    [new Date('2026-05-01'), 'Tour Horizon', 8, 1, 30, 30.5],
    [new Date('2026-05-31'), 'École du Parc', 5.25, 0, 62.4, 0],
  ]);
});

test('a PDF’s calendar range shows the whole periods that it covers', async ({
  account,
  page,
  phone,
}) => {
  await phone.signIn(account);
  await openDrawerScreen(page, 'Reports and export');
  await page.getByRole('button', { name: 'Dates covered' }).click();
  await page.getByRole('button', { name: 'Previous year' }).click();
  await page.getByRole('button', { name: 'January 15, 2025' }).click();
  await page.getByRole('button', { name: 'Next year' }).click();
  await page.getByRole('button', { name: 'January 20, 2026' }).click();
  await page.getByRole('button', { name: 'Use these dates' }).click();
  await expect(page.getByRole('button', { name: 'Jan 15, 2025 – Jan 20, 2026' })).toBeVisible();

  await page.getByRole('radio', { name: 'Complaint PDF' }).click();

  await expect(page.getByRole('button', { name: 'Dec 29, 2024 – Jan 31, 2026' })).toBeVisible();
});

test('an overlap blocks sending until it is fixed', async ({ account, page, phone, server }) => {
  await account.seedEntry(await account.seedSite(), { date: '2026-06-15' });
  await account.seedEntry(await account.seedSite({ name: 'École du Parc' }), {
    date: '2026-06-15',
  });
  await phone.signIn(account);
  await openDrawerScreen(page, 'Reports and export');
  await page.getByRole('button', { name: 'Send the workbook' }).click();
  await expect(page.getByRole('alert')).toContainText('Not sent. Fix what’s listed');
  expect(await account.request('GET', '/reports')).toEqual({ reports: [] });

  await page.getByRole('button', { name: 'June 15, 2026 École du Parc' }).click();
  await page.getByRole('button', { name: 'Delete this entry' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page.getByRole('button', { name: 'Send the workbook' }).click();

  const workbook = await readWorkbook(await server.waitForAttachment(account.email, '.xlsx'));
  expect(workbook.Entries).toHaveLength(2);
});

test('an empty range is rejected with its cause', async ({ account, page, phone }) => {
  await phone.signIn(account);
  await openDrawerScreen(page, 'Reports and export');

  await page.getByRole('button', { name: 'Send the workbook' }).click();

  await expect(page.getByRole('alert')).toContainText('There is nothing to report');
});

test.describe('with one entry', () => {
  test.beforeEach(async ({ account, page, phone }) => {
    await account.seedEntry(await account.seedSite(), { date: '2026-06-15' });
    await phone.signIn(account);
    await openDrawerScreen(page, 'Reports and export');
  });

  test('a sent report’s file can be shared', async ({ page }) => {
    await page.getByRole('button', { name: 'Send the workbook' }).click();
    const downloadEvent = page.waitForEvent('download');

    await page.getByRole('button', { name: 'Share the file' }).click();

    const download = await downloadEvent;
    expect(download.suggestedFilename()).toMatch(/2026-01-01-2026-06-30\.xlsx$/);
    const workbook = await readWorkbook(await readFile(await download.path()));
    expect(workbook.Entries?.[1]).toContain('Tour Horizon');
  });

  test('another recipient applies to one report only', async ({ account, page, server }) => {
    const recipient = `other-${account.email}`;
    await page.getByRole('textbox', { name: 'Send to' }).fill(recipient);

    await page.getByRole('button', { name: 'Send the workbook' }).click();

    await server.waitForAttachment(recipient, '.xlsx');
    await page.getByRole('button', { name: 'Done' }).click();
    await expect(page.getByRole('textbox', { name: 'Send to' })).toHaveValue(account.email);
  });

  test('a queued report is polled until it fails, with its cause', async ({ page }) => {
    await overrideReportList(page, { status: 'queued' });
    await page.getByRole('button', { name: 'Send the workbook' }).click();
    await expect(page.getByRole('heading', { name: 'On its way' })).toBeVisible();

    await overrideReportList(page, { status: 'failed', failureCode: 'recipient_rejected' });

    await expect(page.getByRole('dialog')).toContainText('The address was refused');
  });

  test('past reports are listed after an offline launch', async ({ page, phone }) => {
    await page.getByRole('button', { name: 'Send the workbook' }).click();
    await page.getByRole('heading', { name: 'Email sent' }).waitFor();
    await phone.setOffline(true);
    await phone.launch();

    await openDrawerScreen(page, 'Reports and export');

    await expect(page.getByRole('button', { name: /Excel workbook.*Sent/ })).toBeVisible();
  });

  test('sending offline fails with its cause', async ({ page, phone }) => {
    await page.getByText('No reports yet').waitFor();
    await phone.setOffline(true);

    await page.getByRole('button', { name: 'Send the workbook' }).click();

    await expect(page.getByText('You’re offline. Sending needs a connection.')).toBeVisible();
    await expect(page.getByRole('alert')).toContainText('Aplomb can’t be reached');
  });
});
