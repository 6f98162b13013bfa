package attendancereports

import (
	"context"

	"github.com/google/uuid"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/reportquery"
)

// sessionBit is the argument of substring that selects a session's bit. get_bit would fail for a
// date outside the bitmap, which the planner may test later.
const sessionBit = ` FROM (date - bits_from) * 8 + period FOR 1`

// studentSessions joins the bitmaps of @student_id to the sessions in which the student has an entry.
const studentSessions = `
	(SELECT * FROM ` + bitmapsInRange + ` AND student_id = @student_id) AS bitmaps
	JOIN attendance_sessions AS sessions USING (institution_id, section_id)
	WHERE date BETWEEN greatest(@from::date, bits_from) AND least(@to::date, bits_until - 1) AND substring(entry_bits` + sessionBit + `) = B'1'`

// GetStudentAttendance returns one student's totals and their split by subject.
func (h Handler) GetStudentAttendance(ctx context.Context, request api.GetStudentAttendanceRequestObject) (api.GetStudentAttendanceResponseObject, error) {
	scope, err := reportquery.NewScope(ctx, request.Params.From, request.Params.To, nil, nil)
	if err != nil {
		return nil, err
	}
	scope.Args["student_id"] = request.ID
	summary, err := database.QueryOne[api.StudentAttendanceSummary](ctx, h.DB, `
		SELECT coalesce(entry_count, 0) AS entry_count, coalesce(attended_count, 0) AS attended_count,
			compute_percentage(attended_count, entry_count) AS percentage, `+selectStanding+`
		FROM students, (
			SELECT sum(`+countEntryBits+`) AS entry_count, sum(`+countAttendedBits+`) AS attended_count
			FROM `+bitmapsInRange+` AND student_id = @student_id
		) AS counts
		WHERE institution_id = @institution_id AND id = @student_id`, scope.Args)
	if err != nil {
		return nil, err
	}
	summary.Subjects, err = database.QueryAll[api.AttendanceGroup](ctx, h.DB, buildGroupQuery(`
		SELECT subject AS key, subject AS label, 1 AS entry_count, bit_count(substring(attended_bits`+sessionBit+`)) AS attended_count
		FROM `+studentSessions), scope.Args)
	return api.GetStudentAttendance200JSONResponse(summary), err
}

// ListStudentAttendanceEntries returns one student's entries of a month in one page.
func (h Handler) ListStudentAttendanceEntries(ctx context.Context, request api.ListStudentAttendanceEntriesRequestObject) (api.ListStudentAttendanceEntriesResponseObject, error) {
	scope, err := newMonthScope(ctx, request.Params.Month, nil)
	if err != nil {
		return nil, err
	}
	scope.Args["student_id"] = request.ID
	// An unknown student is a 404, not an empty month.
	_, err = database.QueryValue[uuid.UUID](ctx, h.DB, `SELECT id FROM students WHERE institution_id = @institution_id AND id = @student_id`, scope.Args)
	if err != nil {
		return nil, err
	}
	items, err := database.QueryAll[api.StudentAttendanceEntry](ctx, h.DB, `
		SELECT section_id, date, period, subject, (
			SELECT status FROM attendance_entries
			WHERE institution_id = @institution_id AND session_id = sessions.id AND student_id = @student_id
		)
		FROM `+studentSessions+` ORDER BY date, period`, scope.Args)
	return api.ListStudentAttendanceEntries200JSONResponse{Items: items}, err
}
