// Package paging implements keyset pagination with opaque cursors.
package paging

import (
	"encoding/base64"
	"encoding/json"

	"rostra/internal/problem"
)

const defaultLimit = 50

// ErrInvalidCursor refuses a cursor that Trim cannot have returned.
var ErrInvalidCursor = problem.InvalidField("invalid_cursor", "cursor", "must be the nextCursor of an earlier page")

// Page is a request for up to Limit rows that sort after the row whose sort key is After.
type Page[Key any] struct {
	Limit int
	// After is nil on the first page.
	After *Key
}

// Parse decodes a request's limit and cursor parameters. Key is a struct of the ORDER BY columns.
func Parse[Key any](limit *int, cursor *string) (Page[Key], error) {
	page := Page[Key]{Limit: defaultLimit}
	if limit != nil {
		page.Limit = *limit
	}
	if cursor == nil || *cursor == "" {
		return page, nil
	}
	page.After = new(Key)
	encoded, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(encoded, page.After) != nil {
		return page, ErrInvalidCursor
	}
	return page, nil
}

// QueryLimit is the SQL LIMIT. It includes one extra row, which shows whether another page exists.
func (p Page[Key]) QueryLimit() int {
	return p.Limit + 1
}

// Trim cuts rows to the page's limit and returns the cursor of the next page, or nil on the last.
func Trim[Row, Key any](page Page[Key], rows []Row, getKey func(Row) Key) ([]Row, *string) {
	if len(rows) <= page.Limit {
		return rows, nil
	}
	rows = rows[:page.Limit]
	encoded, err := json.Marshal(getKey(rows[len(rows)-1]))
	if err != nil {
		panic(err) // Key is a struct of scalars, so only a programming error fails to encode.
	}
	return rows, new(base64.RawURLEncoding.EncodeToString(encoded))
}
