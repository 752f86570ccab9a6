import { randomUUID } from 'node:crypto';

import { setUpDevServer } from '@/test/devServer';
import {
  addEntry,
  addSite,
  changeEntry,
  createSiteInput,
  listAllEntries,
  punchInAt,
  punchOutAt,
  punchShift,
} from '@/test/fixtures';
import { loseRequest, runBeforeReply } from '@/test/network';
import { createPhone, syncPhones } from '@/test/phone';
import { expectCopiesToMatch, fetchServerRecords, readLocalRecords } from '@/test/records';

import { listOutboxItems } from '../db/outboxRepository';
import { findProfile } from '../db/profileRepository';
import { listOpenPunches } from '../db/punchRepository';
import { listSites } from '../db/siteRepository';
import { resolveConflict } from '../operations/conflicts';
import { deleteEntry } from '../operations/entries';
import { addDraftPhoto, loadPhotoUri } from '../operations/photos';
import { updateProfile } from '../operations/profile';
import { deleteSite, saveSite } from '../operations/sites';

const server = setUpDevServer();
let phone;
let otherPhone;
let siteId;
let entry;
let backup;

beforeEach(async () => {
  phone = await createPhone(server);
  siteId = await addSite(phone);
  entry = await addEntry(phone, siteId, { date: '2026-06-15' });
  await phone.sync();
  otherPhone = await createPhone(server, phone.account.email);
  backup = await server.createBackup();
});

/** Restores the backup once the server has accepted everything that `phone` has queued. */
async function syncAndRestore() {
  await phone.sync();
  await server.restoreBackup(backup);
}

test('the phone uploads what the server lost, and only that', async () => {
  await punchShift(phone, await addSite(phone), '07:00', '15:00');
  await phone.edit(saveSite, createSiteInput({ id: siteId, archived: true }));
  await phone.edit(updateProfile, { trade: 'carpenter' });
  await syncAndRestore();
  const records = await phone.read(readLocalRecords);

  await phone.sync();

  expect(await fetchServerRecords(phone)).toEqual(records);
  expect(await phone.read(listOutboxItems)).toEqual([]);
  expect(phone.services.network.listRequests(`PUT /entries/${entry.id}`)).toHaveLength(1);
});

test('an entry edited after the backup becomes a conflict', async () => {
  await changeEntry(phone, entry, { end: '16:00' });
  await syncAndRestore();

  await phone.sync();

  expect(await listAllEntries(phone)).toMatchObject([{ end: '16:00', syncState: 'conflict' }]);
  expect(await phone.read(listOutboxItems)).toMatchObject([
    { remoteVersion: { content: { end: '15:00' } } },
  ]);
});

test('an entry deleted after the backup does not return unless the user chooses it', async () => {
  await phone.edit(deleteEntry, entry.id);
  await syncAndRestore();

  await phone.sync();
  expect(await listAllEntries(phone)).toEqual([]);
  expect(await phone.read(listOutboxItems)).toMatchObject([{ id: entry.id, status: 'conflict' }]);
  await phone.edit(resolveConflict, entry.id, 'local');
  await phone.sync();

  expect(await fetchServerRecords(phone)).not.toHaveProperty(`entry ${entry.id}`);
});

test('a site deleted after the backup stays deleted, whichever phone syncs first', async () => {
  await phone.edit(deleteSite, siteId);
  await syncAndRestore();

  await syncPhones(otherPhone, phone);

  expect(await otherPhone.read(listSites)).toEqual([]);
});

test('a phone that was behind the backup takes its newer site', async () => {
  await phone.edit(saveSite, createSiteInput({ id: siteId, archived: true }));
  await phone.sync();
  await server.restoreBackup(await server.createBackup());

  await otherPhone.sync();

  expect(await otherPhone.read(listSites)).toMatchObject([{ archived: true }]);
});

test('a closed punch is not reopened by a phone that only saw it open', async () => {
  const punchId = await punchInAt(phone, siteId, '07:00');
  await syncPhones(phone, otherPhone);
  await punchOutAt(phone, punchId, '15:00');
  await syncAndRestore();
  for (let count = 0; count < 5; count += 1) await addSite(otherPhone);

  await syncPhones(otherPhone, phone);

  expect(await otherPhone.read(listOpenPunches)).toEqual([]);
  await expectCopiesToMatch(phone, otherPhone);
});

test('an edit based on a lost revision never overwrites one made after the restore', async () => {
  await changeEntry(phone, entry, { end: '16:00' });
  await syncAndRestore();
  await otherPhone.sync();
  await changeEntry(otherPhone, entry, { end: '17:00' });
  await otherPhone.sync();
  await phone.goOffline();
  await changeEntry(phone, entry, { end: '18:00' });

  await syncPhones(phone, otherPhone);

  expect(await listAllEntries(otherPhone)).toMatchObject([{ end: '17:00' }]);
  expect(await listAllEntries(phone)).toMatchObject([{ end: '18:00', syncState: 'conflict' }]);
});

test('a profile edit made during recovery is kept, with the settings that the server lost', async () => {
  await phone.edit(updateProfile, { trade: 'carpenter' });
  await syncAndRestore();
  const { network } = phone.services;
  network.injectFault('GET /changes', (_request, forward) => forward());
  network.injectFault(
    'GET /changes',
    runBeforeReply(() => phone.edit(updateProfile, { distanceUnit: 'mi' })),
  );

  await syncPhones(phone, otherPhone);

  expect(await otherPhone.read(findProfile)).toMatchObject({
    trade: 'carpenter',
    distanceUnit: 'mi',
  });
});

test('recovery resumes after a kill', async () => {
  await addEntry(phone, siteId);
  await syncAndRestore();
  phone.services.network.injectFault('GET /changes', (_request, forward) => forward());
  phone.services.network.injectFault('GET /changes', loseRequest);
  await expect(phone.sync()).rejects.toMatchObject({ code: 'offline' });

  await phone.launch();
  await syncPhones(phone, otherPhone);

  expect(await listAllEntries(otherPhone)).toHaveLength(2);
});

test('a photo taken after the backup is uploaded again', async () => {
  const entryId = randomUUID();
  const photoId = await addDraftPhoto(phone.account, entryId, 'camera://1');
  await addEntry(phone, siteId, { id: entryId, photoIds: [photoId] });
  await syncAndRestore();

  await phone.sync();

  expect(await loadPhotoUri(otherPhone.account, entryId, photoId)).toContain(photoId);
});

test('an account created after the backup returns whole after a new code', async () => {
  phone = await createPhone(server);
  const { email, userId } = phone.account;
  await phone.edit(updateProfile, { trade: 'carpenter' });
  await addEntry(phone, await addSite(phone));
  await syncAndRestore();
  await expect(phone.sync()).rejects.toMatchObject({ code: 'unauthorized' });

  await phone.signInWithCode(server, email);

  const newPhone = await createPhone(server, email);
  expect(newPhone.account.userId).toBe(userId);
  expect(await newPhone.read(findProfile)).toMatchObject({ trade: 'carpenter' });
  expect(await listAllEntries(newPhone)).toHaveLength(1);
});

test('an account deleted after the backup is still erased from the other phone', async () => {
  const { userId } = phone.account;
  await phone.runtime.session.deleteAccount();
  await server.restoreBackup(backup);

  await expect(otherPhone.sync()).rejects.toMatchObject({ code: 'account_deleted' });

  expect(await otherPhone.runtime.session.getAccount()).toBeNull();
  expect(otherPhone.services.databaseFiles.hasFile(userId)).toBe(false);
});
