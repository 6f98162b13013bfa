package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

func signOutAllMembers(college *apitest.College, password string) apitest.Response {
	return college.Management.Post("/institution/sign-out", apitest.Object{"password": password})
}

func TestSigningOutAllMembersEndsEachColleaguesSession(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	otherManagement := college.AddMember("Ravi Menon", api.RoleManagement)

	signOutAllMembers(college, apitest.Password).ExpectStatus(http.StatusNoContent)

	for _, colleague := range []*apitest.Client{college.Admin, college.Faculty, college.HR, otherManagement} {
		colleague.Get("/me").ExpectProblem(http.StatusUnauthorized, "invalid_token")
	}
}

func TestSigningOutAllMembersKeepsTheCallerAndOtherInstitutions(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	otherCollege := college.AddCollege()

	signOutAllMembers(college, apitest.Password).ExpectStatus(http.StatusNoContent)

	college.Management.Get("/me").ExpectStatus(http.StatusOK)
	otherCollege.Faculty.Get("/me").ExpectStatus(http.StatusOK)
}

func TestSigningOutAllMembersEndsTheirStreams(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	stream := college.Faculty.OpenStream("/events")

	signOutAllMembers(college, apitest.Password).ExpectStatus(http.StatusNoContent)

	stream.ExpectEnd()
}

func TestSigningOutAllMembersIsAudited(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	signOutAllMembers(college, apitest.Password).ExpectStatus(http.StatusNoContent)

	assert.Equal(t, 1, college.CountRows("audit_entries WHERE action = 'institution.signed_out' AND actor_id = $1", college.Management.ID))
}

func TestSigningOutAllMembersNeedsThePassword(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	signOutAllMembers(college, "not the password").ExpectProblem(http.StatusBadRequest, "wrong_password")

	college.Faculty.Get("/me").ExpectStatus(http.StatusOK)
}

func TestADeactivatedMemberStillLearnsOfItAfterAllMembersAreSignedOut(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.Exec(`UPDATE staff SET active = false WHERE id = $1`, college.Faculty.ID)

	signOutAllMembers(college, apitest.Password).ExpectStatus(http.StatusNoContent)

	college.Faculty.Get("/me").ExpectProblem(http.StatusForbidden, "account_disabled")
}
