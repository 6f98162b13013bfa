package worksheets

import (
	"context"

	"rostra/api"
	"rostra/internal/calendar"
	"rostra/internal/database"
	"rostra/internal/session"
)

// ListWorksheetStatuses returns the date's status of each member who had joined by then and is active or submitted.
func (h Handler) ListWorksheetStatuses(ctx context.Context, request api.ListWorksheetStatusesRequestObject) (api.ListWorksheetStatusesResponseObject, error) {
	actor := session.GetActor(ctx)
	date := request.Params.Date
	items, err := database.QueryAll[api.MemberWorksheetStatus](ctx, h.DB, `
		SELECT staff_id, staff.name AS staff_name, role, departments.name AS department_name, status, worksheet_id, total_hours
		FROM list_worksheet_statuses($1, $2)
		JOIN staff ON (staff.institution_id, staff.id) = ($1, staff_id)
		LEFT JOIN departments ON (departments.institution_id, departments.id) = ($1, department_id)
		WHERE worksheet_id IS NOT NULL OR (active AND staff.created_at < $3)
		ORDER BY lower(staff.name), staff.id`,
		actor.InstitutionID, date, date.AddDays(1).StartIn(actor.Now.Location()))
	return api.ListWorksheetStatuses200JSONResponse{Items: items}, err
}

// GetStaffReport returns a row for each active member, and for each former member with records in the range.
func (h Handler) GetStaffReport(ctx context.Context, request api.GetStaffReportRequestObject) (api.GetStaffReportResponseObject, error) {
	actor := session.GetActor(ctx)
	dates, err := calendar.NewRange(request.Params.From, request.Params.To)
	if err != nil {
		return nil, err
	}
	items, err := database.QueryAll[api.StaffReportRow](ctx, h.DB, `
		WITH worksheet_totals AS (
			SELECT staff_id, count(*) AS worksheet_count, sum(total_hours) AS hours
			FROM worksheets WHERE institution_id = $1 AND date BETWEEN $2 AND $3 GROUP BY staff_id
		), task_totals AS (
			SELECT assignee_id AS staff_id, count(completed_on) AS done_count, count(*) - count(completed_on) AS overdue_count
			FROM tasks WHERE institution_id = $1
				AND (completed_on BETWEEN $2 AND $3 OR (status IN ('open', 'in_progress') AND due_date BETWEEN $2 AND $3 AND due_date < $4))
			GROUP BY assignee_id
		), leave_totals AS (
			SELECT staff_id, sum(CASE WHEN from_date >= $2 AND to_date <= $3 THEN days
				ELSE count_leave_days(greatest(from_date, $2), least(to_date, $3), half_day) END) AS leave_days
			FROM leave_requests WHERE institution_id = $1 AND status = 'approved' AND from_date <= $3 AND to_date >= $2 GROUP BY staff_id
		)
		SELECT staff.id AS staff_id, staff.name AS staff_name, role, departments.name AS department_name,
			coalesce(worksheet_count, 0) AS worksheet_count, coalesce(hours, 0) AS hours, coalesce(done_count, 0) AS done_task_count,
			coalesce(overdue_count, 0) AS overdue_task_count, coalesce(leave_days, 0) AS leave_days
		FROM staff
		LEFT JOIN departments ON (departments.institution_id, departments.id) = ($1, department_id)
		LEFT JOIN worksheet_totals ON worksheet_totals.staff_id = staff.id
		LEFT JOIN task_totals ON task_totals.staff_id = staff.id
		LEFT JOIN leave_totals ON leave_totals.staff_id = staff.id
		WHERE staff.institution_id = $1 AND ((active AND NOT invitation_pending) OR num_nonnulls(hours, done_count, leave_days) > 0)
		ORDER BY lower(staff.name), staff.id`,
		actor.InstitutionID, dates.From, dates.To, actor.Today())
	return api.GetStaffReport200JSONResponse{Items: items}, err
}
