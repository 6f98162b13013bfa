package attendancereports

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"rostra/internal/reportquery"
	"rostra/internal/session"
)

const periodsPerDay = 8

// periodSet has one bit per period of a day. Period 1 is the highest, as in attendance_marked_periods.
type periodSet byte

func (s periodSet) contains(period int) bool {
	return s&(0x80>>(period-1)) != 0
}

// slotHistory is what became of one timetable slot in a date range. A day index counts from the
// range's first date.
type slotHistory struct {
	sectionID, facultyID uuid.UUID
	period               int
	// scheduledCount counts the classes whose period has ended. It leaves out holidays, dates before
	// the slot's valid_from, and dates on which the section had no students.
	scheduledCount     int
	unmarkedDayIndexes []int
}

// schedule compares the timetable with the marked periods. It is evaluated in memory, because SQL
// would need a row for each class of each date.
type schedule struct {
	dayCount      int
	daysByWeekday [8][]scheduleDay
	sections      map[uuid.UUID]sectionHistory
}

type scheduleDay struct {
	index int
	// endedPeriods is empty on a holiday.
	endedPeriods periodSet
}

// sectionHistory has one element per day index.
type sectionHistory struct {
	hasStudents   []bool
	markedPeriods []byte
}

// queueSlotHistories queues the queries that call visit for each slot in scope, by descending section
// id within a weekday. visit must not keep unmarkedDayIndexes. A nil facultyID selects all slots.
func queueSlotHistories(ctx context.Context, batch *pgx.Batch, scope reportquery.Scope, facultyID *uuid.UUID, visit func(slotHistory)) {
	actor := session.GetActor(ctx)
	scope.Args["today"], scope.Args["time_of_day"] = actor.Today(), actor.Now.Format(time.TimeOnly)
	loaded := &schedule{dayCount: scope.Dates.DayCount(), sections: map[uuid.UUID]sectionHistory{}}
	batch.Queue(selectDays, scope.Args).Query(loaded.scanDays)
	batch.Queue(selectOccupiedDays+scope.FilterSections("id"), scope.Args).Query(loaded.scanOccupiedDays)
	batch.Queue(selectMarkedPeriods+scope.FilterSections("section_id"), scope.Args).Query(loaded.scanMarkedPeriods)
	batch.Queue(`
		SELECT weekday, section_id, faculty_id, period, valid_from - @from::date FROM timetable_slots
		WHERE institution_id = @institution_id`+scope.FilterSections("section_id")+reportquery.FilterEqual(scope, "faculty_id", "faculty_id", facultyID)+`
		ORDER BY weekday DESC, section_id DESC`, scope.Args,
	).Query(func(rows pgx.Rows) error { return loaded.scanSlots(rows, visit) })
}

// selectDays lists each day index with its periodSet of ended periods. A period with no times ends at midnight.
const selectDays = `
	SELECT extract(isodow FROM date)::integer, date - @from::date, CASE
		WHEN date > @today OR EXISTS (SELECT FROM holidays WHERE institution_id = @institution_id AND date BETWEEN from_date AND to_date) THEN 0
		WHEN date < @today THEN 255
		ELSE (SELECT coalesce(bit_or(128 >> (period - 1)), 0) FROM period_times WHERE institution_id = @institution_id AND end_time <= @time_of_day::time)
	END
	FROM ` + reportquery.RangeDates

func (s *schedule) scanDays(rows pgx.Rows) error {
	var weekday int
	var day scheduleDay
	_, err := pgx.ForEachRow(rows, []any{&weekday, &day.index, &day.endedPeriods}, func() error {
		s.daysByWeekday[weekday] = append(s.daysByWeekday[weekday], day)
		return nil
	})
	return err
}

// selectOccupiedDays lists the runs of day indexes on which a section had students. The earliest
// membership that lasts to @to spares merging the memberships that start with or after it.
const selectOccupiedDays = `
	SELECT id, lower(run) - @from::date, upper(run) - @from::date
	FROM sections
	LEFT JOIN LATERAL (
		SELECT from_date AS lasting_from FROM section_memberships
		WHERE institution_id = @institution_id AND section_id = sections.id AND (until_date IS NULL OR until_date > @to)
		ORDER BY from_date LIMIT 1
	) AS lasting ON true
	CROSS JOIN unnest(datemultirange(daterange(@from, @to, '[]')) * CASE WHEN lasting_from <= @from THEN '{(,)}' ELSE (
		SELECT coalesce(range_agg(daterange(from_date, until_date)), '{}') + datemultirange(daterange(coalesce(lasting_from, 'infinity'), NULL))
		FROM section_memberships
		WHERE institution_id = @institution_id AND section_id = sections.id AND from_date < coalesce(lasting_from, 'infinity')
	) END) AS run
	WHERE institution_id = @institution_id`

func (s *schedule) scanOccupiedDays(rows pgx.Rows) error {
	var sectionID uuid.UUID
	var firstDayIndex, untilDayIndex int
	_, err := pgx.ForEachRow(rows, []any{&sectionID, &firstDayIndex, &untilDayIndex}, func() error {
		if _, found := s.sections[sectionID]; !found {
			s.sections[sectionID] = sectionHistory{hasStudents: make([]bool, s.dayCount), markedPeriods: make([]byte, s.dayCount)}
		}
		hasStudents := s.sections[sectionID].hasStudents
		for dayIndex := firstDayIndex; dayIndex < untilDayIndex; dayIndex++ {
			hasStudents[dayIndex] = true
		}
		return nil
	})
	return err
}

// selectMarkedPeriods lists each section's bits of the range, cut at the ends of a calendar year.
const selectMarkedPeriods = `
	SELECT section_id, greatest(year_start - @from::date, 0), substring(
		marked_bits FROM (@from::date - year_start) * 8 + 1
		FOR (least(@to::date + 1, (year_start + interval '1 year')::date) - @from::date) * 8)
	FROM attendance_marked_periods
	WHERE institution_id = @institution_id AND year_start BETWEEN get_year_start(@from) AND @to`

func (s *schedule) scanMarkedPeriods(rows pgx.Rows) error {
	var sectionID uuid.UUID
	var firstDayIndex int
	var bits pgtype.Bits
	_, err := pgx.ForEachRow(rows, []any{&sectionID, &firstDayIndex, &bits}, func() error {
		if section, found := s.sections[sectionID]; found {
			copy(section.markedPeriods[firstDayIndex:], bits.Bytes)
		}
		return nil
	})
	return err
}

// scanSlots skips the slots of a section that had no students in the range.
func (s *schedule) scanSlots(rows pgx.Rows, visit func(slotHistory)) error {
	var weekday, firstDayIndex int
	var slot slotHistory
	_, err := pgx.ForEachRow(rows, []any{&weekday, &slot.sectionID, &slot.facultyID, &slot.period, &firstDayIndex}, func() error {
		section, found := s.sections[slot.sectionID]
		if !found {
			return nil
		}
		slot.scheduledCount, slot.unmarkedDayIndexes = 0, slot.unmarkedDayIndexes[:0]
		for _, day := range s.daysByWeekday[weekday] {
			if day.index < firstDayIndex || !day.endedPeriods.contains(slot.period) || !section.hasStudents[day.index] {
				continue
			}
			slot.scheduledCount++
			if !periodSet(section.markedPeriods[day.index]).contains(slot.period) {
				slot.unmarkedDayIndexes = append(slot.unmarkedDayIndexes, day.index)
			}
		}
		visit(slot)
		return nil
	})
	return err
}
