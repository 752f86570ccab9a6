import {
  captureTap,
  emitAt,
  enableAutomaticHours,
  listEntrySummaries,
  relaunch,
  resumeAt,
  startInBackground,
  waitUntilIdle,
} from '@/test/backgroundPhone';
import { addEntry, addSite, listAllEntries, listSplits, punchInAt, setTime } from '@/test/fixtures';
import { createOfflinePhone } from '@/test/phone';

import { entryReviews, geofenceState } from '../db/automaticHoursRepository';
import { listOpenPunches } from '../db/punchRepository';
import { getQuestionId, suggestAnswer } from '../domain/geofence/questions';
import { answerQuestion, setAutomaticHoursMode } from '../operations/automaticHours';
import { updateProfile } from '../operations/profile';

const HOME = { homeLat: 45.57, homeLng: -73.69, homePrecision: 'exact' };
const TOWER = {
  lat: 45.5,
  lng: -73.57,
  positionPrecision: 'exact',
  isOdometerKm: true,
  oneWayKm: 15,
};
const BRIDGE = { ...TOWER, name: 'Pont des Îles', lat: 45.6 };

let phone, tower, bridge;

beforeEach(async () => {
  phone = await createOfflinePhone(HOME);
  setTime(phone, '2026-06-14T18:00');
  tower = await addSite(phone, TOWER);
  bridge = await addSite(phone, BRIDGE);
  await relaunch(phone);
});

async function visitSite(siteId, enterTime, exitTime) {
  await emitAt(phone, enterTime, 'enter', siteId);
  await emitAt(phone, exitTime, 'exit', siteId);
}

async function listStoredQuestions() {
  return (await phone.read(geofenceState.get)).questions;
}

