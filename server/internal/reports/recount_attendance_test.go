package reports_test

import (
	"cmp"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
	"rostra/internal/calendar"
)

type entry struct {
	*class
	StudentID uuid.UUID
}

func (r *recount) listEntries(dates calendar.Range, keep func(entry) bool) []entry {
	var entries []entry
	for _, marked := range r.classes {
		for studentID := range marked.Statuses {
			if candidate := (entry{marked, studentID}); containsDate(dates, marked.Date) && keep(candidate) {
				entries = append(entries, candidate)
			}
		}
	}
	return entries
}

func (r *recount) listDepartmentEntries(dates calendar.Range) []entry {
	return r.listEntries(dates, func(candidate entry) bool { return r.includes(candidate.Section) })
}

func countAttendance(entries []entry, getKey func(entry) any) map[string]ratio {
	counts := map[string]ratio{}
	for _, counted := range entries {
		key := fmt.Sprint(getKey(counted))
		counts[key] = counts[key].add(counted.Statuses[counted.StudentID] != "absent")
	}
	return counts
}

func countAllAttendance(entries []entry) ratio {
	return countAttendance(entries, func(entry) any { return "" })[""]
}

func isBelowTarget(counts ratio) bool {
	return counts.Total > 0 && *counts.computePercentage() < attendanceTarget
}

func getStudentID(counted entry) any { return counted.StudentID }
func getSubject(counted entry) any   { return counted.Subject }

func indexGroups(groups []api.AttendanceGroup) map[string]ratio {
	counts := map[string]ratio{}
	for _, group := range groups {
		counts[group.Key] = ratio{group.AttendedCount, group.EntryCount}
	}
	return counts
}

func (r *recount) checkAttendance() {
	entries := r.listDepartmentEntries(r.dates)
	r.checkAttendanceTotals(entries)
	r.checkAttendanceGroups(entries)
	r.checkAttendanceByStudent(entries)
	r.checkMarkedClasses(entries)
	r.checkStudentAttendance()
	r.checkRegister()
	r.checkAbsentees()
	r.checkUnmarkedClasses()
}

func (r *recount) checkAttendanceTotals(entries []entry) {
	report := apitest.Decode[api.AttendanceReport](r.Faculty.Get("/reports/attendance" + r.formatQuery()))

	assert.Equal(r.t, countAllAttendance(entries), ratio{report.AttendedCount, report.EntryCount})
	assert.Equal(r.t, countAllAttendance(entries).computePercentage(), report.Percentage)
	assert.Equal(r.t, countAllAttendance(r.listDepartmentEntries(r.dates.Previous())).computePercentage(), report.PreviousPercentage)
	countsByDate := countAttendance(entries, func(counted entry) any { return counted.Date })
	var expectedDays []api.AttendanceDay
	for date := r.dates.From; !date.After(r.dates.To); date = date.AddDays(1) {
		counts := countsByDate[date.String()]
		expectedDays = append(expectedDays, api.AttendanceDay{Date: date, AttendedCount: counts.Part, EntryCount: counts.Total, Percentage: counts.computePercentage()})
	}
	assert.Equal(r.t, expectedDays, report.Days)
}

func (r *recount) checkAttendanceGroups(entries []entry) {
	for grouping, getKey := range map[string]func(entry) any{
		"section":    func(counted entry) any { return counted.Section.ID },
		"department": func(counted entry) any { return counted.Section.DepartmentID },
		"subject":    getSubject,
	} {
		groups := apitest.Decode[api.AttendanceGroupList](r.Faculty.Get("/reports/attendance/groups" + r.formatQuery() + "&by=" + grouping))
		assert.Equal(r.t, countAttendance(entries, getKey), indexGroups(groups.Items), grouping)
	}
}

func (r *recount) checkAttendanceByStudent(entries []entry) {
	expected := countAttendance(entries, getStudentID)
	rows := listAllRows[api.StudentAttendanceRow](r.Faculty, "/reports/attendance/students"+r.formatQuery())

	assert.Len(r.t, rows, len(expected))
	assert.True(r.t, slices.IsSortedFunc(rows, func(a, b api.StudentAttendanceRow) int { return cmp.Compare(*a.Percentage, *b.Percentage) }))
	belowTarget := []api.StudentAttendanceRow{}
	for _, row := range rows {
		counts, classesNeeded := expected[row.StudentID.String()], 0
		assert.Equal(r.t, counts, ratio{row.AttendedCount, row.EntryCount})
		assert.Equal(r.t, counts.computePercentage(), row.Percentage)
		if isBelowTarget(counts) {
			belowTarget = append(belowTarget, row)
			for 100*(counts.Part+classesNeeded) < attendanceTarget*(counts.Total+classesNeeded) {
				classesNeeded++
			}
		}
		assert.Equal(r.t, &classesNeeded, row.ClassesNeeded)
	}
	assert.Equal(r.t, belowTarget, listAllRows[api.StudentAttendanceRow](r.Faculty, "/reports/attendance/students"+r.formatQuery()+"&belowTarget=true"))
}

