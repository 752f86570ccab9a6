// Package changelog stores each user's synced records as a sequence of numbered revisions.
package changelog

import (
	"database/sql"
	"errors"
	"time"

	"gorm.io/gorm"

	"aplomb/server/api"
)

// minOffsetIncrement exceeds the number of writes that one account can make in an epoch.
const minOffsetIncrement = 1_000_000_000

// Key identifies a record.
type Key struct {
	UserID   string
	Type     api.RecordType
	RecordID string
}

// Head is the state from which a record's next revision is appended.
type Head struct {
	Key
	// Revision is 0 if the record was never written.
	Revision int64
	// Content is nil if the record is deleted or was never written.
	Content          []byte
	FirstReceivedAt  int64
	rowKey           int64
	lastRowKey       int64
	revisionOffset   int64
	accountByteCount int64
}

// Covers reports whether the record already has the version that lostRevision names, or a later one.
func (h Head) Covers(lostRevision int64) bool {
	return h.isFromEarlierEpoch(lostRevision) && lostRevision <= h.Revision
}

func (h Head) isFromEarlierEpoch(revision int64) bool {
	return 0 < revision && revision <= h.revisionOffset
}

// Revision is one accepted write. Content is JSON, or nil for a deletion.
type Revision struct {
	MutationID string
	ReceivedAt int64
	Content    []byte
	// EntryColumns is nil unless Content is an entry.
	EntryColumns *EntryColumns
	// LostRevision is the number that this version had before a restore, or 0.
	LostRevision int64
}

// EntryColumns are the values of an entry that queries filter, group and sum by.
type EntryColumns struct {
	Date            string
	EmployerKey     string
	WorkedHours     float64
	FirstReceivedAt int64
}

// sequenceMask selects the low 32 bits of row_key, which hold the sequence.
const sequenceMask = 0xFFFFFFFF

// lastRowKeySQL gives the key of the newest row of the user u, with a sequence of 0 if there is none.
const lastRowKeySQL = `
	SELECT coalesce(max(row_key), u.user_number << 32) FROM record_revisions
	WHERE row_key BETWEEN u.user_number << 32 AND (u.user_number << 32) + 0xFFFFFFFF`

// The unary plus hides each parameter from SQLite's planner, which otherwise recompiles
// the statement whenever it is bound. That doubles the writer's cost per write.
const headSQL = `
	SELECT coalesce(newest.row_key, u.user_number << 32), coalesce(newest.account_byte_count, 0), s.revision_offset,
		coalesce(r.row_key, 0), coalesce(r.revision, 0), coalesce(r.first_received_at, 0), r.content
	FROM users u, database_state s
	LEFT JOIN record_revisions newest ON newest.row_key = (` + lastRowKeySQL + `)
	LEFT JOIN record_revisions r ON r.row_key = (
		SELECT row_key FROM record_revisions WHERE user_id = u.id AND record_type = +? AND record_id = +?
		ORDER BY revision DESC LIMIT 1)
	WHERE u.id = +?`

const insertSQL = `
	INSERT INTO record_revisions (row_key, user_id, revision, record_type, record_id, mutation_id, received_at, is_current,
		content, account_byte_count, entry_date, employer_key, worked_hours, first_received_at)
	VALUES (?, ?, ?, ?, ?, ?, ?, 1, CAST(? AS TEXT), ?, ?, ?, ?, ?)`

// Only entries are evidence, so only their past content is kept.
const supersedeSQL = `
	UPDATE record_revisions SET is_current = 0, content = iif(record_type = 'entry', content, NULL) WHERE row_key = ?`

// StartEpoch gives a restored database a new epoch, whose revisions exceed those of all earlier epochs,
// so that a baseRevision from a lost write matches no new one. The offset is the Unix time in microseconds,
// since a backup has no record of the epochs that followed it. It stays below 2^53 until the year 2255.
func StartEpoch(tx *gorm.DB, now time.Time) error {
	return tx.Exec("UPDATE database_state SET epoch = lower(hex(randomblob(16))), revision_offset = max(revision_offset + ?, ?)",
		minOffsetIncrement, now.UnixMicro()).Error
}

// GetLatestSequence returns the count of the user's accepted writes.
func GetLatestSequence(tx *gorm.DB, userID string) (int64, error) {
	var lastRowKey int64
	err := queryRow(tx, "SELECT coalesce((SELECT ("+lastRowKeySQL+") FROM users u WHERE id = ?), 0)", userID).Scan(&lastRowKey)
	return lastRowKey & sequenceMask, err
}

// GetHead returns the current state of a record, which need not exist.
func GetHead(tx *gorm.DB, key Key) (Head, error) {
	head := Head{Key: key}
	err := queryRow(tx, headSQL, string(key.Type), key.RecordID, key.UserID).
		Scan(&head.lastRowKey, &head.accountByteCount, &head.revisionOffset, &head.rowKey, &head.Revision, &head.FirstReceivedAt, &head.Content)
	return head, err
}

// FindMutation returns the revision that mutationID created, or 0.
func FindMutation(tx *gorm.DB, key Key, mutationID string) (revision int64, err error) {
	err = queryRow(tx, `SELECT revision FROM record_revisions
		WHERE user_id = ? AND record_type = ? AND record_id = ? AND mutation_id = ?`,
		key.UserID, string(key.Type), key.RecordID, mutationID).Scan(&revision)
	if errors.Is(err, sql.ErrNoRows) {
		return 0, nil
	}
	return revision, err
}

// Append stores revision under the user's next revision number, which it returns.
// Past QuotaBytes it returns record_quota_exceeded, except for a deletion.
// head must be the last one read for this user in tx, and must not cover revision.LostRevision.
func Append(tx *gorm.DB, head Head, revision Revision) (int64, error) {
	byteCount := head.computeByteCount(revision)
	if byteCount > QuotaBytes && revision.Content != nil {
		return 0, newQuotaError()
	}
	// With nothing to delete, tombstones could be added without limit.
	if byteCount > QuotaBytes && head.Content == nil {
		return head.Revision, nil
	}
	if head.Revision != 0 {
		if err := execute(tx, supersedeSQL, head.rowKey); err != nil {
			return 0, err
		}
	}
	rowKey := head.lastRowKey + 1
	sequence := rowKey & sequenceMask
	number := sequence + head.revisionOffset
	// The first write is the empty profile. If a restore lost the account, it must rank below the phone's profile.
	if sequence == 1 {
		number = 1
	}
	// A lost version keeps its number, so that a later one held by another phone still ranks above it.
	if head.isFromEarlierEpoch(revision.LostRevision) {
		number = revision.LostRevision
	}
	values := []any{rowKey, head.UserID, number, string(head.Type), head.RecordID, revision.MutationID, revision.ReceivedAt, revision.Content, byteCount}
	if entry := revision.EntryColumns; entry != nil {
		values = append(values, entry.Date, entry.EmployerKey, entry.WorkedHours, entry.FirstReceivedAt)
	} else {
		values = append(values, nil, nil, nil, nil)
	}
	return number, execute(tx, insertSQL, values...)
}

// queryRow and execute bypass GORM's statement builder, since time on the single writer limits throughput.
func queryRow(tx *gorm.DB, query string, args ...any) *sql.Row {
	return tx.Statement.ConnPool.QueryRowContext(tx.Statement.Context, query, args...)
}

func execute(tx *gorm.DB, statement string, args ...any) error {
	_, err := tx.Statement.ConnPool.ExecContext(tx.Statement.Context, statement, args...)
	return err
}
