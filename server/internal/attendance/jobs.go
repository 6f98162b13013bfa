package attendance

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/internal/calendar"
	"rostra/internal/database"
	"rostra/internal/jobs"
	"rostra/internal/notifications"
	"rostra/internal/sections"
)

const (
	locationRetention = 180 * 24 * time.Hour
	// reminderDelay is the time between the end of an unmarked class and its reminder.
	reminderDelay = 10 * time.Minute
)

// ListJobs returns this package's scheduled work.
func ListJobs() []jobs.Job {
	return []jobs.Job{
		{Name: "erase_attendance_locations", Schedule: "17 * * * *", Run: eraseLocations},
		{Name: "remind_of_unmarked_classes", Schedule: "*/5 * * * *", Run: sendReminders},
	}
}

func eraseLocations(ctx context.Context, tx pgx.Tx, now time.Time) error {
	_, err := tx.Exec(ctx, `
		UPDATE attendance_sessions SET lat = NULL, lng = NULL, accuracy_metres = NULL, location_erased = true
		WHERE lat IS NOT NULL AND submitted_at <= $1`, now.Add(-locationRetention))
	return err
}

func sendReminders(ctx context.Context, tx pgx.Tx, now time.Time) error {
	return jobs.ForEachInstitution(ctx, tx, now, func(institutionID uuid.UUID, localNow time.Time) error {
		return sendInstitutionReminders(ctx, tx, institutionID, localNow)
	})
}

func sendInstitutionReminders(ctx context.Context, tx pgx.Tx, institutionID uuid.UUID, now time.Time) error {
	type overdueClass struct {
		SectionID, FacultyID uuid.UUID
		Period               int
		Subject, Label       string
	}
	endedBefore := now.Add(-reminderDelay)
	date := calendar.DateOf(endedBefore)
	classes, err := database.QueryAll[overdueClass](ctx, tx, `
		SELECT section_id, faculty_id, unmarked.period, subject, label FROM list_unmarked_classes($1, $2) AS unmarked
		JOIN period_times ON period_times.institution_id = $1 AND period_times.period = unmarked.period
		JOIN sections ON sections.institution_id = $1 AND sections.id = section_id
		JOIN staff ON staff.institution_id = $1 AND staff.id = faculty_id
		WHERE $2::date + end_time <= $3::timestamp AND `+sections.CanTeachCondition, institutionID, date, formatWallClock(endedBefore))
	if err != nil {
		return err
	}
	for _, class := range classes {
		route := fmt.Sprintf("/attendance/mark?sectionId=%s&date=%s&period=%d", class.SectionID, date, class.Period)
		err := notifications.Send(ctx, tx, notifications.Notification{
			InstitutionID: institutionID, RecipientIDs: []uuid.UUID{class.FacultyID}, Kind: "class_not_marked",
			Title: class.Subject + " is not marked yet", Body: formatClassLabel(class.Label, date, class.Period),
			Route: route, DeduplicationKey: route, CreatedAt: now,
		})
		if err != nil {
			return err
		}
	}
	return nil
}
