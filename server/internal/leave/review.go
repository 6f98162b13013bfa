package leave

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/paging"
	"rostra/internal/session"
)

// maxQueuedColleagueCount bounds colleaguesAway in the queue, whose size would otherwise grow with the
// square of a department's requests.
const maxQueuedColleagueCount = 3

// defaultQueueLimit is below the usual page size, because each review reads a timetable and fills half a screen.
const defaultQueueLimit = 20

// SelectReviewerIDs is the query of the members of institution $1 who can decide leave.
const SelectReviewerIDs = `SELECT id FROM staff WHERE institution_id = $1 AND role IN ('hr', 'management') AND active AND NOT invitation_pending`

// SelectAwayCount is the query of how many active members of institution $1 have approved leave on date $2.
const SelectAwayCount = `
	SELECT count(*) FROM leave_requests
	WHERE institution_id = $1 AND status = 'approved' AND $2 BETWEEN from_date AND to_date
		AND staff_id NOT IN (SELECT id FROM staff WHERE institution_id = $1 AND NOT active)`

// buildReviewQuery adds what each request affects to the rows that selection keeps. selection continues
// a WHERE clause on leave_requests; the added columns are computed after its LIMIT.
func buildReviewQuery(selection string) string {
	return `
		SELECT ` + requestColumns + `, requester.department_id,
			(
				SELECT coalesce(json_agg(json_build_object(
					'year', year, 'days', share.days, 'balance', get_leave_balance(@institution, request.staff_id, year)
				) ORDER BY year), '[]')
				FROM split_leave_days(from_date, to_date, half_day) AS share WHERE type <> 'unpaid' AND status = 'pending'
			) AS charges,
			(
				SELECT coalesce(json_agg(json_build_object(
					'weekday', weekday, 'period', period, 'subject', subject, 'classCount', class_count,
					'sectionLabel', (SELECT label FROM sections WHERE institution_id = @institution AND id = section_id)
				) ORDER BY first_date, period), '[]')
				FROM timetable_slots CROSS JOIN LATERAL (
					SELECT count(*) AS class_count, min(day) AS first_date
					FROM (
						SELECT from_date + generate_series((weekday - extract(isodow FROM from_date)::integer + 7) % 7, to_date - from_date, 7)
					) AS dates (day)
					WHERE valid_from <= day AND NOT day <@ (
						SELECT coalesce(range_agg(daterange(holidays.from_date, holidays.to_date, '[]')), '{}') FROM holidays WHERE institution_id = @institution)
				) AS classes
				WHERE institution_id = @institution AND faculty_id = request.staff_id AND class_count > 0
			) AS affected_slots
		FROM (SELECT * FROM leave_requests WHERE institution_id = @institution` + selection + `) AS request` + joinMembers + `
		ORDER BY from_date, request.id`
}

type reviewRow struct {
	api.LeaveRequest
	// DepartmentID is uuid.Nil for a requester without a department.
	DepartmentID  uuid.UUID
	Charges       []api.LeaveCharge
	AffectedSlots []api.AffectedSlot
}

// ListLeaveQueue returns one page of the pending requests, earliest start date first.
func (h Handler) ListLeaveQueue(ctx context.Context, request api.ListLeaveQueueRequestObject) (api.ListLeaveQueueResponseObject, error) {
	actor := session.GetActor(ctx)
	page, err := paging.Parse[pageKey](cmp.Or(request.Params.Limit, new(defaultQueueLimit)), request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	args := pgx.NamedArgs{"institution": actor.InstitutionID, "limit": page.QueryLimit()}
	selection := ` AND status = 'pending'`
	if page.After != nil {
		selection += ` AND (from_date, id) > (@afterDate, @afterID)`
		args["afterDate"], args["afterID"] = page.After.FromDate, page.After.ID
	}
	var rows []reviewRow
	var queue api.LeaveQueue
	batch := database.NewGenericPlanBatch()
	batch.Queue(buildReviewQuery(selection+` ORDER BY from_date, id LIMIT @limit`), args).Query(database.ScanAllInto(&rows))
	batch.Queue(`
		SELECT count(*) AS pending_count, (`+SelectAwayCount+`) AS away_today_count
		FROM leave_requests WHERE institution_id = $1 AND status = 'pending'`, actor.InstitutionID, actor.Today()).Query(database.ScanOneInto(&queue))
	if err := h.DB.SendBatch(ctx, batch).Close(); err != nil {
		return nil, err
	}
	rows, queue.NextCursor = paging.Trim(page, rows, func(row reviewRow) pageKey { return getPageKey(row.LeaveRequest) })
	queue.Items, err = buildReviews(ctx, h.DB, actor, rows)
	for index, review := range queue.Items {
		queue.Items[index].ColleaguesAway = review.ColleaguesAway[:min(len(review.ColleaguesAway), maxQueuedColleagueCount)]
	}
	return api.ListLeaveQueue200JSONResponse(queue), err
}

// GetLeaveReview returns one request with what it affects.
func (h Handler) GetLeaveReview(ctx context.Context, request api.GetLeaveReviewRequestObject) (api.GetLeaveReviewResponseObject, error) {
	actor := session.GetActor(ctx)
	row, err := database.QueryOne[reviewRow](ctx, h.DB, buildReviewQuery(` AND id = @id`), pgx.NamedArgs{"institution": actor.InstitutionID, "id": request.ID})
	if err != nil {
		return nil, err
	}
	reviews, err := buildReviews(ctx, h.DB, actor, []reviewRow{row})
	if err != nil {
		return nil, err
	}
	return api.GetLeaveReview200JSONResponse(reviews[0]), nil
}

func buildReviews(ctx context.Context, db database.Querier, actor session.Actor, rows []reviewRow) ([]api.LeaveReview, error) {
	reviews := make([]api.LeaveReview, len(rows))
	if len(rows) == 0 {
		return reviews, nil
	}
	candidates, err := listColleagueLeave(ctx, db, actor, rows)
	if err != nil {
		return nil, err
	}
	for index, row := range rows {
		allowed, err := canDecide(ctx, db, actor, row.LeaveRequest)
		if err != nil {
			return nil, err
		}
		colleaguesAway, colleagueCount := findColleaguesAway(row, candidates)
		reviews[index] = api.LeaveReview{
			Request: row.LeaveRequest, Charges: row.Charges, AffectedSlots: row.AffectedSlots,
			ColleaguesAway: colleaguesAway, ColleagueCount: &colleagueCount, CanDecide: allowed,
		}
	}
	return reviews, nil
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
	return database.QueryValues[uuid.UUID](ctx, db, SelectReviewerIDs+` AND id <> $2`, actor.InstitutionID, actor.ID)
}
