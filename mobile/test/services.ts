import { randomUUID } from 'node:crypto';

import { FakePushChannel } from '@/dev/FakePushChannel';
import type { Services } from '@/lib/services/types';

import { TestDatabaseFiles } from './databaseFiles';
import {
  MemoryStorage,
  RecordingGeofencing,
  RecordingNotifications,
  TestClock,
  TestPermission,
} from './deviceFakes';
import { TestNetwork } from './network';
import { TestPhotoFiles } from './photoFiles';

export type TestServices = ReturnType<typeof createTestServices>;

/** Without `apiUrl`, the network is disconnected and must stay so. */
export function createTestServices(apiUrl?: string) {
  return {
    apiUrl: apiUrl ?? 'https://api.invalid',
    appVersion: '1.0.0',
    clock: new TestClock(),
    createUuid: (): string => randomUUID(),
    network: new TestNetwork(apiUrl !== undefined),
    databaseFiles: new TestDatabaseFiles(),
    secureStorage: new MemoryStorage(),
    settingsStorage: new MemoryStorage(),
    location: { permission: new TestPermission(), getPosition: jest.fn().mockResolvedValue(null) },
    geofencing: new RecordingGeofencing(),
    photoPicker: {
      cameraPermission: new TestPermission(),
      takePhoto: jest.fn().mockResolvedValue([]),
      pickFromGallery: jest.fn().mockResolvedValue([]),
      recoverPendingPhotos: jest.fn().mockResolvedValue([]),
    },
    photoFiles: new TestPhotoFiles(),
    documents: {
      pickSpreadsheet: jest.fn().mockResolvedValue(null),
      shareText: jest.fn().mockResolvedValue(undefined),
      shareDownload: jest.fn().mockResolvedValue(undefined),
      clearCaches: jest.fn().mockResolvedValue(undefined),
    },
    notifications: new RecordingNotifications(),
    pushChannel: new FakePushChannel(),
    crashReporter: { recordError: jest.fn() },
    systemLinks: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      openAppSettings: jest.fn().mockResolvedValue(undefined),
    },
    MapView: null,
    TimePicker: () => null,
  } satisfies Services;
}
