// Package server wires the domains into one HTTP server with its background workers.
package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/errgroup"

	"rostra/internal/authenticator"
	"rostra/internal/config"
	"rostra/internal/events"
	"rostra/internal/httpapi"
	"rostra/internal/jobs"
	"rostra/internal/mail"
	"rostra/internal/metrics"
	"rostra/internal/session"
)

// ProductionBcryptCost is the work factor of stored password hashes.
const ProductionBcryptCost = 12

const shutdownTimeout = 10 * time.Second

// Options are the server's settings and injected dependencies.
type Options struct {
	Config     config.Config
	DB         *pgxpool.Pool
	Logger     *slog.Logger
	Now        func() time.Time
	BcryptCost int
}

// Server is the API and its workers.
type Server struct {
	// Handler serves the API. It can be wrapped before Serve is called.
	Handler  http.Handler
	Sessions *session.Manager
	Broker   *events.Broker
	cipher   authenticator.Cipher
	metrics  *metrics.Registry
	options  Options
}

// New builds a server on a migrated database.
func New(options Options) (*Server, error) {
	cipher, err := authenticator.NewCipher(options.Config.JWTSecret)
	if err != nil {
		return nil, err
	}
	sessions := &session.Manager{DB: options.DB, Secret: []byte(options.Config.JWTSecret), Now: options.Now}
	broker := events.NewBroker(options.DB, sessions, options.Logger)
	registry := metrics.NewRegistry(options.DB, broker.CountStreams)
	router, err := httpapi.NewRouter(httpapi.Options{
		Handlers:       newHandlers(options, sessions, authenticator.Store{DB: options.DB, Cipher: cipher}, broker),
		Sessions:       sessions,
		Logger:         options.Logger,
		TrustedProxies: options.Config.TrustedProxies,
		Observers:      []gin.HandlerFunc{registry.ObserveRequest},
	})
	if err != nil {
		return nil, err
	}
	return &Server{Handler: router, Sessions: sessions, Broker: broker, cipher: cipher, metrics: registry, options: options}, nil
}

// Serve runs the API on listener, with the workers, until ctx is cancelled. It then ends the
// streams and lets requests in progress finish.
func (s *Server) Serve(ctx context.Context, listener net.Listener) error {
	if err := s.reencryptSecrets(ctx); err != nil {
		return err
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return serveHTTP(ctx, listener, s.Handler) })
	group.Go(func() error { return s.serveMetrics(ctx) })
	group.Go(func() error {
		s.Broker.Run(ctx)
		return nil
	})
	group.Go(func() error {
		mail.Dispatcher{DB: s.options.DB, Sender: s.options.Config.SMTP, Logger: s.options.Logger}.Run(ctx)
		return nil
	})
	group.Go(func() error { return jobs.RunSchedule(ctx, s.options.DB, listJobs(), s.options.Now, s.options.Logger) })
	return group.Wait()
}

// reencryptSecrets completes a change of JWT_SECRET. An unreadable secret does not stop the server,
// because it must also start after the previous value is lost.
func (s *Server) reencryptSecrets(ctx context.Context) error {
	unreadableCount, err := s.cipher.ReencryptSecrets(ctx, s.options.DB, s.options.Config.PreviousJWTSecret)
	if unreadableCount > 0 {
		s.options.Logger.Error("authenticator secrets are encrypted under another JWT_SECRET; set PREVIOUS_JWT_SECRET to that value",
			"accountCount", unreadableCount)
	}
	return err
}

// serveMetrics has a listener of its own, so a proxy in front of the API never exposes the metrics.
func (s *Server) serveMetrics(ctx context.Context) error {
	if s.options.Config.MetricsAddr == "" {
		return nil
	}
	listener, err := net.Listen("tcp", s.options.Config.MetricsAddr)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDR: %w", err)
	}
	s.options.Logger.Info("serving metrics", "address", listener.Addr().String())
	return serveHTTP(ctx, listener, s.metrics.NewHandler())
}

func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	httpServer := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       2 * time.Minute,
		WriteTimeout:      3 * time.Minute,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    32 << 10,
	}
	shutdownResult := make(chan error, 1)
	context.AfterFunc(ctx, func() {
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		shutdownResult <- httpServer.Shutdown(shutdownCtx)
	})
	if err := httpServer.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
		return err
	}
	return <-shutdownResult
}
