package tasks_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

// assignTask has HR assign a task to Faculty and returns its path.
func assignTask(college *apitest.College, title, dueDate string) string {
	body := apitest.Object{"title": title, "assigneeId": college.Faculty.ID, "dueDate": dueDate}
	return "/tasks/" + apitest.Decode[api.Task](college.HR.Post("/tasks", body).ExpectStatus(http.StatusCreated)).ID.String()
}

func setUpTask(t *testing.T) (*apitest.College, string) {
	t.Parallel()
	college := apitest.NewCollege(t)
	return college, assignTask(college, "Exam seating plan", "2026-06-12")
}

func patchTask(client *apitest.Client, path string, body apitest.Object) api.Task {
	return apitest.Decode[api.Task](client.Patch(path, body))
}

func listNotificationKinds(client *apitest.Client) []api.NotificationKind {
	var kinds []api.NotificationKind
	for _, notification := range apitest.Decode[api.NotificationList](client.Get("/notifications")).Items {
		kinds = append(kinds, notification.Kind)
	}
	return kinds
}

func deactivateFaculty(college *apitest.College) {
	college.Exec(`UPDATE staff SET active = false WHERE id = $1`, college.Faculty.ID)
}

func TestRepeatedCreateAssignsAndNotifiesOnce(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	body := apitest.Object{"id": uuid.New(), "title": "Lab audit", "assigneeId": college.Faculty.ID, "dueDate": "2026-06-10"}

	college.HR.Post("/tasks", body).ExpectStatus(http.StatusCreated)
	college.HR.Post("/tasks", body).ExpectStatus(http.StatusOK)

	assert.Equal(t, []api.NotificationKind{api.NotificationKindTaskAssigned}, listNotificationKinds(college.Faculty))
}

func TestCreateRefusesAPastDueDate(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.HR.Post("/tasks", apitest.Object{"title": "Lab audit", "assigneeId": college.Faculty.ID, "dueDate": "2026-06-09"}).
		ExpectProblem(http.StatusBadRequest, "due_date_past")
}

func TestCreateRefusesADeactivatedAssignee(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	deactivateFaculty(college)

	college.HR.Post("/tasks", apitest.Object{"title": "Lab audit", "assigneeId": college.Faculty.ID, "dueDate": "2026-06-12"}).
		ExpectProblem(http.StatusBadRequest, "assignee_inactive")
}

func TestCreateRefusesAnAssigneeOfAnotherInstitution(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.HR.Post("/tasks", apitest.Object{"title": "Lab audit", "assigneeId": college.AddCollege().Faculty.ID, "dueDate": "2026-06-12"}).
		ExpectProblem(http.StatusForbidden, "unknown_record")
}

func TestProgressDrivesStatus(t *testing.T) {
	college, path := setUpTask(t)

	for _, step := range []struct {
		progress int
		expected api.TaskStatus
	}{{1, api.TaskStatusInProgress}, {100, api.TaskStatusDone}, {99, api.TaskStatusInProgress}, {0, api.TaskStatusOpen}} {
		assert.Equal(t, step.expected, patchTask(college.Faculty, path, apitest.Object{"progress": step.progress}).Status)
	}
}

func TestStatusDrivesProgress(t *testing.T) {
	college, path := setUpTask(t)

	assert.Equal(t, 100, patchTask(college.Faculty, path, apitest.Object{"status": "done"}).Progress)
	assert.Equal(t, 0, patchTask(college.Faculty, path, apitest.Object{"status": "open"}).Progress)
}

func TestContradictoryStatusAndProgressAreRefused(t *testing.T) {
	college, path := setUpTask(t)

	college.Faculty.Patch(path, apitest.Object{"status": "done", "progress": 40}).ExpectProblem(http.StatusBadRequest, "status_mismatch")
}

func TestCompletionNotifiesTheAssignerOnce(t *testing.T) {
	college, path := setUpTask(t)

	patchTask(college.Faculty, path, apitest.Object{"progress": 100})
	patchTask(college.Faculty, path, apitest.Object{"progress": 100})

	assert.Equal(t, []api.NotificationKind{api.NotificationKindTaskDone}, listNotificationKinds(college.HR))
}

func TestAssigneeReceivesTheEventOfANewTask(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	stream := college.Faculty.OpenStream("/events")

	path := assignTask(college, "Lab audit", "2026-06-12")

	assert.Equal(t, path, "/tasks/"+stream.ReadEvent().ID.String())
}

func TestOnlyTheAssignerEditsOrCancels(t *testing.T) {
	college, path := setUpTask(t)

	for _, client := range []*apitest.Client{college.Faculty, college.Management} {
		client.Patch(path, apitest.Object{"status": "cancelled"}).ExpectProblem(http.StatusForbidden, "assigner_required")
		client.Patch(path, apitest.Object{"dueDate": "2026-07-01"}).ExpectProblem(http.StatusForbidden, "assigner_required")
	}
}

