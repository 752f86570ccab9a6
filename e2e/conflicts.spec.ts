import { expect } from '@playwright/test';

import {
  changeRemoteEntry,
  getEntryRow,
  openWeek,
  saveEntry,
  setEntryTime,
} from './support/entries';
import { test } from './support/fixtures';
import { getButton } from './support/locators';

const ENTRY_ID = '3f0c1a52-6d1e-4c57-9b0a-2a7e5d8c4f10';
const DATE = 'Tuesday, June 9';
const REMOTE_FIELDS = { end: '16:00', overtimeHours: 1 };

test.beforeEach(async ({ account, phone, page }) => {
  await account.seedEntry(await account.seedSite(), { id: ENTRY_ID, date: '2026-06-09' });
  await phone.setClock('2026-06-10T18:00');
  await phone.signIn(account);
  await openWeek(page);
  await getEntryRow(page, DATE).click();
  await getButton(page, 'End, 15:00').waitFor();
});

for (const { title, end } of [
  { title: 'This phone', end: '15:30' },
  { title: 'Backed-up version', end: '16:00' },
]) {
  test(`a conflict is resolved with "${title}"`, async ({ account, phone, page }) => {
    await phone.setOffline(true);
    await setEntryTime(phone, 'End', '15:30');
    await saveEntry(page);
    await changeRemoteEntry(account, ENTRY_ID, REMOTE_FIELDS);
    await phone.setOffline(false);
    await getButton(page, /2 versions$/).click();
    const version = page.getByRole('radio', { name: title });
    await expect(version.getByRole('group')).toHaveText([`${end}End`, /Hours/]);
    await version.click();
    await getButton(page, 'Keep this version').click();

    await expect(getEntryRow(page, DATE)).toHaveAccessibleName(new RegExp(`${end}.*Backed up$`));
    expect(await account.listRecords('entry')).toMatchObject([{ end }]);
  });
}

test('an entry deleted here and changed elsewhere can be kept', async ({
  account,
  phone,
  page,
}) => {
  await phone.setOffline(true);
  await getButton(page, 'Delete this entry').click();
  await getButton(page, 'Delete').click();
  await getButton(page, `Add hours on ${DATE}`).waitFor();
  await changeRemoteEntry(account, ENTRY_ID, REMOTE_FIELDS);
  await phone.setOffline(false);
  await getButton(page, /Deleted on this phone, 2 versions$/).click();
  await getButton(page, 'Keep this version').click();

  await expect(getEntryRow(page, DATE)).toHaveAccessibleName(/16:00.*Backed up$/);
});

test('a deletion made elsewhere can be accepted from the unsent list', async ({
  account,
  phone,
  page,
}) => {
  await phone.setOffline(true);
  await setEntryTime(phone, 'End', '15:30');
  await saveEntry(page);
  await changeRemoteEntry(account, ENTRY_ID, null);
  await phone.setOffline(false);
  await getButton(page, 'See what to fix').click();
  await getButton(page, /Choose the version to keep/).click();
  await page.getByRole('radio', { name: 'Backed-up version' }).click();
  await getButton(page, 'Delete the entry').click();
  await getButton(page, 'Check for changes').waitFor();
  await getButton(page, 'Back').click();

  await expect(getButton(page, `Add hours on ${DATE}`)).toBeVisible();
});

test('a change that arrives during an edit is offered with the unsaved version', async ({
  account,
  phone,
  page,
}) => {
  await page.getByRole('textbox', { name: 'Notes' }).fill('Crane delay');
  await changeRemoteEntry(account, ENTRY_ID, REMOTE_FIELDS);
  await phone.synchronize();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('radio', { name: 'Latest saved' })).toContainText('16:00');
  await getButton(page, 'Close').click();
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Crane delay');
  await getButton(page, 'Save').click();
  await getButton(page, 'Keep this version').click();

  await expect
    .poll(() => account.listRecords('entry'))
    .toMatchObject([{ end: '15:00', notes: 'Crane delay' }]);
});

test('an unchanged editor shows a change from another phone', async ({ account, phone, page }) => {
  await changeRemoteEntry(account, ENTRY_ID, REMOTE_FIELDS);
  await phone.synchronize();

  await expect(getButton(page, 'End, 16:00')).toBeVisible();
});
