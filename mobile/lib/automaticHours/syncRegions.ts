import { automaticHoursMode, registeredRegions } from '../db/automaticHoursRepository';
import type { Db } from '../db/database';
import { findProfile } from '../db/profileRepository';
import { listSites } from '../db/siteRepository';
import {
  getExactHomePosition,
  REGION_RADIUS_METERS,
  selectRegions,
} from '../domain/geofence/regions';
import { isSameJson } from '../domain/isSameJson';
import type { AccountRefresh } from '../reminders/watchAccount';
import type { Account } from '../session/account';
import { dispatchEvent } from './dispatchEvent';

export async function readSiteRegions(db: Db) {
  const sites = await listSites(db);
  const home = getExactHomePosition(await findProfile(db));
  return { sites, isHomeKnown: home !== null, regions: selectRegions(sites, home) };
}

async function listExpectedRegions({ database, services }: Account) {
  if ((await database.read(automaticHoursMode.get)) === 'off') return [];
  if ((await services.geofencing.permission.getStatus()) !== 'granted') return [];
  return (await database.read(readSiteRegions)).regions;
}

/** Registers the regions only if they changed, since registering makes each report its state. */
export async function syncRegions({ account, cause, isActive }: AccountRefresh): Promise<void> {
  const { database, services } = account;
  if (cause === 'signIn') {
    await dispatchEvent(account, { type: 'regionsChanged', regions: [] });
    await database.transaction(registeredRegions.reset);
  }
  const regions = await listExpectedRegions(account);
  // First, because the initial events can arrive before the registration returns.
  await dispatchEvent(account, { type: 'regionsChanged', regions });
  const expected = regions.map((region) => ({ ...region, radiusMeters: REGION_RADIUS_METERS }));
  if (isSameJson(expected, await database.read(registeredRegions.get))) return;
  try {
    await services.geofencing.setRegions(expected);
  } catch (error) {
    // The next refresh tries again, and the notifications of this one do not depend on it.
    return services.crashReporter.recordError(error);
  }
  if (!isActive()) return services.geofencing.setRegions([]);
  await database.transaction((db) => registeredRegions.set(db, expected));
}
