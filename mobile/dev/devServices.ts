import Constants from 'expo-constants';

import { createDeviceServices } from '@/lib/services/deviceServices';
import type { Services } from '@/lib/services/types';

import { browserServices } from './browser/browserServices';
import { FakePushChannel } from './FakePushChannel';
import { DrawnMapView } from './map/DrawnMapView';
import { overrideDocuments } from './overrides/documents';
import { overrideGeofencing, type SimulatedGeofencing } from './overrides/geofencing';
import { overrideLocation } from './overrides/location';
import { overrideNetwork } from './overrides/network';
import { overrideNotifications, type SimulatedNotifications } from './overrides/notifications';
import { overridePermission } from './overrides/permission';
import { appendHistory, getDevTime, isBrowser } from './state';

export interface DevServices extends Services {
  geofencing: SimulatedGeofencing;
  notifications: SimulatedNotifications;
  pushChannel: FakePushChannel;
}

/** The dev server runs on Metro's host. In the browser, `?api=` names another address. */
function getApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '8080';
  if (!isBrowser) return `http://${Constants.expoConfig?.hostUri?.split(':')[0]}:${port}`;
  return new URLSearchParams(location.search).get('api') ?? `http://${location.hostname}:${port}`;
}

function recordError(error: unknown) {
  console.warn('Crash report:', error);
  appendHistory('recordedErrors', String(error));
}

export function createDevServices(): DevServices {
  const services = { ...createDeviceServices(), ...(isBrowser && browserServices) };
  const cameraPermission = overridePermission('camera', services.photoPicker.cameraPermission);
  return {
    ...services,
    apiUrl: getApiUrl(),
    clock: { getTime: getDevTime },
    network: overrideNetwork(services.network),
    location: overrideLocation(services.location),
    geofencing: overrideGeofencing(services.geofencing),
    notifications: overrideNotifications(services.notifications),
    photoPicker: { ...services.photoPicker, cameraPermission },
    documents: overrideDocuments(services.documents),
    pushChannel: new FakePushChannel(),
    crashReporter: { recordError },
    MapView: DrawnMapView,
  };
}
