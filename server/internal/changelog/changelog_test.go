package changelog

import (
	"database/sql"
	"testing"
	"time"

	"github.com/mattn/go-sqlite3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"aplomb/server/api"
	"aplomb/server/internal/database"
)

func openDatabase(t *testing.T, dataDirectory string) *database.DB {
	t.Helper()
	db, err := database.Open(t.Context(), dataDirectory)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, db.Close()) })
	return db
}

// openDatabaseWithUser returns a new database in which the user "user" exists.
func openDatabaseWithUser(t *testing.T) *database.DB {
	t.Helper()
	db := openDatabase(t, t.TempDir())
	require.NoError(t, db.Write(t.Context(), func(tx *gorm.DB) error {
		return tx.Exec("INSERT INTO users (id, profile, created_at) VALUES ('user', '{}', 0)").Error
	}))
	return db
}

func runInWriter(t *testing.T, write func(tx *gorm.DB)) {
	t.Helper()
	require.NoError(t, openDatabaseWithUser(t).Write(t.Context(), func(tx *gorm.DB) error {
		write(tx)
		return nil
	}))
}

func appendRevisions(t *testing.T, tx *gorm.DB, recordType api.RecordType, contents ...string) {
	t.Helper()
	for _, content := range contents {
		head, err := GetHead(tx, Key{UserID: "user", Type: recordType, RecordID: "id"})
		assert.NoError(t, err)
		_, err = Append(tx, head, Revision{Content: []byte(content)})
		assert.NoError(t, err)
	}
}

func TestOnlyEntriesKeepSupersededContent(t *testing.T) {
	t.Parallel()
	var contents []string

	runInWriter(t, func(tx *gorm.DB) {
		appendRevisions(t, tx, api.RecordTypeEntry, "old entry", "new entry")
		appendRevisions(t, tx, api.RecordTypeProfile, "old profile", "new profile")
		assert.NoError(t, tx.Raw("SELECT content FROM record_revisions WHERE content IS NOT NULL ORDER BY revision").Scan(&contents).Error)
	})

	assert.Equal(t, []string{"old entry", "new entry", "new profile"}, contents)
}

func TestLostRevisionIsKeptOnlyIfFromAnEarlierEpoch(t *testing.T) {
	t.Parallel()
	var numbers []int64

	runInWriter(t, func(tx *gorm.DB) {
		appendRevisions(t, tx, api.RecordTypeSite, "in the backup")
		assert.NoError(t, StartEpoch(tx, time.Unix(0, 0)))
		for _, lostRevision := range []int64{12, 2 * minOffsetIncrement} {
			head, err := GetHead(tx, Key{UserID: "user", Type: api.RecordTypeSite, RecordID: "id"})
			assert.NoError(t, err)
			number, err := Append(tx, head, Revision{Content: []byte("lost"), LostRevision: lostRevision})
			assert.NoError(t, err)
			numbers = append(numbers, number)
		}
	})

	assert.Equal(t, []int64{12, minOffsetIncrement + 3}, numbers)
}

func TestRepeatedWritesCompileNoStatement(t *testing.T) {
	t.Parallel()
	// SQLite calls the authorizer only while it compiles a statement.
	authorizerCallCount, countAfterWarmUp, countAfterRepeat := 0, 0, 0

	runInWriter(t, func(tx *gorm.DB) {
		assert.NoError(t, tx.Statement.ConnPool.(*sql.Conn).Raw(func(connection any) error {
			connection.(*sqlite3.SQLiteConn).RegisterAuthorizer(func(int, string, string, string) int {
				authorizerCallCount++
				return sqlite3.SQLITE_OK
			})
			return nil
		}))
		appendRevisions(t, tx, api.RecordTypeEntry, "first", "second")
		countAfterWarmUp = authorizerCallCount
		appendRevisions(t, tx, api.RecordTypeEntry, "third")
		countAfterRepeat = authorizerCallCount
	})

	assert.Positive(t, countAfterWarmUp)
	assert.Equal(t, countAfterWarmUp, countAfterRepeat)
}
