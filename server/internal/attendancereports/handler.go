// Package attendancereports aggregates attendance for reports and the live board.
package attendancereports

import (
	"github.com/jackc/pgx/v5/pgxpool"
)

// Handler serves this package's operations.
type Handler struct {
	DB *pgxpool.Pool
}
