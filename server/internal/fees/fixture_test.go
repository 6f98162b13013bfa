package fees_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"rostra/api"
	"rostra/internal/apitest"
)

const today = "2026-06-10"

// fixture is a college with one student, Diya Menon, admitted on 1 June 2026.
type fixture struct {
	*apitest.College
	StudentID   uuid.UUID
	StudentPath string
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	college := apitest.NewCollege(t)
	studentID := college.AddStudent("Diya Menon")
	return fixture{College: college, StudentID: studentID, StudentPath: "/students/" + studentID.String()}
}

// buildPayment returns the body of a cash payment of 500 today, with overrides applied.
func buildPayment(overrides apitest.Object) apitest.Object {
	body := apitest.Object{"amount": 500, "date": today, "mode": "cash"}
	maps.Copy(body, overrides)
	return body
}

func (f fixture) postPayment(overrides apitest.Object) apitest.Response {
	return f.Admin.Post(f.StudentPath+"/fees", buildPayment(overrides))
}

func (f fixture) collectFee(overrides apitest.Object) api.FeeCollection {
	return apitest.Decode[api.FeeCollection](f.postPayment(overrides).ExpectStatus(http.StatusCreated))
}

func (f fixture) voidReceipt(receipt api.FeeCollection, reason string) api.FeeCollection {
	return apitest.Decode[api.FeeCollection](f.Admin.Post("/fees/"+receipt.ID.String()+"/void", apitest.Object{"reason": reason}))
}

func (f fixture) setSectionFee(sectionID uuid.UUID, academicYear string, amount int) {
	f.Admin.Put("/sections/"+sectionID.String()+"/fee", apitest.Object{"academicYear": academicYear, "amount": amount}).ExpectStatus(http.StatusOK)
}

func (f fixture) getStudentFees() api.StudentFees {
	return apitest.Decode[api.StudentFees](f.Faculty.Get(f.StudentPath + "/fees"))
}

func (f fixture) getBalancesByYear() map[string]string {
	balances := map[string]string{}
	for _, account := range f.getStudentFees().Accounts {
		balances[account.AcademicYear] = account.Balance.String()
	}
	return balances
}

func (f fixture) getDayBook() api.DayBook {
	return apitest.Decode[api.DayBook](f.Admin.Get("/day-book?date=" + today))
}

func (f fixture) endMembership(date string) {
	f.Exec(`UPDATE section_memberships SET until_date = $2 WHERE student_id = $1 AND until_date IS NULL`, f.StudentID, apitest.ParseDate(date))
}

func (f fixture) transferStudent(sectionID uuid.UUID, date string) {
	f.endMembership(date)
	f.Exec(`INSERT INTO section_memberships (institution_id, student_id, section_id, from_date) VALUES ($1, $2, $3, $4)`,
		f.ID, f.StudentID, sectionID, apitest.ParseDate(date))
	f.Exec(`UPDATE students SET section_id = $2 WHERE id = $1`, f.StudentID, sectionID)
}

// startNextYear makes 2027-28 the current academic year.
func (f fixture) startNextYear() {
	f.Exec(`INSERT INTO academic_years (institution_id, name, start_date, end_date) VALUES ($1, '2027-28', '2027-06-01', '2028-05-31')`, f.ID)
	f.Exec(`UPDATE institutions SET academic_year = '2027-28' WHERE id = $1`, f.ID)
	f.SetTime("2027-06-10T05:00:00Z")
}
