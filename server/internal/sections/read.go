package sections

import (
	"context"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/session"
)

const selectSections = `
	SELECT sections.id, department_id, departments.name AS department_name, course, year, sections.name, label, version,
		ARRAY(SELECT staff_id FROM section_faculty WHERE institution_id = $1 AND section_id = sections.id ORDER BY staff_id) AS faculty_ids,
		(SELECT count(*) FROM students WHERE institution_id = $1 AND section_id = sections.id AND status = 'active') AS student_count
	FROM sections
	JOIN departments ON (departments.institution_id, departments.id) = (sections.institution_id, department_id)
	WHERE sections.institution_id = $1`

// ListSections returns all sections in one page.
func (h Handler) ListSections(ctx context.Context, _ api.ListSectionsRequestObject) (api.ListSectionsResponseObject, error) {
	items, err := database.QueryAll[api.Section](ctx, h.DB, selectSections+` ORDER BY lower(course), year, lower(sections.name)`,
		session.GetActor(ctx).InstitutionID)
	return api.ListSections200JSONResponse{Items: items}, err
}
