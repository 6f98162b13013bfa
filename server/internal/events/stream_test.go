package events_test

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/internal/apitest"
	"rostra/internal/events"
	"rostra/internal/session"
)

func publishEvent(t *testing.T, college *apitest.College, topic api.Topic, ownerIDs ...uuid.UUID) uuid.UUID {
	t.Helper()
	event := events.Event{InstitutionID: college.ID, Topic: topic, ID: uuid.New(), OwnerIDs: ownerIDs}
	require.NoError(t, pgx.BeginFunc(t.Context(), college.DB, func(tx pgx.Tx) error { return events.Publish(t.Context(), tx, event) }))
	return event.ID
}

func TestStreamReportsAColleaguesWrite(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	stream := college.Faculty.OpenStream("/events")

	department := apitest.Decode[api.Department](college.Admin.Post("/departments", apitest.Object{"name": "Commerce"}))

	assert.Equal(t, api.ChangeEvent{Topic: new(api.TopicInstitution), ID: &department.ID}, stream.ReadEvent())
}

func TestStreamOmitsTopicsThatTheRoleCannotRead(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	stream := college.Faculty.OpenStream("/events")

	publishEvent(t, college, api.TopicLeave)
	ownID := publishEvent(t, college, api.TopicLeave, college.Faculty.ID)

	assert.Equal(t, ownID, *stream.ReadEvent().ID)
}

func TestStreamOmitsOtherInstitutions(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	stream := college.Admin.OpenStream("/events")

	publishEvent(t, college.AddCollege(), api.TopicStudents)
	ownID := publishEvent(t, college, api.TopicStudents)

	assert.Equal(t, ownID, *stream.ReadEvent().ID)
}

func TestStreamDeliversABurstInOrder(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	stream := college.Admin.OpenStream("/events")

	var publishedIDs []uuid.UUID
	for range 20 {
		publishedIDs = append(publishedIDs, publishEvent(t, college, api.TopicStudents))
	}

	for _, id := range publishedIDs {
		assert.Equal(t, id, *stream.ReadEvent().ID)
	}
}

func TestStreamEndsOnSignOut(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	stream := college.Faculty.OpenStream("/events")

	college.Faculty.Post("/auth/sign-out", nil).ExpectStatus(http.StatusNoContent)

	stream.ExpectEnd()
}

func TestStreamRequestsARefetchAfterTheListenerReconnects(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	stream := college.Admin.OpenStream("/events")

	college.Exec(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = $1`,
		events.ListenerApplicationName)

	assert.Equal(t, api.ChangeEvent{}, stream.ReadEvent())
}

func TestStreamEndsWhenItsSessionEndedBeforeItSubscribed(t *testing.T) {
	t.Parallel()
	env := apitest.NewEnvironment(t)
	broker := events.NewBroker(env.DB, &session.Manager{DB: env.DB, Now: env.Now}, slog.New(slog.DiscardHandler))
	var listener sync.WaitGroup
	listener.Go(func() { broker.Run(t.Context()) })
	t.Cleanup(listener.Wait)
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, request *http.Request) {
		ctx := session.WithActor(request.Context(), session.Actor{SessionID: uuid.New()})
		broker.NewStream(ctx, func(events.Event) bool { return true }).Serve(w)
	}))
	t.Cleanup(server.Close)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.URL, nil)
	require.NoError(t, err)

	response, err := server.Client().Do(request)

	require.NoError(t, err)
	assert.Zero(t, response.ContentLength)
	require.NoError(t, response.Body.Close())
}
