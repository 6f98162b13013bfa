package staff_test

import (
	"maps"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/internal/apitest"
)

const inviteeEmail = "bhavna@example.com"

var tokenPattern = regexp.MustCompile(`token=(\w+)`)

func getPath(staffID uuid.UUID) string {
	return "/staff/" + staffID.String()
}

func newInvitee(overrides apitest.Object) apitest.Object {
	body := apitest.Object{"name": "Bhavna Sethi", "email": inviteeEmail, "role": "faculty"}
	maps.Copy(body, overrides)
	return body
}

func inviteMember(college *apitest.College, overrides apitest.Object) api.Staff {
	return apitest.Decode[api.Staff](college.Management.Post("/staff", newInvitee(overrides)).ExpectStatus(http.StatusCreated))
}

// acceptInvitation sets a password with the link in the recipient's message at mailIndex.
func acceptInvitation(college *apitest.College, recipient string, mailIndex int) (isAccepted bool) {
	token := tokenPattern.FindStringSubmatch(college.ListMail(recipient)[mailIndex].Body)[1]
	response := college.Anonymous.Post("/auth/set-password", apitest.Object{"token": token, "password": apitest.Password})
	return response.Status < http.StatusMultipleChoices
}

func TestInviteeSetsAPasswordAndSignsIn(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	invitee := inviteMember(college, apitest.Object{"email": " Bhavna@Example.com "})
	require.True(t, acceptInvitation(college, inviteeEmail, 0))

	response := college.Anonymous.Post("/auth/sign-in", apitest.Object{"email": inviteeEmail, "password": apitest.Password})

	assert.Equal(t, invitee.ID, apitest.Decode[api.SignInResult](response).Staff.ID)
}

func TestRepeatedInviteSendsOneMail(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	body := newInvitee(apitest.Object{"id": uuid.New()})

	college.HR.Post("/staff", body).ExpectStatus(http.StatusCreated)
	college.HR.Post("/staff", body).ExpectStatus(http.StatusOK)

	assert.Len(t, college.ListMail(inviteeEmail), 1)
}

func TestInviteRefusesAMembersEmail(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	response := college.HR.Post("/staff", newInvitee(apitest.Object{"email": strings.ToUpper(college.Admin.Email)}))

	response.ExpectProblem(http.StatusConflict, "staff_email_taken")
}

func TestInviteRefusesTheIDOfAnotherInstitutionsMember(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	response := college.HR.Post("/staff", newInvitee(apitest.Object{"id": college.AddCollege().Admin.ID}))

	response.ExpectProblem(http.StatusForbidden, "unknown_record")
}

func TestHRCannotInviteManagement(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.HR.Post("/staff", newInvitee(apitest.Object{"role": "management"})).ExpectProblem(http.StatusForbidden, "management_required")
}

func TestHRCannotResendOrRevokeAManagementInvitation(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	path := getPath(inviteMember(college, apitest.Object{"role": "management"}).ID) + "/invitation"

	college.HR.Post(path, nil).ExpectProblem(http.StatusForbidden, "management_required")
	college.HR.Delete(path).ExpectProblem(http.StatusForbidden, "management_required")
}

func TestResendReplacesTheEarlierLink(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	invitee := inviteMember(college, nil)

	college.HR.Post(getPath(invitee.ID)+"/invitation", nil).ExpectStatus(http.StatusNoContent)

	assert.False(t, acceptInvitation(college, inviteeEmail, 0))
	assert.True(t, acceptInvitation(college, inviteeEmail, 1))
}

func TestRevokeDeletesTheInviteeAndTheirLink(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	invitee := inviteMember(college, nil)

	college.HR.Delete(getPath(invitee.ID) + "/invitation").ExpectStatus(http.StatusNoContent)

	college.HR.Get(getPath(invitee.ID)).ExpectStatus(http.StatusNotFound)
	assert.False(t, acceptInvitation(college, inviteeEmail, 0))
}

func TestRevokeRefusesAnAcceptedInvitation(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.HR.Delete(getPath(college.Faculty.ID)+"/invitation").ExpectProblem(http.StatusConflict, "invitation_not_pending")
}

func TestRevokeRefusesAnInviteeWithTimetableSlots(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	invitee := inviteMember(college, nil)
	sectionID := college.AddSection("B.Sc Physics", 2, "A", invitee.ID)
	college.Exec(`INSERT INTO timetable_slots VALUES ($1, $2, 1, 1, 'Optics', $3, '2026-06-01')`, college.ID, sectionID, invitee.ID)

	college.HR.Delete(getPath(invitee.ID)+"/invitation").ExpectProblem(http.StatusConflict, "record_in_use")
}

func TestChangingAPendingEmailMovesTheInvitation(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	invitee := inviteMember(college, nil)

	college.HR.Patch(getPath(invitee.ID), apitest.Object{"email": "sethi@example.com"}).ExpectStatus(http.StatusOK)

	assert.False(t, acceptInvitation(college, inviteeEmail, 0))
	assert.True(t, acceptInvitation(college, "sethi@example.com", 0))
}

func TestReactivatingAnInviteeSendsANewLink(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	path := getPath(inviteMember(college, nil).ID)
	college.HR.Patch(path, apitest.Object{"active": false}).ExpectStatus(http.StatusOK)

	college.HR.Patch(path, apitest.Object{"active": true}).ExpectStatus(http.StatusOK)

	assert.True(t, acceptInvitation(college, inviteeEmail, 1))
}
