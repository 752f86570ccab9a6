import { shiftDate } from '@/lib/domain/dates';

import { captureScreen } from '../support/captureScreen';
import { openDrawerScreen } from '../support/drawer';
import { test } from '../support/fixtures';
import { LONG_SITE_NAME } from '../support/sites';

test('an empty year', async ({ account, page, phone }) => {
  await phone.signIn(account);
  await openDrawerScreen(page, 'My year');
  await page.getByText('Are you an apprentice?').waitFor();
  await captureScreen(phone, 'year/empty');

  await page.getByRole('button', { name: 'Are you an apprentice?' }).click();
  await page.getByRole('textbox', { name: 'Opening balance' }).fill('2400');
  await captureScreen(phone, 'year/apprentice-sheet', { variants: true });
});

test('a year whose total has the most digits', async ({ account, page, phone }) => {
  const site = await account.seedSite({ employer: LONG_SITE_NAME, oneWayKm: undefined });
  for (let index = 0; index < 65; index++) {
    await account.seedEntry(site, { date: shiftDate('2026-03-01', index), end: '22:45' });
  }
  await phone.setClock('2026-06-17T18:00');
  await phone.signIn(account);
  await openDrawerScreen(page, 'My year');
  await page.getByText('For your tax return').waitFor();
  await captureScreen(phone, 'year/long-values', { variants: true, height: 1800 });
});

test('a full year', async ({ page, phone, server }) => {
  await phone.signIn(await server.getDemoAccount());
  await openDrawerScreen(page, 'My year');
  await page.getByRole('button', { name: 'Previous year' }).click();
  await page.getByText('For your tax return').waitFor();
  await captureScreen(phone, 'year/filled', { variants: true, height: 2200 });

  await page.getByRole('button', { name: 'Show each month' }).click();
  await captureScreen(phone, 'year/months', { height: 1300 });
});
