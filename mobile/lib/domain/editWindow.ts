import type { Punch } from '@/lib/api/generated';

import { getWeekRange, getYear, HOUR_MS, toLocalDate } from './dates';
import type { LoggedEntry } from './records';

export type EditRestriction = 'offline' | 'archived';

export interface EditConditions {
  now: Date;
  isOnline: boolean;
}

const RECENT_PUNCH_MS = 24 * HOUR_MS;

/** Why `date` is read-only, or null if it is editable. */
export function getDateRestriction(
  date: string,
  { now, isOnline }: EditConditions,
): EditRestriction | null {
  const today = toLocalDate(now);
  if (date >= getWeekRange(today).startDate) return null;
  if (getYear(date) < getYear(today)) return 'archived';
  return isOnline ? null : 'offline';
}

/** As getDateRestriction, except that a faulty or recently punched entry is always editable. */
export function getEntryRestriction(
  entry: LoggedEntry,
  punches: Punch[],
  conditions: EditConditions,
): EditRestriction | null {
  const isFaulty =
    entry.isOverlapping || entry.syncState === 'conflict' || entry.syncState === 'rejected';
  const isRecentlyClosed = punches.some(
    ({ outAt }) => outAt && conditions.now.getTime() - Date.parse(outAt) <= RECENT_PUNCH_MS,
  );
  return isFaulty || isRecentlyClosed ? null : getDateRestriction(entry.date, conditions);
}
