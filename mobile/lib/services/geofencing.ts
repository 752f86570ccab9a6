import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { createPermission } from './permission';
import type { Geofencing } from './types';

const TASK_NAME = 'site-geofencing';

interface TaskData {
  eventType: Location.GeofencingEventType;
  region: Location.LocationRegion;
}

/** Android refuses a background request until foreground location is granted. */
async function requestBackgroundPermission() {
  const foreground = await Location.requestForegroundPermissionsAsync();
  return foreground.granted ? Location.requestBackgroundPermissionsAsync() : foreground;
}

/** On Android, expo-location's own stop function throws once the permission is revoked. */
async function stopMonitoring() {
  if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
    await TaskManager.unregisterTaskAsync(TASK_NAME);
  }
}

export const geofencing: Geofencing = {
  permission: createPermission(Location.getBackgroundPermissionsAsync, requestBackgroundPermission),

  setRegions(regions) {
    if (regions.length === 0) return stopMonitoring();
    return Location.startGeofencingAsync(
      TASK_NAME,
      regions.map(({ siteId, lat, lng, radiusMeters }) => ({
        identifier: siteId,
        latitude: lat,
        longitude: lng,
        radius: radiusMeters,
      })),
    );
  },

  setEventHandler(handler) {
    TaskManager.defineTask<TaskData>(TASK_NAME, async ({ data, error }) => {
      if (error || !data.region.identifier) return;
      const type = data.eventType === Location.GeofencingEventType.Enter ? 'enter' : 'exit';
      await handler({ type, siteId: data.region.identifier });
    });
  },
};
