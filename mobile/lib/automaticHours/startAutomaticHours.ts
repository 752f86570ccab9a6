import { geofenceState } from '../db/automaticHoursRepository';
import { findProfile } from '../db/profileRepository';
import { isOngoing } from '../domain/geofence/presence';
import { getExactHomePosition, locateExit } from '../domain/geofence/regions';
import { acceptPrompt } from '../operations/automaticHours';
import { createNotificationText } from '../reminders/notificationText';
import { syncNotifications } from '../reminders/syncNotifications';
import { watchAccount } from '../reminders/watchAccount';
import type { Runtime } from '../runtime';
import type { GeofenceEvent } from '../services/types';
import type { Account } from '../session/account';
import { dispatchEvent } from './dispatchEvent';
import { GEOFENCE_NOTIFICATION_KIND, listGeofenceNotifications } from './listGeofenceNotifications';
import { syncRegions } from './syncRegions';

/** The region of the stay that `event` ends, if any. */
async function findExitedRegion({ database }: Account, { type, siteId }: GeofenceEvent) {
  const { regions, stays } = (await database.read(geofenceState.get)).presence;
  const isEndingStay =
    type === 'exit' && stays.some((stay) => stay.siteId === siteId && isOngoing(stay));
  return isEndingStay ? regions.find((region) => region.siteId === siteId) : undefined;
}

export function startAutomaticHours(runtime: Runtime): void {
  const { session, preferences, services, notificationRouter } = runtime;

  const requestRefresh = watchAccount(runtime, async (refresh) => {
    await syncRegions(refresh);
    const text = createNotificationText(preferences);
    const notifications = await refresh.account.database.read((db) =>
      listGeofenceNotifications(db, services.clock.getTime(), text),
    );
    await syncNotifications(refresh, 'geofence', notifications);
  });

  async function handleEvent(event: GeofenceEvent): Promise<void> {
    const account = await session.getAccount();
    if (!account) return;
    const exitedRegion = await findExitedRegion(account, event);
    await dispatchEvent(account, event);
    // The system may suspend the app as soon as this handler returns.
    await requestRefresh();
    if (!exitedRegion) return;
    // A phone that lost power or location on the site reports its exit when it gets them back.
    const position = await services.location.getPosition();
    if (!position) return;
    const home = getExactHomePosition(await account.database.read(findProfile));
    const location = locateExit(exitedRegion, position, home);
    await dispatchEvent(account, { type: 'exitLocated', siteId: event.siteId, ...location });
    await requestRefresh();
  }

  services.geofencing.setEventHandler((event) =>
    handleEvent(event).catch(services.crashReporter.recordError),
  );

  notificationRouter.register(GEOFENCE_NOTIFICATION_KIND, async ({ actionId, data }) => {
    notificationRouter.openScreen({ screen: 'Home' });
    const { atMs, siteId } = data;
    if ((actionId !== 'arrival' && actionId !== 'departure') || !siteId) return;
    const account = await session.getAccount();
    await account?.edit((edit) =>
      acceptPrompt(edit, { type: actionId, atMs: Number(atMs), siteId }),
    );
    await requestRefresh();
  });
}
