package reports_test

import (
	"fmt"
	"math"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"rostra/internal/apitest"
	"rostra/internal/calendar"
)

func TestEveryReportEqualsARecount(t *testing.T) {
	t.Parallel()
	const scopeCount = 8
	for _, seed := range []uint64{1, 2, 3} {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			t.Parallel()
			h := generateHistory(t, seed)
			for range scopeCount {
				report := recount{history: h, t: t}
				report.drawScope()
				t.Log(report.formatQuery())
				report.checkAttendance()
				report.checkEnquiries()
				report.checkAdmissions()
				report.checkFees()
			}
		})
	}
}

// recount compares the reports of one random scope with loops over the history's records.
type recount struct {
	*history
	t     *testing.T
	dates calendar.Range
	// departmentID is uuid.Nil for the whole college.
	departmentID uuid.UUID
}

func (r *recount) drawScope() {
	from := historyStart.AddDays(r.random.IntN(60) - 8)
	r.dates = calendar.Range{From: from, To: from.AddDays(pickRandom(r.history, []int{0, r.random.IntN(30), r.random.IntN(90)}))}
	r.departmentID = pickRandom(r.history, append([]uuid.UUID{uuid.Nil, uuid.Nil}, r.departmentIDs...))
}

func (r *recount) formatQuery() string {
	return fmt.Sprintf("?from=%s&to=%s%s", r.dates.From, r.dates.To, r.formatDepartmentFilter())
}

func (r *recount) formatDepartmentFilter() string {
	if r.departmentID == uuid.Nil {
		return ""
	}
	return "&departmentId=" + r.departmentID.String()
}

func (r *recount) includes(candidate *section) bool {
	return r.departmentID == uuid.Nil || candidate.DepartmentID == r.departmentID
}

func (h *history) isMarked(slot classSlot) bool {
	return slices.ContainsFunc(h.classes, func(marked *class) bool { return marked.classSlot == slot })
}

func (s *student) getLastMembership() membership {
	return s.Memberships[len(s.Memberships)-1]
}

func (s *student) isActive() bool {
	return s.getLastMembership().Until == openEnded
}

// getSectionOn returns nil when the student was in no section on date.
func (s *student) getSectionOn(date calendar.Date) *section {
	for _, member := range s.Memberships {
		if !date.Before(member.From) && date.Before(member.Until) {
			return member.Section
		}
	}
	return nil
}

func containsDate(dates calendar.Range, date calendar.Date) bool {
	return !date.Before(dates.From) && !date.After(dates.To)
}

// ratio counts part out of Total, such as attended entries out of all entries.
type ratio struct{ Part, Total int }

func (r ratio) add(isPart bool) ratio {
	if isPart {
		r.Part++
	}
	r.Total++
	return r
}

func (r ratio) computePercentage() *float64 {
	if r.Total == 0 {
		return nil
	}
	return new(math.Round(float64(1000*r.Part)/float64(r.Total)) / 10)
}

func toCents(amount decimal.Decimal) int64 {
	return amount.Shift(2).IntPart()
}

// listAllRows follows the cursors of a paged list, with pages small enough that there are several.
func listAllRows[Row any](client *apitest.Client, path string) []Row {
	rows, cursor := []Row{}, ""
	for {
		page := apitest.Decode[struct {
			Items      []Row
			NextCursor *string
		}](client.Get(path + "&limit=7&cursor=" + cursor))
		rows = append(rows, page.Items...)
		if page.NextCursor == nil {
			return rows
		}
		cursor = *page.NextCursor
	}
}
