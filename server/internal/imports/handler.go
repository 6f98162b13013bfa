// Package imports imports students and staff from spreadsheets.
package imports

import (
	"github.com/jackc/pgx/v5/pgxpool"
)

// Handler serves this package's operations.
type Handler struct {
	DB *pgxpool.Pool
	// PublicURL is the base of the links in invitations.
	PublicURL string
}
