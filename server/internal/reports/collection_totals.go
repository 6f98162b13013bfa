package reports

import (
	"cmp"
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

// dayTotal sums the receipts of one date and mode.
type dayTotal struct {
	receiptSum
	// index counts days from the start of the range. It is negative in the previous range.
	index int
	mode  string
}

// collectionTotals accumulates the day totals of a range and of the range before it.
type collectionTotals struct {
	from              calendar.Date
	current, previous receiptSum
	days              []receiptSum
	byMode            map[string]receiptSum
}

func newCollectionTotals(dates calendar.Range) *collectionTotals {
	return &collectionTotals{from: dates.From, days: make([]receiptSum, dates.DayCount()), byMode: map[string]receiptSum{}}
}

func (t *collectionTotals) addDay(day dayTotal) {
	if day.index < 0 {
		t.previous = t.previous.add(day.receiptSum)
		return
	}
	t.current = t.current.add(day.receiptSum)
	t.days[day.index] = t.days[day.index].add(day.receiptSum)
	t.byMode[day.mode] = t.byMode[day.mode].add(day.receiptSum)
}

func (t *collectionTotals) buildReport() api.CollectionReport {
	days, months := t.listPeriods()
	return api.CollectionReport{
		Total: t.current.getAmount(), ReceiptCount: t.current.receiptCount, PreviousTotal: t.previous.getAmount(),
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

// listModes returns the largest amount first.
func (t *collectionTotals) listModes() []api.ModeCollections {
	modes := []api.ModeCollections{}
	for mode, sum := range t.byMode {
		modes = append(modes, api.ModeCollections{Mode: api.FeeMode(mode), Amount: sum.getAmount(), ReceiptCount: sum.receiptCount})
	}
	slices.SortFunc(modes, func(first, second api.ModeCollections) int {
		return cmp.Or(second.Amount.Cmp(first.Amount), cmp.Compare(first.Mode, second.Mode))
	})
	return modes
}
