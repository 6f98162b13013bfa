package calendar

import (
	"fmt"

	"rostra/internal/problem"
)

// CheckNotFuture returns a 400 when a request's date field is after today.
func CheckNotFuture(date, today Date) error {
	if date.After(today) {
		return problem.InvalidField("future_date", "date", fmt.Sprintf("%s is after today, %s", date, today))
	}
	return nil
}
