// Package database opens and migrates PostgreSQL and runs typed queries against it.
package database

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"rostra/migrations"
)

const (
	defaultMaxConnections = 16
	defaultConnectTimeout = 5 * time.Second
)

// Open connects to databaseURL and verifies that the server answers.
func Open(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if !strings.Contains(databaseURL, "pool_max_conns") {
		config.MaxConns = defaultMaxConnections
	}
	if config.ConnConfig.ConnectTimeout == 0 {
		config.ConnConfig.ConnectTimeout = defaultConnectTimeout
	}
	// JIT compilation takes longer than any report query that would trigger it.
	config.ConnConfig.RuntimeParams["jit"] = "off"
	// The default of 4 models a spinning disk, and makes the planner scan all students to join one section.
	config.ConnConfig.RuntimeParams["random_page_cost"] = "1.1"
	// The default of 4 MB makes a report that groups 50,000 students spill to disk.
	config.ConnConfig.RuntimeParams["work_mem"] = "16MB"
	config.AfterConnect = registerUUIDCodec

	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return pool, nil
}

// Migrate applies pending migrations. An advisory lock makes concurrent callers apply each one once.
func Migrate(ctx context.Context, pool *pgxpool.Pool) error {
	const retryIntervalSeconds, maxAttempts = 1, 600
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(retryIntervalSeconds, maxAttempts))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, stdlib.OpenDBFromPool(pool), migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	defer provider.Close()
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