func (r *recount) checkMarkedClasses(entries []entry) {
	for subject, expected := range countAttendance(entries, getSubject) {
		var actual ratio
		for _, row := range listAllRows[api.MarkedClass](r.Faculty, "/reports/attendance/classes"+r.formatQuery()+"&subject="+subject) {
			actual = ratio{actual.Part + row.AttendedCount, actual.Total + row.EntryCount}
		}
		assert.Equal(r.t, expected, actual, subject)
	}
}

func (r *recount) checkStudentAttendance() {
	studentID := pickRandom(r.history, r.students).ID
	entries := r.listEntries(r.dates, func(candidate entry) bool { return candidate.StudentID == studentID })

	summary := apitest.Decode[api.StudentAttendanceSummary](r.Faculty.Get(fmt.Sprintf("/students/%s/attendance?from=%s&to=%s", studentID, r.dates.From, r.dates.To)))

	assert.Equal(r.t, countAllAttendance(entries), ratio{summary.AttendedCount, summary.EntryCount})
	assert.Equal(r.t, countAttendance(entries, getSubject), indexGroups(summary.Subjects))
	assert.Equal(r.t, 1, r.CountRows(`get_attendance_percentage($1, $2, $3, $4) AS percentage WHERE percentage IS NOT DISTINCT FROM $5`,
		r.ID, studentID, r.dates.From, r.dates.To, countAllAttendance(entries).computePercentage()))
}

func (r *recount) checkRegister() {
	registered := pickRandom(r.history, r.sections)
	register := apitest.Decode[api.AttendanceRegister](r.Faculty.Get(fmt.Sprintf("/sections/%s/register?month=%s", registered.ID, r.dates.From)))

	actual := map[string]ratio{}
	for _, row := range register.Students {
		for index, entryCount := range row.EntryCounts {
			if entryCount > 0 {
				actual[fmt.Sprint(row.StudentID, register.From.AddDays(index))] = ratio{row.AttendedCounts[index], entryCount}
			}
		}
	}
	entries := r.listEntries(calendar.Range{From: register.From, To: register.To}, func(candidate entry) bool { return candidate.Section == registered })
	assert.Equal(r.t, countAttendance(entries, func(counted entry) any { return fmt.Sprint(counted.StudentID, counted.Date) }), actual)
}

func (r *recount) checkAbsentees() {
	date := pickRandom(r.history, r.classes).Date
	expected, actual := map[uuid.UUID][]int{}, map[uuid.UUID][]int{}
	for _, counted := range r.listDepartmentEntries(calendar.Range{From: date, To: date}) {
		if counted.Statuses[counted.StudentID] == "absent" {
			expected[counted.StudentID] = slices.Compact(slices.Sorted(slices.Values(append(expected[counted.StudentID], counted.Period))))
		}
	}
	for _, absentee := range listAllRows[api.Absentee](r.Admin, "/attendance/absentees"+r.formatQuery()+"&date="+date.String()) {
		actual[absentee.StudentID] = absentee.AbsentPeriods
	}
	assert.Equal(r.t, expected, actual)
}

// listScheduledSlots leaves out today: the history's periods have no times, so they end at midnight.
func (r *recount) listScheduledSlots(scheduled *section) []classSlot {
	var slots []classSlot
	for date := timetableFrom; date.Before(r.today); date = date.AddDays(1) {
		hasStudents := slices.ContainsFunc(r.students, func(member *student) bool { return member.getSectionOn(date) == scheduled })
		if containsDate(r.dates, date) && date.ISOWeekday() <= 5 && !containsDate(holiday, date) && hasStudents {
			for period := 1; period <= timetablePeriods; period++ {
				slots = append(slots, classSlot{scheduled, date, period})
			}
		}
	}
	return slots
}

func (r *recount) checkUnmarkedClasses() {
	expected, actual := map[uuid.UUID]ratio{}, map[uuid.UUID]ratio{}
	for _, scheduled := range r.sections {
		var unmarked ratio
		for _, slot := range r.listScheduledSlots(scheduled) {
			unmarked = unmarked.add(!r.isMarked(slot))
		}
		if r.includes(scheduled) && unmarked.Part > 0 {
			expected[scheduled.FacultyID] = unmarked
		}
	}
	for _, row := range apitest.Decode[api.FacultyUnmarkedList](r.Faculty.Get("/reports/attendance/unmarked" + r.formatQuery())).Items {
		actual[row.FacultyID] = ratio{row.UnmarkedCount, row.ScheduledCount}
		path := "/reports/attendance/unmarked/classes" + r.formatQuery() + "&facultyId=" + row.FacultyID.String()
		assert.Len(r.t, listAllRows[api.UnmarkedClass](r.Faculty, path), row.UnmarkedCount)
	}
	assert.Equal(r.t, expected, actual)
}
