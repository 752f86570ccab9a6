import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue, Unsubscribe } from '../services/types';
import { createTaskQueue } from '../taskQueue';
import migrations from './migrations/statements.json';
import { cacheSelects } from './selectCache';
import { TableUsage } from './tableUsage';

/** Valid only inside the `read` or `transaction` callback that received it. */
export type Db = SqliteRemoteDatabase;

type ChangeListener = (writtenTables: ReadonlySet<string>) => void;

/** Holds ten years of entries. SQLite's default of 2 MiB does not. */
const PAGE_CACHE_KIB = 16_384;

/**
 * Callbacks run one at a time, because the single connection has no transaction isolation.
 * A callback that awaits another `read` or `transaction` therefore never finishes.
 */
export interface Database {
  read<Result>(callback: (db: Db) => Promise<Result>): Promise<Result>;
  transaction<Result>(callback: (db: Db) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each committed transaction that changed a row. */
  onChange(listener: ChangeListener): Unsubscribe;
  /** Inside a callback, the tables that it has used so far. */
  listUsedTables(): string[];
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
    await connection.query(`pragma cache_size = -${PAGE_CACHE_KIB}`, []);
    await applyMigrations(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  let usage = new TableUsage();
  let query = cacheSelects(connection);
  const db = drizzle(async (statement, parameters: SqlValue[], method) => {
    usage.addStatement(statement);
    const rows = await query(statement, parameters);
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
  const listeners = new Set<ChangeListener>();
  const enqueue = createTaskQueue();
  let notifiedChangeCount = 0;

  function runCallback<Result>(callback: (db: Db) => Promise<Result>): Promise<Result> {
    usage = new TableUsage();
    query = cacheSelects(connection);
    return callback(db);
  }

  async function runTransaction<Result>(callback: (db: Db) => Promise<Result>): Promise<Result> {
    const { result, changeCount } = await runInTransaction(connection, async () => ({
      result: await runCallback(callback),
      changeCount: await readNumber(connection, 'select total_changes()'),
    }));
    if (changeCount !== notifiedChangeCount) {
      notifiedChangeCount = changeCount;
      listeners.forEach((listener) => listener(usage.writtenNames));
    }
    return result;
  }

  return {
    read: (callback) => enqueue(() => runCallback(callback)),
    transaction: (callback) => enqueue(() => runTransaction(callback)),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    listUsedTables: () => [...usage.usedNames],
    close: () => enqueue(() => connection.close()),
  };
}
