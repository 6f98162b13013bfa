//go:build slowfaults

package faulttest

import (
	"context"
	"math/rand/v2"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"

	"rostra/internal/database/databasetest"
)

func TestRetriedWritesAreSavedOnceWhileAServerIsKilled(t *testing.T) {
	const writeCount, writesBetweenKills = 1000, 40
	databaseURL := databasetest.Create(t)
	college := seedCollege(t, databaseURL)
	stable := signIn(t, startProcess(t, databaseURL).waitForAPI(), college.Admin)
	load := newWorkload(t, college, stable, writeCount)

	// Writers wait for each restart. Otherwise the stable server would finish the work during the first one.
	var restarting sync.RWMutex
	var interruptedCount atomic.Int64
	victim := startProcess(t, databaseURL)
	clients := [2]client{stable, {URL: victim.waitForAPI(), Token: stable.Token}}
	finished := load.run(t, func(ctx context.Context, pending write) (int, []byte, error) {
		restarting.RLock()
		chosen := clients[rand.IntN(len(clients))]
		restarting.RUnlock()
		status, body, err := chosen.post(ctx, pending.Path, pending.Body)
		if err != nil {
			interruptedCount.Add(1)
		}
		return status, body, err
	})
	restartVictim := func() {
		restarting.Lock()
		defer restarting.Unlock()
		victim.kill()
		victim = startProcess(t, databaseURL)
		clients[1].URL = victim.waitForAPI()
	}
	killCount := 0
	for threshold := writesBetweenKills; threshold < writeCount && !t.Failed(); threshold += writesBetweenKills {
		load.waitForAcknowledgements(t, threshold)
		restartVictim()
		killCount++
	}
	<-finished

	t.Logf("%d kills interrupted %d requests", killCount, interruptedCount.Load())
	assert.Positive(t, interruptedCount.Load())
	load.expectEachWriteSavedOnce(t)
	load.expectGaplessNumbers(t)
}
