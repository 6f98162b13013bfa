package staff

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/paging"
	"rostra/internal/session"
)

const (
	staffColumns = `
		staff.id, staff.institution_id, staff.name, email, phone, role, department_id, departments.name AS department_name,
		active, invitation_pending, version, created_at`
	staffTables = `staff LEFT JOIN departments ON (departments.institution_id, departments.id) = (staff.institution_id, department_id)`
)

type sortKey struct {
	Name string
	ID   uuid.UUID
}

type directoryRow struct {
	api.Staff
	SortName string
}

// Get returns a member as actor may see them.
func Get(ctx context.Context, db database.Querier, actor session.Actor, id uuid.UUID) (api.Staff, error) {
	return database.QueryOne[api.Staff](ctx, db, `
		SELECT `+staffColumns+`, CASE WHEN $3 THEN get_leave_balance(staff.institution_id, staff.id, $4) END AS leave_balance,
			CASE WHEN $5 THEN EXISTS (SELECT FROM authenticators WHERE account_id = $2) END AS two_step_enabled
		FROM `+staffTables+` WHERE staff.institution_id = $1 AND staff.id = $2`,
		actor.InstitutionID, id, id == actor.ID || actor.CanReadAll(api.TopicLeave), actor.Today().Year(),
		id == actor.ID || actor.HasRole(api.RoleHr, api.RoleManagement))
}

// GetStaff returns one member.
func (h Handler) GetStaff(ctx context.Context, request api.GetStaffRequestObject) (api.GetStaffResponseObject, error) {
	member, err := Get(ctx, h.DB, session.GetActor(ctx), request.ID)
	return api.GetStaff200JSONResponse(member), err
}

// ListStaff returns one page of the directory, without leave balances.
func (h Handler) ListStaff(ctx context.Context, request api.ListStaffRequestObject) (api.ListStaffResponseObject, error) {
	filter := request.Params
	page, err := paging.Parse[sortKey](filter.Limit, filter.Cursor)
	if err != nil {
		return nil, err
	}
	var after sortKey
	if page.After != nil {
		after = *page.After
	}
	rows, err := database.QueryAll[directoryRow](ctx, h.DB, `
		SELECT `+staffColumns+`, sort_name FROM `+staffTables+`
		WHERE staff.institution_id = @institution AND (sort_name, staff.id) > (@afterName, @afterID)
			AND (@query::text IS NULL OR search_text LIKE ALL ((SELECT build_search_patterns(@query))::text[]))
			AND (@role::text IS NULL OR role = @role)
			AND (@department::uuid IS NULL OR department_id = @department)
			AND (@active::boolean IS NULL OR active = @active)
			AND (@pending::boolean IS NULL OR invitation_pending = @pending)
			AND (@section::uuid IS NULL OR staff.id IN (
				SELECT staff_id FROM section_faculty WHERE institution_id = @institution AND section_id = @section
			))
		ORDER BY sort_name, staff.id LIMIT @limit`,
		pgx.NamedArgs{
			"institution": session.GetActor(ctx).InstitutionID, "afterName": after.Name, "afterID": after.ID, "limit": page.QueryLimit(),
			"query": filter.Q, "role": filter.Role, "department": filter.DepartmentID, "section": filter.SectionID,
			"active": filter.Active, "pending": filter.InvitationPending,
		})
	rows, nextCursor := paging.Trim(page, rows, func(row directoryRow) sortKey { return sortKey{row.SortName, row.ID} })
	items := make([]api.Staff, len(rows))
	for index, row := range rows {
		items[index] = row.Staff
	}
	return api.ListStaff200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// Lock is Get, and locks the member's row until tx ends.
func Lock(ctx context.Context, tx pgx.Tx, actor session.Actor, id uuid.UUID) (api.Staff, error) {
	if _, err := tx.Exec(ctx, `SELECT FROM staff WHERE institution_id = $1 AND id = $2 FOR NO KEY UPDATE`, actor.InstitutionID, id); err != nil {
		return api.Staff{}, err
	}
	return Get(ctx, tx, actor, id)
}
