package reports

import (
	"context"
	"fmt"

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

// selectDayTotals returns a query of each date's index in the range, followed by the hundredths and the
// receipt count of each of feeModes. The rollup does not know departments.
func selectDayTotals(scope reportquery.Scope, fromParameter string) string {
	columns := `%[1]s_hundredths, %[1]s_count`
	source := `collection_day_totals WHERE institution_id = @institution_id AND date BETWEEN ` + fromParameter + ` AND @to`
	if scope.DepartmentID != nil {
		columns = `coalesce(sum(amount * 100) FILTER (WHERE mode = '%[1]s'), 0)::bigint, count(*) FILTER (WHERE mode = '%[1]s')`
		source = selectReceipts(scope, fromParameter) + ` GROUP BY date`
	}
	query := `SELECT date - @from::date`
	for _, mode := range feeModes {
		query += `, ` + fmt.Sprintf(columns, mode)
	}
	return query + ` FROM ` + source
}

// loadCollectionTotals sums the receipts dated from fromParameter to @to.
func loadCollectionTotals(ctx context.Context, db database.Querier, scope reportquery.Scope, fromParameter string) (*collectionTotals, error) {
	totals := newCollectionTotals(scope.Dates)
	var dayIndex int
	var sums modeSums
	targets := []any{&dayIndex}
	for index := range sums {
		targets = append(targets, &sums[index].hundredths, &sums[index].receiptCount)
	}
	rows, _ := db.Query(ctx, selectDayTotals(scope, fromParameter), scope.Args) // ForEachRow returns the query error.
	_, err := pgx.ForEachRow(rows, targets, func() error {
		totals.addDay(dayIndex, sums)
		return nil
	})
	return totals, err
}

// GetCollectionReport returns the range's collections by day, month and mode.
func (h Handler) GetCollectionReport(ctx context.Context, request api.GetCollectionReportRequestObject) (api.GetCollectionReportResponseObject, error) {
	scope, err := reportquery.NewScope(ctx, request.Params.From, request.Params.To, request.Params.DepartmentID, nil)
	if err != nil {
		return nil, err
	}
	totals, err := loadCollectionTotals(ctx, h.DB, scope, "@previous_from")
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
	totals, err := loadCollectionTotals(ctx, h.DB, scope, "@from")
	if err != nil {
		return nil, err
	}
	sum := totals.byMode.sumModes(params.Mode)
	page := api.CollectionReportPage{TotalCount: sum.receiptCount, Total: sum.getAmount()}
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
