import type { Page } from '@playwright/test';

export async function punchIn(page: Page, siteName = 'Tour Horizon'): Promise<void> {
  await page.getByRole('button', { name: 'Punch in' }).click();
  await page.getByRole('radio', { name: siteName }).click();
  await page.getByRole('timer').waitFor();
}

/** Returns when the sheet that follows the punch is open. */
export async function punchOut(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Punch out' }).click();
  await page.getByRole('dialog').waitFor();
}
