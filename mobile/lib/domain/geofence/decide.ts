import { HOUR_MS } from '@/lib/domain/dates';
import { isOnBreak } from '@/lib/domain/punch';
import type { PunchRecord } from '@/lib/domain/records';

import { getPunchInterval, type Interval } from './intervals';
import {
  isOngoing,
  JITTER_MS,
  listChangedSiteIds,
  type PresenceEvent,
  updatePresence,
} from './presence';
import {
  createQuestion,
  examineInconclusiveStays,
  findQuestionReason,
  isUnanswered,
  listMissingBreaks,
} from './questions';
import { type GeofenceContext, type GeofenceState, listUnsettledVisits } from './state';
import { MAX_BREAK_MS, type Visit } from './visits';

const INCONCLUSIVE_STAY_LIFETIME_MS = 24 * HOUR_MS;

/** Each command but punchIn applies to the punch that is open when it runs. */
export type PunchCommand =
  | { type: 'punchIn'; siteId: string; atMs: number }
  | ({ type: 'addBreak' } & Interval)
  | { type: 'punchOut'; atMs: number }
  | { type: 'discardPunch' };

export interface Decision {
  state: GeofenceState;
  commands: PunchCommand[];
}

/** The commands that bring `punch`, or a new punch at `siteId`, up to date with `visit`. */
export function listPunchCommands(visit: Visit, siteId: string, punch: PunchRecord | null) {
  const commands: PunchCommand[] = punch ? [] : [{ type: 'punchIn', siteId, atMs: visit.startMs }];
  // A break can only be added once the user has ended the running one.
  const breaks = punch && isOnBreak(punch) ? [] : listMissingBreaks(visit, punch);
  return commands.concat(breaks.map((interval) => ({ type: 'addBreak', ...interval })));
}

/** The open punch if it was opened for `visit` and the user has not taken it over. */
function findAutomaticPunch(
  visit: Visit | undefined,
  state: GeofenceState,
  context: GeofenceContext,
): PunchRecord | null {
  const [punch, ...otherPunches] = context.openPunches;
  const isAutomatic =
    context.mode === 'punch' &&
    state.lastPunch?.isAutomatic &&
    punch?.source === 'geofence' &&
    otherPunches.length === 0 &&
    visit?.startMs === Date.parse(punch.inAt) &&
    visit.siteIds.includes(punch.siteId);
  return isAutomatic ? punch : null;
}

/** True once no later event can extend the last visit. */
function hasEnded(visit: Visit, state: GeofenceState, nowMs: number): boolean {
  if (visit.isOngoing) return false;
  const deadlineMs = visit.endMs + (visit.isDepartureKnown ? MAX_BREAK_MS : JITTER_MS);
  // A return that is still too short to count may yet prove to be the end of a break.
  const isReturning = state.presence.stays.some(
    (stay) =>
      isOngoing(stay) &&
      !stay.isInconclusive &&
      visit.siteIds.includes(stay.siteId) &&
      visit.endMs <= stay.startMs &&
      stay.startMs <= deadlineMs,
  );
  return nowMs > deadlineMs && !isReturning;
}

/** Records `visit` as far as it has gone, or asks about it once it is final. */
function decideVisit(
  visit: Visit,
  isFinal: boolean,
  punch: PunchRecord | null,
  previous: GeofenceState,
  context: GeofenceContext,
): Decision {
  const state = isFinal ? { ...previous, settledUntilMs: visit.endMs } : previous;
  const reason = findQuestionReason(visit, punch, state, context);
  if (reason) {
    if (!isFinal) return { state, commands: [] };
    const isDismissed = state.dismissedPromptMs === visit.startMs;
    const questions = isDismissed ? [] : [createQuestion(visit, reason, punch)];
    return {
      state: { ...state, questions: [...state.questions, ...questions] },
      commands: punch ? [{ type: 'discardPunch' }] : [],
    };
  }
  const commands = visit.siteIds.flatMap((siteId) => listPunchCommands(visit, siteId, punch));
  if (isFinal) commands.push({ type: 'punchOut', atMs: visit.endMs });
  return { state: { ...state, lastPunch: { inMs: visit.startMs, isAutomatic: true } }, commands };
}

function applyEvent(state: GeofenceState, event: PresenceEvent, context: GeofenceContext) {
  const { nowMs, openPunches } = context;
  const changedSiteIds =
    event.type === 'regionsChanged' ? listChangedSiteIds(state.presence, event.regions) : [];
  // With its region gone, no exit will come, so the punch is left to the user.
  const isReleased = openPunches.some(({ siteId }) => changedSiteIds.includes(siteId));
  return examineInconclusiveStays(
    {
      ...state,
      presence: updatePresence(state.presence, event, nowMs),
      // A clock that was wrongly set ahead must not block the time that follows its correction.
      settledUntilMs: Math.min(state.settledUntilMs, nowMs),
      examinedUntilMs: Math.min(state.examinedUntilMs, nowMs),
      lastPunch: isReleased ? null : state.lastPunch,
    },
    nowMs,
  );
}

/** Removes the answered questions, and the stays that no decision depends on any more. */
function pruneState(state: GeofenceState, context: GeofenceContext): GeofenceState {
  const { nowMs, openPunches } = context;
  const earliestNeededMs = Math.min(
    nowMs - MAX_BREAK_MS,
    ...listUnsettledVisits(state, context).map(({ startMs }) => startMs),
    ...openPunches.map((punch) => getPunchInterval(punch).startMs),
  );
  const stays = state.presence.stays.filter(
    ({ endMs, isInconclusive }) =>
      endMs === null ||
      endMs > (isInconclusive ? nowMs - INCONCLUSIVE_STAY_LIFETIME_MS : earliestNeededMs),
  );
  return {
    ...state,
    presence: { ...state.presence, stays },
    questions: state.questions.filter((question) => isUnanswered(question, context)),
  };
}

/**
 * The state after `event`, and the punches to write. Every time in a command is the time of an
 * event, so a decision gives the same hours however late it is taken.
 */
export function decide(
  previous: GeofenceState,
  event: PresenceEvent,
  context: GeofenceContext,
): Decision {
  let state = applyEvent(previous, event, context);
  const visits = listUnsettledVisits(state, context);
  const automaticPunch = findAutomaticPunch(visits[0], state, context);
  const [openPunch] = context.openPunches;
  if (openPunch && !automaticPunch) {
    // The visits wait, because the user's punch may turn out to cover any of them.
    const lastPunch = { inMs: getPunchInterval(openPunch).startMs, isAutomatic: false };
    return { state: pruneState({ ...state, lastPunch }, context), commands: [] };
  }
  const commands: PunchCommand[] = [];
  for (const [index, visit] of visits.entries()) {
    const isFinal = index < visits.length - 1 || hasEnded(visit, state, context.nowMs);
    const punch = index === 0 ? automaticPunch : null;
    const decision = decideVisit(visit, isFinal, punch, state, context);
    state = decision.state;
    commands.push(...decision.commands);
  }
  return { state: pruneState(state, context), commands };
}
