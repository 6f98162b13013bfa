package students

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/optional"
	"rostra/internal/paging"
	"rostra/internal/session"
)

// sortKey holds the ORDER BY columns of the list.
type sortKey struct {
	// SortRank is 1 for a search's match whose name does not start with the query, and otherwise 0.
	SortRank int64
	SortName string
	SortID   uuid.UUID
}

func (k sortKey) getSortKey() sortKey { return k }

// ListStudents returns one page of list rows with the academic year's attendance.
func (h Handler) ListStudents(ctx context.Context, request api.ListStudentsRequestObject) (api.ListStudentsResponseObject, error) {
	type row struct {
		api.StudentSummary
		sortKey
	}
	rows, nextCursor, err := queryPage[row](ctx, h.DB, request.Params, `
		students.id, admission_no, students.name, section_id, status,
		(SELECT label FROM sections WHERE institution_id = @institutionId AND id = section_id) AS section_label, attendance_percentage`, `
		JOIN academic_years ON (academic_years.institution_id, academic_years.name) = (@institutionId, @academicYear)
		CROSS JOIN get_attendance_percentage(@institutionId, students.id, start_date, end_date) AS attendance_percentage`)
	items := make([]api.StudentSummary, len(rows))
	for index := range rows {
		items[index] = rows[index].StudentSummary
	}
	return api.ListStudents200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// ExportStudents returns one page of full records.
func (h Handler) ExportStudents(ctx context.Context, request api.ExportStudentsRequestObject) (api.ExportStudentsResponseObject, error) {
	type row struct {
		api.Student
		sortKey
	}
	rows, nextCursor, err := queryPage[row](ctx, h.DB, api.ListStudentsParams(request.Params), recordColumns, recordJoins)
	items := make([]api.Student, 0, len(rows))
	for _, row := range rows {
		if row.ErasedAt == nil {
			items = append(items, row.Student)
		}
	}
	return api.ExportStudents200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// queryPage selects one page of students first, so columns and joins are evaluated for that page only.
func queryPage[Row interface{ getSortKey() sortKey }](
	ctx context.Context, db database.Querier, filter api.ListStudentsParams, columns, joins string,
) ([]Row, *string, error) {
	page, err := paging.Parse[sortKey](filter.Limit, filter.Cursor)
	if err != nil {
		return nil, nil, err
	}
	actor := session.GetActor(ctx)
	args := pgx.NamedArgs{
		"institutionId": actor.InstitutionID, "academicYear": actor.AcademicYear, "limit": page.QueryLimit(),
		"q": filter.Q, "departmentId": filter.DepartmentID, "sectionId": filter.SectionID, "year": filter.Year, "status": filter.Status,
	}
	if page.After != nil {
		args["afterRank"], args["afterName"], args["afterId"] = page.After.SortRank, page.After.SortName, page.After.SortID
	}
	buildPageSQL := buildListSQL
	if optional.GetTrimmedOr(filter.Q, "") != "" {
		buildPageSQL = buildSearchSQL
	}
	rows, err := database.QueryAll[Row](ctx, db, `
		SELECT sort_rank, sort_name, students.id AS sort_id,`+columns+`
		FROM (`+buildPageSQL(buildConditions(filter), page.After != nil)+`) AS students`+joins+`
		ORDER BY sort_rank, sort_name, students.id`, args)
	rows, nextCursor := paging.Trim(page, rows, Row.getSortKey)
	return rows, nextCursor, err
}

func buildListSQL(conditions string, hasCursor bool) string {
	if hasCursor {
		conditions += ` AND (sort_name, id) > (@afterName, @afterId)`
	}
	return `SELECT 0 AS sort_rank, * FROM students WHERE ` + conditions + ` ORDER BY sort_name, id LIMIT @limit`
}

// buildSearchSQL selects the names that start with @q, and fills the page with the other matches. The former
// are a range of the name index, so the first letters of a common name cost one page whatever the college's size.
//
// The subqueries hide @q from the planner, so that it reuses one plan; planning would take longer than the search.
// The trigram index serves the first two words; one alone can be common, as a phone's first digits are.
// OFFSET 0 finds the other matches before sorting. The planner would otherwise walk the whole name index.
func buildSearchSQL(conditions string, hasCursor bool) string {
	if hasCursor {
		conditions += ` AND (sort_rank, sort_name, id) > (@afterRank::bigint, @afterName, @afterId)`
	}
	return `
		WITH search AS MATERIALIZED (
			SELECT build_search_patterns((SELECT @q::text)) AS patterns
		), query AS MATERIALIZED (
			SELECT normalize_text(trim((SELECT @q::text))) AS prefix
		), prefix_matches AS MATERIALIZED (
			SELECT * FROM (SELECT 0 AS sort_rank, * FROM students) AS students
			WHERE ` + conditions + `
				AND sort_name >= (SELECT prefix FROM query) AND sort_name < (SELECT prefix || U&'\+10FFFF' FROM query)
			ORDER BY sort_name, id LIMIT @limit
		), other_matches AS (
			SELECT * FROM (SELECT 1 AS sort_rank, * FROM students) AS students
			WHERE ` + conditions + `
				AND NOT starts_with(sort_name, (SELECT prefix FROM query))
				AND search_text LIKE (SELECT patterns[1] FROM search)
				AND search_text LIKE (SELECT coalesce(patterns[2], '%') FROM search)
				AND search_text LIKE ALL ((SELECT patterns[3:] FROM search)::text[])
			OFFSET 0
		)
		SELECT * FROM prefix_matches
		UNION ALL
		(SELECT * FROM other_matches ORDER BY sort_name, id LIMIT @limit - (SELECT count(*) FROM prefix_matches))`
}

// buildConditions names only the filters in use, so each combination gets a plan of its own.
func buildConditions(filter api.ListStudentsParams) string {
	conditions := []string{`institution_id = @institutionId`}
	if filter.DepartmentID != nil || filter.Year != nil {
		conditions = append(conditions, `section_id = ANY (ARRAY(
			SELECT id FROM sections WHERE institution_id = @institutionId
				AND department_id = coalesce(@departmentId, department_id) AND year = coalesce(@year, year)))`)
	}
	if filter.SectionID != nil {
		conditions = append(conditions, `section_id = @sectionId`)
	}
	if filter.Status != nil {
		conditions = append(conditions, `status = @status`)
	}
	return strings.Join(conditions, " AND ")
}
