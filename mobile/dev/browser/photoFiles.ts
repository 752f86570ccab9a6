import { compressPhoto } from '@/lib/services/photoCompression';
import type { PhotoFiles } from '@/lib/services/types';

function getCacheName(userId: string): string {
  return `photos-${userId}`;
}

async function storeBlob(userId: string, photoId: string, blob: Blob) {
  const cache = await caches.open(getCacheName(userId));
  await cache.put(`/${photoId}`, new Response(blob));
}

async function findBlob(userId: string, photoId: string): Promise<Blob | null> {
  const response = await caches.match(`/${photoId}`, { cacheName: getCacheName(userId) });
  return response?.blob() ?? null;
}

/** Keeps photos in the browser's Cache Storage, which survives a reload. */
export const photoFiles: PhotoFiles = {
  async importPhoto(userId, photoId, sourceUri) {
    const response = await fetch(await compressPhoto(sourceUri));
    await storeBlob(userId, photoId, await response.blob());
  },

  write: (userId, photoId, content) =>
    storeBlob(userId, photoId, new Blob([new Uint8Array(content)], { type: 'image/jpeg' })),

  async findUri(userId, photoId) {
    const blob = await findBlob(userId, photoId);
    return blob && URL.createObjectURL(blob);
  },

  findBlob,

  async remove(userId, photoId) {
    const cache = await caches.open(getCacheName(userId));
    await cache.delete(`/${photoId}`);
  },

  async removeAll(userId) {
    await caches.delete(getCacheName(userId));
  },
};
