package attendancereports

import (
	"bytes"
	"cmp"
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"

	"rostra/api"
	"rostra/internal/calendar"
	"rostra/internal/database"
	"rostra/internal/paging"
	"rostra/internal/reportquery"
	"rostra/internal/session"
)

// ListUnmarkedByFaculty returns, in one page, each faculty member who has an unmarked class.
func (h Handler) ListUnmarkedByFaculty(ctx context.Context, request api.ListUnmarkedByFacultyRequestObject) (api.ListUnmarkedByFacultyResponseObject, error) {
	params := request.Params
	scope, err := reportquery.NewScope(ctx, params.From, params.To, params.DepartmentID, params.SectionID)
	if err != nil {
		return nil, err
	}
	type classCounts struct{ scheduled, unmarked int }
	countsByFaculty := map[uuid.UUID]classCounts{}
	batch := database.NewGenericPlanBatch()
	queueSlotHistories(ctx, batch, scope, nil, func(slot slotHistory) {
		counts := countsByFaculty[slot.facultyID]
		countsByFaculty[slot.facultyID] = classCounts{counts.scheduled + slot.scheduledCount, counts.unmarked + len(slot.unmarkedDayIndexes)}
	})
	var items []api.FacultyUnmarked
	batch.Queue(`SELECT id AS faculty_id, name FROM staff WHERE institution_id = @institution_id`, scope.Args).Query(database.ScanAllInto(&items))
	if err := h.DB.SendBatch(ctx, batch).Close(); err != nil {
		return nil, err
	}

	for index, member := range items {
		counts := countsByFaculty[member.FacultyID]
		items[index].ScheduledCount, items[index].UnmarkedCount = counts.scheduled, counts.unmarked
	}
	items = slices.DeleteFunc(items, func(member api.FacultyUnmarked) bool { return member.UnmarkedCount == 0 })
	slices.SortFunc(items, func(a, b api.FacultyUnmarked) int {
		return cmp.Or(cmp.Compare(b.UnmarkedCount, a.UnmarkedCount), strings.Compare(a.Name, b.Name), bytes.Compare(a.FacultyID[:], b.FacultyID[:]))
	})
	return api.ListUnmarkedByFaculty200JSONResponse{Items: items}, nil
}

// classKey identifies a class. The list is in descending order of its fields.
type classKey struct {
	Date      calendar.Date `json:"date"`
	Period    int           `json:"period"`
	SectionID uuid.UUID     `json:"section_id"`
}

func (k classKey) compare(other classKey) int {
	return cmp.Or(k.Date.Compare(other.Date), cmp.Compare(k.Period, other.Period), bytes.Compare(k.SectionID[:], other.SectionID[:]))
}

// ListUnmarkedClasses returns a page of the classes that ListUnmarkedByFaculty counts.
func (h Handler) ListUnmarkedClasses(ctx context.Context, request api.ListUnmarkedClassesRequestObject) (api.ListUnmarkedClassesResponseObject, error) {
	params := request.Params
	scope, err := reportquery.NewScope(ctx, params.From, params.To, params.DepartmentID, params.SectionID)
	if err != nil {
		return nil, err
	}
	page, err := paging.Parse[classKey](params.Limit, params.Cursor)
	if err != nil {
		return nil, err
	}
	keys, totalCount, err := findUnmarkedClasses(ctx, h.DB, scope, params.FacultyID, page)
	if err != nil {
		return nil, err
	}
	keys, nextCursor := paging.Trim(page, keys, func(key classKey) classKey { return key })
	items, err := database.QueryAll[api.UnmarkedClass](ctx, h.DB, `
		SELECT page.*, subject,
			(SELECT label FROM sections WHERE institution_id = $1 AND id = page.section_id) AS section_label,
			(SELECT name FROM staff WHERE institution_id = $1 AND id = faculty_id) AS faculty_name
		FROM json_to_recordset($2) AS page (date date, period integer, section_id uuid)
		CROSS JOIN LATERAL (
			SELECT subject, faculty_id FROM timetable_slots
			WHERE (institution_id, weekday, period, section_id) = ($1, extract(isodow FROM date)::integer, page.period, page.section_id) OFFSET 0
		) AS slot
		ORDER BY date DESC, period DESC, section_id DESC`, session.GetActor(ctx).InstitutionID, keys)
	return api.ListUnmarkedClasses200JSONResponse{Items: items, NextCursor: nextCursor, TotalCount: totalCount}, err
}

// findUnmarkedClasses returns the ordered keys after page's cursor, up to page.QueryLimit() of each
// date and period, and the number of unmarked classes on all pages.
func findUnmarkedClasses(
	ctx context.Context, db database.Querier, scope reportquery.Scope, facultyID *uuid.UUID, page paging.Page[classKey],
) (keys []classKey, totalCount int, err error) {
	keysByTime := make([][]classKey, scope.Dates.DayCount()*periodsPerDay)
	batch := database.NewGenericPlanBatch()
	queueSlotHistories(ctx, batch, scope, facultyID, func(slot slotHistory) {
		totalCount += len(slot.unmarkedDayIndexes)
		for _, dayIndex := range slot.unmarkedDayIndexes {
			timeIndex := dayIndex*periodsPerDay + slot.period - 1
			if len(keysByTime[timeIndex]) == page.QueryLimit() {
				continue
			}
			key := classKey{scope.Dates.From.AddDays(dayIndex), slot.period, slot.sectionID}
			if page.After == nil || key.compare(*page.After) < 0 {
				keysByTime[timeIndex] = append(keysByTime[timeIndex], key)
			}
		}
	})
	err = db.SendBatch(ctx, batch).Close()
	slices.Reverse(keysByTime)
	return slices.Concat(keysByTime...), totalCount, err
}
