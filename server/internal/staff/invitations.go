package staff

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/passwordlinks"
	"rostra/internal/plaintext"
	"rostra/internal/problem"
	"rostra/internal/session"
)

// lockEmails serializes the transactions that write the institution's staff emails. It is the lock that an
// import holds. Without it, an import waits for an email's index entry while its writer waits for the
// institution's throttle counter. Call it before locking any staff row.
func lockEmails(ctx context.Context, tx pgx.Tx, actor session.Actor) error {
	return database.LockID(ctx, tx, actor.InstitutionID)
}

// Invite adds a member whose invitation is pending and queues its mail. It generates an id when invitee.ID is nil.
// tx must hold database.LockID of the institution's id.
func Invite(ctx context.Context, tx pgx.Tx, actor session.Actor, publicURL string, invitee api.NewStaff) (api.Staff, error) {
	if err := CheckManagesRole(actor, invitee.Role); err != nil {
		return api.Staff{}, err
	}
	id := uuid.Must(uuid.NewV7())
	if invitee.ID != nil {
		id = *invitee.ID
	}
	// A member's id becomes their account's id, so it must not name an existing account.
	_, err := database.QueryValue[uuid.UUID](ctx, tx, `
		INSERT INTO staff (institution_id, id, name, email, phone, role, department_id, invitation_pending, created_at)
		SELECT $1, $2, $3, $4, btrim(coalesce($5, '')), $6, $7, true, $8
		WHERE NOT EXISTS (SELECT FROM accounts WHERE id = $2) AND NOT EXISTS (SELECT FROM staff WHERE id = $2)
		RETURNING id`,
		actor.InstitutionID, id, strings.TrimSpace(invitee.Name), plaintext.NormalizeEmail(invitee.Email), invitee.Phone, invitee.Role, invitee.DepartmentID, actor.Now)
	if err != nil {
		return api.Staff{}, err
	}
	member, err := Get(ctx, tx, actor, id)
	if err != nil {
		return member, err
	}
	if err := sendInvitation(ctx, tx, actor, publicURL, member); err != nil {
		return member, err
	}
	return member, recordChange(ctx, tx, actor, "staff.invited", nil, member)
}

// InviteStaff adds a member and mails their invitation.
func (h Handler) InviteStaff(ctx context.Context, request api.InviteStaffRequestObject) (api.InviteStaffResponseObject, error) {
	actor := session.GetActor(ctx)
	member, created, err := database.CreateOnce(ctx, h.DB, request.Body.ID,
		func(tx pgx.Tx, id uuid.UUID) (api.Staff, error) { return Get(ctx, tx, actor, id) },
		func(tx pgx.Tx, _ uuid.UUID) (api.Staff, error) {
			if err := lockEmails(ctx, tx, actor); err != nil {
				return api.Staff{}, err
			}
			return Invite(ctx, tx, actor, h.PublicURL, *request.Body)
		})
	if created {
		return api.InviteStaff201JSONResponse(member), err
	}
	return api.InviteStaff200JSONResponse(member), err
}

// ResendInvitation mails a new link to an active member whose invitation is pending.
func (h Handler) ResendInvitation(ctx context.Context, request api.ResendInvitationRequestObject) (api.ResendInvitationResponseObject, error) {
	actor := session.GetActor(ctx)
	return api.ResendInvitation204Response{}, pgx.BeginFunc(ctx, h.DB, func(tx pgx.Tx) error {
		member, err := lockInvitee(ctx, tx, actor, request.ID)
		if err != nil {
			return err
		}
		if !member.Active {
			return problem.Conflict("staff_inactive", "the member is deactivated")
		}
		if err := sendInvitation(ctx, tx, actor, h.PublicURL, member); err != nil {
			return err
		}
		return recordChange(ctx, tx, actor, "invitation.resent", &member, member)
	})
}

// RevokeInvitation deletes a member whose invitation is pending, together with their link.
func (h Handler) RevokeInvitation(ctx context.Context, request api.RevokeInvitationRequestObject) (api.RevokeInvitationResponseObject, error) {
	actor := session.GetActor(ctx)
	return api.RevokeInvitation204Response{}, pgx.BeginFunc(ctx, h.DB, func(tx pgx.Tx) error {
		member, err := lockInvitee(ctx, tx, actor, request.ID)
		if err != nil {
			return err
		}
		if err := passwordlinks.Revoke(ctx, tx, member.ID); err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `DELETE FROM staff WHERE institution_id = $1 AND id = $2`, actor.InstitutionID, member.ID); err != nil {
			return err
		}
		return recordChange(ctx, tx, actor, "invitation.revoked", &member, member)
	})
}

func lockInvitee(ctx context.Context, tx pgx.Tx, actor session.Actor, id uuid.UUID) (api.Staff, error) {
	member, err := Lock(ctx, tx, actor, id)
	if err != nil {
		return member, err
	}
	if err := CheckManagesRole(actor, member.Role); err != nil {
		return member, err
	}
	if !member.InvitationPending {
		return member, problem.Conflict("invitation_not_pending", "the member has accepted their invitation")
	}
	return member, nil
}

func sendInvitation(ctx context.Context, tx pgx.Tx, actor session.Actor, publicURL string, member api.Staff) error {
	return passwordlinks.SendInvitation(ctx, tx, actor, publicURL, member.ID, member.Name, member.Email)
}
