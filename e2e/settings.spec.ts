import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { openDrawerScreen } from './support/drawer';
import { test } from './support/fixtures';
import { signInWithCode } from './support/signIn';

async function deleteAccount(page: Page) {
  await page.getByRole('button', { name: 'Delete my account and data' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();
}

test.beforeEach(async ({ account, phone, page }) => {
  await account.seedEntry(await account.seedSite(), { date: '2026-06-09' });
  await phone.setClock('2026-06-10T07:00');
  await phone.signIn(account);
  await openDrawerScreen(page, 'Settings');
});

test('acceptance check 12: deleting the account signs out, clears local data and restarts at profile setup', async ({
  account,
  phone,
  page,
  server,
}) => {
  await deleteAccount(page);

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(page.getByText('Sign in or sign up')).toBeVisible();
  expect(await phone.countStoredTables(account.userId)).toBe(0);
  await signInWithCode(page, server, account.email);
  await expect(page.getByRole('heading', { name: 'Welcome to Aplomb' })).toBeVisible();
});

test('deleting the account needs a connection', async ({ phone, page }) => {
  await phone.setOffline(true);
  await page.getByRole('button', { name: 'Delete my account and data' }).click();

  await expect(page.getByText('Deleting your account needs a connection')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});

test('the threshold and unit sync to a new phone', async ({
  account,
  phone,
  page,
  createPhone,
}) => {
  await page.getByRole('button', { name: 'Increase: Overtime after' }).click();
  await page.getByRole('radio', { name: 'Miles' }).click();
  await expect(page.getByRole('radio', { name: 'Miles' })).toBeChecked();
  await phone.synchronize();
  const newPhone = await createPhone();
  await newPhone.setClock('2026-06-10T07:00');
  await newPhone.signIn(account);

  await expect(newPhone.page.getByRole('group', { name: 'Travel, 18.6 mi' })).toBeVisible();
  await openDrawerScreen(newPhone.page, 'Settings');
  await expect(newPhone.page.getByText('8.5 h')).toBeVisible();
});

test('the chosen language is kept after a relaunch', async ({ phone, page }) => {
  await page.getByRole('radio', { name: 'Français' }).click();
  await page.getByRole('heading', { name: 'Réglages' }).waitFor();
  await phone.launch();

  await expect(page.getByRole('tab', { name: 'Accueil' })).toBeVisible();
});

test('the profile is saved with a phone number and rate as typed', async ({ account, page }) => {
  await page.getByRole('button', { name: /^Profile/ }).click();
  await page.getByRole('textbox', { name: /^Phone/ }).fill('(514) 555-0142');
  await page.getByRole('textbox', { name: /^Hourly rate/ }).fill('46,95');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(() => account.listRecords('profile'))
    .toMatchObject([{ phone: '+15145550142', hourlyRateCents: 4695 }]);
});

test('signing out warns about unsent changes', async ({ phone, page }) => {
  await phone.setOffline(true);
  await page.getByRole('radio', { name: 'Miles' }).click();
  await expect(page.getByRole('radio', { name: 'Miles' })).toBeChecked();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();

  await expect(page.getByText('1 change isn’t backed up yet')).toBeVisible();
});

test('signing out returns to sign-in', async ({ page }) => {
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('Sign in or sign up')).toBeVisible();
});

test('signing out other phones revokes their sessions', async ({ account, page }) => {
  await page.getByRole('button', { name: /^Sign out my other phones/ }).click();
  await page.getByRole('button', { name: 'Sign them out' }).click();
  await expect(page.getByText('Your other phones are signed out')).toBeVisible();

  await expect(account.listRecords('entry')).rejects.toThrow(/401/);
});

test('Download my data shares the archive', async ({ page }) => {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Download my data/ }).click();

  // A ZIP stores its members' names uncompressed.
  expect(await readFile(await (await download).path(), 'latin1')).toMatch(/^PK.*\.json/s);
});
