import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import { assertReply } from '../api/assertReply';
import * as api from '../api/generated';
import type { ApiConnection } from '../api/sendRequest';
import type { OutboxItem } from '../db/outboxRepository';
import type { SentMutation } from '../db/schema';
import type { RecordContent } from '../domain/records';

export type SentItem = OutboxItem & { sentMutation: SentMutation };

type PutRecord = (id: string, body: never, connection: ApiConnection) => Promise<api.WriteResult>;

const ENDPOINTS = {
  site: { put: api.putSite, remove: api.deleteSite },
  punch: { put: api.putPunch, remove: api.deletePunch },
  entry: { put: api.putEntry, remove: api.deleteEntry },
  declaredHours: { put: api.putDeclaredHours, remove: api.deleteDeclaredHours },
  employerAlias: { put: api.putEmployerAlias, remove: api.deleteEmployerAlias },
};

const READ_ONLY_PROFILE_FIELDS = ['email', 'createdAt'];
const writeResultSchema = z.object({ revision: z.number(), databaseEpoch: z.string() });

/** Only changed fields are sent, so that two phones can edit different settings. */
function getChangedProfileFields(base: RecordContent | null, profile: RecordContent | null) {
  const baseValues: Record<string, unknown> = { ...base };
  return Object.fromEntries(
    Object.entries({ ...profile }).filter(
      ([name, value]) =>
        !READ_ONLY_PROFILE_FIELDS.includes(name) && !isEqual(value, baseValues[name]),
    ),
  );
}

function callEndpoint(connection: ApiConnection, item: SentItem): Promise<api.WriteResult> {
  const { content, ...mutation } = item.sentMutation;
  if (item.type === 'profile') {
    const fields = getChangedProfileFields(item.baseContent, content);
    return api.updateProfile(fields, { lostRevision: mutation.lostRevision }, connection);
  }
  const { put, remove }: { put: PutRecord; remove: typeof api.deleteSite } = ENDPOINTS[item.type];
  if (!content) return remove(item.id, mutation, connection);
  // The outbox stores the content of the type that selected this endpoint.
  return put(item.id, { ...content, ...mutation } as never, connection);
}

export async function sendMutation(connection: ApiConnection, item: SentItem) {
  const result = await callEndpoint(connection, item);
  assertReply(connection, writeResultSchema, result);
  return result;
}
