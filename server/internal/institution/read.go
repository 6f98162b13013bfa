package institution

import (
	"context"

	"github.com/google/uuid"

	"rostra/api"
	"rostra/internal/database"
)

// Get returns an institution with the dates of its current academic year.
func Get(ctx context.Context, db database.Querier, id uuid.UUID) (api.Institution, error) {
	return database.QueryOne[api.Institution](ctx, db, `
		SELECT id, institutions.name, academic_year, start_date AS academic_year_start, end_date AS academic_year_end,
			time_zone, currency, number_locale, attendance_target, version, created_at
		FROM institutions
		JOIN academic_years ON (academic_years.institution_id, academic_years.name) = (id, academic_year)
		WHERE id = $1`, id)
}
