import { downloadPhoto } from '../api/generated';
import { insertPhoto } from '../db/photoRepository';
import { toTimestamp } from '../domain/dates';
import type { Account } from '../session/account';

/** Compresses and stores a picked image. It is uploaded once a saved entry refers to its id. */
export async function addDraftPhoto(account: Account, entryId: string, sourceUri: string) {
  const { photoFiles, createUuid, clock } = account.services;
  const id = createUuid();
  await photoFiles.importPhoto(account.userId, id, sourceUri);
  const takenAt = toTimestamp(clock.getTime());
  await account.database.transaction((db) =>
    insertPhoto(db, { id, entryId, takenAt, status: 'draft' }),
  );
  return id;
}

/** Returns the photo's URI, after downloading it if it was taken on another phone. */
export async function loadPhotoUri(account: Account, entryId: string, photoId: string) {
  const { photoFiles, clock } = account.services;
  const storedUri = await photoFiles.findUri(account.userId, photoId);
  if (storedUri) return storedUri;
  await photoFiles.write(account.userId, photoId, await downloadPhoto(photoId, account.api));
  const takenAt = toTimestamp(clock.getTime());
  await account.database.transaction((db) =>
    insertPhoto(db, { id: photoId, entryId, takenAt, status: 'uploaded' }),
  );
  return photoFiles.findUri(account.userId, photoId);
}
