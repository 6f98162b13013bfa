package notifications

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/events"
)

// Notification is one message for the inboxes of RecipientIDs.
type Notification struct {
	InstitutionID uuid.UUID
	RecipientIDs  []uuid.UUID
	Kind          api.NotificationKind
	Title, Body   string
	// Route is the app route that a tap opens, such as /tasks/<id>.
	Route string
	// DeduplicationKey, when set, delivers at most one notification with that key to a recipient.
	DeduplicationKey string
	CreatedAt        time.Time
}

// Send stores notification for each active recipient and tells their open apps when tx commits.
func Send(ctx context.Context, tx pgx.Tx, notification Notification) error {
	type delivery struct{ ID, StaffID uuid.UUID }
	deliveries, err := database.QueryAll[delivery](ctx, tx, `
		INSERT INTO notifications (institution_id, id, staff_id, kind, title, body, route, deduplication_key, created_at)
		SELECT institution_id, gen_random_uuid(), id, $3, $4, $5, $6, nullif($7, ''), $8
		FROM staff WHERE institution_id = $1 AND id = ANY ($2) AND active
		ON CONFLICT DO NOTHING RETURNING id, staff_id`,
		notification.InstitutionID, notification.RecipientIDs, notification.Kind, notification.Title, notification.Body,
		notification.Route, notification.DeduplicationKey, notification.CreatedAt)
	if err != nil {
		return fmt.Errorf("insert %s notification: %w", notification.Kind, err)
	}
	published := make([]events.Event, len(deliveries))
	for index, delivered := range deliveries {
		published[index] = events.Event{
			InstitutionID: notification.InstitutionID, Topic: api.TopicNotifications, ID: delivered.ID, OwnerIDs: []uuid.UUID{delivered.StaffID},
		}
	}
	return events.Publish(ctx, tx, published...)
}
