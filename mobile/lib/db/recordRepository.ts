import { and, eq, inArray, sql } from 'drizzle-orm';

import type { RecordType } from '../api/generated';
import type { ContentByType, RecordContent, WithId } from '../domain/records';
import type { Db } from './database';
import {
  declaredHours,
  employerAliases,
  entries,
  profiles,
  punches,
  revisions,
  sites,
} from './schema';

export interface RecordKey {
  type: RecordType;
  id: string;
}

export const RECORD_TABLES = {
  profile: profiles,
  site: sites,
  punch: punches,
  entry: entries,
  declaredHours,
  employerAlias: employerAliases,
};

export function toRecord<Content>(row: { id: string; content: Content }): WithId<Content> {
  return { ...row.content, id: row.id };
}

export async function listRecordsById<Type extends RecordType>(
  db: Db,
  type: Type,
  ids: string[],
): Promise<{ id: string; content: ContentByType[Type] }[]> {
  if (ids.length === 0) return [];
  const table = RECORD_TABLES[type as RecordType];
  const rows = await db
    .select({ id: table.id, content: table.content })
    .from(table)
    .where(inArray(table.id, ids));
  return rows as { id: string; content: ContentByType[Type] }[];
}

export async function findContent<Type extends RecordType>(db: Db, type: Type, id: string) {
  const [row] = await listRecordsById(db, type, [id]);
  return row?.content ?? null;
}

export async function findRecord<Type extends RecordType>(db: Db, type: Type, id: string) {
  const [row] = await listRecordsById(db, type, [id]);
  return row ? toRecord(row) : null;
}

/** Writes rows without queuing them for sync. Null content deletes the row. */
export async function storeContents(
  db: Db,
  type: RecordType,
  rows: { id: string; content: RecordContent | null }[],
): Promise<void> {
  const table = RECORD_TABLES[type];
  const deletedIds = rows.filter(({ content }) => !content).map(({ id }) => id);
  const storedRows = rows.filter(({ content }) => content);
  if (deletedIds.length > 0) await db.delete(table).where(inArray(table.id, deletedIds));
  if (storedRows.length === 0) return;
  // One JSON parameter crosses to SQLite far faster than two parameters a row.
  await db.run(sql`
    insert into ${table} (id, content)
    select value ->> 'id', value -> 'content' from json_each(${JSON.stringify(storedRows)}) where true
    on conflict (id) do update set content = excluded.content`);
}

/** 0 for a record that the server has never acknowledged. */
export async function getRevision(db: Db, { type, id }: RecordKey): Promise<number> {
  const [row] = await db
    .select({ revision: revisions.revision })
    .from(revisions)
    .where(and(eq(revisions.type, type), eq(revisions.id, id)));
  return row?.revision ?? 0;
}

export async function storeRevisions(
  db: Db,
  type: RecordType,
  rows: { id: string; revision: number }[],
): Promise<void> {
  const pairs = JSON.stringify(rows.map(({ id, revision }) => [id, revision]));
  await db.run(sql`
    insert or replace into ${revisions} (type, id, revision)
    select ${type}, value ->> 0, value ->> 1 from json_each(${pairs})`);
}
