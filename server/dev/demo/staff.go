package demo

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"rostra/api"
)

// Password is the password of every generated account.
const Password = "rostra-demo-2468"

// Member is a generated staff member.
type Member struct {
	ID           uuid.UUID
	Name, Email  string
	Role         api.Role
	DepartmentID *uuid.UUID
}

// FormatLoginEmail returns the email of the role's test login.
func FormatLoginEmail(role api.Role) string {
	return string(role) + "@lakeside.example"
}

func seedStaff(ctx context.Context, tx pgx.Tx, college *College) error {
	addMember := func(name, email string, role api.Role, departmentID *uuid.UUID) Member {
		member := Member{ID: college.newID(), Name: name, Email: email, Role: role, DepartmentID: departmentID}
		college.Staff = append(college.Staff, member)
		return member
	}
	college.Management = addMember("Asha Rao", FormatLoginEmail(api.RoleManagement), api.RoleManagement, nil)
	college.Admin = addMember("Leela Pillai", FormatLoginEmail(api.RoleAdmin), api.RoleAdmin, nil)
	college.HR = addMember("Farah Khan", FormatLoginEmail(api.RoleHr), api.RoleHr, nil)
	college.Faculty = addMember("Nikhil Das", FormatLoginEmail(api.RoleFaculty), api.RoleFaculty, &college.DepartmentIDs[0])
	addMember("George Kurian", "george@lakeside.example", api.RoleAdmin, nil)
	for index := 1; index < college.Size.FacultyCount; index++ {
		teacher := college.newPerson()
		email := fmt.Sprintf("%s%d@lakeside.example", strings.ToLower(teacher.FirstName), index)
		addMember(teacher.getFullName(), email, api.RoleFaculty, &college.DepartmentIDs[index%len(college.DepartmentIDs)])
	}

	passwordHash, err := bcrypt.GenerateFromPassword([]byte(Password), bcrypt.DefaultCost)
	if err != nil {
		return err
	}
	createdAt := college.getInstant(college.YearStart, 9, 0)
	var accountRows, staffRows [][]any
	for _, member := range college.Staff {
		accountRows = append(accountRows, []any{member.ID, member.Email, member.Name, string(passwordHash), createdAt})
		staffRows = append(staffRows, []any{college.ID, member.ID, member.Name, member.Email, college.newPhone(), member.Role, member.DepartmentID, createdAt})
	}
	if err := copyRows(ctx, tx, "accounts", []string{"id", "email", "name", "password_hash", "created_at"}, accountRows); err != nil {
		return err
	}
	err = copyRows(ctx, tx, "staff", []string{"institution_id", "id", "name", "email", "phone", "role", "department_id", "created_at"}, staffRows)
	if err != nil {
		return err
	}
	return seedInvitedAndFormerStaff(ctx, tx, college, string(passwordHash))
}

// seedInvitedAndFormerStaff leaves its members out of college.Staff, so later steps give them no records.
func seedInvitedAndFormerStaff(ctx context.Context, tx pgx.Tx, college *College, passwordHash string) error {
	_, err := tx.Exec(ctx, `
		WITH members AS (
			INSERT INTO staff (institution_id, id, name, email, role, department_id, active, invitation_pending, created_at)
			VALUES ($1, $2, 'Bhavna Sethi', 'bhavna@lakeside.example', 'faculty', $4, true, true, $5),
				($1, $3, 'Cyrus Wadekar', 'cyrus@lakeside.example', 'faculty', $4, false, false, $6)
			RETURNING *
		)
		INSERT INTO accounts (id, email, name, password_hash, created_at)
		SELECT id, email, name, $7, created_at FROM members WHERE NOT invitation_pending`,
		college.ID, college.newID(), college.newID(), college.DepartmentIDs[1],
		college.Now.AddDate(0, 0, -2), college.getInstant(college.YearStart, 9, 0), passwordHash)
	return err
}

func (c *College) listFaculty(departmentID uuid.UUID) []Member {
	var faculty []Member
	for _, member := range c.Staff {
		if member.Role == api.RoleFaculty && *member.DepartmentID == departmentID {
			faculty = append(faculty, member)
		}
	}
	return faculty
}
