// Package requests builds a request that succeeds in a demo college for each operation of the contract.
package requests

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"rostra/api"
)

// Object is a JSON object.
type Object = map[string]any

// Request is one call of an operation.
type Request struct {
	api.Operation
	// AccountID is the caller. It is uuid.Nil for a public operation.
	AccountID uuid.UUID
	// Parameters holds the path and query parameters by name.
	Parameters Object
	Body       Object
	// RawBody replaces Body when it is not nil.
	RawBody     []byte
	ContentType string
}

// WithParameter returns a copy of r with one parameter replaced, or removed when value is nil.
func (r Request) WithParameter(name string, value any) Request {
	r.Parameters = ReplaceMember(r.Parameters, name, value)
	return r
}

// FormatTarget returns the path with its query.
func (r Request) FormatTarget() string {
	path, query := r.Path, url.Values{}
	for name, value := range r.Parameters {
		if placeholder := "{" + name + "}"; strings.Contains(path, placeholder) {
			path = strings.Replace(path, placeholder, url.PathEscape(fmt.Sprint(value)), 1)
		} else if items, isList := value.([]any); isList {
			query.Set(name, fmt.Sprint(items[0]))
		} else {
			query.Set(name, fmt.Sprint(value))
		}
	}
	return path + "?" + query.Encode()
}

// EncodeBody returns nil for a request without a body.
func (r Request) EncodeBody() ([]byte, error) {
	if r.RawBody != nil || r.Body == nil {
		return r.RawBody, nil
	}
	return json.Marshal(r.Body)
}

// IsStream reports whether the operation answers with server-sent events.
func (r Request) IsStream() bool {
	success := r.Operation.Operation.Responses.Status(http.StatusOK)
	return success != nil && success.Value.Content["text/event-stream"] != nil
}

// ReplaceMember returns a copy of object with one member replaced, or removed when value is nil.
func ReplaceMember(object Object, name string, value any) Object {
	replaced := maps.Clone(object)
	replaced[name] = value
	if value == nil {
		delete(replaced, name)
	}
	return replaced
}

// ListParameters returns the operation's path and query parameters.
func ListParameters(operation api.Operation) []*openapi3.Parameter {
	var parameters []*openapi3.Parameter
	for _, parameter := range slices.Concat(operation.PathItem.Parameters, operation.Operation.Parameters) {
		parameters = append(parameters, parameter.Value)
	}
	return parameters
}

// FindBodySchema returns nil for an operation without a JSON body.
func FindBodySchema(operation api.Operation) *openapi3.Schema {
	if body := operation.Operation.RequestBody; body != nil && body.Value.Content["application/json"] != nil {
		return body.Value.Content["application/json"].Schema.Value
	}
	return nil
}

// UnwrapSchema resolves allOf with one member, which is how OpenAPI 3.0 makes a reference nullable.
func UnwrapSchema(schema *openapi3.Schema) *openapi3.Schema {
	if len(schema.AllOf) == 1 {
		return schema.AllOf[0].Value
	}
	return schema
}

// IsID reports whether schema describes a UUID.
func IsID(schema *openapi3.Schema) bool {
	return UnwrapSchema(schema).Format == "uuid"
}

// IsClientMadeID reports whether a body field holds an id that the client generates.
func IsClientMadeID(field string) bool {
	return field == "id" || field == "editId"
}
