package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"rostra/internal/apitest"
)

func TestInvalidBodyNamesEachField(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	refusal := college.Admin.Post("/departments", apitest.Object{"id": "7", "name": " "}).ExpectProblem(http.StatusBadRequest, "invalid_request")

	assert.Contains(t, *refusal.Fields, "id")
	assert.Contains(t, *refusal.Fields, "name")
}

func TestNameOfUnicodeSpacesIsRefused(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	for _, name := range []string{"\u00a0", "\u2003\u3000", "\u200b", "\ufeff", "\v"} {
		college.Admin.Post("/departments", apitest.Object{"name": name}).ExpectProblem(http.StatusBadRequest, "invalid_request")
	}
}

func TestKeyInAnotherCaseIsRefused(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.Admin.Post("/departments", apitest.Object{"name": "Commerce", "NAME": ""}).ExpectProblem(http.StatusBadRequest, "invalid_request")
}

func TestOversizedBodyIsRefused(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.Admin.Post("/departments", apitest.Object{"name": strings.Repeat("a", 1<<20)}).
		ExpectProblem(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestNulByteIsRefused(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.Admin.Post("/departments", apitest.Object{"name": "a\x00b"}).ExpectProblem(http.StatusBadRequest, "invalid_text")
}

func TestProblemCarriesTheRequestID(t *testing.T) {
	t.Parallel()
	response := apitest.NewEnvironment(t).Anonymous.Get("/me")

	refusal := response.ExpectProblem(http.StatusUnauthorized, "invalid_token")

	assert.NotEmpty(t, refusal.RequestID)
	assert.Equal(t, response.Header.Get("X-Request-Id"), refusal.RequestID)
}
