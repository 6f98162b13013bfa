package twostep_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

func TestSetupNeedsThePassword(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.HR.Post("/auth/two-step/setup", apitest.Object{"password": "a wrong password"}).ExpectProblem(http.StatusBadRequest, "wrong_password")
}

func TestAnUnconfirmedKeyDoesNotAffectSignIn(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	startSetup(college.HR, "")

	signIn(college.Environment, college.HR.Email, "").ExpectStatus(http.StatusOK)
}

func TestAWrongConfirmationCanBeRetried(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	key := startSetup(college.HR, "").Key

	college.HR.Post("/auth/two-step/confirm", apitest.Object{"code": generateCode(t, key, college.Now().Add(time.Hour))}).
		ExpectProblem(http.StatusBadRequest, "wrong_two_step_code")

	confirmSetup(t, college, college.HR, key).ExpectStatus(http.StatusOK)
}

func TestASetupExpiresAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	key := startSetup(college.HR, "").Key

	college.Advance(15 * time.Minute)

	confirmSetup(t, college, college.HR, key).ExpectProblem(http.StatusConflict, "two_step_setup_expired")
}

func TestAnotherSessionCannotConfirmASetup(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	key := startSetup(college.HR, "").Key

	confirmSetup(t, college, college.SignInAs(college.HR.ID), key).ExpectProblem(http.StatusConflict, "two_step_setup_expired")
}

func TestTurningOnEndsOnlyOtherSessions(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	otherDevice := college.SignInAs(college.HR.ID)

	enrolMember(t, college, college.HR)

	otherDevice.Get("/me").ExpectStatus(http.StatusUnauthorized)
	assert.Equal(t, api.TwoStepStatus{IsEnabled: true, RecoveryCodeCount: 8}, getStatus(college.HR))
}

func TestTurningOnIsAuditedAndMailed(t *testing.T) {
	t.Parallel()

	college, member := newEnrolledFaculty(t)

	assert.Equal(t, 1, college.CountRows("audit_entries WHERE action = 'two_step.turned_on' AND record_id = $1", member.ID))
	assert.Equal(t, "Two-step sign-in is on for your Rostra account", getLatestSubject(college, member.Email))
}

func TestTheKeyIsNotStoredAsText(t *testing.T) {
	t.Parallel()

	college, member := newEnrolledFaculty(t)

	assert.Equal(t, 1, college.CountRows("authenticators WHERE position($1::bytea IN encrypted_secret) = 0", []byte(member.key)))
}

func TestEachChangeNeedsTheCodeOnceItIsOn(t *testing.T) {
	t.Parallel()
	_, member := newEnrolledFaculty(t)

	for _, path := range []string{"/auth/two-step/setup", "/auth/two-step/recovery-codes", "/auth/two-step/turn-off"} {
		member.Post(path, buildProof("")).ExpectProblem(http.StatusBadRequest, "two_step_code_required")
	}
}

func TestANewAuthenticatorReplacesTheKeyAndRecoveryCodes(t *testing.T) {
	t.Parallel()
	college, member := newEnrolledFaculty(t)
	newKey := startSetup(member.Client, member.recoveryCodes[0]).Key

	confirmSetup(t, college, member.Client, newKey).ExpectStatus(http.StatusOK)

	college.Advance(stepDuration)
	member.signIn(member.getCode()).ExpectStatus(http.StatusBadRequest)
	member.signIn(member.recoveryCodes[1]).ExpectStatus(http.StatusBadRequest)
	member.signIn(generateCode(t, newKey, college.Now())).ExpectStatus(http.StatusOK)
}

func TestNewRecoveryCodesReplaceTheEarlierOnes(t *testing.T) {
	t.Parallel()
	_, member := newEnrolledFaculty(t)

	replaced := apitest.Decode[api.RecoveryCodes](member.Post("/auth/two-step/recovery-codes", buildProof(member.getCode())))

	member.signIn(member.recoveryCodes[0]).ExpectStatus(http.StatusBadRequest)
	member.signIn(replaced.RecoveryCodes[0]).ExpectStatus(http.StatusOK)
}

func TestThePasswordIsEnoughAfterTurningOff(t *testing.T) {
	t.Parallel()
	_, member := newEnrolledFaculty(t)

	member.Post("/auth/two-step/turn-off", buildProof(member.getCode())).ExpectStatus(http.StatusOK)

	member.signIn("").ExpectStatus(http.StatusOK)
}

func TestTurningOnReplacesTheToken(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	key := startSetup(college.HR, "").Key

	confirmed := apitest.Decode[api.ConfirmedSetup](confirmSetup(t, college, college.HR, key))

	college.HR.Get("/me").ExpectStatus(http.StatusUnauthorized)
	college.NewClient(confirmed.Token).Get("/me").ExpectStatus(http.StatusOK)
}

func TestTurningOffReplacesTheToken(t *testing.T) {
	t.Parallel()
	college, member := newEnrolledFaculty(t)

	replacement := apitest.Decode[api.ReplacementToken](member.Post("/auth/two-step/turn-off", buildProof(member.getCode())))

	member.Get("/me").ExpectStatus(http.StatusUnauthorized)
	college.NewClient(replacement.Token).Get("/me").ExpectStatus(http.StatusOK)
}
