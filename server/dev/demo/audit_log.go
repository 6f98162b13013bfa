package demo

import (
	"context"

	"github.com/jackc/pgx/v5"
)

func seedAuditLog(context.Context, pgx.Tx, *College) error {
	return nil
}
