// Package tasks manages the tasks assigned to staff.
package tasks

import (
	"github.com/jackc/pgx/v5/pgxpool"
)

// Handler serves this package's operations.
type Handler struct {
	DB *pgxpool.Pool
}
