import type { Db } from '../db/database';
import { listEntryDrafts, storeEntryDraft } from '../db/entryDraftRepository';
import { listEntries, listLatestEntries } from '../db/entryRepository';
import { findRecord } from '../db/recordRepository';
import { listSites } from '../db/siteRepository';
import { getDayRange, toLocalDate } from '../domain/dates';
import {
  attachPhotos,
  createDraft,
  createNewEntryBase,
  createStoredEntryBase,
  type EntryBase,
  type EntryDraft,
} from '../domain/entryForm';
import { suggestShift } from '../domain/entrySuggestion';
import type { EntryRecord } from '../domain/records';
import { RuleViolation } from '../domain/RuleViolation';
import type { Account } from '../session/account';
import type { EntryInput } from './buildEntry';
import { copyEntry } from './copyEntry';
import { type Edit, saveRecord } from './edit';
import { deleteEntry, saveEntry } from './entries';
import { addDraftPhoto } from './photos';

const USUAL_SHIFT_SAMPLE_SIZE = 20;

export async function findEntryBase(db: Db, entryId: string): Promise<EntryBase | null> {
  const version = await findRecord(db, 'entry', entryId);
  if (!version) return null;
  const site = await findRecord(db, 'site', version.siteId);
  return createStoredEntryBase(version, site?.isDriven ?? true);
}

/** A new entry at the site last worked, with the times usually worked there. */
async function suggestEntryBase({ db, createUuid }: Edit, date: string): Promise<EntryBase> {
  const activeSiteIds = (await listSites(db)).filter((site) => !site.archived).map(({ id }) => id);
  const recentEntries = await listLatestEntries(db, date, USUAL_SHIFT_SAMPLE_SIZE);
  const lastEntry = recentEntries.find(({ siteId }) => activeSiteIds.includes(siteId));
  const siteId = lastEntry?.siteId ?? activeSiteIds[0] ?? '';
  const sample = recentEntries.filter((entry) => !lastEntry || entry.siteId === siteId);
  const shift = suggestShift(date, sample, await listEntries(db, getDayRange(date)));
  return createNewEntryBase(createUuid(), siteId, shift);
}

/** An editor's initial state. Null if `entryId` has neither a draft nor a stored entry. */
export async function loadEntryDraft(
  edit: Edit,
  { entryId, date = toLocalDate(edit.now) }: { entryId?: string; date?: string },
): Promise<EntryDraft | null> {
  if (!entryId) return createDraft(await suggestEntryBase(edit, date));
  const draft = (await listEntryDrafts(edit.db)).find(({ base }) => base.entryId === entryId);
  if (draft) return draft;
  const base = await findEntryBase(edit.db, entryId);
  return base && createDraft(base);
}

export interface EntrySubmission {
  input: EntryInput;
  /** The version that the form started from, or null for a new entry. */
  baseVersion: EntryRecord | null;
  /** The stored version that the user saw last and means to replace, or null if there is none. */
  replacedVersion: EntryRecord | null;
  /** False leaves the stored entry untouched. */
  isChanged: boolean;
  copyDates: string[];
}

/** Puts back an entry that was deleted elsewhere, with its punches, threshold and copy of its site. */
async function restoreEntry(edit: Edit, version: EntryRecord): Promise<void> {
  if (await findRecord(edit.db, 'entry', version.id))
    throw new RuleViolation({ code: 'entry_changed' });
  await saveRecord(edit, 'entry', version);
}

/** Saves the editor's entry, copies it to `copyDates` and deletes its draft. */
export async function submitEntry(edit: Edit, submission: EntrySubmission) {
  const { input, baseVersion, replacedVersion, isChanged, copyDates } = submission;
  if (baseVersion && !replacedVersion) await restoreEntry(edit, baseVersion);
  const entry =
    replacedVersion && !isChanged
      ? replacedVersion
      : await saveEntry(edit, input, replacedVersion ?? undefined);
  await storeEntryDraft(edit.db, input.id, null);
  return { entry, skippedDates: await copyEntry(edit, entry, copyDates) };
}

export async function deleteEntryAndDraft(edit: Edit, entryId: string): Promise<void> {
  await deleteEntry(edit, entryId);
  await storeEntryDraft(edit.db, entryId, null);
}

async function recoverPhotos(account: Account, draft: EntryDraft): Promise<void> {
  const { entryId } = draft.base;
  const photoIds: string[] = [];
  for (const uri of await account.services.photoPicker.recoverPendingPhotos()) {
    photoIds.push(await addDraftPhoto(account, entryId, uri));
  }
  const recoveredDraft = attachPhotos(draft, photoIds);
  await account.database.transaction((db) => storeEntryDraft(db, entryId, recoveredDraft));
}

/**
 * Returns the id of the entry that was being edited when the app was killed, or null. Photos from
 * a picker that was open at that time are first added to its draft.
 */
export async function recoverInterruptedDraft(account: Account): Promise<string | null> {
  const drafts = await account.database.read(listEntryDrafts);
  const draft = drafts.find(({ isDeferred }) => !isDeferred);
  if (draft?.photoTarget) {
    // An unreadable photo must not keep the rest of the draft from the user.
    await recoverPhotos(account, draft).catch(account.services.crashReporter.recordError);
  }
  return draft?.base.entryId ?? null;
}
