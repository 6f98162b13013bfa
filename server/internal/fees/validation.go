package fees

import (
	"fmt"

	"github.com/shopspring/decimal"

	"rostra/internal/calendar"
	"rostra/internal/problem"
	"rostra/internal/session"
)

const (
	maxDecimalCount = 2
	// maxExponent bounds the cost of comparing a decimal, which grows with its exponent.
	maxExponent = 20
)

var errUnknownYear = problem.InvalidField("unknown_academic_year", "academicYear", "must be an academic year of this student or institution")

// checkAmount refuses an amount that the database would round. The contract checks its range.
func checkAmount(amount decimal.Decimal) error {
	exponent := amount.Exponent()
	if exponent < -maxExponent || exponent > maxExponent || !amount.Equal(amount.Truncate(maxDecimalCount)) {
		return problem.InvalidField("too_many_decimals", "amount", fmt.Sprintf("must have at most %d decimals", maxDecimalCount))
	}
	return nil
}

func checkPayment(actor session.Actor, amount decimal.Decimal, date calendar.Date) error {
	if date.After(actor.Today()) {
		return problem.InvalidField("future_date", "date", fmt.Sprintf("%s is after today, %s", date, actor.Today()))
	}
	return checkAmount(amount)
}
