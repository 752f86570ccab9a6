import { expect, type Page } from '@playwright/test';

import { getButton } from './locators';
import type { TestServer } from './TestServer';

export async function submitAdminToken(page: Page, token: string): Promise<void> {
  await page.getByLabel('Admin token').fill(token);
  await getButton(page, 'Sign in').click();
}

/** Opens `path` and signs in. */
export async function openBackOffice(page: Page, server: TestServer, path = '/admin') {
  await page.goto(server.url + path);
  await submitAdminToken(page, await server.getAdminToken());
  await expect(getButton(page, 'Sign out')).toBeVisible();
}
