import { between } from 'drizzle-orm';

import type { DeclarationRecord } from '../domain/records';
import type { Db } from './database';
import { toRecord } from './recordRepository';
import { declaredHours } from './schema';

/** Declarations from `firstPeriod` to `lastPeriod` inclusive, by period; all of them by default. */
export async function listDeclarations(
  db: Db,
  firstPeriod = '0000-01',
  lastPeriod = '9999-12',
): Promise<DeclarationRecord[]> {
  const rows = await db
    .select()
    .from(declaredHours)
    .where(between(declaredHours.period, firstPeriod, lastPeriod))
    .orderBy(declaredHours.period);
  return rows.map(toRecord);
}
