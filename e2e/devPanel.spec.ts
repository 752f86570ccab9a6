import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';
import { subscribeAndConfirm } from './support/offers';

async function openDevPanel(page: Page) {
  await page.goto(`${page.url()}&panel`);
  await page.getByRole('button', { name: 'Dev panel' }).click();
}

test('the dev panel signs in as the demo account', async ({ page }) => {
  await openDevPanel(page);
  await page.getByRole('button', { name: 'Sign in as demo' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test("the dev panel's offer is emitted by the fake PushChannel", async ({
  account,
  page,
  phone,
}) => {
  await phone.setClock('2025-12-01T07:00');
  await subscribeAndConfirm(account, ['push']);
  await phone.setPermissions({ notifications: 'granted' });
  await phone.signIn(account);
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await page.getByText('No offers yet').waitFor();
  await openDevPanel(page);
  await page.getByRole('button', { name: 'Publish an offer' }).click();

  await expect(page.getByText('Job offer: Electrician')).toBeVisible();
});
