package faults

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
)

func controlInjector(injector *Injector, method, path, body string) int {
	gin.SetMode(gin.TestMode)
	router := gin.New()
	injector.RegisterRoutes(router)
	recorder := httptest.NewRecorder()
	router.ServeHTTP(recorder, httptest.NewRequest(method, path, strings.NewReader(body)))
	return recorder.Code
}

// getStatus sends GET /students with the token "first" to a handler that answers 200.
func getStatus(injector *Injector) int {
	request := httptest.NewRequest(http.MethodGet, "/students", nil)
	request.Header.Set("Authorization", "Bearer first")
	recorder := httptest.NewRecorder()
	injector.Wrap(http.HandlerFunc(func(http.ResponseWriter, *http.Request) {})).ServeHTTP(recorder, request)
	return recorder.Code
}

func TestARuleFailsOnlyTheRequestsThatItMatches(t *testing.T) {
	for rule, expectedStatus := range map[string]int{
		`{"status":500}`:                          500,
		`{"status":403,"token":"first"}`:          403,
		`{"status":403,"token":"second"}`:         200,
		`{"status":500,"pathPrefix":"/students"}`: 500,
		`{"status":500,"pathPrefix":"/staff"}`:    200,
		`{"status":500,"method":"POST"}`:          200,
	} {
		injector := new(Injector)
		controlInjector(injector, http.MethodPost, "/faults", rule)

		assert.Equal(t, expectedStatus, getStatus(injector), rule)
	}
}

func TestADelayedRequestStillReachesTheHandler(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		injector := new(Injector)
		injector.addRule(Rule{DelayMs: 2000})
		startedAt := time.Now()

		assert.Equal(t, http.StatusOK, getStatus(injector))
		assert.Equal(t, 2*time.Second, time.Since(startedAt))
	})
}

func TestADeletedRuleHasNoEffect(t *testing.T) {
	injector := new(Injector)
	rule := injector.addRule(Rule{Status: http.StatusForbidden})
	controlInjector(injector, http.MethodDelete, "/faults/"+rule.ID, "")

	assert.Equal(t, http.StatusOK, getStatus(injector))
}

func TestARuleWithASuccessStatusIsRefused(t *testing.T) {
	assert.Equal(t, http.StatusBadRequest, controlInjector(new(Injector), http.MethodPost, "/faults", `{"status":200}`))
}
