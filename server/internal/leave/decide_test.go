package leave_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

// sendInParallel returns the response statuses in ascending order.
func sendInParallel(requests ...func() apitest.Response) []int {
	statuses := make([]int, len(requests))
	var senders sync.WaitGroup
	for index, send := range requests {
		senders.Go(func() { statuses[index] = send().Status })
	}
	senders.Wait()
	slices.Sort(statuses)
	return statuses
}

func TestApprovalDeductsTheDays(t *testing.T) {
	college := newCollege(t)

	approveRequest(college, requestCasual(college.Faculty, "2026-06-15", "2026-06-17"))

	assert.Equal(t, 9.0, getBalance(college.Faculty))
}

func TestHalfDayDeductsHalfADay(t *testing.T) {
	college := newCollege(t)

	approveRequest(college, submitRequest(college.Faculty, buildHalfDay("2026-06-15")))

	assert.Equal(t, 11.5, getBalance(college.Faculty))
}

func TestUnpaidAndRejectedLeaveDeductNothing(t *testing.T) {
	college := newCollege(t)

	approveRequest(college, submitRequest(college.Faculty, buildRequest("unpaid", "2026-06-15", "2026-06-17")))
	decideRequest(college.HR, requestCasual(college.Faculty, "2026-06-22", "2026-06-23"), "rejected").ExpectStatus(http.StatusOK)

	assert.Equal(t, 12.0, getBalance(college.Faculty))
}

func TestLeaveAcrossNewYearIsChargedToEachYear(t *testing.T) {
	college := newCollege(t)
	request := requestCasual(college.Faculty, "2026-12-30", "2027-01-04")

	approveRequest(college, request)

	assert.Equal(t, 4.0, request.Days)
	assert.Equal(t, []api.LeaveBalance{{Year: 2026, Balance: 10}, {Year: 2027, Balance: 10}}, listBalances(college.Faculty))
}

func TestRequestThatNoLongerFitsCanBeApprovedAsUnpaid(t *testing.T) {
	college := newCollege(t)
	second := requestCasual(college.Faculty, "2026-07-06", "2026-07-08")
	approveRequest(college, requestCasual(college.Faculty, "2026-06-15", "2026-06-26"))

	decideRequest(college.HR, second, "approved").ExpectProblem(http.StatusConflict, "leave_balance_insufficient")
	response := college.HR.Post(formatPath(second)+"/decision", apitest.Object{"status": "approved", "asUnpaid": true})

	assert.Equal(t, api.LeaveTypeUnpaid, apitest.Decode[api.LeaveRequest](response).Type)
	assert.Equal(t, 2.0, getBalance(college.Faculty))
}

func TestDecisionNotifiesTheRequesterWithTheComment(t *testing.T) {
	college := newCollege(t)
	request := requestCasual(college.Faculty, "2026-06-15", "2026-06-17")

	college.HR.Post(formatPath(request)+"/decision", apitest.Object{"status": "rejected", "comment": "Exam week"}).ExpectStatus(http.StatusOK)

	notification := apitest.Decode[api.NotificationList](college.Faculty.Get("/notifications")).Items[0]
	assert.Equal(t, "Your leave was rejected: 15 Jun – 17 Jun · Exam week", notification.Title+": "+notification.Body)
}

func TestHRCannotDecideOwnRequestWhileManagementExists(t *testing.T) {
	college := newCollege(t)

	decideRequest(college.HR, requestCasual(college.HR, "2026-06-15", "2026-06-15"), "approved").ExpectProblem(http.StatusForbidden, "own_leave")
}

func TestOnlyReviewerDecidesOwnRequest(t *testing.T) {
	college := newCollege(t)
	college.Exec(`UPDATE staff SET active = false WHERE id = $1`, college.HR.ID)

	decideRequest(college.Management, requestCasual(college.Management, "2026-06-15", "2026-06-15"), "approved").ExpectStatus(http.StatusOK)
}

func TestOnlyTheRequesterCancels(t *testing.T) {
	college := newCollege(t)
	request := requestCasual(college.Faculty, "2026-06-15", "2026-06-15")

	college.HR.Post(formatPath(request)+"/cancellation", nil).ExpectProblem(http.StatusForbidden, "requester_required")
}

func TestApprovedRequestCannotBeCancelled(t *testing.T) {
	college := newCollege(t)
	request := requestCasual(college.Faculty, "2026-06-15", "2026-06-15")
	approveRequest(college, request)

	college.Faculty.Post(formatPath(request)+"/cancellation", nil).ExpectProblem(http.StatusConflict, "leave_not_pending")
}

func TestParallelDecisionsAndCancellationEndInOneOutcome(t *testing.T) {
	college := newCollege(t)

	for _, date := range []string{"2026-06-15", "2026-06-16", "2026-06-17", "2026-06-18", "2026-06-19"} {
		request := requestCasual(college.Faculty, date, date)
		statuses := sendInParallel(
			func() apitest.Response { return decideRequest(college.HR, request, "approved") },
			func() apitest.Response { return decideRequest(college.Management, request, "approved") },
			func() apitest.Response { return decideRequest(college.Management, request, "rejected") },
			func() apitest.Response { return college.Faculty.Post(formatPath(request)+"/cancellation", nil) },
		)
		assert.Equal(t, []int{http.StatusOK, http.StatusConflict, http.StatusConflict, http.StatusConflict}, statuses)
	}

	assert.Equal(t, float64(12-college.CountRows(`leave_requests WHERE status = 'approved'`)), getBalance(college.Faculty))
}

func TestParallelApprovalsCannotOverdrawTheBalance(t *testing.T) {
	college := newCollege(t)
	june, july := requestCasual(college.Faculty, "2026-06-15", "2026-06-23"), requestCasual(college.Faculty, "2026-07-06", "2026-07-14")

	statuses := sendInParallel(
		func() apitest.Response { return decideRequest(college.HR, june, "approved") },
		func() apitest.Response { return decideRequest(college.Management, july, "approved") },
	)

	assert.Equal(t, []int{http.StatusOK, http.StatusConflict}, statuses)
	assert.Equal(t, 5.0, getBalance(college.Faculty))
}

func TestParallelOverlappingRequestsSaveOne(t *testing.T) {
	college := newCollege(t)
	sendRequest := func() apitest.Response {
		return college.Faculty.Post("/leave-requests", buildRequest("casual", "2026-06-15", "2026-06-16"))
	}

	assert.Equal(t, []int{http.StatusCreated, http.StatusConflict, http.StatusConflict}, sendInParallel(sendRequest, sendRequest, sendRequest))
}
