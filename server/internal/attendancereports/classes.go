package attendancereports

import (
	"context"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/reportquery"
)

func selectSessions(scope reportquery.Scope) string {
	return `
		SELECT id, section_id, date, period, subject, marked_by,
			present_count + absent_count + late_count AS entry_count, present_count + late_count AS attended_count
		FROM attendance_sessions
		WHERE institution_id = @institution_id AND date BETWEEN @from AND @to` + scope.FilterSections("section_id")
}

// ListMarkedClasses returns a page of sessions and the totals of all pages.
func (h Handler) ListMarkedClasses(ctx context.Context, request api.ListMarkedClassesRequestObject) (api.ListMarkedClassesResponseObject, error) {
	params := request.Params
	scope, err := reportquery.NewScope(ctx, params.From, params.To, params.DepartmentID, params.SectionID)
	if err != nil {
		return nil, err
	}
	sessions := selectSessions(scope) + reportquery.FilterEqual(scope, "subject", "subject", params.Subject)
	page, err := database.QueryOne[api.MarkedClassPage](ctx, h.DB,
		`SELECT count(*) AS total_count, `+selectCounts+` FROM (`+sessions+`) AS sessions`, scope.Args)
	if err != nil {
		return nil, err
	}
	page.Items, page.NextCursor, err = reportquery.PageQuery[api.MarkedClass]{
		SQL: `
			SELECT page.id, section_id, sections.label AS section_label, date, period, subject, staff.name AS marked_by_name,
				entry_count, attended_count, compute_percentage(attended_count, entry_count) AS percentage
			FROM (` + sessions + `
				AND (@after_id::uuid IS NULL OR (date, period, id) < (@after_date, @after_number::float8, @after_id))
				ORDER BY date DESC, period DESC, id DESC LIMIT @limit
			) AS page
			JOIN sections ON (sections.institution_id, sections.id) = (@institution_id, section_id)
			JOIN staff ON (staff.institution_id, staff.id) = (@institution_id, marked_by)
			ORDER BY date DESC, period DESC, page.id DESC`,
		Limit: params.Limit, Cursor: params.Cursor,
		GetSortKey: func(row api.MarkedClass) reportquery.SortKey {
			return reportquery.SortKey{Date: &row.Date, Number: float64(row.Period), ID: row.ID}
		},
	}.Run(ctx, h.DB, scope)
	return api.ListMarkedClasses200JSONResponse(page), err
}
