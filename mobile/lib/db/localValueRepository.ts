import { eq, sql } from 'drizzle-orm';

import type { Db } from './database';
import { localValues, type syncValues } from './schema';

/** A typed JSON value in the account's database that is never synced. */
export interface LocalValue<Value> {
  get(db: Db): Promise<Value>;
  set(db: Db, value: Value): Promise<void>;
  reset(db: Db): Promise<void>;
}

export function defineLocalValue<Value>(
  key: string,
  defaultValue: Value,
  table: typeof localValues | typeof syncValues = localValues,
): LocalValue<Value> {
  return {
    async get(db) {
      const [row] = await db.select().from(table).where(eq(table.key, key));
      return row ? (row.value as Value) : defaultValue;
    },
    async set(db, value) {
      await db
        .insert(table)
        .values({ key, value })
        .onConflictDoUpdate({
          target: table.key,
          set: { value },
          // An unchanged value is no change, so nothing is read again because of it.
          setWhere: sql`${table.value} is not excluded.value`,
        });
    },
    async reset(db) {
      await db.delete(table).where(eq(table.key, key));
    },
  };
}
