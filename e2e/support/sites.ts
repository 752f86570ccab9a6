import type { Page } from '@playwright/test';

import { LIMITS } from '@/lib/domain/limits';

/** Has the maximum length of a name. */
export const LONG_SITE_NAME = 'Agrandissement du centre hospitalier régional, pavillon est, '
  .repeat(4)
  .slice(0, LIMITS.nameLength)
  .trim();

/** Fills the required fields of the open site editor. */
export async function fillSite(page: Page, name: string, employer: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Site name' }).fill(name);
  await page.getByRole('textbox', { name: 'Employer' }).fill(employer);
  await page.getByRole('radio', { name: 'Commercial' }).click();
}

export async function openSite(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'Sites' }).click();
  await page.getByRole('button', { name }).click();
  await page.getByRole('textbox', { name: 'Site name' }).waitFor();
}
