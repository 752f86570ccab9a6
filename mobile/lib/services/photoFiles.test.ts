import { File, Paths } from 'expo-file-system';

import { compressPhoto } from './photoCompression';
import { photoFiles } from './photoFiles';

jest.mock('./photoCompression', () => ({ compressPhoto: jest.fn() }));

const content = new Uint8Array([1, 2, 3]);

beforeEach(() => Promise.all([photoFiles.removeAll('user-1'), photoFiles.removeAll('user-2')]));

test('moves the compressed copy out of the cache', async () => {
  const compressed = new File(Paths.cache, 'compressed.jpg');
  compressed.write(content);
  compressPhoto.mockResolvedValue(compressed.uri);
  await photoFiles.importPhoto('user-1', 'photo-1', 'file:///input.heic');

  expect(await photoFiles.findUri('user-1', 'photo-1')).toContain(Paths.document.uri);
});

test('returns a form part with the bytes and name that expo/fetch reads', async () => {
  await photoFiles.write('user-1', 'photo-1', content);
  const part = await photoFiles.findBlob('user-1', 'photo-1');

  expect([part.name, await part.bytes()]).toEqual(['photo-1.jpg', content]);
});

test('finds nothing after a photo is removed twice', async () => {
  await photoFiles.write('user-1', 'photo-1', content);
  await photoFiles.remove('user-1', 'photo-1');
  await photoFiles.remove('user-1', 'photo-1');

  expect(await photoFiles.findBlob('user-1', 'photo-1')).toBeNull();
});

test("removes one user's photos and keeps another's", async () => {
  await photoFiles.write('user-1', 'photo-1', content);
  await photoFiles.write('user-2', 'photo-1', content);
  await photoFiles.removeAll('user-1');

  expect(await photoFiles.findUri('user-1', 'photo-1')).toBeNull();
  expect(await photoFiles.findUri('user-2', 'photo-1')).not.toBeNull();
});
