package server_test

import (
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"rostra/dev/demo"
	"rostra/internal/database"
)

// recordSources maps a route's first segment to the rows that its {id} can name.
var recordSources = map[string]string{
	"attendance-corrections": "attendance_corrections WHERE status = 'pending'",
	"attendance-sessions":    "attendance_sessions WHERE section_id = @section",
	"departments":            "departments WHERE id = @department",
	"enquiries":              "enquiries WHERE status IN ('new', 'contacted', 'interested')",
	"fees":                   "fee_collections WHERE voided_at IS NULL",
	"holidays":               "holidays WHERE true",
	"leave-requests":         "leave_requests WHERE status = 'pending' AND staff_id <> @management",
	"marks":                  "mark_records WHERE true",
	"notifications":          "notifications WHERE staff_id = @management",
	"sections":               "sections WHERE id = @section",
	"staff":                  "staff WHERE id = @faculty",
	"students":               "students WHERE section_id = @section AND status = 'active'",
	"tasks":                  "tasks WHERE status = 'open' AND assigner_id = @management",
	"worksheets":             "worksheets WHERE staff_id = @faculty",
}

// resourcesByField maps the name of an id in a query or body to its key in recordSources.
var resourcesByField = map[string]string{
	"actorId":            "staff",
	"assigneeId":         "staff",
	"assignerId":         "staff",
	"departmentId":       "departments",
	"enquiryId":          "enquiries",
	"facultyId":          "staff",
	"facultyIds":         "staff",
	"heldBackStudentIds": "students",
	"markedBy":           "staff",
	"nextSectionId":      "sections",
	"sectionId":          "sections",
	"staffId":            "staff",
	"studentId":          "students",
	"taskId":             "tasks",
}

// isClientMadeID reports whether a body field holds an id that the client generates.
func isClientMadeID(field string) bool {
	return field == "id" || field == "editId"
}

// findID returns the first id of college in source, which is a table with a WHERE clause.
func (f fixture) findID(college *demo.College, source string) string {
	id, err := database.QueryValue[uuid.UUID](f.t.Context(), f.DB,
		"SELECT id FROM "+source+" AND institution_id = @institution ORDER BY id LIMIT 1", pgx.NamedArgs{
			"institution": college.ID, "department": college.Sections[0].DepartmentID, "section": college.Sections[0].ID,
			"faculty": college.Faculty.ID, "management": college.Management.ID,
		})
	require.NoError(f.t, err, "the demo college needs a row in %s", source)
	return id.String()
}

func (f fixture) findPathID(college *demo.College, path string) string {
	resource := strings.Split(path, "/")[1]
	require.Contains(f.t, recordSources, resource, "recordSources needs the table of %s", path)
	return f.findID(college, recordSources[resource])
}

func (f fixture) findFieldID(college *demo.College, field string) string {
	require.Contains(f.t, resourcesByField, field, "resourcesByField needs the resource that %s names", field)
	return f.findID(college, recordSources[resourcesByField[field]])
}
