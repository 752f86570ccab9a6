import { ApiError } from '../api/ApiError';
import type { EntryConflict, WriteResult } from '../api/generated';
import type { Db } from '../db/database';
import {
  deleteOutboxItem,
  findOutboxItem,
  listPendingKeys,
  type OutboxItem,
  updateOutboxItem,
} from '../db/outboxRepository';
import { findContent, getRevision, type RecordKey, storeRevisions } from '../db/recordRepository';
import { assertSameEpoch } from './restore';
import { sendMutation, type SentItem } from './sendMutation';
import type { SyncContext } from './types';
import { acceptRemoteVersion, reconcileEntry } from './versions';

const CONCURRENT_REQUEST_COUNT = 6;
/** The server read the mutation, and an automatic retry would get the same answer. */
const REFUSAL_CODES = [
  'conflict',
  'invalid_request',
  'invalid_phone',
  'payload_too_large',
  'record_quota_exceeded',
];

/** Entries and punches have their own rules for two versions, which do not go by revision. */
function getLostRevision({ type, revisionBeforeRestore }: OutboxItem): number | undefined {
  return type === 'entry' || type === 'punch' ? undefined : (revisionBeforeRestore ?? undefined);
}

/** Freezes the record's current content as a mutation, unless one is still unanswered. */
async function prepareMutation(
  db: Db,
  key: RecordKey,
  mutationId: string,
): Promise<SentItem | null> {
  const item = await findOutboxItem(db, key);
  if (item?.status !== 'pending') return null;
  if (item.sentMutation) return { ...item, sentMutation: item.sentMutation };
  const sentMutation = {
    mutationId,
    baseRevision: await getRevision(db, key),
    lostRevision: getLostRevision(item),
    content: await findContent(db, key.type, key.id),
  };
  await updateOutboxItem(db, key, { sentMutation, hasUnsentEdit: false });
  return { ...item, sentMutation };
}

async function applyAcceptance(db: Db, item: OutboxItem, result: WriteResult): Promise<void> {
  await assertSameEpoch(db, result.databaseEpoch);
  await storeRevisions(db, item.type, [{ id: item.id, revision: result.revision }]);
  const { remoteVersion: held, sentMutation } = item;
  const remoteVersion = held && held.revision >= result.revision ? held : null;
  if (item.hasUnsentEdit) {
    const baseContent = sentMutation?.content ?? null;
    await updateOutboxItem(db, item, { sentMutation: null, baseContent, remoteVersion });
  } else if (remoteVersion) {
    await acceptRemoteVersion(db, item, remoteVersion);
  } else {
    await deleteOutboxItem(db, item);
  }
}

async function applyRefusal(db: Db, item: OutboxItem, { code, failure }: ApiError): Promise<void> {
  if (code === 'conflict') {
    const { revision, record, databaseEpoch } = failure as EntryConflict;
    await assertSameEpoch(db, databaseEpoch);
    await reconcileEntry(db, item.id, item.baseContent, { revision, content: record ?? null });
    return;
  }
  await updateOutboxItem(db, item, {
    // An edit made since the mutation was sent may already have fixed the cause.
    status: item.hasUnsentEdit ? 'pending' : 'rejected',
    hasUnsentEdit: true,
    sentMutation: null,
    failureCode: code,
    failureField: failure?.field ?? null,
  });
}

function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && REFUSAL_CODES.includes(error.code);
}

/** Sends one batch and returns the errors of the mutations that are still unanswered. */
async function pushBatch(context: SyncContext, keys: RecordKey[]): Promise<unknown[]> {
  const sentItems = await context.database.transaction(async (db) => {
    const items = [];
    for (const key of keys)
      items.push(await prepareMutation(db, key, context.services.createUuid()));
    return items.filter((item) => item !== null);
  });
  const answers = await Promise.allSettled(
    sentItems.map((item) => sendMutation(context.api, item)),
  );

  return context.database.transaction(async (db) => {
    const errors: unknown[] = [];
    for (const [index, answer] of answers.entries()) {
      // Read again, since the user may have edited the record while its request was in flight.
      const item = await findOutboxItem(db, sentItems[index] as SentItem);
      if (!item) continue;
      if (answer.status === 'fulfilled') await applyAcceptance(db, item, answer.value);
      else if (isRefusal(answer.reason)) await applyRefusal(db, item, answer.reason);
      else errors.push(answer.reason);
    }
    return errors;
  });
}

/**
 * Sends pending records until none is left. A record on which the server fails is skipped so that
 * it blocks no other, and its error is returned. Any other failure is thrown.
 */
export async function pushOutbox(context: SyncContext): Promise<ApiError | null> {
  for (;;) {
    const keys = await context.database.read(listPendingKeys);
    if (keys.length === 0) return null;
    let serverError: ApiError | null = null;
    for (let index = 0; index < keys.length; index += CONCURRENT_REQUEST_COUNT) {
      const batch = keys.slice(index, index + CONCURRENT_REQUEST_COUNT);
      for (const error of await pushBatch(context, batch)) {
        if (error instanceof ApiError && error.code === 'internal_error') serverError = error;
        else throw error;
      }
    }
    if (serverError) return serverError;
  }
}
