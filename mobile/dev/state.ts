import SqliteStorage from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Position } from '@/lib/api/generated';
import type {
  GeofenceRegion,
  LocalNotification,
  PermissionStatus,
  SharedFile,
} from '@/lib/services/types';

export const isBrowser = Platform.OS === 'web';

export const PERMISSION_NAMES = [
  'location',
  'backgroundLocation',
  'camera',
  'notifications',
] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

export const MONTREAL: Position = { lat: 45.50884, lng: -73.58781 };

export type RecordedNotification = Omit<LocalNotification, 'triggerAt'> & { triggerAtMs?: number };

export interface DevState {
  isOffline: boolean;
  /** An absent permission is the device's own. */
  permissions: Partial<Record<PermissionName, PermissionStatus>>;
  /** Null is the device's own position, and `unavailable` is a receiver without a fix. */
  position: Position | 'unavailable' | null;
  clockOffsetMs: number;
  /** When set, the clock is frozen at this time. */
  frozenTimeMs: number | null;
  monitoredRegions: GeofenceRegion[];
  scheduledNotifications: RecordedNotification[];
  shownNotifications: RecordedNotification[];
  permissionRequests: PermissionName[];
  sharedFiles: SharedFile[];
  openedUrls: string[];
  recordedErrors: string[];
}

const initialState: DevState = {
  isOffline: false,
  permissions: {},
  position: isBrowser ? MONTREAL : null,
  clockOffsetMs: 0,
  frozenTimeMs: null,
  monitoredRegions: [],
  scheduledNotifications: [],
  shownNotifications: [],
  permissionRequests: [],
  sharedFiles: [],
  openedUrls: [],
  recordedErrors: [],
};

// The storage is synchronous, so that the overrides apply from the app's first request.
const storage = createJSONStorage(() =>
  isBrowser
    ? localStorage
    : {
        getItem: (key) => SqliteStorage.getItemSync(key),
        setItem: (key, value) => SqliteStorage.setItemSync(key, value),
        removeItem: (key) => SqliteStorage.removeItemSync(key),
      },
);

export const useDevState = create<DevState>()(
  persist(() => initialState, { name: 'aplomb-dev-state', storage }),
);

const MAX_HISTORY_LENGTH = 100;
type HistoryName = 'permissionRequests' | 'sharedFiles' | 'openedUrls' | 'recordedErrors';

export function appendHistory<Name extends HistoryName>(name: Name, item: DevState[Name][number]) {
  useDevState.setState((state) => ({ [name]: [...state[name], item].slice(-MAX_HISTORY_LENGTH) }));
}

export function getDevTime(): Date {
  const { frozenTimeMs, clockOffsetMs } = useDevState.getState();
  return new Date(frozenTimeMs ?? Date.now() + clockOffsetMs);
}

export function setPermission(name: PermissionName, status: PermissionStatus | undefined) {
  useDevState.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: status } }));
}
