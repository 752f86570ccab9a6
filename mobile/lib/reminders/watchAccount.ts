import { isSyncProgress } from '../db/tableUsage';
import type { Runtime } from '../runtime';
import type { Unsubscribe } from '../services/types';
import type { Account } from '../session/account';
import { serializeRuns } from '../sync/serializeRuns';

export interface AccountRefresh {
  account: Account;
  /** `signIn` follows a sign-out, which removed every notification and region from the system. */
  cause: 'launch' | 'signIn' | 'change';
  /** False once the user has signed out, which can happen during a refresh. */
  isActive(): boolean;
}

/**
 * Runs `refresh`, one call at a time, when an account opens, its database or the preferences
 * change, or the app resumes. Returns a function that requests a run and never rejects.
 */
export function watchAccount(
  { session, preferences, services }: Runtime,
  refresh: (refresh: AccountRefresh) => Promise<void>,
): () => Promise<void> {
  let cause: AccountRefresh['cause'] = 'launch';
  let stopWatchingDatabase: Unsubscribe | undefined;

  const requestRefresh = serializeRuns(async () => {
    await preferences.loaded;
    const account = await session.getAccount();
    if (!account) return;
    const isActive = () => session.store.getState().account === account;
    try {
      await refresh({ account, cause, isActive });
      if (isActive()) cause = 'change';
    } catch (error) {
      // Queries fail by design once their account is closed.
      if (isActive()) services.crashReporter.recordError(error);
    }
  });

  session.store.subscribe(({ account }, previous) => {
    if (account === previous.account) return;
    cause = previous.isLoaded ? 'signIn' : 'launch';
    stopWatchingDatabase?.();
    stopWatchingDatabase = account?.database.onChange((writtenTables) => {
      if (!isSyncProgress(writtenTables)) void requestRefresh();
    });
  });
  session.onResume(requestRefresh);
  preferences.store.subscribe(requestRefresh);
  return requestRefresh;
}
