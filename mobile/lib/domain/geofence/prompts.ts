import { MINUTE_MS } from '@/lib/domain/dates';
import type { PunchRecord } from '@/lib/domain/records';

import { getPunchInterval } from './intervals';
import { getStayInterval, isOngoing, isPossibleWork, JITTER_MS, MIN_STAY_MS } from './presence';
import { createQuestion, findQuestionReason, getQuestionId } from './questions';
import {
  type GeofenceContext,
  type GeofenceState,
  listUnsettledVisits,
  type Question,
} from './state';
import type { Visit } from './visits';

/** Longer than a red light, and short enough to come before the work starts. */
const ARRIVAL_REMINDER_DELAY_MS = 5 * MINUTE_MS;

interface PromptTimes {
  /** The time of the arrival or departure. */
  atMs: number;
  /** The time from which the prompt is shown, unless an event withdraws it first. */
  dueMs: number;
  /** True if the punch happens even without an answer. */
  isAutomatic: boolean;
}

export type ArrivalPrompt = PromptTimes & { type: 'arrival'; visit: Visit };
export type DeparturePrompt = PromptTimes & { type: 'departure'; punch: PunchRecord };
export type Prompt = ArrivalPrompt | DeparturePrompt;

export function listPromptSiteIds(prompt: Prompt): string[] {
  return prompt.type === 'arrival' ? prompt.visit.siteIds : [prompt.punch.siteId];
}

function findArrival(state: GeofenceState, context: GeofenceContext): ArrivalPrompt | null {
  // The app gets no timer in the background, so an ongoing stay is assumed to go on.
  const projectedContext = { ...context, nowMs: context.nowMs + MIN_STAY_MS };
  const visit = listUnsettledVisits(state, projectedContext).at(-1);
  if (!visit?.isArrivalKnown || !visit.isDepartureKnown || visit.isPartlyLogged) return null;
  const isAutomatic = findQuestionReason(visit, null, state, context) === null;
  const dueMs =
    visit.startMs + (context.mode === 'punch' ? MIN_STAY_MS : ARRIVAL_REMINDER_DELAY_MS);
  return { type: 'arrival', visit, atMs: visit.startMs, dueMs, isAutomatic };
}

function findDeparture(
  punch: PunchRecord,
  state: GeofenceState,
  context: GeofenceContext,
): DeparturePrompt | null {
  const { nowMs } = context;
  const punchInterval = getPunchInterval(punch);
  const stay = state.presence.stays
    .filter(({ siteId, isInconclusive }) => siteId === punch.siteId && !isInconclusive)
    .filter((candidate) => isOngoing(candidate) || isPossibleWork(candidate, nowMs))
    .findLast((candidate) => getStayInterval(candidate, nowMs).endMs <= punchInterval.endMs);
  if (!stay?.endMs || !stay.isDepartureKnown || stay.endMs <= punchInterval.startMs) return null;
  const [visit] = state.lastPunch?.isAutomatic ? listUnsettledVisits(state, context) : [];
  const isAutomatic = !!visit && findQuestionReason(visit, punch, state, context) === null;
  return { type: 'departure', punch, atMs: stay.endMs, dueMs: stay.endMs + JITTER_MS, isAutomatic };
}

/** The punch to offer, given the state that `decide` returned and its commands' effects. */
export function findPrompt(state: GeofenceState, context: GeofenceContext): Prompt | null {
  const [punch] = context.openPunches;
  const prompt = punch ? findDeparture(punch, state, context) : findArrival(state, context);
  return prompt?.atMs === state.dismissedPromptMs ? null : prompt;
}

/** The question that the last visit becomes unless the user returns, and the visit's end. */
export function findPendingQuestion(state: GeofenceState, context: GeofenceContext) {
  const visit = context.openPunches.length === 0 && listUnsettledVisits(state, context).at(-1);
  if (!visit || visit.isOngoing || visit.startMs === state.dismissedPromptMs) return null;
  const reason = findQuestionReason(visit, null, state, context);
  if (!reason) return null;
  const question = createQuestion(visit, reason, null);
  return { question, endMs: visit.endMs };
}

/** The questions to show, newest first. */
export function listQuestions(state: GeofenceState, context: GeofenceContext): Question[] {
  const pending = findPendingQuestion(state, context);
  const isDue = pending && context.nowMs >= pending.endMs + JITTER_MS;
  return [...state.questions, ...(isDue ? [pending.question] : [])].sort(
    (a, b) => b.startMs - a.startMs,
  );
}

export function removeQuestion(
  state: GeofenceState,
  questionId: string,
  context: GeofenceContext,
): GeofenceState {
  const pending = findPendingQuestion(state, context);
  const isPending = pending && getQuestionId(pending.question) === questionId;
  return {
    ...state,
    settledUntilMs: isPending ? pending.endMs : state.settledUntilMs,
    questions: state.questions.filter((question) => getQuestionId(question) !== questionId),
  };
}

/** Declining a departure also leaves the punch to the user. */
export function dismissPrompt(state: GeofenceState, atMs: number): GeofenceState {
  const lastPunch = state.lastPunch && { ...state.lastPunch, isAutomatic: false };
  return { ...state, lastPunch, dismissedPromptMs: atMs };
}
