import { useStore } from 'zustand';

import type { Db } from '@/lib/db/database';
import { countOutboxItems } from '@/lib/db/outboxRepository';
import { countQueuedPhotos } from '@/lib/db/photoRepository';
import { sumBy } from '@/lib/domain/totals';
import { lastSyncedAt } from '@/lib/sync/syncState';

import { useAccount } from './useAccount';
import { useLocalQuery } from './useLocalQuery';

async function readBackupState(db: Db) {
  const groups = await countOutboxItems(db);
  const countItems = (isCounted: (group: (typeof groups)[number]) => boolean) =>
    sumBy(groups.filter(isCounted), (group) => group.itemCount);
  return {
    /** Records and photos that the server does not have, whatever the reason. */
    unsentCount: countItems(() => true) + (await countQueuedPhotos(db)),
    unsentEntryCount: countItems(({ type }) => type === 'entry'),
    /** Records that are rejected or in conflict. */
    blockedCount: countItems(({ status }) => status !== 'pending'),
    lastSyncedAt: await lastSyncedAt.get(db),
  };
}

export function useBackupState() {
  return useLocalQuery(['backupState'], readBackupState).data;
}

export function useSyncStatus() {
  return useStore(useAccount().sync.status);
}

/** For pull to refresh. Never rejects, since the sync status shows a failure. */
export function useRefresh(): () => Promise<void> {
  const { sync } = useAccount();
  return () => sync.run().catch(() => undefined);
}
