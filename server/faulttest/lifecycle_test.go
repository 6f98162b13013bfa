package faulttest

import (
	"io/fs"
	"net/http"
	"os/exec"
	"syscall"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/internal/database"
	"rostra/internal/database/databasetest"
	"rostra/migrations"
)

func TestSIGTERMWithOpenStreamsExitsPromptly(t *testing.T) {
	t.Parallel()
	// A server that waited for its streams would use its whole 10 s shutdown timeout.
	const streamCount, exitTimeout = 20, 8 * time.Second
	databaseURL := databasetest.Create(t)
	college := seedCollege(t, databaseURL)
	server := startProcess(t, databaseURL)
	admin := signIn(t, server.waitForAPI(), college.Admin)
	for range streamCount {
		admin.openStream(t)
	}

	require.NoError(t, server.command.Process.Signal(syscall.SIGTERM))

	assert.Zero(t, server.waitForExitCode(exitTimeout))
}

func TestTwoServersStartingTogetherMigrateOnce(t *testing.T) {
	t.Parallel()
	databaseURL := databasetest.CreateEmpty(t)

	first, second := startProcess(t, databaseURL), startProcess(t, databaseURL)
	first.waitForAPI()
	second.waitForAPI()

	conn, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	defer conn.Close(t.Context())
	appliedCount, err := database.QueryValue[int](t.Context(), conn, `SELECT count(*) FROM goose_db_version WHERE version_id > 0`)
	require.NoError(t, err)
	migrationPaths, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)
	assert.Equal(t, len(migrationPaths), appliedCount)
}

func TestAMissingSettingStopsTheServerAndIsNamed(t *testing.T) {
	t.Parallel()
	command := exec.Command(binaryPath, "serve")
	command.Env = []string{}

	output, err := command.CombinedOutput()

	require.Error(t, err)
	assert.Contains(t, string(output), "JWT_SECRET")
}

func TestMetricsAreServedOnlyOnTheirOwnListener(t *testing.T) {
	t.Parallel()
	server := startProcess(t, databasetest.Create(t), "METRICS_ADDR=127.0.0.1:0")

	apiStatus, _, err := client{URL: server.waitForAPI()}.fetch(t.Context(), http.MethodGet, "/metrics", nil)
	require.NoError(t, err)
	_, metrics, err := client{URL: server.waitForURL("serving metrics")}.fetch(t.Context(), http.MethodGet, "/metrics", nil)
	require.NoError(t, err)

	assert.Equal(t, http.StatusNotFound, apiStatus)
	assert.Contains(t, string(metrics), "rostra_open_streams 0")
}
