import { listEntries } from '../db/entryRepository';
import { addPunchCorrection, deletePunchCorrections } from '../db/punchRepository';
import { findRecord } from '../db/recordRepository';
import { getDayRange, toLocalDate, toTimestamp, widenRange } from '../domain/dates';
import {
  canPrecedePunch,
  combineSources,
  type CorrectionReason,
  endBreaks,
  exceedsShiftLimit,
  extendShift,
  getPunchShift,
} from '../domain/punch';
import { getPunchEntryId } from '../domain/recordIds';
import type { EntryRecord, PunchRecord } from '../domain/records';
import { RuleViolation } from '../domain/RuleViolation';
import { getMinutesBetween, hasSameTimes, type Shift } from '../domain/shift';
import { getSiteEmployer } from '../domain/siteEmployers';
import { type EntryInput, previewEntry } from './buildEntry';
import { deleteRecord, type Edit, saveRecord } from './edit';
import { writeEntry } from './entries';

export type PunchOutResult =
  | { outcome: 'saved'; entry: EntryRecord }
  | { outcome: 'needsCorrection'; reason: CorrectionReason }
  | { outcome: 'alreadyClosed' };

export interface PunchCorrectionInput extends Shift {
  siteId: string;
}

/** The extension of the site's earlier entry that day if it is valid, otherwise `input`. */
async function preferExtension(edit: Edit, input: EntryInput): Promise<EntryInput> {
  const site = await findRecord(edit.db, 'site', input.siteId);
  const earlier = (await listEntries(edit.db, getDayRange(input.date))).findLast(
    (entry) => entry.siteId === input.siteId && canPrecedePunch(entry, input),
  );
  const employerKey = site && getSiteEmployer(site, input.date).employerKey;
  // Hours added to a conflicting entry would be lost if the user kept the other version.
  if (!earlier || earlier.syncState === 'conflict' || earlier.employerKey !== employerKey) {
    return input;
  }
  const extension: EntryInput = {
    ...extendShift(earlier, input),
    id: earlier.id,
    siteId: earlier.siteId,
    punchIds: [...earlier.punchIds, ...(input.punchIds ?? [])],
    entrySource: combineSources(earlier.entrySource, input.entrySource ?? 'manual'),
  };
  return (await previewEntry(edit, extension)).violation ? input : extension;
}

/** An open punch has an entry when another phone closed it and only the entry has arrived. */
export async function findPunchEntry(
  { db }: Edit,
  punch: PunchRecord,
): Promise<EntryRecord | null> {
  const nearbyDates = widenRange(getDayRange(toLocalDate(new Date(punch.inAt))), 1);
  const nearbyEntries = await listEntries(db, nearbyDates);
  const entry = nearbyEntries.find(({ punchIds }) => punchIds.includes(punch.id));
  return findRecord(db, 'entry', entry?.id ?? getPunchEntryId(punch.id));
}

async function closePunch(edit: Edit, punch: PunchRecord, at: Date): Promise<void> {
  const breaks = endBreaks(punch.breaks, at);
  await saveRecord(edit, 'punch', { ...punch, breaks, status: 'closed', outAt: toTimestamp(at) });
}

async function findCorrectionReason(edit: Edit, punch: PunchRecord, input: EntryInput, at: Date) {
  if (exceedsShiftLimit(punch, at)) return 'too_long';
  if (getMinutesBetween(new Date(punch.inAt), at) <= 0) return 'too_short';
  const { violation } = await previewEntry(edit, input);
  if (!violation) return null;
  const { code } = violation;
  return code === 'overlap' || code === 'site_missing' ? code : 'too_long';
}

/**
 * Closes the punch at `at` and saves its entry. If that entry would be invalid, the punch still
 * closes and is listed for correction.
 */
export async function punchOut(
  edit: Edit,
  punchId: string,
  at = edit.now,
): Promise<PunchOutResult> {
  const punch = await findRecord(edit.db, 'punch', punchId);
  if (punch?.status !== 'open') return { outcome: 'alreadyClosed' };
  await closePunch(edit, punch, at);
  const existingEntry = await findPunchEntry(edit, punch);
  if (existingEntry) return { outcome: 'saved', entry: existingEntry };

  const input: EntryInput = {
    ...getPunchShift(punch, at),
    id: getPunchEntryId(punchId),
    siteId: punch.siteId,
    punchIds: [punchId],
    entrySource: punch.source,
  };
  const reason = await findCorrectionReason(edit, punch, input, at);
  if (reason) {
    await addPunchCorrection(edit.db, punchId, reason);
    return { outcome: 'needsCorrection', reason };
  }
  return { outcome: 'saved', entry: await writeEntry(edit, await preferExtension(edit, input)) };
}

function getCorrectionEntryInput(
  edit: Edit,
  punch: PunchRecord,
  correction: PunchCorrectionInput,
): EntryInput {
  const outAt = punch.outAt ? new Date(punch.outAt) : edit.now;
  const isUnedited =
    !exceedsShiftLimit(punch, outAt) && hasSameTimes(correction, getPunchShift(punch, outAt));
  return {
    ...correction,
    id: getPunchEntryId(punch.id),
    punchIds: [punch.id],
    entrySource: isUnedited ? punch.source : 'edited_punch',
  };
}

/**
 * Saves the entry of a forgotten or invalid punch with the user's times. Raw times are kept.
 * Refused as entry_changed if the punch already has an entry, which it would overwrite or repeat.
 */
export async function correctPunch(
  edit: Edit,
  punchId: string,
  correction: PunchCorrectionInput,
): Promise<EntryRecord> {
  const punch = await findRecord(edit.db, 'punch', punchId);
  if (!punch) throw new Error(`punch ${punchId} does not exist`);
  if (await findPunchEntry(edit, punch)) throw new RuleViolation({ code: 'entry_changed' });
  const input = getCorrectionEntryInput(edit, punch, correction);
  if (punch.status === 'open') await closePunch(edit, punch, edit.now);
  await deletePunchCorrections(edit.db, [punchId]);
  return writeEntry(edit, await preferExtension(edit, input));
}

/** Removes a punch that has no entry, at the user's request. */
export async function discardPunch(edit: Edit, punchId: string): Promise<void> {
  const punch = await findRecord(edit.db, 'punch', punchId);
  if (!punch) return;
  await deletePunchCorrections(edit.db, [punchId]);
  // A punch that an entry cites is that entry's evidence.
  if (!(await findPunchEntry(edit, punch))) await deleteRecord(edit, 'punch', punchId);
  else if (punch.status === 'open') await closePunch(edit, punch, edit.now);
}
