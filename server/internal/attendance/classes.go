package attendance

import (
	"context"

	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/calendar"
	"rostra/internal/database"
	"rostra/internal/session"
	"rostra/internal/timetable"
)

// prefetchHistoryDays is how far back a prefetched roster can be marked offline.
const prefetchHistoryDays = 30

// selectClasses lists the classes of member $3 on date $2, whose weekday is $4: their timetable, their
// sections that have none, and any other class that they marked.
const selectClasses = `
	WITH assigned AS (
		SELECT section_id FROM section_faculty WHERE institution_id = $1 AND staff_id = $3
	), marked AS (
		SELECT * FROM attendance_sessions WHERE institution_id = $1 AND marked_by = $3 AND date = $2
		UNION ALL
		SELECT * FROM attendance_sessions AS sessions
		WHERE institution_id = $1 AND section_id = ANY (ARRAY(TABLE assigned)) AND date = $2 AND marked_by <> $3 AND (
			(section_id, period) IN (
				SELECT section_id, period FROM timetable_slots WHERE institution_id = $1 AND faculty_id = $3 AND weekday = $4 AND valid_from <= $2)
			OR NOT EXISTS (SELECT FROM timetable_slots WHERE institution_id = $1 AND section_id = sessions.section_id OFFSET 0))
	), classes AS (
		SELECT section_id, period, subject, id AS session_id, present_count, absent_count, late_count,
			present_count + absent_count + late_count AS student_count
		FROM marked
		UNION ALL
		SELECT assigned.section_id, period, subject, NULL, 0, 0, 0, (SELECT count(*) FROM list_roster($1, assigned.section_id, $2))
		FROM assigned CROSS JOIN LATERAL (
			SELECT period, subject FROM list_unmarked_classes($1, $2)
			WHERE section_id = assigned.section_id AND (faculty_id = $3 OR period IS NULL) OFFSET 0
		) AS unmarked
	)
	SELECT classes.*, $2::date AS date, start_time, end_time,
		(SELECT label FROM sections WHERE institution_id = $1 AND id = section_id) AS section_label
	FROM classes LEFT JOIN (` + timetable.SelectPeriodTimes + `) AS times USING (period)
	ORDER BY period, section_label`

// QueueClasses queues the query that fills classes with the caller's classes of date, marked or not, by period.
func QueueClasses(batch *pgx.Batch, actor session.Actor, date calendar.Date, classes *[]api.AttendanceClass) {
	batch.Queue(selectClasses, actor.InstitutionID, date, actor.ID, date.ISOWeekday()).Query(database.ScanAllInto(classes))
}

// ListAttendanceClasses returns the caller's classes of one date.
func (h Handler) ListAttendanceClasses(ctx context.Context, request api.ListAttendanceClassesRequestObject) (api.ListAttendanceClassesResponseObject, error) {
	actor := session.GetActor(ctx)
	var list api.ListAttendanceClasses200JSONResponse
	batch := database.NewGenericPlanBatch()
	QueueClasses(batch, actor, getDateOrToday(actor, request.Params.Date), &list.Items)
	err := h.DB.SendBatch(ctx, batch).Close()
	return list, err
}

// GetAttendancePrefetch returns the caller's sections with dated memberships, so that the app can
// derive the classes and rosters of any later date without a request.
func (h Handler) GetAttendancePrefetch(ctx context.Context, _ api.GetAttendancePrefetchRequestObject) (api.GetAttendancePrefetchResponseObject, error) {
	actor := session.GetActor(ctx)
	prefetch := api.AttendancePrefetch{FromDate: actor.Today().AddDays(-prefetchHistoryDays)}
	batch := &pgx.Batch{}
	batch.Queue(timetable.SelectPeriodTimes, actor.InstitutionID).Query(database.ScanAllInto(&prefetch.PeriodTimes))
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
