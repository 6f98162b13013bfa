package students

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/database"
	"rostra/internal/plaintext"
	"rostra/internal/problem"
	"rostra/internal/session"
)

const (
	recordColumns = `
		students.id, students.institution_id, admission_no, students.name, dob, gender, phone, email, address,
		guardian_name, guardian_phone, section_id, sections.label AS section_label, sections.name AS section_name, course, year,
		department_id, departments.name AS department_name, admission_date, status, enquiry_id, erased_at, students.version,
		CASE WHEN status <> 'active' THEN (
			SELECT max(until_date) FROM section_memberships WHERE institution_id = students.institution_id AND student_id = students.id
		) END AS left_on`
	recordJoins = `
		JOIN sections ON (sections.institution_id, sections.id) = (students.institution_id, section_id)
		JOIN departments ON (departments.institution_id, departments.id) = (sections.institution_id, department_id)`
	selectRecords = `SELECT` + recordColumns + ` FROM students` + recordJoins + ` WHERE students.institution_id = $1`
)

// GetStudent returns one record.
func (h Handler) GetStudent(ctx context.Context, request api.GetStudentRequestObject) (api.GetStudentResponseObject, error) {
	student, err := getStudent(ctx, h.DB, session.GetActor(ctx), request.ID)
	return api.GetStudent200JSONResponse(student), err
}

// ListLikelyDuplicates finds records that may describe the person who is being admitted.
// The guardian's phone is not compared, because siblings share it.
func (h Handler) ListLikelyDuplicates(ctx context.Context, request api.ListLikelyDuplicatesRequestObject) (api.ListLikelyDuplicatesResponseObject, error) {
	items, err := database.QueryAll[api.Student](ctx, h.DB, selectRecords+` AND erased_at IS NULL AND (
			sort_name = normalize_text($2) AND coalesce(dob = $3, true)
			OR phone <> '' AND right(extract_digits(phone), 10) = right(extract_digits($4), 10)
		) ORDER BY admission_date DESC LIMIT 5`,
		session.GetActor(ctx).InstitutionID, plaintext.CollapseSpaces(request.Params.Name), request.Params.Dob, request.Params.Phone)
	return api.ListLikelyDuplicates200JSONResponse{Items: items}, err
}

func getStudent(ctx context.Context, db database.Querier, actor session.Actor, id uuid.UUID) (api.Student, error) {
	return database.QueryOne[api.Student](ctx, db, selectRecords+` AND students.id = $2`, actor.InstitutionID, id)
}

// studentChange is one write to an existing student.
type studentChange struct {
	Action string
	// Details are audited beside the changed fields.
	Details changeDetails
	Write   func(tx pgx.Tx, before api.Student) error
}

// applyChange locks the student, runs change.Write, audits the difference and returns the new record.
func (h Handler) applyChange(ctx context.Context, id uuid.UUID, change studentChange) (api.Student, error) {
	actor := session.GetActor(ctx)
	return database.InTransaction(ctx, h.DB, func(tx pgx.Tx) (api.Student, error) {
		// The lock is a statement of its own: a locking join would lose the row after a concurrent transfer.
		if _, err := tx.Exec(ctx, `SELECT FROM students WHERE institution_id = $1 AND id = $2 FOR NO KEY UPDATE`, actor.InstitutionID, id); err != nil {
			return api.Student{}, err
		}
		before, err := getStudent(ctx, tx, actor, id)
		if err != nil {
			return before, err
		}
		if before.ErasedAt != nil {
			return before, problem.Forbidden("student_erased", "the student's personal details were erased, which locks the record")
		}
		if err := change.Write(tx, before); err != nil {
			return before, err
		}
		after, err := getStudent(ctx, tx, actor, id)
		if err != nil {
			return after, err
		}
		return after, audit.Record(ctx, tx, actor, audit.Entry{
			Topic: api.TopicStudents, Action: change.Action, RecordID: id, RecordLabel: after.Name, StudentID: &id,
			Before: newAuditedFields(before, changeDetails{}), After: newAuditedFields(after, change.Details),
		})
	})
}
