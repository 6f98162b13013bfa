package spreadsheet

import (
	"archive/zip"
	"bytes"
	"regexp"
	"slices"

	"github.com/shopspring/decimal"
	"github.com/xuri/excelize/v2"

	"rostra/internal/problem"
)

// storedExponentPattern matches a long number as some writers store it. In a workbook it is exact.
var storedExponentPattern = regexp.MustCompile(`^\d\.\d+[Ee]\+?\d\d?$`)

func readWorkbook(content []byte, options Options) (Table, error) {
	if err := checkUnzippedSize(content); err != nil {
		return Table{}, err
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{UnzipSizeLimit: maxExpandedBytes, UnzipXMLSizeLimit: maxExpandedBytes})
	if err != nil {
		return Table{}, newUnreadableError(err.Error())
	}
	defer workbook.Close()
	properties, err := workbook.GetWorkbookProps()
	if err != nil {
		return Table{}, newUnreadableError(err.Error())
	}
	sheets := slices.DeleteFunc(workbook.GetSheetList(), func(sheet string) bool {
		isVisible, err := workbook.GetSheetVisible(sheet)
		return err != nil || !isVisible
	})
	if len(sheets) == 0 {
		return Table{}, newUnreadableError("it has no visible worksheet")
	}
	open := func(sheet string) rowSource { return openSheet(workbook, sheet) }
	sheet := options.Sheet
	if sheet == "" {
		sheet = selectBestSource(sheets, open, options)
	} else if !slices.Contains(sheets, sheet) {
		return Table{}, problem.InvalidField("unknown_sheet", "sheet", "must name a visible worksheet")
	}
	table, err := buildTable(open(sheet), options)
	table.Sheet, table.Sheets, table.Uses1904 = sheet, sheets, properties.Date1904 != nil && *properties.Date1904
	// A workbook's cells cannot shift as a CSV row's can, so a cell past the header is an unnamed column.
	for _, row := range table.Rows {
		table.Header = padCells(table.Header, len(row.Cells))
	}
	return table, err
}

// checkUnzippedSize gives the size limit a code of its own; excelize reports it as an untyped error.
func checkUnzippedSize(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return newUnreadableError(err.Error())
	}
	remainingBytes := uint64(maxExpandedBytes)
	for _, file := range archive.File {
		if file.UncompressedSize64 > remainingBytes {
			return newTooLargeError(maxExpandedBytes)
		}
		remainingBytes -= file.UncompressedSize64
	}
	return nil
}

// openSheet yields raw values, so a date is its serial number whatever its display format.
func openSheet(workbook *excelize.File, sheet string) rowSource {
	return func(visit func(int, []string) bool) error {
		rows, err := workbook.Rows(sheet)
		if err != nil {
			return newUnreadableError(err.Error())
		}
		defer rows.Close()
		for number := 1; rows.Next(); number++ {
			cells, err := rows.Columns(excelize.Options{RawCellValue: true})
			if err != nil {
				return newUnreadableError(err.Error())
			}
			for index, cell := range cells {
				if storedExponentPattern.MatchString(cell) {
					cells[index] = decimal.RequireFromString(cell).String()
				}
			}
			if !visit(number, cells) {
				return nil
			}
		}
		if err := rows.Error(); err != nil {
			return newUnreadableError(err.Error())
		}
		return nil
	}
}
