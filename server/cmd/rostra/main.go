// Command rostra runs the Rostra API server.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"rostra/internal/config"
	"rostra/internal/database"
	"rostra/internal/server"
)

func main() {
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "rostra:", err)
		os.Exit(1)
	}
}

func runCommand(arguments []string) error {
	if len(arguments) != 1 || arguments[0] != "serve" {
		return errors.New("usage: rostra serve")
	}
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	pool, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := database.Migrate(ctx, pool); err != nil {
		return err
	}

	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	apiServer, err := server.New(server.Options{
		Config: settings, DB: pool, Logger: logger, Now: time.Now, BcryptCost: server.ProductionBcryptCost,
	})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.HTTPAddr)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	logger.Info("listening", "address", listener.Addr().String())
	return apiServer.Serve(ctx, listener)
}
