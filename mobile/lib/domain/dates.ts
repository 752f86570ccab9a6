import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** Both bounds are inclusive yyyy-MM-dd dates. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function toLocalDate(instant: Date): string {
  return formatISO(instant, { representation: 'date' });
}

export function toLocalTime(instant: Date): string {
  return lightFormat(instant, 'HH:mm');
}

/** RFC 3339 with the phone's UTC offset, which preserves the clock time that the worker saw. */
export function toTimestamp(instant: Date): string {
  return formatISO(instant);
}

export function shiftDate(date: string, dayCount: number): string {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

export function widenRange({ startDate, endDate }: DateRange, dayCount: number): DateRange {
  return { startDate: shiftDate(startDate, -dayCount), endDate: shiftDate(endDate, dayCount) };
}

export function isInRange(date: string, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

export function getDayRange(date: string): DateRange {
  return { startDate: date, endDate: date };
}

/** Monday to Sunday, whatever the locale. */
export function getWeekRange(date: string): DateRange {
  const startDate = toLocalDate(startOfISOWeek(parseISO(date)));
  return { startDate, endDate: shiftDate(startDate, 6) };
}

export function listWeekDates(date: string): string[] {
  const { startDate } = getWeekRange(date);
  return Array.from({ length: 7 }, (_, dayIndex) => shiftDate(startDate, dayIndex));
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

export function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}
