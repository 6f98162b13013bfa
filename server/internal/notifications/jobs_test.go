package notifications_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/internal/apitest"
	"rostra/internal/jobs"
	"rostra/internal/notifications"
)

const (
	wednesdayMorning = "2026-06-10T03:30:00Z" // 09:00 in Asia/Kolkata
	wednesdayEvening = "2026-06-10T12:30:00Z" // 18:00 in Asia/Kolkata
)

func runJobs(t *testing.T, college *apitest.College, instant string) {
	college.SetTime(instant)
	for _, job := range notifications.ListJobs() {
		assert.NoError(t, jobs.Execute(t.Context(), college.DB, job, college.Now()))
	}
}

func addEnquiry(college *apitest.College, status, nextFollowUp string) {
	college.Exec(`
		INSERT INTO enquiries (institution_id, id, name, phone, course, source, status, next_follow_up, created_by, created_on, created_at)
		VALUES ($1, gen_random_uuid(), 'Rohan Gupta', '9000000301', 'B.Com', 'web', $2, $3, $4, '2026-06-01', '2026-06-01')`,
		college.ID, status, apitest.ParseDate(nextFollowUp), college.Admin.ID)
}

func TestFollowUpReminderCountsOpenEnquiriesThatAreDue(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	addEnquiry(college, "contacted", "2026-06-09")
	addEnquiry(college, "interested", "2026-06-10")
	addEnquiry(college, "interested", "2026-06-11")
	addEnquiry(college, "lost", "2026-06-10")

	runJobs(t, college, wednesdayMorning)

	inbox := getInbox(college.Admin).Items
	require.Len(t, inbox, 1)
	assert.Equal(t, "2 follow-ups are due", inbox[0].Title)
	assert.Empty(t, getInbox(college.Faculty).Items)
}

func TestRemindersFollowEachInstitutionsTimeZone(t *testing.T) {
	t.Parallel()
	kolkata := apitest.NewCollege(t)
	london := kolkata.AddCollege()
	london.Exec(`UPDATE institutions SET time_zone = 'Europe/London' WHERE id = $1`, london.ID)

	runJobs(t, kolkata, wednesdayEvening)

	assert.Len(t, getInbox(kolkata.Faculty).Items, 1)
	assert.Empty(t, getInbox(london.Faculty).Items)
}

func TestReminderIsSentOnceByParallelAndRepeatedRuns(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	var servers sync.WaitGroup
	for range 4 {
		servers.Go(func() { runJobs(t, college, wednesdayEvening) })
	}
	servers.Wait()
	runJobs(t, college, "2026-06-10T12:45:00Z")

	assert.Len(t, getInbox(college.Faculty).Items, 1)
}

func TestWorksheetReminderSkipsMembersWhoSubmittedOrAreOnLeave(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.Exec(`
		INSERT INTO worksheets (institution_id, id, staff_id, date, total_hours, submitted_at)
		VALUES ($1, gen_random_uuid(), $2, '2026-06-10', 7, now())`, college.ID, college.Faculty.ID)
	college.Exec(`
		INSERT INTO leave_requests (institution_id, id, staff_id, type, from_date, to_date, days, reason, status, created_at)
		VALUES ($1, gen_random_uuid(), $2, 'sick', '2026-06-10', '2026-06-10', 1, 'Fever', 'approved', now())`, college.ID, college.Admin.ID)

	runJobs(t, college, wednesdayEvening)

	assert.Empty(t, getInbox(college.Faculty).Items)
	assert.Empty(t, getInbox(college.Admin).Items)
	assert.Len(t, getInbox(college.HR).Items, 1)
}

func TestWorksheetReminderSkipsWeekendsAndHolidays(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.Exec(`
		INSERT INTO holidays (institution_id, id, name, from_date, to_date)
		VALUES ($1, gen_random_uuid(), 'Founders Day', '2026-06-10', '2026-06-10')`, college.ID)

	runJobs(t, college, wednesdayEvening)
	runJobs(t, college, "2026-06-13T12:30:00Z")

	assert.Zero(t, college.CountRows(`notifications`))
}

func TestNotificationsAreDeletedAfter90Days(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	sendToFaculty(t, college, "old")
	college.Advance(48 * time.Hour)
	sendToFaculty(t, college, "recent")

	runJobs(t, college, "2026-09-09T05:00:00Z")

	inbox := getInbox(college.Faculty).Items
	require.Len(t, inbox, 1)
	assert.Equal(t, "recent", inbox[0].Title)
}
