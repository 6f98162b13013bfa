package marks

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/database"
	"rostra/internal/plaintext"
	"rostra/internal/problem"
	"rostra/internal/sections"
	"rostra/internal/session"
)

// sheetKey identifies one subject of one exam in one section.
type sheetKey struct {
	SectionID                         uuid.UUID
	AcademicYear, Term, Exam, Subject string
}

// listArguments returns the parameters of inSheet.
func (k sheetKey) listArguments(institutionID uuid.UUID) []any {
	return []any{institutionID, k.AcademicYear, k.SectionID, k.Term, k.Exam, k.Subject}
}

// sheetRow adds the stored mark's ids, which are nil while the student has no mark.
type sheetRow struct {
	api.MarkSheetRow
	MarkID, MarkSectionID *uuid.UUID
}

// rowChange is a row whose mark becomes Marks, or is removed when Marks is nil.
type rowChange struct {
	Row   sheetRow
	Marks *decimal.Decimal
}

// GetMarkSheet returns the section's students by name, each with their mark or none.
func (h Handler) GetMarkSheet(ctx context.Context, request api.GetMarkSheetRequestObject) (api.GetMarkSheetResponseObject, error) {
	actor, params := session.GetActor(ctx), request.Params
	if _, err := sections.Get(ctx, h.DB, actor.InstitutionID, request.ID); err != nil {
		return nil, err
	}
	rows, err := loadRows(ctx, h.DB, actor, newSheetKey(request.ID, getAcademicYear(actor, params.AcademicYear), params.Term, params.Exam, params.Subject))
	return api.GetMarkSheet200JSONResponse(convertToSheet(rows)), err
}

// UpdateMarkSheet saves all entries or none.
func (h Handler) UpdateMarkSheet(ctx context.Context, request api.UpdateMarkSheetRequestObject) (api.UpdateMarkSheetResponseObject, error) {
	actor, edit := session.GetActor(ctx), *request.Body
	key := newSheetKey(request.ID, getAcademicYear(actor, edit.AcademicYear), edit.Term, edit.Exam, edit.Subject)
	rows, err := database.InTransaction(ctx, h.DB, func(tx pgx.Tx) ([]sheetRow, error) {
		if err := lockMarks(ctx, tx, actor); err != nil {
			return nil, err
		}
		section, err := sections.Get(ctx, tx, actor.InstitutionID, key.SectionID)
		if err != nil {
			return nil, err
		}
		rows, err := loadRows(ctx, tx, actor, key)
		if err != nil {
			return nil, err
		}
		changes, err := listChanges(rows, edit)
		if err != nil || len(changes) == 0 {
			return rows, err
		}
		batch := &pgx.Batch{}
		queueChanges(batch, actor, key, edit.MaxMarks, changes)
		entry := audit.Entry{
			Topic: api.TopicMarks, Action: "marks.entered", RecordID: section.ID, RecordLabel: section.Label + " · " + key.Exam + " · " + key.Subject,
		}
		if err := audit.RecordAllAfter(ctx, tx, batch, actor, entry, "", describeChanges(changes, edit.MaxMarks)...); err != nil {
			return nil, err
		}
		// Removing a mark can remove its row from the sheet.
		if slices.ContainsFunc(changes, func(change rowChange) bool { return change.Marks == nil }) {
			return loadRows(ctx, tx, actor, key)
		}
		return applyChanges(rows, changes, edit.MaxMarks), nil
	})
	return api.UpdateMarkSheet200JSONResponse(convertToSheet(rows)), err
}

func newSheetKey(sectionID uuid.UUID, academicYear, term, exam, subject string) sheetKey {
	return sheetKey{sectionID, academicYear, plaintext.CollapseSpaces(term), plaintext.CollapseSpaces(exam), plaintext.CollapseSpaces(subject)}
}

// loadRows lists the students whose last section of the year this is, as student_balances has it, and
// those who sat the exam here before a transfer. A withdrawn student is listed only with a mark.
func loadRows(ctx context.Context, db database.Querier, actor session.Actor, key sheetKey) ([]sheetRow, error) {
	return database.QueryAll[sheetRow](ctx, db, `
		WITH entered AS (
			SELECT student_id, id, section_id, marks, max_marks, version FROM mark_records WHERE `+inSheet+`
		), members AS (
			TABLE entered
			UNION ALL
			-- Only a student with no mark in this section can have one in an earlier section.
			SELECT remaining.student_id, id, earlier.section_id, marks, max_marks, version
			FROM (SELECT student_id FROM student_balances WHERE `+inSection+` EXCEPT SELECT student_id FROM entered) AS remaining
			LEFT JOIN mark_records AS earlier ON (institution_id, earlier.student_id, academic_year) = ($1, remaining.student_id, $2)
				AND (lower(term), lower(exam), lower(subject)) = (lower($4), lower($5), lower($6))
		)
		SELECT student_id, name, admission_no, marks, max_marks, coalesce(members.version, 0) AS version,
			members.id AS mark_id, members.section_id AS mark_section_id
		FROM members JOIN students ON (students.institution_id, students.id) = ($1, student_id)
		WHERE status <> 'withdrawn' OR members.id IS NOT NULL
		ORDER BY sort_name, students.id`, key.listArguments(actor.InstitutionID)...)
}

