// Package mail queues messages in the database and delivers them over SMTP with retries.
package mail

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rostra/internal/database"
)

const pollInterval = 500 * time.Millisecond

// Message is a plain-text mail. One with no Recipient is queued like any other and never sent.
type Message struct {
	Recipient string
	Subject   string
	Body      string
}

// Sender delivers one message.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// Enqueue stores message, which is delivered after tx commits.
func Enqueue(ctx context.Context, tx pgx.Tx, message Message) error {
	_, err := tx.Exec(ctx, `INSERT INTO mail_outbox (recipient, subject, body) VALUES ($1, $2, $3)`,
		message.Recipient, message.Subject, message.Body)
	if err != nil {
		return fmt.Errorf("enqueue mail: %w", err)
	}
	return nil
}

// Dispatcher empties the outbox. Any number of dispatchers can share one database.
type Dispatcher struct {
	DB     *pgxpool.Pool
	Sender Sender
	Logger *slog.Logger
}

// Run delivers due messages until ctx is cancelled.
func (d Dispatcher) Run(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(pollInterval):
		}
		if err := d.DeliverDue(ctx); err != nil && ctx.Err() == nil {
			d.Logger.Warn("mail outbox is unavailable", "error", err)
		}
	}
}

// DeliverDue attempts each message whose next attempt is due.
func (d Dispatcher) DeliverDue(ctx context.Context) error {
	for {
		err := pgx.BeginFunc(ctx, d.DB, func(tx pgx.Tx) error { return d.deliverNext(ctx, tx) })
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		if err != nil {
			return err
		}
	}
}

func (d Dispatcher) deliverNext(ctx context.Context, tx pgx.Tx) error {
	type outboxRow struct {
		Message
		ID      int64
		Expired bool
	}
	row, err := database.QueryOne[outboxRow](ctx, tx, `
		SELECT id, recipient, subject, body, created_at < now() - interval '7 days' AS expired
		FROM mail_outbox WHERE next_attempt_at <= now()
		ORDER BY next_attempt_at LIMIT 1 FOR UPDATE SKIP LOCKED`)
	if err != nil {
		return err
	}
	if sendErr := d.sendMessage(ctx, row.Message); sendErr != nil {
		d.Logger.Warn("mail delivery failed", "messageId", row.ID, "discarded", row.Expired, "error", sendErr)
		if !row.Expired {
			_, err = tx.Exec(ctx, `
				UPDATE mail_outbox SET attempt_count = attempt_count + 1,
					next_attempt_at = clock_timestamp() + interval '1 second' * 2 ^ least(attempt_count, 9)
				WHERE id = $1`, row.ID)
			return err
		}
	}
	// The body can hold a sign-up code or a password link, so it is not kept after delivery.
	_, err = tx.Exec(ctx, `DELETE FROM mail_outbox WHERE id = $1`, row.ID)
	return err
}

func (d Dispatcher) sendMessage(ctx context.Context, message Message) error {
	if message.Recipient == "" {
		return nil
	}
	return d.Sender.Send(ctx, message)
}
