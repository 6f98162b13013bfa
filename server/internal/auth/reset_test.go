package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rostra/internal/apitest"
)

func changePassword(member *apitest.Client, currentPassword string) apitest.Response {
	return member.Post("/auth/change-password", apitest.Object{"currentPassword": currentPassword, "newPassword": newPassword})
}

func TestResetReplacesThePassword(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	setPassword(college.Environment, requestResetToken(t, college.Environment, college.HR.Email)).ExpectStatus(http.StatusNoContent)

	signIn(college.Environment, college.HR.Email, apitest.Password).ExpectStatus(http.StatusUnauthorized)
	signIn(college.Environment, college.HR.Email, newPassword).ExpectStatus(http.StatusOK)
}

func TestResetEndsSessionsAndStreams(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	stream := college.HR.OpenStream("/events")

	setPassword(college.Environment, requestResetToken(t, college.Environment, college.HR.Email)).ExpectStatus(http.StatusNoContent)

	college.HR.Get("/me").ExpectStatus(http.StatusUnauthorized)
	stream.ExpectEnd()
}

func TestResetLinkWorksOnce(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	token := requestResetToken(t, college.Environment, college.HR.Email)
	setPassword(college.Environment, token).ExpectStatus(http.StatusNoContent)

	setPassword(college.Environment, token).ExpectProblem(http.StatusBadRequest, "link_expired")
}

func TestResetLinkExpiresAfterAnHour(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	token := requestResetToken(t, college.Environment, college.HR.Email)

	college.Advance(time.Hour)

	setPassword(college.Environment, token).ExpectProblem(http.StatusBadRequest, "link_expired")
}

func TestResetEndsTheSignInThrottle(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	failSignIns(college.Environment, college.HR.Email, 10)

	setPassword(college.Environment, requestResetToken(t, college.Environment, college.HR.Email)).ExpectStatus(http.StatusNoContent)

	signIn(college.Environment, college.HR.Email, newPassword).ExpectStatus(http.StatusOK)
}

func TestForgotPasswordAcceptsAnUnknownEmailAndMailsNothing(t *testing.T) {
	t.Parallel()
	env := apitest.NewEnvironment(t)

	env.Anonymous.Post("/auth/forgot", apitest.Object{"email": newEmail}).ExpectStatus(http.StatusAccepted)

	assert.Empty(t, env.ListMail(newEmail))
}

func TestPasswordChangeEndsOnlyOtherSessions(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	otherDevice := openSession(college, college.HR)

	thisDevice := adoptToken(college, changePassword(college.HR, apitest.Password))

	otherDevice.Get("/me").ExpectStatus(http.StatusUnauthorized)
	thisDevice.Get("/me").ExpectStatus(http.StatusOK)
}

func TestPasswordChangeInvalidatesAResetLink(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	token := requestResetToken(t, college.Environment, college.HR.Email)

	changePassword(college.HR, apitest.Password).ExpectStatus(http.StatusOK)

	setPassword(college.Environment, token).ExpectProblem(http.StatusBadRequest, "link_expired")
}

func TestPasswordChangeIsReportedByMail(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	changePassword(college.HR, apitest.Password).ExpectStatus(http.StatusOK)

	assert.Equal(t, "Your Rostra password was changed", college.ListMail(college.HR.Email)[0].Subject)
}

func TestFiveWrongCurrentPasswordsThrottleTheChange(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	for range 5 {
		changePassword(college.HR, wrongPassword).ExpectProblem(http.StatusBadRequest, "wrong_password")
	}

	changePassword(college.HR, apitest.Password).ExpectProblem(http.StatusTooManyRequests, "too_many_attempts")
}
