package attendance

import (
	"context"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/events"
	"rostra/internal/session"
)

// joinStudent adds the student of the row's student_id. OFFSET 0 keeps it one index probe per row;
// the planner would otherwise hash all of the institution's students for a class of 50.
const joinStudent = ` CROSS JOIN LATERAL (SELECT * FROM students WHERE institution_id = $1 AND id = student_id OFFSET 0) AS students `

const selectSessions = `
	SELECT sessions.id, section_id, sections.label AS section_label, date, period, subject, marked_by, markers.name AS marked_by_name,
		lat, lng, accuracy_metres, present_count, absent_count, late_count, sessions.version, submitted_at,
		CASE WHEN location_erased THEN 'erased' WHEN lat IS NULL THEN 'not_recorded' ELSE 'recorded' END AS location_status,
		(
			SELECT editors.name FROM attendance_edits AS edits
			JOIN staff AS editors ON editors.institution_id = $1 AND editors.id = edited_by
			WHERE edits.institution_id = $1 AND session_id = sessions.id AND changes <> '[]' ORDER BY edits.version DESC LIMIT 1
		) AS edited_by_name,
		ARRAY(
			SELECT (student_id, name, admission_no, entries.status) FROM attendance_entries AS entries` + joinStudent + `
			WHERE entries.institution_id = $1 AND session_id = sessions.id ORDER BY sort_name, student_id
		) AS entry_records
	FROM attendance_sessions AS sessions
	JOIN sections ON sections.institution_id = $1 AND sections.id = section_id
	JOIN staff AS markers ON markers.institution_id = $1 AND markers.id = marked_by
	WHERE sessions.institution_id = $1`

// sessionRow is a row of selectSessions. Its entries are records, which take less time than JSON.
type sessionRow struct {
	api.AttendanceSession
	// The fields are scanned by position.
	EntryRecords []struct {
		StudentID                uuid.UUID
		StudentName, AdmissionNo string
		Status                   api.AttendanceStatus
	}
}

// namedChanges adds each student's name to the row's changes column.
const namedChanges = `(
	SELECT coalesce(jsonb_agg(change || jsonb_build_object('studentName', students.name) ORDER BY sort_name), '[]')
	FROM (SELECT change, (change ->> 'studentId')::uuid AS student_id FROM jsonb_array_elements(changes) AS change) AS stored` + joinStudent + `
) AS changes`

// GetAttendanceSession returns one session.
func (h Handler) GetAttendanceSession(ctx context.Context, request api.GetAttendanceSessionRequestObject) (api.GetAttendanceSessionResponseObject, error) {
	saved, err := getSession(ctx, h.DB, session.GetActor(ctx), request.ID)
	return api.GetAttendanceSession200JSONResponse(saved), err
}

// ListSectionSessions returns a section's sessions of one date.
func (h Handler) ListSectionSessions(ctx context.Context, request api.ListSectionSessionsRequestObject) (api.ListSectionSessionsResponseObject, error) {
	actor := session.GetActor(ctx)
	rows, err := database.QueryAll[sessionRow](ctx, h.DB, selectSessions+` AND section_id = $2 AND date = $3 ORDER BY period`,
		actor.InstitutionID, request.ID, request.Date)
	if err == nil && len(rows) == 0 {
		err = h.checkExists(ctx, "sections", request.ID)
	}
	items := make([]api.AttendanceSession, len(rows))
	for index, row := range rows {
		items[index] = row.buildSession(actor)
	}
	return api.ListSectionSessions200JSONResponse{Items: items}, err
}

// StreamSectionSessions streams the ids of a section's sessions of one date as they change.
func (h Handler) StreamSectionSessions(ctx context.Context, request api.StreamSectionSessionsRequestObject) (api.StreamSectionSessionsResponseObject, error) {
	if err := h.checkExists(ctx, "sections", request.ID); err != nil {
		return nil, err
	}
	scope := formatEventScope(request.ID, request.Date)
	return streamResponse{h.Broker.NewStream(ctx, func(event events.Event) bool { return event.Scope == scope })}, nil
}

type streamResponse struct{ events.Stream }

func (r streamResponse) VisitStreamSectionSessionsResponse(w http.ResponseWriter) error {
	r.Serve(w)
	return nil
}

