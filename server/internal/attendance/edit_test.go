package attendance_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/internal/apitest"
)

func (f fixture) getBoard() api.AttendanceBoard {
	return apitest.Decode[api.AttendanceBoard](f.Admin.Get("/attendance/board"))
}

func (f fixture) listEdits(saved api.AttendanceSession) []api.AttendanceEdit {
	return apitest.Decode[api.AttendanceEditList](f.Faculty.Get(formatSessionPath(saved) + "/edits")).Items
}

func TestEditReplacesAnEntryInThePercentage(t *testing.T) {
	college := newFixture(t)
	college.submitSession(today, 1, "present")
	college.submitSession(today, 2, "late")
	absence := college.submitSession(today, 3, "absent")
	require.Equal(t, new(66.7), college.getBoard().Summary.Percentage)

	college.editSession(college.Faculty, absence, "present").ExpectStatus(http.StatusOK)

	assert.Equal(t, new(100.0), college.getBoard().Summary.Percentage)
	assert.Equal(t, 3, college.CountRows("attendance_entries"))
}

func TestTwoPeriodsOfOneDayAreTwoSessions(t *testing.T) {
	college := newFixture(t)
	college.submitSession(today, 1, "absent")
	college.submitSession(today, 3, "present")

	summary := college.getBoard().Summary

	assert.Equal(t, 2, summary.MarkedCount)
	assert.Equal(t, new(50.0), summary.Percentage)
}

func TestEditIsInTheHistoryWithBeforeAndAfter(t *testing.T) {
	college := newFixture(t)
	saved := college.submitSession(today, 1, "present", "absent")

	college.editSession(college.Faculty, saved, "present", "late").ExpectStatus(http.StatusOK)

	edits := college.listEdits(saved)
	require.Len(t, edits, 1)
	assert.Equal(t, []api.AttendanceChange{
		{StudentID: college.studentIDs[1], StudentName: "Bhavna Iyer", Before: new(api.AttendanceStatusAbsent), After: api.AttendanceStatusLate},
	}, edits[0].Changes)
}

func TestRepeatedEditIDChangesNothing(t *testing.T) {
	college := newFixture(t)
	saved := college.submitSession(today, 1, "present")
	body := apitest.Object{"editId": uuid.New(), "version": 1, "entries": college.buildEntries("absent")}
	edited := decodeSession(college.Faculty.Patch(formatSessionPath(saved), body))
	college.editSession(college.Admin, edited, "late").ExpectStatus(http.StatusOK)

	repeated := decodeSession(college.Faculty.Patch(formatSessionPath(saved), body))

	assert.Equal(t, []string{"late"}, listStatuses(repeated))
}

func TestEditOfAnOutdatedVersionIsRefused(t *testing.T) {
	college := newFixture(t)
	saved := college.submitSession(today, 1, "present")
	college.editSession(college.Admin, saved, "late").ExpectStatus(http.StatusOK)

	college.editSession(college.Faculty, saved, "absent").ExpectProblem(http.StatusConflict, "version_outdated")
}

func TestHigherRevisionOfASubmitIsAppliedAsAnEdit(t *testing.T) {
	college := newFixture(t)
	body := college.buildSubmit(today, 1, "present")
	college.Faculty.Post("/attendance-sessions", body).ExpectStatus(http.StatusCreated)

	for revision, status := range []string{"absent", "late"} {
		body["revision"], body["entries"] = revision+1, college.buildEntries(status)
		assert.Equal(t, []string{status}, listStatuses(decodeSession(college.Faculty.Post("/attendance-sessions", body))))
	}
}

func TestHigherRevisionDoesNotOverwriteAColleaguesEdit(t *testing.T) {
	college := newFixture(t)
	body := college.buildSubmit(today, 1, "present")
	college.editSession(college.Admin, decodeSession(college.Faculty.Post("/attendance-sessions", body)), "late").ExpectStatus(http.StatusOK)

	body["revision"], body["entries"] = 1, college.buildEntries("absent")

	college.Faculty.Post("/attendance-sessions", body).ExpectProblem(http.StatusConflict, "version_outdated")
}

func TestFacultyEditUntilMidnightInTheInstitutionsTimeZone(t *testing.T) {
	college := newFixture(t)
	saved := college.submitSession(today, 1, "present")

	college.SetTime(beforeMidnight)
	edited := decodeSession(college.editSession(college.Faculty, saved, "late"))
	college.SetTime(afterMidnight)

	college.editSession(college.Faculty, edited, "absent").ExpectProblem(http.StatusForbidden, "session_locked")
}

