package rollover

import (
	"context"
	"fmt"
	"regexp"
	"strconv"

	"github.com/google/uuid"

	"rostra/api"
	"rostra/internal/calendar"
	"rostra/internal/database"
	"rostra/internal/institution"
	"rostra/internal/session"
)

var numberPattern = regexp.MustCompile(`\b\d{1,4}\b`)

// GetRolloverPlan suggests the next year, and for each section the same-named section of the course's next year.
func (h Handler) GetRolloverPlan(ctx context.Context, _ api.GetRolloverPlanRequestObject) (api.GetRolloverPlanResponseObject, error) {
	college, err := institution.Get(ctx, h.DB, session.GetActor(ctx).InstitutionID)
	if err != nil {
		return nil, err
	}
	startDate, err := getEarliestStartDate(ctx, h.DB, college)
	if err != nil {
		return nil, err
	}
	sections, err := listSections(ctx, h.DB, college.ID, college.AcademicYear)
	return api.GetRolloverPlan200JSONResponse{
		FromAcademicYear: college.AcademicYear, FromStartDate: college.AcademicYearStart, FromEndDate: college.AcademicYearEnd,
		AcademicYear: suggestYearName(college.AcademicYear, startDate), StartDate: startDate, EndDate: suggestEndDate(college.AcademicYearEnd, startDate),
		Sections: sections,
	}, err
}

func listSections(ctx context.Context, db database.Querier, institutionID uuid.UUID, academicYear string) ([]api.RolloverPlanSection, error) {
	return database.QueryAll[api.RolloverPlanSection](ctx, db, `
		SELECT id, label,
			(SELECT count(*) FROM students WHERE institution_id = $1 AND section_id = sections.id AND status = 'active') AS student_count,
			(SELECT amount FROM section_fees WHERE (institution_id, academic_year, section_id) = ($1, $2, sections.id)) AS fee,
			coalesce((
				SELECT id FROM sections AS namesake
				WHERE (institution_id, lower(course), year, lower(name)) = ($1, lower(sections.course), next_year.year, lower(sections.name))
			), next_year.first_section_id) AS next_section_id
		FROM sections LEFT JOIN LATERAL (
			SELECT year, id AS first_section_id FROM sections AS later
			WHERE institution_id = $1 AND lower(course) = lower(sections.course) AND year > sections.year ORDER BY year, lower(name) LIMIT 1
		) AS next_year ON true
		WHERE institution_id = $1 ORDER BY lower(course), sections.year, lower(name)`, institutionID, academicYear)
}

// getEarliestStartDate returns the first date after both the current year and the last marked class.
// Students move on the start date, and a move must not change the roster of a marked class.
func getEarliestStartDate(ctx context.Context, db database.Querier, college api.Institution) (calendar.Date, error) {
	return database.QueryValue[calendar.Date](ctx, db,
		`SELECT greatest($2, max(date)) + 1 FROM attendance_sessions WHERE institution_id = $1`, college.ID, college.AcademicYearEnd)
}

// suggestYearName increments each number in name, so 2026-27 becomes 2027-28.
func suggestYearName(name string, startDate calendar.Date) string {
	if !numberPattern.MatchString(name) {
		return strconv.Itoa(startDate.Year())
	}
	return numberPattern.ReplaceAllStringFunc(name, func(digits string) string {
		number, _ := strconv.Atoi(digits) // numberPattern matches at most four digits.
		return fmt.Sprintf("%0*d", len(digits), number+1)
	})
}

// suggestEndDate returns the first anniversary of previousEndDate that is after startDate.
func suggestEndDate(previousEndDate, startDate calendar.Date) calendar.Date {
	// Counting from the following day keeps a year that ends with February at the month's end.
	dayAfter := previousEndDate.AddDays(1)
	for year := dayAfter.Year() + 1; ; year++ {
		if endDate := calendar.NewDate(year, dayAfter.Month(), dayAfter.Day()-1); endDate.After(startDate) {
			return endDate
		}
	}
}
