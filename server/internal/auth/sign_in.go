package auth

import (
	"context"
	"errors"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/events"
	"rostra/internal/problem"
	"rostra/internal/session"
	"rostra/internal/staff"
)

const maxPasswordBytes = 72

// SignIn creates a session for a correct email and password.
func (h Handler) SignIn(ctx context.Context, request api.SignInRequestObject) (api.SignInResponseObject, error) {
	type account struct {
		ID           uuid.UUID
		PasswordHash string
	}
	stored, err := database.QueryOne[account](ctx, h.DB, `SELECT id, password_hash FROM accounts WHERE email = $1`,
		strings.ToLower(strings.TrimSpace(request.Body.Email)))
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return nil, err
	}
	password := []byte(request.Body.Password)
	if len(password) > maxPasswordBytes || bcrypt.CompareHashAndPassword([]byte(stored.PasswordHash), password) != nil {
		return nil, problem.Unauthorized("invalid_credentials", "Email or password incorrect")
	}
	token, err := h.Sessions.Create(ctx, h.DB, stored.ID)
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
