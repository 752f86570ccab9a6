import type { DistanceUnit, Position, Profile, Site } from '@/lib/api/generated';

import { LIMITS } from './limits';
import { roundTo } from './totals';

const EARTH_RADIUS_KM = 6371;
const ROAD_FACTOR = 1.2;
const KM_PER_MILE = 1.609344;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function getStraightLineKm(from: Position, to: Position): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function estimateDrivingKm(from: Position, to: Position): number {
  return roundTo(getStraightLineKm(from, to) * ROAD_FACTOR, 1);
}

export function getSitePosition({ lat, lng }: Pick<Site, 'lat' | 'lng'>): Position | null {
  return lat === undefined || lng === undefined ? null : { lat, lng };
}

/** Null for a site known only to town level, whose position says nothing about presence there. */
export function getExactSitePosition(site: Site): Position | null {
  return site.positionPrecision === 'exact' ? getSitePosition(site) : null;
}

export function getHomePosition({ homeLat, homeLng }: Profile): Position | null {
  return getSitePosition({ lat: homeLat, lng: homeLng });
}

/** The odometer value if the user typed one, else the estimate if both positions are known. */
export function getOneWayKm(
  site: Pick<Site, 'lat' | 'lng' | 'oneWayKm' | 'isOdometerKm'>,
  home: Position | null,
): number | undefined {
  if (site.isOdometerKm) return site.oneWayKm;
  const position = getSitePosition(site);
  return home && position ? estimateDrivingKm(home, position) : undefined;
}

export function getDefaultEntryKm(site: Pick<Site, 'oneWayKm' | 'isDriven'>): number {
  return site.isDriven ? Math.min(LIMITS.entryKm, 2 * (site.oneWayKm ?? 0)) : 0;
}

export function convertToKm(distance: number, unit: DistanceUnit): number {
  return unit === 'mi' ? roundTo(distance * KM_PER_MILE, 2) : distance;
}

export function convertFromKm(km: number, unit: DistanceUnit): number {
  return unit === 'mi' ? km / KM_PER_MILE : km;
}

/** Adds each destination's estimated driving km from `origin`, and sorts nearest first. */
export function sortByDistance<Destination extends Position>(
  destinations: readonly Destination[],
  origin: Position,
): (Destination & { km: number })[] {
  return destinations
    .map((destination) => ({ ...destination, km: estimateDrivingKm(origin, destination) }))
    .sort((a, b) => a.km - b.km);
}
