import { addMinutes } from 'date-fns/addMinutes';

import type { Entry, Position, Punch } from '@/lib/api/generated';

import { MINUTE_MS } from './dates';
import { getExactSitePosition, getStraightLineKm } from './distance';
import { exceedsShiftLimit, getBreakMs, getPunchShift } from './punch';
import type { SiteRecord } from './records';
import type { Shift } from './shift';
import { findMostFrequent } from './totals';

const NEARBY_SITE_KM = 2;

/** When overtime starts, given the breaks so far and the regular hours left at punch-in. */
export function getOvertimeStart(punch: Punch, regularHoursLeft: number, now: Date): Date {
  const breakMinutes = Math.round(getBreakMs(punch, now) / MINUTE_MS);
  return addMinutes(new Date(punch.inAt), regularHoursLeft * 60 + breakMinutes);
}

/** The punched times if they can be a shift, otherwise a regular day for the user to correct. */
export function suggestCorrection(punch: Punch, thresholdHours: number, now: Date): Shift {
  const outAt = punch.outAt ? new Date(punch.outAt) : now;
  if (!exceedsShiftLimit(punch, outAt)) return getPunchShift(punch, outAt);
  const endedBreaks = punch.breaks.filter(({ endAt }) => endAt && endAt !== punch.outAt);
  const workedPunch = { ...punch, breaks: endedBreaks };
  return getPunchShift(workedPunch, getOvertimeStart(workedPunch, thresholdHours, outAt));
}

/** The most frequent break among `entries`, the earliest listed on a tie. Null if none has one. */
export function findUsualBreakMinutes(entries: Pick<Entry, 'breakMin'>[]): number | null {
  const entriesWithBreak = entries.filter(({ breakMin }) => breakMin > 0);
  return findMostFrequent(entriesWithBreak, ({ breakMin }) => breakMin)?.breakMin ?? null;
}

/** Sites pinned near `position`, nearest first. */
export function listNearbySiteIds(sites: SiteRecord[], position: Position): string[] {
  return sites
    .flatMap((site) => {
      const sitePosition = getExactSitePosition(site);
      return sitePosition ? { id: site.id, km: getStraightLineKm(position, sitePosition) } : [];
    })
    .filter(({ km }) => km <= NEARBY_SITE_KM)
    .sort((a, b) => a.km - b.km)
    .map(({ id }) => id);
}
