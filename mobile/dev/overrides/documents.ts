import type { Documents } from '@/lib/services/types';

import { appendHistory } from '../state';
import { assertOnline } from './network';

export function overrideDocuments(documents: Documents): Documents {
  return {
    ...documents,

    async shareText(file, text) {
      await documents.shareText(file, text);
      appendHistory('sharedFiles', file);
    },

    async shareDownload(file, url, token) {
      assertOnline();
      await documents.shareDownload(file, url, token);
      appendHistory('sharedFiles', file);
    },
  };
}
