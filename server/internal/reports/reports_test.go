package reports_test

import (
	"encoding/base64"
	"encoding/json"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

const firstWeek = "?from=2026-06-01&to=2026-06-07"

func addReceipt(college *apitest.College, studentID uuid.UUID, amount, date, mode string) uuid.UUID {
	body := apitest.Object{"amount": json.Number(amount), "date": date, "mode": mode}
	return apitest.Decode[api.FeeCollection](college.Admin.Post("/students/"+studentID.String()+"/fees", body)).ID
}

func voidReceipt(college *apitest.College, id uuid.UUID) {
	college.Admin.Post("/fees/"+id.String()+"/void", apitest.Object{"reason": "Wrong student"}).ExpectStatus(http.StatusOK)
}

func setFee(college *apitest.College, academicYear string, amount int) {
	college.Exec(`INSERT INTO section_fees (institution_id, academic_year, section_id, amount) VALUES ($1, $2, $3, $4)`,
		college.ID, academicYear, college.SectionID, amount)
}

func TestVoidReceiptCountsInNoTotal(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentID := college.AddStudent("Diya Menon")
	addReceipt(college, studentID, "1500", "2026-06-02", "cash")
	voidReceipt(college, addReceipt(college, studentID, "500", "2026-06-02", "card"))

	report := apitest.Decode[api.CollectionReport](college.Admin.Get("/reports/collections" + firstWeek))

	assert.Equal(t, "1500", report.Total.String())
	assert.Len(t, report.ByMode, 1)
}

func TestEarlierReportsSurviveATransferAndGraduation(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentID := college.AddStudent("Diya Menon")
	addReceipt(college, studentID, "500", "2026-06-02", "cash")
	college.Admin.Post("/attendance-sessions", apitest.Object{
		"sectionId": college.SectionID, "date": "2026-06-02", "period": 1, "entries": []apitest.Object{{"studentId": studentID, "status": "late"}},
	}).ExpectStatus(http.StatusCreated)
	commerce := apitest.Decode[api.Department](college.Admin.Post("/departments", apitest.Object{"name": "Commerce"}))
	nextSectionID := college.AddSection("B.Com", 2, "A")
	college.Exec(`UPDATE sections SET department_id = $2 WHERE id = $1`, nextSectionID, commerce.ID)
	readReports := func() (bodies []string) {
		for _, name := range []string{"admissions", "admissions/rows", "collections", "collections/rows", "attendance", "attendance/students"} {
			response := college.Admin.Get("/reports/" + name + firstWeek + "&departmentId=" + college.DepartmentID.String())
			bodies = append(bodies, string(response.ExpectStatus(http.StatusOK).Body))
		}
		return bodies
	}
	before := readReports()

	path := "/students/" + studentID.String()
	college.Admin.Post(path+"/transfers", apitest.Object{"sectionId": nextSectionID, "date": "2026-06-08"}).ExpectStatus(http.StatusCreated)
	college.Admin.Post(path+"/status-changes", apitest.Object{"status": "graduated", "date": "2026-06-10"}).ExpectStatus(http.StatusCreated)

	assert.Equal(t, before, readReports())
}

func TestBalanceAddsEarlierYearsButNotLaterOnes(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.Exec(`INSERT INTO academic_years VALUES ($1, '2025-26', '2025-06-01', '2026-05-31'), ($1, '2027-28', '2027-06-01', '2028-05-31')`, college.ID)
	college.AddStudentTo(college.SectionID, "Diya Menon", "2025-06-01")
	setFee(college, "2025-26", 100)
	setFee(college, "2026-27", 2000)
	setFee(college, "2027-28", 30000)

	assert.Equal(t, "2100", apitest.Decode[api.OutstandingBalancePage](college.Admin.Get("/reports/balances")).Total.String())
}

func TestReportsLeaveOutOtherInstitutions(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	addReceipt(college, college.AddStudent("Diya Menon"), "500", "2026-06-02", "cash")

	report := apitest.Decode[api.CollectionReport](college.AddCollege().Admin.Get("/reports/collections" + firstWeek))

	assert.Zero(t, report.ReceiptCount)
}

func TestNoEnquiriesHaveNoConversionRate(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	assert.Nil(t, apitest.Decode[api.EnquiryReport](college.Admin.Get("/reports/enquiries"+firstWeek)).ConversionRate)
}

func TestReversedRangeIsRefused(t *testing.T) {
	t.Parallel()

	apitest.NewCollege(t).Admin.Get("/reports/collections?from=2026-06-07&to=2026-06-01").ExpectProblem(http.StatusBadRequest, "range_reversed")
}

func TestMalformedCursorIsRefused(t *testing.T) {
	t.Parallel()

	apitest.NewCollege(t).Admin.Get("/reports/balances?cursor=abc").ExpectProblem(http.StatusBadRequest, "invalid_cursor")
}

func TestCursorAmountWithAnExtremeExponentIsRefused(t *testing.T) {
	t.Parallel()
	cursor := base64.RawURLEncoding.EncodeToString([]byte(`{"Amount": 1e-1000}`))

	apitest.NewCollege(t).Admin.Get("/reports/balances?cursor="+cursor).ExpectProblem(http.StatusBadRequest, "invalid_cursor")
}
