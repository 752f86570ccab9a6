import { eq } from 'drizzle-orm';

import type { Db } from './database';
import { localValues } from './schema';

/** A typed JSON value in the account's database that is never synced. */
export interface LocalValue<Value> {
  get(db: Db): Promise<Value>;
  set(db: Db, value: Value): Promise<void>;
  reset(db: Db): Promise<void>;
}

export function defineLocalValue<Value>(key: string, defaultValue: Value): LocalValue<Value> {
  return {
    async get(db) {
      const [row] = await db.select().from(localValues).where(eq(localValues.key, key));
      return row ? (row.value as Value) : defaultValue;
    },
    async set(db, value) {
      await db
        .insert(localValues)
        .values({ key, value })
        .onConflictDoUpdate({ target: localValues.key, set: { value } });
    },
    async reset(db) {
      await db.delete(localValues).where(eq(localValues.key, key));
    },
  };
}
