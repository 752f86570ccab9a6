import { listEntriesOnDates } from '../db/entryRepository';
import { splitOvertime } from '../domain/overtime';
import { type Edit, saveRecord } from './edit';

/** Applies the daily threshold again on `dates` and saves the entries whose split changed. */
export async function splitDays(edit: Edit, dates: string[]): Promise<void> {
  const storedEntries = await listEntriesOnDates(edit.db, [...new Set(dates)]);
  const storedOvertime = new Map(storedEntries.map((entry) => [entry.id, entry.overtimeHours]));
  for (const entry of splitOvertime(storedEntries)) {
    if (entry.overtimeHours !== storedOvertime.get(entry.id))
      await saveRecord(edit, 'entry', entry);
  }
}
