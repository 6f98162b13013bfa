package notifications

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/paging"
	"rostra/internal/session"
)

const selectNotifications = `
	SELECT id, kind, title, body, route, read_at, created_at FROM notifications WHERE institution_id = $1 AND staff_id = $2`

type pageKey struct {
	CreatedAt time.Time
	ID        uuid.UUID
}

// ListNotifications returns one page of the caller's inbox, newest first.
func (h Handler) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	actor := session.GetActor(ctx)
	page, err := paging.Parse[pageKey](request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	query, args := selectNotifications, []any{actor.InstitutionID, actor.ID, page.QueryLimit()}
	if page.After != nil {
		query, args = query+` AND (created_at, id) < ($4, $5)`, append(args, page.After.CreatedAt, page.After.ID)
	}
	rows, err := database.QueryAll[api.Notification](ctx, h.DB, query+` ORDER BY created_at DESC, id DESC LIMIT $3`, args...)
	if err != nil {
		return nil, err
	}
	var list api.ListNotifications200JSONResponse
	list.Items, list.NextCursor = paging.Trim(page, rows, func(row api.Notification) pageKey { return pageKey{row.CreatedAt, row.ID} })
	list.UnreadCount, err = database.QueryValue[int](ctx, h.DB,
		`SELECT count(*) FROM notifications WHERE institution_id = $1 AND staff_id = $2 AND read_at IS NULL`, actor.InstitutionID, actor.ID)
	return list, err
}

// GetNotification returns one of the caller's notifications.
func (h Handler) GetNotification(ctx context.Context, request api.GetNotificationRequestObject) (api.GetNotificationResponseObject, error) {
	actor := session.GetActor(ctx)
	notification, err := database.QueryOne[api.Notification](ctx, h.DB, selectNotifications+` AND id = $3`, actor.InstitutionID, actor.ID, request.ID)
	return api.GetNotification200JSONResponse(notification), err
}

// MarkNotificationsRead marks the notification that the body names, or all of the caller's.
// It publishes no event, because clients present each notifications event as a new message.
func (h Handler) MarkNotificationsRead(ctx context.Context, request api.MarkNotificationsReadRequestObject) (api.MarkNotificationsReadResponseObject, error) {
	actor := session.GetActor(ctx)
	const markRead = `UPDATE notifications SET read_at = coalesce(read_at, $3) WHERE institution_id = $1 AND staff_id = $2`
	if request.Body.ID == nil {
		_, err := h.DB.Exec(ctx, markRead+` AND read_at IS NULL`, actor.InstitutionID, actor.ID, actor.Now)
		return api.MarkNotificationsRead204Response{}, err
	}
	result, err := h.DB.Exec(ctx, markRead+` AND id = $4`, actor.InstitutionID, actor.ID, actor.Now, request.Body.ID)
	if err == nil && result.RowsAffected() == 0 {
		err = pgx.ErrNoRows
	}
	return api.MarkNotificationsRead204Response{}, err
}

// RegisterPushToken stores the token for the caller's session and takes it from any other session.
func (h Handler) RegisterPushToken(ctx context.Context, request api.RegisterPushTokenRequestObject) (api.RegisterPushTokenResponseObject, error) {
	actor := session.GetActor(ctx)
	_, err := h.DB.Exec(ctx, `
		WITH released AS (DELETE FROM push_tokens WHERE institution_id = $1 AND token = $4 AND session_id <> $2)
		INSERT INTO push_tokens (institution_id, session_id, staff_id, token, registered_at) VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (institution_id, session_id) DO UPDATE SET token = excluded.token, registered_at = excluded.registered_at`,
		actor.InstitutionID, actor.SessionID, actor.ID, request.Body.Token, actor.Now)
	return api.RegisterPushToken204Response{}, err
}
