import type { Punch } from '../api/generated';
import { findOutboxItem, updateOutboxItem } from '../db/outboxRepository';
import { findRecord, getRevision } from '../db/recordRepository';
import { isSameJson } from '../domain/isSameJson';
import { getPunchShift } from '../domain/punch';
import { mergePunchVersions } from '../domain/punchMerge';
import { getPunchEntryId } from '../domain/recordIds';
import type { EntryRecord, PunchRecord } from '../domain/records';
import { getElapsedMinutes } from '../domain/shift';
import { previewEntry } from '../operations/buildEntry';
import { type Edit, saveRecord } from '../operations/edit';
import { findPunchEntry } from '../operations/punchOut';
import { type OverwrittenPunch, overwrittenPunches } from './syncState';

/** The break that `entry` would have, had it been made from `merged` instead of `remote`. */
function getMergedBreakMin(entry: EntryRecord, merged: PunchRecord, remote: Punch, outAt: Date) {
  const isOnlyPunch = entry.id === getPunchEntryId(merged.id) && entry.punchIds.length === 1;
  const otherBreakMin = isOnlyPunch ? 0 : entry.breakMin - getPunchShift(remote, outAt).breakMin;
  const breakMin = Math.max(0, otherBreakMin) + getPunchShift(merged, outAt).breakMin;
  return Math.min(breakMin, getElapsedMinutes(entry));
}

/**
 * Makes `entry` a conflict whose local version has `breakMin`. Returns false if that must wait,
 * because the entry has an unsent edit or overlaps another.
 */
async function proposeBreak(edit: Edit, entry: EntryRecord, breakMin: number): Promise<boolean> {
  const { id, ...content } = entry;
  const key = { type: 'entry', id } as const;
  if (await findOutboxItem(edit.db, key)) return false;
  const { entry: proposed } = await previewEntry(edit, { ...entry, breakMin });
  if (!proposed) return false;
  await saveRecord(edit, 'entry', proposed);
  await updateOutboxItem(edit.db, key, {
    status: 'conflict',
    // Without a common version, no later pull can end the conflict in the user's place.
    baseContent: null,
    remoteVersion: { revision: await getRevision(edit.db, key), content },
  });
  return true;
}

/** Returns false if the punch must be examined again after the next pull. */
async function mergePunch(edit: Edit, { id, local, remote }: OverwrittenPunch): Promise<boolean> {
  const current = await findRecord(edit.db, 'punch', id);
  if (!current) return true;
  const merged = mergePunchVersions(current, local);
  if (!isSameJson(merged, current)) await saveRecord(edit, 'punch', merged);
  if (!merged.outAt) return true;

  const outAt = new Date(merged.outAt);
  if (getPunchShift(merged, outAt).breakMin === getPunchShift(remote, outAt).breakMin) return true;
  const entry = await findPunchEntry(edit, merged);
  if (!entry) return false;
  const breakMin = getMergedBreakMin(entry, merged, remote, outAt);
  return breakMin === entry.breakMin || proposeBreak(edit, entry, breakMin);
}

/**
 * Puts back the positions and breaks that another phone overwrote without having pulled them.
 * A break that changes an entry's hours is left to the user, as a conflict on that entry.
 */
export async function mergeOverwrittenPunches(edit: Edit): Promise<void> {
  const items = await overwrittenPunches.get(edit.db);
  if (items.length === 0) return;
  const remainingItems = [];
  for (const item of items) {
    if (!(await mergePunch(edit, item))) remainingItems.push(item);
  }
  await overwrittenPunches.set(edit.db, remainingItems);
}
