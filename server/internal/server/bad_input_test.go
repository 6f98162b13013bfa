package server_test

import (
	"bytes"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"rostra/dev/requests"
	"rostra/internal/apitest"
)

// badRequest is a valid requests.Request with one defect. ExpectedPattern matches the problem that names its cause.
type badRequest struct {
	requests.Request
	Description, ExpectedPattern string
}

// rangeFields are the names of a first and a last date.
var rangeFields = [][2]string{{"from", "to"}, {"fromDate", "toDate"}, {"startDate", "endDate"}, {"academicYearStart", "academicYearEnd"}}

func newBadRequest(sent requests.Request, bad badValue) badRequest {
	pattern := `"fields":\{.*` + bad.Field + `|body_too_large`
	if bad.Cause == causeForeignID {
		// A list of records can be refused as a whole, so any refusal will do.
		pattern = `"code"`
	}
	return badRequest{sent, bad.Field + ": " + bad.Cause, pattern}
}

func (f fixture) listBadParameters(valid requests.Request) []badRequest {
	var badRequests []badRequest
	for _, parameter := range requests.ListParameters(valid.Operation) {
		name, schema := parameter.Name, requests.UnwrapSchema(parameter.Schema.Value)
		if schema.Items != nil {
			schema = schema.Items.Value
		}
		badValues := f.listBadScalars(name, schema, valid.Parameters[name])
		if parameter.Required && parameter.In == "query" {
			badValues = append(badValues, badValue{name, "missing", nil})
		}
		if name == "cursor" {
			badValues = append(badValues, badValue{name, "malformed cursor", "bm90IGpzb24"})
		}
		for _, bad := range badValues {
			// A read may answer a foreign filter with no rows; the isolation tests check that.
			if bad.Cause != causeForeignID || valid.Method != http.MethodGet {
				badRequests = append(badRequests, newBadRequest(valid.WithParameter(name, bad.Value), bad))
			}
		}
	}
	return badRequests
}

func (f fixture) listBadBodies(valid requests.Request) []badRequest {
	if valid.Operation.Operation.RequestBody == nil {
		return nil
	}
	truncated, oversized := valid, valid
	truncated.RawBody = []byte(`{"name":`)
	oversized.RawBody = bytes.Repeat([]byte(" "), int(valid.BodyLimit)+1)
	badRequests := []badRequest{{truncated, "truncated body", `"status":400`}, {oversized, "oversized body", `body_too_large`}}

	if schema := requests.FindBodySchema(valid.Operation); schema != nil {
		for _, bad := range f.listBadObjects(schema, valid.Body) {
			sent := valid
			sent.Body = bad.Value.(apitest.Object)
			badRequests = append(badRequests, newBadRequest(sent, bad))
		}
	}
	return badRequests
}

func listOverlongRanges(valid requests.Request) []badRequest {
	const firstDate, lastDate, expectedPattern = "2000-01-01", "2100-01-01", `"status":400`
	var badRequests []badRequest
	schema := requests.FindBodySchema(valid.Operation)
	for _, fields := range rangeFields {
		sent := valid
		switch {
		case valid.Operation.Operation.Parameters.GetByInAndName("query", fields[1]) != nil:
			sent = valid.WithParameter(fields[0], firstDate).WithParameter(fields[1], lastDate)
		case schema != nil && schema.Properties[fields[1]] != nil:
			sent.Body = requests.ReplaceMember(requests.ReplaceMember(valid.Body, fields[0], firstDate), fields[1], lastDate)
		default:
			continue
		}
		badRequests = append(badRequests, badRequest{sent, "range of 100 years", expectedPattern})
	}
	return badRequests
}

func TestBadInputIsRefusedWithItsCauseAndChangesNothing(t *testing.T) {
	t.Parallel()
	f := startFixture(t, createSeed(t))
	requestCount := 0

	for _, operation := range listOperations(t) {
		valid := f.buildRequest(operation)
		client, digests := f.signInSender(valid), f.hashTables()
		for _, bad := range slices.Concat(f.listBadParameters(valid), f.listBadBodies(valid), listOverlongRanges(valid)) {
			response := f.send(client, bad.Request)
			requestCount++
			if assert.Regexp(t, `^4`, describeResponse(response), "%s with %s", operation.ID, bad.Description) {
				assert.Regexp(t, bad.ExpectedPattern, string(response.Body), "%s with %s", operation.ID, bad.Description)
			}
		}
		assert.Equal(t, digests, f.hashTables(), "%s changed a table", operation.ID)
	}
	t.Logf("sent %d bad requests", requestCount)
}
