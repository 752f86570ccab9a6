import type { AutomaticHoursMode } from '@/lib/domain/automaticHoursMode';
import type { PunchRecord } from '@/lib/domain/records';

import type { Interval } from './intervals';
import type { Presence } from './presence';
import { listVisits, type Visit } from './visits';

export type QuestionReason =
  | 'unknownDeparture'
  | 'unconfirmedDeparture'
  | 'unknownArrival'
  | 'overlappingSites'
  | 'partlyLogged'
  | 'notPunched'
  | 'tooShort'
  | 'tooLong'
  | 'runningBreak'
  | 'overnight'
  | 'nearHome'
  | 'noEvents';

/** A likely shift whose evidence is too weak to record it without the user. */
export interface Question extends Interval {
  reason: QuestionReason;
  siteIds: string[];
  breaks: Interval[];
  isArrivalKnown: boolean;
  isDepartureKnown: boolean;
}

/** Everything that automatic hours remember between events. It is stored as JSON. */
export interface GeofenceState {
  presence: Presence;
  /** Earlier time has been recorded, asked about or dismissed. */
  settledUntilMs: number;
  /** Inconclusive stays have been examined up to this time. */
  examinedUntilMs: number;
  /** The latest punch seen open. Only an automatic one is closed without the user. */
  lastPunch: { inMs: number; isAutomatic: boolean } | null;
  /** The arrival or departure whose prompt the user declined. */
  dismissedPromptMs: number | null;
  questions: Question[];
}

/** The facts outside the state that a decision depends on. */
export interface GeofenceContext {
  /** A whole minute. */
  nowMs: number;
  mode: AutomaticHoursMode;
  openPunches: PunchRecord[];
  /** The entries, and the closed punches that await correction. */
  loggedIntervals: Interval[];
  /** False unless home has an exact position, without which no region is known to exclude it. */
  isHomeKnown: boolean;
  overtimeThresholdHours: number;
}

export const INITIAL_GEOFENCE_STATE: GeofenceState = {
  presence: { regions: [], outsideSiteIds: [], stays: [] },
  settledUntilMs: 0,
  examinedUntilMs: 0,
  lastPunch: null,
  dismissedPromptMs: null,
  questions: [],
};

export function listUnsettledVisits(state: GeofenceState, context: GeofenceContext): Visit[] {
  const range = { startMs: state.settledUntilMs, endMs: context.nowMs };
  return listVisits(state.presence.stays, context.loggedIntervals, range);
}
