-- +goose Up

CREATE TABLE reports (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  -- For a PDF, the range is already widened to whole periods.
  start_date TEXT NOT NULL,
  end_date TEXT NOT NULL,
  format TEXT NOT NULL CHECK (format IN ('pdf', 'xlsx')),
  recipient TEXT NOT NULL,
  period_basis TEXT NOT NULL,
  -- Empty for every employer.
  employer_key TEXT NOT NULL,
  locale TEXT NOT NULL,
  time_zone TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('queued', 'sent', 'failed')),
  failure_code TEXT,
  has_file INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  PRIMARY KEY (user_id, id)
) STRICT;
CREATE INDEX reports_by_creation ON reports (user_id, created_at);
