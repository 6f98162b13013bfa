package demo

import (
	"context"

	"github.com/jackc/pgx/v5"
)

func seedNotifications(context.Context, pgx.Tx, *College) error {
	return nil
}
