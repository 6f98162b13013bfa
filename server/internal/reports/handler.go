// Package reports aggregates enquiries, admissions, collections and balances, and lists the rows behind each figure.
package reports

import (
	"github.com/jackc/pgx/v5/pgxpool"
)

// Handler serves this package's operations.
type Handler struct {
	DB *pgxpool.Pool
}
