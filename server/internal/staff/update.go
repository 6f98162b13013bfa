package staff

import (
	"context"

	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/database"
	"rostra/internal/optional"
	"rostra/internal/passwordlinks"
	"rostra/internal/plaintext"
	"rostra/internal/problem"
	"rostra/internal/session"
)

// UpdateStaff edits, deactivates or reactivates a member. Their sections and timetable slots stay,
// so that the office can hand them over and a reactivation loses nothing.
func (h Handler) UpdateStaff(ctx context.Context, request api.UpdateStaffRequestObject) (api.UpdateStaffResponseObject, error) {
	actor := session.GetActor(ctx)
	member, err := database.InTransaction(ctx, h.DB, func(tx pgx.Tx) (api.Staff, error) {
		if request.Body.Email != nil {
			if err := lockEmails(ctx, tx, actor); err != nil {
				return api.Staff{}, err
			}
		}
		isLastManagement, err := LockLastManagement(ctx, tx, actor.InstitutionID, request.ID)
		if err != nil {
			return api.Staff{}, err
		}
		before, err := Lock(ctx, tx, actor, request.ID)
		if err != nil {
			return before, err
		}
		edited := applyEdit(before, *request.Body)
		if err := checkEdit(actor, before, edited, isLastManagement); err != nil {
			return before, err
		}
		if err := problem.CheckVersion(request.Body.Version, before.Version); err != nil {
			return before, err
		}
		after, err := saveMember(ctx, tx, actor, edited)
		if err != nil {
			return after, err
		}
		if err := h.syncCredentials(ctx, tx, actor, before, after); err != nil {
			return after, err
		}
		return after, recordChange(ctx, tx, actor, getEditAction(before, after), &before, after)
	})
	return api.UpdateStaff200JSONResponse(member), err
}

func applyEdit(member api.Staff, edit api.StaffEdit) api.Staff {
	member.Name = optional.GetTrimmedOr(edit.Name, member.Name)
	member.Email = plaintext.NormalizeEmail(optional.GetOr(edit.Email, member.Email))
	member.Phone = optional.GetTrimmedOr(edit.Phone, member.Phone)
	member.Role = optional.GetOr(edit.Role, member.Role)
	member.Active = optional.GetOr(edit.Active, member.Active)
	if edit.DepartmentID.IsNull() {
		member.DepartmentID = nil
	} else if edit.DepartmentID.IsSpecified() {
		member.DepartmentID = new(edit.DepartmentID.MustGet())
	}
	return member
}

func saveMember(ctx context.Context, tx pgx.Tx, actor session.Actor, member api.Staff) (api.Staff, error) {
	_, err := tx.Exec(ctx, `
		UPDATE staff SET name = $3, email = $4, phone = $5, role = $6, department_id = $7, active = $8, version = version + 1
		WHERE institution_id = $1 AND id = $2`,
		actor.InstitutionID, member.ID, member.Name, member.Email, member.Phone, member.Role, member.DepartmentID, member.Active)
	if err != nil {
		return member, err
	}
	return Get(ctx, tx, actor, member.ID)
}

// syncCredentials leaves a deactivated member no link, and an invitee one link at their current email.
// Sessions end on reactivation, not before: until then they are how the app learns "Account disabled".
func (h Handler) syncCredentials(ctx context.Context, tx pgx.Tx, actor session.Actor, before, after api.Staff) error {
	if !after.Active {
		return passwordlinks.Revoke(ctx, tx, after.ID)
	}
	if after.InvitationPending && (after.Email != before.Email || !before.Active) {
		return sendInvitation(ctx, tx, actor, h.PublicURL, after)
	}
	if before.Active {
		return nil
	}
	_, err := tx.Exec(ctx, `DELETE FROM sessions WHERE account_id = $1`, after.ID)
	return err
}

func getEditAction(before, after api.Staff) string {
	switch {
	case before.Active == after.Active:
		return "staff.updated"
	case after.Active:
		return "staff.reactivated"
	default:
		return "staff.deactivated"
	}
}

// recordChange audits the member's profile fields. before is nil for a new member.
func recordChange(ctx context.Context, tx pgx.Tx, actor session.Actor, action string, before *api.Staff, after api.Staff) error {
	entry := audit.Entry{Topic: api.TopicStaff, Action: action, RecordID: after.ID, RecordLabel: after.Name, After: selectAuditFields(after)}
	if before != nil {
		entry.Before = selectAuditFields(*before)
	}
	return audit.Record(ctx, tx, actor, entry)
}

// selectAuditFields omits the leave balance, which some readers of the staff topic may not see.
func selectAuditFields(member api.Staff) map[string]any {
	return map[string]any{
		"name": member.Name, "email": member.Email, "phone": member.Phone,
		"role": member.Role, "department": member.DepartmentName, "active": member.Active,
	}
}
