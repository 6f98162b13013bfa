package sections

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/internal/database"
	"rostra/internal/problem"
	"rostra/internal/session"
)

// CanTeachCondition is true for a staff row that can be given classes: the member can mark attendance.
const CanTeachCondition = `(staff.active AND staff.role <> 'hr')`

// replaceFaculty makes facultyIDs the section's faculty. A nil facultyIDs changes nothing.
func replaceFaculty(ctx context.Context, tx pgx.Tx, actor session.Actor, sectionID uuid.UUID, facultyIDs *[]uuid.UUID) error {
	if facultyIDs == nil {
		return nil
	}
	if err := checkRemovedFacultyHaveNoSlots(ctx, tx, actor, sectionID, *facultyIDs); err != nil {
		return err
	}
	// Only added members are checked, so that a section with a deactivated member can still be edited.
	ineligibleIDs, err := database.QueryValues[uuid.UUID](ctx, tx, `
		WITH removed AS (
			DELETE FROM section_faculty WHERE institution_id = $1 AND section_id = $2 AND staff_id <> ALL ($3::uuid[])
		), added AS (
			INSERT INTO section_faculty (institution_id, section_id, staff_id) SELECT $1, $2, unnest($3::uuid[])
			ON CONFLICT DO NOTHING RETURNING staff_id
		)
		SELECT staff.id FROM added JOIN staff ON (staff.institution_id, staff.id) = ($1, staff_id) WHERE NOT `+CanTeachCondition,
		actor.InstitutionID, sectionID, *facultyIDs)
	if err != nil || len(ineligibleIDs) == 0 {
		return err
	}
	return problem.InvalidField("faculty_not_eligible", "facultyIds", fmt.Sprintf("member %s is deactivated or has the HR role", ineligibleIDs[0]))
}

func checkRemovedFacultyHaveNoSlots(ctx context.Context, tx pgx.Tx, actor session.Actor, sectionID uuid.UUID, keptIDs []uuid.UUID) error {
	type workload struct {
		Name      string
		SlotCount int
	}
	workloads, err := database.QueryAll[workload](ctx, tx, `
		SELECT staff.name, count(*) AS slot_count
		FROM timetable_slots AS slots JOIN staff ON (staff.institution_id, staff.id) = (slots.institution_id, faculty_id)
		WHERE slots.institution_id = $1 AND section_id = $2 AND faculty_id <> ALL ($3::uuid[])
		GROUP BY staff.id, staff.name ORDER BY staff.name`, actor.InstitutionID, sectionID, keptIDs)
	if err != nil || len(workloads) == 0 {
		return err
	}
	return problem.Conflict("faculty_in_timetable", "facultyIds omits a member who has timetable slots in the section").
		With("facultyName", workloads[0].Name).With("slotCount", workloads[0].SlotCount)
}
