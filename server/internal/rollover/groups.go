package rollover

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/database"
)

// studentGroup holds the active students of one section whom the rollover treats alike.
type studentGroup struct {
	SectionID            uuid.UUID
	IsPlaced, IsHeldBack bool
	StudentCount         int
	StudentIDs           []uuid.UUID
}

// listStudentGroups groups the active students who match filter. A student is placed who was admitted
// after the old year or has already moved for the new one.
func listStudentGroups(ctx context.Context, tx pgx.Tx, college api.Institution, request api.NewRollover, filter string) ([]studentGroup, error) {
	return database.QueryAll[studentGroup](ctx, tx, `
		WITH placed AS (
			SELECT id FROM students WHERE institution_id = $1 AND admission_date > $2
			UNION
			SELECT student_id FROM section_memberships WHERE institution_id = $1 AND until_date IS NULL AND from_date >= $3
		), held_back AS (SELECT unnest($4::uuid[]))
		SELECT section_id, id IN (TABLE placed) AS is_placed, id IN (TABLE held_back) AS is_held_back,
			count(*) AS student_count, array_agg(id) AS student_ids
		FROM students WHERE institution_id = $1 AND status = 'active'`+filter+` GROUP BY section_id, is_placed, is_held_back`,
		college.ID, college.AcademicYearEnd, request.StartDate, request.HeldBackStudentIds)
}

// countStudentGroups reads only the placed and held-back students. The rest of each section forms a group without StudentIDs.
func countStudentGroups(
	ctx context.Context, tx pgx.Tx, college api.Institution, request api.NewRollover, sections []api.RolloverPlanSection,
) ([]studentGroup, error) {
	groups, err := listStudentGroups(ctx, tx, college, request, ` AND id = ANY (ARRAY(TABLE placed UNION TABLE held_back))`)
	listedCounts := map[uuid.UUID]int{}
	for _, group := range groups {
		listedCounts[group.SectionID] += group.StudentCount
	}
	for _, section := range sections {
		groups = append(groups, studentGroup{SectionID: section.ID, StudentCount: section.StudentCount - listedCounts[section.ID]})
	}
	return groups, err
}
