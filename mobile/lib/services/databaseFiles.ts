import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { DatabaseFiles, SqlValue } from './types';

export function getDatabaseName(userId: string): string {
  return `${userId}.db`;
}

async function queryRows(database: SQLiteDatabase, sql: string, parameters: SqlValue[]) {
  const statement = await database.prepareAsync(sql);
  let rows: SqlValue[][];
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
    rows = await result.getAllAsync();
  } catch (error) {
    // Finalizing a failed statement fails too, with a message that omits the violated constraint.
    await statement.finalizeAsync().catch(() => undefined);
    throw error;
  }
  await statement.finalizeAsync();
  return rows;
}

export const databaseFiles: DatabaseFiles = {
  async open(userId) {
    const database = await openDatabaseAsync(getDatabaseName(userId));
    return {
      query: (sql, parameters) => queryRows(database, sql, parameters),
      close: () => database.closeAsync(),
    };
  },

  async remove(userId) {
    // deleteDatabaseAsync rejects an absent file and leaves the WAL and SHM files of a killed app.
    // Opening creates the first, and leaving WAL mode removes the other two.
    const connection = await databaseFiles.open(userId);
    await connection.query('pragma journal_mode = delete', []).finally(connection.close);
    await deleteDatabaseAsync(getDatabaseName(userId));
  },
};
