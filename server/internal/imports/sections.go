package imports

import (
	"context"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/database"
)

var (
	yearPattern = regexp.MustCompile(`^(?:year|yr)?(.+?)(?:year|yr)?$`)
	// yearKeys holds the spellings of each year of study, from the first.
	yearKeys = [][]string{
		{"1", "01", "i", "1st", "ist", "first", "fy"}, {"2", "02", "ii", "2nd", "iind", "second", "sy"},
		{"3", "03", "iii", "3rd", "iiird", "third", "ty"}, {"4", "04", "iv", "4th", "fourth"}, {"5", "05", "v", "5th", "fifth"},
	}
	sectionFields = []api.ImportField{api.ImportFieldDepartment, api.ImportFieldCourse, api.ImportFieldYear, api.ImportFieldSection}
)

type section struct {
	ID                              uuid.UUID
	Department, Course, Name, Label string
	Year                            int
	// The keys are built once, because every row is compared with every section.
	departmentKey, courseKey, nameKey, labelKey string
}

// sectionFinder resolves a row's department, course, year and section cells to one section.
type sectionFinder struct {
	sections []*section
	// fallback is the section of the sectionId parameter, or nil.
	fallback *section
}

// loadSectionFinder loads only the fallback for a file that has no column to name another section.
func loadSectionFinder(ctx context.Context, tx pgx.Tx, institutionID uuid.UUID, fallbackID *uuid.UUID, hasSectionColumn bool) (sectionFinder, error) {
	filter := ""
	if !hasSectionColumn {
		filter = ` AND sections.id = @fallback`
	}
	sections, err := database.QueryAll[section](ctx, tx, `
		SELECT sections.id, departments.name AS department, course, sections.name, label, year FROM sections
		JOIN departments ON (departments.institution_id, departments.id) = (sections.institution_id, department_id)
		WHERE sections.institution_id = @institution`+filter, pgx.NamedArgs{"institution": institutionID, "fallback": fallbackID})
	var finder sectionFinder
	for _, item := range sections {
		item.departmentKey, item.courseKey = buildKey(item.Department), buildKey(item.Course)
		item.nameKey, item.labelKey = buildKey(item.Name), buildKey(item.Label)
		finder.sections = append(finder.sections, &item)
		if fallbackID != nil && item.ID == *fallbackID {
			finder.fallback = &item
		}
	}
	if err == nil && fallbackID != nil && finder.fallback == nil {
		err = pgx.ErrNoRows
	}
	return finder, err
}

// sectionFilter narrows the candidates by one cell. Describe names a matching section for later errors.
type sectionFilter struct {
	Field    api.ImportField
	Code     api.ImportErrorCode
	Matches  func(candidate *section) bool
	Describe func(match *section) string
}

// findSection returns the row's section, or adds an error and returns the zero section.
func (f sectionFinder) findSection(row *rowReader) section {
	filters, isValid := buildSectionFilters(row)
	if !isValid {
		return section{}
	}
	if len(filters) == 0 && f.fallback == nil {
		row.addError(api.ImportFieldSection, api.ImportErrorCodeValueRequired, "")
		return section{}
	}
	candidates, scope := slices.Clone(f.sections), ""
	for _, filter := range filters {
		candidates = slices.DeleteFunc(candidates, func(candidate *section) bool { return !filter.Matches(candidate) })
		if len(candidates) == 0 {
			row.addError(filter.Field, filter.Code, scope)
			return section{}
		}
		scope = strings.TrimSpace(scope + " " + filter.Describe(candidates[0]))
	}
	switch {
	case len(candidates) == 1:
		return *candidates[0]
	case slices.Contains(candidates, f.fallback):
		return *f.fallback
	default:
		row.addError(api.ImportFieldSection, api.ImportErrorCodeSectionAmbiguous, scope)
		return section{}
	}
}

// buildSectionFilters returns one filter per filled cell. A course or section cell may hold a whole label.
func buildSectionFilters(row *rowReader) (filters []sectionFilter, isValid bool) {
	departmentKey, courseKey := buildKey(row.getText(api.ImportFieldDepartment)), buildKey(row.getText(api.ImportFieldCourse))
	if courseKey != "" {
		filters = append(filters, sectionFilter{
			Field: api.ImportFieldCourse, Code: api.ImportErrorCodeUnknownCourse,
			Matches: func(candidate *section) bool {
				return candidate.courseKey == courseKey || candidate.labelKey == courseKey
			},
			Describe: func(match *section) string { return match.Course },
		})
	} else if departmentKey != "" {
		filters = append(filters, sectionFilter{
			Field: api.ImportFieldDepartment, Code: api.ImportErrorCodeUnknownDepartment,
			Matches:  func(candidate *section) bool { return candidate.departmentKey == departmentKey },
			Describe: func(match *section) string { return match.Department },
		})
	}
	if yearKey := buildKey(row.getIdentifier(api.ImportFieldYear)); yearKey != "" {
		yearKey = yearPattern.ReplaceAllString(yearKey, "$1")
		year := 1 + slices.IndexFunc(yearKeys, func(keys []string) bool { return slices.Contains(keys, yearKey) })
		if year == 0 {
			row.addError(api.ImportFieldYear, api.ImportErrorCodeInvalidYear, "")
			return nil, false
		}
		filters = append(filters, sectionFilter{
			Field: api.ImportFieldYear, Code: api.ImportErrorCodeUnknownYear,
			Matches:  func(candidate *section) bool { return candidate.Year == year },
			Describe: func(*section) string { return fmt.Sprintf("year %d", year) },
		})
	}
	if nameKey := buildKey(row.getIdentifier(api.ImportFieldSection)); nameKey != "" {
		filters = append(filters, sectionFilter{
			Field: api.ImportFieldSection, Code: api.ImportErrorCodeUnknownSection,
			Matches:  func(candidate *section) bool { return candidate.nameKey == nameKey || candidate.labelKey == nameKey },
			Describe: func(match *section) string { return "section " + match.Name },
		})
	}
	return filters, true
}
