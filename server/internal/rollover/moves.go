package rollover

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
)

// move takes a student out of a section. NextSectionID is nil for a graduation.
type move struct {
	StudentID, SectionID uuid.UUID
	NextSectionID        *uuid.UUID
}

// computeMoves validates request and returns its counts and, unless isPreview, what it does to each student. It writes nothing.
func computeMoves(ctx context.Context, tx pgx.Tx, college api.Institution, request api.NewRollover, isPreview bool) ([]move, api.RolloverResult, error) {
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
	var groups []studentGroup
	if isPreview {
		groups, err = countStudentGroups(ctx, tx, college, request, sections)
	} else {
		groups, err = listStudentGroups(ctx, tx, college, request, "")
	}
	if err != nil {
		return nil, result, err
	}

	var moves []move
	countsBySection := map[uuid.UUID]int{}
	for _, group := range groups {
		switch decision, isDecided := decisions[group.SectionID]; {
		case !isDecided || group.IsPlaced || decision.Outcome == api.RolloverOutcomeStay:
			result.UnchangedCount += group.StudentCount
			countsBySection[group.SectionID] += group.StudentCount
		case group.IsHeldBack:
			result.HeldBackCount += group.StudentCount
			countsBySection[group.SectionID] += group.StudentCount
		case decision.Outcome == api.RolloverOutcomePromote:
			result.PromotedCount += group.StudentCount
			countsBySection[*decision.NextSectionID] += group.StudentCount
			moves = appendMoves(moves, group, decision.NextSectionID)
		default:
			result.GraduatedCount += group.StudentCount
			moves = appendMoves(moves, group, nil)
		}
	}
	for _, section := range sections {
		result.Sections = append(result.Sections, api.RolloverSectionCount{ID: section.ID, Label: section.Label, StudentCount: countsBySection[section.ID]})
	}
	return moves, result, nil
}

func appendMoves(moves []move, group studentGroup, nextSectionID *uuid.UUID) []move {
	for _, studentID := range group.StudentIDs {
		moves = append(moves, move{StudentID: studentID, SectionID: group.SectionID, NextSectionID: nextSectionID})
	}
	return moves
}
