import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { completeProfile, enterCode, requestCode, signInWithCode } from './support/signIn';
import { createEmailAddress } from './support/TestServer';

test('acceptance check 1: a new account starts at 0 h and 0 km with no site', async ({
  page,
  server,
}) => {
  await signInWithCode(page, server, createEmailAddress());
  await completeProfile(page);

  await expect(page.getByRole('group', { name: 'Regular, 0 h' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Travel, 0 km' })).toBeVisible();
  await page.getByRole('tab', { name: 'Sites' }).click();
  await expect(page.getByText('Add your first site')).toBeVisible();
});

test('a returning user goes to Home, with the email and code as pasted', async ({
  account,
  page,
  server,
}) => {
  await requestCode(page, ` ${account.email.toUpperCase()} `);
  const code = await server.waitForSignInCode(account.email);
  await enterCode(page, code.replace(/.../, '$& '));

  await expect(page.getByText('Not punched in')).toBeVisible();
});

test('a wrong code is refused', async ({ account, page, server }) => {
  await requestCode(page, account.email);
  const code = await server.waitForSignInCode(account.email);
  const wrongCode = code === '000000' ? '111111' : '000000';
  await enterCode(page, wrongCode);

  await expect(page.getByText('That’s not the right code')).toBeVisible();
});

test('an unreachable server offers a retry', async ({ phone, page }) => {
  await phone.setOffline(true);
  await requestCode(page, createEmailAddress());
  await expect(page.getByText('Aplomb can’t be reached')).toBeVisible();
  await phone.setOffline(false);
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText('Check your email')).toBeVisible();
});

test('profile setup names what is missing', async ({ phone, page }) => {
  await phone.signIn({ email: createEmailAddress() });
  await page.getByRole('button', { name: 'Start my log' }).click();

  await expect(page.getByText('Choose your trade from the list.')).toBeVisible();
  await expect(page.getByText('Pick a search result')).toBeVisible();
  await expect(page.getByText('Choose at least one region.')).toBeVisible();
});

test('a revoked session asks for a new code, then syncs', async ({
  account,
  phone,
  page,
  server,
}) => {
  await phone.signIn(account);
  await account.request('DELETE', '/auth/other-sessions');
  await account.seedSite();
  await phone.launch();
  await page.getByRole('button', { name: 'Get a new code' }).click();
  await page.getByRole('button', { name: 'Send me a code' }).click();
  const code = await server.waitForSignInCode(account.email);
  await enterCode(page, code);
  await page.getByRole('tab', { name: 'Sites' }).click();

  await expect(page.getByRole('button', { name: /Tour Horizon/ })).toBeVisible();
});
