package apitest

import (
	"crypto/rand"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"rostra/api"
	"rostra/internal/session"
)

// Password is the password of every member that College creates.
const Password = "a password for tests"

var getPasswordHash = sync.OnceValues(func() ([]byte, error) {
	return bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
})

// College is an institution in Asia/Kolkata whose academic year 2026-27 starts on 1 June. It has the
// department Physics, the section B.Sc Physics 1 A taught by Faculty, and one member per role.
type College struct {
	*Environment
	ID, DepartmentID, SectionID    uuid.UUID
	Admin, Faculty, HR, Management *Client
}

// NewCollege starts a server that has one college.
func NewCollege(t testing.TB) *College {
	t.Helper()
	return NewEnvironment(t).AddCollege()
}

// AddCollege adds another institution to the same server.
func (e *Environment) AddCollege() *College {
	college := &College{Environment: e, ID: uuid.New(), DepartmentID: uuid.New()}
	e.Exec(`
		WITH institution AS (
			INSERT INTO institutions (id, name, academic_year, time_zone, currency, number_locale, created_at)
			VALUES ($1, 'Lakeside College', '2026-27', 'Asia/Kolkata', 'INR', 'en-IN', $2)
		)
		INSERT INTO academic_years VALUES ($1, '2026-27', '2026-06-01', '2027-05-31')`, college.ID, e.Now())
	e.Exec(`INSERT INTO departments (institution_id, id, name) VALUES ($1, $2, 'Physics')`, college.ID, college.DepartmentID)
	college.Admin = college.AddMember("Leela Pillai", api.RoleAdmin)
	college.Faculty = college.AddMember("Nikhil Das", api.RoleFaculty)
	college.HR = college.AddMember("Farah Khan", api.RoleHr)
	college.Management = college.AddMember("Asha Rao", api.RoleManagement)
	college.SectionID = college.AddSection("B.Sc Physics", 1, "A", college.Faculty.ID)
	return college
}

// AddMember adds an active member of the Physics department and returns their signed-in client.
func (c *College) AddMember(name string, role api.Role) *Client {
	id, email := uuid.New(), strings.ToLower(rand.Text())+"@example.com"
	passwordHash, err := getPasswordHash()
	require.NoError(c.t, err)
	c.Exec(`INSERT INTO accounts (id, email, name, password_hash, created_at) VALUES ($1, $2, $3, $4, $5)`,
		id, email, name, string(passwordHash), c.Now())
	c.Exec(`INSERT INTO staff (institution_id, id, name, email, role, department_id, created_at) VALUES ($1, $2, $3, $4, $5, $6, $7)`,
		c.ID, id, name, email, role, c.DepartmentID, c.Now())

	// The session is dated far ahead, so it stays valid wherever a test moves the clock.
	sessions := session.Manager{Secret: c.server.Sessions.Secret, Now: func() time.Time { return c.Now().AddDate(20, 0, 0) }}
	token, err := sessions.Create(c.t.Context(), c.DB, id)
	require.NoError(c.t, err)
	client := c.NewClient(token)
	client.ID, client.Email = id, email
	return client
}

// AddSection adds a section to the Physics department.
func (c *College) AddSection(course string, year int, name string, facultyIDs ...uuid.UUID) uuid.UUID {
	id := uuid.New()
	c.Exec(`INSERT INTO sections (institution_id, id, department_id, course, year, name) VALUES ($1, $2, $3, $4, $5, $6)`,
		c.ID, id, c.DepartmentID, course, year, name)
	c.Exec(`INSERT INTO section_faculty (institution_id, section_id, staff_id) SELECT $1, $2, unnest($3::uuid[])`, c.ID, id, facultyIDs)
	return id
}

// AddNumberedSections adds count first-year sections of course to the Physics department, named from "1".
func (c *College) AddNumberedSections(course string, count int) {
	c.Exec(`
		INSERT INTO sections (institution_id, id, department_id, course, year, name)
		SELECT $1, gen_random_uuid(), $2, $3, 1, number::text FROM generate_series(1, $4) AS number`,
		c.ID, c.DepartmentID, course, count)
}

// AddStudent adds an active student to the college's section, admitted on 1 June 2026.
func (c *College) AddStudent(name string) uuid.UUID {
	return c.AddStudentTo(c.SectionID, name, "2026-06-01")
}

// AddStudentTo adds an active student. Their admission number is outside the yearly sequence.
func (c *College) AddStudentTo(sectionID uuid.UUID, name, admissionDate string) uuid.UUID {
	id := uuid.New()
	c.Exec(`
		WITH student AS (
			INSERT INTO students (institution_id, id, admission_no, name, dob, guardian_name, guardian_phone, section_id, admission_date)
			VALUES ($1, $2, $3, $4, '2008-03-14', 'Mehul Shah', '9000000201', $5, $6)
		)
		INSERT INTO section_memberships (institution_id, student_id, section_id, from_date) VALUES ($1, $2, $5, $6)`,
		c.ID, id, "T-"+rand.Text()[:10], name, sectionID, ParseDate(admissionDate))
	return id
}
