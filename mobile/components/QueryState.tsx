import type { ReactNode } from 'react';

import { ApiError } from '@/lib/api/ApiError';

import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

const OFFLINE_ERROR = new ApiError('offline', 'query paused: no connection');

interface QueryStateProps<Data> {
  /** A React Query result. */
  query: { data: Data | undefined; error: unknown; isPaused?: boolean; refetch: () => unknown };
  skeletonRowCount?: number;
  /** Replaces the children when the data is null or an empty array. */
  empty?: ReactNode;
  children?: (data: Data) => ReactNode;
}

/** Shows the loading, error, empty or loaded state. Data from an earlier fetch hides an error. */
export function QueryState<Data>({
  query,
  skeletonRowCount,
  empty,
  children,
}: QueryStateProps<Data>) {
  const { data, isPaused, refetch } = query;
  if (data === undefined) {
    const error = isPaused ? OFFLINE_ERROR : query.error;
    if (error) return <ErrorState error={error} onRetry={() => refetch()} />;
    return <Skeleton rowCount={skeletonRowCount} />;
  }
  const isEmpty = data === null || (Array.isArray(data) && data.length === 0);
  return isEmpty && empty ? empty : children?.(data);
}
