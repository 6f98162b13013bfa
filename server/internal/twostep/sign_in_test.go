package twostep_test

import (
	"net/http"
	"regexp"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/internal/apitest"
	"rostra/internal/authenticator"
	"rostra/internal/server"
)

const nextJWTSecret = "the next secret, also 32 bytes or more"

func failCodes(member enrolledMember, count int) {
	for range count {
		member.signIn(wrongCode).ExpectProblem(http.StatusBadRequest, "wrong_two_step_code")
	}
}

func startWithNextSecret(college *apitest.College) *apitest.Environment {
	return college.StartReplica(func(options *server.Options) { options.Config.JWTSecret = nextJWTSecret })
}

func reencryptSecrets(t *testing.T, college *apitest.College, previousSecret string) (unreadableCount int) {
	cipher, err := authenticator.NewCipher(nextJWTSecret)
	require.NoError(t, err)
	unreadableCount, err = cipher.ReencryptSecrets(t.Context(), college.DB, previousSecret)
	require.NoError(t, err)
	return unreadableCount
}

func TestSignInNeedsTheCode(t *testing.T) {
	t.Parallel()
	_, member := newEnrolledFaculty(t)

	member.signIn("").ExpectProblem(http.StatusUnauthorized, "two_step_code_required")
	member.signIn(member.getCode()).ExpectStatus(http.StatusOK)
}

func TestAWrongPasswordDoesNotRevealTheSecondStep(t *testing.T) {
	t.Parallel()
	college, member := newEnrolledFaculty(t)

	college.Anonymous.Post("/auth/sign-in", apitest.Object{"email": member.Email, "password": "a wrong password"}).
		ExpectProblem(http.StatusUnauthorized, "invalid_credentials")
}

func TestParallelSignInsUseACodeOnce(t *testing.T) {
	t.Parallel()
	_, member := newEnrolledFaculty(t)
	code, statuses := member.getCode(), make([]int, 3)

	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = member.signIn(code).Status })
	}
	requests.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusBadRequest, http.StatusBadRequest}, statuses)
}

func TestTheCodeThatConfirmedTheSetupCannotSignIn(t *testing.T) {
	t.Parallel()
	college, member := newEnrolledFaculty(t)

	member.signIn(generateCode(t, member.key, college.Now().Add(-stepDuration))).ExpectProblem(http.StatusBadRequest, "wrong_two_step_code")
}

func TestACodeOutlastsItsStepByOneStep(t *testing.T) {
	t.Parallel()
	college, member := newEnrolledFaculty(t)
	college.Advance(time.Hour)

	member.signIn(generateCode(t, member.key, college.Now().Add(-2*stepDuration))).ExpectStatus(http.StatusBadRequest)
	member.signIn(generateCode(t, member.key, college.Now().Add(-stepDuration))).ExpectStatus(http.StatusOK)
}

func TestFiveWrongCodesThrottleEveryReplica(t *testing.T) {
	t.Parallel()
	college, member := newEnrolledFaculty(t)

	failCodes(member, 5)

	signIn(college.StartReplica(), member.Email, member.getCode()).ExpectProblem(http.StatusTooManyRequests, "too_many_attempts")
}

func TestTwentyWrongCodesThrottleTheRestOfTheDay(t *testing.T) {
	t.Parallel()
	college, member := newEnrolledFaculty(t)

	for range 4 {
		failCodes(member, 5)
		college.Advance(time.Hour)
	}

	member.signIn(member.getCode()).ExpectProblem(http.StatusTooManyRequests, "too_many_attempts")
}

func TestARecoveryCodeWorksWhileCodesAreThrottled(t *testing.T) {
	t.Parallel()
	_, member := newEnrolledFaculty(t)

	failCodes(member, 5)

	member.signIn(member.recoveryCodes[0]).ExpectStatus(http.StatusOK)
}

func TestARecoveryCodeWorksOnce(t *testing.T) {
	t.Parallel()
	_, member := newEnrolledFaculty(t)

	member.signIn(member.recoveryCodes[0]).ExpectStatus(http.StatusOK)

	member.signIn(member.recoveryCodes[0]).ExpectProblem(http.StatusBadRequest, "wrong_two_step_code")
	assert.Equal(t, 7, getStatus(member.Client).RecoveryCodeCount)
}

