import { setUpDevServer } from '@/test/devServer';
import { addEntry, addSite, changeEntry, listAllEntries, listSplits } from '@/test/fixtures';
import { loseReply } from '@/test/network';
import { createPhone, syncAndDisconnect, syncPhones } from '@/test/phone';
import { expectFullySynced } from '@/test/records';

import { listDeclarations } from '../db/declarationRepository';
import { listOutboxItems } from '../db/outboxRepository';
import { findProfile } from '../db/profileRepository';
import { resolveConflict } from '../operations/conflicts';
import { saveDeclaration } from '../operations/declarations';
import { deleteEntry, writeEntry } from '../operations/entries';
import { updateProfile } from '../operations/profile';

const MORNING = { start: '06:00', end: '11:00' };
const AFTERNOON = { start: '12:00', end: '17:00' };
const server = setUpDevServer();
let phoneA;
let phoneB;
let siteId;

beforeEach(async () => {
  phoneA = await createPhone(server);
  phoneB = await createPhone(server, phoneA.account.email);
  siteId = await addSite(phoneA);
  await syncAndDisconnect(phoneA, phoneB);
});

describe('an entry on both phones', () => {
  let entry;

  beforeEach(async () => {
    entry = await addEntry(phoneA, siteId, AFTERNOON);
    await syncAndDisconnect(phoneA, phoneB);
  });

  test('deleted on one while the other is offline is gone on both', async () => {
    await phoneA.edit(deleteEntry, entry.id);

    await expectFullySynced(phoneA, phoneB);
    expect(await listAllEntries(phoneB)).toEqual([]);
  });

  test.each([
    ['local', [{ end: '18:00' }]],
    ['remote', []],
  ])('deleted on one and edited on the other follows the choice %s', async (choice, expected) => {
    await phoneA.edit(deleteEntry, entry.id);
    await changeEntry(phoneB, entry, { end: '18:00' });
    await syncPhones(phoneA, phoneB);
    expect(await listAllEntries(phoneB)).toMatchObject([{ syncState: 'conflict' }]);

    await phoneB.edit(resolveConflict, entry.id, choice);

    await expectFullySynced(phoneA, phoneB);
    expect(await listAllEntries(phoneA)).toMatchObject(expected);
  });

  test("edited on both shows the other phone's latest version beside the local one", async () => {
    await changeEntry(phoneA, entry, { end: '16:00' });
    await changeEntry(phoneB, entry, { end: '18:00' });
    await syncPhones(phoneA, phoneB);
    await changeEntry(phoneA, entry, { end: '16:30' });
    await syncPhones(phoneA, phoneB);

    expect(await listAllEntries(phoneB)).toMatchObject([{ end: '18:00', syncState: 'conflict' }]);
    expect(await phoneB.read(listOutboxItems)).toMatchObject([
      { remoteVersion: { content: { end: '16:30' } } },
    ]);
  });

  test('edited identically on both is no conflict', async () => {
    phoneB.services.clock.advance(60_000);
    for (const phone of [phoneA, phoneB]) await changeEntry(phone, entry, { end: '18:00' });

    await expectFullySynced(phoneA, phoneB);
  });

  test('takes a change that was pulled while its own reply was lost', async () => {
    phoneA.services.network.injectFault('PUT /entries', loseReply, Infinity);
    await changeEntry(phoneA, entry, { end: '16:00' });
    await expect(phoneA.goOnline()).rejects.toMatchObject({ code: 'offline' });
    await phoneA.goOffline();
    phoneA.services.network.clearFaults();
    await phoneB.goOnline();
    await changeEntry(phoneB, entry, { end: '18:00' });
    await phoneB.sync();

    await expectFullySynced(phoneA, phoneB);
    expect(await listAllEntries(phoneA)).toMatchObject([{ end: '18:00' }]);
  });

  test.each([
    ['an hour ahead', 1],
    ['an hour behind', -1],
    ['a year ahead', 8760],
    ['a year behind', -8760],
  ])('is edited in turn without conflict when one clock is %s', async (_offset, offsetHours) => {
    phoneB.services.clock.advance(offsetHours * 3_600_000);

    for (const [index, phone] of [phoneB, phoneA, phoneB, phoneA].entries()) {
      await phone.edit(writeEntry, { ...entry, notes: `Edit ${index}` });
      await expectFullySynced(phoneA, phoneB);
    }

    expect(await listAllEntries(phoneB)).toMatchObject([{ notes: 'Edit 3' }]);
  });

  test.each(['edited', 'split'])(
    'edited on one and split again on the other is no conflict when the %s version arrives first',
    async (firstVersion) => {
      await changeEntry(phoneA, entry, { notes: 'Dalle' });
      await addEntry(phoneB, siteId, MORNING);

      await (firstVersion === 'edited' ? phoneA : phoneB).goOnline();

      await expectFullySynced(phoneA, phoneB);
      expect(await listAllEntries(phoneA)).toMatchObject([
        {},
        { notes: 'Dalle', regularHours: 3, overtimeHours: 2 },
      ]);
    },
  );

  test('in conflict delays the split of its dates until the user has chosen', async () => {
    await addEntry(phoneA, siteId, { date: '2026-06-16', start: '18:00', end: '23:00' });
    await changeEntry(phoneA, entry, { date: '2026-06-16' });
    await changeEntry(phoneB, entry, { notes: 'Dalle' });
    await syncPhones(phoneA, phoneB);
    expect(await listSplits(phoneA)).toEqual(['5 + 0', '3 + 2']);

    await phoneB.edit(resolveConflict, entry.id, 'local');
    await phoneB.sync();

    expect(await listSplits(phoneB)).toEqual(['5 + 0', '5 + 0']);
  });
});

