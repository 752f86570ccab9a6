import { inArray, sql } from 'drizzle-orm';

import type { Db } from './database';
import { datesToSplit, entries, outbox } from './schema';

/** Queues the dates that the given entries currently have. */
export async function queueEntryDates(db: Db, entryIds: string[]): Promise<void> {
  await db.run(sql`
    insert or ignore into ${datesToSplit} (date)
    select date from ${entries} where id in (select value from json_each(${JSON.stringify(entryIds)}))`);
}

/**
 * Removes and returns up to `limit` dates. A date with a rejected or conflicting entry stays
 * queued: while phones hold different versions of a day, each would undo the other's split.
 */
export async function takeQueuedDates(db: Db, limit: number): Promise<string[]> {
  const rows = await db.values<[string]>(sql`
    with disputed as (select * from ${outbox} where type = 'entry' and status != 'pending')
    select date from ${datesToSplit}
    except select date from ${entries} where id in (select id from disputed)
    except select base_content ->> '$.date' from disputed
    except select remote_version ->> '$.content.date' from disputed
    limit ${limit}`);
  const dates = rows.map(([date]) => date);
  if (dates.length > 0) await db.delete(datesToSplit).where(inArray(datesToSplit.date, dates));
  return dates;
}
