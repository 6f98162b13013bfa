package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"rostra/internal/jobs"
)

// ListJobs returns this package's scheduled work.
func ListJobs() []jobs.Job {
	return []jobs.Job{{Name: "delete_expired_credentials", Schedule: "17 * * * *", Run: deleteExpiredCredentials}}
}

func deleteExpiredCredentials(ctx context.Context, tx pgx.Tx, now time.Time) error {
	for _, table := range []string{"sessions", "authenticator_setups", "sign_up_codes", "password_links", "throttle_counters"} {
		if _, err := tx.Exec(ctx, `DELETE FROM `+table+` WHERE expires_at <= $1`, now); err != nil {
			return fmt.Errorf("delete expired rows of %s: %w", table, err)
		}
	}
	return nil
}
