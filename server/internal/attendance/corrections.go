package attendance

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/database"
	"rostra/internal/notifications"
	"rostra/internal/optional"
	"rostra/internal/paging"
	"rostra/internal/problem"
	"rostra/internal/session"
)

const correctionsRoute = "/attendance/corrections"

// selectCorrections is limited to the requests of staff member $3 when role $2 is faculty.
const selectCorrections = `
	SELECT corrections.id, session_id, section_id, label AS section_label, date, period, subject, requested_by,
		requesters.name AS requested_by_name, reason, ` + namedChanges + `, corrections.status, reviewers.name AS reviewer_name,
		comment, corrections.created_at, decided_at
	FROM attendance_corrections AS corrections
	JOIN attendance_sessions AS sessions ON sessions.institution_id = $1 AND sessions.id = session_id
	JOIN sections ON sections.institution_id = $1 AND sections.id = section_id
	JOIN staff AS requesters ON requesters.institution_id = $1 AND requesters.id = requested_by
	LEFT JOIN staff AS reviewers ON reviewers.institution_id = $1 AND reviewers.id = reviewer_id
	WHERE corrections.institution_id = $1 AND ($2 <> 'faculty' OR requested_by = $3)`

type correctionKey struct {
	CreatedAt *time.Time
	ID        uuid.UUID
}

