package attendance

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/database"
	"rostra/internal/problem"
	"rostra/internal/session"
)

// CreateAttendanceSession saves a class's attendance once per client-made id.
func (h Handler) CreateAttendanceSession(ctx context.Context, request api.CreateAttendanceSessionRequestObject) (api.CreateAttendanceSessionResponseObject, error) {
	actor, body := session.GetActor(ctx), *request.Body
	if err := checkDistinctStudents(body.Entries); err != nil {
		return nil, err
	}
	saved, created, err := database.CreateOnce(ctx, h.DB, body.ID,
		func(tx pgx.Tx, id uuid.UUID) (api.AttendanceSession, error) {
			return repeatSubmit(ctx, tx, actor, id, body)
		},
		func(tx pgx.Tx, id uuid.UUID) (api.AttendanceSession, error) {
			return createSession(ctx, tx, actor, id, body)
		})
	if created {
		return api.CreateAttendanceSession201JSONResponse(saved), err
	}
	return api.CreateAttendanceSession200JSONResponse(saved), err
}

// repeatSubmit returns the session that id already names, with body applied if it is a later revision.
// It returns pgx.ErrNoRows for a new id. Any error rolls the revision back.
func repeatSubmit(ctx context.Context, tx pgx.Tx, actor session.Actor, id uuid.UUID, body api.NewAttendanceSession) (api.AttendanceSession, error) {
	saved, err := editSession(ctx, tx, actor, id, edit{ID: id, Revision: getRevision(body.Revision), Marks: body.Entries})
	if err == nil && (saved.SectionID != body.SectionID || saved.Date != body.Date || saved.Period != body.Period) {
		return saved, problem.Conflict("id_taken", "id names a session with another sectionId, date or period")
	}
	return saved, err
}

func createSession(ctx context.Context, tx pgx.Tx, actor session.Actor, id uuid.UUID, body api.NewAttendanceSession) (saved api.AttendanceSession, err error) {
	studentIDs, statuses := splitMarks(body.Entries)
	if err := checkCanMark(ctx, tx, actor, body.SectionID, body.Date, studentIDs); err != nil {
		return saved, err
	}
	if body.Date.After(actor.Today()) {
		return saved, problem.InvalidField("future_date", "date", fmt.Sprintf("%s is after today, %s", body.Date, actor.Today()))
	}
	if err := insertSession(ctx, tx, actor, id, body); err != nil {
		return saved, err
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO attendance_entries (institution_id, session_id, student_id, status)
		SELECT $1, $2, * FROM unnest($3::uuid[], $4::text[])`, actor.InstitutionID, id, studentIDs, statuses)
	if err != nil {
		return saved, err
	}
	if saved, err = getSession(ctx, tx, actor, id); err != nil {
		return saved, err
	}
	counts := map[string]int{"present": saved.PresentCount, "absent": saved.AbsentCount, "late": saved.LateCount}
	return saved, recordSessionWrite(ctx, tx, actor, "attendance.marked", saved, audit.StudentChange{After: counts})
}

// insertSession refuses a taken slot and names the session that holds it.
func insertSession(ctx context.Context, tx pgx.Tx, actor session.Actor, id uuid.UUID, body api.NewAttendanceSession) error {
	if body.Lat == nil {
		body.AccuracyMetres = nil
	}
	counts := countStatuses(body.Entries)
	result, err := tx.Exec(ctx, `
		INSERT INTO attendance_sessions (
			institution_id, section_id, date, period, id, marked_by, lat, lng, accuracy_metres,
			present_count, absent_count, late_count, revision, submitted_at, subject)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, coalesce((
			SELECT subject FROM timetable_slots
			WHERE institution_id = $1 AND section_id = $2 AND weekday = $15 AND period = $4), ''))
		ON CONFLICT ON CONSTRAINT session_exists DO NOTHING`,
		actor.InstitutionID, body.SectionID, body.Date, body.Period, id, actor.ID, body.Lat, body.Lng, body.AccuracyMetres,
		counts[api.AttendanceStatusPresent], counts[api.AttendanceStatusAbsent], counts[api.AttendanceStatusLate],
		getRevision(body.Revision), actor.Now, body.Date.ISOWeekday())
	if err != nil || result.RowsAffected() == 1 {
		return err
	}
	existingID, err := database.QueryValue[uuid.UUID](ctx, tx,
		`SELECT id FROM attendance_sessions WHERE institution_id = $1 AND section_id = $2 AND date = $3 AND period = $4`,
		actor.InstitutionID, body.SectionID, body.Date, body.Period)
	if err != nil {
		return err
	}
	return problem.Conflict("session_exists", "another session has this sectionId, date and period").With("existingSessionId", existingID)
}

func recordSessionWrite(ctx context.Context, tx pgx.Tx, actor session.Actor, action string, saved api.AttendanceSession, changes ...audit.StudentChange) error {
	entry := audit.Entry{
		Topic: api.TopicAttendance, Action: action, RecordID: saved.ID, RecordLabel: formatClassLabel(saved.SectionLabel, saved.Date, saved.Period),
	}
	return audit.RecordAll(ctx, tx, actor, entry, formatEventScope(saved.SectionID, saved.Date), changes...)
}
