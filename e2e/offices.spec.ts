import { expect } from '@playwright/test';

import { openDrawerScreen } from './support/drawer';
import { test } from './support/fixtures';

const SHERBROOKE = { lat: 45.4, lng: -71.9 };

test.beforeEach(async ({ account, phone }) => {
  await phone.signIn(account);
  await phone.setPosition(SHERBROOKE);
});

test('acceptance check 10: with location denied, the office closest to home is shown', async ({
  phone,
  page,
}) => {
  await phone.setPermissions({ location: 'denied' });
  await openDrawerScreen(page, 'Nearest office');

  await expect(page.getByRole('heading', { name: 'Montréal office' })).toBeVisible();
  await expect(page.getByText('Distances are from your home address')).toBeVisible();
});

test('allowing location shows the office closest to the phone, offline too', async ({
  phone,
  page,
}) => {
  await phone.setOffline(true);
  await openDrawerScreen(page, 'Nearest office');
  await page.getByRole('button', { name: 'Allow location' }).click();

  await expect(page.getByRole('heading', { name: 'Estrie office' })).toBeVisible();
});

test('a blocked permission leads to the system settings', async ({ phone, page }) => {
  await phone.setPermissions({ location: 'blocked' });
  await openDrawerScreen(page, 'Nearest office');
  await page.getByRole('button', { name: 'Open phone settings' }).click();

  await expect.poll(async () => (await phone.getDevState()).openedUrls).toEqual(['app-settings:']);
});

test('Call dials the regulator', async ({ phone, page }) => {
  await openDrawerScreen(page, 'Nearest office');
  await page.getByRole('button', { name: /^Call/ }).click();

  await expect
    .poll(async () => (await phone.getDevState()).openedUrls)
    .toEqual(['tel:+18888428282']);
});