func TestOnlyTheAssigneeReportsProgress(t *testing.T) {
	college, path := setUpTask(t)

	college.HR.Patch(path, apitest.Object{"progress": 50}).ExpectProblem(http.StatusForbidden, "assignee_required")
}

func TestCancelledTaskIsLocked(t *testing.T) {
	college, path := setUpTask(t)
	patchTask(college.HR, path, apitest.Object{"status": "cancelled"})

	college.Faculty.Patch(path, apitest.Object{"progress": 50}).ExpectProblem(http.StatusForbidden, "task_cancelled")
}

func TestDoneTaskCannotBeCancelled(t *testing.T) {
	college, path := setUpTask(t)
	patchTask(college.Faculty, path, apitest.Object{"progress": 100})

	college.HR.Patch(path, apitest.Object{"status": "cancelled"}).ExpectProblem(http.StatusConflict, "task_done")
}

func TestOutdatedVersionIsRefused(t *testing.T) {
	college, path := setUpTask(t)
	patchTask(college.HR, path, apitest.Object{"priority": "high", "version": 1})

	college.HR.Patch(path, apitest.Object{"priority": "low", "version": 1}).ExpectProblem(http.StatusConflict, "version_outdated")
}

func TestOverdueTaskCanBeEditedWithoutMovingItsDueDate(t *testing.T) {
	college, path := setUpTask(t)
	college.SetTime("2026-06-20T05:00:00Z")

	assert.Equal(t, "Seating", patchTask(college.HR, path, apitest.Object{"title": "Seating", "dueDate": "2026-06-12"}).Title)
}

func TestTaskBecomesOverdueAtTheInstitutionsMidnight(t *testing.T) {
	college, path := setUpTask(t)

	college.SetTime("2026-06-12T18:29:00Z")
	assert.False(t, apitest.Decode[api.Task](college.Faculty.Get(path)).Overdue)
	college.SetTime("2026-06-12T18:31:00Z")
	assert.True(t, apitest.Decode[api.Task](college.Faculty.Get(path)).Overdue)
}

func TestHistoryListsChangesNewestFirst(t *testing.T) {
	college, path := setUpTask(t)
	patchTask(college.Faculty, path, apitest.Object{"progress": 40, "note": "Hall A is done"})
	patchTask(college.HR, path, apitest.Object{"priority": "high"})
	patchTask(college.HR, path, apitest.Object{"note": "Thank you"})

	var summaries []string
	for _, event := range apitest.Decode[api.TaskEventList](college.Faculty.Get(path + "/history")).Items {
		summaries = append(summaries, string(event.Kind)+":"+event.Note)
	}

	assert.Equal(t, []string{"commented:Thank you", "edited:", "progressed:Hall A is done", "assigned:"}, summaries)
}

func TestReassignmentMovesOnlyUnfinishedTasks(t *testing.T) {
	college, path := setUpTask(t)
	patchTask(college.Faculty, assignTask(college, "Lab audit", "2026-06-12"), apitest.Object{"progress": 100})
	deactivateFaculty(college)

	response := college.Management.Post("/staff/"+college.Faculty.ID.String()+"/task-reassignments", apitest.Object{"assigneeId": college.Admin.ID})

	assert.Equal(t, 1, apitest.Decode[api.TaskReassignmentResult](response).TaskCount)
	assert.Equal(t, college.Admin.ID, apitest.Decode[api.Task](college.Admin.Get(path)).AssigneeID)
}

func TestReassignmentRefusesAnActiveMember(t *testing.T) {
	college, _ := setUpTask(t)

	college.Management.Post("/staff/"+college.Faculty.ID.String()+"/task-reassignments", apitest.Object{"assigneeId": college.Admin.ID}).
		ExpectProblem(http.StatusConflict, "member_active")
}

func TestTakeoverLetsTheCallerCancelADeactivatedAssignersTask(t *testing.T) {
	college, path := setUpTask(t)
	college.Exec(`UPDATE staff SET active = false WHERE id = $1`, college.HR.ID)

	college.Management.Post(path+"/takeover", nil).ExpectStatus(http.StatusOK)

	assert.Equal(t, api.TaskStatusCancelled, patchTask(college.Management, path, apitest.Object{"status": "cancelled"}).Status)
}

func TestTakeoverRefusesAnActiveAssignersTask(t *testing.T) {
	college, path := setUpTask(t)

	college.Management.Post(path+"/takeover", nil).ExpectProblem(http.StatusConflict, "assigner_active")
}
