import {
  captureTap,
  createPhoneWithSites,
  emitAt,
  enableAutomaticHours,
  listEntrySummaries,
  listStoredQuestions,
  relaunch,
  resumeAt,
  startInBackground,
  visitSite,
} from '@/test/backgroundPhone';
import { addEntry, listAllEntries, listSplits, punchInAt, setTime } from '@/test/fixtures';

import { entryReviews } from '../db/automaticHoursRepository';

let phone, tower, bridge;

beforeEach(async () => {
  ({ phone, tower, bridge } = await createPhoneWithSites());
  await enableAutomaticHours(phone, 'punch');
});

test('a simulated week gives the right entries with no tap', async () => {
  await visitSite(phone, bridge, '2026-06-15T06:40', '2026-06-15T06:42');
  await visitSite(phone, tower, '2026-06-15T07:00', '2026-06-15T15:00');

  await visitSite(phone, tower, '2026-06-16T07:00', '2026-06-16T12:00');
  await resumeAt(phone, '2026-06-16T12:30');
  await visitSite(phone, tower, '2026-06-16T12:45', '2026-06-16T16:45');

  await visitSite(phone, tower, '2026-06-17T06:58', '2026-06-17T06:59');
  await visitSite(phone, tower, '2026-06-17T07:00', '2026-06-17T09:10');
  await visitSite(phone, tower, '2026-06-17T09:14', '2026-06-17T09:20');
  await emitAt(phone, '2026-06-17T09:23', 'enter', tower);
  await relaunch(phone);
  await emitAt(phone, '2026-06-17T11:00', 'exit', bridge);
  await visitSite(phone, tower, '2026-06-17T11:00', '2026-06-17T15:00');

  await visitSite(phone, tower, '2026-06-18T07:00', '2026-06-18T11:00');
  await visitSite(phone, bridge, '2026-06-18T11:30', '2026-06-18T16:30');
  await visitSite(phone, tower, '2026-06-18T16:50', '2026-06-18T16:53');

  await visitSite(phone, bridge, '2026-06-19T22:00', '2026-06-20T02:00');
  await visitSite(phone, bridge, '2026-06-20T02:30', '2026-06-20T06:30');
  setTime(phone, '2026-06-21T10:00');
  await relaunch(phone);

  expect(await listEntrySummaries(phone)).toEqual([
    '06-15 07:00-15:00 break 0 geofence',
    '06-16 07:00-16:45 break 45 geofence',
    '06-17 06:58-15:00 break 0 geofence',
    '06-18 07:00-11:00 break 0 geofence',
    '06-18 11:30-16:30 break 0 geofence',
    '06-19 22:00-06:30 break 30 geofence',
  ]);
  expect(await listSplits(phone)).toEqual(['8 + 0', '8 + 1', '8 + 0', '4 + 0', '4 + 1', '8 + 0']);
  expect((await listAllEntries(phone)).map(({ km }) => km)).toEqual([30, 30, 30, 30, 30, 30]);
  expect(await phone.read(entryReviews.get)).toHaveLength(6);
  expect(phone.services.crashReporter.recordError).not.toHaveBeenCalled();
  expect(await listStoredQuestions(phone)).toEqual([]);
});

test('a day is recorded when each event launches the app with no component mounted', async () => {
  const events = [
    ['07:00', 'enter'],
    ['15:30', 'exit'],
    ['2026-06-18T07:00', 'enter'],
  ];
  for (const [time, type] of events) {
    setTime(phone, time);
    await startInBackground(phone);
    await emitAt(phone, time, type, tower);
  }
  expect(await listEntrySummaries(phone)).toEqual(['06-17 07:00-15:30 break 0 geofence']);
});

test('a long absence extends the entry and adds no second trip', async () => {
  await visitSite(phone, tower, '07:00', '11:00');
  await visitSite(phone, tower, '13:00', '17:00');
  await resumeAt(phone, '20:00');
  expect(await listAllEntries(phone)).toMatchObject([{ end: '17:00', breakMin: 120, km: 30 }]);
});

test('an entry typed for the same hours is not doubled', async () => {
  await emitAt(phone, '07:00', 'enter', tower);
  await addEntry(phone, tower);
  await emitAt(phone, '15:10', 'exit', tower);
  await resumeAt(phone, '20:00');
  expect(await listEntrySummaries(phone)).toEqual(['06-17 07:00-15:00 break 0 manual']);
});

test('leaving replaces the punch reminders with the departure notice', async () => {
  await emitAt(phone, '07:00', 'enter', tower);
  await resumeAt(phone, '08:00');
  await emitAt(phone, '15:30', 'exit', tower);
  expect([...phone.services.notifications.posted.keys()]).toEqual(['departure']);
});

test('a manual punch is offered its departure time', async () => {
  await emitAt(phone, '07:00', 'enter', tower);
  await punchInAt(phone, tower, '07:05');
  await emitAt(phone, '15:30', 'exit', tower);
  await resumeAt(phone, '20:00');
  await captureTap(phone, 'departure')();
  expect(await listEntrySummaries(phone)).toEqual(['06-17 07:05-15:30 break 0 punch']);
});
