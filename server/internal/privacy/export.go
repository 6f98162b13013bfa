package privacy

import (
	"archive/zip"
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/klauspost/compress/flate"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/auth"
	"rostra/internal/database"
	"rostra/internal/httpapi"
	"rostra/internal/session"
)

// exportTimeout covers building a large college's archive and downloading it over a slow connection.
const exportTimeout = 30 * time.Minute

// byteOrderMark makes spreadsheet programs read a CSV file as UTF-8.
const byteOrderMark = "\uFEFF"

// unsafeTextPattern matches text that a spreadsheet would evaluate as a formula, or parse as a number
// and so lose leading zeros or digits.
const unsafeTextPattern = `^\s*[-=+@]|^[\t\r]|^0\d+$|^\d{12,}$`

// escapeText formats a column and a pattern. Most values start with a Latin letter, and skip the slower pattern.
const escapeText = `CASE WHEN ascii(%[1]s) NOT BETWEEN ascii('A') AND ascii('z') AND %[1]s ~ '%[2]s' THEN '''' || %[1]s ELSE %[1]s END AS %[1]s`

// excludedTables hold device tokens, and rollups of the exported records.
var excludedTables = []string{
	"push_tokens", "attendance_absences", "attendance_bitmaps", "attendance_day_totals", "attendance_marked_periods", "attendance_months",
	"collection_day_totals", "outstanding_balances", "pending_balance_refreshes",
}

type exportedTable struct {
	Name        string
	Columns     []string
	ColumnTypes []string
}

// ExportInstitution returns a ZIP with one CSV file per table. The archive is completed in a temporary
// file first, so a failure is reported as an error and a slow download holds no database connection.
func (h Handler) ExportInstitution(ctx context.Context, request api.ExportInstitutionRequestObject) (api.ExportInstitutionResponseObject, error) {
	actor := session.GetActor(ctx)
	if err := auth.VerifyPassword(ctx, h.DB, actor, "password", request.Body.Password); err != nil {
		return nil, err
	}
	if err := httpapi.SetWriteTimeout(ctx, exportTimeout); err != nil {
		return nil, err
	}
	file, err := os.CreateTemp("", "rostra-export-*.zip")
	if err != nil {
		return nil, err
	}
	archive := temporaryFile{file}
	err = pgx.BeginTxFunc(ctx, h.DB, pgx.TxOptions{IsoLevel: pgx.RepeatableRead}, func(tx pgx.Tx) error {
		if err := writeArchive(ctx, tx, actor, archive); err != nil {
			return err
		}
		return audit.Record(ctx, tx, actor, audit.Entry{
			Topic: api.TopicInstitution, Action: "institution.exported", RecordID: actor.InstitutionID, RecordLabel: "All data",
		})
	})
	if err != nil {
		return nil, errors.Join(err, archive.Close())
	}
	if _, err := archive.Seek(0, io.SeekStart); err != nil {
		return nil, errors.Join(err, archive.Close())
	}
	return api.ExportInstitution200ApplicationZipResponse{Body: archive}, nil
}

// temporaryFile is deleted when it is closed, which the generated server does after sending it.
type temporaryFile struct{ *os.File }

func (f temporaryFile) Close() error {
	return errors.Join(f.File.Close(), os.Remove(f.Name()))
}

func writeArchive(ctx context.Context, tx pgx.Tx, actor session.Actor, output io.Writer) error {
	tables, err := listExportedTables(ctx, tx)
	if err != nil {
		return err
	}
	archive := zip.NewWriter(output)
	archive.RegisterCompressor(zip.Deflate, func(compressed io.Writer) (io.WriteCloser, error) {
		return flate.NewWriter(compressed, flate.BestSpeed)
	})
	for _, table := range tables {
		file, err := archive.CreateHeader(&zip.FileHeader{Name: table.Name + ".csv", Method: zip.Deflate, Modified: actor.Now})
		if err != nil {
			return err
		}
		if err := table.writeCSV(ctx, tx, actor, file); err != nil {
			return fmt.Errorf("export %s: %w", table.Name, err)
		}
	}
	return archive.Close()
}

// listExportedTables reads the catalog, so a table that a later migration adds is exported too.
// Credentials are in tables with no institution_id.
func listExportedTables(ctx context.Context, tx pgx.Tx) ([]exportedTable, error) {
	return database.QueryAll[exportedTable](ctx, tx, `
		SELECT relname::text AS name, array_agg(attname::text ORDER BY attnum) AS columns,
			array_agg(atttypid::regtype::text ORDER BY attnum) AS column_types
		FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
		WHERE relnamespace = current_schema()::regnamespace AND relkind IN ('r', 'p') AND NOT relispartition
			AND relname <> ALL ($1) AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
		GROUP BY relname HAVING relname = 'institutions' OR bool_or(attname = 'institution_id')
		ORDER BY relname`, excludedTables)
}

func (t exportedTable) writeCSV(ctx context.Context, tx pgx.Tx, actor session.Actor, file io.Writer) error {
	// COPY delivers one row at a time, and the checksum is much faster on large blocks.
	buffered := bufio.NewWriterSize(file, 64<<10)
	if _, err := buffered.WriteString(byteOrderMark); err != nil {
		return err
	}
	if _, err := tx.Conn().PgConn().CopyTo(ctx, buffered, t.buildCopyStatement(actor)); err != nil {
		return err
	}
	return buffered.Flush()
}

// buildCopyStatement inlines the institution's id, because COPY takes no parameters.
func (t exportedTable) buildCopyStatement(actor session.Actor) string {
	ownerColumn := "id"
	var expressions []string
	for index, name := range t.Columns {
		column := pgx.Identifier{name}.Sanitize()
		switch {
		case name == "institution_id":
			ownerColumn = name
		case t.ColumnTypes[index] == "text":
			expressions = append(expressions, fmt.Sprintf(escapeText, column, unsafeTextPattern))
		default:
			expressions = append(expressions, column)
		}
	}
	return fmt.Sprintf(`COPY (SELECT %s FROM %s WHERE %s = '%s') TO STDOUT (FORMAT csv, HEADER)`,
		strings.Join(expressions, ", "), pgx.Identifier{t.Name}.Sanitize(), ownerColumn, actor.InstitutionID)
}
