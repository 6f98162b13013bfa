package imports

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"rostra/api"
	"rostra/internal/problem"
)

const (
	ownerPrefix    = `(?:(?:student|candidate|staff|employee)s?)?`
	guardianWords  = `(?:(?:guardian|father|mother|parent)s?(?:or)?)+`
	phoneWords     = `(?:phone|ph|mobile|mob|cell|contact|tel|telephone|whatsapp)+(?:no|number)?`
	admissionWords = `(?:admission|admn?|enroll?ment)`
	// headerHint matches notes such as "(optional)" and "(dd/mm/yyyy)".
	headerHint = `(?:optional|required|[dmy]{6,9})?`
)

// headerPatterns match the key (see buildKey) of each wording that offices use for a field.
var headerPatterns = map[api.ImportField]*regexp.Regexp{
	api.ImportFieldAdmissionNo:   compileHeader(`(?:` + admissionWords + `|reg|regn|regd|register|registration)(?:no|num|number|id|#)|studentid|grno`),
	api.ImportFieldName:          compileHeader(`(?:full)?name(?:infull|of(?:the)?(?:student|candidate|staff|employee))?|student`),
	api.ImportFieldFirstName:     compileHeader(`(?:first|given|fore)names?`),
	api.ImportFieldMiddleName:    compileHeader(`middlenames?`),
	api.ImportFieldLastName:      compileHeader(`(?:last|family|sur)name`),
	api.ImportFieldDob:           compileHeader(`dob|dateofbirth|birth(?:date|day)|born`),
	api.ImportFieldGender:        compileHeader(`(?:gender|sex)(?:mf)?|mf`),
	api.ImportFieldPhone:         compileHeader(phoneWords),
	api.ImportFieldEmail:         compileHeader(`(?:work)?e?mail(?:id|address)?`),
	api.ImportFieldAddress:       compileHeader(`(?:home|postal|permanent|residential|current)?address`),
	api.ImportFieldGuardianName:  compileHeader(guardianWords + `(?:name)?|nameof(?:the)?` + guardianWords),
	api.ImportFieldGuardianPhone: compileHeader(guardianWords + phoneWords + `|` + phoneWords + `(?:of)?` + guardianWords),
	api.ImportFieldDepartment:    compileHeader(`(?:department|dept)(?:name)?`),
	api.ImportFieldCourse:        compileHeader(`(?:course|program|programme|degree|class)(?:name)?`),
	api.ImportFieldYear:          compileHeader(`(?:study|current)?(?:year|yr)(?:ofstudy)?`),
	api.ImportFieldSection:       compileHeader(`(?:section|sec|division|div)(?:name)?`),
	api.ImportFieldAdmissionDate: compileHeader(`dateof(?:` + admissionWords + `|joining)|(?:` + admissionWords + `|joining|join)date|do[aj]|(?:admitted|joined)(?:on)?`),
	api.ImportFieldStatus:        compileHeader(`status`),
	api.ImportFieldLeftOn:        compileHeader(`lefton|leavingdate|dateofleaving`),
	api.ImportFieldRole:          compileHeader(`role|designation|position`),
}

var nameFields = []api.ImportField{api.ImportFieldName, api.ImportFieldFirstName, api.ImportFieldMiddleName, api.ImportFieldLastName}

func compileHeader(wordings string) *regexp.Regexp {
	return regexp.MustCompile(`^` + ownerPrefix + `(?:` + wordings + `)` + headerHint + `$`)
}

// buildKey removes case, Latin accents, spaces and punctuation: "B.Sc Physics" and "BSC PHYSICS" share a key.
func buildKey(text string) string {
	const firstLatinAccent, lastLatinAccent = '\u0300', '\u036f'
	return strings.Map(func(character rune) rune {
		isAccent := character >= firstLatinAccent && character <= lastLatinAccent
		isSignificant := unicode.In(character, unicode.Letter, unicode.Mark, unicode.Number) || character == '+' || character == '#'
		if isAccent || !isSignificant {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(text))
}

func matchHeader(header string, fields []api.ImportField) api.ImportField {
	key := buildKey(header)
	for _, field := range fields {
		if headerPatterns[field].MatchString(key) {
			return field
		}
	}
	return api.ImportFieldIgnored
}

// matchColumns returns the field of each column. Of two columns for one field, the first is used.
func matchColumns(headers []string, fields []api.ImportField) []api.ImportField {
	columnFields := make([]api.ImportField, len(headers))
	for index, header := range headers {
		field := matchHeader(header, fields)
		if slices.Contains(columnFields, field) {
			field = api.ImportFieldIgnored
		}
		columnFields[index] = field
	}
	// Beside a "Surname" column, "Name" holds the first name.
	nameIndex := slices.Index(columnFields, api.ImportFieldName)
	if nameIndex >= 0 && buildKey(headers[nameIndex]) == "name" &&
		slices.Contains(columnFields, api.ImportFieldLastName) && !slices.Contains(columnFields, api.ImportFieldFirstName) {
		columnFields[nameIndex] = api.ImportFieldFirstName
	}
	return columnFields
}

// parseColumns validates the columns parameter.
func parseColumns(parameter string, columnCount int, fields []api.ImportField) ([]api.ImportField, error) {
	var columnFields []api.ImportField
	for name := range strings.SplitSeq(parameter, ",") {
		field := api.ImportField(name)
		if field != api.ImportFieldIgnored && (!slices.Contains(fields, field) || slices.Contains(columnFields, field)) {
			return nil, problem.InvalidField("invalid_columns", "columns", fmt.Sprintf("field %q is unknown or repeated", name))
		}
		columnFields = append(columnFields, field)
	}
	if len(columnFields) != columnCount {
		return nil, problem.InvalidField("invalid_columns", "columns", fmt.Sprintf("must list %d fields, one per column", columnCount))
	}
	return columnFields, nil
}
