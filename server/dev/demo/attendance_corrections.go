package demo

import (
	"context"

	"github.com/jackc/pgx/v5"
)

var correctionRequests = []struct {
	isFromLogin             bool
	daysAgo                 int
	reason, status, comment string
}{
	{true, 2, "Was representing the college at the inter-college quiz.", "pending", ""},
	{false, 3, "Came in after I took the roll and stayed for the whole class.", "pending", ""},
	{true, 5, "Says the bus broke down on the way.", "declined", "The gate register has no entry for that day."},
	{true, 8, "I tapped the wrong name.", "applied", ""},
}

// seedCorrections adds requests that change an absence to present, and the edit of the applied one.
// Its student is one who is already present, so the entries need no update.
func seedCorrections(ctx context.Context, tx pgx.Tx, college *College) error {
	for _, request := range correctionRequests {
		_, err := tx.Exec(ctx, `
			INSERT INTO attendance_corrections (
				institution_id, id, session_id, requested_by, reason, status, comment, created_at, reviewer_id, decided_at, changes)
			SELECT $1, $2, sessions.id, marked_by, $6, $7, $8, submitted_at + interval '1 day',
				CASE WHEN $7 <> 'pending' THEN $9::uuid END, CASE WHEN $7 <> 'pending' THEN submitted_at + interval '26 hours' END, (
					SELECT jsonb_build_array(jsonb_build_object('studentId', student_id, 'before', 'absent', 'after', 'present'))
					FROM attendance_entries
					WHERE institution_id = $1 AND session_id = sessions.id AND status = CASE WHEN $7 = 'applied' THEN 'present' ELSE 'absent' END
					ORDER BY student_id LIMIT 1)
			FROM attendance_sessions AS sessions
			WHERE institution_id = $1 AND (marked_by = $3) = $4 AND date <= $5 AND absent_count > 0 AND present_count > 0
			ORDER BY date DESC, id LIMIT 1`,
			college.ID, college.newID(), college.Faculty.ID, request.isFromLogin, college.Today.AddDays(-request.daysAgo),
			request.reason, request.status, request.comment, college.Admin.ID)
		if err != nil {
			return err
		}
	}
	_, err := tx.Exec(ctx, `
		WITH edits AS (
			INSERT INTO attendance_edits (institution_id, session_id, edit_id, revision, version, edited_by, changes, created_at)
			SELECT $1, session_id, id, 0, 2, reviewer_id, changes, decided_at FROM attendance_corrections
			WHERE institution_id = $1 AND status = 'applied' RETURNING session_id
		)
		UPDATE attendance_sessions SET version = 2 WHERE institution_id = $1 AND id IN (TABLE edits)`, college.ID)
	return err
}
