package worksheets

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/calendar"
	"rostra/internal/database"
	"rostra/internal/problem"
	"rostra/internal/session"
)

const (
	maxDailyHours = 16
	maxAgeDays    = 2
)

// SubmitWorksheet stores the caller's worksheet. No operation changes it afterwards.
func (h Handler) SubmitWorksheet(ctx context.Context, request api.SubmitWorksheetRequestObject) (api.SubmitWorksheetResponseObject, error) {
	actor := session.GetActor(ctx)
	worksheet, created, err := database.CreateOnce(ctx, h.DB, request.Body.ID,
		func(tx pgx.Tx, id uuid.UUID) (api.Worksheet, error) { return getOwnWorksheet(ctx, tx, actor, id) },
		func(tx pgx.Tx, id uuid.UUID) (api.Worksheet, error) {
			return insertWorksheet(ctx, tx, actor, id, *request.Body)
		})
	if created {
		return api.SubmitWorksheet201JSONResponse(worksheet), err
	}
	return api.SubmitWorksheet200JSONResponse(worksheet), err
}

func insertWorksheet(ctx context.Context, tx pgx.Tx, actor session.Actor, id uuid.UUID, input api.NewWorksheet) (api.Worksheet, error) {
	if err := checkDate(input.Date, actor.Today()); err != nil {
		return api.Worksheet{}, err
	}
	totalHours, err := sumHours(input.Entries)
	if err != nil {
		return api.Worksheet{}, err
	}
	if err := checkTaskLinks(ctx, tx, actor, input.Entries); err != nil {
		return api.Worksheet{}, err
	}
	var batch pgx.Batch
	batch.Queue(`INSERT INTO worksheets (institution_id, id, staff_id, date, total_hours, submitted_at) VALUES ($1, $2, $3, $4, $5, $6)`,
		actor.InstitutionID, id, actor.ID, input.Date, totalHours, actor.Now)
	for index, entry := range input.Entries {
		batch.Queue(`INSERT INTO worksheet_entries (institution_id, worksheet_id, entry_index, activity, hours, task_id) VALUES ($1, $2, $3, $4, $5, $6)`,
			actor.InstitutionID, id, index, strings.TrimSpace(entry.Activity), entry.Hours, entry.TaskID)
	}
	if err := tx.SendBatch(ctx, &batch).Close(); err != nil {
		return api.Worksheet{}, err
	}
	err = audit.Record(ctx, tx, actor, audit.Entry{
		Topic: api.TopicWorksheets, Action: "worksheet.submitted", RecordID: id, RecordLabel: actor.Name + ", " + input.Date.Format("2 Jan 2006"),
		After: map[string]any{"hours": totalHours}, OwnerIDs: []uuid.UUID{actor.ID},
	})
	if err != nil {
		return api.Worksheet{}, err
	}
	return getOwnWorksheet(ctx, tx, actor, id)
}

func checkDate(date, today calendar.Date) error {
	if date.After(today) {
		return problem.InvalidField("worksheet_date_future", "date", fmt.Sprintf("%s is after today, %s", date, today))
	}
	if today.DaysSince(date) > maxAgeDays {
		return problem.InvalidField("worksheet_date_closed", "date", fmt.Sprintf("%s is more than %d days before today, %s", date, maxAgeDays, today))
	}
	return nil
}

func sumHours(entries []api.NewWorksheetEntry) (decimal.Decimal, error) {
	var total decimal.Decimal
	for index, entry := range entries {
		if err := problem.CheckTwoDecimals(fmt.Sprintf("entries.%d.hours", index), entry.Hours); err != nil {
			return total, err
		}
		total = total.Add(entry.Hours)
	}
	if total.GreaterThan(decimal.NewFromInt(maxDailyHours)) {
		return total, problem.InvalidField("worksheet_hours_exceeded", "entries", fmt.Sprintf("the total of %s hours exceeds %d", total, maxDailyHours))
	}
	return total, nil
}

// checkTaskLinks accepts a task that was ever the caller's, because it can be reassigned while a submit is queued.
func checkTaskLinks(ctx context.Context, tx pgx.Tx, actor session.Actor, entries []api.NewWorksheetEntry) error {
	var linkedIDs []uuid.UUID
	for _, entry := range entries {
		if entry.TaskID != nil {
			linkedIDs = append(linkedIDs, *entry.TaskID)
		}
	}
	if linkedIDs == nil {
		return nil
	}
	assignedIDs, err := database.QueryValues[uuid.UUID](ctx, tx,
		`SELECT DISTINCT task_id FROM task_events WHERE institution_id = $1 AND task_id = ANY ($2) AND assignee_id = $3`,
		actor.InstitutionID, linkedIDs, actor.ID)
	if err != nil {
		return err
	}
	for _, id := range linkedIDs {
		if !slices.Contains(assignedIDs, id) {
			return problem.Forbidden("task_not_assigned", fmt.Sprintf("taskId %s names no task of the caller", id))
		}
	}
	return nil
}
