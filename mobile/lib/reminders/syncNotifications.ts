import { defineLocalValue } from '../db/localValueRepository';
import { HOUR_MS } from '../domain/dates';
import { isSameJson } from '../domain/isSameJson';
import type { LocalNotification } from '../services/types';
import type { AccountRefresh } from './watchAccount';

const MAX_OVERDUE_MS = 3 * HOUR_MS;

type PostedNotification = Omit<LocalNotification, 'triggerAt'> & { triggerAtMs: number | null };

function toPosted({ triggerAt, ...content }: LocalNotification): PostedNotification {
  return { ...content, triggerAtMs: triggerAt?.getTime() ?? null };
}

function needsPosting(
  expected: PostedNotification,
  posted: PostedNotification | undefined,
  { cause, account }: AccountRefresh,
): boolean {
  const { triggerAtMs, isOngoing } = expected;
  const nowMs = account.services.clock.getTime().getTime();
  if (triggerAtMs !== null && triggerAtMs <= nowMs) {
    // Posting a delivered notification again would sound a second time.
    return triggerAtMs !== posted?.triggerAtMs && nowMs - triggerAtMs <= MAX_OVERDUE_MS;
  }
  // A restart of the phone clears shown notifications.
  return (cause === 'launch' && !!isOngoing) || !isSameJson(expected, posted);
}

/** Makes `notifications` the only shown and scheduled ones of `groupName`. */
export async function syncNotifications(
  refresh: AccountRefresh,
  groupName: string,
  notifications: LocalNotification[],
): Promise<void> {
  const { database, services } = refresh.account;
  const storage = defineLocalValue<PostedNotification[]>(`${groupName}Notifications`, []);
  const stored = await database.read(storage.get);
  const posted = refresh.cause === 'signIn' ? [] : stored;
  const isPermitted = (await services.notifications.permission.getStatus()) === 'granted';
  const expected = isPermitted ? notifications : [];

  for (const { id } of posted) {
    if (!expected.some((item) => item.id === id)) await services.notifications.cancel(id);
  }
  for (const notification of expected) {
    const previous = posted.find(({ id }) => id === notification.id);
    if (!needsPosting(toPosted(notification), previous, refresh)) continue;
    // Posting a later trigger time leaves the shown notification in place.
    if (previous && notification.triggerAt) await services.notifications.cancel(notification.id);
    await services.notifications.post(notification);
    if (!refresh.isActive()) return services.notifications.cancel(notification.id);
  }
  const current = expected.map(toPosted);
  if (!isSameJson(current, stored)) await database.transaction((db) => storage.set(db, current));
}
