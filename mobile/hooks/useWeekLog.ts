import type { Db } from '@/lib/db/database';
import { listLatestEntries, listLoggedEntries } from '@/lib/db/entryRepository';
import { listConflicts } from '@/lib/db/unsentRepository';
import { type DateRange, isInRange } from '@/lib/domain/dates';
import type { LoggedEntry } from '@/lib/domain/records';
import { sumEntries } from '@/lib/domain/totals';

import { useLocalQuery } from './useLocalQuery';

const MAXIMUM_DATE = '9999-12-31';

export interface WeekEntry extends LoggedEntry {
  /** Deleted on this phone and changed on another. Its hours are in no total. */
  isDeleted?: boolean;
}

async function listDeletedConflicts(db: Db, range: DateRange): Promise<WeekEntry[]> {
  const state = { syncState: 'conflict', isOverlapping: false, isDeleted: true } as const;
  return (await listConflicts(db)).flatMap(({ entryId, local, remote }) =>
    !local && remote && isInRange(remote.date, range) ? { ...remote, ...state, id: entryId } : [],
  );
}

async function readWeekLog(db: Db, range: DateRange) {
  const loggedEntries = await listLoggedEntries(db, range);
  const entries: WeekEntry[] = [...loggedEntries, ...(await listDeletedConflicts(db, range))];
  const [lastEntry] = await listLatestEntries(db, MAXIMUM_DATE, 1);
  return { range, entries, totals: sumEntries(loggedEntries), lastEntryDate: lastEntry?.date };
}

export function useWeekLog(range: DateRange) {
  return useLocalQuery(['weekLog', range], (db) => readWeekLog(db, range), {
    keepsPreviousData: true,
  });
}
