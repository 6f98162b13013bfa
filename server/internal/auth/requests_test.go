package auth_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/internal/apitest"
	"rostra/internal/passwordlinks"
	"rostra/internal/session"
)

const (
	newEmail    = "meera@example.com"
	newPassword = "three unrelated words"
)

var (
	codePattern  = regexp.MustCompile(`\b(\d{6})\b`)
	tokenPattern = regexp.MustCompile(regexp.QuoteMeta(apitest.PublicURL) + `/set-password\?token=(\w+)`)
)

func extractFromLatestMail(t *testing.T, env *apitest.Environment, email string, pattern *regexp.Regexp) string {
	t.Helper()
	messages := env.ListMail(email)
	require.NotEmpty(t, messages)
	match := pattern.FindStringSubmatch(messages[len(messages)-1].Body)
	require.NotNil(t, match)
	return match[1]
}

func requestCode(t *testing.T, env *apitest.Environment, email string) string {
	t.Helper()
	env.Anonymous.Post("/auth/sign-up", apitest.Object{"email": email}).ExpectStatus(http.StatusAccepted)
	return extractFromLatestMail(t, env, email, codePattern)
}

func requestResetToken(t *testing.T, env *apitest.Environment, email string) string {
	t.Helper()
	env.Anonymous.Post("/auth/forgot", apitest.Object{"email": email}).ExpectStatus(http.StatusAccepted)
	return extractFromLatestMail(t, env, email, tokenPattern)
}

// inviteMember adds a pending faculty member and returns their id and the token of their link.
func inviteMember(t *testing.T, college *apitest.College, email string) (uuid.UUID, string) {
	t.Helper()
	staffID := uuid.New()
	college.Exec(`
		INSERT INTO staff (institution_id, id, name, email, role, invitation_pending, created_at)
		VALUES ($1, $2, 'Meera Nair', $3, 'faculty', true, $4)`, college.ID, staffID, email, college.Now())
	return staffID, sendInvitation(t, college, staffID, email)
}

func sendInvitation(t *testing.T, college *apitest.College, staffID uuid.UUID, email string) string {
	t.Helper()
	actor := session.Actor{InstitutionID: college.ID, Name: "Farah Khan", Now: college.Now()}
	require.NoError(t, pgx.BeginFunc(t.Context(), college.DB, func(tx pgx.Tx) error {
		return passwordlinks.SendInvitation(t.Context(), tx, actor, apitest.PublicURL, staffID, "Meera Nair", email)
	}))
	return extractFromLatestMail(t, college.Environment, email, tokenPattern)
}

func confirmSignUp(env *apitest.Environment, email, code string) apitest.Response {
	return env.Anonymous.Post("/auth/sign-up/confirm", apitest.Object{"email": email, "code": code, "name": "Meera Nair", "password": newPassword})
}

func setPassword(env *apitest.Environment, token string) apitest.Response {
	return env.Anonymous.Post("/auth/set-password", apitest.Object{"token": token, "password": newPassword})
}

func signIn(env *apitest.Environment, email, password string) apitest.Response {
	return env.Anonymous.Post("/auth/sign-in", apitest.Object{"email": email, "password": password})
}

// openSession signs member in on another device.
func openSession(college *apitest.College, member *apitest.Client) *apitest.Client {
	return college.NewClient(apitest.Decode[api.SignInResult](signIn(college.Environment, member.Email, apitest.Password)).Token)
}

func signOutOtherDevices(member *apitest.Client) apitest.Response {
	return member.Post("/auth/sign-out-others", apitest.Object{"password": apitest.Password})
}

// adoptToken returns a client that sends the replacement token in response.
func adoptToken(college *apitest.College, response apitest.Response) *apitest.Client {
	return college.NewClient(apitest.Decode[api.ReplacementToken](response).Token)
}
