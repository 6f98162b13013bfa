package audit

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/internal/database"
	"rostra/internal/events"
	"rostra/internal/session"
)

// StudentChange is the part of a write that concerns one student.
type StudentChange struct {
	// StudentID is nil for a write that concerns no single student.
	StudentID     *uuid.UUID
	Before, After any
}

// RecordAll stores one copy of entry per element of studentChanges in a single statement, and
// publishes one change event that carries eventScope.
func RecordAll(ctx context.Context, tx pgx.Tx, actor session.Actor, entry Entry, eventScope string, studentChanges ...StudentChange) error {
	return RecordAllAfter(ctx, tx, &pgx.Batch{}, actor, entry, eventScope, studentChanges...)
}

// RecordAllAfter runs the statements of batch and then RecordAll, in one round trip. When db is a pool,
// they run in a transaction of their own.
func RecordAllAfter(
	ctx context.Context, db database.Querier, batch *pgx.Batch, actor session.Actor, entry Entry, eventScope string, studentChanges ...StudentChange,
) error {
	studentIDs := make([]*uuid.UUID, len(studentChanges))
	changes := make([]map[string]fieldChange, len(studentChanges))
	for index, change := range studentChanges {
		fields, err := diffFields(change.Before, change.After)
		if err != nil {
			return fmt.Errorf("diff %s: %w", entry.Action, err)
		}
		studentIDs[index], changes[index] = change.StudentID, fields
	}
	batch.Queue(`
		INSERT INTO audit_entries (institution_id, actor_id, topic, action, record_id, record_label, created_at, student_id, changes)
		SELECT $1, $2, $3, $4, $5, $6, $7, * FROM unnest($8::uuid[], $9::jsonb[])`,
		actor.InstitutionID, actor.ID, entry.Topic, entry.Action, entry.RecordID, entry.RecordLabel, actor.Now, studentIDs, changes)
	return events.PublishAfter(ctx, db, batch, events.Event{InstitutionID: actor.InstitutionID, Topic: entry.Topic, ID: entry.RecordID, Scope: eventScope})
}
