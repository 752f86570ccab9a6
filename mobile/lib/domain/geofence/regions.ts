import type { Position, Profile } from '@/lib/api/generated';
import { getExactSitePosition, getHomePosition, getStraightLineKm } from '@/lib/domain/distance';
import type { SiteRecord } from '@/lib/domain/records';
import { roundTo } from '@/lib/domain/totals';

/** iOS monitors at most 20 regions for an app. */
export const MAX_REGION_COUNT = 20;
/** Both platforms advise 100 to 150 m at least, given the accuracy of network positioning. */
export const REGION_RADIUS_METERS = 150;
const NEAR_HOME_KM = 0.4;
/** Farther than a vehicle goes during the few minutes that the system takes to report an exit. */
const DELAYED_EXIT_KM = 5;

export interface SiteRegion extends Position {
  siteId: string;
  isNearHome: boolean;
}

export interface ExitLocation {
  distanceKm: number;
  /** The phone left the region long before it reported the exit. */
  isDelayed: boolean;
}

export type MonitoringStatus = 'monitored' | 'nearHome' | 'noPosition' | 'overLimit';

interface UsedSite extends SiteRecord {
  lastEntryDate: string | null;
}

export function getExactHomePosition(profile: Profile | null): Position | null {
  return profile?.homePrecision === 'exact' ? getHomePosition(profile) : null;
}

/** A site with no entry counts from its last edit, so that a new site is monitored at once. */
function getLastUseDate(site: UsedSite): string {
  return site.lastEntryDate ?? site.updatedAt.slice(0, 10);
}

/** The regions to monitor, ordered by siteId so that two results can be compared. */
export function selectRegions(sites: UsedSite[], home: Position | null): SiteRegion[] {
  return sites
    .filter((site) => !site.archived)
    .sort((a, b) => Date.parse(getLastUseDate(b)) - Date.parse(getLastUseDate(a)))
    .flatMap((site) => {
      const position = getExactSitePosition(site);
      if (!position) return [];
      const isNearHome = home !== null && getStraightLineKm(home, position) <= NEAR_HOME_KM;
      return { siteId: site.id, ...position, isNearHome };
    })
    .slice(0, MAX_REGION_COUNT)
    .sort((a, b) => (a.siteId < b.siteId ? -1 : 1));
}

export function getMonitoringStatus(site: SiteRecord, regions: SiteRegion[]): MonitoringStatus {
  const region = regions.find(({ siteId }) => siteId === site.id);
  if (region) return region.isNearHome ? 'nearHome' : 'monitored';
  return getExactSitePosition(site) ? 'overLimit' : 'noPosition';
}

/** `position` is the phone's when it reports its exit from `region`. */
export function locateExit(
  region: SiteRegion,
  position: Position,
  home: Position | null,
): ExitLocation {
  const distanceKm = roundTo(getStraightLineKm(position, region), 1);
  const isAtHome =
    home !== null && getStraightLineKm(position, home) * 1000 <= REGION_RADIUS_METERS;
  const isDelayed = (isAtHome && !region.isNearHome) || distanceKm > DELAYED_EXIT_KM;
  return { distanceKm, isDelayed };
}
