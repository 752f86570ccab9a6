import { parseISO } from 'date-fns/parseISO';

import type { Punch } from '@/lib/api/generated';
import { MINUTE_MS } from '@/lib/domain/dates';
import { LIMITS } from '@/lib/domain/limits';
import { getElapsedMinutes, type ShiftTimes } from '@/lib/domain/shift';
import { sumBy } from '@/lib/domain/totals';

export const MAX_SHIFT_MS = LIMITS.shiftMinutes * MINUTE_MS;

/** Half-open, in milliseconds since the epoch. */
export interface Interval {
  startMs: number;
  endMs: number;
}

/** Entries hold whole minutes, so a finer time could overlap the entry that was made from it. */
export function floorToMinute(timeMs: number): number {
  return Math.floor(timeMs / MINUTE_MS) * MINUTE_MS;
}

export function getDurationMs({ startMs, endMs }: Interval): number {
  return endMs - startMs;
}

function getOverlapMs(first: Interval, second: Interval): number {
  return Math.max(0, Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs));
}

export function sumOverlapMs(interval: Interval, others: Interval[]): number {
  return sumBy(others, (other) => getOverlapMs(interval, other));
}

/** The parts of `interval` that none of `others` covers, in order. */
export function subtractIntervals(interval: Interval, others: Interval[]): Interval[] {
  return others.reduce(
    (parts, other) =>
      parts.flatMap((part) => {
        if (getOverlapMs(part, other) === 0) return [part];
        const before = { startMs: part.startMs, endMs: other.startMs };
        const after = { startMs: other.endMs, endMs: part.endMs };
        return [before, after].filter((remainder) => getDurationMs(remainder) > 0);
      }),
    [{ startMs: interval.startMs, endMs: interval.endMs }],
  );
}

export function toLocalTimeMs(date: string, time: string): number {
  return parseISO(`${date}T${time}`).getTime();
}

export function getShiftInterval(times: ShiftTimes): Interval {
  const startMs = toLocalTimeMs(times.date, times.start);
  return { startMs, endMs: startMs + getElapsedMinutes(times) * MINUTE_MS };
}

/** At most one shift long, so that a forgotten punch does not cover the following days. */
export function getPunchInterval({ inAt, outAt }: Punch): Interval {
  const startMs = floorToMinute(Date.parse(inAt));
  return { startMs, endMs: Math.min(outAt ? Date.parse(outAt) : Infinity, startMs + MAX_SHIFT_MS) };
}

export function listEndedBreaks({ breaks }: Punch): Interval[] {
  return breaks.flatMap(({ startAt, endAt }) =>
    endAt ? { startMs: Date.parse(startAt), endMs: Date.parse(endAt) } : [],
  );
}
