package mail_test

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/internal/database"
	"rostra/internal/database/databasetest"
	"rostra/internal/mail"
)

type fakeSender struct {
	attemptCount atomic.Int64
	failure      error
}

func (s *fakeSender) Send(context.Context, mail.Message) error {
	s.attemptCount.Add(1)
	return s.failure
}

// newDispatcher returns a dispatcher whose outbox holds messageCount messages.
func newDispatcher(t *testing.T, sender mail.Sender, messageCount int) mail.Dispatcher {
	pool := databasetest.Open(t)
	for range messageCount {
		require.NoError(t, pgx.BeginFunc(t.Context(), pool, func(tx pgx.Tx) error {
			return mail.Enqueue(t.Context(), tx, mail.Message{Recipient: "asha@example.com", Subject: "Welcome"})
		}))
	}
	return mail.Dispatcher{DB: pool, Sender: sender, Logger: slog.New(slog.DiscardHandler)}
}

func countMessages(t *testing.T, dispatcher mail.Dispatcher) int {
	messageCount, err := database.QueryValue[int](t.Context(), dispatcher.DB, `SELECT count(*) FROM mail_outbox`)
	require.NoError(t, err)
	return messageCount
}

func TestADeliveredMessageIsDeleted(t *testing.T) {
	t.Parallel()
	dispatcher := newDispatcher(t, new(fakeSender), 1)

	require.NoError(t, dispatcher.DeliverDue(t.Context()))
	assert.Zero(t, countMessages(t, dispatcher))
}

func TestAFailedMessageIsKeptAndDoesNotBlockTheOthers(t *testing.T) {
	t.Parallel()
	dispatcher := newDispatcher(t, &fakeSender{failure: errors.New("connection refused")}, 3)

	require.NoError(t, dispatcher.DeliverDue(t.Context()))
	attemptedCount, err := database.QueryValue[int](t.Context(), dispatcher.DB, `SELECT count(*) FROM mail_outbox WHERE attempt_count > 0`)
	require.NoError(t, err)
	assert.Equal(t, 3, attemptedCount)
}

func TestAMessageThatStillFailsAfterAWeekIsDiscarded(t *testing.T) {
	t.Parallel()
	dispatcher := newDispatcher(t, &fakeSender{failure: errors.New("connection refused")}, 1)
	_, err := dispatcher.DB.Exec(t.Context(), `UPDATE mail_outbox SET created_at = now() - interval '8 days'`)
	require.NoError(t, err)

	require.NoError(t, dispatcher.DeliverDue(t.Context()))
	assert.Zero(t, countMessages(t, dispatcher))
}

func TestConcurrentDispatchersSendEachMessageOnce(t *testing.T) {
	t.Parallel()
	sender := new(fakeSender)
	dispatcher := newDispatcher(t, sender, 20)

	var dispatchers sync.WaitGroup
	for range 3 {
		dispatchers.Go(func() { assert.NoError(t, dispatcher.DeliverDue(t.Context())) })
	}
	dispatchers.Wait()
	assert.EqualValues(t, 20, sender.attemptCount.Load())
}

func TestAMessageWithNoRecipientIsDeletedUnsent(t *testing.T) {
	t.Parallel()
	sender := new(fakeSender)
	dispatcher := newDispatcher(t, sender, 0)
	require.NoError(t, pgx.BeginFunc(t.Context(), dispatcher.DB, func(tx pgx.Tx) error {
		return mail.Enqueue(t.Context(), tx, mail.Message{Subject: "Decoy"})
	}))

	require.NoError(t, dispatcher.DeliverDue(t.Context()))

	assert.Zero(t, sender.attemptCount.Load())
	assert.Zero(t, countMessages(t, dispatcher))
}
