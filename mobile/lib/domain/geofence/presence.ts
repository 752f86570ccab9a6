import { MINUTE_MS } from '@/lib/domain/dates';
import { getStraightLineKm } from '@/lib/domain/distance';

import { type Interval, MAX_SHIFT_MS } from './intervals';
import type { ExitLocation, SiteRegion } from './regions';

/** A shorter absence is attributed to position error at the edge of the region. */
export const JITTER_MS = 10 * MINUTE_MS;
/** A shorter presence is attributed to driving past. */
export const MIN_STAY_MS = 15 * MINUTE_MS;
const ARRIVAL_JITTER_MS = 2 * MINUTE_MS;
/** A phone cannot be in two regions whose centres are this far apart. */
const DISJOINT_REGIONS_KM = 1;

/** Time inside one region, including absences attributed to jitter. */
export interface Stay {
  siteId: string;
  startMs: number;
  /** Null while the phone is inside. */
  endMs: number | null;
  absentMs: number;
  /** False if the phone may have entered before startMs. */
  isArrivalKnown: boolean;
  /** False if the phone may have left at another time than endMs. */
  isDepartureKnown: boolean;
  /** From the region's centre when the exit was reported. Absent if there was no position. */
  exitDistanceKm?: number;
  /** Being inside is no evidence of work: the region includes home, or its exit is overdue. */
  isInconclusive: boolean;
}

export interface Presence {
  regions: SiteRegion[];
  /** A region that is not listed and has no ongoing stay has not reported its state yet. */
  outsideSiteIds: string[];
  stays: Stay[];
}

export type PresenceEvent =
  | { type: 'enter' | 'exit'; siteId: string }
  /** Where the phone was when it reported the site's last exit. */
  | ({ type: 'exitLocated'; siteId: string } & ExitLocation)
  | { type: 'regionsChanged'; regions: SiteRegion[] }
  | { type: 'tick' };

export function isOngoing(stay: Stay): boolean {
  return stay.endMs === null;
}

export function getStayInterval(stay: Stay, nowMs: number): Interval {
  return { startMs: stay.startMs, endMs: stay.endMs ?? nowMs };
}

function getPresentMs(stay: Stay, nowMs: number): number {
  return (stay.endMs ?? nowMs) - stay.startMs - stay.absentMs;
}

export function isPossibleWork(stay: Stay, nowMs: number): boolean {
  return !stay.isInconclusive && getPresentMs(stay, nowMs) >= MIN_STAY_MS;
}

function createStay(siteId: string, startMs: number, fields: Partial<Stay>): Stay {
  const flags = { isArrivalKnown: false, isDepartureKnown: true, isInconclusive: false };
  return { siteId, startMs, endMs: null, absentMs: 0, ...flags, ...fields };
}

/** Ends the ongoing stays at `siteIds` without an exit event. */
function interruptStays(stays: Stay[], siteIds: string[], nowMs: number): Stay[] {
  return stays.map((stay) =>
    isOngoing(stay) && siteIds.includes(stay.siteId)
      ? { ...stay, endMs: nowMs, isDepartureKnown: false }
      : stay,
  );
}

/** A stay longer than a shift has missed its exit, and continues as an inconclusive one. */
function expireStay(stay: Stay, nowMs: number): Stay[] {
  const endMs = stay.startMs + MAX_SHIFT_MS;
  if (!isOngoing(stay) || stay.isInconclusive || nowMs <= endMs) return [stay];
  return [
    { ...stay, endMs, isDepartureKnown: false },
    createStay(stay.siteId, endMs, { isInconclusive: true }),
  ];
}

/** An absence longer than the presence before it separates driving past from a later arrival. */
function isJitter(stay: Stay, nowMs: number): boolean {
  const absenceMs = nowMs - (stay.endMs ?? nowMs);
  return (
    absenceMs < JITTER_MS && absenceMs <= Math.max(ARRIVAL_JITTER_MS, getPresentMs(stay, nowMs))
  );
}

