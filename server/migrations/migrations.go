// Package migrations embeds the numbered SQL files that define the schema.
package migrations

import "embed"

// Files holds the goose migrations in version order.
//
//go:embed *.sql
var Files embed.FS
