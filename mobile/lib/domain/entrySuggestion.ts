import { isOverlapping } from './overlaps';
import type { Shift } from './shift';
import { findMostFrequent } from './totals';

const DEFAULT_TIMES = { start: '07:00', end: '15:00', breakMin: 0 };

function getShiftKey({ start, end, breakMin }: Shift): string {
  return `${start} ${end} ${breakMin}`;
}

function addOneHour(time: string): string {
  return String((Number(time.slice(0, 2)) + 1) % 24).padStart(2, '0') + time.slice(2);
}

/**
 * The most frequent of `recentShifts`, the first listed on a tie. If those hours are already
 * logged on `date`, the hour after the last of `dayShifts`, which are in start order.
 */
export function suggestShift(date: string, recentShifts: Shift[], dayShifts: Shift[]): Shift {
  const { start, end, breakMin } = findMostFrequent(recentShifts, getShiftKey) ?? DEFAULT_TIMES;
  const usualShift = { date, start, end, breakMin };
  const lastShift = dayShifts.at(-1);
  const isLogged = dayShifts.some((other) => isOverlapping(usualShift, other));
  if (!isLogged || !lastShift || lastShift.end < lastShift.start) return usualShift;
  return { date, start: lastShift.end, end: addOneHour(lastShift.end), breakMin: 0 };
}
