import { listPendingKeys } from '../db/outboxRepository';
import { mergeOverwrittenPunches } from './mergeOverwrittenPunches';
import { pullChanges } from './pullChanges';
import { pushOutbox } from './pushOutbox';
import { EpochChange, startRestoreRecovery } from './restore';
import { splitSyncedDays } from './splitSyncedDays';
import { isRecoveringFromRestore, lastSyncedAt } from './syncState';
import type { SyncContext } from './types';

type ProgressListener = (completedFraction: number) => void;

async function pushThenPull(context: SyncContext, onProgress: ProgressListener): Promise<void> {
  // After a restore, the pull tells which queued records the server really lacks.
  if (await context.database.read(isRecoveringFromRestore.get))
    await pullChanges(context, onProgress);
  const serverError = await pushOutbox(context);
  await pullChanges(context, onProgress);
  await context.runOperation(mergeOverwrittenPunches);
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
