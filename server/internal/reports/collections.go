package reports

import (
	"context"

	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/reportquery"
)

// selectReceipts returns a FROM clause of the receipts dated from fromParameter to @to that are not void.
func selectReceipts(scope reportquery.Scope, fromParameter string) string {
	clause := `fee_collections WHERE institution_id = @institution_id AND date BETWEEN ` + fromParameter + ` AND @to AND voided_at IS NULL`
	if scope.DepartmentID != nil {
		clause += ` AND EXISTS (
			SELECT FROM student_placements
			WHERE institution_id = @institution_id AND student_id = fee_collections.student_id
				AND date >= from_date AND date < until_date` + scope.FilterSections("section_id") + `)`
	}
	return clause
}

// selectDayTotals returns a query of date, mode, amount and receipt_count. The rollup does not know departments.
func selectDayTotals(scope reportquery.Scope, fromParameter string) string {
	if scope.DepartmentID != nil {
		return `SELECT date, mode, sum(amount) AS amount, count(*) AS receipt_count FROM ` + selectReceipts(scope, fromParameter) + ` GROUP BY date, mode`
	}
	return `
		SELECT date, mode, amount, receipt_count FROM collection_day_totals
		WHERE institution_id = @institution_id AND date BETWEEN ` + fromParameter + ` AND @to AND receipt_count > 0`
}

// GetCollectionReport returns the range's collections by day, month and mode.
func (h Handler) GetCollectionReport(ctx context.Context, request api.GetCollectionReportRequestObject) (api.GetCollectionReportResponseObject, error) {
	scope, err := reportquery.NewScope(ctx, request.Params.From, request.Params.To, request.Params.DepartmentID, nil)
	if err != nil {
		return nil, err
	}
	totals := newCollectionTotals(scope.Dates)
	var day dayTotal
	rows, _ := h.DB.Query(ctx, `
		SELECT date - @from::date, mode, (amount * 100)::bigint, receipt_count FROM (`+selectDayTotals(scope, "@previous_from")+`) AS totals`,
		scope.Args) // ForEachRow returns the query error.
	_, err = pgx.ForEachRow(rows, []any{&day.index, &day.mode, &day.hundredths, &day.receiptCount}, func() error {
		totals.addDay(day)
		return nil
	})
	return api.GetCollectionReport200JSONResponse(totals.buildReport()), err
}

// ListCollectionReportRows returns a page of receipts and the totals of all pages.
func (h Handler) ListCollectionReportRows(ctx context.Context, request api.ListCollectionReportRowsRequestObject) (api.ListCollectionReportRowsResponseObject, error) {
	params := request.Params
	scope, err := reportquery.NewScope(ctx, params.From, params.To, params.DepartmentID, nil)
	if err != nil {
		return nil, err
	}
	modeFilter := reportquery.FilterEqual(scope, "mode", "mode", params.Mode)
	page, err := database.QueryOne[api.CollectionReportPage](ctx, h.DB, `
		SELECT coalesce(sum(receipt_count), 0) AS total_count, coalesce(sum(amount), 0) AS total
		FROM (`+selectDayTotals(scope, "@from")+`) AS totals WHERE true`+modeFilter, scope.Args)
	if err != nil {
		return nil, err
	}
	page.Items, page.NextCursor, err = reportquery.PageQuery[api.CollectionReportRow]{
		SQL: `
			SELECT page.id, receipt_no, date, amount, mode, reference, student_id, students.name, admission_no, staff.name AS collected_by_name
			FROM (
				SELECT * FROM ` + selectReceipts(scope, "@from") + modeFilter + `
					AND (@after_id::uuid IS NULL OR (date, receipt_no) < (@after_date, @after_text))
				ORDER BY date DESC, receipt_no DESC LIMIT @limit
			) AS page
			JOIN students ON (students.institution_id, students.id) = (@institution_id, student_id)
			JOIN staff ON (staff.institution_id, staff.id) = (@institution_id, collected_by)
			ORDER BY date DESC, receipt_no DESC`,
		Limit: params.Limit, Cursor: params.Cursor,
		GetSortKey: func(row api.CollectionReportRow) reportquery.SortKey {
			return reportquery.SortKey{Date: &row.Date, Text: row.ReceiptNo, ID: row.ID}
		},
	}.Run(ctx, h.DB, scope)
	return api.ListCollectionReportRows200JSONResponse(page), err
}
