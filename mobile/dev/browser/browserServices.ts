import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteDatabaseAsync } from 'expo-sqlite';

import { databaseFiles, getDatabaseName } from '@/lib/services/databaseFiles';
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
  databaseFiles: {
    async open(userId) {
      const connection = await databaseFiles.open(userId);
      // A browser has no shared memory, so SQLite uses the phone's WAL mode only under this lock.
      await connection.query('pragma locking_mode = exclusive', []);
      return connection;
    },
    // The real method reopens the file without that lock, which a browser refuses in WAL mode.
    remove: (userId) => deleteDatabaseAsync(getDatabaseName(userId)),
  },
  photoFiles,
  documents,
  systemLinks: {
    openUrl: async (url) => appendHistory('openedUrls', url),
    openAppSettings: async () => appendHistory('openedUrls', 'app-settings:'),
  },
  TimePicker,
};
