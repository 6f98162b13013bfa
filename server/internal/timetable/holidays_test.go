package timetable_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

func postHoliday(college *apitest.College, fromDate, toDate string) apitest.Response {
	return college.Admin.Post("/holidays", apitest.Object{"name": "Sports Day", "fromDate": fromDate, "toDate": toDate})
}

func listHolidays(college *apitest.College) []api.Holiday {
	return apitest.Decode[api.HolidayList](college.Faculty.Get("/holidays")).Items
}

func TestHolidaysAreListedByDate(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	later := apitest.Decode[api.Holiday](postHoliday(college, "2026-10-02", "2026-10-02"))
	earlier := apitest.Decode[api.Holiday](postHoliday(college, "2026-08-15", "2026-08-17"))

	assert.Equal(t, []api.Holiday{earlier, later}, listHolidays(college))
}

func TestHolidayCannotEndBeforeItStarts(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	postHoliday(college, "2026-08-15", "2026-08-14").ExpectProblem(http.StatusBadRequest, "holiday_dates_reversed")
}

func TestHolidayCannotExceedAYear(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	postHoliday(college, "2026-08-15", "2027-08-16").ExpectProblem(http.StatusBadRequest, "holiday_too_long")
}

func TestHolidayEditKeepsAbsentFields(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	holiday := apitest.Decode[api.Holiday](postHoliday(college, "2026-08-15", "2026-08-15"))
	holiday.ToDate = apitest.ParseDate("2026-08-17")

	college.Admin.Patch("/holidays/"+holiday.ID.String(), apitest.Object{"toDate": holiday.ToDate}).ExpectStatus(http.StatusOK)

	holiday.Version++
	assert.Equal(t, []api.Holiday{holiday}, listHolidays(college))
}

func TestDeletedHolidayIsNotListed(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	holiday := apitest.Decode[api.Holiday](postHoliday(college, "2026-08-15", "2026-08-15"))

	college.Admin.Delete("/holidays/" + holiday.ID.String()).ExpectStatus(http.StatusNoContent)

	assert.Empty(t, listHolidays(college))
}

func TestHolidayEditOfAnOutdatedVersionIsRefused(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	holiday := apitest.Decode[api.Holiday](postHoliday(college, "2026-08-15", "2026-08-15"))
	path, edit := "/holidays/"+holiday.ID.String(), apitest.Object{"name": "Founders' Day", "version": holiday.Version}
	college.Management.Patch(path, edit).ExpectStatus(http.StatusOK)

	college.Admin.Patch(path, edit).ExpectProblem(http.StatusConflict, "version_outdated")
}
