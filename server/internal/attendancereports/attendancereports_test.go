package attendancereports_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/internal/apitest"
)

const june = "?from=2026-06-01&to=2026-06-30"

func buildEntries(status string, studentIDs ...uuid.UUID) (entries []apitest.Object) {
	for _, studentID := range studentIDs {
		entries = append(entries, apitest.Object{"studentId": studentID, "status": status})
	}
	return entries
}

func markClass(college *apitest.College, date string, period int, status string, studentIDs ...uuid.UUID) uuid.UUID {
	return apitest.Decode[api.AttendanceSession](college.Admin.Post("/attendance-sessions", apitest.Object{
		"sectionId": college.SectionID, "date": date, "period": period, "entries": buildEntries(status, studentIDs...),
	})).ID
}

func getSummary(college *apitest.College, studentID uuid.UUID, query string) api.StudentAttendanceSummary {
	return apitest.Decode[api.StudentAttendanceSummary](college.Faculty.Get("/students/" + studentID.String() + "/attendance" + query))
}

func TestEditingAnAbsenceChangesThePercentageButNotTheEntryCount(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentID := college.AddStudent("Diya Menon")
	markClass(college, "2026-06-10", 1, "present", studentID)
	markClass(college, "2026-06-10", 2, "late", studentID)
	absenceID := markClass(college, "2026-06-10", 3, "absent", studentID)
	require.Equal(t, new(66.7), getSummary(college, studentID, june).Percentage)

	college.Admin.Patch("/attendance-sessions/"+absenceID.String(), apitest.Object{"entries": buildEntries("present", studentID)}).ExpectStatus(http.StatusOK)

	summary := getSummary(college, studentID, june)
	assert.Equal(t, new(100.0), summary.Percentage)
	assert.Equal(t, 3, summary.EntryCount)
}

func TestMarkingAnEarlierYearKeepsEachEntryOnItsDate(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentID := college.AddStudentTo(college.SectionID, "Diya Menon", "2024-01-01")
	markClass(college, "2026-06-01", 1, "present", studentID)

	markClass(college, "2024-02-29", 8, "absent", studentID)

	assert.Equal(t, new(100.0), getSummary(college, studentID, "?from=2026-06-01&to=2026-06-01").Percentage)
	assert.Equal(t, new(0.0), getSummary(college, studentID, "?from=2024-02-29&to=2024-02-29").Percentage)
}

func TestRangeCountsWholeAndPartialMonthsOnce(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentID := college.AddStudentTo(college.SectionID, "Diya Menon", "2026-01-01")
	for _, date := range []string{"2026-01-31", "2026-02-01", "2026-02-28", "2026-03-01"} {
		markClass(college, date, 8, "present", studentID)
	}

	for query, expectedCount := range map[string]int{
		"from=2026-02-01&to=2026-02-28": 2, "from=2026-02-02&to=2026-02-28": 1, "from=2026-02-01&to=2026-02-27": 1, "from=2026-01-31&to=2026-03-01": 4,
	} {
		rows := apitest.Decode[struct{ Items []api.StudentAttendanceRow }](college.Faculty.Get("/reports/attendance/students?" + query)).Items
		require.Len(t, rows, 1, query)
		assert.Equal(t, expectedCount, rows[0].EntryCount, query)
	}
}

func TestTwoPeriodsOfOneDayCountSeparately(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentID := college.AddStudent("Diya Menon")
	markClass(college, "2026-06-10", 1, "absent", studentID)
	markClass(college, "2026-06-10", 3, "present", studentID)

	assert.Equal(t, new(50.0), getSummary(college, studentID, june).Percentage)
}

func TestPercentageRoundsHalfUp(t *testing.T) {
	t.Parallel()

	assert.Equal(t, 1, apitest.NewEnvironment(t).CountRows(`compute_percentage(1, 16) AS percentage WHERE percentage = 6.3`))
}

func TestStudentWithNoEntriesHasNoPercentage(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	summary := getSummary(college, college.AddStudent("Diya Menon"), june)

	assert.Nil(t, summary.Percentage)
	assert.False(t, summary.IsBelowTarget)
}

func TestMissedTargetOf100CannotBeRecovered(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.Exec(`UPDATE institutions SET attendance_target = 100`)
	studentID := college.AddStudent("Diya Menon")
	markClass(college, "2026-06-10", 1, "absent", studentID)

	assert.Nil(t, getSummary(college, studentID, june).ClassesNeeded)
}

