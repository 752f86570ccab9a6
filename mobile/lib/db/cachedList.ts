import isEqual from 'fast-deep-equal';

import type { Database, Db } from './database';
import { defineLocalValue } from './localValueRepository';

/** The phone's copy of a list that the server owns, newest first. */
interface CachedList<Item> {
  /** Null until the first download. */
  get(db: Db): Promise<Item[] | null>;
  /** Puts first an item that the server has just created. */
  prepend(db: Db, item: Item): Promise<void>;
  /** Replaces the list with the result of `download`, keeping the items prepended meanwhile. */
  refresh(database: Database, download: () => Promise<Item[]>): Promise<void>;
}

export function defineCachedList<Item extends { id: string }>(key: string): CachedList<Item> {
  const storage = defineLocalValue<Item[] | null>(key, null);

  return {
    get: storage.get,
    async prepend(db, item) {
      const otherItems = (await storage.get(db))?.filter(({ id }) => id !== item.id) ?? [];
      await storage.set(db, [item, ...otherItems]);
    },
    async refresh(database, download) {
      const earlierItems = (await database.read(storage.get)) ?? [];
      const serverItems = await download();
      const knownIds = new Set([...earlierItems, ...serverItems].map(({ id }) => id));
      await database.transaction(async (db) => {
        const stored = await storage.get(db);
        const items = [...(stored ?? []).filter(({ id }) => !knownIds.has(id)), ...serverItems];
        // A write refreshes every local query, and most downloads find no change.
        if (!isEqual(stored, items)) await storage.set(db, items);
      });
    },
  };
}
