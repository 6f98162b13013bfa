// Package httpapi puts the contract's access rules, limits and validation in front of the handlers.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"

	"rostra/api"
	"rostra/internal/problem"
	"rostra/internal/session"
)

// Options are the router's dependencies.
type Options struct {
	Handlers       api.StrictServerInterface
	Sessions       *session.Manager
	Logger         *slog.Logger
	TrustedProxies []string
	// Observers run around every request, before access is checked.
	Observers []gin.HandlerFunc
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns a handler that serves each operation of the contract.
func NewRouter(options Options) (http.Handler, error) {
	operations, err := api.LoadOperations()
	if err != nil {
		return nil, err
	}
	engine := gin.New()
	engine.ContextWithFallback = true
	if err := engine.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set TRUSTED_PROXIES: %w", err)
	}
	engine.Use(options.Observers...)
	engine.Use(logRequests(options.Logger), setSecurityHeaders, gin.CustomRecoveryWithWriter(nil, reportPanic))
	engine.NoRoute(func(c *gin.Context) {
		WriteError(c, problem.New(http.StatusNotFound, "unknown_route", "no operation has this method and path"))
	})

	handlers := api.NewStrictHandlerWithOptions(options.Handlers, nil, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeBindingError,
		HandlerErrorFunc:         WriteError,
		ResponseErrorHandlerFunc: WriteError,
	})
	api.RegisterHandlersWithOptions(engine.Group("", enforceContract(operations, options.Sessions)), handlers, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeBindingError(c, err) },
	})
	return compressResponses(engine)
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}
