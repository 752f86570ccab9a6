import { expect } from '@playwright/test';

import { openDrawerScreen } from './support/drawer';
import { test } from './support/fixtures';
import { createExpense, REPORT_TEST_TIME } from './support/reports';

test.beforeEach(({ phone }) => phone.setClock(REPORT_TEST_TIME));

test.describe('with two years of entries', () => {
  test.beforeEach(async ({ account, page, phone }) => {
    const site = await account.seedSite({ oneWayKm: 95 });
    const expenses = [createExpense('meal', 1850)];
    await account.seedEntry(site, { date: '2025-12-31', end: '12:00' });
    await account.seedEntry(site, { date: '2026-01-01', end: '16:00', expenses });
    await account.seedEntry(site, { date: '2026-03-02', expenses });
    await phone.signIn(account);
    await phone.setOffline(true);
    await openDrawerScreen(page, 'My year');
  });

  test('the year’s totals are shown offline', async ({ page }) => {
    await expect(page.getByRole('img', { name: /^January 9\sh, March 8\sh$/ })).toBeVisible();
    await expect(page.getByRole('group', { name: /^Distance driven, 380\skm/ })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Expenses, $37.00' })).toBeVisible();
    await expect(page.getByText('Over 90 km, up to 120 km').locator('..')).toContainText('2 days');
  });

  test('the stepper stops at the first year of the log', async ({ page }) => {
    await page.getByRole('button', { name: 'Previous year' }).click();

    await expect(page.getByRole('img', { name: /^December 5\sh$/ })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Previous year' })).toBeDisabled();
  });

  test('exporting opens Reports on the chosen year', async ({ page }) => {
    await page.getByRole('button', { name: 'Previous year' }).click();

    await page.getByRole('button', { name: 'Export 2025 to Excel' }).click();

    await expect(page.getByRole('button', { name: 'Jan 1 – Dec 31, 2025' })).toBeVisible();
  });
});

test('an apprentice’s progress is the balance plus later declarations', async ({
  account,
  page,
  phone,
}) => {
  await account.seedDeclaredHours({ period: '2026-04', employer: 'Boréal', hours: 160 });
  await account.seedDeclaredHours({ period: '2026-05', employer: 'Boréal', hours: 152 });
  await phone.signIn(account);
  await openDrawerScreen(page, 'My year');

  await page.getByRole('button', { name: 'Are you an apprentice?' }).click();
  await page.getByRole('textbox', { name: 'Opening balance' }).fill('2400,5');
  await page.getByRole('button', { name: 'Balance includes hours up to' }).click();
  await page.getByRole('radio', { name: 'April 2026' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Period 2 of 4')).toBeVisible();
  await expect(page.getByText('1,447.5 h to go before period 3')).toBeVisible();
  await expect
    .poll(() => account.listRecords('profile'))
    .toMatchObject([{ openingBalanceHours: 2400.5, openingBalancePeriod: '2026-04' }]);
});

test('turning the apprenticeship off keeps its balance', async ({ page, phone, server }) => {
  const profile = { apprenticePeriodCount: 4, openingBalanceHours: 900 };
  await phone.signIn(await server.createAccount(profile));
  await openDrawerScreen(page, 'My year');

  await page.getByRole('button', { name: 'Edit apprenticeship' }).click();
  await page.getByRole('button', { name: 'I’m not an apprentice' }).click();
  await page.getByRole('button', { name: 'Are you an apprentice?' }).click();

  await expect(page.getByRole('textbox', { name: 'Opening balance' })).toHaveValue('900');
});
