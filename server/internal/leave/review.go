package leave

import (
	"context"

	"github.com/google/uuid"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/paging"
	"rostra/internal/session"
)

// Members without a department count as one group, the office.
const selectReviews = `SELECT` + requestColumns + `,
	(
		SELECT coalesce(json_agg(json_build_object(
			'year', year, 'days', share.days, 'balance', get_leave_balance(@institution, request.staff_id, year)
		) ORDER BY year), '[]')
		FROM split_leave_days(from_date, to_date, half_day) AS share WHERE type <> 'unpaid' AND status = 'pending'
	) AS charges,
	(
		SELECT coalesce(json_agg(json_build_object(
			'id', other.id, 'staffName', colleague.name, 'status', other.status,
			'fromDate', other.from_date, 'toDate', other.to_date, 'halfDay', other.half_day
		) ORDER BY other.status, other.from_date, other.id), '[]')
		FROM leave_requests other
		JOIN staff colleague ON (colleague.institution_id, colleague.id) = (@institution, other.staff_id)
		WHERE other.institution_id = @institution AND other.staff_id <> request.staff_id AND other.status IN ('pending', 'approved')
			AND other.from_date <= request.to_date AND other.to_date >= request.from_date
			AND colleague.active AND colleague.department_id IS NOT DISTINCT FROM requester.department_id
	) AS colleagues_away,
	(
		SELECT coalesce(json_agg(json_build_object(
			'weekday', weekday, 'period', period, 'subject', subject, 'sectionLabel', label, 'classCount', class_count
		) ORDER BY first_date, period), '[]')
		FROM (
			SELECT weekday, period, subject, label, count(*) AS class_count, min(day) AS first_date
			FROM (SELECT request.from_date + generate_series(0, request.to_date - request.from_date)) AS dates (day)
			JOIN timetable_slots slot ON (slot.institution_id, faculty_id, weekday) = (@institution, request.staff_id, extract(isodow FROM day)::integer)
			JOIN sections ON (sections.institution_id, sections.id) = (@institution, section_id)
			WHERE valid_from <= day
				AND NOT EXISTS (SELECT FROM holidays WHERE institution_id = @institution AND day BETWEEN holidays.from_date AND holidays.to_date)
			GROUP BY weekday, period, subject, label
		) slots
	) AS affected_slots` + requestTables

type reviewRow struct {
	api.LeaveRequest
	Charges        []api.LeaveCharge
	ColleaguesAway []api.ColleagueLeave
	AffectedSlots  []api.AffectedSlot
}

// ListLeaveQueue returns one page of the pending requests, earliest start date first.
func (h Handler) ListLeaveQueue(ctx context.Context, request api.ListLeaveQueueRequestObject) (api.ListLeaveQueueResponseObject, error) {
	actor := session.GetActor(ctx)
	page, err := paging.Parse[pageKey](request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	args := newReadArgs(actor)
	args["today"], args["limit"] = actor.Today(), page.QueryLimit()
	filter := ` AND status = 'pending'`
	if page.After != nil {
		filter += ` AND (from_date, request.id) > (@afterDate, @afterID)`
		args["afterDate"], args["afterID"] = page.After.FromDate, page.After.ID
	}
	rows, err := database.QueryAll[reviewRow](ctx, h.DB, selectReviews+filter+` ORDER BY from_date, request.id LIMIT @limit`, args)
	if err != nil {
		return nil, err
	}
	queue, err := database.QueryOne[api.LeaveQueue](ctx, h.DB, `
		SELECT count(*) FILTER (WHERE status = 'pending') AS pending_count,
			count(*) FILTER (WHERE status = 'approved' AND requester.active) AS away_today_count`+requestTables+`
			AND (status = 'pending' OR (status = 'approved' AND @today BETWEEN from_date AND to_date))`, args)
	if err != nil {
		return nil, err
	}
	rows, queue.NextCursor = paging.Trim(page, rows, func(row reviewRow) pageKey { return getPageKey(row.LeaveRequest) })
	queue.Items = make([]api.LeaveReview, len(rows))
	for index, row := range rows {
		if queue.Items[index], err = buildReview(ctx, h.DB, actor, row); err != nil {
			return nil, err
		}
	}
	return api.ListLeaveQueue200JSONResponse(queue), nil
}

// GetLeaveReview returns one request with what it affects.
func (h Handler) GetLeaveReview(ctx context.Context, request api.GetLeaveReviewRequestObject) (api.GetLeaveReviewResponseObject, error) {
	actor := session.GetActor(ctx)
	args := newReadArgs(actor)
	args["id"] = request.ID
	row, err := database.QueryOne[reviewRow](ctx, h.DB, selectReviews+` AND request.id = @id`, args)
	if err != nil {
		return nil, err
	}
	review, err := buildReview(ctx, h.DB, actor, row)
	return api.GetLeaveReview200JSONResponse(review), err
}

func buildReview(ctx context.Context, db database.Querier, actor session.Actor, row reviewRow) (api.LeaveReview, error) {
	allowed, err := canDecide(ctx, db, actor, row.LeaveRequest)
	return api.LeaveReview{
		Request: row.LeaveRequest, Charges: row.Charges, ColleaguesAway: row.ColleaguesAway, AffectedSlots: row.AffectedSlots, CanDecide: allowed,
	}, err
}

// canDecide reports whether a reviewer may decide request: their own only while no other reviewer exists.
func canDecide(ctx context.Context, db database.Querier, actor session.Actor, request api.LeaveRequest) (bool, error) {
	if request.StaffID != actor.ID {
		return true, nil
	}
	reviewerIDs, err := listOtherReviewerIDs(ctx, db, actor)
	return len(reviewerIDs) == 0, err
}

func listOtherReviewerIDs(ctx context.Context, db database.Querier, actor session.Actor) ([]uuid.UUID, error) {
	return database.QueryValues[uuid.UUID](ctx, db, `
		SELECT id FROM staff WHERE institution_id = $1 AND id <> $2 AND role IN ('hr', 'management') AND active AND NOT invitation_pending`,
		actor.InstitutionID, actor.ID)
}
