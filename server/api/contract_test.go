package api_test

import (
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/dev/examples"
)

func loadOperations(t *testing.T) []api.Operation {
	operations, err := api.LoadOperations()
	require.NoError(t, err)
	return operations
}

// visitRequestSchemas calls visit for each parameter and JSON body, and for everything nested in them.
func visitRequestSchemas(t *testing.T, visit func(location string, schema *openapi3.Schema)) {
	var visitTree func(location string, schema *openapi3.Schema)
	visitTree = func(location string, schema *openapi3.Schema) {
		visit(location, schema)
		for name, property := range examples.ListProperties(schema) {
			visitTree(location+"."+name, property)
		}
		if schema.Items != nil {
			visitTree(location+"[]", schema.Items.Value)
		}
	}
	for _, operation := range loadOperations(t) {
		for _, parameter := range slices.Concat(operation.PathItem.Parameters, operation.Operation.Parameters) {
			visitTree(operation.ID+" "+parameter.Value.Name, parameter.Value.Schema.Value)
		}
		if body := findJSONBody(operation); body != nil {
			visitTree(operation.ID+" body", body.Value)
		}
	}
}

func findJSONBody(operation api.Operation) *openapi3.SchemaRef {
	if body := operation.Operation.RequestBody; body != nil && body.Value.Content["application/json"] != nil {
		return body.Value.Content["application/json"].Schema
	}
	return nil
}

func TestTheDocumentAndItsExamplesAreValid(t *testing.T) {
	assert.NoError(t, loadOperations(t)[0].Spec.Validate(t.Context()))
}

func TestEveryOperationHasAnIDAndASummary(t *testing.T) {
	for _, operation := range loadOperations(t) {
		assert.Regexp(t, `^[a-z][A-Za-z]+$`, operation.ID, "%s %s", operation.Method, operation.Path)
		assert.NotEmpty(t, operation.Operation.Summary, operation.ID)
	}
}

func TestEveryOperationListsKnownCallers(t *testing.T) {
	for _, operation := range loadOperations(t) {
		assert.NotEmpty(t, operation.Roles, operation.ID)
		for _, caller := range operation.Roles {
			isKnown := api.Role(caller).Valid() || caller == api.CallerPublic || caller == api.CallerAccount
			assert.True(t, isKnown, "%s lists %s", operation.ID, caller)
		}
	}
}

func TestTagsAreTopics(t *testing.T) {
	for _, operation := range loadOperations(t) {
		for _, tag := range operation.Operation.Tags {
			assert.True(t, api.Topic(tag).Valid(), "%s has the tag %s", operation.ID, tag)
		}
	}
}

// The app refetches a read only when one of its tags changes.
func TestEveryStaffReadHasTags(t *testing.T) {
	for _, operation := range loadOperations(t) {
		success := operation.Operation.Responses.Status(http.StatusOK)
		isJSONRead := operation.Method == http.MethodGet && success.Value.Content["application/json"] != nil
		if isJSONRead && !operation.Allows(api.CallerPublic) {
			assert.NotEmpty(t, operation.Operation.Tags, operation.ID)
		}
	}
}

// Gin refuses two routes that give different names to a parameter in the same position.
func TestTheFirstPathParameterIsID(t *testing.T) {
	for _, operation := range loadOperations(t) {
		if parameter := regexp.MustCompile(`\{\w+\}`).FindString(operation.Path); parameter != "" {
			assert.Equal(t, "{id}", parameter, operation.ID)
		}
	}
}

func TestJSONBodiesAreNamedSchemas(t *testing.T) {
	for _, operation := range loadOperations(t) {
		if body := findJSONBody(operation); body != nil {
			assert.NotEmpty(t, body.Ref, "%s request", operation.ID)
		}
		for status, response := range operation.Operation.Responses.Map() {
			if content := response.Value.Content["application/json"]; content != nil {
				assert.NotEmpty(t, content.Schema.Ref, "%s response %s", operation.ID, status)
			}
		}
	}
}

func TestRequestObjectsRefuseUnknownProperties(t *testing.T) {
	visitRequestSchemas(t, func(location string, schema *openapi3.Schema) {
		if schema.Type.Is(openapi3.TypeObject) && schema.AdditionalProperties.Schema == nil {
			assert.Equal(t, new(false), schema.AdditionalProperties.Has, location)
		}
	})
}

func TestRequestStringsHaveALengthLimit(t *testing.T) {
	visitRequestSchemas(t, func(location string, schema *openapi3.Schema) {
		hasFixedLength := len(schema.Enum) > 0 || schema.Format == "uuid" || strings.HasPrefix(schema.Format, "date")
		if schema.Type.Is(openapi3.TypeString) && !hasFixedLength {
			assert.NotNil(t, schema.MaxLength, location)
		}
	})
}

// In Go, \S matches a no-break space and the other Unicode spaces.
func TestRequestPatternsDoNotTakeNonASCIISpacesForText(t *testing.T) {
	visitRequestSchemas(t, func(location string, schema *openapi3.Schema) {
		assert.NotContains(t, schema.Pattern, `\S`, location)
	})
}

func TestRequestArraysHaveALengthLimit(t *testing.T) {
	visitRequestSchemas(t, func(location string, schema *openapi3.Schema) {
		if schema.Type.Is(openapi3.TypeArray) {
			assert.NotNil(t, schema.MaxItems, location)
		}
	})
}

func TestRequestNumbersHaveBounds(t *testing.T) {
	visitRequestSchemas(t, func(location string, schema *openapi3.Schema) {
		if schema.Type.Is(openapi3.TypeNumber) || schema.Type.Is(openapi3.TypeInteger) {
			assert.True(t, schema.Min != nil && schema.Max != nil, location)
		}
	})
}

func TestRequestExamplesAreValidRequests(t *testing.T) {
	for _, operation := range loadOperations(t) {
		if body := findJSONBody(operation); body != nil {
			assert.NoError(t, body.Value.VisitJSON(examples.Build(body.Value)), operation.ID)
		}
	}
}

// The app stores a response's token only for the operations that have x-replaces-token.
func TestAProtectedOperationThatReturnsATokenDeclaresIt(t *testing.T) {
	for _, operation := range loadOperations(t) {
		returnsToken := false
		if success := operation.Operation.Responses.Status(http.StatusOK); success != nil && !operation.Allows(api.CallerPublic) {
			content := success.Value.Content["application/json"]
			returnsToken = content != nil && content.Schema.Value.Properties["token"] != nil
		}
		assert.Equal(t, returnsToken, operation.Operation.Extensions["x-replaces-token"] == true, operation.ID)
	}
}
