package attendance

import (
	"context"

	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/calendar"
	"rostra/internal/database"
	"rostra/internal/session"
)

// prefetchHistoryDays is how far back a prefetched roster can be marked offline.
const prefetchHistoryDays = 30

// ListTodayClasses returns the caller's classes of today, marked or not, by period.
func ListTodayClasses(ctx context.Context, db database.Querier, actor session.Actor) ([]api.AttendanceClass, error) {
	return listClasses(ctx, db, actor, actor.Today())
}

// ListAttendanceClasses returns the caller's classes of one date.
func (h Handler) ListAttendanceClasses(ctx context.Context, request api.ListAttendanceClassesRequestObject) (api.ListAttendanceClassesResponseObject, error) {
	actor := session.GetActor(ctx)
	items, err := listClasses(ctx, h.DB, actor, getDateOrToday(actor, request.Params.Date))
	return api.ListAttendanceClasses200JSONResponse{Items: items}, err
}

// listClasses returns the caller's timetable, their sections that have none, and any other class that they marked.
func listClasses(ctx context.Context, db database.Querier, actor session.Actor, date calendar.Date) ([]api.AttendanceClass, error) {
	return database.QueryAll[api.AttendanceClass](ctx, db, `
		WITH unscheduled_sections AS (
			SELECT section_id FROM section_faculty AS assigned
			WHERE institution_id = $1 AND staff_id = $3
				AND NOT EXISTS (SELECT FROM timetable_slots WHERE institution_id = $1 AND section_id = assigned.section_id OFFSET 0)
		), classes AS (
			SELECT section_id, period, subject, id AS session_id, present_count, absent_count, late_count,
				present_count + absent_count + late_count AS student_count
			FROM attendance_sessions
			WHERE institution_id = $1 AND date = $2 AND (
				marked_by = $3 OR section_id = ANY (ARRAY(SELECT section_id FROM section_faculty WHERE institution_id = $1 AND staff_id = $3)) AND (
					section_id IN (TABLE unscheduled_sections) OR (section_id, period) IN (
						SELECT section_id, period FROM timetable_slots
						WHERE institution_id = $1 AND faculty_id = $3 AND weekday = $4 AND valid_from <= $2)))
			UNION ALL
			SELECT section_id, period, subject, NULL, 0, 0, 0, (SELECT count(*) FROM list_roster($1, unmarked.section_id, $2))
			FROM list_unmarked_classes($1, $2) AS unmarked
			WHERE (faculty_id = $3 OR period IS NULL)
				AND section_id = ANY (ARRAY(SELECT section_id FROM section_faculty WHERE institution_id = $1 AND staff_id = $3))
		)
		SELECT classes.*, $2::date AS date, label AS section_label,
			to_char(start_time, 'HH24:MI') AS start_time, to_char(end_time, 'HH24:MI') AS end_time
		FROM classes
		JOIN sections ON sections.institution_id = $1 AND sections.id = section_id
		LEFT JOIN period_times ON period_times.institution_id = $1 AND period_times.period = classes.period
		ORDER BY classes.period, label`, actor.InstitutionID, date, actor.ID, date.ISOWeekday())
}

// GetAttendancePrefetch returns the caller's sections with dated memberships, so that the app can
// derive the classes and rosters of any later date without a request.
func (h Handler) GetAttendancePrefetch(ctx context.Context, _ api.GetAttendancePrefetchRequestObject) (api.GetAttendancePrefetchResponseObject, error) {
	actor := session.GetActor(ctx)
	prefetch := api.AttendancePrefetch{FromDate: actor.Today().AddDays(-prefetchHistoryDays)}
	batch := &pgx.Batch{}
	batch.Queue(`
		SELECT period, to_char(start_time, 'HH24:MI') AS start_time, to_char(end_time, 'HH24:MI') AS end_time
		FROM period_times WHERE institution_id = $1 ORDER BY period`, actor.InstitutionID,
	).Query(database.ScanAllInto(&prefetch.PeriodTimes))
	batch.Queue(`SELECT name, from_date, to_date FROM holidays WHERE institution_id = $1 AND to_date >= $2 ORDER BY from_date`,
		actor.InstitutionID, prefetch.FromDate,
	).Query(database.ScanAllInto(&prefetch.Holidays))
	batch.Queue(`
		SELECT sections.id, label, (
			SELECT coalesce(json_agg(json_build_object(
				'weekday', weekday, 'period', period, 'subject', subject, 'isOwn', faculty_id = $2, 'validFrom', valid_from
			) ORDER BY weekday, period), '[]')
			FROM timetable_slots WHERE institution_id = $1 AND section_id = sections.id
		) AS slots, (
			SELECT coalesce(json_agg(json_build_object(
				'id', students.id, 'name', students.name, 'admissionNo', admission_no, 'fromDate', from_date, 'untilDate', until_date
			) ORDER BY sort_name, students.id), '[]')
			FROM section_memberships AS members`+joinStudent+`
			WHERE members.institution_id = $1 AND members.section_id = sections.id AND (until_date IS NULL OR until_date > $3)
		) AS members
		FROM section_faculty AS assigned
		JOIN sections ON sections.institution_id = $1 AND sections.id = assigned.section_id
		WHERE assigned.institution_id = $1 AND staff_id = $2 ORDER BY label`, actor.InstitutionID, actor.ID, prefetch.FromDate,
	).Query(database.ScanAllInto(&prefetch.Sections))
	err := h.DB.SendBatch(ctx, batch).Close()
	return api.GetAttendancePrefetch200JSONResponse(prefetch), err
}
