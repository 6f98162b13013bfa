package auth_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/internal/apitest"
	"rostra/internal/server"
)

const wrongPassword = "not the password"

func failSignIns(env *apitest.Environment, email string, attemptCount int) {
	for range attemptCount {
		signIn(env, email, wrongPassword).ExpectStatus(http.StatusUnauthorized)
	}
}

func trustLoopbackProxy(options *server.Options) {
	options.Config.TrustedProxies = []string{"127.0.0.1"}
}

// signInForwarded returns the status of a sign-in that a proxy forwards for clientIP.
func signInForwarded(t *testing.T, env *apitest.Environment, clientIP, email, password string) int {
	t.Helper()
	body, err := json.Marshal(api.Credentials{Email: email, Password: password})
	require.NoError(t, err)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, env.URL+"/auth/sign-in", bytes.NewReader(body))
	require.NoError(t, err)
	request.Header = http.Header{"Content-Type": {"application/json"}, "X-Forwarded-For": {clientIP}}
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

func TestEmailMatchesWithoutCaseOrSurroundingSpaces(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	response := signIn(college.Environment, " "+strings.ToUpper(college.HR.Email)+" ", apitest.Password)

	assert.Equal(t, api.RoleHr, apitest.Decode[api.SignInResult](response).Staff.Role)
}

func TestUnknownEmailAndWrongPasswordAreRefusedAlike(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	for _, email := range []string{college.HR.Email, newEmail} {
		refusal := signIn(college.Environment, email, wrongPassword).ExpectProblem(http.StatusUnauthorized, "invalid_credentials")

		assert.Equal(t, "Email or password incorrect", refusal.Detail)
	}
}

func TestDeactivatedMemberCannotSignIn(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.Exec(`UPDATE staff SET active = false WHERE id = $1`, college.Faculty.ID)

	signIn(college.Environment, college.Faculty.Email, apitest.Password).ExpectProblem(http.StatusForbidden, "account_disabled")
}

func TestDeactivationAppliesToTheNextCall(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.Exec(`UPDATE staff SET active = false WHERE id = $1`, college.Faculty.ID)

	assert.Equal(t, "Account disabled", college.Faculty.Get("/me").ExpectProblem(http.StatusForbidden, "account_disabled").Detail)
}

func TestSignOutInvalidatesTheToken(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.Faculty.Post("/auth/sign-out", nil).ExpectStatus(http.StatusNoContent)

	college.Faculty.Get("/me").ExpectStatus(http.StatusUnauthorized)
}

func TestMemberListsOnlyTheirOwnSessions(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	sessions := apitest.Decode[api.ActiveSignInList](openSession(college, college.Faculty).Get("/auth/sessions")).Items

	require.Len(t, sessions, 2)
	assert.True(t, sessions[0].IsCurrent)
}

func TestSigningOutOtherDevicesKeepsThisOne(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	otherDevice := openSession(college, college.Faculty)

	thisDevice := adoptToken(college, signOutOtherDevices(college.Faculty))

	otherDevice.Get("/me").ExpectStatus(http.StatusUnauthorized)
	thisDevice.Get("/me").ExpectStatus(http.StatusOK)
}

func TestIdleSessionExpiresAfterFourteenDays(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	device := openSession(college, college.Faculty)

	college.Advance(14 * 24 * time.Hour)

	device.Get("/me").ExpectStatus(http.StatusUnauthorized)
}

func TestActiveSessionExpiresAfterThirtyDays(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	device := openSession(college, college.Faculty)

	for range 3 {
		device.Get("/me").ExpectStatus(http.StatusOK)
		college.Advance(10 * 24 * time.Hour)
	}

	device.Get("/me").ExpectStatus(http.StatusUnauthorized)
}

func TestTenFailuresThrottleSignInOnEveryReplica(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	failSignIns(college.Environment, college.HR.Email, 10)

	signIn(college.StartReplica(), college.HR.Email, apitest.Password).ExpectProblem(http.StatusTooManyRequests, "too_many_attempts")
}

func TestParallelFailuresCannotExceedTheLimit(t *testing.T) {
	t.Parallel()
	env := apitest.NewEnvironment(t)
	var attempts sync.WaitGroup
	var checkedCount atomic.Int32

	for range 30 {
		attempts.Go(func() {
			if signIn(env, newEmail, wrongPassword).Status == http.StatusUnauthorized {
				checkedCount.Add(1)
			}
		})
	}
	attempts.Wait()

	assert.EqualValues(t, 10, checkedCount.Load())
}

func TestThrottleEndsAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	failSignIns(college.Environment, college.HR.Email, 10)

	college.Advance(15 * time.Minute)

	signIn(college.Environment, college.HR.Email, apitest.Password).ExpectStatus(http.StatusOK)
}

func TestThrottledMemberDoesNotAffectAColleagueOnTheSameIP(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	failSignIns(college.Environment, college.HR.Email, 10)

	signIn(college.Environment, college.Faculty.Email, apitest.Password).ExpectStatus(http.StatusOK)
}

func TestThrottledIPStillAdmitsMembersWhoSignedInFromItBefore(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	openSession(college, college.Faculty)

	for index := range 500 {
		failSignIns(college.Environment, fmt.Sprintf("visitor%d@example.com", index), 1)
	}

	signIn(college.Environment, college.HR.Email, apitest.Password).ExpectStatus(http.StatusTooManyRequests)
	signIn(college.Environment, college.Faculty.Email, apitest.Password).ExpectStatus(http.StatusOK)
}

func TestFailuresFromManyIPsThrottleOnlyUnfamiliarIPs(t *testing.T) {
	t.Parallel()
	college := apitest.NewEnvironment(t, trustLoopbackProxy).AddCollege()
	env, email := college.Environment, college.HR.Email
	openSession(college, college.HR)

	for index := range 60 {
		signInForwarded(t, env, fmt.Sprintf("192.0.2.%d", index), email, wrongPassword)
	}

	assert.Equal(t, http.StatusTooManyRequests, signInForwarded(t, env, "192.0.2.200", email, apitest.Password))
	signIn(env, email, apitest.Password).ExpectStatus(http.StatusOK)
}

func TestForwardedIPFromAnUntrustedProxyIsIgnored(t *testing.T) {
	t.Parallel()
	env := apitest.NewEnvironment(t)

	failSignIns(env, newEmail, 10)

	assert.Equal(t, http.StatusTooManyRequests, signInForwarded(t, env, "192.0.2.1", newEmail, wrongPassword))
}
