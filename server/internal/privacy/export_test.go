package privacy_test

import (
	"archive/zip"
	"bytes"
	"io/fs"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/internal/apitest"
)

var confirmation = apitest.Object{"password": apitest.Password}

// exportFiles returns the content of each file of the export by its name.
func exportFiles(t *testing.T, college *apitest.College) map[string]string {
	t.Helper()
	body := college.Management.Post("/institution/export", confirmation).ExpectStatus(http.StatusOK).Body
	archive, err := zip.NewReader(bytes.NewReader(body), int64(len(body)))
	require.NoError(t, err)
	files := map[string]string{}
	for _, file := range archive.File {
		content, err := fs.ReadFile(archive, file.Name)
		require.NoError(t, err)
		files[file.Name] = string(content)
	}
	return files
}

func exportText(t *testing.T, college *apitest.College) string {
	t.Helper()
	return strings.Join(slices.Collect(maps.Values(exportFiles(t, college))), "\n")
}

func TestExportHasTheInstitutionAndItsStudents(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.AddStudent("Zoë Núñez")

	files := exportFiles(t, college)

	assert.Contains(t, files["institutions.csv"], "Lakeside College")
	assert.Contains(t, files["students.csv"], "Zoë Núñez")
}

func TestExportDiscoversANewTable(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.Exec(`CREATE TABLE hostel_rooms (institution_id uuid, name text)`)
	college.Exec(`INSERT INTO hostel_rooms VALUES ($1, 'North 12')`, college.ID)

	assert.Equal(t, "\uFEFFname\nNorth 12\n", exportFiles(t, college)["hostel_rooms.csv"])
}

func TestExportOmitsOtherInstitutions(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	other := college.AddCollege()
	other.AddStudent("Kabir Shah")

	text := exportText(t, college)

	assert.NotContains(t, text, "Kabir Shah")
	assert.NotContains(t, text, other.ID.String())
}

func TestExportHasNoCredentialColumn(t *testing.T) {
	t.Parallel()

	for name, content := range exportFiles(t, apitest.NewCollege(t)) {
		header, _, _ := strings.Cut(content, "\n")
		assert.NotRegexp(t, "token|hash|password|secret", header, name)
	}
}

func TestExportKeepsFormulasAndPhonesAsText(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.Exec(`UPDATE students SET phone = '0123456789' WHERE id = $1`, college.AddStudent("=1+1"))

	students := exportFiles(t, college)["students.csv"]

	assert.Contains(t, students, ",'=1+1,")
	assert.Contains(t, students, ",'0123456789,")
}

func TestExportNeedsThePassword(t *testing.T) {
	t.Parallel()

	apitest.NewCollege(t).Management.Post("/institution/export", apitest.Object{"password": "another password"}).
		ExpectProblem(http.StatusBadRequest, "wrong_password")
}

func TestExportIsLogged(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	exportFiles(t, college)

	assert.Equal(t, 1, college.CountRows(`audit_entries WHERE action = 'institution.exported'`))
}
