package demo

import (
	"context"

	"github.com/jackc/pgx/v5"
)

func seedTasks(context.Context, pgx.Tx, *College) error {
	return nil
}
