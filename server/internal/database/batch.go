package database

import "github.com/jackc/pgx/v5"

// ScanOneInto returns a callback for a queued query that scans its first row like QueryOne.
func ScanOneInto[T any](target *T) func(pgx.Rows) error {
	return func(rows pgx.Rows) (err error) {
		*target, err = pgx.CollectOneRow(rows, pgx.RowToStructByNameLax[T])
		return err
	}
}

// ScanAllInto returns a callback for a queued query that scans its rows like QueryAll.
func ScanAllInto[T any](target *[]T) func(pgx.Rows) error {
	return func(rows pgx.Rows) (err error) {
		*target, err = pgx.CollectRows(rows, pgx.RowToStructByNameLax[T])
		return err
	}
}
