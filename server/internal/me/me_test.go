package me_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

func TestTodayFollowsTheInstitutionsTimeZone(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.SetTime("2026-06-10T18:31:00Z")

	me := apitest.Decode[api.Me](college.Faculty.Get("/me"))

	assert.Equal(t, "2026-06-11", me.Today.String())
	assert.Equal(t, 330, me.UtcOffsetMinutes)
}

func TestMemberSeesTheirOwnLeaveBalance(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	assert.Equal(t, new(12.0), apitest.Decode[api.Me](college.Faculty.Get("/me")).Staff.LeaveBalance)
}

func TestMemberChangesTheirOwnPhone(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.Faculty.Patch("/me", apitest.Object{"phone": "+91 90000 00305"}).ExpectStatus(http.StatusOK)

	assert.Equal(t, "+91 90000 00305", apitest.Decode[api.Me](college.Faculty.Get("/me")).Staff.Phone)
}

func TestMemberCannotChangeTheirOwnRole(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.Faculty.Patch("/me", apitest.Object{"phone": "", "role": "management"}).ExpectProblem(http.StatusBadRequest, "invalid_request")
}
