import type { Position, PunchSource } from '../api/generated';
import { listOpenPunches, markPunchAsOwn } from '../db/punchRepository';
import { findRecord } from '../db/recordRepository';
import { toTimestamp } from '../domain/dates';
import { getExactSitePosition, getStraightLineKm } from '../domain/distance';
import { LIMITS } from '../domain/limits';
import { endBreaks, isOnBreak } from '../domain/punch';
import { type Edit, saveRecord } from './edit';

export interface PunchInInput {
  siteId: string;
  at: Date;
  source: PunchSource;
}

/** Returns the new punch's id, or null if a punch is already open. */
export async function punchIn(edit: Edit, input: PunchInInput): Promise<string | null> {
  if ((await listOpenPunches(edit.db)).length > 0) return null;
  const id = edit.createUuid();
  const { siteId, source, at } = input;
  const inAt = toTimestamp(at);
  await saveRecord(edit, 'punch', { id, siteId, source, inAt, status: 'open', breaks: [] });
  await markPunchAsOwn(edit.db, id);
  return id;
}

/** Adds the position that arrived after the punch was committed. */
export async function addPunchPosition(edit: Edit, punchId: string, position: Position) {
  const punch = await findRecord(edit.db, 'punch', punchId);
  if (!punch || punch.inLat !== undefined) return;
  const site = await findRecord(edit.db, 'site', punch.siteId);
  const sitePosition = site && getExactSitePosition(site);
  await saveRecord(edit, 'punch', {
    ...punch,
    inLat: position.lat,
    inLng: position.lng,
    siteDistanceMeters: sitePosition
      ? Math.round(getStraightLineKm(position, sitePosition) * 1000)
      : undefined,
  });
}

export async function startBreak(edit: Edit, punchId: string, at = edit.now): Promise<void> {
  const punch = await findRecord(edit.db, 'punch', punchId);
  if (punch?.status !== 'open' || isOnBreak(punch)) return;
  if (punch.breaks.length >= LIMITS.breaksPerPunch) return;
  const breaks = [...punch.breaks, { startAt: toTimestamp(at) }];
  await saveRecord(edit, 'punch', { ...punch, breaks });
}

export async function endBreak(edit: Edit, punchId: string, at = edit.now): Promise<void> {
  const punch = await findRecord(edit.db, 'punch', punchId);
  if (!punch || !isOnBreak(punch)) return;
  await saveRecord(edit, 'punch', { ...punch, breaks: endBreaks(punch.breaks, at) });
}
