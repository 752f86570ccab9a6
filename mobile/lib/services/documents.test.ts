import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { documents } from './documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const sharedFile = { fileName: 'hours.csv', mimeType: 'text/csv' };

function getLastSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

test('returns the picked file under its original name', async () => {
  const copy = new File(Paths.cache, 'copy.csv');
  copy.write('a,b');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: copy.uri, name: 'statement.csv' }] });

  expect(await documents.pickSpreadsheet()).toMatchObject({ name: 'statement.csv', byteCount: 3 });
});

test('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documents.pickSpreadsheet()).toBeNull();
});

test('shares the latest text when a file name is used again', async () => {
  await documents.shareText(sharedFile, 'first version');
  await documents.shareText(sharedFile, 'second');

  expect(await getLastSharedFile().text()).toBe('second');
});

test('downloads with the bearer token and replaces an earlier copy', async () => {
  const download = jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_, file) => file);
  await documents.shareDownload(sharedFile, 'https://example.com/file', 'token');

  expect(download.mock.lastCall[2]).toEqual({
    headers: { Authorization: 'Bearer token' },
    idempotent: true,
  });
});

test('clears shared files with the caches', async () => {
  await documents.shareText(sharedFile, 'text');
  await documents.clearCaches();

  expect(getLastSharedFile().exists).toBe(false);
});
