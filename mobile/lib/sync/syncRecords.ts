import type { Db } from '../db/database';
import { hasPendingEntryUpdate, listPendingKeys } from '../db/outboxRepository';
import { pullChanges } from './pullChanges';
import { pushOutbox } from './pushOutbox';
import { EpochChange, startRestoreRecovery } from './restore';
import { splitSyncedDays } from './splitSyncedDays';
import { isRecoveringFromRestore, lastSyncedAt } from './syncState';
import type { SyncContext } from './types';

type ProgressListener = (completedFraction: number) => void;

/**
 * After a restore, the pull tells which queued records the server really lacks. And since a restored
 * server reuses revision numbers, the epoch is checked before an entry's baseRevision is trusted.
 */
async function needsPullBeforePush(db: Db): Promise<boolean> {
  return (await isRecoveringFromRestore.get(db)) || hasPendingEntryUpdate(db);
}

async function pushThenPull(context: SyncContext, onProgress: ProgressListener): Promise<void> {
  if (await context.database.read(needsPullBeforePush)) await pullChanges(context, onProgress);
  const serverError = await pushOutbox(context);
  await pullChanges(context, onProgress);
  await splitSyncedDays(context);
  if (serverError) throw serverError;
}

/** Resolves when no record is pending and every server change is applied. */
export async function syncRecords(context: SyncContext, onProgress: ProgressListener) {
  const { database, services } = context;
  do {
    try {
      await pushThenPull(context, onProgress);
    } catch (error) {
      if (!(error instanceof EpochChange)) throw error;
      await database.transaction((db) => startRestoreRecovery(db, error.epoch));
    }
  } while ((await database.read(listPendingKeys)).length > 0);
  await database.transaction((db) => lastSyncedAt.set(db, services.clock.getTime().getTime()));
}
