import type { WithId } from './records';
import { getClockInterval, type ShiftTimes } from './shift';

/** Shifts that only touch, and shifts of zero length, do not overlap. */
export function isOverlapping(first: ShiftTimes, second: ShiftTimes): boolean {
  const a = getClockInterval(first);
  const b = getClockInterval(second);
  return Math.max(a.startMinute, b.startMinute) < Math.min(a.endMinute, b.endMinute);
}

export function findOverlappingIds(shifts: WithId<ShiftTimes>[]): Set<string> {
  const intervals = shifts
    .map((shift) => ({ id: shift.id, ...getClockInterval(shift) }))
    .filter(({ startMinute, endMinute }) => endMinute > startMinute)
    .sort((a, b) => a.startMinute - b.startMinute);
  const overlappingIds = new Set<string>();
  let latestEnding: (typeof intervals)[number] | undefined;
  for (const interval of intervals) {
    if (latestEnding && interval.startMinute < latestEnding.endMinute) {
      overlappingIds.add(latestEnding.id).add(interval.id);
    }
    if (!latestEnding || interval.endMinute > latestEnding.endMinute) latestEnding = interval;
  }
  return overlappingIds;
}
