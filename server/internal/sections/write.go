package sections

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/database"
	"rostra/internal/problem"
	"rostra/internal/session"
)

// auditFields is a section as the audit log shows it.
type auditFields struct {
	Department string `json:"department"`
	Course     string `json:"course"`
	Year       int    `json:"year"`
	Name       string `json:"name"`
	Faculty    string `json:"faculty"`
}

// CreateSection adds a section.
func (h Handler) CreateSection(ctx context.Context, request api.CreateSectionRequestObject) (api.CreateSectionResponseObject, error) {
	actor, body := session.GetActor(ctx), request.Body
	section, created, err := database.CreateOnce(ctx, h.DB, body.ID,
		func(tx pgx.Tx, id uuid.UUID) (api.Section, error) { return Get(ctx, tx, actor.InstitutionID, id) },
		func(tx pgx.Tx, id uuid.UUID) (api.Section, error) {
			_, err := tx.Exec(ctx, `INSERT INTO sections (institution_id, id, department_id, course, year, name) VALUES ($1, $2, $3, $4, $5, $6)`,
				actor.InstitutionID, id, body.DepartmentID, strings.TrimSpace(body.Course), body.Year, strings.TrimSpace(body.Name))
			if err != nil {
				return api.Section{}, err
			}
			if err := replaceFaculty(ctx, tx, actor, id, body.FacultyIds); err != nil {
				return api.Section{}, err
			}
			return recordChange(ctx, tx, actor, "section.created", id, nil)
		})
	if created {
		return api.CreateSection201JSONResponse(section), err
	}
	return api.CreateSection200JSONResponse(section), err
}

// UpdateSection edits a section. Absent fields keep their values.
func (h Handler) UpdateSection(ctx context.Context, request api.UpdateSectionRequestObject) (api.UpdateSectionResponseObject, error) {
	actor, edit := session.GetActor(ctx), request.Body
	section, err := database.InTransaction(ctx, h.DB, func(tx pgx.Tx) (api.Section, error) {
		stored, err := Lock(ctx, tx, actor.InstitutionID, request.ID)
		if err != nil {
			return stored, err
		}
		if err := problem.CheckVersion(edit.Version, stored.Version); err != nil {
			return stored, err
		}
		before, err := loadAuditFields(ctx, tx, actor, stored)
		if err != nil {
			return stored, err
		}
		_, err = tx.Exec(ctx, `
			UPDATE sections SET department_id = coalesce($3, department_id), course = coalesce(btrim($4), course),
				year = coalesce($5, year), name = coalesce(btrim($6), name), version = version + 1
			WHERE institution_id = $1 AND id = $2`,
			actor.InstitutionID, stored.ID, edit.DepartmentID, edit.Course, edit.Year, edit.Name)
		if err != nil {
			return stored, err
		}
		if err := replaceFaculty(ctx, tx, actor, stored.ID, edit.FacultyIds); err != nil {
			return stored, err
		}
		return recordChange(ctx, tx, actor, "section.updated", stored.ID, &before)
	})
	return api.UpdateSection200JSONResponse(section), err
}

// DeleteSection deletes a section that no student's history refers to.
func (h Handler) DeleteSection(ctx context.Context, request api.DeleteSectionRequestObject) (api.DeleteSectionResponseObject, error) {
	actor := session.GetActor(ctx)
	return api.DeleteSection204Response{}, pgx.BeginFunc(ctx, h.DB, func(tx pgx.Tx) error {
		section, err := Lock(ctx, tx, actor.InstitutionID, request.ID)
		if err != nil {
			return err
		}
		var studentCount, sessionCount int
		err = tx.QueryRow(ctx, `
			SELECT (SELECT count(DISTINCT student_id) FROM section_memberships WHERE institution_id = $1 AND section_id = $2),
				(SELECT count(*) FROM attendance_sessions WHERE institution_id = $1 AND section_id = $2)`,
			actor.InstitutionID, section.ID).Scan(&studentCount, &sessionCount)
		if err != nil {
			return err
		}
		if studentCount > 0 || sessionCount > 0 {
			return problem.Conflict("section_in_use", "students or attendance sessions belong to the section").
				With("studentCount", studentCount).With("sessionCount", sessionCount)
		}
		if _, err := tx.Exec(ctx, `DELETE FROM sections WHERE institution_id = $1 AND id = $2`, actor.InstitutionID, section.ID); err != nil {
			return err
		}
		return audit.Record(ctx, tx, actor, audit.Entry{
			Topic: api.TopicSections, Action: "section.deleted", RecordID: section.ID, RecordLabel: section.Label,
		})
	})
}

// recordChange audits the stored section against before, which is nil for a create, and returns the section.
func recordChange(ctx context.Context, tx pgx.Tx, actor session.Actor, action string, id uuid.UUID, before *auditFields) (api.Section, error) {
	section, err := Get(ctx, tx, actor.InstitutionID, id)
	if err != nil {
		return section, err
	}
	after, err := loadAuditFields(ctx, tx, actor, section)
	if err != nil {
		return section, err
	}
	return section, audit.Record(ctx, tx, actor, audit.Entry{
		Topic: api.TopicSections, Action: action, RecordID: id, RecordLabel: section.Label, Before: before, After: after,
	})
}

func loadAuditFields(ctx context.Context, tx pgx.Tx, actor session.Actor, section api.Section) (auditFields, error) {
	facultyNames, err := database.QueryValues[string](ctx, tx,
		`SELECT name FROM staff WHERE institution_id = $1 AND id = ANY ($2) ORDER BY sort_name`, actor.InstitutionID, section.FacultyIds)
	return auditFields{
		Department: section.DepartmentName, Course: section.Course, Year: section.Year, Name: section.Name, Faculty: strings.Join(facultyNames, ", "),
	}, err
}
