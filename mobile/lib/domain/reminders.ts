import { parseISO } from 'date-fns/parseISO';

import type { Punch } from '@/lib/api/generated';

import { HOUR_MS, shiftDate } from './dates';
import { getDurationMs, listEndedBreaks } from './geofence/intervals';
import { getPeriodOfDate, getReportDueDate, shiftPeriod } from './periods';
import { sumBy } from './totals';

export const REMINDER_TYPES = ['punchedIn', 'longPunch', 'monthlyCheck'] as const;

export type ReminderType = (typeof REMINDER_TYPES)[number];
export type ReminderSettings = Record<ReminderType, boolean>;

const LONG_PUNCH_MARGIN_HOURS = 2;
const MONTHLY_CHECK_TIME = '18:00';

export function getLongPunchHours(thresholdHours: number): number {
  return thresholdHours + LONG_PUNCH_MARGIN_HOURS;
}

/** A running break does not postpone the time, since the break may be what the user forgot. */
export function getLongPunchTime(punch: Punch, thresholdHours: number): Date {
  const workedMs = getLongPunchHours(thresholdHours) * HOUR_MS;
  const breakMs = sumBy(listEndedBreaks(punch), getDurationMs);
  return new Date(Date.parse(punch.inAt) + workedMs + breakMs);
}

/** The evening after the employer's report on `period` is due. */
export function getMonthlyCheckTime(period: string): Date {
  return parseISO(`${shiftDate(getReportDueDate(period), 1)}T${MONTHLY_CHECK_TIME}`);
}

/** The current period is included, so that its reminder comes even if the app stays closed. */
export function listReminderPeriods(today: string): string[] {
  const currentPeriod = getPeriodOfDate(today, 'regulator');
  return [shiftPeriod(currentPeriod, -1), currentPeriod];
}
