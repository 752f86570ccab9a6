import { setUpDevServer } from '@/test/devServer';
import { addEntry, addSite, changeEntry, listAllEntries, TODAY } from '@/test/fixtures';
import { answerJson } from '@/test/network';
import { createPhone } from '@/test/phone';
import { expectCopiesToMatch, expectFullySynced, fetchServerRecords } from '@/test/records';

import { listOutboxItems } from '../db/outboxRepository';
import { findProfile } from '../db/profileRepository';
import { listUnsentItems } from '../db/unsentRepository';
import { deleteEntry } from '../operations/entries';
import { updateProfile } from '../operations/profile';
import { retryUnsent } from '../operations/retryUnsent';

const server = setUpDevServer();
let phone;
let network;
let siteId;

beforeEach(async () => {
  phone = await createPhone(server);
  network = phone.services.network;
  siteId = await addSite(phone);
  await phone.sync();
});

describe('when the server rejects one queued record', () => {
  let rejected;

  beforeEach(async () => {
    await phone.goOffline();
    rejected = await addEntry(phone, siteId, { date: '2026-06-01', km: 1001 });
    await addEntry(phone, siteId);
    await phone.goOnline();
  });

  test('the others sync', async () => {
    expect(await listAllEntries(phone)).toMatchObject([
      { syncState: 'rejected' },
      { syncState: 'synced' },
    ]);
  });

  test('it is marked with the cause', async () => {
    expect(await phone.read(listOutboxItems)).toMatchObject([
      { id: rejected.id, failureCode: 'invalid_request', failureField: 'km' },
    ]);
  });

  test('it can be fixed offline in a past week, and then syncs', async () => {
    await phone.goOffline();
    await changeEntry(phone, rejected, { km: 100 });
    await phone.goOnline();

    expect(await phone.read(listOutboxItems)).toEqual([]);
    await expectCopiesToMatch(phone);
  });

  test("it is sent again only at the user's retry", async () => {
    await phone.sync();
    await phone.edit(retryUnsent);
    await phone.sync();

    expect(network.listRequests(`PUT /entries/${rejected.id}`)).toHaveLength(2);
  });
});

test('a rejected profile keeps its other changes for when it is fixed', async () => {
  await phone.edit(updateProfile, { phone: '555', trade: 'carpenter' });
  await phone.sync();
  expect(await phone.read(listOutboxItems)).toMatchObject([{ failureCode: 'invalid_phone' }]);

  await phone.edit(updateProfile, { phone: '514 555-0123' });
  await phone.sync();

  expect(await phone.read(findProfile)).toMatchObject({
    phone: '+15145550123',
    trade: 'carpenter',
  });
});

describe("when the account's quota is full", () => {
  const refuseForQuota = answerJson(413, { code: 'record_quota_exceeded', message: '' });
  let syncedEntry;

  beforeEach(async () => {
    syncedEntry = await addEntry(phone, siteId, { date: '2026-06-16' });
    await phone.sync();
    network.injectFault('PUT', refuseForQuota, Infinity);
    await addEntry(phone, siteId);
    await phone.sync();
  });

  test('a refused record stays on the phone and is listed with the cause', async () => {
    await phone.launch();

    expect(await phone.read(listUnsentItems)).toMatchObject([
      { status: 'rejected', failureCode: 'record_quota_exceeded', content: { date: TODAY } },
    ]);
  });

  test('a deletion is still sent', async () => {
    await phone.edit(deleteEntry, syncedEntry.id);
    await phone.sync();

    expect(await fetchServerRecords(phone)).not.toHaveProperty(`entry ${syncedEntry.id}`);
  });

  test("the user's retry sends the record once the server accepts it", async () => {
    network.clearFaults();

    await phone.edit(retryUnsent);

    await expectFullySynced(phone);
  });
});
