package marks

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/session"
)

// resultRow is the summary of a subject in a section, of a section (Subject is nil) or of all (SectionID is nil too).
type resultRow struct {
	api.ResultSummary
	SectionID    *uuid.UUID
	SectionLabel string
	Subject      *string
}

// RebuildResults recomputes the exam_results rows of sectionIDs in academicYear from mark_records.
func RebuildResults(ctx context.Context, tx pgx.Tx, institutionID uuid.UUID, academicYear string, sectionIDs []uuid.UUID) error {
	const scope = `institution_id = $1 AND academic_year = $2 AND section_id = ANY ($3)`
	batch := &pgx.Batch{}
	batch.Queue(`DELETE FROM exam_results WHERE `+scope, institutionID, academicYear, sectionIDs)
	batch.Queue(`
		INSERT INTO exam_results (institution_id, academic_year, section_id, term, exam, subject, mark_count, total_marks, total_max_marks,
			highest_percentage, lowest_percentage, band_counts, first_entered_at)
		SELECT $1, $2, section_id, min(term), min(exam), min(subject), count(*), sum(marks), sum(max_marks), max(percentage), min(percentage),
			ARRAY[
				count(*) FILTER (WHERE band = 0), count(*) FILTER (WHERE band = 1), count(*) FILTER (WHERE band = 2),
				count(*) FILTER (WHERE band = 3), count(*) FILTER (WHERE band = 4)
			], min(created_at)
		FROM mark_records, compute_mark_percentage(marks, max_marks) AS percentage, width_bucket(percentage, '{40,60,75,90}'::float8[]) AS band
		WHERE `+scope+` GROUP BY section_id, lower(term), lower(exam), lower(subject)`, institutionID, academicYear, sectionIDs)
	return tx.SendBatch(ctx, batch).Close()
}

// GetResultsReport summarizes an academic year's marks by section and subject.
func (h Handler) GetResultsReport(ctx context.Context, request api.GetResultsReportRequestObject) (api.GetResultsReportResponseObject, error) {
	actor, filter := session.GetActor(ctx), request.Params
	academicYear := getAcademicYear(actor, filter.AcademicYear)
	rows, err := database.QueryAll[resultRow](ctx, h.DB, `
		SELECT section_id, coalesce(min(label), '') AS section_label, CASE WHEN GROUPING(lower(subject)) = 0 THEN min(subject) END AS subject,
			coalesce(sum(mark_count), 0) AS mark_count, compute_mark_percentage(sum(total_marks), sum(total_max_marks)) AS percentage,
			max(highest_percentage) AS highest_percentage, min(lowest_percentage) AS lowest_percentage,
			array_replace(
				ARRAY[sum(band_counts[1]), sum(band_counts[2]), sum(band_counts[3]), sum(band_counts[4]), sum(band_counts[5])], NULL, 0
			) AS band_counts
		FROM exam_results AS results
		JOIN sections ON (sections.institution_id, sections.id) = (results.institution_id, section_id)
		WHERE results.institution_id = @institution AND academic_year = @year
			AND (@term::text IS NULL OR lower(term) = lower(@term)) AND (@exam::text IS NULL OR lower(exam) = lower(@exam))
			AND (@department::uuid IS NULL OR department_id = @department) AND (@section::uuid IS NULL OR section_id = @section)
		GROUP BY ROLLUP (section_id, lower(subject))
		ORDER BY GROUPING(section_id, lower(subject)) DESC, percentage, section_label, 3`,
		pgx.NamedArgs{
			"institution": actor.InstitutionID, "year": academicYear, "term": filter.Term, "exam": filter.Exam,
			"department": filter.DepartmentID, "section": filter.SectionID,
		})
	return api.GetResultsReport200JSONResponse(buildReport(academicYear, rows)), err
}

// buildReport nests rows, in which each section precedes its subjects.
func buildReport(academicYear string, rows []resultRow) api.ResultsReport {
	report := api.ResultsReport{AcademicYear: academicYear, Items: []api.SectionResult{}}
	indexesBySection := map[uuid.UUID]int{}
	for _, row := range rows {
		switch {
		case row.SectionID == nil:
			report.Summary = row.ResultSummary
		case row.Subject == nil:
			indexesBySection[*row.SectionID] = len(report.Items)
			report.Items = append(report.Items, api.SectionResult{SectionID: *row.SectionID, SectionLabel: row.SectionLabel, Summary: row.ResultSummary})
		default:
			section := &report.Items[indexesBySection[*row.SectionID]]
			section.Subjects = append(section.Subjects, api.SubjectResult{Subject: *row.Subject, Summary: row.ResultSummary})
		}
	}
	return report
}

// ListMarkLabels returns the labels that forms and filters offer. Only subjects depend on sectionId.
func (h Handler) ListMarkLabels(ctx context.Context, request api.ListMarkLabelsRequestObject) (api.ListMarkLabelsResponseObject, error) {
	actor := session.GetActor(ctx)
	labels, err := database.QueryOne[api.MarkLabels](ctx, h.DB, `
		SELECT ARRAY(SELECT name FROM academic_years WHERE institution_id = $1 ORDER BY start_date DESC) AS academic_years,
			to_jsonb(ARRAY(
				SELECT jsonb_build_object('term', min(term), 'exam', min(exam)) FROM (
					SELECT term, exam, min(first_entered_at) AS first_entered_at FROM exam_results
					WHERE institution_id = $1 AND academic_year = $2 GROUP BY term, exam
				) AS spellings
				GROUP BY lower(term), lower(exam) ORDER BY min(first_entered_at) DESC, lower(term) DESC, lower(exam) DESC
			)) AS exams,
			ARRAY(
				SELECT min(subject) FROM (
					SELECT subject FROM timetable_slots WHERE institution_id = $1 AND ($3::uuid IS NULL OR section_id = $3)
					UNION
					SELECT subject FROM exam_results WHERE institution_id = $1 AND academic_year = $2 AND ($3::uuid IS NULL OR section_id = $3)
				) AS spellings
				GROUP BY lower(subject) ORDER BY lower(subject)
			) AS subjects`, actor.InstitutionID, getAcademicYear(actor, request.Params.AcademicYear), request.Params.SectionID)
	return api.ListMarkLabels200JSONResponse(labels), err
}
