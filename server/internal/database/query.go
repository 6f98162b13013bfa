package database

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

// Querier is satisfied by a pool and by a transaction.
type Querier interface {
	Exec(ctx context.Context, sql string, args ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, args ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, args ...any) pgx.Row
	SendBatch(ctx context.Context, batch *pgx.Batch) pgx.BatchResults
}

// QueryAll scans each row into a T by column name: admission_no fills AdmissionNo.
// Fields without a column keep their zero value. The result is never nil.
func QueryAll[T any](ctx context.Context, db Querier, sql string, args ...any) ([]T, error) {
	rows, _ := db.Query(ctx, sql, args...) // CollectRows returns the query error.
	return pgx.CollectRows(rows, pgx.RowToStructByNameLax[T])
}

// QueryOne scans the first row like QueryAll. It returns pgx.ErrNoRows when there is none,
// which the API reports as an unknown record.
func QueryOne[T any](ctx context.Context, db Querier, sql string, args ...any) (T, error) {
	rows, _ := db.Query(ctx, sql, args...) // CollectOneRow returns the query error.
	return pgx.CollectOneRow(rows, pgx.RowToStructByNameLax[T])
}

// QueryValue returns the only column of the first row.
func QueryValue[T any](ctx context.Context, db Querier, sql string, args ...any) (T, error) {
	var value T
	err := db.QueryRow(ctx, sql, args...).Scan(&value)
	return value, err
}

// QueryValues returns the only column of each row.
func QueryValues[T any](ctx context.Context, db Querier, sql string, args ...any) ([]T, error) {
	rows, _ := db.Query(ctx, sql, args...) // CollectRows returns the query error.
	return pgx.CollectRows(rows, pgx.RowTo[T])
}

// InTransaction runs write in a transaction and commits when it returns no error.
func InTransaction[T any](ctx context.Context, pool *pgxpool.Pool, write func(tx pgx.Tx) (T, error)) (T, error) {
	var result T
	err := pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) (err error) {
		result, err = write(tx)
		return err
	})
	return result, err
}

// LockID serializes transactions on id, whether or not a row with that id exists.
func LockID(ctx context.Context, tx pgx.Tx, id uuid.UUID) error {
	_, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(uuid_hash_extended($1, 0))`, id)
	return err
}

// CreateOnce makes a create idempotent on the client-made clientID, which may be nil. It returns
// the record that get finds for that id, or else calls create and reports created as true.
// get must find only a record that the same request could have made, such as one of the same student.
// Any other holder of the id then fails create with a unique violation.
func CreateOnce[T any](
	ctx context.Context, pool *pgxpool.Pool, clientID *uuid.UUID,
	get, create func(tx pgx.Tx, id uuid.UUID) (T, error),
) (record T, created bool, err error) {
	record, err = InTransaction(ctx, pool, func(tx pgx.Tx) (T, error) {
		if clientID == nil {
			created = true
			return create(tx, uuid.Must(uuid.NewV7()))
		}
		if err := LockID(ctx, tx, *clientID); err != nil {
			return record, err
		}
		existing, err := get(tx, *clientID)
		if !errors.Is(err, pgx.ErrNoRows) {
			return existing, err
		}
		created = true
		return create(tx, *clientID)
	})
	return record, created, err
}
