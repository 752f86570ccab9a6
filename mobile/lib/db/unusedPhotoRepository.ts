import { and, eq, isNotNull, ne, or, sql } from 'drizzle-orm';

import type { Db } from './database';
import type { PhotoRow } from './photoRepository';
import { entries, localValues, outbox, photos } from './schema';

const isInEntry = sql`${photos.id} in (
  select photo.value from ${entries} as entry, json_each(entry.content, '$.photoIds') as photo
  union all
  select coalesce(expense.value ->> 'photoId', '')
  from ${entries} as entry, json_each(entry.content, '$.expenses') as expense)`;

// These two tables are small. A text search finds an id wherever a version or a draft holds it.
const isInOutbox = sql`exists (select 1 from ${outbox}
  where instr(sent_mutation, ${photos}.id) or instr(base_content, ${photos}.id)
    or instr(remote_version, ${photos}.id))`;
const isInDraft = sql`exists (select 1 from ${localValues} where instr(value, ${photos}.id))`;

/** Photos that no entry, held version or draft refers to, and that are not about to be uploaded. */
export function listUnusedPhotos(db: Db): Promise<PhotoRow[]> {
  return db
    .select()
    .from(photos)
    .where(
      and(
        or(ne(photos.status, 'queued'), isNotNull(photos.failureCode)),
        sql`not (${isInEntry} or ${isInOutbox} or ${isInDraft})`,
      ),
    );
}

export async function deletePhoto(db: Db, photoId: string): Promise<void> {
  await db.delete(photos).where(eq(photos.id, photoId));
}
