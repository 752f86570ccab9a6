import { getFailureCode } from '../api/ApiError';
import { putPushToken } from '../api/generated';
import { addReadMark } from '../db/offerRepository';
import { addPendingChanges } from '../db/subscriptionRepository';
import { toLocalDate } from '../domain/dates';
import type { SubscriptionChanges } from '../domain/jobAlerts';
import type { PushMessageHandler } from '../services/types';
import type { Account } from '../session/account';
import { serializeRuns } from '../sync/serializeRuns';
import { getRetryDelayMs } from '../sync/syncScheduler';
import { createTaskQueue } from '../taskQueue';
import { getOfferNotificationId } from './offerNotification';
import { pollPushMessages, syncOffers } from './offerRequests';
import { sendAvailability, syncSubscription } from './subscriptionRequests';

const NON_RETRYABLE_CODES = ['unauthorized', 'account_deleted', 'unknown'];

/** One account's offers and subscription. Requests run in order, so no reply overwrites a newer one. */
class JobAlertClient {
  private readonly enqueue = createTaskQueue();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isStopped = false;
  private unsentPushToken: string | null = null;

  constructor(private readonly account: Account) {}

  /** Sends what is pending, then downloads the subscription and the offers. */
  readonly sync = serializeRuns(() => this.enqueue(() => this.runSync()));

  /** Resolves once the change is stored on the phone. */
  async changeSubscription(changes: SubscriptionChanges): Promise<void> {
    await this.account.database.transaction((db) => addPendingChanges(db, changes));
    this.requestSync();
  }

  /** Resolves once the mark is stored on the phone. */
  async markOfferRead(offerId: string): Promise<void> {
    await this.account.database.transaction((db) => addReadMark(db, offerId));
    this.requestSync();
    await this.account.services.notifications.cancel(getOfferNotificationId(offerId));
  }

  /** Is never stored for a retry, since a confirmation holds only for the day it was given. */
  async setAvailability(isAvailable: boolean): Promise<void> {
    const date = toLocalDate(this.account.services.clock.getTime());
    // The sync lists the day's earlier offers, or finds the outcome of a request with a lost reply.
    await this.enqueue(() => sendAvailability(this.account, isAvailable, date)).finally(() =>
      this.requestSync(),
    );
  }

  setPushToken(pushToken: string): void {
    this.unsentPushToken = pushToken;
    this.requestSync();
  }

  poll(handler: PushMessageHandler): Promise<void> {
    return this.enqueue(() => pollPushMessages(this.account, handler));
  }

  /** Cancels retries, once the account is closed. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private requestSync(): void {
    // runSync schedules the retry, and the screen shows what is still pending.
    this.sync().catch(() => undefined);
  }

  private async runSync(): Promise<void> {
    clearTimeout(this.retryTimer);
    try {
      await syncSubscription(this.account);
      await syncOffers(this.account);
      await this.sendPushToken();
      this.failureCount = 0;
    } catch (error) {
      if (!NON_RETRYABLE_CODES.includes(getFailureCode(error))) this.scheduleRetry(error);
      throw error;
    }
  }

  private async sendPushToken(): Promise<void> {
    const pushToken = this.unsentPushToken;
    if (!pushToken) return;
    await putPushToken({ pushToken }, this.account.api);
    if (this.unsentPushToken === pushToken) this.unsentPushToken = null;
  }

  private scheduleRetry(error: unknown): void {
    if (this.isStopped) return;
    this.failureCount += 1;
    this.retryTimer = setTimeout(
      () => {
        // A failing record sync has its own retries, and each of them starts this sync too.
        if (!this.account.sync.status.getState().failureCode) this.requestSync();
      },
      getRetryDelayMs(this.failureCount, error),
    );
  }
}

const clients = new WeakMap<Account, JobAlertClient>();

export function getJobAlertClient(account: Account): JobAlertClient {
  const client = clients.get(account) ?? new JobAlertClient(account);
  clients.set(account, client);
  return client;
}
