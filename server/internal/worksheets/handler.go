// Package worksheets stores daily worksheets and reports on staff work.
package worksheets

import (
	"github.com/jackc/pgx/v5/pgxpool"
)

// Handler serves this package's operations.
type Handler struct {
	DB *pgxpool.Pool
}
