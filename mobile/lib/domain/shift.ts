import { parseISO } from 'date-fns/parseISO';

import type { Entry, Punch } from '@/lib/api/generated';

import { MINUTE_MS, shiftDate, toLocalDate, toLocalTime } from './dates';
import { LIMITS } from './limits';
import { RuleViolation } from './RuleViolation';
import { roundToQuarter } from './totals';

export type ShiftTimes = Pick<Entry, 'date' | 'start' | 'end'>;
export type Shift = ShiftTimes & Pick<Entry, 'breakMin'>;

const MINUTES_PER_DAY = 24 * 60;
const CLOCK_CHANGE_MINUTES = 60;

function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Minutes on the clock face, which ignores clock changes. Equal times give 0. */
export function getClockMinutes({ start, end }: Pick<Entry, 'start' | 'end'>): number {
  return (toMinuteOfDay(end) - toMinuteOfDay(start) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** A half-open interval in minutes on a continuous clock face, for comparing shifts. */
export function getClockInterval(times: ShiftTimes): { startMinute: number; endMinute: number } {
  const startMinute = Date.parse(`${times.date}T${times.start}:00Z`) / MINUTE_MS;
  return { startMinute, endMinute: startMinute + getClockMinutes(times) };
}

/** Whole minutes between two instants, each without its seconds, as an entry shows them. */
export function getMinutesBetween(from: Date, to: Date): number {
  const toMinute = (instant: Date) => Math.floor(instant.getTime() / MINUTE_MS);
  return toMinute(to) - toMinute(from);
}

export function toShiftTimes(from: Date, to: Date): ShiftTimes {
  return { date: toLocalDate(from), start: toLocalTime(from), end: toLocalTime(to) };
}

export function hasSameTimes(first: ShiftTimes, second: ShiftTimes): boolean {
  return first.date === second.date && first.start === second.start && first.end === second.end;
}

/** From the first punch in to the last punch out, or null without a closed punch. */
function getPunchedSpan(punches: Punch[]): { from: Date; to: Date } | null {
  const outTimes = punches.flatMap(({ outAt }) => (outAt ? [Date.parse(outAt)] : []));
  if (outTimes.length === 0) return null;
  const inTimes = punches.map(({ inAt }) => Date.parse(inAt));
  return { from: new Date(Math.min(...inTimes)), to: new Date(Math.max(...outTimes)) };
}

/**
 * Real elapsed minutes in the phone's time zone. When clocks go back, a time such as 01:30 occurs
 * twice, and `punches` tell which one is meant.
 */
export function getElapsedMinutes(times: ShiftTimes, punches: Punch[] = []): number {
  const endDate = times.end < times.start ? shiftDate(times.date, 1) : times.date;
  const elapsedMinutes = getMinutesBetween(
    parseISO(`${times.date}T${times.start}`),
    parseISO(`${endDate}T${times.end}`),
  );
  const span = getPunchedSpan(punches);
  if (span && hasSameTimes(times, toShiftTimes(span.from, span.to))) {
    const punchedMinutes = getMinutesBetween(span.from, span.to);
    if (Math.abs(punchedMinutes - elapsedMinutes) === CLOCK_CHANGE_MINUTES) return punchedMinutes;
  }
  // A start inside the hour that is skipped in spring resolves to an hour later.
  return Math.max(0, elapsedMinutes);
}

/** 60 across the autumn clock change, −60 across the spring one, otherwise 0. */
export function getClockChangeMinutes(times: ShiftTimes, punches: Punch[] = []): number {
  return getElapsedMinutes(times, punches) - getClockMinutes(times);
}

/** Elapsed time minus the break, to the nearest 0.25 h. Throws a RuleViolation if invalid. */
export function calculateWorkedHours(shift: Shift, punches: Punch[] = []): number {
  const elapsedMinutes = getElapsedMinutes(shift, punches);
  if (elapsedMinutes > LIMITS.shiftMinutes) throw new RuleViolation({ code: 'shift_too_long' });
  if (shift.breakMin > elapsedMinutes) throw new RuleViolation({ code: 'break_too_long' });
  return roundToQuarter((elapsedMinutes - shift.breakMin) / 60);
}
