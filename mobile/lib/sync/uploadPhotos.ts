import { z } from 'zod';

import { getFailureCode } from '../api/ApiError';
import { assertReply } from '../api/assertReply';
import { uploadPhoto } from '../api/generated';
import { listQueuedPhotos, type PhotoRow, updatePhoto } from '../db/photoRepository';
import type { SyncContext } from './types';

const RETRY_COUNT = 3;
/** Failures that concern one photo and that a retry cannot fix. */
const REFUSAL_CODES = [
  'invalid_image',
  'invalid_request',
  'payload_too_large',
  'photo_quota_exceeded',
];
const RETRIED_CODES = ['offline', 'internal_error', 'storage_unavailable'];

const storedPhotoSchema = z.object({ remoteKey: z.string() });

async function uploadWithRetries({ api }: SyncContext, { id, entryId }: PhotoRow, file: Blob) {
  for (let retryIndex = 0; ; retryIndex += 1) {
    try {
      const storedPhoto = await uploadPhoto({ id, entryId, file }, api);
      assertReply(api, storedPhotoSchema, storedPhoto);
      return storedPhoto.remoteKey;
    } catch (error) {
      if (retryIndex === RETRY_COUNT || !RETRIED_CODES.includes(getFailureCode(error))) throw error;
    }
  }
}

async function uploadQueuedPhoto(context: SyncContext, photo: PhotoRow): Promise<void> {
  const saveChanges = (changes: Partial<PhotoRow>) =>
    context.database.transaction((db) => updatePhoto(db, photo.id, changes));
  const file = await context.services.photoFiles.findBlob(context.userId, photo.id);
  if (!file) return saveChanges({ failureCode: 'not_found' });
  try {
    const remoteKey = await uploadWithRetries(context, photo, file);
    await saveChanges({ status: 'uploaded', remoteKey, failureCode: null });
  } catch (error) {
    const failureCode = getFailureCode(error);
    await saveChanges({ failureCode });
    if (!REFUSAL_CODES.includes(failureCode)) throw error;
  }
}

/**
 * Uploads queued photos, oldest first. A photo that fails stays queued with its cause. One that
 * the server refused waits for the user's retry.
 */
export async function uploadPhotos(context: SyncContext): Promise<void> {
  const photos = await context.database.read(listQueuedPhotos);
  // Those that already failed go last, so that a photo that always fails blocks no other.
  const newPhotos = photos.filter(({ failureCode }) => failureCode === null);
  const failedPhotos = photos.filter(
    ({ failureCode }) => failureCode !== null && !REFUSAL_CODES.includes(failureCode),
  );
  for (const photo of [...newPhotos, ...failedPhotos]) await uploadQueuedPhoto(context, photo);
}
