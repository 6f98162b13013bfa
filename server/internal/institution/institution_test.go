package institution_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

// addAccount returns the client of an account that has no institution.
func addAccount(college *apitest.College) *apitest.Client {
	account := college.AddMember("Meera Nair", api.RoleFaculty)
	college.Exec(`DELETE FROM staff WHERE id = $1`, account.ID)
	return account
}

func setUp(account *apitest.Client, overrides apitest.Object) apitest.Response {
	body := apitest.Object{"name": "Hillview College", "academicYear": "2026-27", "departments": []string{"Physics"}}
	maps.Copy(body, overrides)
	return account.Post("/institutions", body)
}

func TestDefaultAcademicYearContainsToday(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	cases := []struct{ now, name, expectedStart, expectedEnd string }{
		{"2026-06-10T05:00:00Z", "2026-27", "2026-06-01", "2027-05-31"},
		{"2027-01-10T05:00:00Z", "2026-27", "2026-06-01", "2027-05-31"},
		{"2027-01-10T05:00:00Z", "2027", "2027-01-01", "2027-12-31"},
		{"2026-05-31T19:00:00Z", "2026-27", "2026-06-01", "2027-05-31"},
	}

	for _, example := range cases {
		college.SetTime(example.now)
		created := apitest.Decode[api.Institution](setUp(addAccount(college), apitest.Object{"academicYear": example.name, "timeZone": "Asia/Kolkata"}))

		assert.Equal(t, example.expectedStart, created.AcademicYearStart.String())
		assert.Equal(t, example.expectedEnd, created.AcademicYearEnd.String())
	}
}

func TestSetupRefusesAnAcademicYearThatExcludesToday(t *testing.T) {
	t.Parallel()

	setUp(addAccount(apitest.NewCollege(t)), apitest.Object{"academicYearStart": "2026-07-01"}).
		ExpectProblem(http.StatusBadRequest, "academic_year_excludes_today")
}

func TestSetupStoresARepeatedDepartmentOnce(t *testing.T) {
	t.Parallel()
	account := addAccount(apitest.NewCollege(t))

	setUp(account, apitest.Object{"departments": []string{"Physics", " physics ", "English"}}).ExpectStatus(http.StatusCreated)

	assert.Len(t, apitest.Decode[api.DepartmentList](account.Get("/departments")).Items, 2)
}

func TestRepeatedSetupReturnsTheSameInstitution(t *testing.T) {
	t.Parallel()
	account, id := addAccount(apitest.NewCollege(t)), uuid.New()
	setUp(account, apitest.Object{"id": id}).ExpectStatus(http.StatusCreated)

	repeated := setUp(account, apitest.Object{"id": id}).ExpectStatus(http.StatusOK)

	assert.Equal(t, id, apitest.Decode[api.Institution](repeated).ID)
}

func TestSetupWithAnotherInstitutionsIDIsRefused(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	setUp(addAccount(college), apitest.Object{"id": college.ID}).ExpectStatus(http.StatusConflict)
}

func TestMemberCannotSetUpASecondInstitution(t *testing.T) {
	t.Parallel()

	setUp(apitest.NewCollege(t).Management, nil).ExpectProblem(http.StatusConflict, "already_set_up")
}

func TestSettingsChangeAppliesToAllMembers(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.Management.Patch("/institution", apitest.Object{"timeZone": "Africa/Nairobi"}).ExpectStatus(http.StatusOK)

	assert.Equal(t, 180, apitest.Decode[api.Me](college.Faculty.Get("/me")).UtcOffsetMinutes)
}

func TestRenamedAcademicYearKeepsItsFees(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.Exec(`INSERT INTO section_fees (institution_id, academic_year, section_id, amount) VALUES ($1, '2026-27', $2, 500)`, college.ID, college.SectionID)

	college.Management.Patch("/institution", apitest.Object{"academicYear": "2026/2027"}).ExpectStatus(http.StatusOK)

	assert.Equal(t, 1, college.CountRows(`section_fees JOIN institutions USING (academic_year) WHERE academic_year = '2026/2027'`))
}

func TestInvalidSettingIsRefusedWithItsCode(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	editsByCode := map[string]apitest.Object{
		"unknown_time_zone":            {"timeZone": "Asia/Atlantis"},
		"invalid_request":              {"currency": "rupees"},
		"unknown_locale":               {"numberLocale": "qq-IN"},
		"academic_year_dates_reversed": {"academicYearEnd": "2026-05-31"},
		"academic_year_too_long":       {"academicYearEnd": "2030-05-31"},
	}

	for code, edit := range editsByCode {
		college.Management.Patch("/institution", edit).ExpectProblem(http.StatusBadRequest, code)
	}
}

func TestOutdatedSettingsEditIsRefused(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.Management.Patch("/institution", apitest.Object{"attendanceTarget": 80, "version": 1}).ExpectStatus(http.StatusOK)

	college.Management.Patch("/institution", apitest.Object{"attendanceTarget": 85, "version": 1}).ExpectProblem(http.StatusConflict, "version_outdated")
}
