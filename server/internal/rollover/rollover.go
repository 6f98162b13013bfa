package rollover

import (
	"context"
	"errors"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/database"
	"rostra/internal/institution"
	"rostra/internal/session"
)

// PreviewRollover returns what RollOverYear would do with the same request.
func (h Handler) PreviewRollover(ctx context.Context, request api.PreviewRolloverRequestObject) (api.PreviewRolloverResponseObject, error) {
	body := normalizeRequest(*request.Body)
	result, err := database.InTransaction(ctx, h.DB, func(tx pgx.Tx) (api.RolloverResult, error) {
		_, result, err := evaluateRequest(ctx, tx, session.GetActor(ctx), body, true)
		return result, err
	})
	return api.PreviewRollover200JSONResponse(result), err
}

// RollOverYear starts the next academic year, or returns the result of the request that did.
func (h Handler) RollOverYear(ctx context.Context, request api.RollOverYearRequestObject) (api.RollOverYearResponseObject, error) {
	actor, body := session.GetActor(ctx), normalizeRequest(*request.Body)
	return database.InTransaction(ctx, h.DB, func(tx pgx.Tx) (api.RollOverYearResponseObject, error) {
		if err := lockInstitutionAndStudents(ctx, tx, actor.InstitutionID); err != nil {
			return nil, err
		}
		storedResult, err := database.QueryValue[api.RolloverResult](ctx, tx,
			`SELECT result FROM rollovers WHERE (institution_id, academic_year, from_academic_year) = ($1, $2, $3)`,
			actor.InstitutionID, body.AcademicYear, body.FromAcademicYear)
		if !errors.Is(err, pgx.ErrNoRows) {
			return api.RollOverYear200JSONResponse(storedResult), err
		}
		moves, result, err := evaluateRequest(ctx, tx, actor, body, false)
		if err != nil {
			return nil, err
		}
		batch := &pgx.Batch{}
		queueYear(batch, actor.InstitutionID, body, result)
		queueMoves(batch, actor.InstitutionID, body, moves)
		if err := tx.SendBatch(ctx, batch).Close(); err != nil {
			return nil, err
		}
		if err := moveAdvancePayments(ctx, tx, actor, body); err != nil {
			return nil, err
		}
		return api.RollOverYear201JSONResponse(result), recordRollover(ctx, tx, actor, body, moves, result)
	})
}

func normalizeRequest(request api.NewRollover) api.NewRollover {
	request.AcademicYear = strings.TrimSpace(request.AcademicYear)
	return request
}

func evaluateRequest(ctx context.Context, tx pgx.Tx, actor session.Actor, request api.NewRollover, isPreview bool) ([]move, api.RolloverResult, error) {
	college, err := institution.Get(ctx, tx, actor.InstitutionID)
	if err != nil {
		return nil, api.RolloverResult{}, err
	}
	if err := checkYear(ctx, tx, actor, college, request); err != nil {
		return nil, api.RolloverResult{}, err
	}
	return computeMoves(ctx, tx, college, request, isPreview)
}

// lockInstitutionAndStudents blocks a second rollover, and transfers and withdrawals, until tx ends.
func lockInstitutionAndStudents(ctx context.Context, tx pgx.Tx, institutionID uuid.UUID) error {
	batch := &pgx.Batch{}
	batch.Queue(`SELECT FROM institutions WHERE id = $1 FOR NO KEY UPDATE`, institutionID)
	batch.Queue(`SELECT FROM students WHERE institution_id = $1 AND status = 'active' FOR NO KEY UPDATE`, institutionID)
	return tx.SendBatch(ctx, batch).Close()
}

