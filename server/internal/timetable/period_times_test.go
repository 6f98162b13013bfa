package timetable_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

func TestPeriodTimesReadBackAsSaved(t *testing.T) {
	t.Parallel()
	college := newCollegeWithPeriods(t)

	assert.Equal(t, twoPeriods, apitest.Decode[api.PeriodTimeList](college.Faculty.Get("/period-times")).Items)
}

func TestInvalidPeriodTimesAreRefused(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	for code, second := range map[string]api.PeriodTime{
		"periods_unordered":     {Period: 1, StartTime: "10:00", EndTime: "10:50"},
		"period_times_reversed": {Period: 2, StartTime: "10:50", EndTime: "10:00"},
		"periods_overlap":       {Period: 2, StartTime: "09:49", EndTime: "10:40"},
	} {
		college.Admin.Put("/period-times", api.PeriodTimeList{Items: []api.PeriodTime{twoPeriods[0], second}}).ExpectProblem(http.StatusBadRequest, code)
	}
}

func TestAPeriodWithSlotsCannotBeRemoved(t *testing.T) {
	t.Parallel()
	college := newCollegeWithPeriods(t)
	putSlots(college, college.SectionID, newSlot(1, 2, college.Faculty.ID)).ExpectStatus(http.StatusOK)

	college.Admin.Put("/period-times", api.PeriodTimeList{Items: twoPeriods[:1]}).ExpectProblem(http.StatusConflict, "period_in_use")

	assert.Equal(t, 2, college.CountRows("period_times"))
}

func TestPeriodTimesOfAnOutdatedVersionAreRefused(t *testing.T) {
	t.Parallel()
	college := newCollegeWithPeriods(t)
	periodTimes := apitest.Decode[api.PeriodTimeList](college.Admin.Get("/period-times"))
	college.Management.Put("/period-times", periodTimes).ExpectStatus(http.StatusOK)

	college.Admin.Put("/period-times", periodTimes).ExpectProblem(http.StatusConflict, "version_outdated")
}
