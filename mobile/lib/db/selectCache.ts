import type { SqlConnection, SqlValue } from '../services/types';
import { isSelect } from './tableUsage';

/**
 * A query function that answers a repeated select from memory until the next other statement.
 * Rules read the same records several times, and each read is three calls to the native module.
 * It must not outlive one database callback, since it does not see a rollback.
 */
export function cacheSelects(connection: SqlConnection): SqlConnection['query'] {
  const rowsByKey = new Map<string, SqlValue[][]>();
  return async (statement, parameters) => {
    if (!isSelect(statement)) {
      rowsByKey.clear();
      return connection.query(statement, parameters);
    }
    const key = JSON.stringify([statement, parameters]);
    const rows = rowsByKey.get(key) ?? (await connection.query(statement, parameters));
    rowsByKey.set(key, rows);
    return [...rows];
  };
}
