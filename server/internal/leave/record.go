package leave

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/notifications"
	"rostra/internal/session"
)

func recordChange(ctx context.Context, tx pgx.Tx, actor session.Actor, action string, before map[string]any, after api.LeaveRequest) error {
	return audit.Record(ctx, tx, actor, audit.Entry{
		Topic: api.TopicLeave, Action: action, RecordID: after.ID, RecordLabel: after.StaffName + ", " + formatDates(after),
		Before: before, After: listAuditedFields(after), OwnerIDs: []uuid.UUID{after.StaffID},
	})
}

// listAuditedFields omits the reason, which can describe the member's health.
func listAuditedFields(request api.LeaveRequest) map[string]any {
	return map[string]any{"type": request.Type, "days": request.Days, "status": request.Status, "comment": request.Comment}
}

func buildRequestNotification(institutionID uuid.UUID, request api.LeaveRequest, reviewerIDs []uuid.UUID) notifications.Notification {
	return notifications.Notification{
		InstitutionID: institutionID, RecipientIDs: reviewerIDs, Kind: api.NotificationKindLeaveRequested,
		Title: fmt.Sprintf("%s asked for %s leave", request.StaffName, request.Type), Body: formatDates(request),
		Route: "/leave/" + request.ID.String(), CreatedAt: request.CreatedAt,
	}
}

func buildDecisionNotification(institutionID uuid.UUID, requestedType api.LeaveType, request api.LeaveRequest) notifications.Notification {
	title, body := fmt.Sprintf("Your leave was %s", request.Status), formatDates(request)
	if request.Type != requestedType {
		title += " as unpaid"
	}
	if request.Comment != "" {
		body += " · " + request.Comment
	}
	return notifications.Notification{
		InstitutionID: institutionID, RecipientIDs: []uuid.UUID{request.StaffID}, Kind: api.NotificationKindLeaveDecided,
		Title: title, Body: body, Route: "/leave/" + request.ID.String(), CreatedAt: *request.DecidedAt,
	}
}

func formatDates(request api.LeaveRequest) string {
	const layout = "2 Jan"
	switch {
	case request.HalfDay:
		return request.FromDate.Format(layout) + " (half day)"
	case request.FromDate == request.ToDate:
		return request.FromDate.Format(layout)
	default:
		return request.FromDate.Format(layout) + " – " + request.ToDate.Format(layout)
	}
}
