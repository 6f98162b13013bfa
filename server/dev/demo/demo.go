// Package demo generates a college with believable records, dated relative to a given instant.
package demo

import (
	"context"
	"encoding/binary"
	"fmt"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rostra/internal/calendar"
)

// TimeZone is the time zone of every generated college.
const TimeZone = "Asia/Kolkata"

// Size sets how many records are generated.
type Size struct {
	SectionCount       int
	StudentsPerSection int
	FacultyCount       int
	// AttendanceDayCount is the number of past teaching days that have attendance.
	AttendanceDayCount int
	ReceiptCount       int
	EnquiryCount       int
}

// DemoSize is the college of `npm run dev` and of the screenshots.
var DemoSize = Size{SectionCount: 15, StudentsPerSection: 40, FacultyCount: 30, AttendanceDayCount: 150, ReceiptCount: 1300, EnquiryCount: 420}

// Options select the college to generate. Equal options generate equal records.
type Options struct {
	Size Size
	Seed uint64
	Now  time.Time
}

// College describes what has been generated so far; each step reads it and can add to it.
type College struct {
	Size Size
	ID   uuid.UUID
	// Now is in the college's time zone.
	Now                time.Time
	Today              calendar.Date
	AcademicYear       string
	YearStart, YearEnd calendar.Date
	DepartmentIDs      []uuid.UUID
	// Admin, Faculty, HR and Management have the test logins. They are also in Staff.
	Admin, Faculty, HR, Management Member
	Staff                          []Member
	Sections                       []Section

	random *rand.Rand
}

// Generate inserts a college in one transaction.
func Generate(ctx context.Context, pool *pgxpool.Pool, options Options) (*College, error) {
	location, err := calendar.LoadLocation(TimeZone)
	if err != nil {
		return nil, err
	}
	now := options.Now.In(location)
	college := &College{Size: options.Size, Now: now, Today: calendar.DateOf(now), random: rand.New(rand.NewPCG(options.Seed, 0))}
	steps := []func(context.Context, pgx.Tx, *College) error{
		seedInstitution, seedStaff, seedSections, seedStudents, seedTimetable, seedAttendance,
		seedEnquiries, seedFees, seedMarks, seedTasks, seedWorksheets, seedLeave, seedNotifications, seedAuditLog,
	}
	err = pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		for index, step := range steps {
			if err := step(ctx, tx, college); err != nil {
				return fmt.Errorf("demo step %d: %w", index, err)
			}
		}
		return nil
	})
	if err != nil {
		return nil, err
	}
	_, err = pool.Exec(ctx, "VACUUM ANALYZE")
	return college, err
}

func (c *College) newID() uuid.UUID {
	const version4, variantRFC = 0x40, 0x80
	var id uuid.UUID
	binary.BigEndian.PutUint64(id[:8], c.random.Uint64())
	binary.BigEndian.PutUint64(id[8:], c.random.Uint64())
	id[6], id[8] = id[6]&0x0f|version4, id[8]&0x3f|variantRFC
	return id
}

// getInstant returns a wall-clock time of date in the college's time zone.
func (c *College) getInstant(date calendar.Date, hour, minute int) time.Time {
	return date.StartIn(c.Now.Location()).Add(time.Duration(hour)*time.Hour + time.Duration(minute)*time.Minute)
}

func pickRandom[T any](college *College, values []T) T {
	return values[college.random.IntN(len(values))]
}

func copyRows(ctx context.Context, tx pgx.Tx, table string, columns []string, rows [][]any) error {
	if _, err := tx.CopyFrom(ctx, pgx.Identifier{table}, columns, pgx.CopyFromRows(rows)); err != nil {
		return fmt.Errorf("copy %s: %w", table, err)
	}
	return nil
}
