package attendancereports

import (
	"context"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/reportquery"
)

// selectCounts aggregates rows that have the columns entry_count and attended_count.
const selectCounts = `
	coalesce(sum(entry_count), 0) AS entry_count, coalesce(sum(attended_count), 0) AS attended_count,
	compute_percentage(sum(attended_count)::bigint, sum(entry_count)::bigint) AS percentage`

// GetAttendanceReport returns the totals of the range, of each of its days and of the previous range.
func (h Handler) GetAttendanceReport(ctx context.Context, request api.GetAttendanceReportRequestObject) (api.GetAttendanceReportResponseObject, error) {
	params := request.Params
	scope, err := reportquery.NewScope(ctx, params.From, params.To, params.DepartmentID, params.SectionID)
	if err != nil {
		return nil, err
	}
	report, err := database.QueryOne[api.AttendanceReport](ctx, h.DB, `
		WITH marked_days AS (
			SELECT date, sum(entry_count) AS entry_count, sum(attended_count) AS attended_count
			FROM attendance_day_totals
			WHERE institution_id = @institution_id AND date BETWEEN @previous_from AND @to`+scope.FilterSections("section_id")+`
			GROUP BY date
		)
		SELECT `+selectCounts+`,
			(SELECT compute_percentage(sum(attended_count)::bigint, sum(entry_count)::bigint) FROM marked_days WHERE date < @from) AS previous_percentage,
			json_agg(json_build_object(
				'date', date, 'entryCount', coalesce(entry_count, 0), 'attendedCount', coalesce(attended_count, 0),
				'percentage', compute_percentage(attended_count, entry_count)
			) ORDER BY date) AS days
		FROM `+reportquery.RangeDates+` LEFT JOIN marked_days USING (date)`, scope.Args)
	return api.GetAttendanceReport200JSONResponse(report), err
}

// ListAttendanceGroups returns the totals per section, subject or department in one page.
func (h Handler) ListAttendanceGroups(ctx context.Context, request api.ListAttendanceGroupsRequestObject) (api.ListAttendanceGroupsResponseObject, error) {
	params := request.Params
	scope, err := reportquery.NewScope(ctx, params.From, params.To, params.DepartmentID, params.SectionID)
	if err != nil {
		return nil, err
	}
	items, err := database.QueryAll[api.AttendanceGroup](ctx, h.DB, buildGroupQuery(selectGroupMembers(scope, params.By)), scope.Args)
	return api.ListAttendanceGroups200JSONResponse{Items: items}, err
}

// buildGroupQuery aggregates members, a query of key, label, entry_count and attended_count.
func buildGroupQuery(members string) string {
	return `
		SELECT key, label, ` + selectCounts + ` FROM (` + members + `) AS members
		GROUP BY key, label HAVING sum(entry_count) > 0 ORDER BY percentage, label`
}

func selectGroupMembers(scope reportquery.Scope, grouping api.AttendanceGrouping) string {
	if grouping == api.AttendanceGroupingSubject {
		return `SELECT subject AS key, subject AS label, entry_count, attended_count FROM (` + selectSessions(scope) + `) AS sessions`
	}
	keyAndLabel := `sections.id::text AS key, sections.label`
	if grouping == api.AttendanceGroupingDepartment {
		keyAndLabel = `departments.id::text AS key, departments.name AS label`
	}
	return `
		SELECT ` + keyAndLabel + `, entry_count, attended_count
		FROM (
			SELECT section_id, sum(entry_count) AS entry_count, sum(attended_count) AS attended_count
			FROM attendance_day_totals
			WHERE institution_id = @institution_id AND date BETWEEN @from AND @to` + scope.FilterSections("section_id") + `
			GROUP BY section_id
		) AS section_totals
		JOIN sections ON (sections.institution_id, sections.id) = (@institution_id, section_id)
		JOIN departments ON (departments.institution_id, departments.id) = (@institution_id, department_id)`
}
