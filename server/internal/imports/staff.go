package imports

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/plaintext"
	"rostra/internal/session"
	"rostra/internal/staff"
)

const maxStaffRowCount = 1000

var (
	staffFields = slices.Concat(nameFields, []api.ImportField{api.ImportFieldEmail, api.ImportFieldPhone, api.ImportFieldRole, api.ImportFieldDepartment})

	// Job titles map to Faculty only. A role with more rights must be named.
	rolesByKey = map[string]api.Role{
		"admin": api.RoleAdmin, "administrator": api.RoleAdmin, "hr": api.RoleHr, "humanresources": api.RoleHr, "management": api.RoleManagement,
		"faculty": api.RoleFaculty, "teacher": api.RoleFaculty, "lecturer": api.RoleFaculty, "instructor": api.RoleFaculty,
		"professor": api.RoleFaculty, "assistantprofessor": api.RoleFaculty, "associateprofessor": api.RoleFaculty,
	}
)

// ImportStaff previews or invites the members in a file.
func (h Handler) ImportStaff(ctx context.Context, request api.ImportStaffRequestObject) (api.ImportStaffResponseObject, error) {
	actor, params := session.GetActor(ctx), request.Params
	file, err := readUpload(request.Body, uploadOptions{Fields: staffFields, MaxRowCount: maxStaffRowCount, Sheet: params.Sheet, Columns: params.Columns})
	if err != nil {
		return nil, err
	}
	file.requireField(api.ImportFieldEmail, false)
	file.requireField(api.ImportFieldRole, params.Role != nil)
	err = runImport(ctx, h.DB, file, params.DryRun,
		func(tx pgx.Tx) ([]api.NewStaff, error) { return checkStaffRows(ctx, tx, actor, file, params.Role) },
		func(tx pgx.Tx, invitees []api.NewStaff) error {
			// Institutions share each recipient's throttle counter, so all imports lock them in one order.
			slices.SortFunc(invitees, func(first, second api.NewStaff) int { return strings.Compare(first.Email, second.Email) })
			for _, invitee := range invitees {
				if _, err := staff.Invite(ctx, tx, actor, h.PublicURL, invitee); err != nil {
					return err
				}
			}
			return nil
		})
	return api.ImportStaff200JSONResponse(file.report), err
}

func checkStaffRows(ctx context.Context, tx pgx.Tx, actor session.Actor, file *upload, fallbackRole *api.Role) ([]api.NewStaff, error) {
	departments, err := database.QueryAll[api.Department](ctx, tx, `SELECT id, name FROM departments WHERE institution_id = $1`, actor.InstitutionID)
	if err != nil {
		return nil, err
	}
	knownEmails, err := database.QueryValues[string](ctx, tx, `SELECT email FROM staff WHERE institution_id = $1`, actor.InstitutionID)
	if err != nil {
		return nil, err
	}
	var invitees []api.NewStaff
	for _, tableRow := range file.table.Rows {
		row := file.newRowReader(tableRow)
		invitee := api.NewStaff{
			Name: row.readName(), Email: plaintext.NormalizeEmail(row.readEmail()), Phone: new(row.readPhone(api.ImportFieldPhone)),
			Role: readRole(row, fallbackRole), DepartmentID: readDepartment(row, departments),
		}
		if invitee.Email == "" {
			row.addError(api.ImportFieldEmail, api.ImportErrorCodeValueRequired, "")
		}
		isDuplicate := slices.Contains(knownEmails, invitee.Email)
		if !isDuplicate && staff.CheckManagesRole(actor, invitee.Role) != nil {
			row.addError(api.ImportFieldRole, api.ImportErrorCodeRoleNotAllowed, "")
		}
		if file.classifyRow(row, api.ImportPerson{Name: invitee.Name, Description: invitee.Email}, isDuplicate) {
			knownEmails = append(knownEmails, invitee.Email)
			invitees = append(invitees, invitee)
		}
	}
	return invitees, nil
}

func readRole(row *rowReader, fallbackRole *api.Role) api.Role {
	key := buildKey(row.getText(api.ImportFieldRole))
	role, isKnown := rolesByKey[key]
	switch {
	case key == "" && fallbackRole != nil:
		return *fallbackRole
	case key == "":
		row.addError(api.ImportFieldRole, api.ImportErrorCodeValueRequired, "")
	case !isKnown:
		row.addError(api.ImportFieldRole, api.ImportErrorCodeInvalidRole, "")
	}
	return role
}

func readDepartment(row *rowReader, departments []api.Department) *uuid.UUID {
	key := buildKey(row.getText(api.ImportFieldDepartment))
	if key == "" {
		return nil
	}
	for _, department := range departments {
		if buildKey(department.Name) == key {
			return &department.ID
		}
	}
	row.addError(api.ImportFieldDepartment, api.ImportErrorCodeUnknownDepartment, "")
	return nil
}
