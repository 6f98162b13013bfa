package server_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rostra/internal/database/databasetest"
)

// The access and bad-input tests change one thing in these requests, so their refusals have that one cause.
func TestEveryOperationAcceptsItsValidRequest(t *testing.T) {
	t.Parallel()
	source := createSeed(t)
	shared := source
	shared.DatabaseURL = databasetest.Clone(t, source.DatabaseURL)

	for _, operation := range listOperations(t) {
		t.Run(operation.ID, func(t *testing.T) {
			t.Parallel()
			var f fixture
			if operation.Method == http.MethodGet {
				f = startFixture(t, shared)
			} else {
				f = startFixtureOnCopy(t, source)
			}
			valid := f.buildRequest(operation)

			response := f.sendAllowed(f.signInSender(valid), valid)

			assert.Less(t, response.Status, http.StatusMultipleChoices, "%s", response.Body)
		})
	}
}
