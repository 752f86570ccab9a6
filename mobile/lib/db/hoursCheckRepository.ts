import { sql } from 'drizzle-orm';

import type { PeriodBasis } from '../api/generated';
import {
  type BasisQuestion,
  comparePeriods,
  findBasisQuestion,
  hasDifference,
  type PeriodComparison,
  type PeriodHours,
} from '../domain/hoursCheck';
import type { ImportContext } from '../domain/importPlan';
import { DEFAULT_PERIOD_BASIS, getPeriodRange } from '../domain/periods';
import type { Db } from './database';
import { listDeclarations } from './declarationRepository';
import { listEmployerAliases, listEmployers } from './employerRepository';
import { findProfile } from './profileRepository';
import { entries } from './schema';

export async function getPeriodBasis(db: Db): Promise<PeriodBasis> {
  return (await findProfile(db))?.periodBasis ?? DEFAULT_PERIOD_BASIS;
}

/** One statement for any number of periods. Each employer has the name on its latest entry. */
async function sumHoursByPeriod(db: Db, periods: string[], basis: PeriodBasis) {
  const ranges = periods.map((period) => ({ period, ...getPeriodRange(period, basis) }));
  // A cross join keeps the ranges as the outer loop, so each one is a search of the date index.
  const rows = await db.values<[string, string, string, number]>(sql`
    select ranges.value ->> 'period', ${entries.employer}, ${entries.employerKey},
      sum(${entries.regularHours} + ${entries.overtimeHours}), max(${entries.date})
    from json_each(${JSON.stringify(ranges)}) as ranges cross join ${entries}
    where ${entries.date} between ranges.value ->> 'startDate' and ranges.value ->> 'endDate'
    group by ranges.key, ${entries.employerKey}`);
  return rows.map(([period, employer, employerKey, hours]): PeriodHours => ({
    period,
    employer,
    employerKey,
    hours,
  }));
}

/** `periods` must be in ascending order. */
export async function listComparisons(
  db: Db,
  periods: string[],
  basis: PeriodBasis,
): Promise<PeriodComparison[]> {
  const declarations = await listDeclarations(db, periods[0], periods.at(-1));
  return comparePeriods(periods, await sumHoursByPeriod(db, periods, basis), declarations);
}

/** Flagged differences that are not settled, latest period first. */
export async function listOpenDifferences(db: Db): Promise<PeriodComparison[]> {
  const declarations = await listDeclarations(db);
  const periods = [...new Set(declarations.map(({ period }) => period))].reverse();
  const logged = await sumHoursByPeriod(db, periods, await getPeriodBasis(db));
  return comparePeriods(periods, logged, declarations).filter(
    (row) => hasDifference(row) && !row.isSettled,
  );
}

/** Null once the user has chosen a basis, or when it changes no result in `periods` (ascending). */
export async function findPendingBasisQuestion(
  db: Db,
  periods: string[],
): Promise<BasisQuestion | null> {
  if ((await findProfile(db))?.periodBasis) return null;
  return findBasisQuestion(
    await listComparisons(db, periods, 'regulator'),
    await listComparisons(db, periods, 'calendar'),
  );
}

export async function readImportContext(db: Db): Promise<ImportContext> {
  return {
    aliases: await listEmployerAliases(db),
    declarations: await listDeclarations(db),
    employers: await listEmployers(db),
  };
}
