import { expect, type Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { openDrawerScreen } from '../support/drawer';
import {
  changeRemoteEntry,
  getEntryRow,
  openWeek,
  saveEntry,
  setEntryTime,
} from '../support/entries';
import { test } from '../support/fixtures';
import { chooseImportFile } from '../support/hoursCheck';
import { getButton, getButtonContaining } from '../support/locators';
import type { Phone } from '../support/Phone';
import { failReads, holdReads, waitForSkeleton } from '../support/readFaults';
import { REPORT_TEST_TIME, seedMissingHours } from '../support/reports';

const EMPLOYER = 'Construction Boréal';

function waitForRetryButton(page: Page): Promise<void> {
  return getButton(page, 'Try again').first().waitFor();
}

/** Calls `injectFault` during the first sync, before any tab has read the database. */
async function signInWithFault(phone: Phone, email: string, injectFault: () => Promise<unknown>) {
  await phone.page.route('**/changes*', (route) => injectFault().then(() => route.continue()), {
    times: 1,
  });
  await phone.signIn({ email });
}

async function closeSheet(page: Page) {
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test.beforeEach(({ phone }) => phone.setClock(REPORT_TEST_TIME));

for (const { state, injectFault, waitForState } of [
  { state: 'loading', injectFault: holdReads, waitForState: waitForSkeleton },
  { state: 'error', injectFault: failReads, waitForState: waitForRetryButton },
]) {
  async function captureState(phone: Phone, name: string, height?: number) {
    await waitForState(phone.page);
    await captureScreen(phone, `sections/${name}-${state}`, { height });
  }

  test(`the entry editor’s sheets in their ${state} state`, async ({ account, page, phone }) => {
    await account.seedEntry(await account.seedSite(), { date: '2026-06-15' });
    await signInWithFault(phone, account.email, () => injectFault(page, ['isOdometerKm']));
    await openWeek(page);
    await getEntryRow(page, 'Monday, June 15').click();
    await getButton(page, /^Site, /).click();
    await captureState(phone, 'site-picker');
    await closeSheet(page);

    await injectFault(page);
    await getButton(page, 'Copy to other days').click();
    await captureState(phone, 'copy');
  });

  test(`the conflict sheet in its ${state} state`, async ({ account, page, phone }) => {
    const entry = await account.seedEntry(await account.seedSite(), { date: '2026-06-15' });
    await phone.signIn(account);
    await phone.setOffline(true);
    await openWeek(page);
    await getEntryRow(page, 'Monday, June 15').click();
    await setEntryTime(phone, 'End', '15:30');
    await saveEntry(page);
    await changeRemoteEntry(account, entry.id, { end: '16:00', overtimeHours: 1 });
    await phone.setOffline(false);
    await getButton(page, /2 versions$/).waitFor();
    await phone.launch();

    await getButton(page, 'See what to fix').waitFor();
    await injectFault(page, ['remote']);
    await getButton(page, 'See what to fix').click();
    await getButtonContaining(page, 'Choose the version to keep').click();
    await captureState(phone, 'conflict');
  });

  test(`the hours check’s sections in their ${state} state`, async ({ account, page, phone }) => {
    await seedMissingHours(account);
    await phone.signIn(account);
    await getButtonContaining(page, '8 h missing in May').waitFor();
    await injectFault(page, ['employerKey', 'regulator']);
    await page.getByRole('tab', { name: 'Check' }).click();
    await getButtonContaining(page, 'change dates').click();
    await captureState(phone, 'periods');
    await closeSheet(page);

    await getButtonContaining(page, EMPLOYER).click();
    await captureState(phone, 'employer-history', 1600);
    await getButton(page, 'Back').click();

    await getButton(page, 'Import declared hours').click();
    await chooseImportFile(phone, 'Period,Employer,Hours\n2026-05,9123-4567 Québec inc.,16');
    await getButtonContaining(page, 'Same employer as…').click();
    await captureState(phone, 'alias');
  });

  test(`past reports in their ${state} state`, async ({ account, page, phone }) => {
    await phone.signIn(account);
    await page.route('**/reports', (route) => state === 'error' && route.abort());
    await openDrawerScreen(page, 'Reports and export');
    await page.getByRole('heading', { name: 'Past reports' }).waitFor();
    await captureState(phone, 'report-history', 1350);
  });
}

test('optional sections in their error state', async ({ account, page, phone }) => {
  await seedMissingHours(account);
  await account.seedDeclaredHours({ period: '2026-04', employer: '9123-4567 Québec', hours: 8 });
  await phone.signIn(account);
  await getButtonContaining(page, '8 h missing in May').click();
  await getButtonContaining(page, EMPLOYER).waitFor();
  await getButton(page, 'Previous period').click();
  await getButton(page, 'Same employer as…').click();
  await page.getByRole('radio', { name: EMPLOYER }).click();
  await page.getByText('Now counted for').waitFor();
  await phone.launch();

  await getButtonContaining(page, '8 h missing in May').waitFor();
  await failReads(page, ['alias', 'progress', 'hours']);
  await getButtonContaining(page, '8 h missing in May').click();
  await getButtonContaining(page, EMPLOYER).click();
  await page.getByText('other names didn’t load').waitFor();
  await captureScreen(phone, 'sections/employer-aliases-error', { height: 2000 });
  await getButton(page, 'Back').click();

  await openDrawerScreen(page, 'My year');
  await page.getByText('apprenticeship hours didn’t load').waitFor();
  await captureScreen(phone, 'sections/apprenticeship-error');

  await openDrawerScreen(page, 'Reports and export');
  await page.getByRole('radio', { name: 'Complaint PDF' }).click();
  await page.getByText('Your employers didn’t load').waitFor();
  await captureScreen(phone, 'sections/report-employers-error', { height: 1250 });
});
