package marks

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/percentage"
	"rostra/internal/session"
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

// selectExamResults returns the rows ungrouped: PostgreSQL takes three times as long as Go to total them at three levels.
const selectExamResults = `
	SELECT section_id, subject, mark_count, (total_marks * 100)::bigint, (total_max_marks * 100)::bigint, highest_percentage, lowest_percentage,
		band_counts[1], band_counts[2], band_counts[3], band_counts[4], band_counts[5]
	FROM exam_results WHERE institution_id = @institution AND academic_year = @year
		AND (@term::text IS NULL OR lower(term) = lower(@term)) AND (@exam::text IS NULL OR lower(exam) = lower(@exam))`

// GetResultsReport summarizes an academic year's marks by section and subject.
func (h Handler) GetResultsReport(ctx context.Context, request api.GetResultsReportRequestObject) (api.GetResultsReportResponseObject, error) {
	actor, filter := session.GetActor(ctx), request.Params
	academicYear := getAcademicYear(actor, filter.AcademicYear)
	args := pgx.NamedArgs{
		"institution": actor.InstitutionID, "year": academicYear, "term": filter.Term, "exam": filter.Exam,
		"department": filter.DepartmentID, "section": filter.SectionID,
	}
	const fromSections = ` FROM sections WHERE institution_id = @institution
		AND (@department::uuid IS NULL OR department_id = @department) AND (@section::uuid IS NULL OR id = @section)`
	sectionFilter := ""
	if filter.DepartmentID != nil || filter.SectionID != nil {
		sectionFilter = ` AND section_id = ANY (ARRAY(SELECT id` + fromSections + `))`
	}
	var sections []api.SectionResult
	subjects := subjectsBySection{}
	batch := &pgx.Batch{}
	batch.Queue(selectExamResults+sectionFilter, args).Query(subjects.scanRows)
	batch.Queue(`SELECT id AS section_id, label AS section_label`+fromSections, args).Query(database.ScanAllInto(&sections))
	if err := h.DB.SendBatch(ctx, batch).Close(); err != nil {
		return nil, err
	}
	return api.GetResultsReport200JSONResponse(buildReport(academicYear, sections, subjects)), nil
}

// buildReport leaves out the sections that have no marks, and lists the lowest percentage first.
func buildReport(academicYear string, sections []api.SectionResult, subjects subjectsBySection) api.ResultsReport {
	sections = slices.DeleteFunc(sections, func(section api.SectionResult) bool { return subjects[section.SectionID] == nil })
	var collegeTotals markTotals
	for index := range sections {
		section := &sections[index]
		var sectionTotals markTotals
		for _, subject := range subjects[section.SectionID] {
			section.Subjects = append(section.Subjects, api.SubjectResult{Subject: subject.name, Summary: subject.buildSummary()})
			sectionTotals.add(subject.markTotals)
		}
		slices.SortFunc(section.Subjects, func(first, second api.SubjectResult) int {
			return cmp.Or(cmp.Compare(*first.Summary.Percentage, *second.Summary.Percentage), cmp.Compare(first.Subject, second.Subject))
		})
		section.Summary = sectionTotals.buildSummary()
		collegeTotals.add(sectionTotals)
	}
	slices.SortFunc(sections, func(first, second api.SectionResult) int {
		return cmp.Or(cmp.Compare(*first.Summary.Percentage, *second.Summary.Percentage), cmp.Compare(first.SectionLabel, second.SectionLabel))
	})
	return api.ResultsReport{AcademicYear: academicYear, Summary: collegeTotals.buildSummary(), Items: sections}
}
