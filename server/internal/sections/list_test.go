package sections_test

import (
	"encoding/base64"
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/internal/apitest"
)

func listSections(college *apitest.College, query string) api.SectionList {
	return apitest.Decode[api.SectionList](college.Admin.Get("/sections?" + query))
}

func listLabels(list api.SectionList) []string {
	labels := []string{}
	for _, section := range list.Items {
		labels = append(labels, section.Label)
	}
	return labels
}

// moveToNewDepartment returns the id of the department that it creates.
func moveToNewDepartment(college *apitest.College, sectionID uuid.UUID, departmentName string) uuid.UUID {
	id := uuid.New()
	college.Exec(`INSERT INTO departments (institution_id, id, name) VALUES ($1, $2, $3)`, college.ID, id, departmentName)
	college.Exec(`UPDATE sections SET department_id = $1 WHERE id = $2`, id, sectionID)
	return id
}

func TestTheDefaultPageHasOneHundredSections(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.AddNumberedSections("B.Com", 100)

	list := listSections(college, "")

	assert.Len(t, list.Items, 100)
	assert.NotNil(t, list.NextCursor)
}

func TestOneHundredSectionsFitOnePage(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.AddNumberedSections("B.Com", 99)

	assert.Nil(t, listSections(college, "").NextCursor)
}

func TestPagesFollowCourseYearAndNameIgnoringCase(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.AddSection("B.Com", 2, "A")
	college.AddSection("B.Com", 1, "B")
	college.AddSection("b.com", 1, "a")
	college.AddSection("B.Com", 1, "c")

	list := listSections(college, "limit=1")
	labels := listLabels(list)
	for list.NextCursor != nil {
		require.Less(t, len(labels), 5, "the last page has a cursor")
		list = listSections(college, "limit=1&cursor="+*list.NextCursor)
		labels = append(labels, listLabels(list)...)
	}

	assert.Equal(t, []string{"b.com 1 a", "B.Com 1 B", "B.Com 1 c", "B.Com 2 A", "B.Sc Physics 1 A"}, labels)
}

func TestEachPageHasTheTotalCountOfMatches(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.AddNumberedSections("B.Com", 3)
	college.AddCollege().AddNumberedSections("B.Com", 1)

	firstPage := listSections(college, "q=com&limit=2")
	require.NotNil(t, firstPage.NextCursor)
	lastPage := listSections(college, "q=com&limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []int{3, 3}, []int{firstPage.TotalCount, lastPage.TotalCount})
}

func TestACursorWithAnOutOfRangeYearIsRefused(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	cursor := base64.RawURLEncoding.EncodeToString([]byte(`{"Year": 3000000000}`))

	college.Admin.Get("/sections?cursor="+cursor).ExpectProblem(http.StatusBadRequest, "invalid_cursor")
}

func TestFiltersSelectAndCountSections(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.AddSection("B.Com", 2, "A", college.Faculty.ID, college.Management.ID)
	college.AddSection("B.Com Honours", 2, "A")
	commerceID := moveToNewDepartment(college, college.AddSection("B.Com", 1, "A"), "Commerce")

	for query, expectedLabels := range map[string][]string{
		"departmentId=" + commerceID.String(): {"B.Com 1 A"},
		"year=2":                              {"B.Com 2 A", "B.Com Honours 2 A"},
		"course=B.Com":                        {"B.Com 1 A", "B.Com 2 A"},
		"course=b.com":                        {},
		"facultyId=" + college.Faculty.ID.String():              {"B.Com 2 A", "B.Sc Physics 1 A"},
		"q=com&year=2&facultyId=" + college.Faculty.ID.String(): {"B.Com 2 A"},
	} {
		list := listSections(college, query)

		assert.Equal(t, expectedLabels, listLabels(list), query)
		assert.Equal(t, len(expectedLabels), list.TotalCount, query)
	}
}

func TestSearchMatchesTheLabelAndDepartment(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	const french, symbols, physics = "Français 2 Women’s", `Top 5% 3 x_y\z`, "B.Sc Physics 1 A"
	moveToNewDepartment(college, college.AddSection("Français", 2, "Women’s"), "Études")
	college.AddSection("Top 5%", 3, `x_y\z`)

	for query, expectedLabels := range map[string][]string{
		"FRANCAIS":      {french},
		"b.sc phýsics":  {physics},
		"women's":       {french},
		"etudes 2 fran": {french},
		"ud":            {french},
		"1\u00a0b.sc":   {physics},
		"%":             {symbols},
		"_":             {symbols},
		`\`:             {symbols},
		"fran b.sc":     {},
		" ":             {physics, french, symbols},
	} {
		assert.Equal(t, expectedLabels, listLabels(listSections(college, "q="+url.QueryEscape(query))), query)
	}
}

func TestCoursesAreListedOncePerDepartment(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.AddNumberedSections("B.Com", 2)
	commerceID := moveToNewDepartment(college, college.AddSection("B.Com", 2, "A"), "Commerce")
	college.AddCollege().AddSection("BCA", 1, "A")

	list := apitest.Decode[api.CourseList](college.Admin.Get("/courses"))

	assert.Equal(t, []api.Course{
		{Name: "B.Com", DepartmentID: commerceID, DepartmentName: "Commerce"},
		{Name: "B.Com", DepartmentID: college.DepartmentID, DepartmentName: "Physics"},
		{Name: "B.Sc Physics", DepartmentID: college.DepartmentID, DepartmentName: "Physics"},
	}, list.Items)
}
