package marks

import (
	"bytes"
	"cmp"
	"context"
	"slices"
	"sort"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/paging"
	"rostra/internal/sections"
	"rostra/internal/session"
)

const weakestSubjectCount = 5

// selectExamResults returns the rows ungrouped: PostgreSQL takes three times as long as Go to total them at three levels.
const selectExamResults = `
	SELECT section_id, subject, mark_count, (total_marks * 100)::bigint, (total_max_marks * 100)::bigint, highest_percentage, lowest_percentage,
		band_counts[1], band_counts[2], band_counts[3], band_counts[4], band_counts[5]
	FROM exam_results WHERE institution_id = @institution AND academic_year = @year
		AND (@term::text IS NULL OR lower(term) = lower(@term)) AND (@exam::text IS NULL OR lower(exam) = lower(@exam))`

// GetResultsReport summarizes an academic year's marks by section and subject.
func (h Handler) GetResultsReport(ctx context.Context, request api.GetResultsReportRequestObject) (api.GetResultsReportResponseObject, error) {
	actor, filter := session.GetActor(ctx), request.Params
	page, err := paging.Parse[sectionKey](cmp.Or(filter.Limit, new(sections.DefaultLimit)), filter.Cursor)
	if err != nil {
		return nil, err
	}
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
	var results []api.SectionResult
	subjects := subjectsBySection{}
	batch := &pgx.Batch{}
	batch.Queue(selectExamResults+sectionFilter, args).Query(subjects.scanRows)
	batch.Queue(`SELECT id AS section_id, label AS section_label`+fromSections, args).Query(database.ScanAllInto(&results))
	if err := h.DB.SendBatch(ctx, batch).Close(); err != nil {
		return nil, err
	}
	results, summary := summarizeSections(results, subjects)
	report := api.ResultsReport{AcademicYear: academicYear, Summary: summary, SectionCount: len(results), WeakestSubjects: listWeakestSubjects(results)}
	if page.After != nil {
		results = slices.DeleteFunc(results, func(section api.SectionResult) bool { return getSortKey(section).compare(*page.After) <= 0 })
	}
	report.Items, report.NextCursor = paging.Trim(page, results, getSortKey)
	return api.GetResultsReport200JSONResponse(report), nil
}

// summarizeSections leaves out the sections that have no marks, and lists the lowest percentage first.
func summarizeSections(results []api.SectionResult, subjects subjectsBySection) ([]api.SectionResult, api.ResultSummary) {
	results = slices.DeleteFunc(results, func(section api.SectionResult) bool { return subjects[section.SectionID] == nil })
	var collegeTotals markTotals
	for index := range results {
		section := &results[index]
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
	slices.SortFunc(results, func(first, second api.SectionResult) int { return getSortKey(first).compare(getSortKey(second)) })
	return results, collegeTotals.buildSummary()
}

// sectionKey holds the values that the sections are sorted by.
type sectionKey struct {
	Percentage float64
	Label      string
	ID         uuid.UUID
}

func getSortKey(section api.SectionResult) sectionKey {
	return sectionKey{*section.Summary.Percentage, section.SectionLabel, section.SectionID}
}

func (k sectionKey) compare(other sectionKey) int {
	return cmp.Or(cmp.Compare(k.Percentage, other.Percentage), cmp.Compare(k.Label, other.Label), bytes.Compare(k.ID[:], other.ID[:]))
}

// listWeakestSubjects keeps the order of results among equal percentages.
func listWeakestSubjects(results []api.SectionResult) []api.WeakSubject {
	weakest := []api.WeakSubject{}
	for _, section := range results {
		for _, result := range section.Subjects {
			index := sort.Search(len(weakest), func(index int) bool {
				return *weakest[index].Result.Summary.Percentage > *result.Summary.Percentage
			})
			weakest = slices.Insert(weakest, index, api.WeakSubject{Result: result, Section: section})
			weakest = weakest[:min(len(weakest), weakestSubjectCount)]
		}
	}
	return weakest
}