func TestAdminEditAfterTheLockIsAudited(t *testing.T) {
	college := newFixture(t)
	saved := college.submitSession(today, 1, "present")
	college.SetTime(afterMidnight)

	college.editSession(college.Admin, saved, "absent").ExpectStatus(http.StatusOK)

	assert.Equal(t, 1, college.CountRows(`audit_entries WHERE actor_id = $1 AND student_id = $2
		AND changes = '{"status": {"before": "present", "after": "absent"}}'`, college.Admin.ID, college.studentIDs[0]))
}

func TestEditSavedBeforeMidnightCanBeRepeatedAfterIt(t *testing.T) {
	college := newFixture(t)
	path := formatSessionPath(college.submitSession(today, 1, "present"))
	body := apitest.Object{"editId": uuid.New(), "version": 1, "entries": college.buildEntries("absent")}
	college.Faculty.Patch(path, body).ExpectStatus(http.StatusOK)

	college.SetTime(afterMidnight)

	college.Faculty.Patch(path, body).ExpectStatus(http.StatusOK)
}

func TestFacultyOfAnotherSectionCannotEdit(t *testing.T) {
	college := newFixture(t)
	saved := college.submitSession(today, 1, "present")

	college.editSession(college.AddMember("Meera Joshi", api.RoleFaculty), saved, "absent").ExpectProblem(http.StatusForbidden, "section_not_assigned")
}

func TestWithdrawnStudentKeepsAnEditableEntry(t *testing.T) {
	college := newFixture(t)
	saved := college.submitSession(yesterday, 1, "absent", "present")
	college.withdrawStudent(college.studentIDs[0], yesterday)

	assert.Equal(t, []string{"late", "present"}, listStatuses(decodeSession(college.editSession(college.Admin, saved, "late"))))
}

func TestEditRefusesAStudentAdmittedAfterTheSession(t *testing.T) {
	college := newFixture(t)
	saved := college.submitSession(yesterday, 1, "present")
	college.studentIDs[0] = college.AddStudentTo(college.SectionID, "Chirag Rao", today)

	college.editSession(college.Admin, saved, "present").ExpectProblem(http.StatusConflict, "student_not_on_roster")
}

func TestEditAddsAStudentWhomTheSubmitOmitted(t *testing.T) {
	college := newFixture(t)
	saved := college.submitSession(today, 1, "present")

	assert.Equal(t, 2, decodeSession(college.editSession(college.Faculty, saved, "present", "present")).PresentCount)
}

func (f fixture) sendCorrection(saved api.AttendanceSession, statuses ...string) apitest.Response {
	return f.Faculty.Post(formatSessionPath(saved)+"/corrections", apitest.Object{"reason": "At the quiz", "entries": f.buildEntries(statuses...)})
}

// requestCorrection asks to change an absence of yesterday to present.
func (f fixture) requestCorrection(period int) (saved api.AttendanceSession, decisionPath string) {
	saved = f.submitSession(yesterday, period, "absent")
	correction := apitest.Decode[api.AttendanceCorrection](f.sendCorrection(saved, "present"))
	return saved, fmt.Sprintf("/attendance-corrections/%s/decision", correction.ID)
}

func TestAppliedCorrectionEditsTheSession(t *testing.T) {
	college := newFixture(t)
	saved, decisionPath := college.requestCorrection(1)

	college.Admin.Post(decisionPath, apitest.Object{"status": "applied"}).ExpectStatus(http.StatusOK)

	assert.Equal(t, []string{"present"}, listStatuses(decodeSession(college.Faculty.Get(formatSessionPath(saved)))))
	assert.Equal(t, new("Nikhil Das"), college.listEdits(saved)[0].RequestedByName)
}

func TestDeclinedCorrectionLeavesTheSession(t *testing.T) {
	college := newFixture(t)
	saved, decisionPath := college.requestCorrection(1)

	college.Admin.Post(decisionPath, apitest.Object{"status": "declined"}).ExpectStatus(http.StatusOK)

	assert.Empty(t, college.listEdits(saved))
}

