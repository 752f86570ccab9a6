import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceServices } from '@/lib/services/deviceServices';

import { appendHistory } from '../state';
import { documents } from './documents';
import { photoFiles } from './photoFiles';
import { TimePicker } from './TimePicker';

/** Stand-ins for the services whose libraries do not run in a browser. */
export const browserServices: Partial<DeviceServices> = {
  secureStorage: {
    getItem: (key) => AsyncStorage.getItem(`secure.${key}`),
    setItem: (key, value) => AsyncStorage.setItem(`secure.${key}`, value),
    removeItem: (key) => AsyncStorage.removeItem(`secure.${key}`),
  },
  photoFiles,
  documents,
  systemLinks: {
    openUrl: async (url) => appendHistory('openedUrls', url),
    openAppSettings: async () => appendHistory('openedUrls', 'app-settings:'),
  },
  TimePicker,
};