func queueYear(batch *pgx.Batch, institutionID uuid.UUID, request api.NewRollover, result api.RolloverResult) {
	batch.Queue(`INSERT INTO academic_years (institution_id, name, start_date, end_date) VALUES ($1, $2, $3, $4)`,
		institutionID, request.AcademicYear, request.StartDate, request.EndDate)
	batch.Queue(`UPDATE institutions SET academic_year = $2, version = version + 1 WHERE id = $1`, institutionID, request.AcademicYear)
	batch.Queue(`INSERT INTO rollovers (institution_id, academic_year, from_academic_year, result) VALUES ($1, $2, $3, $4)`,
		institutionID, request.AcademicYear, request.FromAcademicYear, result)
	for _, decision := range request.Sections {
		if decision.Fee != nil {
			batch.Queue(`INSERT INTO section_fees (institution_id, academic_year, section_id, amount) VALUES ($1, $2, $3, $4)`,
				institutionID, request.AcademicYear, decision.SectionID, decision.Fee)
		}
	}
}

// queueMoves ends each membership on the start date, so a graduate has no part in the new year and owes no fee for it.
func queueMoves(batch *pgx.Batch, institutionID uuid.UUID, request api.NewRollover, moves []move) {
	studentIDs, nextSectionIDs := make([]uuid.UUID, len(moves)), make([]*uuid.UUID, len(moves))
	for index, move := range moves {
		studentIDs[index], nextSectionIDs[index] = move.StudentID, move.NextSectionID
	}
	const movesTable = `unnest($2::uuid[], $3::uuid[]) AS moves (student_id, next_section_id)`
	batch.Queue(`UPDATE section_memberships SET until_date = $3 WHERE institution_id = $1 AND student_id = ANY ($2) AND until_date IS NULL`,
		institutionID, studentIDs, request.StartDate)
	batch.Queue(`
		INSERT INTO section_memberships (institution_id, student_id, section_id, from_date)
		SELECT $1, student_id, next_section_id, $4 FROM `+movesTable+` WHERE next_section_id IS NOT NULL`,
		institutionID, studentIDs, nextSectionIDs, request.StartDate)
	batch.Queue(`
		UPDATE students SET section_id = coalesce(next_section_id, section_id), version = version + 1,
			status = CASE WHEN next_section_id IS NULL THEN 'graduated' ELSE status END
		FROM `+movesTable+` WHERE institution_id = $1 AND id = student_id`, institutionID, studentIDs, nextSectionIDs)
}

// recordRollover adds an entry to each moved student's history, then one for the year.
func recordRollover(ctx context.Context, tx pgx.Tx, actor session.Actor, request api.NewRollover, moves []move, result api.RolloverResult) error {
	labelsBySection := map[uuid.UUID]string{}
	for _, section := range result.Sections {
		labelsBySection[section.ID] = section.Label
	}
	var promotions, graduations []audit.StudentChange
	for _, move := range moves {
		if move.NextSectionID == nil {
			graduations = append(graduations, audit.StudentChange{
				StudentID: &move.StudentID, Before: map[string]any{"status": api.StudentStatusActive},
				After: map[string]any{"status": api.StudentStatusGraduated, "effectiveDate": request.StartDate},
			})
			continue
		}
		promotions = append(promotions, audit.StudentChange{
			StudentID: &move.StudentID, Before: map[string]any{"section": labelsBySection[move.SectionID]},
			After: map[string]any{"section": labelsBySection[*move.NextSectionID], "effectiveDate": request.StartDate},
		})
	}
	entry := audit.Entry{Topic: api.TopicStudents, RecordID: actor.InstitutionID, RecordLabel: "Academic year " + request.AcademicYear}
	for action, changes := range map[string][]audit.StudentChange{"student.promoted": promotions, "student.graduated": graduations} {
		entry.Action = action
		if err := audit.RecordAll(ctx, tx, actor, entry, "", changes...); err != nil {
			return err
		}
	}
	entry.Topic, entry.Action = api.TopicInstitution, "academic_year.started"
	entry.Before = map[string]any{"academicYear": request.FromAcademicYear}
	entry.After = map[string]any{
		"academicYear": request.AcademicYear, "academicYearStart": request.StartDate, "academicYearEnd": request.EndDate,
		"promoted": result.PromotedCount, "graduated": result.GraduatedCount, "heldBack": result.HeldBackCount,
	}
	return audit.Record(ctx, tx, actor, entry)
}
