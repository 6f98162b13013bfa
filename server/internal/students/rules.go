package students

import (
	"fmt"

	"rostra/internal/calendar"
	"rostra/internal/problem"
)

// maxAdvanceDays lets an office admit students for the next academic year and still catches a mistyped year.
const maxAdvanceDays = 366

// CheckDates validates a record's dates. dob is nil when it is unknown.
func CheckDates(dob *calendar.Date, admissionDate, today calendar.Date) *problem.Error {
	if admissionDate.DaysSince(today) > maxAdvanceDays {
		return problem.InvalidField("admission_date_too_late", "admissionDate", fmt.Sprintf("must be at most %d days after %s", maxAdvanceDays, today))
	}
	if dob != nil && (!dob.Before(admissionDate) || !dob.Before(today)) {
		return problem.InvalidField("dob_too_late", "dob", "must be before admissionDate and before today")
	}
	return nil
}

// checkEffectiveDate keeps the section history in order. lastChangeDate is allowed even when it is
// in the future, so that an advance admission can be corrected.
func checkEffectiveDate(date, lastChangeDate, today calendar.Date) error {
	if date.Before(lastChangeDate) {
		return problem.InvalidField("date_before_last_change", "date", "must be on or after "+lastChangeDate.String()).
			With("lastChangeDate", lastChangeDate)
	}
	if date.After(today) && date != lastChangeDate {
		return problem.InvalidField("date_in_future", "date", "must be on or before "+today.String())
	}
	return nil
}
