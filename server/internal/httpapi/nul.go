package httpapi

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"slices"
	"strconv"
	"strings"

	"rostra/internal/problem"
)

// refuseNUL refuses a NUL byte, which PostgreSQL cannot store, in the query or in a validated JSON body.
func refuseNUL(request *http.Request) error {
	for name, values := range request.URL.Query() {
		if slices.ContainsFunc(values, containsNUL) {
			return newNULError(name)
		}
	}
	// Validation sets GetBody when it has buffered the body.
	if request.GetBody == nil {
		return nil
	}
	reader, err := request.GetBody()
	if err != nil {
		return err
	}
	body, err := io.ReadAll(reader)
	if err != nil || !bytes.Contains(body, []byte(`\u0000`)) {
		return err
	}
	var document any
	if err := json.Unmarshal(body, &document); err != nil {
		return problem.Invalid("invalid_request", err.Error())
	}
	if path, found := findNUL(document); found {
		return newNULError(strings.Join(path, "."))
	}
	return nil
}

func findNUL(value any) (path []string, found bool) {
	switch typed := value.(type) {
	case string:
		return nil, containsNUL(typed)
	case []any:
		for index, item := range typed {
			if path, found := findNUL(item); found {
				return slices.Insert(path, 0, strconv.Itoa(index)), true
			}
		}
	case map[string]any:
		for name, member := range typed {
			if path, found := findNUL(member); found {
				return slices.Insert(path, 0, name), true
			}
		}
	}
	return nil, false
}

func containsNUL(text string) bool {
	return strings.ContainsRune(text, 0)
}

func newNULError(field string) error {
	return problem.InvalidField("invalid_text", field, "must not contain a NUL byte")
}
