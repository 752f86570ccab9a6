import type { JobOffer } from '../api/generated';
import type { ReceivedOffer } from '../domain/jobAlerts';
import type { Db } from './database';
import { defineLocalValue } from './localValueRepository';

const cachedOffers = defineLocalValue<JobOffer[] | null>('offers.list', null);
// Kept apart from the list, since the tab badge counts it after every change to the database.
const unreadIds = defineLocalValue<string[]>('offers.unreadIds', []);
const pendingReadIds = defineLocalValue<string[]>('offers.pendingReadIds', []);

/** The sequence of the last in-app alert that this phone has handled. */
export const pushCursor = defineLocalValue('offers.pushCursor', 0);

export const listPendingReadIds = pendingReadIds.get;

/** Newest first. Null until the first download. */
export async function findOffers(db: Db): Promise<ReceivedOffer[] | null> {
  const offers = await cachedOffers.get(db);
  const [unread, pending] = [await unreadIds.get(db), await pendingReadIds.get(db)];
  const addReadState = (offer: JobOffer) => ({
    ...offer,
    read: !unread.includes(offer.id),
    isReadPending: pending.includes(offer.id),
  });
  return offers?.map(addReadState) ?? null;
}

export async function countUnreadOffers(db: Db): Promise<number> {
  return (await unreadIds.get(db)).length;
}

/** Replaces the list with the server's, keeping the read marks that the server lacks. */
export async function replaceOffers(db: Db, offers: JobOffer[]): Promise<void> {
  const pending = await pendingReadIds.get(db);
  const unreadOffers = offers.filter(({ id, read }) => !read && !pending.includes(id));
  await cachedOffers.set(db, offers);
  await unreadIds.set(
    db,
    unreadOffers.map(({ id }) => id),
  );
}

/** Adds `offer` unless it is listed already, and resolves to true if it is unread. */
export async function addOffer(db: Db, offer: JobOffer): Promise<boolean> {
  const offers = (await cachedOffers.get(db)) ?? [];
  if (!offers.some(({ id }) => id === offer.id)) {
    await cachedOffers.set(db, [offer, ...offers]);
    if (!offer.read) await unreadIds.set(db, [offer.id, ...(await unreadIds.get(db))]);
  }
  return !offer.read && (await unreadIds.get(db)).includes(offer.id);
}

export async function addReadMark(db: Db, offerId: string): Promise<void> {
  const unread = await unreadIds.get(db);
  if (!unread.includes(offerId)) return;
  await unreadIds.set(
    db,
    unread.filter((id) => id !== offerId),
  );
  await pendingReadIds.set(db, [...(await pendingReadIds.get(db)), offerId]);
}

export async function acknowledgeReadMark(db: Db, offerId: string): Promise<void> {
  const remainingIds = (await pendingReadIds.get(db)).filter((id) => id !== offerId);
  await pendingReadIds.set(db, remainingIds);
}
