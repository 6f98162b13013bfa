package passwordlinks

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"

	"rostra/internal/problem"
	"rostra/internal/session"
	"rostra/internal/throttle"
)

const recipientLimitCode = "recipient_invitation_limit"

var (
	// institutionLimit allows five staff imports of the largest size.
	institutionLimit = throttle.Limit{
		Name: "invitations_per_institution", MaxAttempts: 5000, Window: 24 * time.Hour, ProblemCode: "institution_invitation_limit",
	}
	// pairLimit is lower than recipientLimit, so one institution cannot block another's invitation.
	pairLimit = throttle.Limit{
		Name: "invitations_per_institution_and_email", MaxAttempts: 5, Window: 24 * time.Hour, ProblemCode: recipientLimitCode,
	}
	recipientLimit = throttle.Limit{
		Name: "invitations_per_email", MaxAttempts: 20, Window: 24 * time.Hour, ProblemCode: recipientLimitCode,
	}
)

// throttleInvitation counts inside tx, so only mail that is queued counts. A refusal names email,
// which tells the sender of an import the row to remove.
func throttleInvitation(ctx context.Context, tx pgx.Tx, actor session.Actor, email string) error {
	institutionID := actor.InstitutionID.String()
	err := throttle.Consume(ctx, tx, actor.Now,
		institutionLimit.NewCounter(institutionID), pairLimit.NewCounter(institutionID, email), recipientLimit.NewCounter(email))
	if refusal, ok := errors.AsType[*problem.Error](err); ok {
		return refusal.With("email", email)
	}
	return err
}
