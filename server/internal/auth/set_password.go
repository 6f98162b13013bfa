package auth

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/database"
	"rostra/internal/mail"
	"rostra/internal/passwordlinks"
	"rostra/internal/plaintext"
	"rostra/internal/problem"
	"rostra/internal/session"
)

const passwordChangedBody = `The password of your Rostra account was just changed, and your other devices were signed out.

If this wasn't you, choose "Forgot password?" in the app now and tell your institution's management.
`

// ForgotPassword mails a reset link to an enabled account. It answers alike, and runs the same
// statements, for any other email.
func (h Handler) ForgotPassword(ctx context.Context, request api.ForgotPasswordRequestObject) (api.ForgotPasswordResponseObject, error) {
	email := plaintext.NormalizeEmail(request.Body.Email)
	if err := h.throttleMail(ctx, email); err != nil {
		return nil, err
	}
	return api.ForgotPassword202Response{}, pgx.BeginFunc(ctx, h.DB, func(tx pgx.Tx) error {
		accountID, err := database.QueryValue[uuid.UUID](ctx, tx,
			`SELECT id FROM accounts LEFT JOIN staff USING (id) WHERE accounts.email = $1 AND active IS NOT false`, email)
		if errors.Is(err, pgx.ErrNoRows) {
			return passwordlinks.SendDecoyReset(ctx, tx, h.Now(), h.PublicURL, email)
		}
		if err != nil {
			return err
		}
		return passwordlinks.SendReset(ctx, tx, h.Now(), h.PublicURL, accountID, email)
	})
}

// SetPassword accepts an invitation or completes a reset, depending on the token's link.
func (h Handler) SetPassword(ctx context.Context, request api.SetPasswordRequestObject) (api.SetPasswordResponseObject, error) {
	if err := checkNewPassword("password", request.Body.Password); err != nil {
		return nil, err
	}
	link, err := database.InTransaction(ctx, h.DB, func(tx pgx.Tx) (passwordlinks.Link, error) {
		link, err := passwordlinks.Find(ctx, tx, h.Now(), request.Body.Token)
		if errors.Is(err, pgx.ErrNoRows) {
			return link, problem.InvalidField("link_expired", "token", "is unknown, has expired or was used")
		}
		if err != nil {
			return link, err
		}
		passwordHash, err := h.hashPassword(request.Body.Password)
		if err != nil {
			return link, err
		}
		if link.Purpose == passwordlinks.Invitation {
			return link, h.acceptInvitation(ctx, tx, link, passwordHash)
		}
		return link, replacePassword(ctx, tx, link.AccountID, passwordHash, uuid.Nil)
	})
	if err != nil {
		return nil, err
	}
	return api.SetPassword204Response{}, h.trustClientNetwork(ctx, link.Email)
}

// ChangePassword replaces the caller's password and token, and ends their other sessions.
func (h Handler) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	actor := session.GetActor(ctx)
	if err := checkNewPassword("newPassword", request.Body.NewPassword); err != nil {
		return nil, err
	}
	if err := VerifyPassword(ctx, h.DB, actor, "currentPassword", request.Body.CurrentPassword); err != nil {
		return nil, err
	}
	passwordHash, err := h.hashPassword(request.Body.NewPassword)
	if err != nil {
		return nil, err
	}
	token, err := database.InTransaction(ctx, h.DB, func(tx pgx.Tx) (string, error) {
		if err := replacePassword(ctx, tx, actor.ID, passwordHash, actor.SessionID); err != nil {
			return "", err
		}
		return h.Sessions.ReplaceToken(ctx, tx, actor)
	})
	return api.ChangePassword200JSONResponse{Token: token}, err
}

func replacePassword(ctx context.Context, tx pgx.Tx, accountID uuid.UUID, passwordHash string, keptSessionID uuid.UUID) error {
	if err := passwordlinks.Revoke(ctx, tx, accountID); err != nil {
		return err
	}
	var email string
	var institutionID uuid.NullUUID
	err := tx.QueryRow(ctx, `
		UPDATE accounts SET password_hash = $2 WHERE id = $1
		RETURNING email, (SELECT institution_id FROM staff WHERE id = $1)`, accountID, passwordHash).Scan(&email, &institutionID)
	if err != nil {
		return err
	}
	if err := EndSessions(ctx, tx, institutionID.UUID, accountID, keptSessionID); err != nil {
		return err
	}
	return mail.Enqueue(ctx, tx, mail.Message{Recipient: email, Subject: "Your Rostra password was changed", Body: passwordChangedBody})
}

func (h Handler) acceptInvitation(ctx context.Context, tx pgx.Tx, link passwordlinks.Link, passwordHash string) error {
	if err := releaseEmail(ctx, tx, link.Email); err != nil {
		return err
	}
	member := session.Actor{ID: link.AccountID, Now: h.Now()}
	err := tx.QueryRow(ctx, `
		UPDATE staff SET invitation_pending = false, version = version + 1 WHERE id = $1 AND email = $2
		RETURNING institution_id, name`, member.ID, link.Email).Scan(&member.InstitutionID, &member.Name)
	if err != nil {
		return err
	}
	if err := h.insertAccount(ctx, tx, account{ID: member.ID, Email: link.Email, Name: member.Name, PasswordHash: passwordHash}); err != nil {
		return err
	}
	if err := passwordlinks.Revoke(ctx, tx, member.ID); err != nil {
		return err
	}
	return audit.Record(ctx, tx, member, audit.Entry{Topic: api.TopicStaff, Action: "staff.joined", RecordID: member.ID, RecordLabel: member.Name})
}

// releaseEmail deletes the account that holds email, unless it is an active member of an institution.
// The invitation link proves ownership of the mailbox, and only its holder sees the refusal.
func releaseEmail(ctx context.Context, tx pgx.Tx, email string) error {
	accountID, err := database.QueryValue[uuid.UUID](ctx, tx, `SELECT id FROM accounts WHERE email = $1 FOR UPDATE`, email)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	// A separate statement sees a first-run setup that committed while the lock was awaited.
	isMember, err := database.QueryValue[bool](ctx, tx, `SELECT EXISTS (SELECT FROM staff WHERE id = $1 AND active)`, accountID)
	if err != nil {
		return err
	}
	if isMember {
		return problem.Conflict("email_in_use", "the email belongs to an active member of another institution")
	}
	return DeleteAccount(ctx, tx, accountID)
}
