package server_test

import (
	"cmp"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/dev/examples"
	"rostra/internal/apitest"
)

// request is one call of an operation.
type request struct {
	api.Operation
	// Caller is the value of x-roles that the request succeeds for.
	Caller string
	// Parameters holds the path and query parameters by name.
	Parameters apitest.Object
	Body       apitest.Object
	// RawBody replaces Body when it is not nil.
	RawBody     []byte
	ContentType string
}

// buildRequest returns a request of the own college that succeeds: the operation's required fields, taken
// from the examples and with real ids, then its entry in requestAdjustments.
func (f fixture) buildRequest(operation api.Operation) request {
	built := request{Operation: operation, Caller: operation.Roles[0], Parameters: apitest.Object{}, ContentType: "application/json"}
	if operation.Allows(string(api.RoleManagement)) {
		built.Caller = string(api.RoleManagement)
	}
	for _, parameter := range listParameters(operation) {
		if parameter.Name == "id" {
			built.Parameters["id"] = f.findPathID(f.Own, operation.Path)
		} else if parameter.Required {
			built.Parameters[parameter.Name] = f.buildValue(parameter.Name, parameter.Schema.Value)
		}
	}
	if schema := findBodySchema(operation); schema != nil {
		built.Body = f.buildValue("", schema).(apitest.Object)
	}
	if adjust, found := requestAdjustments[operation.ID]; found {
		adjust(f, &built)
	}
	return built
}

func (f fixture) buildValue(field string, schema *openapi3.Schema) any {
	switch {
	case isID(schema) && isClientMadeID(field):
		return uuid.NewString()
	case isID(schema):
		return f.findFieldID(f.Own, field)
	case schema.Items != nil:
		return []any{f.buildValue(field, schema.Items.Value)}
	case len(schema.Properties) > 0:
		object := apitest.Object{}
		for _, name := range schema.Required {
			object[name] = f.buildValue(name, schema.Properties[name].Value)
		}
		return object
	default:
		return examples.Build(schema)
	}
}

func isID(schema *openapi3.Schema) bool {
	return unwrapSchema(schema).Format == "uuid"
}

// unwrapSchema resolves allOf with one member, which is how OpenAPI 3.0 makes a reference nullable.
func unwrapSchema(schema *openapi3.Schema) *openapi3.Schema {
	if len(schema.AllOf) == 1 {
		return schema.AllOf[0].Value
	}
	return schema
}

func listParameters(operation api.Operation) []*openapi3.Parameter {
	var parameters []*openapi3.Parameter
	for _, parameter := range slices.Concat(operation.PathItem.Parameters, operation.Operation.Parameters) {
		parameters = append(parameters, parameter.Value)
	}
	return parameters
}

func findBodySchema(operation api.Operation) *openapi3.Schema {
	if body := operation.Operation.RequestBody; body != nil && body.Value.Content["application/json"] != nil {
		return body.Value.Content["application/json"].Schema.Value
	}
	return nil
}

// withParameter returns a copy of r with one parameter replaced, or removed when value is nil.
func (r request) withParameter(name string, value any) request {
	r.Parameters = replaceMember(r.Parameters, name, value)
	return r
}

func replaceMember(object apitest.Object, name string, value any) apitest.Object {
	replaced := maps.Clone(object)
	replaced[name] = value
	if value == nil {
		delete(replaced, name)
	}
	return replaced
}

func (r request) formatTarget() string {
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

func (r request) isStream() bool {
	success := r.Operation.Operation.Responses.Status(http.StatusOK)
	return success != nil && success.Value.Content["text/event-stream"] != nil
}

// send returns the complete response, so a stream must be refused for it to return.
func (f fixture) send(client *apitest.Client, sent request) apitest.Response {
	body := sent.RawBody
	if body == nil && sent.Body != nil {
		var err error
		body, err = json.Marshal(sent.Body)
		require.NoError(f.t, err)
	}
	return client.Send(sent.Method, sent.formatTarget(), sent.ContentType, body)
}

// sendAllowed is send for a request that can open a stream, which it reports as 200.
func (f fixture) sendAllowed(client *apitest.Client, sent request) apitest.Response {
	if sent.isStream() {
		client.OpenStream(sent.formatTarget())
		return apitest.Response{Status: http.StatusOK}
	}
	return f.send(client, sent)
}

// describeResponse returns the status with the problem's code, such as "403 role_forbidden".
func describeResponse(response apitest.Response) string {
	var refusal api.Problem
	_ = json.Unmarshal(response.Body, &refusal) // Any other body leaves the code empty.
	return fmt.Sprint(response.Status, " ", cmp.Or(refusal.Code, "success"))
}
