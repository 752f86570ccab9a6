import { listEntryDrafts, storeEntryDraft } from '@/lib/db/entryDraftRepository';
import { type EntryDraft, entryFormSchema, toEntryInput } from '@/lib/domain/entryForm';
import {
  addEntry,
  addSite,
  changeEntry,
  createSiteInput,
  listAllEntries,
  punchShift,
} from '@/test/fixtures';
import { createOfflinePhone, type Phone } from '@/test/phone';

import { deleteEntry } from './entries';
import { loadEntryDraft, recoverInterruptedDraft, submitEntry } from './entryEditor';
import { updateProfile } from './profile';
import { saveSite } from './sites';

let phone: Phone;
let siteId: string;

beforeEach(async () => {
  phone = await createOfflinePhone();
  siteId = await addSite(phone);
});

/** Stores a draft whose notes are "Typed". */
async function startDraft(entryId?: string, fields: Partial<EntryDraft> = {}) {
  const loaded = (await phone.edit(loadEntryDraft, { entryId }))!;
  const draft = { ...loaded, values: { ...loaded.values, notes: 'Typed' }, ...fields };
  await phone.edit(({ db }) => storeEntryDraft(db, draft.base.entryId, draft));
  return draft;
}

function submitDraft({ base, values }: EntryDraft, replacedVersion = base.version) {
  const input = toEntryInput(base, entryFormSchema.parse(values));
  const versions = { baseVersion: base.version, replacedVersion };
  return phone.edit(submitEntry, { input, ...versions, isChanged: true, copyDates: [] });
}

test('a new entry starts at the last active site, with its usual times', async () => {
  await addSite(phone, { name: 'Never worked' });
  const archivedSiteId = await addSite(phone, { archived: true });
  await addEntry(phone, siteId, { date: '2026-06-15', start: '06:30', breakMin: 30 });
  await addEntry(phone, archivedSiteId, { date: '2026-06-16' });

  expect(await phone.edit(loadEntryDraft, {})).toMatchObject({
    values: { siteId, date: '2026-06-17', start: '06:30', breakMin: 30, distance: null },
  });
});

test('saving deletes the draft', async () => {
  await submitDraft(await startDraft());

  expect(await listAllEntries(phone)).toMatchObject([{ notes: 'Typed' }]);
  expect(await phone.read(listEntryDrafts)).toEqual([]);
});

test('a draft that survived a relaunch still detects a change to its entry', async () => {
  const entry = await addEntry(phone, siteId);
  await startDraft(entry.id);
  phone.kill();
  await phone.launch();
  await changeEntry(phone, entry, { end: '16:00' });
  const draft = await phone.edit(loadEntryDraft, { entryId: entry.id });

  await expect(submitDraft(draft!)).rejects.toMatchObject({ violation: { code: 'entry_changed' } });
  expect(await phone.read(listEntryDrafts)).toMatchObject([{ values: { notes: 'Typed' } }]);
});

test('an entry kept after its deletion still cites its punch', async () => {
  await punchShift(phone, siteId, '07:00', '15:00');
  const entry = (await listAllEntries(phone))[0]!;
  const draft = await startDraft(entry.id);
  await phone.edit(deleteEntry, entry.id);
  await submitDraft(draft, null);

  expect(await listAllEntries(phone)).toMatchObject([
    { notes: 'Typed', entrySource: 'punch', punchIds: entry.punchIds },
  ]);
});

test("an entry kept after its deletion keeps its own threshold and its site's past employer", async () => {
  const entry = await addEntry(phone, siteId, { date: '2026-06-15', end: '16:00' });
  const draft = await startDraft(entry.id);
  await phone.edit(deleteEntry, entry.id);
  await phone.edit(saveSite, createSiteInput({ id: siteId, employer: 'Toitures Méridien' }));
  await phone.edit(updateProfile, { overtimeThresholdHours: 10 });
  await submitDraft(draft, null);

  expect(await listAllEntries(phone)).toMatchObject([
    { employer: 'Coffrages Boréal', regularHours: 8, overtimeHours: 1 },
  ]);
});

test('an entry kept after its deletion does not overwrite a version that arrived since', async () => {
  const entry = await addEntry(phone, siteId);
  const draft = await startDraft(entry.id);
  await phone.edit(deleteEntry, entry.id);
  await addEntry(phone, siteId, { id: entry.id, end: '17:00' });

  await expect(submitDraft(draft, null)).rejects.toThrow('entry_changed');
});

test('the photo taken while the app was killed joins the draft', async () => {
  const { base } = await startDraft(undefined, { photoTarget: 'entry' });
  jest.mocked(phone.services.photoPicker.recoverPendingPhotos).mockResolvedValue(['file:///a.jpg']);

  expect(await recoverInterruptedDraft(phone.account)).toBe(base.entryId);
  const [draft] = await phone.read(listEntryDrafts);
  expect(draft).toMatchObject({ photoTarget: null, values: { notes: 'Typed' } });
  const photoId = draft?.values.photoIds[0] ?? '';
  expect(phone.services.photoFiles.findContent(phone.account.userId, photoId)).not.toBeNull();
});

test('the draft reopens even if its pending photo cannot be read', async () => {
  const { base } = await startDraft(undefined, { photoTarget: 'entry' });
  jest.mocked(phone.services.photoPicker.recoverPendingPhotos).mockRejectedValue(new Error('gone'));

  expect(await recoverInterruptedDraft(phone.account)).toBe(base.entryId);
});

test('a deferred draft is not reopened at launch', async () => {
  await startDraft(undefined, { isDeferred: true });

  expect(await recoverInterruptedDraft(phone.account)).toBeNull();
});
