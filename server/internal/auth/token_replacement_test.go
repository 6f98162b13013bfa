package auth_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rostra/internal/apitest"
)

func TestPasswordChangeInvalidatesTheEarlierToken(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	changePassword(college.HR, apitest.Password).ExpectStatus(http.StatusOK)

	college.HR.Get("/me").ExpectProblem(http.StatusUnauthorized, "invalid_token")
}

func TestSigningOutOtherDevicesInvalidatesTheEarlierToken(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	signOutOtherDevices(college.HR).ExpectStatus(http.StatusOK)

	college.HR.Get("/me").ExpectProblem(http.StatusUnauthorized, "invalid_token")
}

func TestARefusedPasswordChangeKeepsTheToken(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	changePassword(college.HR, wrongPassword).ExpectProblem(http.StatusBadRequest, "wrong_password")

	college.HR.Get("/me").ExpectStatus(http.StatusOK)
}

func TestTheStreamOfAReplacedTokenEnds(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	stream := college.HR.OpenStream("/events")

	changePassword(college.HR, apitest.Password).ExpectStatus(http.StatusOK)

	stream.ExpectEnd()
}

func TestAReplacedTokenKeepsItsPushRegistration(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.HR.Post("/push-tokens", apitest.Object{"token": "phone"}).ExpectStatus(http.StatusNoContent)

	changePassword(college.HR, apitest.Password).ExpectStatus(http.StatusOK)

	assert.Equal(t, 1, college.CountRows("push_tokens WHERE staff_id = $1", college.HR.ID))
}

func TestAReplacementTokenExpiresThirtyDaysAfterSignIn(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	device := openSession(college, college.HR)
	for range 2 {
		college.Advance(13 * 24 * time.Hour)
		device = adoptToken(college, signOutOtherDevices(device))
	}

	college.Advance(4 * 24 * time.Hour)

	device.Get("/me").ExpectStatus(http.StatusUnauthorized)
}

func TestOneOfTwoDevicesThatSignEachOtherOutStaysSignedIn(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	statuses := make([]int, 2)

	var requests sync.WaitGroup
	for index, device := range []*apitest.Client{college.HR, openSession(college, college.HR)} {
		requests.Go(func() { statuses[index] = signOutOtherDevices(device).Status })
	}
	requests.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusUnauthorized}, statuses)
}
