import { getDocumentAsync } from 'expo-document-picker';

import { SPREADSHEET_MIME_TYPES } from '@/lib/services/documents';
import type { Documents } from '@/lib/services/types';

function downloadBlob(fileName: string, blob: Blob) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

/** A file input stands in for the document picker, and a download for the share sheet. */
export const documents: Documents = {
  async pickSpreadsheet() {
    const { assets } = await getDocumentAsync({ type: SPREADSHEET_MIME_TYPES, base64: false });
    const file = assets?.[0]?.file;
    return file ? { name: file.name, byteCount: file.size, content: file } : null;
  },

  shareText: async ({ fileName, mimeType }, text) =>
    downloadBlob(fileName, new Blob([text], { type: mimeType })),

  async shareDownload({ fileName }, url, token) {
    const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` } });
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
    downloadBlob(fileName, await response.blob());
  },

  clearCaches: async () => undefined,
};
