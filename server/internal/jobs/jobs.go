// Package jobs runs scheduled work on one server at a time.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/robfig/cron/v3"

	"rostra/internal/database"
)

// Job is scheduled work. Run must be idempotent, because each replica fires the same schedule.
type Job struct {
	Name string
	// Schedule is a cron expression in UTC.
	Schedule string
	Run      func(ctx context.Context, tx pgx.Tx, now time.Time) error
}

// Execute runs job in a transaction, unless another server is running it.
func Execute(ctx context.Context, pool *pgxpool.Pool, job Job, now time.Time) error {
	return pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		locked, err := database.QueryValue[bool](ctx, tx, `SELECT pg_try_advisory_xact_lock(hashtextextended($1, 0))`, job.Name)
		if err != nil || !locked {
			return err
		}
		return job.Run(ctx, tx, now)
	})
}

// RunSchedule executes each job on its schedule until ctx is cancelled.
func RunSchedule(ctx context.Context, pool *pgxpool.Pool, jobs []Job, now func() time.Time, logger *slog.Logger) error {
	panicLogger := cron.PrintfLogger(slog.NewLogLogger(logger.Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.Recover(panicLogger)))
	for _, job := range jobs {
		_, err := scheduler.AddFunc(job.Schedule, func() {
			if err := Execute(ctx, pool, job, now()); err != nil && ctx.Err() == nil {
				logger.Error("scheduled job failed", "job", job.Name, "error", err)
			}
		})
		if err != nil {
			return fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}
