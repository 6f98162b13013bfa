package privacy

import (
	"context"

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

	`UPDATE enquiries SET name = @erasedName, phone = '', email = '', notes = '', next_follow_up = NULL,
		lost_reason = CASE WHEN status = 'lost' THEN 'Erased' ELSE '' END, version = version + 1
	WHERE institution_id = @institution AND id = ANY (@enquiries)`,

	`UPDATE follow_ups SET outcome = 'Erased' WHERE institution_id = @institution AND enquiry_id = ANY (@enquiries)`,

	`UPDATE concessions SET reason = '' WHERE institution_id = @institution AND student_id = @student`,

	`UPDATE fee_collections SET reference = '', void_reason = '' WHERE institution_id = @institution AND student_id = @student`,

	`UPDATE attendance_corrections SET reason = 'Erased', comment = ''
	WHERE institution_id = @institution AND strpos(changes::text, @student::uuid::text) > 0`,

	`UPDATE audit_entries SET record_label = @label,
		changes = (SELECT coalesce(jsonb_object_agg(key, value), '{}') FROM jsonb_each(changes) WHERE key = ANY (@retainedFields))
	WHERE institution_id = @institution AND (student_id = @student OR (topic = 'enquiries' AND record_id = ANY (@enquiries)))`,
}

// selectStudentEnquiries lists the enquiry of student $2 and its unconverted duplicates. A duplicate shares a phone
// or an email with the student or that enquiry. Siblings do too, so all words of one name must also be in the other.
// A name that consists of words of the guardian's name does not identify the student.
const selectStudentEnquiries = `
	WITH identities AS (
		SELECT name, ARRAY[phone, guardian_phone] AS phones, email FROM students WHERE institution_id = $1 AND id = $2
		UNION ALL
		SELECT name, ARRAY[phone], email FROM enquiries WHERE institution_id = $1 AND student_id = $2
	), contacts AS (
		SELECT id, name, status FROM enquiries WHERE institution_id = $1 AND right(extract_digits(phone), 7) = ANY (ARRAY(
			SELECT right(extract_digits(phone), 7) FROM identities, unnest(phones) AS phone WHERE phone <> ''))
		UNION
		SELECT id, name, status FROM enquiries
		WHERE institution_id = $1 AND lower(email) = ANY (ARRAY(SELECT lower(email) FROM identities WHERE email <> ''))
	)
	SELECT id FROM enquiries WHERE institution_id = $1 AND student_id = $2
	UNION
	SELECT contacts.id FROM contacts, string_to_array(normalize_text(contacts.name), ' ') AS contact_words,
		identities, string_to_array(normalize_text(identities.name), ' ') AS identity_words,
		string_to_array(normalize_text((SELECT guardian_name FROM students WHERE institution_id = $1 AND id = $2)), ' ') AS guardian_words
	WHERE status <> 'converted' AND (contact_words <@ identity_words OR contact_words @> identity_words)
		AND NOT (contact_words <@ guardian_words OR identity_words <@ guardian_words)`

type erasedStudent struct {
	AdmissionNo        string
	IsActive, IsErased bool
}

// EraseStudent removes a former student's personal details from every record that holds them.
func (h Handler) EraseStudent(ctx context.Context, request api.EraseStudentRequestObject) (api.EraseStudentResponseObject, error) {
	actor := session.GetActor(ctx)
	return api.EraseStudent204Response{}, pgx.BeginFunc(ctx, h.DB, func(tx pgx.Tx) error {
		student, err := database.QueryOne[erasedStudent](ctx, tx, `
			SELECT admission_no, status = 'active' AS is_active, erased_at IS NOT NULL AS is_erased
			FROM students WHERE institution_id = $1 AND id = $2 FOR UPDATE`, actor.InstitutionID, request.ID)
		if err != nil || student.IsErased {
			return err
		}
		if student.IsActive {
			return problem.Conflict("student_active", "only a withdrawn or graduated student can be erased")
		}
		enquiryIDs, err := database.QueryValues[uuid.UUID](ctx, tx, selectStudentEnquiries, actor.InstitutionID, request.ID)
		if err != nil {
			return err
		}
		label := erasedName + " " + student.AdmissionNo
		args := pgx.NamedArgs{
			"institution": actor.InstitutionID, "student": request.ID, "enquiries": enquiryIDs, "now": actor.Now,
			"erasedName": erasedName, "label": label, "retainedFields": retainedAuditFields,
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
