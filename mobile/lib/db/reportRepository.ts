import { max, min } from 'drizzle-orm';

import type { Report, ReportRequest } from '../api/generated';
import type { EmployerHours } from '../domain/comparison';
import { getScopePeriods, type LogBounds, type ReportScope } from '../domain/reportScope';
import { defineCachedList } from './cachedList';
import type { Db } from './database';
import { listDeclarations } from './declarationRepository';
import { sumHoursByEmployer } from './entryRepository';
import { defineLocalValue } from './localValueRepository';
import { declaredHours, entries } from './schema';

export const cachedReports = defineCachedList<Report>('reports.list');

/** The last request without an answer, and the sync cursor at which it was made. */
export const unansweredReport = defineLocalValue<{
  id: string;
  fields: Omit<ReportRequest, 'id'>;
  cursor: number;
} | null>('reports.unanswered', null);

export async function getLogBounds(db: Db): Promise<LogBounds> {
  // SQLite answers a lone min() or max() from the index, but scans for both in one query.
  const [first] = await db.select({ date: min(entries.date) }).from(entries);
  const [last] = await db.select({ date: max(entries.date) }).from(entries);
  const [declared] = await db.select({ period: min(declaredHours.period) }).from(declaredHours);
  return {
    firstDate: first?.date ?? null,
    lastDate: last?.date ?? null,
    firstDeclaredPeriod: declared?.period ?? null,
  };
}

/** Each employer in the scope's dates with its logged hours, whatever `scope.employerKey`. */
export async function listReportEmployers(db: Db, scope: ReportScope): Promise<EmployerHours[]> {
  const { firstPeriod, lastPeriod } = getScopePeriods(scope);
  const declarations =
    scope.format === 'pdf' ? await listDeclarations(db, firstPeriod, lastPeriod) : [];
  const rows = [
    ...declarations.map(({ employer, employerKey }) => ({ employer, employerKey, hours: 0 })),
    ...(await sumHoursByEmployer(db, scope)),
  ];
  const rowsByKey = new Map(rows.map((row) => [row.employerKey, row]));
  return [...rowsByKey.values()].sort((a, b) => b.hours - a.hours);
}
