import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { punchIn, punchOut } from './support/punch';

test.beforeEach(async ({ account, phone }) => {
  await account.seedSite();
  await phone.setClock('2026-06-10T07:00');
  await phone.signIn(account);
});

test('acceptance check 2: 07:00 to 16:30 with a 30-minute break is 8 h and 1 h overtime', async ({
  account,
  phone,
  page,
}) => {
  await punchIn(page);
  await phone.setClock('2026-06-10T16:30');
  await punchOut(page);
  await page.getByRole('radio', { name: '30' }).click();
  await page.getByRole('button', { name: 'Save 9 h' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('group', { name: 'Regular, 8 h' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Overtime, 1 h' })).toBeVisible();
  await expect
    .poll(() => account.listRecords('entry'))
    .toMatchObject([{ regularHours: 8, overtimeHours: 1, breakMin: 30, entrySource: 'punch' }]);
});

test('the Break button records the break', async ({ phone, page }) => {
  await punchIn(page);
  await phone.setClock('2026-06-10T12:00');
  await page.getByRole('button', { name: 'Break' }).click();
  await expect(page.getByText('On break')).toBeVisible();
  await phone.setClock('2026-06-10T12:45');
  await page.getByRole('button', { name: 'Resume' }).click();
  await expect(page.getByText('On break')).toBeHidden();
  await phone.setClock('2026-06-10T15:00');
  await punchOut(page);

  await expect(page.getByRole('button', { name: 'Save 7.25 h' })).toBeVisible();
});

test('the punch starts at the first tap, not when the site is chosen', async ({ phone, page }) => {
  await page.getByRole('button', { name: 'Punch in' }).click();
  await phone.setClock('2026-06-10T07:03');
  await page.getByRole('radio', { name: /Tour Horizon/ }).click();

  await expect(page.getByRole('timer')).toHaveText('0:03:00');
});

test('an offline punch out survives the app being killed before Save', async ({ phone, page }) => {
  await phone.setOffline(true);
  await punchIn(page);
  await phone.setClock('2026-06-10T15:00');
  await punchOut(page);
  await phone.launch();

  await expect(page.getByText('Today: 8 h at Tour Horizon')).toBeVisible();
});

test('a punch with location denied is saved and shows a banner', async ({ phone, page }) => {
  await phone.setPermissions({ location: 'denied' });
  await punchIn(page);

  await expect(page.getByText('Your punch is saved without a position')).toBeVisible();
});

test('the position is added to the punch when it arrives', async ({ account, page }) => {
  await punchIn(page);

  await expect(page.getByText('On site')).toBeVisible();
  await expect.poll(() => account.listRecords('punch')).toMatchObject([{ siteDistanceMeters: 0 }]);
});

test('a punch open for over 16 h is corrected at the next launch', async ({
  account,
  phone,
  page,
}) => {
  await punchIn(page);
  await phone.setClock('2026-06-11T06:30');
  await phone.launch();
  await page.getByRole('button', { name: /^End/ }).click();
  await phone.pickTime('16:00');
  await page.getByRole('button', { name: 'Save 9 h' }).click();

  await expect
    .poll(() => account.listRecords('entry'))
    .toMatchObject([{ date: '2026-06-10', end: '16:00', entrySource: 'edited_punch' }]);
});

test('a punch of under a minute can be discarded', async ({ page }) => {
  await punchIn(page);
  await punchOut(page);
  await page.getByRole('button', { name: 'Discard this punch' }).click();
  await page.getByRole('button', { name: 'Discard', exact: true }).click();

  await expect(page.getByText('These hours aren’t counted yet')).toBeHidden();
  await expect(page.getByRole('group', { name: 'Regular, 0 h' })).toBeVisible();
});

test('a double tap on the site leaves one open punch', async ({ account, page }) => {
  await page.getByRole('button', { name: 'Punch in' }).click();
  await page.getByRole('radio', { name: /Tour Horizon/ }).dblclick();

  await expect(page.getByRole('timer')).toBeVisible();
  await expect.poll(() => account.listRecords('punch')).toMatchObject([{ status: 'open' }]);
});

test('the first punch at a town-level site offers to move its pin', async ({
  account,
  phone,
  page,
}) => {
  await account.seedSite({ name: 'École du Lac', positionPrecision: 'town' });
  await phone.synchronize();
  await phone.setPosition({ lat: 45.55, lng: -73.6 });
  await punchIn(page, 'École du Lac');
  await page.getByRole('button', { name: 'Pin it here' }).click();

  await expect
    .poll(() => account.listRecords('site'))
    .toContainEqual(expect.objectContaining({ lat: 45.55, positionPrecision: 'exact' }));
});

test('an open punch from another phone is shown beside this one', async ({
  account,
  phone,
  page,
  createPhone,
}) => {
  const secondPhone = await createPhone();
  await secondPhone.setClock('2026-06-10T07:00');
  await secondPhone.signIn(account);
  await phone.setOffline(true);
  await punchIn(page);
  await punchIn(secondPhone.page);
  await secondPhone.synchronize();
  await phone.setOffline(false);

  await expect(page.getByText('You’re punched in on two phones')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Punch out' })).toHaveCount(2);
});
