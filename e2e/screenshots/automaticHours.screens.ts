import {
  arriveAt,
  enableAutomaticHours,
  leaveAt,
  openSetting,
  ROAD_POSITION,
} from '../support/automaticHours';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { failReads } from '../support/readFaults';

test.beforeEach(({ phone }) => phone.setClock('2026-06-07T18:00'));

test('automatic hours settings', async ({ account, phone, page }) => {
  await phone.setPermissions({ backgroundLocation: 'blocked' });
  await phone.setPosition(ROAD_POSITION);
  await phone.signIn(account);
  await openSetting(page, 'Automatic hours');
  await page.getByRole('radio', { name: 'Punch for me' }).waitFor();
  await captureScreen(phone, 'automaticHours/off');

  await page.getByRole('radio', { name: 'Punch for me' }).click();
  await page.getByRole('button', { name: 'Continue' }).waitFor();
  await captureScreen(phone, 'automaticHours/consent', { variants: true });

  await page.getByRole('button', { name: /^Continue/ }).click();
  await page.getByText('No sites yet').waitFor();
  await captureScreen(phone, 'automaticHours/denied-and-empty');

  await account.seedSite();
  await account.seedSite({ name: 'Duplex des Érables', lat: 45.571, lng: -73.692 });
  await account.seedSite({ name: 'École du Parc', positionPrecision: 'town' });
  await phone.setPermissions({ backgroundLocation: 'granted', notifications: 'blocked' });
  await account.request('PATCH', '/profile', { homePrecision: 'town' });
  await phone.synchronize();
  await page.getByRole('button', { name: 'Tour Horizon' }).waitFor();
  await captureScreen(phone, 'automaticHours/no-notifications-or-home', { height: 1000 });

  await phone.setPermissions({ notifications: 'granted' });
  await account.request('PATCH', '/profile', { homePrecision: 'exact' });
  await phone.synchronize();
  await page.getByRole('button', { name: 'Open phone settings' }).waitFor({ state: 'hidden' });
  await captureScreen(phone, 'automaticHours/on', { variants: true, height: 1200 });
});

test('automatic hours on Home', async ({ account, phone, page }) => {
  await account.seedSite();
  await phone.signIn(account);
  await enableAutomaticHours(phone, 'Punch for me');
  await arriveAt(phone, '2026-06-08T07:00');
  await page.getByText('You arrived at 07:00').waitFor();
  await captureScreen(phone, 'automaticHours/arrival');

  await leaveAt(phone, '2026-06-08T12:00');
  await arriveAt(phone, '2026-06-08T12:30');
  await leaveAt(phone, '2026-06-08T16:30');
  await phone.setClock('2026-06-08T16:50');
  await page.getByText('You left at 16:30').waitFor();
  await captureScreen(phone, 'automaticHours/departure');

  await arriveAt(phone, '2026-06-09T07:00');
  await leaveAt(phone, '2026-06-09T15:00');
  await arriveAt(phone, '2026-06-10T07:00');
  await leaveAt(phone, '2026-06-11T06:00');
  await page.getByText('Did you work on').waitFor();
  await captureScreen(phone, 'automaticHours/review', { variants: true, height: 1200 });

  await page.getByRole('button', { name: 'Add my hours' }).click();
  await page.getByRole('button', { name: 'Save 8 h' }).waitFor();
  await captureScreen(phone, 'automaticHours/question', { variants: true });

  const restoreReads = await failReads(page);
  await page.getByRole('radio', { name: /^30/ }).click();
  await page.getByText('couldn’t be added up').waitFor();
  await captureScreen(phone, 'automaticHours/question-error');

  await restoreReads();
  await page.getByRole('dialog').getByRole('button', { name: 'Try again' }).click();
  await page.getByRole('button', { name: 'Save 7.5 h' }).waitFor();
});

test('overlapping sites with a long name', async ({ account, phone, page }) => {
  await account.seedSite();
  await account.seedSite({
    name: 'Agrandissement du centre hospitalier, '.repeat(6).slice(0, 200),
  });
  await phone.signIn(account);
  await enableAutomaticHours(phone, 'Remind me');
  await arriveAt(phone, '2026-06-08T07:00');
  await page.getByRole('button', { name: 'Punch in at 07:00, Tour Horizon' }).waitFor();
  await captureScreen(phone, 'automaticHours/overlap-arrival', { variants: true, height: 1200 });

  await leaveAt(phone, '2026-06-08T15:00');
  await phone.setClock('2026-06-08T18:00');
  await page.getByText('Did you work on').waitFor();
  await captureScreen(phone, 'automaticHours/overlap-question');
});
