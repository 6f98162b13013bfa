package tasks

import (
	"fmt"

	"rostra/api"
	"rostra/internal/calendar"
	"rostra/internal/optional"
	"rostra/internal/problem"
	"rostra/internal/session"
)

const completeProgress = 100

// applyEdit returns task with edit applied, or the rule that edit breaks.
func applyEdit(actor session.Actor, task api.Task, edit api.TaskEdit) (api.Task, error) {
	if err := checkNotCancelled(task); err != nil {
		return task, err
	}
	if err := authorizeEdit(actor, task, edit); err != nil {
		return task, err
	}
	if err := problem.CheckVersion(edit.Version, task.Version); err != nil {
		return task, err
	}
	if edit.DueDate != nil && *edit.DueDate != task.DueDate {
		if err := checkDueDate(actor, *edit.DueDate); err != nil {
			return task, err
		}
		task.DueDate = *edit.DueDate
	}
	task.Title = optional.GetTrimmedOr(edit.Title, task.Title)
	task.Description = optional.GetTrimmedOr(edit.Description, task.Description)
	task.Priority = optional.GetOr(edit.Priority, task.Priority)
	if edit.AssigneeID != nil && *edit.AssigneeID != task.AssigneeID {
		if task.Status == api.TaskStatusDone {
			return task, problem.Conflict("task_done", "a done task cannot be reassigned")
		}
		task.AssigneeID = *edit.AssigneeID
	}
	return applyStatus(task, edit)
}

func checkNotCancelled(task api.Task) error {
	if task.Status == api.TaskStatusCancelled {
		return problem.Forbidden("task_cancelled", "a cancelled task cannot be changed")
	}
	return nil
}

func authorizeEdit(actor session.Actor, task api.Task, edit api.TaskEdit) error {
	isAssigner, isAssignee := actor.ID == task.AssignerID, actor.ID == task.AssigneeID
	editsDetails := edit.Title != nil || edit.Description != nil || edit.DueDate != nil || edit.Priority != nil || edit.AssigneeID != nil
	reportsProgress := edit.Progress != nil || (edit.Status != nil && !isCancellation(edit))
	switch {
	case reportsProgress && !isAssignee:
		return problem.Forbidden("assignee_required", "only the assignee sets progress and status")
	case (editsDetails || isCancellation(edit) || !isAssignee) && !isAssigner:
		return problem.Forbidden("assigner_required", "only the assigner edits or cancels a task")
	case edit.AssigneeID != nil && *edit.AssigneeID != task.AssigneeID && !actor.CanReadAll(api.TopicTasks):
		return problem.Forbidden("role_forbidden", fmt.Sprintf("role %s may not assign tasks", actor.Role))
	}
	return nil
}

// applyStatus keeps progress and status consistent, whichever of the two edit carries.
func applyStatus(task api.Task, edit api.TaskEdit) (api.Task, error) {
	switch {
	case edit.Progress != nil:
		task.Progress, task.Status = *edit.Progress, deriveStatus(*edit.Progress)
		if edit.Status != nil && *edit.Status != task.Status {
			return task, problem.InvalidField("status_mismatch", "status", fmt.Sprintf("progress %d means %s", task.Progress, task.Status))
		}
	case isCancellation(edit) && task.Status == api.TaskStatusDone:
		return task, problem.Conflict("task_done", "a done task cannot be cancelled")
	case edit.Status != nil:
		task.Progress, task.Status = deriveProgress(*edit.Status, task.Progress), *edit.Status
	}
	return task, nil
}

func deriveStatus(progress int) api.TaskStatus {
	switch progress {
	case 0:
		return api.TaskStatusOpen
	case completeProgress:
		return api.TaskStatusDone
	default:
		return api.TaskStatusInProgress
	}
}

// deriveProgress returns the value nearest to progress that agrees with status.
func deriveProgress(status api.TaskStatus, progress int) int {
	switch status {
	case api.TaskStatusOpen:
		return 0
	case api.TaskStatusDone:
		return completeProgress
	case api.TaskStatusInProgress:
		return min(max(progress, 1), completeProgress-1)
	default:
		return progress
	}
}

func isCancellation(edit api.TaskEdit) bool {
	return edit.Status != nil && *edit.Status == api.TaskStatusCancelled
}

func checkDueDate(actor session.Actor, dueDate calendar.Date) error {
	if dueDate.Before(actor.Today()) {
		return problem.InvalidField("due_date_past", "dueDate", fmt.Sprintf("%s is before today, %s", dueDate, actor.Today()))
	}
	return nil
}

// classifyChange names the most significant difference between two states of a task.
func classifyChange(before, after api.Task) api.TaskEventKind {
	switch {
	case after.Status == api.TaskStatusCancelled:
		return api.TaskEventKindCancelled
	case after.AssigneeID != before.AssigneeID:
		return api.TaskEventKindReassigned
	case after.AssignerID != before.AssignerID:
		return api.TaskEventKindTakenOver
	case after.Progress != before.Progress:
		return api.TaskEventKindProgressed
	case after != before:
		return api.TaskEventKindEdited
	default:
		return api.TaskEventKindCommented
	}
}
