import { createSyncStatusStore, type SyncStatusStore } from '@/stores/syncStatusStore';

import { ApiError, getFailureCode } from '../api/ApiError';
import type { CrashReporter } from '../services/types';
import { syncRecords } from './syncRecords';
import type { SyncContext } from './types';
import { uploadPhotos } from './uploadPhotos';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAXIMUM_RETRY_DELAY_MS = 120_000;

export interface SyncScheduler {
  status: SyncStatusStore;
  /** Starts a sync in the background, or another one after the sync in progress. */
  request(): void;
  /**
   * As `request`, and resolves when a sync that began after this call has pushed and pulled the
   * records. Photos may still be uploading. Rejects with the cause of a failure.
   */
  run(): Promise<void>;
  /** Resolves when no sync is in progress. */
  waitUntilIdle(): Promise<void>;
  /** Prevents further syncs and retries. */
  stop(): void;
}

interface Waiter {
  resolve(): void;
  reject(error: unknown): void;
}

/** Exponential, with jitter so that phones that lost the server together return apart. */
export function getRetryDelayMs(failureCount: number, error: unknown): number {
  const backoffMs = Math.min(
    MAXIMUM_RETRY_DELAY_MS,
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
  );
  const requestedSeconds = error instanceof ApiError ? error.failure?.retryAfterSeconds : 0;
  return Math.max(backoffMs * (0.5 + Math.random() / 2), (requestedSeconds ?? 0) * 1000);
}

export function createSyncScheduler(
  context: SyncContext,
  crashReporter: CrashReporter,
): SyncScheduler {
  const status = createSyncStatusStore();
  const waiters: Waiter[] = [];
  let activeLoop: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function handleFailure(error: unknown): void {
    const failureCode = getFailureCode(error);
    status.setState({ failureCode });
    // These two wait for a new sign-in, which requests a sync itself.
    if (isStopped || failureCode === 'unauthorized' || failureCode === 'account_deleted') return;
    if (failureCode === 'unknown') crashReporter.recordError(error);
    failureCount += 1;
    retryTimer = setTimeout(request, getRetryDelayMs(failureCount, error));
  }

  async function syncOnce(servedWaiters: Waiter[]): Promise<void> {
    clearTimeout(retryTimer);
    try {
      if (isStopped) throw new ApiError('unauthorized', 'the account is closed on this phone');
      await syncRecords(context, (pullProgress) => status.setState({ pullProgress }));
      status.setState({ failureCode: null, pullProgress: null });
      servedWaiters.forEach((waiter) => waiter.resolve());
      // Hours come first: a slow upload queue gives way to the next request.
      await uploadPhotos(context, () => isStopped || waiters.length > 0);
      failureCount = 0;
    } catch (error) {
      handleFailure(error);
      servedWaiters.forEach((waiter) => waiter.reject(error));
    }
  }

  async function runLoop(): Promise<void> {
    status.setState({ isSyncing: true });
    while (waiters.length > 0) await syncOnce(waiters.splice(0));
    activeLoop = null;
    status.setState({ isSyncing: false, pullProgress: null });
  }

  function run(): Promise<void> {
    return new Promise((resolve, reject) => {
      waiters.push({ resolve, reject });
      activeLoop ??= runLoop();
    });
  }

  function request(): void {
    // The failure is published through `status` and retried.
    run().catch(() => undefined);
  }

  return {
    status,
    request,
    run,
    waitUntilIdle: async () => {
      await activeLoop;
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
