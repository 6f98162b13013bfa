package problem

import "github.com/shopspring/decimal"

// maxExponent bounds the cost of comparing a decimal, which grows with its exponent.
const maxExponent = 20

// CheckTwoDecimals returns a 400 for a value that a column with two decimals would round.
// Call it before any arithmetic on value.
func CheckTwoDecimals(field string, value decimal.Decimal) error {
	exponent := value.Exponent()
	if exponent < -maxExponent || exponent > maxExponent || !value.Equal(value.Truncate(2)) {
		return InvalidField("too_many_decimals", field, "must have at most 2 decimals")
	}
	return nil
}
