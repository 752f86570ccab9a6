import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Database } from '@/lib/db/database';
import type { Account } from '@/lib/session/account';

import { AccountContext } from './useAccount';
import { LOCAL_QUERY_KEY } from './useLocalQuery';
import { useRuntime } from './useRuntime';
import { useSession } from './useSession';

function createQueryClient(): QueryClient {
  // Requests fail fast with `offline` instead of pausing, and SQLite needs no network.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: 1 },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Reads local queries again after changes. Changes during a refresh cause one more refresh. */
function refreshOnChange(database: Database, queryClient: QueryClient) {
  const filters = { queryKey: [LOCAL_QUERY_KEY] };
  let isRefreshing = false;
  let isOutdated = false;

  async function refresh(): Promise<void> {
    isOutdated = true;
    if (isRefreshing) return;
    isRefreshing = true;
    while (isOutdated) {
      isOutdated = false;
      // A query's first read is not restarted by an invalidation, and may predate the change.
      if (queryClient.isFetching(filters) > 0) await queryClient.cancelQueries(filters);
      await queryClient.invalidateQueries(filters);
    }
    isRefreshing = false;
  }

  return database.onChange(() => void refresh());
}

function AccountScope({ account, children }: { account: Account | null; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => {
    if (account) return refreshOnChange(account.database, queryClient);
  }, [account, queryClient]);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

/** Gives each account its own query cache, and syncs when the app returns to the foreground. */
export function AccountProvider({ children }: { children: ReactNode }) {
  const { session } = useRuntime();
  const { account } = useSession();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') session.resume();
    });
    return () => subscription.remove();
  }, [session]);

  return (
    <AccountScope key={account?.userId} account={account}>
      {children}
    </AccountScope>
  );
}
