// Package api holds the OpenAPI contract and the types and server interface generated from it.
package api

import (
	_ "embed"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/shopspring/decimal"
)

//go:generate go run ./bundle
//go:generate go run github.com/oapi-codegen/oapi-codegen/v2/cmd/oapi-codegen -config codegen.yaml openapi.yaml

// Callers that x-roles can list beside the staff roles.
const (
	CallerPublic  = "public"
	CallerAccount = "account"
)

const defaultBodyLimit = 1 << 20

//go:embed openapi.yaml
var document []byte

var pathParameter = regexp.MustCompile(`\{(\w+)\}`)

func init() {
	// The contract declares amounts as JSON numbers.
	decimal.MarshalJSONWithoutQuotes = true
}

// Operation is one route of the contract with its access rule and body limit.
type Operation struct {
	*routers.Route
	ID string
	// GinPath is Path in Gin's syntax, such as /students/:id.
	GinPath   string
	Roles     []string
	BodyLimit int64
	// AllowedBeforeTwoStepSetup admits a member who has yet to set up a required second factor.
	AllowedBeforeTwoStepSetup bool
}

// Allows reports whether x-roles lists caller. An operation without x-roles allows nobody.
func (o Operation) Allows(caller string) bool {
	return slices.Contains(o.Roles, caller)
}

// LoadOperations parses the embedded contract once and returns its operations, sorted by ID.
var LoadOperations = sync.OnceValues(func() ([]Operation, error) {
	spec, err := openapi3.NewLoader().LoadFromData(document)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	var operations []Operation
	for path, item := range spec.Paths.Map() {
		for method, operation := range item.Operations() {
			operations = append(operations, Operation{
				Route:     &routers.Route{Spec: spec, Path: path, PathItem: item, Method: method, Operation: operation},
				ID:        operation.OperationID,
				GinPath:   pathParameter.ReplaceAllString(path, ":$1"),
				Roles:     readRoles(operation),
				BodyLimit: readBodyLimit(operation),

				AllowedBeforeTwoStepSetup: operation.Extensions["x-before-two-step-setup"] == true,
			})
		}
	}
	slices.SortFunc(operations, func(a, b Operation) int { return strings.Compare(a.ID, b.ID) })
	return operations, nil
})

func readRoles(operation *openapi3.Operation) []string {
	values, _ := operation.Extensions["x-roles"].([]any)
	roles := make([]string, len(values))
	for index, value := range values {
		roles[index] = fmt.Sprint(value)
	}
	return roles
}

func readBodyLimit(operation *openapi3.Operation) int64 {
	if limit, ok := operation.Extensions["x-body-limit"].(float64); ok {
		return int64(limit)
	}
	return defaultBodyLimit
}
