package demo

import (
	"context"
	"fmt"
	"slices"
	"sort"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/internal/calendar"
	"rostra/internal/numbering"
)

var (
	firstYearFeesByCourse = map[string]int{"B.Sc Physics": 57000, "B.Com": 48000, "BCA": 72000, "B.Sc Chemistry": 60000, "BA English": 42000}
	concessionReasons     = []string{"Merit scholarship", "Sibling concession", "Sports quota", "Child of a staff member"}
	// A repeated mode is drawn more often.
	receiptModes      = []string{"online", "online", "online", "online", "cash", "cash", "cash", "bank", "bank", "card"}
	referencePrefixes = map[string]string{"online": "UPI", "bank": "NEFT", "card": "POS"}
)

// feeAccount is what one student owes for the year, in whole rupees.
type feeAccount struct {
	Student
	AmountDue, ReceiptCount int
}

type receipt struct {
	StudentID  uuid.UUID
	Amount     int
	CreatedAt  time.Time
	VoidedAt   *time.Time
	VoidReason string
}

func seedFees(ctx context.Context, tx pgx.Tx, college *College) error {
	const yearlyIncrease, studentsPerConcession = 3000, 12
	var accounts []feeAccount
	var feeRows, concessionRows [][]any
	for _, section := range college.Sections {
		fee := firstYearFeesByCourse[section.Course] + (section.Year-1)*yearlyIncrease
		feeRows = append(feeRows, []any{college.ID, college.AcademicYear, section.ID, fee})
		for _, student := range section.Students {
			concession := 0
			if college.random.IntN(studentsPerConcession) == 0 {
				concession = pickRandom(college, []int{3000, 6000, 12000})
				concessionRows = append(concessionRows, []any{college.ID, college.AcademicYear, student.ID, concession, pickRandom(college, concessionReasons)})
			}
			accounts = append(accounts, feeAccount{Student: student, AmountDue: fee - concession})
		}
	}
	if err := copyRows(ctx, tx, "section_fees", []string{"institution_id", "academic_year", "section_id", "amount"}, feeRows); err != nil {
		return err
	}
	if err := copyRows(ctx, tx, "concessions", []string{"institution_id", "academic_year", "student_id", "amount", "reason"}, concessionRows); err != nil {
		return err
	}
	return insertReceipts(ctx, tx, college, college.buildReceipts(accounts))
}

// buildReceipts gives nearly every student a first receipt, and spreads the rest at random over
// those who were admitted long enough ago to have paid again.
func (c *College) buildReceipts(accounts []feeAccount) []receipt {
	const studentsPerNonPayer, receiptsPerVoid, minEnrolledDays = 60, 400, 90
	slices.SortStableFunc(accounts, func(first, second feeAccount) int { return first.AdmissionDate.Compare(second.AdmissionDate) })
	establishedCount := max(1, sort.Search(len(accounts), func(index int) bool {
		return c.Today.DaysSince(accounts[index].AdmissionDate) < minEnrolledDays
	}))
	voidCount := c.Size.ReceiptCount / receiptsPerVoid
	for index := range c.Size.ReceiptCount - voidCount {
		if index >= len(accounts) || c.random.IntN(studentsPerNonPayer) == 0 {
			index = c.random.IntN(establishedCount)
		}
		accounts[index].ReceiptCount++
	}
	var receipts []receipt
	for _, account := range accounts {
		receipts = append(receipts, c.buildInstalments(account)...)
	}
	for range voidCount {
		duplicate := pickRandom(c, receipts)
		duplicate.VoidedAt, duplicate.VoidReason = new(duplicate.CreatedAt), "Entered twice"
		receipts = append(receipts, duplicate)
	}
	slices.SortStableFunc(receipts, func(first, second receipt) int { return first.CreatedAt.Compare(second.CreatedAt) })
	return receipts
}

// buildInstalments splits the amount due. Some students have not paid their last instalment.
func (c *College) buildInstalments(account feeAccount) []receipt {
	const studentsPerDebtor, roundingUnit = 5, 500
	instalmentCount := account.ReceiptCount
	if c.random.IntN(studentsPerDebtor) == 0 {
		instalmentCount++
	}
	var receipts []receipt
	remainder := account.AmountDue
	for index := range account.ReceiptCount {
		amount := remainder / (instalmentCount - index) / roundingUnit * roundingUnit
		remainder -= amount
		date := c.pickInstalmentDate(account.AdmissionDate, index, instalmentCount)
		receipts = append(receipts, receipt{StudentID: account.ID, Amount: amount, CreatedAt: c.pickOfficeInstant(date)})
	}
	return receipts
}

// pickInstalmentDate returns a date some weeks after one of three terms starts, or today for a few late payers.
func (c *College) pickInstalmentDate(admissionDate calendar.Date, index, instalmentCount int) calendar.Date {
	const termCount, termDayCount, meanDelayDays, receiptsPerLatePayment, sunday = 3, 120, 28, 70, 7
	if index > 0 && index == instalmentCount-1 && c.random.IntN(receiptsPerLatePayment) == 0 {
		return c.Today
	}
	termIndex := min(termCount-1, (index*termCount+c.random.IntN(2))/instalmentCount)
	dueDate := c.YearStart.AddDays(termIndex * termDayCount)
	if dueDate.Before(admissionDate) {
		dueDate = admissionDate
	}
	date := dueDate.AddDays(int(c.random.ExpFloat64()*meanDelayDays) % (c.Today.DaysSince(dueDate) + 1))
	if date.ISOWeekday() == sunday && date.Before(c.Today) {
		return date.AddDays(1)
	}
	return date
}

// insertReceipts numbers receipts, which must be in chronological order, and stores them.
func insertReceipts(ctx context.Context, tx pgx.Tx, college *College, receipts []receipt) error {
	collectorIDs := college.listOfficeStaffIDs()
	countsByYear := map[int]int{}
	var rows [][]any
	for _, receipt := range receipts {
		date, mode, reference := calendar.DateOf(receipt.CreatedAt), pickRandom(college, receiptModes), ""
		if prefix, ok := referencePrefixes[mode]; ok {
			reference = fmt.Sprintf("%s %08d", prefix, college.random.IntN(100_000_000))
		}
		countsByYear[date.Year()]++
		rows = append(rows, []any{
			college.ID, college.newID(), receipt.StudentID, college.AcademicYear, receipt.Amount, date, mode, reference,
			numbering.Format(numbering.Receipt, date.Year(), countsByYear[date.Year()]), pickRandom(college, collectorIDs),
			receipt.VoidedAt, receipt.VoidReason, receipt.CreatedAt,
		})
	}
	for year, count := range countsByYear {
		if _, err := numbering.Reserve(ctx, tx, college.ID, numbering.Receipt, year, count); err != nil {
			return err
		}
	}
	columns := []string{
		"institution_id", "id", "student_id", "academic_year", "amount", "date", "mode", "reference",
		"receipt_no", "collected_by", "voided_at", "void_reason", "created_at",
	}
	return copyRows(ctx, tx, "fee_collections", columns, rows)
}
