import { expect } from '@playwright/test';

import type { Account } from './support/Account';
import {
  arriveAt,
  enableAutomaticHours,
  leaveAt,
  listShownNotificationIds,
  openSetting,
} from './support/automaticHours';
import { test } from './support/fixtures';
import type { Phone } from './support/Phone';

const HOME_POSITION = { lat: 45.56995, lng: -73.692 };

async function listSyncedEntries(phone: Phone, account: Account): Promise<string[]> {
  await phone.synchronize();
  const entries = await account.listRecords('entry');
  return entries
    .map(
      (entry) => `${entry.date} ${entry.start}-${entry.end} ${entry.breakMin} ${entry.entrySource}`,
    )
    .sort();
}

test.beforeEach(async ({ account, phone }) => {
  await phone.setClock('2026-06-07T18:00');
  await account.seedSite();
  await phone.signIn(account);
});

test('the explanation comes before the system asks for background location', async ({
  phone,
  page,
}) => {
  await openSetting(page, 'Automatic hours');
  await expect(page.getByRole('radio', { name: 'Do nothing' })).toBeChecked();
  await page.getByRole('radio', { name: 'Punch for me' }).click();
  await expect(page.getByRole('dialog').getByText('Your employer sees nothing')).toBeVisible();
  expect(await phone.getDevState()).toMatchObject({ permissionRequests: [], monitoredRegions: [] });

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect
    .poll(() => phone.getDevState())
    .toMatchObject({
      permissionRequests: ['backgroundLocation', 'notifications'],
      monitoredRegions: [{ radiusMeters: 150 }],
    });
});

test('a blocked permission leads to the phone settings, then monitoring starts', async ({
  phone,
  page,
}) => {
  await phone.setPermissions({ backgroundLocation: 'blocked' });
  await openSetting(page, 'Automatic hours');
  await page.getByRole('radio', { name: 'Remind me' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Open phone settings' }).click();
  await expect.poll(async () => (await phone.getDevState()).openedUrls).toEqual(['app-settings:']);

  await phone.setPermissions({ backgroundLocation: 'granted' });
  await expect.poll(async () => (await phone.getDevState()).monitoredRegions).toHaveLength(1);
});

test('a simulated week gives the right entries with no tap', async ({ account, phone, page }) => {
  test.slow();
  await enableAutomaticHours(phone, 'Punch for me');
  const drivePast = ['08T06:20', '08T06:22'];
  const dayWithLunchRun = ['08T07:00', '08T12:00', '08T12:30', '08T16:30'];
  const dayWithJitter = ['09T07:00', '09T10:00', '09T10:04', '09T15:00'];
  for (const [index, time] of [...drivePast, ...dayWithLunchRun, ...dayWithJitter].entries()) {
    await (index % 2 === 0 ? arriveAt : leaveAt)(phone, `2026-06-${time}`);
  }
  await arriveAt(phone, '2026-06-11T22:00');
  await phone.launch();
  await leaveAt(phone, '2026-06-12T06:00');
  await phone.setClock('2026-06-13T10:00');

  await expect(page.getByText('30 min break (12:00 – 12:30)')).toBeVisible();
  await page.getByRole('button', { name: 'These 3 look right' }).click();
  await expect(page.getByText('Recorded for you')).toBeHidden();
  expect(await listSyncedEntries(phone, account)).toEqual([
    '2026-06-08 07:00-16:30 30 geofence',
    '2026-06-09 07:00-15:00 0 geofence',
    '2026-06-11 22:00-06:00 0 geofence',
  ]);
  expect((await phone.getDevState()).recordedErrors).toEqual([]);
});

test('reminder actions punch at the times of arrival and departure', async ({
  account,
  phone,
  page,
}) => {
  await enableAutomaticHours(phone, 'Remind me');
  await arriveAt(phone, '2026-06-08T07:00');
  await phone.setClock('2026-06-08T07:40');
  await expect.poll(() => listShownNotificationIds(phone)).toContain('arrival');
  await phone.tapNotification('arrival', 'action');
  await leaveAt(phone, '2026-06-08T15:30');
  await phone.setClock('2026-06-08T18:00');
  await expect(page.getByRole('button', { name: 'Punch out at 15:30' })).toBeVisible();
  await phone.tapNotification('departure', 'action');

  expect(await listSyncedEntries(phone, account)).toEqual(['2026-06-08 07:00-15:30 0 geofence']);
});

test('a missed exit logs nothing until the worker gives the end', async ({
  account,
  phone,
  page,
}) => {
  await enableAutomaticHours(phone, 'Punch for me');
  await arriveAt(phone, '2026-06-08T07:00');
  await phone.setClock('2026-06-08T09:00');
  await phone.setPosition('unavailable');
  await arriveAt(phone, '2026-06-08T18:00', HOME_POSITION);
  await phone.setClock('2026-06-08T18:30');
  await expect(page.getByText('Did you work on June 8?')).toBeVisible();
  expect(await listSyncedEntries(phone, account)).toEqual([]);

  await page.getByRole('button', { name: 'Add my hours' }).click();
  await page.getByRole('button', { name: /^End,/ }).click();
  await phone.pickTime('16:00');
  await page.getByRole('button', { name: 'Save 9 h' }).click();
  await expect(page.getByText('Did you work on June 8?')).toBeHidden();
  expect(await listSyncedEntries(phone, account)).toEqual(['2026-06-08 07:00-16:00 0 manual']);
});

test('an exit reported from across town is logged only once the worker confirms it', async ({
  account,
  phone,
  page,
}) => {
  await enableAutomaticHours(phone, 'Punch for me');
  await arriveAt(phone, '2026-06-08T07:00');
  await phone.setPosition('unavailable');
  await leaveAt(phone, '2026-06-08T17:00');
  await phone.setClock('2026-06-08T20:00');
  await expect(page.getByText('Your phone may have noticed late that you left.')).toBeVisible();
  expect(await listSyncedEntries(phone, account)).toEqual([]);

  await page.getByRole('button', { name: 'Add my hours' }).click();
  await page.getByRole('button', { name: 'Save 10 h' }).click();
  await expect(page.getByText('Did you work on June 8?')).toBeHidden();
  expect(await listSyncedEntries(phone, account)).toEqual(['2026-06-08 07:00-17:00 0 geofence']);
});

test('a short stop can be left out', async ({ account, phone, page }) => {
  await enableAutomaticHours(phone, 'Punch for me');
  await arriveAt(phone, '2026-06-08T07:00');
  await leaveAt(phone, '2026-06-08T07:30');
  await phone.setClock('2026-06-08T12:00');
  await page.getByRole('button', { name: 'I didn’t work' }).click();
  await page.getByRole('button', { name: 'Leave it out' }).click();

  await expect(page.getByText('Did you work on June 8?')).toBeHidden();
  expect(await listSyncedEntries(phone, account)).toEqual([]);
});
