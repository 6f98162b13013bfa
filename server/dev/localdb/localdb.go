// Package localdb finds a developer's PostgreSQL server and creates databases on it.
package localdb

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"rostra/internal/database"
)

const connectTimeout = 5 * time.Second

// defaultURLs name the operating system user's own role on the Unix socket, then the postgres role.
var defaultURLs = []string{"postgres:///rostra_dev", "postgres://postgres@127.0.0.1:5432/rostra_dev"}

// FindURL returns DATABASE_URL or, when that is unset, the first default whose server accepts a connection.
func FindURL(ctx context.Context) (*url.URL, error) {
	candidates := defaultURLs
	if setting := os.Getenv("DATABASE_URL"); setting != "" {
		candidates = []string{setting}
	}
	var lastErr error
	for _, candidate := range candidates {
		databaseURL, err := url.Parse(candidate)
		if err != nil || len(databaseURL.Path) < 2 || !strings.HasPrefix(databaseURL.Scheme, "postgres") {
			return nil, errors.New("DATABASE_URL must have the form postgres://user:password@host:port/database")
		}
		conn, err := connectToServer(ctx, databaseURL)
		if err == nil {
			return databaseURL, conn.Close(ctx)
		}
		lastErr = err
	}
	return nil, lastErr
}

// Create creates the database that databaseURL names, unless it exists.
func Create(ctx context.Context, databaseURL *url.URL) error {
	conn, err := connectToServer(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer conn.Close(ctx)
	exists, err := database.QueryValue[bool](ctx, conn, `SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)`, getName(databaseURL))
	if err != nil || exists {
		return err
	}
	if _, err := conn.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{getName(databaseURL)}.Sanitize()); err != nil {
		return fmt.Errorf("create database %s: %w", getName(databaseURL), err)
	}
	return nil
}

// Copy creates the database that targetURL names as a copy of sourceURL's, which must have no open connection.
func Copy(ctx context.Context, sourceURL, targetURL *url.URL) error {
	conn, err := connectToServer(ctx, targetURL)
	if err != nil {
		return err
	}
	defer conn.Close(ctx)
	source, target := pgx.Identifier{getName(sourceURL)}.Sanitize(), pgx.Identifier{getName(targetURL)}.Sanitize()
	// The default strategy would write the whole database to the WAL as well.
	if _, err := conn.Exec(ctx, "CREATE DATABASE "+target+" TEMPLATE "+source+" STRATEGY FILE_COPY"); err != nil {
		return fmt.Errorf("copy database %s: %w", source, err)
	}
	return nil
}

// Drop drops the database that databaseURL names, if it exists.
func Drop(ctx context.Context, databaseURL *url.URL) error {
	conn, err := connectToServer(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer conn.Close(ctx)
	if _, err := conn.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{getName(databaseURL)}.Sanitize()+" WITH (FORCE)"); err != nil {
		return fmt.Errorf("drop database %s: %w", getName(databaseURL), err)
	}
	return nil
}

func getName(databaseURL *url.URL) string {
	return strings.TrimPrefix(databaseURL.Path, "/")
}

// connectToServer connects to the maintenance database, since the named one may not exist yet.
func connectToServer(ctx context.Context, databaseURL *url.URL) (*pgx.Conn, error) {
	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	maintenanceURL := *databaseURL
	maintenanceURL.Path = "/postgres"
	conn, err := pgx.Connect(ctx, maintenanceURL.String())
	if err != nil {
		// pgx reports each connection attempt on a line of its own.
		message := err.Error()
		lastAttempt := strings.TrimSpace(message[strings.LastIndex(message, "\n")+1:])
		return nil, fmt.Errorf("cannot connect to PostgreSQL at %s; start it or set DATABASE_URL (%s)", databaseURL.Redacted(), lastAttempt)
	}
	return conn, nil
}
