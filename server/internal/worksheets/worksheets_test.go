package worksheets_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

func buildWorksheet(date string, entryHours ...float64) apitest.Object {
	entries := []apitest.Object{}
	for _, hours := range entryHours {
		entries = append(entries, apitest.Object{"activity": "Graded assignments", "hours": hours})
	}
	return apitest.Object{"date": date, "entries": entries}
}

func submitWorksheet(client *apitest.Client, date string, entryHours ...float64) api.Worksheet {
	return apitest.Decode[api.Worksheet](client.Post("/worksheets", buildWorksheet(date, entryHours...)).ExpectStatus(http.StatusCreated))
}

func assignTask(college *apitest.College, assignee *apitest.Client, dueDate string) api.Task {
	return apitest.Decode[api.Task](college.HR.Post("/tasks", apitest.Object{"title": "Lab audit", "assigneeId": assignee.ID, "dueDate": dueDate}))
}

func submitLinkedEntry(client *apitest.Client, taskID uuid.UUID) apitest.Response {
	return client.Post("/worksheets", apitest.Object{"date": "2026-06-10", "entries": []apitest.Object{{"activity": "Stock", "hours": 1, "taskId": taskID}}})
}

func approveLeave(college *apitest.College, client *apitest.Client, from, to string) {
	request := apitest.Decode[api.LeaveRequest](client.Post("/leave-requests", apitest.Object{"type": "sick", "fromDate": from, "toDate": to, "reason": "Fever"}))
	college.HR.Post("/leave-requests/"+request.ID.String()+"/decision", apitest.Object{"status": "approved"}).ExpectStatus(http.StatusOK)
}

func TestSubmitAcceptsTheHourLimits(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	assert.Equal(t, 16.0, submitWorksheet(college.Faculty, "2026-06-10", 0.25, 12, 3.75).TotalHours)
}

func TestSubmitRefusesInvalidHours(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	for _, entryHours := range [][]float64{{}, {0.24}, {12.25}} {
		college.Faculty.Post("/worksheets", buildWorksheet("2026-06-10", entryHours...)).ExpectProblem(http.StatusBadRequest, "invalid_request")
	}
}

func TestSubmitRefusesHoursWithThreeDecimals(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.Faculty.Post("/worksheets", buildWorksheet("2026-06-10", 1.333)).ExpectProblem(http.StatusBadRequest, "too_many_decimals")
}

func TestSubmitRefusesMoreThan16HoursADay(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.Faculty.Post("/worksheets", buildWorksheet("2026-06-10", 12, 4.25)).ExpectProblem(http.StatusBadRequest, "worksheet_hours_exceeded")
}

func TestSubmitAcceptsOnlyTheLastThreeLocalDates(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.SetTime("2026-06-09T18:31:00Z") // 00:01 on 10 June in Asia/Kolkata

	submitWorksheet(college.Faculty, "2026-06-10", 1)
	submitWorksheet(college.Faculty, "2026-06-08", 1)
	college.Faculty.Post("/worksheets", buildWorksheet("2026-06-07", 1)).ExpectProblem(http.StatusBadRequest, "worksheet_date_closed")
	college.Faculty.Post("/worksheets", buildWorksheet("2026-06-11", 1)).ExpectProblem(http.StatusBadRequest, "worksheet_date_future")
}

func TestSecondWorksheetOfADateIsRefused(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	submitWorksheet(college.Faculty, "2026-06-10", 1)

	college.Faculty.Post("/worksheets", buildWorksheet("2026-06-10", 2)).ExpectProblem(http.StatusConflict, "worksheet_exists")
}

func TestRetrySucceedsAfterTheDateHasClosed(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	body := buildWorksheet("2026-06-10", 1)
	body["id"] = uuid.New()
	college.Faculty.Post("/worksheets", body).ExpectStatus(http.StatusCreated)
	college.SetTime("2026-06-20T05:00:00Z")

	college.Faculty.Post("/worksheets", body).ExpectStatus(http.StatusOK)

	assert.Equal(t, 1, college.CountRows("worksheets"))
}

