// Package examples builds JSON values from the examples in the OpenAPI file.
package examples

import (
	"maps"

	"github.com/getkin/kin-openapi/openapi3"
)

// Instant is the moment that the examples are dated by.
const Instant = "2026-10-15T04:54:00Z"

// maxDepth ends a schema that refers to itself.
const maxDepth = 12

// Build returns a value of schema with every property set and the shortest allowed non-empty arrays.
// A scalar is its example or else its default, its first enum value or its lowest value.
func Build(schema *openapi3.Schema) any {
	return buildValue(schema, 0)
}

func buildValue(schema *openapi3.Schema, depth int) any {
	switch {
	case depth > maxDepth:
		return nil
	case schema.Example != nil:
		return copyValue(schema.Example)
	case schema.Default != nil:
		return copyValue(schema.Default)
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case len(schema.AllOf) == 1:
		return buildValue(schema.AllOf[0].Value, depth+1)
	case len(schema.AllOf) > 1 || schema.Type.Is(openapi3.TypeObject):
		return buildObject(schema, depth)
	case schema.Type.Is(openapi3.TypeArray):
		items := make([]any, max(schema.MinItems, 1))
		for index := range items {
			items[index] = buildValue(schema.Items.Value, depth+1)
		}
		return items
	default:
		return buildScalar(schema)
	}
}

func buildObject(schema *openapi3.Schema, depth int) map[string]any {
	object := map[string]any{}
	for name, property := range ListProperties(schema) {
		object[name] = buildValue(property, depth+1)
	}
	return object
}

func buildScalar(schema *openapi3.Schema) any {
	switch {
	case schema.Nullable:
		return nil
	case schema.Type.Is(openapi3.TypeBoolean):
		return false
	case schema.Format == "uuid":
		return "6f1c2b7e-3a54-4d0e-9b1a-2c8d5e7f9a10"
	case schema.Format == "date":
		return "2026-10-15"
	case schema.Format == "date-time":
		return Instant
	case schema.Type.Is(openapi3.TypeString):
		return "Example"
	case schema.Min != nil:
		return *schema.Min
	default:
		return 0.0
	}
}

// ListProperties returns the properties of schema, including those that it takes through allOf.
func ListProperties(schema *openapi3.Schema) map[string]*openapi3.Schema {
	properties := map[string]*openapi3.Schema{}
	for _, part := range schema.AllOf {
		maps.Copy(properties, ListProperties(part.Value))
	}
	for name, property := range schema.Properties {
		properties[name] = property.Value
	}
	return properties
}

// copyValue keeps callers, which modify the result, from changing the parsed document.
func copyValue(value any) any {
	switch typed := value.(type) {
	case map[string]any:
		object := make(map[string]any, len(typed))
		for name, member := range typed {
			object[name] = copyValue(member)
		}
		return object
	case []any:
		items := make([]any, len(typed))
		for index, item := range typed {
			items[index] = copyValue(item)
		}
		return items
	default:
		return value
	}
}
