// Package throttle counts attempts in the database, so that a limit holds across all servers.
package throttle

import (
	"cmp"
	"context"
	"crypto/sha256"
	"fmt"
	"math"
	"net/http"
	"strings"
	"time"

	"rostra/internal/database"
	"rostra/internal/problem"
)

// Limit allows MaxAttempts in a fixed Window that starts with the first attempt.
type Limit struct {
	Name        string
	MaxAttempts int
	Window      time.Duration
	// ProblemCode replaces too_many_attempts as the code of a refusal.
	ProblemCode string
}

// Counter is the count of one Limit for one subject.
type Counter struct {
	limit   Limit
	keyHash []byte
}

// NewCounter returns the limit's counter for the subject that parts identify.
func (l Limit) NewCounter(parts ...string) Counter {
	keyHash := sha256.Sum256([]byte(l.Name + "\n" + strings.Join(parts, "\n")))
	return Counter{limit: l, keyHash: keyHash[:]}
}

// Consume adds an attempt to each counter in order, and returns a 429 at the first that exceeds its limit.
// Call it before the guarded check, so parallel requests cannot overtake the count, and outside any
// transaction that a failed check rolls back.
func Consume(ctx context.Context, db database.Querier, now time.Time, counters ...Counter) error {
	for _, counter := range counters {
		var attemptCount int
		var expiresAt time.Time
		err := db.QueryRow(ctx, `
			INSERT INTO throttle_counters AS stored (key_hash, attempt_count, expires_at) VALUES ($1, 1, $3)
			ON CONFLICT (key_hash) DO UPDATE SET
				attempt_count = CASE WHEN stored.expires_at > $2 THEN stored.attempt_count + 1 ELSE 1 END,
				expires_at = CASE WHEN stored.expires_at > $2 THEN stored.expires_at ELSE $3 END
			RETURNING attempt_count, expires_at`, counter.keyHash, now, now.Add(counter.limit.Window),
		).Scan(&attemptCount, &expiresAt)
		if err != nil {
			return fmt.Errorf("count attempt for %s: %w", counter.limit.Name, err)
		}
		if attemptCount > counter.limit.MaxAttempts {
			detail := fmt.Sprintf("%s allows %d attempts in %s", counter.limit.Name, counter.limit.MaxAttempts, counter.limit.Window)
			return problem.New(http.StatusTooManyRequests, cmp.Or(counter.limit.ProblemCode, "too_many_attempts"), detail).
				With("retryAfterSeconds", int(math.Ceil(expiresAt.Sub(now).Seconds())))
		}
	}
	return nil
}

// Refund removes one attempt from each counter, for limits that count only failures.
func Refund(ctx context.Context, db database.Querier, counters ...Counter) error {
	for _, counter := range counters {
		_, err := db.Exec(ctx, `UPDATE throttle_counters SET attempt_count = greatest(attempt_count - 1, 0) WHERE key_hash = $1`, counter.keyHash)
		if err != nil {
			return err
		}
	}
	return nil
}

// Reset ends the counter's window.
func (c Counter) Reset(ctx context.Context, db database.Querier) error {
	_, err := db.Exec(ctx, `DELETE FROM throttle_counters WHERE key_hash = $1`, c.keyHash)
	return err
}

// Restart begins a new window at now, with no attempts.
func (c Counter) Restart(ctx context.Context, db database.Querier, now time.Time) error {
	_, err := db.Exec(ctx, `
		INSERT INTO throttle_counters (key_hash, attempt_count, expires_at) VALUES ($1, 0, $2)
		ON CONFLICT (key_hash) DO UPDATE SET attempt_count = 0, expires_at = $2`, c.keyHash, now.Add(c.limit.Window))
	return err
}

// IsActive reports whether the counter's window contains now.
func (c Counter) IsActive(ctx context.Context, db database.Querier, now time.Time) (bool, error) {
	return database.QueryValue[bool](ctx, db, `SELECT EXISTS (SELECT FROM throttle_counters WHERE key_hash = $1 AND expires_at > $2)`, c.keyHash, now)
}
