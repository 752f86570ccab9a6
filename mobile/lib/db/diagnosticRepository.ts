import { count } from 'drizzle-orm';

import type { Db } from './database';
import { outbox, photos } from './schema';

export function countUnsentRecordsByFailure(db: Db) {
  const { type, status, failureCode, failureField } = outbox;
  return db
    .select({ type, status, failureCode, failureField, rowCount: count() })
    .from(outbox)
    .groupBy(type, status, failureCode, failureField);
}

export function countPhotosByFailure(db: Db) {
  const { status, failureCode } = photos;
  return db
    .select({ status, failureCode, rowCount: count() })
    .from(photos)
    .groupBy(status, failureCode);
}
