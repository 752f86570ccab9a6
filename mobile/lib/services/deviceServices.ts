import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { databaseFiles } from './databaseFiles';
import { documents } from './documents';
import { geofencing } from './geofencing';
import { location } from './location';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { secureStorage } from './secureStorage';
import { systemLinks } from './systemLinks';
import { TimePicker } from './TimePicker';
import type { Services } from './types';

/** The services that need no address, token or vendor account. */
export type DeviceServices = Omit<Services, 'apiUrl' | 'crashReporter' | 'MapView' | 'pushChannel'>;

export function createDeviceServices(): DeviceServices {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    clock: { getTime: () => new Date() },
    createUuid: randomUUID,
    network: createNetwork(),
    databaseFiles,
    secureStorage,
    settingsStorage: AsyncStorage,
    location,
    geofencing,
    photoPicker,
    photoFiles,
    documents,
    notifications: createNotifications(),
    systemLinks,
    TimePicker,
  };
}
