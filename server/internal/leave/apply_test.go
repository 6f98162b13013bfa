package leave_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"rostra/api"
	"rostra/internal/apitest"
	"rostra/internal/database"
)

func newCollege(t *testing.T) *apitest.College {
	t.Parallel()
	return apitest.NewCollege(t)
}

func buildRequest(leaveType, from, to string) apitest.Object {
	return apitest.Object{"type": leaveType, "fromDate": from, "toDate": to, "reason": "Family function"}
}

func buildHalfDay(date string) apitest.Object {
	body := buildRequest("casual", date, date)
	body["halfDay"] = true
	return body
}

func submitRequest(client *apitest.Client, body apitest.Object) api.LeaveRequest {
	return apitest.Decode[api.LeaveRequest](client.Post("/leave-requests", body).ExpectStatus(http.StatusCreated))
}

func requestCasual(client *apitest.Client, from, to string) api.LeaveRequest {
	return submitRequest(client, buildRequest("casual", from, to))
}

func formatPath(request api.LeaveRequest) string {
	return "/leave-requests/" + request.ID.String()
}

func decideRequest(reviewer *apitest.Client, request api.LeaveRequest, status string) apitest.Response {
	return reviewer.Post(formatPath(request)+"/decision", apitest.Object{"status": status})
}

func approveRequest(college *apitest.College, request api.LeaveRequest) {
	decideRequest(college.HR, request, "approved").ExpectStatus(http.StatusOK)
}

func getBalance(client *apitest.Client) float64 {
	return *apitest.Decode[api.Me](client.Get("/me")).Staff.LeaveBalance
}

func listBalances(client *apitest.Client) []api.LeaveBalance {
	return apitest.Decode[api.LeaveBalanceList](client.Get("/staff/" + client.ID.String() + "/leave-balances")).Items
}

func TestWeekendDaysAreNotCounted(t *testing.T) {
	college := newCollege(t)

	assert.Equal(t, 3.0, requestCasual(college.Faculty, "2026-06-12", "2026-06-16").Days)
}

func TestRequestWithoutAWeekdayIsRefused(t *testing.T) {
	college := newCollege(t)

	for _, body := range []apitest.Object{buildHalfDay("2026-06-13"), buildRequest("unpaid", "2026-06-13", "2026-06-14")} {
		college.Faculty.Post("/leave-requests", body).ExpectProblem(http.StatusBadRequest, "leave_no_weekday")
	}
}

func TestInvalidDatesAreRefused(t *testing.T) {
	college := newCollege(t)
	halfDayRange := buildHalfDay("2026-06-15")
	halfDayRange["toDate"] = "2026-06-16"

	for code, body := range map[string]apitest.Object{
		"leave_dates_reversed": buildRequest("casual", "2026-06-16", "2026-06-15"),
		"leave_too_long":       buildRequest("unpaid", "2026-06-15", "2027-06-16"),
		"half_day_range":       halfDayRange,
	} {
		college.Faculty.Post("/leave-requests", body).ExpectProblem(http.StatusBadRequest, code)
	}
}

func TestHalfDayOverlapsAnApprovedFullDay(t *testing.T) {
	college := newCollege(t)
	approveRequest(college, requestCasual(college.Faculty, "2026-06-10", "2026-06-11"))

	college.Faculty.Post("/leave-requests", buildHalfDay("2026-06-11")).ExpectProblem(http.StatusConflict, "leave_overlap")
}

func TestRejectedAndCancelledRequestsFreeTheirDates(t *testing.T) {
	college := newCollege(t)
	decideRequest(college.HR, requestCasual(college.Faculty, "2026-06-15", "2026-06-15"), "rejected").ExpectStatus(http.StatusOK)
	college.Faculty.Post(formatPath(requestCasual(college.Faculty, "2026-06-15", "2026-06-15"))+"/cancellation", nil).ExpectStatus(http.StatusOK)

	assert.Equal(t, api.LeaveStatusPending, requestCasual(college.Faculty, "2026-06-15", "2026-06-15").Status)
}

func TestRequestBeyondTheBalanceMustBeUnpaid(t *testing.T) {
	college := newCollege(t)

	college.Faculty.Post("/leave-requests", buildRequest("sick", "2026-06-15", "2026-07-01")).ExpectProblem(http.StatusConflict, "leave_balance_insufficient")

	assert.Equal(t, 13.0, submitRequest(college.Faculty, buildRequest("unpaid", "2026-06-15", "2026-07-01")).Days)
}

func TestRepeatedCreateNotifiesEachReviewerOnce(t *testing.T) {
	college := newCollege(t)
	body := buildHalfDay("2026-06-15")
	body["id"] = uuid.New()

	submitRequest(college.Faculty, body)
	college.Faculty.Post("/leave-requests", body).ExpectStatus(http.StatusOK)

	assert.Equal(t, 2, college.CountRows(`notifications WHERE kind = 'leave_requested'`))
}

func TestPendingDaysAreListedButNotDeducted(t *testing.T) {
	college := newCollege(t)

	requestCasual(college.Faculty, "2026-06-15", "2026-06-16")

	assert.Equal(t, []api.LeaveBalance{{Year: 2026, Balance: 12, PendingDays: 2}}, listBalances(college.Faculty))
}

func TestAdminCannotReadAnotherMembersLeave(t *testing.T) {
	college := newCollege(t)
	request := requestCasual(college.Faculty, "2026-06-15", "2026-06-16")

	college.Admin.Get(formatPath(request)).ExpectStatus(http.StatusNotFound)
	college.Admin.Get("/staff/" + college.Faculty.ID.String() + "/leave-balances").ExpectStatus(http.StatusNotFound)
	assert.Empty(t, apitest.Decode[api.LeaveRequestList](college.Admin.Get("/leave-requests?staffId="+college.Faculty.ID.String())).Items)
}

func TestDayCountEqualsACountOfEachYearsWeekdays(t *testing.T) {
	college := newCollege(t)

	rapid.Check(t, func(check *rapid.T) {
		from := apitest.ParseDate("2024-01-01").AddDays(rapid.IntRange(0, 3000).Draw(check, "startOffset"))
		halfDay, to, weekdayValue := rapid.Bool().Draw(check, "halfDay"), from, 0.5
		if !halfDay {
			to, weekdayValue = from.AddDays(rapid.IntRange(0, 365).Draw(check, "spanDays")), 1
		}
		expected := map[int]float64{}
		for date := from; !date.After(to); date = date.AddDays(1) {
			if date.ISOWeekday() <= 5 {
				expected[date.Year()] += weekdayValue
			}
		}

		actual, err := database.QueryValue[map[int]float64](check.Context(), college.DB,
			`SELECT coalesce(json_object_agg(year, days), '{}') FROM split_leave_days($1, $2, $3)`, from, to, halfDay)

		require.NoError(check, err)
		assert.Equal(check, expected, actual)
	})
}

func TestIDOfAnotherMembersRequestIsRefused(t *testing.T) {
	college := newCollege(t)
	body := buildRequest("casual", "2026-06-15", "2026-06-15")
	body["id"] = submitRequest(college.Faculty, body).ID

	college.HR.Post("/leave-requests", body).ExpectStatus(http.StatusConflict)
}
