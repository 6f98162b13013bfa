package imports

import (
	"context"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/optional"
	"rostra/internal/problem"
	"rostra/internal/session"
	"rostra/internal/spreadsheet"
)

const sampleSize = 20

// upload is a file with its columns matched to fields, and the report that checking its rows builds.
type upload struct {
	table        spreadsheet.Table
	columnFields []api.ImportField
	report       api.ImportReport
}

// uploadOptions are the parts of a request that students and staff share.
type uploadOptions struct {
	Fields         []api.ImportField
	MaxRowCount    int
	Sheet, Columns *string
}

func readUpload(body *multipart.Reader, options uploadOptions) (*upload, error) {
	content, err := readFilePart(body)
	if err != nil {
		return nil, err
	}
	table, err := spreadsheet.Read(content, spreadsheet.Options{
		IsKnownHeader: func(cell string) bool { return matchHeader(cell, options.Fields) != api.ImportFieldIgnored },
		MaxRowCount:   options.MaxRowCount, Sheet: optional.GetOr(options.Sheet, ""),
	})
	if err != nil {
		return nil, err
	}
	file := &upload{table: table, columnFields: matchColumns(table.Header, options.Fields), report: api.ImportReport{
		Errors: []api.ImportError{}, RejectedRows: []api.ImportRejectedRow{}, MissingFields: []api.ImportField{},
		ValidSample: []api.ImportPerson{}, DuplicateSample: []api.ImportPerson{},
		Fields: options.Fields, Sheet: table.Sheet, Sheets: append([]string{}, table.Sheets...),
	}}
	if options.Columns != nil {
		if file.columnFields, err = parseColumns(*options.Columns, len(table.Header), options.Fields); err != nil {
			return nil, err
		}
	}
	file.describeColumns()
	file.table.Rows = slices.DeleteFunc(file.table.Rows, file.hasNoImportedCell)
	file.requireField(api.ImportFieldName, file.hasColumn(api.ImportFieldFirstName, api.ImportFieldLastName))
	return file, nil
}

func readFilePart(body *multipart.Reader) ([]byte, error) {
	for {
		part, err := body.NextPart()
		if err != nil {
			return nil, convertBodyError(err)
		}
		if part.FormName() == "file" {
			content, err := io.ReadAll(part)
			return content, convertBodyError(err)
		}
	}
}

func convertBodyError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); err == nil || isTooLarge {
		return err
	}
	return problem.InvalidField("invalid_request", "file", "must be a complete multipart part: "+err.Error())
}

func (u *upload) describeColumns() {
	for index, header := range u.table.Header {
		column := api.ImportColumn{Header: header, Field: u.columnFields[index]}
		rowIndex := slices.IndexFunc(u.table.Rows, func(row spreadsheet.Row) bool { return index < len(row.Cells) && row.Cells[index] != "" })
		if rowIndex >= 0 {
			column.SampleValue = truncateValue(u.getDisplayCells(u.table.Rows[rowIndex])[index])
		}
		u.report.Columns = append(u.report.Columns, column)
	}
}

// getDisplayCells returns the cells as the user knows them: typed dates are not serial numbers.
func (u *upload) getDisplayCells(row spreadsheet.Row) []string {
	cells := slices.Clone(row.Cells)
	for index, cell := range cells {
		if index < len(u.columnFields) && slices.Contains(dateFields, u.columnFields[index]) {
			if date := u.table.ParseSerialDate(cell); date != nil {
				cells[index] = date.String()
			}
		}
	}
	return cells
}

// hasNoImportedCell identifies a row that holds only a serial number or a remark.
func (u *upload) hasNoImportedCell(row spreadsheet.Row) bool {
	for index, cell := range row.Cells {
		if cell != "" && index < len(u.columnFields) && u.columnFields[index] != api.ImportFieldIgnored {
			return false
		}
	}
	return true
}

func (u *upload) hasColumn(fields ...api.ImportField) bool {
	return slices.ContainsFunc(fields, func(field api.ImportField) bool { return slices.Contains(u.columnFields, field) })
}

// requireField reports field as missing when it has neither a column nor another source.
func (u *upload) requireField(field api.ImportField, hasOtherSource bool) {
	if !hasOtherSource && !u.hasColumn(field) {
		u.report.MissingFields = append(u.report.MissingFields, field)
	}
}

// classifyRow counts a row as rejected, duplicate or valid, and reports whether it is valid.
func (u *upload) classifyRow(row *rowReader, person api.ImportPerson, isDuplicate bool) bool {
	person.Row = row.Number
	switch {
	case len(row.errors) > 0:
		u.report.Errors = append(u.report.Errors, row.errors...)
		u.report.RejectedRows = append(u.report.RejectedRows, api.ImportRejectedRow{Row: row.Number, Cells: u.getDisplayCells(row.Row)})
		return false
	case isDuplicate:
		u.report.DuplicateCount++
		u.report.DuplicateSample = appendSample(u.report.DuplicateSample, person)
		return false
	default:
		u.report.ValidCount++
		u.report.ValidSample = appendSample(u.report.ValidSample, person)
		return true
	}
}

func appendSample(sample []api.ImportPerson, person api.ImportPerson) []api.ImportPerson {
	if len(sample) == sampleSize {
		return sample
	}
	return append(sample, person)
}

// runImport checks the rows of file and, unless dryRun is true, saves the valid ones in the same transaction.
func runImport[Record any](
	ctx context.Context, pool *pgxpool.Pool, file *upload, dryRun *bool,
	checkRows func(tx pgx.Tx) ([]Record, error), save func(tx pgx.Tx, records []Record) error,
) error {
	isPreview, isIncomplete := optional.GetOr(dryRun, false), len(file.report.MissingFields) > 0
	switch {
	case isPreview && isIncomplete:
		return nil
	case isIncomplete:
		return problem.Invalid("import_fields_missing", fmt.Sprintf("no column or parameter gives %v", file.report.MissingFields))
	case !isPreview && file.needsDateOrder():
		return problem.InvalidField("date_order_required", "dateOrder", fmt.Sprintf("is required: %q can be day first or month first", *file.report.AmbiguousDate))
	}
	return pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		if isPreview {
			_, err := checkRows(tx)
			return err
		}
		// Imports run one at a time, so a retried upload sees the rows of the first as duplicates.
		if err := database.LockID(ctx, tx, session.GetActor(ctx).InstitutionID); err != nil {
			return err
		}
		records, err := checkRows(tx)
		if err != nil || len(records) == 0 {
			return err
		}
		return save(tx, records)
	})
}
