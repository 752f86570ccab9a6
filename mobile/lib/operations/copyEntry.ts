import { getDateRestriction } from '../domain/editWindow';
import type { Violation } from '../domain/RuleViolation';
import { type EntryInput, previewEntry } from './buildEntry';
import type { Edit } from './edit';
import { writeEntry } from './entries';

export type CopySource = Pick<EntryInput, 'siteId' | 'start' | 'end' | 'breakMin' | 'km'>;

function createCopyInput(edit: Edit, source: CopySource, date: string): EntryInput {
  const { siteId, start, end, breakMin, km } = source;
  return { id: edit.createUuid(), siteId, date, start, end, breakMin, km };
}

/** Why `source` cannot be copied to `date`, or null if it can. Writes nothing. */
export async function findCopyViolation(
  edit: Edit,
  source: CopySource,
  date: string,
): Promise<Violation | null> {
  const restriction = getDateRestriction(date, edit);
  if (restriction) return { code: 'read_only', restriction };
  return (await previewEntry(edit, createCopyInput(edit, source, date))).violation;
}

/** Copies the site, times, break and km as manual entries. Returns the dates that it skipped. */
export async function copyEntry(edit: Edit, source: CopySource, dates: string[]) {
  const skippedDates: string[] = [];
  for (const date of dates) {
    if (await findCopyViolation(edit, source, date)) skippedDates.push(date);
    else await writeEntry(edit, createCopyInput(edit, source, date));
  }
  return skippedDates;
}
