package departments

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

const selectDepartments = `
	SELECT id, institution_id, name, name_version AS version,
		(SELECT count(*) FROM sections WHERE institution_id = $1 AND department_id = departments.id) AS section_count,
		(SELECT count(*) FROM staff WHERE institution_id = $1 AND department_id = departments.id) AS staff_count
	FROM departments WHERE institution_id = $1`

// ListDepartments returns all departments in one page.
func (h Handler) ListDepartments(ctx context.Context, _ api.ListDepartmentsRequestObject) (api.ListDepartmentsResponseObject, error) {
	items, err := database.QueryAll[api.Department](ctx, h.DB, selectDepartments+` ORDER BY lower(name)`, session.GetActor(ctx).InstitutionID)
	return api.ListDepartments200JSONResponse{Items: items}, err
}

// CreateDepartment adds a department.
func (h Handler) CreateDepartment(ctx context.Context, request api.CreateDepartmentRequestObject) (api.CreateDepartmentResponseObject, error) {
	actor := session.GetActor(ctx)
	department, created, err := database.CreateOnce(ctx, h.DB, request.Body.ID,
		func(tx pgx.Tx, id uuid.UUID) (api.Department, error) { return lockDepartment(ctx, tx, actor, id) },
		func(tx pgx.Tx, id uuid.UUID) (api.Department, error) {
			return insertDepartment(ctx, tx, actor, id, request.Body.Name)
		})
	if created {
		return api.CreateDepartment201JSONResponse(department), err
	}
	return api.CreateDepartment200JSONResponse(department), err
}

// UpdateDepartment renames a department.
func (h Handler) UpdateDepartment(ctx context.Context, request api.UpdateDepartmentRequestObject) (api.UpdateDepartmentResponseObject, error) {
	actor := session.GetActor(ctx)
	department, err := database.InTransaction(ctx, h.DB, func(tx pgx.Tx) (api.Department, error) {
		before, err := lockDepartment(ctx, tx, actor, request.ID)
		if err != nil {
			return before, err
		}
		if err := problem.CheckVersion(request.Body.Version, before.Version); err != nil {
			return before, err
		}
		after := before
		after.Name, after.Version = strings.TrimSpace(request.Body.Name), before.Version+1
		_, err = tx.Exec(ctx, `UPDATE departments SET name = $3, name_version = $4 WHERE institution_id = $1 AND id = $2`,
			actor.InstitutionID, after.ID, after.Name, after.Version)
		if err != nil {
			return after, err
		}
		return after, audit.Record(ctx, tx, actor, audit.Entry{
			Topic: api.TopicInstitution, Action: "department.renamed", RecordID: after.ID, RecordLabel: after.Name, Before: before, After: after,
		})
	})
	return api.UpdateDepartment200JSONResponse(department), err
}

// DeleteDepartment deletes a department that no section or staff member belongs to.
func (h Handler) DeleteDepartment(ctx context.Context, request api.DeleteDepartmentRequestObject) (api.DeleteDepartmentResponseObject, error) {
	actor := session.GetActor(ctx)
	return api.DeleteDepartment204Response{}, pgx.BeginFunc(ctx, h.DB, func(tx pgx.Tx) error {
		department, err := lockDepartment(ctx, tx, actor, request.ID)
		if err != nil {
			return err
		}
		if department.SectionCount > 0 || department.StaffCount > 0 {
			return problem.Conflict("department_in_use", "sections or staff belong to the department").
				With("sectionCount", department.SectionCount).With("staffCount", department.StaffCount)
		}
		if _, err := tx.Exec(ctx, `DELETE FROM departments WHERE institution_id = $1 AND id = $2`, actor.InstitutionID, department.ID); err != nil {
			return err
		}
		return audit.Record(ctx, tx, actor, audit.Entry{
			Topic: api.TopicInstitution, Action: "department.deleted", RecordID: department.ID, RecordLabel: department.Name,
		})
	})
}

func lockDepartment(ctx context.Context, tx pgx.Tx, actor session.Actor, id uuid.UUID) (api.Department, error) {
	return database.QueryOne[api.Department](ctx, tx, selectDepartments+` AND id = $2 FOR UPDATE`, actor.InstitutionID, id)
}

func insertDepartment(ctx context.Context, tx pgx.Tx, actor session.Actor, id uuid.UUID, name string) (api.Department, error) {
	department, err := database.QueryOne[api.Department](ctx, tx,
		`INSERT INTO departments (institution_id, id, name) VALUES ($1, $2, $3) RETURNING id, institution_id, name, name_version AS version`,
		actor.InstitutionID, id, strings.TrimSpace(name))
	if err != nil {
		return department, err
	}
	return department, audit.Record(ctx, tx, actor, audit.Entry{
		Topic: api.TopicInstitution, Action: "department.created", RecordID: id, RecordLabel: department.Name,
	})
}
