import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import type { Db } from '@/lib/db/database';

import {
  LOCAL_QUERY_KEY,
  type LocalResult,
  readLocalResult,
  type RefreshPriority,
} from './localQueryCache';
import { useAccount } from './useAccount';
import { useIsTabOrVisible } from './useIsVisible';

function selectValue<Data>(result: LocalResult<Data>): Data {
  return result.value;
}

interface LocalQueryOptions {
  enabled?: boolean;
  /** Shows the previous key's result while the next one loads, for steppers and searches. */
  keepsPreviousData?: boolean;
  priority?: RefreshPriority;
}

/** Reads the account's database. `key` must hold every value that `read` depends on. */
export function useLocalQuery<Data>(
  key: readonly unknown[],
  read: (db: Db) => Promise<Data>,
  { enabled = true, keepsPreviousData = false, priority }: LocalQueryOptions = {},
) {
  const { database } = useAccount();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, ...key],
    queryFn: () => readLocalResult(database, read),
    select: selectValue,
    enabled,
    meta: { priority },
    // A hidden tab stays current, so that switching to it waits for no read.
    subscribed: useIsTabOrVisible(),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    staleTime: Infinity,
    // Any other hidden screen is not subscribed, and must still have its data when it is shown again.
    gcTime: Infinity,
    retry: false,
  });
}

/** Reads the database once per mount and never from a cache. For a form's initial values. */
export function useLocalSnapshot<Data>(key: readonly unknown[], read: (db: Db) => Promise<Data>) {
  const { database } = useAccount();
  return useQuery({
    queryKey: ['snapshot', useId(), ...key],
    queryFn: () => database.read(read),
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
}
