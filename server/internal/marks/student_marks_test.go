package marks_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/internal/apitest"
)

func postMark(client *apitest.Client, studentID uuid.UUID, overrides apitest.Object) apitest.Response {
	body := apitest.Object{"term": "Semester 1", "exam": "Midterm", "subject": "Optics", "marks": 40, "maxMarks": 50}
	maps.Copy(body, overrides)
	return client.Post("/students/"+studentID.String()+"/marks", body)
}

func addMark(college *apitest.College, studentID uuid.UUID, overrides apitest.Object) api.MarkRecord {
	return apitest.Decode[api.MarkRecord](postMark(college.Admin, studentID, overrides).ExpectStatus(http.StatusCreated))
}

func listMarks(client *apitest.Client, studentID uuid.UUID) api.StudentMarks {
	return apitest.Decode[api.StudentMarks](client.Get("/students/" + studentID.String() + "/marks"))
}

func TestFacultyReadMarksAndCannotWriteThem(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentID := college.AddStudent("Diya Menon")
	mark := addMark(college, studentID, nil)

	postMark(college.Faculty, studentID, apitest.Object{"subject": "Mechanics"}).ExpectStatus(http.StatusForbidden)
	college.Faculty.Patch("/marks/"+mark.ID.String(), apitest.Object{"marks": 50}).ExpectStatus(http.StatusForbidden)
	college.Faculty.Delete("/marks/" + mark.ID.String()).ExpectStatus(http.StatusForbidden)
	patchSheet(college.Faculty, college.SectionID, apitest.Object{"studentId": studentID, "marks": 50}).ExpectStatus(http.StatusForbidden)

	assert.Equal(t, []api.MarkRecord{mark}, listMarks(college.Faculty, studentID).Items)
}

func TestExamTotalIgnoresCaseAndSpacingOfLabels(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentID := college.AddStudent("Diya Menon")
	addMark(college, studentID, apitest.Object{"marks": 40.25})
	addMark(college, studentID, apitest.Object{"term": " semester  1", "subject": "Mechanics", "marks": 60, "maxMarks": 100})

	exams := listMarks(college.Admin, studentID).Exams

	require.Len(t, exams, 1)
	assert.Equal(t, []any{"100.25", "150", 66.8}, []any{exams[0].Marks.String(), exams[0].MaxMarks.String(), exams[0].Percentage})
}

func TestAMarkAddedLateKeepsItsExamInOrder(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentID := college.AddStudent("Diya Menon")
	addMark(college, college.AddStudent("Aarav Shah"), nil)
	college.Advance(time.Hour)
	addMark(college, studentID, apitest.Object{"exam": "Final"})
	college.Advance(time.Hour)
	addMark(college, studentID, nil)

	exams := listMarks(college.Admin, studentID).Exams

	assert.Equal(t, []string{"Midterm", "Final"}, []string{exams[0].Exam, exams[1].Exam})
}

func TestZeroAndFullMarksAreAccepted(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	for _, marks := range []int{0, 50} {
		postMark(college.Admin, college.AddStudent("Diya Menon"), apitest.Object{"marks": marks}).ExpectStatus(http.StatusCreated)
	}
}

func TestInvalidMarksAreRefused(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentID := college.AddStudent("Diya Menon")

	for _, overrides := range []apitest.Object{
		{"marks": -1}, {"marks": 50.01}, {"marks": 1.005}, {"marks": 0, "maxMarks": 0}, {"maxMarks": 50.005}, {"academicYear": "2019-20"},
	} {
		postMark(college.Admin, studentID, overrides).ExpectStatus(http.StatusBadRequest)
	}
}

func TestASecondMarkInTheSameSubjectAndExamIsRefused(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentID := college.AddStudent("Diya Menon")
	addMark(college, studentID, nil)

	postMark(college.Admin, studentID, apitest.Object{"subject": "OPTICS"}).ExpectProblem(http.StatusConflict, "mark_exists")
}

func TestRepeatedCreateAddsOneMark(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentID, id := college.AddStudent("Diya Menon"), uuid.New()
	addMark(college, studentID, apitest.Object{"id": id})

	postMark(college.Admin, studentID, apitest.Object{"id": id}).ExpectStatus(http.StatusOK)
}

func TestMaximumCannotDropBelowTheMark(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	mark := addMark(college, college.AddStudent("Diya Menon"), nil)

	college.Admin.Patch("/marks/"+mark.ID.String(), apitest.Object{"maxMarks": 39}).ExpectProblem(http.StatusBadRequest, "marks_out_of_range")
}

func TestEditRefusesAnOutdatedVersion(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	mark := addMark(college, college.AddStudent("Diya Menon"), nil)

	college.Admin.Patch("/marks/"+mark.ID.String(), apitest.Object{"marks": 45, "version": 2}).ExpectProblem(http.StatusConflict, "version_outdated")
}

func TestEditIsInTheStudentsHistory(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	mark := addMark(college, college.AddStudent("Diya Menon"), nil)

	college.Admin.Patch("/marks/"+mark.ID.String(), apitest.Object{"marks": 45}).ExpectStatus(http.StatusOK)

	assert.Equal(t, 1, college.CountRows(`audit_entries WHERE student_id = $1 AND changes = '{"marks": {"before": 40, "after": 45}}'`, mark.StudentID))
}

func TestIDOfAnotherStudentsMarkIsRefused(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	mark := addMark(college, college.AddStudent("Diya Menon"), nil)

	postMark(college.Admin, college.AddStudent("Kabir Shah"), apitest.Object{"id": mark.ID}).ExpectStatus(http.StatusConflict)
}
