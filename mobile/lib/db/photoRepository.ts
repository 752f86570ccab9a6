import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Db } from './database';
import { entries, photos } from './schema';

export type PhotoRow = typeof photos.$inferSelect;

// A failed photo that the user has since removed from every entry is no longer an unsent change.
const isAwaitingUpload = sql`${photos.status} = 'queued' and (${photos.failureCode} is null
  or exists (select 1 from ${entries} where instr(content, ${photos}.id)))`;

export async function insertPhoto(db: Db, photo: typeof photos.$inferInsert): Promise<void> {
  await db.insert(photos).values(photo).onConflictDoNothing();
}

export async function updatePhoto(db: Db, photoId: string, changes: Partial<PhotoRow>) {
  await db.update(photos).set(changes).where(eq(photos.id, photoId));
}

export async function queueDraftPhotos(db: Db, photoIds: string[]): Promise<void> {
  if (photoIds.length === 0) return;
  await db
    .update(photos)
    .set({ status: 'queued' })
    .where(and(inArray(photos.id, photoIds), eq(photos.status, 'draft')));
}

export async function requeueUploadedPhotos(db: Db): Promise<void> {
  await db
    .update(photos)
    .set({ status: 'queued', remoteKey: null })
    .where(eq(photos.status, 'uploaded'));
}

export function listQueuedPhotos(db: Db): Promise<PhotoRow[]> {
  return db.select().from(photos).where(isAwaitingUpload).orderBy(photos.takenAt);
}

export async function clearPhotoFailures(db: Db): Promise<void> {
  await db.update(photos).set({ failureCode: null }).where(eq(photos.status, 'queued'));
}
