package demo

import (
	"bytes"
	"context"
	"encoding/binary"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/internal/calendar"
	"rostra/internal/database"
)

const (
	// entriesPerBatch bounds the memory of one COPY and of its rollup trigger.
	entriesPerBatch = 300_000
	campusLat       = 18.5204
	campusLng       = 73.8567
)

type heldClass struct {
	SectionID, FacultyID uuid.UUID
	Date                 calendar.Date
	Period               int
	Subject              string
	StartsAt             time.Time
}

// attendee is a section membership with the student's own habits.
type attendee struct {
	StudentID, SectionID uuid.UUID
	FromDate             calendar.Date
	UntilDate            *calendar.Date

	dayAbsenceRate, classAbsenceRate, lateRate float64
	// dayDrawnOn is the date for which missesDay was drawn.
	dayDrawnOn calendar.Date
	missesDay  bool
}

type entryRow struct {
	sessionID, studentID uuid.UUID
	status               string
}

type attendanceBatch struct {
	sessions [][]any
	entries  []entryRow
	// sessionCount includes the sessions already flushed.
	sessionCount uint32
}

func seedAttendance(ctx context.Context, tx pgx.Tx, college *College) error {
	if _, err := tx.Exec(ctx, `ANALYZE sections, section_memberships, timetable_slots, students`); err != nil {
		return err
	}
	classes, err := listHeldClasses(ctx, tx, college)
	if err != nil {
		return err
	}
	attendeesBySection, err := loadAttendees(ctx, tx, college)
	if err != nil {
		return err
	}
	var batch attendanceBatch
	for _, class := range classes {
		batch.addSession(college, class, attendeesBySection[class.SectionID])
		if len(batch.entries) < entriesPerBatch {
			continue
		}
		if err := batch.flush(ctx, tx, college.ID); err != nil {
			return err
		}
	}
	if err := batch.flush(ctx, tx, college.ID); err != nil {
		return err
	}
	if _, err := tx.Exec(ctx, `ANALYZE attendance_entries`); err != nil {
		return err
	}
	return seedCorrections(ctx, tx, college)
}

// listHeldClasses returns the classes to mark by section and then date, so that a student's rollup
// row is written by one batch or two.
func listHeldClasses(ctx context.Context, tx pgx.Tx, college *College) ([]heldClass, error) {
	var days [][]heldClass
	pastDayCount := 0
	for date := college.Today; pastDayCount < college.Size.AttendanceDayCount && !date.Before(college.YearStart); date = date.AddDays(-1) {
		classes, err := database.QueryAll[heldClass](ctx, tx, `
			SELECT section_id, faculty_id, $2::date AS date, period, subject, ($2::date + start_time) AT TIME ZONE $3 AS starts_at
			FROM list_unmarked_classes($1, $2) JOIN period_times USING (period)
			WHERE institution_id = $1 AND ($2::date + start_time) AT TIME ZONE $3 <= $4
			ORDER BY period, section_id`, college.ID, date, TimeZone, college.Now)
		if err != nil {
			return nil, err
		}
		if date != college.Today && len(classes) > 0 {
			pastDayCount++
		}
		days = append(days, college.dropUnmarkedClasses(classes))
	}
	slices.Reverse(days)
	classes := slices.Concat(days...)
	slices.SortStableFunc(classes, func(a, b heldClass) int { return bytes.Compare(a.SectionID[:], b.SectionID[:]) })
	return classes, nil
}

// dropUnmarkedClasses leaves out the Faculty login's latest class of today, some of the other classes
// of today, and a few of the last three weeks.
func (c *College) dropUnmarkedClasses(classes []heldClass) []heldClass {
	var loginClass heldClass
	for _, class := range classes {
		if class.FacultyID == c.Faculty.ID {
			loginClass = class
		}
	}
	return slices.DeleteFunc(classes, func(class heldClass) bool {
		switch age := c.Now.Sub(class.StartsAt); {
		case class.FacultyID == c.Faculty.ID:
			return class == loginClass && class.Date == c.Today
		case age < time.Hour:
			return c.random.Float64() < 0.2
		case class.Date == c.Today:
			return c.random.Float64() < 0.05
		default:
			return age < 21*24*time.Hour && c.random.Float64() < 0.01
		}
	})
}

