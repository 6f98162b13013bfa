package sections

import (
	"cmp"
	"fmt"
	"math"
	"slices"

	"rostra/internal/optional"
	"rostra/internal/paging"
)

// DefaultLimit fits most institutions into one page, which the app caches and filters offline.
const DefaultLimit = 100

// SortKey holds the ORDER BY columns of a list of sections. The index section_name_taken makes it unique.
type SortKey struct {
	Course string
	Year   int
	Name   string
}

// ParsePage decodes the limit and cursor parameters of a list of sections.
func ParsePage(limit *int, cursor *string) (paging.Page[SortKey], error) {
	page, err := paging.Parse[SortKey](cmp.Or(limit, new(DefaultLimit)), cursor)
	if page.After != nil && (page.After.Year < 0 || page.After.Year > math.MaxInt32) {
		return page, paging.ErrInvalidCursor
	}
	return page, err
}

// BuildPageQuery orders query and limits it to page. query selects from sections, ends with its
// WHERE clause and has the positional parameters args.
func BuildPageQuery(query string, args []any, page paging.Page[SortKey]) (pageQuery string, pageArgs []any) {
	const sortColumns = `lower(sections.course), sections.year, lower(sections.name)`
	// The zero key sorts before every section.
	after := optional.GetOr(page.After, SortKey{})
	argCount := len(args)
	pageClauses := fmt.Sprintf(` AND (%[1]s) > (lower($%[2]d), $%[3]d, lower($%[4]d)) ORDER BY %[1]s LIMIT $%[5]d`,
		sortColumns, argCount+1, argCount+2, argCount+3, argCount+4)
	return query + pageClauses, slices.Concat(args, []any{after.Course, after.Year, after.Name, page.QueryLimit()})
}
