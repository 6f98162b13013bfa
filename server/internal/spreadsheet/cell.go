package spreadsheet

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// textGuardPattern matches the two ways in which CSV writers make a spreadsheet keep a value as text:
// ="0123" and '=1+1. An apostrophe before a letter is part of a name.
var textGuardPattern = regexp.MustCompile(`(?s)^(?:="([^"]*)"|'([-+=@\d].*))$`)

// cleanCell removes what a reader of the spreadsheet cannot see.
func cleanCell(cell string) string {
	cell = strings.TrimSpace(norm.NFC.String(strings.Map(replaceInvisibleRune, cell)))
	if match := textGuardPattern.FindStringSubmatch(cell); match != nil {
		return strings.TrimSpace(match[1] + match[2])
	}
	return cell
}

func replaceInvisibleRune(character rune) rune {
	switch {
	case character == '\n', unicode.Is(unicode.Join_Control, character): // Joiners are part of Indic and Persian spelling.
		return character
	case unicode.IsSpace(character):
		return ' '
	case unicode.In(character, unicode.Cc, unicode.Cf):
		return -1
	default:
		return character
	}
}
