package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

func TestInvitedMemberSetsAPasswordAndSignsIn(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	staffID, token := inviteMember(t, college, newEmail)

	setPassword(college.Environment, token).ExpectStatus(http.StatusNoContent)

	member := apitest.Decode[api.SignInResult](signIn(college.Environment, newEmail, newPassword)).Staff
	assert.Equal(t, staffID, member.ID)
	assert.False(t, member.InvitationPending)
}

func TestInvitationWorksOnce(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	_, token := inviteMember(t, college, newEmail)
	setPassword(college.Environment, token).ExpectStatus(http.StatusNoContent)

	setPassword(college.Environment, token).ExpectProblem(http.StatusBadRequest, "link_expired")
}

func TestInvitationExpiresAfterSevenDays(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	_, token := inviteMember(t, college, newEmail)

	college.Advance(7 * 24 * time.Hour)

	setPassword(college.Environment, token).ExpectProblem(http.StatusBadRequest, "link_expired")
}

func TestResentInvitationReplacesTheEarlierLink(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	staffID, earlierToken := inviteMember(t, college, newEmail)

	sendInvitation(t, college, staffID, newEmail)

	setPassword(college.Environment, earlierToken).ExpectProblem(http.StatusBadRequest, "link_expired")
}

func TestInvitationOfDeactivatedMemberIsRefused(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	staffID, token := inviteMember(t, college, newEmail)

	college.Exec(`UPDATE staff SET active = false WHERE id = $1`, staffID)

	setPassword(college.Environment, token).ExpectProblem(http.StatusBadRequest, "link_expired")
}

func TestInvitationReplacesAnAccountWithNoInstitution(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	confirmSignUp(college.Environment, newEmail, requestCode(t, college.Environment, newEmail)).ExpectStatus(http.StatusOK)
	staffID, token := inviteMember(t, college, newEmail)

	setPassword(college.Environment, token).ExpectStatus(http.StatusNoContent)

	assert.Equal(t, staffID, apitest.Decode[api.SignInResult](signIn(college.Environment, newEmail, newPassword)).AccountID)
}

func TestInvitationLeavesAnActiveMemberOfAnotherInstitutionUnchanged(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	member := college.AddCollege().Faculty
	_, token := inviteMember(t, college, member.Email)

	setPassword(college.Environment, token).ExpectProblem(http.StatusConflict, "email_in_use")

	assert.Equal(t, member.ID, apitest.Decode[api.SignInResult](signIn(college.Environment, member.Email, apitest.Password)).AccountID)
}

func TestFormerMemberOfAnotherInstitutionCanAcceptAnInvitation(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	member := college.AddCollege().Faculty
	college.Exec(`UPDATE staff SET active = false WHERE id = $1`, member.ID)
	_, token := inviteMember(t, college, member.Email)

	setPassword(college.Environment, token).ExpectStatus(http.StatusNoContent)

	assert.Equal(t, college.ID, apitest.Decode[api.SignInResult](signIn(college.Environment, member.Email, newPassword)).Staff.InstitutionID)
}

func TestOpeningThePageLeavesTheLinkUnused(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	_, token := inviteMember(t, college, newEmail)

	college.Anonymous.Get("/set-password?token=" + token).ExpectStatus(http.StatusOK)

	setPassword(college.Environment, token).ExpectStatus(http.StatusNoContent)
}

func TestPageShowsTheInstitutionsNameAsText(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.Exec(`UPDATE institutions SET name = '<b>Arts</b>'`)
	_, token := inviteMember(t, college, newEmail)

	page := college.Anonymous.Get("/set-password?token=" + token)

	assert.Contains(t, string(page.Body), "Join &lt;b&gt;Arts&lt;/b&gt;")
}

func TestPageOfAnUnknownLinkHasNoForm(t *testing.T) {
	t.Parallel()

	page := apitest.NewEnvironment(t).Anonymous.Get("/set-password?token=unknown")

	assert.Contains(t, string(page.Body), "This link no longer works")
	assert.NotContains(t, string(page.Body), "<form")
}
