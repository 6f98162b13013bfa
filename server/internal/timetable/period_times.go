package timetable

import (
	"context"
	"fmt"
	"slices"

	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/database"
	"rostra/internal/problem"
	"rostra/internal/session"
)

// SelectPeriodTimes is the query of institution $1's periods in order, as api.PeriodTime rows.
const SelectPeriodTimes = `
	SELECT period, to_char(start_time, 'HH24:MI') AS start_time, to_char(end_time, 'HH24:MI') AS end_time
	FROM period_times WHERE institution_id = $1 ORDER BY period`

// ListPeriodTimes returns the institution's periods in order.
func (h Handler) ListPeriodTimes(ctx context.Context, _ api.ListPeriodTimesRequestObject) (api.ListPeriodTimesResponseObject, error) {
	actor := session.GetActor(ctx)
	// The version is read first, so a concurrent edit can only make it older than the items.
	version, err := database.QueryValue[int](ctx, h.DB, `SELECT period_times_version FROM institutions WHERE id = $1`, actor.InstitutionID)
	if err != nil {
		return nil, err
	}
	items, err := loadPeriodTimes(ctx, h.DB, actor)
	return api.ListPeriodTimes200JSONResponse{Items: items, Version: &version}, err
}

// ReplacePeriodTimes replaces all periods.
func (h Handler) ReplacePeriodTimes(ctx context.Context, request api.ReplacePeriodTimesRequestObject) (api.ReplacePeriodTimesResponseObject, error) {
	actor, periods := session.GetActor(ctx), request.Body.Items
	if err := checkPeriodOrder(periods); err != nil {
		return nil, err
	}
	var version int
	err := pgx.BeginFunc(ctx, h.DB, func(tx pgx.Tx) error {
		if err := lockTimetables(ctx, tx, actor); err != nil {
			return err
		}
		err := tx.QueryRow(ctx, `UPDATE institutions SET period_times_version = period_times_version + 1 WHERE id = $1 RETURNING period_times_version`,
			actor.InstitutionID).Scan(&version)
		if err != nil {
			return err
		}
		if err := problem.CheckVersion(request.Body.Version, version-1); err != nil {
			return err
		}
		before, err := loadPeriodTimes(ctx, tx, actor)
		if err != nil {
			return err
		}
		batch := &pgx.Batch{}
		batch.Queue(`DELETE FROM period_times WHERE institution_id = $1`, actor.InstitutionID)
		for _, period := range periods {
			batch.Queue(`INSERT INTO period_times (institution_id, period, start_time, end_time) VALUES ($1, $2, $3, $4)`,
				actor.InstitutionID, period.Period, period.StartTime, period.EndTime)
		}
		if err := tx.SendBatch(ctx, batch).Close(); err != nil {
			return err
		}
		if err := checkSlotsKeepTheirPeriods(ctx, tx, actor, before, periods); err != nil {
			return err
		}
		return audit.Record(ctx, tx, actor, audit.Entry{
			Topic: api.TopicTimetable, Action: "period_times.updated", RecordID: actor.InstitutionID, RecordLabel: "Period times",
			Before: describePeriods(before), After: describePeriods(periods),
		})
	})
	return api.ReplacePeriodTimes200JSONResponse{Items: periods, Version: &version}, err
}

// lockTimetables serializes the institution's timetable writes, because their checks span sections.
func lockTimetables(ctx context.Context, tx pgx.Tx, actor session.Actor) error {
	return database.LockID(ctx, tx, actor.InstitutionID)
}

func loadPeriodTimes(ctx context.Context, db database.Querier, actor session.Actor) ([]api.PeriodTime, error) {
	return database.QueryAll[api.PeriodTime](ctx, db, SelectPeriodTimes, actor.InstitutionID)
}

// checkPeriodOrder compares times as strings, which orders HH:MM correctly.
func checkPeriodOrder(periods []api.PeriodTime) error {
	var previous api.PeriodTime
	for index, period := range periods {
		path := fmt.Sprintf("items.%d.", index)
		switch {
		case period.Period <= previous.Period:
			return problem.InvalidField("periods_unordered", path+"period", "must be greater than the previous item's period")
		case period.EndTime <= period.StartTime:
			return problem.InvalidField("period_times_reversed", path+"endTime", "must be after startTime")
		case period.StartTime < previous.EndTime:
			return problem.InvalidField("periods_overlap", path+"startTime", "must not be before the previous item's endTime")
		}
		previous = period
	}
	return nil
}

// checkSlotsKeepTheirPeriods refuses the removal of a period that a timetable uses.
func checkSlotsKeepTheirPeriods(ctx context.Context, tx pgx.Tx, actor session.Actor, before, after []api.PeriodTime) error {
	for _, stored := range before {
		if slices.ContainsFunc(after, func(kept api.PeriodTime) bool { return kept.Period == stored.Period }) {
			continue
		}
		isInUse, err := database.QueryValue[bool](ctx, tx,
			`SELECT EXISTS (SELECT FROM timetable_slots WHERE institution_id = $1 AND period = $2)`, actor.InstitutionID, stored.Period)
		if err != nil {
			return err
		}
		if isInUse {
			return problem.Conflict("period_in_use", fmt.Sprintf("period %d has timetable slots", stored.Period)).With("period", stored.Period)
		}
	}
	return nil
}

func describePeriods(periods []api.PeriodTime) map[string]string {
	descriptions := map[string]string{}
	for _, period := range periods {
		descriptions[fmt.Sprint("Period ", period.Period)] = period.StartTime + "–" + period.EndTime
	}
	return descriptions
}
