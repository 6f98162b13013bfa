package sections

import (
	"context"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/session"
)

// ListCourses returns each distinct pair of a section's course and department, in one page.
func (h Handler) ListCourses(ctx context.Context, _ api.ListCoursesRequestObject) (api.ListCoursesResponseObject, error) {
	items, err := database.QueryAll[api.Course](ctx, h.DB, `
		SELECT course AS name, department_id, departments.name AS department_name
		FROM (SELECT DISTINCT course, department_id FROM sections WHERE institution_id = $1) AS courses
		JOIN departments ON (departments.institution_id, departments.id) = ($1, department_id)
		ORDER BY lower(course), course, departments.name`,
		session.GetActor(ctx).InstitutionID)
	return api.ListCourses200JSONResponse{Items: items}, err
}
