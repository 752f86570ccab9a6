import type { Page } from '@playwright/test';

import type { TestServer } from './TestServer';

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
}

export function enterCode(page: Page, code: string): Promise<void> {
  return page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}

/** Signs in through the screens, with the code from the dev inbox. */
export async function signInWithCode(page: Page, server: TestServer, email: string): Promise<void> {
  await requestCode(page, email);
  await page.getByRole('heading', { name: 'Check your email' }).waitFor();
  await enterCode(page, await server.waitForSignInCode(email));
}

export async function completeProfile(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Trade/ }).click();
  await page.getByRole('searchbox').fill('carp');
  await page.getByRole('radio', { name: 'Carpenter-joiner' }).click();
  await page.getByRole('textbox', { name: 'Home address' }).fill('12 rue Victoria, Longueuil');
  await page.getByRole('button', { name: /^Longueuil/ }).click();
  await page.getByRole('button', { name: /^Regions/ }).click();
  await page.getByRole('checkbox', { name: 'Estrie' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Start my log' }).click();
}
