import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { getButton } from './support/locators';
import { fillSite, openSite } from './support/sites';

test.beforeEach(async ({ account, phone }) => {
  const site = await account.seedSite();
  await account.seedEntry(site, { date: '2026-06-09' });
  await phone.setClock('2026-06-10T07:00');
  await phone.signIn(account);
});

test('a site pinned at the current position gets its km from home', async ({
  account,
  phone,
  page,
}) => {
  await phone.setPosition({ lat: 46.81228, lng: -71.21454 });
  await openSite(page, 'New site');
  await fillSite(page, 'Quai 22', 'Coffrages Boréal');
  await page.getByRole('button', { name: 'Use my position' }).click();
  await expect(page.getByText(/About 2\d\d(\.\d)?\skm from home/)).toBeVisible();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => account.listRecords('site'))
    .toContainEqual(expect.objectContaining({ name: 'Quai 22', oneWayKm: expect.any(Number) }));
});

test('a site is saved offline with location denied, from the punch flow', async ({
  phone,
  page,
}) => {
  await phone.setOffline(true);
  await phone.setPermissions({ location: 'denied' });
  await page.getByRole('button', { name: 'Punch in' }).click();
  await page.getByRole('button', { name: 'New site' }).click();
  await fillSite(page, 'Quai 22', 'Coffrages Boréal');
  await phone.setClock('2026-06-10T07:05');
  await page.getByRole('button', { name: 'Save and punch in' }).click();

  await expect(page.getByRole('timer')).toHaveText('0:05:00');
});

test('an odometer distance replaces the estimate', async ({ page }) => {
  await openSite(page, 'Tour Horizon');
  await page.getByRole('textbox', { name: /odometer/ }).fill('31,5');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('button', { name: /Tour Horizon/ })).toContainText('31.5 km');
});

for (const [answer, expectedEmployer] of [
  ['I’m fixing the name', 'Béton Nord'],
  ['A new employer from today', 'Construction Boréal'],
]) {
  test(`"${answer}" leaves yesterday’s entry with ${expectedEmployer}`, async ({
    account,
    phone,
    page,
  }) => {
    await openSite(page, 'Tour Horizon');
    await page.getByRole('textbox', { name: 'Employer' }).fill('Béton Nord');
    await getButton(page, 'Save').click();
    await page.getByRole('radio', { name: answer }).click();
    await expect(page.getByRole('button', { name: /Béton Nord/ })).toBeVisible();
    await phone.synchronize();

    expect(await account.listRecords('entry')).toMatchObject([{ employer: expectedEmployer }]);
  });
}

test('an archived site can be restored', async ({ page }) => {
  await openSite(page, 'Tour Horizon');
  await page.getByRole('button', { name: 'Archive this site' }).click();
  await page.getByRole('radio', { name: 'Archived' }).click();
  await openSite(page, 'Tour Horizon');
  await page.getByRole('button', { name: 'Restore this site' }).click();

  await expect(page.getByRole('button', { name: /Tour Horizon/ })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Archived' })).toBeHidden();
});

test('deleting a site keeps its hours', async ({ page }) => {
  await openSite(page, 'Tour Horizon');
  await page.getByRole('button', { name: 'Delete this site' }).click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Add your first site')).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page.getByText('Yesterday: 8 h at Tour Horizon')).toBeVisible();
});

test('search ignores case and accents', async ({ account, phone, page }) => {
  await account.seedSite({ name: 'École du Lac' });
  await phone.synchronize();
  await page.getByRole('tab', { name: 'Sites' }).click();
  await page.getByRole('searchbox').fill('ECOLE');

  await expect(page.getByRole('button', { name: /École du Lac/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Tour Horizon/ })).toBeHidden();
});

test('leaving with unsaved changes requires a confirmation', async ({ page }) => {
  await openSite(page, 'Tour Horizon');
  await page.getByRole('textbox', { name: 'Notes' }).fill('Gate 4');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Gate 4');
});
