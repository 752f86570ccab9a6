import type { EmployerComparison, PeriodBasis } from '@/lib/api/generated';

import {
  compareHours,
  type EmployerHours,
  getComparisonStatus,
  sumMissingHours,
} from './comparison';
import { getPeriodRange, getReportDueDate, shiftPeriod } from './periods';
import type { DeclarationRecord } from './records';
import { roundTo, sumBy } from './totals';

const HISTORY_PERIOD_COUNT = 12;

export interface PeriodHours extends EmployerHours {
  period: string;
}

export interface PeriodComparison extends EmployerComparison {
  period: string;
  statementEmployer?: string;
  /** The user marked this exact difference as settled. */
  isSettled: boolean;
}

export interface BasisQuestion {
  period: string;
  employer: string;
  declaredHours: number;
  loggedHoursByBasis: Record<PeriodBasis, number>;
}

export function hasDifference(comparison: EmployerComparison): boolean {
  const status = getComparisonStatus(comparison);
  return status !== 'noFigure' && status !== 'matches';
}

/** The row of an employer with neither logged nor declared hours in `period`. */
export function createEmptyComparison(
  period: string,
  employer: string,
  employerKey: string,
): PeriodComparison {
  const hours = { loggedHours: 0, declaredHours: null, differenceHours: null };
  return { ...hours, period, employer, employerKey, isSettled: false };
}

function groupByPeriod<Row extends PeriodHours>(rows: Row[]): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.period);
    if (group) group.push(row);
    else groups.set(row.period, [row]);
  }
  return groups;
}

/** One row per period and employer, in the order of `periods`. */
export function comparePeriods(
  periods: string[],
  logged: PeriodHours[],
  declarations: DeclarationRecord[],
): PeriodComparison[] {
  const loggedByPeriod = groupByPeriod(logged);
  const declaredByPeriod = groupByPeriod(declarations);
  return periods.flatMap((period) => {
    const periodDeclared = declaredByPeriod.get(period) ?? [];
    const declaredByKey = new Map(periodDeclared.map((row) => [row.employerKey, row]));
    return compareHours(loggedByPeriod.get(period) ?? [], periodDeclared).map((comparison) => {
      const { statementEmployer, settledDifferenceHours } =
        declaredByKey.get(comparison.employerKey) ?? {};
      const isSettled =
        hasDifference(comparison) && settledDifferenceHours === comparison.differenceHours;
      return { ...comparison, period, statementEmployer, isSettled };
    });
  });
}

/** Missing and excess hours are separate sums, and rows without a figure add to neither. */
export function summarizeComparisons(comparisons: EmployerComparison[]) {
  const sumHours = (getHours: (row: EmployerComparison) => number) =>
    roundTo(sumBy(comparisons, getHours), 2);
  return {
    hasFigure: comparisons.some((row) => row.declaredHours !== null),
    loggedHours: sumHours((row) => row.loggedHours),
    declaredHours: sumHours((row) => row.declaredHours ?? 0),
    uncomparedHours: sumHours((row) => (row.declaredHours === null ? row.loggedHours : 0)),
    missingHours: sumMissingHours(comparisons),
    excessHours: sumHours((row) =>
      getComparisonStatus(row) === 'excess' ? -(row.differenceHours ?? 0) : 0,
    ),
  };
}

/** For one employer's rows in period order. The sum skips periods without a figure. */
export function addRunningDifferences<Row extends EmployerComparison>(comparisons: Row[]) {
  let runningDifferenceHours = 0;
  return comparisons.map((row) => {
    runningDifferenceHours = roundTo(runningDifferenceHours + (row.differenceHours ?? 0), 2);
    return { ...row, runningDifferenceHours };
  });
}

export function getPeriodStage(period: string, basis: PeriodBasis, today: string) {
  if (today <= getPeriodRange(period, basis).endDate) return 'running';
  return today <= getReportDueDate(period) ? 'awaitingReport' : 'reportDue';
}

/** The 12 periods up to `currentPeriod`, or up to `period` when it is outside them. */
export function listHistoryPeriods(period: string, currentPeriod: string): string[] {
  const isRecent =
    period <= currentPeriod && period > shiftPeriod(currentPeriod, -HISTORY_PERIOD_COUNT);
  return Array.from({ length: HISTORY_PERIOD_COUNT }, (_, index) =>
    shiftPeriod(isRecent ? currentPeriod : period, index + 1 - HISTORY_PERIOD_COUNT),
  );
}

/**
 * The latest period that can be on a statement: it has a figure or its report is due. Otherwise
 * the latest ended period with hours, then `currentPeriod`. `comparisons` is in period order.
 */
export function chooseInitialPeriod(
  comparisons: PeriodComparison[],
  currentPeriod: string,
  today: string,
): string {
  const checkable = comparisons.filter(
    (row) => row.declaredHours !== null || getReportDueDate(row.period) < today,
  );
  const ended = comparisons.filter((row) => row.period < currentPeriod);
  return (checkable.at(-1) ?? ended.at(-1))?.period ?? currentPeriod;
}

/** The latest declaration whose logged total depends on the basis. Both lists are in period order. */
export function findBasisQuestion(
  regulatorComparisons: PeriodComparison[],
  calendarComparisons: PeriodComparison[],
): BasisQuestion | null {
  const getKey = (row: PeriodComparison) => `${row.period} ${row.employerKey}`;
  const calendarHours = new Map(calendarComparisons.map((row) => [getKey(row), row.loggedHours]));
  for (const row of [...regulatorComparisons].reverse()) {
    const { period, employer, declaredHours, loggedHours: regulator } = row;
    const calendar = calendarHours.get(getKey(row)) ?? 0;
    if (declaredHours !== null && calendar !== regulator) {
      return { period, employer, declaredHours, loggedHoursByBasis: { regulator, calendar } };
    }
  }
  return null;
}
