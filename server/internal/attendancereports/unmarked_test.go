package attendancereports_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

// newScheduledCollege schedules periods 1 and 8 on Mondays and Tuesdays from Monday 1 June.
func newScheduledCollege(t *testing.T) (college *apitest.College, studentID uuid.UUID) {
	t.Helper()
	t.Parallel()
	college = apitest.NewCollege(t)
	college.Exec(`
		INSERT INTO timetable_slots (institution_id, section_id, weekday, period, subject, faculty_id, valid_from)
		SELECT $1, $2, weekday, period, 'Optics', $3, '2026-06-01' FROM generate_series(1, 2) AS weekday, unnest('{1,8}'::integer[]) AS period`,
		college.ID, college.SectionID, college.Faculty.ID)
	return college, college.AddStudentTo(college.SectionID, "Diya Menon", "2026-06-01")
}

func getUnmarkedPage(college *apitest.College, query string) api.UnmarkedClassPage {
	return apitest.Decode[api.UnmarkedClassPage](college.Faculty.Get("/reports/attendance/unmarked/classes" + june + query))
}

func formatClasses(page api.UnmarkedClassPage) (classes []string) {
	for _, class := range page.Items {
		classes = append(classes, fmt.Sprintf("%s period %d", class.Date, class.Period))
	}
	return classes
}

func TestUnmarkedClassesArePagedNewestFirst(t *testing.T) {
	college, studentID := newScheduledCollege(t)
	markClass(college, "2026-06-09", 8, "present", studentID)

	first := getUnmarkedPage(college, "&limit=2")
	second := getUnmarkedPage(college, "&limit=2&cursor="+*first.NextCursor)

	assert.Equal(t, []string{"2026-06-09 period 1", "2026-06-08 period 8"}, formatClasses(first))
	assert.Equal(t, []string{"2026-06-08 period 1", "2026-06-02 period 8"}, formatClasses(second))
	assert.Equal(t, 7, second.TotalCount)
}

func TestDatesWithoutStudentsHaveNoUnmarkedClasses(t *testing.T) {
	college, _ := newScheduledCollege(t)
	college.Exec(`UPDATE section_memberships SET until_date = '2026-06-02'`)
	college.AddStudentTo(college.SectionID, "Aarav Shah", "2026-06-09")

	assert.Equal(t, []string{"2026-06-09 period 8", "2026-06-09 period 1", "2026-06-01 period 8", "2026-06-01 period 1"},
		formatClasses(getUnmarkedPage(college, "")))
}

func TestDeletedSessionLeavesItsClassUnmarked(t *testing.T) {
	college, studentID := newScheduledCollege(t)
	markClass(college, "2026-06-09", 1, "present", studentID)
	sessionID := markClass(college, "2026-06-09", 8, "present", studentID)

	college.Exec(`DELETE FROM attendance_sessions WHERE id = $1`, sessionID)

	assert.Equal(t, 7, getUnmarkedPage(college, "").TotalCount)
}
