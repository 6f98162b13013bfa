package fees

import (
	"fmt"

	"github.com/shopspring/decimal"

	"rostra/internal/calendar"
	"rostra/internal/problem"
	"rostra/internal/session"
)

var errUnknownYear = problem.InvalidField("unknown_academic_year", "academicYear", "must be an academic year of this student or institution")

func checkPayment(actor session.Actor, amount decimal.Decimal, date calendar.Date) error {
	if date.After(actor.Today()) {
		return problem.InvalidField("future_date", "date", fmt.Sprintf("%s is after today, %s", date, actor.Today()))
	}
	return problem.CheckTwoDecimals("amount", amount)
}
