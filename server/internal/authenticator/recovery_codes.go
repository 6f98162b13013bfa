package authenticator

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/internal/database"
	"rostra/internal/mail"
)

const (
	recoveryCodeCount = 8
	// recoveryCodeLength base-32 characters hold 120 bits, which makes an unsalted fast hash safe.
	recoveryCodeLength = 24
)

const recoveryCodeUsedBody = `One of your Rostra recovery codes was just used. Codes left: %d.

If you lost your phone, open Profile, then Two-step sign-in, and set up a new authenticator app.

If this wasn't you, change your password, get new recovery codes and tell your institution's management.
`

// misreadDigits corrects the two digits that are outside the base-32 alphabet and resemble its letters.
var misreadDigits = strings.NewReplacer("0", "O", "1", "I")

// ReplaceRecoveryCodes stores the hashes of new codes in place of the account's codes, and returns the codes.
func ReplaceRecoveryCodes(ctx context.Context, tx pgx.Tx, accountID uuid.UUID) ([]string, error) {
	codes, hashes := make([]string, recoveryCodeCount), make([][]byte, recoveryCodeCount)
	for index := range codes {
		code := rand.Text()[:recoveryCodeLength]
		codes[index], hashes[index] = strings.Join([]string{code[:6], code[6:12], code[12:18], code[18:]}, "-"), hashRecoveryCode(code)
	}
	_, err := tx.Exec(ctx, `
		WITH replaced AS (DELETE FROM recovery_codes WHERE account_id = $1)
		INSERT INTO recovery_codes (account_id, code_hash) SELECT $1, unnest($2::bytea[])`, accountID, hashes)
	return codes, err
}

func (s Store) consumeRecoveryCode(ctx context.Context, accountID uuid.UUID, code string) error {
	type owner struct {
		Email          string
		RemainingCount int
	}
	return pgx.BeginFunc(ctx, s.DB, func(tx pgx.Tx) error {
		// The subquery's snapshot still includes the deleted row.
		used, err := database.QueryOne[owner](ctx, tx, `
			DELETE FROM recovery_codes USING accounts WHERE account_id = $1 AND code_hash = $2 AND accounts.id = $1
			RETURNING email, (SELECT count(*) - 1 FROM recovery_codes WHERE account_id = $1) AS remaining_count`,
			accountID, hashRecoveryCode(code))
		if errors.Is(err, pgx.ErrNoRows) {
			return newWrongCodeError()
		}
		if err != nil {
			return err
		}
		return mail.Enqueue(ctx, tx, mail.Message{
			Recipient: used.Email, Subject: "A Rostra recovery code was used", Body: fmt.Sprintf(recoveryCodeUsedBody, used.RemainingCount),
		})
	})
}

func hashRecoveryCode(code string) []byte {
	hash := sha256.Sum256([]byte(misreadDigits.Replace(strings.ToUpper(code))))
	return hash[:]
}
