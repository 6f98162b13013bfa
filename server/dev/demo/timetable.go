package demo

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

const (
	saturday            = 6
	saturdayPeriodCount = 4
)

var (
	// periodStartHours has one element per period. Each period lasts 50 minutes.
	periodStartHours = []int{9, 10, 11, 12, 14, 15}
	// loginPeriods are the periods in which the Faculty login teaches.
	loginPeriods = []int{1, 2, 4, 6}
)

func seedTimetable(ctx context.Context, tx pgx.Tx, college *College) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO period_times (institution_id, period, start_time, end_time)
		SELECT $1, period, make_time(start_hour, 0, 0), make_time(start_hour, 50, 0)
		FROM unnest($2::int[]) WITH ORDINALITY AS periods (start_hour, period)`, college.ID, periodStartHours)
	if err != nil {
		return err
	}
	subjectsByAssignment := college.assignSubjects()
	var rows [][]any
	for weekday := 1; weekday <= saturday; weekday++ {
		periodCount := len(periodStartHours)
		if weekday == saturday {
			periodCount = saturdayPeriodCount
		}
		for period := 1; period <= periodCount; period++ {
			for sectionID, facultyID := range college.assignFaculty(weekday, period) {
				subject := subjectsByAssignment[assignment{sectionID, facultyID}]
				rows = append(rows, []any{college.ID, sectionID, weekday, period, subject, facultyID, college.YearStart})
			}
		}
	}
	columns := []string{"institution_id", "section_id", "weekday", "period", "subject", "faculty_id", "valid_from"}
	if err := copyRows(ctx, tx, "timetable_slots", columns, rows); err != nil {
		return err
	}
	return seedHolidays(ctx, tx, college)
}

type assignment struct{ sectionID, facultyID uuid.UUID }

// assignSubjects gives each faculty member of a section one subject. The subjects rotate from one
// section of a programme to the next, so that a member teaches several.
func (c *College) assignSubjects() map[assignment]string {
	subjectsByAssignment := map[assignment]string{}
	for sectionIndex, section := range c.Sections {
		rotation := sectionIndex / len(programmes)
		for index, facultyID := range section.FacultyIDs {
			subjectsByAssignment[assignment{section.ID, facultyID}] = section.Subjects[(index+rotation)%len(section.Subjects)]
		}
	}
	return subjectsByAssignment
}

// assignFaculty returns the faculty id by section id for one period. A section whose faculty
// all teach elsewhere in that period is left out.
func (c *College) assignFaculty(weekday, period int) map[uuid.UUID]uuid.UUID {
	facultyBySection := map[uuid.UUID]uuid.UUID{}
	if classIndex := slices.Index(loginPeriods, period); classIndex >= 0 {
		loginSections := slices.DeleteFunc(slices.Clone(c.Sections), func(section Section) bool {
			return !slices.Contains(section.FacultyIDs, c.Faculty.ID)
		})
		facultyBySection[loginSections[classIndex%len(loginSections)].ID] = c.Faculty.ID
	}
	isBusy := map[uuid.UUID]bool{c.Faculty.ID: true}
	for sectionIndex, section := range c.Sections {
		if _, isAssigned := facultyBySection[section.ID]; isAssigned {
			continue
		}
		candidates := slices.DeleteFunc(slices.Clone(section.FacultyIDs), func(id uuid.UUID) bool { return id == c.Faculty.ID })
		rotation := weekday + period + 2*(sectionIndex/len(programmes))
		for offset := range candidates {
			if facultyID := candidates[(rotation+offset)%len(candidates)]; !isBusy[facultyID] {
				facultyBySection[section.ID], isBusy[facultyID] = facultyID, true
				break
			}
		}
	}
	return facultyBySection
}

// seedHolidays keeps the weeks around today free of holidays, so that today has classes.
func seedHolidays(ctx context.Context, tx pgx.Tx, college *College) error {
	monday := college.Today.AddDays(1 - college.Today.ISOWeekday())
	var rows [][]any
	for _, holiday := range []struct {
		name                string
		dayOffset, dayCount int
	}{
		{"Mid-term break", -98, 5},
		{"Founders' Day", -38, 1},
		{"Sports Day", 18, 1},
		{"College festival", 37, 3},
	} {
		fromDate := monday.AddDays(holiday.dayOffset)
		rows = append(rows, []any{college.ID, college.newID(), holiday.name, fromDate, fromDate.AddDays(holiday.dayCount - 1)})
	}
	return copyRows(ctx, tx, "holidays", []string{"institution_id", "id", "name", "from_date", "to_date"}, rows)
}
