package fees

import (
	"github.com/shopspring/decimal"

	"rostra/internal/calendar"
	"rostra/internal/problem"
	"rostra/internal/session"
)

var errUnknownYear = problem.InvalidField("unknown_academic_year", "academicYear", "must be an academic year of this student or institution")

func checkPayment(actor session.Actor, amount decimal.Decimal, date calendar.Date) error {
	if err := calendar.CheckNotFuture(date, actor.Today()); err != nil {
		return err
	}
	return problem.CheckTwoDecimals("amount", amount)
}