describe('regions', () => {
  test('nothing is monitored by default', () => {
    expect(phone.services.geofencing.regions).toEqual([]);
  });

  test('they are registered again only when their set changes', async () => {
    await enableAutomaticHours(phone, 'punch');
    const setRegions = jest.spyOn(phone.services.geofencing, 'setRegions');
    await addEntry(phone, tower);
    await relaunch(phone);
    await addSite(phone, { ...TOWER, lat: 45.7 });
    await waitUntilIdle();
    expect(setRegions.mock.calls.map(([regions]) => regions.length)).toEqual([3]);
  });

  test('they follow the permission', async () => {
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

  test('they go at sign-out and return at the next sign-in', async () => {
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
});

describe('punch for me', () => {
  beforeEach(() => enableAutomaticHours(phone, 'punch'));

  test('a simulated week gives the right entries with no tap', async () => {
    await visitSite(bridge, '2026-06-15T06:40', '2026-06-15T06:42');
    await visitSite(tower, '2026-06-15T07:00', '2026-06-15T15:00');

    await visitSite(tower, '2026-06-16T07:00', '2026-06-16T12:00');
    await resumeAt(phone, '2026-06-16T12:30');
    await visitSite(tower, '2026-06-16T12:45', '2026-06-16T16:45');

    await visitSite(tower, '2026-06-17T06:58', '2026-06-17T06:59');
    await visitSite(tower, '2026-06-17T07:00', '2026-06-17T09:10');
    await visitSite(tower, '2026-06-17T09:14', '2026-06-17T09:20');
    await emitAt(phone, '2026-06-17T09:23', 'enter', tower);
    await relaunch(phone);
    await emitAt(phone, '2026-06-17T11:00', 'exit', bridge);
    await visitSite(tower, '2026-06-17T11:00', '2026-06-17T15:00');

    await visitSite(tower, '2026-06-18T07:00', '2026-06-18T11:00');
    await visitSite(bridge, '2026-06-18T11:30', '2026-06-18T16:30');
    await visitSite(tower, '2026-06-18T16:50', '2026-06-18T16:53');

    await visitSite(bridge, '2026-06-19T22:00', '2026-06-20T02:00');
    await visitSite(bridge, '2026-06-20T02:30', '2026-06-20T06:30');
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
    expect(await listStoredQuestions()).toEqual([]);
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
    await visitSite(tower, '07:00', '11:00');
    await visitSite(tower, '13:00', '17:00');
    await resumeAt(phone, '20:00');
    expect(await listAllEntries(phone)).toMatchObject([{ end: '17:00', breakMin: 120, km: 30 }]);
  });

  test('an exit reported far from the site is asked about', async () => {
    await emitAt(phone, '07:00', 'enter', tower);
    phone.services.location.getPosition.mockResolvedValue({ lat: HOME.homeLat, lng: HOME.homeLng });
    await emitAt(phone, '18:00', 'exit', tower);
    await resumeAt(phone, '20:00');
    expect(await listEntrySummaries(phone)).toEqual([]);
    expect(await phone.read(listOpenPunches)).toEqual([]);
    expect(await listStoredQuestions()).toMatchObject([{ reason: 'unknownDeparture' }]);
  });

  test('an exit reported from a home close to the site is asked about', async () => {
    const home = { lat: TOWER.lat + 0.02, lng: TOWER.lng };
    await phone.edit(updateProfile, { homeLat: home.lat, homeLng: home.lng });
    await emitAt(phone, '07:00', 'enter', tower);
    phone.services.location.getPosition.mockResolvedValue(home);
    await emitAt(phone, '18:00', 'exit', tower);
    await resumeAt(phone, '20:00');
    expect(await listStoredQuestions()).toMatchObject([{ reason: 'unknownDeparture' }]);
  });

  test('an exit reported a few streets from the site is trusted', async () => {
    phone.services.location.getPosition.mockResolvedValue({ lat: 45.51, lng: TOWER.lng });
    await visitSite(tower, '07:00', '15:30');
    await resumeAt(phone, '20:00');
    expect(await listEntrySummaries(phone)).toEqual(['06-17 07:00-15:30 break 0 geofence']);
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
});

describe('remind me', () => {
  beforeEach(() => enableAutomaticHours(phone, 'remind'));

  test('an arrival schedules a notification that names the site and the time', async () => {
    await emitAt(phone, '07:00', 'enter', tower);
    expect(phone.services.notifications.posted.get('arrival')).toMatchObject({
      title: 'Tour du Havre',
      action: { title: 'Punch in at 07:00' },
      triggerAt: new Date('2026-06-17T07:05'),
    });
  });

  test('driving past cancels the notification before it is due', async () => {
    await visitSite(tower, '07:00', '07:02');
    expect(phone.services.notifications.posted.size).toBe(0);
  });

  test('the actions punch at the times of arrival and departure, not of the taps', async () => {
    await emitAt(phone, '07:00', 'enter', tower);
    setTime(phone, '09:20');
    await startInBackground(phone);
    await captureTap(phone, 'arrival')();
    await emitAt(phone, '15:30', 'exit', tower);
    setTime(phone, '19:00');
    await captureTap(phone, 'departure')();
    expect(await listEntrySummaries(phone)).toEqual(['06-17 07:00-15:30 break 0 geofence']);
  });

  test('a departure action from before lunch does not end the afternoon', async () => {
    await punchInAt(phone, tower, '06:58');
    await visitSite(tower, '07:00', '12:00');
    const tapStaleAction = captureTap(phone, 'departure');
    await visitSite(tower, '12:30', '15:30');
    await tapStaleAction();
    expect(await phone.read(listOpenPunches)).toHaveLength(1);
  });

  test('a repeated arrival action opens no second punch after the day is logged', async () => {
    await emitAt(phone, '07:00', 'enter', tower);
    const tapArrival = captureTap(phone, 'arrival');
    await tapArrival();
    await emitAt(phone, '15:30', 'exit', tower);
    await captureTap(phone, 'departure')();
    await tapArrival();
    expect(await phone.read(listOpenPunches)).toEqual([]);
  });

  test('an unpunched day schedules a question for after the break limit', async () => {
    await visitSite(tower, '07:00', '15:30');
    const { triggerAt } = phone.services.notifications.posted.get('question');
    expect(triggerAt).toEqual(new Date('2026-06-17T17:00'));
  });

  describe('answering a question', () => {
    let answer;

    beforeEach(async () => {
      await visitSite(tower, '07:00', '12:00');
      await visitSite(tower, '12:30', '15:30');
      await resumeAt(phone, '2026-06-23T12:00');
      const [question] = await listStoredQuestions();
      answer = { ...suggestAnswer(question), siteId: tower, questionId: getQuestionId(question) };
    });

    test('saves the detected hours, even offline in a later week', async () => {
      await phone.edit(answerQuestion, answer);
      expect(await listEntrySummaries(phone)).toEqual(['06-17 07:00-15:30 break 30 geofence']);
    });

    test('marks changed times as edited', async () => {
      await phone.edit(answerQuestion, { ...answer, end: '15:00' });
      expect(await listEntrySummaries(phone)).toEqual(['06-17 07:00-15:00 break 30 edited_punch']);
    });

    test('is refused the second time', async () => {
      await phone.edit(answerQuestion, answer);
      await expect(phone.edit(answerQuestion, answer)).rejects.toThrow('entry_changed');
    });

    test('keeps the question if the hours are refused', async () => {
      const invalidAnswer = { ...answer, end: '06:00' };
      await expect(phone.edit(answerQuestion, invalidAnswer)).rejects.toThrow('shift_too_long');
      expect(await listStoredQuestions()).toHaveLength(1);
    });
  });
});
