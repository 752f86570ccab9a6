import { useQuery } from '@tanstack/react-query';

import type { Db } from '@/lib/db/database';
import { findProfile } from '@/lib/db/profileRepository';
import { hasCompletedFirstPull } from '@/lib/sync/syncState';

import { LOCAL_QUERY_KEY, readLocalResult } from './localQueryCache';
import { useSession } from './useSession';

export type AppStage = 'loading' | 'signedOut' | 'firstSync' | 'profileSetup' | 'ready';

async function readAccountStage(db: Db): Promise<AppStage> {
  if (!(await hasCompletedFirstPull.get(db))) return 'firstSync';
  return (await findProfile(db))?.trade ? 'ready' : 'profileSetup';
}

/** Throws to the error boundary if the stored session or its database cannot be read. */
export function useAppStage(): AppStage {
  const { isLoaded, loadError, account } = useSession();
  const { data: accountStage } = useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'stage'],
    queryFn: () => account && readLocalResult(account.database, readAccountStage),
    staleTime: Infinity,
    throwOnError: true,
  });
  if (loadError) throw loadError;
  if (!isLoaded) return 'loading';
  return account ? (accountStage?.value ?? 'loading') : 'signedOut';
}
