package httpapi

import (
	"errors"
	"maps"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"rostra/api"
	"rostra/internal/calendar"
	"rostra/internal/problem"
)

const maxReportedFields = 20

func init() {
	// The formats are checked with the parsers that later bind them, so a refusal names its field.
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	openapi3.DefineStringFormatValidator("date", openapi3.NewCallbackValidator(func(text string) error {
		_, err := calendar.ParseDate(text)
		return err
	}))
}

func validateRequest(c *gin.Context, operation api.Operation) error {
	if c.Request.ContentLength > operation.BodyLimit {
		return &http.MaxBytesError{Limit: operation.BodyLimit}
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, operation.BodyLimit)

	pathParameters := make(map[string]string, len(c.Params))
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	err := validateAgainstSchemas(c, operation, pathParameters)
	if err == nil {
		return refuseNUL(c.Request)
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return tooLarge
	}
	fields := map[string]string{}
	collectFieldErrors(fields, "body", err)
	firstField := slices.Min(slices.Collect(maps.Keys(fields)))
	invalid := problem.InvalidField("invalid_request", firstField, fields[firstField])
	invalid.Fields = fields
	return invalid
}

// validateAgainstSchemas checks parameters and body. It bypasses openapi3filter.ValidateRequest,
// whose security step would buffer the body of an upload.
func validateAgainstSchemas(c *gin.Context, operation api.Operation, pathParameters map[string]string) error {
	input := &openapi3filter.RequestValidationInput{
		Request: c.Request, PathParams: pathParameters, Route: operation.Route,
		Options: &openapi3filter.Options{MultiError: true, SkipSettingDefaults: true},
	}
	for _, parameter := range slices.Concat(operation.PathItem.Parameters, operation.Operation.Parameters) {
		if err := openapi3filter.ValidateParameter(c, input, parameter.Value); err != nil {
			return err
		}
	}
	body := operation.Operation.RequestBody
	// The handler of an upload streams and checks its parts.
	if body == nil || body.Value.Content.Get("multipart/form-data") != nil {
		return nil
	}
	return openapi3filter.ValidateRequestBody(c, input, body.Value)
}

// collectFieldErrors flattens kin-openapi's error tree. field is the name for a cause that has no path.
func collectFieldErrors(fields map[string]string, field string, err error) {
	if len(fields) >= maxReportedFields {
		return
	}
	switch cause := err.(type) { //nolint:errorlint // Each level of the tree is visited; errors.As would skip levels.
	case openapi3.MultiError:
		for _, nested := range cause {
			collectFieldErrors(fields, field, nested)
		}
	case *openapi3filter.RequestError:
		if cause.Parameter != nil {
			field = cause.Parameter.Name
		}
		if cause.Err == nil {
			fields[field] = cause.Reason
			return
		}
		collectFieldErrors(fields, field, cause.Err)
	case *openapi3.SchemaError:
		if path := cause.JSONPointer(); len(path) > 0 {
			field = strings.Join(path, ".")
		}
		fields[field] = cause.Reason
	default:
		fields[field] = err.Error()
	}
}
