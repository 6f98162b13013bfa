package sections_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

func getPath(sectionID uuid.UUID) string {
	return "/sections/" + sectionID.String()
}

func newSection(college *apitest.College, name string, facultyIDs ...uuid.UUID) apitest.Object {
	return apitest.Object{
		"id": uuid.New(), "departmentId": college.DepartmentID, "course": " B.Sc Physics ", "year": 1, "name": name,
		"facultyIds": append([]uuid.UUID{}, facultyIDs...),
	}
}

func addSlot(college *apitest.College) {
	college.Exec(`INSERT INTO timetable_slots VALUES ($1, $2, 1, 1, 'Optics', $3, '2026-06-01')`, college.ID, college.SectionID, college.Faculty.ID)
}

func TestCreateReturnsTheLabelAndFaculty(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	section := apitest.Decode[api.Section](college.Admin.Post("/sections", newSection(college, "B", college.Faculty.ID)))

	assert.Equal(t, "B.Sc Physics 1 B", section.Label)
	assert.Equal(t, []uuid.UUID{college.Faculty.ID}, section.FacultyIds)
}

func TestRepeatedCreateAddsOneSection(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	body := newSection(college, "B")

	college.Admin.Post("/sections", body).ExpectStatus(http.StatusCreated)
	college.Admin.Post("/sections", body).ExpectStatus(http.StatusOK)
}

func TestCreateRefusesANameThatDiffersOnlyInCase(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.Admin.Post("/sections", newSection(college, "a")).ExpectProblem(http.StatusConflict, "section_name_taken")
}

func TestHRMemberCannotBeListedAsFaculty(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.Admin.Post("/sections", newSection(college, "B", college.HR.ID)).ExpectProblem(http.StatusBadRequest, "faculty_not_eligible")
}

func TestAnotherInstitutionsMemberCannotBeListedAsFaculty(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.Admin.Post("/sections", newSection(college, "B", college.AddCollege().Faculty.ID)).ExpectProblem(http.StatusForbidden, "unknown_record")
}

func TestEditWithoutFacultyIDsKeepsTheFaculty(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	section := apitest.Decode[api.Section](college.Admin.Patch(getPath(college.SectionID), apitest.Object{"name": "B"}))

	assert.Equal(t, []uuid.UUID{college.Faculty.ID}, section.FacultyIds)
}

func TestFacultyChangeIsAuditedWithNames(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.Admin.Patch(getPath(college.SectionID), apitest.Object{"facultyIds": []uuid.UUID{college.Management.ID}}).ExpectStatus(http.StatusOK)

	assert.Equal(t, 1, college.CountRows(`audit_entries WHERE changes = '{"faculty": {"before": "Nikhil Das", "after": "Asha Rao"}}'`))
}

func TestDeactivatedMemberCanStayListed(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.Exec(`UPDATE staff SET active = false WHERE id = $1`, college.Faculty.ID)

	response := college.Admin.Patch(getPath(college.SectionID), apitest.Object{"facultyIds": []uuid.UUID{college.Faculty.ID, college.Management.ID}})

	assert.Len(t, apitest.Decode[api.Section](response).FacultyIds, 2)
}

func TestRemovingFacultyWithSlotsNamesTheMember(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	addSlot(college)

	response := college.Admin.Patch(getPath(college.SectionID), apitest.Object{"facultyIds": []uuid.UUID{}})

	refusal := response.ExpectProblem(http.StatusConflict, "faculty_in_timetable")
	assert.Equal(t, map[string]any{"facultyName": "Nikhil Das", "slotCount": 1.0}, refusal.AdditionalProperties)
}

func TestEditRefusesAnOutdatedVersion(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.Admin.Patch(getPath(college.SectionID), apitest.Object{"name": "B", "version": 2}).ExpectProblem(http.StatusConflict, "version_outdated")
}

func TestDeleteRemovesAnEmptySectionWithItsTimetable(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	addSlot(college)

	college.Admin.Delete(getPath(college.SectionID)).ExpectStatus(http.StatusNoContent)

	assert.Zero(t, college.CountRows("timetable_slots"))
}

func TestDeleteReportsWhatUsesTheSection(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.AddStudent("Diya Menon")

	refusal := college.Admin.Delete(getPath(college.SectionID)).ExpectProblem(http.StatusConflict, "section_in_use")

	assert.Equal(t, map[string]any{"studentCount": 1.0, "sessionCount": 0.0}, refusal.AdditionalProperties)
}
