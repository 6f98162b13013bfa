package calendar

import (
	"fmt"

	"rostra/internal/problem"
)

// MaxRangeDays is the longest date range that a request may name: five years.
const MaxRangeDays = 1827

// Range is a span of dates that includes both ends.
type Range struct {
	From, To Date
}

// NewRange validates a request's from and to parameters.
func NewRange(from, to Date) (Range, error) {
	dates := Range{From: from, To: to}
	if to.Before(from) {
		return Range{}, problem.InvalidField("range_reversed", "to", fmt.Sprintf("%s is before from %s", to, from))
	}
	if dates.DayCount() > MaxRangeDays {
		return Range{}, problem.InvalidField("range_too_long", "to", fmt.Sprintf("the range exceeds %d days", MaxRangeDays))
	}
	return dates, nil
}

// DayCount returns the number of dates in the range.
func (r Range) DayCount() int {
	return r.To.DaysSince(r.From) + 1
}

// Previous returns the range of the same length that ends the day before r starts.
func (r Range) Previous() Range {
	return Range{From: r.From.AddDays(-r.DayCount()), To: r.From.AddDays(-1)}
}
