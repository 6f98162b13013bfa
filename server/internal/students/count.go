package students

import (
	"context"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/session"
)

// CountStudents returns the number of active students in all sections.
func (h Handler) CountStudents(ctx context.Context, _ api.CountStudentsRequestObject) (api.CountStudentsResponseObject, error) {
	activeCount, err := database.QueryValue[int](ctx, h.DB,
		`SELECT count(*) FROM students WHERE institution_id = $1 AND status = 'active'`, session.GetActor(ctx).InstitutionID)
	return api.CountStudents200JSONResponse{ActiveCount: activeCount}, err
}
