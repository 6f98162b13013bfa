//go:build slowfaults

package faulttest

import (
	"context"
	"fmt"
	"maps"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/internal/apitest"
	"rostra/internal/database"
)

const writerCount = 8

// write is a create with a client-made id, which makes a retry safe.
type write struct {
	Table, Path string
	Body        apitest.Object
}

// workload is a list of admissions, fee collections and attendance sessions that can be saved in any order.
type workload struct {
	college
	writes            []write
	acknowledgedCount atomic.Int64
	initialRowCounts  map[string]int
}

// newWorkload adds a section with one student, whose attendance and fees no other record touches.
func newWorkload(t *testing.T, college college, admin client, writeCount int) *workload {
	const periodsPerDay = 8
	sectionID, studentID := uuid.New(), uuid.New()
	admin.createRecord(t, "/sections", apitest.Object{
		"id": sectionID, "departmentId": college.DepartmentIDs[0], "course": "Diploma", "year": 1, "name": "A",
	})
	admin.createRecord(t, "/students", apitest.Object{
		"id": studentID, "name": "Diya Shah", "sectionId": sectionID, "admissionDate": college.YearStart,
	})

	load := &workload{college: college}
	for index := 0; len(load.writes) < writeCount; index++ {
		load.writes = append(load.writes,
			write{"students", "/students", apitest.Object{
				"id": uuid.New(), "name": fmt.Sprint("Student ", index), "sectionId": college.Sections[0].ID, "admissionDate": college.Today,
			}},
			write{"fee_collections", fmt.Sprintf("/students/%s/fees", studentID), apitest.Object{
				"id": uuid.New(), "amount": 1, "date": college.Today, "mode": "cash",
			}},
			write{"attendance_sessions", "/attendance-sessions", apitest.Object{
				"id": uuid.New(), "sectionId": sectionID, "date": college.Today.AddDays(-index / periodsPerDay), "period": index%periodsPerDay + 1,
				"entries": []apitest.Object{{"studentId": studentID, "status": "present"}},
			}})
	}
	load.writes = load.writes[:writeCount]
	load.initialRowCounts = load.countRows(t)
	return load
}

// run sends every write until it is acknowledged, as the app's queue does, and closes the result when all are.
func (w *workload) run(t *testing.T, send func(context.Context, write) (int, []byte, error)) <-chan struct{} {
	var nextIndex atomic.Int64
	var writers sync.WaitGroup
	for range writerCount {
		writers.Go(func() {
			for index := int(nextIndex.Add(1)) - 1; index < len(w.writes) && !t.Failed(); index = int(nextIndex.Add(1)) - 1 {
				w.retryUntilAnswered(t, w.writes[index], send)
			}
		})
	}
	t.Cleanup(writers.Wait)
	finished := make(chan struct{})
	go func() {
		writers.Wait()
		close(finished)
	}()
	return finished
}

func (w *workload) retryUntilAnswered(t *testing.T, pending write, send func(context.Context, write) (int, []byte, error)) {
	ctx, cancel := context.WithTimeout(t.Context(), waitTimeout)
	defer cancel()
	for ; ctx.Err() == nil; time.Sleep(pollInterval) {
		status, body, err := send(ctx, pending)
		if err == nil && status != http.StatusServiceUnavailable {
			assert.Contains(t, []int{http.StatusCreated, http.StatusOK}, status, "POST %s: %s", pending.Path, body)
			w.acknowledgedCount.Add(1)
			return
		}
	}
	t.Errorf("POST %s was not answered within %s", pending.Path, waitTimeout)
}

func (w *workload) waitForAcknowledgements(t *testing.T, minimumCount int) {
	t.Helper()
	isReached := func() bool { return int(w.acknowledgedCount.Load()) >= minimumCount || t.Failed() }
	require.Eventually(t, isReached, waitTimeout, time.Millisecond)
}

func (w *workload) countRows(t *testing.T) map[string]int {
	rowCounts := map[string]int{}
	for _, table := range []string{"students", "fee_collections", "attendance_sessions"} {
		rowCount, err := database.QueryValue[int](t.Context(), w.DB, "SELECT count(*) FROM "+table)
		require.NoError(t, err)
		rowCounts[table] = rowCount
	}
	return rowCounts
}

func (w *workload) expectEachWriteSavedOnce(t *testing.T) {
	t.Helper()
	expectedCounts := maps.Clone(w.initialRowCounts)
	for _, saved := range w.writes {
		expectedCounts[saved.Table]++
	}
	assert.Equal(t, expectedCounts, w.countRows(t))
}

func (w *workload) expectGaplessNumbers(t *testing.T) {
	t.Helper()
	misplacedNumbers, err := database.QueryValues[string](t.Context(), w.DB, `
		WITH numbers AS (
			SELECT number, substring(number FROM '^(.*)-') AS series, substring(number FROM '\d+$')::int AS sequence
			FROM (SELECT admission_no FROM students UNION ALL SELECT receipt_no FROM fee_collections) AS assigned (number)
		)
		SELECT number FROM (SELECT *, row_number() OVER (PARTITION BY series ORDER BY sequence) AS position FROM numbers) AS ranked
		WHERE sequence <> position`)
	require.NoError(t, err)
	assert.Empty(t, misplacedNumbers)
}
