package spreadsheet

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"github.com/gogs/chardet"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"rostra/internal/problem"
)

var (
	delimiters      = []rune{',', ';', '\t', '|'}
	lineEndReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

	// encodingsByCharset lists what office software writes. Names give the detector too little
	// language to rank the other single-byte charsets, and ISO-8859-2 would turn ñ into ń.
	encodingsByCharset = map[string]encoding.Encoding{
		"UTF-8":        unicode.UTF8BOM,
		"UTF-16LE":     unicode.UTF16(unicode.LittleEndian, unicode.UseBOM),
		"UTF-16BE":     unicode.UTF16(unicode.BigEndian, unicode.UseBOM),
		"ISO-8859-1":   charmap.Windows1252,
		"windows-1252": charmap.Windows1252,
	}
)

func readCSV(content []byte, options Options) (Table, error) {
	text, err := decodeText(content)
	if err != nil {
		return Table{}, err
	}
	text = lineEndReplacer.Replace(text)
	delimiter := selectBestSource(delimiters, func(delimiter rune) rowSource { return openCSV(text, delimiter, true) }, options)
	// Strict quoting comes first, because lazy quoting lets an unclosed quote absorb all later rows.
	table, err := buildTable(openCSV(text, delimiter, false), options)
	if errors.Is(err, csv.ErrBareQuote) {
		table, err = buildTable(openCSV(text, delimiter, true), options)
	}
	// Some exports leave a stray NUL in a value, so NULs disqualify a file only when they are dense or it has no known header.
	nulCount := strings.Count(text, "\x00")
	if nulCount > len(text)/10 || nulCount > 0 && !slices.ContainsFunc(table.Header, options.IsKnownHeader) {
		return Table{}, newUnreadableError("it contains binary data")
	}
	if parseErr, ok := errors.AsType[*csv.ParseError](err); ok {
		return Table{}, problem.Invalid("file_unclosed_quote", fmt.Sprintf("line %d: %v", parseErr.StartLine, parseErr.Err)).With("line", parseErr.StartLine)
	}
	return table, err
}

func decodeText(content []byte) (string, error) {
	candidates, _ := chardet.NewTextDetector().DetectAll(content) // Its only error means that there is no candidate.
	for _, candidate := range candidates {
		if textEncoding, ok := encodingsByCharset[candidate.Charset]; ok {
			return textEncoding.NewDecoder().String(string(content))
		}
	}
	return "", newUnreadableError("its encoding is not UTF-8, UTF-16 or Windows-1252")
}

func openCSV(text string, delimiter rune, lazyQuotes bool) rowSource {
	return func(visit func(int, []string) bool) error {
		reader := csv.NewReader(strings.NewReader(text))
		reader.Comma, reader.LazyQuotes, reader.FieldsPerRecord = delimiter, lazyQuotes, -1
		reader.TrimLeadingSpace = delimiter != '\t' // Trimming would consume the tab after an empty cell.
		quotedLineBreakCount := 0
		for {
			cells, err := reader.Read()
			if errors.Is(err, io.EOF) {
				return nil
			}
			if err != nil {
				return err
			}
			line, _ := reader.FieldPos(0)
			if !visit(line-quotedLineBreakCount, cells) {
				return nil
			}
			for _, cell := range cells {
				quotedLineBreakCount += strings.Count(cell, "\n")
			}
		}
	}
}
