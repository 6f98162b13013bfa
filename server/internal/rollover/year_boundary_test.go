package rollover_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

func (f *fixture) collectFee(studentID uuid.UUID, amount int) {
	f.Admin.Post("/students/"+studentID.String()+"/fees", apitest.Object{"amount": amount, "date": "2027-06-01", "mode": "cash"}).
		ExpectStatus(http.StatusCreated)
}

func (f *fixture) getBalancesByYear(studentID uuid.UUID) map[string]string {
	balances := map[string]string{}
	for _, account := range apitest.Decode[api.StudentFees](f.Admin.Get("/students/" + studentID.String() + "/fees")).Accounts {
		balances[account.AcademicYear] = account.Balance.String()
	}
	return balances
}

// startYearInJuly leaves June between the two academic years.
func (f *fixture) startYearInJuly() {
	f.Request.StartDate = apitest.ParseDate("2027-07-01")
	f.postRollover().ExpectStatus(http.StatusCreated)
}

func TestAnAdvancePaymentCountsForTheYearOfAdmission(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	studentID := college.AddStudentTo(college.SectionID, "Farhan Ali", "2027-06-01")
	college.collectFee(studentID, 400)

	college.postRollover().ExpectStatus(http.StatusCreated)

	assert.Equal(t, map[string]string{"2027-28": "600"}, college.getBalancesByYear(studentID))
}

func TestMovingAnAdvancePaymentIsAudited(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	studentID := college.AddStudentTo(college.SectionID, "Farhan Ali", "2027-06-01")
	college.collectFee(studentID, 400)

	college.postRollover().ExpectStatus(http.StatusCreated)

	assert.Equal(t, 1, college.CountRows(
		`audit_entries WHERE student_id = $1 AND changes->'academicYear' = '{"before": "2026-27", "after": "2027-28"}'`, studentID))
}

func TestAPaymentForTheEarlierYearStaysInIt(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	college.collectFee(college.JuniorID, 400)

	college.postRollover().ExpectStatus(http.StatusCreated)

	assert.Equal(t, map[string]string{"2026-27": "600", "2027-28": "2000"}, college.getBalancesByYear(college.JuniorID))
}

func TestAYearThatSettingsWouldRefuseCannotBeStarted(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	college.Request.EndDate = apitest.ParseDate("2030-05-31")

	college.postRollover().ExpectProblem(http.StatusBadRequest, "academic_year_too_long")
}

func TestTheStartCannotMoveBeforeTheGraduation(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	college.startYearInJuly()

	college.Management.Patch("/institution", apitest.Object{"academicYearStart": "2027-06-15"}).
		ExpectProblem(http.StatusBadRequest, "start_before_rollover")
}

func TestAPostponedStartCanMoveBackToTheGraduation(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	college.startYearInJuly()
	college.Management.Patch("/institution", apitest.Object{"academicYearStart": "2027-07-15"}).ExpectStatus(http.StatusOK)

	college.Management.Patch("/institution", apitest.Object{"academicYearStart": "2027-07-01"}).ExpectStatus(http.StatusOK)
}
