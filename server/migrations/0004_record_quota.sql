-- +goose Up

-- The account's usage after this write, so only its newest row is read. Keeping the total in a row
-- that is being written anyway costs no extra page. A row counts 400 bytes plus its content.
ALTER TABLE record_revisions ADD COLUMN account_byte_count INTEGER NOT NULL DEFAULT 0;

UPDATE record_revisions SET account_byte_count = (
  SELECT sum(400 + coalesce(octet_length(r.content), 0)) FROM record_revisions r
  WHERE r.row_key BETWEEN record_revisions.row_key >> 32 << 32 AND record_revisions.row_key)
WHERE row_key IN (
  SELECT (SELECT max(row_key) FROM record_revisions
    WHERE row_key BETWEEN user_number << 32 AND (user_number << 32) + 0xFFFFFFFF)
  FROM users);
