package attendancereports

import (
	"context"
	"time"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/reportquery"
	"rostra/internal/session"
)

// selectEndedClasses returns a query of the timetable's classes in scope whose period has ended, each
// with is_marked. It leaves out holidays, dates before a slot's valid_from, and dates on which the
// section had no students. A period with no times ends at midnight.
func selectEndedClasses(ctx context.Context, scope reportquery.Scope) string {
	actor := session.GetActor(ctx)
	scope.Args["today"], scope.Args["time_of_day"] = actor.Today(), actor.Now.Format(time.TimeOnly)
	sectionFilter := scope.FilterSections("section_id")
	// One membership that covers the whole range spares merging all of a section's memberships.
	// The slots are materialized because the planner would otherwise probe their index once per section and day.
	return `
		WITH teaching_days AS (
			SELECT date, extract(isodow FROM date)::integer AS weekday FROM ` + reportquery.RangeDates + `
			WHERE date <= @today AND NOT EXISTS (
				SELECT FROM holidays WHERE institution_id = @institution_id AND date BETWEEN from_date AND to_date
			)
		), occupancy AS MATERIALIZED (
			SELECT id AS section_id, coalesce(
				(
					SELECT '{(,)}'::datemultirange FROM list_roster(@institution_id, sections.id, @from)
					WHERE until_date IS NULL OR until_date > @to LIMIT 1
				), (
					SELECT range_agg(daterange(from_date, until_date)) FROM section_memberships
					WHERE institution_id = @institution_id AND section_id = sections.id
				)) AS occupied_dates
			FROM sections WHERE institution_id = @institution_id` + scope.FilterSections("id") + `
		), marked AS (
			SELECT section_id, date, bit_or(1 << period) AS marked_periods FROM attendance_sessions
			WHERE institution_id = @institution_id AND date BETWEEN @from AND @to` + sectionFilter + ` GROUP BY section_id, date
		), section_days AS MATERIALIZED (
			SELECT section_id, date, weekday, coalesce(marked_periods, 0) AS marked_periods
			FROM teaching_days JOIN occupancy ON occupied_dates @> date LEFT JOIN marked USING (section_id, date)
		), slots AS MATERIALIZED (
			SELECT * FROM timetable_slots WHERE institution_id = @institution_id` + sectionFilter + `
		)
		SELECT section_id, date, period, subject, faculty_id, marked_periods & (1 << period) <> 0 AS is_marked
		FROM section_days JOIN slots USING (section_id, weekday)
		WHERE date >= valid_from AND (
			date < @today OR period IN (SELECT period FROM period_times WHERE institution_id = @institution_id AND end_time <= @time_of_day::time)
		)`
}

// ListUnmarkedByFaculty returns, in one page, each faculty member who has an unmarked class.
func (h Handler) ListUnmarkedByFaculty(ctx context.Context, request api.ListUnmarkedByFacultyRequestObject) (api.ListUnmarkedByFacultyResponseObject, error) {
	params := request.Params
	scope, err := reportquery.NewScope(ctx, params.From, params.To, params.DepartmentID, params.SectionID)
	if err != nil {
		return nil, err
	}
	items, err := database.QueryAll[api.FacultyUnmarked](ctx, h.DB, `
		SELECT counts.*, name
		FROM (
			SELECT faculty_id, count(*) AS scheduled_count, count(*) FILTER (WHERE NOT is_marked) AS unmarked_count
			FROM (`+selectEndedClasses(ctx, scope)+`) AS classes GROUP BY faculty_id
		) AS counts
		JOIN staff ON (staff.institution_id, staff.id) = (@institution_id, faculty_id)
		WHERE unmarked_count > 0 ORDER BY unmarked_count DESC, name, faculty_id`, scope.Args)
	return api.ListUnmarkedByFaculty200JSONResponse{Items: items}, err
}

type countedUnmarkedClass struct {
	api.UnmarkedClass
	TotalCount int
}

// ListUnmarkedClasses returns a page of the classes that ListUnmarkedByFaculty counts.
func (h Handler) ListUnmarkedClasses(ctx context.Context, request api.ListUnmarkedClassesRequestObject) (api.ListUnmarkedClassesResponseObject, error) {
	params := request.Params
	scope, err := reportquery.NewScope(ctx, params.From, params.To, params.DepartmentID, params.SectionID)
	if err != nil {
		return nil, err
	}
	rows, nextCursor, err := reportquery.PageQuery[countedUnmarkedClass]{
		SQL: `
			WITH unmarked AS (
				SELECT * FROM (` + selectEndedClasses(ctx, scope) + `) AS classes
				WHERE NOT is_marked` + reportquery.FilterEqual(scope, "faculty_id", "faculty_id", params.FacultyID) + `
			)
			SELECT section_id, sections.label AS section_label, date, period, subject, staff.name AS faculty_name,
				(SELECT count(*) FROM unmarked) AS total_count
			FROM unmarked
			JOIN sections ON (sections.institution_id, sections.id) = (@institution_id, section_id)
			JOIN staff ON (staff.institution_id, staff.id) = (@institution_id, faculty_id)
			WHERE @after_id::uuid IS NULL OR (date, period, section_id) < (@after_date, @after_number::float8, @after_id)
			ORDER BY date DESC, period DESC, section_id DESC LIMIT @limit`,
		Limit: params.Limit, Cursor: params.Cursor,
		GetSortKey: func(row countedUnmarkedClass) reportquery.SortKey {
			return reportquery.SortKey{Date: &row.Date, Number: float64(row.Period), ID: row.SectionID}
		},
	}.Run(ctx, h.DB, scope)
	page := api.ListUnmarkedClasses200JSONResponse{Items: make([]api.UnmarkedClass, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		page.Items[index], page.TotalCount = row.UnmarkedClass, row.TotalCount
	}
	return page, err
}
