package auth

import (
	"context"
	"fmt"
	"regexp"
	"strings"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/crypto/bcrypt"

	"rostra/internal/commonpasswords"
	"rostra/internal/database"
	"rostra/internal/problem"
	"rostra/internal/session"
	"rostra/internal/throttle"
)

// maxPasswordBytes is the longest input that bcrypt reads in full.
const maxPasswordBytes = 72

// contextWordsPattern matches a password whose only letters spell words of this service, such as rostra2026.
var contextWordsPattern = regexp.MustCompile(`^\PL*((rostra|college|campus|university|student|admin|faculty|management)\PL*)+$`)

// checkNewPassword applies the rules that the contract's NewPassword schema cannot express.
func checkNewPassword(field, password string) error {
	if len(password) > maxPasswordBytes {
		return problem.InvalidField("password_too_long", field, fmt.Sprintf("must be at most %d bytes of UTF-8", maxPasswordBytes))
	}
	isCommon, err := commonpasswords.Contains(password)
	if err != nil {
		return err
	}
	if isCommon || contextWordsPattern.MatchString(strings.ToLower(password)) {
		return problem.InvalidField("password_too_common", field, "is a common password or consists of words that describe this service")
	}
	return nil
}

func (h Handler) hashPassword(password string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), h.BcryptCost)
	return string(hash), err
}

func matchesPassword(passwordHash, password string) bool {
	return bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(password)) == nil && len(password) <= maxPasswordBytes
}

// formatDecoyHash returns a well-formed hash that no password matches. Comparing against it takes as
// long as comparing against a stored hash of the same cost.
func formatDecoyHash(cost int) string {
	return fmt.Sprintf("$2a$%02d$%053d", cost, 0)
}

// VerifyPassword re-authenticates actor before a sensitive change. A mismatch is a 400 on field,
// because a 401 would sign the app out.
func VerifyPassword(ctx context.Context, db *pgxpool.Pool, actor session.Actor, field, password string) error {
	counter := passwordCheckLimit.NewCounter(actor.SessionID.String())
	if err := throttle.Consume(ctx, db, actor.Now, counter); err != nil {
		return err
	}
	passwordHash, err := database.QueryValue[string](ctx, db, `SELECT password_hash FROM accounts WHERE id = $1`, actor.ID)
	if err != nil {
		return err
	}
	if !matchesPassword(passwordHash, password) {
		return problem.InvalidField("wrong_password", field, "does not match the account's password")
	}
	return counter.Reset(ctx, db)
}
