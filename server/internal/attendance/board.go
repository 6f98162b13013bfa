package attendance

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/paging"
	"rostra/internal/session"
)

// withDayClasses lists every class of date $2 with its state at the institution's wall-clock time $3.
const withDayClasses = `
	WITH classes AS (
		SELECT section_id, period, 'marked' AS state, subject, marked_by AS faculty_id, present_count, absent_count, late_count, submitted_at
		FROM attendance_sessions WHERE institution_id = $1 AND date = $2
		UNION ALL
		SELECT section_id, unmarked.period,
			CASE WHEN $2::date + coalesce(start_time, '00:00') <= $3::timestamp THEN 'waiting' ELSE 'upcoming' END,
			subject, faculty_id, 0, 0, 0, NULL
		FROM list_unmarked_classes($1, $2) AS unmarked
		LEFT JOIN period_times ON period_times.institution_id = $1 AND period_times.period = unmarked.period
	)`

const selectDaySummary = withDayClasses + `
	SELECT compute_percentage(sum(present_count + late_count), sum(present_count + absent_count + late_count)) AS percentage,
		coalesce(sum(present_count), 0) AS present_count, coalesce(sum(absent_count), 0) AS absent_count, coalesce(sum(late_count), 0) AS late_count,
		count(*) FILTER (WHERE state = 'marked') AS marked_count, count(*) FILTER (WHERE state = 'waiting') AS waiting_count,
		count(*) FILTER (WHERE state = 'upcoming') AS upcoming_count
	FROM classes`

// GetTodaySummary returns today's attendance and the number of classes in each state, for the whole institution.
func GetTodaySummary(ctx context.Context, db database.Querier, actor session.Actor) (api.AttendanceDaySummary, error) {
	return database.QueryOne[api.AttendanceDaySummary](ctx, db, selectDaySummary, actor.InstitutionID, actor.Today(), formatWallClock(actor.Now))
}

// GetAttendanceBoard returns each section that has a class on the date.
func (h Handler) GetAttendanceBoard(ctx context.Context, request api.GetAttendanceBoardRequestObject) (api.GetAttendanceBoardResponseObject, error) {
	actor := session.GetActor(ctx)
	board := api.AttendanceBoard{Date: getDateOrToday(actor, request.Params.Date)}
	batch := &pgx.Batch{}
	batch.Queue(`SELECT min(name) FROM holidays WHERE institution_id = $1 AND $2 BETWEEN from_date AND to_date`, actor.InstitutionID, board.Date).
		QueryRow(func(row pgx.Row) error { return row.Scan(&board.HolidayName) })
	batch.Queue(selectDaySummary, actor.InstitutionID, board.Date, formatWallClock(actor.Now)).Query(database.ScanOneInto(&board.Summary))
	var rows []boardRow
	batch.Queue(withDayClasses+`
		SELECT section_id, label, sections.department_id, period, state, subject, coalesce(staff.name, '') AS faculty_name,
			present_count + late_count AS attended_count, present_count + absent_count + late_count AS entry_count,
			compute_percentage(sum(present_count + late_count) OVER section, sum(present_count + absent_count + late_count) OVER section) AS percentage,
			max(submitted_at) OVER section AS last_marked_at
		FROM classes
		JOIN sections ON sections.institution_id = $1 AND sections.id = section_id
		LEFT JOIN staff ON staff.institution_id = $1 AND staff.id = faculty_id
		WINDOW section AS (PARTITION BY section_id)
		ORDER BY label COLLATE "C", section_id, period`, actor.InstitutionID, board.Date, formatWallClock(actor.Now),
	).Query(database.ScanAllInto(&rows))
	err := h.DB.SendBatch(ctx, batch).Close()
	board.Sections = groupBySection(rows)
	return api.GetAttendanceBoard200JSONResponse(board), err
}

type boardRow struct {
	api.BoardClass
	SectionID, DepartmentID [16]byte
	Label                   string
	Percentage              *float64
	LastMarkedAt            *time.Time
}

// groupBySection expects the rows of a section to be adjacent.
func groupBySection(rows []boardRow) []api.BoardSection {
	sections := []api.BoardSection{}
	for index, row := range rows {
		if index == 0 || row.SectionID != rows[index-1].SectionID {
			sections = append(sections, api.BoardSection{
				ID: row.SectionID, Label: row.Label, DepartmentID: row.DepartmentID, Percentage: row.Percentage, LastMarkedAt: row.LastMarkedAt,
			})
		}
		section := &sections[len(sections)-1]
		section.Classes = append(section.Classes, row.BoardClass)
	}
	return sections
}

type absenteeKey struct {
	AbsenceCount int16
	Name         *string
	StudentID    uuid.UUID
}

// ListAbsentees returns a page of the students who missed a class on the date, most periods missed first.
func (h Handler) ListAbsentees(ctx context.Context, request api.ListAbsenteesRequestObject) (api.ListAbsenteesResponseObject, error) {
	actor := session.GetActor(ctx)
	page, err := paging.Parse[absenteeKey](request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	var after absenteeKey
	if page.After != nil {
		after = *page.After
	}
	rows, err := database.QueryAll[api.Absentee](ctx, h.DB, `
		WITH absences AS (
			SELECT student_id, min(label) AS section_label, array_agg(period ORDER BY period) AS absent_periods, count(*) AS absence_count
			FROM attendance_sessions AS sessions
			JOIN sections ON sections.institution_id = $1 AND sections.id = section_id
			JOIN attendance_entries AS entries ON entries.institution_id = $1 AND session_id = sessions.id AND status = 'absent'
			WHERE sessions.institution_id = $1 AND date = $2 AND ($3::uuid IS NULL OR department_id = $3)
			GROUP BY student_id
		)
		SELECT student_id, name, section_label, guardian_name, guardian_phone, absent_periods
		FROM absences`+joinStudent+`
		WHERE $5::text IS NULL OR (-absence_count, sort_name, student_id) > (-$4::integer, normalize_text($5) COLLATE "C", $6)
		ORDER BY absence_count DESC, sort_name, student_id LIMIT $7`,
		actor.InstitutionID, getDateOrToday(actor, request.Params.Date), request.Params.DepartmentID,
		after.AbsenceCount, after.Name, after.StudentID, page.QueryLimit())
	items, nextCursor := paging.Trim(page, rows, func(row api.Absentee) absenteeKey {
		return absenteeKey{int16(len(row.AbsentPeriods)), &row.Name, row.StudentID}
	})
	return api.ListAbsentees200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// formatWallClock returns instant as an SQL timestamp in instant's own location.
func formatWallClock(instant time.Time) string {
	return instant.Format(time.DateTime)
}
