// Package numbering assigns gapless yearly numbers.
package numbering

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/internal/database"
)

// Kind names one sequence of an institution.
type Kind string

const (
	Admission Kind = "admission"
	Receipt   Kind = "receipt"
)

// Reserve takes count consecutive values from the year's sequence and returns the first.
// The sequence stays locked until tx ends, and a rollback returns the values.
func Reserve(ctx context.Context, tx pgx.Tx, institutionID uuid.UUID, kind Kind, year, count int) (int, error) {
	lastValue, err := database.QueryValue[int](ctx, tx, `
		INSERT INTO number_sequences AS sequences (institution_id, kind, year, last_value) VALUES ($1, $2, $3, $4)
		ON CONFLICT (institution_id, kind, year) DO UPDATE SET last_value = sequences.last_value + $4
		RETURNING last_value`, institutionID, kind, year, count)
	return lastValue - count + 1, err
}

// Format returns a number such as 2026-0042 or R-2026-0042.
func Format(kind Kind, year, value int) string {
	number := fmt.Sprintf("%d-%04d", year, value)
	if kind == Receipt {
		return "R-" + number
	}
	return number
}
