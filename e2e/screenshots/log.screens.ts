import { randomUUID } from 'node:crypto';

import { captureScreen } from '../support/captureScreen';
import {
  addExpense,
  addPhotos,
  changeRemoteEntry,
  getEntryRow,
  openWeek,
  refuseRequests,
  saveEntry,
  setEntryTime,
} from '../support/entries';
import { test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { punchIn, punchOut } from '../support/punch';

const NOW = '2026-06-11T18:00';
const LONG_NAME = 'Agrandissement du centre hospitalier régional, pavillon est, '.repeat(4);

test('week', async ({ account, phone, page }) => {
  await phone.setClock(NOW);
  await phone.signIn(account);
  await openWeek(page);
  await getButton(page, 'Add hours on Monday, June 8').waitFor();
  await captureScreen(phone, 'week/empty');

  const site = await account.seedSite();
  const longSite = await account.seedSite({ name: LONG_NAME.slice(0, 200).trim() });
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
  await captureScreen(phone, 'week/date');
  await getButton(page, 'Close').click();
  await getEntryRow(page, 'Tuesday, June 2').click();
  await getButton(page, 'Start, 07:00').waitFor();
  await captureScreen(phone, 'entry/read-only');
});

test('entry editor', async ({ account, phone, page }) => {
  await account.seedSite();
  await phone.setClock('2026-06-11T07:00');
  await phone.setPermissions({ location: 'granted' });
  await phone.signIn(account);
  await punchIn(page);
  await phone.setClock('2026-06-11T16:30');
  await punchOut(page);
  await page.getByRole('radio', { name: '30' }).click();
  await getButton(page, 'Add photos or expenses').click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Wall forms, level 4');
  await addPhotos(phone, 2);
  await addExpense(phone, '18.50');
  await captureScreen(phone, 'entry/filled', { variants: true, height: 1350 });

  await getButton(page, /^Meal/).click();
  await captureScreen(phone, 'entry/expense', { variants: true });
  await getButton(page, 'Close').click();
  await getButton(page, 'Photo 1').click();
  await page.getByRole('img', { name: 'Photo 1' }).waitFor();
  await captureScreen(phone, 'entry/viewer');
  await getButton(page, 'Close').click();
  await getButton(page, /^Break, /).click();
  await captureScreen(phone, 'entry/break');
  await getButton(page, 'Done').click();

  await phone.setOffline(true);
  await saveEntry(page);
  await openWeek(page);
  await getEntryRow(page, 'Thursday, June 11').click();
  await phone.setPermissions({ camera: 'blocked' });
  await page.getByRole('switch', { name: 'Set overtime myself' }).click();
  await page.getByRole('switch', { name: 'Set the distance myself' }).click();
  await captureScreen(phone, 'entry/manual-and-queued', { variants: true, height: 1500 });
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await getButton(page, 'Add hours on Monday, June 8').click();
  await getButton(page, 'Copy to other days').waitFor();
  await captureScreen(phone, 'entry/new');
  await getButton(page, 'Copy to other days').click();
  await page.getByRole('checkbox', { name: 'Tuesday' }).click();
  await captureScreen(phone, 'entry/copy', { variants: true });
});

test('conflicts and unsent changes', async ({ account, phone, page }) => {
  const site = await account.seedSite();
  const changedEntry = await account.seedEntry(site, { date: '2026-06-09' });
  const deletedEntry = await account.seedEntry(site, { date: '2026-06-08' });
  await phone.setClock(NOW);
  await phone.signIn(account);
  await openWeek(page);
  await getButton(page, 'Open menu').click();
  await captureScreen(phone, 'sync/drawer');
  await getButton(page, /Everything is backed up/).click();
  await getButton(page, 'Check for changes').waitFor();
  await captureScreen(phone, 'sync/empty');
  await getButton(page, 'Back').click();

  await phone.setOffline(true);
  await getEntryRow(page, 'Tuesday, June 9').click();
  await setEntryTime(phone, 'End', '15:30');
  await addPhotos(phone);
  await saveEntry(page);
  await getEntryRow(page, 'Monday, June 8').click();
  await getButton(page, 'Delete this entry').click();
  await getButton(page, 'Delete').click();
  const updatedAt = '2026-06-10T19:10:00-04:00';
  await changeRemoteEntry(account, changedEntry.id, { end: '16:00', overtimeHours: 1, updatedAt });
  await changeRemoteEntry(account, deletedEntry.id, { notes: 'Rain, sent home', updatedAt });
  await refuseRequests(page, '**/photos', { code: 'invalid_image' });
  await phone.setOffline(false);
  await getButton(page, /^Tuesday.*2 versions$/).click();
  await captureScreen(phone, 'sync/conflict', { variants: true });
  await getButton(page, 'Close').click();
  await getButton(page, /^Monday.*2 versions$/).click();
  await captureScreen(phone, 'sync/conflict-deleted');
  await getButton(page, 'Close').click();

  await refuseRequests(page, '**/entries/*', { code: 'invalid_request', field: 'km' });
  await getButton(page, 'Add hours on Wednesday, June 10').click();
  await saveEntry(page);
  await getButton(page, /Not accepted$/).waitFor();
  await page.getByText('saved for').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'week/needs-attention');
  await phone.setOffline(true);
  await getButton(page, 'Add hours on Thursday, June 11').click();
  await saveEntry(page);
  await getButton(page, 'Open menu').click();
  await getButton(page, /4 changes need you/).click();
  await page.getByText('saved for').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'sync/unsent', { variants: true, height: 1000 });
});

test('archived, changed and deleted entries', async ({ account, phone, page }) => {
  const site = await account.seedSite({ name: LONG_NAME.slice(0, 200).trim() });
  const expense = { id: randomUUID(), category: 'parking' as const, amountCents: 1200 };
  await account.seedEntry(site, {
    date: '2025-12-23',
    photoIds: [randomUUID()],
    expenses: [{ ...expense, note: 'Underground lot', photoId: randomUUID() }],
  });
  const entry = await account.seedEntry(site, { date: '2026-01-05' });
  await phone.setClock('2026-01-06T18:00');
  await phone.signIn(account);
  await openWeek(page);
  await getEntryRow(page, 'Monday, January 5').click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Crane delay');
  await changeRemoteEntry(account, entry.id, { km: 42, expenses: [{ ...expense, note: '' }] });
  await phone.synchronize();
  await getButton(page, 'Save').click();
  await page.getByRole('radio', { name: 'Latest saved' }).click();
  await captureScreen(phone, 'entry/changed');
  await getButton(page, 'Keep this version').click();
  await getButton(page, /^Parking/).waitFor();
  await changeRemoteEntry(account, entry.id, null);
  await phone.synchronize();
  await page.getByText('This entry is no longer there').waitFor();
  await captureScreen(phone, 'entry/deleted');
  await getButton(page, 'Back').click();

  await phone.setOffline(true);
  await getButton(page, 'Previous week').click();
  await getButton(page, 'Previous week').click();
  await getEntryRow(page, 'Tuesday, December 23').click();
  await getButton(page, 'Photo 1, not loaded').waitFor();
  await captureScreen(phone, 'entry/archived');
  await getButton(page, /^Parking/).click();
  await captureScreen(phone, 'entry/archived-expense');
  await page.getByRole('dialog').getByRole('button', { name: 'Photo 1' }).click();
  await page.getByText('It will load once you’re connected.').waitFor();
  await captureScreen(phone, 'entry/viewer-offline');
});
