import { z } from 'zod';

import { ApiError } from '../api/ApiError';
import { assertReply } from '../api/assertReply';
import { type ImportPreview, previewDeclaredHours } from '../api/generated';
import type { ApiConnection } from '../api/sendRequest';
import { LIMITS } from '../domain/limits';
import type { PickedDocument } from '../services/types';

const previewSchema = z.object({ rows: z.array(z.unknown()), errors: z.array(z.unknown()) });

/** Has the server parse `document`. A file over the size limit is refused without an upload. */
export async function previewDocument(
  api: ApiConnection,
  { byteCount, content }: PickedDocument,
): Promise<ImportPreview> {
  if (byteCount > LIMITS.importBytes) {
    throw new ApiError('payload_too_large', `byteCount ${byteCount} exceeds ${LIMITS.importBytes}`);
  }
  const preview = await previewDeclaredHours({ file: content }, api);
  assertReply(api, previewSchema, preview);
  return preview;
}
