import { randomUUID } from 'node:crypto';

import { registerCleanup } from '@/test/cleanup';
import { setUpDevServer } from '@/test/devServer';
import { addEntry, addSite, listAllEntries } from '@/test/fixtures';
import { answerJson, createDelay, loseReply, runBeforeReply } from '@/test/network';
import { createEmail, createPhone } from '@/test/phone';
import { fetchServerRecords } from '@/test/records';
import { waitUntil } from '@/test/waitUntil';

import { findProfile } from '../db/profileRepository';
import { addDraftPhoto, loadPhotoUri } from '../operations/photos';

const DAY_MS = 24 * 60 * 60 * 1000;
const server = setUpDevServer();
let phone;
let services;
let session;
let email;
let userId;
let entry;

beforeEach(async () => {
  phone = await createPhone(server);
  services = phone.services;
  session = phone.runtime.session;
  ({ email, userId } = phone.account);
  const entryId = randomUUID();
  const photoId = await addDraftPhoto(phone.account, entryId, 'camera://1');
  entry = await addEntry(phone, await addSite(phone), { id: entryId, photoIds: [photoId] });
  await phone.sync();
});

const addUnsentEntry = () => addEntry(phone, entry.siteId, { date: '2026-06-16' });

async function getTokenStatus(token) {
  const headers = { Authorization: `Bearer ${token}` };
  return (await fetch(`${server.url}/changes`, { headers })).status;
}

function expectErased({ services: { databaseFiles, photoFiles, secureStorage } }) {
  expect(databaseFiles.hasFile(userId)).toBe(false);
  expect(photoFiles.findContent(userId, entry.photoIds[0])).toBeNull();
  expect(secureStorage.items.size).toBe(0);
}

test('an expired token deletes nothing: edits continue, and sync after a new code', async () => {
  await server.client.setClockOffset(91 * DAY_MS);
  registerCleanup(() => server.client.setClockOffset(0));
  await addUnsentEntry();
  await expect(phone.sync()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(session.store.getState().needsReauthentication).toBe(true);

  await phone.signInWithCode(server, email);

  expect(await listAllEntries(phone)).toMatchObject([
    { syncState: 'synced' },
    { syncState: 'synced' },
  ]);
  expect(session.store.getState().needsReauthentication).toBe(false);
});

describe('a token in use', () => {
  let oldToken;

  beforeEach(async () => {
    oldToken = phone.account.api.getToken();
    await server.client.setClockOffset(2 * DAY_MS);
    registerCleanup(() => server.client.setClockOffset(0));
    services.clock.advance(2 * DAY_MS);
    session.resume();
    await waitUntil(() => phone.account.api.getToken() !== oldToken);
  });

  test('is replaced by a stored new one', async () => {
    await phone.launch();

    expect(phone.account.api.getToken()).not.toBe(oldToken);
  });

  test('stays valid after its renewal', async () => {
    expect(await getTokenStatus(oldToken)).toBe(200);
  });
});

test('a pasted code with spaces signs in', async () => {
  await session.signOut();
  await session.requestCode(email, 'en');
  const code = await server.getSignInCode(email);

  await session.verifyCode(email, ` ${code.slice(0, 3)} ${code.slice(3)} `);

  expect(phone.account.userId).toBe(userId);
});

test("a captive portal's answer does not sign in", async () => {
  await session.signOut();
  services.network.injectFault('POST /auth/verify', answerJson(200, { status: 'login' }));

  await expect(session.verifyCode(email, '123456')).rejects.toMatchObject({ code: 'offline' });
  expect(await session.getAccount()).toBeNull();
});

test('a database that cannot be opened is reported, and opens for the next background task', async () => {
  phone.kill();
  services.databaseFiles.onStatement = () => {
    throw new Error('disk full');
  };
  await phone.launch();
  await waitUntil(() => phone.runtime.session.store.getState().loadError !== null);

  services.databaseFiles.onStatement = () => undefined;
  await phone.runtime.session.getAccount();

  expect(await listAllEntries(phone)).toHaveLength(1);
});

describe('signing out offline with an unsent entry', () => {
  let token;
  let unsentEntry;

  beforeEach(async () => {
    token = phone.account.api.getToken();
    await phone.goOffline();
    unsentEntry = await addUnsentEntry();
    await session.signOut();
    await waitUntil(() => !phone.runtime.connectivity.getState().isServerReachable);
    services.network.setConnected(true);
  });

  test('revokes the session at the next launch', async () => {
    await phone.launch();

    await waitUntil(async () => (await getTokenStatus(token)) !== 200);
    expect(await getTokenStatus(token)).toBe(401);
  });

  test('lets another account neither see nor upload the entry', async () => {
    await phone.signInWithCode(server, createEmail());

    expect(await listAllEntries(phone)).toEqual([]);
    expect(Object.keys(await fetchServerRecords(phone))).toEqual([
      `profile ${phone.account.userId}`,
    ]);
  });

  test("syncs the entry at the account's next sign-in", async () => {
    await phone.signInWithCode(server, email);

    expect(await fetchServerRecords(phone)).toHaveProperty(`entry ${unsentEntry.id}`);
  });

  test('erases the log if the revocation finds the account deleted', async () => {
    await (await createPhone(server, email)).runtime.session.deleteAccount();

    await phone.launch();

    await waitUntil(() => services.secureStorage.items.size === 0);
    expectErased(phone);
  });
});

describe('deleting the account', () => {
  test('erases this phone', async () => {
    await session.deleteAccount();

    expectErased(phone);
  });

  test('makes the next sign-in a new user without a trade', async () => {
    await session.deleteAccount();

    await phone.signInWithCode(server, email);

    expect(phone.account.userId).not.toBe(userId);
    expect(await phone.read(findProfile)).not.toHaveProperty('trade');
  });

  test('erases another phone at its next sync', async () => {
    await (await createPhone(server, email)).runtime.session.deleteAccount();

    await expect(phone.sync()).rejects.toMatchObject({ code: 'account_deleted' });

    expect(await session.getAccount()).toBeNull();
    expectErased(phone);
  });

  test('completes at the retry when the reply was lost', async () => {
    services.network.injectFault('DELETE /account', loseReply);
    await expect(session.deleteAccount()).rejects.toMatchObject({ code: 'offline' });

    await session.deleteAccount();

    expectErased(phone);
  });

  test("erases nothing on a captive portal's answer", async () => {
    services.network.injectFault('DELETE /account', answerJson(200, { status: 'login' }));

    await expect(session.deleteAccount()).rejects.toMatchObject({ code: 'offline' });
    expect(await listAllEntries(phone)).toHaveLength(1);
  });

  test('while a sync is in flight leaves nothing and reports no error', async () => {
    const { sync } = phone.account;
    const delay = createDelay();
    services.network.injectFault('PUT /entries', delay.fault);
    await addUnsentEntry();
    await delay.started;

    await session.deleteAccount();
    delay.release();
    await sync.waitUntilIdle();

    expectErased(phone);
    expect(services.crashReporter.recordError).not.toHaveBeenCalled();
  });

  test('while a photo is downloading leaves no file', async () => {
    const otherPhone = await createPhone(server, email);
    const deleteAccount = () => otherPhone.runtime.session.deleteAccount();
    otherPhone.services.network.injectFault('GET /photos', runBeforeReply(deleteAccount));

    await expect(
      loadPhotoUri(otherPhone.account, entry.id, entry.photoIds[0]),
    ).rejects.toBeDefined();

    expectErased(otherPhone);
  });
});
