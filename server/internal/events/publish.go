// Package events carries change events between servers with LISTEN/NOTIFY and streams them to clients.
package events

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/session"
)

const channelName = "rostra_events"

// Event names a changed record. It carries ids only, because a NOTIFY payload is limited to 8,000 bytes.
type Event struct {
	InstitutionID uuid.UUID `json:"institutionId"`
	Topic         api.Topic `json:"topic"`
	ID            uuid.UUID `json:"id"`
	// OwnerIDs are staff who receive the event although their role cannot read all of Topic.
	OwnerIDs []uuid.UUID `json:"ownerIds,omitempty"`
	// Scope lets a stream select a subset of Topic, such as one section's date.
	Scope string `json:"scope,omitempty"`
}

// Publish delivers events to every server when tx commits.
func Publish(ctx context.Context, tx pgx.Tx, events ...Event) error {
	return PublishAfter(ctx, tx, &pgx.Batch{}, events...)
}

// PublishAfter runs the statements of batch and then Publish, in one round trip. When db is a pool,
// they run in a transaction of their own.
func PublishAfter(ctx context.Context, db database.Querier, batch *pgx.Batch, events ...Event) error {
	for _, event := range events {
		payload, err := json.Marshal(event)
		if err != nil {
			return fmt.Errorf("encode %s event: %w", event.Topic, err)
		}
		batch.Queue(`SELECT pg_notify($1, $2)`, channelName, string(payload))
	}
	return db.SendBatch(ctx, batch).Close()
}

func (e Event) isVisibleTo(actor session.Actor) bool {
	return actor.CanReadAll(e.Topic) || slices.Contains(e.OwnerIDs, actor.ID)
}

// mayChangeAccessOf reports whether the event can concern actor's role, sessions or institution.
func (e Event) mayChangeAccessOf(actor session.Actor) bool {
	return e.ID == actor.ID || e.ID == actor.InstitutionID
}

// PublishAccessChange makes the account's open streams check their sessions. No client receives it.
func PublishAccessChange(ctx context.Context, tx pgx.Tx, institutionID, accountID uuid.UUID) error {
	return Publish(ctx, tx, Event{InstitutionID: institutionID, ID: accountID})
}