func TestEntryCanLinkATaskThatWasSinceReassigned(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	task := assignTask(college, college.Faculty, "2026-06-12")
	college.HR.Patch("/tasks/"+task.ID.String(), apitest.Object{"assigneeId": college.Admin.ID}).ExpectStatus(http.StatusOK)

	worksheet := apitest.Decode[api.Worksheet](submitLinkedEntry(college.Faculty, task.ID))

	assert.Equal(t, "Lab audit", *worksheet.Entries[0].TaskTitle)
}

func TestEntryCannotLinkAnotherMembersTask(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	submitLinkedEntry(college.Faculty, assignTask(college, college.Admin, "2026-06-12").ID).ExpectProblem(http.StatusForbidden, "task_not_assigned")
}

func TestListIsPagedNewestFirst(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	older, newer := submitWorksheet(college.Faculty, "2026-06-08", 1), submitWorksheet(college.Faculty, "2026-06-10", 2)

	firstPage := apitest.Decode[api.WorksheetList](college.Faculty.Get("/worksheets?limit=1"))
	secondPage := apitest.Decode[api.WorksheetList](college.Faculty.Get("/worksheets?cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []api.Worksheet{newer, older}, append(firstPage.Items, secondPage.Items...))
}

func TestOnlyHRAndManagementReadAnotherMembersWorksheet(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	path := "/worksheets/" + submitWorksheet(college.Faculty, "2026-06-10", 1).ID.String()

	college.HR.Get(path).ExpectStatus(http.StatusOK)
	college.Admin.Get(path).ExpectStatus(http.StatusNotFound)
	college.Admin.Get("/worksheets?staffId=" + college.Faculty.ID.String()).ExpectStatus(http.StatusForbidden)
}

func TestTeamViewSeparatesSubmittedMissingAndOnLeave(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	submitWorksheet(college.Faculty, "2026-06-10", 7)
	approveLeave(college, college.Admin, "2026-06-10", "2026-06-11")

	statuses := map[string]api.WorksheetStatus{}
	for _, member := range apitest.Decode[api.WorksheetStatusList](college.HR.Get("/worksheet-statuses?date=2026-06-10")).Items {
		statuses[member.StaffName] = member.Status
	}

	assert.Equal(t, map[string]api.WorksheetStatus{"Nikhil Das": "submitted", "Leela Pillai": "on_leave", "Farah Khan": "missing", "Asha Rao": "missing"}, statuses)
}

func TestStaffReportCountsOnlyWhatFallsInTheRange(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	submitWorksheet(college.Faculty, "2026-06-08", 5)
	submitWorksheet(college.Faculty, "2026-06-09", 7.25)
	submitWorksheet(college.Faculty, "2026-06-10", 0.5)
	college.Faculty.Patch("/tasks/"+assignTask(college, college.Faculty, "2026-06-30").ID.String(), apitest.Object{"progress": 100})
	assignTask(college, college.Faculty, "2026-06-11")
	assignTask(college, college.Faculty, "2026-06-15")
	approveLeave(college, college.Faculty, "2026-06-12", "2026-06-17")
	college.SetTime("2026-06-15T05:00:00Z")

	rows := apitest.Decode[api.StaffReport](college.HR.Get("/reports/staff?from=2026-06-09&to=2026-06-15")).Items

	assert.Contains(t, rows, api.StaffReportRow{
		StaffID: college.Faculty.ID, StaffName: "Nikhil Das", Role: api.RoleFaculty, DepartmentName: new("Physics"),
		WorksheetCount: 2, Hours: 7.75, DoneTaskCount: 1, OverdueTaskCount: 1, LeaveDays: 2,
	})
}

func TestTeamStatusesKeepTheWorksheetOfAClosedAccount(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	worksheet := submitWorksheet(college.Faculty, "2026-06-10", 2)

	college.Faculty.Post("/me/closure", apitest.Object{"password": apitest.Password}).ExpectStatus(http.StatusNoContent)

	assert.Contains(t, string(college.HR.Get("/worksheet-statuses?date=2026-06-10").Body), worksheet.ID.String())
}
