package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/mail"
	"rostra/internal/optional"
	"rostra/internal/plaintext"
	"rostra/internal/problem"
)

const (
	codeLifetime    = 15 * time.Minute
	maxCodeAttempts = 5
)

const codeBody = `Your Rostra sign-up code is:

%s

Enter it in the app within 15 minutes. If you didn't ask for it, you can ignore this message.
`

const existingAccountBody = `Someone asked to sign up for Rostra with this email address, but it already has an account.

Sign in to the app instead, or choose "Forgot password?" there. If this wasn't you, you can ignore this message.
`

// SignUp mails a code. An email that has an account gets a notice instead, but its code is stored too,
// so that neither this operation nor ConfirmSignUp reveals the account.
func (h Handler) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	if err := h.checkSignUpOpen(); err != nil {
		return nil, err
	}
	email := plaintext.NormalizeEmail(request.Body.Email)
	if err := h.throttleMail(ctx, email); err != nil {
		return nil, err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return nil, err
	}
	code := fmt.Sprintf("%06d", number)
	return api.SignUp202Response{}, pgx.BeginFunc(ctx, h.DB, func(tx pgx.Tx) error {
		hasAccount, err := database.QueryValue[bool](ctx, tx, `
			INSERT INTO sign_up_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
			ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0
			RETURNING EXISTS (SELECT FROM accounts WHERE email = $1)`, email, h.hashCode(email, code), h.Now().Add(codeLifetime))
		if err != nil {
			return err
		}
		if hasAccount {
			return mail.Enqueue(ctx, tx, mail.Message{Recipient: email, Subject: "You already have a Rostra account", Body: existingAccountBody})
		}
		return mail.Enqueue(ctx, tx, mail.Message{Recipient: email, Subject: "Your Rostra sign-up code", Body: fmt.Sprintf(codeBody, code)})
	})
}

// ConfirmSignUp creates an account, with no institution yet, for a correct code.
func (h Handler) ConfirmSignUp(ctx context.Context, request api.ConfirmSignUpRequestObject) (api.ConfirmSignUpResponseObject, error) {
	if err := h.checkSignUpOpen(); err != nil {
		return nil, err
	}
	if err := checkNewPassword("password", request.Body.Password); err != nil {
		return nil, err
	}
	email := plaintext.NormalizeEmail(request.Body.Email)
	if err := h.verifyCode(ctx, email, request.Body.Code); err != nil {
		return nil, err
	}
	passwordHash, err := h.hashPassword(request.Body.Password)
	if err != nil {
		return nil, err
	}
	created := account{ID: uuid.New(), Email: email, Name: strings.TrimSpace(request.Body.Name), PasswordHash: passwordHash}
	token, err := database.InTransaction(ctx, h.DB, func(tx pgx.Tx) (string, error) {
		if _, err := tx.Exec(ctx, `DELETE FROM sign_up_codes WHERE email = $1`, email); err != nil {
			return "", err
		}
		if err := h.insertAccount(ctx, tx, created); err != nil {
			return "", err
		}
		return h.Sessions.CreateForDevice(ctx, tx, created.ID, optional.GetTrimmedOr(request.Body.DeviceName, ""))
	})
	return api.ConfirmSignUp200JSONResponse{Token: token, AccountID: created.ID}, err
}

func (h Handler) checkSignUpOpen() error {
	if !h.SignUpOpen {
		return problem.Forbidden("sign_up_closed", "SIGN_UP_OPEN is false; only invited members can create an account")
	}
	return nil
}

// verifyCode counts the attempt outside a transaction, so a wrong code cannot roll it back.
func (h Handler) verifyCode(ctx context.Context, email, code string) error {
	codeHash, err := database.QueryValue[[]byte](ctx, h.DB, `
		UPDATE sign_up_codes SET attempt_count = attempt_count + 1
		WHERE email = $1 AND expires_at > $2 AND attempt_count < $3
		RETURNING code_hash`, email, h.Now(), maxCodeAttempts)
	if errors.Is(err, pgx.ErrNoRows) {
		return problem.InvalidField("code_expired", "code", "has expired, was used or has no attempts left")
	}
	if err != nil {
		return err
	}
	if !hmac.Equal(codeHash, h.hashCode(email, code)) {
		return problem.InvalidField("wrong_code", "code", "does not match the mailed code")
	}
	return nil
}

// hashCode is keyed, because an unkeyed hash of six digits can be reversed by enumeration.
func (h Handler) hashCode(email, code string) []byte {
	hash := hmac.New(sha256.New, h.Sessions.Secret)
	hash.Write([]byte("sign_up_code\n" + email + "\n" + code))
	return hash.Sum(nil)
}
