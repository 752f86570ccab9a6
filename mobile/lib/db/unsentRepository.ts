import { and, eq } from 'drizzle-orm';

import type { Entry, RecordType } from '../api/generated';
import type { ContentByType } from '../domain/records';
import type { Db } from './database';
import { listOutboxItems, type OutboxItem } from './outboxRepository';
import { listQueuedPhotos } from './photoRepository';
import { listRecordsById } from './recordRepository';
import { entries, outbox } from './schema';

/** A null version is a deletion. */
export interface EntryVersions {
  entryId: string;
  local: Entry | null;
  remote: Entry | null;
}

type UnsentState = Pick<OutboxItem, 'id' | 'status' | 'failureCode' | 'failureField'> & {
  isDeleted: boolean;
};

/** For a deletion, `content` is the last known content. For a photo, it is the photo's entry. */
export type UnsentItem = UnsentState &
  (
    | { [Type in RecordType]: { type: Type; content: ContentByType[Type] | null } }[RecordType]
    | { type: 'photo'; entryId: string; content: Entry | null }
  );

export async function listConflicts(db: Db): Promise<EntryVersions[]> {
  const rows = await db
    .select({ entryId: outbox.id, local: entries.content, remoteVersion: outbox.remoteVersion })
    .from(outbox)
    .leftJoin(entries, eq(entries.id, outbox.id))
    .where(and(eq(outbox.type, 'entry'), eq(outbox.status, 'conflict')));
  return rows.map(({ entryId, local, remoteVersion }) => ({
    entryId,
    local,
    remote: (remoteVersion?.content ?? null) as Entry | null,
  }));
}

async function mapContentsById<Type extends RecordType>(db: Db, type: Type, ids: string[]) {
  const rows = await listRecordsById(db, type, ids);
  return new Map(rows.map(({ id, content }) => [id, content]));
}

async function listUnsentRecords(db: Db): Promise<UnsentItem[]> {
  const outboxItems = await listOutboxItems(db);
  const unsentItems: UnsentItem[] = [];
  for (const type of new Set(outboxItems.map((item) => item.type))) {
    const items = outboxItems.filter((item) => item.type === type);
    const ids = items.map(({ id }) => id);
    const contents = await mapContentsById(db, type, ids);
    for (const { id, status, failureCode, failureField, remoteVersion, baseContent } of items) {
      const content = contents.get(id) ?? remoteVersion?.content ?? baseContent;
      const state = { id, status, failureCode, failureField, isDeleted: !contents.has(id) };
      unsentItems.push({ ...state, type, content } as UnsentItem);
    }
  }
  return unsentItems;
}

/** A photo is `rejected` after any failure other than a lost connection. */
export async function listUnsentPhotos(db: Db): Promise<UnsentItem[]> {
  const photos = await listQueuedPhotos(db);
  const entryIds = photos.map(({ entryId }) => entryId);
  const contents = await mapContentsById(db, 'entry', entryIds);
  return photos.map(({ id, entryId, failureCode }) => ({
    type: 'photo',
    id,
    entryId,
    content: contents.get(entryId) ?? null,
    status: failureCode === null || failureCode === 'offline' ? 'pending' : 'rejected',
    failureCode,
    failureField: null,
    isDeleted: false,
  }));
}

/** Every outbox item and queued photo. Those that need the user come first. */
export async function listUnsentItems(db: Db): Promise<UnsentItem[]> {
  const items = [...(await listUnsentRecords(db)), ...(await listUnsentPhotos(db))];
  return [
    ...items.filter(({ status }) => status !== 'pending'),
    ...items.filter(({ status }) => status === 'pending'),
  ];
}
