package auth_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

func getCurrentSignIn(client *apitest.Client) api.ActiveSignIn {
	return apitest.Decode[api.ActiveSignInList](client.Get("/auth/sessions")).Items[0]
}

func signOutDevice(caller, device *apitest.Client, password string) apitest.Response {
	return caller.Post("/auth/sessions/"+getCurrentSignIn(device).ID.String()+"/sign-out", apitest.Object{"password": password})
}

func signOutMember(caller *apitest.Client, memberID uuid.UUID) apitest.Response {
	return caller.Post("/staff/"+memberID.String()+"/sign-out", nil)
}

func TestASessionIsListedWithItsDeviceName(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	result := apitest.Decode[api.SignInResult](college.Anonymous.Post("/auth/sign-in",
		apitest.Object{"email": college.HR.Email, "password": apitest.Password, "deviceName": "Pixel 9"}))

	assert.Equal(t, new("Pixel 9"), getCurrentSignIn(college.NewClient(result.Token)).DeviceName)
}

func TestSigningOutOneDeviceKeepsTheOthers(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	lostDevice, keptDevice := openSession(college, college.HR), openSession(college, college.HR)
	stream := lostDevice.OpenStream("/events")

	signOutDevice(college.HR, lostDevice, apitest.Password).ExpectStatus(http.StatusNoContent)

	stream.ExpectEnd()
	lostDevice.Get("/me").ExpectStatus(http.StatusUnauthorized)
	keptDevice.Get("/me").ExpectStatus(http.StatusOK)
}

func TestSigningOutOneDeviceNeedsThePassword(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	signOutDevice(college.HR, openSession(college, college.HR), wrongPassword).ExpectProblem(http.StatusBadRequest, "wrong_password")
}

func TestAColleaguesSessionIsUnknown(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	signOutDevice(college.HR, college.Faculty, apitest.Password).ExpectProblem(http.StatusForbidden, "unknown_record")
}

func TestHRSignsAColleagueOutEverywhere(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	signOutMember(college.HR, college.Faculty.ID).ExpectStatus(http.StatusNoContent)

	college.Faculty.Get("/me").ExpectStatus(http.StatusUnauthorized)
	signIn(college.Environment, college.Faculty.Email, apitest.Password).ExpectStatus(http.StatusOK)
}

func TestHRCannotSignManagementOut(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	signOutMember(college.HR, college.Management.ID).ExpectProblem(http.StatusForbidden, "management_required")
}
