package marks

import (
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/percentage"
)

// markTotals sums any number of exam_results rows. Marks are counted in hundredths.
type markTotals struct {
	markCount                           int
	marks, maxMarks                     int64
	highestPercentage, lowestPercentage float64
	bandCounts                          [5]int
}

func (t *markTotals) add(other markTotals) {
	if t.markCount == 0 {
		*t = other
		return
	}
	t.markCount, t.marks, t.maxMarks = t.markCount+other.markCount, t.marks+other.marks, t.maxMarks+other.maxMarks
	t.highestPercentage, t.lowestPercentage = max(t.highestPercentage, other.highestPercentage), min(t.lowestPercentage, other.lowestPercentage)
	for band, count := range other.bandCounts {
		t.bandCounts[band] += count
	}
}

func (t *markTotals) buildSummary() api.ResultSummary {
	summary := api.ResultSummary{MarkCount: t.markCount, BandCounts: t.bandCounts[:]}
	if t.markCount > 0 {
		summary.Percentage = new(percentage.Compute(t.marks, t.maxMarks))
		summary.HighestPercentage, summary.LowestPercentage = &t.highestPercentage, &t.lowestPercentage
	}
	return summary
}

type subjectTotals struct {
	markTotals
	name string
}

// subjectsBySection holds the totals of each section's subjects.
type subjectsBySection map[uuid.UUID][]subjectTotals

// add merges the spellings of a subject that differ only in case.
func (s subjectsBySection) add(sectionID uuid.UUID, added subjectTotals) {
	subjects := s[sectionID]
	for index := range subjects {
		if subject := &subjects[index]; strings.EqualFold(subject.name, added.name) {
			subject.name = min(subject.name, added.name)
			subject.add(added.markTotals)
			return
		}
	}
	s[sectionID] = append(subjects, added)
}

// scanRows reads the rows of selectExamResults.
func (s subjectsBySection) scanRows(rows pgx.Rows) error {
	var sectionID uuid.UUID
	var row subjectTotals
	targets := []any{&sectionID, &row.name, &row.markCount, &row.marks, &row.maxMarks, &row.highestPercentage, &row.lowestPercentage}
	for band := range row.bandCounts {
		targets = append(targets, &row.bandCounts[band])
	}
	_, err := pgx.ForEachRow(rows, targets, func() error {
		s.add(sectionID, row)
		return nil
	})
	return err
}
