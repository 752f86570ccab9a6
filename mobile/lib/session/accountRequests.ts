import { z } from 'zod';

import { ApiError } from '../api/ApiError';
import { assertReply } from '../api/assertReply';
import * as api from '../api/generated';
import { toLocalDate } from '../domain/dates';
import type { SharedFile } from '../services/types';
import type { Account } from './account';

export async function revokeOtherSessions({ api: connection }: Account): Promise<void> {
  assertReply(connection, z.undefined(), await api.revokeOtherSessions(connection));
}

/** Downloads the API's `path` and opens the share sheet. */
export async function shareServerFile(
  { api: connection, services }: Account,
  file: SharedFile,
  path: string,
): Promise<void> {
  const token = connection.getToken();
  if (!token) throw new ApiError('unauthorized', 'the account has no token');
  await services.documents.shareDownload(file, connection.baseUrl + path, token);
}

/** Syncs first, since the server builds the archive from its own copy. */
export async function shareAccountData(account: Account): Promise<void> {
  await account.sync.run();
  await account.sync.waitUntilIdle();
  const fileName = `aplomb-${toLocalDate(account.services.clock.getTime())}.zip`;
  await shareServerFile(account, { fileName, mimeType: 'application/zip' }, '/account/export');
}
