import { expect, type Page } from '@playwright/test';

import { openWeek, rejectRequests, saveEntry } from './support/entries';
import { test } from './support/fixtures';
import { listDeclaredHours, saveFigure } from './support/hoursCheck';
import { getButton, getButtonContaining } from './support/locators';
import { punchIn, punchOut } from './support/punch';
import { openSite } from './support/sites';

const EMPLOYER = 'Construction Boréal';

/** Waits for the drawer to show `statusText`, then stops rejecting requests. */
async function openUnsent(page: Page, statusText = '1 change needs you') {
  await getButton(page, 'Open menu').click();
  await getButtonContaining(page, statusText).click();
  await page.unrouteAll();
}

async function expectEmptyOutbox(page: Page) {
  await expect(getButton(page, 'Check for changes')).toBeVisible();
}

test.beforeEach(async ({ account, phone }) => {
  await account.seedEntry(await account.seedSite(), { date: '2026-05-05' });
  await phone.setClock('2026-06-20T07:00');
  await phone.signIn(account);
});

test('a rejected entry is fixed in its editor', async ({ account, page }) => {
  await rejectRequests(page, '**/entries/*', { code: 'invalid_request', field: 'notes' });
  await openWeek(page);
  await getButton(page, 'Add hours').click();
  await saveEntry(page);
  await expect(getButton(page, /^Saturday, June 20, .*Not accepted$/)).toBeVisible();
  await page.unrouteAll();

  await getButton(page, 'See what to fix').click();
  await getButton(page, /Hours · June 20.*Check “Notes”/).click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Crane delay');
  await getButton(page, 'Save').click();

  await expectEmptyOutbox(page);
  expect(await account.listRecords('entry')).toMatchObject([{}, { notes: 'Crane delay' }]);
});

test('a rejected site is fixed in its editor', async ({ account, page }) => {
  await rejectRequests(page, '**/sites/*', { code: 'invalid_request', field: 'notes' });
  await openSite(page, 'Tour Horizon');
  await getButton(page, 'Save').click();
  await openUnsent(page);

  await getButton(page, /Site · Tour Horizon.*Check “Notes”/).click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Gate 4');
  await getButton(page, 'Save').click();

  await expectEmptyOutbox(page);
  expect(await account.listRecords('site')).toMatchObject([{ notes: 'Gate 4' }]);
});

test('a rejected declaration is sent again by saving it unchanged', async ({ account, page }) => {
  await rejectRequests(page, '**/declared-hours/*', { code: 'invalid_request' });
  await page.getByRole('tab', { name: 'Check' }).click();
  await getButton(page, 'Enter declared hours').click();
  await saveFigure(page, EMPLOYER, '8');
  await openUnsent(page);

  await getButtonContaining(page, `Declared hours · May 2026 · ${EMPLOYER}`).click();
  await getButton(page, 'Change declared hours').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await expectEmptyOutbox(page);
  expect(await listDeclaredHours(account)).toEqual([`2026-05 ${EMPLOYER} 8`]);
});

test('a rejected phone number is fixed in the profile', async ({ account, page }) => {
  const phoneField = page.getByRole('textbox', { name: 'Phone' });
  await rejectRequests(page, '**/profile', { code: 'invalid_phone', field: 'phone' });
  await getButton(page, 'Open menu').click();
  await getButton(page, 'Settings').click();
  await getButton(page, /^Profile/).click();
  await phoneField.fill('514 555-0142');
  await getButton(page, 'Save').click();
  await openUnsent(page);

  await getButton(page, /Profile and settings.*Enter a Canadian number/).click();
  await phoneField.fill('514 555-0143');
  await getButton(page, 'Save').click();

  await expectEmptyOutbox(page);
  expect(await account.listRecords('profile')).toMatchObject([{ phone: '+15145550143' }]);
});

test('a pending punch opens Home while it is open, and its week once closed', async ({
  phone,
  page,
}) => {
  const punchRow = getButtonContaining(page, 'Punch · June 20');
  await phone.setOffline(true);
  await punchIn(page);
  await openUnsent(page, 'not sent yet');
  await punchRow.click();
  await expect(page.getByRole('timer')).toBeVisible();

  await phone.setClock('2026-06-20T15:00');
  await punchOut(page);
  await getButton(page, /^Save 8/).click();
  await openUnsent(page, 'not sent yet');
  await punchRow.click();
  await expect(getButton(page, /^Saturday, June 20, .*On phone$/)).toBeVisible();
});

test('a rejected punch, which has no editor, opens a support message', async ({ page }) => {
  await rejectRequests(page, '**/punches/*', { code: 'invalid_request', field: 'inAt' });
  await punchIn(page);
  await openUnsent(page);

  await getButton(page, /Punch · June 20.*write to Support/).click();

  await expect(page.getByRole('heading', { name: 'New message' })).toBeVisible();
});
