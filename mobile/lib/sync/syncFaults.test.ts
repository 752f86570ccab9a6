import { setUpDevServer } from '@/test/devServer';
import {
  addEntry,
  addSite,
  changeEntry,
  createEntryInput,
  listAllEntries,
  punchInAt,
  punchOutAt,
  setTime,
} from '@/test/fixtures';
import {
  answerJson,
  loseReply,
  loseRequest,
  runBeforeReply,
  showCaptivePortal,
} from '@/test/network';
import { createPhone } from '@/test/phone';
import { expectCopiesToMatch, fetchServerRecords } from '@/test/records';

import { listOutboxItems } from '../db/outboxRepository';
import { listOpenPunches } from '../db/punchRepository';
import { shiftDate } from '../domain/dates';
import { deleteEntry, writeEntry } from '../operations/entries';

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

const waitUntilIdle = () => phone.account.sync.waitUntilIdle();

test('an entry saved offline is local, and syncs on reconnection', async () => {
  await phone.goOffline();
  await addEntry(phone, siteId);
  await waitUntilIdle();
  expect(await listAllEntries(phone)).toMatchObject([{ syncState: 'local' }]);

  network.setConnected(true);
  await waitUntilIdle();

  expect(await listAllEntries(phone)).toMatchObject([{ syncState: 'synced' }]);
  await expectCopiesToMatch(phone);
});

test("last week's queue still syncs", async () => {
  await phone.goOffline();
  await addEntry(phone, siteId);
  setTime(phone, '2026-06-24T07:00');

  await phone.goOnline();

  expect(await listAllEntries(phone)).toMatchObject([{ syncState: 'synced' }]);
});

test('last week is editable online', async () => {
  const entry = await addEntry(phone, siteId, { date: '2026-06-10' });

  expect((await changeEntry(phone, entry, { notes: 'Dalle' })).notes).toBe('Dalle');
});

test('a past year is read-only even online', async () => {
  const entry = await addEntry(phone, siteId, { date: '2025-12-31' });

  await expect(changeEntry(phone, entry, { notes: 'Dalle' })).rejects.toMatchObject({
    violation: { restriction: 'archived' },
  });
});

describe('when the reply to a stored PUT is lost', () => {
  let entry;

  beforeEach(async () => {
    network.injectFault('PUT /entries', loseReply);
    entry = await addEntry(phone, siteId);
    await waitUntilIdle();
  });

  test('the same mutation is resent and gives one synced entry', async () => {
    await phone.sync();

    const [first, second] = network.listRequests('PUT /entries');
    expect(second.body).toBe(first.body);
    expect(await listAllEntries(phone)).toMatchObject([{ syncState: 'synced' }]);
    await expectCopiesToMatch(phone);
  });

  test('a later edit does not conflict with it', async () => {
    await changeEntry(phone, entry, { end: '16:00' });
    await phone.sync();

    expect(await listAllEntries(phone)).toMatchObject([{ end: '16:00', syncState: 'synced' }]);
    await expectCopiesToMatch(phone);
  });

  test('a later deletion does not conflict with it', async () => {
    await phone.edit(deleteEntry, entry.id);
    await phone.sync();

    expect(await phone.read(listOutboxItems)).toEqual([]);
    expect(await fetchServerRecords(phone)).not.toHaveProperty(`entry ${entry.id}`);
  });
});

test('an edit made while its PUT is in flight stays local and is sent next', async () => {
  const input = createEntryInput(siteId);
  let entriesBeforeSecondReply;
  network.injectFault(
    'PUT /entries',
    runBeforeReply(() => changeEntry(phone, input, { end: '16:00' })),
  );
  network.injectFault(
    'PUT /entries',
    runBeforeReply(async () => (entriesBeforeSecondReply = await listAllEntries(phone))),
  );

  await phone.edit(writeEntry, input);
  await waitUntilIdle();

  expect(entriesBeforeSecondReply).toMatchObject([{ end: '16:00', syncState: 'local' }]);
  expect((await fetchServerRecords(phone))[`entry ${input.id}`].end).toBe('16:00');
});

test('a record on which the server keeps failing stays queued and blocks no other', async () => {
  await phone.goOffline();
  const failing = await addEntry(phone, siteId, { date: '2026-06-16' });
  await addEntry(phone, siteId);
  network.injectFault(
    `PUT /entries/${failing.id}`,
    answerJson(500, { code: 'internal_error', message: '' }),
    Infinity,
  );

  await expect(phone.goOnline()).rejects.toMatchObject({ code: 'internal_error' });

  expect(await listAllEntries(phone)).toMatchObject([
    { syncState: 'local' },
    { syncState: 'synced' },
  ]);
});

test.each([
  ['Wi-Fi without internet', loseRequest],
  ["a captive portal's HTML 200", showCaptivePortal],
  ["a captive portal's JSON 200", answerJson(200, { status: 'login' })],
  ["a proxy's JSON 401", answerJson(401, { error: 'login' })],
])('%s is treated as offline, and nothing is marked synced', async (_name, fault) => {
  network.injectFault('', fault, Infinity);
  await addEntry(phone, siteId);

  await expect(phone.sync()).rejects.toMatchObject({ code: 'offline' });

  expect(await listAllEntries(phone)).toMatchObject([{ syncState: 'local' }]);
  expect(phone.runtime.connectivity.getState().isServerReachable).toBe(false);
});

test('a kill before any statement of a punch out or its sync loses and duplicates nothing', async () => {
  const { databaseFiles } = phone.services;
  let wasKilled = true;
  for (let killIndex = 0; wasKilled; killIndex += 1) {
    const date = shiftDate('2026-01-05', killIndex);
    const punchId = await punchInAt(phone, siteId, `${date}T07:00`);
    await waitUntilIdle();
    let statementIndex = 0;
    databaseFiles.onStatement = () => statementIndex++ === killIndex && phone.kill();

    const isCommitted = await punchOutAt(phone, punchId, `${date}T15:00`).then(
      () => true,
      () => false,
    );
    await waitUntilIdle();
    wasKilled = phone.isKilled;
    databaseFiles.onStatement = () => undefined;
    await phone.launch();

    expect(await phone.read(listOpenPunches)).toHaveLength(isCommitted ? 0 : 1);
    await punchOutAt(phone, punchId, `${date}T15:00`);
    await phone.sync();
    expect(await listAllEntries(phone)).toHaveLength(killIndex + 1);
    expect(await phone.read(listOutboxItems)).toEqual([]);
  }
  await expectCopiesToMatch(phone);
}, 180_000);
