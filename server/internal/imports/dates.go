package imports

import (
	"cmp"

	"rostra/api"
	"rostra/internal/calendar"
	"rostra/internal/spreadsheet"
)

var dateFields = []api.ImportField{api.ImportFieldDob, api.ImportFieldAdmissionDate, api.ImportFieldLeftOn}

// settleDateOrder decides the order of day and month once, from all date columns together.
// A file with evidence for neither order, or for both, is ambiguous and needs requestedOrder.
func (u *upload) settleDateOrder(requestedOrder *api.DateOrder) {
	var dayFirstCell, monthFirstCell, ambiguousCell string
	for _, row := range u.table.Rows {
		reader := u.newRowReader(row)
		for _, field := range dateFields {
			cell := reader.getText(field)
			switch readings := u.parseDate(cell); {
			case !dependsOnOrder(readings):
			case readings.MonthFirst == nil:
				dayFirstCell = cell
			case readings.DayFirst == nil:
				monthFirstCell = cell
			default:
				ambiguousCell = cmp.Or(ambiguousCell, cell)
			}
		}
	}
	switch {
	case dayFirstCell != "" && monthFirstCell == "":
		u.report.DateOrder = new(string(api.DateOrderDayFirst))
	case monthFirstCell != "" && dayFirstCell == "":
		u.report.DateOrder = new(string(api.DateOrderMonthFirst))
	case ambiguousCell != "" || dayFirstCell != "":
		u.report.AmbiguousDate = new(truncateValue(cmp.Or(ambiguousCell, dayFirstCell)))
	}
	if requestedOrder != nil {
		u.report.DateOrder = new(string(*requestedOrder))
	}
}

func (u *upload) needsDateOrder() bool {
	return u.report.AmbiguousDate != nil && u.report.DateOrder == nil
}

func (u *upload) parseDate(cell string) spreadsheet.DateReadings {
	if cell == "" {
		return spreadsheet.DateReadings{}
	}
	return u.table.ParseDate(cell)
}

func dependsOnOrder(readings spreadsheet.DateReadings) bool {
	if readings.DayFirst == nil || readings.MonthFirst == nil {
		return readings.DayFirst != readings.MonthFirst
	}
	return *readings.DayFirst != *readings.MonthFirst
}

// readDate returns nil for an empty or rejected cell.
func (r *rowReader) readDate(field api.ImportField) *calendar.Date {
	cell := r.getText(field)
	readings, order := r.file.parseDate(cell), r.file.report.DateOrder
	if order == nil && dependsOnOrder(readings) {
		r.addError(field, api.ImportErrorCodeDateOrderUnknown, "")
		return nil
	}
	date := readings.DayFirst
	if order != nil && *order == string(api.DateOrderMonthFirst) {
		date = readings.MonthFirst
	}
	if date == nil && cell != "" {
		r.addError(field, api.ImportErrorCodeInvalidDate, "")
	}
	return date
}
