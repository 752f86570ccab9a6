import {
  addEntry,
  addSite,
  changeEntry,
  listAllEntries,
  punchInAt,
  punchOutAt,
  punchShift,
  TODAY,
} from '@/test/fixtures';
import { createOfflinePhone } from '@/test/phone';

import { listOpenPunches, listPunchCorrections } from '../db/punchRepository';
import { findRecord } from '../db/recordRepository';
import { correctPunch, discardPunch } from './punchOut';
import { deleteSite } from './sites';

let phone;
let siteId;

beforeEach(async () => {
  phone = await createOfflinePhone();
  siteId = await addSite(phone);
});

const correctTimes = (punchId, start, end, date = TODAY) =>
  phone.edit(correctPunch, punchId, { siteId, date, start, end, breakMin: 0 });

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

  test('is corrected offline after its week has ended', async () => {
    const punchId = await punchInAt(phone, siteId, '07:00');
    await punchOutAt(phone, punchId, '2026-06-24T07:00');

    const entry = await correctTimes(punchId, '07:00', '15:00');

    expect(entry).toMatchObject({ regularHours: 8, entrySource: 'edited_punch' });
    expect(await phone.read(listPunchCorrections)).toEqual([]);
  });

  test('keeps its raw times when it is corrected', async () => {
    const punchId = await punchInAt(phone, siteId, '07:00');
    await punchOutAt(phone, punchId, '2026-06-18T07:00');

    await correctTimes(punchId, '07:00', '15:00');

    expect(await phone.read(findRecord, 'punch', punchId)).toMatchObject({
      outAt: '2026-06-18T07:00:00-04:00',
    });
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
