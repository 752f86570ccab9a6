import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('a signed-in worker relaunches the app offline', async ({ account, phone, page }) => {
  await phone.signIn(account);
  await phone.setOffline(true);
  await phone.launch();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('the dev panel signs in as the demo account', async ({ page }) => {
  await page.goto(`${page.url()}&panel`);
  await page.getByRole('button', { name: 'Dev panel' }).click();
  await page.getByRole('button', { name: 'Sign in as demo' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
