package twostep

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/auth"
	"rostra/internal/authenticator"
	"rostra/internal/optional"
	"rostra/internal/problem"
	"rostra/internal/session"
	"rostra/internal/staff"
)

// reauthenticate checks each factor that actor's account has.
func (h Handler) reauthenticate(ctx context.Context, actor session.Actor, proof api.Reauthentication) error {
	if err := auth.VerifyPassword(ctx, h.DB, actor, "password", proof.Password); err != nil {
		return err
	}
	err := h.Authenticators.VerifyCode(ctx, actor.Now, actor.ID, optional.GetOr(proof.Code, ""))
	if errors.Is(err, authenticator.ErrCodeRequired) {
		return problem.InvalidField("two_step_code_required", "code", "is required, because the account has two-step sign-in")
	}
	return err
}

// lockEnrolledCaller returns actor's staff record, or a 409 when they have no authenticator.
// Each change to a member's second factor holds the lock on that record.
func lockEnrolledCaller(ctx context.Context, tx pgx.Tx, actor session.Actor) (api.Staff, error) {
	member, err := staff.Lock(ctx, tx, actor, actor.ID)
	if err != nil {
		return member, err
	}
	return member, checkEnrolled(member)
}

func checkEnrolled(member api.Staff) error {
	if !*member.TwoStepEnabled {
		return problem.Conflict("two_step_off", "the account has no authenticator")
	}
	return nil
}
