import { desc, eq, max, sql } from 'drizzle-orm';

import type { SiteRecord } from '../domain/records';
import type { Db } from './database';
import { toRecord } from './recordRepository';
import { entries, sites } from './schema';

export interface ListedSite extends SiteRecord {
  lastEntryDate: string | null;
}

/** Every site, archived ones too: most recently worked first, then most recently created. */
export async function listSites(db: Db): Promise<ListedSite[]> {
  const lastEntryDate = db
    .select({ date: max(entries.date) })
    .from(entries)
    .where(eq(entries.siteId, sql`${sites}.id`));
  const rows = await db
    .select({
      id: sites.id,
      content: sites.content,
      lastEntryDate: sql<string | null>`${lastEntryDate}`.as('last_entry_date'),
    })
    .from(sites)
    .orderBy(desc(sql`last_entry_date`), desc(sql`${sites}.rowid`));
  return rows.map((row) => ({ ...toRecord(row), lastEntryDate: row.lastEntryDate }));
}
