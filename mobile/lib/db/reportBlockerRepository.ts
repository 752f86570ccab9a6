import { between, sql } from 'drizzle-orm';

import type { DeclaredHours, Entry } from '../api/generated';
import { isInRange, toLocalDate, widenRange } from '../domain/dates';
import { findOverlappingIds } from '../domain/overlaps';
import { exceedsShiftLimit } from '../domain/punch';
import { getScopePeriods, includesEmployer, type ReportScope } from '../domain/reportScope';
import { getSiteEmployer } from '../domain/siteEmployers';
import type { Db } from './database';
import { listOutboxItems } from './outboxRepository';
import { listOpenPunches, listPunchCorrections } from './punchRepository';
import { findContent } from './recordRepository';
import { entries, outbox } from './schema';
import { listUnsentItems, type UnsentItem } from './unsentRepository';

function includesEntry(scope: ReportScope, entry: Pick<Entry, 'date' | 'employerKey'>): boolean {
  return isInRange(entry.date, scope) && includesEmployer(scope, entry.employerKey);
}

function includesDeclaration(scope: ReportScope, { period, employerKey }: DeclaredHours): boolean {
  const { firstPeriod, lastPeriod } = getScopePeriods(scope);
  return period >= firstPeriod && period <= lastPeriod && includesEmployer(scope, employerKey);
}

/** The unsent punches that an entry of the scope cites. */
async function listCitedPunchIds(db: Db, scope: ReportScope): Promise<string[]> {
  const rows = await db.values<[string, string]>(sql`
    select punch.value, employer_key from ${entries}, json_each(content, '$.punchIds') as punch
    where date between ${scope.startDate} and ${scope.endDate}
      and punch.value in (select id from ${outbox} where type = 'punch')`);
  return rows.filter(([, employerKey]) => includesEmployer(scope, employerKey)).map(([id]) => id);
}

/** Checks each version of a record: the server may still have one that was deleted or moved here. */
async function listUnsentInScope(db: Db, scope: ReportScope): Promise<UnsentItem[]> {
  const outboxItems = new Map(
    (await listOutboxItems(db)).map((item) => [`${item.type} ${item.id}`, item]),
  );
  if (outboxItems.size === 0) return [];
  const citedPunchIds = await listCitedPunchIds(db, scope);

  return (await listUnsentItems(db)).filter(({ type, id, content }) => {
    const { baseContent, sentMutation, remoteVersion } = outboxItems.get(`${type} ${id}`) ?? {};
    const versions = [content, baseContent, sentMutation?.content, remoteVersion?.content];
    switch (type) {
      case 'entry':
        return versions.some((version) => version && includesEntry(scope, version as Entry));
      case 'declaredHours':
        return versions.some(
          (version) => version && includesDeclaration(scope, version as DeclaredHours),
        );
      case 'punch':
        return citedPunchIds.includes(id);
      default:
        return type === 'profile';
    }
  });
}

/** The other entry of an overlap may be another employer's, or on a day next to the range. */
async function listOverlappingEntries(db: Db, scope: ReportScope) {
  const { startDate, endDate } = widenRange(scope, 1);
  const { id, date, start, end, siteName, employerKey } = entries;
  const shifts = await db
    .select({ id, date, start, end, siteName, employerKey })
    .from(entries)
    .where(between(date, startDate, endDate))
    .orderBy(date, start);
  const overlappingIds = findOverlappingIds(shifts);
  return shifts.filter((shift) => overlappingIds.has(shift.id) && includesEntry(scope, shift));
}

/** Punches that ended, or were forgotten, without an entry. A shift in progress is not one. */
async function listUncorrectedPunches(db: Db, scope: ReportScope, now: Date) {
  const punches = [
    ...(await listOpenPunches(db)).filter((punch) => exceedsShiftLimit(punch, now)),
    ...(await listPunchCorrections(db)).map(({ punch }) => punch),
  ];
  const scopePunches = [];
  for (const { id, inAt, siteId } of punches) {
    const date = toLocalDate(new Date(inAt));
    if (!isInRange(date, scope)) continue;
    const site = await findContent(db, 'site', siteId);
    // Without its site, a punch may be any employer's.
    if (!site || includesEmployer(scope, getSiteEmployer(site, date).employerKey)) {
      scopePunches.push({ id, inAt });
    }
  }
  return scopePunches;
}

/** Everything that would make a report of `scope` wrong or incomplete. */
export async function listReportBlockers(db: Db, scope: ReportScope, now: Date) {
  return [
    ...(await listOverlappingEntries(db, scope)).map(
      (entry) => ({ kind: 'overlap', entry }) as const,
    ),
    ...(await listUncorrectedPunches(db, scope, now)).map(
      (punch) => ({ kind: 'uncorrectedPunch', punch }) as const,
    ),
    ...(await listUnsentInScope(db, scope)).map((item) => ({ kind: 'unsent', item }) as const),
  ];
}

export type ReportBlocker = Awaited<ReturnType<typeof listReportBlockers>>[number];
