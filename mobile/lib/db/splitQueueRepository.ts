import { inArray, sql } from 'drizzle-orm';

import type { Db } from './database';
import { datesToSplit, entries, outbox } from './schema';

/** Queues the dates that the given entries currently have. */
export async function queueEntryDates(db: Db, entryIds: string[]): Promise<void> {
  await db.run(sql`
    insert or ignore into ${datesToSplit} (date)
    select date from ${entries} where id in (select value from json_each(${JSON.stringify(entryIds)}))`);
}

/** Removes and returns up to `limit` dates. */
export async function takeQueuedDates(db: Db, limit: number): Promise<string[]> {
  const dates = (await db.select().from(datesToSplit).limit(limit)).map(({ date }) => date);
  if (dates.length > 0) await db.delete(datesToSplit).where(inArray(datesToSplit.date, dates));
  return dates;
}

/** The dates of every version of the entries that are rejected or in conflict. */
export async function listDisputedDates(db: Db): Promise<string[]> {
  const rows = await db.values<[string]>(sql`
    with disputed as (select * from ${outbox} where type = 'entry' and status != 'pending')
    select date from ${entries} where id in (select id from disputed)
    union select base_content ->> '$.date' from disputed
    union select remote_version ->> '$.content.date' from disputed`);
  return rows.map(([date]) => date);
}
