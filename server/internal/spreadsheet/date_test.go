package spreadsheet_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"rostra/internal/spreadsheet"
)

// formatReadings returns "dayFirst monthFirst".
func formatReadings(cell string) string {
	readings := spreadsheet.Table{}.ParseDate(cell)
	return fmt.Sprint(readings.DayFirst, readings.MonthFirst)
}

func TestUnambiguousSpellingsHaveOneReading(t *testing.T) {
	t.Parallel()
	for _, cell := range []string{
		"2008-09-03", "2008/9/3", "20080903", "2008-09-03 00:00:00", "2008-09-03T00:00:00Z", "39694", "39694.75",
		"3 Sep 2008", "03-SEP-08", "3rd of Sept. 2008", "September 3, 2008", "Wednesday, 3 September 2008",
	} {
		assert.Equal(t, "2008-09-03 2008-09-03", formatReadings(cell), cell)
	}
}

func TestNumericSpellingsHaveAReadingPerOrder(t *testing.T) {
	t.Parallel()
	for cell, expected := range map[string]string{
		"03/04/2008": "2008-04-03 2008-03-04", "3.4.08": "2008-04-03 2008-03-04",
		"25-06-2026": "2026-06-25 <nil>", "6/25/2026 12:00 AM": "<nil> 2026-06-25",
	} {
		assert.Equal(t, expected, formatReadings(cell), cell)
	}
}

func TestOtherCellsHaveNoReading(t *testing.T) {
	t.Parallel()
	for _, cell := range []string{"31/02/2008", "2008", "March 2008", "0208-03-14", "soon"} {
		assert.Equal(t, "<nil> <nil>", formatReadings(cell), cell)
	}
}
