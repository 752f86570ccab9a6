import { sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { requeueUploadedPhotos } from '../db/photoRepository';
import { outbox, revisions } from '../db/schema';
import { databaseEpoch, isRecoveringFromRestore, syncCursor } from './syncState';

/** The answer came from a restored server, and was discarded. The sync must start again. */
export class EpochChange extends Error {
  constructor(readonly epoch: string) {
    super(`databaseEpoch changed to ${epoch}`);
    this.name = 'EpochChange';
  }
}

/** Records the first epoch seen, and throws EpochChange for any other. */
export async function assertSameEpoch(db: Db, epoch: string): Promise<void> {
  const knownEpoch = await databaseEpoch.get(db);
  if (knownEpoch === null) await databaseEpoch.set(db, epoch);
  else if (knownEpoch !== epoch) throw new EpochChange(epoch);
}

/**
 * Forgets what the previous epoch acknowledged and queues every record and tombstone. The next
 * pull dequeues those that the server still has, which leaves what it lost.
 */
export async function startRestoreRecovery(db: Db, epoch: string): Promise<void> {
  await db.update(outbox).set({
    status: 'pending',
    hasUnsentEdit: true,
    sentMutation: null,
    baseContent: null,
    remoteVersion: null,
  });
  await db.run(sql`
    insert or ignore into ${outbox} (type, id, status, has_unsent_edit, revision_before_restore)
    select type, id, 'pending', 1, revision from ${revisions}`);
  await db.delete(revisions);
  await requeueUploadedPhotos(db);
  await syncCursor.reset(db);
  await databaseEpoch.set(db, epoch);
  await isRecoveringFromRestore.set(db, true);
}
