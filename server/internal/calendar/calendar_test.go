package calendar_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/internal/calendar"
)

var wednesday = calendar.NewDate(2026, time.June, 10)

func TestParseDateRefusesImpossibleDates(t *testing.T) {
	for _, text := range []string{"2026-02-29", "2026-13-01", "1899-12-31", "2200-01-01", "10/06/2026", "2026-06-10T00:00:00Z", ""} {
		_, err := calendar.ParseDate(text)
		assert.Error(t, err, text)
	}
}

func TestADateSurvivesJSON(t *testing.T) {
	encoded, err := json.Marshal(wednesday)
	require.NoError(t, err)
	var decoded calendar.Date
	require.NoError(t, json.Unmarshal(encoded, &decoded))

	assert.JSONEq(t, `"2026-06-10"`, string(encoded))
	assert.Equal(t, wednesday, decoded)
}

func TestDateOfUsesTheZoneOfTheInstant(t *testing.T) {
	location, err := calendar.LoadLocation("Asia/Kolkata")
	require.NoError(t, err)
	instant := time.Date(2026, time.June, 10, 18, 30, 0, 0, time.UTC)

	assert.Equal(t, wednesday, calendar.DateOf(instant))
	assert.Equal(t, wednesday.AddDays(1), calendar.DateOf(instant.In(location)))
}

func TestISOWeekdayRunsFromMondayToSunday(t *testing.T) {
	assert.Equal(t, 1, wednesday.AddDays(-2).ISOWeekday())
	assert.Equal(t, 7, wednesday.AddDays(4).ISOWeekday())
}

func TestDaysSinceSpansMoreThanADuration(t *testing.T) {
	assert.Equal(t, 109572, calendar.NewDate(2199, time.December, 31).DaysSince(calendar.NewDate(1900, time.January, 1)))
}

func TestLoadLocationRefusesTheHostZone(t *testing.T) {
	for _, name := range []string{"", "Local"} {
		_, err := calendar.LoadLocation(name)
		assert.Error(t, err, name)
	}
}

func TestARangeIncludesBothEnds(t *testing.T) {
	dates, err := calendar.NewRange(wednesday, wednesday)

	require.NoError(t, err)
	assert.Equal(t, 1, dates.DayCount())
}

func TestAReversedRangeIsRefused(t *testing.T) {
	_, err := calendar.NewRange(wednesday, wednesday.AddDays(-1))

	assert.ErrorContains(t, err, "range_reversed")
}

func TestARangeEndsAtTheLengthLimit(t *testing.T) {
	_, err := calendar.NewRange(wednesday, wednesday.AddDays(calendar.MaxRangeDays-1))
	require.NoError(t, err)

	_, err = calendar.NewRange(wednesday, wednesday.AddDays(calendar.MaxRangeDays))
	assert.ErrorContains(t, err, "range_too_long")
}

func TestThePreviousRangeHasTheSameLength(t *testing.T) {
	week := calendar.Range{From: wednesday, To: wednesday.AddDays(6)}

	assert.Equal(t, calendar.Range{From: wednesday.AddDays(-7), To: wednesday.AddDays(-1)}, week.Previous())
}