// ListAttendanceCorrections returns a page of correction requests, newest first.
func (h Handler) ListAttendanceCorrections(ctx context.Context, request api.ListAttendanceCorrectionsRequestObject) (api.ListAttendanceCorrectionsResponseObject, error) {
	actor := session.GetActor(ctx)
	page, err := paging.Parse[correctionKey](request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	var after correctionKey
	if page.After != nil {
		after = *page.After
	}
	rows, err := database.QueryAll[api.AttendanceCorrection](ctx, h.DB, selectCorrections+`
		AND ($4::boolean IS NULL OR (corrections.status = 'pending') = $4)
		AND ($5::timestamptz IS NULL OR (corrections.created_at, corrections.id) < ($5, $6))
		ORDER BY corrections.created_at DESC, corrections.id DESC LIMIT $7`,
		actor.InstitutionID, actor.Role, actor.ID, request.Params.Pending, after.CreatedAt, after.ID, page.QueryLimit())
	items, nextCursor := paging.Trim(page, rows, func(row api.AttendanceCorrection) correctionKey { return correctionKey{&row.CreatedAt, row.ID} })
	return api.ListAttendanceCorrections200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// CreateAttendanceCorrection asks the Admins to change a locked session.
func (h Handler) CreateAttendanceCorrection(ctx context.Context, request api.CreateAttendanceCorrectionRequestObject) (api.CreateAttendanceCorrectionResponseObject, error) {
	actor := session.GetActor(ctx)
	if err := checkDistinctStudents(request.Body.Entries); err != nil {
		return nil, err
	}
	correction, created, err := database.CreateOnce(ctx, h.DB, request.Body.ID,
		func(tx pgx.Tx, id uuid.UUID) (api.AttendanceCorrection, error) {
			return database.QueryOne[api.AttendanceCorrection](ctx, tx, selectCorrections+` AND corrections.id = $4 AND session_id = $5 AND requested_by = $3`,
				actor.InstitutionID, actor.Role, actor.ID, id, request.ID)
		},
		func(tx pgx.Tx, id uuid.UUID) (api.AttendanceCorrection, error) {
			if err := insertCorrection(ctx, tx, actor, id, request.ID, *request.Body); err != nil {
				return api.AttendanceCorrection{}, err
			}
			return recordCorrectionStatus(ctx, tx, actor, id)
		})
	if created {
		return api.CreateAttendanceCorrection201JSONResponse(correction), err
	}
	return api.CreateAttendanceCorrection200JSONResponse(correction), err
}

// DecideAttendanceCorrection applies or declines a pending request.
func (h Handler) DecideAttendanceCorrection(ctx context.Context, request api.DecideAttendanceCorrectionRequestObject) (api.DecideAttendanceCorrectionResponseObject, error) {
	actor, status := session.GetActor(ctx), api.AttendanceCorrectionStatus(request.Body.Status)
	correction, err := database.InTransaction(ctx, h.DB, func(tx pgx.Tx) (api.AttendanceCorrection, error) {
		result, err := tx.Exec(ctx, `
			UPDATE attendance_corrections SET status = $3, reviewer_id = $4, comment = btrim(coalesce($5, '')), decided_at = $6
			WHERE institution_id = $1 AND id = $2 AND status = 'pending'`,
			actor.InstitutionID, request.ID, status, actor.ID, request.Body.Comment, actor.Now)
		if err != nil {
			return api.AttendanceCorrection{}, err
		}
		if result.RowsAffected() == 0 {
			return getRepeatedDecision(ctx, tx, actor, request.ID, status)
		}
		correction, err := recordCorrectionStatus(ctx, tx, actor, request.ID)
		if err != nil || status == api.AttendanceCorrectionStatusDeclined {
			return correction, err
		}
		return correction, applyCorrection(ctx, tx, actor, correction)
	})
	return api.DecideAttendanceCorrection200JSONResponse(correction), err
}

func getCorrection(ctx context.Context, tx pgx.Tx, actor session.Actor, id uuid.UUID) (api.AttendanceCorrection, error) {
	return database.QueryOne[api.AttendanceCorrection](ctx, tx, selectCorrections+` AND corrections.id = $4`,
		actor.InstitutionID, actor.Role, actor.ID, id)
}

func getRepeatedDecision(ctx context.Context, tx pgx.Tx, actor session.Actor, id uuid.UUID, status api.AttendanceCorrectionStatus) (api.AttendanceCorrection, error) {
	correction, err := getCorrection(ctx, tx, actor, id)
	if err == nil && correction.Status != status {
		err = problem.Conflict("correction_decided", fmt.Sprintf("the request is already %s", correction.Status))
	}
	return correction, err
}

func insertCorrection(ctx context.Context, tx pgx.Tx, actor session.Actor, id, sessionID uuid.UUID, body api.NewAttendanceCorrection) error {
	saved, err := getSession(ctx, tx, actor, sessionID)
	if err != nil {
		return err
	}
	changes := listChanges(saved.Entries, body.Entries)
	if err := checkCanChange(ctx, tx, actor, saved, changes); err != nil {
		return err
	}
	if !isLocked(actor, saved.Date) {
		return problem.Conflict("session_not_locked", "the caller can still edit the session")
	}
	if len(changes) == 0 {
		return problem.InvalidField("no_changes", "entries", "must differ from the session's entries")
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO attendance_corrections (institution_id, id, session_id, requested_by, reason, changes, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7)`,
		actor.InstitutionID, id, sessionID, actor.ID, strings.TrimSpace(body.Reason), changes, actor.Now)
	return err
}

// applyCorrection refuses to overwrite a mark that was edited after the request, which shows the earlier mark.
func applyCorrection(ctx context.Context, tx pgx.Tx, actor session.Actor, correction api.AttendanceCorrection) error {
	saved, err := lockSession(ctx, tx, actor, correction.SessionID)
	if err != nil {
		return err
	}
	marks := make([]api.AttendanceMark, len(correction.Changes))
	expectedStatuses := map[uuid.UUID]api.AttendanceStatus{}
	for index, change := range correction.Changes {
		marks[index] = api.AttendanceMark{StudentID: change.StudentID, Status: change.After}
		expectedStatuses[change.StudentID] = optional.GetOr(change.Before, "")
	}
	changes := listChanges(saved.Entries, marks)
	for _, change := range changes {
		if optional.GetOr(change.Before, "") != expectedStatuses[change.StudentID] {
			return problem.Conflict("correction_outdated", fmt.Sprintf("the entry of student %s was edited after the request", change.StudentID))
		}
	}
	if err := checkCanChange(ctx, tx, actor, saved, changes); err != nil {
		return err
	}
	return saveChanges(ctx, tx, actor, saved, edit{ID: correction.ID}, changes)
}

// recordCorrectionStatus audits the request's current status and notifies the Admins of a pending request,
// or the requester of a decided one.
func recordCorrectionStatus(ctx context.Context, tx pgx.Tx, actor session.Actor, id uuid.UUID) (api.AttendanceCorrection, error) {
	correction, err := getCorrection(ctx, tx, actor, id)
	if err != nil {
		return correction, err
	}
	label := formatClassLabel(correction.SectionLabel, correction.Date, correction.Period)
	action := "attendance_correction." + string(correction.Status)
	notification := notifications.Notification{
		InstitutionID: actor.InstitutionID, RecipientIDs: []uuid.UUID{correction.RequestedBy}, Kind: "correction_decided",
		Title: "Your attendance correction was " + string(correction.Status), Body: label, Route: correctionsRoute + "?view=decided", CreatedAt: actor.Now,
	}
	if correction.Status == api.AttendanceCorrectionStatusPending {
		action = "attendance_correction.requested"
		notification.Kind, notification.Title = "correction_requested", actor.Name+" asked for an attendance correction"
		notification.RecipientIDs, err = database.QueryValues[uuid.UUID](ctx, tx,
			`SELECT id FROM staff WHERE institution_id = $1 AND role = 'admin'`, actor.InstitutionID)
		if err != nil {
			return correction, err
		}
	}
	if err := notifications.Send(ctx, tx, notification); err != nil {
		return correction, err
	}
	return correction, audit.Record(ctx, tx, actor, audit.Entry{Topic: api.TopicAttendance, Action: action, RecordID: id, RecordLabel: label})
}
