package authenticator

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/pquerna/otp"
	"github.com/pquerna/otp/totp"

	"rostra/internal/database"
	"rostra/internal/problem"
	"rostra/internal/session"
)

const setupLifetime = 15 * time.Minute

// StartSetup generates a secret that actor's session can confirm. email labels it in the authenticator app.
func (s Store) StartSetup(ctx context.Context, actor session.Actor, email string) (*otp.Key, error) {
	key, err := totp.Generate(totp.GenerateOpts{Issuer: "Rostra", AccountName: email, Period: stepSeconds})
	if err != nil {
		return nil, err
	}
	_, err = s.DB.Exec(ctx, `
		INSERT INTO authenticator_setups (session_id, encrypted_secret, expires_at) VALUES ($1, $2, $3)
		ON CONFLICT (session_id) DO UPDATE SET encrypted_secret = $2, expires_at = $3`,
		actor.SessionID, s.Cipher.encryptSecret(actor.ID, key.Secret()), actor.Now.Add(setupLifetime))
	return key, err
}

// ConfirmSetup makes the session's new secret the account's authenticator, if code is its TOTP. It needs
// no throttle, because the session was given that secret. After an error, tx must be rolled back.
func (s Store) ConfirmSetup(ctx context.Context, tx pgx.Tx, actor session.Actor, code string) error {
	encryptedSecret, err := database.QueryValue[[]byte](ctx, tx, `
		DELETE FROM authenticator_setups WHERE session_id = $1 AND expires_at > $2 RETURNING encrypted_secret`, actor.SessionID, actor.Now)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return err
	}
	secret, ok := s.Cipher.decryptSecret(actor.ID, encryptedSecret)
	if !ok {
		return problem.Conflict("two_step_setup_expired", "the session has no key that awaits confirmation")
	}
	step, ok := findStep(secret, code, actor.Now)
	if !ok {
		return newWrongCodeError()
	}
	// Guesses at an earlier secret reveal nothing about this one, so its throttles start from zero.
	for _, counter := range listCodeCounters(actor.ID) {
		if err := counter.Reset(ctx, tx); err != nil {
			return err
		}
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO authenticators (account_id, encrypted_secret, last_used_step) VALUES ($1, $2, $3)
		ON CONFLICT (account_id) DO UPDATE SET encrypted_secret = $2, last_used_step = $3`, actor.ID, encryptedSecret, step)
	return err
}

// Delete removes the account's authenticator with its recovery codes.
func Delete(ctx context.Context, tx pgx.Tx, accountID uuid.UUID) error {
	_, err := tx.Exec(ctx, `DELETE FROM authenticators WHERE account_id = $1`, accountID)
	return err
}
