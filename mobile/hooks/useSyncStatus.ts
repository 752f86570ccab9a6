import { useStore } from 'zustand';

import type { Db } from '@/lib/db/database';
import { countOutboxItems } from '@/lib/db/outboxRepository';
import { listUnsentPhotos } from '@/lib/db/unsentRepository';
import { sumBy } from '@/lib/domain/totals';
import { lastSyncedAt } from '@/lib/sync/syncState';

import { useAccount } from './useAccount';
import { useLocalQuery } from './useLocalQuery';

async function readBackupState(db: Db) {
  const photos = (await listUnsentPhotos(db)).map(({ type, status }) => ({
    type,
    status,
    itemCount: 1,
  }));
  const groups = [...(await countOutboxItems(db)), ...photos];
  const countItems = (isCounted: (group: (typeof groups)[number]) => boolean) =>
    sumBy(groups.filter(isCounted), (group) => group.itemCount);
  return {
    /** Records and photos that the server does not have, whatever the reason. */
    unsentCount: countItems(() => true),
    unsentEntryCount: countItems(({ type, status }) => type === 'entry' && status === 'pending'),
    /** Records and photos that are rejected or in conflict. */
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
