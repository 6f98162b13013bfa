package timetable_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/internal/apitest"
)

var twoPeriods = []api.PeriodTime{{Period: 1, StartTime: "09:00", EndTime: "09:50"}, {Period: 2, StartTime: "09:50", EndTime: "10:40"}}

func newCollegeWithPeriods(t *testing.T) *apitest.College {
	college := apitest.NewCollege(t)
	college.Admin.Put("/period-times", api.PeriodTimeList{Items: twoPeriods}).ExpectStatus(http.StatusOK)
	return college
}

func newSlot(weekday, period int, facultyID uuid.UUID) api.TimetableSlotEdit {
	return api.TimetableSlotEdit{Weekday: weekday, Period: period, Subject: "Optics", FacultyID: facultyID}
}

func putSlots(college *apitest.College, sectionID uuid.UUID, slots ...api.TimetableSlotEdit) apitest.Response {
	return college.Admin.Put("/sections/"+sectionID.String()+"/timetable", api.SectionTimetableEdit{Slots: slots})
}

func TestReplaceRemovesOmittedSlots(t *testing.T) {
	t.Parallel()
	college := newCollegeWithPeriods(t)
	putSlots(college, college.SectionID, newSlot(1, 1, college.Faculty.ID)).ExpectStatus(http.StatusOK)

	timetable := apitest.Decode[api.SectionTimetable](putSlots(college, college.SectionID, newSlot(7, 2, college.Faculty.ID)))

	assert.Equal(t, []api.TimetableSlot{{
		SectionID: college.SectionID, SectionLabel: "B.Sc Physics 1 A", Weekday: 7, Period: 2, Subject: "Optics",
		FacultyID: college.Faculty.ID, FacultyName: "Nikhil Das", FacultyCanTeach: true,
	}}, timetable.Slots)
}

func TestOnlyChangedSlotsStartToday(t *testing.T) {
	t.Parallel()
	college := newCollegeWithPeriods(t)
	unchanged, changed := newSlot(1, 1, college.Faculty.ID), newSlot(1, 2, college.Faculty.ID)
	putSlots(college, college.SectionID, unchanged, changed).ExpectStatus(http.StatusOK)
	college.SetTime("2026-06-20T05:00:00Z")
	changed.Subject = "Mechanics"

	putSlots(college, college.SectionID, unchanged, changed).ExpectStatus(http.StatusOK)

	assert.Equal(t, 2, college.CountRows(`timetable_slots WHERE (period, valid_from) IN ((1, '2026-06-10'), (2, '2026-06-20'))`))
}

func TestClashNamesTheOtherClass(t *testing.T) {
	t.Parallel()
	college := newCollegeWithPeriods(t)
	slot := newSlot(3, 2, college.Faculty.ID)
	putSlots(college, college.SectionID, slot).ExpectStatus(http.StatusOK)

	refusal := putSlots(college, college.AddSection("B.Sc Physics", 2, "A", college.Faculty.ID), slot).ExpectProblem(http.StatusConflict, "faculty_clash")

	assert.Equal(t, map[string]any{
		"facultyName": "Nikhil Das", "sectionLabel": "B.Sc Physics 1 A", "subject": "Optics", "weekday": 3.0, "period": 2.0,
	}, refusal.AdditionalProperties)
}

func TestInvalidSlotsAreRefused(t *testing.T) {
	t.Parallel()
	college := newCollegeWithPeriods(t)

	for code, slots := range map[string][]api.TimetableSlotEdit{
		"faculty_not_listed": {newSlot(1, 1, college.Management.ID)},
		"period_not_defined": {newSlot(1, 3, college.Faculty.ID)},
		"slot_repeated":      {newSlot(1, 1, college.Faculty.ID), newSlot(1, 1, college.Faculty.ID)},
	} {
		putSlots(college, college.SectionID, slots...).ExpectProblem(http.StatusBadRequest, code)
	}
}

func TestDeactivatedMemberKeepsTheirSlotsFlagged(t *testing.T) {
	t.Parallel()
	college := newCollegeWithPeriods(t)
	slot := newSlot(1, 1, college.Faculty.ID)
	putSlots(college, college.SectionID, slot).ExpectStatus(http.StatusOK)
	college.HR.Patch("/staff/"+college.Faculty.ID.String(), apitest.Object{"active": false}).ExpectStatus(http.StatusOK)

	timetable := apitest.Decode[api.SectionTimetable](putSlots(college, college.SectionID, slot))

	assert.False(t, timetable.Slots[0].FacultyCanTeach)
}

func TestDeactivatedMemberGetsNoNewSlot(t *testing.T) {
	t.Parallel()
	college := newCollegeWithPeriods(t)
	college.HR.Patch("/staff/"+college.Faculty.ID.String(), apitest.Object{"active": false}).ExpectStatus(http.StatusOK)

	putSlots(college, college.SectionID, newSlot(1, 1, college.Faculty.ID)).ExpectProblem(http.StatusBadRequest, "faculty_not_eligible")
}

func TestReplaceRefusesAnOutdatedVersion(t *testing.T) {
	t.Parallel()
	college := newCollegeWithPeriods(t)
	putSlots(college, college.SectionID, newSlot(1, 1, college.Faculty.ID)).ExpectStatus(http.StatusOK)

	response := college.Admin.Put("/sections/"+college.SectionID.String()+"/timetable", apitest.Object{"slots": []any{}, "version": 1})

	response.ExpectProblem(http.StatusConflict, "version_outdated")
}

func TestMembersWeekSpansTheirSectionsInTimeOrder(t *testing.T) {
	t.Parallel()
	college := newCollegeWithPeriods(t)
	otherSectionID := college.AddSection("B.Sc Physics", 2, "A", college.Faculty.ID, college.Management.ID)
	putSlots(college, college.SectionID, newSlot(2, 1, college.Faculty.ID)).ExpectStatus(http.StatusOK)
	putSlots(college, otherSectionID, newSlot(1, 2, college.Faculty.ID), newSlot(1, 1, college.Management.ID)).ExpectStatus(http.StatusOK)

	slots := apitest.Decode[api.StaffTimetable](college.Faculty.Get("/staff/" + college.Faculty.ID.String() + "/timetable")).Slots

	require.Len(t, slots, 2)
	assert.Equal(t, []uuid.UUID{otherSectionID, college.SectionID}, []uuid.UUID{slots[0].SectionID, slots[1].SectionID})
}
