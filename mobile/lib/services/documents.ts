import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import type { Documents } from './types';

// Android's file providers label a CSV file with any of the first three types.
export const SPREADSHEET_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'application/vnd.ms-excel',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

const SHARE_DIRECTORY_NAME = 'Shared';
// The pickers and the image manipulator keep their copies in cache directories with these names.
const CACHE_DIRECTORY_NAMES = [
  SHARE_DIRECTORY_NAME,
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
];

function prepareSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const documents: Documents = {
  async pickSpreadsheet() {
    const { assets } = await getDocumentAsync({ type: SPREADSHEET_MIME_TYPES });
    const asset = assets?.[0];
    if (!asset) return null;
    const content = new File(asset.uri);
    return { name: asset.name, byteCount: content.size, content };
  },

  async shareText({ fileName, mimeType }, text) {
    const file = prepareSharedFile(fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async shareDownload({ fileName, mimeType }, url, token) {
    const file = await File.downloadFileAsync(url, prepareSharedFile(fileName), {
      headers: { Authorization: `Bearer ${token}` },
      idempotent: true,
    });
    await shareAsync(file.uri, { mimeType });
  },

  async clearCaches() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
