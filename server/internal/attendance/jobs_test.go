package attendance_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/internal/apitest"
	"rostra/internal/attendance"
	"rostra/internal/jobs"
)

func (f fixture) runJobs(t *testing.T) {
	t.Helper()
	for _, job := range attendance.ListJobs() {
		require.NoError(t, jobs.Execute(t.Context(), f.DB, job, f.Now()))
	}
}

func (f fixture) countReminders() int {
	return f.CountRows(`notifications WHERE kind = 'class_not_marked' AND staff_id = $1`, f.Faculty.ID)
}

func TestLocationIsErasedAfter180Days(t *testing.T) {
	college := newFixture(t)
	path := formatSessionPath(college.submitWithLocation())
	college.Advance(179 * 24 * time.Hour)
	college.runJobs(t)
	require.NotNil(t, decodeSession(college.Admin.Get(path)).Lat)

	college.Advance(24 * time.Hour)
	college.runJobs(t)

	saved := decodeSession(college.Admin.Get(path))
	assert.Equal(t, api.AttendanceLocationStatusErased, saved.LocationStatus)
	assert.Nil(t, saved.Lat)
}

func TestEndedClassIsRemindedOfOnce(t *testing.T) {
	college := newFixture(t)
	college.addWednesdayClass(1, "Optics")

	college.runJobs(t)
	college.runJobs(t)

	assert.Equal(t, 1, college.countReminders())
}

func TestMarkedAndRunningClassesHaveNoReminder(t *testing.T) {
	college := newFixture(t)
	college.addWednesdayClass(1, "Optics")
	college.addWednesdayClass(2, "Mechanics")
	college.submitSession(today, 1, "present")

	college.runJobs(t)

	assert.Zero(t, college.countReminders())
}

func TestTeacherWhoMovedToHRGetsNoReminder(t *testing.T) {
	college := newFixture(t)
	college.addWednesdayClass(1, "Optics")
	college.Management.Patch("/staff/"+college.Faculty.ID.String(), apitest.Object{"role": "hr"}).ExpectStatus(http.StatusOK)

	college.runJobs(t)

	assert.Zero(t, college.countReminders())
}
