package attendance_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/internal/apitest"
)

func (f fixture) listClasses() []api.AttendanceClass {
	return apitest.Decode[api.AttendanceClassList](f.Faculty.Get("/attendance/classes")).Items
}

func TestClassesShowWhichPeriodsAreMarked(t *testing.T) {
	college := newFixture(t)
	college.addWednesdayClass(1, "Optics")
	college.addWednesdayClass(4, "Mechanics")
	saved := decodeSession(college.Admin.Post("/attendance-sessions", college.buildSubmit(today, 1, "present", "absent", "late")))

	date := apitest.ParseDate(today)
	assert.Equal(t, []api.AttendanceClass{{
		SectionID: college.SectionID, SectionLabel: "B.Sc Physics 1 A", Date: date, Period: new(1), Subject: "Optics",
		StartTime: new("09:00"), EndTime: new("09:50"), StudentCount: 3, SessionID: &saved.ID, PresentCount: 1, AbsentCount: 1, LateCount: 1,
	}, {
		SectionID: college.SectionID, SectionLabel: "B.Sc Physics 1 A", Date: date, Period: new(4), Subject: "Mechanics",
		StartTime: new("12:00"), EndTime: new("12:50"), StudentCount: 3,
	}}, college.listClasses())
}

func TestHolidayHasNoClasses(t *testing.T) {
	college := newFixture(t)
	college.addWednesdayClass(1, "Optics")
	college.addHoliday(today)

	assert.Empty(t, college.listClasses())
}

func TestSectionWithoutATimetableShowsOnceUntilMarked(t *testing.T) {
	college := newFixture(t)
	isMarked := func(class api.AttendanceClass) bool { return class.SessionID != nil }
	require.Equal(t, []bool{false}, mapItems(college.listClasses(), isMarked))

	college.submitSession(today, 5, "present")

	assert.Equal(t, []bool{true}, mapItems(college.listClasses(), isMarked))
}

func TestSectionWithoutStudentsHasNoClasses(t *testing.T) {
	college := newFixture(t)
	college.AddSection("B.Sc Physics", 2, "A", college.Faculty.ID)

	assert.Len(t, college.listClasses(), 1)
}

func TestMarkedSessionsHaveTheirPeriodsDuration(t *testing.T) {
	college := newFixture(t)
	college.addWednesdayClass(1, "Optics")
	saved := college.submitSession(today, 1, "present")
	college.Admin.Post("/attendance-sessions", college.buildSubmit(today, 2, "present")).ExpectStatus(http.StatusCreated)

	marked := apitest.Decode[api.MarkedSessionList](college.Faculty.Get("/attendance-sessions?markedBy=me&date=" + today))

	assert.Equal(t, []api.MarkedSession{
		{ID: saved.ID, SectionID: college.SectionID, SectionLabel: "B.Sc Physics 1 A", Period: 1, Subject: "Optics", DurationMinutes: new(50)},
	}, marked.Items)
}

func TestBoardShowsMarkedWaitingAndUpcomingClasses(t *testing.T) {
	college := newFixture(t)
	for _, period := range []int{1, 2, 3} {
		college.addWednesdayClass(period, "Optics")
	}
	college.submitSession(today, 1, "present")

	board := college.getBoard()

	states := mapItems(board.Sections[0].Classes, func(class api.BoardClass) string { return string(class.State) })
	assert.Equal(t, []string{"marked", "waiting", "upcoming"}, states)
	assert.Equal(t, api.AttendanceDaySummary{Percentage: new(100.0), PresentCount: 1, MarkedCount: 1, WaitingCount: 1, UpcomingCount: 1}, board.Summary)
}

func TestBoardWithNoEntriesHasNoPercentage(t *testing.T) {
	assert.Nil(t, newFixture(t).getBoard().Summary.Percentage)
}

func TestAbsenteesArePagedWithMostPeriodsMissedFirst(t *testing.T) {
	college := newFixture(t)
	college.submitSession(today, 1, "absent", "absent", "absent")
	college.submitSession(today, 2, "late", "present", "absent")

	first := apitest.Decode[api.AbsenteeList](college.Admin.Get("/attendance/absentees?limit=2"))
	second := apitest.Decode[api.AbsenteeList](college.Admin.Get("/attendance/absentees?limit=2&cursor=" + *first.NextCursor))

	names := mapItems(append(first.Items, second.Items...), func(absentee api.Absentee) string { return absentee.Name })
	assert.Equal(t, []string{"Diya Menon", "Aarav Shah", "Bhavna Iyer"}, names)
}

func TestAbsenteePagesContinueFromEqualCountsToLowerOnes(t *testing.T) {
	college := newFixture(t)
	college.submitSession(today, 1, "absent", "absent", "absent")
	college.submitSession(today, 8, "present", "absent", "absent")

	first := apitest.Decode[api.AbsenteeList](college.Admin.Get("/attendance/absentees?limit=1"))
	second := apitest.Decode[api.AbsenteeList](college.Admin.Get("/attendance/absentees?cursor=" + *first.NextCursor))

	rows := mapItems(append(first.Items, second.Items...), func(absentee api.Absentee) string { return fmt.Sprint(absentee.Name, absentee.AbsentPeriods) })
	assert.Equal(t, []string{"Bhavna Iyer[1 8]", "Diya Menon[1 8]", "Aarav Shah[1]"}, rows)
}

func TestAbsenteePagesCountAPeriodMissedInTwoSectionsOnce(t *testing.T) {
	college := newFixture(t)
	college.submitSession(today, 1, "absent", "absent", "absent")
	college.submitSession(today, 2, "present", "present", "absent")
	nextSectionID := college.AddSection("B.Sc Physics", 1, "B")
	college.Admin.Post("/students/"+college.studentIDs[0].String()+"/transfers", apitest.Object{"sectionId": nextSectionID, "date": today}).
		ExpectStatus(http.StatusCreated)
	submit := college.buildSubmit(today, 1, "absent")
	submit["sectionId"] = nextSectionID
	college.Admin.Post("/attendance-sessions", submit).ExpectStatus(http.StatusCreated)

	first := apitest.Decode[api.AbsenteeList](college.Admin.Get("/attendance/absentees?limit=1"))
	second := apitest.Decode[api.AbsenteeList](college.Admin.Get("/attendance/absentees?cursor=" + *first.NextCursor))

	names := mapItems(append(first.Items, second.Items...), func(absentee api.Absentee) string { return absentee.Name })
	assert.Equal(t, []string{"Diya Menon", "Aarav Shah", "Bhavna Iyer"}, names)
}

func TestPrefetchHasTheCallersSectionsWithDatedMembers(t *testing.T) {
	college := newFixture(t)
	college.AddSection("B.Sc Physics", 2, "A")
	college.addWednesdayClass(1, "Optics")
	college.withdrawStudent(college.studentIDs[0], today)

	prefetch := apitest.Decode[api.AttendancePrefetch](college.Faculty.Get("/attendance/prefetch"))

	require.Len(t, prefetch.Sections, 1)
	assert.Equal(t, []api.PrefetchedSlot{{Weekday: 3, Period: 1, Subject: "Optics", IsOwn: true, ValidFrom: apitest.ParseDate("2026-06-01")}},
		prefetch.Sections[0].Slots)
	assert.Equal(t, new(apitest.ParseDate(today)), prefetch.Sections[0].Members[0].UntilDate)
}
