package attendance

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/calendar"
	"rostra/internal/database"
	"rostra/internal/problem"
	"rostra/internal/session"
)

// canMarkSection is true when role $4 or staff member $5 may mark section $2.
const canMarkSection = `($4 = 'admin' OR EXISTS (SELECT FROM section_faculty WHERE institution_id = $1 AND section_id = $2 AND staff_id = $5))`

// GetRoster returns the students who were in the section on the date, and that date's timetable.
func (h Handler) GetRoster(ctx context.Context, request api.GetRosterRequestObject) (api.GetRosterResponseObject, error) {
	actor := session.GetActor(ctx)
	date := getDateOrToday(actor, request.Params.Date)
	var roster api.Roster
	batch := &pgx.Batch{}
	batch.Queue(`
		SELECT label, `+canMarkSection+`, (
			SELECT coalesce(json_agg(json_build_object('period', period, 'subject', subject) ORDER BY period), '[]')
			FROM timetable_slots WHERE institution_id = $1 AND section_id = $2 AND weekday = $6 AND valid_from <= $3)
		FROM sections WHERE institution_id = $1 AND id = $2`,
		actor.InstitutionID, request.ID, date, actor.Role, actor.ID, date.ISOWeekday(),
	).QueryRow(func(row pgx.Row) error { return row.Scan(&roster.SectionLabel, &roster.CanMark, &roster.Periods) })
	batch.Queue(`
		SELECT students.id, name, admission_no FROM list_roster($1, $2, $3) AS members`+joinStudent+`
		ORDER BY sort_name, students.id`, actor.InstitutionID, request.ID, date,
	).Query(database.ScanAllInto(&roster.Items))
	err := h.DB.SendBatch(ctx, batch).Close()
	return api.GetRoster200JSONResponse(roster), err
}

// checkCanMark refuses a caller who may not mark the section, and any of studentIDs who is not on its
// roster for date.
func checkCanMark(
	ctx context.Context, db database.Querier, actor session.Actor, sectionID uuid.UUID, date calendar.Date, studentIDs []uuid.UUID,
) (sectionLabel string, err error) {
	var canMark bool
	var unlistedIDs []uuid.UUID
	err = db.QueryRow(ctx, `
		SELECT label, `+canMarkSection+`, ARRAY(SELECT unnest($6::uuid[]) EXCEPT SELECT student_id FROM list_roster($1, $2, $3))
		FROM sections WHERE institution_id = $1 AND id = $2`,
		actor.InstitutionID, sectionID, date, actor.Role, actor.ID, studentIDs).Scan(&sectionLabel, &canMark, &unlistedIDs)
	if err != nil {
		return "", err
	}
	if !canMark {
		return "", problem.Forbidden("section_not_assigned", "the section's facultyIds do not list the caller")
	}
	if len(unlistedIDs) == 0 {
		return sectionLabel, nil
	}
	knownCount, err := database.QueryValue[int](ctx, db, `SELECT count(*) FROM students WHERE institution_id = $1 AND id = ANY ($2)`,
		actor.InstitutionID, unlistedIDs)
	if err != nil {
		return "", err
	}
	if knownCount < len(unlistedIDs) {
		return "", pgx.ErrNoRows
	}
	return "", problem.Conflict("student_not_on_roster", fmt.Sprintf("entries lists students who were not in the section on %s", date)).
		With("studentIds", unlistedIDs)
}

// checkCanChange is checkCanMark for a saved session. A student who has an entry keeps it editable
// after leaving the roster.
func checkCanChange(ctx context.Context, tx pgx.Tx, actor session.Actor, saved api.AttendanceSession, changes []change) error {
	var addedIDs []uuid.UUID
	for _, change := range changes {
		if change.Before == nil {
			addedIDs = append(addedIDs, change.StudentID)
		}
	}
	_, err := checkCanMark(ctx, tx, actor, saved.SectionID, saved.Date, addedIDs)
	return err
}
