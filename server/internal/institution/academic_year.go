package institution

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/calendar"
	"rostra/internal/database"
	"rostra/internal/problem"
)

const maxAcademicYearDays = 731

// CheckYearDates validates an academic year's first and last date. endField is the request's name for end.
func CheckYearDates(start, end calendar.Date, endField string) error {
	if !end.After(start) {
		return problem.InvalidField("academic_year_dates_reversed", endField, "must be after the start date "+start.String())
	}
	if end.DaysSince(start) > maxAcademicYearDays {
		return problem.InvalidField("academic_year_too_long", endField, fmt.Sprintf("must be within %d days of the start date %s", maxAcademicYearDays, start))
	}
	return nil
}

// checkStartKeepsRollover refuses to move the start of a rolled-over year before the end of a section
// membership. That student, typically a graduate, would become part of the year and owe its fee.
func checkStartKeepsRollover(ctx context.Context, tx pgx.Tx, stored api.Institution, start calendar.Date) error {
	earliestStart, err := database.QueryValue[*calendar.Date](ctx, tx, `
		SELECT max(until_date) FROM section_memberships
		WHERE institution_id = $1 AND until_date > $3 AND until_date <= $4
		  AND EXISTS (SELECT FROM rollovers WHERE institution_id = $1 AND academic_year = $2)`,
		stored.ID, stored.AcademicYear, start, stored.AcademicYearStart)
	if err != nil || earliestStart == nil {
		return err
	}
	return problem.InvalidField("start_before_rollover", "academicYearStart", "must be on or after "+earliestStart.String()).
		With("earliestStartDate", earliestStart)
}
