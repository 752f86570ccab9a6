import { z } from 'zod';

import { ApiError, type FailureCode, getFailureCode } from '../api/ApiError';
import { assertReply } from '../api/assertReply';
import * as api from '../api/generated';
import { findOutboxItem } from '../db/outboxRepository';
import {
  acknowledgeChanges,
  findPendingChanges,
  serverSubscription,
  smsFailureCode,
} from '../db/subscriptionRepository';
import { toLocalDate } from '../domain/dates';
import type { Account } from '../session/account';

const subscriptionSchema = z.object({ subscribed: z.boolean(), channels: z.array(z.string()) });
const writeResultSchema = z.object({ revision: z.number() });

/** Sends an edited profile, and resolves to the failure code if the server has rejected it. */
async function syncProfile({ database, sync, userId }: Account): Promise<FailureCode | null> {
  const findItem = () => database.read((db) => findOutboxItem(db, { type: 'profile', id: userId }));
  if ((await findItem())?.status === 'pending') {
    await sync.run().catch(async (error: unknown) => {
      // The sync may have failed on another record after the profile was accepted.
      if ((await findItem())?.status === 'pending') throw error;
    });
  }
  return ((await findItem())?.failureCode ?? null) as FailureCode | null;
}

/** When the server refuses the sms channel, the other settings still apply. */
async function writeSubscription(account: Account, write: api.SubscriptionWrite) {
  if (write.subscribed && write.channels.includes('sms')) await syncProfile(account);
  try {
    return await api.putSubscription(write, account.api);
  } catch (error) {
    const code = getFailureCode(error);
    if (code !== 'phone_required' && code !== 'sms_unavailable') throw error;
    await account.database.transaction((db) => smsFailureCode.set(db, code));
    const channels = write.channels.filter((channel) => channel !== 'sms');
    return api.putSubscription({ ...write, channels }, account.api);
  }
}

/** Downloads the subscription and applies the pending changes to it. */
export async function syncSubscription(account: Account): Promise<void> {
  const { database, api: connection } = account;
  const changes = await database.read(findPendingChanges);
  const current = await api.getSubscription(connection);
  assertReply(connection, subscriptionSchema, current);
  const { subscribed, channels } = { ...current, ...changes };
  const result = changes ? await writeSubscription(account, { subscribed, channels }) : current;
  assertReply(connection, subscriptionSchema, result);
  await database.transaction(async (db) => {
    await serverSubscription.set(db, result);
    if (changes) await acknowledgeChanges(db, changes);
  });
}

/** Rejects if `date`, the day on which the user asked, has ended before the request is sent. */
export async function sendAvailability(account: Account, available: boolean, date: string) {
  const { database, services, api: connection } = account;
  if (available) {
    // The server matches offers on its own copy of the trade, the regions and the subscription.
    const failureCode = await syncProfile(account);
    if (failureCode) throw new ApiError(failureCode, 'the server rejected the profile');
    if (await database.read(findPendingChanges)) await syncSubscription(account);
  }
  if (toLocalDate(services.clock.getTime()) !== date) {
    throw new ApiError('offline', `availability for ${date} was not sent before midnight`);
  }
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const result = await api.putAvailability({ available, timeZone }, connection);
  assertReply(connection, subscriptionSchema, result);
  await database.transaction((db) => serverSubscription.set(db, result));
}

/** Bypasses the outbox, so that a number that the server refuses is never stored on the phone. */
export async function saveProfilePhone(account: Account, phone: string): Promise<void> {
  const result = await api.updateProfile({ phone }, {}, account.api);
  assertReply(account.api, writeResultSchema, result);
  account.sync.request();
}
