// Package search searches across the records that a role may read.
package search

import (
	"github.com/jackc/pgx/v5/pgxpool"
)

// Handler serves this package's operations.
type Handler struct {
	DB *pgxpool.Pool
}
