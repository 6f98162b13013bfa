package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
)

// SetWriteTimeout replaces the server's write timeout for the response to the request of ctx.
func SetWriteTimeout(ctx context.Context, timeout time.Duration) error {
	return http.NewResponseController(ctx.Value(gin.ContextKey).(*gin.Context).Writer).SetWriteDeadline(time.Now().Add(timeout))
}
