package tasks_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

// setUpList returns a college on 12 June whose Faculty has an overdue, a due, a later and a done task.
func setUpList(t *testing.T) *apitest.College {
	t.Parallel()
	college := apitest.NewCollege(t)
	assignTask(college, "Later", "2026-06-30")
	patchTask(college.Faculty, assignTask(college, "Finished", "2026-06-10"), apitest.Object{"progress": 100})
	patchTask(college.Faculty, assignTask(college, "Today", "2026-06-12"), apitest.Object{"progress": 20})
	assignTask(college, "Overdue café", "2026-06-11")
	college.SetTime("2026-06-12T05:00:00Z")
	return college
}

func listTitles(client *apitest.Client, query string) []string {
	var titles []string
	for cursor := new(""); cursor != nil; {
		page := apitest.Decode[api.TaskList](client.Get("/tasks?limit=1&cursor=" + *cursor + query))
		for _, task := range page.Items {
			titles = append(titles, task.Title)
		}
		cursor = page.NextCursor
	}
	return titles
}

func TestListPutsUnfinishedTasksFirstByDueDate(t *testing.T) {
	college := setUpList(t)

	assert.Equal(t, []string{"Overdue café", "Today", "Later", "Finished"}, listTitles(college.Faculty, ""))
}

func TestListAppliesEachFilter(t *testing.T) {
	college := setUpList(t)

	assert.Equal(t, []string{"Overdue café", "Today"}, listTitles(college.Faculty, "&due=true"))
	assert.Equal(t, []string{"Finished"}, listTitles(college.Faculty, "&status=done"))
	assert.Equal(t, []string{"Overdue café"}, listTitles(college.Faculty, "&q=CAFE"))
	assert.Empty(t, listTitles(college.Management, "&assignerId="+college.Management.ID.String()))
}

func TestCountsIgnoreTheStatusFilter(t *testing.T) {
	college := setUpList(t)

	counts := apitest.Decode[api.TaskList](college.Faculty.Get("/tasks?status=done")).Counts

	assert.Equal(t, api.TaskCounts{Open: 2, InProgress: 1, Due: 2, Overdue: 1}, counts)
}

func TestAdminCannotReadAnotherMembersTask(t *testing.T) {
	college, path := setUpTask(t)

	college.Admin.Get(path).ExpectStatus(http.StatusNotFound)
	college.Admin.Get(path + "/history").ExpectStatus(http.StatusNotFound)
	assert.Empty(t, listTitles(college.Admin, "&assigneeId="+college.Faculty.ID.String()))
}

func TestSearchFindsAPunctuatedNumber(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	assignTask(college, "Budget for 2026-27", "2026-06-12")

	assert.Len(t, apitest.Decode[api.TaskList](college.Faculty.Get("/tasks?q=2026-27")).Items, 1)
}
