import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FailureCode } from '@/lib/api/ApiError';

export interface SyncStatus {
  isSyncing: boolean;
  /** From 0 to 1 during a pull of several pages, otherwise null. */
  pullProgress: number | null;
  /** Why the last sync failed, or null if it succeeded. */
  failureCode: FailureCode | null;
}

export type SyncStatusStore = StoreApi<SyncStatus>;

export function createSyncStatusStore(): SyncStatusStore {
  return createStore<SyncStatus>(() => ({
    isSyncing: false,
    pullProgress: null,
    failureCode: null,
  }));
}
