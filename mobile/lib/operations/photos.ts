import { z } from 'zod';

import { assertReply } from '../api/assertReply';
import { downloadPhoto } from '../api/generated';
import { insertPhoto, type PhotoRow } from '../db/photoRepository';
import { toTimestamp } from '../domain/dates';
import type { Account } from '../session/account';

/** Removes the file if its row cannot be stored, as when the account was erased meanwhile. */
async function registerPhotoFile(
  { database, services, userId }: Account,
  photo: Pick<PhotoRow, 'id' | 'entryId' | 'status'>,
): Promise<void> {
  const takenAt = toTimestamp(services.clock.getTime());
  try {
    await database.transaction((db) => insertPhoto(db, { ...photo, takenAt }));
  } catch (error) {
    await services.photoFiles.remove(userId, photo.id);
    throw error;
  }
}

/** Compresses and stores a picked image. It is uploaded once a saved entry refers to its id. */
export async function addDraftPhoto(account: Account, entryId: string, sourceUri: string) {
  const { photoFiles, createUuid } = account.services;
  const id = createUuid();
  await photoFiles.importPhoto(account.userId, id, sourceUri);
  await registerPhotoFile(account, { id, entryId, status: 'draft' });
  return id;
}

/** Returns the photo's URI, after downloading it if it was taken on another phone. */
export async function loadPhotoUri(account: Account, entryId: string, photoId: string) {
  const { photoFiles } = account.services;
  const storedUri = await photoFiles.findUri(account.userId, photoId);
  if (storedUri) return storedUri;
  const content = await downloadPhoto(photoId, account.api);
  assertReply(account.api, z.instanceof(Uint8Array), content);
  await photoFiles.write(account.userId, photoId, content);
  await registerPhotoFile(account, { id: photoId, entryId, status: 'uploaded' });
  return photoFiles.findUri(account.userId, photoId);
}