function applyEnter(presence: Presence, region: SiteRegion, nowMs: number): Presence {
  const { siteId, isNearHome } = region;
  const distantSiteIds = presence.regions
    .filter((other) => getStraightLineKm(region, other) > DISJOINT_REGIONS_KM)
    .map((other) => other.siteId);
  const stays = interruptStays(presence.stays, distantSiteIds, nowMs);
  const outsideSiteIds = [...new Set([...presence.outsideSiteIds, ...distantSiteIds])].filter(
    (id) => id !== siteId,
  );
  const last = stays.findLast((stay) => stay.siteId === siteId);
  // Each launch repeats every region's state, so an enter during a stay only continues it.
  if (last?.isInconclusive === isNearHome && isJitter(last, nowMs)) {
    const absentMs = last.absentMs + nowMs - (last.endMs ?? nowMs);
    const continued = createStay(siteId, last.startMs, {
      absentMs,
      isArrivalKnown: last.isArrivalKnown,
      isInconclusive: isNearHome,
    });
    return { ...presence, outsideSiteIds, stays: stays.map((s) => (s === last ? continued : s)) };
  }
  const isArrivalKnown = presence.outsideSiteIds.includes(siteId);
  const stay = createStay(siteId, nowMs, { isArrivalKnown, isInconclusive: isNearHome });
  return { ...presence, outsideSiteIds, stays: [...interruptStays(stays, [siteId], nowMs), stay] };
}

function applyExit(presence: Presence, siteId: string, nowMs: number): Presence {
  return {
    ...presence,
    outsideSiteIds: [...new Set([...presence.outsideSiteIds, siteId])],
    stays: presence.stays.map((stay) =>
      stay.siteId === siteId && isOngoing(stay) ? { ...stay, endMs: nowMs } : stay,
    ),
  };
}

function applyExitLocation(presence: Presence, siteId: string, location: ExitLocation): Presence {
  const departure = { isDepartureKnown: !location.isDelayed, exitDistanceKm: location.distanceKm };
  const last = presence.stays.findLast((stay) => stay.siteId === siteId);
  const stays = presence.stays.map((stay) =>
    stay === last && !isOngoing(stay) ? { ...stay, ...departure } : stay,
  );
  return { ...presence, stays };
}

/** The sites whose region is absent from `regions`, or differs there. */
export function listChangedSiteIds(presence: Presence, regions: SiteRegion[]): string[] {
  const regionKeys = regions.map((region) => JSON.stringify(region));
  return presence.regions
    .filter((region) => !regionKeys.includes(JSON.stringify(region)))
    .map((region) => region.siteId);
}

function applyRegions(presence: Presence, regions: SiteRegion[], nowMs: number): Presence {
  const changedSiteIds = listChangedSiteIds(presence, regions);
  return {
    regions,
    outsideSiteIds: presence.outsideSiteIds.filter((id) => !changedSiteIds.includes(id)),
    stays: interruptStays(presence.stays, changedSiteIds, nowMs),
  };
}

export function updatePresence(previous: Presence, event: PresenceEvent, nowMs: number): Presence {
  const stays = previous.stays
    // After the clock is set back, a stay with a time in the future has no usable duration.
    .filter((stay) => (stay.endMs ?? stay.startMs) <= nowMs)
    .filter((stay) => stay.isInconclusive || isJitter(stay, nowMs) || isPossibleWork(stay, nowMs))
    .flatMap((stay) => expireStay(stay, nowMs));
  const presence = { ...previous, stays };
  if (event.type === 'tick') return presence;
  if (event.type === 'regionsChanged') return applyRegions(presence, event.regions, nowMs);
  const region = presence.regions.find(({ siteId }) => siteId === event.siteId);
  if (!region) return presence;
  if (event.type === 'exitLocated') return applyExitLocation(presence, region.siteId, event);
  if (event.type === 'enter') return applyEnter(presence, region, nowMs);
  return applyExit(presence, region.siteId, nowMs);
}
