import { max } from 'drizzle-orm';

import type { EmployerAliasRecord } from '../domain/records';
import type { Db } from './database';
import { toRecord } from './recordRepository';
import { employerAliases, entries } from './schema';
import { listSites } from './siteRepository';

export interface Employer {
  employer: string;
  employerKey: string;
}

/** Each employer of a site or an entry once, those of recently worked sites first. */
export async function listEmployers(db: Db): Promise<Employer[]> {
  const sites = await listSites(db);
  const loggedEmployers = await db
    .select({
      employer: entries.employer,
      employerKey: entries.employerKey,
      lastDate: max(entries.date),
    })
    .from(entries)
    .groupBy(entries.employerKey);
  const employersByKey = new Map<string, Employer>();
  for (const { employer, employerKey } of [...sites, ...loggedEmployers]) {
    if (!employersByKey.has(employerKey))
      employersByKey.set(employerKey, { employer, employerKey });
  }
  return [...employersByKey.values()];
}

export async function listEmployerAliases(db: Db): Promise<EmployerAliasRecord[]> {
  return (await db.select().from(employerAliases)).map(toRecord);
}
