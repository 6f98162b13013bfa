// Command releasedump writes a dump of a small demo college in the current schema. The upgrade test
// opens each such dump after all later migrations. It needs pg_dump and runs in the server directory.
package main

import (
	"bytes"
	"compress/gzip"
	"context"
	"errors"
	"fmt"
	"log"
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"time"

	"rostra/dev/demo"
	"rostra/dev/examples"
	"rostra/dev/localdb"
	"rostra/internal/database"
)

const outputDirectory = "internal/server/testdata/releases"

// psqlCommand matches the lines of a dump that only psql understands.
var psqlCommand = regexp.MustCompile(`(?m)^\\(un)?restrict .*$`)

func main() {
	if len(os.Args) != 2 {
		log.Fatal("usage: releasedump VERSION")
	}
	if err := writeDump(context.Background(), filepath.Join(outputDirectory, os.Args[1]+".sql.gz")); err != nil {
		log.Fatal(err)
	}
}

func writeDump(ctx context.Context, outputPath string) (err error) {
	databaseURL, err := localdb.FindURL(ctx)
	if err != nil {
		return err
	}
	databaseURL.Path += "_releasedump"
	if err := localdb.Create(ctx, databaseURL); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, localdb.Drop(ctx, databaseURL)) }()
	if err := seedDatabase(ctx, databaseURL); err != nil {
		return err
	}

	command := exec.Command("pg_dump", "--no-owner", "--no-privileges", "--no-comments", "--rows-per-insert=1000", databaseURL.String())
	command.Stderr = os.Stderr
	dump, err := command.Output()
	if err != nil {
		return fmt.Errorf("run pg_dump: %w", err)
	}
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	if _, err := writer.Write(psqlCommand.ReplaceAll(dump, nil)); err != nil {
		return err
	}
	if err := writer.Close(); err != nil {
		return err
	}
	return os.WriteFile(outputPath, compressed.Bytes(), 0o644)
}

func seedDatabase(ctx context.Context, databaseURL *url.URL) error {
	pool, err := database.Open(ctx, databaseURL.String())
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := database.Migrate(ctx, pool); err != nil {
		return err
	}
	now, err := time.Parse(time.RFC3339, examples.Instant)
	if err != nil {
		return err
	}
	_, err = demo.Generate(ctx, pool, demo.Options{Size: demo.TestSize, Seed: 1, Now: now})
	return err
}
