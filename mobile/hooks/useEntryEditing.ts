import { useId } from 'react';

import { findLoggedEntry } from '@/lib/db/entryRepository';
import { findOutboxItem } from '@/lib/db/outboxRepository';
import { listPunches } from '@/lib/db/punchRepository';
import { listWeekDates } from '@/lib/domain/dates';
import { type EditRestriction, getDateRestriction } from '@/lib/domain/editWindow';
import type { EntryInput } from '@/lib/operations/buildEntry';
import { findCopyViolation } from '@/lib/operations/copyEntry';
import type { Edit } from '@/lib/operations/edit';
import { findEntryRestriction } from '@/lib/operations/entries';
import {
  deleteEntryAndDraft,
  findEntryBase,
  loadEntryDraft,
  submitEntry,
} from '@/lib/operations/entryEditor';

import { useAccount } from './useAccount';
import { useEdit } from './useEdit';
import { useIsOnline } from './useIsOnline';
import { useLocalQuery, useLocalSnapshot } from './useLocalQuery';
import { useClockValue, useToday } from './useToday';

export function useInitialEntryDraft(target: { entryId?: string; date?: string }) {
  const { createEdit } = useAccount();
  return useLocalSnapshot(['entryDraft', target], (db) => loadEntryDraft(createEdit(db), target));
}

async function readStoredEntry(edit: Edit, entryId: string) {
  const base = await findEntryBase(edit.db, entryId);
  const entry = await findLoggedEntry(edit.db, entryId);
  if (!base || !entry) return null;
  return {
    base,
    entry,
    restriction: await findEntryRestriction(edit, entry),
    punches: await listPunches(edit.db, entry.punchIds),
    outboxItem: await findOutboxItem(edit.db, { type: 'entry', id: entryId }),
  };
}

/** The entry as it is stored now, or null. Its restriction follows connectivity and the date. */
export function useStoredEntry(entryId: string) {
  const { createEdit } = useAccount();
  // The instance id keeps an earlier editor's cached result from passing for a newer version.
  const key = ['storedEntry', useId(), entryId, useIsOnline(), useToday()];
  return useLocalQuery(key, (db) => readStoredEntry(createEdit(db), entryId), {
    keepsPreviousData: true,
  });
}

export function useDateRestriction(date: string): EditRestriction | null {
  const isOnline = useIsOnline();
  return useClockValue((now) => getDateRestriction(date, { now, isOnline }) ?? '') || null;
}

async function listCopyDays(edit: Edit, source: EntryInput) {
  const days = [];
  for (const date of listWeekDates(source.date).filter((other) => other !== source.date)) {
    const violation = await findCopyViolation(edit, source, date);
    // The source's stored version moves to source.date in the transaction that copies it.
    const isSelfOverlap = violation?.code === 'overlap' && violation.entry.id === source.id;
    days.push({ date, violation: isSelfOverlap ? null : violation });
  }
  return days;
}

/** The other days of the source's week, each with the rule that a copy there would break. */
export function useCopyDays(source: EntryInput) {
  const { createEdit } = useAccount();
  const key = ['copyDays', source, useIsOnline(), useToday()];
  return useLocalQuery(key, (db) => listCopyDays(createEdit(db), source));
}

export function useSubmitEntry() {
  return useEdit(submitEntry);
}

export function useDeleteEntry() {
  return useEdit(deleteEntryAndDraft);
}
