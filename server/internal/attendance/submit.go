package attendance

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/database"
	"rostra/internal/optional"
	"rostra/internal/problem"
	"rostra/internal/session"
)

// CreateAttendanceSession saves a class's attendance once per client-made id.
func (h Handler) CreateAttendanceSession(ctx context.Context, request api.CreateAttendanceSessionRequestObject) (api.CreateAttendanceSessionResponseObject, error) {
	actor, body := session.GetActor(ctx), *request.Body
	if err := checkDistinctStudents(body.Entries); err != nil {
		return nil, err
	}
	id := optional.GetOr(body.ID, uuid.Must(uuid.NewV7()))
	created, createErr := createSession(ctx, h.DB, actor, id, body)
	if createErr == nil {
		return api.CreateAttendanceSession201JSONResponse(created), nil
	}
	// Looking for a repeat only after a failed create saves a first submit four round trips. A concurrent
	// submit of the same id has committed by now, because the insert waited for it.
	repeated, err := database.InTransaction(ctx, h.DB, func(tx pgx.Tx) (api.AttendanceSession, error) {
		return repeatSubmit(ctx, tx, actor, id, body)
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, describeTakenPeriod(ctx, h.DB, actor, body, createErr)
	}
	return api.CreateAttendanceSession200JSONResponse(repeated), err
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

// createSession writes in one batch, which PostgreSQL runs as one transaction.
func createSession(ctx context.Context, pool *pgxpool.Pool, actor session.Actor, id uuid.UUID, body api.NewAttendanceSession) (saved api.AttendanceSession, err error) {
	studentIDs, statuses := splitMarks(body.Entries)
	sectionLabel, err := checkCanMark(ctx, pool, actor, body.SectionID, body.Date, studentIDs)
	if err != nil {
		return saved, err
	}
	if body.Date.After(actor.Today()) {
		return saved, problem.InvalidField("future_date", "date", fmt.Sprintf("%s is after today, %s", body.Date, actor.Today()))
	}
	if body.Lat == nil {
		body.AccuracyMetres = nil
	}
	counts := countStatuses(body.Entries)
	batch := &pgx.Batch{}
	batch.Queue(`
		INSERT INTO attendance_sessions (
			institution_id, section_id, date, period, id, marked_by, lat, lng, accuracy_metres,
			present_count, absent_count, late_count, revision, submitted_at, subject)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, coalesce((
			SELECT subject FROM timetable_slots
			WHERE institution_id = $1 AND section_id = $2 AND weekday = $15 AND period = $4), ''))`,
		actor.InstitutionID, body.SectionID, body.Date, body.Period, id, actor.ID, body.Lat, body.Lng, body.AccuracyMetres,
		counts[api.AttendanceStatusPresent], counts[api.AttendanceStatusAbsent], counts[api.AttendanceStatusLate],
		getRevision(body.Revision), actor.Now, body.Date.ISOWeekday())
	batch.Queue(`
		INSERT INTO attendance_entries (institution_id, session_id, student_id, status)
		SELECT $1, $2, * FROM unnest($3::uuid[], $4::text[])`, actor.InstitutionID, id, studentIDs, statuses)
	queueSessionRead(batch, actor, id, &saved)
	entry := audit.Entry{Topic: api.TopicAttendance, Action: "attendance.marked", RecordID: id, RecordLabel: formatClassLabel(sectionLabel, body.Date, body.Period)}
	err = audit.RecordAllAfter(ctx, pool, batch, actor, entry, formatEventScope(body.SectionID, body.Date), audit.StudentChange{After: counts})
	return saved, err
}

// describeTakenPeriod adds the session that holds body's period to a violation of session_exists.
// It returns any other createErr unchanged.
func describeTakenPeriod(ctx context.Context, db database.Querier, actor session.Actor, body api.NewAttendanceSession, createErr error) error {
	if violation, ok := errors.AsType[*pgconn.PgError](createErr); !ok || violation.ConstraintName != "session_exists" {
		return createErr
	}
	existingID, err := database.QueryValue[uuid.UUID](ctx, db,
		`SELECT id FROM attendance_sessions WHERE institution_id = $1 AND section_id = $2 AND date = $3 AND period = $4`,
		actor.InstitutionID, body.SectionID, body.Date, body.Period)
	if err != nil {
		return err
	}
	return problem.Conflict("session_exists", "another session has this sectionId, date and period").With("existingSessionId", existingID)
}
