// Package attendancereports aggregates attendance over date ranges, from the rollups that triggers maintain.
package attendancereports

import (
	"github.com/jackc/pgx/v5/pgxpool"
)

// Handler serves this package's operations.
type Handler struct {
	DB *pgxpool.Pool
}
