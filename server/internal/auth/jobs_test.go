package auth_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/internal/apitest"
	"rostra/internal/auth"
	"rostra/internal/jobs"
)

func TestCleanUpDeletesOnlyExpiredCredentials(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	unexpiredSessionCount := college.CountRows("sessions")
	openSession(college, college.HR)
	requestCode(t, college.Environment, newEmail)
	requestResetToken(t, college.Environment, college.HR.Email)
	college.Advance(61 * 24 * time.Hour)

	require.NoError(t, jobs.Execute(t.Context(), college.DB, auth.ListJobs()[0], college.Now()))

	assert.Equal(t, unexpiredSessionCount, college.CountRows("sessions"))
	for _, table := range []string{"sign_up_codes", "password_links", "throttle_counters"} {
		assert.Zero(t, college.CountRows(table), table)
	}
}
