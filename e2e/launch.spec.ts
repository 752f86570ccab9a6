import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('a signed-in worker relaunches the app offline', async ({ account, phone, page }) => {
  await phone.signIn(account);
  await phone.setOffline(true);
  await phone.launch();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
