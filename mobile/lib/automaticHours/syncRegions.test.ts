import {
  createPhoneWithSites,
  emitAt,
  enableAutomaticHours,
  PINNED_SITE,
  relaunch,
  resumeAt,
  waitUntilIdle,
} from '@/test/backgroundPhone';
import { addEntry, addSite } from '@/test/fixtures';

import { geofenceState } from '../db/automaticHoursRepository';
import { setAutomaticHoursMode } from '../operations/automaticHours';

let phone, tower;

beforeEach(async () => {
  ({ phone, tower } = await createPhoneWithSites());
});

test('nothing is monitored by default', () => {
  expect(phone.services.geofencing.regions).toEqual([]);
});

test('regions are registered again only when their set changes', async () => {
  await enableAutomaticHours(phone, 'punch');
  const setRegions = jest.spyOn(phone.services.geofencing, 'setRegions');
  await addEntry(phone, tower);
  await relaunch(phone);
  await addSite(phone, { ...PINNED_SITE, lat: 45.7 });
  await waitUntilIdle();
  expect(setRegions.mock.calls.map(([regions]) => regions.length)).toEqual([3]);
});

test('regions follow the permission', async () => {
  const { geofencing } = phone.services;
  geofencing.permission.status = 'denied';
  await enableAutomaticHours(phone, 'punch');
  expect(geofencing.regions).toHaveLength(0);
  geofencing.permission.status = 'granted';
  await resumeAt(phone, '06:00');
  expect(geofencing.regions).toHaveLength(2);
});

test('a failed registration is reported and tried again', async () => {
  const { geofencing, crashReporter } = phone.services;
  jest.spyOn(geofencing, 'setRegions').mockRejectedValueOnce(new Error('unavailable'));
  await enableAutomaticHours(phone, 'punch');
  await resumeAt(phone, '06:00');
  expect(geofencing.regions).toHaveLength(2);
  expect(crashReporter.recordError).toHaveBeenCalledTimes(1);
});

test('regions are removed at sign-out and registered at the next sign-in', async () => {
  await enableAutomaticHours(phone, 'punch');
  const { userId, email } = phone.account;
  await phone.runtime.session.signOut();
  await waitUntilIdle();
  expect(phone.services.geofencing.regions).toHaveLength(0);
  await phone.runtime.session.start({ userId, email, token: 'offline-token' });
  await waitUntilIdle();
  expect(phone.services.geofencing.regions).toHaveLength(2);
});

test('turning off removes the regions, the notifications and the stays', async () => {
  await enableAutomaticHours(phone, 'remind');
  await emitAt(phone, '07:00', 'enter', tower);
  await phone.edit(setAutomaticHoursMode, 'off');
  await waitUntilIdle();
  expect(phone.services.geofencing.regions).toEqual([]);
  expect(phone.services.notifications.posted.size).toBe(0);
  expect((await phone.read(geofenceState.get)).presence.stays).toEqual([]);
});
