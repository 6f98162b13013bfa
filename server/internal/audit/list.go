package audit

import (
	"context"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/calendar"
	"rostra/internal/database"
	"rostra/internal/paging"
	"rostra/internal/session"
)

var auditedTopics = []api.Topic{
	api.TopicInstitution, api.TopicSections, api.TopicStaff, api.TopicTimetable, api.TopicStudents, api.TopicAttendance,
	api.TopicEnquiries, api.TopicFees, api.TopicMarks, api.TopicTasks, api.TopicWorksheets, api.TopicLeave,
}

type sortKey struct {
	CreatedAt time.Time
	ID        int64
}

type entryRow struct {
	api.AuditEntry
	StoredChanges map[string]fieldChange
}

// ListAuditEntries returns a page of the log, limited to the topics that the caller may read.
func (h Handler) ListAuditEntries(ctx context.Context, request api.ListAuditEntriesRequestObject) (api.ListAuditEntriesResponseObject, error) {
	actor, filters := session.GetActor(ctx), request.Params
	page, err := paging.Parse[sortKey](filters.Limit, filters.Cursor)
	if err != nil {
		return nil, err
	}
	if filters.From != nil && filters.To != nil {
		if _, err := calendar.NewRange(*filters.From, *filters.To); err != nil {
			return nil, err
		}
	}
	conditions, args := buildConditions(actor, filters, page)
	rows, err := database.QueryAll[entryRow](ctx, h.DB, `
		SELECT id, topic, action, actor_id, record_id, record_label, student_id, changes AS stored_changes, created_at,
			(SELECT name FROM staff WHERE staff.institution_id = @institution AND staff.id = actor_id) AS actor_name,
			(SELECT name FROM students WHERE students.institution_id = @institution AND students.id = student_id) AS student_name
		FROM audit_entries WHERE `+conditions+`
		ORDER BY created_at DESC, id DESC LIMIT @limit`, args)
	if err != nil {
		return nil, err
	}
	rows, nextCursor := paging.Trim(page, rows, func(row entryRow) sortKey { return sortKey{row.CreatedAt, row.ID} })
	items := make([]api.AuditEntry, len(rows))
	for index, row := range rows {
		items[index] = row.AuditEntry
		items[index].Changes = formatChanges(row.StoredChanges)
	}
	return api.ListAuditEntries200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// buildConditions leaves out absent filters, so that each combination gets the plan of its own index.
func buildConditions(actor session.Actor, filters api.ListAuditEntriesParams, page paging.Page[sortKey]) (string, pgx.NamedArgs) {
	readableTopics := slices.DeleteFunc(slices.Clone(auditedTopics), func(topic api.Topic) bool { return !actor.CanReadAll(topic) })
	conditions := `institution_id = @institution AND topic = ANY (@readableTopics)`
	args := pgx.NamedArgs{
		"institution": actor.InstitutionID, "readableTopics": readableTopics, "limit": page.QueryLimit(),
		"topic": filters.Topic, "actor": filters.ActorID, "student": filters.StudentID,
	}
	if filters.Topic != nil {
		conditions += ` AND topic = @topic`
	}
	if filters.ActorID != nil {
		conditions += ` AND actor_id = @actor`
	}
	if filters.StudentID != nil {
		conditions += ` AND student_id = @student`
	}
	if filters.From != nil {
		conditions += ` AND created_at >= @start`
		args["start"] = filters.From.StartIn(actor.Now.Location())
	}
	if filters.To != nil {
		conditions += ` AND created_at < @end`
		args["end"] = filters.To.AddDays(1).StartIn(actor.Now.Location())
	}
	if page.After != nil {
		conditions += ` AND (created_at, id) < (@afterTime, @afterID)`
		args["afterTime"], args["afterID"] = page.After.CreatedAt, page.After.ID
	}
	return conditions, args
}
