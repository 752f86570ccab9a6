import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Db } from '@/lib/db/database';
import type { Account } from '@/lib/session/account';

import { useAccount } from './useAccount';
import { useLocalQuery } from './useLocalQuery';
import { useRuntime } from './useRuntime';

/**
 * Shows the phone's copy of server data, which `read` returns as null until it exists. `download`
 * updates that copy when the screen is shown, the app is resumed or the phone reconnects.
 */
export function useCachedQuery<Data>(
  key: string,
  read: (db: Db) => Promise<Data | null>,
  download: (account: Account) => Promise<void>,
) {
  const account = useAccount();
  const isConnected = useStore(useRuntime().connectivity, (state) => state.isConnected);
  const localQuery = useLocalQuery([key], read);
  const downloadQuery = useQuery({
    queryKey: ['download', key, isConnected],
    queryFn: () => download(account).then(() => null),
    enabled: useIsFocused(),
    retry: false,
    gcTime: 0,
  });
  return {
    data: localQuery.data ?? undefined,
    error: localQuery.error ?? downloadQuery.error,
    refetch: () => Promise.all([localQuery.refetch(), downloadQuery.refetch()]),
  };
}
