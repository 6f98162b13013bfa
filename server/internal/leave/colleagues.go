package leave

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/session"
)

type colleagueLeaveRow struct {
	api.ColleagueLeave
	StaffID uuid.UUID
	// DepartmentID is uuid.Nil for the members without a department, who count as one group: the office.
	DepartmentID uuid.UUID
}

// listColleagueLeave returns the active members' leave that can overlap one of rows, approved leave
// first. rows must be non-empty and ordered by FromDate.
func listColleagueLeave(ctx context.Context, db database.Querier, actor session.Actor, rows []reviewRow) ([]colleagueLeaveRow, error) {
	departmentIDs, lastDate := make([]uuid.UUID, len(rows)), rows[0].ToDate
	for index, row := range rows {
		departmentIDs[index] = row.DepartmentID
		if row.ToDate.After(lastDate) {
			lastDate = row.ToDate
		}
	}
	departmentFilter := `department_id = ANY ($4)`
	if slices.Contains(departmentIDs, uuid.Nil) {
		departmentFilter += ` OR department_id IS NULL`
	}
	return database.QueryAll[colleagueLeaveRow](ctx, db, `
		SELECT request.id, staff_id, name AS staff_name, department_id, status, from_date, to_date, half_day
		FROM leave_requests AS request
		JOIN staff ON staff.institution_id = $1 AND staff.id = staff_id
		WHERE request.institution_id = $1 AND status IN ('pending', 'approved') AND to_date >= $2 AND from_date <= $3
			AND active AND (`+departmentFilter+`)
		ORDER BY status, from_date, request.id`, actor.InstitutionID, rows[0].FromDate, lastDate, departmentIDs)
}

// findColleaguesAway returns the candidates that overlap row in its department, and how many members they belong to.
func findColleaguesAway(row reviewRow, candidates []colleagueLeaveRow) (overlapping []api.ColleagueLeave, colleagueCount int) {
	overlapping, colleagueIDs := []api.ColleagueLeave{}, map[uuid.UUID]bool{}
	for _, other := range candidates {
		isColleague := other.DepartmentID == row.DepartmentID && other.StaffID != row.StaffID
		if isColleague && !other.FromDate.After(row.ToDate) && !other.ToDate.Before(row.FromDate) {
			overlapping, colleagueIDs[other.StaffID] = append(overlapping, other.ColleagueLeave), true
		}
	}
	return overlapping, len(colleagueIDs)
}
