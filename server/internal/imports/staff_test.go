package imports_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/internal/apitest"
)

func importStaff(t *testing.T, college *apitest.College, query, content string) api.ImportReport {
	return apitest.Decode[api.ImportReport](uploadFile(t, college.HR, "/staff/import?"+query, content))
}

func TestStaffImportInvitesEachRow(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	importStaff(t, college, "", "Employee Name;E-mail ID;Designation;Dept\nTara Rao;Tara@Example.com;Lecturer;PHYSICS\n")

	assert.Equal(t, 1, college.CountRows(`staff WHERE name = 'Tara Rao' AND role = 'faculty' AND department_id = $1`, college.DepartmentID))
	assert.Len(t, college.ListMail("tara@example.com"), 1)
}

func TestStaffPreviewMailsNobody(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	importStaff(t, college, "dryRun=true&role=faculty", "Name,Email\nTara Rao,tara@example.com\n")

	assert.Empty(t, college.ListMail("tara@example.com"))
}

func TestStaffImportSkipsKnownEmails(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	report := importStaff(t, college, "role=faculty", "Name,Email\nNikhil,"+college.Faculty.Email+"\nTara,tara@example.com\nTara,TARA@example.com\n")

	assert.Equal(t, []int{1, 2}, []int{report.ValidCount, report.DuplicateCount})
}

func TestStaffRowErrorsNameTheirCause(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	for expected, row := range map[api.ImportErrorCode]string{
		"value_required": "Tara,,Faculty,", "invalid_role": "Tara,tara@example.com,Gardener,",
		"role_not_allowed": "Tara,tara@example.com,Management,", "unknown_department": "Tara,tara@example.com,HR,Law",
	} {
		rowErrors := importStaff(t, college, "", "Name,Email,Role,Department\n"+row).Errors

		require.Len(t, rowErrors, 1, expected)
		assert.Equal(t, expected, rowErrors[0].Code)
	}
}
