import fc from 'fast-check';

import {
  addSite,
  changeEntry,
  listAllEntries,
  punchInAt,
  punchOutAt,
  punchShift,
  setTime,
} from '@/test/fixtures';
import { createOfflinePhone } from '@/test/phone';
import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import { getClockMinutes } from '../domain/shift';
import { sumBy } from '../domain/totals';
import { endBreak, startBreak } from './punchIn';

let phone;
let siteId;

beforeEach(async () => {
  phone = await createOfflinePhone();
  siteId = await addSite(phone, { isOdometerKm: true, oneWayKm: 20 });
});

test('07:00–16:30 with a 30 min break is 8 h regular and 1 h overtime', async () => {
  const punchId = await punchInAt(phone, siteId, '07:00');
  await phone.edit(startBreak, punchId, setTime(phone, '12:00'));
  await phone.edit(endBreak, punchId, setTime(phone, '12:30'));
  await punchOutAt(phone, punchId, '16:30');

  expect(await listAllEntries(phone)).toMatchObject([
    {
      breakMin: 30,
      regularHours: 8,
      overtimeHours: 1,
      km: 40,
      entrySource: 'punch',
      punchIds: [punchId],
    },
  ]);
});

test('the break is 0 unless one was recorded', async () => {
  expect((await punchShift(phone, siteId, '07:00', '15:00')).entry.breakMin).toBe(0);
});

test('punching out ends a running break', async () => {
  const punchId = await punchInAt(phone, siteId, '07:00');
  await phone.edit(startBreak, punchId, setTime(phone, '14:00'));

  const { entry } = await punchOutAt(phone, punchId, '15:00');

  expect(entry).toMatchObject({ breakMin: 60, regularHours: 7 });
});

test('a double tap on Punch Out saves one entry with the first time', async () => {
  const punchId = await punchInAt(phone, siteId, '07:00');

  const results = await Promise.all(
    ['15:00', '15:01'].map((time) => punchOutAt(phone, punchId, time)),
  );

  expect(results.map(({ outcome }) => outcome)).toEqual(['saved', 'alreadyClosed']);
  expect(await listAllEntries(phone)).toMatchObject([{ end: '15:00' }]);
});

test.each([
  ['2026-06-17T22:00', '2026-06-18T06:00', 8],
  ['2026-10-31T22:00', '2026-11-01T06:00', 9],
  ['2026-03-07T22:00', '2026-03-08T06:00', 7],
  ['2026-10-31T22:00', '2026-11-01T01:30:00-04:00', 3.5],
  ['2026-10-31T22:00', '2026-11-01T01:30:00-05:00', 4.5],
])('a punch from %s to %s is %d h on its start date', async (inTime, outTime, expectedHours) => {
  const { entry } = await punchShift(phone, siteId, inTime, outTime);

  expect([entry.date, entry.regularHours + entry.overtimeHours]).toEqual([
    inTime.slice(0, 10),
    expectedHours,
  ]);
});

test('a punch closes offline after its week has ended', async () => {
  const { entry } = await punchShift(phone, siteId, '2026-06-21T22:00', '2026-06-22T06:00');

  expect(await changeEntry(phone, entry, { breakMin: 30 })).toMatchObject({ regularHours: 7.5 });
});

describe('a second punch at the same site on the same date', () => {
  test('extends the entry, with the gap as break and no more kilometres', async () => {
    await punchShift(phone, siteId, '07:00', '11:00');
    await punchShift(phone, siteId, '12:00', '16:00');

    const anyId = expect.any(String);
    expect(await listAllEntries(phone)).toMatchObject([
      {
        start: '07:00',
        end: '16:00',
        breakMin: 60,
        regularHours: 8,
        km: 40,
        punchIds: [anyId, anyId],
      },
    ]);
  });

  test('is a second entry if extending would pass 16 h', async () => {
    await punchShift(phone, siteId, '05:00', '09:00');
    await punchShift(phone, siteId, '19:00', '22:00');

    expect(await listAllEntries(phone)).toMatchObject([{ end: '09:00' }, { start: '19:00' }]);
  });

  test("is a second entry if extending would cover another site's entry", async () => {
    await punchShift(phone, siteId, '07:00', '09:00');
    await punchShift(phone, await addSite(phone), '10:00', '12:00');
    await punchShift(phone, siteId, '13:00', '16:00');

    expect(await listAllEntries(phone)).toMatchObject([
      { end: '09:00' },
      { end: '12:00' },
      { end: '16:00' },
    ]);
  });

  test('logs exactly the minutes punched, whatever the gaps', async () => {
    const intervals = fc.array(fc.tuple(fc.nat(240), fc.integer({ min: 1, max: 240 })), {
      maxLength: 4,
    });
    const property = fc.asyncProperty(intervals, async (gapsAndDurations) => {
      const testedPhone = await createOfflinePhone();
      const testedSiteId = await addSite(testedPhone);
      let time = setTime(testedPhone, '05:00').getTime();
      const advanceTime = (minutes) => new Date((time += minutes * 60_000)).toISOString();
      for (const [gap, duration] of gapsAndDurations) {
        await punchShift(testedPhone, testedSiteId, advanceTime(gap), advanceTime(duration));
      }

      const loggedMinutes = sumBy(
        await listAllEntries(testedPhone),
        (entry) => getClockMinutes(entry) - entry.breakMin,
      );
      expect(loggedMinutes).toBe(sumBy(gapsAndDurations, ([, duration]) => duration));
    });

    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 25 });
  });
});
