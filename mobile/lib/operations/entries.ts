import { findLoggedEntry } from '../db/entryRepository';
import { queueDraftPhotos } from '../db/photoRepository';
import { listPunches } from '../db/punchRepository';
import { findRecord } from '../db/recordRepository';
import {
  type EditRestriction,
  getDateRestriction,
  getEntryRestriction,
} from '../domain/editWindow';
import { hasSameEnteredContent } from '../domain/entryMerge';
import type { EntryRecord, LoggedEntry } from '../domain/records';
import { RuleViolation } from '../domain/RuleViolation';
import { buildEntry, type EntryInput } from './buildEntry';
import { deleteRecord, type Edit, saveRecord } from './edit';
import { splitDays } from './splitDays';

function listEntryPhotoIds(entry: Pick<EntryRecord, 'photoIds' | 'expenses'>): string[] {
  return [...entry.photoIds, ...entry.expenses.flatMap(({ photoId }) => photoId ?? [])];
}

export async function findEntryRestriction(edit: Edit, entry: LoggedEntry) {
  return getEntryRestriction(entry, await listPunches(edit.db, entry.punchIds), edit);
}

function assertUnrestricted(restriction: EditRestriction | null): void {
  if (restriction) throw new RuleViolation({ code: 'read_only', restriction });
}

/** Saves an entry whatever the editing window, and splits the affected days again. */
export async function writeEntry(edit: Edit, input: EntryInput): Promise<EntryRecord> {
  const previous = await findRecord(edit.db, 'entry', input.id);
  const entry = await buildEntry(edit, input);
  await saveRecord(edit, 'entry', entry);
  await queueDraftPhotos(edit.db, listEntryPhotoIds(entry));
  await splitDays(edit, [entry.date, previous?.date ?? entry.date]);
  return entry;
}

/**
 * Saves the user's edit. `loadedVersion` is the findRecord result that the form started from.
 * With it, a change that arrived meanwhile is refused as entry_changed instead of overwritten.
 */
export async function saveEntry(
  edit: Edit,
  input: EntryInput,
  loadedVersion?: EntryRecord,
): Promise<EntryRecord> {
  const current = await findRecord(edit.db, 'entry', input.id);
  if (loadedVersion && !hasSameEnteredContent(loadedVersion, current)) {
    throw new RuleViolation({ code: 'entry_changed' });
  }
  const stored = await findLoggedEntry(edit.db, input.id);
  if (stored) assertUnrestricted(await findEntryRestriction(edit, stored));
  if (stored?.date !== input.date) assertUnrestricted(getDateRestriction(input.date, edit));
  return writeEntry(edit, input);
}

export async function deleteEntry(edit: Edit, entryId: string): Promise<void> {
  const stored = await findLoggedEntry(edit.db, entryId);
  if (!stored) return;
  assertUnrestricted(await findEntryRestriction(edit, stored));
  await deleteRecord(edit, 'entry', entryId);
  await splitDays(edit, [stored.date]);
}
