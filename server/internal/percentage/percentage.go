// Package percentage computes percentages for the reports that are totalled outside SQL.
package percentage

// Compute rounds half up to one decimal, as the SQL function compute_percentage does. total must be positive.
func Compute[Integer int | int64](part, total Integer) float64 {
	return float64((part*2000+total)/(total*2)) / 10
}
