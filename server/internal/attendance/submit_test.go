package attendance_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

func (f fixture) listRosterNames(date string) []string {
	roster := apitest.Decode[api.Roster](f.Faculty.Get(fmt.Sprintf("/sections/%s/roster?date=%s", f.SectionID, date)))
	return mapItems(roster.Items, func(student api.RosterStudent) string { return student.Name })
}

func TestRosterListsTheMembersOfItsDate(t *testing.T) {
	college := newFixture(t)
	college.AddStudentTo(college.SectionID, "Chirag Rao", today)
	college.withdrawStudent(college.studentIDs[0], today)

	assert.Equal(t, []string{"Aarav Shah", "Bhavna Iyer", "Diya Menon"}, college.listRosterNames(yesterday))
	assert.Equal(t, []string{"Bhavna Iyer", "Chirag Rao", "Diya Menon"}, college.listRosterNames(today))
}

func TestRosterOfAnUnknownSectionIsNotFound(t *testing.T) {
	college := newFixture(t)

	college.Faculty.Get("/sections/"+uuid.NewString()+"/roster").ExpectProblem(http.StatusNotFound, "unknown_record")
}

func TestSubmitSavesEntriesAndCounts(t *testing.T) {
	college := newFixture(t)

	saved := college.submitSession(today, 1, "present", "late", "absent")

	assert.Equal(t, []string{"present", "late", "absent"}, listStatuses(saved))
	assert.Equal(t, []int{1, 1, 1}, []int{saved.PresentCount, saved.LateCount, saved.AbsentCount})
	assert.Equal(t, college.Faculty.ID, saved.MarkedBy)
}

func TestRepeatedSubmitSavesOnce(t *testing.T) {
	college := newFixture(t)
	body := college.buildSubmit(today, 1, "absent")

	first := college.Faculty.Post("/attendance-sessions", body).ExpectStatus(http.StatusCreated)
	second := college.Faculty.Post("/attendance-sessions", body).ExpectStatus(http.StatusOK)

	assert.JSONEq(t, string(first.Body), string(second.Body))
}

func TestDuplicateSubmitNamesTheExistingSession(t *testing.T) {
	college := newFixture(t)
	saved := college.submitSession(today, 1, "absent")

	refusal := college.Admin.Post("/attendance-sessions", college.buildSubmit(today, 1, "present")).ExpectProblem(http.StatusConflict, "session_exists")

	assert.Equal(t, saved.ID.String(), refusal.AdditionalProperties["existingSessionId"])
}

func TestParallelSubmitsForOneSlotSaveOneSession(t *testing.T) {
	college := newFixture(t)
	statuses := make([]int, 4)

	var submits sync.WaitGroup
	for index := range statuses {
		submits.Go(func() {
			statuses[index] = college.Faculty.Post("/attendance-sessions", college.buildSubmit(today, 1, "absent")).Status
		})
	}
	submits.Wait()

	assert.ElementsMatch(t, []int{201, 409, 409, 409}, statuses)
}

func TestParallelRepeatsOfOneSubmitSaveOneSession(t *testing.T) {
	college := newFixture(t)
	body := college.buildSubmit(today, 1, "absent")
	statuses := make([]int, 4)

	var submits sync.WaitGroup
	for index := range statuses {
		submits.Go(func() { statuses[index] = college.Faculty.Post("/attendance-sessions", body).Status })
	}
	submits.Wait()

	assert.ElementsMatch(t, []int{201, 200, 200, 200}, statuses)
}

func TestSubmitWhoseAuditEntryFailsSavesNothing(t *testing.T) {
	college := newFixture(t)
	college.Exec(`ALTER TABLE audit_entries ADD CONSTRAINT audit_refused CHECK (false) NOT VALID`)

	college.Faculty.Post("/attendance-sessions", college.buildSubmit(today, 1, "absent")).ExpectProblem(http.StatusBadRequest, "audit_refused")

	assert.Zero(t, college.CountRows("attendance_sessions"))
}

