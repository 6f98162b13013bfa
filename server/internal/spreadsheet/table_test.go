package spreadsheet_test

import (
	"archive/zip"
	"bytes"
	"strings"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"rostra/internal/problem"
	"rostra/internal/spreadsheet"
)

var options = spreadsheet.Options{
	IsKnownHeader: func(cell string) bool { return cell == "Name" || cell == "Phone" },
	MaxRowCount:   300,
}

func readTable(t *testing.T, content string) spreadsheet.Table {
	t.Helper()
	table, err := spreadsheet.Read([]byte(content), options)
	require.NoError(t, err)
	return table
}

// buildWorkbook returns an XLSX file whose first sheet holds rows, after applying each edit.
func buildWorkbook(t testing.TB, rows [][]any, edits ...func(*excelize.File) error) string {
	workbook := excelize.NewFile()
	for _, edit := range edits {
		require.NoError(t, edit(workbook))
	}
	for index, row := range rows {
		cell, err := excelize.CoordinatesToCellName(1, index+1)
		require.NoError(t, err)
		require.NoError(t, workbook.SetSheetRow("Sheet1", cell, &row))
	}
	buffer, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return buffer.String()
}

func buildZip(t *testing.T, entrySize int) string {
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	entry, err := archive.Create("xl/sharedStrings.xml")
	require.NoError(t, err)
	_, err = entry.Write(make([]byte, entrySize))
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	return buffer.String()
}

func TestLayoutsGiveTheSameCells(t *testing.T) {
	t.Parallel()
	for name, content := range map[string]string{
		"commas":              "Name,Phone\n\"Rao, Tara\",0123456789\n",
		"semicolons":          "Name;Phone\r\nRao, Tara;0123456789\r\n",
		"tabs":                "Name\tPhone\nRao, Tara\t0123456789",
		"carriage returns":    "Name;Phone\rRao, Tara;0123456789\r",
		"title and blanks":    "sep=;\nList, 2026, final;;\n;;\nName;Phone;\n  \nRao, Tara;0123456789;\n;;\n",
		"spaces":              "Name , Phone\n \"Rao,\u00a0Tara\", \u200e0123456789 \n",
		"repeated header":     "Name;Phone\nRao, Tara;0123456789\nName;Phone\n",
		"formula text guard":  "Name;Phone\nRao, Tara;=\"0123456789\"\n",
		"leading apostrophe":  "Name;Phone\nRao, Tara;'0123456789\n",
		"workbook with title": buildWorkbook(t, [][]any{{"List"}, {}, {"Name", "Phone"}, {"Rao, Tara", "0123456789"}}),
	} {
		table := readTable(t, content)

		require.Len(t, table.Rows, 1, name)
		assert.Equal(t, []string{"Rao, Tara", "0123456789"}, table.Rows[0].Cells, name)
	}
}

func TestFirstAccentOnRow200ArrivesIntact(t *testing.T) {
	t.Parallel()
	for name, textEncoding := range map[string]encoding.Encoding{
		"UTF-8": unicode.UTF8, "UTF-8 with BOM": unicode.UTF8BOM, "Windows-1252": charmap.Windows1252,
		"UTF-16LE": unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), "UTF-16BE": unicode.UTF16(unicode.BigEndian, unicode.UseBOM),
	} {
		for _, expected := range []string{"Zoë Núñez", "José", "Muñoz", "Renée D’Souza", "Søren Müller"} {
			content, err := textEncoding.NewEncoder().String("Name,Phone\n" + strings.Repeat("Tara Rao,9000000101\n", 198) + expected + ",\n")
			require.NoError(t, err)

			assert.Equal(t, []string{expected}, readTable(t, content).Rows[198].Cells, name)
		}
	}
}

func TestUnknownHeaderIsTheFirstFullRow(t *testing.T) {
	t.Parallel()

	assert.Equal(t, []string{"Nombre", "Teléfono"}, readTable(t, "Alumnos;\nNombre;Teléfono\nAna;600000102\n").Header)
}

