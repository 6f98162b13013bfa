package leave_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/internal/apitest"
)

func getReview(reviewer *apitest.Client, request api.LeaveRequest) api.LeaveReview {
	return apitest.Decode[api.LeaveReview](reviewer.Get(formatPath(request) + "/review"))
}

func TestQueueIsPagedByStartDate(t *testing.T) {
	college := newCollege(t)
	later, earlier := requestCasual(college.Faculty, "2026-06-22", "2026-06-22"), requestCasual(college.Admin, "2026-06-15", "2026-06-15")

	firstPage := apitest.Decode[api.LeaveQueue](college.HR.Get("/leave-queue?limit=1"))
	secondPage := apitest.Decode[api.LeaveQueue](college.HR.Get("/leave-queue?cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []api.LeaveRequest{earlier, later}, []api.LeaveRequest{firstPage.Items[0].Request, secondPage.Items[0].Request})
}

func TestQueueCountsPendingRequestsAndMembersAwayToday(t *testing.T) {
	college := newCollege(t)
	requestCasual(college.Faculty, "2026-06-10", "2026-06-10")
	approveRequest(college, requestCasual(college.Admin, "2026-06-09", "2026-06-11"))
	approveRequest(college, requestCasual(college.Faculty, "2026-06-11", "2026-06-11"))

	queue := apitest.Decode[api.LeaveQueue](college.HR.Get("/leave-queue"))

	assert.Equal(t, []int{1, 1}, []int{queue.PendingCount, queue.AwayTodayCount})
}

func TestReviewShowsTheBalanceOfEachYear(t *testing.T) {
	college := newCollege(t)
	approveRequest(college, requestCasual(college.Faculty, "2026-06-15", "2026-06-17"))

	review := getReview(college.HR, requestCasual(college.Faculty, "2026-12-31", "2027-01-04"))

	assert.Equal(t, []api.LeaveCharge{{Year: 2026, Days: 1, Balance: 9}, {Year: 2027, Days: 2, Balance: 12}}, review.Charges)
}

func TestReviewListsOverlappingLeaveOfTheSameDepartment(t *testing.T) {
	college := newCollege(t)
	college.Exec(`UPDATE staff SET department_id = NULL WHERE id = $1`, college.Management.ID)
	requestCasual(college.Management, "2026-06-15", "2026-06-15")
	requestCasual(college.Admin, "2026-06-17", "2026-06-18")
	requestCasual(college.HR, "2026-06-18", "2026-06-18")

	colleagues := getReview(college.HR, requestCasual(college.Faculty, "2026-06-15", "2026-06-17")).ColleaguesAway

	require.Len(t, colleagues, 1)
	assert.Equal(t, "Leela Pillai", colleagues[0].StaffName)
}

func TestReviewTreatsMembersWithoutADepartmentAsColleagues(t *testing.T) {
	college := newCollege(t)
	college.Exec(`UPDATE staff SET department_id = NULL WHERE id IN ($1, $2)`, college.Admin.ID, college.Management.ID)
	requestCasual(college.Faculty, "2026-06-15", "2026-06-15")
	expected := requestCasual(college.Management, "2026-06-15", "2026-06-15")

	colleagues := getReview(college.HR, requestCasual(college.Admin, "2026-06-15", "2026-06-15")).ColleaguesAway

	require.Len(t, colleagues, 1)
	assert.Equal(t, expected.ID, colleagues[0].ID)
}

func TestQueueListsThreeOverlappingRequestsAndCountsAllColleagues(t *testing.T) {
	college := newCollege(t)
	requestCasual(college.Faculty, "2026-06-15", "2026-06-19")
	requestCasual(college.Admin, "2026-06-16", "2026-06-16")
	requestCasual(college.Admin, "2026-06-17", "2026-06-17")
	requestCasual(college.Admin, "2026-06-18", "2026-06-18")
	requestCasual(college.Management, "2026-06-19", "2026-06-19")

	review := apitest.Decode[api.LeaveQueue](college.HR.Get("/leave-queue")).Items[0]

	assert.Len(t, review.ColleaguesAway, 3)
	assert.Equal(t, new(2), review.ColleagueCount)
}

func TestReviewCountsClassesOutsideHolidays(t *testing.T) {
	college := newCollege(t)
	college.Exec(`
		INSERT INTO timetable_slots (institution_id, section_id, weekday, period, subject, faculty_id, valid_from)
		SELECT $1, $2, unnest('{1,2,3}'::integer[]), 2, 'Optics', $3, '2026-06-01'`, college.ID, college.SectionID, college.Faculty.ID)
	college.Exec(`
		INSERT INTO holidays (institution_id, id, name, from_date, to_date)
		VALUES ($1, gen_random_uuid(), 'Sports days', '2026-06-16', '2026-06-17')`, college.ID)

	review := getReview(college.HR, requestCasual(college.Faculty, "2026-06-15", "2026-06-22"))

	assert.Equal(t, []api.AffectedSlot{{Weekday: 1, Period: 2, Subject: "Optics", SectionLabel: "B.Sc Physics 1 A", ClassCount: 2}}, review.AffectedSlots)
}

func TestReviewOfOwnRequestCannotBeDecided(t *testing.T) {
	college := newCollege(t)
	request := requestCasual(college.HR, "2026-06-15", "2026-06-15")

	assert.False(t, getReview(college.HR, request).CanDecide)
	assert.True(t, getReview(college.Management, request).CanDecide)
}

func TestCalendarListsOnlyLeaveThatTouchesTheRange(t *testing.T) {
	college := newCollege(t)
	spanning := requestCasual(college.Faculty, "2026-06-29", "2026-07-01")
	requestCasual(college.Admin, "2026-06-30", "2026-06-30")
	decideRequest(college.HR, requestCasual(college.Admin, "2026-07-06", "2026-07-06"), "rejected")

	items := apitest.Decode[api.LeaveCalendar](college.HR.Get("/leave-calendar?from=2026-07-01&to=2026-07-31")).Items

	assert.Equal(t, []api.LeaveRequest{spanning}, items)
}