func TestSessionKeepsTheSubjectItWasMarkedWith(t *testing.T) {
	college := newFixture(t)
	college.addWednesdayClass(1, "Optics")
	saved := college.submitSession(today, 1, "present")

	college.Exec(`UPDATE timetable_slots SET subject = 'Mechanics'`)

	assert.Equal(t, "Optics", decodeSession(college.Faculty.Get(formatSessionPath(saved))).Subject)
}

func TestSubmitRefusals(t *testing.T) {
	college := newFixture(t)
	otherSectionID := college.AddSection("B.Sc Physics", 2, "A")
	listStudents := func(studentIDs ...uuid.UUID) []apitest.Object {
		return mapItems(studentIDs, func(id uuid.UUID) apitest.Object { return apitest.Object{"studentId": id, "status": "absent"} })
	}
	for name, refusal := range map[string]struct {
		field  string
		value  any
		status int
		code   string
	}{
		"future date":                    {"date", "2026-06-11", 400, "future_date"},
		"another markedBy":               {"markedBy", college.Admin.ID, 400, "invalid_request"},
		"latitude without longitude":     {"lat", 18.5, 400, "location_incomplete"},
		"student listed twice":           {"entries", listStudents(college.studentIDs[0], college.studentIDs[0]), 400, "duplicate_student"},
		"section of other faculty":       {"sectionId", otherSectionID, 403, "section_not_assigned"},
		"student of another section":     {"entries", listStudents(college.AddStudentTo(otherSectionID, "Imran Qureshi", yesterday)), 409, "student_not_on_roster"},
		"student of another institution": {"entries", listStudents(college.AddCollege().AddStudent("Kavya Nair")), 403, "unknown_record"},
	} {
		t.Run(name, func(t *testing.T) {
			body := college.buildSubmit(today, 1, "present")
			body[refusal.field] = refusal.value

			college.Faculty.Post("/attendance-sessions", body).ExpectProblem(refusal.status, refusal.code)

			assert.Zero(t, college.CountRows("attendance_sessions"))
		})
	}
}

func TestManagementMarksOnlySectionsThatListThem(t *testing.T) {
	college := newFixture(t)

	college.Management.Post("/attendance-sessions", college.buildSubmit(today, 1, "present")).ExpectProblem(http.StatusForbidden, "section_not_assigned")
}

func TestSubmitWithoutAPositionHasNoLocation(t *testing.T) {
	college := newFixture(t)

	assert.Equal(t, api.AttendanceLocationStatusNotRecorded, college.submitSession(today, 1, "present").LocationStatus)
}

func (f fixture) submitWithLocation() api.AttendanceSession {
	body := f.buildSubmit(today, 1, "present")
	body["lat"], body["lng"], body["accuracyMetres"] = 18.5, 73.8, 12
	return decodeSession(f.Faculty.Post("/attendance-sessions", body))
}

func TestLocationIsHiddenOnlyFromOtherFaculty(t *testing.T) {
	college := newFixture(t)
	college.submitWithLocation()
	getLatitude := func(client *apitest.Client) *float64 {
		return apitest.Decode[api.AttendanceSessionList](client.Get(college.formatDayPath(today))).Items[0].Lat
	}

	for _, client := range []*apitest.Client{college.Faculty, college.Admin, college.Management} {
		assert.Equal(t, new(18.5), getLatitude(client))
	}
	assert.Nil(t, getLatitude(college.AddMember("Meera Joshi", api.RoleFaculty)))
}

func TestIDOfAnotherPeriodsSessionIsRefused(t *testing.T) {
	college := newFixture(t)
	body := college.buildSubmit(today, 2, "absent")
	body["id"], body["revision"] = college.submitSession(today, 1, "present").ID, 1

	college.Faculty.Post("/attendance-sessions", body).ExpectProblem(http.StatusConflict, "id_taken")

	assert.Zero(t, college.CountRows(`attendance_entries WHERE status = 'absent'`))
}
