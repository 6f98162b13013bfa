package staff

import (
	"context"

	"github.com/google/uuid"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/session"
)

// Get returns a member as actor may see them.
func Get(ctx context.Context, db database.Querier, actor session.Actor, id uuid.UUID) (api.Staff, error) {
	return database.QueryOne[api.Staff](ctx, db, `
		SELECT staff.id, staff.institution_id, staff.name, email, phone, role, department_id, departments.name AS department_name,
			active, invitation_pending, version, created_at,
			CASE WHEN $3 THEN get_leave_balance(staff.institution_id, staff.id, $4) END AS leave_balance
		FROM staff
		LEFT JOIN departments ON (departments.institution_id, departments.id) = (staff.institution_id, department_id)
		WHERE staff.institution_id = $1 AND staff.id = $2`,
		actor.InstitutionID, id, id == actor.ID || actor.CanReadAll(api.TopicLeave), actor.Today().Year())
}
