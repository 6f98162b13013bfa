package imports_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/internal/apitest"
)

func waitForBlockedTransactions(t *testing.T, college *apitest.College, expectedCount int) {
	require.Eventually(t, func() bool {
		return college.CountRows(`pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`) == expectedCount
	}, 15*time.Second, 10*time.Millisecond)
}

// sendDuringImport imports a@, m@ and z@example.com. An uncommitted row blocks the import at m@ until
// the request of send is blocked too. It returns the statuses of the import and of that request.
func sendDuringImport(t *testing.T, college *apitest.College, send func() apitest.Response) []int {
	blocker, err := college.DB.Begin(t.Context())
	require.NoError(t, err)
	defer blocker.Rollback(t.Context()) //nolint:errcheck // It releases the connection after a failed assertion.
	_, err = blocker.Exec(t.Context(), `
		INSERT INTO staff (institution_id, id, name, email, role, created_at)
		VALUES ($1, gen_random_uuid(), 'Mira', 'm@example.com', 'faculty', now())`, college.ID)
	require.NoError(t, err)

	statuses := make([]int, 2)
	var requests sync.WaitGroup
	requests.Go(func() {
		statuses[0] = uploadFile(t, college.HR, "/staff/import?role=faculty", "Name,Email\nAnil,a@example.com\nMira,m@example.com\nZoe,z@example.com\n").Status
	})
	waitForBlockedTransactions(t, college, 1)
	requests.Go(func() { statuses[1] = send().Status })
	waitForBlockedTransactions(t, college, 2)
	require.NoError(t, blocker.Rollback(t.Context()))
	requests.Wait()
	return statuses
}

func TestInvitingAnEmailOfARunningImportIsAConflict(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	statuses := sendDuringImport(t, college, func() apitest.Response {
		return college.Management.Post("/staff", apitest.Object{"name": "Zoe", "email": "z@example.com", "role": "faculty"})
	})

	assert.Equal(t, []int{http.StatusOK, http.StatusConflict}, statuses)
}

func TestChangingAnInviteesEmailToOneOfARunningImportIsAConflict(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	invitee := apitest.Decode[api.Staff](college.HR.Post("/staff", apitest.Object{"name": "Zoe", "email": "typo@example.com", "role": "faculty"}))

	statuses := sendDuringImport(t, college, func() apitest.Response {
		return college.Management.Patch("/staff/"+invitee.ID.String(), apitest.Object{"email": "z@example.com", "version": invitee.Version})
	})

	assert.Equal(t, []int{http.StatusOK, http.StatusConflict}, statuses)
}

func TestTwoInstitutionsImportTheSameEmailsInOppositeOrders(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	otherCollege := college.AddCollege()

	statuses := sendDuringImport(t, college, func() apitest.Response {
		return uploadFile(t, otherCollege.HR, "/staff/import?role=faculty", "Name,Email\nZoe,z@example.com\nAnil,a@example.com\n")
	})

	assert.Equal(t, []int{http.StatusOK, http.StatusOK}, statuses)
}
