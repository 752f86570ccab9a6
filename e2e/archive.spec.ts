import { expect } from '@playwright/test';

import { openDrawerScreen } from './support/drawer';
import { test } from './support/fixtures';

test.beforeEach(async ({ account, phone, page }) => {
  const tower = await account.seedSite();
  const school = await account.seedSite({ name: 'École du Lac', employer: 'Toitures Méridien' });
  await account.seedEntry(tower, { date: '2024-05-06' });
  await account.seedEntry(tower, { date: '2025-03-03' });
  await account.seedEntry(school, { date: '2025-12-31', end: '16:00' });
  await account.seedEntry(tower, { date: '2026-01-05' });
  await phone.setClock('2026-06-10T07:00');
  await phone.signIn(account);
  await phone.setOffline(true);
  await openDrawerScreen(page, 'Archive');
});

test('past years are listed offline with their totals', async ({ page }) => {
  await expect(page.getByRole('button', { name: /^20\d\d/ })).toHaveText([
    /2025.*2 entries.*17\sh/,
    /2024.*1 entry.*8\sh/,
  ]);
});

test('search by employer ignores case and accents', async ({ page }) => {
  await page.getByRole('searchbox').fill('MERIDIEN');
  await page.getByRole('button', { name: /^2025 1 entry/ }).click();

  await expect(page.getByRole('button', { name: /École du Lac/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Tour Horizon|^2024/ })).toHaveCount(0);
});

test('an archived entry opens read-only', async ({ phone, page }) => {
  await phone.setOffline(false);
  await page.getByRole('button', { name: /^2024/ }).click();
  await page.getByRole('button', { name: /Tour Horizon/ }).click();

  await expect(page.getByRole('button', { name: /^Start/ })).toBeDisabled();
});
