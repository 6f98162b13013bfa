package notifications

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/calendar"
	"rostra/internal/database"
	"rostra/internal/jobs"
)

const (
	// Every UTC offset in use is a multiple of 15 minutes, so a reminder is sent on its local hour.
	reminderSchedule      = "*/15 * * * *"
	followUpReminderHour  = 9
	worksheetReminderHour = 18
	retentionDays         = 90
)

// reminderBuilder returns the day's reminder for one institution. With no recipients, nothing is sent.
type reminderBuilder func(ctx context.Context, tx pgx.Tx, institutionID uuid.UUID, today calendar.Date) (Notification, error)

// ListJobs returns this package's scheduled work.
func ListJobs() []jobs.Job {
	return []jobs.Job{
		newDailyReminder(api.NotificationKindFollowUpsDue, followUpReminderHour, buildFollowUpReminder),
		newDailyReminder(api.NotificationKindWorksheetMissing, worksheetReminderHour, buildWorksheetReminder),
		{Name: "delete_old_notifications", Schedule: "20 2 * * *", Run: deleteOldNotifications},
	}
}

// newDailyReminder returns a job that sends a reminder from localHour until midnight, so a server that
// was down on the hour catches up. The deduplication key limits each recipient to one a day.
func newDailyReminder(kind api.NotificationKind, localHour int, build reminderBuilder) jobs.Job {
	sendReminders := func(ctx context.Context, tx pgx.Tx, now time.Time) error {
		return jobs.ForEachInstitution(ctx, tx, now, func(institutionID uuid.UUID, localNow time.Time) error {
			if localNow.Hour() < localHour {
				return nil
			}
			today := calendar.DateOf(localNow)
			reminder, err := build(ctx, tx, institutionID, today)
			if err != nil {
				return err
			}
			reminder.InstitutionID, reminder.Kind, reminder.CreatedAt = institutionID, kind, now
			reminder.DeduplicationKey = fmt.Sprintf("%s:%s", kind, today)
			return Send(ctx, tx, reminder)
		})
	}
	return jobs.Job{Name: string(kind), Schedule: reminderSchedule, Run: sendReminders}
}

func buildFollowUpReminder(ctx context.Context, tx pgx.Tx, institutionID uuid.UUID, today calendar.Date) (Notification, error) {
	dueCount, err := database.QueryValue[int](ctx, tx, `
		SELECT count(*) FROM enquiries WHERE institution_id = $1 AND is_open AND next_follow_up <= $2`,
		institutionID, today)
	if err != nil || dueCount == 0 {
		return Notification{}, err
	}
	title := fmt.Sprintf("%d follow-ups are due", dueCount)
	if dueCount == 1 {
		title = "1 follow-up is due"
	}
	recipientIDs, err := database.QueryValues[uuid.UUID](ctx, tx,
		`SELECT id FROM staff WHERE institution_id = $1 AND role IN ('admin', 'management') AND NOT invitation_pending`, institutionID)
	return Notification{RecipientIDs: recipientIDs, Title: title, Body: "See who is waiting to hear from you.", Route: "/enquiries?filter=due"}, err
}

func buildWorksheetReminder(ctx context.Context, tx pgx.Tx, institutionID uuid.UUID, today calendar.Date) (Notification, error) {
	recipientIDs, err := database.QueryValues[uuid.UUID](ctx, tx,
		`SELECT staff_id FROM list_worksheet_statuses($1, $2) WHERE status = 'missing'`, institutionID, today)
	return Notification{
		RecipientIDs: recipientIDs,
		Title:        "Your worksheet is not in yet",
		Body:         fmt.Sprintf("Add what you did on %s and submit it.", today.Format("Mon, 2 Jan")),
		Route:        "/worksheet?date=" + today.String(),
	}, err
}

func deleteOldNotifications(ctx context.Context, tx pgx.Tx, now time.Time) error {
	_, err := tx.Exec(ctx, `DELETE FROM notifications WHERE created_at < $1`, now.AddDate(0, 0, -retentionDays))
	return err
}
