package students

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/database"
	"rostra/internal/numbering"
	"rostra/internal/optional"
	"rostra/internal/plaintext"
	"rostra/internal/problem"
	"rostra/internal/session"
)

// AdmitStudent creates a student and, with an enquiryId, converts that enquiry.
func (h Handler) AdmitStudent(ctx context.Context, request api.AdmitStudentRequestObject) (api.AdmitStudentResponseObject, error) {
	actor := session.GetActor(ctx)
	student, created, err := database.CreateOnce(ctx, h.DB, request.Body.ID,
		func(tx pgx.Tx, id uuid.UUID) (api.Student, error) { return getStudent(ctx, tx, actor, id) },
		func(tx pgx.Tx, id uuid.UUID) (api.Student, error) {
			return admitStudent(ctx, tx, actor, id, *request.Body)
		})
	if created {
		return api.AdmitStudent201JSONResponse(student), err
	}
	return api.AdmitStudent200JSONResponse(student), err
}

func admitStudent(ctx context.Context, tx pgx.Tx, actor session.Actor, id uuid.UUID, body api.NewStudent) (api.Student, error) {
	if refusal := CheckDates(body.Dob, body.AdmissionDate, actor.Today()); refusal != nil {
		return api.Student{}, refusal
	}
	if err := insertStudent(ctx, tx, actor, id, body); err != nil {
		return api.Student{}, err
	}
	if body.EnquiryID != nil {
		if err := convertEnquiry(ctx, tx, actor, *body.EnquiryID, id); err != nil {
			return api.Student{}, err
		}
	}
	student, err := getStudent(ctx, tx, actor, id)
	if err != nil {
		return student, err
	}
	return student, audit.Record(ctx, tx, actor, audit.Entry{
		Topic: api.TopicStudents, Action: "student.admitted", RecordID: id, RecordLabel: student.Name, StudentID: &id,
		After: newAuditedFields(student, changeDetails{}),
	})
}

func insertStudent(ctx context.Context, tx pgx.Tx, actor session.Actor, id uuid.UUID, body api.NewStudent) error {
	year := body.AdmissionDate.Year()
	sequenceValue, err := numbering.Reserve(ctx, tx, actor.InstitutionID, numbering.Admission, year, 1)
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `
		WITH student AS (
			INSERT INTO students (institution_id, id, admission_no, name, dob, gender, phone, email, address,
				guardian_name, guardian_phone, section_id, admission_date, enquiry_id)
			VALUES (@institutionId, @id, @admissionNo, @name, @dob, @gender, @phone, @email, @address,
				@guardianName, @guardianPhone, @sectionId, @admissionDate, @enquiryId)
		)
		INSERT INTO section_memberships (institution_id, student_id, section_id, from_date)
		VALUES (@institutionId, @id, @sectionId, @admissionDate)`,
		pgx.NamedArgs{
			"institutionId": actor.InstitutionID, "id": id, "admissionNo": numbering.Format(numbering.Admission, year, sequenceValue),
			"name": plaintext.CollapseSpaces(body.Name), "dob": body.Dob, "gender": optional.GetTrimmedOr(body.Gender, ""),
			"phone": optional.GetTrimmedOr(body.Phone, ""), "email": optional.GetTrimmedOr(body.Email, ""), "address": optional.GetTrimmedOr(body.Address, ""),
			"guardianName": optional.GetTrimmedOr(body.GuardianName, ""), "guardianPhone": optional.GetTrimmedOr(body.GuardianPhone, ""),
			"sectionId": body.SectionID, "admissionDate": body.AdmissionDate, "enquiryId": body.EnquiryID,
		})
	return err
}

func convertEnquiry(ctx context.Context, tx pgx.Tx, actor session.Actor, enquiryID, studentID uuid.UUID) error {
	const converted, lost = "converted", "lost"
	// FOR UPDATE would deadlock with the key-share lock that a concurrent admission's foreign key holds.
	enquiry, err := database.QueryOne[struct{ Name, Status string }](ctx, tx,
		`SELECT name, status FROM enquiries WHERE institution_id = $1 AND id = $2 FOR NO KEY UPDATE`, actor.InstitutionID, enquiryID)
	if err != nil {
		return err
	}
	if enquiry.Status == converted || enquiry.Status == lost {
		return problem.Conflict("enquiry_closed", "the enquiry's status is "+enquiry.Status)
	}
	_, err = tx.Exec(ctx, `
		UPDATE enquiries SET status = 'converted', student_id = $3, converted_on = $4, next_follow_up = NULL, version = version + 1
		WHERE institution_id = $1 AND id = $2`, actor.InstitutionID, enquiryID, studentID, actor.Today())
	if err != nil {
		return err
	}
	return audit.Record(ctx, tx, actor, audit.Entry{
		Topic: api.TopicEnquiries, Action: "enquiry.converted", RecordID: enquiryID, RecordLabel: enquiry.Name, StudentID: &studentID,
		Before: map[string]string{"status": enquiry.Status}, After: map[string]string{"status": converted},
	})
}
