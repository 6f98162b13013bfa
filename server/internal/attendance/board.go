package attendance

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/session"
)

// selectMarkedTotals sums the sessions of date $2.
const selectMarkedTotals = `
	SELECT compute_percentage(sum(present_count + late_count), sum(present_count + absent_count + late_count)) AS percentage,
		coalesce(sum(present_count), 0) AS present_count, coalesce(sum(absent_count), 0) AS absent_count,
		coalesce(sum(late_count), 0) AS late_count, count(*) AS marked_count
	FROM attendance_sessions WHERE institution_id = $1 AND date = $2`

// selectUnmarkedClasses lists the unmarked classes of date $2 with their state at the institution's
// wall-clock time $3. A class with no start time is waiting from midnight.
const selectUnmarkedClasses = `
	SELECT *, CASE
		WHEN $2::date > $3::timestamp
			OR period IN (SELECT period FROM period_times WHERE institution_id = $1 AND $2::date + start_time > $3::timestamp) THEN 'upcoming'
		ELSE 'waiting'
	END AS state
	FROM list_unmarked_classes($1, $2)`

// QueueTodaySummary queues the query that fills summary with today's attendance and the number of
// classes in each state, for the whole institution.
func QueueTodaySummary(batch *pgx.Batch, actor session.Actor, summary *api.AttendanceDaySummary) {
	batch.Queue(`
		SELECT * FROM (`+selectMarkedTotals+`) AS marked, (
			SELECT count(*) FILTER (WHERE state = 'waiting') AS waiting_count, count(*) FILTER (WHERE state = 'upcoming') AS upcoming_count
			FROM (`+selectUnmarkedClasses+`) AS classes
		) AS unmarked`, actor.InstitutionID, actor.Today(), formatWallClock(actor.Now)).Query(database.ScanOneInto(summary))
}

// GetAttendanceBoard returns each section that has a class on the date.
func (h Handler) GetAttendanceBoard(ctx context.Context, request api.GetAttendanceBoardRequestObject) (api.GetAttendanceBoardResponseObject, error) {
	actor := session.GetActor(ctx)
	board := api.AttendanceBoard{Date: getDateOrToday(actor, request.Params.Date)}
	batch := database.NewGenericPlanBatch()
	batch.Queue(`SELECT min(name) FROM holidays WHERE institution_id = $1 AND $2 BETWEEN from_date AND to_date`, actor.InstitutionID, board.Date).
		QueryRow(func(row pgx.Row) error { return row.Scan(&board.HolidayName) })
	batch.Queue(selectMarkedTotals, actor.InstitutionID, board.Date).Query(database.ScanOneInto(&board.Summary))
	batch.Queue(`
		SELECT id, label, department_id, percentage, last_marked_at FROM sections
		LEFT JOIN (
			SELECT section_id AS id, max(submitted_at) AS last_marked_at,
				compute_percentage(sum(present_count + late_count), sum(present_count + absent_count + late_count)) AS percentage
			FROM attendance_sessions WHERE institution_id = $1 AND date = $2 GROUP BY section_id
		) AS totals USING (id)
		WHERE institution_id = $1 ORDER BY label COLLATE "C", id`, actor.InstitutionID, board.Date).Query(database.ScanAllInto(&board.Sections))
	batch.Queue(`
		SELECT section_id, period, state, subject, coalesce(staff.name, '') AS faculty_name, attended_count, entry_count
		FROM (
			SELECT section_id, period, subject, marked_by AS faculty_id, 'marked' AS state,
				present_count + late_count AS attended_count, present_count + absent_count + late_count AS entry_count
			FROM attendance_sessions WHERE institution_id = $1 AND date = $2
			UNION ALL
			SELECT *, 0, 0 FROM (`+selectUnmarkedClasses+`) AS unmarked
		) AS classes
		LEFT JOIN staff ON staff.institution_id = $1 AND staff.id = faculty_id
		ORDER BY period`, actor.InstitutionID, board.Date, formatWallClock(actor.Now),
	).Query(func(rows pgx.Rows) error { return scanBoardClasses(rows, &board) })
	err := h.DB.SendBatch(ctx, batch).Close()
	return api.GetAttendanceBoard200JSONResponse(board), err
}

// scanBoardClasses gives each of board's sections its classes, drops the sections that have none and
// counts the unmarked classes.
func scanBoardClasses(rows pgx.Rows, board *api.AttendanceBoard) error {
	classesBySection, countsByState := make(map[uuid.UUID][]api.BoardClass, len(board.Sections)), map[api.BoardClassState]int{}
	var sectionID uuid.UUID
	var class api.BoardClass
	targets := []any{&sectionID, &class.Period, &class.State, &class.Subject, &class.FacultyName, &class.AttendedCount, &class.EntryCount}
	_, err := pgx.ForEachRow(rows, targets, func() error {
		classesBySection[sectionID] = append(classesBySection[sectionID], class)
		countsByState[class.State]++
		return nil
	})
	for index, section := range board.Sections {
		board.Sections[index].Classes = classesBySection[section.ID]
	}
	board.Sections = slices.DeleteFunc(board.Sections, func(section api.BoardSection) bool { return len(section.Classes) == 0 })
	board.Summary.WaitingCount, board.Summary.UpcomingCount = countsByState[api.BoardClassStateWaiting], countsByState[api.BoardClassStateUpcoming]
	return err
}

// formatWallClock returns instant as an SQL timestamp in instant's own location.
func formatWallClock(instant time.Time) string {
	return instant.Format(time.DateTime)
}
