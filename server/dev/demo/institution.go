package demo

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/internal/calendar"
)

type programme struct {
	Department, Course string
	Subjects           []string
}

var programmes = []programme{
	{"Physics", "B.Sc Physics", []string{"Quantum Mechanics", "Optics", "Thermodynamics", "Electronics Lab", "Mathematics", "Mechanics"}},
	{"Commerce", "B.Com", []string{"Accounting", "Business Law", "Economics", "Taxation", "Statistics", "Banking"}},
	{"Computing", "BCA", []string{"Data Structures", "Databases", "Networks", "Programming Lab", "Web Design", "Discrete Maths"}},
	{"Chemistry", "B.Sc Chemistry", []string{"Organic Chemistry", "Spectroscopy", "Chemistry Lab", "Biochemistry", "Kinetics", "Polymers"}},
	{"English", "BA English", []string{"Poetry", "Modern Drama", "Linguistics", "The Novel", "Criticism", "Creative Writing"}},
}

// Section is a generated section with its faculty and students.
type Section struct {
	ID, DepartmentID uuid.UUID
	Course, Name     string
	Year             int
	Subjects         []string
	FacultyIDs       []uuid.UUID
	Students         []Student
}

// seedInstitution starts the academic year nine months ago, so the history fits in it on any date.
func seedInstitution(ctx context.Context, tx pgx.Tx, college *College) error {
	college.ID = college.newID()
	college.YearStart = calendar.NewDate(college.Today.Year(), college.Today.Month()-9, 1)
	college.YearEnd = calendar.NewDate(college.YearStart.Year()+1, college.YearStart.Month(), 0)
	college.AcademicYear = formatYearName(college.YearStart, college.YearEnd)
	_, err := tx.Exec(ctx, `
		WITH institution AS (
			INSERT INTO institutions (id, name, academic_year, time_zone, currency, number_locale, created_at)
			VALUES ($1, 'Lakeside College', $2, $3, 'INR', 'en-IN', $4)
		)
		INSERT INTO academic_years (institution_id, name, start_date, end_date) VALUES ($1, $2, $5, $6)`,
		college.ID, college.AcademicYear, TimeZone, college.getInstant(college.YearStart, 9, 0), college.YearStart, college.YearEnd)
	if err != nil {
		return err
	}
	var rows [][]any
	for _, programme := range programmes {
		id := college.newID()
		college.DepartmentIDs = append(college.DepartmentIDs, id)
		rows = append(rows, []any{college.ID, id, programme.Department})
	}
	return copyRows(ctx, tx, "departments", []string{"institution_id", "id", "name"}, rows)
}

// seedSections fills three years of each programme, then adds parallel sections B, C and so on.
// Each section is taught by six members of its department.
func seedSections(ctx context.Context, tx pgx.Tx, college *College) error {
	const yearCount, facultyPerSection = 3, 6
	var sectionRows, facultyRows [][]any
	for index := range college.Size.SectionCount {
		programmeIndex, indexInProgramme := index%len(programmes), index/len(programmes)
		section := Section{
			ID: college.newID(), DepartmentID: college.DepartmentIDs[programmeIndex],
			Course: programmes[programmeIndex].Course, Subjects: programmes[programmeIndex].Subjects,
			Year: indexInProgramme%yearCount + 1, Name: formatSectionName(indexInProgramme / yearCount),
		}
		faculty := college.listFaculty(section.DepartmentID)
		for offset := range min(facultyPerSection, len(faculty)) {
			member := faculty[(indexInProgramme*facultyPerSection+offset)%len(faculty)]
			section.FacultyIDs = append(section.FacultyIDs, member.ID)
			facultyRows = append(facultyRows, []any{college.ID, section.ID, member.ID})
		}
		college.Sections = append(college.Sections, section)
		sectionRows = append(sectionRows, []any{college.ID, section.ID, section.DepartmentID, section.Course, section.Year, section.Name})
	}
	if err := copyRows(ctx, tx, "sections", []string{"institution_id", "id", "department_id", "course", "year", "name"}, sectionRows); err != nil {
		return err
	}
	return copyRows(ctx, tx, "section_faculty", []string{"institution_id", "section_id", "staff_id"}, facultyRows)
}

// formatYearName returns 2026-27, or 2026 for a year that lies within one calendar year.
func formatYearName(start, end calendar.Date) string {
	if start.Year() == end.Year() {
		return fmt.Sprint(start.Year())
	}
	return fmt.Sprintf("%d-%02d", start.Year(), end.Year()%100)
}

func formatSectionName(index int) string {
	letter := string(rune('A' + index%26))
	if index < 26 {
		return letter
	}
	return fmt.Sprint(letter, index/26+1)
}
