// Package optional reads request fields that can be absent, which the API types hold as pointers.
package optional

import "strings"

// GetOr returns *value, or fallback when value is nil.
func GetOr[T any](value *T, fallback T) T {
	if value == nil {
		return fallback
	}
	return *value
}

// GetTrimmedOr is GetOr without surrounding white space.
func GetTrimmedOr(value *string, fallback string) string {
	return strings.TrimSpace(GetOr(value, fallback))
}
