import { isWeekend } from 'date-fns/isWeekend';

import { HOUR_MS, MINUTE_MS, shiftDate, toLocalDate } from '@/lib/domain/dates';
import { isOnBreak } from '@/lib/domain/punch';
import type { PunchRecord } from '@/lib/domain/records';
import { type Shift, toShiftTimes } from '@/lib/domain/shift';

import {
  getDurationMs,
  type Interval,
  listEndedBreaks,
  sumOverlapMs,
  toLocalTimeMs,
} from './intervals';
import { getStayInterval } from './presence';
import type { GeofenceContext, GeofenceState, Question, QuestionReason } from './state';
import { MIN_WORK_MS, type Visit } from './visits';

/** A longer visit is more often a late exit event than a shift. */
const MAX_UNQUESTIONED_MS = 13 * HOUR_MS;
const TYPICAL_SHIFT_MS = 8 * HOUR_MS;
/** Time on the site that a usual day adds to the shift: an early arrival and a lunch there. */
const SHIFT_MARGIN_MS = HOUR_MS;
/** An exit reported this close to the site is taken as prompt, whatever the visit's length. */
const NEARBY_EXIT_KM = 1;
/** The distance of city driving during the three minutes that Android takes to report an exit. */
const PLAUSIBLE_EXIT_KM = 2.5;
const MIN_WORKDAY_PRESENCE_MS = 3 * HOUR_MS;
const EXAMINED_DAY_COUNT = 7;
const QUESTION_LIFETIME_MS = 90 * 24 * HOUR_MS;

export function getQuestionDate({ startMs }: Question): string {
  return toLocalDate(new Date(startMs));
}

export function getQuestionId({ startMs, siteIds }: Question): string {
  return [startMs, ...siteIds].join(':');
}

function isOvernight({ startMs, endMs }: Interval): boolean {
  const nightMs = toLocalTimeMs(toLocalDate(new Date(endMs)), '03:00');
  return startMs <= nightMs && nightMs <= endMs;
}

/** A phone that was off at the departure reports the exit later, from elsewhere or with no position. */
function isDepartureConfirmed(visit: Visit, { overtimeThresholdHours }: GeofenceContext): boolean {
  const { exitDistanceKm } = visit;
  if (exitDistanceKm !== undefined && exitDistanceKm <= NEARBY_EXIT_KM) return true;
  if (exitDistanceKm !== undefined && exitDistanceKm > PLAUSIBLE_EXIT_KM) return false;
  const usualShiftMs = Math.max(TYPICAL_SHIFT_MS, overtimeThresholdHours * HOUR_MS);
  const presentMs = getDurationMs(visit) - sumOverlapMs(visit, visit.breaks);
  return presentMs <= usualShiftMs + SHIFT_MARGIN_MS;
}

/** Why `visit` must not be recorded without the user, or null. `punch` is its automatic punch. */
export function findQuestionReason(
  visit: Visit,
  punch: PunchRecord | null,
  { lastPunch, dismissedPromptMs }: GeofenceState,
  context: GeofenceContext,
): QuestionReason | null {
  if (!visit.isDepartureKnown) return 'unknownDeparture';
  if (!visit.isArrivalKnown) return 'unknownArrival';
  if (visit.siteIds.length > 1) return 'overlappingSites';
  if (visit.isPartlyLogged) return 'partlyLogged';
  // A punch that the user removed or declined must not come back by itself.
  const hadPunch = lastPunch && visit.startMs <= lastPunch.inMs && lastPunch.inMs < visit.endMs;
  const isDeclined = (hadPunch && !punch) || dismissedPromptMs === visit.startMs;
  if (context.mode !== 'punch' || isDeclined) return 'notPunched';
  if (!context.isHomeKnown && isOvernight(visit)) return 'overnight';
  if (getDurationMs(visit) > MAX_UNQUESTIONED_MS) return 'tooLong';
  if (visit.isOngoing) return null;
  if (getDurationMs(visit) < MIN_WORK_MS) return 'tooShort';
  if (punch && isOnBreak(punch)) return 'runningBreak';
  return isDepartureConfirmed(visit, context) ? null : 'unconfirmedDeparture';
}