func TestLastPeriodOfALeapYearIsCounted(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentID := college.AddStudentTo(college.SectionID, "Diya Menon", "2024-06-01")
	markClass(college, "2024-12-31", 8, "present", studentID)
	markClass(college, "2025-01-01", 1, "absent", studentID)

	assert.Equal(t, new(100.0), getSummary(college, studentID, "?from=2024-12-31&to=2024-12-31").Percentage)
}

func TestEntriesListOnlyTheRequestedMonth(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentID := college.AddStudentTo(college.SectionID, "Diya Menon", "2026-05-01")
	markClass(college, "2026-05-31", 8, "absent", studentID)
	markClass(college, "2026-06-01", 2, "late", studentID)

	entries := apitest.Decode[api.StudentAttendanceEntryList](college.Faculty.Get("/students/" + studentID.String() + "/attendance/entries?month=2026-06-20"))

	assert.Equal(t, []api.StudentAttendanceEntry{{SectionID: college.SectionID, Date: apitest.ParseDate("2026-06-01"), Period: 2, Status: "late"}}, entries.Items)
}

func TestRegisterListsAMemberWithNoEntries(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.AddStudent("Diya Menon")

	register := apitest.Decode[api.AttendanceRegister](college.Faculty.Get("/sections/" + college.SectionID.String() + "/register?month=2026-06-10"))

	require.Len(t, register.Students, 1)
	assert.Equal(t, make([]int, 30), register.Students[0].EntryCounts)
}

func TestClassOfTodayIsUnmarkedOnlyOnceItsPeriodHasEnded(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.AddStudent("Diya Menon")
	college.Exec(`INSERT INTO period_times VALUES ($1, 1, '09:00', '10:00'), ($1, 2, '10:00', '11:00')`, college.ID)
	college.Exec(`
		INSERT INTO timetable_slots (institution_id, section_id, weekday, period, subject, faculty_id, valid_from)
		SELECT $1, $2, 3, generate_series(1, 2), 'Optics', $3, '2026-06-10'`, college.ID, college.SectionID, college.Faculty.ID)

	page := apitest.Decode[api.UnmarkedClassPage](college.Faculty.Get("/reports/attendance/unmarked/classes" + june))

	require.Len(t, page.Items, 1)
	assert.Equal(t, 1, page.Items[0].Period)
}

func TestParallelSavesOfOneSectionAreAllCounted(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	var studentIDs []uuid.UUID
	for index := range 20 {
		studentIDs = append(studentIDs, college.AddStudent(fmt.Sprint("Student ", index)))
	}

	var saves sync.WaitGroup
	for period := 1; period <= 8; period++ {
		saves.Go(func() {
			sessionID := markClass(college, "2026-06-10", period, "absent", studentIDs[2*period:]...)
			college.Admin.Patch("/attendance-sessions/"+sessionID.String(), apitest.Object{"entries": buildEntries("present", studentIDs...)}).ExpectStatus(http.StatusOK)
		})
	}
	saves.Wait()

	assert.Equal(t, 160, apitest.Decode[api.AttendanceReport](college.Faculty.Get("/reports/attendance"+june)).AttendedCount)
	assert.Equal(t, 8, getSummary(college, studentIDs[0], june).AttendedCount)
}

func TestDeletedSessionLeavesTheRollups(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentID := college.AddStudent("Diya Menon")

	college.Exec(`DELETE FROM attendance_sessions WHERE id = $1`, markClass(college, "2026-06-10", 1, "present", studentID))

	assert.Zero(t, getSummary(college, studentID, june).EntryCount)
	assert.Zero(t, apitest.Decode[api.AttendanceReport](college.Faculty.Get("/reports/attendance"+june)).EntryCount)
}

func TestDeletedInstitutionLeavesNoRollups(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	markClass(college, "2026-06-10", 1, "absent", college.AddStudent("Diya Menon"))

	college.Exec(`SET CONSTRAINTS ALL DEFERRED; DELETE FROM institutions`)

	for _, table := range []string{"attendance_absences", "attendance_bitmaps", "attendance_months", "attendance_day_totals"} {
		assert.Zero(t, college.CountRows(table), table)
	}
}

func TestStudentOfAnotherInstitutionIsUnknown(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	path := "/students/" + college.AddStudent("Diya Menon").String()
	outsider := college.AddCollege().Admin

	outsider.Get(path + "/attendance" + june).ExpectStatus(http.StatusNotFound)
	outsider.Get(path + "/attendance/entries?month=2026-06-01").ExpectStatus(http.StatusNotFound)
}
