import { randomUUID } from 'node:crypto';

import { captureScreen } from '../support/captureScreen';
import {
  addExpense,
  addPhotos,
  changeRemoteEntry,
  getEntryRow,
  openWeek,
  saveEntry,
  setEntryTime,
} from '../support/entries';
import { test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { punchIn, punchOut } from '../support/punch';
import { failReads } from '../support/readFaults';
import { LONG_SITE_NAME } from '../support/sites';

const NOW = '2026-06-11T18:00';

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
  await captureScreen(phone, 'entry/viewer', { variants: true });
  await getButton(page, 'Close').click();
  await getButton(page, /^Break, /).click();
  await page.getByRole('radio', { name: 'Other' }).click();
  await captureScreen(phone, 'entry/break', { variants: true });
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
  await getButton(page, /^Site, /).click();
  await captureScreen(phone, 'entry/site-picker', { variants: true });
  await getButton(page, 'Close').click();
  await getButton(page, 'Copy to other days').click();
  await page.getByRole('checkbox', { name: 'Tuesday' }).click();
  await captureScreen(phone, 'entry/copy', { variants: true });
});

test('invalid and restored entries', async ({ account, phone, page }) => {
  await phone.setClock(NOW);
  await phone.signIn(account);
  await openWeek(page);
  await getButton(page, 'Add hours').click();
  await getButton(page, 'Site, Choose a site').click();
  await page.getByText('You have no sites yet').waitFor();
  await captureScreen(phone, 'entry/site-picker-empty');
  await getButton(page, 'Close').click();
  await getButton(page, 'Add an expense').click();
  await getButton(page, 'Done').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(phone, 'entry/expense-invalid');
  await getButton(page, 'Close').click();

  await account.seedEntry(await account.seedSite(), { date: '2026-06-11' });
  await phone.synchronize();
  await getButton(page, 'Site, Choose a site').click();
  await page.getByRole('radio', { name: 'Tour Horizon' }).click();
  await page.getByText('These hours overlap').waitFor();
  await captureScreen(phone, 'entry/overlap');

  await setEntryTime(phone, 'Start', '22:00');
  await setEntryTime(phone, 'End', '06:00');
  await addPhotos(phone);
  await phone.launch();
  await page.getByText('We kept the changes').waitFor();
  await captureScreen(phone, 'entry/restored');
});

test('archived, changed and deleted entries', async ({ account, phone, page }) => {
  const site = await account.seedSite({ name: LONG_SITE_NAME });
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
  await phone.setOffline(false);
  await page.getByText('This photo hasn’t arrived').waitFor();
  await captureScreen(phone, 'entry/viewer-missing');
});

const UNPINNED = { address: '', lat: undefined, lng: undefined, positionPrecision: undefined };

for (const [name, fields, text] of [
  ['unpinned', UNPINNED, 'Not on the map yet'],
  ['town', { positionPrecision: 'town' }, 'Pinned at the town centre'],
] as const) {
  test(`an entry whose site position is ${name}`, async ({ account, phone, page }) => {
    await account.seedEntry(await account.seedSite(fields), { date: '2026-06-09' });
    await phone.setClock(NOW);
    await phone.signIn(account);
    await openWeek(page);
    await getEntryRow(page, 'Tuesday, June 9').click();
    await page.getByText(text).waitFor();
    await captureScreen(phone, `entry/location-${name}`, { height: 1200 });
  });
}

test('an entry whose hours fail to load', async ({ account, phone, page }) => {
  await account.seedEntry(await account.seedSite(), { date: '2026-06-09' });
  await phone.setClock(NOW);
  await phone.signIn(account);
  await openWeek(page);
  await getEntryRow(page, 'Tuesday, June 9').click();
  await getButton(page, 'Start, 07:00').waitFor();
  await failReads(page, ['violation']);
  await setEntryTime(phone, 'End', '16:00');
  await page.getByText('couldn’t be added up').waitFor();
  await captureScreen(phone, 'entry/preview-error');
});
