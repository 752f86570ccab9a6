package changelog

import (
	"database/sql"
	"path/filepath"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	"pgregory.net/rapid"

	"aplomb/server/api"
	"aplomb/server/internal/database"
	"aplomb/server/migrations"
)

func TestByteCountEqualsTheStoredRows(t *testing.T) {
	t.Parallel()
	db := openDatabaseWithUser(t)
	rapid.Check(t, func(rt *rapid.T) {
		key := Key{
			UserID:   "user",
			Type:     rapid.SampledFrom([]api.RecordType{api.RecordTypeEntry, api.RecordTypeSite}).Draw(rt, "type"),
			RecordID: rapid.StringMatching("[a-c]").Draw(rt, "id"),
		}
		content := rapid.SampledFrom([][]byte{nil, []byte("{}"), []byte(`{"notes":"Dîner 🏗️"}`)}).Draw(rt, "content")
		require.NoError(rt, db.Write(t.Context(), func(tx *gorm.DB) error {
			head, err := GetHead(tx, key)
			if err == nil {
				_, err = Append(tx, head, Revision{Content: content})
			}
			return err
		}))

		var expected int64
		require.NoError(rt, db.ReadRow("SELECT sum(? + coalesce(octet_length(content), 0)) FROM record_revisions", rowOverheadBytes).Scan(&expected))
		require.Equal(rt, expected, getByteCount(t, db, "user"))
	})
}

func TestMigrationCountsTheRowsOfTheReleasedSchema(t *testing.T) {
	t.Parallel()
	const releasedVersion = 3
	dataDirectory := t.TempDir()
	pool, err := sql.Open("sqlite3", filepath.Join(dataDirectory, database.FileName))
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectSQLite3, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), releasedVersion)
	require.NoError(t, err)
	_, err = pool.ExecContext(t.Context(), `
		INSERT INTO users (user_number, id, profile, created_at) VALUES (1, 'first', '{}', 0), (2, 'second', '{}', 0);
		INSERT INTO record_revisions (row_key, user_id, revision, record_type, record_id, mutation_id, received_at, is_current, content) VALUES
			((1 << 32) + 1, 'first', 1, 'entry', 'id', '', 0, 0, '"é"'),
			((1 << 32) + 2, 'first', 2, 'entry', 'id', '', 0, 1, NULL),
			((2 << 32) + 1, 'second', 1, 'site', 'id', '', 0, 1, '{}')`)
	require.NoError(t, err)
	require.NoError(t, pool.Close())

	db := openDatabase(t, dataDirectory)

	assert.EqualValues(t, 2*rowOverheadBytes+len(`"é"`), getByteCount(t, db, "first"))
	assert.EqualValues(t, rowOverheadBytes+len("{}"), getByteCount(t, db, "second"))
}

func getByteCount(t *testing.T, db *database.DB, userID string) int64 {
	t.Helper()
	head, err := GetHead(db.Read(t.Context()), Key{UserID: userID})
	require.NoError(t, err)
	return head.accountByteCount
}
