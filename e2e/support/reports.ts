import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { ExpenseCategory } from '@/lib/api/generated';

import type { Account } from './Account';
import { seedWorkdays } from './hoursCheck';

/** May 2026, the latest period whose report is due, runs from April 26 to May 30. */
export const REPORT_TEST_TIME = '2026-06-17T18:00';

export function createExpense(category: ExpenseCategory, amountCents: number) {
  return { id: randomUUID(), category, amountCents, note: '' };
}

/** 160 h logged on the weekdays from May 4 to 29, and 152 h declared. */
export async function seedMissingHours(account: Account) {
  const site = await account.seedSite({ name: 'Tour Horizon', employer: 'Construction Boréal' });
  await seedWorkdays(account, site, '2026-05-04', 20);
  await account.seedDeclaredHours({ period: '2026-05', employer: site.employer, hours: 152 });
  return site;
}

export async function seedMatchingEmployer(account: Account) {
  const site = await account.seedSite({ name: 'École du Parc', employer: 'Toitures Méridien' });
  await account.seedEntry(site, { date: '2026-05-09' });
  await account.seedDeclaredHours({ period: '2026-05', employer: site.employer, hours: 8 });
}

export async function openComplaint(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Check' }).click();
  await page.getByRole('button', { name: 'Prepare complaint PDF' }).click();
  await page.getByRole('heading', { name: 'What the PDF will say' }).waitFor();
}

/** Makes the server's list of reports show each one with `fields`. */
export async function overrideReportList(page: Page, fields: object): Promise<void> {
  await page.route('**/reports', async (route) => {
    if (route.request().method() !== 'GET') return route.fallback();
    const response = await route.fetch();
    const { reports } = await response.json();
    const json = { reports: reports.map((report: object) => ({ ...report, ...fields })) };
    await route.fulfill({ response, json });
  });
}
