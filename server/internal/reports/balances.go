package reports

import (
	"context"

	"github.com/shopspring/decimal"

	"rostra/api"
	"rostra/internal/reportquery"
	"rostra/internal/session"
)

// selectAmountsDue is a query of student_id and balance, for the students who owe fees.
const selectAmountsDue = `SELECT student_id, balance FROM outstanding_balances WHERE institution_id = @institution_id`

// joinStudent adds the student and their current section to page.
const joinStudent = `
	JOIN students ON (students.institution_id, students.id) = (@institution_id, page.student_id)
	JOIN sections ON (sections.institution_id, sections.id) = (@institution_id, students.section_id)`

const selectStudentContact = `students.name, admission_no, label AS section_label, ` + reportquery.ContactPhone + ` AS contact_phone`

type countedBalance struct {
	api.OutstandingBalance
	TotalCount int
	Total      decimal.Decimal
}

// ListOutstandingBalances returns a page of the students who owe fees, former students included.
func (h Handler) ListOutstandingBalances(ctx context.Context, request api.ListOutstandingBalancesRequestObject) (api.ListOutstandingBalancesResponseObject, error) {
	today := session.GetActor(ctx).Today()
	scope, err := reportquery.NewScope(ctx, today, today, request.Params.DepartmentID, nil)
	if err != nil {
		return nil, err
	}
	departmentFilter := ""
	if scope.DepartmentID != nil {
		departmentFilter = ` AND student_id IN (SELECT id FROM students WHERE institution_id = @institution_id` + scope.FilterSections("section_id") + `)`
	}
	rows, nextCursor, err := reportquery.PageQuery[countedBalance]{
		SQL: `
			WITH due AS NOT MATERIALIZED (` + selectAmountsDue + departmentFilter + `)
			SELECT page.*, totals.*, ` + selectStudentContact + `
			FROM (
				SELECT * FROM due WHERE @after_id::uuid IS NULL OR (balance, student_id) < (@after_amount, @after_id)
				ORDER BY balance DESC, student_id DESC LIMIT @limit
			) AS page` + joinStudent + `
			CROSS JOIN (SELECT count(*) AS total_count, sum(balance) AS total FROM due) AS totals
			ORDER BY balance DESC, student_id DESC`,
		Limit: request.Params.Limit, Cursor: request.Params.Cursor,
		GetSortKey: func(row countedBalance) reportquery.SortKey {
			return reportquery.SortKey{Amount: row.Balance, ID: row.StudentID}
		},
	}.Run(ctx, h.DB, scope)
	page := api.ListOutstandingBalances200JSONResponse{Items: make([]api.OutstandingBalance, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		page.Items[index], page.TotalCount, page.Total = row.OutstandingBalance, row.TotalCount, row.Total
	}
	return page, err
}
