package jobs

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/calendar"
	"rostra/internal/database"
)

// ForEachInstitution calls run for each institution that is not deleted, with now in that institution's time zone.
func ForEachInstitution(ctx context.Context, tx pgx.Tx, now time.Time, run func(institutionID uuid.UUID, localNow time.Time) error) error {
	institutions, err := database.QueryAll[api.Institution](ctx, tx, `SELECT id, time_zone FROM institutions WHERE deleted_at IS NULL`)
	if err != nil {
		return err
	}
	for _, college := range institutions {
		location, err := calendar.LoadLocation(college.TimeZone)
		if err != nil {
			return err
		}
		if err := run(college.ID, now.In(location)); err != nil {
			return fmt.Errorf("institution %s: %w", college.ID, err)
		}
	}
	return nil
}
