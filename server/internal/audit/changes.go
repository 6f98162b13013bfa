package audit

import (
	"fmt"
	"maps"
	"slices"
	"strconv"
	"strings"

	"rostra/api"
)

// formatChanges returns the changes that a person can read, sorted by field. It leaves out ids.
func formatChanges(stored map[string]fieldChange) []api.AuditChange {
	changes := []api.AuditChange{}
	for _, field := range listReadableFields(stored) {
		change := api.AuditChange{Field: field, Before: formatValue(stored[field].Before), After: formatValue(stored[field].After)}
		if change.Before != change.After {
			changes = append(changes, change)
		}
	}
	return changes
}

func listReadableFields[Value any](object map[string]Value) []string {
	return slices.DeleteFunc(slices.Sorted(maps.Keys(object)), func(field string) bool {
		return field == "id" || field == "createdBy" || strings.HasSuffix(field, "Id") || strings.HasSuffix(field, "Ids")
	})
}

// formatValue renders a decoded JSON value on one line.
func formatValue(value any) string {
	var parts []string
	switch typed := value.(type) {
	case nil:
		return ""
	case float64:
		return strconv.FormatFloat(typed, 'f', -1, 64)
	case []any:
		for _, element := range typed {
			parts = append(parts, formatValue(element))
		}
		return strings.Join(parts, ", ")
	case map[string]any:
		for _, field := range listReadableFields(typed) {
			parts = append(parts, formatValue(typed[field]))
		}
		return strings.Join(parts, " ")
	default:
		return fmt.Sprint(typed)
	}
}
