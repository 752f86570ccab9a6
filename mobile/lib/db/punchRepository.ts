import { and, eq, sql } from 'drizzle-orm';

import type { CorrectionReason } from '../domain/punch';
import type { PunchRecord } from '../domain/records';
import type { Db } from './database';
import { listRecordsById, toRecord } from './recordRepository';
import { punchCorrections, punches } from './schema';

export interface OpenPunch extends PunchRecord {
  isFromThisPhone: boolean;
}

export interface PunchCorrection {
  punch: PunchRecord;
  reason: CorrectionReason;
}

/** Oldest first. There are several only when another phone's open punch has arrived. */
export async function listOpenPunches(db: Db): Promise<OpenPunch[]> {
  const rows = await db.select().from(punches).where(eq(punches.status, 'open'));
  return rows
    .map((row) => ({ ...toRecord(row), isFromThisPhone: row.isFromThisPhone }))
    .sort((a, b) => Date.parse(a.inAt) - Date.parse(b.inAt));
}

export async function listPunches(db: Db, punchIds: string[]): Promise<PunchRecord[]> {
  return (await listRecordsById(db, 'punch', punchIds)).map(toRecord);
}

/** Fails on the punches_one_open index if this phone already has an open punch. */
export async function markPunchAsOwn(db: Db, punchId: string): Promise<void> {
  // A closed punch can return as open if one phone discards it while another still edits it.
  // It must not violate the index then, or no later change could be pulled.
  await db
    .update(punches)
    .set({ isFromThisPhone: false })
    .where(and(eq(punches.isFromThisPhone, true), eq(punches.status, 'closed')));
  await db.update(punches).set({ isFromThisPhone: true }).where(eq(punches.id, punchId));
}

export async function listPunchCorrections(db: Db): Promise<PunchCorrection[]> {
  const rows = await db
    .select({ id: punches.id, content: punches.content, reason: punchCorrections.reason })
    .from(punchCorrections)
    .innerJoin(punches, eq(punches.id, punchCorrections.punchId));
  return rows.map((row) => ({ punch: toRecord(row), reason: row.reason }));
}

export async function addPunchCorrection(db: Db, punchId: string, reason: CorrectionReason) {
  await db.insert(punchCorrections).values({ punchId, reason });
}

export async function deletePunchCorrections(db: Db, punchIds: string[]): Promise<void> {
  await db.run(sql`
    delete from ${punchCorrections}
    where punch_id in (select value from json_each(${JSON.stringify(punchIds)}))`);
}
