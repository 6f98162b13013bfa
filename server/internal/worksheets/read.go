package worksheets

import (
	"context"

	"github.com/google/uuid"

	"rostra/api"
	"rostra/internal/calendar"
	"rostra/internal/database"
	"rostra/internal/paging"
	"rostra/internal/problem"
	"rostra/internal/session"
)

const selectWorksheets = `
	SELECT worksheets.id, staff_id, staff.name AS staff_name, date, true AS submitted, total_hours, submitted_at, (
		SELECT json_agg(json_build_object('activity', activity, 'hours', hours, 'taskId', task_id, 'taskTitle', title) ORDER BY entry_index)
		FROM worksheet_entries entry
		LEFT JOIN tasks ON (tasks.institution_id, tasks.id) = ($1, task_id)
		WHERE entry.institution_id = $1 AND worksheet_id = worksheets.id
	) AS entries
	FROM worksheets JOIN staff ON (staff.institution_id, staff.id) = ($1, staff_id)
	WHERE worksheets.institution_id = $1`

// ListWorksheets returns one page of a member's worksheets, newest first.
func (h Handler) ListWorksheets(ctx context.Context, request api.ListWorksheetsRequestObject) (api.ListWorksheetsResponseObject, error) {
	actor := session.GetActor(ctx)
	staffID := actor.ID
	if request.Params.StaffID != nil {
		staffID = *request.Params.StaffID
	}
	if staffID != actor.ID && !actor.CanReadAll(api.TopicWorksheets) {
		return nil, problem.Forbidden("role_forbidden", "staffId names another member, whose worksheets this role may not read")
	}
	page, err := paging.Parse[calendar.Date](request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	rows, err := database.QueryAll[api.Worksheet](ctx, h.DB,
		selectWorksheets+` AND staff_id = $2 AND date < coalesce($3::date, 'infinity') ORDER BY date DESC LIMIT $4`,
		actor.InstitutionID, staffID, page.After, page.QueryLimit())
	items, nextCursor := paging.Trim(page, rows, func(worksheet api.Worksheet) calendar.Date { return worksheet.Date })
	return api.ListWorksheets200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// GetWorksheet returns the caller's worksheet, or anyone's to HR and Management.
func (h Handler) GetWorksheet(ctx context.Context, request api.GetWorksheetRequestObject) (api.GetWorksheetResponseObject, error) {
	actor := session.GetActor(ctx)
	worksheet, err := database.QueryOne[api.Worksheet](ctx, h.DB, selectWorksheets+` AND worksheets.id = $2 AND (staff_id = $3 OR $4)`,
		actor.InstitutionID, request.ID, actor.ID, actor.CanReadAll(api.TopicWorksheets))
	return api.GetWorksheet200JSONResponse(worksheet), err
}

func getOwnWorksheet(ctx context.Context, db database.Querier, actor session.Actor, id uuid.UUID) (api.Worksheet, error) {
	return database.QueryOne[api.Worksheet](ctx, db, selectWorksheets+` AND worksheets.id = $2 AND staff_id = $3`, actor.InstitutionID, id, actor.ID)
}
