package students_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

func changeStatus(college *apitest.College, id uuid.UUID, status, date string) apitest.Response {
	return college.Admin.Post("/students/"+id.String()+"/status-changes", apitest.Object{"status": status, "date": date})
}

func transferToSectionB(college *apitest.College, id uuid.UUID, date string) apitest.Response {
	sectionID := college.AddSection("B.Sc Physics", 1, "B")
	return college.Admin.Post("/students/"+id.String()+"/transfers", apitest.Object{"sectionId": sectionID, "date": date})
}

// listHistory returns each membership as "section fromDate untilDate".
func listHistory(college *apitest.College, id uuid.UUID) []string {
	var history []string
	for _, item := range apitest.Decode[api.SectionMembershipList](college.Admin.Get("/students/" + id.String() + "/memberships")).Items {
		history = append(history, fmt.Sprintf("%s %v %v", strings.TrimPrefix(item.SectionLabel, "B.Sc Physics 1 "), item.FromDate, item.UntilDate))
	}
	return history
}

func TestTransferSplitsTheHistoryOnItsDate(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	id := college.AddStudent("Diya Menon")

	student := apitest.Decode[api.Student](transferToSectionB(college, id, "2026-06-08"))

	assert.Equal(t, "B", student.SectionName)
	assert.Equal(t, []string{"B 2026-06-08 <nil>", "A 2026-06-01 2026-06-08"}, listHistory(college, id))
}

func TestTransferOnTheJoiningDateReplacesTheSection(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	id := college.AddStudentTo(college.SectionID, "Diya Menon", "2026-07-01")

	transferToSectionB(college, id, "2026-07-01").ExpectStatus(http.StatusCreated)

	assert.Equal(t, []string{"B 2026-07-01 <nil>"}, listHistory(college, id))
}

func TestTransferRefusesADateBeforeTheLastChange(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	transferToSectionB(college, college.AddStudent("Diya Menon"), "2026-05-31").ExpectProblem(http.StatusBadRequest, "date_before_last_change")
}

func TestTransferRefusesAFutureDate(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	transferToSectionB(college, college.AddStudent("Diya Menon"), "2026-06-11").ExpectProblem(http.StatusBadRequest, "date_in_future")
}

func TestTransferRefusesTheCurrentSection(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.Admin.Post("/students/"+college.AddStudent("Diya Menon").String()+"/transfers",
		apitest.Object{"sectionId": college.SectionID, "date": "2026-06-08"}).ExpectProblem(http.StatusConflict, "already_in_section")
}

func TestFormerStudentCannotBeTransferred(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	id := college.AddStudent("Diya Menon")
	changeStatus(college, id, "graduated", "2026-06-05").ExpectStatus(http.StatusCreated)

	transferToSectionB(college, id, "2026-06-08").ExpectProblem(http.StatusConflict, "student_not_active")
}

func TestWithdrawalRecordsTheLeavingDate(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	student := apitest.Decode[api.Student](changeStatus(college, college.AddStudent("Diya Menon"), "withdrawn", "2026-06-05"))

	assert.Equal(t, api.StudentStatusWithdrawn, student.Status)
	assert.Equal(t, new(apitest.ParseDate("2026-06-05")), student.LeftOn)
}

func TestReadmissionKeepsTheGapInTheHistory(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	id := college.AddStudent("Diya Menon")
	changeStatus(college, id, "withdrawn", "2026-06-05").ExpectStatus(http.StatusCreated)

	changeStatus(college, id, "active", "2026-06-09").ExpectStatus(http.StatusCreated)

	assert.Equal(t, []string{"A 2026-06-09 <nil>", "A 2026-06-01 2026-06-05"}, listHistory(college, id))
}

func TestActiveStudentCannotBeReadmitted(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	changeStatus(college, college.AddStudent("Diya Menon"), "active", "2026-06-09").ExpectProblem(http.StatusConflict, "student_already_active")
}

func TestErasedStudentCannotBeReadmitted(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	changeStatus(college, addErasedStudent(college), "active", "2026-06-09").ExpectProblem(http.StatusForbidden, "student_erased")
}

// addPromotedStudent returns a student of section A whose move to section B takes effect on 15 June, after today.
func addPromotedStudent(college *apitest.College) uuid.UUID {
	id := college.AddStudent("Diya Menon")
	college.SetTime("2026-06-15T05:00:00Z")
	transferToSectionB(college, id, "2026-06-15").ExpectStatus(http.StatusCreated)
	college.SetTime("2026-06-10T05:00:00Z")
	return id
}

func TestWithdrawalBeforeAScheduledMoveCancelsTheMove(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	id := addPromotedStudent(college)

	student := apitest.Decode[api.Student](changeStatus(college, id, "withdrawn", "2026-06-10"))

	assert.Equal(t, "A", student.SectionName)
	assert.Equal(t, []string{"A 2026-06-01 2026-06-10"}, listHistory(college, id))
}

func TestWithdrawalBeforeAPastMoveIsRefused(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	id := college.AddStudent("Diya Menon")
	transferToSectionB(college, id, "2026-06-08").ExpectStatus(http.StatusCreated)

	changeStatus(college, id, "withdrawn", "2026-06-05").ExpectProblem(http.StatusBadRequest, "date_before_last_change")
}
