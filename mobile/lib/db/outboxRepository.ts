import { and, count, eq, inArray, sql } from 'drizzle-orm';

import type { RecordType } from '../api/generated';
import type { RecordContent } from '../domain/records';
import type { Db } from './database';
import type { RecordKey } from './recordRepository';
import { outbox } from './schema';

export type OutboxItem = typeof outbox.$inferSelect;

function matchKey({ type, id }: RecordKey) {
  return and(eq(outbox.type, type), eq(outbox.id, id));
}

/** Marks records as edited. `baseContent` is a record's content before this edit. */
export async function enqueueEdits(
  db: Db,
  edits: (RecordKey & { baseContent: RecordContent | null })[],
): Promise<void> {
  // One JSON parameter, as in storeContents. Only the user's choice ends a conflict.
  await db.run(sql`
    insert into ${outbox} (type, id, base_content, status, has_unsent_edit)
    select value ->> 'type', value ->> 'id', value ->> 'baseContent', 'pending', 1
    from json_each(${JSON.stringify(edits)}) where true
    on conflict (type, id) do update set
      has_unsent_edit = 1, status = iif(status = 'conflict', 'conflict', 'pending'),
      revision_before_restore = null, failure_code = null, failure_field = null`);
}

export async function findOutboxItem(db: Db, key: RecordKey): Promise<OutboxItem | null> {
  const [item] = await db.select().from(outbox).where(matchKey(key));
  return item ?? null;
}

export function listOutboxItems(db: Db): Promise<OutboxItem[]> {
  return db
    .select()
    .from(outbox)
    .orderBy(sql`rowid`);
}

export function listOutboxItemsById(db: Db, type: RecordType, ids: string[]) {
  return db
    .select()
    .from(outbox)
    .where(and(eq(outbox.type, type), inArray(outbox.id, ids)));
}

export function listPendingKeys(db: Db): Promise<RecordKey[]> {
  return db
    .select({ type: outbox.type, id: outbox.id })
    .from(outbox)
    .where(eq(outbox.status, 'pending'))
    .orderBy(sql`rowid`);
}

export function countOutboxItems(db: Db) {
  return db
    .select({ type: outbox.type, status: outbox.status, itemCount: count() })
    .from(outbox)
    .groupBy(outbox.type, outbox.status);
}

export async function updateOutboxItem(
  db: Db,
  key: RecordKey,
  changes: Partial<OutboxItem>,
): Promise<void> {
  await db.update(outbox).set(changes).where(matchKey(key));
}

export async function deleteOutboxItem(db: Db, key: RecordKey): Promise<void> {
  await db.delete(outbox).where(matchKey(key));
}

export async function requeueRejectedItems(db: Db): Promise<void> {
  await db.update(outbox).set({ status: 'pending' }).where(eq(outbox.status, 'rejected'));
}
