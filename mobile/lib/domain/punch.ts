import type { BreakInterval, EntrySource, Punch } from '@/lib/api/generated';

import { MINUTE_MS, toTimestamp } from './dates';
import { LIMITS } from './limits';
import type { EntryRecord } from './records';
import { getElapsedMinutes, getMinutesBetween, type Shift, toShiftTimes } from './shift';

/** Why a closed punch has no entry yet. */
export type CorrectionReason = 'too_long' | 'too_short' | 'overlap' | 'site_missing';

export function isOnBreak(punch: Punch): boolean {
  return punch.breaks.some((interval) => !interval.endAt);
}

export function endBreaks(breaks: BreakInterval[], at: Date): BreakInterval[] {
  return breaks.map((interval) => ({ ...interval, endAt: interval.endAt ?? toTimestamp(at) }));
}

/** Break time up to `until`. A running break counts, and time that two phones recorded counts once. */
export function getBreakMs(punch: Punch, until: Date): number {
  const breaks = [...punch.breaks].sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));
  let breakMs = 0;
  let countedUntilMs = -Infinity;
  for (const { startAt, endAt } of breaks) {
    const endMs = Math.min(endAt ? Date.parse(endAt) : Infinity, until.getTime());
    breakMs += Math.max(0, endMs - Math.max(Date.parse(startAt), countedUntilMs));
    countedUntilMs = Math.max(countedUntilMs, endMs);
  }
  return breakMs;
}

export function getWorkedMs(punch: Punch, until: Date): number {
  return Math.max(0, until.getTime() - Date.parse(punch.inAt) - getBreakMs(punch, until));
}

export function exceedsShiftLimit(punch: Punch, until: Date): boolean {
  return getMinutesBetween(new Date(punch.inAt), until) > LIMITS.shiftMinutes;
}

/** The shift that the punch describes if it ends at `outAt`. */
export function getPunchShift(punch: Punch, outAt: Date): Shift {
  const inAt = new Date(punch.inAt);
  const breakMin = Math.round(getBreakMs(punch, outAt) / MINUTE_MS);
  const elapsedMinutes = Math.max(0, getMinutesBetween(inAt, outAt));
  return { ...toShiftTimes(inAt, outAt), breakMin: Math.min(breakMin, elapsedMinutes) };
}

/** `entry` extended to the end of a later shift on its date. The gap becomes break. */
export function extendShift(entry: Shift, later: Shift): Shift {
  const gapMinutes = getElapsedMinutes({ date: entry.date, start: entry.end, end: later.start });
  const breakMin = entry.breakMin + gapMinutes + later.breakMin;
  return { date: entry.date, start: entry.start, end: later.end, breakMin };
}

/** True if `entry` ended on the same date before `later` started, and both span under 24 h. */
export function canPrecedePunch(entry: EntryRecord, later: Shift): boolean {
  return (
    entry.date === later.date &&
    entry.start <= entry.end &&
    entry.end <= later.start &&
    (later.start <= later.end || later.end < entry.start) &&
    entry.punchIds.length < LIMITS.punchesPerEntry
  );
}

/** An extended entry claims only the weakest evidence of its parts. */
export function combineSources(first: EntrySource, second: EntrySource): EntrySource {
  const sources = [first, second];
  if (sources.includes('manual') || sources.includes('edited_punch')) return 'edited_punch';
  return sources.includes('geofence') ? 'geofence' : 'punch';
}
