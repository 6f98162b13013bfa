package staff_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rostra/internal/apitest"
)

// sendFiveInvitations returns the path that sends the next one.
func sendFiveInvitations(college *apitest.College) (resendPath string) {
	resendPath = getPath(inviteMember(college, nil).ID) + "/invitation"
	for range 4 {
		college.HR.Post(resendPath, nil).ExpectStatus(http.StatusNoContent)
	}
	return resendPath
}

func TestARecipientGetsFiveInvitationsADayFromAnInstitution(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	resendPath := sendFiveInvitations(college)

	college.HR.Post(resendPath, nil).ExpectProblem(http.StatusTooManyRequests, "recipient_invitation_limit")
	college.Advance(24 * time.Hour)
	college.HR.Post(resendPath, nil).ExpectStatus(http.StatusNoContent)
}

func TestRevokingDoesNotRestartTheRecipientsLimit(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.HR.Delete(sendFiveInvitations(college)).ExpectStatus(http.StatusNoContent)

	college.HR.Post("/staff", newInvitee(nil)).ExpectProblem(http.StatusTooManyRequests, "recipient_invitation_limit")
}

func TestARecipientGetsTwentyInvitationsADayInAll(t *testing.T) {
	t.Parallel()
	env := apitest.NewEnvironment(t)
	for range 4 {
		sendFiveInvitations(env.AddCollege())
	}

	env.AddCollege().HR.Post("/staff", newInvitee(nil)).ExpectProblem(http.StatusTooManyRequests, "recipient_invitation_limit")
}

func TestAnInstitutionSends5000InvitationsADay(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	inviteMember(college, nil)
	college.Exec(`UPDATE throttle_counters SET attempt_count = 4999`)
	inviteMember(college, apitest.Object{"email": "last@example.com"})

	college.HR.Post("/staff", newInvitee(apitest.Object{"email": "refused@example.com"})).
		ExpectProblem(http.StatusTooManyRequests, "institution_invitation_limit")
	assert.Zero(t, college.CountRows("staff WHERE email = 'refused@example.com'"))
}