func TestRowNumbersMatchTheSpreadsheet(t *testing.T) {
	t.Parallel()

	table := readTable(t, "Name,Address\nTara,\"Flat 2\nPune\"\n\nOmar,Kochi\n")

	assert.Equal(t, 4, table.Rows[1].Number)
}

func TestWorkbookDatesHonourThe1904Epoch(t *testing.T) {
	t.Parallel()
	table := readTable(t, buildWorkbook(t, [][]any{{"Name"}, {time.Date(2008, time.April, 3, 0, 0, 0, 0, time.UTC)}},
		func(workbook *excelize.File) error {
			return workbook.SetWorkbookProps(&excelize.WorkbookPropsOptions{Date1904: new(true)})
		}))

	assert.Equal(t, "2008-04-03", table.ParseDate(table.Rows[0].Cells[0]).DayFirst.String())
}

func TestWorkbookNumberStoredWithAnExponentKeepsItsDigits(t *testing.T) {
	t.Parallel()
	table := readTable(t, buildWorkbook(t, [][]any{{"Phone"}},
		func(workbook *excelize.File) error { return workbook.SetCellDefault("Sheet1", "A2", "9.0000001E9") }))

	assert.Equal(t, []string{"9000000100"}, table.Rows[0].Cells)
}

func TestWorksheetWithKnownHeadersIsSelected(t *testing.T) {
	t.Parallel()
	table := readTable(t, buildWorkbook(t, [][]any{{"Read me"}, {"Fill in the list"}}, func(workbook *excelize.File) error {
		if _, err := workbook.NewSheet("List"); err != nil {
			return err
		}
		return workbook.SetSheetCol("List", "A1", &[]string{"Name", "Tara"})
	}))

	assert.Equal(t, "List", table.Sheet)
}

func TestRefusalsNameTheirCause(t *testing.T) {
	t.Parallel()
	for _, test := range []struct{ content, code string }{
		{"", "file_empty"},
		{"Name,Phone\n,\n", "file_empty"},
		{"Name,Phone\n\"Tara,1\nOmar,2\n", "file_unclosed_quote"},
		{"Name\n" + strings.Repeat("Tara\n", 301), "file_too_many_rows"},
		{"Name" + strings.Repeat(",Phone", 200) + "\nTara\n", "file_too_many_columns"},
		{strings.Repeat("a", spreadsheet.MaxFileBytes+1), "file_too_large"},
		{buildZip(t, 65<<20), "file_too_large"},
		{buildZip(t, 10), "file_unreadable"},
		{"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR", "file_unreadable"},
		{"N\x00a\x00m\x00e\x00\n\x00A\x00", "file_unreadable"},
		{"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "file_legacy_workbook"},
	} {
		_, err := spreadsheet.Read([]byte(test.content), options)

		var refusal *problem.Error
		require.ErrorAs(t, err, &refusal, test.code)
		assert.Equal(t, test.code, refusal.Code)
	}
}

func FuzzRead(f *testing.F) {
	f.Add([]byte("Name,Phone\n\"Rao, Tara\",=\"0123\"\n"))
	f.Add([]byte("List;\r\nName;Born\r\nZo\xeb;03/04/2008\r\n"))
	f.Add([]byte("\xff\xfeN\x00a\x00m\x00e\x00\n\x00A\x00"))
	f.Add([]byte(buildWorkbook(f, [][]any{{"Name", "Phone"}, {"Tara", 9000000101}})))
	f.Fuzz(func(t *testing.T, content []byte) {
		table, err := spreadsheet.Read(content, options)
		if err != nil {
			var refusal *problem.Error
			require.ErrorAs(t, err, &refusal)
			return
		}
		for _, row := range table.Rows {
			for _, cell := range row.Cells {
				require.True(t, utf8.ValidString(cell) && !strings.ContainsRune(cell, 0), "PostgreSQL would refuse cell %q", cell)
				require.NotPanics(t, func() { table.ParseDate(cell) })
			}
		}
	})
}