// loadAttendees makes about one student in twelve fall below the attendance target.
func loadAttendees(ctx context.Context, tx pgx.Tx, college *College) (map[uuid.UUID][]attendee, error) {
	attendees, err := database.QueryAll[attendee](ctx, tx, `
		SELECT student_id, section_id, from_date, until_date FROM section_memberships
		WHERE institution_id = $1 ORDER BY student_id, from_date`, college.ID)
	attendeesBySection := map[uuid.UUID][]attendee{}
	for _, student := range attendees {
		absenceRate := 0.01 + 0.15*college.random.Float64()*college.random.Float64()
		if college.random.IntN(9) == 0 {
			absenceRate = 0.2 + 0.25*college.random.Float64()
		}
		student.dayAbsenceRate, student.classAbsenceRate = 0.7*absenceRate, 0.4*absenceRate
		student.lateRate = 0.1 * college.random.Float64() * college.random.Float64()
		attendeesBySection[student.SectionID] = append(attendeesBySection[student.SectionID], student)
	}
	return attendeesBySection, err
}

func (a *attendee) drawStatus(college *College, date calendar.Date) string {
	if a.dayDrawnOn != date {
		a.dayDrawnOn, a.missesDay = date, college.random.Float64() < a.dayAbsenceRate
	}
	switch draw := college.random.Float64(); {
	case a.missesDay || draw < a.classAbsenceRate:
		return "absent"
	case draw < a.classAbsenceRate+a.lateRate:
		return "late"
	default:
		return "present"
	}
}

func (b *attendanceBatch) addSession(college *College, class heldClass, attendees []attendee) {
	// Ascending ids keep each insert at the end of the entries' index.
	id := college.newID()
	b.sessionCount++
	binary.BigEndian.PutUint32(id[:4], b.sessionCount)
	counts := map[string]int{}
	for index := range attendees {
		student := &attendees[index]
		if class.Date.Before(student.FromDate) || (student.UntilDate != nil && !class.Date.Before(*student.UntilDate)) {
			continue
		}
		status := student.drawStatus(college, class.Date)
		counts[status]++
		b.entries = append(b.entries, entryRow{id, student.StudentID, status})
	}

	markingWindow := min(15*time.Minute, college.Now.Sub(class.StartsAt))
	submittedAt := class.StartsAt.Add(time.Duration(college.random.Float64() * float64(markingWindow)))
	var lat, lng, accuracy any
	hasLocation := college.random.IntN(10) > 0
	isErased := hasLocation && college.Today.DaysSince(class.Date) >= 180
	if hasLocation && !isErased {
		lat, lng, accuracy = campusLat+college.random.Float64()/1000, campusLng+college.random.Float64()/1000, float64(5+college.random.IntN(30))
	}
	b.sessions = append(b.sessions, []any{
		college.ID, id, class.SectionID, class.Date, class.Period, class.Subject, class.FacultyID, lat, lng, accuracy, isErased,
		counts["present"], counts["absent"], counts["late"], submittedAt,
	})
}

func (b *attendanceBatch) flush(ctx context.Context, tx pgx.Tx, institutionID uuid.UUID) error {
	columns := []string{
		"institution_id", "id", "section_id", "date", "period", "subject", "marked_by", "lat", "lng", "accuracy_metres", "location_erased",
		"present_count", "absent_count", "late_count", "submitted_at",
	}
	if err := copyRows(ctx, tx, "attendance_sessions", columns, b.sessions); err != nil {
		return err
	}
	// The rollup trigger joins the sessions and is planned from their statistics.
	if _, err := tx.Exec(ctx, `ANALYZE attendance_sessions (institution_id, id, section_id, date)`); err != nil {
		return err
	}
	_, err := tx.CopyFrom(ctx, pgx.Identifier{"attendance_entries"}, []string{"institution_id", "session_id", "student_id", "status"},
		pgx.CopyFromSlice(len(b.entries), func(index int) ([]any, error) {
			entry := b.entries[index]
			return []any{institutionID, entry.sessionID, entry.studentID, entry.status}, nil
		}))
	b.sessions, b.entries = b.sessions[:0], b.entries[:0]
	return err
}
