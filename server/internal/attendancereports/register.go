package attendancereports

import (
	"context"

	"github.com/google/uuid"

	"rostra/api"
	"rostra/internal/calendar"
	"rostra/internal/database"
	"rostra/internal/reportquery"
)

// newMonthScope covers the calendar month that contains date.
func newMonthScope(ctx context.Context, date calendar.Date, sectionID *uuid.UUID) (reportquery.Scope, error) {
	firstDay, lastDay := calendar.NewDate(date.Year(), date.Month(), 1), calendar.NewDate(date.Year(), date.Month()+1, 0)
	return reportquery.NewScope(ctx, firstDay, lastDay, nil, sectionID)
}

// GetAttendanceRegister returns a row of daily counts for each student who was a member of the section
// during the month or has an entry in it.
func (h Handler) GetAttendanceRegister(ctx context.Context, request api.GetAttendanceRegisterRequestObject) (api.GetAttendanceRegisterResponseObject, error) {
	scope, err := newMonthScope(ctx, request.Params.Month, &request.ID)
	if err != nil {
		return nil, err
	}
	register := api.GetAttendanceRegister200JSONResponse{From: scope.Dates.From, To: scope.Dates.To}
	register.SectionLabel, err = database.QueryValue[string](ctx, h.DB,
		`SELECT label FROM sections WHERE institution_id = @institution_id AND id = @section_id`, scope.Args)
	if err != nil {
		return nil, err
	}
	register.Students, err = database.QueryAll[api.RegisterRow](ctx, h.DB, `
		WITH bitmaps AS (
			SELECT student_id, bits_from, entry_bits, attended_bits
			FROM `+bitmapsInRange+` AND section_id = @section_id AND `+countEntryBits+` > 0
		), members AS (
			SELECT student_id FROM section_memberships
			WHERE institution_id = @institution_id AND section_id = @section_id AND daterange(from_date, until_date) && daterange(@from, @to, '[]')
			UNION SELECT student_id FROM bitmaps
		)
		SELECT student_id, name, admission_no, month.*
		FROM members
		JOIN students ON (students.institution_id, students.id) = (@institution_id, student_id)
		LEFT JOIN bitmaps USING (student_id)
		CROSS JOIN LATERAL (
			SELECT array_agg(entry_count ORDER BY date) AS entry_counts, array_agg(attended_count ORDER BY date) AS attended_counts, `+selectCounts+`
			FROM (
				SELECT date, coalesce(count_attendance_bits(entry_bits, bits_from, date, date), 0) AS entry_count,
					coalesce(count_attendance_bits(attended_bits, bits_from, date, date), 0) AS attended_count
				FROM `+reportquery.RangeDates+`
			) AS days
		) AS month
		ORDER BY sort_name, student_id`, scope.Args)
	return register, err
}
