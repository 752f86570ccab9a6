import { z } from 'zod';

import type { PeriodBasis, ReportFormat } from '@/lib/api/generated';

import { type DateRange, getYear } from './dates';
import { emailSchema, nameSchema } from './fieldSchemas';
import { getPeriodOfDate, getPeriodRange, shiftPeriod } from './periods';

/** The records that a report covers, with the dates that the server will use. */
export interface ReportScope extends DateRange {
  format: ReportFormat;
  periodBasis: PeriodBasis;
  employerKey?: string;
}

export const RANGE_PRESETS = [
  'thisMonth',
  'lastMonth',
  'lastThreeMonths',
  'thisYear',
  'lastYear',
  'everything',
] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];

/** The dates of the first and last entries, and the first declared period. Null if there is none. */
export interface LogBounds {
  firstDate: string | null;
  lastDate: string | null;
  firstDeclaredPeriod: string | null;
}

function spanPeriods(firstPeriod: string, lastPeriod: string, basis: PeriodBasis): DateRange {
  return {
    startDate: getPeriodRange(firstPeriod, basis).startDate,
    endDate: getPeriodRange(lastPeriod, basis).endDate,
  };
}

export function getScopePeriods({ startDate, endDate, periodBasis }: ReportScope) {
  return {
    firstPeriod: getPeriodOfDate(startDate, periodBasis),
    lastPeriod: getPeriodOfDate(endDate, periodBasis),
  };
}

/** Widens a PDF's range to whole periods. A workbook keeps its range and has every employer. */
export function resolveScope(requested: ReportScope): ReportScope {
  if (requested.format === 'xlsx') return { ...requested, employerKey: undefined };
  const { firstPeriod, lastPeriod } = getScopePeriods(requested);
  return { ...requested, ...spanPeriods(firstPeriod, lastPeriod, requested.periodBasis) };
}

export function includesEmployer(scope: ReportScope, employerKey: string): boolean {
  return scope.employerKey === undefined || scope.employerKey === employerKey;
}

/** A preset is a run of whole periods on `basis`, so a PDF never widens it into another month. */
export function getPresetRange(
  preset: RangePreset,
  today: string,
  basis: PeriodBasis,
  { firstDate, lastDate, firstDeclaredPeriod }: LogBounds,
): DateRange {
  const period = getPeriodOfDate(today, basis);
  const year = getYear(today);
  switch (preset) {
    case 'thisMonth':
      return getPeriodRange(period, basis);
    case 'lastMonth':
      return getPeriodRange(shiftPeriod(period, -1), basis);
    case 'lastThreeMonths':
      return spanPeriods(shiftPeriod(period, -3), shiftPeriod(period, -1), basis);
    case 'thisYear':
      return spanPeriods(`${year}-01`, period, basis);
    case 'lastYear':
      return spanPeriods(`${year - 1}-01`, `${year - 1}-12`, basis);
    case 'everything': {
      const periods = [firstDate, lastDate].map((date) => getPeriodOfDate(date ?? today, basis));
      periods.push(period, firstDeclaredPeriod ?? period);
      periods.sort();
      return spanPeriods(periods[0] ?? period, periods.at(-1) ?? period, basis);
    }
  }
}

/** The output has a `name` only if `needsName`. */
export function createReportFormSchema(needsName: boolean) {
  return z
    .object({ recipient: emailSchema, name: needsName ? nameSchema : z.string() })
    .transform(({ recipient, name }) => ({ recipient, name: needsName ? name : undefined }));
}
