// Package session issues and verifies session tokens and describes the caller of a request.
package session

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"rostra/api"
	"rostra/internal/calendar"
)

// Actor is the authenticated caller, as stored at the time of the request.
type Actor struct {
	// ID is both the account id and the staff id.
	ID        uuid.UUID
	SessionID uuid.UUID
	// Role is empty, and the institution's fields are zero, for an account with no institution.
	Role          api.Role
	Name          string
	InstitutionID uuid.UUID
	AcademicYear  string
	// NeedsTwoStepSetup is true when the institution requires a second factor and the account has none.
	NeedsTwoStepSetup bool
	// Now is the time of the request in the institution's time zone.
	Now time.Time
}

// Today returns the institution's current date.
func (a Actor) Today() calendar.Date {
	return calendar.DateOf(a.Now)
}

// HasRole reports whether the actor has one of roles.
func (a Actor) HasRole(roles ...api.Role) bool {
	return slices.Contains(roles, a.Role)
}

type actorKey struct{}

// WithActor returns a context that carries actor.
func WithActor(ctx context.Context, actor Actor) context.Context {
	return context.WithValue(ctx, actorKey{}, actor)
}

// GetActor returns the caller. It panics in a public operation, which has none.
func GetActor(ctx context.Context) Actor {
	return ctx.Value(actorKey{}).(Actor)
}
