package rollover

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/database"
)

// activeStudent is a student as the rollover finds them.
type activeStudent struct {
	ID, SectionID uuid.UUID
	// IsPlaced is true for a student who was admitted after the old year or already moved for the new one.
	IsPlaced bool
}

// move takes a student out of a section. NextSectionID is nil for a graduation.
type move struct {
	StudentID, SectionID uuid.UUID
	NextSectionID        *uuid.UUID
}

// computeMoves validates request and returns what it does to each student. It writes nothing.
func computeMoves(ctx context.Context, tx pgx.Tx, college api.Institution, request api.NewRollover) ([]move, api.RolloverResult, error) {
	result := api.RolloverResult{AcademicYear: request.AcademicYear, Sections: []api.RolloverSectionCount{}}
	sections, err := listSections(ctx, tx, college.ID, college.AcademicYear)
	if err != nil {
		return nil, result, err
	}
	decisions, err := indexDecisions(sections, request.Sections)
	if err != nil {
		return nil, result, err
	}
	if err := checkStudentsExist(ctx, tx, college.ID, request.HeldBackStudentIds); err != nil {
		return nil, result, err
	}
	students, err := database.QueryAll[activeStudent](ctx, tx, `
		SELECT id, students.section_id, admission_date > $2 OR from_date >= $3 AS is_placed
		FROM students
		JOIN section_memberships AS memberships ON (memberships.institution_id, student_id) = (students.institution_id, id) AND until_date IS NULL
		WHERE students.institution_id = $1 AND status = 'active' ORDER BY sort_name, id`, college.ID, college.AcademicYearEnd, request.StartDate)
	if err != nil {
		return nil, result, err
	}

	isHeldBack := map[uuid.UUID]bool{}
	for _, id := range request.HeldBackStudentIds {
		isHeldBack[id] = true
	}
	var moves []move
	countsBySection := map[uuid.UUID]int{}
	for _, student := range students {
		switch decision, isDecided := decisions[student.SectionID]; {
		case !isDecided || student.IsPlaced || decision.Outcome == api.RolloverOutcomeStay:
			result.UnchangedCount++
			countsBySection[student.SectionID]++
		case isHeldBack[student.ID]:
			result.HeldBackCount++
			countsBySection[student.SectionID]++
		case decision.Outcome == api.RolloverOutcomePromote:
			result.PromotedCount++
			countsBySection[*decision.NextSectionID]++
			moves = append(moves, move{StudentID: student.ID, SectionID: student.SectionID, NextSectionID: decision.NextSectionID})
		default:
			result.GraduatedCount++
			moves = append(moves, move{StudentID: student.ID, SectionID: student.SectionID})
		}
	}
	for _, section := range sections {
		result.Sections = append(result.Sections, api.RolloverSectionCount{ID: section.ID, Label: section.Label, StudentCount: countsBySection[section.ID]})
	}
	return moves, result, nil
}
