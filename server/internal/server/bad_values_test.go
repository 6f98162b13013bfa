package server_test

import (
	"encoding/json"
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"rostra/dev/examples"
	"rostra/dev/requests"
	"rostra/internal/apitest"
)

const causeForeignID = "id of another institution"

// badValue is a valid value with one defect, in the field that Field names.
type badValue struct {
	Field, Cause string
	Value        any
}

// listBadValues derives the defects that schema allows from valid, the value of field.
func (f fixture) listBadValues(field string, schema *openapi3.Schema, valid any) []badValue {
	schema = requests.UnwrapSchema(schema)
	badValues := []badValue{{field, "wrong type", []any{[]any{"text"}}}}
	switch {
	case schema.Type.Is(openapi3.TypeObject):
		return append(badValues, f.listBadObjects(schema, valid.(apitest.Object))...)
	case schema.Type.Is(openapi3.TypeArray):
		items := valid.([]any)
		if len(items) == 0 {
			items = f.buildValue(field, schema).([]any)
		}
		for _, item := range f.listBadValues(field, schema.Items.Value, items[0]) {
			badValues = append(badValues, badValue{item.Field, item.Cause, append([]any{item.Value}, items[1:]...)})
		}
		return append(badValues, badValue{field, "too many items", slices.Repeat(items[:1], int(*schema.MaxItems)+1)})
	default:
		return append(badValues, f.listBadScalars(field, schema, valid)...)
	}
}

func (f fixture) listBadObjects(schema *openapi3.Schema, valid apitest.Object) []badValue {
	badValues := []badValue{{"undeclared", "unknown property", requests.ReplaceMember(valid, "undeclared", true)}}
	for _, name := range schema.Required {
		badValues = append(badValues, badValue{name, "missing", requests.ReplaceMember(valid, name, nil)})
	}
	properties := examples.ListProperties(schema)
	for _, name := range slices.Sorted(maps.Keys(properties)) {
		member := valid[name]
		if member == nil {
			member = f.buildValue(name, properties[name])
		}
		for _, bad := range f.listBadValues(name, properties[name], member) {
			badValues = append(badValues, badValue{bad.Field, bad.Cause, requests.ReplaceMember(valid, name, bad.Value)})
		}
	}
	return badValues
}

func (f fixture) listBadScalars(field string, schema *openapi3.Schema, valid any) []badValue {
	switch {
	case requests.IsID(schema) && requests.IsClientMadeID(field):
		return []badValue{{field, "malformed id", "42"}}
	case requests.IsID(schema):
		return []badValue{{field, "malformed id", "42"}, {field, causeForeignID, f.findForeignFieldID(field)}}
	case schema.Format == "date":
		return []badValue{{field, "impossible date", "2026-02-30"}, {field, "year 0", "0000-01-01"}, {field, "year 9999", "9999-12-31"}}
	case len(schema.Enum) > 0, schema.Type.Is(openapi3.TypeBoolean):
		return []badValue{{field, "unknown value", "perhaps"}}
	case schema.Type.Is(openapi3.TypeString):
		text, _ := valid.(string)
		return []badValue{{field, "NUL byte", text + "\x00a"}, {field, "overlong text", strings.Repeat("a", int(*schema.MaxLength)+1)}}
	default:
		return []badValue{
			{field, "text for a number", "many"},
			{field, "huge number", json.Number("99999999999999999999")},
			{field, "huge negative number", json.Number("-99999999999999999999")},
		}
	}
}
