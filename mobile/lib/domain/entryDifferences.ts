import isEqual from 'fast-deep-equal';

import type { Entry } from '@/lib/api/generated';

import { getEntryHours } from './totals';

/** In display order. Together they cover everything that hasSameEnteredContent compares. */
const FIELD_SELECTORS = {
  date: (entry) => entry.date,
  start: (entry) => entry.start,
  end: (entry) => entry.end,
  breakMin: (entry) => entry.breakMin,
  hours: getEntryHours,
  overtime: (entry) => (entry.isManualOvertime ? entry.overtimeHours : null),
  km: (entry) => entry.km,
  oneWayKm: (entry) => entry.oneWayKm,
  threshold: (entry) => entry.overtimeThresholdHours,
  site: (entry) => [entry.siteId, entry.siteName],
  address: (entry) => entry.siteAddress,
  employer: (entry) => [entry.employer, entry.employerKey],
  sector: (entry) => entry.sector,
  source: (entry) => entry.entrySource,
  punches: (entry) => entry.punchIds,
  notes: (entry) => entry.notes,
  expenses: (entry) => entry.expenses,
  photos: (entry) => entry.photoIds,
} satisfies Record<string, (entry: Entry) => unknown>;

export type EntryField = keyof typeof FIELD_SELECTORS;

/** What would be lost with `entry`, for a comparison with a deletion. */
function listSummaryFields(entry: Entry): EntryField[] {
  const fields: EntryField[] = ['start', 'end', 'hours', 'site'];
  if (entry.notes) fields.push('notes');
  if (entry.expenses.length > 0) fields.push('expenses');
  if (entry.photoIds.length > 0) fields.push('photos');
  return fields;
}

/** The fields of `entry` that differ in `other`, which is null if that version is deleted. */
export function listDifferingFields(entry: Entry, other: Entry | null): EntryField[] {
  if (!other) return listSummaryFields(entry);
  const fields = Object.keys(FIELD_SELECTORS) as EntryField[];
  return fields.filter(
    (field) => !isEqual(FIELD_SELECTORS[field](entry), FIELD_SELECTORS[field](other)),
  );
}

/** The items that `otherItems` lacks or holds with other content. */
export function listDistinctItems<Item>(items: Item[], otherItems: Item[] = []): Item[] {
  return items.filter((item) => !otherItems.some((other) => isEqual(item, other)));
}
