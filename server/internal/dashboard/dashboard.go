package dashboard

import (
	"context"

	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/attendance"
	"rostra/internal/database"
	"rostra/internal/session"
)

const selectOwnFigures = `
	SELECT count(*) AS due_task_count, count(*) FILTER (WHERE due_date < $2) AS overdue_task_count,
		(array_agg(title ORDER BY due_date, id))[1] AS first_due_task_title,
		(SELECT count(*) FROM notifications WHERE institution_id = $1 AND staff_id = $3 AND read_at IS NULL) AS unread_count,
		(SELECT total_hours FROM worksheets WHERE institution_id = $1 AND staff_id = $3 AND date = $2) AS worksheet_hours
	FROM tasks WHERE institution_id = $1 AND assignee_id = $3 AND status IN ('open', 'in_progress') AND due_date <= $2`

const selectOfficeFigures = `
	SELECT * FROM (
		SELECT coalesce(sum(amount), 0) AS collected_total, count(*) AS receipt_count
		FROM fee_collections WHERE institution_id = $1 AND date = $2 AND voided_at IS NULL
	) AS collections, (
		SELECT count(*) FILTER (WHERE next_follow_up = $2) AS due_follow_up_count,
			count(*) FILTER (WHERE next_follow_up < $2) AS overdue_follow_up_count
		FROM enquiries WHERE institution_id = $1 AND is_open AND next_follow_up <= $2
	) AS follow_ups, (
		SELECT count(*) FILTER (WHERE admission_date > $2::date - 7) AS week_admission_count,
			count(*) FILTER (WHERE admission_date <= $2::date - 7) AS previous_week_admission_count
		FROM students WHERE institution_id = $1 AND admission_date BETWEEN $2::date - 13 AND $2
	) AS admissions, (
		SELECT count(*) AS pending_correction_count FROM attendance_corrections WHERE institution_id = $1 AND status = 'pending'
	) AS corrections`

const selectTeamFigures = `
	SELECT count(*) AS pending_leave_count, min(from_date) AS earliest_leave_date,
		(
			SELECT count(*) FROM leave_requests
			JOIN staff ON (staff.institution_id, staff.id) = (leave_requests.institution_id, staff_id)
			WHERE leave_requests.institution_id = $1 AND status = 'approved' AND $2 BETWEEN from_date AND to_date AND active
		) AS away_count,
		(SELECT count(*) FROM staff WHERE institution_id = $1 AND active AND NOT invitation_pending) AS member_count,
		(
		    SELECT count(*) FROM worksheets
		    JOIN staff ON (staff.institution_id, staff.id) = (worksheets.institution_id, staff_id)
		    WHERE worksheets.institution_id = $1 AND date = $2 AND active
		) AS worksheet_count
	FROM leave_requests WHERE institution_id = $1 AND status = 'pending'`

const selectSetup = `
	SELECT (SELECT count(*) FROM departments WHERE institution_id = $1) AS department_count,
		(SELECT count(*) FROM sections WHERE institution_id = $1) AS section_count,
		EXISTS (SELECT FROM staff WHERE institution_id = $1 AND id <> $2) AS has_colleagues,
		EXISTS (SELECT FROM students WHERE institution_id = $1) AS has_students`

// GetDashboard returns the parts that the caller's role may read.
func (h Handler) GetDashboard(ctx context.Context, _ api.GetDashboardRequestObject) (api.GetDashboardResponseObject, error) {
	actor := session.GetActor(ctx)
	dashboard := api.GetDashboard200JSONResponse{Date: actor.Today()}

	batch := &pgx.Batch{}
	batch.Queue(selectOwnFigures, actor.InstitutionID, dashboard.Date, actor.ID).Query(database.ScanOneInto(&dashboard.Own))
	if actor.HasRole(api.RoleAdmin, api.RoleManagement) {
		summary, err := attendance.GetTodaySummary(ctx, h.DB, actor)
		if err != nil {
			return nil, err
		}
		dashboard.Attendance, dashboard.Office, dashboard.Setup = &summary, &api.DashboardOfficeFigures{}, &api.DashboardSetup{}
		batch.Queue(selectOfficeFigures, actor.InstitutionID, dashboard.Date).Query(database.ScanOneInto(dashboard.Office))
		batch.Queue(selectSetup, actor.InstitutionID, actor.ID).Query(database.ScanOneInto(dashboard.Setup))
	}
	if actor.CanReadAll(api.TopicLeave) {
		dashboard.Team = &api.DashboardTeamFigures{}
		batch.Queue(selectTeamFigures, actor.InstitutionID, dashboard.Date).Query(database.ScanOneInto(dashboard.Team))
	}
	if err := h.DB.SendBatch(ctx, batch).Close(); err != nil {
		return nil, err
	}

	// A member who moves to HR keeps their sections until the office hands them over.
	if !actor.CanReadAll(api.TopicAttendance) {
		dashboard.Classes = []api.AttendanceClass{}
		return dashboard, nil
	}
	var err error
	dashboard.Classes, err = attendance.ListTodayClasses(ctx, h.DB, actor)
	return dashboard, err
}
