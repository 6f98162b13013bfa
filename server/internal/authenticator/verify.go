// Package authenticator stores and checks the second factor: an authenticator app's TOTP secret, and recovery codes.
package authenticator

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/pquerna/otp/hotp"

	"rostra/internal/database"
	"rostra/internal/problem"
	"rostra/internal/throttle"
)

const (
	stepSeconds = 30
	// maxStepDrift allows for the phone's clock error and the time taken to type a code.
	maxStepDrift = 1
)

// Only a caller who knows the password reaches these limits. Recovery codes are too long to guess, so
// they are exempt and let the owner in while such a caller exhausts the limits.
var (
	codeBurstLimit = throttle.Limit{Name: "two_step_code_per_account", MaxAttempts: 5, Window: 15 * time.Minute}
	codeDailyLimit = throttle.Limit{Name: "two_step_code_per_account_and_day", MaxAttempts: 20, Window: 24 * time.Hour}
)

// ErrCodeRequired means that the account has an authenticator and the request has no code.
var ErrCodeRequired = errors.New("the account has an authenticator, and code is empty")

// Store reads and writes the second factor of accounts.
type Store struct {
	DB     *pgxpool.Pool
	Cipher Cipher
}

// VerifyCode consumes code, which is a TOTP or a recovery code. It accepts any value for an account with
// no authenticator. Call it only after the password has matched.
func (s Store) VerifyCode(ctx context.Context, now time.Time, accountID uuid.UUID, code string) error {
	encryptedSecret, err := database.QueryValue[[]byte](ctx, s.DB, `SELECT encrypted_secret FROM authenticators WHERE account_id = $1`, accountID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	code = strings.Join(strings.Fields(strings.ReplaceAll(code, "-", " ")), "")
	switch len(code) {
	case 0:
		return ErrCodeRequired
	case recoveryCodeLength:
		return s.consumeRecoveryCode(ctx, accountID, code)
	default:
		return s.consumeTOTP(ctx, now, accountID, encryptedSecret, code)
	}
}

func (s Store) consumeTOTP(ctx context.Context, now time.Time, accountID uuid.UUID, encryptedSecret []byte, code string) error {
	secret, ok := s.Cipher.decryptSecret(accountID, encryptedSecret)
	if !ok {
		return problem.Conflict("authenticator_unreadable", "the secret was encrypted under another JWT_SECRET; only a recovery code is accepted")
	}
	counters := listCodeCounters(accountID)
	if err := throttle.Consume(ctx, s.DB, now, counters...); err != nil {
		return err
	}
	step, ok := findStep(secret, code, now)
	if !ok {
		return newWrongCodeError()
	}
	result, err := s.DB.Exec(ctx, `UPDATE authenticators SET last_used_step = $2 WHERE account_id = $1 AND last_used_step < $2`, accountID, step)
	if err != nil {
		return err
	}
	if result.RowsAffected() == 0 {
		return newWrongCodeError()
	}
	return throttle.Refund(ctx, s.DB, counters...)
}

func listCodeCounters(accountID uuid.UUID) []throttle.Counter {
	return []throttle.Counter{codeBurstLimit.NewCounter(accountID.String()), codeDailyLimit.NewCounter(accountID.String())}
}

// findStep returns the time step near now whose TOTP is code. totp.Validate does not report the step,
// which is needed to refuse a replay.
func findStep(secret, code string, now time.Time) (step int64, ok bool) {
	currentStep := now.Unix() / stepSeconds
	for step := currentStep + maxStepDrift; step >= currentStep-maxStepDrift; step-- {
		if hotp.Validate(code, uint64(step), secret) {
			return step, true
		}
	}
	return 0, false
}

func newWrongCodeError() error {
	return problem.InvalidField("wrong_two_step_code", "code", "does not match the authenticator or a recovery code, or was already used")
}
