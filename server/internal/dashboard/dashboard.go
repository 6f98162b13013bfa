package dashboard

import (
	"context"

	"rostra/api"
	"rostra/internal/attendance"
	"rostra/internal/database"
	"rostra/internal/leave"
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
		SELECT coalesce(sum(amount), 0) AS collected_total, coalesce(sum(receipt_count), 0) AS receipt_count
		FROM collection_day_totals WHERE institution_id = $1 AND date = $2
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

// selectTeamFigures counts only the pending leave that reviewer $3 may decide.
const selectTeamFigures = `
	WITH deactivated AS (SELECT id FROM staff WHERE institution_id = $1 AND NOT active)
	SELECT count(*) AS pending_leave_count, min(from_date) AS earliest_leave_date,
		(` + leave.SelectAwayCount + `) AS away_count,
		(SELECT count(*) FROM staff WHERE institution_id = $1 AND active AND NOT invitation_pending) AS member_count,
		(SELECT count(*) FROM worksheets WHERE institution_id = $1 AND date = $2 AND staff_id NOT IN (TABLE deactivated)) AS worksheet_count
	FROM leave_requests
	WHERE institution_id = $1 AND status = 'pending'
		AND (staff_id <> $3 OR NOT EXISTS (SELECT FROM (` + leave.SelectReviewerIDs + `) AS reviewers WHERE id <> $3))`

const selectSetup = `
	SELECT (SELECT count(*) FROM departments WHERE institution_id = $1) AS department_count,
		(SELECT count(*) FROM sections WHERE institution_id = $1) AS section_count,
		EXISTS (SELECT FROM staff WHERE institution_id = $1 AND id <> $2) AS has_colleagues,
		EXISTS (SELECT FROM students WHERE institution_id = $1) AS has_students`

// GetDashboard returns the parts that the caller's role may read.
func (h Handler) GetDashboard(ctx context.Context, _ api.GetDashboardRequestObject) (api.GetDashboardResponseObject, error) {
	actor := session.GetActor(ctx)
	dashboard := api.GetDashboard200JSONResponse{Date: actor.Today(), Classes: []api.AttendanceClass{}}

	batch := database.NewGenericPlanBatch()
	batch.Queue(selectOwnFigures, actor.InstitutionID, dashboard.Date, actor.ID).Query(database.ScanOneInto(&dashboard.Own))
	if actor.HasRole(api.RoleAdmin, api.RoleManagement) {
		dashboard.Attendance, dashboard.Office, dashboard.Setup = &api.AttendanceDaySummary{}, &api.DashboardOfficeFigures{}, &api.DashboardSetup{}
		attendance.QueueTodaySummary(batch, actor, dashboard.Attendance)
		batch.Queue(selectOfficeFigures, actor.InstitutionID, dashboard.Date).Query(database.ScanOneInto(dashboard.Office))
		batch.Queue(selectSetup, actor.InstitutionID, actor.ID).Query(database.ScanOneInto(dashboard.Setup))
	}
	if actor.CanReadAll(api.TopicLeave) {
		dashboard.Team = &api.DashboardTeamFigures{}
		batch.Queue(selectTeamFigures, actor.InstitutionID, dashboard.Date, actor.ID).Query(database.ScanOneInto(dashboard.Team))
	}
	// A member who moves to HR keeps their sections until the office hands them over.
	if actor.CanReadAll(api.TopicAttendance) {
		attendance.QueueClasses(batch, actor, dashboard.Date, &dashboard.Classes)
	}
	err := h.DB.SendBatch(ctx, batch).Close()
	return dashboard, err
}
