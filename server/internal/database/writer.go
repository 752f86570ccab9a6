package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"runtime/debug"

	"gorm.io/gorm"
)

const maxBatchSize = 256

var errClosed = errors.New("database is closed")

// writer owns the only connection that writes. It runs all waiting writes in one
// transaction, each in a savepoint, so that they share the cost of one fsync.
type writer struct {
	connection *sql.Conn
	tx         *gorm.DB
	requests   chan *writeRequest
	// batchEnds wakes the checkpointer. It holds at most one signal.
	batchEnds chan struct{}
	stopping  chan struct{}
	stopped   chan struct{}
}

type writeRequest struct {
	apply func(tx *gorm.DB) error
	// isStandalone runs apply outside a transaction, as a checkpoint requires.
	isStandalone bool
	err          error
	done         chan struct{}
}

// Write runs apply atomically and returns once its changes are durable. An error from apply
// rolls back only its own changes. Every other write waits for apply, so it must use only tx,
// do no other I/O and not call Write. ctx cancels the wait for the writer, never a started write.
func (db *DB) Write(ctx context.Context, apply func(tx *gorm.DB) error) error {
	return db.writer.submit(ctx, &writeRequest{apply: apply})
}

func startWriter(ctx context.Context, pool *sql.DB) (*writer, error) {
	connection, err := pool.Conn(ctx)
	if err != nil {
		return nil, err
	}
	tx, err := openGorm(connection)
	if err == nil {
		_, err = connection.ExecContext(ctx, writerPragmas)
	}
	if err != nil {
		return nil, errors.Join(err, connection.Close())
	}
	w := &writer{
		connection: connection,
		tx:         tx,
		requests:   make(chan *writeRequest),
		batchEnds:  make(chan struct{}, 1),
		stopping:   make(chan struct{}),
		stopped:    make(chan struct{}),
	}
	go w.run()
	return w, nil
}

func (w *writer) submit(ctx context.Context, request *writeRequest) error {
	request.done = make(chan struct{})
	select {
	case w.requests <- request:
		<-request.done
		return request.err
	case <-ctx.Done():
		return ctx.Err()
	case <-w.stopping:
		return errClosed
	}
}

func (w *writer) stop() error {
	close(w.stopping)
	<-w.stopped
	return w.connection.Close()
}

func (w *writer) run() {
	defer close(w.stopped)
	defer close(w.batchEnds)
	for {
		select {
		case request := <-w.requests:
			w.runBatch(w.collectBatch(request))
			w.signalBatchEnd()
		case <-w.stopping:
			return
		}
	}
}

func (w *writer) signalBatchEnd() {
	select {
	case w.batchEnds <- struct{}{}:
	default:
	}
}

func (w *writer) collectBatch(first *writeRequest) []*writeRequest {
	batch := []*writeRequest{first}
	for len(batch) < maxBatchSize {
		select {
		case request := <-w.requests:
			batch = append(batch, request)
		default:
			return batch
		}
	}
	return batch
}

func (w *writer) runBatch(batch []*writeRequest) {
	batchErr := w.commitBatch(batch)
	if batchErr != nil {
		// After an I/O error SQLite has often rolled back already, which makes this fail.
		_ = w.execute("ROLLBACK")
	}
	for _, request := range batch {
		if request.isStandalone {
			// Deferred, so that the batch's committed writes are answered first.
			defer w.runStandalone(request)
			continue
		}
		if batchErr != nil {
			// Even a refusal is void: it may rest on a write of this batch that was rolled back.
			request.err = batchErr
		}
		close(request.done)
	}
}

func (w *writer) runStandalone(request *writeRequest) {
	request.err = w.applySafely(request)
	close(request.done)
}

func (w *writer) commitBatch(batch []*writeRequest) error {
	if err := w.execute("BEGIN IMMEDIATE"); err != nil {
		return err
	}
	for _, request := range batch {
		if request.isStandalone {
			continue
		}
		if err := w.applyInSavepoint(request); err != nil {
			return err
		}
	}
	return w.execute("COMMIT")
}

// applyInSavepoint stores the request's own result in request.err, and returns an error
// only if the enclosing transaction is no longer usable.
func (w *writer) applyInSavepoint(request *writeRequest) error {
	if err := w.execute("SAVEPOINT request"); err != nil {
		return err
	}
	request.err = w.applySafely(request)
	if IsStorageFailure(request.err) {
		return request.err
	}
	if request.err != nil {
		if err := w.execute("ROLLBACK TO request"); err != nil {
			return err
		}
	}
	return w.execute("RELEASE request")
}

func (w *writer) applySafely(request *writeRequest) (err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("write panicked: %v\n%s", value, debug.Stack())
		}
	}()
	return request.apply(w.tx)
}

func (w *writer) execute(statement string) error {
	if _, err := w.connection.ExecContext(context.Background(), statement); err != nil {
		return fmt.Errorf("%s: %w", statement, err)
	}
	return nil
}
