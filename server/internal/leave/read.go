package leave

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/calendar"
	"rostra/internal/database"
	"rostra/internal/paging"
	"rostra/internal/session"
)

const (
	requestColumns = `
		request.id, staff_id, requester.name AS staff_name, requester.role, departments.name AS department_name, type, from_date, to_date,
		half_day, days, reason, status, reviewer_id, reviewer.name AS reviewer_name, comment, decided_at, request.created_at`
	joinMembers = `
		JOIN staff requester ON (requester.institution_id, requester.id) = (@institution, staff_id)
		LEFT JOIN departments ON (departments.institution_id, departments.id) = (@institution, requester.department_id)
		LEFT JOIN staff reviewer ON (reviewer.institution_id, reviewer.id) = (@institution, reviewer_id)`
	selectRequests = `SELECT` + requestColumns + ` FROM leave_requests request` + joinMembers + `
		WHERE request.institution_id = @institution AND (@readsAll OR staff_id = @actor)`
)

type pageKey struct {
	FromDate calendar.Date
	ID       uuid.UUID
}

func getPageKey(request api.LeaveRequest) pageKey {
	return pageKey{request.FromDate, request.ID}
}

// ListLeaveRequests returns one page of the requests that the caller may read.
func (h Handler) ListLeaveRequests(ctx context.Context, request api.ListLeaveRequestsRequestObject) (api.ListLeaveRequestsResponseObject, error) {
	params := request.Params
	page, err := paging.Parse[pageKey](params.Limit, params.Cursor)
	if err != nil {
		return nil, err
	}
	args := newReadArgs(session.GetActor(ctx))
	args["staff"], args["status"], args["limit"] = params.StaffID, params.Status, page.QueryLimit()
	filter := ` AND (@status::text IS NULL OR status = @status)`
	if params.StaffID != nil {
		filter += ` AND staff_id = @staff`
	}
	if page.After != nil {
		filter += ` AND (from_date, request.id) < (@afterDate, @afterID)`
		args["afterDate"], args["afterID"] = page.After.FromDate, page.After.ID
	}
	rows, err := database.QueryAll[api.LeaveRequest](ctx, h.DB, selectRequests+filter+` ORDER BY from_date DESC, request.id DESC LIMIT @limit`, args)
	items, nextCursor := paging.Trim(page, rows, getPageKey)
	return api.ListLeaveRequests200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// GetLeaveRequest returns a request that the caller may read.
func (h Handler) GetLeaveRequest(ctx context.Context, request api.GetLeaveRequestRequestObject) (api.GetLeaveRequestResponseObject, error) {
	leaveRequest, err := getRequest(ctx, h.DB, session.GetActor(ctx), request.ID)
	return api.GetLeaveRequest200JSONResponse(leaveRequest), err
}

// GetLeaveCalendar returns the approved and pending requests that touch the range.
func (h Handler) GetLeaveCalendar(ctx context.Context, request api.GetLeaveCalendarRequestObject) (api.GetLeaveCalendarResponseObject, error) {
	dates, err := calendar.NewRange(request.Params.From, request.Params.To)
	if err != nil {
		return nil, err
	}
	args := newReadArgs(session.GetActor(ctx))
	args["from"], args["to"] = dates.From, dates.To
	items, err := database.QueryAll[api.LeaveRequest](ctx, h.DB, selectRequests+`
		AND status IN ('approved', 'pending') AND from_date <= @to AND to_date >= @from AND requester.active
		ORDER BY status, lower(requester.name), from_date`, args)
	return api.GetLeaveCalendar200JSONResponse{Items: items}, err
}

// ListLeaveBalances returns a member's balance for each year with approved or pending paid leave.
func (h Handler) ListLeaveBalances(ctx context.Context, request api.ListLeaveBalancesRequestObject) (api.ListLeaveBalancesResponseObject, error) {
	args := newReadArgs(session.GetActor(ctx))
	args["staff"] = request.ID
	balances, err := database.QueryOne[api.LeaveBalanceList](ctx, h.DB, `
		WITH years AS (
			SELECT year, coalesce(sum(share.days) FILTER (WHERE status = 'pending'), 0) AS pending_days
			FROM leave_requests, split_leave_days(from_date, to_date, half_day) AS share
			WHERE institution_id = @institution AND staff_id = @staff AND type <> 'unpaid' AND status IN ('pending', 'approved')
			GROUP BY year
		)
		SELECT get_leave_allowance() AS allowance, (
			SELECT coalesce(json_agg(json_build_object(
				'year', year, 'balance', get_leave_balance(@institution, @staff, year), 'pendingDays', pending_days
			) ORDER BY year), '[]') FROM years
		) AS items
		FROM staff WHERE institution_id = @institution AND id = @staff AND (@readsAll OR id = @actor)`, args)
	return api.ListLeaveBalances200JSONResponse(balances), err
}

func newReadArgs(actor session.Actor) pgx.NamedArgs {
	return pgx.NamedArgs{"institution": actor.InstitutionID, "actor": actor.ID, "readsAll": actor.CanReadAll(api.TopicLeave)}
}

func getRequest(ctx context.Context, db database.Querier, actor session.Actor, id uuid.UUID) (api.LeaveRequest, error) {
	args := newReadArgs(actor)
	args["id"] = id
	return database.QueryOne[api.LeaveRequest](ctx, db, selectRequests+` AND request.id = @id`, args)
}
