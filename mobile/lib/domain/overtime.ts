import type { EntryRecord } from './records';
import { getEntryHours, roundToQuarter } from './totals';

function getSortKey({ date, start, id }: EntryRecord): string {
  return `${date} ${start} ${id}`;
}

/**
 * Returns the entries in start order, with the daily threshold applied per date and employer.
 * Each entry keeps its total and uses its own stored threshold. Manual splits are unchanged.
 */
export function splitOvertime(entries: EntryRecord[]): EntryRecord[] {
  const hoursByDayAndEmployer = new Map<string, number>();
  return [...entries]
    .sort((a, b) => (getSortKey(a) < getSortKey(b) ? -1 : 1))
    .map((entry) => {
      const groupKey = `${entry.date} ${entry.employerKey}`;
      const earlierHours = hoursByDayAndEmployer.get(groupKey) ?? 0;
      const hours = getEntryHours(entry);
      hoursByDayAndEmployer.set(groupKey, earlierHours + hours);
      if (entry.isManualOvertime) return entry;
      const regularHours = Math.min(
        hours,
        Math.max(0, roundToQuarter(entry.overtimeThresholdHours) - earlierHours),
      );
      return { ...entry, regularHours, overtimeHours: hours - regularHours };
    });
}
