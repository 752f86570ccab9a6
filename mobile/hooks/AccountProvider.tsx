import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Account } from '@/lib/session/account';

import { refreshOnChange } from './localQueryCache';
import { AccountContext } from './useAccount';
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
