package fees_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/internal/apitest"
)

// newDayBookFixture has three valid receipts and a void one today, and one receipt yesterday.
func newDayBookFixture(t *testing.T) fixture {
	t.Helper()
	college := newFixture(t)
	college.collectFee(apitest.Object{"amount": 500, "mode": "cash"})
	college.collectFee(apitest.Object{"amount": 1500, "mode": "card"})
	college.Management.Post(college.StudentPath+"/fees", buildPayment(apitest.Object{"amount": 250.25})).ExpectStatus(http.StatusCreated)
	college.voidReceipt(college.collectFee(apitest.Object{"mode": "bank"}), "Entered twice")
	college.collectFee(apitest.Object{"date": "2026-06-09"})
	return college
}

func TestDayBookTotalsByMode(t *testing.T) {
	t.Parallel()
	var lines []string
	for _, mode := range newDayBookFixture(t).getDayBook().Modes {
		lines = append(lines, fmt.Sprintf("%s: %s in %d", mode.Mode, mode.Total, mode.ReceiptCount))
	}

	assert.Equal(t, []string{"card: 1500 in 1", "cash: 750.25 in 2"}, lines)
}

func TestDayBookTotalsByCollector(t *testing.T) {
	t.Parallel()
	var lines []string
	for _, collector := range newDayBookFixture(t).getDayBook().Collectors {
		lines = append(lines, fmt.Sprintf("%s: %s, cash %s", collector.Name, collector.Total, collector.CashTotal))
	}

	assert.Equal(t, []string{"Leela Pillai: 2000, cash 500", "Asha Rao: 250.25, cash 250.25"}, lines)
}

func TestDayBookCountsVoidReceiptsSeparately(t *testing.T) {
	t.Parallel()
	dayBook := newDayBookFixture(t).getDayBook()

	assert.Equal(t, []int{3, 1}, []int{dayBook.ReceiptCount, dayBook.VoidCount})
}

func TestDayBookWithoutReceiptsTotalsZero(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "0", newFixture(t).getDayBook().Total.String())
}

func TestReceiptsArePagedInNumberOrderPastFourDigits(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	college.Exec(`INSERT INTO number_sequences (institution_id, kind, year, last_value) VALUES ($1, 'receipt', 2026, 9998)`, college.ID)
	college.collectFee(nil)
	college.collectFee(nil)

	first := apitest.Decode[api.FeeCollectionList](college.Admin.Get("/fees?limit=1&date=" + today))
	require.NotNil(t, first.NextCursor)
	second := apitest.Decode[api.FeeCollectionList](college.Admin.Get("/fees?limit=1&date=" + today + "&cursor=" + *first.NextCursor))

	assert.Equal(t, []string{"R-2026-10000", "R-2026-9999"}, []string{first.Items[0].ReceiptNo, second.Items[0].ReceiptNo})
}
