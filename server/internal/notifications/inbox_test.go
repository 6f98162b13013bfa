package notifications_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/internal/apitest"
	"rostra/internal/notifications"
)

func sendToFaculty(t *testing.T, college *apitest.College, titles ...string) {
	for _, title := range titles {
		college.Advance(time.Minute)
		require.NoError(t, pgx.BeginFunc(t.Context(), college.DB, func(tx pgx.Tx) error {
			return notifications.Send(t.Context(), tx, notifications.Notification{
				InstitutionID: college.ID, RecipientIDs: []uuid.UUID{college.Faculty.ID},
				Kind: api.NotificationKindTaskAssigned, Title: title, Route: "/work", CreatedAt: college.Now(),
			})
		}))
	}
}

func getInbox(client *apitest.Client) api.NotificationList {
	return apitest.Decode[api.NotificationList](client.Get("/notifications"))
}

func TestInboxIsPagedNewestFirst(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	sendToFaculty(t, college, "first", "second", "third")

	firstPage := apitest.Decode[api.NotificationList](college.Faculty.Get("/notifications?limit=2"))
	secondPage := apitest.Decode[api.NotificationList](college.Faculty.Get("/notifications?limit=2&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []string{"third", "second", "first"}, []string{firstPage.Items[0].Title, firstPage.Items[1].Title, secondPage.Items[0].Title})
	assert.Nil(t, secondPage.NextCursor)
}

func TestMarkingOneLeavesTheOthersUnread(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	sendToFaculty(t, college, "first", "second", "third")

	college.Faculty.Post("/notification-reads", apitest.Object{"id": getInbox(college.Faculty).Items[0].ID}).ExpectStatus(http.StatusNoContent)

	assert.Equal(t, 2, getInbox(college.Faculty).UnreadCount)
}

func TestMarkingAllClearsTheUnreadCount(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	sendToFaculty(t, college, "first", "second")

	college.Faculty.Post("/notification-reads", apitest.Object{}).ExpectStatus(http.StatusNoContent)

	assert.Zero(t, getInbox(college.Faculty).UnreadCount)
}

func TestAnotherMembersNotificationIsUnknown(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	sendToFaculty(t, college, "private")
	id := getInbox(college.Faculty).Items[0].ID

	college.Management.Get("/notifications/"+id.String()).ExpectProblem(http.StatusNotFound, "unknown_record")
	college.Management.Post("/notification-reads", apitest.Object{"id": id}).ExpectProblem(http.StatusForbidden, "unknown_record")
}

func TestStreamEventNamesTheNewNotification(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	stream := college.Faculty.OpenStream("/events")

	sendToFaculty(t, college, "live")

	notification := apitest.Decode[api.Notification](college.Faculty.Get("/notifications/" + stream.ReadEvent().ID.String()))
	assert.Equal(t, "live", notification.Title)
}

func TestPushTokenMovesToTheLatestMember(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	for _, client := range []*apitest.Client{college.Faculty, college.HR, college.HR} {
		client.Post("/push-tokens", apitest.Object{"token": "shared-phone"}).ExpectStatus(http.StatusNoContent)
	}

	assert.Equal(t, 1, college.CountRows(`push_tokens`))
	assert.Equal(t, 1, college.CountRows(`push_tokens WHERE staff_id = $1`, college.HR.ID))
}
