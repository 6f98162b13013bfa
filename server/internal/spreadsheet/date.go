package spreadsheet

import (
	"regexp"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"
	"golang.org/x/text/unicode/norm"

	"rostra/internal/calendar"
)

var (
	// Five digits cover 1927 to 2173 and keep a bare year such as 2008 from being read as a serial number.
	serialPattern    = regexp.MustCompile(`^(\d{5})(?:[.,]\d+)?$`)
	timeOfDayPattern = regexp.MustCompile(`[t ]\d\d?:\d\d.*$`)
	dateTokenPattern = regexp.MustCompile(`\d+|[a-z]+`)
	// Ordinal suffixes, "of" and weekday names carry no part of the date.
	fillerPattern = regexp.MustCompile(`^(st|nd|rd|th|of|(mon|tue|wed|thu|fri|sat|sun)[a-z]*)$`)

	unambiguousLayouts = []string{
		"2006 1 2", "20060102", "2006 Jan 2", "2 Jan 2006", "2 January 2006", "Jan 2 2006", "January 2 2006",
		"2 Jan 06", "2 January 06", "Jan 2 06",
	}
	dayFirstLayouts   = []string{"2 1 2006", "2 1 06"}
	monthFirstLayouts = []string{"1 2 2006", "1 2 06"}
)

// DateReadings are the dates that a cell means in each order of day and month; nil where it means none.
// Both are equal for a spelling that does not depend on the order.
type DateReadings struct {
	DayFirst, MonthFirst *calendar.Date
}

// ParseDate returns the readings of a cell of this table.
func (t Table) ParseDate(cell string) DateReadings {
	if date := t.ParseSerialDate(cell); date != nil {
		return DateReadings{date, date}
	}
	text := normalizeDateText(cell)
	if date := parseWithLayouts(text, unambiguousLayouts); date != nil {
		return DateReadings{date, date}
	}
	return DateReadings{parseWithLayouts(text, dayFirstLayouts), parseWithLayouts(text, monthFirstLayouts)}
}

// ParseSerialDate returns the date of a spreadsheet serial number, or nil for any other cell.
func (t Table) ParseSerialDate(cell string) *calendar.Date {
	match := serialPattern.FindStringSubmatch(cell)
	if match == nil {
		return nil
	}
	serial, _ := strconv.ParseFloat(match[1], 64)              // serialPattern admits digits only.
	instant, _ := excelize.ExcelDateToTime(serial, t.Uses1904) // It fails only for a negative serial.
	return new(calendar.DateOf(instant))
}

// normalizeDateText reduces a date to its parts with one space between them.
func normalizeDateText(cell string) string {
	text := timeOfDayPattern.ReplaceAllString(strings.ToLower(norm.NFKC.String(cell)), "")
	var parts []string
	for _, token := range dateTokenPattern.FindAllString(text, -1) {
		if token == "sept" {
			token = "sep"
		}
		if !fillerPattern.MatchString(token) {
			parts = append(parts, token)
		}
	}
	return strings.Join(parts, " ")
}

func parseWithLayouts(text string, layouts []string) *calendar.Date {
	for _, layout := range layouts {
		instant, err := time.Parse(layout, text)
		if err != nil {
			continue
		}
		// calendar.ParseDate enforces the range of years.
		if date, err := calendar.ParseDate(instant.Format(time.DateOnly)); err == nil {
			return &date
		}
	}
	return nil
}
