package marks_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

func patchSheet(client *apitest.Client, sectionID uuid.UUID, entries ...apitest.Object) apitest.Response {
	return client.Patch("/sections/"+sectionID.String()+"/marks", apitest.Object{
		"term": "Semester 1", "exam": "Midterm", "subject": "Optics", "maxMarks": 50, "entries": entries,
	})
}

// readSheet returns each row's marks by student name, with an empty string for no mark.
func readSheet(college *apitest.College, sectionID uuid.UUID) map[string]string {
	response := college.Admin.Get("/sections/" + sectionID.String() + "/marks?term=Semester+1&exam=midterm&subject=Optics")
	marksByName := map[string]string{}
	for _, row := range apitest.Decode[api.MarkSheet](response).Items {
		marksByName[row.Name] = ""
		if row.Marks != nil {
			marksByName[row.Name] = row.Marks.String()
		}
	}
	return marksByName
}

func TestABlankIsNoMarkAndZeroIsAMark(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	patchSheet(college.Admin, college.SectionID,
		apitest.Object{"studentId": college.AddStudent("Aarav Shah"), "marks": 0},
		apitest.Object{"studentId": college.AddStudent("Diya Menon"), "marks": nil},
	).ExpectStatus(http.StatusOK)

	assert.Equal(t, map[string]string{"Aarav Shah": "0", "Diya Menon": ""}, readSheet(college, college.SectionID))
}

func TestABlankRemovesOnlyThatStudentsMark(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	addMark(college, college.AddStudent("Aarav Shah"), nil)
	mark := addMark(college, college.AddStudent("Diya Menon"), nil)

	patchSheet(college.Admin, college.SectionID, apitest.Object{"studentId": mark.StudentID, "marks": nil}).ExpectStatus(http.StatusOK)

	assert.Equal(t, map[string]string{"Aarav Shah": "40", "Diya Menon": ""}, readSheet(college, college.SectionID))
}

func TestOneInvalidEntrySavesNothing(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	refusal := patchSheet(college.Admin, college.SectionID,
		apitest.Object{"studentId": college.AddStudent("Aarav Shah"), "marks": 50},
		apitest.Object{"studentId": college.AddStudent("Diya Menon"), "marks": 51},
	).ExpectProblem(http.StatusBadRequest, "marks_out_of_range")

	assert.Contains(t, *refusal.Fields, "entries.1.marks")
	assert.Zero(t, college.CountRows("mark_records"))
}

func TestAnotherSectionsStudentIsRefused(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentID := college.AddStudentTo(college.AddSection("B.Sc Physics", 2, "A"), "Diya Menon", "2026-06-01")

	response := patchSheet(college.Admin, college.SectionID, apitest.Object{"studentId": studentID, "marks": 10})

	response.ExpectProblem(http.StatusBadRequest, "student_not_in_sheet")
}

func TestAMarkEnteredMeanwhileIsNotOverwritten(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	mark := addMark(college, college.AddStudent("Diya Menon"), nil)

	response := patchSheet(college.Management, college.SectionID, apitest.Object{"studentId": mark.StudentID, "marks": 10, "version": 0})

	refusal := response.ExpectProblem(http.StatusConflict, "marks_changed")
	assert.Equal(t, []any{mark.StudentID.String()}, refusal.AdditionalProperties["studentIds"])
}

func TestRepeatedSaveIsAuditedOnce(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	entry := apitest.Object{"studentId": college.AddStudent("Diya Menon"), "marks": 10, "version": 0}

	patchSheet(college.Admin, college.SectionID, entry).ExpectStatus(http.StatusOK)
	patchSheet(college.Admin, college.SectionID, entry).ExpectStatus(http.StatusOK)

	assert.Equal(t, 1, college.CountRows(`audit_entries WHERE student_id = $1`, entry["studentId"]))
}

func TestATransferredStudentsMarkStaysWithItsSection(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	mark, nextSectionID := addMark(college, college.AddStudent("Diya Menon"), nil), college.AddSection("B.Sc Physics", 1, "B")
	college.Admin.Post("/students/"+mark.StudentID.String()+"/transfers", apitest.Object{"sectionId": nextSectionID, "date": "2026-06-10"}).
		ExpectStatus(http.StatusCreated)

	patchSheet(college.Admin, nextSectionID, apitest.Object{"studentId": mark.StudentID, "marks": 45}).ExpectStatus(http.StatusOK)

	assert.Equal(t, map[string]string{"Diya Menon": "45"}, readSheet(college, college.SectionID))
	assert.Equal(t, new(90.0), getResults(college, "sectionId="+college.SectionID.String()).Summary.Percentage)
}
