import { getTableName } from 'drizzle-orm';

import * as schema from './schema';

const TABLE_NAMES = Object.values(schema).map(getTableName);
const TABLE_NAME_PATTERN = new RegExp(`\\b(?:${TABLE_NAMES.join('|')})\\b`, 'g');

export function isSelect(statement: string): boolean {
  return /^\s*select\b/i.test(statement);
}

/** The tables that a callback's statements named. It may list too many, and never too few. */
export class TableUsage {
  readonly usedNames = new Set<string>();
  readonly writtenNames = new Set<string>();

  addStatement(statement: string): void {
    const isWrite = !isSelect(statement);
    for (const name of statement.match(TABLE_NAME_PATTERN) ?? []) {
      this.usedNames.add(name);
      if (isWrite) this.writtenNames.add(name);
    }
  }
}

const { outbox, revisions, datesToSplit, syncValues, photos } = schema;
const SYNC_TABLE_NAMES: string[] = [outbox, revisions, datesToSplit, syncValues, photos].map(
  getTableName,
);

/** True if the tables record only the progress of sync, which changes several times per edit. */
export function isSyncProgress(writtenTables: ReadonlySet<string>): boolean {
  return [...writtenTables].every((name) => SYNC_TABLE_NAMES.includes(name));
}
