package reports

import (
	"context"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/reportquery"
)

const (
	selectReportStudents = `
		SELECT students.id AS student_id, students.name, admission_no, admission_date,
			departments.name AS department_name, course, year, label AS section_label`

	joinSection = `
		JOIN sections ON (sections.institution_id, sections.id) = (@institution_id, memberships.section_id)
		JOIN departments ON (departments.institution_id, departments.id) = (@institution_id, department_id)`
)

// selectAdmissions returns a FROM clause of the students admitted from fromParameter to @to, each with
// the membership that starts on their admission date, which no later transfer or promotion changes.
func selectAdmissions(scope reportquery.Scope, fromParameter string) string {
	return `students JOIN section_memberships AS memberships
		ON (memberships.institution_id, student_id, from_date) = (@institution_id, students.id, admission_date)` + joinSection + `
		WHERE students.institution_id = @institution_id AND admission_date BETWEEN ` + fromParameter + ` AND @to` +
		scope.FilterSections("memberships.section_id")
}

// filterEnrolled returns the WHERE clause that keeps the memberships that contain @to.
func filterEnrolled(scope reportquery.Scope) string {
	return ` WHERE memberships.institution_id = @institution_id AND from_date <= @to AND (until_date IS NULL OR until_date > @to)` +
		scope.FilterSections("memberships.section_id")
}

// GetAdmissionReport returns the range's admissions by day and course, and the enrolment on its last date.
func (h Handler) GetAdmissionReport(ctx context.Context, request api.GetAdmissionReportRequestObject) (api.GetAdmissionReportResponseObject, error) {
	scope, err := reportquery.NewScope(ctx, request.Params.From, request.Params.To, request.Params.DepartmentID, nil)
	if err != nil {
		return nil, err
	}
	report, err := database.QueryOne[api.AdmissionReport](ctx, h.DB, `
		WITH admissions AS (
			SELECT admission_date AS date, course, count(*) FROM `+selectAdmissions(scope, "@previous_from")+` GROUP BY date, course
		), days AS (
			SELECT date, coalesce(sum(count), 0) AS count FROM `+reportquery.RangeDates+` LEFT JOIN admissions USING (date) GROUP BY date
		), courses AS (
			SELECT course, sum(count) AS count FROM admissions WHERE date >= @from GROUP BY course
		)
		SELECT sum(count) AS total, json_agg(days ORDER BY date) AS days,
			(SELECT coalesce(sum(count), 0) FROM admissions WHERE date < @from) AS previous_total,
			(SELECT coalesce(json_agg(courses ORDER BY count DESC, course), '[]') FROM courses) AS by_course
		FROM days`, scope.Args)
	if err != nil {
		return nil, err
	}
	report.Enrolment, err = database.QueryAll[api.EnrolmentGroup](ctx, h.DB, `
		SELECT department_id, departments.name AS department_name, year, sum(count) AS count
		FROM (SELECT section_id, count(*) FROM section_memberships AS memberships`+filterEnrolled(scope)+` GROUP BY section_id) AS memberships`+
		joinSection+` GROUP BY department_id, departments.name, year ORDER BY lower(departments.name), year`, scope.Args)
	return api.GetAdmissionReport200JSONResponse(report), err
}

// ListAdmissionReportRows returns a page of the students admitted in the range.
func (h Handler) ListAdmissionReportRows(ctx context.Context, request api.ListAdmissionReportRowsRequestObject) (api.ListAdmissionReportRowsResponseObject, error) {
	params := request.Params
	scope, err := reportquery.NewScope(ctx, params.From, params.To, params.DepartmentID, nil)
	if err != nil {
		return nil, err
	}
	admissions := selectAdmissions(scope, "@from") + reportquery.FilterEqual(scope, "course", "course", params.Course)
	page, err := database.QueryOne[api.ReportStudentPage](ctx, h.DB, `SELECT count(*) AS total_count FROM `+admissions, scope.Args)
	if err != nil {
		return nil, err
	}
	page.Items, page.NextCursor, err = reportquery.PageQuery[api.ReportStudent]{
		SQL: selectReportStudents + ` FROM ` + admissions + `
			AND (@after_id::uuid IS NULL OR (admission_date, students.id) < (@after_date, @after_id))
			ORDER BY admission_date DESC, students.id DESC LIMIT @limit`,
		Limit: params.Limit, Cursor: params.Cursor,
		GetSortKey: func(row api.ReportStudent) reportquery.SortKey {
			return reportquery.SortKey{Date: &row.AdmissionDate, ID: row.StudentID}
		},
	}.Run(ctx, h.DB, scope)
	return api.ListAdmissionReportRows200JSONResponse(page), err
}

// ListEnrolmentReportRows returns a page of the students who were in a section on the date.
func (h Handler) ListEnrolmentReportRows(ctx context.Context, request api.ListEnrolmentReportRowsRequestObject) (api.ListEnrolmentReportRowsResponseObject, error) {
	params := request.Params
	scope, err := reportquery.NewScope(ctx, params.Date, params.Date, params.DepartmentID, nil)
	if err != nil {
		return nil, err
	}
	memberships := `section_memberships AS memberships` + joinSection
	conditions := filterEnrolled(scope) + reportquery.FilterEqual(scope, "year", "year", params.Year)
	page, err := database.QueryOne[api.ReportStudentPage](ctx, h.DB, `SELECT count(*) AS total_count FROM `+memberships+conditions, scope.Args)
	if err != nil {
		return nil, err
	}
	page.Items, page.NextCursor, err = reportquery.PageQuery[api.ReportStudent]{
		SQL: selectReportStudents + ` FROM ` + memberships + `
			JOIN students ON (students.institution_id, students.id) = (@institution_id, student_id)` + conditions + `
			AND (@after_id::uuid IS NULL OR (sort_name, students.id) > (normalize_text(@after_text), @after_id))
			ORDER BY sort_name, students.id LIMIT @limit`,
		Limit: params.Limit, Cursor: params.Cursor,
		GetSortKey: func(row api.ReportStudent) reportquery.SortKey {
			return reportquery.SortKey{Text: row.Name, ID: row.StudentID}
		},
	}.Run(ctx, h.DB, scope)
	return api.ListEnrolmentReportRows200JSONResponse(page), err
}
