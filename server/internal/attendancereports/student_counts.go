package attendancereports

import (
	"context"
	"maps"
	"math/bits"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"rostra/internal/calendar"
	"rostra/internal/database"
	"rostra/internal/percentage"
	"rostra/internal/reportquery"
)

const uuidLength = len(uuid.UUID{})

// StudentCounts is one student's attendance in a date range.
type StudentCounts struct {
	StudentID                 uuid.UUID
	EntryCount, AttendedCount int
	Percentage                float64
}

// monthRow is a row of attendance_months. Its bytes are valid until the next row is read.
type monthRow struct {
	monthStart calendar.Date
	studentIDs pgtype.DriverBytes
	// isWhole is true when the range covers the month. The bytes are then its totals, and else its days.
	isWhole                   bool
	entryBytes, attendedBytes pgtype.DriverBytes
}

// CountByStudent returns the students who have entries in scope, in no particular order.
func CountByStudent(ctx context.Context, db database.Querier, scope reportquery.Scope, belowTargetOnly bool) ([]StudentCounts, error) {
	monthsInScope := `attendance_months
		WHERE institution_id = @institution_id AND month_start BETWEEN get_month_start(@from, 0) AND @to` + scope.FilterSections("section_id")
	var target float64
	var counter *studentCounter
	batch := &pgx.Batch{}
	// The longest month sizes the counter, which would take longer to grow than to fill.
	batch.Queue(`
		SELECT `+selectTarget+`, coalesce(max(length), 0)
		FROM (SELECT sum(length(student_ids)) AS length FROM `+monthsInScope+` GROUP BY month_start) AS months`, scope.Args,
	).QueryRow(func(row pgx.Row) error {
		var studentIDsLength int
		err := row.Scan(&target, &studentIDsLength)
		counter = newStudentCounter(scope.Dates, studentIDsLength/uuidLength)
		return err
	})
	batch.Queue(`
		SELECT month_start, student_ids, is_whole,
			CASE WHEN is_whole THEN entry_totals ELSE entry_days END, CASE WHEN is_whole THEN attended_totals ELSE attended_days END
		FROM (
			SELECT *, month_start >= @from AND month_start < get_month_start(@to::date + 1, 0) AS is_whole FROM `+monthsInScope+`
		) AS months`, scope.Args,
	).Query(func(rows pgx.Rows) error {
		var month monthRow
		_, err := pgx.ForEachRow(rows, []any{&month.monthStart, &month.studentIDs, &month.isWhole, &month.entryBytes, &month.attendedBytes}, func() error {
			counter.addMonth(month)
			return nil
		})
		return err
	})
	if err := db.SendBatch(ctx, batch).Close(); err != nil {
		return nil, err
	}
	students := slices.DeleteFunc(counter.students, func(student StudentCounts) bool { return student.EntryCount == 0 })
	for index, student := range students {
		students[index].Percentage = percentage.Compute(student.AttendedCount, student.EntryCount)
	}
	if belowTargetOnly {
		students = slices.DeleteFunc(students, func(student StudentCounts) bool { return student.Percentage >= target })
	}
	return students, nil
}

// BindStudentCounts binds students to scope and returns them as an SQL FROM item named counts.
func BindStudentCounts(scope reportquery.Scope, students []StudentCounts) string {
	studentIDs, percentages := make([]uuid.UUID, len(students)), make([]float64, len(students))
	entryCounts, attendedCounts := make([]int, len(students)), make([]int, len(students))
	for index, student := range students {
		studentIDs[index], percentages[index] = student.StudentID, student.Percentage
		entryCounts[index], attendedCounts[index] = student.EntryCount, student.AttendedCount
	}
	maps.Copy(scope.Args, pgx.NamedArgs{
		"student_ids": studentIDs, "entry_counts": entryCounts, "attended_counts": attendedCounts, "percentages": percentages,
	})
	return `unnest(@student_ids::uuid[], @entry_counts::bigint[], @attended_counts::bigint[], @percentages::float8[])
		AS counts (student_id, entry_count, attended_count, percentage)`
}

// studentCounter sums the entries of dates per student, over months and sections.
type studentCounter struct {
	dates       calendar.Range
	students    []StudentCounts
	indexesByID map[uuid.UUID]int
	// indexesByRoster saves a lookup per student and month: most of a section's months have equal student_ids.
	indexesByRoster map[string][]int
}

func newStudentCounter(dates calendar.Range, capacity int) *studentCounter {
	return &studentCounter{
		dates: dates, students: make([]StudentCounts, 0, capacity),
		indexesByID: make(map[uuid.UUID]int, capacity), indexesByRoster: map[string][]int{},
	}
}

func (c *studentCounter) addMonth(month monthRow) {
	indexes := c.findStudents(month.studentIDs)
	if month.isWhole {
		for position, index := range indexes {
			c.students[index].EntryCount += int(month.entryBytes[position])
			c.students[index].AttendedCount += int(month.attendedBytes[position])
		}
		return
	}
	dayCount := len(month.entryBytes) / len(indexes)
	fromDay := max(c.dates.From.DaysSince(month.monthStart), 0)
	untilDay := min(c.dates.To.DaysSince(month.monthStart)+1, dayCount)
	for position, index := range indexes {
		from, until := position*dayCount+fromDay, position*dayCount+untilDay
		c.students[index].EntryCount += countBits(month.entryBytes[from:until])
		c.students[index].AttendedCount += countBits(month.attendedBytes[from:until])
	}
}

// findStudents returns the index in c.students of each of studentIDs, and appends the new ones.
func (c *studentCounter) findStudents(studentIDs []byte) []int {
	if indexes, found := c.indexesByRoster[string(studentIDs)]; found {
		return indexes
	}
	indexes := make([]int, len(studentIDs)/uuidLength)
	for position := range indexes {
		studentID := uuid.UUID(studentIDs[position*uuidLength:])
		index, found := c.indexesByID[studentID]
		if !found {
			index = len(c.students)
			c.indexesByID[studentID] = index
			c.students = append(c.students, StudentCounts{StudentID: studentID})
		}
		indexes[position] = index
	}
	c.indexesByRoster[string(studentIDs)] = indexes
	return indexes
}

func countBits(days []byte) (count int) {
	for _, day := range days {
		count += bits.OnesCount8(day)
	}
	return count
}
