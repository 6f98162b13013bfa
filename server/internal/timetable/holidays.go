package timetable

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/database"
	"rostra/internal/problem"
	"rostra/internal/session"
)

const (
	holidayColumns = `id, name, from_date, to_date, version`
	selectHolidays = `SELECT ` + holidayColumns + ` FROM holidays WHERE institution_id = $1`
)

// ListHolidays returns all holidays in one page.
func (h Handler) ListHolidays(ctx context.Context, _ api.ListHolidaysRequestObject) (api.ListHolidaysResponseObject, error) {
	items, err := database.QueryAll[api.Holiday](ctx, h.DB, selectHolidays+` ORDER BY from_date, id`, session.GetActor(ctx).InstitutionID)
	return api.ListHolidays200JSONResponse{Items: items}, err
}

// CreateHoliday adds a holiday.
func (h Handler) CreateHoliday(ctx context.Context, request api.CreateHolidayRequestObject) (api.CreateHolidayResponseObject, error) {
	actor, body := session.GetActor(ctx), request.Body
	holiday, created, err := database.CreateOnce(ctx, h.DB, body.ID,
		func(tx pgx.Tx, id uuid.UUID) (api.Holiday, error) { return lockHoliday(ctx, tx, actor, id) },
		func(tx pgx.Tx, id uuid.UUID) (api.Holiday, error) {
			holiday, err := database.QueryOne[api.Holiday](ctx, tx,
				`INSERT INTO holidays (institution_id, id, name, from_date, to_date) VALUES ($1, $2, $3, $4, $5) RETURNING `+holidayColumns,
				actor.InstitutionID, id, strings.TrimSpace(body.Name), body.FromDate, body.ToDate)
			if err != nil {
				return holiday, err
			}
			return holiday, audit.Record(ctx, tx, actor, audit.Entry{
				Topic: api.TopicTimetable, Action: "holiday.created", RecordID: id, RecordLabel: holiday.Name, After: holiday,
			})
		})
	if created {
		return api.CreateHoliday201JSONResponse(holiday), err
	}
	return api.CreateHoliday200JSONResponse(holiday), err
}

// UpdateHoliday edits a holiday. Absent fields keep their values.
func (h Handler) UpdateHoliday(ctx context.Context, request api.UpdateHolidayRequestObject) (api.UpdateHolidayResponseObject, error) {
	actor, edit := session.GetActor(ctx), request.Body
	holiday, err := database.InTransaction(ctx, h.DB, func(tx pgx.Tx) (api.Holiday, error) {
		before, err := lockHoliday(ctx, tx, actor, request.ID)
		if err != nil {
			return before, err
		}
		if err := problem.CheckVersion(edit.Version, before.Version); err != nil {
			return before, err
		}
		after, err := database.QueryOne[api.Holiday](ctx, tx, `
			UPDATE holidays SET name = coalesce(btrim($3), name), from_date = coalesce($4, from_date), to_date = coalesce($5, to_date),
				version = version + 1
			WHERE institution_id = $1 AND id = $2 RETURNING `+holidayColumns,
			actor.InstitutionID, before.ID, edit.Name, edit.FromDate, edit.ToDate)
		if err != nil {
			return after, err
		}
		return after, audit.Record(ctx, tx, actor, audit.Entry{
			Topic: api.TopicTimetable, Action: "holiday.updated", RecordID: after.ID, RecordLabel: after.Name, Before: before, After: after,
		})
	})
	return api.UpdateHoliday200JSONResponse(holiday), err
}

// DeleteHoliday deletes a holiday.
func (h Handler) DeleteHoliday(ctx context.Context, request api.DeleteHolidayRequestObject) (api.DeleteHolidayResponseObject, error) {
	actor := session.GetActor(ctx)
	return api.DeleteHoliday204Response{}, pgx.BeginFunc(ctx, h.DB, func(tx pgx.Tx) error {
		holiday, err := database.QueryOne[api.Holiday](ctx, tx,
			`DELETE FROM holidays WHERE institution_id = $1 AND id = $2 RETURNING `+holidayColumns, actor.InstitutionID, request.ID)
		if err != nil {
			return err
		}
		return audit.Record(ctx, tx, actor, audit.Entry{
			Topic: api.TopicTimetable, Action: "holiday.deleted", RecordID: holiday.ID, RecordLabel: holiday.Name, Before: holiday,
		})
	})
}

func lockHoliday(ctx context.Context, tx pgx.Tx, actor session.Actor, id uuid.UUID) (api.Holiday, error) {
	return database.QueryOne[api.Holiday](ctx, tx, selectHolidays+` AND id = $2 FOR UPDATE`, actor.InstitutionID, id)
}
