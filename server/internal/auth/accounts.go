package auth

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/internal/events"
)

type account struct {
	ID           uuid.UUID
	Email        string
	Name         string
	PasswordHash string
}

func (h Handler) insertAccount(ctx context.Context, tx pgx.Tx, created account) error {
	_, err := tx.Exec(ctx, `INSERT INTO accounts (id, email, name, password_hash, created_at) VALUES ($1, $2, $3, $4, $5)`,
		created.ID, created.Email, created.Name, created.PasswordHash, h.Now())
	return err
}

// DeleteAccount deletes an account with its sessions. Its staff row stays, because the institution's
// records refer to it: it becomes inactive, and needs a new invitation after a reactivation.
func DeleteAccount(ctx context.Context, tx pgx.Tx, accountID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		WITH member AS (UPDATE staff SET active = false, invitation_pending = true, version = version + 1 WHERE id = $1)
		DELETE FROM accounts WHERE id = $1`, accountID)
	return err
}

// EndSessions deletes the account's sessions other than keptSessionID and ends their streams.
func EndSessions(ctx context.Context, tx pgx.Tx, institutionID, accountID, keptSessionID uuid.UUID) error {
	// Without this lock, two sessions that delete each other and then replace their own tokens can deadlock.
	if _, err := tx.Exec(ctx, `SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE`, accountID); err != nil {
		return err
	}
	if _, err := tx.Exec(ctx, `DELETE FROM sessions WHERE account_id = $1 AND id <> $2`, accountID, keptSessionID); err != nil {
		return err
	}
	return events.PublishAccessChange(ctx, tx, institutionID, accountID)
}
