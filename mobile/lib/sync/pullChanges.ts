import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import { assertReply } from '../api/assertReply';
import {
  type Change,
  type ChangePage,
  listChanges,
  type Punch,
  RecordType,
} from '../api/generated';
import type { Db } from '../db/database';
import { listOutboxItemsById, type OutboxItem, updateOutboxItem } from '../db/outboxRepository';
import { findContent } from '../db/recordRepository';
import type { RemoteVersion } from '../db/schema';
import type { RecordContent } from '../domain/records';
import { assertSameEpoch } from './restore';
import { hasCompletedFirstPull, isRecoveringFromRestore, syncCursor } from './syncState';
import type { SyncContext } from './types';
import { acceptRemoteVersion, reconcileEntry, storeRemoteVersions } from './versions';

const pageSchema = z.object({
  cursor: z.number(),
  hasMore: z.boolean(),
  databaseEpoch: z.string(),
});

function isReopening(item: OutboxItem, local: RecordContent | null, remote: RemoteVersion) {
  return (
    item.type === 'punch' &&
    (local as Punch | null)?.status === 'closed' &&
    (remote.content as Punch | null)?.status === 'open'
  );
}

/** True if a record queued only because of a restore has nothing to add to the server's copy. */
async function isCoveredByRemote(db: Db, item: OutboxItem, remote: RemoteVersion) {
  if (item.revisionBeforeRestore === null || item.sentMutation) return false;
  const local = await findContent(db, item.type, item.id);
  if (isEqual(local, remote.content)) return true;
  // Entries that differ always become conflicts. Other records keep the later revision.
  if (item.type === 'entry' || isReopening(item, local, remote)) return false;
  return remote.revision > item.revisionBeforeRestore;
}

async function holdRemoteVersion(db: Db, item: OutboxItem, remote: RemoteVersion): Promise<void> {
  if (await isCoveredByRemote(db, item, remote)) await acceptRemoteVersion(db, item, remote);
  else if (item.status === 'conflict') await reconcileEntry(db, item.id, item.baseContent, remote);
  else await updateOutboxItem(db, item, { remoteVersion: remote });
}

async function applyChanges(db: Db, type: RecordType, changes: Change[]): Promise<void> {
  if (changes.length === 0) return;
  const items = await listOutboxItemsById(
    db,
    type,
    changes.map(({ id }) => id),
  );
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const uneditedVersions = [];
  for (const { id, revision, record } of changes) {
    const remote = { revision, content: record ?? null };
    const item = itemsById.get(id);
    if (item) await holdRemoteVersion(db, item, remote);
    else uneditedVersions.push({ ...remote, id });
  }
  await storeRemoteVersions(db, type, uneditedVersions);
}

async function applyPage(db: Db, page: ChangePage): Promise<void> {
  await assertSameEpoch(db, page.databaseEpoch);
  if (page.changes.length > 0) {
    for (const type of Object.values(RecordType)) {
      await applyChanges(
        db,
        type,
        page.changes.filter((change) => change.type === type),
      );
    }
    await syncCursor.set(db, page.cursor);
  }
  if (page.hasMore) return;
  await isRecoveringFromRestore.reset(db);
  if (!(await hasCompletedFirstPull.get(db))) await hasCompletedFirstPull.set(db, true);
}

/** Applies the server's changes page by page, each in one transaction with its cursor. */
export async function pullChanges(
  { database, api }: SyncContext,
  onProgress: (completedFraction: number) => void,
): Promise<void> {
  for (;;) {
    const page = await listChanges({ cursor: await database.read(syncCursor.get) }, api);
    assertReply(api, pageSchema, page);
    await database.transaction((db) => applyPage(db, page));
    if (!page.hasMore) return;
    onProgress(page.cursor / page.latestRevision);
  }
}
