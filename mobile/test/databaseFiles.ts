import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';

import SqliteDatabase from 'better-sqlite3';

import type { DatabaseFiles, SqlValue } from '@/lib/services/types';

import { createTemporaryDirectory, registerCleanup } from './cleanup';

function queryRows(statement: SqliteDatabase.Statement, parameters: SqlValue[]) {
  if (statement.reader) return statement.raw().all(parameters) as SqlValue[][];
  statement.run(parameters);
  return [];
}

/** Real SQLite files in a temporary directory. */
export class TestDatabaseFiles implements DatabaseFiles {
  /** Called before each statement. An error that it throws fails the statement. */
  onStatement: (sql: string) => void = () => undefined;
  private readonly directory = createTemporaryDirectory();
  private readonly openedDatabases: SqliteDatabase.Database[] = [];

  constructor() {
    registerCleanup(() => this.closeAll());
  }

  async open(userId: string) {
    const database = new SqliteDatabase(this.getPath(userId));
    this.openedDatabases.push(database);
    const statements = new Map<string, SqliteDatabase.Statement>();
    return {
      query: async (sql: string, parameters: SqlValue[]) => {
        if (database.open) this.onStatement(sql);
        const statement = statements.get(sql) ?? database.prepare(sql);
        // A pragma can take effect when it is prepared, so it is never reused.
        if (!sql.startsWith('pragma')) statements.set(sql, statement);
        return queryRows(statement, parameters);
      },
      close: async () => void database.close(),
    };
  }

  async remove(userId: string): Promise<void> {
    rmSync(this.getPath(userId), { force: true });
  }

  hasFile(userId: string): boolean {
    return existsSync(this.getPath(userId));
  }

  /** As when the process dies: open transactions roll back and later statements fail. */
  closeAll(): void {
    for (const database of this.openedDatabases.splice(0)) database.close();
  }

  private getPath(userId: string): string {
    return path.join(this.directory, `${userId}.db`);
  }
}
