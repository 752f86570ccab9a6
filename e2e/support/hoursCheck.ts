import type { Page } from '@playwright/test';

import { shiftDate } from '@/lib/domain/dates';

import type { Account } from './Account';
import { getButton } from './locators';
import type { Phone } from './Phone';

type SeededSite = Awaited<ReturnType<Account['seedSite']>>;

const WORKDAYS_PER_WEEK = 5;

/** Seeds `dayCount` 8 h entries, Monday to Friday from the Monday `startDate`. */
export async function seedWorkdays(
  account: Account,
  site: SeededSite,
  startDate: string,
  dayCount: number,
) {
  for (let index = 0; index < dayCount; index++) {
    const weekendDayCount = 2 * Math.floor(index / WORKDAYS_PER_WEEK);
    await account.seedEntry(site, { date: shiftDate(startDate, index + weekendDayCount) });
  }
}

export async function openCheck(phone: Phone, account: Account, time: string) {
  await phone.setClock(time);
  await phone.signIn(account);
  await phone.page.getByRole('tab', { name: 'Check' }).click();
}

/** Types `hours` in the field of `employer` in the open sheet, and saves. */
export async function saveFigure(page: Page, employer: string, hours: string) {
  await page.getByRole('textbox', { name: employer }).fill(hours);
  await getButton(page, 'Save').click();
}

export function chooseImportFile(phone: Phone, content: string | Buffer, name = 'hours.csv') {
  const file = { name, mimeType: 'text/csv', buffer: Buffer.from(content) };
  return phone.chooseFiles(() => getButton(phone.page, /^Choose (a|another) file/).click(), file);
}

export async function listDeclaredHours(account: Account): Promise<string[]> {
  const records = await account.listRecords('declaredHours');
  return records
    .map((record) =>
      'period' in record ? `${record.period} ${record.employer} ${record.hours}` : '',
    )
    .sort();
}
