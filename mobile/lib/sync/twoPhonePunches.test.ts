import { setUpDevServer } from '@/test/devServer';
import { addSite, listAllEntries, punchInAt, punchOutAt } from '@/test/fixtures';
import { loseRequest } from '@/test/network';
import { createPhone, syncAndDisconnect, syncPhones } from '@/test/phone';
import { expectFullySynced } from '@/test/records';

import { listOpenPunches, listPunchCorrections } from '../db/punchRepository';
import { findRecord } from '../db/recordRepository';
import { addPunchPosition, startBreak } from '../operations/punchIn';
import { discardPunch } from '../operations/punchOut';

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

test('an open punch on each phone leaves both open on both phones', async () => {
  await punchInAt(phoneA, siteId, '07:00');
  await punchInAt(phoneB, siteId, '07:05');

  await expectFullySynced(phoneA, phoneB);
  expect(await phoneA.read(listOpenPunches)).toMatchObject([
    { isFromThisPhone: true },
    { isFromThisPhone: false },
  ]);
});

describe('a punch that is open on both phones', () => {
  let punchId;

  beforeEach(async () => {
    punchId = await punchInAt(phoneA, siteId, '07:00');
    await syncAndDisconnect(phoneA, phoneB);
  });

  test('closed on both at different times is one entry, in conflict', async () => {
    await punchOutAt(phoneA, punchId, '15:00');
    await punchOutAt(phoneB, punchId, '16:00');

    await syncPhones(phoneA, phoneB);

    expect(await listAllEntries(phoneA)).toMatchObject([{ end: '15:00', syncState: 'synced' }]);
    expect(await listAllEntries(phoneB)).toMatchObject([{ end: '16:00', syncState: 'conflict' }]);
  });

  test('closed too late on one needs no correction once the entry of the other arrives', async () => {
    await punchOutAt(phoneA, punchId, '15:00');
    await punchOutAt(phoneB, punchId, '2026-06-18T07:00');

    await expectFullySynced(phoneA, phoneB);
    expect(await phoneB.read(listPunchCorrections)).toEqual([]);
  });

  test('does not overwrite its entry when only that entry has arrived', async () => {
    phoneA.services.network.injectFault('PUT /punches', loseRequest, Infinity);
    await punchOutAt(phoneA, punchId, '15:00');
    await expect(phoneA.goOnline()).rejects.toMatchObject({ code: 'offline' });
    await phoneB.goOnline();

    await punchOutAt(phoneB, punchId, '16:00');

    expect(await listAllEntries(phoneB)).toMatchObject([{ end: '15:00' }]);
  });

  test('closed on one is not reopened by a late position from the other', async () => {
    await phoneA.edit(addPunchPosition, punchId, { lat: 45.5, lng: -73.6 });
    await punchOutAt(phoneB, punchId, '15:00');
    await phoneB.goOnline();

    await expectFullySynced(phoneA, phoneB);
    expect((await phoneA.read(findRecord, 'punch', punchId)).status).toBe('closed');
  });

  test('discarded on one and still in use on the other does not stall the pull', async () => {
    await punchOutAt(phoneA, punchId, '07:00:30');
    await punchInAt(phoneA, siteId, '08:00');
    await phoneA.goOnline();
    await phoneA.goOffline();
    const phoneC = await createPhone(server, phoneA.account.email);
    await phoneC.edit(discardPunch, punchId);
    await phoneC.sync();
    await phoneB.edit(startBreak, punchId);
    await phoneB.goOnline();

    await expectFullySynced(phoneA, phoneB);
    expect(await phoneA.read(listOpenPunches)).toHaveLength(2);
    expect(await phoneA.read(listPunchCorrections)).toEqual([]);
  });
});
