package requests

import (
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"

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

// FindPathID returns an id of the college that the {id} of path can name.
func (b *Builder) FindPathID(path string) string {
	if strings.HasPrefix(path, "/auth/sessions/") {
		return b.createSession(b.College.Management.ID)
	}
	return b.findResourceID(strings.Split(path, "/")[1], path)
}

// FindFieldID returns an id of the college that field can hold.
func (b *Builder) FindFieldID(field string) string {
	return b.findResourceID(resourcesByField[field], field)
}

func (b *Builder) findResourceID(resource, usage string) string {
	source, found := recordSources[resource]
	if !found {
		b.recordError(fmt.Errorf("recordSources or resourcesByField has no entry for %s", usage))
		return ""
	}
	return b.findID(source)
}

// findID chooses by the builder's index among the first ids in source, which is a table with a WHERE clause.
func (b *Builder) findID(source string) string {
	section := b.getSection(0)
	ids, err := database.QueryValues[string](b.ctx, b.DB,
		"SELECT id::text AS text FROM "+source+" AND institution_id = @institution ORDER BY id LIMIT 37", pgx.NamedArgs{
			"institution": b.College.ID, "department": section.DepartmentID, "section": section.ID,
			"faculty": b.College.Faculty.ID, "management": b.College.Management.ID, "today": b.College.Today,
		})
	b.recordError(err)
	if len(ids) == 0 {
		b.recordError(fmt.Errorf("the demo college has no row in %s", source))
		return ""
	}
	return ids[b.index%len(ids)]
}

// queryJSON decodes the JSON value that sql selects.
func (b *Builder) queryJSON(sql string, args ...any) any {
	value, err := database.QueryValue[any](b.ctx, b.DB, sql, args...)
	b.recordError(err)
	return value
}
