package privacy

import (
	"context"
	"regexp"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/database"
	"rostra/internal/events"
	"rostra/internal/problem"
	"rostra/internal/session"
)

const erasedName = "Erased student"

// retainedAuditFields hold no free text about a person. Every other field of an entry is removed.
var retainedAuditFields = []string{
	"status", "section", "admissionDate", "date", "period", "amount", "mode", "receiptNo", "academicYear",
	"term", "exam", "subject", "marks", "maxMarks",
}

// erasureStatements clear personal details and free text. They change no amount, mark, status or
// date that a total is computed from.
var erasureStatements = []string{
	`UPDATE students SET name = @erasedName, dob = NULL, gender = '', phone = '', email = '', address = '',
		guardian_name = '', guardian_phone = '', erased_at = @now, version = version + 1
	WHERE institution_id = @institution AND id = @student`,

	`UPDATE enquiries SET name = @erasedName, phone = '', email = '', notes = '', lost_reason = '', version = version + 1
	WHERE institution_id = @institution AND id = @enquiry`,

	`UPDATE follow_ups SET outcome = 'Erased' WHERE institution_id = @institution AND enquiry_id = @enquiry`,

	`UPDATE concessions SET reason = '' WHERE institution_id = @institution AND student_id = @student`,

	`UPDATE fee_collections SET reference = '', void_reason = '' WHERE institution_id = @institution AND student_id = @student`,

	`UPDATE attendance_corrections SET reason = 'Erased', comment = ''
	WHERE institution_id = @institution AND strpos(changes::text, @student::uuid::text) > 0`,

	`UPDATE audit_entries SET record_label = @label,
		changes = (SELECT coalesce(jsonb_object_agg(key, value), '{}') FROM jsonb_each(changes) WHERE key = ANY (@retainedFields))
	WHERE institution_id = @institution AND (student_id = @student OR (topic = 'enquiries' AND record_id = @enquiry))`,

	`DELETE FROM notifications WHERE institution_id = @institution
		AND (route ~ concat_ws('|', @student::uuid, @enquiry::uuid) OR title || ' ' || body ~* @namePattern)`,
}

type erasedStudent struct {
	Name, AdmissionNo string
	IsActive          bool
	IsErased          bool
	EnquiryID         *uuid.UUID
}

// EraseStudent removes a former student's personal details from every record that holds them.
func (h Handler) EraseStudent(ctx context.Context, request api.EraseStudentRequestObject) (api.EraseStudentResponseObject, error) {
	actor := session.GetActor(ctx)
	return api.EraseStudent204Response{}, pgx.BeginFunc(ctx, h.DB, func(tx pgx.Tx) error {
		student, err := database.QueryOne[erasedStudent](ctx, tx, `
			SELECT name, admission_no, enquiry_id, status = 'active' AS is_active, erased_at IS NOT NULL AS is_erased
			FROM students WHERE institution_id = $1 AND id = $2 FOR UPDATE`, actor.InstitutionID, request.ID)
		if err != nil || student.IsErased {
			return err
		}
		if student.IsActive {
			return problem.Conflict("student_active", "only a withdrawn or graduated student can be erased")
		}
		label := erasedName + " " + student.AdmissionNo
		args := pgx.NamedArgs{
			"institution": actor.InstitutionID, "student": request.ID, "enquiry": student.EnquiryID, "now": actor.Now,
			"erasedName": erasedName, "label": label, "retainedFields": retainedAuditFields,
			"namePattern": `(?<!\w)` + regexp.QuoteMeta(student.Name) + `(?!\w)`,
		}
		batch := &pgx.Batch{}
		for _, statement := range erasureStatements {
			batch.Queue(statement, args)
		}
		if err := tx.SendBatch(ctx, batch).Close(); err != nil {
			return err
		}
		for _, topic := range []api.Topic{api.TopicEnquiries, api.TopicFees} {
			if err := events.Publish(ctx, tx, events.Event{InstitutionID: actor.InstitutionID, Topic: topic, ID: request.ID}); err != nil {
				return err
			}
		}
		return audit.Record(ctx, tx, actor, audit.Entry{
			Topic: api.TopicStudents, Action: "student.erased", RecordID: request.ID, RecordLabel: label, StudentID: &request.ID,
		})
	})
}
