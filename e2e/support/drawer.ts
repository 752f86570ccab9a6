import type { Page } from '@playwright/test';

import { getButton } from './locators';

export async function selectDrawerItem(page: Page, name: string): Promise<void> {
  await getButton(page, 'Open menu').click();
  await getButton(page, name).click();
}

/** For a screen whose heading is its drawer item's name. */
export async function openDrawerScreen(page: Page, name: string): Promise<void> {
  await selectDrawerItem(page, name);
  await page.getByRole('heading', { name, exact: true }).waitFor();
}
