package students_test

import (
	"fmt"
	"maps"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

func postStudent(college *apitest.College, overrides apitest.Object) apitest.Response {
	body := apitest.Object{"name": "Diya Menon", "dob": "2008-03-14", "sectionId": college.SectionID, "admissionDate": "2026-06-01"}
	maps.Copy(body, overrides)
	return college.Admin.Post("/students", body)
}

func admitStudent(college *apitest.College, overrides apitest.Object) api.Student {
	return apitest.Decode[api.Student](postStudent(college, overrides).ExpectStatus(http.StatusCreated))
}

func setLastAdmissionValue(college *apitest.College, value int) {
	college.Exec(`INSERT INTO number_sequences VALUES ($1, 'admission', 2026, $2)`, college.ID, value)
}

func addEnquiry(college *apitest.College, status string) uuid.UUID {
	id := uuid.New()
	college.Exec(`
		INSERT INTO enquiries (institution_id, id, name, phone, course, source, status, next_follow_up, created_by, created_on, created_at)
		VALUES ($1, $2, 'Diya Menon', '9000000101', 'B.Sc Physics', 'web', $3, '2026-06-12', $4, '2026-06-01', $5)`,
		college.ID, id, status, college.Admin.ID, college.Now())
	return id
}

func TestAdmittedStudentCanBeReadBack(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	admitted := admitStudent(college, apitest.Object{"name": " Diya   Menon ", "phone": "0123456789"})

	student := apitest.Decode[api.Student](college.Faculty.Get("/students/" + admitted.ID.String()))
	assert.Equal(t, admitted, student)
	assert.Equal(t, []string{"2026-0001", "Diya Menon", "0123456789", "B.Sc Physics 1 A"},
		[]string{student.AdmissionNo, student.Name, student.Phone, student.SectionLabel})
}

func TestParallelAdmissionsGetConsecutiveNumbers(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	setLastAdmissionValue(college, 41)

	var admissions sync.WaitGroup
	expected, actual := make([]string, 20), make([]string, 20)
	for index := range actual {
		expected[index] = fmt.Sprintf("2026-%04d", 42+index)
		admissions.Go(func() { actual[index] = admitStudent(college, nil).AdmissionNo })
	}
	admissions.Wait()

	assert.ElementsMatch(t, expected, actual)
}

func TestSequenceRestartsInTheYearOfTheAdmissionDate(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	setLastAdmissionValue(college, 41)

	assert.Equal(t, "2025-0001", admitStudent(college, apitest.Object{"admissionDate": "2025-12-31"}).AdmissionNo)
}

func TestSequenceGrowsPastFourDigits(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	setLastAdmissionValue(college, 9999)

	assert.Equal(t, "2026-10000", admitStudent(college, nil).AdmissionNo)
}

func TestRefusedAdmissionLeavesNoGap(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	postStudent(college, apitest.Object{"sectionId": college.AddCollege().SectionID}).ExpectProblem(http.StatusForbidden, "unknown_record")

	assert.Equal(t, "2026-0001", admitStudent(college, nil).AdmissionNo)
}

func TestRepeatedAdmissionCreatesOneStudent(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	body := apitest.Object{"id": uuid.New(), "enquiryId": addEnquiry(college, "new")}
	admitStudent(college, body)

	postStudent(college, body).ExpectStatus(http.StatusOK)

	assert.Equal(t, 1, college.CountRows("students"))
}

func TestAdmissionRefusesABirthDateAfterTheAdmissionDate(t *testing.T) {
	t.Parallel()

	postStudent(apitest.NewCollege(t), apitest.Object{"dob": "2026-06-02"}).ExpectProblem(http.StatusBadRequest, "dob_too_late")
}

func TestAdmissionRefusesADateMoreThanAYearAhead(t *testing.T) {
	t.Parallel()

	postStudent(apitest.NewCollege(t), apitest.Object{"admissionDate": "2062-06-01"}).ExpectProblem(http.StatusBadRequest, "admission_date_too_late")
}

func TestAdmissionConvertsItsEnquiry(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	student := admitStudent(college, apitest.Object{"enquiryId": addEnquiry(college, "interested")})

	assert.Equal(t, 1, college.CountRows(`enquiries WHERE id = $1 AND student_id = $2 AND status = 'converted'
		AND converted_on = '2026-06-10' AND next_follow_up IS NULL AND version = 2`, student.EnquiryID, student.ID))
	assert.Equal(t, 1, college.CountRows(`audit_entries WHERE topic = 'enquiries' AND action = 'enquiry.converted'`))
}

func TestLostEnquiryCannotBeConverted(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	postStudent(college, apitest.Object{"enquiryId": addEnquiry(college, "lost")}).ExpectProblem(http.StatusConflict, "enquiry_closed")

	assert.Zero(t, college.CountRows("students"))
}

func TestParallelConversionsAdmitOneStudent(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	body := apitest.Object{"enquiryId": addEnquiry(college, "new")}

	var conversions sync.WaitGroup
	statuses := make([]int, 3)
	for index := range statuses {
		conversions.Go(func() { statuses[index] = postStudent(college, body).Status })
	}
	conversions.Wait()

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict, http.StatusConflict}, statuses)
}
