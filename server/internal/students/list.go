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

// withSearchPatterns builds the patterns once. The subquery hides @q from the planner, so that it reuses
// one plan for all searches; planning would take longer than the search.
const withSearchPatterns = `WITH search AS MATERIALIZED (SELECT build_search_patterns((SELECT @q::text)) AS patterns)`

// sortKey holds the ORDER BY columns of the list.
type sortKey struct {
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
	conditions := buildConditions(filter)
	if page.After != nil {
		conditions += ` AND (sort_name, id) > (@afterName, @afterId)`
		args["afterName"], args["afterId"] = page.After.SortName, page.After.SortID
	}
	source := `students WHERE ` + conditions
	if searchesText(filter) {
		// OFFSET 0 finds the matches before sorting. The planner would otherwise walk the name index until
		// it has a page, although matching names are adjacent and can come last.
		source = `(` + withSearchPatterns + ` SELECT * FROM ` + source + ` OFFSET 0) AS matches`
	}
	rows, err := database.QueryAll[Row](ctx, db, `
		SELECT sort_name, students.id AS sort_id,`+columns+`
		FROM (SELECT * FROM `+source+` ORDER BY sort_name, id LIMIT @limit) AS students`+joins+`
		ORDER BY sort_name, students.id`, args)
	rows, nextCursor := paging.Trim(page, rows, Row.getSortKey)
	return rows, nextCursor, err
}

// buildConditions names only the filters in use, so each combination gets a plan of its own.
func buildConditions(filter api.ListStudentsParams) string {
	conditions := []string{`institution_id = @institutionId`}
	if searchesText(filter) {
		// The trigram index serves the first two words; one alone can be common, as a phone's first digits are.
		conditions = append(conditions, `search_text LIKE (SELECT patterns[1] FROM search)
			AND search_text LIKE (SELECT coalesce(patterns[2], '%') FROM search)
			AND search_text LIKE ALL ((SELECT patterns[3:] FROM search)::text[])`)
	}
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

func searchesText(filter api.ListStudentsParams) bool {
	return optional.GetTrimmedOr(filter.Q, "") != ""
}
