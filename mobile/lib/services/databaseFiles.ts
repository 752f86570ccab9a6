import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

import { createTaskQueue } from '../taskQueue';
import type { DatabaseFiles, SqlConnection, SqlValue } from './types';

// Statements with a list of ids differ by its length, so their number has no bound of its own.
const MAXIMUM_STATEMENT_COUNT = 200;

export function getDatabaseName(userId: string): string {
  return `${userId}.db`;
}

/** Reuses prepared statements, which saves two native calls per query. */
function createConnection(database: SQLiteDatabase): SqlConnection {
  const statements = new Map<string, SQLiteStatement>();

  async function finalizeStatements(): Promise<void> {
    const cachedStatements = [...statements.values()];
    statements.clear();
    // Finalizing a failed statement fails too, with a message that omits the violated constraint.
    await Promise.allSettled(cachedStatements.map((statement) => statement.finalizeAsync()));
  }

  async function runQuery(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
    if (statements.size >= MAXIMUM_STATEMENT_COUNT) await finalizeStatements();
    const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
    statements.set(sql, statement);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
      return await result.getAllAsync();
    } catch (error) {
      await finalizeStatements();
      throw error;
    }
  }

  // A statement has one cursor, which a concurrent execution would take over.
  const enqueue = createTaskQueue();
  return {
    query: (sql, parameters) => enqueue(() => runQuery(sql, parameters)),
    async close() {
      await finalizeStatements();
      await database.closeAsync();
    },
  };
}

export const databaseFiles: DatabaseFiles = {
  open: async (userId) => createConnection(await openDatabaseAsync(getDatabaseName(userId))),

  async remove(userId) {
    // deleteDatabaseAsync rejects an absent file and leaves the WAL and SHM files of a killed app.
    // Opening creates the first, and leaving WAL mode removes the other two.
    const connection = await databaseFiles.open(userId);
    await connection.query('pragma journal_mode = delete', []).finally(connection.close);
    await deleteDatabaseAsync(getDatabaseName(userId));
  },
};
