package databasetest

import (
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// Clone returns the URL of a copy of the database at sourceURL, which must have no open connection.
// The copy is dropped when the test ends.
func Clone(t testing.TB, sourceURL string) string {
	t.Helper()
	source, err := pgconn.ParseConfig(sourceURL)
	require.NoError(t, err)
	return createFromTemplate(t, source.Database)
}
