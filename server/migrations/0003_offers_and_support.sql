-- +goose Up

-- A user without a row has these defaults.
CREATE TABLE alert_subscriptions (
  user_id TEXT PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
  is_subscribed INTEGER NOT NULL DEFAULT 0,
  has_email INTEGER NOT NULL DEFAULT 0,
  has_sms INTEGER NOT NULL DEFAULT 0,
  has_push INTEGER NOT NULL DEFAULT 1,
  -- The confirmed calendar day, and its two midnights in the user's time zone.
  available_date TEXT NOT NULL DEFAULT '',
  available_from INTEGER NOT NULL DEFAULT 0,
  available_until INTEGER NOT NULL DEFAULT 0
) STRICT, WITHOUT ROWID;

CREATE TABLE job_offers (
  -- Increasing and never below published_at, so that a phone's cursor survives a restore.
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  external_id TEXT NOT NULL UNIQUE,
  trade TEXT NOT NULL,
  region TEXT NOT NULL,
  employer TEXT NOT NULL,
  start_date TEXT NOT NULL,
  description TEXT NOT NULL,
  contact_instructions TEXT NOT NULL,
  contact_phone TEXT,
  contact_email TEXT,
  published_at INTEGER NOT NULL,
  -- Users matched at publication. Later confirmations are not counted.
  recipient_count INTEGER NOT NULL
) STRICT;
CREATE INDEX job_offers_by_trade ON job_offers (trade, published_at);

-- One row per offer in a user's list. A status is '' when that channel was not used.
CREATE TABLE offer_deliveries (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  offer_sequence INTEGER NOT NULL REFERENCES job_offers (sequence),
  expires_at INTEGER NOT NULL,
  email_status TEXT NOT NULL DEFAULT '',
  sms_status TEXT NOT NULL DEFAULT '',
  has_push INTEGER NOT NULL DEFAULT 0,
  is_read INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (user_id, offer_sequence)
) STRICT, WITHOUT ROWID;
CREATE INDEX offer_deliveries_by_offer ON offer_deliveries (offer_sequence);

CREATE TABLE support_tickets (
  -- AUTOINCREMENT: a link in an old email must never open another user's ticket.
  number INTEGER PRIMARY KEY AUTOINCREMENT,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  subject TEXT NOT NULL,
  body TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('open', 'answered', 'closed')),
  created_at INTEGER NOT NULL,
  diagnostic_log TEXT NOT NULL,
  UNIQUE (user_id, id)
) STRICT;
CREATE INDEX support_tickets_by_status ON support_tickets (status);

CREATE TABLE ticket_replies (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  ticket_number INTEGER NOT NULL REFERENCES support_tickets (number) ON DELETE CASCADE,
  body TEXT NOT NULL,
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX ticket_replies_by_user ON ticket_replies (user_id);
CREATE INDEX ticket_replies_by_ticket ON ticket_replies (ticket_number);
