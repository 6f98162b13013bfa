// Package audit records who changed what, and serves that history.
package audit

import (
	"context"
	"encoding/json"
	"fmt"
	"reflect"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/events"
	"rostra/internal/session"
)

// Entry describes one write.
type Entry struct {
	Topic api.Topic
	// Action is noun.past_participle, such as department.renamed.
	Action   string
	RecordID uuid.UUID
	// RecordLabel names the record for readers of the log.
	RecordLabel string
	// StudentID puts the entry in that student's history and in the scope of their erasure.
	StudentID *uuid.UUID
	// Before and After are JSON objects, usually API types. Before is nil for a create, After for a delete.
	Before, After any
	// OwnerIDs are staff who receive the change event although their role cannot read all of Topic.
	OwnerIDs []uuid.UUID
}

// fieldChange is the stored form of one changed field.
type fieldChange struct {
	Before any `json:"before"`
	After  any `json:"after"`
}

// Bookkeeping fields that change with every write or identify the record.
var ignoredFields = []string{"id", "institutionId", "version", "createdAt", "updatedAt"}

// Record stores entry and publishes its change event. Both commit with tx.
func Record(ctx context.Context, tx pgx.Tx, actor session.Actor, entry Entry) error {
	changes, err := diffFields(entry.Before, entry.After)
	if err != nil {
		return fmt.Errorf("diff %s: %w", entry.Action, err)
	}
	batch := &pgx.Batch{}
	batch.Queue(`
		INSERT INTO audit_entries (institution_id, actor_id, topic, action, record_id, record_label, student_id, changes, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
		actor.InstitutionID, actor.ID, entry.Topic, entry.Action, entry.RecordID, entry.RecordLabel, entry.StudentID, changes, actor.Now)
	return events.PublishAfter(ctx, tx, batch, events.Event{
		InstitutionID: actor.InstitutionID, Topic: entry.Topic, ID: entry.RecordID, OwnerIDs: entry.OwnerIDs,
	})
}

func diffFields(before, after any) (map[string]fieldChange, error) {
	beforeFields, err := convertToFields(before)
	if err != nil {
		return nil, err
	}
	afterFields, err := convertToFields(after)
	if err != nil {
		return nil, err
	}
	changes := map[string]fieldChange{}
	for _, fields := range []map[string]any{beforeFields, afterFields} {
		for name := range fields {
			if !reflect.DeepEqual(beforeFields[name], afterFields[name]) {
				changes[name] = fieldChange{Before: beforeFields[name], After: afterFields[name]}
			}
		}
	}
	for _, name := range ignoredFields {
		delete(changes, name)
	}
	return changes, nil
}

func convertToFields(record any) (map[string]any, error) {
	encoded, err := json.Marshal(record)
	if err != nil {
		return nil, err
	}
	var fields map[string]any
	err = json.Unmarshal(encoded, &fields)
	return fields, err
}
