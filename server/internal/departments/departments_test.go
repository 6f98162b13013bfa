package departments_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

func createDepartment(college *apitest.College, name string) api.Department {
	return apitest.Decode[api.Department](college.Admin.Post("/departments", apitest.Object{"name": name}).ExpectStatus(http.StatusCreated))
}

func listNames(client *apitest.Client) []string {
	var names []string
	for _, department := range apitest.Decode[api.DepartmentList](client.Get("/departments")).Items {
		names = append(names, department.Name)
	}
	return names
}

func TestListIsSortedByName(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	createDepartment(college, "commerce")

	assert.Equal(t, []string{"commerce", "Physics"}, listNames(college.Faculty))
}

func TestRepeatedCreateReturnsTheSameDepartment(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	body := apitest.Object{"id": uuid.New(), "name": "Commerce"}

	first := college.Admin.Post("/departments", body).ExpectStatus(http.StatusCreated)
	second := college.Admin.Post("/departments", body).ExpectStatus(http.StatusOK)

	assert.JSONEq(t, string(first.Body), string(second.Body))
}

func TestCreateRefusesANameThatDiffersOnlyInCase(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.Admin.Post("/departments", apitest.Object{"name": " PHYSICS "}).ExpectProblem(http.StatusConflict, "department_name_taken")
}

func TestRenameIsAuditedWithBothNames(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.Admin.Patch("/departments/"+college.DepartmentID.String(), apitest.Object{"name": "Science"}).ExpectStatus(http.StatusOK)

	assert.Equal(t, 1, college.CountRows(`audit_entries WHERE changes = '{"name": {"before": "Physics", "after": "Science"}}'`))
}

func TestDeleteRemovesAnUnusedDepartment(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	department := createDepartment(college, "Commerce")

	college.Admin.Delete("/departments/" + department.ID.String()).ExpectStatus(http.StatusNoContent)

	assert.Equal(t, []string{"Physics"}, listNames(college.Admin))
}

func TestDeleteReportsWhatUsesTheDepartment(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	refusal := college.Admin.Delete("/departments/"+college.DepartmentID.String()).ExpectProblem(http.StatusConflict, "department_in_use")

	assert.Equal(t, map[string]any{"sectionCount": 1.0, "staffCount": 4.0}, refusal.AdditionalProperties)
}

func TestRenameOfAnOutdatedVersionIsRefused(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	department := createDepartment(college, "Commerce")
	path := "/departments/" + department.ID.String()
	college.Management.Patch(path, apitest.Object{"name": "Business", "version": department.Version}).ExpectStatus(http.StatusOK)

	college.Admin.Patch(path, apitest.Object{"name": "Trade", "version": department.Version}).ExpectProblem(http.StatusConflict, "version_outdated")
}
