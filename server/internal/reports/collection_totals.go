package reports

import (
	"slices"

	"github.com/shopspring/decimal"

	"rostra/api"
	"rostra/internal/calendar"
)

// receiptSum counts money in hundredths, because reading and adding a year of decimals takes longer than the query.
type receiptSum struct {
	hundredths   int64
	receiptCount int
}

func (s receiptSum) add(other receiptSum) receiptSum {
	return receiptSum{s.hundredths + other.hundredths, s.receiptCount + other.receiptCount}
}

func (s receiptSum) getAmount() decimal.Decimal {
	return decimal.New(s.hundredths, -2)
}

// feeModes are the modes that have columns in collection_day_totals.
var feeModes = [...]api.FeeMode{api.FeeModeBank, api.FeeModeCard, api.FeeModeCash, api.FeeModeOnline}

// modeSums holds one sum per element of feeModes.
type modeSums [len(feeModes)]receiptSum

// sumModes returns the sum of mode, or of all modes when it is nil.
func (s modeSums) sumModes(mode *api.FeeMode) (total receiptSum) {
	for index, sum := range s {
		if mode == nil || *mode == feeModes[index] {
			total = total.add(sum)
		}
	}
	return total
}

// collectionTotals accumulates the day totals of a range and of the range before it.
type collectionTotals struct {
	from     calendar.Date
	previous receiptSum
	days     []receiptSum
	byMode   modeSums
}

func newCollectionTotals(dates calendar.Range) *collectionTotals {
	return &collectionTotals{from: dates.From, days: make([]receiptSum, dates.DayCount())}
}

// addDay adds the day at dayIndex, which is negative in the previous range.
func (t *collectionTotals) addDay(dayIndex int, sums modeSums) {
	if dayIndex < 0 {
		t.previous = t.previous.add(sums.sumModes(nil))
		return
	}
	t.days[dayIndex] = sums.sumModes(nil)
	for index, sum := range sums {
		t.byMode[index] = t.byMode[index].add(sum)
	}
}

func (t *collectionTotals) buildReport() api.CollectionReport {
	total := t.byMode.sumModes(nil)
	days, months := t.listPeriods()
	return api.CollectionReport{
		Total: total.getAmount(), ReceiptCount: total.receiptCount, PreviousTotal: t.previous.getAmount(),
		Days: days, Months: months, ByMode: t.listModes(),
	}
}

// listPeriods dates each month by its first day within the range.
func (t *collectionTotals) listPeriods() (days, months []api.CollectionPeriod) {
	days = make([]api.CollectionPeriod, len(t.days))
	monthStart, monthSum := t.from, receiptSum{}
	for index, daySum := range t.days {
		date := t.from.AddDays(index)
		days[index], monthSum = newCollectionPeriod(date, daySum), monthSum.add(daySum)
		if nextDate := date.AddDays(1); nextDate.Day() == 1 || index == len(t.days)-1 {
			months = append(months, newCollectionPeriod(monthStart, monthSum))
			monthStart, monthSum = nextDate, receiptSum{}
		}
	}
	return days, months
}

func newCollectionPeriod(date calendar.Date, sum receiptSum) api.CollectionPeriod {
	return api.CollectionPeriod{Date: date, Amount: sum.getAmount(), ReceiptCount: sum.receiptCount}
}

// listModes returns the modes that have receipts, the largest amount first.
func (t *collectionTotals) listModes() []api.ModeCollections {
	modes := []api.ModeCollections{}
	for index, sum := range t.byMode {
		if sum.receiptCount > 0 {
			modes = append(modes, api.ModeCollections{Mode: feeModes[index], Amount: sum.getAmount(), ReceiptCount: sum.receiptCount})
		}
	}
	slices.SortStableFunc(modes, func(first, second api.ModeCollections) int { return second.Amount.Cmp(first.Amount) })
	return modes
}
