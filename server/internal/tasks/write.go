package tasks

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/optional"
	"rostra/internal/problem"
	"rostra/internal/session"
)

// CreateTask assigns a task.
func (h Handler) CreateTask(ctx context.Context, request api.CreateTaskRequestObject) (api.CreateTaskResponseObject, error) {
	actor := session.GetActor(ctx)
	task, created, err := database.CreateOnce(ctx, h.DB, request.Body.ID,
		func(tx pgx.Tx, id uuid.UUID) (api.Task, error) { return getTask(ctx, tx, actor, id) },
		func(tx pgx.Tx, id uuid.UUID) (api.Task, error) { return insertTask(ctx, tx, actor, id, *request.Body) })
	if created {
		return api.CreateTask201JSONResponse(task), err
	}
	return api.CreateTask200JSONResponse(task), err
}

// UpdateTask edits, cancels or reports progress on a task.
func (h Handler) UpdateTask(ctx context.Context, request api.UpdateTaskRequestObject) (api.UpdateTaskResponseObject, error) {
	actor := session.GetActor(ctx)
	note := optional.GetTrimmedOr(request.Body.Note, "")
	task, err := database.InTransaction(ctx, h.DB, func(tx pgx.Tx) (api.Task, error) {
		before, err := lockTask(ctx, tx, actor, request.ID)
		if err != nil {
			return before, err
		}
		after, err := applyEdit(actor, before, *request.Body)
		if err != nil || (after == before && note == "") {
			return before, err
		}
		return saveTask(ctx, tx, actor, before, after, note)
	})
	return api.UpdateTask200JSONResponse(task), err
}

// TakeOverTask makes the caller the assigner in place of a deactivated one, so that the task can be edited and cancelled.
func (h Handler) TakeOverTask(ctx context.Context, request api.TakeOverTaskRequestObject) (api.TakeOverTaskResponseObject, error) {
	actor := session.GetActor(ctx)
	task, err := database.InTransaction(ctx, h.DB, func(tx pgx.Tx) (api.Task, error) {
		before, err := lockTask(ctx, tx, actor, request.ID)
		if err != nil || before.AssignerID == actor.ID {
			return before, err
		}
		if err := checkNotCancelled(before); err != nil {
			return before, err
		}
		if before.AssignerActive {
			return before, problem.Conflict("assigner_active", "only a deactivated assigner's task can be taken over")
		}
		after := before
		after.AssignerID = actor.ID
		return saveTask(ctx, tx, actor, before, after, "")
	})
	return api.TakeOverTask200JSONResponse(task), err
}

// ReassignTasks moves a deactivated member's unfinished tasks, whoever assigned them.
func (h Handler) ReassignTasks(ctx context.Context, request api.ReassignTasksRequestObject) (api.ReassignTasksResponseObject, error) {
	actor := session.GetActor(ctx)
	var result api.ReassignTasks200JSONResponse
	err := pgx.BeginFunc(ctx, h.DB, func(tx pgx.Tx) error {
		active, err := isMemberActive(ctx, tx, actor, request.ID)
		if err != nil {
			return err
		}
		if active {
			return problem.Conflict("member_active", "an active member's tasks are reassigned by their assigners")
		}
		if err := checkAssignee(ctx, tx, actor, request.Body.AssigneeID); err != nil {
			return err
		}
		taskIDs, err := database.QueryValues[uuid.UUID](ctx, tx,
			`SELECT id FROM tasks WHERE institution_id = $1 AND assignee_id = $2 AND `+isUnfinished+` ORDER BY id`, actor.InstitutionID, request.ID)
		if err != nil {
			return err
		}
		for _, id := range taskIDs {
			before, err := lockTask(ctx, tx, actor, id)
			if err != nil {
				return err
			}
			// A parallel request can have moved or cancelled the task before the lock was granted.
			if before.AssigneeID != request.ID || before.Status == api.TaskStatusCancelled {
				continue
			}
			after := before
			after.AssigneeID = request.Body.AssigneeID
			if _, err := saveTask(ctx, tx, actor, before, after, ""); err != nil {
				return err
			}
			result.TaskCount++
		}
		return nil
	})
	return result, err
}

func insertTask(ctx context.Context, tx pgx.Tx, actor session.Actor, id uuid.UUID, input api.NewTask) (api.Task, error) {
	if err := checkAssignee(ctx, tx, actor, input.AssigneeID); err != nil {
		return api.Task{}, err
	}
	if err := checkDueDate(actor, input.DueDate); err != nil {
		return api.Task{}, err
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO tasks (institution_id, id, title, description, assignee_id, assigner_id, due_date, priority, created_at, updated_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, coalesce($8, 'normal'), $9, $9)`,
		actor.InstitutionID, id, strings.TrimSpace(input.Title), optional.GetTrimmedOr(input.Description, ""),
		input.AssigneeID, actor.ID, input.DueDate, input.Priority, actor.Now)
	if err != nil {
		return api.Task{}, err
	}
	task, err := getTask(ctx, tx, actor, id)
	if err != nil {
		return task, err
	}
	return task, recordChange(ctx, tx, actor, change{kind: api.TaskEventKindAssigned, after: task})
}

func saveTask(ctx context.Context, tx pgx.Tx, actor session.Actor, before, after api.Task, note string) (api.Task, error) {
	if after.AssigneeID != before.AssigneeID {
		if err := checkAssignee(ctx, tx, actor, after.AssigneeID); err != nil {
			return before, err
		}
	}
	_, err := tx.Exec(ctx, `
		UPDATE tasks SET title = $3, description = $4, assignee_id = $5, due_date = $6, priority = $7, status = $8, progress = $9,
			completed_on = CASE WHEN $8 = 'done' THEN coalesce(completed_on, $10) END, updated_at = $11, assigner_id = $12, version = version + 1
		WHERE institution_id = $1 AND id = $2`,
		actor.InstitutionID, after.ID, after.Title, after.Description, after.AssigneeID, after.DueDate, after.Priority,
		after.Status, after.Progress, actor.Today(), actor.Now, after.AssignerID)
	if err != nil {
		return before, err
	}
	saved, err := getTask(ctx, tx, actor, after.ID)
	if err != nil {
		return before, err
	}
	return saved, recordChange(ctx, tx, actor, change{kind: classifyChange(before, after), before: &before, after: saved, note: note})
}

func checkAssignee(ctx context.Context, tx pgx.Tx, actor session.Actor, assigneeID uuid.UUID) error {
	active, err := isMemberActive(ctx, tx, actor, assigneeID)
	if err == nil && !active {
		return problem.InvalidField("assignee_inactive", "assigneeId", "names a deactivated member")
	}
	return err
}

func isMemberActive(ctx context.Context, tx pgx.Tx, actor session.Actor, staffID uuid.UUID) (bool, error) {
	return database.QueryValue[bool](ctx, tx, `SELECT active FROM staff WHERE institution_id = $1 AND id = $2`, actor.InstitutionID, staffID)
}
