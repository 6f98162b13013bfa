// Package enquiries manages enquiries and their follow-ups.
package enquiries

import (
	"github.com/jackc/pgx/v5/pgxpool"
)

// Handler serves this package's operations.
type Handler struct {
	DB *pgxpool.Pool
}