/** The visit's absences, except those during which the user recorded a break. */
export function listMissingBreaks(visit: Visit, punch: PunchRecord | null): Interval[] {
  const recordedBreaks = punch ? listEndedBreaks(punch) : [];
  return visit.breaks.filter((absence) => sumOverlapMs(absence, recordedBreaks) === 0);
}

export function createQuestion(
  visit: Visit,
  reason: QuestionReason,
  punch: PunchRecord | null,
): Question {
  const { startMs, siteIds, isArrivalKnown, isDepartureKnown } = visit;
  const endMs = isDepartureKnown ? visit.endMs : Math.min(visit.endMs, startMs + TYPICAL_SHIFT_MS);
  const breaks = [...(punch ? listEndedBreaks(punch) : []), ...listMissingBreaks(visit, punch)];
  return { startMs, endMs, reason, siteIds, breaks, isArrivalKnown, isDepartureKnown };
}

/** The usual working hours of the recent weekdays that ended in (`afterMs`, `nowMs`]. */
function listWorkdays(afterMs: number, nowMs: number): Interval[] {
  const today = toLocalDate(new Date(nowMs));
  return Array.from({ length: EXAMINED_DAY_COUNT }, (_, dayCount) => shiftDate(today, -dayCount))
    .map((date) => ({ startMs: toLocalTimeMs(date, '07:00'), endMs: toLocalTimeMs(date, '15:00') }))
    .filter(({ endMs }) => afterMs < endMs && endMs <= nowMs && !isWeekend(endMs))
    .reverse();
}

/** Asks about each weekday spent in a region whose stays give no times. */
export function examineInconclusiveStays(state: GeofenceState, nowMs: number): GeofenceState {
  const { regions, stays } = state.presence;
  const inconclusiveStays = stays.filter((stay) => stay.isInconclusive);
  const workdays = inconclusiveStays.length > 0 ? listWorkdays(state.examinedUntilMs, nowMs) : [];
  const questions = workdays.flatMap((workday): Question[] => {
    const visitedRegions = regions.filter(({ siteId }) => {
      const siteStays = inconclusiveStays.filter((stay) => stay.siteId === siteId);
      const intervals = siteStays.map((stay) => getStayInterval(stay, nowMs));
      return sumOverlapMs(workday, intervals) >= MIN_WORKDAY_PRESENCE_MS;
    });
    if (visitedRegions.length === 0) return [];
    const reason = visitedRegions.some(({ isNearHome }) => isNearHome) ? 'nearHome' : 'noEvents';
    const siteIds = visitedRegions.map(({ siteId }) => siteId);
    const unknownTimes = { isArrivalKnown: false, isDepartureKnown: false };
    return [{ ...workday, ...unknownTimes, reason, siteIds, breaks: [] }];
  });
  return {
    ...state,
    examinedUntilMs: workdays.at(-1)?.endMs ?? state.examinedUntilMs,
    questions: [...state.questions, ...questions],
  };
}

/** False once the log covers most of the question's time, or any of it if it has no known time. */
export function isUnanswered(question: Question, context: GeofenceContext): boolean {
  if (context.nowMs - question.startMs > QUESTION_LIFETIME_MS) return false;
  const loggedMs = sumOverlapMs(question, context.loggedIntervals);
  const hasKnownTime = question.isArrivalKnown || question.isDepartureKnown;
  return hasKnownTime ? loggedMs < getDurationMs(question) / 2 : loggedMs === 0;
}

/** The times to start the user's answer from. They are a guess wherever a time is unknown. */
export function suggestAnswer(question: Question): Shift {
  const breakMin = Math.round(sumOverlapMs(question, question.breaks) / MINUTE_MS);
  return { ...toShiftTimes(new Date(question.startMs), new Date(question.endMs)), breakMin };
}
