package fees_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

func TestReceiptNamesTheStudentAndTheCollector(t *testing.T) {
	t.Parallel()
	college := newFixture(t)

	receipt := college.collectFee(nil)

	assert.Equal(t,
		[]string{"R-2026-0001", "Diya Menon", "B.Sc Physics 1 A", "Leela Pillai"},
		[]string{receipt.ReceiptNo, receipt.StudentName, receipt.SectionLabel, receipt.CollectedByName})
}

func TestSavingTwiceCreatesOneReceipt(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	payment := apitest.Object{"id": uuid.New()}

	statuses := make([]int, 2)
	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = college.postPayment(payment).Status })
	}
	requests.Wait()

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusOK}, statuses)
	assert.Len(t, college.getStudentFees().Items, 1)
}

func TestParallelSavesGetGaplessNumbers(t *testing.T) {
	t.Parallel()
	college := newFixture(t)

	expected, numbers := make([]string, 20), make([]string, 20)
	var requests sync.WaitGroup
	for index := range numbers {
		expected[index] = fmt.Sprintf("R-2026-%04d", index+1)
		requests.Go(func() { numbers[index] = college.collectFee(nil).ReceiptNo })
	}
	requests.Wait()

	assert.ElementsMatch(t, expected, numbers)
}

func TestFailedSaveLeavesNoGap(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	college.postPayment(apitest.Object{"reference": "\x00"}).ExpectStatus(http.StatusBadRequest)

	assert.Equal(t, "R-2026-0001", college.collectFee(nil).ReceiptNo)
}

func TestNumbersRestartEachCalendarYear(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	college.collectFee(nil)
	college.SetTime("2027-01-04T05:00:00Z")

	assert.Equal(t, "R-2027-0001", college.collectFee(apitest.Object{"date": "2027-01-04"}).ReceiptNo)
}

func TestInvalidAmountIsRefused(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	codesByAmount := map[json.Number]string{
		"0": "invalid_request", "-5": "invalid_request", "1000000000": "invalid_request", "10.005": "too_many_decimals",
	}

	for amount, code := range codesByAmount {
		refusal := college.postPayment(apitest.Object{"amount": amount}).ExpectProblem(http.StatusBadRequest, code)
		assert.Contains(t, *refusal.Fields, "amount")
	}
}

func TestFutureDateIsRefused(t *testing.T) {
	t.Parallel()
	college := newFixture(t)

	college.postPayment(apitest.Object{"date": "2026-06-11"}).ExpectProblem(http.StatusBadRequest, "future_date")
}

func TestTodayFollowsTheInstitutionTimeZone(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	college.SetTime("2026-06-10T18:31:00Z")

	college.postPayment(apitest.Object{"date": "2026-06-11"}).ExpectStatus(http.StatusCreated)
}

func TestFacultyCannotCollect(t *testing.T) {
	t.Parallel()
	college := newFixture(t)

	college.Faculty.Post(college.StudentPath+"/fees", buildPayment(nil)).ExpectStatus(http.StatusForbidden)
}

func TestAnotherInstitutionCannotCollectFromTheStudent(t *testing.T) {
	t.Parallel()
	college := newFixture(t)

	college.AddCollege().Admin.Post(college.StudentPath+"/fees", buildPayment(nil)).ExpectProblem(http.StatusForbidden, "unknown_record")
}

func TestEditKeepsTheNumber(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	path := "/fees/" + college.collectFee(nil).ID.String()

	college.Management.Patch(path, apitest.Object{"amount": 750.5}).ExpectStatus(http.StatusOK)

	receipt := apitest.Decode[api.FeeCollection](college.Faculty.Get(path))
	assert.Equal(t, []string{"R-2026-0001", "750.5"}, []string{receipt.ReceiptNo, receipt.Amount.String()})
}

func TestEditIsAuditedWithBothAmounts(t *testing.T) {
	t.Parallel()
	college := newFixture(t)

	college.Admin.Patch("/fees/"+college.collectFee(nil).ID.String(), apitest.Object{"amount": 750}).ExpectStatus(http.StatusOK)

	assert.Equal(t, 1, college.CountRows(`audit_entries WHERE student_id = $1 AND changes = '{"amount": {"before": 500, "after": 750}}'`, college.StudentID))
}

func TestEditFollowsTheRulesOfANewPayment(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	path := "/fees/" + college.collectFee(nil).ID.String()
	editsByCode := map[string]apitest.Object{
		"future_date": {"date": "2026-06-11"}, "too_many_decimals": {"amount": 1.234}, "unknown_academic_year": {"academicYear": "2019-20"},
	}

	for code, edit := range editsByCode {
		college.Admin.Patch(path, edit).ExpectProblem(http.StatusBadRequest, code)
	}
}

func TestEditOfAnOutdatedVersionIsRefused(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	path := "/fees/" + college.collectFee(nil).ID.String()
	college.Management.Patch(path, apitest.Object{"version": 1, "amount": 600}).ExpectStatus(http.StatusOK)

	college.Admin.Patch(path, apitest.Object{"version": 1, "amount": 700}).ExpectProblem(http.StatusConflict, "version_outdated")
}

func TestVoidReceiptCountsInNoTotal(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	receipt := college.collectFee(apitest.Object{"amount": 500})
	college.collectFee(apitest.Object{"amount": 1500})

	college.voidReceipt(receipt, "Wrong student")

	assert.Equal(t, "1500", college.getDayBook().Total.String())
	assert.Equal(t, "1500", college.getStudentFees().Accounts[0].Paid.String())
}

func TestVoidReceiptNumberIsNotReused(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	college.voidReceipt(college.collectFee(nil), "Wrong student")

	assert.Equal(t, "R-2026-0002", college.collectFee(nil).ReceiptNo)
}

func TestVoidRequiresAReason(t *testing.T) {
	t.Parallel()
	college := newFixture(t)

	college.Admin.Post("/fees/"+college.collectFee(nil).ID.String()+"/void", apitest.Object{"reason": " "}).ExpectStatus(http.StatusBadRequest)
}

func TestRepeatedVoidKeepsTheFirstReason(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	receipt := college.voidReceipt(college.collectFee(nil), "Wrong student")

	assert.Equal(t, "Wrong student", college.voidReceipt(receipt, "Entered twice").VoidReason)
}

func TestVoidReceiptCannotBeEdited(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	receipt := college.voidReceipt(college.collectFee(nil), "Wrong student")

	college.Admin.Patch("/fees/"+receipt.ID.String(), apitest.Object{"amount": 700}).ExpectProblem(http.StatusForbidden, "receipt_void")
}

func TestIDOfAnotherStudentsReceiptIsRefused(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	payment := buildPayment(apitest.Object{"id": college.collectFee(nil).ID})

	college.Admin.Post("/students/"+college.AddStudent("Kabir Shah").String()+"/fees", payment).ExpectStatus(http.StatusConflict)
}
