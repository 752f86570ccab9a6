import type { Query, QueryClient } from '@tanstack/react-query';

import type { Database, Db } from '@/lib/db/database';

/** The first element of the key of every query whose data is a LocalResult. */
export const LOCAL_QUERY_KEY = 'local';

const REFRESH_PRIORITIES = ['high', 'normal', 'low'] as const;

/** Reads share one connection, so their order after a write decides what is shown first. */
export type RefreshPriority = (typeof REFRESH_PRIORITIES)[number];

export interface LocalResult<Data> {
  value: Data;
  /** The value can change only when one of these tables is written. */
  tables: string[];
}

export function readLocalResult<Data>(database: Database, read: (db: Db) => Promise<Data>) {
  return database.read(async (db): Promise<LocalResult<Data>> => {
    const value = await read(db);
    return { value, tables: database.listUsedTables() };
  });
}

function getPriority(query: Query) {
  return query.meta?.priority ?? 'normal';
}

function isAffected({ state }: Query, writtenTables: Set<string>): boolean {
  // The tables of a read in progress or of a failed one are not known.
  if (state.status !== 'success' || state.fetchStatus !== 'idle') return true;
  return (state.data as LocalResult<unknown>).tables.some((name) => writtenTables.has(name));
}

/** Reads again the queries that use a written table. Writes during a refresh cause one more. */
export function refreshOnChange(database: Database, queryClient: QueryClient) {
  let pendingTables = new Set<string>();
  let isRefreshing = false;

  async function refreshQueries(writtenTables: Set<string>): Promise<void> {
    const queries = queryClient
      .getQueryCache()
      .findAll({ queryKey: [LOCAL_QUERY_KEY] })
      .filter((query) => isAffected(query, writtenTables));
    const filters = { predicate: (query: Query) => queries.includes(query) };
    // A query's first read is not restarted by an invalidation, and may predate the write.
    if (queryClient.isFetching(filters) > 0) await queryClient.cancelQueries(filters);
    await Promise.all(
      REFRESH_PRIORITIES.map((priority) =>
        queryClient.invalidateQueries({
          predicate: (query) => queries.includes(query) && getPriority(query) === priority,
        }),
      ),
    );
  }

  async function refreshUntilCurrent(): Promise<void> {
    isRefreshing = true;
    while (pendingTables.size > 0) {
      const writtenTables = pendingTables;
      pendingTables = new Set();
      await refreshQueries(writtenTables);
    }
    isRefreshing = false;
  }

  return database.onChange((writtenTables) => {
    writtenTables.forEach((name) => pendingTables.add(name));
    if (!isRefreshing) void refreshUntilCurrent();
  });
}
