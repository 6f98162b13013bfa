package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/internal/database"
	"rostra/internal/database/databasetest"
	"rostra/internal/jobs"
)

var discardLogger = slog.New(slog.DiscardHandler)

func TestAJobIsSkippedWhileAnotherServerRunsIt(t *testing.T) {
	t.Parallel()
	pool := databasetest.Open(t)
	runCount := 0
	job := jobs.Job{Name: "clean up"}
	job.Run = func(ctx context.Context, _ pgx.Tx, now time.Time) error {
		if runCount++; runCount > 1 {
			return nil
		}
		return jobs.Execute(ctx, pool, job, now)
	}

	require.NoError(t, jobs.Execute(t.Context(), pool, job, time.Now()))
	assert.Equal(t, 1, runCount)
}

func TestAFailedJobIsRolledBack(t *testing.T) {
	t.Parallel()
	pool := databasetest.Open(t)
	failure := errors.New("the job failed")
	job := jobs.Job{Name: "queue mail", Run: func(ctx context.Context, tx pgx.Tx, _ time.Time) error {
		_, err := tx.Exec(ctx, `INSERT INTO mail_outbox (recipient, subject, body) VALUES ('asha@example.com', '', '')`)
		require.NoError(t, err)
		return failure
	}}

	require.ErrorIs(t, jobs.Execute(t.Context(), pool, job, time.Now()), failure)
	rowCount, err := database.QueryValue[int](t.Context(), pool, `SELECT count(*) FROM mail_outbox`)
	require.NoError(t, err)
	assert.Zero(t, rowCount)
}

func TestTheScheduleContinuesAfterAPanic(t *testing.T) {
	t.Parallel()
	pool := databasetest.Open(t)
	ctx, cancel := context.WithTimeout(t.Context(), 30*time.Second)
	defer cancel()
	firstRun := make(chan struct{}, 1)
	job := jobs.Job{Name: "panic once", Schedule: "@every 1s", Run: func(context.Context, pgx.Tx, time.Time) error {
		select {
		case firstRun <- struct{}{}:
			panic("the first run fails")
		default:
			cancel()
			return nil
		}
	}}

	require.NoError(t, jobs.RunSchedule(ctx, pool, []jobs.Job{job}, time.Now, discardLogger))
	assert.ErrorIs(t, ctx.Err(), context.Canceled, "the job runs a second time before the timeout")
}

func TestAMalformedScheduleNamesItsJob(t *testing.T) {
	t.Parallel()
	err := jobs.RunSchedule(t.Context(), nil, []jobs.Job{{Name: "clean up", Schedule: "often"}}, time.Now, discardLogger)

	assert.ErrorContains(t, err, "clean up")
}
