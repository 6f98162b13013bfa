package privacy

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/internal/database"
	"rostra/internal/jobs"
)

// purgedSessionsPerRun is about a million attendance entries, which take a few seconds to delete.
const purgedSessionsPerRun = 20_000

// ListJobs returns this package's scheduled work.
func ListJobs() []jobs.Job {
	return []jobs.Job{NewPurgeJob(purgedSessionsPerRun)}
}

// NewPurgeJob returns a job that removes the records of deleted institutions. Each run deletes up to
// sessionLimit attendance sessions of each, so an interrupted run loses only its own work.
func NewPurgeJob(sessionLimit int64) jobs.Job {
	return jobs.Job{Name: "purge_deleted_institutions", Schedule: "* * * * *", Run: func(ctx context.Context, tx pgx.Tx, _ time.Time) error {
		institutionIDs, err := database.QueryValues[uuid.UUID](ctx, tx, `SELECT id FROM institutions WHERE deleted_at IS NOT NULL`)
		if err != nil {
			return err
		}
		for _, institutionID := range institutionIDs {
			if err := purgeInstitution(ctx, tx, institutionID, sessionLimit); err != nil {
				return fmt.Errorf("purge institution %s: %w", institutionID, err)
			}
		}
		return nil
	}}
}

// purgeInstitution deletes attendance first, because it is most of the rows, and the rest when none is left.
func purgeInstitution(ctx context.Context, tx pgx.Tx, institutionID uuid.UUID, sessionLimit int64) error {
	deleted, err := tx.Exec(ctx, `
		DELETE FROM attendance_sessions
		WHERE institution_id = $1 AND id = ANY (ARRAY(SELECT id FROM attendance_sessions WHERE institution_id = $1 LIMIT $2))`, institutionID, sessionLimit)
	if err != nil || deleted.RowsAffected() == sessionLimit {
		return err
	}
	batch := &pgx.Batch{}
	// Cascades reach the tables in no useful order, so references between them are checked at commit.
	batch.Queue(`SET CONSTRAINTS ALL DEFERRED`)
	// A request that was in progress during the deletion can have invited another member.
	queueAccountDeletion(batch, institutionID)
	batch.Queue(`DELETE FROM institutions WHERE id = $1`, institutionID)
	return tx.SendBatch(ctx, batch).Close()
}
