package sections

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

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

// GetSection returns one section.
func (h Handler) GetSection(ctx context.Context, request api.GetSectionRequestObject) (api.GetSectionResponseObject, error) {
	section, err := Get(ctx, h.DB, session.GetActor(ctx).InstitutionID, request.ID)
	return api.GetSection200JSONResponse(section), err
}

// Get returns a section with its faculty ids and its count of active students.
func Get(ctx context.Context, db database.Querier, institutionID, id uuid.UUID) (api.Section, error) {
	return database.QueryOne[api.Section](ctx, db, selectSections+` AND sections.id = $2`, institutionID, id)
}

// Lock returns a section and blocks other edits of it, its faculty and its timetable until tx ends.
func Lock(ctx context.Context, tx pgx.Tx, institutionID, id uuid.UUID) (api.Section, error) {
	// The read is a statement of its own, so that its subqueries see what the previous lock holder committed.
	if _, err := tx.Exec(ctx, `SELECT FROM sections WHERE institution_id = $1 AND id = $2 FOR NO KEY UPDATE`, institutionID, id); err != nil {
		return api.Section{}, err
	}
	return Get(ctx, tx, institutionID, id)
}
