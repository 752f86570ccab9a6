-- +goose Up

-- Instants are Unix milliseconds. Every table with user data has a user_id column,
-- which is how account export and account removal find it.

CREATE TABLE database_state (
  epoch TEXT NOT NULL,
  -- Added to the sequence of each new write to give its revision. A restore raises it.
  revision_offset INTEGER NOT NULL DEFAULT 0
) STRICT;
INSERT INTO database_state (epoch) VALUES (lower(hex(randomblob(16))));

CREATE TABLE users (
  user_number INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  -- NULL between an account's deletion and the end of its removal job.
  email TEXT UNIQUE,
  profile TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  trade TEXT GENERATED ALWAYS AS (profile ->> 'trade') STORED,
  regions TEXT GENERATED ALWAYS AS (coalesce(profile ->> 'regions', '[]')) STORED,
  phone TEXT GENERATED ALWAYS AS (coalesce(profile ->> 'phone', '')) STORED,
  locale TEXT GENERATED ALWAYS AS (coalesce(profile ->> 'locale', 'fr')) STORED
) STRICT;
CREATE INDEX users_by_trade ON users (trade);

CREATE TABLE deleted_accounts (
  user_id_hash TEXT PRIMARY KEY
) STRICT, WITHOUT ROWID;

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  push_token TEXT,
  created_at INTEGER NOT NULL,
  expires_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE sign_in_codes (
  email_hash TEXT PRIMARY KEY,
  code_hash TEXT NOT NULL,
  locale TEXT NOT NULL,
  expires_at INTEGER NOT NULL,
  failure_count INTEGER NOT NULL,
  locked_until INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

-- One row per accepted write. The same row is the record's state, its history and the
-- memory of its mutation id, so that a write appends to one table.
CREATE TABLE record_revisions (
  -- (users.user_number << 32) + sequence, so that one user's rows share pages, in write order.
  -- The sequence counts the user's writes from 1, without gaps, and is what cursors hold.
  row_key INTEGER PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  revision INTEGER NOT NULL,
  record_type TEXT NOT NULL,
  record_id TEXT NOT NULL,
  mutation_id TEXT NOT NULL,
  received_at INTEGER NOT NULL,
  is_current INTEGER NOT NULL,
  -- The next four columns are NULL except on an entry that is not deleted.
  entry_date TEXT,
  employer_key TEXT,
  worked_hours REAL,
  first_received_at INTEGER,
  -- JSON. NULL on a tombstone, and on a superseded revision of anything but an entry.
  content TEXT
) STRICT;
CREATE INDEX record_revisions_by_record ON record_revisions (user_id, record_type, record_id, revision);
CREATE INDEX current_entries_by_date ON record_revisions (user_id, entry_date)
  WHERE is_current = 1 AND entry_date IS NOT NULL;
CREATE INDEX current_declarations_by_period ON record_revisions (user_id, content ->> 'period')
  WHERE is_current = 1 AND record_type = 'declaredHours';

CREATE TABLE photos (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  entry_id TEXT NOT NULL,
  content_type TEXT NOT NULL,
  byte_count INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  -- When the cleanup first found no entry that refers to the photo.
  unreferenced_at INTEGER,
  PRIMARY KEY (user_id, id)
) STRICT, WITHOUT ROWID;

CREATE TABLE background_jobs (
  -- AUTOINCREMENT: a worker must not finish a new job that took a deleted job's id.
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  kind TEXT NOT NULL,
  unique_key TEXT,
  user_id TEXT REFERENCES users (id) ON DELETE CASCADE,
  payload TEXT NOT NULL,
  status TEXT NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'running', 'failed')),
  attempt_count INTEGER NOT NULL DEFAULT 0,
  last_error TEXT NOT NULL DEFAULT '',
  run_at INTEGER NOT NULL,
  expires_at INTEGER,
  created_at INTEGER NOT NULL
) STRICT;
CREATE UNIQUE INDEX background_jobs_by_key ON background_jobs (kind, unique_key) WHERE unique_key IS NOT NULL;
CREATE INDEX background_jobs_by_schedule ON background_jobs (status, kind, run_at);
CREATE INDEX background_jobs_by_user ON background_jobs (user_id);
