package leave

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/notifications"
	"rostra/internal/optional"
	"rostra/internal/problem"
	"rostra/internal/session"
)

const maxSpanDays = 366

// CreateLeaveRequest applies for the caller's leave.
func (h Handler) CreateLeaveRequest(ctx context.Context, request api.CreateLeaveRequestRequestObject) (api.CreateLeaveRequestResponseObject, error) {
	actor := session.GetActor(ctx)
	leaveRequest, created, err := database.CreateOnce(ctx, h.DB, request.Body.ID,
		func(tx pgx.Tx, id uuid.UUID) (api.LeaveRequest, error) { return getOwnRequest(ctx, tx, actor, id) },
		func(tx pgx.Tx, id uuid.UUID) (api.LeaveRequest, error) {
			return insertRequest(ctx, tx, actor, id, *request.Body)
		})
	if created {
		return api.CreateLeaveRequest201JSONResponse(leaveRequest), err
	}
	return api.CreateLeaveRequest200JSONResponse(leaveRequest), err
}

func insertRequest(ctx context.Context, tx pgx.Tx, actor session.Actor, id uuid.UUID, input api.NewLeaveRequest) (api.LeaveRequest, error) {
	halfDay := optional.GetOr(input.HalfDay, false)
	if err := checkDates(input, halfDay); err != nil {
		return api.LeaveRequest{}, err
	}
	// Without the lock, two overlapping inserts can deadlock on the exclusion constraint.
	if err := database.LockID(ctx, tx, actor.ID); err != nil {
		return api.LeaveRequest{}, err
	}
	inserted, err := tx.Exec(ctx, `
		INSERT INTO leave_requests (institution_id, id, staff_id, type, from_date, to_date, half_day, days, reason, created_at)
		SELECT $1, $2, $3, $4, $5, $6, $7, days, $8, $9 FROM count_leave_days($5, $6, $7) AS days WHERE days > 0`,
		actor.InstitutionID, id, actor.ID, input.Type, input.FromDate, input.ToDate, halfDay, strings.TrimSpace(input.Reason), actor.Now)
	if err != nil {
		return api.LeaveRequest{}, err
	}
	if inserted.RowsAffected() == 0 {
		return api.LeaveRequest{}, problem.InvalidField("leave_no_weekday", "toDate", "the dates include no weekday")
	}
	request, err := getRequest(ctx, tx, actor, id)
	if err != nil {
		return request, err
	}
	if err := checkBalance(ctx, tx, actor, request); err != nil {
		return request, err
	}
	if err := recordChange(ctx, tx, actor, "leave.requested", nil, request); err != nil {
		return request, err
	}
	return request, notifyReviewers(ctx, tx, actor, request)
}

func checkDates(input api.NewLeaveRequest, halfDay bool) error {
	switch {
	case input.ToDate.Before(input.FromDate):
		return problem.InvalidField("leave_dates_reversed", "toDate", fmt.Sprintf("%s is before fromDate %s", input.ToDate, input.FromDate))
	case input.ToDate.DaysSince(input.FromDate) >= maxSpanDays:
		return problem.InvalidField("leave_too_long", "toDate", fmt.Sprintf("the request spans more than %d days", maxSpanDays))
	case halfDay && input.ToDate != input.FromDate:
		return problem.InvalidField("half_day_range", "halfDay", "requires toDate to equal fromDate")
	}
	return nil
}

// checkBalance refuses a paid request that exceeds the balance of any year that it falls in.
func checkBalance(ctx context.Context, tx pgx.Tx, actor session.Actor, request api.LeaveRequest) error {
	if request.Type == api.LeaveTypeUnpaid {
		return nil
	}
	charges, err := database.QueryAll[api.LeaveCharge](ctx, tx,
		`SELECT year, days, get_leave_balance($1, $2, year) AS balance FROM split_leave_days($3, $4, $5) ORDER BY year`,
		actor.InstitutionID, request.StaffID, request.FromDate, request.ToDate, request.HalfDay)
	if err != nil {
		return err
	}
	for _, charge := range charges {
		if charge.Days > charge.Balance {
			detail := fmt.Sprintf("the request needs %g days in %d and the balance is %g", charge.Days, charge.Year, charge.Balance)
			return problem.Conflict("leave_balance_insufficient", detail).With("year", charge.Year).With("balance", charge.Balance)
		}
	}
	return nil
}

func notifyReviewers(ctx context.Context, tx pgx.Tx, actor session.Actor, request api.LeaveRequest) error {
	reviewerIDs, err := listOtherReviewerIDs(ctx, tx, actor)
	if err != nil {
		return err
	}
	return notifications.Send(ctx, tx, buildRequestNotification(actor.InstitutionID, request, reviewerIDs))
}

func getOwnRequest(ctx context.Context, tx pgx.Tx, actor session.Actor, id uuid.UUID) (api.LeaveRequest, error) {
	request, err := getRequest(ctx, tx, actor, id)
	if err == nil && request.StaffID != actor.ID {
		return api.LeaveRequest{}, pgx.ErrNoRows
	}
	return request, err
}
