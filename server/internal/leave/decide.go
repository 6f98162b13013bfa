package leave

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/notifications"
	"rostra/internal/optional"
	"rostra/internal/problem"
	"rostra/internal/session"
)

// DecideLeaveRequest approves or rejects a pending request.
func (h Handler) DecideLeaveRequest(ctx context.Context, request api.DecideLeaveRequestRequestObject) (api.DecideLeaveRequestResponseObject, error) {
	actor := session.GetActor(ctx)
	decided, err := database.InTransaction(ctx, h.DB, func(tx pgx.Tx) (api.LeaveRequest, error) {
		before, err := lockPendingRequest(ctx, tx, actor, request.ID)
		if err != nil {
			return before, err
		}
		allowed, err := canDecide(ctx, tx, actor, before)
		if err != nil {
			return before, err
		}
		if !allowed {
			return before, problem.Forbidden("own_leave", "another HR or Management account must decide the caller's request")
		}
		after := applyDecision(actor, before, *request.Body)
		if err := chargeBalance(ctx, tx, actor, after); err != nil {
			return before, err
		}
		if err := saveOutcome(ctx, tx, actor, before, after); err != nil || after.StaffID == actor.ID {
			return after, err
		}
		return after, notifications.Send(ctx, tx, buildDecisionNotification(actor.InstitutionID, before.Type, after))
	})
	return api.DecideLeaveRequest200JSONResponse(decided), err
}

// CancelLeaveRequest withdraws the caller's pending request.
func (h Handler) CancelLeaveRequest(ctx context.Context, request api.CancelLeaveRequestRequestObject) (api.CancelLeaveRequestResponseObject, error) {
	actor := session.GetActor(ctx)
	cancelled, err := database.InTransaction(ctx, h.DB, func(tx pgx.Tx) (api.LeaveRequest, error) {
		before, err := lockPendingRequest(ctx, tx, actor, request.ID)
		if err != nil {
			return before, err
		}
		if before.StaffID != actor.ID {
			return before, problem.Forbidden("requester_required", "only the requester cancels a request")
		}
		after := before
		after.Status = api.LeaveStatusCancelled
		return after, saveOutcome(ctx, tx, actor, before, after)
	})
	return api.CancelLeaveRequest200JSONResponse(cancelled), err
}

// lockPendingRequest locks the requester rather than the row, because approvals of their other requests
// draw on the same balance. It reads again under the lock to see the outcome of a parallel write.
func lockPendingRequest(ctx context.Context, tx pgx.Tx, actor session.Actor, id uuid.UUID) (api.LeaveRequest, error) {
	request, err := getRequest(ctx, tx, actor, id)
	if err != nil {
		return request, err
	}
	if err := database.LockID(ctx, tx, request.StaffID); err != nil {
		return request, err
	}
	request, err = getRequest(ctx, tx, actor, id)
	if err == nil && request.Status != api.LeaveStatusPending {
		return request, problem.Conflict("leave_not_pending", fmt.Sprintf("the request is already %s", request.Status))
	}
	return request, err
}

func applyDecision(actor session.Actor, request api.LeaveRequest, decision api.LeaveDecision) api.LeaveRequest {
	request.Status = api.LeaveStatus(decision.Status)
	request.ReviewerID, request.ReviewerName, request.DecidedAt = &actor.ID, &actor.Name, &actor.Now
	request.Comment = optional.GetTrimmedOr(decision.Comment, request.Comment)
	if request.Status == api.LeaveStatusApproved && optional.GetOr(decision.AsUnpaid, false) {
		request.Type = api.LeaveTypeUnpaid
	}
	return request
}

// chargeBalance deducts an approved paid request from each year that it falls in.
func chargeBalance(ctx context.Context, tx pgx.Tx, actor session.Actor, request api.LeaveRequest) error {
	if request.Status != api.LeaveStatusApproved || request.Type == api.LeaveTypeUnpaid {
		return nil
	}
	if err := checkBalance(ctx, tx, actor, request); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO leave_charges (institution_id, staff_id, year, leave_request_id, days)
		SELECT $1, $2, year, $3, days FROM split_leave_days($4, $5, $6)`,
		actor.InstitutionID, request.StaffID, request.ID, request.FromDate, request.ToDate, request.HalfDay)
	return err
}

func saveOutcome(ctx context.Context, tx pgx.Tx, actor session.Actor, before, after api.LeaveRequest) error {
	_, err := tx.Exec(ctx, `
		UPDATE leave_requests SET status = $3, type = $4, reviewer_id = $5, comment = $6, decided_at = $7 WHERE institution_id = $1 AND id = $2`,
		actor.InstitutionID, after.ID, after.Status, after.Type, after.ReviewerID, after.Comment, after.DecidedAt)
	if err != nil {
		return err
	}
	return recordChange(ctx, tx, actor, "leave."+string(after.Status), listAuditedFields(before), after)
}
