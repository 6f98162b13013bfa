// Package devhttp holds the listeners and middleware that the development and mock servers share.
package devhttp

import (
	"errors"
	"flag"
	"fmt"
	"net"
	"net/http"
	"strconv"
	"syscall"

	"github.com/gin-gonic/gin"
	"github.com/rs/cors"

	"rostra/dev/faults"
)

// LoopbackHost is the only interface of the tools, the mail catcher and the exported preview.
const LoopbackHost = "127.0.0.1"

// Ports are the addresses that the command line selects.
type Ports struct {
	APIHost            string
	APIPort, ToolsPort int
}

// RegisterFlags binds p to the process's command line.
func (p *Ports) RegisterFlags() {
	flag.StringVar(&p.APIHost, "host", LoopbackHost, "interface of the API; 0.0.0.0 lets a phone connect")
	flag.IntVar(&p.APIPort, "port", 8080, "port of the API")
	flag.IntVar(&p.ToolsPort, "tools-port", 8025, "loopback port of the mail inbox and the fault rules")
}

// Listen opens a TCP listener. Port 0 selects a free port.
func Listen(host string, port int) (net.Listener, error) {
	listener, err := net.Listen("tcp", net.JoinHostPort(host, strconv.Itoa(port)))
	if errors.Is(err, syscall.EADDRINUSE) {
		return nil, fmt.Errorf("port %d is in use; stop the process that holds it or choose another port", port)
	}
	return listener, err
}

// ServeInBackground serves handler on a loopback port until the process exits.
func ServeInBackground(port int, handler http.Handler) error {
	listener, err := Listen(LoopbackHost, port)
	if err != nil {
		return err
	}
	go http.Serve(listener, handler) //nolint:errcheck // Serve returns only when the listener is closed.
	return nil
}

// NewToolsRouter returns an engine with the control API of injector.
func NewToolsRouter(injector *faults.Injector) *gin.Engine {
	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	injector.RegisterRoutes(router)
	return router
}

// WrapAPI puts the fault rules in front of handler, and CORS for the browser preview in front of both.
func WrapAPI(handler http.Handler, injector *faults.Injector) http.Handler {
	const preflightCacheSeconds = 7200
	return cors.New(cors.Options{
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"X-Request-Id", "Content-Disposition", "Retry-After", "Date"},
		MaxAge:         preflightCacheSeconds,
	}).Handler(injector.Wrap(handler))
}
