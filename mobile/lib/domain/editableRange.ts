import { type DateRange, getWeekRange, getYear, getYearRange } from './dates';

/** The dates offered for an entry: those that getDateRestriction allows, up to this Sunday. */
export function getEditableRange(today: string, isOnline: boolean): DateRange {
  const week = getWeekRange(today);
  const yearStartDate = getYearRange(getYear(today)).startDate;
  return isOnline && yearStartDate < week.startDate ? { ...week, startDate: yearStartDate } : week;
}
