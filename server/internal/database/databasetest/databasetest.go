// Package databasetest gives each test a migrated PostgreSQL database of its own.
package databasetest

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"log"
	"net/url"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"rostra/dev/localdb"
	"rostra/internal/database"
	"rostra/migrations"
)

// Open returns a pool on a new migrated database that is dropped when the test ends.
func Open(t testing.TB) *pgxpool.Pool {
	t.Helper()
	pool, err := database.Open(t.Context(), Create(t))
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

// Create returns the URL of a new migrated database that is dropped when the test ends.
func Create(t testing.TB) string {
	t.Helper()
	templateName, err := prepareTemplate()
	require.NoError(t, err, "the tests need the PostgreSQL server that DATABASE_URL names")
	return createFromTemplate(t, templateName)
}

// CreateEmpty is Create without the migrations.
func CreateEmpty(t testing.TB) string {
	t.Helper()
	return createFromTemplate(t, "template0")
}

func createFromTemplate(t testing.TB, templateName string) string {
	t.Helper()
	name := "rostra_test_" + strings.ToLower(rand.Text())
	require.NoError(t, executeOnServer("CREATE DATABASE "+name+" TEMPLATE "+templateName))
	t.Cleanup(func() { require.NoError(t, executeOnServer("DROP DATABASE "+name+" WITH (FORCE)")) })
	return buildURL(name)
}

// prepareTemplate migrates one template database per schema version, shared by all test processes.
var prepareTemplate = sync.OnceValues(func() (string, error) {
	ctx := context.Background()
	name, err := deriveTemplateName()
	if err != nil {
		return "", err
	}
	conn, err := pgx.Connect(ctx, buildURL("postgres"))
	if err != nil {
		return "", err
	}
	defer conn.Close(ctx)

	if _, err := conn.Exec(ctx, `SELECT pg_advisory_lock(hashtext($1))`, name); err != nil {
		return "", err
	}
	exists, err := database.QueryValue[bool](ctx, conn, `SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)`, name)
	if err != nil || exists {
		return name, err
	}
	return name, buildTemplate(ctx, name)
})

// buildTemplate migrates under a temporary name, so an interrupted run leaves no partial template.
func buildTemplate(ctx context.Context, name string) error {
	partialName := name + "_partial"
	if err := executeOnServer("DROP DATABASE IF EXISTS "+partialName, "CREATE DATABASE "+partialName); err != nil {
		return err
	}
	pool, err := database.Open(ctx, buildURL(partialName))
	if err != nil {
		return err
	}
	err = database.Migrate(ctx, pool)
	pool.Close()
	if err != nil {
		return err
	}
	return executeOnServer("ALTER DATABASE " + partialName + " RENAME TO " + name)
}

func deriveTemplateName() (string, error) {
	paths, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, path := range paths {
		content, err := migrations.Files.ReadFile(path)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return fmt.Sprintf("rostra_template_%x", hash.Sum(nil)[:8]), nil
}

func executeOnServer(statements ...string) error {
	ctx := context.Background()
	conn, err := pgx.Connect(ctx, buildURL("postgres"))
	if err != nil {
		return err
	}
	defer conn.Close(ctx)
	for _, statement := range statements {
		if _, err := conn.Exec(ctx, statement); err != nil {
			return err
		}
	}
	return nil
}

var findServerURL = sync.OnceValues(func() (*url.URL, error) { return localdb.FindURL(context.Background()) })

// buildURL returns the server's URL with its database replaced by name.
func buildURL(name string) string {
	serverURL, err := findServerURL()
	if err != nil {
		log.Fatal(err)
	}
	databaseURL := *serverURL
	databaseURL.Path = "/" + name
	return databaseURL.String()
}
