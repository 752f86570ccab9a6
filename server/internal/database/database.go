// Package database opens SQLite with a pool of readers and a single writer.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"net/url"
	"path/filepath"

	"github.com/mattn/go-sqlite3"
	"github.com/pressly/goose/v3"
	"gorm.io/driver/sqlite"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"aplomb/server/migrations"
)

// FileName is the name of the database file in a data directory.
const FileName = "aplomb.db"

const (
	readerCount   = 8
	commonOptions = "_busy_timeout=10000&_foreign_keys=on&_stmt_cache_size=64"
	readerOptions = commonOptions + "&_query_only=on"
	// Phones mark an acknowledged write as synced, so a commit must survive power loss: FULL.
	writerOptions = commonOptions + "&_journal_mode=WAL&_synchronous=FULL&_secure_delete=on&_txlock=immediate&_cache_size=-8000"
	writerPragmas = "PRAGMA temp_store = MEMORY; PRAGMA wal_autocheckpoint = 0"
	// All writes wait while a truncation waits for readers, hence the shorter timeout.
	checkpointerOptions = "_busy_timeout=1000&_synchronous=FULL"
)

// DB is the application's database.
type DB struct {
	readerPool   *sql.DB
	reader       *gorm.DB
	writerPool   *sql.DB
	writer       *writer
	checkpointer *checkpointer
	epoch        string
}

// Open creates or opens the database in dataDirectory and applies pending migrations.
func Open(ctx context.Context, dataDirectory string) (*DB, error) {
	db := &DB{}
	if err := db.connect(ctx, filepath.Join(dataDirectory, FileName)); err != nil {
		return nil, errors.Join(fmt.Errorf("open database in %s: %w", dataDirectory, err), db.Close())
	}
	return db, nil
}

func (db *DB) connect(ctx context.Context, path string) (err error) {
	if db.writerPool, err = openPool(path, writerOptions); err != nil {
		return err
	}
	if err = migrate(ctx, db.writerPool); err != nil {
		return err
	}
	if db.writer, err = startWriter(ctx, db.writerPool); err != nil {
		return err
	}
	checkpointerPool, err := openPool(path, checkpointerOptions)
	if err != nil {
		return err
	}
	db.checkpointer = startCheckpointer(checkpointerPool, db.writer)
	if db.readerPool, err = openPool(path, readerOptions); err != nil {
		return err
	}
	db.readerPool.SetMaxOpenConns(readerCount)
	db.readerPool.SetMaxIdleConns(readerCount)
	if db.reader, err = openGorm(db.readerPool); err != nil {
		return err
	}
	return db.Read(ctx).Raw("SELECT epoch FROM database_state").Scan(&db.epoch).Error
}

func openPool(path, options string) (*sql.DB, error) {
	return sql.Open(sqlite.DriverName, "file:"+url.PathEscape(path)+"?"+options)
}

func openGorm(pool gorm.ConnPool) (*gorm.DB, error) {
	// GORM's logger would print bound values. Errors are logged where they are handled.
	return gorm.Open(sqlite.New(sqlite.Config{Conn: pool}), &gorm.Config{Logger: logger.Discard, SkipDefaultTransaction: true})
}

func migrate(ctx context.Context, pool *sql.DB) error {
	provider, err := goose.NewProvider(goose.DialectSQLite3, pool, migrations.Files)
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}

// Epoch identifies this database's history. A restore changes it.
func (db *DB) Epoch() string {
	return db.epoch
}

// Read returns a read-only handle. Each statement sees the latest commit.
func (db *DB) Read(ctx context.Context) *gorm.DB {
	return db.reader.WithContext(ctx)
}

// ReadRow runs a query that every request makes, without the cost of GORM's statement builder or of cancellation.
func (db *DB) ReadRow(query string, args ...any) *sql.Row {
	return db.readerPool.QueryRow(query, args...)
}

// ReadSnapshot runs read in a read-only transaction, so its statements see one state.
func (db *DB) ReadSnapshot(ctx context.Context, read func(tx *gorm.DB) error) error {
	return db.Read(ctx).Transaction(read)
}

// Close waits for the writes in progress and closes all connections.
func (db *DB) Close() error {
	var err error
	if db.readerPool != nil {
		err = db.readerPool.Close()
	}
	if db.writer != nil {
		err = errors.Join(err, db.writer.stop())
	}
	if db.checkpointer != nil {
		err = errors.Join(err, db.checkpointer.stop())
	}
	if db.writerPool != nil {
		err = errors.Join(err, db.writerPool.Close())
	}
	return err
}

// CopyTo writes a consistent copy of the database in dataDirectory to outputDirectory.
// A server can keep writing meanwhile.
func CopyTo(ctx context.Context, dataDirectory, outputDirectory string) error {
	pool, err := openPool(filepath.Join(dataDirectory, FileName), commonOptions+"&mode=rw&_synchronous=FULL")
	if err != nil {
		return err
	}
	_, err = pool.ExecContext(ctx, "VACUUM INTO ?", filepath.Join(outputDirectory, FileName))
	return errors.Join(err, pool.Close())
}

// IsStorageFailure reports whether err means that SQLite could not use the disk.
func IsStorageFailure(err error) bool {
	failure, ok := errors.AsType[sqlite3.Error](err)
	if !ok {
		return false
	}
	switch failure.Code {
	case sqlite3.ErrFull, sqlite3.ErrIoErr, sqlite3.ErrReadonly, sqlite3.ErrCantOpen, sqlite3.ErrBusy:
		return true
	default:
		return false
	}
}
