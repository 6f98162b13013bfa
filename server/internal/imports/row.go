package imports

import (
	"regexp"
	"slices"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"golang.org/x/text/unicode/norm"

	"rostra/api"
	"rostra/internal/plaintext"
	"rostra/internal/spreadsheet"
)

const maxReportedValueLength = 80

var (
	placeholderPattern = regexp.MustCompile(`(?i)^(?:[-–—.?]+|#?n[/.]?a\.?|nil|null|none|not available)$`)
	// wholeNumberPattern matches 12.0, as a program writes a number that it holds as floating point.
	wholeNumberPattern = regexp.MustCompile(`^(\d+)[.,]00?$`)
	exponentPattern    = regexp.MustCompile(`(?i)^\d(?:[.,]\d+)?e\+?\d+$`)
	dashPattern        = regexp.MustCompile(`[\p{Pd}−]`)
)

// getContractSchemas lets a cell be validated by the rule that the API applies to the same field.
var getContractSchemas = sync.OnceValue(func() openapi3.Schemas {
	operations, err := api.LoadOperations()
	if err != nil {
		panic(err) // The server loaded the same embedded contract when it started.
	}
	return operations[0].Spec.Components.Schemas
})

// rowReader reads one row's cells by field and collects their errors.
type rowReader struct {
	spreadsheet.Row
	file   *upload
	errors []api.ImportError
}

func (u *upload) newRowReader(row spreadsheet.Row) *rowReader {
	reader := &rowReader{Row: row, file: u}
	// An unquoted delimiter inside a value shifts every later cell into the wrong column.
	if len(row.Cells) > len(u.table.Header) {
		reader.addError(api.ImportFieldIgnored, api.ImportErrorCodeExtraCells, "")
	}
	return reader
}

// addError keeps the first error of each field.
func (r *rowReader) addError(field api.ImportField, code api.ImportErrorCode, context string) {
	if slices.ContainsFunc(r.errors, func(existing api.ImportError) bool { return existing.Field == field }) {
		return
	}
	rowError := api.ImportError{Row: r.Number, Field: field, Code: code, Context: context}
	if index := slices.Index(r.file.columnFields, field); index >= 0 && field != api.ImportFieldIgnored {
		rowError.Column = r.file.table.Header[index]
		if index < len(r.Cells) {
			rowError.Value = truncateValue(r.file.getDisplayCells(r.Row)[index])
		}
	}
	r.errors = append(r.errors, rowError)
}

// getCell returns "" for a field with no column and for a placeholder such as N/A.
func (r *rowReader) getCell(field api.ImportField) string {
	index := slices.Index(r.file.columnFields, field)
	if index < 0 || index >= len(r.Cells) {
		return ""
	}
	cell := r.Cells[index]
	// "Na" and "Nil" are also names.
	if placeholderPattern.MatchString(cell) && (!slices.Contains(nameFields, field) || buildKey(cell) == "") {
		return ""
	}
	return cell
}

// getText returns a cell on one line.
func (r *rowReader) getText(field api.ImportField) string {
	return plaintext.CollapseSpaces(r.getCell(field))
}

// getIdentifier returns a cell that a spreadsheet may have stored as a number.
func (r *rowReader) getIdentifier(field api.ImportField) string {
	return wholeNumberPattern.ReplaceAllString(dashPattern.ReplaceAllString(norm.NFKC.String(r.getText(field)), "-"), "$1")
}

// validateCell returns value and adds an error with code when it violates the contract's schemaName.
func (r *rowReader) validateCell(field api.ImportField, value, schemaName string, code api.ImportErrorCode) string {
	if getContractSchemas()[schemaName].Value.VisitJSON(value) != nil {
		r.addError(field, code, "")
	}
	return value
}

func (r *rowReader) readName() string {
	name := r.getText(api.ImportFieldName)
	if name == "" {
		parts := []string{r.getText(api.ImportFieldFirstName), r.getText(api.ImportFieldMiddleName), r.getText(api.ImportFieldLastName)}
		name = strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), " ")
	}
	if name == "" {
		r.addError(api.ImportFieldName, api.ImportErrorCodeValueRequired, "")
	}
	return r.validateCell(api.ImportFieldName, name, "Name", api.ImportErrorCodeValueTooLong)
}

func (r *rowReader) readPhone(field api.ImportField) string {
	phone := r.getIdentifier(field)
	// A spreadsheet saves a long number to CSV as it displays it, so 9.19E+11 has lost its digits.
	if exponentPattern.MatchString(phone) {
		r.addError(field, api.ImportErrorCodePhoneRounded, "")
	}
	return r.validateCell(field, phone, "OptionalPhone", api.ImportErrorCodeInvalidPhone)
}

func (r *rowReader) readEmail() string {
	return r.validateCell(api.ImportFieldEmail, r.getText(api.ImportFieldEmail), "OptionalEmail", api.ImportErrorCodeInvalidEmail)
}

func truncateValue(value string) string {
	if characters := []rune(value); len(characters) > maxReportedValueLength {
		return string(characters[:maxReportedValueLength]) + "…"
	}
	return value
}
