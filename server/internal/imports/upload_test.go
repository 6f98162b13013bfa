package imports_test

import (
	"bytes"
	"fmt"
	"mime/multipart"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/internal/apitest"
)

// uploadFile names every file .xls, because the name must not decide the format.
func uploadFile(t testing.TB, client *apitest.Client, path, content string) apitest.Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", "list.xls")
	require.NoError(t, err)
	_, err = part.Write([]byte(content))
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return client.Send(http.MethodPost, path, form.FormDataContentType(), body.Bytes())
}

// postStudents uploads content with the college's section and 1 June 2026 for rows that have neither.
func postStudents(t testing.TB, college *apitest.College, query, content string) apitest.Response {
	return uploadFile(t, college.Admin, fmt.Sprintf("/students/import?sectionId=%s&admissionDate=2026-06-01&%s", college.SectionID, query), content)
}

func importStudents(t testing.TB, college *apitest.College, query, content string) api.ImportReport {
	return apitest.Decode[api.ImportReport](postStudents(t, college, query, content))
}

func listStudents(college *apitest.College) []api.Student {
	return apitest.Decode[api.StudentRecordList](college.Admin.Get("/students/export")).Items
}

func TestDryRunSavesNothing(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	report := importStudents(t, college, "dryRun=true", "Name\nTara Rao\n")

	assert.Equal(t, 1, report.ValidCount)
	assert.Zero(t, college.CountRows("students")+college.CountRows("number_sequences"))
}

func TestReportShowsHowColumnsWereMatched(t *testing.T) {
	t.Parallel()

	report := importStudents(t, apitest.NewCollege(t), "dryRun=true", "Name of the Student,Birth Date (dd/mm/yyyy),Remarks\nTara Rao,39694,Hostel\n")

	assert.Equal(t, []api.ImportColumn{
		{Header: "Name of the Student", Field: api.ImportFieldName, SampleValue: "Tara Rao"},
		{Header: "Birth Date (dd/mm/yyyy)", Field: api.ImportFieldDob, SampleValue: "2008-09-03"},
		{Header: "Remarks", Field: api.ImportFieldIgnored, SampleValue: "Hostel"},
	}, report.Columns)
}

func TestColumnsParameterReplacesTheMatching(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	importStudents(t, college, "columns=name,guardianName", "Alumno,Name\nTara Rao,Uma Rao\n")

	assert.Equal(t, 1, college.CountRows(`students WHERE name = 'Tara Rao' AND guardian_name = 'Uma Rao'`))
}

func TestColumnsParameterRefusesARepeatedField(t *testing.T) {
	t.Parallel()

	postStudents(t, apitest.NewCollege(t), "columns=name,name", "Name,Other\nTara,Rao\n").ExpectProblem(http.StatusBadRequest, "invalid_columns")
}

func TestPreviewListsMissingFields(t *testing.T) {
	t.Parallel()

	response := uploadFile(t, apitest.NewCollege(t).Admin, "/students/import?dryRun=true", "Phone\n9000000101\n")

	assert.Equal(t, []api.ImportField{api.ImportFieldName, api.ImportFieldSection, api.ImportFieldAdmissionDate},
		apitest.Decode[api.ImportReport](response).MissingFields)
}

func TestImportRefusesMissingFields(t *testing.T) {
	t.Parallel()

	uploadFile(t, apitest.NewCollege(t).Admin, "/students/import", "Name\nTara Rao\n").ExpectProblem(http.StatusBadRequest, "import_fields_missing")
}

func TestImportRefusesMoreThan20000Rows(t *testing.T) {
	t.Parallel()

	postStudents(t, apitest.NewCollege(t), "", "Name\n"+strings.Repeat("Tara Rao\n", 20_001)).
		ExpectProblem(http.StatusRequestEntityTooLarge, "file_too_many_rows")
}

func TestImportRefusesABodyWithoutAFile(t *testing.T) {
	t.Parallel()

	apitest.NewCollege(t).Admin.Send(http.MethodPost, "/students/import", "multipart/form-data; boundary=end", []byte("--end--\r\n")).
		ExpectProblem(http.StatusBadRequest, "invalid_request")
}

func TestImportRefusesAnotherInstitutionsSection(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.SectionID = college.AddCollege().SectionID

	postStudents(t, college, "", "Name\nTara Rao\n").ExpectProblem(http.StatusForbidden, "unknown_record")
}

func TestRowWithOnlyASerialNumberIsSkipped(t *testing.T) {
	t.Parallel()

	report := importStudents(t, apitest.NewCollege(t), "dryRun=true", "Sl.No,Name\n1,Tara Rao\n2,\n")

	assert.Empty(t, report.Errors)
}
