package attendance_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/internal/apitest"
	"rostra/internal/events"
)

func (f fixture) openReplicaStream() *apitest.Stream {
	return f.StartReplica().NewClient(f.Admin.Token).OpenStream(f.formatDayPath(today) + "/stream")
}

func TestSubmitReachesAViewerOnAnotherServer(t *testing.T) {
	college := newFixture(t)
	stream := college.openReplicaStream()

	saved := college.submitSession(today, 1, "absent")

	assert.Equal(t, &saved.ID, stream.ReadEvent().ID)
}

func TestSubmitReachesAViewerAfterTheListenersConnectionIsCut(t *testing.T) {
	college := newFixture(t)
	stream := college.openReplicaStream()
	college.Exec(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = $1`,
		events.ListenerApplicationName)
	require.Equal(t, api.ChangeEvent{}, stream.ReadEvent())

	saved := college.submitSession(today, 1, "absent")

	assert.Equal(t, &saved.ID, stream.ReadEvent().ID)
}

func TestEditReachesAViewer(t *testing.T) {
	college := newFixture(t)
	stream := college.Admin.OpenStream(college.formatDayPath(today) + "/stream")
	saved := college.submitSession(today, 1, "absent")
	stream.ReadEvent()

	college.editSession(college.Faculty, saved, "late").ExpectStatus(http.StatusOK)

	assert.Equal(t, &saved.ID, stream.ReadEvent().ID)
}

func TestStreamOmitsOtherDates(t *testing.T) {
	college := newFixture(t)
	stream := college.Admin.OpenStream(college.formatDayPath(today) + "/stream")

	college.submitSession(yesterday, 1, "absent")
	saved := college.submitSession(today, 1, "absent")

	assert.Equal(t, &saved.ID, stream.ReadEvent().ID)
}
