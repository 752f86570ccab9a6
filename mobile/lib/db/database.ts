import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue, Unsubscribe } from '../services/types';
import { createTaskQueue } from '../taskQueue';
import migrations from './migrations/statements.json';

/** Valid only inside the `read` or `transaction` callback that received it. */
export type Db = SqliteRemoteDatabase;

/**
 * Callbacks run one at a time, because the single connection has no transaction isolation.
 * A callback that awaits another `read` or `transaction` therefore never finishes.
 */
export interface Database {
  read<Result>(callback: (db: Db) => Promise<Result>): Promise<Result>;
  transaction<Result>(callback: (db: Db) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each committed transaction that changed a row. */
  onChange(listener: () => void): Unsubscribe;
  close(): Promise<void>;
}

async function runInTransaction<Result>(connection: SqlConnection, run: () => Promise<Result>) {
  await connection.query('begin immediate', []);
  try {
    const result = await run();
    await connection.query('commit', []);
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk.
    await connection.query('rollback', []).catch(() => undefined);
    throw error;
  }
}

async function readNumber(connection: SqlConnection, statement: string): Promise<number> {
  const [row] = await connection.query(statement, []);
  return Number(row?.[0]);
}

async function applyMigrations(connection: SqlConnection): Promise<void> {
  const appliedCount = await readNumber(connection, 'pragma user_version');
  if (appliedCount > migrations.length) {
    throw new Error(`user_version ${appliedCount} is newer than this app's ${migrations.length}`);
  }
  if (appliedCount === migrations.length) return;
  await runInTransaction(connection, async () => {
    for (const statement of migrations.slice(appliedCount).flat()) {
      await connection.query(statement, []);
    }
    await connection.query(`pragma user_version = ${migrations.length}`, []);
  });
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  try {
    await connection.query('pragma journal_mode = wal', []);
    await connection.query('pragma synchronous = full', []);
    await applyMigrations(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const db = drizzle(async (statement, parameters: SqlValue[], method) => {
    const rows = await connection.query(statement, parameters);
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
  const listeners = new Set<() => void>();
  const enqueue = createTaskQueue();
  let notifiedChangeCount = 0;

  async function runTransaction<Result>(callback: (db: Db) => Promise<Result>): Promise<Result> {
    const { result, changeCount } = await runInTransaction(connection, async () => ({
      result: await callback(db),
      changeCount: await readNumber(connection, 'select total_changes()'),
    }));
    if (changeCount !== notifiedChangeCount) {
      notifiedChangeCount = changeCount;
      listeners.forEach((listener) => listener());
    }
    return result;
  }

  return {
    read: (callback) => enqueue(() => callback(db)),
    transaction: (callback) => enqueue(() => runTransaction(callback)),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueue(() => connection.close()),
  };
}
