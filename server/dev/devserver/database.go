package main

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"rostra/dev/demo"
	"rostra/dev/localdb"
	"rostra/internal/database"
)

// prepareDatabase creates and migrates the database, and seeds it when it has no account.
func prepareDatabase(ctx context.Context, settings options, now time.Time) (*pgxpool.Pool, error) {
	databaseURL, err := localdb.FindURL(ctx)
	if err != nil {
		return nil, err
	}
	databaseURL.Path += settings.DatabaseSuffix
	if settings.Fresh {
		if err := localdb.Drop(ctx, databaseURL); err != nil {
			return nil, err
		}
	}
	if err := localdb.Create(ctx, databaseURL); err != nil {
		return nil, err
	}
	pool, err := database.Open(ctx, databaseURL.String())
	if err != nil {
		return nil, err
	}
	if err = database.Migrate(ctx, pool); err == nil {
		err = seedIfEmpty(ctx, pool, now)
	}
	if err != nil {
		pool.Close()
		return nil, err
	}
	return pool, nil
}

func seedIfEmpty(ctx context.Context, pool *pgxpool.Pool, now time.Time) error {
	hasAccounts, err := database.QueryValue[bool](ctx, pool, `SELECT EXISTS (SELECT FROM accounts)`)
	if err != nil || hasAccounts {
		return err
	}
	fmt.Println("Generating the demo college…")
	_, err = demo.Generate(ctx, pool, demo.Options{Size: demo.DemoSize, Seed: 1, Now: now})
	return err
}
