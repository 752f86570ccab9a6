import { addMonths } from 'date-fns/addMonths';
import { isSaturday } from 'date-fns/isSaturday';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { previousSaturday } from 'date-fns/previousSaturday';

import type { PeriodBasis } from '@/lib/api/generated';

import { type DateRange, shiftDate, toLocalDate } from './dates';

export const DEFAULT_PERIOD_BASIS: PeriodBasis = 'regulator';

export function shiftPeriod(period: string, monthCount: number): string {
  return toLocalDate(addMonths(parseISO(period), monthCount)).slice(0, 7);
}

function getPeriodEndDate(period: string, basis: PeriodBasis): string {
  const lastDay = lastDayOfMonth(parseISO(period));
  const isPeriodEnd = basis === 'calendar' || isSaturday(lastDay);
  return toLocalDate(isPeriodEnd ? lastDay : previousSaturday(lastDay));
}

/** A regulator period ends on its month's last Saturday (regulation R-20, r. 11, s. 12). */
export function getPeriodRange(period: string, basis: PeriodBasis): DateRange {
  return {
    startDate: shiftDate(getPeriodEndDate(shiftPeriod(period, -1), basis), 1),
    endDate: getPeriodEndDate(period, basis),
  };
}

export function getPeriodOfDate(date: string, basis: PeriodBasis): string {
  const month = date.slice(0, 7);
  return date > getPeriodEndDate(month, basis) ? shiftPeriod(month, 1) : month;
}

/** The date by which the employer must report the period. */
export function getReportDueDate(period: string): string {
  return `${shiftPeriod(period, 1)}-15`;
}
