import type { Entry } from '../api/generated';
import { listEntries } from '../db/entryRepository';
import { getThresholdHours } from '../db/profileRepository';
import { listPunches } from '../db/punchRepository';
import { findRecord } from '../db/recordRepository';
import { getDayRange, toTimestamp, widenRange } from '../domain/dates';
import { getDefaultEntryKm } from '../domain/distance';
import { isOverlapping } from '../domain/overlaps';
import { splitOvertime } from '../domain/overtime';
import type { EntryRecord } from '../domain/records';
import { RuleViolation, type Violation } from '../domain/RuleViolation';
import { calculateWorkedHours, hasSameTimes, type Shift } from '../domain/shift';
import { getMovedEntryEmployer, getSiteEmployer } from '../domain/siteEmployers';
import { roundToQuarter } from '../domain/totals';
import type { Edit } from './edit';

/** An absent optional field keeps the stored value, or takes the default on a new entry. */
export interface EntryInput
  extends
    Shift,
    Partial<Pick<Entry, 'km' | 'notes' | 'photoIds' | 'expenses' | 'entrySource' | 'punchIds'>> {
  id: string;
  siteId: string;
  /** Null selects the automatic split. */
  manualOvertimeHours?: number | null;
}

/** An entry keeps its own copy of the site until the user picks another site. */
async function getSiteFields({ db }: Edit, input: EntryInput, stored: EntryRecord | null) {
  const site = await findRecord(db, 'site', input.siteId);
  if (stored?.siteId === input.siteId) {
    const { siteName, siteAddress, sector, oneWayKm, km } = stored;
    const employer = getMovedEntryEmployer(stored, site, input.date);
    return { siteName, siteAddress, ...employer, sector, oneWayKm, km: input.km ?? km };
  }
  if (!site) throw new RuleViolation({ code: 'site_missing' });
  const { name, address, sector, oneWayKm } = site;
  const employer = getSiteEmployer(site, input.date);
  const km = input.km ?? getDefaultEntryKm(site);
  return { siteName: name, siteAddress: address, ...employer, sector, oneWayKm, km };
}

function getSplitFields(hours: number, input: EntryInput, stored: EntryRecord | null) {
  const keptOvertimeHours = stored?.isManualOvertime ? Math.min(stored.overtimeHours, hours) : null;
  const manualHours =
    input.manualOvertimeHours === undefined ? keptOvertimeHours : input.manualOvertimeHours;
  const overtimeHours = roundToQuarter(manualHours ?? 0);
  if (overtimeHours > hours) throw new RuleViolation({ code: 'overtime_too_long' });
  return {
    regularHours: hours - overtimeHours,
    overtimeHours,
    isManualOvertime: manualHours !== null,
  };
}

function getEntrySource(input: EntryInput, stored: EntryRecord | null): Entry['entrySource'] {
  if (input.entrySource) return input.entrySource;
  if (!stored || stored.entrySource === 'manual') return 'manual';
  return hasSameTimes(input, stored) ? stored.entrySource : 'edited_punch';
}

/**
 * The entry as it would be saved, with its share of the day's overtime. Writes nothing.
 * Throws a RuleViolation for invalid times, an overlap or a missing site.
 */
export async function buildEntry(edit: Edit, input: EntryInput): Promise<EntryRecord> {
  const { db } = edit;
  const { id, siteId, date, start, end, breakMin } = input;
  const stored = await findRecord(db, 'entry', id);
  const punchIds = input.punchIds ?? stored?.punchIds ?? [];
  const hours = calculateWorkedHours(input, await listPunches(db, punchIds));

  const nearbyEntries = await listEntries(db, widenRange(getDayRange(date), 1));
  const otherEntries = nearbyEntries.filter((other) => other.id !== id);
  const overlapped = otherEntries.find((other) => isOverlapping(input, other));
  if (overlapped) throw new RuleViolation({ code: 'overlap', entry: overlapped });

  const entry: EntryRecord = {
    id,
    siteId,
    date,
    start,
    end,
    breakMin,
    punchIds,
    ...(await getSiteFields(edit, input, stored)),
    ...getSplitFields(hours, input, stored),
    overtimeThresholdHours: stored?.overtimeThresholdHours ?? (await getThresholdHours(db)),
    entrySource: getEntrySource(input, stored),
    notes: input.notes ?? stored?.notes ?? '',
    photoIds: input.photoIds ?? stored?.photoIds ?? [],
    expenses: input.expenses ?? stored?.expenses ?? [],
    updatedAt: toTimestamp(edit.now),
  };
  return splitOvertime([...otherEntries, entry]).find((split) => split.id === id) ?? entry;
}

export type EntryPreview =
  { entry: EntryRecord; violation: null } | { entry: null; violation: Violation };

/** As buildEntry, except that a broken rule is returned instead of thrown. */
export async function previewEntry(edit: Edit, input: EntryInput): Promise<EntryPreview> {
  try {
    return { entry: await buildEntry(edit, input), violation: null };
  } catch (error) {
    if (error instanceof RuleViolation) return { entry: null, violation: error.violation };
    throw error;
  }
}
