import { z } from 'zod';

import { assertReply } from '../api/assertReply';
import * as api from '../api/generated';
import { listReportBlockers } from '../db/reportBlockerRepository';
import { cachedReports, unansweredReport } from '../db/reportRepository';
import { isSameJson } from '../domain/isSameJson';
import type { ReportScope } from '../domain/reportScope';
import { updateProfile } from '../operations/profile';
import type { Account } from '../session/account';
import { shareServerFile } from '../session/accountRequests';
import { syncCursor } from '../sync/syncState';

export interface ReportInput {
  scope: ReportScope;
  recipient: string;
  locale: api.Locale;
  /** Saved to the profile before the report is requested. */
  name?: string;
}

const MIME_TYPES: Record<api.ReportFormat, string> = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

const reportReplySchema = z.object({ id: z.string(), fileName: z.string() });
const reportListSchema = z.object({ reports: z.array(reportReplySchema) });
const hoursCheckSchema = z.object({ employers: z.array(z.unknown()) });

export function refreshReports({ api: connection, database }: Account): Promise<void> {
  return cachedReports.refresh(database, async () => {
    const reply = await api.listReports(connection);
    assertReply(connection, reportListSchema, reply);
    return reply.reports;
  });
}

/** The comparison that a PDF of `period` would print now. */
export async function fetchHoursCheck(
  account: Account,
  period: string,
  periodBasis: api.PeriodBasis,
): Promise<api.HoursCheck> {
  await account.sync.run();
  const hoursCheck = await api.getHoursCheck({ period, periodBasis }, account.api);
  assertReply(account.api, hoursCheckSchema, hoursCheck);
  return hoursCheck;
}

/**
 * Returns null if the scope has a blocker. The server answers a repeated id with the earlier
 * document, so an unanswered request's id is reused only while its fields and the log are unchanged.
 */
function prepareRequest({ database, services }: Account, input: ReportInput) {
  const { scope, recipient, locale } = input;
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const fields = { ...scope, recipient, locale, timeZone };
  return database.transaction(async (db): Promise<api.ReportRequest | null> => {
    const blockers = await listReportBlockers(db, scope, services.clock.getTime());
    if (blockers.length > 0) return null;
    const cursor = await syncCursor.get(db);
    const previous = await unansweredReport.get(db);
    // Stored JSON has no undefined property, which a deep comparison would count as a change.
    const isRetry = previous?.cursor === cursor && isSameJson(previous.fields, fields);
    const id = isRetry ? previous.id : services.createUuid();
    await unansweredReport.set(db, { id, fields, cursor });
    return { id, ...fields };
  });
}

/** Syncs, then queues the report. Resolves to null, and sends nothing, if its scope has a blocker. */
export async function sendReport(account: Account, input: ReportInput): Promise<api.Report | null> {
  const { name } = input;
  if (name) await account.edit((edit) => updateProfile(edit, { name }));
  await account.sync.run();
  const request = await prepareRequest(account, input);
  if (!request) return null;
  const report = await api.createReport(request, account.api);
  assertReply(account.api, reportReplySchema, report);
  await account.database.transaction(async (db) => {
    await cachedReports.prepend(db, report);
    await unansweredReport.reset(db);
  });
  return report;
}

export async function shareReport(account: Account, report: api.Report): Promise<void> {
  // A failed download has no error code. This request tells a lost connection from a lost session.
  await refreshReports(account);
  const file = { fileName: report.fileName, mimeType: MIME_TYPES[report.format] };
  await shareServerFile(account, file, `/reports/${report.id}/file`);
}