func TestCorrectionNotifiesTheAdminAndThenTheRequesterOnce(t *testing.T) {
	college := newFixture(t)
	_, decisionPath := college.requestCorrection(1)

	for range 2 {
		college.Admin.Post(decisionPath, apitest.Object{"status": "applied"}).ExpectStatus(http.StatusOK)
	}

	assert.Equal(t, 1, college.CountRows(`notifications WHERE kind = 'correction_requested' AND staff_id = $1`, college.Admin.ID))
	assert.Equal(t, 1, college.CountRows(`notifications WHERE kind = 'correction_decided' AND staff_id = $1`, college.Faculty.ID))
}

func TestDecisionCannotBeReversed(t *testing.T) {
	college := newFixture(t)
	_, decisionPath := college.requestCorrection(1)
	college.Admin.Post(decisionPath, apitest.Object{"status": "declined"}).ExpectStatus(http.StatusOK)

	college.Admin.Post(decisionPath, apitest.Object{"status": "applied"}).ExpectProblem(http.StatusConflict, "correction_decided")
}

func TestCorrectionOfAnEditableSessionIsRefused(t *testing.T) {
	college := newFixture(t)

	college.sendCorrection(college.submitSession(today, 1, "absent"), "present").ExpectProblem(http.StatusConflict, "session_not_locked")
}

func TestCorrectionWithoutAChangeIsRefused(t *testing.T) {
	college := newFixture(t)

	college.sendCorrection(college.submitSession(yesterday, 1, "absent"), "absent").ExpectProblem(http.StatusBadRequest, "no_changes")
}

func TestFacultyListOnlyTheirOwnCorrections(t *testing.T) {
	college := newFixture(t)
	college.requestCorrection(1)
	listCorrections := func(client *apitest.Client) []api.AttendanceCorrection {
		return apitest.Decode[api.AttendanceCorrectionList](client.Get("/attendance-corrections?pending=true")).Items
	}

	assert.Len(t, listCorrections(college.Faculty), 1)
	assert.Empty(t, listCorrections(college.AddMember("Meera Joshi", api.RoleFaculty)))
}

func TestCorrectionsArePaged(t *testing.T) {
	college := newFixture(t)
	college.requestCorrection(1)
	college.requestCorrection(2)

	first := apitest.Decode[api.AttendanceCorrectionList](college.Admin.Get("/attendance-corrections?limit=1"))
	second := apitest.Decode[api.AttendanceCorrectionList](college.Admin.Get("/attendance-corrections?limit=1&cursor=" + *first.NextCursor))

	assert.ElementsMatch(t, []int{1, 2}, []int{first.Items[0].Period, second.Items[0].Period})
}

func TestIDOfAnotherSessionsCorrectionIsRefused(t *testing.T) {
	college := newFixture(t)
	body := apitest.Object{"id": uuid.New(), "reason": "At the quiz", "entries": college.buildEntries("present")}
	college.Faculty.Post(formatSessionPath(college.submitSession(yesterday, 1, "absent"))+"/corrections", body).ExpectStatus(http.StatusCreated)

	college.Faculty.Post(formatSessionPath(college.submitSession(yesterday, 2, "absent"))+"/corrections", body).ExpectStatus(http.StatusConflict)
}

func TestCorrectionDoesNotOverwriteALaterEdit(t *testing.T) {
	college := newFixture(t)
	saved, decisionPath := college.requestCorrection(1)
	college.editSession(college.Admin, saved, "late").ExpectStatus(http.StatusOK)

	college.Admin.Post(decisionPath, apitest.Object{"status": "applied"}).ExpectProblem(http.StatusConflict, "correction_outdated")
}

func TestCorrectionThatALaterEditAlreadyMadeCanBeApplied(t *testing.T) {
	college := newFixture(t)
	saved, decisionPath := college.requestCorrection(1)
	college.editSession(college.Admin, saved, "present").ExpectStatus(http.StatusOK)

	college.Admin.Post(decisionPath, apitest.Object{"status": "applied"}).ExpectStatus(http.StatusOK)
}

func TestDecisionNotificationLinksToTheDecidedCorrections(t *testing.T) {
	college := newFixture(t)
	_, decisionPath := college.requestCorrection(1)

	college.Admin.Post(decisionPath, apitest.Object{"status": "applied"}).ExpectStatus(http.StatusOK)

	inbox := apitest.Decode[api.NotificationList](college.Faculty.Get("/notifications"))
	assert.Equal(t, "/attendance/corrections?view=decided", inbox.Items[0].Route)
}
