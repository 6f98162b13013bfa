package attendancereports

import (
	"context"

	"rostra/api"
	"rostra/internal/optional"
	"rostra/internal/reportquery"
)

// SelectTarget is the SQL expression of the institution's attendance target.
const SelectTarget = `(SELECT attendance_target FROM institutions WHERE id = @institution_id)`

const (
	bitmapsInRange    = `attendance_bitmaps WHERE institution_id = @institution_id AND bits_until > @from AND bits_from <= @to`
	countEntryBits    = `count_attendance_bits(entry_bits, bits_from, @from, @to)`
	countAttendedBits = `count_attendance_bits(attended_bits, bits_from, @from, @to)`

	// selectStanding compares the columns attended_count and entry_count with the target.
	selectStanding = `
		coalesce(compute_percentage(attended_count, entry_count) < ` + SelectTarget + `, false) AS is_below_target,
		count_classes_needed(attended_count, entry_count, ` + SelectTarget + `) AS classes_needed`
)

// SelectStudentCounts returns a query of student_id, entry_count and attended_count from @from to @to.
// conditions are " AND …" filters on student_id and section_id. The counts can be 0.
func SelectStudentCounts(conditions string) string {
	return `
		SELECT student_id, sum(` + countEntryBits + `) AS entry_count, sum(` + countAttendedBits + `) AS attended_count
		FROM ` + bitmapsInRange + conditions + ` GROUP BY student_id`
}

type countedStudentRow struct {
	api.StudentAttendanceRow
	TotalCount int
}

// ListAttendanceByStudent returns a page of the students who have entries in the scope.
func (h Handler) ListAttendanceByStudent(ctx context.Context, request api.ListAttendanceByStudentRequestObject) (api.ListAttendanceByStudentResponseObject, error) {
	params := request.Params
	scope, err := reportquery.NewScope(ctx, params.From, params.To, params.DepartmentID, params.SectionID)
	if err != nil {
		return nil, err
	}
	rows, nextCursor, err := reportquery.PageQuery[countedStudentRow]{
		SQL:   buildStudentPageQuery(scope, optional.GetOr(params.BelowTarget, false)),
		Limit: params.Limit, Cursor: params.Cursor,
		GetSortKey: func(row countedStudentRow) reportquery.SortKey {
			return reportquery.SortKey{Number: *row.Percentage, ID: row.StudentID}
		},
	}.Run(ctx, h.DB, scope)
	page := api.ListAttendanceByStudent200JSONResponse{Items: make([]api.StudentAttendanceRow, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		page.Items[index], page.TotalCount = row.StudentAttendanceRow, row.TotalCount
	}
	return page, err
}

// buildStudentPageQuery counts the rows in the same statement, because the aggregation is most of the cost.
func buildStudentPageQuery(scope reportquery.Scope, belowTargetOnly bool) string {
	sectionFilter := scope.FilterSections("section_id")
	condition := `entry_count > 0`
	if belowTargetOnly {
		condition = `compute_percentage(attended_count, entry_count) < ` + SelectTarget
	}
	return `
		WITH matching AS (
			SELECT *, compute_percentage(attended_count, entry_count) AS percentage
			FROM (` + SelectStudentCounts(sectionFilter) + `) AS counts WHERE ` + condition + `
		), page AS (
			SELECT * FROM matching
			WHERE @after_id::uuid IS NULL OR (percentage, student_id) > (@after_number::float8, @after_id)
			ORDER BY percentage, student_id LIMIT @limit
		)
		SELECT page.*, name, admission_no, ` + reportquery.ContactPhone + ` AS contact_phone, ` + selectStanding + `,
			(SELECT count(*) FROM matching) AS total_count,
			(
				SELECT string_agg(label, ', ' ORDER BY label) FROM (
					SELECT (SELECT label FROM sections WHERE institution_id = @institution_id AND id = section_id)
					FROM ` + bitmapsInRange + sectionFilter + ` AND student_id = page.student_id AND ` + countEntryBits + ` > 0 GROUP BY section_id
				) AS labels
			) AS section_label
		FROM page JOIN students ON (students.institution_id, students.id) = (@institution_id, student_id)
		ORDER BY percentage, student_id`
}
