package staff_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

func listNames(client *apitest.Client, query string) []string {
	var names []string
	for _, member := range apitest.Decode[api.StaffList](client.Get("/staff?" + query)).Items {
		names = append(names, member.Name)
	}
	return names
}

func TestDirectoryIsPagedByName(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	firstPage := apitest.Decode[api.StaffList](college.Faculty.Get("/staff?limit=3"))

	assert.Equal(t, "Asha Rao", firstPage.Items[0].Name)
	assert.Equal(t, []string{"Nikhil Das"}, listNames(college.Faculty, "limit=3&cursor="+*firstPage.NextCursor))
}

func TestDirectoryFilters(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	formerMember := college.AddMember("Zoë Muñoz", api.RoleFaculty)
	college.HR.Patch(getPath(formerMember.ID), apitest.Object{"active": false}).ExpectStatus(http.StatusOK)
	inviteMember(college, apitest.Object{"email": "bhavna@lakeside.example", "role": "admin"})

	for query, expected := range map[string][]string{
		"q=MU%C3%91+zoe":           {"Zoë Muñoz"},
		"q=bhavna@lakeside":        {"Bhavna Sethi"},
		"q=%25":                    nil,
		"role=faculty":             {"Nikhil Das", "Zoë Muñoz"},
		"role=faculty&active=true": {"Nikhil Das"},
		"active=false":             {"Zoë Muñoz"},
		"invitationPending=true":   {"Bhavna Sethi"},
		"role=admin&departmentId=" + college.DepartmentID.String(): {"Leela Pillai"},
		"sectionId=" + college.SectionID.String():                  {"Nikhil Das"},
	} {
		assert.Equal(t, expected, listNames(college.Admin, query), query)
	}
}

func TestLeaveBalanceIsSentOnlyToTheMemberAndStaffManagers(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	for client, expected := range map[*apitest.Client]bool{college.Faculty: true, college.HR: true, college.Management: true, college.Admin: false} {
		member := apitest.Decode[api.Staff](client.Get(getPath(college.Faculty.ID)))
		assert.Equal(t, expected, member.LeaveBalance != nil)
	}
}
