package rollover

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/institution"
	"rostra/internal/problem"
	"rostra/internal/session"
)

func checkYear(ctx context.Context, tx pgx.Tx, actor session.Actor, college api.Institution, request api.NewRollover) error {
	if err := institution.CheckYearDates(request.StartDate, request.EndDate, "endDate"); err != nil {
		return err
	}
	earliestStartDate, err := getEarliestStartDate(ctx, tx, college)
	if err != nil {
		return err
	}
	isNameTaken, err := database.QueryValue[bool](ctx, tx,
		`SELECT EXISTS (SELECT FROM academic_years WHERE institution_id = $1 AND lower(name) = lower($2))`, college.ID, request.AcademicYear)
	if err != nil {
		return err
	}
	switch {
	case request.FromAcademicYear != college.AcademicYear:
		return problem.Conflict("academic_year_changed", "fromAcademicYear is not the current academic year "+college.AcademicYear)
	case actor.Today().Before(college.AcademicYearStart):
		return problem.Conflict("academic_year_not_started", "the current academic year starts on "+college.AcademicYearStart.String())
	case isNameTaken:
		return problem.Conflict("academic_year_name_taken", "academicYear names an existing academic year")
	case request.StartDate.Before(earliestStartDate):
		return problem.InvalidField("start_too_early", "startDate", "must be on or after "+earliestStartDate.String()).
			With("earliestStartDate", earliestStartDate)
	}
	return nil
}

// indexDecisions validates the request's sections against the stored ones and returns them by section id.
func indexDecisions(sections []api.RolloverPlanSection, decisions []api.RolloverSection) (map[uuid.UUID]api.RolloverSection, error) {
	isKnown := map[uuid.UUID]bool{}
	for _, section := range sections {
		isKnown[section.ID] = true
	}
	decisionsBySection := map[uuid.UUID]api.RolloverSection{}
	for index, decision := range decisions {
		_, isRepeated := decisionsBySection[decision.SectionID]
		nextSectionField := fmt.Sprintf("sections.%d.nextSectionId", index)
		switch {
		case !isKnown[decision.SectionID], decision.NextSectionID != nil && !isKnown[*decision.NextSectionID]:
			return nil, pgx.ErrNoRows
		case isRepeated:
			return nil, problem.InvalidField("section_repeated", fmt.Sprintf("sections.%d.sectionId", index), "is listed twice")
		case (decision.Outcome == api.RolloverOutcomePromote) != (decision.NextSectionID != nil):
			return nil, problem.InvalidField("next_section_invalid", nextSectionField, "must be given if and only if outcome is promote")
		case decision.NextSectionID != nil && *decision.NextSectionID == decision.SectionID:
			return nil, problem.InvalidField("next_section_invalid", nextSectionField, "must differ from sectionId")
		}
		if decision.Fee != nil {
			if err := problem.CheckTwoDecimals(fmt.Sprintf("sections.%d.fee", index), *decision.Fee); err != nil {
				return nil, err
			}
		}
		decisionsBySection[decision.SectionID] = decision
	}
	for _, section := range sections {
		if _, isListed := decisionsBySection[section.ID]; !isListed && section.StudentCount > 0 {
			return nil, problem.Conflict("section_missing", fmt.Sprintf("sections omits %s, which has active students", section.ID))
		}
	}
	return decisionsBySection, nil
}

func checkStudentsExist(ctx context.Context, tx pgx.Tx, institutionID uuid.UUID, studentIDs []uuid.UUID) error {
	studentCount, err := database.QueryValue[int](ctx, tx, `SELECT count(*) FROM students WHERE institution_id = $1 AND id = ANY ($2)`, institutionID, studentIDs)
	if err == nil && studentCount != len(studentIDs) {
		return pgx.ErrNoRows
	}
	return err
}
