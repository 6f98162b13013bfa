package students

import (
	"cmp"
	"context"

	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/calendar"
	"rostra/internal/optional"
	"rostra/internal/plaintext"
	"rostra/internal/problem"
	"rostra/internal/session"
)

// UpdateStudent changes the fields that the request carries.
func (h Handler) UpdateStudent(ctx context.Context, request api.UpdateStudentRequestObject) (api.UpdateStudentResponseObject, error) {
	student, err := h.applyChange(ctx, request.ID, studentChange{
		Action: "student.updated",
		Write:  func(tx pgx.Tx, before api.Student) error { return updateDetails(ctx, tx, before, *request.Body) },
	})
	return api.UpdateStudent200JSONResponse(student), err
}

func updateDetails(ctx context.Context, tx pgx.Tx, before api.Student, edit api.StudentEdit) error {
	if err := problem.CheckVersion(edit.Version, before.Version); err != nil {
		return err
	}
	dob, admissionDate := cmp.Or(edit.Dob, before.Dob), optional.GetOr(edit.AdmissionDate, before.AdmissionDate)
	if refusal := CheckDates(dob, admissionDate, session.GetActor(ctx).Today()); refusal != nil {
		return refusal
	}
	if admissionDate != before.AdmissionDate {
		if err := moveFirstMembership(ctx, tx, before, admissionDate); err != nil {
			return err
		}
	}
	_, err := tx.Exec(ctx, `
		UPDATE students SET name = @name, dob = @dob, gender = @gender, phone = @phone, email = @email, address = @address,
			guardian_name = @guardianName, guardian_phone = @guardianPhone, admission_date = @admissionDate, version = version + 1
		WHERE institution_id = @institutionId AND id = @id`,
		pgx.NamedArgs{
			"institutionId": before.InstitutionID, "id": before.ID, "name": plaintext.CollapseSpaces(optional.GetOr(edit.Name, before.Name)),
			"dob": dob, "gender": optional.GetTrimmedOr(edit.Gender, before.Gender), "phone": optional.GetTrimmedOr(edit.Phone, before.Phone),
			"email": optional.GetTrimmedOr(edit.Email, before.Email), "address": optional.GetTrimmedOr(edit.Address, before.Address),
			"guardianName":  optional.GetTrimmedOr(edit.GuardianName, before.GuardianName),
			"guardianPhone": optional.GetTrimmedOr(edit.GuardianPhone, before.GuardianPhone), "admissionDate": admissionDate,
		})
	return err
}

// moveFirstMembership keeps the start of the section history equal to the admission date.
func moveFirstMembership(ctx context.Context, tx pgx.Tx, student api.Student, admissionDate calendar.Date) error {
	result, err := tx.Exec(ctx, `
		UPDATE section_memberships SET from_date = $3
		WHERE institution_id = $1 AND student_id = $2 AND (until_date IS NULL OR until_date > $3)
			AND from_date = (SELECT min(from_date) FROM section_memberships WHERE institution_id = $1 AND student_id = $2)`,
		student.InstitutionID, student.ID, admissionDate)
	if err == nil && result.RowsAffected() == 0 {
		return problem.InvalidField("admission_date_after_first_section", "admissionDate", "must be before the end of the first section membership")
	}
	return err
}
