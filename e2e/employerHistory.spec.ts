import { expect } from '@playwright/test';

import { openWeek, saveEntry } from './support/entries';
import { test } from './support/fixtures';
import { getButton } from './support/locators';
import { openSite } from './support/sites';

test('an earlier day added after a new employer shows and keeps the former one', async ({
  account,
  phone,
  page,
}) => {
  await account.seedSite();
  await phone.setClock('2026-06-10T07:00');
  await phone.signIn(account);
  await openSite(page, 'Tour Horizon');
  await page.getByRole('textbox', { name: 'Employer' }).fill('Béton Nord');
  await getButton(page, 'Save').click();
  await page.getByRole('radio', { name: 'A new employer from today' }).click();
  await expect(getButton(page, /Béton Nord/)).toBeVisible();
  await phone.synchronize();

  await openWeek(page);
  await getButton(page, 'Add hours').click();
  await expect(getButton(page, 'Site, Tour Horizon, Béton Nord')).toBeVisible();
  await getButton(page, /^Date, /).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /June 9/ })
    .click();
  await expect(getButton(page, 'Site, Tour Horizon, Construction Boréal')).toBeVisible();
  await saveEntry(page);
  await phone.synchronize();

  expect(await account.listRecords('entry')).toMatchObject([
    { date: '2026-06-09', employer: 'Construction Boréal' },
  ]);
});
