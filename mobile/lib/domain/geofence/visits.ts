import { HOUR_MS, MINUTE_MS } from '@/lib/domain/dates';
import { sumBy } from '@/lib/domain/totals';

import { getDurationMs, type Interval, subtractIntervals, sumOverlapMs } from './intervals';
import { getStayInterval, isOngoing, isPossibleWork, MIN_STAY_MS, type Stay } from './presence';

/** An absence up to this long is a break within one visit, and a longer one ends the visit. */
export const MAX_BREAK_MS = 90 * MINUTE_MS;
/** A shorter visit can be an errand, and a shorter time around a punch is arriving or leaving. */
export const MIN_WORK_MS = HOUR_MS;

/** Time at a site that the log does not cover yet. An ongoing visit ends at the current time. */
export interface Visit extends Interval {
  /** Several if regions overlap and the stays do not show which site it was. */
  siteIds: string[];
  breaks: Interval[];
  isOngoing: boolean;
  isArrivalKnown: boolean;
  isDepartureKnown: boolean;
  exitDistanceKm?: number;
  /** The log covers the time just before or after it. */
  isPartlyLogged: boolean;
}

type TimedStay = Interval & { stay: Stay };

function getLatestEndMs(intervals: Interval[]): number {
  return Math.max(...intervals.map(({ endMs }) => endMs));
}

/** Groups simultaneous stays. A brief overlap is a move between adjacent sites. */
function groupConcurrentStays(stays: TimedStay[]): TimedStay[][] {
  const groups: TimedStay[][] = [];
  for (const stay of [...stays].sort((a, b) => a.startMs - b.startMs)) {
    const group = groups.at(-1);
    if (group && getLatestEndMs(group) - stay.startMs >= MIN_STAY_MS) group.push(stay);
    else groups.push([stay]);
  }
  return groups;
}

/** One site if it spans the group and every other site lasts under half as long, else all. */
function selectSiteIds(group: TimedStay[], durationMs: number): string[] {
  const siteIds = [...new Set(group.map(({ stay }) => stay.siteId))];
  const sumSiteMs = (siteId: string) =>
    sumBy(group, (item) => (item.stay.siteId === siteId ? getDurationMs(item) : 0));
  const [mainSiteId, ...rivalSiteIds] = siteIds.filter((id) => sumSiteMs(id) >= durationMs / 2);
  const isDecisive =
    mainSiteId && rivalSiteIds.length === 0 && durationMs - sumSiteMs(mainSiteId) < MIN_STAY_MS;
  return isDecisive ? [mainSiteId] : siteIds;
}

function createVisit(group: TimedStay[], earliestStartMs: number): Visit {
  const firstStartMs = Math.min(...group.map(({ startMs }) => startMs));
  const endMs = getLatestEndMs(group);
  return {
    startMs: Math.max(firstStartMs, earliestStartMs),
    endMs,
    siteIds: selectSiteIds(group, endMs - firstStartMs),
    breaks: [],
    isOngoing: group.some(({ stay }) => isOngoing(stay)),
    isArrivalKnown: group.every((item) => item.startMs > firstStartMs || item.stay.isArrivalKnown),
    isDepartureKnown: group.every((item) => item.endMs < endMs || item.stay.isDepartureKnown),
    exitDistanceKm: group.findLast((item) => item.endMs === endMs)?.stay.exitDistanceKm,
    isPartlyLogged: false,
  };
}

function subtractLoggedTime(visit: Visit, loggedIntervals: Interval[]): Visit[] {
  if (sumOverlapMs(visit, loggedIntervals) === 0) return [visit];
  return (
    subtractIntervals(visit, loggedIntervals)
      .filter((part) => getDurationMs(part) >= MIN_WORK_MS)
      .map((part) => ({
        ...visit,
        ...part,
        isOngoing: visit.isOngoing && part.endMs === visit.endMs,
        isArrivalKnown: visit.isArrivalKnown || part.startMs > visit.startMs,
        isDepartureKnown: visit.isDepartureKnown || part.endMs < visit.endMs,
        isPartlyLogged: true,
      }))
      // The user's punch out explains a missed exit.
      .filter((part) => part.isDepartureKnown)
  );
}

function joinVisits(earlier: Visit, later: Visit, loggedIntervals: Interval[]): Visit | null {
  const absence = { startMs: earlier.endMs, endMs: later.startMs };
  const isBreak =
    getDurationMs(absence) <= MAX_BREAK_MS &&
    earlier.isDepartureKnown &&
    later.isArrivalKnown &&
    earlier.siteIds.some((siteId) => later.siteIds.includes(siteId)) &&
    sumOverlapMs(absence, loggedIntervals) === 0;
  if (!isBreak) return null;
  return {
    ...later,
    startMs: earlier.startMs,
    siteIds: [...new Set([...earlier.siteIds, ...later.siteIds])],
    breaks: getDurationMs(absence) > 0 ? [...earlier.breaks, absence] : earlier.breaks,
    isArrivalKnown: earlier.isArrivalKnown,
    isPartlyLogged: earlier.isPartlyLogged || later.isPartlyLogged,
  };
}

/** The visits in `range`, which ends at the current time, in order and without overlaps. */
export function listVisits(stays: Stay[], loggedIntervals: Interval[], range: Interval): Visit[] {
  const timedStays = stays
    .filter((stay) => isPossibleWork(stay, range.endMs))
    .map((stay) => ({ ...getStayInterval(stay, range.endMs), stay }))
    .filter(({ endMs }) => endMs > range.startMs);
  const visits: Visit[] = [];
  let earliestStartMs = range.startMs;
  for (const group of groupConcurrentStays(timedStays)) {
    const wholeVisit = createVisit(group, earliestStartMs);
    earliestStartMs = wholeVisit.endMs;
    for (const visit of subtractLoggedTime(wholeVisit, loggedIntervals)) {
      const previous = visits.at(-1);
      const joined = previous && joinVisits(previous, visit, loggedIntervals);
      if (joined) visits.pop();
      visits.push(joined ?? visit);
    }
  }
  return visits;
}
