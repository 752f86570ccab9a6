import { automaticHoursMode, entryReviews, geofenceState } from '../db/automaticHoursRepository';
import type { Db } from '../db/database';
import { listEntries } from '../db/entryRepository';
import { findProfile, getThresholdHours } from '../db/profileRepository';
import { listOpenPunches, listPunchCorrections } from '../db/punchRepository';
import { findRecord } from '../db/recordRepository';
import { toLocalDate, widenRange } from '../domain/dates';
import { decide, type PunchCommand } from '../domain/geofence/decide';
import {
  floorToMinute,
  getPunchInterval,
  getShiftInterval,
  listEndedBreaks,
} from '../domain/geofence/intervals';
import type { PresenceEvent } from '../domain/geofence/presence';
import { getExactHomePosition } from '../domain/geofence/regions';
import type { GeofenceContext, GeofenceState } from '../domain/geofence/state';
import { isSameJson } from '../domain/isSameJson';
import type { Edit } from './edit';
import { endBreak, punchIn, startBreak } from './punchIn';
import { discardPunch, punchOut } from './punchOut';

/** Older entries stay in the log, and are only no longer offered for review. */
const MAX_REVIEW_COUNT = 28;

async function listLoggedIntervals(db: Db, state: GeofenceState, now: Date) {
  const startTimes = [...state.presence.stays, ...state.questions].map(({ startMs }) => startMs);
  const startDate = toLocalDate(new Date(Math.min(now.getTime(), ...startTimes)));
  const entries = await listEntries(db, widenRange({ startDate, endDate: toLocalDate(now) }, 1));
  const corrections = await listPunchCorrections(db);
  return [
    ...entries.map(getShiftInterval),
    ...corrections.map(({ punch }) => getPunchInterval(punch)),
  ];
}

/** The arguments that the functions of lib/domain/geofence take. */
export async function readGeofenceSnapshot(db: Db, now: Date) {
  const state = await geofenceState.get(db);
  const context: GeofenceContext = {
    nowMs: floorToMinute(now.getTime()),
    mode: await automaticHoursMode.get(db),
    openPunches: await listOpenPunches(db),
    loggedIntervals: await listLoggedIntervals(db, state, now),
    isHomeKnown: getExactHomePosition(await findProfile(db)) !== null,
    overtimeThresholdHours: await getThresholdHours(db),
  };
  return { state, context };
}

/** For a punch out with no screen to adjust it on. Home then lists its entry for review. */
export async function punchOutForReview(edit: Edit, punchId: string, at: Date): Promise<void> {
  const result = await punchOut(edit, punchId, at);
  const punch = await findRecord(edit.db, 'punch', punchId);
  if (result.outcome !== 'saved' || !punch) return;
  const entryId = result.entry.id;
  const reviews = await entryReviews.get(edit.db);
  const earlierBreaks = reviews.find((review) => review.entryId === entryId)?.breaks ?? [];
  const review = { entryId, breaks: [...earlierBreaks, ...listEndedBreaks(punch)] };
  const otherReviews = reviews.filter((other) => other.entryId !== entryId);
  await entryReviews.set(edit.db, [review, ...otherReviews].slice(0, MAX_REVIEW_COUNT));
}

export async function runPunchCommands(edit: Edit, commands: PunchCommand[]): Promise<void> {
  for (const command of commands) {
    if (command.type === 'punchIn') {
      const at = new Date(command.atMs);
      await punchIn(edit, { siteId: command.siteId, at, source: 'geofence' });
      continue;
    }
    const [punch] = await listOpenPunches(edit.db);
    if (!punch) throw new Error(`command ${command.type} requires an open punch`);
    if (command.type === 'addBreak') {
      await startBreak(edit, punch.id, new Date(command.startMs));
      await endBreak(edit, punch.id, new Date(command.endMs));
    } else if (command.type === 'punchOut') {
      await punchOutForReview(edit, punch.id, new Date(command.atMs));
    } else {
      await discardPunch(edit, punch.id);
    }
  }
}

/** Returns true if a punch changed. An event that changes nothing writes nothing. */
export async function applyGeofenceEvent(edit: Edit, event: PresenceEvent): Promise<boolean> {
  const { state, context } = await readGeofenceSnapshot(edit.db, edit.now);
  if (context.mode === 'off' && state.questions.length === 0) return false;
  const decision = decide(state, event, context);
  if (!isSameJson(decision.state, state)) await geofenceState.set(edit.db, decision.state);
  await runPunchCommands(edit, decision.commands);
  return decision.commands.length > 0;
}
