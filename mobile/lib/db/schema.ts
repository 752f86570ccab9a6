import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import type { RecordType } from '../api/generated';
import type { CorrectionReason } from '../domain/punch';
import type { ContentByType, RecordContent } from '../domain/records';

// A synced record is stored whole, as the API's JSON. Columns used by queries are generated from
// that JSON, so they cannot disagree with it.
function defineRecordColumns<Type extends RecordType>() {
  return {
    id: text('id').primaryKey(),
    content: text('content', { mode: 'json' }).$type<ContentByType[Type]>().notNull(),
  };
}

function extractField(field: string) {
  return sql.raw(`json_extract(content, '$.${field}')`);
}

function defineTextField(columnName: string, field: string) {
  return text(columnName).notNull().generatedAlwaysAs(extractField(field), { mode: 'stored' });
}

function defineNumberField(columnName: string, field: string) {
  return real(columnName).notNull().generatedAlwaysAs(extractField(field), { mode: 'stored' });
}

export const profiles = sqliteTable('profiles', defineRecordColumns<'profile'>());
export const sites = sqliteTable('sites', defineRecordColumns<'site'>());
export const employerAliases = sqliteTable(
  'employer_aliases',
  defineRecordColumns<'employerAlias'>(),
);

export const punches = sqliteTable(
  'punches',
  {
    ...defineRecordColumns<'punch'>(),
    status: defineTextField('status', 'status'),
    isFromThisPhone: integer('is_from_this_phone', { mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('punches_status').on(table.status),
    uniqueIndex('punches_one_open')
      .on(table.isFromThisPhone)
      .where(sql`status = 'open' and is_from_this_phone = 1`),
  ],
);

export const entries = sqliteTable(
  'entries',
  {
    ...defineRecordColumns<'entry'>(),
    date: defineTextField('date', 'date'),
    start: defineTextField('start_time', 'start'),
    end: defineTextField('end_time', 'end'),
    siteId: defineTextField('site_id', 'siteId'),
    siteName: defineTextField('site_name', 'siteName'),
    employer: defineTextField('employer', 'employer'),
    employerKey: defineTextField('employer_key', 'employerKey'),
    regularHours: defineNumberField('regular_hours', 'regularHours'),
    overtimeHours: defineNumberField('overtime_hours', 'overtimeHours'),
    km: defineNumberField('km', 'km'),
  },
  (table) => [
    // Totals, overlap checks and the archive read this index alone, never the wide JSON rows.
    index('entries_date').on(
      table.date,
      table.start,
      table.end,
      table.employerKey,
      table.employer,
      table.siteName,
      table.regularHours,
      table.overtimeHours,
      table.km,
    ),
    index('entries_site').on(table.siteId, table.date),
    index('entries_employer').on(table.employerKey, table.date),
  ],
);

export const declaredHours = sqliteTable(
  'declared_hours',
  { ...defineRecordColumns<'declaredHours'>(), period: defineTextField('period', 'period') },
  (table) => [index('declared_hours_period').on(table.period)],
);

function defineRecordKeyColumns() {
  return { type: text('type').$type<RecordType>().notNull(), id: text('id').notNull() };
}

/** The last server revision applied to each record. A row without a record is a tombstone. */
export const revisions = sqliteTable(
  'revisions',
  { ...defineRecordKeyColumns(), revision: integer('revision').notNull() },
  (table) => [primaryKey({ columns: [table.type, table.id] })],
);

/** In both types, null content means deleted. */
export interface SentMutation {
  mutationId: string;
  baseRevision: number;
  lostRevision?: number;
  content: RecordContent | null;
}
export interface RemoteVersion {
  revision: number;
  content: RecordContent | null;
}

/** One row per record with changes that the server has not accepted. */
export const outbox = sqliteTable(
  'outbox',
  {
    ...defineRecordKeyColumns(),
    status: text('status', { enum: ['pending', 'rejected', 'conflict'] }).notNull(),
    /** The record's current row, or its absence, is newer than sentMutation. */
    hasUnsentEdit: integer('has_unsent_edit', { mode: 'boolean' }).notNull(),
    /** Resent unchanged until the server answers it. */
    sentMutation: text('sent_mutation', { mode: 'json' }).$type<SentMutation>(),
    /** The content at the known revision, or null if there is none. */
    baseContent: text('base_content', { mode: 'json' }).$type<RecordContent>(),
    /** The server's version, held back while the local edit is pending. */
    remoteVersion: text('remote_version', { mode: 'json' }).$type<RemoteVersion>(),
    /** Set only while an unedited record is compared with a restored server. */
    revisionBeforeRestore: integer('revision_before_restore'),
    failureCode: text('failure_code'),
    failureField: text('failure_field'),
  },
  (table) => [primaryKey({ columns: [table.type, table.id] })],
);

/** Dates whose entries changed through sync and whose overtime is not split again yet. */
export const datesToSplit = sqliteTable('dates_to_split', { date: text('date').primaryKey() });

/** Closed punches that still need an entry. */
export const punchCorrections = sqliteTable('punch_corrections', {
  punchId: text('punch_id').primaryKey(),
  reason: text('reason').$type<CorrectionReason>().notNull(),
});

/** Photo files on this phone. A draft photo belongs to an entry that is not saved yet. */
export const photos = sqliteTable(
  'photos',
  {
    id: text('id').primaryKey(),
    entryId: text('entry_id').notNull(),
    takenAt: text('taken_at').notNull(),
    status: text('status', { enum: ['draft', 'queued', 'uploaded'] }).notNull(),
    remoteKey: text('remote_key'),
    failureCode: text('failure_code'),
  },
  (table) => [index('photos_status').on(table.status)],
);

function defineValueColumns() {
  return { key: text('key').primaryKey(), value: text('value', { mode: 'json' }).notNull() };
}

/** JSON values that stay on this phone: drafts, settings and cached server lists. */
export const localValues = sqliteTable('local_values', defineValueColumns());

/** The sync cursor and its companions, apart because every sync writes them. */
export const syncValues = sqliteTable('sync_values', defineValueColumns());
