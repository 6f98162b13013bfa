package students

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/calendar"
	"rostra/internal/database"
	"rostra/internal/optional"
	"rostra/internal/problem"
	"rostra/internal/session"
)

const updateEnrolment = `UPDATE students SET status = $3, section_id = $4, version = version + 1 WHERE institution_id = $1 AND id = $2`

var actionsByStatus = map[api.StudentStatus]string{
	api.StudentStatusActive:    "student.readmitted",
	api.StudentStatusWithdrawn: "student.withdrawn",
	api.StudentStatusGraduated: "student.graduated",
}

// ListSectionMemberships returns the whole section history in one page.
func (h Handler) ListSectionMemberships(ctx context.Context, request api.ListSectionMembershipsRequestObject) (api.ListSectionMembershipsResponseObject, error) {
	items, err := database.QueryAll[api.SectionMembership](ctx, h.DB, `
		SELECT section_id, label AS section_label, from_date, until_date
		FROM section_memberships AS memberships
		JOIN sections ON (sections.institution_id, sections.id) = (memberships.institution_id, section_id)
		WHERE memberships.institution_id = $1 AND student_id = $2 ORDER BY from_date DESC`, session.GetActor(ctx).InstitutionID, request.ID)
	if err == nil && len(items) == 0 {
		err = pgx.ErrNoRows // Every student has a membership.
	}
	return api.ListSectionMemberships200JSONResponse{Items: items}, err
}

// TransferStudent moves an active student to another section.
func (h Handler) TransferStudent(ctx context.Context, request api.TransferStudentRequestObject) (api.TransferStudentResponseObject, error) {
	transfer := request.Body
	student, err := h.applyChange(ctx, request.ID, studentChange{
		Action: "student.transferred", Details: changeDetails{EffectiveDate: &transfer.Date},
		Write: func(tx pgx.Tx, before api.Student) error {
			if before.Status != api.StudentStatusActive {
				return newNotActiveError(before)
			}
			if before.SectionID == transfer.SectionID {
				return problem.Conflict("already_in_section", "sectionId is the student's current section")
			}
			return setEnrolment(ctx, tx, before, api.StudentStatusActive, transfer.SectionID, transfer.Date)
		},
	})
	return api.TransferStudent201JSONResponse(student), err
}

// ChangeStudentStatus withdraws, graduates or readmits a student.
func (h Handler) ChangeStudentStatus(ctx context.Context, request api.ChangeStudentStatusRequestObject) (api.ChangeStudentStatusResponseObject, error) {
	change := request.Body
	student, err := h.applyChange(ctx, request.ID, studentChange{
		Action:  actionsByStatus[change.Status],
		Details: changeDetails{EffectiveDate: &change.Date, Reason: optional.GetTrimmedOr(change.Reason, "")},
		Write: func(tx pgx.Tx, before api.Student) error {
			isActive, isReadmission := before.Status == api.StudentStatusActive, change.Status == api.StudentStatusActive
			switch {
			case isActive && isReadmission:
				return problem.Conflict("student_already_active", "only a withdrawn or graduated student can be readmitted")
			case isReadmission:
				return setEnrolment(ctx, tx, before, change.Status, optional.GetOr(change.SectionID, before.SectionID), change.Date)
			case isActive:
				return endEnrolment(ctx, tx, before, change.Status, change.Date)
			default:
				return newNotActiveError(before)
			}
		},
	})
	return api.ChangeStudentStatus201JSONResponse(student), err
}

func newNotActiveError(student api.Student) error {
	return problem.Conflict("student_not_active", "the student's status is "+string(student.Status))
}

// endEnrolment withdraws or graduates an active student. A date before a scheduled move, such as the
// promotion of an early rollover, cancels that move and ends the membership that contains date.
func endEnrolment(ctx context.Context, tx pgx.Tx, student api.Student, status api.StudentStatus, date calendar.Date) error {
	sectionID, err := database.QueryValue[uuid.UUID](ctx, tx, `
		UPDATE section_memberships SET until_date = $3
		WHERE institution_id = $1 AND student_id = $2 AND from_date <= $3 AND until_date > $3 AND until_date > $4
		RETURNING section_id`, student.InstitutionID, student.ID, date, session.GetActor(ctx).Today())
	if errors.Is(err, pgx.ErrNoRows) {
		return setEnrolment(ctx, tx, student, status, student.SectionID, date)
	}
	if err != nil {
		return err
	}
	var batch pgx.Batch
	batch.Queue(updateEnrolment, student.InstitutionID, student.ID, status, sectionID)
	batch.Queue(`DELETE FROM section_memberships WHERE institution_id = $1 AND student_id = $2 AND from_date > $3`, student.InstitutionID, student.ID, date)
	return tx.SendBatch(ctx, &batch).Close()
}

// setEnrolment ends the open membership on date and, for an active status, opens one in sectionID.
// A membership that began on date is replaced, which corrects a wrong section.
func setEnrolment(ctx context.Context, tx pgx.Tx, student api.Student, status api.StudentStatus, sectionID uuid.UUID, date calendar.Date) error {
	lastChangeDate, err := database.QueryValue[calendar.Date](ctx, tx,
		`SELECT max(coalesce(until_date, from_date)) FROM section_memberships WHERE institution_id = $1 AND student_id = $2`,
		student.InstitutionID, student.ID)
	if err != nil {
		return err
	}
	if err := checkEffectiveDate(date, lastChangeDate, session.GetActor(ctx).Today()); err != nil {
		return err
	}
	var batch pgx.Batch
	batch.Queue(updateEnrolment, student.InstitutionID, student.ID, status, sectionID)
	batch.Queue(`UPDATE section_memberships SET until_date = $3 WHERE institution_id = $1 AND student_id = $2 AND until_date IS NULL`,
		student.InstitutionID, student.ID, date)
	if status == api.StudentStatusActive {
		batch.Queue(`
			INSERT INTO section_memberships (institution_id, student_id, section_id, from_date) VALUES ($1, $2, $3, $4)
			ON CONFLICT (institution_id, student_id, from_date) DO UPDATE SET section_id = $3, until_date = NULL`,
			student.InstitutionID, student.ID, sectionID, date)
	}
	return tx.SendBatch(ctx, &batch).Close()
}
