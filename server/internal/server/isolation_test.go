package server_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/dev/demo"
	"rostra/dev/requests"
	"rostra/internal/database"
)

var idPattern = regexp.MustCompile(`[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}`)

// listRecordIDs returns the ids of college in every table that has an id and an institution.
func (f fixture) listRecordIDs(college *demo.College) map[string]bool {
	tables, err := database.QueryValues[string](f.t.Context(), f.DB, `
		SELECT table_name FROM information_schema.columns
		WHERE table_schema = 'public' AND column_name IN ('id', 'institution_id') AND data_type = 'uuid'
		GROUP BY table_name HAVING count(*) = 2`)
	require.NoError(f.t, err)
	recordIDs := map[string]bool{college.ID.String(): true}
	for _, table := range tables {
		ids, err := database.QueryValues[string](f.t.Context(), f.DB, "SELECT id::text FROM "+table+" WHERE institution_id = $1", college.ID)
		require.NoError(f.t, err)
		for _, id := range ids {
			recordIDs[id] = true
		}
	}
	return recordIDs
}

func TestAnotherInstitutionsIDInThePathIsUnknown(t *testing.T) {
	t.Parallel()
	f := startFixture(t, createSeed(t))

	for _, operation := range listOperations(t) {
		if !strings.Contains(operation.Path, "{id}") {
			continue
		}
		expected := "403 unknown_record"
		if operation.Method == http.MethodGet {
			expected = "404 unknown_record"
		}
		valid := f.buildRequest(operation)
		digests := f.hashTables()

		response := f.send(f.signInSender(valid), valid.WithParameter("id", f.findForeignPathID(operation.Path)))

		assert.Equal(t, expected, describeResponse(response), operation.ID)
		assert.Equal(t, digests, f.hashTables(), operation.ID)
	}
}

// Each read is sent as it is, and once for each id filter with a record of the other institution.
func TestNoReadReturnsARecordOfAnotherInstitution(t *testing.T) {
	t.Parallel()
	f := startFixture(t, createSeed(t))
	foreignIDs := f.listRecordIDs(f.Foreign)

	for _, operation := range listOperations(t) {
		if operation.Method != http.MethodGet || operation.Allows(api.CallerPublic) {
			continue
		}
		reads := []requests.Request{f.buildRequest(operation)}
		for _, parameter := range requests.ListParameters(operation) {
			if parameter.In == "query" && requests.IsID(parameter.Schema.Value) {
				reads = append(reads, reads[0].WithParameter(parameter.Name, f.findForeignFieldID(parameter.Name)))
			}
		}
		for _, read := range reads {
			response := f.sendAllowed(f.signInSender(read), read)
			assert.Less(t, response.Status, http.StatusInternalServerError, read.FormatTarget())
			for _, id := range idPattern.FindAllString(string(response.Body), -1) {
				assert.False(t, foreignIDs[id], "%s returns %s", read.FormatTarget(), id)
			}
		}
	}
}
