package fees

import (
	"context"

	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/paging"
	"rostra/internal/session"
)

// GetDayBook totals one date's receipts in a single statement, so the parts always add up to the total.
func (h Handler) GetDayBook(ctx context.Context, request api.GetDayBookRequestObject) (api.GetDayBookResponseObject, error) {
	dayBook, err := database.QueryOne[api.DayBook](ctx, h.DB, `
		WITH receipts AS (
			SELECT amount, mode, collected_by FROM fee_collections
			WHERE institution_id = @institution_id AND date = @date AND voided_at IS NULL
		), modes AS (
			SELECT mode, sum(amount) AS total, count(*) AS "receiptCount" FROM receipts GROUP BY mode
		), collectors AS (
			SELECT staff.id AS "staffId", staff.name, sum(amount) AS total, count(*) AS "receiptCount",
				coalesce(sum(amount) FILTER (WHERE mode = 'cash'), 0) AS "cashTotal"
			FROM receipts JOIN staff ON staff.institution_id = @institution_id AND staff.id = collected_by
			GROUP BY staff.id, staff.name
		)
		SELECT coalesce(sum(amount), 0) AS total, count(*) AS receipt_count,
			(SELECT count(voided_at) FROM fee_collections WHERE institution_id = @institution_id AND date = @date) AS void_count,
			(SELECT coalesce(json_agg(modes ORDER BY total DESC, mode), '[]') FROM modes) AS modes,
			(SELECT coalesce(json_agg(collectors ORDER BY total DESC, name), '[]') FROM collectors) AS collectors
		FROM receipts`,
		pgx.NamedArgs{"institution_id": session.GetActor(ctx).InstitutionID, "date": request.Params.Date})
	return api.GetDayBook200JSONResponse(dayBook), err
}

// ListFeeCollections returns one page of a date's receipts. Ordering by length first puts
// R-2026-10000 above R-2026-9999.
func (h Handler) ListFeeCollections(ctx context.Context, request api.ListFeeCollectionsRequestObject) (api.ListFeeCollectionsResponseObject, error) {
	page, err := paging.Parse[string](request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	receipts, err := database.QueryAll[api.FeeCollection](ctx, h.DB, selectReceipts+`
			AND date = $2 AND ($3::text IS NULL OR (length(receipt_no), receipt_no) < (length($3), $3))
		ORDER BY length(receipt_no) DESC, receipt_no DESC LIMIT $4`,
		session.GetActor(ctx).InstitutionID, request.Params.Date, page.After, page.QueryLimit())
	items, nextCursor := paging.Trim(page, receipts, func(last api.FeeCollection) string { return last.ReceiptNo })
	return api.ListFeeCollections200JSONResponse{Items: items, NextCursor: nextCursor}, err
}
