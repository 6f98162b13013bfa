package demo

import (
	"context"

	"github.com/jackc/pgx/v5"
)

// seedNotifications derives each inbox from the last two weeks of tasks and leave. The last three days are unread.
func seedNotifications(ctx context.Context, tx pgx.Tx, college *College) error {
	_, err := tx.Exec(ctx, `
		WITH members AS (SELECT id, name, role FROM staff WHERE institution_id = $1),
		requests AS (
			SELECT *, to_char(from_date, 'FMDD Mon') || CASE
				WHEN half_day THEN ' (half day)' WHEN to_date > from_date THEN to_char(to_date, ' – FMDD Mon') ELSE ''
			END AS dates
			FROM leave_requests WHERE institution_id = $1
		),
		messages (staff_id, kind, title, body, route, created_at) AS (
			SELECT assignee_id, 'task_assigned', 'New task from ' || name, title || to_char(due_date, '" · due "FMDD Mon'), '/tasks/' || tasks.id, created_at
			FROM tasks JOIN members ON members.id = assigner_id WHERE institution_id = $1
			UNION ALL
			SELECT assigner_id, 'task_done', name || ' finished a task', title, '/tasks/' || tasks.id, updated_at
			FROM tasks JOIN members ON members.id = assignee_id WHERE institution_id = $1 AND status = 'done'
			UNION ALL
			SELECT reviewer.id, 'leave_requested', format('%s asked for %s leave', requester.name, type), dates, '/leave/' || requests.id, created_at
			FROM requests JOIN members requester ON requester.id = staff_id
			JOIN members reviewer ON reviewer.role IN ('hr', 'management') WHERE status = 'pending'
			UNION ALL
			SELECT staff_id, 'leave_decided', 'Your leave was ' || status, concat_ws(' · ', dates, nullif(comment, '')), '/leave/' || id, decided_at
			FROM requests WHERE decided_at IS NOT NULL
		)
		INSERT INTO notifications (institution_id, id, staff_id, kind, title, body, route, read_at, created_at)
		SELECT $1, md5(staff_id || kind || route)::uuid, staff_id, kind, title, body, route,
			CASE WHEN created_at < $3 THEN created_at + interval '1 hour' END, created_at
		FROM messages WHERE created_at >= $2`,
		college.ID, college.getInstant(college.Today.AddDays(-14), 0, 0), college.getInstant(college.Today.AddDays(-3), 0, 0))
	return err
}