// ListMarkedSessions returns the classes that the caller marked on one date.
func (h Handler) ListMarkedSessions(ctx context.Context, request api.ListMarkedSessionsRequestObject) (api.ListMarkedSessionsResponseObject, error) {
	actor := session.GetActor(ctx)
	items, err := database.QueryAll[api.MarkedSession](ctx, h.DB, `
		SELECT sessions.id, section_id, label AS section_label, sessions.period, subject,
			(extract(epoch FROM end_time - start_time) / 60)::integer AS duration_minutes
		FROM attendance_sessions AS sessions
		JOIN sections ON sections.institution_id = $1 AND sections.id = section_id
		LEFT JOIN period_times ON period_times.institution_id = $1 AND period_times.period = sessions.period
		WHERE sessions.institution_id = $1 AND date = $2 AND marked_by = $3
		ORDER BY sessions.period, label`, actor.InstitutionID, getDateOrToday(actor, request.Params.Date), actor.ID)
	return api.ListMarkedSessions200JSONResponse{Items: items}, err
}

// ListAttendanceEdits returns the edits that changed a session, newest first.
func (h Handler) ListAttendanceEdits(ctx context.Context, request api.ListAttendanceEditsRequestObject) (api.ListAttendanceEditsResponseObject, error) {
	items, err := database.QueryAll[api.AttendanceEdit](ctx, h.DB, `
		SELECT edits.version, editors.name AS edited_by_name, edits.created_at, `+namedChanges+`, (
			SELECT name FROM attendance_corrections AS corrections
			JOIN staff ON staff.institution_id = $1 AND staff.id = requested_by
			WHERE corrections.institution_id = $1 AND corrections.id = edit_id
		) AS requested_by_name
		FROM attendance_edits AS edits
		JOIN staff AS editors ON editors.institution_id = $1 AND editors.id = edited_by
		WHERE edits.institution_id = $1 AND session_id = $2 AND changes <> '[]'
		ORDER BY edits.version DESC`, session.GetActor(ctx).InstitutionID, request.ID)
	if err == nil && len(items) == 0 {
		err = h.checkExists(ctx, "attendance_sessions", request.ID)
	}
	return api.ListAttendanceEdits200JSONResponse{Items: items}, err
}

// checkExists returns pgx.ErrNoRows unless table has a row with id in the caller's institution.
func (h Handler) checkExists(ctx context.Context, table string, id uuid.UUID) error {
	_, err := database.QueryValue[bool](ctx, h.DB, `SELECT true FROM `+table+` WHERE institution_id = $1 AND id = $2`,
		session.GetActor(ctx).InstitutionID, id)
	return err
}

// queueSessionRead fills saved when batch runs. The batch fails with pgx.ErrNoRows for an unknown id.
func queueSessionRead(batch *pgx.Batch, actor session.Actor, id uuid.UUID, saved *api.AttendanceSession) {
	batch.Queue(selectSessions+` AND sessions.id = $2`, actor.InstitutionID, id).Query(func(rows pgx.Rows) error {
		var row sessionRow
		err := database.ScanOneInto(&row)(rows)
		*saved = row.buildSession(actor)
		return err
	})
}

func getSession(ctx context.Context, db database.Querier, actor session.Actor, id uuid.UUID) (saved api.AttendanceSession, err error) {
	batch := &pgx.Batch{}
	queueSessionRead(batch, actor, id, &saved)
	err = db.SendBatch(ctx, batch).Close()
	return saved, err
}

// lockSession locks and reads in separate statements, so the entries include the previous lock holder's edit.
func lockSession(ctx context.Context, tx pgx.Tx, actor session.Actor, id uuid.UUID) (saved api.AttendanceSession, err error) {
	batch := &pgx.Batch{}
	batch.Queue(`SELECT FROM attendance_sessions WHERE institution_id = $1 AND id = $2 FOR NO KEY UPDATE`, actor.InstitutionID, id)
	queueSessionRead(batch, actor, id, &saved)
	err = tx.SendBatch(ctx, batch).Close()
	return saved, err
}

// buildSession hides the location of a session that another member marked, when actor is Faculty.
func (r sessionRow) buildSession(actor session.Actor) api.AttendanceSession {
	saved := r.AttendanceSession
	saved.Entries = make([]api.AttendanceEntry, len(r.EntryRecords))
	for index, entry := range r.EntryRecords {
		saved.Entries[index] = api.AttendanceEntry{StudentID: entry.StudentID, StudentName: entry.StudentName, AdmissionNo: entry.AdmissionNo, Status: entry.Status}
	}
	if actor.HasRole(api.RoleFaculty) && saved.MarkedBy != actor.ID {
		saved.Lat, saved.Lng, saved.AccuracyMetres, saved.LocationStatus = nil, nil, nil, api.AttendanceLocationStatusHidden
	}
	return saved
}
