package database

import (
	"errors"
	"os"
	"path/filepath"
	"sync"
	"testing"

	"github.com/mattn/go-sqlite3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

func openTestDatabase(t *testing.T) *DB {
	t.Helper()
	directory := filepath.Join(t.TempDir(), "data? #1 100%")
	require.NoError(t, os.Mkdir(directory, 0o700))
	db, err := Open(t.Context(), directory)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, db.Close()) })
	require.FileExists(t, filepath.Join(directory, FileName))
	require.NoError(t, db.Write(t.Context(), newSQLWrite("CREATE TABLE items (value ANY) STRICT")))
	return db
}

func newSQLWrite(statement string) func(*gorm.DB) error {
	return func(tx *gorm.DB) error { return tx.Exec(statement).Error }
}

func listItems(t *testing.T, db *DB) (values []string) {
	t.Helper()
	require.NoError(t, db.Read(t.Context()).Raw("SELECT value FROM items").Scan(&values).Error)
	return values
}

// runAsOneBatch bypasses the queue, which forms batches by timing.
func runAsOneBatch(db *DB, writes ...func(*gorm.DB) error) []error {
	batch := make([]*writeRequest, len(writes))
	for index, apply := range writes {
		batch[index] = &writeRequest{apply: apply, done: make(chan struct{})}
	}
	db.writer.runBatch(batch)
	errs := make([]error, len(batch))
	for index, request := range batch {
		errs[index] = request.err
	}
	return errs
}

func TestWriterPragmasAreDurable(t *testing.T) {
	t.Parallel()
	db := openTestDatabase(t)
	for pragma, expected := range map[string]string{
		"journal_mode": "wal", "synchronous": "2", "foreign_keys": "1", "busy_timeout": "10000",
		"secure_delete": "1", "temp_store": "2", "wal_autocheckpoint": "0",
	} {
		var actual string
		require.NoError(t, db.Write(t.Context(), func(tx *gorm.DB) error { return tx.Raw("PRAGMA " + pragma).Row().Scan(&actual) }))
		assert.Equal(t, expected, actual, pragma)
	}
}

func TestSQLiteHasTheWALCorruptionFix(t *testing.T) {
	t.Parallel()
	_, versionNumber, _ := sqlite3.Version()

	assert.GreaterOrEqual(t, versionNumber, 3_051_003)
}

func TestEveryTableIsStrict(t *testing.T) {
	t.Parallel()
	var tables []string
	require.NoError(t, openTestDatabase(t).Read(t.Context()).
		Raw("SELECT name FROM pragma_table_list WHERE NOT strict AND name NOT LIKE 'sqlite_%' AND name <> 'goose_db_version'").Scan(&tables).Error)

	assert.Empty(t, tables)
}

func TestReaderCannotWrite(t *testing.T) {
	t.Parallel()
	assert.Error(t, openTestDatabase(t).Read(t.Context()).Exec("INSERT INTO items VALUES ('a')").Error)
}

func TestSnapshotIgnoresLaterWrites(t *testing.T) {
	t.Parallel()
	db := openTestDatabase(t)
	var before, after int64

	require.NoError(t, db.ReadSnapshot(t.Context(), func(tx *gorm.DB) error {
		return errors.Join(tx.Table("items").Count(&before).Error,
			db.Write(t.Context(), newSQLWrite("INSERT INTO items VALUES ('a')")),
			tx.Table("items").Count(&after).Error)
	}))

	assert.Equal(t, before, after)
}

func TestErrorOrPanicRollsBackOnlyItsOwnWrite(t *testing.T) {
	t.Parallel()
	db := openTestDatabase(t)

	errs := runAsOneBatch(db,
		newSQLWrite("INSERT INTO items VALUES ('first')"),
		func(tx *gorm.DB) error { tx.Exec("INSERT INTO items VALUES ('refused')"); return assert.AnError },
		func(tx *gorm.DB) error { tx.Exec("INSERT INTO items VALUES ('panicked')"); panic("defect") },
		newSQLWrite("INSERT INTO items VALUES ('last')"))

	require.NoError(t, errors.Join(errs[0], errs[3]))
	require.ErrorIs(t, errs[1], assert.AnError)
	require.ErrorContains(t, errs[2], "defect")
	assert.Equal(t, []string{"first", "last"}, listItems(t, db))
}

func TestFullDiskFailsWholeBatchAndWriterRecovers(t *testing.T) {
	t.Parallel()
	db := openTestDatabase(t)
	require.NoError(t, db.Write(t.Context(), newSQLWrite("PRAGMA max_page_count = 200")))

	errs := runAsOneBatch(db, newSQLWrite("INSERT INTO items VALUES ('lost')"), newSQLWrite("INSERT INTO items VALUES (zeroblob(2000000))"))

	assert.Equal(t, []bool{true, true}, []bool{IsStorageFailure(errs[0]), IsStorageFailure(errs[1])})
	require.NoError(t, db.Write(t.Context(), newSQLWrite("INSERT INTO items VALUES ('recovered')")))
	assert.Equal(t, []string{"recovered"}, listItems(t, db))
}

func TestConcurrentWritesAreAllCommitted(t *testing.T) {
	t.Parallel()
	const writeCount = 2 * maxBatchSize
	db := openTestDatabase(t)

	var group sync.WaitGroup
	for range writeCount {
		group.Go(func() { assert.NoError(t, db.Write(t.Context(), newSQLWrite("INSERT INTO items VALUES ('a')"))) })
	}
	group.Wait()

	assert.Len(t, listItems(t, db), writeCount)
}
