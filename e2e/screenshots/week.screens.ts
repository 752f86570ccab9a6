import { randomUUID } from 'node:crypto';

import { captureScreen } from '../support/captureScreen';
import { getEntryRow, openWeek, saveEntry, setEntryTime } from '../support/entries';
import { test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { LONG_SITE_NAME } from '../support/sites';

const NOW = '2026-06-11T18:00';

test('week', async ({ account, phone, page }) => {
  await phone.setClock(NOW);
  await phone.signIn(account);
  await openWeek(page);
  await getButton(page, 'Add hours on Monday, June 8').waitFor();
  await captureScreen(phone, 'week/empty');

  const site = await account.seedSite();
  const longSite = await account.seedSite({ name: LONG_SITE_NAME });
  const expenses = [{ id: randomUUID(), category: 'meal' as const, amountCents: 3150, note: '' }];
  await account.seedEntry(site, { date: '2026-06-08', end: '16:30', breakMin: 30, expenses });
  await account.seedEntry(site, { date: '2026-06-09', end: '11:00' });
  await account.seedEntry(longSite, { date: '2026-06-09', start: '12:00', end: '16:00' });
  await account.seedEntry(site, { date: '2026-06-02', notes: 'Wall forms, level 4', expenses });
  await account.seedEntry(site, { date: '2026-06-03' });
  await account.seedEntry(site, { date: '2026-06-03', start: '08:00' });
  await phone.synchronize();
  await phone.setOffline(true);
  await getButton(page, 'Add hours on Wednesday, June 10').click();
  await setEntryTime(phone, 'End', '22:00');
  await saveEntry(page);
  await page.getByText('saved for').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'week/offline', { variants: true, height: 1000 });

  await getButton(page, 'Previous week').click();
  await getEntryRow(page, 'Tuesday, June 2').waitFor();
  await captureScreen(phone, 'week/read-only');
  await page.getByRole('button', { name: 'June 1 – 7' }).click();
  await captureScreen(phone, 'week/date', { variants: true });
  await getButton(page, 'Close').click();
  await getEntryRow(page, 'Tuesday, June 2').click();
  await getButton(page, 'Start, 07:00').waitFor();
  await captureScreen(phone, 'entry/read-only');
});
