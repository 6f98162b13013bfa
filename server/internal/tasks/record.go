package tasks

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/notifications"
	"rostra/internal/session"
)

// change is one saved write to a task. before is nil for a new task.
type change struct {
	kind   api.TaskEventKind
	before *api.Task
	after  api.Task
	note   string
}

// recordChange writes the task's history, the audit entry and any notification.
func recordChange(ctx context.Context, tx pgx.Tx, actor session.Actor, saved change) error {
	task := saved.after
	_, err := tx.Exec(ctx, `
		INSERT INTO task_events (institution_id, task_id, kind, actor_id, assignee_id, progress, note, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
		actor.InstitutionID, task.ID, saved.kind, actor.ID, task.AssigneeID, task.Progress, saved.note, actor.Now)
	if err != nil {
		return err
	}
	entry := audit.Entry{
		Topic: api.TopicTasks, Action: "task." + string(saved.kind), RecordID: task.ID, RecordLabel: task.Title,
		After: listAuditedFields(task), OwnerIDs: []uuid.UUID{task.AssigneeID, task.AssignerID},
	}
	if saved.before != nil {
		entry.Before, entry.OwnerIDs = listAuditedFields(*saved.before), append(entry.OwnerIDs, saved.before.AssigneeID)
	}
	if err := audit.Record(ctx, tx, actor, entry); err != nil {
		return err
	}
	return notifyAssigneeOrAssigner(ctx, tx, actor, saved)
}

func listAuditedFields(task api.Task) map[string]any {
	return map[string]any{
		"title": task.Title, "description": task.Description, "assignee": task.AssigneeName, "assigner": task.AssignerName,
		"dueDate": task.DueDate, "priority": task.Priority, "status": task.Status, "progress": task.Progress,
	}
}

// notifyAssigneeOrAssigner tells a new assignee, or the assigner of a completed task, unless that is the actor.
func notifyAssigneeOrAssigner(ctx context.Context, tx pgx.Tx, actor session.Actor, saved change) error {
	task := saved.after
	notification := notifications.Notification{InstitutionID: actor.InstitutionID, Route: "/tasks/" + task.ID.String(), CreatedAt: actor.Now}
	recipientID := actor.ID
	switch {
	case saved.kind == api.TaskEventKindAssigned || saved.kind == api.TaskEventKindReassigned:
		recipientID, notification.Kind = task.AssigneeID, api.NotificationKindTaskAssigned
		notification.Title, notification.Body = "New task from "+actor.Name, fmt.Sprintf("%s · due %s", task.Title, task.DueDate.Format("2 Jan"))
	case saved.kind == api.TaskEventKindProgressed && task.Status == api.TaskStatusDone:
		recipientID, notification.Kind = task.AssignerID, api.NotificationKindTaskDone
		notification.Title, notification.Body = actor.Name+" finished a task", task.Title
	}
	if recipientID == actor.ID {
		return nil
	}
	notification.RecipientIDs = []uuid.UUID{recipientID}
	return notifications.Send(ctx, tx, notification)
}
