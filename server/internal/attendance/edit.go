package attendance

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/database"
	"rostra/internal/problem"
	"rostra/internal/session"
)

// edit is one attempt to change a session's entries.
type edit struct {
	ID       uuid.UUID
	Revision int
	// BaseVersion is the session version that Marks were made against; nil skips the check.
	BaseVersion *int
	Marks       []api.AttendanceMark
}

// UpdateAttendanceSession changes the listed entries once per editId and revision.
func (h Handler) UpdateAttendanceSession(ctx context.Context, request api.UpdateAttendanceSessionRequestObject) (api.UpdateAttendanceSessionResponseObject, error) {
	body := request.Body
	if err := checkDistinctStudents(body.Entries); err != nil {
		return nil, err
	}
	attempt := edit{ID: uuid.New(), Revision: getRevision(body.Revision), BaseVersion: body.Version, Marks: body.Entries}
	if body.EditID != nil {
		attempt.ID = *body.EditID
	}
	saved, err := database.InTransaction(ctx, h.DB, func(tx pgx.Tx) (api.AttendanceSession, error) {
		return editSession(ctx, tx, session.GetActor(ctx), request.ID, attempt)
	})
	return api.UpdateAttendanceSession200JSONResponse(saved), err
}

func editSession(ctx context.Context, tx pgx.Tx, actor session.Actor, sessionID uuid.UUID, attempt edit) (api.AttendanceSession, error) {
	saved, err := lockSession(ctx, tx, actor, sessionID)
	if err != nil {
		return saved, err
	}
	// A repeat is answered before the lock is checked: its first attempt may have been saved before midnight.
	earlier, err := getAcceptedAttempt(ctx, tx, actor, sessionID, attempt.ID)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
	case err != nil || earlier.Revision >= attempt.Revision:
		return saved, err
	default:
		attempt.BaseVersion = &earlier.Version
	}

	changes := listChanges(saved.Entries, attempt.Marks)
	if err := checkCanChange(ctx, tx, actor, saved, changes); err != nil {
		return saved, err
	}
	if isLocked(actor, saved.Date) {
		return saved, problem.Forbidden("session_locked", fmt.Sprintf("only an Admin may edit a session after its date, %s", saved.Date))
	}
	if err := problem.CheckVersion(attempt.BaseVersion, saved.Version); err != nil {
		return saved, err
	}
	if err := saveChanges(ctx, tx, actor, saved, attempt, changes); err != nil {
		return saved, err
	}
	return getSession(ctx, tx, actor, sessionID)
}

// acceptedAttempt is the highest saved revision of a submit and the session version that it produced.
type acceptedAttempt struct{ Revision, Version int }

func getAcceptedAttempt(ctx context.Context, tx pgx.Tx, actor session.Actor, sessionID, editID uuid.UUID) (acceptedAttempt, error) {
	return database.QueryOne[acceptedAttempt](ctx, tx, `
		SELECT revision, 1 AS version FROM attendance_sessions WHERE institution_id = $1 AND id = $2 AND id = $3
		UNION ALL
		SELECT revision, version FROM attendance_edits WHERE institution_id = $1 AND session_id = $2 AND edit_id = $3
		ORDER BY revision DESC LIMIT 1`, actor.InstitutionID, sessionID, editID)
}

// saveChanges stores the edit and, when it has changes, the entries, counts, version and audit entries.
func saveChanges(ctx context.Context, tx pgx.Tx, actor session.Actor, saved api.AttendanceSession, attempt edit, changes []change) error {
	version := saved.Version
	if len(changes) > 0 {
		version++
	}
	batch := &pgx.Batch{}
	batch.Queue(`
		INSERT INTO attendance_edits (institution_id, session_id, edit_id, revision, version, edited_by, changes, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
		actor.InstitutionID, saved.ID, attempt.ID, attempt.Revision, version, actor.ID, changes, actor.Now)
	if len(changes) == 0 {
		return tx.SendBatch(ctx, batch).Close()
	}

	batch.Queue(`
		INSERT INTO attendance_entries (institution_id, session_id, student_id, status)
		SELECT $1, $2, "studentId", after FROM jsonb_to_recordset($3) AS changes ("studentId" uuid, after text)
		ON CONFLICT (institution_id, session_id, student_id) DO UPDATE SET status = excluded.status`,
		actor.InstitutionID, saved.ID, changes)
	batch.Queue(`
		UPDATE attendance_sessions SET version = $3, (present_count, absent_count, late_count) = (
			SELECT count(*) FILTER (WHERE status = 'present'), count(*) FILTER (WHERE status = 'absent'), count(*) FILTER (WHERE status = 'late')
			FROM attendance_entries WHERE institution_id = $1 AND session_id = $2)
		WHERE institution_id = $1 AND id = $2`, actor.InstitutionID, saved.ID, version)

	studentChanges := make([]audit.StudentChange, len(changes))
	for index, change := range changes {
		studentChanges[index] = audit.StudentChange{
			StudentID: &change.StudentID, Before: map[string]any{"status": change.Before}, After: map[string]any{"status": change.After},
		}
	}
	entry := audit.Entry{
		Topic: api.TopicAttendance, Action: "attendance.edited", RecordID: saved.ID, RecordLabel: formatClassLabel(saved.SectionLabel, saved.Date, saved.Period),
	}
	return audit.RecordAllAfter(ctx, tx, batch, actor, entry, formatEventScope(saved.SectionID, saved.Date), studentChanges...)
}
