import { z } from 'zod';

import { getFailureCode } from '../api/ApiError';
import { assertReply } from '../api/assertReply';
import * as api from '../api/generated';
import {
  acknowledgeReadMark,
  listPendingReadIds,
  pushCursor,
  replaceOffers,
} from '../db/offerRepository';
import { findSubscription } from '../db/subscriptionRepository';
import { toLocalDate } from '../domain/dates';
import { isAvailableOn, isPushEnabled } from '../domain/jobAlerts';
import type { PushMessageHandler } from '../services/types';
import type { Account } from '../session/account';

const offerListSchema = z.object({ offers: z.array(z.object({ id: z.string() })) });
const messagePageSchema = offerListSchema.extend({ cursor: z.number() });

async function sendReadMark({ api: connection, database }: Account, offerId: string) {
  const reply = await api.markOfferRead(offerId, connection).catch((error: unknown) => {
    if (getFailureCode(error) !== 'not_found') throw error;
  });
  assertReply(connection, z.undefined(), reply);
  await database.transaction((db) => acknowledgeReadMark(db, offerId));
}

/** Sends the pending read marks, then downloads the list. */
export async function syncOffers(account: Account): Promise<void> {
  const { database, api: connection } = account;
  for (const offerId of await database.read(listPendingReadIds)) {
    await sendReadMark(account, offerId);
  }
  const reply = await api.listOffers(connection);
  assertReply(connection, offerListSchema, reply);
  await database.transaction((db) => replaceOffers(db, reply.offers));
}

export async function isExpectingPushMessages({ database, services }: Account): Promise<boolean> {
  const subscription = await database.read(findSubscription);
  const today = toLocalDate(services.clock.getTime());
  return !!subscription && isPushEnabled(subscription) && isAvailableOn(subscription, today);
}

/** Passes the next page of alerts to `handler`. The cursor moves once they are all handled. */
export async function pollPushMessages(account: Account, handler: PushMessageHandler) {
  const { database, api: connection } = account;
  if (!(await isExpectingPushMessages(account))) return;
  const cursor = await database.read(pushCursor.get);
  const page = await api.listPushMessages({ cursor }, connection);
  assertReply(connection, messagePageSchema, page);
  // The user may have turned alerts off while the request was in flight.
  if (page.offers.length === 0 || !(await isExpectingPushMessages(account))) return;
  for (const offer of page.offers) await handler(offer);
  await database.transaction((db) => pushCursor.set(db, page.cursor));
}