describe('5 h logged on each phone on one day', () => {
  beforeEach(async () => {
    await addEntry(phoneA, siteId, AFTERNOON);
    await addEntry(phoneB, siteId, MORNING);
    await expectFullySynced(phoneA, phoneB);
  });

  test('is split 8 + 2', async () => {
    expect(await listSplits(phoneA)).toEqual(['5 + 0', '3 + 2']);
  });

  test('takes one more write', () => {
    const writes = [phoneA, phoneB].flatMap(({ services }) =>
      services.network.listRequests('PUT /entries'),
    );
    expect(writes).toHaveLength(3);
  });
});

test('a new phone rewrites no history, whatever the current threshold', async () => {
  await addEntry(phoneA, siteId, { ...MORNING, date: '2024-05-06' });
  await addEntry(phoneA, siteId, { ...AFTERNOON, date: '2024-05-06' });
  await addEntry(phoneA, siteId, { manualOvertimeHours: 3 });
  await phoneA.edit(updateProfile, { overtimeThresholdHours: 10 });
  await phoneA.goOnline();

  const newPhone = await createPhone(server, phoneA.account.email);

  expect(await listSplits(newPhone)).toEqual(['5 + 0', '3 + 2', '5 + 3']);
  expect(newPhone.services.network.listRequests('PUT')).toEqual([]);
});

test('the same shift logged on both phones is flagged on both entries until one is deleted', async () => {
  const first = await addEntry(phoneA, siteId);
  await addEntry(phoneB, siteId);
  await syncPhones(phoneA, phoneB);
  expect(await listAllEntries(phoneA)).toMatchObject([
    { isOverlapping: true },
    { isOverlapping: true },
  ]);

  await phoneA.edit(deleteEntry, first.id);

  await expectFullySynced(phoneA, phoneB);
  expect(await listAllEntries(phoneB)).toMatchObject([{ isOverlapping: false, regularHours: 8 }]);
});

test('a declaration entered on both phones is stored once, with the last figure to arrive', async () => {
  const declaration = { period: '2026-05', source: 'manual' };
  await phoneA.edit(saveDeclaration, { ...declaration, employer: 'Boréal', hours: 150 });
  await phoneB.edit(saveDeclaration, { ...declaration, employer: 'BOREAL inc.', hours: 152 });

  await expectFullySynced(phoneA, phoneB);
  expect(await phoneA.read(listDeclarations)).toMatchObject([{ hours: 152 }]);
});

test('different settings changed on each phone are both kept', async () => {
  await phoneA.edit(updateProfile, { distanceUnit: 'mi' });
  await phoneB.edit(updateProfile, { overtimeThresholdHours: 10 });

  await expectFullySynced(phoneA, phoneB);
  expect(await phoneA.read(findProfile)).toMatchObject({
    distanceUnit: 'mi',
    overtimeThresholdHours: 10,
  });
});
