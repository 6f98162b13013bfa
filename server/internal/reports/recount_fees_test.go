package reports_test

import (
	"slices"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

// getSection returns the section that the student last joined by the receipt's date, or else their first.
func (r *receipt) getSection() *section {
	placed := r.Student.Memberships[0].Section
	for _, member := range r.Student.Memberships {
		if !member.From.After(r.Date) {
			placed = member.Section
		}
	}
	return placed
}

func (r *recount) computeCentsDue(debtor *student) int64 {
	balance := toCents(debtor.getLastMembership().Section.Fee)
	for _, paid := range r.receipts {
		if paid.Student == debtor && !paid.IsVoid {
			balance -= toCents(paid.Amount)
		}
	}
	return max(balance, 0)
}

func (r *recount) checkFees() {
	r.checkCollections()
	r.checkBalances()
	r.checkAttention()
}

func (r *recount) checkCollections() {
	const monthLayout = "2006-01"
	expected := map[string]int64{"total": 0, "count": 0, "previous": 0}
	for _, paid := range r.receipts {
		switch {
		case paid.IsVoid || !r.includes(paid.getSection()):
		case containsDate(r.dates, paid.Date):
			expected["count"]++
			for _, key := range []string{"total", paid.Date.String(), paid.Date.Format(monthLayout), paid.Mode, "rows of " + paid.Mode} {
				expected[key] += toCents(paid.Amount)
			}
		case containsDate(r.dates.Previous(), paid.Date):
			expected["previous"] += toCents(paid.Amount)
		}
	}

	report := apitest.Decode[api.CollectionReport](r.Admin.Get("/reports/collections" + r.formatQuery()))
	actual := map[string]int64{"total": toCents(report.Total), "count": int64(report.ReceiptCount), "previous": toCents(report.PreviousTotal)}
	for layout, periods := range map[string][]api.CollectionPeriod{"2006-01-02": report.Days, monthLayout: report.Months} {
		for _, period := range periods {
			if period.ReceiptCount > 0 {
				actual[period.Date.Format(layout)] = toCents(period.Amount)
			}
		}
	}
	for _, group := range report.ByMode {
		mode := string(group.Mode)
		actual[mode] = toCents(group.Amount)
		for _, row := range listAllRows[api.CollectionReportRow](r.Admin, "/reports/collections/rows"+r.formatQuery()+"&mode="+mode) {
			actual["rows of "+mode] += toCents(row.Amount)
		}
	}
	assert.Equal(r.t, expected, actual)
	assert.Len(r.t, report.Days, r.dates.DayCount())
}

func (r *recount) checkBalances() {
	expected, actual := map[uuid.UUID]int64{}, map[uuid.UUID]int64{}
	var expectedTotal int64
	for _, debtor := range r.students {
		if centsDue := r.computeCentsDue(debtor); centsDue > 0 && r.includes(debtor.getLastMembership().Section) {
			expected[debtor.ID] = centsDue
			expectedTotal += centsDue
		}
	}

	path := "/reports/balances?" + r.formatDepartmentFilter()
	rows := listAllRows[api.OutstandingBalance](r.Admin, path)
	for _, row := range rows {
		actual[row.StudentID] += toCents(row.Balance)
	}
	assert.Equal(r.t, expected, actual)
	assert.Equal(r.t, expectedTotal, toCents(apitest.Decode[api.OutstandingBalancePage](r.Admin.Get(path)).Total))
	assert.True(r.t, slices.IsSortedFunc(rows, func(a, b api.OutstandingBalance) int { return b.Balance.Cmp(a.Balance) }))
}

func (r *recount) checkAttention() {
	attendanceByStudent := countAttendance(r.listEntries(r.dates, func(entry) bool { return true }), getStudentID)
	idsByReason := map[string][]uuid.UUID{"attendance": nil, "balance": nil, "both": nil}
	for _, candidate := range r.students {
		isBelow, owesFees := isBelowTarget(attendanceByStudent[candidate.ID.String()]), r.computeCentsDue(candidate) > 0
		for reason, applies := range map[string]bool{"attendance": isBelow, "balance": owesFees, "both": isBelow && owesFees} {
			if applies && candidate.isActive() && r.includes(candidate.getLastMembership().Section) {
				idsByReason[reason] = append(idsByReason[reason], candidate.ID)
			}
		}
	}

	for reason, expectedIDs := range idsByReason {
		var actualIDs []uuid.UUID
		for _, row := range listAllRows[api.AttentionRow](r.Admin, "/reports/attention"+r.formatQuery()+"&reason="+reason) {
			actualIDs = append(actualIDs, row.StudentID)
		}
		assert.ElementsMatch(r.t, expectedIDs, actualIDs, reason)
	}
	expectedCounts := api.AttentionCounts{Attendance: len(idsByReason["attendance"]), Balance: len(idsByReason["balance"]), Both: len(idsByReason["both"])}
	assert.Equal(r.t, expectedCounts, apitest.Decode[api.AttentionPage](r.Admin.Get("/reports/attention"+r.formatQuery())).Counts)
}
