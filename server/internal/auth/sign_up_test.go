package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
	"rostra/internal/server"
)

func getOtherCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func TestSignUpAndSetupMakeTheCreatorManagement(t *testing.T) {
	t.Parallel()
	env := apitest.NewEnvironment(t)
	creator := env.NewClient(apitest.Decode[api.SignInResult](confirmSignUp(env, newEmail, requestCode(t, env, newEmail))).Token)

	creator.Post("/institutions", apitest.Object{"name": "Hillview College", "academicYear": "2026-27", "departments": []string{"Physics"}}).
		ExpectStatus(http.StatusCreated)

	assert.Equal(t, api.RoleManagement, apitest.Decode[api.Me](creator.Get("/me")).Staff.Role)
}

func TestNewAccountMustCompleteSetup(t *testing.T) {
	t.Parallel()
	env := apitest.NewEnvironment(t)

	result := apitest.Decode[api.SignInResult](confirmSignUp(env, newEmail, requestCode(t, env, newEmail)))

	env.NewClient(result.Token).Get("/me").ExpectProblem(http.StatusForbidden, "setup_required")
}

func TestCodeExpiresAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	env := apitest.NewEnvironment(t)
	code := requestCode(t, env, newEmail)

	env.Advance(15 * time.Minute)

	confirmSignUp(env, newEmail, code).ExpectProblem(http.StatusBadRequest, "code_expired")
}

func TestCodeExpiresAfterFiveWrongAttempts(t *testing.T) {
	t.Parallel()
	env := apitest.NewEnvironment(t)
	code := requestCode(t, env, newEmail)

	for range 5 {
		confirmSignUp(env, newEmail, getOtherCode(code)).ExpectProblem(http.StatusBadRequest, "wrong_code")
	}

	confirmSignUp(env, newEmail, code).ExpectProblem(http.StatusBadRequest, "code_expired")
}

func TestCodeWorksOnce(t *testing.T) {
	t.Parallel()
	env := apitest.NewEnvironment(t)
	code := requestCode(t, env, newEmail)
	confirmSignUp(env, newEmail, code).ExpectStatus(http.StatusOK)

	confirmSignUp(env, newEmail, code).ExpectProblem(http.StatusBadRequest, "code_expired")
}

func TestSignUpWithKnownEmailMailsNoCode(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.Anonymous.Post("/auth/sign-up", apitest.Object{"email": college.Admin.Email}).ExpectStatus(http.StatusAccepted)

	assert.NotRegexp(t, codePattern, college.ListMail(college.Admin.Email)[0].Body)
}

func TestSixthMailToOneEmailInAnHourIsRefused(t *testing.T) {
	t.Parallel()
	env := apitest.NewEnvironment(t)
	for range 5 {
		requestCode(t, env, newEmail)
	}

	env.Anonymous.Post("/auth/sign-up", apitest.Object{"email": newEmail}).ExpectProblem(http.StatusTooManyRequests, "too_many_attempts")
}

func TestOperatorCanCloseSignUp(t *testing.T) {
	t.Parallel()
	env := apitest.NewEnvironment(t, func(options *server.Options) { options.Config.SignUpOpen = false })

	env.Anonymous.Post("/auth/sign-up", apitest.Object{"email": newEmail}).ExpectProblem(http.StatusForbidden, "sign_up_closed")
	confirmSignUp(env, newEmail, "123456").ExpectProblem(http.StatusForbidden, "sign_up_closed")
}

func TestPasswordOutsideTheRulesIsRefused(t *testing.T) {
	t.Parallel()
	env := apitest.NewEnvironment(t)
	code := requestCode(t, env, newEmail)
	expectedCodes := map[string]string{
		"nine char":             "invalid_request",
		strings.Repeat("é", 37): "password_too_long",
		"QwertyUiop":            "password_too_common",
		"Rostra-College-2026!":  "password_too_common",
	}

	for password, expectedCode := range expectedCodes {
		response := env.Anonymous.Post("/auth/sign-up/confirm", apitest.Object{"email": newEmail, "code": code, "name": "Meera", "password": password})

		assert.Contains(t, *response.ExpectProblem(http.StatusBadRequest, expectedCode).Fields, "password")
	}
}