// listChanges validates edit. An entry that equals the stored mark is skipped whatever its version,
// so a request whose response was lost can be repeated.
func listChanges(rows []sheetRow, edit api.MarkSheetEdit) ([]rowChange, error) {
	unusedRows := map[uuid.UUID]sheetRow{}
	for _, row := range rows {
		unusedRows[row.StudentID] = row
	}
	var changes []rowChange
	var outdatedIDs []uuid.UUID
	for index, entry := range edit.Entries {
		row, isListed := unusedRows[entry.StudentID]
		if !isListed {
			return nil, problem.InvalidField("student_not_in_sheet", fmt.Sprintf("entries.%d.studentId", index), "is repeated or not in the section's sheet")
		}
		delete(unusedRows, entry.StudentID)
		if entry.Marks != nil {
			if err := checkMarks(fmt.Sprintf("entries.%d.marks", index), *entry.Marks, edit.MaxMarks); err != nil {
				return nil, err
			}
		}
		switch {
		case hasMark(row, entry.Marks, edit.MaxMarks):
		case entry.Version != nil && *entry.Version != row.Version:
			outdatedIDs = append(outdatedIDs, row.StudentID)
		default:
			changes = append(changes, rowChange{Row: row, Marks: entry.Marks})
		}
	}
	if len(outdatedIDs) > 0 {
		return nil, problem.Conflict("marks_changed", "stored marks changed since the entries' versions").With("studentIds", outdatedIDs)
	}
	return changes, nil
}

func hasMark(row sheetRow, marks *decimal.Decimal, maxMarks decimal.Decimal) bool {
	if row.Marks == nil || marks == nil {
		return row.Marks == nil && marks == nil
	}
	return row.Marks.Equal(*marks) && row.MaxMarks.Equal(maxMarks)
}

func queueChanges(batch *pgx.Batch, actor session.Actor, key sheetKey, maxMarks decimal.Decimal, changes []rowChange) {
	sectionIDs := []uuid.UUID{key.SectionID}
	var newIDs, newStudentIDs []uuid.UUID
	var newMarks []string
	for _, change := range changes {
		row := change.Row
		switch {
		case row.MarkID == nil:
			newIDs, newStudentIDs = append(newIDs, uuid.Must(uuid.NewV7())), append(newStudentIDs, row.StudentID)
			newMarks = append(newMarks, change.Marks.String())
		case change.Marks == nil:
			batch.Queue(`DELETE FROM mark_records WHERE institution_id = $1 AND id = $2`, actor.InstitutionID, row.MarkID)
		default:
			batch.Queue(`UPDATE mark_records SET marks = $3, max_marks = $4, version = version + 1 WHERE institution_id = $1 AND id = $2`,
				actor.InstitutionID, row.MarkID, change.Marks, maxMarks)
		}
		// A transferred student's mark stays with the section in which it was entered.
		if row.MarkSectionID != nil && !slices.Contains(sectionIDs, *row.MarkSectionID) {
			sectionIDs = append(sectionIDs, *row.MarkSectionID)
		}
	}
	batch.Queue(`
		INSERT INTO mark_records (institution_id, academic_year, section_id, term, exam, subject, max_marks, created_at, id, student_id, marks)
		SELECT $1, $2, $3, $4, $5, $6, $7, $8, * FROM unnest($9::uuid[], $10::uuid[], $11::text[]::numeric[])`,
		append(key.listArguments(actor.InstitutionID), maxMarks, actor.Now, newIDs, newStudentIDs, newMarks)...)
	for _, sectionID := range sectionIDs {
		key.SectionID = sectionID
		queueRebuild(batch, inSheet, key.listArguments(actor.InstitutionID)...)
	}
}

// applyChanges updates rows to what changes have stored. No change may be a removal.
func applyChanges(rows []sheetRow, changes []rowChange, maxMarks decimal.Decimal) []sheetRow {
	marksByStudent := map[uuid.UUID]*decimal.Decimal{}
	for _, change := range changes {
		marksByStudent[change.Row.StudentID] = change.Marks
	}
	for index := range rows {
		if row := &rows[index]; marksByStudent[row.StudentID] != nil {
			row.Marks, row.MaxMarks, row.Version = marksByStudent[row.StudentID], &maxMarks, row.Version+1
		}
	}
	return rows
}

func describeChanges(changes []rowChange, maxMarks decimal.Decimal) []audit.StudentChange {
	descriptions := make([]audit.StudentChange, len(changes))
	for index, change := range changes {
		descriptions[index].StudentID = &change.Row.StudentID
		if change.Row.Marks != nil {
			descriptions[index].Before = map[string]any{"marks": change.Row.Marks, "maxMarks": change.Row.MaxMarks}
		}
		if change.Marks != nil {
			descriptions[index].After = map[string]any{"marks": change.Marks, "maxMarks": maxMarks}
		}
	}
	return descriptions
}

func convertToSheet(rows []sheetRow) api.MarkSheet {
	items := make([]api.MarkSheetRow, len(rows))
	for index, row := range rows {
		items[index] = row.MarkSheetRow
	}
	return api.MarkSheet{Items: items}
}
