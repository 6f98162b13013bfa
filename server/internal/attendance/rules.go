package attendance

import (
	"fmt"

	"github.com/google/uuid"

	"rostra/api"
	"rostra/internal/calendar"
	"rostra/internal/optional"
	"rostra/internal/problem"
	"rostra/internal/session"
)

// isLocked reports whether actor may no longer edit a session of date.
func isLocked(actor session.Actor, date calendar.Date) bool {
	return !actor.HasRole(api.RoleAdmin) && date.Before(actor.Today())
}

func getDateOrToday(actor session.Actor, date *calendar.Date) calendar.Date {
	return optional.GetOr(date, actor.Today())
}

func getRevision(revision *int) int {
	return optional.GetOr(revision, 0)
}

func checkDistinctStudents(marks []api.AttendanceMark) error {
	seen := make(map[uuid.UUID]bool, len(marks))
	for index, mark := range marks {
		if seen[mark.StudentID] {
			return problem.InvalidField("duplicate_student", fmt.Sprintf("entries.%d.studentId", index), "is listed twice")
		}
		seen[mark.StudentID] = true
	}
	return nil
}

func countStatuses(marks []api.AttendanceMark) map[api.AttendanceStatus]int {
	counts := map[api.AttendanceStatus]int{api.AttendanceStatusPresent: 0, api.AttendanceStatusAbsent: 0, api.AttendanceStatusLate: 0}
	for _, mark := range marks {
		counts[mark.Status]++
	}
	return counts
}

// splitMarks returns marks as the two arrays that unnest takes.
func splitMarks(marks []api.AttendanceMark) (studentIDs []uuid.UUID, statuses []string) {
	for _, mark := range marks {
		studentIDs, statuses = append(studentIDs, mark.StudentID), append(statuses, string(mark.Status))
	}
	return studentIDs, statuses
}

// change is the stored form of one changed entry. It holds no name, so erasing a student leaves none behind.
type change struct {
	StudentID uuid.UUID             `json:"studentId"`
	Before    *api.AttendanceStatus `json:"before"`
	After     api.AttendanceStatus  `json:"after"`
}

// listChanges returns the marks that differ from the saved entries. The result is never nil.
func listChanges(saved []api.AttendanceEntry, marks []api.AttendanceMark) []change {
	savedStatuses := make(map[uuid.UUID]*api.AttendanceStatus, len(saved))
	for _, entry := range saved {
		savedStatuses[entry.StudentID] = &entry.Status
	}
	changes := []change{}
	for _, mark := range marks {
		if before := savedStatuses[mark.StudentID]; before == nil || *before != mark.Status {
			changes = append(changes, change{StudentID: mark.StudentID, Before: before, After: mark.Status})
		}
	}
	return changes
}

func formatClassLabel(sectionLabel string, date calendar.Date, period int) string {
	return fmt.Sprintf("%s, %s, period %d", sectionLabel, date.Format("2 Jan 2006"), period)
}

// formatEventScope names the stream of one section and date.
func formatEventScope(sectionID uuid.UUID, date calendar.Date) string {
	return sectionID.String() + "/" + date.String()
}
