package attendance_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"rostra/api"
	"rostra/internal/apitest"
)

const (
	yesterday = "2026-06-09"
	today     = "2026-06-10"
	// beforeMidnight and afterMidnight are 23:58 on today and 00:01 on the next day in Asia/Kolkata.
	beforeMidnight = "2026-06-10T18:28:00Z"
	afterMidnight  = "2026-06-10T18:31:00Z"
)

// fixture is a college whose section has the students Aarav, Bhavna and Diya.
type fixture struct {
	*apitest.College
	studentIDs []uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	college := apitest.NewCollege(t)
	return fixture{college, []uuid.UUID{college.AddStudent("Aarav Shah"), college.AddStudent("Bhavna Iyer"), college.AddStudent("Diya Menon")}}
}

// buildEntries gives the first students the statuses in order.
func (f fixture) buildEntries(statuses ...string) []apitest.Object {
	entries := make([]apitest.Object, len(statuses))
	for index, status := range statuses {
		entries[index] = apitest.Object{"studentId": f.studentIDs[index], "status": status}
	}
	return entries
}

func (f fixture) buildSubmit(date string, period int, statuses ...string) apitest.Object {
	return apitest.Object{"id": uuid.New(), "sectionId": f.SectionID, "date": date, "period": period, "entries": f.buildEntries(statuses...)}
}

func (f fixture) submitSession(date string, period int, statuses ...string) api.AttendanceSession {
	return decodeSession(f.Faculty.Post("/attendance-sessions", f.buildSubmit(date, period, statuses...)).ExpectStatus(http.StatusCreated))
}

func (f fixture) editSession(client *apitest.Client, saved api.AttendanceSession, statuses ...string) apitest.Response {
	return client.Patch(formatSessionPath(saved), apitest.Object{"editId": uuid.New(), "version": saved.Version, "entries": f.buildEntries(statuses...)})
}

// addWednesdayClass schedules Faculty in period, which starts at 8 + period o'clock and lasts 50 minutes.
func (f fixture) addWednesdayClass(period int, subject string) {
	f.Exec(`INSERT INTO period_times VALUES ($1, $2, make_time(8 + $2, 0, 0), make_time(8 + $2, 50, 0))`, f.ID, period)
	f.Exec(`
		INSERT INTO timetable_slots (institution_id, section_id, weekday, period, subject, faculty_id, valid_from)
		VALUES ($1, $2, 3, $3, $4, $5, '2026-06-01')`, f.ID, f.SectionID, period, subject, f.Faculty.ID)
}

func (f fixture) addHoliday(date string) {
	f.Exec(`INSERT INTO holidays (institution_id, id, name, from_date, to_date) VALUES ($1, $2, 'Sports Day', $3, $3)`,
		f.ID, uuid.New(), apitest.ParseDate(date))
}

func (f fixture) withdrawStudent(studentID uuid.UUID, date string) {
	f.Exec(`UPDATE section_memberships SET until_date = $2 WHERE student_id = $1`, studentID, apitest.ParseDate(date))
}

func (f fixture) formatDayPath(date string) string {
	return fmt.Sprintf("/sections/%s/sessions/%s", f.SectionID, date)
}

func formatSessionPath(saved api.AttendanceSession) string {
	return "/attendance-sessions/" + saved.ID.String()
}

func decodeSession(response apitest.Response) api.AttendanceSession {
	return apitest.Decode[api.AttendanceSession](response)
}

func mapItems[Item, Value any](items []Item, getValue func(Item) Value) []Value {
	values := make([]Value, len(items))
	for index, item := range items {
		values[index] = getValue(item)
	}
	return values
}

func listStatuses(saved api.AttendanceSession) []string {
	return mapItems(saved.Entries, func(entry api.AttendanceEntry) string { return string(entry.Status) })
}
