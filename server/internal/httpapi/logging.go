package httpapi

import (
	"crypto/rand"
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
)

const requestIDHeader = "X-Request-Id"

// logRequests writes one line per request. It logs the route pattern and never the URL, whose
// query can hold a search term or a token.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt, requestID := time.Now(), rand.Text()
		c.Header(requestIDHeader, requestID)
		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("requestId", requestID),
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Float64("durationMs", float64(time.Since(startedAt).Microseconds())/1000),
		}
		if failure := c.Errors.Last(); failure != nil {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", failure.Error()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}
