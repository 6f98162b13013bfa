// Package problem defines the errors that the API reports as RFC 9457 problem details.
package problem

import (
	"fmt"
	"net/http"
)

// Error is a refusal with an HTTP status and a stable code that the app maps to its own wording.
type Error struct {
	Status int
	Code   string
	Detail string
	// Fields maps the dotted path of each invalid field to its cause.
	Fields map[string]string
	// Members are extension members that are specific to Code.
	Members map[string]any
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Detail
}

// With adds an extension member and returns e.
func (e *Error) With(name string, value any) *Error {
	if e.Members == nil {
		e.Members = map[string]any{}
	}
	e.Members[name] = value
	return e
}

// New returns a problem with any status.
func New(status int, code, detail string) *Error {
	return &Error{Status: status, Code: code, Detail: detail}
}

// Invalid returns a 400 that concerns the whole request.
func Invalid(code, detail string) *Error {
	return New(http.StatusBadRequest, code, detail)
}

// InvalidField returns a 400 that concerns one field.
func InvalidField(code, field, cause string) *Error {
	invalid := Invalid(code, field+": "+cause)
	invalid.Fields = map[string]string{field: cause}
	return invalid
}

// Unauthorized returns a 401.
func Unauthorized(code, detail string) *Error {
	return New(http.StatusUnauthorized, code, detail)
}

// Forbidden returns a 403: a right is missing or the record is locked.
func Forbidden(code, detail string) *Error {
	return New(http.StatusForbidden, code, detail)
}

// Conflict returns a 409: the request contradicts stored data.
func Conflict(code, detail string) *Error {
	return New(http.StatusConflict, code, detail)
}

// CheckVersion returns a 409 when the request carries a version other than storedVersion.
func CheckVersion(requestVersion *int, storedVersion int) error {
	if requestVersion == nil || *requestVersion == storedVersion {
		return nil
	}
	return Conflict("version_outdated", fmt.Sprintf("version %d is outdated; the stored version is %d", *requestVersion, storedVersion))
}
