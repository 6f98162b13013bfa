// Package students manages admissions, student records and section membership.
package students

import (
	"github.com/jackc/pgx/v5/pgxpool"
)

// Handler serves this package's operations.
type Handler struct {
	DB *pgxpool.Pool
}
