package demo

import (
	"context"
	"math"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/internal/marks"
)

var exams = []struct {
	term, name string
	// dayOffset counts from the start of the academic year.
	dayOffset, maxMarks int
}{
	{"Semester 1", "Midterm", 70, 50},
	{"Semester 1", "Final", 160, 100},
	{"Semester 2", "Midterm", 250, 50},
}

// seedMarks gives each student a level and a trend, and each subject of a section a difficulty.
func seedMarks(ctx context.Context, tx pgx.Tx, college *College) error {
	var rows [][]any
	var sectionIDs []uuid.UUID
	for _, section := range college.Sections {
		sectionIDs = append(sectionIDs, section.ID)
		sectionMean := 0.68 + 0.05*college.random.NormFloat64()
		subjectOffsets := make([]float64, len(section.Subjects))
		for index := range subjectOffsets {
			subjectOffsets[index] = 0.05 * college.random.NormFloat64()
		}
		for _, student := range section.Students {
			level, trend := sectionMean+0.11*college.random.NormFloat64(), 0.01+0.025*college.random.NormFloat64()
			for examIndex, exam := range exams {
				date := college.YearStart.AddDays(exam.dayOffset)
				if student.AdmissionDate.After(date) {
					continue
				}
				for subjectIndex, subject := range section.Subjects {
					fraction := level + trend*float64(examIndex) + subjectOffsets[subjectIndex] + 0.06*college.random.NormFloat64()
					score := int(math.Round(min(max(fraction, 0.15), 0.99) * float64(exam.maxMarks)))
					rows = append(rows, []any{
						college.ID, college.newID(), student.ID, section.ID, college.AcademicYear,
						exam.term, exam.name, subject, score, exam.maxMarks, college.getInstant(date, 15, 0),
					})
				}
			}
		}
	}
	columns := []string{"institution_id", "id", "student_id", "section_id", "academic_year", "term", "exam", "subject", "marks", "max_marks", "created_at"}
	if err := copyRows(ctx, tx, "mark_records", columns, rows); err != nil {
		return err
	}
	return marks.RebuildResults(ctx, tx, college.ID, college.AcademicYear, sectionIDs)
}
