import { expect } from '@playwright/test';

import { addPhotos, getEntryRow, openWeek, saveEntry, setEntryTime } from './support/entries';
import { test } from './support/fixtures';
import { getButton } from './support/locators';
import { fillSite } from './support/sites';

const NOW = '2026-06-10T18:00';

test.beforeEach(({ phone }) => phone.setClock(NOW));

test('acceptance check 11: 22:00 to 06:00 with no break records 8 h', async ({
  account,
  phone,
  page,
}) => {
  await account.seedSite();
  await phone.signIn(account);
  await openWeek(page);
  await getButton(page, 'Add hours on Monday, June 8').click();
  await setEntryTime(phone, 'Start', '22:00');
  await setEntryTime(phone, 'End', '06:00');
  await expect(page.getByText('Ends the next day, Tuesday, June 9.')).toBeVisible();
  await saveEntry(page);

  await expect(getEntryRow(page, 'Monday, June 8')).toHaveAccessibleName(/22:00 – 06:00.*, 8\sh/);
  await expect
    .poll(() => account.listRecords('entry'))
    .toMatchObject([{ date: '2026-06-08', regularHours: 8, overtimeHours: 0, km: 30 }]);
});

test('acceptance check 4: offline, last week’s entry is read-only with a notice', async ({
  account,
  phone,
  page,
}) => {
  await account.seedEntry(await account.seedSite(), { date: '2026-06-02', notes: 'Wall forms' });
  await phone.signIn(account);
  await phone.setOffline(true);
  await openWeek(page);
  await getButton(page, 'Previous week').click();
  await expect(getButton(page, 'Add hours')).toBeDisabled();
  await getEntryRow(page, 'Tuesday, June 2').click();

  await expect(getButton(page, 'Start, 07:00')).toBeDisabled();
  await expect(getButton(page, /^Site, /)).toBeDisabled();
  await expect(getButton(page, /^Date, /)).toBeDisabled();
  await expect(page.getByText('Wall forms')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(page.getByRole('status').filter({ hasText: 'Past weeks' })).toBeVisible();
  await expect(getButton(page, 'Save')).toBeHidden();
  await expect(getButton(page, 'Delete this entry')).toBeHidden();

  await phone.setOffline(false);
  await expect(getButton(page, 'Start, 07:00')).toBeEnabled();
});

test('an edit of last week is kept when the connection drops', async ({ account, phone, page }) => {
  await account.seedEntry(await account.seedSite(), { date: '2026-06-02' });
  await phone.signIn(account);
  await openWeek(page);
  await getButton(page, 'Previous week').click();
  await getEntryRow(page, 'Tuesday, June 2').click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Crane delay');
  await phone.setOffline(true);
  await getButton(page, 'Finish later').click();
  await phone.setOffline(false);
  await getButton(page, 'Finish this entry').click();
  await saveEntry(page);

  await expect.poll(() => account.listRecords('entry')).toMatchObject([{ notes: 'Crane delay' }]);
  await expect(getButton(page, 'Finish this entry')).toBeHidden();
});

test('the draft reopens after the app is killed, until it is discarded', async ({
  account,
  phone,
  page,
}) => {
  await account.seedSite();
  await phone.signIn(account);
  await openWeek(page);
  await getButton(page, 'Add hours').click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Level 4');
  await addPhotos(phone);
  await getButton(page, 'Add an expense').click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('18,5');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('dialog').getByRole('button', { name: 'Take a photo' }).click();
  await fileChooser;
  await phone.launch();

  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('18,5');
  await getButton(page, 'Done').click();
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Level 4');
  await expect(getButton(page, 'Photo 1')).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await openWeek(page);
  await expect(getButton(page, 'Add hours on Wednesday, June 10')).toBeVisible();
  await expect(getButton(page, 'Finish this entry')).toBeHidden();
});

test('a copy fills the chosen days and names the one that overlaps', async ({
  account,
  phone,
  page,
}) => {
  const site = await account.seedSite();
  await account.seedEntry(site, { date: '2026-06-08', end: '16:30', breakMin: 30, notes: 'Slab' });
  await account.seedEntry(site, { date: '2026-06-09' });
  await phone.signIn(account);
  await openWeek(page);
  await getEntryRow(page, 'Monday, June 8').click();
  await getButton(page, 'Copy to other days').click();
  await expect(page.getByText('Already logged: Tour Horizon, 07:00 – 15:00')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Wednesday' }).click();
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await getButton(page, 'Copy to 2 days').click();

  await expect(getEntryRow(page, 'Thursday, June 11')).toHaveAccessibleName(/9\sh, 1\sh OT/);
  await expect(page.getByText('35 h · 120 km')).toBeVisible();
});

test.describe('an entry shown in miles', () => {
  test.beforeEach(async ({ account, phone, page }) => {
    await account.seedEntry(await account.seedSite(), { date: '2026-06-09', km: 62.37 });
    await account.request('PATCH', '/profile', { distanceUnit: 'mi' });
    await phone.signIn(account);
    await openWeek(page);
    await getEntryRow(page, 'Tuesday, June 9').click();
  });

  test('manual overtime changes the split and nothing else', async ({ account, page }) => {
    await page.getByRole('switch', { name: 'Set overtime myself' }).click();
    await getButton(page, 'Increase: Overtime').click();
    await saveEntry(page);
    await expect
      .poll(() => account.listRecords('entry'))
      .toMatchObject([{ km: 62.37, regularHours: 7.75, overtimeHours: 0.25 }]);
  });

  test('a typed distance is validated and stored in km', async ({ account, page }) => {
    const distanceField = page.getByRole('textbox', { name: 'Distance driven (mi)' });
    await distanceField.fill('700');
    await expect(page.getByText('This number is too high.')).toBeVisible();
    await distanceField.fill('10');
    await saveEntry(page);
    await expect.poll(() => account.listRecords('entry')).toMatchObject([{ km: 16.09 }]);
  });
});

test('a site created from the editor is selected', async ({ account, phone, page }) => {
  await phone.signIn(account);
  await openWeek(page);
  await getButton(page, 'Add hours').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Choose the site where you worked.');
  await getButton(page, 'Site, Choose a site').click();
  await getButton(page, 'New site').click();
  await fillSite(page, 'Pont Nord', 'Structures Nordet');
  await getButton(page, 'Save').click();
  await getButton(page, 'Site, Pont Nord, Structures Nordet').waitFor();
  await saveEntry(page);

  await expect(getEntryRow(page, 'Wednesday, June 10')).toHaveAccessibleName(/Pont Nord/);
});

test('overlapping entries are flagged until one is deleted', async ({ account, phone, page }) => {
  const site = await account.seedSite();
  await account.seedEntry(site, { date: '2026-06-08' });
  await account.seedEntry(site, { date: '2026-06-08', start: '08:00' });
  await phone.signIn(account);
  await openWeek(page);
  await expect(getButton(page, /Overlap$/)).toHaveCount(2);
  await getButton(page, /08:00 – 15:00/).click();
  await expect(page.getByText('These hours overlap Tour Horizon, June 8')).toBeVisible();
  await getButton(page, 'Delete this entry').click();
  await getButton(page, 'Delete').click();

  await expect(getEntryRow(page, 'Monday, June 8')).toHaveCount(1);
  await expect(getEntryRow(page, 'Monday, June 8')).toHaveAccessibleName(/8\sh, Backed up$/);
});

test('Week opens a chosen date and returns to the current week', async ({
  account,
  phone,
  page,
}) => {
  await phone.signIn(account);
  await openWeek(page);
  await page.getByRole('button', { name: 'June 8 – 14' }).click();
  await getButton(page, 'Previous month').click();
  await page.getByRole('button', { name: 'Wednesday, May 13, 2026' }).click();
  await expect(page.getByRole('button', { name: 'May 11 – 17' })).toBeVisible();
  await getButton(page, 'Back to this week').click();

  await expect(page.getByRole('button', { name: 'June 8 – 14' })).toBeVisible();
});

test('Week advances at midnight on Sunday', async ({ account, phone, page }) => {
  await phone.signIn(account);
  await openWeek(page);
  await page.getByRole('button', { name: 'June 8 – 14' }).waitFor();

  await phone.setClock('2026-06-15T00:00');

  await expect(page.getByRole('button', { name: 'June 15 – 21' })).toBeVisible();
});

test('an entry’s GPS position opens its site', async ({ account, phone, page }) => {
  const site = await account.seedSite({ lat: 45.5, lng: -73.6 });
  await account.seedEntry(site, { date: '2026-06-09' });
  await phone.signIn(account);
  await openWeek(page);
  await getEntryRow(page, 'Tuesday, June 9').click();

  await page.getByRole('button', { name: 'GPS 45.50000, -73.60000' }).click();

  await expect(page.getByLabel('Site name')).toHaveValue(site.name);
});
