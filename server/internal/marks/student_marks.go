package marks

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/database"
	"rostra/internal/optional"
	"rostra/internal/plaintext"
	"rostra/internal/problem"
	"rostra/internal/session"
)

const (
	markColumns = `
		id, student_id, section_id, academic_year, term, exam, subject, marks, max_marks, version,
		compute_mark_percentage(marks, max_marks) AS percentage`
	selectMarks = `SELECT ` + markColumns + ` FROM mark_records WHERE institution_id = $1`
)

// ListStudentMarks returns all of a student's marks in one page.
func (h Handler) ListStudentMarks(ctx context.Context, request api.ListStudentMarksRequestObject) (api.ListStudentMarksResponseObject, error) {
	actor := session.GetActor(ctx)
	if _, err := getStudentName(ctx, h.DB, actor, request.ID); err != nil {
		return nil, err
	}
	items, err := database.QueryAll[api.MarkRecord](ctx, h.DB, selectMarks+` AND student_id = $2 ORDER BY lower(subject)`, actor.InstitutionID, request.ID)
	if err != nil {
		return nil, err
	}
	// The section's first entry dates an exam, so a mark that is added late keeps its exam in order.
	exams, err := database.QueryAll[api.ExamTotal](ctx, h.DB, `
		SELECT academic_year, min(term) AS term, min(exam) AS exam, sum(marks) AS marks, sum(max_marks) AS max_marks,
			compute_mark_percentage(sum(marks), sum(max_marks)) AS percentage, array_agg(id) AS mark_ids
		FROM mark_records AS records
		JOIN academic_years AS years ON (years.institution_id, years.name) = (records.institution_id, academic_year)
		WHERE records.institution_id = $1 AND student_id = $2
		GROUP BY start_date, academic_year, lower(term), lower(exam)
		ORDER BY start_date, min((
			SELECT min(first_entered_at) FROM exam_results AS results
			WHERE (results.institution_id, results.academic_year, results.section_id) = ($1, records.academic_year, records.section_id)
				AND (lower(results.term), lower(results.exam)) = (lower(records.term), lower(records.exam))
		)), lower(term), lower(exam)`, actor.InstitutionID, request.ID)
	return api.ListStudentMarks200JSONResponse{Items: items, Exams: exams}, err
}

// CreateMark adds a mark in the student's last section of the academic year.
func (h Handler) CreateMark(ctx context.Context, request api.CreateMarkRequestObject) (api.CreateMarkResponseObject, error) {
	actor := session.GetActor(ctx)
	mark, created, err := database.CreateOnce(ctx, h.DB, request.Body.ID,
		func(tx pgx.Tx, id uuid.UUID) (api.MarkRecord, error) {
			return database.QueryOne[api.MarkRecord](ctx, tx, selectMarks+` AND id = $2 AND student_id = $3`, actor.InstitutionID, id, request.ID)
		},
		func(tx pgx.Tx, id uuid.UUID) (api.MarkRecord, error) {
			return insertMark(ctx, tx, actor, id, request.ID, *request.Body)
		})
	if created {
		return api.CreateMark201JSONResponse(mark), err
	}
	return api.CreateMark200JSONResponse(mark), err
}

// UpdateMark edits a mark. Absent fields keep their values.
func (h Handler) UpdateMark(ctx context.Context, request api.UpdateMarkRequestObject) (api.UpdateMarkResponseObject, error) {
	actor := session.GetActor(ctx)
	mark, err := database.InTransaction(ctx, h.DB, func(tx pgx.Tx) (api.MarkRecord, error) {
		before, err := lockMark(ctx, tx, actor, request.ID)
		if err != nil {
			return before, err
		}
		if err := problem.CheckVersion(request.Body.Version, before.Version); err != nil {
			return before, err
		}
		edited := applyEdit(before, *request.Body)
		if err := checkMarks("marks", edited.Marks, edited.MaxMarks); err != nil {
			return before, err
		}
		after, err := database.QueryOne[api.MarkRecord](ctx, tx, `
			UPDATE mark_records SET term = $3, exam = $4, subject = $5, marks = $6, max_marks = $7, version = version + 1
			WHERE institution_id = $1 AND id = $2 RETURNING `+markColumns,
			actor.InstitutionID, before.ID, edited.Term, edited.Exam, edited.Subject, edited.Marks, edited.MaxMarks)
		if err != nil {
			return after, err
		}
		entry := audit.Entry{Action: "mark.updated", Before: newAuditFields(before), After: newAuditFields(after)}
		return after, recordMarkWrite(ctx, tx, actor, entry, before, after)
	})
	return api.UpdateMark200JSONResponse(mark), err
}

