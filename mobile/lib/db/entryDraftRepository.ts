import isEqual from 'fast-deep-equal';

import type { EntryDraft } from '../domain/entryForm';
import type { Db } from './database';
import { defineLocalValue } from './localValueRepository';

const entryDrafts = defineLocalValue<EntryDraft[]>('entry.drafts', []);

/** Most recently written first. */
export function listEntryDrafts(db: Db): Promise<EntryDraft[]> {
  return entryDrafts.get(db);
}

/** Replaces the entry's draft. Null deletes it. */
export async function storeEntryDraft(db: Db, entryId: string, draft: EntryDraft | null) {
  const drafts = await entryDrafts.get(db);
  const otherDrafts = drafts.filter(({ base }) => base.entryId !== entryId);
  const newDrafts = draft ? [draft, ...otherDrafts] : otherDrafts;
  // Every write refreshes the local queries.
  if (!isEqual(drafts, newDrafts)) await entryDrafts.set(db, newDrafts);
}
