import { and, between, count, desc, inArray, lt, sql } from 'drizzle-orm';

import type { ArchiveGroup } from '../domain/archive';
import { getYearRange } from '../domain/dates';
import type { Db } from './database';
import { entries } from './schema';

/** Totals per year, site name and employer before `currentYear`. A search filters these groups. */
export function listArchiveGroups(db: Db, currentYear: number): Promise<ArchiveGroup[]> {
  const year = sql<number>`cast(substr(${entries.date}, 1, 4) as integer)`;
  return db
    .select({
      year,
      siteName: entries.siteName,
      employer: entries.employer,
      entryCount: count(),
      regularHours: sql<number>`sum(${entries.regularHours})`,
      overtimeHours: sql<number>`sum(${entries.overtimeHours})`,
      km: sql<number>`sum(${entries.km})`,
    })
    .from(entries)
    .where(lt(entries.date, getYearRange(currentYear).startDate))
    .groupBy(year, entries.siteName, entries.employer);
}

/** The entries of one year's `groups`, latest first, with only the fields that a list shows. */
export async function listArchivedEntries(db: Db, year: number, groups: ArchiveGroup[]) {
  const { startDate, endDate } = getYearRange(year);
  const { id, date, start, end, siteName, employer, regularHours, overtimeHours } = entries;
  const groupKeys = groups.map((group) => `${group.siteName}\n${group.employer}`);
  return db
    .select({ id, date, start, end, siteName, employer, regularHours, overtimeHours })
    .from(entries)
    .where(
      and(
        between(date, startDate, endDate),
        inArray(sql`${siteName} || char(10) || ${employer}`, groupKeys),
      ),
    )
    .orderBy(desc(date), desc(start));
}

export type ArchivedEntry = Awaited<ReturnType<typeof listArchivedEntries>>[number];
