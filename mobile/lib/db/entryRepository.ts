import { and, between, desc, eq, inArray, lte, max, type SQL, sql } from 'drizzle-orm';

import type { EmployerHours } from '../domain/comparison';
import { type DateRange, getDayRange, widenRange } from '../domain/dates';
import { findOverlappingIds } from '../domain/overlaps';
import type { EntryRecord, LoggedEntry, SyncState } from '../domain/records';
import type { Db } from './database';
import { findRecord, toRecord } from './recordRepository';
import { entries, outbox } from './schema';

export interface EntryWithSyncState extends EntryRecord {
  syncState: SyncState;
}

function matchRange({ startDate, endDate }: DateRange) {
  return between(entries.date, startDate, endDate);
}

async function selectEntries(db: Db, condition: SQL): Promise<EntryWithSyncState[]> {
  const rows = await db
    .select({ id: entries.id, content: entries.content, status: outbox.status })
    .from(entries)
    .leftJoin(outbox, and(eq(outbox.type, 'entry'), eq(outbox.id, entries.id)))
    .where(condition)
    .orderBy(entries.date, entries.start);
  return rows.map((row) => ({
    ...toRecord(row),
    syncState: row.status === 'pending' ? 'local' : (row.status ?? 'synced'),
  }));
}

/** By date and start time. */
export function listEntries(db: Db, range: DateRange): Promise<EntryWithSyncState[]> {
  return selectEntries(db, matchRange(range));
}

export function listEntriesOnDates(db: Db, dates: string[]): Promise<EntryWithSyncState[]> {
  return selectEntries(db, inArray(entries.date, dates));
}

export function listEmployerEntries(db: Db, employerKey: string): Promise<EntryWithSyncState[]> {
  return selectEntries(db, eq(entries.employerKey, employerKey));
}

/** As listEntries, with overlaps flagged, including those with the days around `range`. */
export async function listLoggedEntries(db: Db, range: DateRange): Promise<LoggedEntry[]> {
  const shifts = await db
    .select({ id: entries.id, date: entries.date, start: entries.start, end: entries.end })
    .from(entries)
    .where(matchRange(widenRange(range, 1)));
  const overlappingIds = findOverlappingIds(shifts);
  const rangeEntries = await listEntries(db, range);
  return rangeEntries.map((entry) => ({ ...entry, isOverlapping: overlappingIds.has(entry.id) }));
}

export async function findLoggedEntry(db: Db, entryId: string): Promise<LoggedEntry | null> {
  const entry = await findRecord(db, 'entry', entryId);
  if (!entry) return null;
  const dayEntries = await listLoggedEntries(db, getDayRange(entry.date));
  return dayEntries.find(({ id }) => id === entryId) ?? null;
}

/** The latest entries up to `endDate`, newest first. */
export async function listLatestEntries(db: Db, endDate: string, limit: number) {
  const rows = await db
    .select({ id: entries.id, content: entries.content })
    .from(entries)
    .where(lte(entries.date, endDate))
    .orderBy(desc(entries.date), desc(entries.start))
    .limit(limit);
  return rows.map(toRecord);
}

export async function sumHoursByEmployer(db: Db, range: DateRange): Promise<EmployerHours[]> {
  const rows = await db
    .select({
      employer: entries.employer,
      employerKey: entries.employerKey,
      hours: sql<number>`sum(${entries.regularHours} + ${entries.overtimeHours})`,
      // With max(), SQLite takes the ungrouped employer name from the latest entry.
      lastDate: max(entries.date),
    })
    .from(entries)
    .where(matchRange(range))
    // The unary plus keeps SQLite on the date index.
    .groupBy(sql`+${entries.employerKey}`);
  return rows.map(({ employer, employerKey, hours }) => ({ employer, employerKey, hours }));
}
