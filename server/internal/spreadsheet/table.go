// Package spreadsheet reads a CSV or XLSX file into a table of text cells, and parses date cells.
package spreadsheet

import (
	"bytes"
	"cmp"
	"fmt"
	"net/http"
	"slices"

	"rostra/internal/problem"
)

const (
	// MaxFileBytes is the size limit of a file.
	MaxFileBytes = 10 << 20
	// maxExpandedBytes limits both an unzipped workbook and the total text of its cells.
	maxExpandedBytes = 64 << 20
	maxColumnCount   = 200
	// headerSearchDepth is the number of non-blank rows in which the header must lie.
	headerSearchDepth = 30
)

var (
	zipSignature = []byte("PK\x03\x04")
	// The OLE container holds both Excel 97-2003 workbooks and password-protected XLSX files.
	oleSignature = []byte("\xd0\xcf\x11\xe0")
)

// Options describe the table that the caller expects.
type Options struct {
	// IsKnownHeader identifies the header row, the CSV delimiter and the worksheet.
	IsKnownHeader func(cell string) bool
	MaxRowCount   int
	// Sheet names the worksheet. When it is empty, the first with the most known headers is read.
	Sheet string
}

// Row is one non-blank row, without its trailing empty cells.
type Row struct {
	// Number is the row number that a spreadsheet program shows.
	Number int
	Cells  []string
	// width includes trailing empty cells.
	width int
}

// Table is a header and the rows below it.
type Table struct {
	Header []string
	Rows   []Row
	// Sheet and Sheets are empty for a CSV file.
	Sheet  string
	Sheets []string
	// Uses1904 selects the epoch of date serial numbers.
	Uses1904 bool
}

// rowSource calls visit for each row in order until visit returns false.
type rowSource func(visit func(number int, cells []string) bool) error

// Read parses content, whose format it takes from the bytes and not from a file name.
// Every error is a *problem.Error.
func Read(content []byte, options Options) (Table, error) {
	switch {
	case len(content) > MaxFileBytes:
		return Table{}, newTooLargeError(MaxFileBytes)
	case len(content) == 0:
		return Table{}, newEmptyError()
	case bytes.HasPrefix(content, zipSignature):
		return readWorkbook(content, options)
	case bytes.HasPrefix(content, oleSignature):
		return Table{}, problem.Invalid("file_legacy_workbook", "the file is an Excel 97-2003 or password-protected workbook; save it as XLSX or CSV")
	default:
		return readCSV(content, options)
	}
}

func buildTable(source rowSource, options Options) (Table, error) {
	rows, err := collectRows(source, headerSearchDepth+options.MaxRowCount+1)
	if err != nil {
		return Table{}, err
	}
	if len(rows) == 0 {
		return Table{}, newEmptyError()
	}
	headerIndex, _ := findHeader(rows, options)
	header := rows[headerIndex]
	rows = rows[headerIndex+1:]
	if len(rows) > options.MaxRowCount {
		return Table{}, problem.New(http.StatusRequestEntityTooLarge, "file_too_many_rows", fmt.Sprintf("the file exceeds %d rows", options.MaxRowCount)).
			With("maxRowCount", options.MaxRowCount)
	}
	// Printed lists repeat the header on each page.
	rows = slices.DeleteFunc(rows, func(row Row) bool { return slices.Equal(row.Cells, header.Cells) })
	if len(rows) == 0 {
		return Table{}, newEmptyError()
	}
	return Table{Header: padCells(header.Cells, min(header.width, maxColumnCount)), Rows: rows}, nil
}

// collectRows returns the first maxRowCount non-blank rows with cleaned cells, or those up to an error.
func collectRows(source rowSource, maxRowCount int) ([]Row, error) {
	var rows []Row
	var limitErr error
	byteCount := 0
	err := source(func(number int, cells []string) bool {
		row := Row{Number: number, width: len(cells)}
		for index, cell := range cells {
			if byteCount += len(cell); byteCount > maxExpandedBytes {
				limitErr = newTooLargeError(maxExpandedBytes)
				return false
			}
			if cleaned := cleanCell(cell); cleaned != "" {
				row.Cells = append(padCells(row.Cells, index), cleaned)
			}
		}
		if len(row.Cells) > 0 {
			rows = append(rows, row)
		}
		if len(row.Cells) > maxColumnCount {
			limitErr = problem.Invalid("file_too_many_columns", fmt.Sprintf("row %d exceeds %d columns", number, maxColumnCount))
		}
		return limitErr == nil && len(rows) < maxRowCount
	})
	return rows, cmp.Or(limitErr, err)
}

// findHeader returns the index and score of the first row with the most known headers.
// The count of filled cells breaks ties, which finds a header in an unknown language below a title.
func findHeader(rows []Row, options Options) (headerIndex, bestScore int) {
	for index, row := range rows[:min(len(rows), headerSearchDepth)] {
		score := 0
		for _, cell := range row.Cells {
			if options.IsKnownHeader(cell) {
				score += maxColumnCount
			} else if cell != "" {
				score++
			}
		}
		if score > bestScore {
			headerIndex, bestScore = index, score
		}
	}
	return headerIndex, bestScore
}

// selectBestSource returns the first candidate whose rows have the best header.
func selectBestSource[Candidate any](candidates []Candidate, open func(Candidate) rowSource, options Options) Candidate {
	best, bestScore := candidates[0], 0
	for _, candidate := range candidates {
		rows, _ := collectRows(open(candidate), headerSearchDepth) // The full read of the selected candidate reports errors.
		if _, score := findHeader(rows, options); score > bestScore {
			best, bestScore = candidate, score
		}
	}
	return best
}

func padCells(cells []string, width int) []string {
	return append(cells, make([]string, max(width-len(cells), 0))...)
}

func newEmptyError() error {
	return problem.Invalid("file_empty", "the file has no rows below a header row")
}

func newUnreadableError(cause string) error {
	return problem.Invalid("file_unreadable", "the file is not readable as CSV or XLSX: "+cause)
}

func newTooLargeError(maxBytes int) error {
	return problem.New(http.StatusRequestEntityTooLarge, "file_too_large", fmt.Sprintf("the file's content exceeds %d bytes", maxBytes))
}
