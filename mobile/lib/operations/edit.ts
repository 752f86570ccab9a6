import type { RecordType } from '../api/generated';
import type { Db } from '../db/database';
import { enqueueEdit } from '../db/outboxRepository';
import { findContent, storeContents } from '../db/recordRepository';
import { toTimestamp } from '../domain/dates';
import type { EditConditions } from '../domain/editWindow';
import type { ContentByType, RecordContent, WithId } from '../domain/records';

/** The first argument of every operation: an open transaction and its circumstances. */
export interface Edit extends EditConditions {
  db: Db;
  userId: string;
  createUuid(): string;
}

type TimestampedType = Exclude<RecordType, 'profile'>;

/** Writes the row and its outbox item. Null content deletes the record. */
export async function writeContent(
  { db }: Edit,
  type: RecordType,
  id: string,
  content: RecordContent | null,
): Promise<void> {
  await enqueueEdit(db, { type, id }, await findContent(db, type, id));
  await storeContents(db, type, [{ id, content }]);
}

// Repositories add these properties to the records that they return. They are not content.
const NON_CONTENT_PROPERTIES = [
  'id',
  'syncState',
  'isOverlapping',
  'lastEntryDate',
  'isFromThisPhone',
];

/** Saves a record with the current time as its updatedAt. */
export function saveRecord<Type extends TimestampedType>(
  edit: Edit,
  type: Type,
  record: WithId<Omit<ContentByType[Type], 'updatedAt'>>,
): Promise<void> {
  const fields = Object.entries(record).filter(([name]) => !NON_CONTENT_PROPERTIES.includes(name));
  const content = { ...Object.fromEntries(fields), updatedAt: toTimestamp(edit.now) };
  return writeContent(edit, type, record.id, content as RecordContent);
}

export function deleteRecord(edit: Edit, type: TimestampedType, id: string): Promise<void> {
  return writeContent(edit, type, id, null);
}
