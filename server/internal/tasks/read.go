package tasks

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/optional"
	"rostra/internal/paging"
	"rostra/internal/session"
)

const (
	isUnfinished = `status IN ('open', 'in_progress')`
	isReadable   = `tasks.institution_id = @institution AND (@readsAll OR @actor IN (assignee_id, assigner_id))`

	selectTasks = `
		SELECT tasks.id, title, description, assignee_id, assignee.name AS assignee_name, assignee.active AS assignee_active,
			assigner_id, assigner.name AS assigner_name, assigner.active AS assigner_active, due_date, priority, status, progress,
			` + isUnfinished + ` AND due_date < @today AS overdue, tasks.version, tasks.created_at, updated_at, sort_rank
		FROM tasks
		JOIN staff assignee ON (assignee.institution_id, assignee.id) = (tasks.institution_id, assignee_id)
		JOIN staff assigner ON (assigner.institution_id, assigner.id) = (tasks.institution_id, assigner_id)
		WHERE ` + isReadable
)

type taskRow struct {
	api.Task
	SortRank int
}

type pageKey struct {
	SortRank int
	ID       uuid.UUID
}

// ListTasks returns one page of the tasks that the caller may read.
func (h Handler) ListTasks(ctx context.Context, request api.ListTasksRequestObject) (api.ListTasksResponseObject, error) {
	params := request.Params
	page, err := paging.Parse[pageKey](params.Limit, params.Cursor)
	if err != nil {
		return nil, err
	}
	args := newReadArgs(session.GetActor(ctx))
	args["assignee"], args["assigner"], args["status"], args["query"] = params.AssigneeID, params.AssignerID, params.Status, params.Q
	args["limit"] = page.QueryLimit()

	var memberFilter string
	if params.AssigneeID != nil {
		memberFilter += ` AND assignee_id = @assignee`
	}
	if params.AssignerID != nil {
		memberFilter += ` AND assigner_id = @assigner`
	}
	filter := memberFilter + ` AND (@status::text IS NULL OR status = @status)`
	if optional.GetOr(params.Due, false) {
		filter += ` AND ` + isUnfinished + ` AND due_date <= @today`
	}
	if params.Q != nil {
		filter += ` AND tasks.search_text LIKE ALL (build_search_patterns(@query))`
	}
	if page.After != nil {
		filter += ` AND (sort_rank, tasks.id) > (@afterRank, @afterID)`
		args["afterRank"], args["afterID"] = page.After.SortRank, page.After.ID
	}
	rows, err := database.QueryAll[taskRow](ctx, h.DB, selectTasks+filter+` ORDER BY sort_rank, tasks.id LIMIT @limit`, args)
	if err != nil {
		return nil, err
	}
	rows, nextCursor := paging.Trim(page, rows, func(row taskRow) pageKey { return pageKey{row.SortRank, row.ID} })
	items := make([]api.Task, len(rows))
	for index, row := range rows {
		items[index] = row.Task
	}
	counts, err := database.QueryOne[api.TaskCounts](ctx, h.DB, `
		SELECT count(*) FILTER (WHERE status = 'open') AS open, count(*) FILTER (WHERE status = 'in_progress') AS in_progress,
			count(*) FILTER (WHERE due_date <= @today) AS due, count(*) FILTER (WHERE due_date < @today) AS overdue
		FROM tasks WHERE `+isReadable+` AND `+isUnfinished+memberFilter, args)
	return api.ListTasks200JSONResponse{Items: items, NextCursor: nextCursor, Counts: counts}, err
}

// GetTask returns a task that the caller may read.
func (h Handler) GetTask(ctx context.Context, request api.GetTaskRequestObject) (api.GetTaskResponseObject, error) {
	task, err := getTask(ctx, h.DB, session.GetActor(ctx), request.ID)
	return api.GetTask200JSONResponse(task), err
}

// ListTaskEvents returns one page of a task's history, newest first.
func (h Handler) ListTaskEvents(ctx context.Context, request api.ListTaskEventsRequestObject) (api.ListTaskEventsResponseObject, error) {
	actor := session.GetActor(ctx)
	page, err := paging.Parse[int](request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	if _, err := getTask(ctx, h.DB, actor, request.ID); err != nil {
		return nil, err
	}
	rows, err := database.QueryAll[api.TaskEvent](ctx, h.DB, `
		SELECT event.id, kind, actor.name AS actor_name, assignee.name AS assignee_name, progress, note, event.created_at
		FROM task_events event
		JOIN staff actor ON (actor.institution_id, actor.id) = ($1, actor_id)
		JOIN staff assignee ON (assignee.institution_id, assignee.id) = ($1, assignee_id)
		WHERE event.institution_id = $1 AND task_id = $2 AND ($3::bigint IS NULL OR event.id < $3)
		ORDER BY event.id DESC LIMIT $4`, actor.InstitutionID, request.ID, page.After, page.QueryLimit())
	items, nextCursor := paging.Trim(page, rows, func(event api.TaskEvent) int { return event.ID })
	return api.ListTaskEvents200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func newReadArgs(actor session.Actor) pgx.NamedArgs {
	return pgx.NamedArgs{"institution": actor.InstitutionID, "actor": actor.ID, "readsAll": actor.CanReadAll(api.TopicTasks), "today": actor.Today()}
}

func getTask(ctx context.Context, db database.Querier, actor session.Actor, id uuid.UUID) (api.Task, error) {
	args := newReadArgs(actor)
	args["id"] = id
	row, err := database.QueryOne[taskRow](ctx, db, selectTasks+` AND tasks.id = @id`, args)
	return row.Task, err
}

// lockTask locks before it reads: FOR UPDATE on the joined query would lose a row whose assignee changed meanwhile.
func lockTask(ctx context.Context, tx pgx.Tx, actor session.Actor, id uuid.UUID) (api.Task, error) {
	if err := database.LockID(ctx, tx, id); err != nil {
		return api.Task{}, err
	}
	return getTask(ctx, tx, actor, id)
}
