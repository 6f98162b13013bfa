package demo

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/internal/calendar"
	"rostra/internal/numbering"
)

// Student is a generated student who has been in their section since AdmissionDate.
type Student struct {
	person
	ID, SectionID uuid.UUID
	Name, Phone   string
	AdmissionDate calendar.Date
}

func seedStudents(ctx context.Context, tx pgx.Tx, college *College) error {
	var students []Student
	for index := range college.Sections {
		section := &college.Sections[index]
		for range college.Size.StudentsPerSection {
			section.Students = append(section.Students, college.newStudent(section.ID, section.Year))
		}
		students = append(students, section.Students...)
	}
	formerStudents := college.newFormerStudents()
	students = append(students, formerStudents...)
	slices.SortStableFunc(students, func(a, b Student) int { return a.AdmissionDate.Compare(b.AdmissionDate) })

	countsByYear := map[int]int{}
	var rows [][]any
	for _, student := range students {
		year := student.AdmissionDate.Year()
		countsByYear[year]++
		rows = append(rows, college.buildStudentRow(student, numbering.Format(numbering.Admission, year, countsByYear[year])))
	}
	for year, count := range countsByYear {
		if _, err := numbering.Reserve(ctx, tx, college.ID, numbering.Admission, year, count); err != nil {
			return err
		}
	}
	columns := []string{
		"institution_id", "id", "admission_no", "name", "dob", "gender", "phone", "email", "address",
		"guardian_name", "guardian_phone", "section_id", "admission_date",
	}
	if err := copyRows(ctx, tx, "students", columns, rows); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO section_memberships (institution_id, student_id, section_id, from_date)
		SELECT institution_id, id, section_id, admission_date FROM students WHERE institution_id = $1`, college.ID)
	if err != nil {
		return err
	}
	return seedDepartures(ctx, tx, college, formerStudents)
}

// newFormerStudents returns one student per section above the first year. They are in no Section.Students.
func (c *College) newFormerStudents() []Student {
	var students []Student
	for _, section := range c.Sections {
		if section.Year > 1 {
			students = append(students, c.newStudent(section.ID, section.Year+1))
		}
	}
	return students
}

func (c *College) newStudent(sectionID uuid.UUID, studyYear int) Student {
	student := Student{person: c.newPerson(), ID: c.newID(), SectionID: sectionID, Phone: c.newPhone()}
	student.FirstName = pickFirstName(student)
	student.Name, student.AdmissionDate = student.getFullName(), c.pickAdmissionDate(studyYear)
	return student
}

// seedDepartures ends the memberships before this academic year: by graduation from year 3, else by withdrawal.
func seedDepartures(ctx context.Context, tx pgx.Tx, college *College, formerStudents []Student) error {
	var ids []uuid.UUID
	for _, student := range formerStudents {
		ids = append(ids, student.ID)
	}
	_, err := tx.Exec(ctx, `
		WITH ended AS (UPDATE section_memberships SET until_date = $3 WHERE institution_id = $1 AND student_id = ANY ($2))
		UPDATE students SET status = CASE WHEN sections.year >= 3 THEN 'graduated' ELSE 'withdrawn' END
		FROM sections WHERE students.institution_id = $1 AND students.id = ANY ($2) AND sections.id = section_id`,
		college.ID, ids, college.YearStart.AddDays(-30))
	return err
}

// pickAdmissionDate admits most students as their first year starts, and some first-years since then.
func (c *College) pickAdmissionDate(studyYear int) calendar.Date {
	switch draw := c.random.IntN(10); {
	case studyYear == 1 && draw == 0:
		return c.Today.AddDays(-c.random.IntN(21))
	case studyYear == 1 && draw < 4:
		return c.YearStart.AddDays(c.random.IntN(c.Today.DaysSince(c.YearStart)))
	default:
		return calendar.NewDate(c.YearStart.Year()-studyYear+1, c.YearStart.Month(), 1+c.random.IntN(28))
	}
}

func (c *College) buildStudentRow(student Student, admissionNo string) []any {
	guardianPhone := c.newPhone()
	// Some records are incomplete, as they are after an import.
	if c.random.IntN(25) == 0 {
		guardianPhone = ""
	}
	return []any{
		c.ID, student.ID, admissionNo, student.Name, student.AdmissionDate.AddDays(-17*365 - c.random.IntN(730)), student.Gender,
		student.Phone, fmt.Sprintf("%s.%s@example.com", strings.ToLower(student.FirstName), admissionNo),
		fmt.Sprintf("%d %s, Pune", 1+c.random.IntN(120), pickRandom(c, streetNames)),
		c.newPerson().FirstName + " " + student.FamilyName, guardianPhone, student.SectionID, student.AdmissionDate,
	}
}
