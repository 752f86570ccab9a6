import type { ZodType } from 'zod';

import { ApiError } from './ApiError';
import type { ApiConnection } from './sendRequest';

/** A captive portal can also answer 200 with JSON, which must never pass for the server's reply. */
export function assertReply(connection: ApiConnection, schema: ZodType, reply: unknown): void {
  if (schema.safeParse(reply).success) return;
  const error = new ApiError('offline', 'the reply does not match the API schema');
  connection.onOutcome(error, null);
  throw error;
}
