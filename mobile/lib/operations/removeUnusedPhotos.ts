import { deletePhoto, listUnusedPhotos } from '../db/unusedPhotoRepository';
import { HOUR_MS } from '../domain/dates';
import type { Account } from '../session/account';

// A photo that was just imported is not in the stored draft yet.
const MINIMUM_AGE_MS = 24 * HOUR_MS;

/** Removes from this phone the photo files that nothing refers to. */
export function removeUnusedPhotos({ database, services, userId }: Account): Promise<void> {
  const latestTimeMs = services.clock.getTime().getTime() - MINIMUM_AGE_MS;
  // Inside the transaction, no new reference can appear between the query and the removal.
  return database.transaction(async (db) => {
    for (const photo of await listUnusedPhotos(db)) {
      if (Date.parse(photo.takenAt) > latestTimeMs) continue;
      await services.photoFiles.remove(userId, photo.id);
      await deletePhoto(db, photo.id);
    }
  });
}
