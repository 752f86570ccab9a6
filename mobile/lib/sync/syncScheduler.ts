import { createSyncStatusStore, type SyncStatusStore } from '@/stores/syncStatusStore';

import { ApiError, getFailureCode } from '../api/ApiError';
import type { CrashReporter } from '../services/types';
import { serializeRuns } from './serializeRuns';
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
  const activeRuns = new Set<Promise<void>>();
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
    clearTimeout(retryTimer);
    retryTimer = setTimeout(run, getRetryDelayMs(failureCount, error));
  }

  /** Keeps isSyncing true until `result` settles, and marks its rejection as handled. */
  function trackRun(result: Promise<void>): Promise<void> {
    const activeRun = result
      .catch(() => undefined)
      .then(() => {
        activeRuns.delete(activeRun);
        if (activeRuns.size === 0) status.setState({ isSyncing: false });
      });
    activeRuns.add(activeRun);
    if (activeRuns.size === 1) status.setState({ isSyncing: true });
    return result;
  }

  // Photos have their own queue, so that a slow upload never delays hours.
  const runPhotoUpload = serializeRuns(async () => {
    try {
      await uploadPhotos(context);
      failureCount = 0;
    } catch (error) {
      handleFailure(error);
    }
  });

  const runRecordSync = serializeRuns(async () => {
    clearTimeout(retryTimer);
    try {
      if (isStopped) throw new ApiError('unauthorized', 'the account is closed on this phone');
      await syncRecords(context, (pullProgress) => status.setState({ pullProgress }));
      status.setState({ failureCode: null });
      void trackRun(runPhotoUpload());
    } catch (error) {
      handleFailure(error);
      throw error;
    } finally {
      status.setState({ pullProgress: null });
    }
  });

  function run(): Promise<void> {
    return trackRun(runRecordSync());
  }

  return {
    status,
    request: () => void run(),
    run,
    async waitUntilIdle() {
      while (activeRuns.size > 0) await Promise.all(activeRuns);
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
