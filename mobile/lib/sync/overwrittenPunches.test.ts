import { setUpDevServer } from '@/test/devServer';
import {
  addEntry,
  addSite,
  changeEntry,
  listAllEntries,
  punchInAt,
  punchOutAt,
  setTime,
} from '@/test/fixtures';
import { loseRequest } from '@/test/network';
import { createPhone, syncAndDisconnect, syncPhones } from '@/test/phone';
import { expectFullySynced } from '@/test/records';

import { findRecord } from '../db/recordRepository';
import { listConflicts } from '../db/unsentRepository';
import { resolveConflict } from '../operations/conflicts';
import { addPunchPosition, endBreak, startBreak } from '../operations/punchIn';

const POSITION = { lat: 45.5, lng: -73.6 };

const server = setUpDevServer();
let recordingPhone;
let closingPhone;
let siteId;
let punchId;

beforeEach(async () => {
  recordingPhone = await createPhone(server);
  closingPhone = await createPhone(server, recordingPhone.account.email);
  siteId = await addSite(recordingPhone);
  punchId = await punchInAt(recordingPhone, siteId, '07:00');
  await syncAndDisconnect(recordingPhone, closingPhone);
});

const findPunch = () => closingPhone.read(findRecord, 'punch', punchId);
const closePunch = async () => (await punchOutAt(closingPhone, punchId, '15:00')).entry;

async function recordBreak(phone, startTime, endTime) {
  await phone.edit(startBreak, punchId, setTime(phone, startTime));
  if (endTime) await phone.edit(endBreak, punchId, setTime(phone, endTime));
}

/** The break minutes of the local and remote version of each conflict on `recordingPhone`. */
async function listBreakChoices() {
  const conflicts = await recordingPhone.read(listConflicts);
  return conflicts.map(({ local, remote }) => [local.breakMin, remote.breakMin]);
}

describe.each([
  ['before', () => [recordingPhone, closingPhone]],
  ['after', () => [closingPhone, recordingPhone]],
])('when it reaches the server %s the punch out that missed it', (_order, listPhones) => {
  test('a position is kept', async () => {
    await recordingPhone.edit(addPunchPosition, punchId, POSITION);
    await closePunch();

    await syncPhones(...listPhones());

    await expectFullySynced(...listPhones());
    expect(await findPunch()).toMatchObject({ status: 'closed', inLat: 45.5, inLng: -73.6 });
  });

  test('a break is kept, and the user chooses whether to deduct it', async () => {
    await recordBreak(recordingPhone, '12:00', '12:30');
    await closePunch();

    await syncPhones(...listPhones());

    expect((await findPunch()).breaks).toHaveLength(1);
    expect(await listBreakChoices()).toEqual([[30, 0]]);
  });
});

describe('a break that the punch out missed', () => {
  beforeEach(() => recordBreak(recordingPhone, '12:00', '12:30'));

  test.each([
    ['local', 7.5],
    ['remote', 8],
  ])('gives the hours of the %s version once it is chosen', async (choice, regularHours) => {
    const entry = await closePunch();
    await syncPhones(closingPhone, recordingPhone);

    await recordingPhone.edit(resolveConflict, entry.id, choice);

    await expectFullySynced(recordingPhone, closingPhone);
    expect(await listAllEntries(closingPhone)).toMatchObject([{ regularHours }]);
  });

  test('is not asked about if the user typed it on the other phone', async () => {
    await changeEntry(closingPhone, await closePunch(), { breakMin: 30 });

    await syncPhones(closingPhone, recordingPhone);

    expect(await listBreakChoices()).toEqual([]);
  });

  test('is added to the gap of an extended entry', async () => {
    await addEntry(closingPhone, siteId, { start: '05:00', end: '06:00' });
    await closePunch();

    await syncPhones(closingPhone, recordingPhone);

    expect(await listBreakChoices()).toEqual([[90, 60]]);
  });

  test('is asked about when the entry arrives in a later sync', async () => {
    await closePunch();
    closingPhone.services.network.injectFault('PUT /entries', loseRequest, Infinity);
    await expect(closingPhone.goOnline()).rejects.toMatchObject({ code: 'offline' });
    await recordingPhone.goOnline();
    await recordingPhone.launch();
    closingPhone.services.network.clearFaults();

    await syncPhones(closingPhone, recordingPhone);

    expect(await listBreakChoices()).toEqual([[30, 0]]);
  });
});

test('a break whose end the punch out missed is offered with its real length', async () => {
  await recordBreak(recordingPhone, '12:00');
  await syncAndDisconnect(recordingPhone, closingPhone);
  await recordingPhone.edit(endBreak, punchId, setTime(recordingPhone, '12:30'));
  await closePunch();

  await syncPhones(closingPhone, recordingPhone);

  expect(await listBreakChoices()).toEqual([[30, 180]]);
});

test('a break that the other phone pulled and the user then removed is not asked about', async () => {
  await recordBreak(recordingPhone, '12:00', '12:30');
  await syncAndDisconnect(recordingPhone, closingPhone);
  await changeEntry(closingPhone, await closePunch(), { breakMin: 0 });

  await syncPhones(closingPhone, recordingPhone);

  expect(await listBreakChoices()).toEqual([]);
});

test('breaks recorded on two phones while the punch is open are both deducted', async () => {
  await recordBreak(recordingPhone, '09:00', '09:15');
  await recordBreak(closingPhone, '12:00', '12:30');
  await syncPhones(recordingPhone, closingPhone);

  expect(await closePunch()).toMatchObject({ breakMin: 45 });
});
