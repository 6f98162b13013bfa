package twostep_test

import (
	"testing"
	"time"

	"github.com/pquerna/otp/totp"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/internal/apitest"
)

const (
	stepDuration = 30 * time.Second
	// wrongCode has five digits, so it can never equal a TOTP.
	wrongCode = "00000"
)

// enrolledMember is a member with an authenticator app.
type enrolledMember struct {
	*apitest.Client
	t             *testing.T
	college       *apitest.College
	key           string
	recoveryCodes []string
}

func startSetup(client *apitest.Client, code string) api.AuthenticatorKey {
	return apitest.Decode[api.AuthenticatorKey](client.Post("/auth/two-step/setup", buildProof(code)))
}

func confirmSetup(t *testing.T, college *apitest.College, client *apitest.Client, key string) apitest.Response {
	return client.Post("/auth/two-step/confirm", apitest.Object{"code": generateCode(t, key, college.Now())})
}

// enrolMember turns two-step sign-in on, gives client its new token, and advances the clock to the first unused code.
func enrolMember(t *testing.T, college *apitest.College, client *apitest.Client) enrolledMember {
	key := startSetup(client, "").Key
	confirmed := apitest.Decode[api.ConfirmedSetup](confirmSetup(t, college, client, key))
	client.Token = confirmed.Token
	college.Advance(stepDuration)
	return enrolledMember{client, t, college, key, confirmed.RecoveryCodes}
}

func newEnrolledFaculty(t *testing.T) (*apitest.College, enrolledMember) {
	college := apitest.NewCollege(t)
	return college, enrolMember(t, college, college.Faculty)
}

func generateCode(t *testing.T, key string, instant time.Time) string {
	code, err := totp.GenerateCode(key, instant)
	require.NoError(t, err)
	return code
}

func (m enrolledMember) getCode() string {
	return generateCode(m.t, m.key, m.college.Now())
}

func (m enrolledMember) signIn(code string) apitest.Response {
	return signIn(m.college.Environment, m.Email, code)
}

func signIn(env *apitest.Environment, email, code string) apitest.Response {
	body := buildProof(code)
	body["email"] = email
	return env.Anonymous.Post("/auth/sign-in", body)
}

// buildProof returns the correct password, with code unless it is empty.
func buildProof(code string) apitest.Object {
	if code == "" {
		return apitest.Object{"password": apitest.Password}
	}
	return apitest.Object{"password": apitest.Password, "code": code}
}

func getStatus(client *apitest.Client) api.TwoStepStatus {
	return apitest.Decode[api.TwoStepStatus](client.Get("/auth/two-step"))
}

func getLatestSubject(college *apitest.College, email string) string {
	messages := college.ListMail(email)
	return messages[len(messages)-1].Subject
}
