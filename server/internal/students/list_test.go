package students_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/internal/apitest"
)

// listNames returns the names in any list of students.
func listNames(college *apitest.College, path string) []string {
	var names []string
	for _, student := range apitest.Decode[api.StudentList](college.Admin.Get(path)).Items {
		names = append(names, student.Name)
	}
	return names
}

func TestSearchMatches(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	admitStudent(college, apitest.Object{"name": "Elena Muñoz", "phone": "+34 (600) 555-102"})
	admitStudent(college, apitest.Object{"name": "Liam O’Neill", "guardianPhone": "9888877777"})
	admitStudent(college, apitest.Object{"name": "100%_Sure"})

	for query, expected := range map[string]string{
		"MUÑ": "Elena Muñoz", "mun": "Elena Muñoz", "mun\u0303": "Elena Muñoz", "munoz  elena": "Elena Muñoz",
		"600555102": "Elena Muñoz", "+34 600-555": "Elena Muñoz", "2026-0001": "Elena Muñoz",
		"o'neill": "Liam O’Neill", "oneill": "Liam O’Neill", "98888 77777": "Liam O’Neill",
		"%": "100%_Sure", "_": "100%_Sure",
	} {
		assert.Equal(t, []string{expected}, listNames(college, "/students?q="+url.QueryEscape(query)), "q=%s", query)
	}
}

func TestSearchNeedsEveryWord(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.AddStudent("Elena Muñoz")

	assert.Empty(t, listNames(college, "/students?q=elena+shah"))
}

func TestTwoLettersMatchTheStartOfAWord(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	for _, name := range []string{"Asha Rao", "Diya Shah", "Shreya Nair"} {
		college.AddStudent(name)
	}

	assert.ElementsMatch(t, []string{"Diya Shah", "Shreya Nair"}, listNames(college, "/students?q=sh"))
}

func TestSearchPagesListNamesThatStartWithTheQueryFirst(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	for _, name := range []string{"Vikram Ramesh", "Ramya Nair", "Asha Raman", "Zara Ali", "Rāma Iyer"} {
		college.AddStudent(name)
	}

	for _, limit := range []string{"1", "2", "3", "4"} {
		var names []string
		for cursor := new(""); cursor != nil; {
			page := apitest.Decode[api.StudentList](college.Admin.Get("/students?q=ram&limit=" + limit + "&cursor=" + *cursor))
			for _, student := range page.Items {
				names = append(names, student.Name)
			}
			cursor = page.NextCursor
		}
		assert.Equal(t, []string{"Rāma Iyer", "Ramya Nair", "Asha Raman", "Vikram Ramesh"}, names, "limit=%s", limit)
	}
}

func TestListHidesOtherInstitutions(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.AddCollege().AddStudent("Elena Muñoz")

	assert.Empty(t, listNames(college, "/students"))
}

func TestListFilters(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	secondYearID := college.AddSection("B.Sc Physics", 2, "A")
	college.AddStudentTo(secondYearID, "Aarav Shah", "2025-06-01")
	changeStatus(college, college.AddStudent("Bhavna Iyer"), "withdrawn", "2026-06-05").ExpectStatus(http.StatusCreated)

	for query, expected := range map[string][]string{
		"year=2": {"Aarav Shah"}, "status=withdrawn": {"Bhavna Iyer"}, "year=1&status=active": nil,
		"sectionId=" + secondYearID.String():            {"Aarav Shah"},
		"departmentId=" + college.DepartmentID.String(): {"Aarav Shah", "Bhavna Iyer"},
		"departmentId=" + college.ID.String():           nil,
	} {
		assert.Equal(t, expected, listNames(college, "/students?"+query), query)
	}
}

func TestPagesContinueThroughEqualNames(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	for _, name := range []string{"Zara Ali", "Élan Roy", "Élan Roy", "aarav Shah"} {
		college.AddStudent(name)
	}

	firstPage := apitest.Decode[api.StudentList](college.Admin.Get("/students?limit=2"))

	require.NotNil(t, firstPage.NextCursor)
	assert.Equal(t, []string{"Élan Roy", "Zara Ali"}, listNames(college, "/students?cursor="+*firstPage.NextCursor))
}

func TestExportReturnsFullRecords(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	student := admitStudent(college, apitest.Object{"address": "7 Mill Lane"})
	college.AddStudent("Aarav Shah")

	assert.Equal(t, []api.Student{student}, apitest.Decode[api.StudentRecordList](college.Admin.Get("/students/export?q=diya")).Items)
}

func TestExportOmitsErasedStudents(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	addErasedStudent(college)

	assert.Empty(t, listNames(college, "/students/export"))
}

func TestLikelyDuplicates(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	admitStudent(college, apitest.Object{"name": "Zoë Núñez", "phone": "+91 90000 00101", "guardianPhone": "9000000201"})
	admitStudent(college, apitest.Object{"name": "Aarav Shah"})

	for query, expected := range map[string][]string{
		"name=zoe+nunez&dob=2008-03-14":  {"Zoë Núñez"},
		"name=zoe+nunez":                 {"Zoë Núñez"},
		"name=Z+Nunez&phone=09000000101": {"Zoë Núñez"},
		"name=zoe+nunez&dob=2007-01-01":  nil,
		"name=Ana&phone=9000000201":      nil,
	} {
		assert.Equal(t, expected, listNames(college, "/students/duplicates?"+query), query)
	}
}

func TestListShowsAttendanceForTheAcademicYear(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentID := college.AddStudentTo(college.SectionID, "Diya Menon", "2025-06-01")
	for date, status := range map[string]string{"2026-05-29": "absent", "2026-06-01": "present", "2026-06-02": "late", "2026-06-03": "absent"} {
		college.Exec(`
			WITH session AS (
				INSERT INTO attendance_sessions (institution_id, id, section_id, date, period, marked_by, present_count, absent_count, late_count, submitted_at)
				VALUES ($1, gen_random_uuid(), $2, $3, 1, $4, 0, 0, 0, now()) RETURNING id
			)
			INSERT INTO attendance_entries (institution_id, session_id, student_id, status) SELECT $1, id, $5, $6 FROM session`,
			college.ID, college.SectionID, date, college.Faculty.ID, studentID, status)
	}

	assert.Equal(t, new(66.7), apitest.Decode[api.StudentList](college.Admin.Get("/students")).Items[0].AttendancePercentage)
}
