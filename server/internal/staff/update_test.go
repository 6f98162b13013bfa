package staff_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/internal/apitest"
)

func TestEditKeepsAbsentFields(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	member := apitest.Decode[api.Staff](college.HR.Patch(getPath(college.Faculty.ID), apitest.Object{"phone": "98450 12345"}))

	assert.Equal(t, []any{"Nikhil Das", "98450 12345", &college.DepartmentID}, []any{member.Name, member.Phone, member.DepartmentID})
}

func TestNullRemovesTheDepartment(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	member := apitest.Decode[api.Staff](college.HR.Patch(getPath(college.Faculty.ID), apitest.Object{"departmentId": nil}))

	assert.Nil(t, member.DepartmentID)
}

func TestEditRefusesAnOutdatedVersion(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	edit := apitest.Object{"name": "Nikhil D.", "version": 1}
	college.HR.Patch(getPath(college.Faculty.ID), edit).ExpectStatus(http.StatusOK)

	college.HR.Patch(getPath(college.Faculty.ID), edit).ExpectProblem(http.StatusConflict, "version_outdated")
}

func TestEmailIsLockedOnceTheInvitationIsAccepted(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.Management.Patch(getPath(college.Faculty.ID), apitest.Object{"email": "new@example.com"}).ExpectProblem(http.StatusForbidden, "email_locked")
}

func TestHRCannotGrantManagement(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.HR.Patch(getPath(college.Faculty.ID), apitest.Object{"role": "management"}).ExpectProblem(http.StatusForbidden, "management_required")
}

func TestHRCannotEditAManagementMember(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.HR.Patch(getPath(college.Management.ID), apitest.Object{"name": "A. Rao"}).ExpectProblem(http.StatusForbidden, "management_required")
}

func TestNobodyChangesTheirOwnRole(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	for _, client := range []*apitest.Client{college.HR, college.Management} {
		client.Patch(getPath(client.ID), apitest.Object{"role": "admin"}).ExpectProblem(http.StatusForbidden, "own_role_locked")
	}
}

func TestRoleChangeAppliesToTheNextCall(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.HR.Patch(getPath(college.Admin.ID), apitest.Object{"role": "faculty"}).ExpectStatus(http.StatusOK)

	college.Admin.Post("/departments", apitest.Object{"name": "Commerce"}).ExpectStatus(http.StatusForbidden)
}

func TestDeactivationDisablesTheNextCall(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.HR.Patch(getPath(college.Faculty.ID), apitest.Object{"active": false}).ExpectStatus(http.StatusOK)

	college.Faculty.Get("/me").ExpectProblem(http.StatusForbidden, "account_disabled")
}

func TestDeactivationEndsOpenStreams(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	stream := college.Faculty.OpenStream("/events")

	college.HR.Patch(getPath(college.Faculty.ID), apitest.Object{"active": false}).ExpectStatus(http.StatusOK)

	stream.ExpectEnd()
}

func TestReactivationRequiresANewSignIn(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.HR.Patch(getPath(college.Faculty.ID), apitest.Object{"active": false}).ExpectStatus(http.StatusOK)

	college.HR.Patch(getPath(college.Faculty.ID), apitest.Object{"active": true}).ExpectStatus(http.StatusOK)

	college.Faculty.Get("/me").ExpectStatus(http.StatusUnauthorized)
	college.Anonymous.Post("/auth/sign-in", apitest.Object{"email": college.Faculty.Email, "password": apitest.Password}).ExpectStatus(http.StatusOK)
}

func TestAPendingInvitationDoesNotReplaceTheLastManagementMember(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	inviteMember(college, apitest.Object{"role": "management"})

	response := college.Management.Patch(getPath(college.Management.ID), apitest.Object{"active": false})

	response.ExpectProblem(http.StatusConflict, "last_management")
}

func TestParallelDemotionsLeaveAManagementMember(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	first, second := college.Management, college.AddMember("Ravi Menon", api.RoleManagement)

	for range 10 {
		college.Exec(`UPDATE staff SET role = 'management' WHERE id IN ($1, $2)`, first.ID, second.ID)
		var requests sync.WaitGroup
		requests.Go(func() { first.Patch(getPath(second.ID), apitest.Object{"role": "admin"}) })
		requests.Go(func() { second.Patch(getPath(first.ID), apitest.Object{"role": "admin"}) })
		requests.Wait()

		require.Equal(t, 1, college.CountRows(`staff WHERE role = 'management'`))
	}
}
