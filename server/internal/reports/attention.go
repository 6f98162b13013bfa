package reports

import (
	"context"

	"rostra/api"
	"rostra/internal/attendancereports"
	"rostra/internal/reportquery"
)

// attentionRank sorts students with both reasons first, then those below the target, each by rising
// percentage. Students with only a balance come last, in one rank.
const attentionRank = `CASE WHEN NOT is_below_target THEN 200 WHEN has_balance THEN percentage ELSE 100 + percentage END`

var conditionsByReason = map[api.AttentionReason]string{
	api.AttentionReasonAttendance: `is_below_target`,
	api.AttentionReasonBalance:    `has_balance`,
	api.AttentionReasonBoth:       `is_below_target AND has_balance`,
}

type rankedAttentionRow struct {
	api.AttentionRow
	Rank                                                 float64
	TotalCount, AttendanceCount, BalanceCount, BothCount int
}

// ListStudentsNeedingAttention returns a page of the active students who have the reason, or any reason.
func (h Handler) ListStudentsNeedingAttention(ctx context.Context, request api.ListStudentsNeedingAttentionRequestObject) (api.ListStudentsNeedingAttentionResponseObject, error) {
	params := request.Params
	scope, err := reportquery.NewScope(ctx, params.From, params.To, params.DepartmentID, nil)
	if err != nil {
		return nil, err
	}
	// The department selects students by their current section; their entries in any section count.
	collegeScope := scope
	collegeScope.DepartmentID = nil
	belowTarget, err := attendancereports.CountByStudent(ctx, h.DB, collegeScope, true)
	if err != nil {
		return nil, err
	}
	condition := `true`
	if params.Reason != nil {
		condition = conditionsByReason[*params.Reason]
	}
	rows, nextCursor, err := reportquery.PageQuery[rankedAttentionRow]{
		SQL: buildAttentionQuery(scope, belowTarget, condition), Limit: params.Limit, Cursor: params.Cursor,
		GetSortKey: func(row rankedAttentionRow) reportquery.SortKey {
			return reportquery.SortKey{Number: row.Rank, Amount: row.Balance, ID: row.StudentID}
		},
	}.Run(ctx, h.DB, scope)
	page := api.ListStudentsNeedingAttention200JSONResponse{Items: make([]api.AttentionRow, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		page.Items[index], page.TotalCount = row.AttentionRow, row.TotalCount
		page.Counts = api.AttentionCounts{Attendance: row.AttendanceCount, Balance: row.BalanceCount, Both: row.BothCount}
	}
	return page, err
}

// buildAttentionQuery ranks only the students who have a reason, and reads the others' percentages
// for the page alone. MATERIALIZED keeps a plan without statistics from counting once per row of the page.
func buildAttentionQuery(scope reportquery.Scope, belowTarget []attendancereports.StudentCounts, condition string) string {
	departmentFilter := ""
	if scope.DepartmentID != nil {
		departmentFilter = ` AND student_id IN (SELECT id FROM students WHERE institution_id = @institution_id` + scope.FilterSections("section_id") + `)`
	}
	return `
		WITH standings AS (
			SELECT student_id, percentage, percentage IS NOT NULL AS is_below_target,
				coalesce(balance, 0) AS balance, balance IS NOT NULL AS has_balance
			FROM ` + attendancereports.BindStudentCounts(scope, belowTarget) + `
			FULL JOIN (` + selectAmountsDue + `) AS amounts USING (student_id)
			WHERE student_id NOT IN (SELECT id FROM students WHERE institution_id = @institution_id AND status IN ('withdrawn', 'graduated'))` + departmentFilter + `
		), matching AS (
			SELECT student_id, is_below_target, has_balance, balance, ` + attentionRank + ` AS rank FROM standings WHERE ` + condition + `
		), totals AS MATERIALIZED (
			SELECT count(*) AS total_count,
				count(*) FILTER (WHERE ` + conditionsByReason[api.AttentionReasonAttendance] + `) AS attendance_count,
				count(*) FILTER (WHERE ` + conditionsByReason[api.AttentionReasonBalance] + `) AS balance_count,
				count(*) FILTER (WHERE ` + conditionsByReason[api.AttentionReasonBoth] + `) AS both_count
			FROM matching
		)
		SELECT page.student_id, is_below_target, balance, rank, percentage, totals.*, ` + selectStudentContact + `
		FROM (
			SELECT * FROM matching
			WHERE @after_id::uuid IS NULL OR (rank, -balance, student_id) > (@after_number::float8, -@after_amount::numeric, @after_id)
			ORDER BY rank, balance DESC, student_id LIMIT @limit
		) AS page` + joinStudent + `
		CROSS JOIN get_attendance_percentage(@institution_id, page.student_id, @from, @to) AS percentage
		CROSS JOIN totals
		ORDER BY rank, balance DESC, student_id`
}
