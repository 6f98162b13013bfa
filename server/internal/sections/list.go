package sections

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/paging"
	"rostra/internal/session"
)

// The planner removes the left join unless a condition reads departments.
const selectSectionCount = `
	SELECT count(*) FROM sections
	LEFT JOIN departments ON (departments.institution_id, departments.id) = (sections.institution_id, department_id)
	WHERE sections.institution_id = $1`

// ListSections returns one page of the matching sections, and their count over all pages.
func (h Handler) ListSections(ctx context.Context, request api.ListSectionsRequestObject) (api.ListSectionsResponseObject, error) {
	page, err := ParsePage(request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	conditions, args := buildConditions(session.GetActor(ctx).InstitutionID, request.Params)
	pageSQL, pageArgs := BuildPageQuery(selectSections+conditions, args, page)

	var list api.ListSections200JSONResponse
	batch := &pgx.Batch{}
	batch.Queue(pageSQL, pageArgs...).Query(database.ScanAllInto(&list.Items))
	batch.Queue(selectSectionCount+conditions, args...).QueryRow(func(row pgx.Row) error { return row.Scan(&list.TotalCount) })
	if err := h.DB.SendBatch(ctx, batch).Close(); err != nil {
		return nil, err
	}
	list.Items, list.NextCursor = paging.Trim(page, list.Items, func(section api.Section) SortKey {
		return SortKey{Course: section.Course, Year: section.Year, Name: section.Name}
	})
	return list, nil
}

// buildConditions returns an AND clause for each filter that is set. args starts with institutionID as $1.
func buildConditions(institutionID uuid.UUID, filter api.ListSectionsParams) (conditions string, args []any) {
	args = []any{institutionID}
	addCondition := func(format string, value any) {
		args = append(args, value)
		conditions += " AND " + fmt.Sprintf(format, len(args))
	}
	if filter.DepartmentID != nil {
		addCondition(`department_id = $%d`, *filter.DepartmentID)
	}
	if filter.Year != nil {
		addCondition(`year = $%d`, *filter.Year)
	}
	if filter.Course != nil {
		// The first comparison is the one that the index serves.
		addCondition(`lower(course) = lower($%[1]d) AND course = $%[1]d`, *filter.Course)
	}
	if filter.FacultyID != nil {
		addCondition(`sections.id IN (SELECT section_id FROM section_faculty WHERE institution_id = $1 AND staff_id = $%d)`, *filter.FacultyID)
	}
	if filter.Q != nil {
		// Like the app's matchesQuery, and unlike build_search_patterns, each word matches anywhere and keeps its punctuation.
		addCondition(`search_label || ' ' || search_name LIKE ALL (ARRAY(
			SELECT '%%' || regexp_replace(normalize_text(word), '([\\%%_])', '\\\1', 'g') || '%%' FROM unnest($%d::text[]) AS word
		))`, strings.Fields(*filter.Q))
	}
	return conditions, args
}
