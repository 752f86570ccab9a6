import isEqual from 'fast-deep-equal';

import type { FailureCode } from '../api/ApiError';
import type { Subscription } from '../api/generated';
import type { SubscriptionChanges } from '../domain/jobAlerts';
import type { Db } from './database';
import { defineLocalValue } from './localValueRepository';

export const serverSubscription = defineLocalValue<Subscription | null>(
  'subscription.server',
  null,
);
// Only changed fields are kept, so that a queued channel change cannot undo an unsubscribe link.
const pendingChanges = defineLocalValue<SubscriptionChanges | null>('subscription.changes', null);
/** Why the server refused the sms channel in the last change. */
export const smsFailureCode = defineLocalValue<FailureCode | null>('subscription.smsFailure', null);

export interface LocalSubscription extends Subscription {
  isPending: boolean;
  smsFailureCode: FailureCode | null;
}

export const findPendingChanges = pendingChanges.get;

/** The server's subscription with the unsent changes applied. Null until the first download. */
export async function findSubscription(db: Db): Promise<LocalSubscription | null> {
  const subscription = await serverSubscription.get(db);
  if (!subscription) return null;
  const changes = await pendingChanges.get(db);
  return {
    ...subscription,
    ...changes,
    isPending: changes !== null,
    smsFailureCode: await smsFailureCode.get(db),
  };
}

export async function addPendingChanges(db: Db, changes: SubscriptionChanges): Promise<void> {
  await pendingChanges.set(db, { ...(await pendingChanges.get(db)), ...changes });
  await smsFailureCode.reset(db);
}

/** Keeps the pending changes if they were edited while `sentChanges` was in flight. */
export async function acknowledgeChanges(db: Db, sentChanges: SubscriptionChanges): Promise<void> {
  if (isEqual(await pendingChanges.get(db), sentChanges)) await pendingChanges.reset(db);
}