func TestARecoveryCodeMatchesWithoutCaseOrPunctuation(t *testing.T) {
	t.Parallel()
	_, member := newEnrolledFaculty(t)

	member.signIn(strings.ToLower(strings.ReplaceAll(member.recoveryCodes[0], "-", " "))).ExpectStatus(http.StatusOK)
}

func TestAnotherAccountsRecoveryCodeIsRefused(t *testing.T) {
	t.Parallel()
	college, member := newEnrolledFaculty(t)

	member.signIn(enrolMember(t, college, college.HR).recoveryCodes[0]).ExpectProblem(http.StatusBadRequest, "wrong_two_step_code")
}

func TestTheUseOfARecoveryCodeIsMailed(t *testing.T) {
	t.Parallel()
	college, member := newEnrolledFaculty(t)

	member.signIn(member.recoveryCodes[0]).ExpectStatus(http.StatusOK)

	assert.Contains(t, college.ListMail(member.Email)[1].Body, "Codes left: 7.")
}

func TestAPasswordResetKeepsTheSecondStep(t *testing.T) {
	t.Parallel()
	college, member := newEnrolledFaculty(t)
	college.Anonymous.Post("/auth/forgot", apitest.Object{"email": member.Email}).ExpectStatus(http.StatusAccepted)
	token := regexp.MustCompile(`token=(\w+)`).FindStringSubmatch(college.ListMail(member.Email)[1].Body)[1]

	college.Anonymous.Post("/auth/set-password", apitest.Object{"token": token, "password": apitest.Password}).ExpectStatus(http.StatusNoContent)

	member.signIn("").ExpectProblem(http.StatusUnauthorized, "two_step_code_required")
}

func TestCodesWorkAfterJWTSecretIsRotated(t *testing.T) {
	t.Parallel()
	college, member := newEnrolledFaculty(t)

	assert.Zero(t, reencryptSecrets(t, college, apitest.JWTSecret))

	signIn(startWithNextSecret(college), member.Email, member.getCode()).ExpectStatus(http.StatusOK)
}

func TestOnlyRecoveryCodesWorkAfterJWTSecretIsLost(t *testing.T) {
	t.Parallel()
	college, member := newEnrolledFaculty(t)
	replica := startWithNextSecret(college)

	assert.Equal(t, 1, reencryptSecrets(t, college, ""))

	signIn(replica, member.Email, "").ExpectProblem(http.StatusUnauthorized, "two_step_code_required")
	signIn(replica, member.Email, member.getCode()).ExpectProblem(http.StatusConflict, "authenticator_unreadable")
	signIn(replica, member.Email, member.recoveryCodes[0]).ExpectStatus(http.StatusOK)
}

func TestADeactivatedMembersSignInConsumesNoCode(t *testing.T) {
	t.Parallel()
	college, member := newEnrolledFaculty(t)

	for kind, code := range map[string]string{"TOTP": member.getCode(), "recovery code": member.recoveryCodes[0]} {
		college.Exec(`UPDATE staff SET active = false WHERE id = $1`, member.ID)
		member.signIn(code).ExpectProblem(http.StatusForbidden, "account_disabled")
		college.Exec(`UPDATE staff SET active = true WHERE id = $1`, member.ID)

		assert.Equal(t, http.StatusOK, member.signIn(code).Status, kind)
	}
}

func TestANewKeyAfterAResetIsNotThrottledByEarlierWrongCodes(t *testing.T) {
	t.Parallel()
	college, member := newEnrolledFaculty(t)
	for range 4 {
		college.Advance(time.Hour)
		failCodes(member, 5)
	}
	resetMember(college.HR, member.ID, "").ExpectStatus(http.StatusNoContent)
	member.Token = apitest.Decode[api.SignInResult](member.signIn("")).Token

	member = enrolMember(t, college, member.Client)

	member.signIn(member.getCode()).ExpectStatus(http.StatusOK)
}
