package auth

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/authenticator"
	"rostra/internal/database"
	"rostra/internal/events"
	"rostra/internal/optional"
	"rostra/internal/plaintext"
	"rostra/internal/problem"
	"rostra/internal/session"
	"rostra/internal/staff"
	"rostra/internal/throttle"
)

// SignIn creates a session for a correct email and password, and a correct code if the account has an authenticator.
func (h Handler) SignIn(ctx context.Context, request api.SignInRequestObject) (api.SignInResponseObject, error) {
	email := plaintext.NormalizeEmail(request.Body.Email)
	stored, err := h.verifyCredentials(ctx, email, request.Body.Password)
	if err != nil {
		return nil, err
	}
	// This precedes the second step, so that a refused sign-in consumes no code.
	if err := session.CheckEnabled(ctx, h.DB, stored.ID); err != nil {
		return nil, err
	}
	err = h.Authenticators.VerifyCode(ctx, h.Now(), stored.ID, optional.GetOr(request.Body.Code, ""))
	if errors.Is(err, authenticator.ErrCodeRequired) {
		return nil, problem.Unauthorized("two_step_code_required", "the account has two-step sign-in; send code with email and password")
	}
	if err != nil {
		return nil, err
	}
	if err := h.trustClientNetwork(ctx, email); err != nil {
		return nil, err
	}
	token, err := h.Sessions.CreateForDevice(ctx, h.DB, stored.ID, optional.GetTrimmedOr(request.Body.DeviceName, ""))
	if err != nil {
		return nil, err
	}
	actor, err := h.Sessions.Authenticate(ctx, token)
	if err != nil {
		return nil, err
	}
	result := api.SignIn200JSONResponse{Token: token, AccountID: actor.ID}
	if actor.Role == "" {
		return result, nil
	}
	member, err := staff.Get(ctx, h.DB, actor, actor.ID)
	result.Staff = &member
	return result, err
}

// verifyCredentials does the same work, and returns the same error, for an unknown email and a wrong password.
func (h Handler) verifyCredentials(ctx context.Context, email, password string) (account, error) {
	counters, err := h.listSignInCounters(ctx, email)
	if err != nil {
		return account{}, err
	}
	if err := throttle.Consume(ctx, h.DB, h.Now(), counters...); err != nil {
		return account{}, err
	}
	stored, err := database.QueryOne[account](ctx, h.DB, `SELECT id, password_hash FROM accounts WHERE email = $1`, email)
	if errors.Is(err, pgx.ErrNoRows) {
		stored.PasswordHash = formatDecoyHash(h.BcryptCost)
	} else if err != nil {
		return account{}, err
	}
	if !matchesPassword(stored.PasswordHash, password) {
		return account{}, problem.Unauthorized("invalid_credentials", "Email or password incorrect")
	}
	return stored, throttle.Refund(ctx, h.DB, counters...)
}

// SignOut deletes the caller's session and ends its streams.
func (h Handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	actor := session.GetActor(ctx)
	return api.SignOut204Response{}, pgx.BeginFunc(ctx, h.DB, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, `DELETE FROM sessions WHERE id = $1`, actor.SessionID); err != nil {
			return err
		}
		return events.PublishAccessChange(ctx, tx, actor.InstitutionID, actor.ID)
	})
}
