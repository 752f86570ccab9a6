import {
  addEntry,
  addSite,
  changeEntry,
  createEntryInput,
  listAllEntries,
  listSplits,
  setTime,
} from '@/test/fixtures';
import { createOfflinePhone } from '@/test/phone';

import { findRecord } from '../db/recordRepository';
import { listWeekDates } from '../domain/dates';
import { sumEntries } from '../domain/totals';
import { deleteEntry, saveEntry } from './entries';
import { updateProfile } from './profile';

const MORNING = { start: '06:00', end: '11:00' };
const AFTERNOON = { start: '12:00', end: '17:00' };
let phone;
let siteId;

beforeEach(async () => {
  phone = await createOfflinePhone();
  siteId = await addSite(phone);
});

test('five days of 07:00–15:08 total 41.25 h', async () => {
  for (const date of listWeekDates('2026-06-17').slice(0, 5)) {
    await phone.edit(saveEntry, createEntryInput(siteId, { date, end: '15:08' }));
  }

  expect(sumEntries(await listAllEntries(phone)).hours).toBe(41.25);
});

test('20:30–23:30 on June 30 stays on June 30', async () => {
  const times = { date: '2026-06-30', start: '20:30', end: '23:30' };

  await phone.edit(saveEntry, createEntryInput(siteId, times));

  expect(await listAllEntries(phone)).toMatchObject([
    { ...times, entrySource: 'manual', syncState: 'local' },
  ]);
});

test('an overlapping entry is rejected, naming the other', async () => {
  const night = await addEntry(phone, siteId, { date: '2026-06-16', start: '23:00', end: '07:30' });

  await expect(phone.edit(saveEntry, createEntryInput(siteId))).rejects.toMatchObject({
    violation: { code: 'overlap', entry: { id: night.id } },
  });
  expect(await listAllEntries(phone)).toHaveLength(1);
});

test('a form that loaded an older version does not overwrite the newer one', async () => {
  const entry = await addEntry(phone, siteId);
  const loadedVersion = await phone.read(findRecord, 'entry', entry.id);
  await changeEntry(phone, entry, { end: '16:00' });

  await expect(phone.edit(saveEntry, loadedVersion, loadedVersion)).rejects.toThrow(
    'entry_changed',
  );
});

describe('the daily threshold', () => {
  test('splits 5 h + 5 h at two sites of one employer as 8 + 2, in start order', async () => {
    await addEntry(phone, siteId, AFTERNOON);
    await addEntry(phone, await addSite(phone), MORNING);

    expect(await listSplits(phone)).toEqual(['5 + 0', '3 + 2']);
  });

  test('splits 5 h + 5 h for two employers as 10 + 0', async () => {
    await addEntry(phone, siteId, MORNING);
    await addEntry(phone, await addSite(phone, { employer: 'Toitures Laurentides' }), AFTERNOON);

    expect(await listSplits(phone)).toEqual(['5 + 0', '5 + 0']);
  });

  test.each([
    ['is shortened', (entry) => changeEntry(phone, entry, { end: '10:00' }), ['4 + 0', '4 + 1']],
    [
      'moves to another date',
      (entry) => changeEntry(phone, entry, { date: '2026-06-16' }),
      ['5 + 0', '5 + 0'],
    ],
    ['is deleted', (entry) => phone.edit(deleteEntry, entry.id), ['5 + 0']],
  ])('applies again when the earlier entry %s', async (_change, applyChange, expectedSplits) => {
    const morning = await addEntry(phone, siteId, MORNING);
    await addEntry(phone, siteId, AFTERNOON);

    await applyChange(morning);

    expect(await listSplits(phone)).toEqual(expectedSplits);
  });

  test('changed from 8 to 10 leaves an earlier entry at 8 + 1, even when it is edited', async () => {
    const earlier = await addEntry(phone, siteId, { date: '2026-06-15', end: '16:00' });

    await phone.edit(updateProfile, { overtimeThresholdHours: 10 });
    await changeEntry(phone, earlier, { notes: 'Dalle' });
    await addEntry(phone, siteId, { end: '16:00' });

    expect(await listSplits(phone)).toEqual(['8 + 1', '9 + 0']);
  });
});

describe('a manual split', () => {
  let entry;

  beforeEach(async () => {
    entry = await addEntry(phone, siteId, { ...AFTERNOON, manualOvertimeHours: 4 });
  });

  test('stays when the day is split again', async () => {
    await addEntry(phone, siteId, MORNING);

    expect(await listSplits(phone)).toEqual(['5 + 0', '1 + 4']);
  });

  test.each([
    ['18:00', '2 + 4'],
    ['15:00', '0 + 3'],
  ])('still adds up to the worked hours when the end becomes %s', async (end, expectedSplit) => {
    await changeEntry(phone, entry, { end });

    expect(await listSplits(phone)).toEqual([expectedSplit]);
  });

  test('ends when the user turns it off', async () => {
    await changeEntry(phone, entry, { manualOvertimeHours: null });

    expect(await listSplits(phone)).toEqual(['5 + 0']);
  });

  test('cannot exceed the worked hours', async () => {
    await expect(changeEntry(phone, entry, { manualOvertimeHours: 5.25 })).rejects.toThrow(
      'overtime_too_long',
    );
  });
});

describe('the editing window, offline', () => {
  const LAST_WEEK = { date: '2026-06-14' };

  test.each([
    ['edited', (entry) => changeEntry(phone, entry, { notes: 'Dalle' })],
    ['moved into this week', (entry) => changeEntry(phone, entry, { date: '2026-06-15' })],
    ['deleted', (entry) => phone.edit(deleteEntry, entry.id)],
  ])("refuses last week's entry being %s", async (_change, applyChange) => {
    await expect(applyChange(await addEntry(phone, siteId, LAST_WEEK))).rejects.toMatchObject({
      violation: { code: 'read_only', restriction: 'offline' },
    });
  });

  test('refuses a new entry in last week', async () => {
    await expect(phone.edit(saveEntry, createEntryInput(siteId, LAST_WEEK))).rejects.toThrow(
      'read_only',
    );
  });

  test('closes at midnight on Sunday without a relaunch', async () => {
    const entry = await addEntry(phone, siteId);

    setTime(phone, '2026-06-22T00:00');

    await expect(changeEntry(phone, entry, { notes: 'Dalle' })).rejects.toThrow('read_only');
  });
});
