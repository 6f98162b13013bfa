package students_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

func patchStudent(college *apitest.College, id uuid.UUID, body apitest.Object) apitest.Response {
	return college.Admin.Patch("/students/"+id.String(), body)
}

func addErasedStudent(college *apitest.College) uuid.UUID {
	id := college.AddStudent("Erased student")
	changeStatus(college, id, "withdrawn", "2026-06-05").ExpectStatus(http.StatusCreated)
	college.Exec(`UPDATE students SET erased_at = $2 WHERE id = $1`, id, college.Now())
	return id
}

func TestEditChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	expected := admitStudent(college, apitest.Object{"phone": "9000000101", "email": "diya@example.com"})

	response := patchStudent(college, expected.ID, apitest.Object{"address": "7 Mill Lane", "email": ""})

	expected.Address, expected.Email, expected.Version = "7 Mill Lane", "", 2
	assert.Equal(t, expected, apitest.Decode[api.Student](response))
}

func TestEditIsAuditedInTheStudentsHistory(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	id := college.AddStudent("Diya Menon")

	patchStudent(college, id, apitest.Object{"name": "Diya Nair"}).ExpectStatus(http.StatusOK)

	assert.Equal(t, 1, college.CountRows(
		`audit_entries WHERE student_id = $1 AND changes = '{"name": {"before": "Diya Menon", "after": "Diya Nair"}}'`, id))
}

func TestEditRefusesAnOutdatedVersion(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	id := college.AddStudent("Diya Menon")
	patchStudent(college, id, apitest.Object{"name": "Diya Nair", "version": 1}).ExpectStatus(http.StatusOK)

	patchStudent(college, id, apitest.Object{"name": "Diya Rao", "version": 1}).ExpectProblem(http.StatusConflict, "version_outdated")
}

func TestEditedAdmissionDateMovesTheFirstMembership(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	id := college.AddStudent("Diya Menon")

	patchStudent(college, id, apitest.Object{"admissionDate": "2026-06-03"}).ExpectStatus(http.StatusOK)

	assert.Equal(t, []string{"A 2026-06-03 <nil>"}, listHistory(college, id))
}

func TestAdmissionDateCannotPassAWithdrawal(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	id := college.AddStudent("Diya Menon")
	changeStatus(college, id, "withdrawn", "2026-06-05").ExpectStatus(http.StatusCreated)

	patchStudent(college, id, apitest.Object{"admissionDate": "2026-06-08"}).ExpectProblem(http.StatusBadRequest, "admission_date_after_first_section")
}

func TestErasedStudentCannotBeEdited(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	patchStudent(college, addErasedStudent(college), apitest.Object{"name": "Diya"}).ExpectProblem(http.StatusForbidden, "student_erased")
}
