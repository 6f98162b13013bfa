package fees_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

// newPromotedFixture has a student who owes 60,000 for 2026-27 and, in a second-year section, 70,000 for 2027-28.
func newPromotedFixture(t *testing.T) fixture {
	t.Helper()
	college := newFixture(t)
	secondYearID := college.AddSection("B.Sc Physics", 2, "A")
	college.startNextYear()
	college.transferStudent(secondYearID, "2027-06-01")
	college.setSectionFee(college.SectionID, "2026-27", 60000)
	college.setSectionFee(secondYearID, "2026-27", 65000)
	college.setSectionFee(secondYearID, "2027-28", 70000)
	return college
}

func TestBalanceIsFeeLessConcessionAndCollections(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	college.setSectionFee(college.SectionID, "2026-27", 60000)
	college.Admin.Put(college.StudentPath+"/concession", apitest.Object{"amount": 6000}).ExpectStatus(http.StatusOK)
	college.collectFee(apitest.Object{"amount": 0.1})
	college.collectFee(apitest.Object{"amount": 0.2})

	assert.Equal(t, map[string]string{"2026-27": "53999.7"}, college.getBalancesByYear())
}

func TestOverpaymentGivesANegativeBalance(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	college.setSectionFee(college.SectionID, "2026-27", 400)
	college.collectFee(apitest.Object{"amount": 500})

	assert.Equal(t, map[string]string{"2026-27": "-100"}, college.getBalancesByYear())
}

func TestTransferWithinTheYearChargesOnlyTheNewSection(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	commerceID := college.AddSection("B.Com", 1, "A")
	college.setSectionFee(college.SectionID, "2026-27", 60000)
	college.setSectionFee(commerceID, "2026-27", 48000)

	college.transferStudent(commerceID, "2026-06-08")

	assert.Equal(t, 1, college.CountRows(`student_balances`))
	assert.Equal(t, map[string]string{"2026-27": "48000"}, college.getBalancesByYear())
}

func TestPromotionLeavesTheEarlierBalanceUnchanged(t *testing.T) {
	t.Parallel()
	college := newPromotedFixture(t)

	assert.Equal(t, map[string]string{"2026-27": "60000", "2027-28": "70000"}, college.getBalancesByYear())
}

func TestPaymentGoesToTheLatestYearByDefault(t *testing.T) {
	t.Parallel()
	college := newPromotedFixture(t)

	college.collectFee(apitest.Object{"date": "2027-06-10"})

	assert.Equal(t, map[string]string{"2026-27": "60000", "2027-28": "69500"}, college.getBalancesByYear())
}

func TestEarlierYearIsPayable(t *testing.T) {
	t.Parallel()
	college := newPromotedFixture(t)

	college.collectFee(apitest.Object{"date": "2027-06-10", "academicYear": "2026-27"})

	assert.Equal(t, map[string]string{"2026-27": "59500", "2027-28": "70000"}, college.getBalancesByYear())
}

func TestReceiptShowsTheSectionOfItsYear(t *testing.T) {
	t.Parallel()
	college := newPromotedFixture(t)

	assert.Equal(t, "B.Sc Physics 1 A", college.collectFee(apitest.Object{"academicYear": "2026-27"}).SectionLabel)
}

func TestStudentWhoLeftOwesNothingForLaterYears(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	college.startNextYear()
	college.setSectionFee(college.SectionID, "2026-27", 60000)
	college.setSectionFee(college.SectionID, "2027-28", 62000)

	college.endMembership("2027-06-01")

	assert.Equal(t, map[string]string{"2026-27": "60000"}, college.getBalancesByYear())
}

func TestStudentOutsideEveryAcademicYearCanPay(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	college.Exec(`UPDATE section_memberships SET from_date = '2027-06-05'`)

	college.collectFee(nil)

	assert.Equal(t, map[string]string{"2026-27": "-500"}, college.getBalancesByYear())
}

func TestConcessionAboveTheFeeIsRefused(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	college.setSectionFee(college.SectionID, "2026-27", 60000)

	college.Admin.Put(college.StudentPath+"/concession", apitest.Object{"amount": 60000.01}).ExpectProblem(http.StatusBadRequest, "concession_exceeds_fee")
}

func TestConcessionWithAnExtremeExponentIsRefused(t *testing.T) {
	t.Parallel()
	college := newFixture(t)

	college.Admin.Put(college.StudentPath+"/concession", apitest.Object{"amount": json.Number("1e-999999999")}).ExpectStatus(http.StatusBadRequest)
}

func TestZeroRemovesAConcessionAndItsReason(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	college.setSectionFee(college.SectionID, "2026-27", 60000)
	path := college.StudentPath + "/concession"
	college.Admin.Put(path, apitest.Object{"amount": 6000, "reason": "Merit"}).ExpectStatus(http.StatusOK)

	account := apitest.Decode[api.FeeAccount](college.Admin.Put(path, apitest.Object{"amount": 0, "reason": "Merit"}))

	assert.Equal(t, []string{"60000", ""}, []string{account.NetFee.String(), account.ConcessionReason})
}

func TestSectionFeesListTheRequestedYear(t *testing.T) {
	t.Parallel()
	college := newPromotedFixture(t)

	list := apitest.Decode[api.SectionFeeList](college.Admin.Get("/section-fees?academicYear=2026-27"))

	assert.Equal(t, []string{"60000", "65000"}, []string{list.Items[0].Amount.String(), list.Items[1].Amount.String()})
}

func TestSectionWithoutAFeeHasANullAmount(t *testing.T) {
	t.Parallel()
	college := newFixture(t)

	assert.Nil(t, apitest.Decode[api.SectionFeeList](college.Admin.Get("/section-fees")).Items[0].Amount)
}

func TestSectionFeeForAnUnknownYearIsRefused(t *testing.T) {
	t.Parallel()
	college := newFixture(t)

	college.Admin.Put("/sections/"+college.SectionID.String()+"/fee", apitest.Object{"academicYear": "2019-20", "amount": 100}).
		ExpectProblem(http.StatusBadRequest, "unknown_academic_year")
}

func TestConcessionGivesNoCreditAfterATransferToALowerFee(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	lowerFeeSectionID := college.AddSection("B.A English", 1, "A")
	college.setSectionFee(college.SectionID, "2026-27", 60000)
	college.setSectionFee(lowerFeeSectionID, "2026-27", 40000)
	college.Admin.Put(college.StudentPath+"/concession", apitest.Object{"amount": 60000}).ExpectStatus(http.StatusOK)

	college.transferStudent(lowerFeeSectionID, today)

	assert.Equal(t, map[string]string{"2026-27": "0"}, college.getBalancesByYear())
}

func TestSectionFeeOfAnOutdatedVersionIsRefused(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	unsetFee := apitest.Decode[api.SectionFeeList](college.Admin.Get("/section-fees")).Items[0]
	path, edit := "/sections/"+college.SectionID.String()+"/fee", apitest.Object{"amount": 60000, "version": unsetFee.Version}
	college.Management.Put(path, edit).ExpectStatus(http.StatusOK)

	college.Admin.Put(path, edit).ExpectProblem(http.StatusConflict, "version_outdated")
}

func TestConcessionOfAnOutdatedVersionIsRefused(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	college.setSectionFee(college.SectionID, "2026-27", 60000)
	edit := apitest.Object{"amount": 6000, "version": college.getStudentFees().Accounts[0].Version}
	college.Management.Put(college.StudentPath+"/concession", edit).ExpectStatus(http.StatusOK)

	college.Admin.Put(college.StudentPath+"/concession", edit).ExpectProblem(http.StatusConflict, "version_outdated")
}
