// Package auth signs accounts up, in and out, and manages their passwords.
package auth

import (
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"rostra/internal/authenticator"
	"rostra/internal/session"
)

// Handler serves this package's operations.
type Handler struct {
	DB             *pgxpool.Pool
	Sessions       *session.Manager
	Authenticators authenticator.Store
	Now            func() time.Time
	// PublicURL is the base of the links in mail.
	PublicURL  string
	SignUpOpen bool
	BcryptCost int
}
