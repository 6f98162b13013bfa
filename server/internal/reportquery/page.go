package reportquery

import (
	"context"
	"maps"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"rostra/internal/calendar"
	"rostra/internal/database"
	"rostra/internal/paging"
	"rostra/internal/problem"
)

// SortKey holds the ORDER BY values of a row. Each list uses ID and the other fields that it sorts by.
type SortKey struct {
	Date   *calendar.Date  `json:",omitempty"`
	Number float64         `json:",omitzero"`
	Amount decimal.Decimal `json:",omitzero"`
	Text   string          `json:",omitzero"`
	ID     uuid.UUID
}

// PageQuery selects one page of report rows.
type PageQuery[Row any] struct {
	// SQL reads the cursor from @after_date, @after_number, @after_amount, @after_text and @after_id,
	// which are NULL on the first page, and ends its ordered rows with LIMIT @limit.
	SQL        string
	Limit      *int
	Cursor     *string
	GetSortKey func(Row) SortKey
}

// Run returns the page's rows and the cursor of the next page.
func (q PageQuery[Row]) Run(ctx context.Context, db database.Querier, scope Scope) ([]Row, *string, error) {
	page, err := paging.Parse[SortKey](q.Limit, q.Cursor)
	if err != nil {
		return nil, nil, err
	}
	args := pgx.NamedArgs{"limit": page.QueryLimit()}
	if after := page.After; after != nil {
		if problem.CheckTwoDecimals("cursor", after.Amount) != nil {
			return nil, nil, paging.ErrInvalidCursor
		}
		args["after_date"], args["after_number"], args["after_amount"] = after.Date, after.Number, after.Amount
		args["after_text"], args["after_id"] = after.Text, after.ID
	}
	maps.Copy(args, scope.Args)
	rows, err := database.QueryAll[Row](ctx, db, q.SQL, args)
	if err != nil {
		return nil, nil, err
	}
	rows, nextCursor := paging.Trim(page, rows, q.GetSortKey)
	return rows, nextCursor, nil
}
