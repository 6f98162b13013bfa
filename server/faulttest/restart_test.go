//go:build slowfaults

package faulttest

import (
	"context"
	"net/http"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/internal/apitest"
)

func waitForEvent(t *testing.T, stream <-chan string, substring string) {
	t.Helper()
	timeout := time.After(waitTimeout)
	for {
		select {
		case payload, open := <-stream:
			require.True(t, open, "the stream ended")
			if strings.Contains(payload, substring) {
				return
			}
		case <-timeout:
			require.Fail(t, "no event contains "+substring)
		}
	}
}

func TestWritesGet503DuringADatabaseRestartAndAreThenSavedOnce(t *testing.T) {
	const writeCount = 600
	for _, stopMode := range []string{"fast", "immediate"} {
		t.Run(stopMode, func(t *testing.T) {
			postgres := startCluster(t)
			college := seedCollege(t, postgres.getURL())
			admin := signIn(t, startProcess(t, postgres.getURL()).waitForAPI(), college.Admin)
			load := newWorkload(t, college, admin, writeCount)
			var unavailableCount atomic.Int64
			finished := load.run(t, func(ctx context.Context, pending write) (int, []byte, error) {
				status, body, err := admin.post(ctx, pending.Path, pending.Body)
				assert.NoError(t, err, "the server answers throughout")
				if status == http.StatusServiceUnavailable {
					unavailableCount.Add(1)
				}
				return status, body, err
			})

			load.waitForAcknowledgements(t, writeCount/6)
			postgres.stop(stopMode)
			require.Eventually(t, func() bool { return unavailableCount.Load() >= writerCount }, waitTimeout, pollInterval)
			postgres.start()
			<-finished

			college.DB.Reset()
			load.expectEachWriteSavedOnce(t)
			load.expectGaplessNumbers(t)
		})
	}
}

func TestAStreamResumesAfterADatabaseRestart(t *testing.T) {
	const refetchPayload = "{}"
	postgres := startCluster(t)
	college := seedCollege(t, postgres.getURL())
	admin := signIn(t, startProcess(t, postgres.getURL()).waitForAPI(), college.Admin)
	stream := admin.openStream(t)

	postgres.stop("fast")
	postgres.start()
	waitForEvent(t, stream, refetchPayload)
	departmentID := uuid.New()
	require.Eventually(t, func() bool {
		status, _, _ := admin.post(t.Context(), "/departments", apitest.Object{"id": departmentID, "name": "Botany"})
		return status == http.StatusCreated
	}, waitTimeout, pollInterval)

	waitForEvent(t, stream, departmentID.String())
}
