// Package twostep turns two-step sign-in on and off, for one account or a whole institution.
package twostep

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"rostra/internal/authenticator"
	"rostra/internal/session"
)

// Handler serves this package's operations.
type Handler struct {
	DB             *pgxpool.Pool
	Sessions       *session.Manager
	Authenticators authenticator.Store
}
