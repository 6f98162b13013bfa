package enquiries

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/calendar"
	"rostra/internal/database"
	"rostra/internal/paging"
	"rostra/internal/session"
)

const (
	selectEnquiries = `
		SELECT id, institution_id, name, phone, email, course, source, status, next_follow_up, notes, lost_reason, lost_on,
			student_id, converted_on, created_by, created_on, created_at, version,
			(SELECT admission_no FROM students WHERE institution_id = @institution_id AND id = enquiries.student_id) AS admission_no,
			(SELECT name FROM staff WHERE institution_id = @institution_id AND id = enquiries.created_by) AS created_by_name
		FROM enquiries WHERE institution_id = @institution_id`
	dueCondition = `(is_open AND next_follow_up <= @today)`
)

// listKey is a position in the list. DueOn is set in the due part, which precedes all other enquiries.
type listKey struct {
	DueOn     *calendar.Date
	CreatedAt time.Time
	ID        uuid.UUID
}

// GetEnquiry returns one enquiry.
func (h Handler) GetEnquiry(ctx context.Context, request api.GetEnquiryRequestObject) (api.GetEnquiryResponseObject, error) {
	enquiry, err := getEnquiry(ctx, h.DB, session.GetActor(ctx), request.ID)
	return api.GetEnquiry200JSONResponse(enquiry), err
}

// ListEnquiries returns the due enquiries, longest overdue first, followed by the others, newest first.
// Each part is a query of its own, so that each reads an index in order.
func (h Handler) ListEnquiries(ctx context.Context, request api.ListEnquiriesRequestObject) (api.ListEnquiriesResponseObject, error) {
	actor, params := session.GetActor(ctx), request.Params
	page, err := paging.Parse[listKey](params.Limit, params.Cursor)
	if err != nil {
		return nil, err
	}
	args := pgx.NamedArgs{
		"institution_id": actor.InstitutionID, "today": actor.Today(), "status": params.Status, "query": params.Q, "limit": page.QueryLimit(),
	}
	filtered := selectEnquiries + buildFilter(params)
	dueQuery, otherQuery := filtered+` AND `+dueCondition, filtered+` AND `+dueCondition+` IS NOT TRUE`
	if after := page.After; after != nil {
		args["due_on"], args["created_at"], args["id"] = after.DueOn, after.CreatedAt, after.ID
		dueQuery += ` AND (next_follow_up, id) > (@due_on, @id)` // Matches nothing when due_on is NULL.
		if after.DueOn == nil {
			otherQuery += ` AND (created_at, id) < (@created_at, @id)`
		}
	}

	enquiries, err := database.QueryAll[api.Enquiry](ctx, h.DB, dueQuery+` ORDER BY next_follow_up, id LIMIT @limit`, args)
	if err != nil {
		return nil, err
	}
	dueCount := len(enquiries)
	if dueCount < page.QueryLimit() && (params.Due == nil || !*params.Due) {
		args["limit"] = page.QueryLimit() - dueCount
		others, err := database.QueryAll[api.Enquiry](ctx, h.DB, otherQuery+` ORDER BY created_at DESC, id DESC LIMIT @limit`, args)
		if err != nil {
			return nil, err
		}
		enquiries = append(enquiries, others...)
	}
	items, nextCursor := paging.Trim(page, enquiries, func(last api.Enquiry) listKey {
		if dueCount >= page.Limit {
			return listKey{DueOn: last.NextFollowUp, ID: last.ID}
		}
		return listKey{CreatedAt: last.CreatedAt, ID: last.ID}
	})
	return api.ListEnquiries200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetEnquiryCounts counts all enquiries, the due ones and those of each status.
func (h Handler) GetEnquiryCounts(ctx context.Context, _ api.GetEnquiryCountsRequestObject) (api.GetEnquiryCountsResponseObject, error) {
	actor := session.GetActor(ctx)
	counts, err := database.QueryOne[api.EnquiryCounts](ctx, h.DB, `
		SELECT coalesce(sum(count), 0) AS total,
			(SELECT count(*) FROM enquiries WHERE institution_id = @institution_id AND `+dueCondition+`) AS due,
			coalesce(sum(count) FILTER (WHERE status = 'new'), 0) AS new,
			coalesce(sum(count) FILTER (WHERE status = 'contacted'), 0) AS contacted,
			coalesce(sum(count) FILTER (WHERE status = 'interested'), 0) AS interested,
			coalesce(sum(count) FILTER (WHERE status = 'converted'), 0) AS converted,
			coalesce(sum(count) FILTER (WHERE status = 'lost'), 0) AS lost
		FROM (SELECT status, count(*) FROM enquiries WHERE institution_id = @institution_id GROUP BY status) AS statuses`,
		pgx.NamedArgs{"institution_id": actor.InstitutionID, "today": actor.Today()})
	return api.GetEnquiryCounts200JSONResponse(counts), err
}

// ListEnquiryDuplicates returns open enquiries whose phone equals the given one, or differs from it
// only by a prefix. Every phone has at least 7 digits, so the last 7 serve as the index key.
func (h Handler) ListEnquiryDuplicates(ctx context.Context, request api.ListEnquiryDuplicatesRequestObject) (api.ListEnquiryDuplicatesResponseObject, error) {
	items, err := database.QueryAll[api.Enquiry](ctx, h.DB, selectEnquiries+`
			AND is_open AND right(extract_digits(phone), 7) = right(extract_digits(@phone), 7)
			AND (extract_digits(phone) LIKE '%' || ltrim(extract_digits(@phone), '0')
				OR extract_digits(@phone) LIKE '%' || ltrim(extract_digits(phone), '0'))
		ORDER BY created_on DESC, id LIMIT 5`,
		pgx.NamedArgs{"institution_id": session.GetActor(ctx).InstitutionID, "phone": request.Params.Phone})
	return api.ListEnquiryDuplicates200JSONResponse{Items: items}, err
}

func buildFilter(params api.ListEnquiriesParams) string {
	filter := ""
	if params.Status != nil {
		filter += ` AND status = @status`
	}
	if params.Q != nil && *params.Q != "" {
		filter += ` AND search_text LIKE (SELECT (build_search_patterns(@query))[1])
			AND search_text LIKE ALL ((SELECT build_search_patterns(@query))::text[])`
	}
	return filter
}

func getEnquiry(ctx context.Context, db database.Querier, actor session.Actor, id uuid.UUID) (api.Enquiry, error) {
	return database.QueryOne[api.Enquiry](ctx, db, selectEnquiries+` AND id = @id`, pgx.NamedArgs{"institution_id": actor.InstitutionID, "id": id})
}

func lockEnquiry(ctx context.Context, tx pgx.Tx, actor session.Actor, id uuid.UUID) (api.Enquiry, error) {
	return database.QueryOne[api.Enquiry](ctx, tx, selectEnquiries+` AND id = @id FOR UPDATE`, pgx.NamedArgs{"institution_id": actor.InstitutionID, "id": id})
}
