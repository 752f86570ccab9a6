import fc from 'fast-check';

import {
  addEntry,
  addSite,
  changeEntry,
  listAllEntries,
  punchInAt,
  punchOutAt,
  punchShift,
  setTime,
  TODAY,
} from '@/test/fixtures';
import { createOfflinePhone } from '@/test/phone';
import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import { listOpenPunches, listPunchCorrections } from '../db/punchRepository';
import { findRecord } from '../db/recordRepository';
import { getClockMinutes } from '../domain/shift';
import { sumBy } from '../domain/totals';
import { endBreak, startBreak } from './punchIn';
import { correctPunch, discardPunch } from './punchOut';
import { deleteSite } from './sites';

let phone;
let siteId;

beforeEach(async () => {
  phone = await createOfflinePhone();
  siteId = await addSite(phone, { isOdometerKm: true, oneWayKm: 20 });
});

const correctTimes = (punchId, start, end, date = TODAY) =>
  phone.edit(correctPunch, punchId, { siteId, date, start, end, breakMin: 0 });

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
      const advance = (minutes) => new Date((time += minutes * 60_000)).toISOString();
      for (const [gap, duration] of gapsAndDurations) {
        await punchShift(testedPhone, testedSiteId, advance(gap), advance(duration));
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

describe('a punch whose entry would be invalid', () => {
  test('keeps its out time and asks for a correction at the next launch too', async () => {
    await punchShift(phone, siteId, '07:00', '2026-06-18T07:30');
    await phone.launch();

    expect(await phone.read(listPunchCorrections)).toMatchObject([
      { reason: 'too_long', punch: { status: 'closed', outAt: '2026-06-18T07:30:00-04:00' } },
    ]);
    expect(await listAllEntries(phone)).toEqual([]);
  });

  test('asks for a correction when it overlaps an entry', async () => {
    await addEntry(phone, siteId);

    expect(await punchShift(phone, siteId, '14:00', '17:00')).toEqual({
      outcome: 'needsCorrection',
      reason: 'overlap',
    });
  });

  test('asks for a correction when its site was deleted', async () => {
    const punchId = await punchInAt(phone, siteId, '07:00');
    await phone.edit(deleteSite, siteId);

    expect(await punchOutAt(phone, punchId, '15:00')).toMatchObject({ reason: 'site_missing' });
  });

  test('can be discarded when it lasted from 07:00:10 to 07:00:40', async () => {
    const punchId = await punchInAt(phone, siteId, '07:00:10');
    expect(await punchOutAt(phone, punchId, '07:00:40')).toMatchObject({ reason: 'too_short' });

    await phone.edit(discardPunch, punchId);

    expect(await phone.read(findRecord, 'punch', punchId)).toBeNull();
    expect(await phone.read(listPunchCorrections)).toEqual([]);
  });

  test('is corrected offline after its week has ended, and keeps its raw times', async () => {
    const punchId = await punchInAt(phone, siteId, '07:00');
    await punchOutAt(phone, punchId, '2026-06-24T07:00');

    const entry = await correctTimes(punchId, '07:00', '15:00');

    expect(entry).toMatchObject({ regularHours: 8, entrySource: 'edited_punch' });
    expect((await phone.read(findRecord, 'punch', punchId)).outAt).toBe(
      '2026-06-24T07:00:00-04:00',
    );
    expect(await phone.read(listPunchCorrections)).toEqual([]);
  });

  test('stays open when its correction is refused', async () => {
    const punchId = await punchInAt(phone, siteId, '07:00');

    await expect(correctTimes(punchId, '07:00', '23:30')).rejects.toThrow('shift_too_long');
    expect(await phone.read(listOpenPunches)).toHaveLength(1);
  });
});

describe('a punch that has an entry', () => {
  let entry;

  beforeEach(async () => {
    ({ entry } = await punchShift(phone, siteId, '07:00', '11:00'));
  });

  test('cannot be corrected into more hours', async () => {
    await expect(correctTimes(entry.punchIds[0], '12:00', '16:00')).rejects.toThrow(
      'entry_changed',
    );
  });

  test('is not removed by a discard', async () => {
    await phone.edit(discardPunch, entry.punchIds[0]);

    expect(await phone.read(findRecord, 'punch', entry.punchIds[0])).not.toBeNull();
  });

  test.each([
    [{ start: '06:30' }, 'edited_punch'],
    [{ end: '11:30' }, 'edited_punch'],
    [{ date: '2026-06-16' }, 'edited_punch'],
    [{ breakMin: 15, notes: 'Dalle' }, 'punch'],
  ])('is unchanged by the edit %j, which makes the source %s', async (changes, expectedSource) => {
    const punch = await phone.read(findRecord, 'punch', entry.punchIds[0]);

    expect((await changeEntry(phone, entry, changes)).entrySource).toBe(expectedSource);
    expect(await phone.read(findRecord, 'punch', punch.id)).toEqual(punch);
  });
});
