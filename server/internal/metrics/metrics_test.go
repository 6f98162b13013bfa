package metrics_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/internal/database/databasetest"
	"rostra/internal/metrics"
)

func scrapeMetrics(registry *metrics.Registry) string {
	recorder := httptest.NewRecorder()
	registry.NewHandler().ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, "/metrics", nil))
	return recorder.Body.String()
}

func scrapeAfterRequest(t *testing.T, method, path string) string {
	registry := metrics.NewRegistry(databasetest.Open(t), func() int { return 0 })
	gin.SetMode(gin.TestMode)
	router := gin.New()
	router.Use(registry.ObserveRequest)
	router.GET("/students/:id", func(c *gin.Context) { c.Status(http.StatusOK) })
	router.ServeHTTP(httptest.NewRecorder(), httptest.NewRequest(method, path, nil))
	return scrapeMetrics(registry)
}

func TestARequestIsCountedUnderItsRoutePattern(t *testing.T) {
	assert.Contains(t, scrapeAfterRequest(t, http.MethodGet, "/students/42?q=Asha"),
		`rostra_http_request_duration_seconds_count{method="GET",route="/students/:id",status="200"} 1`)
}

func TestAnUnknownRouteAddsNoLabelValues(t *testing.T) {
	assert.Contains(t, scrapeAfterRequest(t, "BREW", "/tea"),
		`rostra_http_request_duration_seconds_count{method="unknown",route="unknown",status="404"} 1`)
}

func TestUndeliveredMailIsCounted(t *testing.T) {
	pool := databasetest.Open(t)
	_, err := pool.Exec(t.Context(), `INSERT INTO mail_outbox (recipient, subject, body) VALUES ('asha@example.com', '', '')`)
	require.NoError(t, err)

	assert.Contains(t, scrapeMetrics(metrics.NewRegistry(pool, func() int { return 0 })), "rostra_mail_outbox_messages 1\n")
}

func TestAScrapeSucceedsWithoutTheDatabase(t *testing.T) {
	pool := databasetest.Open(t)
	pool.Close()

	assert.Contains(t, scrapeMetrics(metrics.NewRegistry(pool, func() int { return 3 })), "rostra_open_streams 3\n")
}
