package twostep_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/internal/apitest"
)

func resetMember(caller *apitest.Client, memberID uuid.UUID, code string) apitest.Response {
	return caller.Post("/staff/"+memberID.String()+"/two-step-reset", buildProof(code))
}

func setPolicy(caller *apitest.Client, isRequired bool, code string) apitest.Response {
	body := buildProof(code)
	body["isRequired"] = isRequired
	return caller.Put("/institution/two-step", body)
}

// requireTwoStep enrols the college's Management, who then requires it of everyone.
func requireTwoStep(t *testing.T, college *apitest.College) enrolledMember {
	management := enrolMember(t, college, college.Management)
	setPolicy(management.Client, true, management.recoveryCodes[0]).ExpectStatus(http.StatusNoContent)
	return management
}

func TestAResetRemovesTheSecondStepAndEndsSessions(t *testing.T) {
	t.Parallel()
	college, member := newEnrolledFaculty(t)

	resetMember(college.HR, member.ID, "").ExpectStatus(http.StatusNoContent)

	member.Get("/me").ExpectStatus(http.StatusUnauthorized)
	member.signIn("").ExpectStatus(http.StatusOK)
}

func TestAResetIsAuditedAndMailedToTheMember(t *testing.T) {
	t.Parallel()
	college, member := newEnrolledFaculty(t)

	resetMember(college.HR, member.ID, "").ExpectStatus(http.StatusNoContent)

	assert.Equal(t, 1, college.CountRows("audit_entries WHERE action = 'two_step.reset' AND actor_id = $1", college.HR.ID))
	assert.Equal(t, "Two-step sign-in was reset for your Rostra account", getLatestSubject(college, member.Email))
}

func TestAResetNeedsTheCallersOwnCode(t *testing.T) {
	t.Parallel()
	college, member := newEnrolledFaculty(t)
	enrolMember(t, college, college.HR)

	resetMember(college.HR, member.ID, "").ExpectProblem(http.StatusBadRequest, "two_step_code_required")
}

func TestHRCannotResetManagement(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	enrolMember(t, college, college.Management)

	resetMember(college.HR, college.Management.ID, "").ExpectProblem(http.StatusForbidden, "management_required")
}

func TestNobodyResetsTheirOwnAccount(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	member := enrolMember(t, college, college.HR)

	resetMember(member.Client, member.ID, member.getCode()).ExpectProblem(http.StatusForbidden, "own_account_locked")
}

func TestOnlyHRAndManagementSeeWhetherAColleagueHasIt(t *testing.T) {
	t.Parallel()
	college, member := newEnrolledFaculty(t)
	path := "/staff/" + member.ID.String()

	assert.Equal(t, new(true), apitest.Decode[api.Staff](college.HR.Get(path)).TwoStepEnabled)
	assert.Nil(t, apitest.Decode[api.Staff](college.Admin.Get(path)).TwoStepEnabled)
}

func TestManagementEnrolsBeforeRequiringIt(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	setPolicy(college.Management, true, "").ExpectProblem(http.StatusConflict, "two_step_off")
}

func TestAMemberIsRefusedUntilTheRequiredSetupIsDone(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	requireTwoStep(t, college)
	college.Faculty.Get("/students").ExpectProblem(http.StatusForbidden, "two_step_setup_required")

	enrolMember(t, college, college.Faculty)

	college.Faculty.Get("/students").ExpectStatus(http.StatusOK)
}

func TestOnlySetupAndSignOutPrecedeTheRequiredSetup(t *testing.T) {
	t.Parallel()
	operations, err := api.LoadOperations()
	require.NoError(t, err)

	var allowedIDs []string
	for _, operation := range operations {
		if operation.AllowedBeforeTwoStepSetup {
			allowedIDs = append(allowedIDs, operation.ID)
		}
	}

	assert.ElementsMatch(t, []string{"startTwoStepSetup", "confirmTwoStepSetup", "signOut"}, allowedIDs)
}

func TestRequiringItEndsTheStreamsOfMembersWhoLackIt(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	stream := college.Faculty.OpenStream("/events")

	requireTwoStep(t, college)

	stream.ExpectEnd()
}

func TestThePolicyAppliesToOneInstitution(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	otherCollege := college.AddCollege()

	requireTwoStep(t, college)

	otherCollege.Faculty.Get("/me").ExpectStatus(http.StatusOK)
}

func TestItCannotBeTurnedOffWhileRequired(t *testing.T) {
	t.Parallel()
	management := requireTwoStep(t, apitest.NewCollege(t))

	management.Post("/auth/two-step/turn-off", buildProof(management.getCode())).ExpectProblem(http.StatusForbidden, "two_step_mandatory")
}

func TestMakingItOptionalAdmitsMembersWhoLackIt(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	management := requireTwoStep(t, college)

	setPolicy(management.Client, false, management.getCode()).ExpectStatus(http.StatusNoContent)

	college.Faculty.Get("/me").ExpectStatus(http.StatusOK)
}
