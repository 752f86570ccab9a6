package changelog

import (
	"bytes"
	"context"
	"database/sql"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"aplomb/server/internal/database"
)

// maxPageBytes ends a page early, which bounds memory when records are near the body limit.
const maxPageBytes = 4 << 20

// SQLite formats each api.Change around the stored JSON, so no record is decoded and a row
// costs two column reads. Types and ids are validated ASCII and need no escaping.
const changesSQL = `
	SELECT row_key & 0xFFFFFFFF, CAST(concat('{"type":"', record_type, '","id":"', record_id, '","revision":', revision,
		iif(content IS NULL, ',"deleted":true', ',"deleted":false,"record":'), content, '}') AS BLOB)
	FROM users u CROSS JOIN record_revisions
	WHERE u.id = ? AND row_key > (u.user_number << 32) + ? AND row_key <= (u.user_number << 32) + 0xFFFFFFFF AND is_current = 1
	ORDER BY row_key LIMIT ?`

// PageRequest selects up to Limit of a user's records whose sequence is above Cursor.
type PageRequest struct {
	UserID string
	Cursor int64
	Limit  int
}

// EncodePage appends the JSON of an api.ChangePage to output.
func EncodePage(ctx context.Context, db *database.DB, request PageRequest, output *bytes.Buffer) error {
	// The query is bounded, and the driver's cancellation support has a cost per row.
	tx := db.Read(context.WithoutCancel(ctx))
	output.WriteString(`{"changes":[`)
	cursor, err := encodeChanges(tx, request, output)
	if err != nil {
		return err
	}
	// Phones show cursor / latestRevision as progress, so both are sequences, which a restore leaves without a gap.
	latestSequence, err := GetLatestSequence(tx, request.UserID)
	if err != nil {
		return err
	}
	fmt.Fprintf(output, `],"cursor":%d,"hasMore":%t,"latestRevision":%d,"databaseEpoch":%q}`,
		cursor, cursor < latestSequence, latestSequence, db.Epoch())
	return nil
}

func encodeChanges(tx *gorm.DB, request PageRequest, output *bytes.Buffer) (cursor int64, err error) {
	rows, err := tx.Raw(changesSQL, request.UserID, request.Cursor, request.Limit).Rows()
	if err != nil {
		return 0, err
	}
	defer func() { err = errors.Join(err, rows.Close()) }()

	cursor = request.Cursor
	var change sql.RawBytes
	for separator := ""; output.Len() < maxPageBytes && rows.Next(); separator = "," {
		if err := rows.Scan(&cursor, &change); err != nil {
			return 0, err
		}
		output.WriteString(separator)
		output.Write(change)
	}
	return cursor, rows.Err()
}
