import type { RecordType } from '../api/generated';
import type { Db } from '../db/database';
import { enqueueEdits } from '../db/outboxRepository';
import { listRecordsById, storeContents } from '../db/recordRepository';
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

// Keeps each statement far below SQLite's limit of 32,766 parameters.
const WRITE_BATCH_SIZE = 500;

async function writeContents(
  { db }: Edit,
  type: RecordType,
  rows: { id: string; content: RecordContent | null }[],
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += WRITE_BATCH_SIZE) {
    const batch = rows.slice(offset, offset + WRITE_BATCH_SIZE);
    const ids = batch.map(({ id }) => id);
    const storedRows = await listRecordsById(db, type, ids);
    const storedContents = new Map(storedRows.map(({ id, content }) => [id, content]));
    const edits = ids.map((id) => ({ type, id, baseContent: storedContents.get(id) ?? null }));
    await enqueueEdits(db, edits);
    await storeContents(db, type, batch);
  }
}

/** Writes the row and its outbox item. Null content deletes the record. */
export function writeContent(
  edit: Edit,
  type: RecordType,
  id: string,
  content: RecordContent | null,
): Promise<void> {
  return writeContents(edit, type, [{ id, content }]);
}

// Repositories add these properties to the records that they return. They are not content.
const NON_CONTENT_PROPERTIES = [
  'id',
  'syncState',
  'isOverlapping',
  'lastEntryDate',
  'isFromThisPhone',
];

/** Saves records, whose ids must be distinct, with the current time as their updatedAt. */
export function saveRecords<Type extends TimestampedType>(
  edit: Edit,
  type: Type,
  records: WithId<Omit<ContentByType[Type], 'updatedAt'>>[],
): Promise<void> {
  const updatedAt = toTimestamp(edit.now);
  const rows = records.map((record) => {
    const fields = Object.entries(record).filter(
      ([name]) => !NON_CONTENT_PROPERTIES.includes(name),
    );
    return {
      id: record.id,
      content: { ...Object.fromEntries(fields), updatedAt } as RecordContent,
    };
  });
  return writeContents(edit, type, rows);
}

export function saveRecord<Type extends TimestampedType>(
  edit: Edit,
  type: Type,
  record: WithId<Omit<ContentByType[Type], 'updatedAt'>>,
): Promise<void> {
  return saveRecords(edit, type, [record]);
}

export function deleteRecord(edit: Edit, type: TimestampedType, id: string): Promise<void> {
  return writeContent(edit, type, id, null);
}
