import { randomUUID } from 'node:crypto';

import { storeEntryDraft } from '@/lib/db/entryDraftRepository';
import { attachPhotos } from '@/lib/domain/entryForm';
import { setUpDevServer } from '@/test/devServer';
import { addEntry, addSite, changeEntry, listAllEntries, setTime } from '@/test/fixtures';
import { createPhone, type Phone } from '@/test/phone';

import { loadEntryDraft } from './entryEditor';
import { addDraftPhoto } from './photos';
import { removeUnusedPhotos } from './removeUnusedPhotos';

const server = setUpDevServer();
let phone: Phone;
let siteId: string;
let entryId: string;
let photoId: string;

beforeEach(async () => {
  phone = await createPhone(server);
  siteId = await addSite(phone);
  entryId = randomUUID();
  photoId = await addDraftPhoto(phone.account, entryId, 'file:///photo.jpg');
});

async function isKeptByCleanupAt(time = '2026-06-19T18:00'): Promise<boolean> {
  setTime(phone, time);
  await removeUnusedPhotos(phone.account);
  return phone.services.photoFiles.findContent(phone.account.userId, photoId) !== null;
}

async function addSyncedEntry() {
  const entry = await addEntry(phone, siteId, { id: entryId, photoIds: [photoId] });
  await phone.sync();
  return entry;
}

test('the photo of a discarded draft is removed after a day', async () => {
  expect(await isKeptByCleanupAt('2026-06-18T17:00')).toBe(true);
  expect(await isKeptByCleanupAt('2026-06-18T19:00')).toBe(false);
});

test('a photo taken out of its entry is removed, even beside an expense without a receipt', async () => {
  const expenses = [{ id: randomUUID(), category: 'meal' as const, amountCents: 100, note: '' }];
  await changeEntry(phone, await addSyncedEntry(), { photoIds: [], expenses });
  await phone.sync();

  expect(await isKeptByCleanupAt()).toBe(false);
});

test('an entry’s photo is kept', async () => {
  await addSyncedEntry();

  expect(await isKeptByCleanupAt()).toBe(true);
});

test('a receipt is kept', async () => {
  await addEntry(phone, siteId, {
    id: entryId,
    expenses: [{ id: randomUUID(), category: 'meal', amountCents: 100, note: '', photoId }],
  });
  await phone.sync();

  expect(await isKeptByCleanupAt()).toBe(true);
});

test('a draft’s photo is kept', async () => {
  const draft = attachPhotos((await phone.edit(loadEntryDraft, {}))!, [photoId]);
  await phone.edit(({ db }) => storeEntryDraft(db, draft.base.entryId, draft));

  expect(await isKeptByCleanupAt()).toBe(true);
});

test('a photo that only the other version of a conflict has is kept', async () => {
  const entry = await changeEntry(phone, await addSyncedEntry(), { photoIds: [] });
  await phone.sync();
  const otherPhone = await createPhone(server, phone.account.email);
  await phone.goOffline();
  await changeEntry(phone, entry, { notes: 'Here' });
  await changeEntry(otherPhone, entry, { photoIds: [photoId] });
  await otherPhone.sync();
  await phone.goOnline();

  expect(await listAllEntries(phone)).toMatchObject([{ syncState: 'conflict', photoIds: [] }]);
  expect(await isKeptByCleanupAt()).toBe(true);
});
