import { Directory, File, Paths } from 'expo-file-system';

import { compressPhoto } from './photoCompression';
import type { PhotoFiles } from './types';

// Paths are rebuilt on each call, because the iOS documents path changes between app versions.
function getUserDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'photos', userId);
}

function getPhotoFile(userId: string, photoId: string): File {
  return new File(getUserDirectory(userId), `${photoId}.jpg`);
}

function findPhotoFile(userId: string, photoId: string): File | null {
  const file = getPhotoFile(userId, photoId);
  return file.exists ? file : null;
}

/** Moving a complete file means that a killed app never leaves a truncated photo. */
async function storePhotoFile(userId: string, photoId: string, temporaryFile: File) {
  getUserDirectory(userId).create({ intermediates: true, idempotent: true });
  await temporaryFile.move(getPhotoFile(userId, photoId), { overwrite: true });
}

export const photoFiles: PhotoFiles = {
  async importPhoto(userId, photoId, sourceUri) {
    await storePhotoFile(userId, photoId, new File(await compressPhoto(sourceUri)));
  },

  async write(userId, photoId, content) {
    const temporaryFile = new File(Paths.cache, `${photoId}.partial`);
    temporaryFile.write(content);
    await storePhotoFile(userId, photoId, temporaryFile);
  },

  findUri: async (userId, photoId) => findPhotoFile(userId, photoId)?.uri ?? null,

  findBlob: async (userId, photoId) => findPhotoFile(userId, photoId),

  remove: async (userId, photoId) => findPhotoFile(userId, photoId)?.delete(),

  async removeAll(userId) {
    const directory = getUserDirectory(userId);
    if (directory.exists) directory.delete();
  },
};
