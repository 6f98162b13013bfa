package staff

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/problem"
	"rostra/internal/session"
)

// CheckManagesRole returns a 403 unless actor may grant role and change the members who have it.
func CheckManagesRole(actor session.Actor, role api.Role) error {
	if role == api.RoleManagement && !actor.HasRole(api.RoleManagement) {
		return problem.Forbidden("management_required", "only Management grants the Management role or changes such a member")
	}
	return nil
}

// LockColleague is Lock for a change to another member's sessions or second factor. It returns a 403
// for actor's own id, and for a member whose role actor may not manage.
func LockColleague(ctx context.Context, tx pgx.Tx, actor session.Actor, id uuid.UUID) (api.Staff, error) {
	if id == actor.ID {
		return api.Staff{}, problem.Forbidden("own_account_locked", "id is the caller's own; the /auth operations change that account")
	}
	member, err := Lock(ctx, tx, actor, id)
	if err != nil {
		return member, err
	}
	return member, CheckManagesRole(actor, member.Role)
}

// LockLastManagement reports whether id is the only Management member who can sign in. It locks all
// of them until tx ends, so two concurrent removals cannot each count on the other member.
// Call it before locking any other staff row, to keep one lock order.
func LockLastManagement(ctx context.Context, tx pgx.Tx, institutionID, id uuid.UUID) (bool, error) {
	managementIDs, err := database.QueryValues[uuid.UUID](ctx, tx, `
		SELECT id FROM staff WHERE institution_id = $1 AND role = 'management' AND active AND NOT invitation_pending
		ORDER BY id FOR NO KEY UPDATE`, institutionID)
	return slices.Equal(managementIDs, []uuid.UUID{id}), err
}

func checkEdit(actor session.Actor, before, after api.Staff, isLastManagement bool) error {
	for _, role := range []api.Role{before.Role, after.Role} {
		if err := CheckManagesRole(actor, role); err != nil {
			return err
		}
	}
	switch {
	case before.ID == actor.ID && after.Role != before.Role:
		return problem.Forbidden("own_role_locked", "a member cannot change their own role")
	case after.Email != before.Email && !before.InvitationPending:
		// An edit followed by a password reset would take the account over.
		return problem.Forbidden("email_locked", "email can change only while the invitation is pending")
	case isLastManagement && (after.Role != api.RoleManagement || !after.Active):
		return problem.Conflict("last_management", "the last active Management member cannot be deactivated or demoted")
	}
	return nil
}
