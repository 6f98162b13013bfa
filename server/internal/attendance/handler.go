// Package attendance records, edits and streams attendance sessions.
package attendance

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"rostra/internal/events"
)

// Handler serves this package's operations.
type Handler struct {
	DB     *pgxpool.Pool
	Broker *events.Broker
}
