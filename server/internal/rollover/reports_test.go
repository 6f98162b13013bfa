package rollover_test

import (
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/dev/demo"
	"rostra/internal/apitest"
)

// currentStateReports describe today's students and debts, not a year, so a rollover changes them.
var currentStateReports = []string{"/reports/balances", "/reports/attention"}

// listReportPaths returns a request for each other /reports operation of the contract, for the college's
// academic year. Each parameter that filters gets one more request.
func listReportPaths(t *testing.T, college *demo.College) []string {
	yearValues := map[string]string{
		"from": college.YearStart.String(), "to": college.YearEnd.String(), "date": college.YearEnd.String(),
		"academicYear": college.AcademicYear, "limit": "2000", "by": "section",
	}
	filterValues := map[string]string{"departmentId": college.DepartmentIDs[0].String(), "sectionId": college.Sections[0].ID.String(), "year": "1"}
	operations, err := api.LoadOperations()
	require.NoError(t, err)
	var paths []string
	for _, operation := range operations {
		if !strings.HasPrefix(operation.Path, "/reports/") || slices.Contains(currentStateReports, operation.Path) {
			continue
		}
		query, filters := url.Values{}, []string{""}
		for _, parameter := range operation.Operation.Parameters {
			name := parameter.Value.Name
			if value, ok := yearValues[name]; ok {
				query.Set(name, value)
			}
			if value, ok := filterValues[name]; ok {
				filters = append(filters, "&"+name+"="+value)
			}
		}
		for _, filter := range filters {
			paths = append(paths, operation.Path+"?"+query.Encode()+filter)
		}
	}
	return paths
}

func TestRolloverOfTheDemoCollegeLeavesTheEarlierYearsReportsUnchanged(t *testing.T) {
	t.Parallel()
	env := apitest.NewEnvironment(t)
	size := demo.Size{SectionCount: 15, StudentsPerSection: 8, FacultyCount: 30, AttendanceDayCount: 15, ReceiptCount: 200, EnquiryCount: 60}
	college, err := demo.Generate(t.Context(), env.DB, demo.Options{Size: size, Seed: 1, Now: env.Now()})
	require.NoError(t, err)
	env.SetTime(college.YearEnd.AddDays(1).String() + "T05:00:00Z")
	signIn := env.Anonymous.Post("/auth/sign-in", apitest.Object{"email": college.Management.Email, "password": demo.Password})
	management := env.NewClient(apitest.Decode[api.SignInResult](signIn).Token)
	bodiesByPath := map[string]string{}
	for _, path := range listReportPaths(t, college) {
		bodiesByPath[path] = string(management.Get(path).ExpectStatus(http.StatusOK).Body)
	}
	request := acceptPlan(management)
	request.HeldBackStudentIds = []uuid.UUID{college.Sections[0].Students[0].ID}

	result := apitest.Decode[api.RolloverResult](management.Post("/rollover", request).ExpectStatus(http.StatusCreated))

	require.Positive(t, result.PromotedCount)
	require.Positive(t, result.GraduatedCount)
	var changedPaths []string
	for path, expected := range bodiesByPath {
		if string(management.Get(path).Body) != expected {
			changedPaths = append(changedPaths, path)
		}
	}
	assert.Empty(t, changedPaths)
}

func TestAGraduatesUnpaidBalanceStaysVisible(t *testing.T) {
	t.Parallel()
	college := newFixture(t)

	college.postRollover().ExpectStatus(http.StatusCreated)

	assert.Contains(t, string(college.Admin.Get("/reports/balances").ExpectStatus(http.StatusOK).Body), college.SeniorID.String())
}