// DeleteMark removes a mark.
func (h Handler) DeleteMark(ctx context.Context, request api.DeleteMarkRequestObject) (api.DeleteMarkResponseObject, error) {
	actor := session.GetActor(ctx)
	return api.DeleteMark204Response{}, pgx.BeginFunc(ctx, h.DB, func(tx pgx.Tx) error {
		mark, err := lockMark(ctx, tx, actor, request.ID)
		if err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `DELETE FROM mark_records WHERE institution_id = $1 AND id = $2`, actor.InstitutionID, mark.ID); err != nil {
			return err
		}
		return recordMarkWrite(ctx, tx, actor, audit.Entry{Action: "mark.deleted", Before: newAuditFields(mark)}, mark)
	})
}

func insertMark(ctx context.Context, tx pgx.Tx, actor session.Actor, id, studentID uuid.UUID, body api.NewMark) (api.MarkRecord, error) {
	if err := checkMarks("marks", body.Marks, body.MaxMarks); err != nil {
		return api.MarkRecord{}, err
	}
	if err := lockMarks(ctx, tx, actor); err != nil {
		return api.MarkRecord{}, err
	}
	if _, err := getStudentName(ctx, tx, actor, studentID); err != nil {
		return api.MarkRecord{}, err
	}
	// student_balances has each student's last section of each academic year.
	mark, err := database.QueryOne[api.MarkRecord](ctx, tx, `
		INSERT INTO mark_records (institution_id, student_id, academic_year, section_id, id, term, exam, subject, marks, max_marks, created_at)
		SELECT institution_id, student_id, academic_year, section_id, $4, $5, $6, $7, $8, $9, $10
		FROM student_balances WHERE (institution_id, student_id, academic_year) = ($1, $2, $3)
		RETURNING `+markColumns,
		actor.InstitutionID, studentID, getAcademicYear(actor, body.AcademicYear), id,
		plaintext.CollapseSpaces(body.Term), plaintext.CollapseSpaces(body.Exam), plaintext.CollapseSpaces(body.Subject), body.Marks, body.MaxMarks, actor.Now)
	if errors.Is(err, pgx.ErrNoRows) {
		return mark, problem.InvalidField("student_not_in_year", "academicYear", "the student was in no section in that academic year")
	}
	if err != nil {
		return mark, err
	}
	return mark, recordMarkWrite(ctx, tx, actor, audit.Entry{Action: "mark.created", After: newAuditFields(mark)}, mark)
}

func applyEdit(mark api.MarkRecord, edit api.MarkEdit) api.MarkRecord {
	mark.Term = plaintext.CollapseSpaces(optional.GetOr(edit.Term, mark.Term))
	mark.Exam = plaintext.CollapseSpaces(optional.GetOr(edit.Exam, mark.Exam))
	mark.Subject = plaintext.CollapseSpaces(optional.GetOr(edit.Subject, mark.Subject))
	mark.Marks = optional.GetOr(edit.Marks, mark.Marks)
	mark.MaxMarks = optional.GetOr(edit.MaxMarks, mark.MaxMarks)
	return mark
}

func lockMark(ctx context.Context, tx pgx.Tx, actor session.Actor, id uuid.UUID) (api.MarkRecord, error) {
	if err := lockMarks(ctx, tx, actor); err != nil {
		return api.MarkRecord{}, err
	}
	return database.QueryOne[api.MarkRecord](ctx, tx, selectMarks+` AND id = $2`, actor.InstitutionID, id)
}

// recordMarkWrite rebuilds the results that each version of a mark counts in, then completes entry
// from the last version and records it.
func recordMarkWrite(ctx context.Context, tx pgx.Tx, actor session.Actor, entry audit.Entry, versions ...api.MarkRecord) error {
	batch := &pgx.Batch{}
	for _, version := range versions {
		key := sheetKey{version.SectionID, version.AcademicYear, version.Term, version.Exam, version.Subject}
		queueRebuild(batch, inSheet, key.listArguments(actor.InstitutionID)...)
	}
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return err
	}
	mark := versions[len(versions)-1]
	studentName, err := getStudentName(ctx, tx, actor, mark.StudentID)
	if err != nil {
		return err
	}
	entry.Topic, entry.RecordID, entry.StudentID = api.TopicMarks, mark.ID, &mark.StudentID
	entry.RecordLabel = studentName + " · " + mark.Exam + " · " + mark.Subject
	return audit.Record(ctx, tx, actor, entry)
}

func getStudentName(ctx context.Context, db database.Querier, actor session.Actor, studentID uuid.UUID) (string, error) {
	return database.QueryValue[string](ctx, db, `SELECT name FROM students WHERE institution_id = $1 AND id = $2`, actor.InstitutionID, studentID)
}

func newAuditFields(mark api.MarkRecord) auditFields {
	return auditFields{Term: mark.Term, Exam: mark.Exam, Subject: mark.Subject, Marks: mark.Marks, MaxMarks: mark.MaxMarks}
}
