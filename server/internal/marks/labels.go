package marks

import (
	"context"

	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/session"
)

const (
	fromYearResults = `exam_results WHERE institution_id = @institution AND academic_year = @year`
	fromTimetable   = `timetable_slots WHERE institution_id = @institution`
)

// selectExamSpellings reads one index entry per distinct term and exam: the one that was entered first.
const selectExamSpellings = `
	WITH RECURSIVE spellings AS (
		(SELECT term, exam, first_entered_at FROM ` + fromYearResults + ` ORDER BY term, exam, first_entered_at LIMIT 1)
		UNION ALL
		SELECT following.* FROM spellings, LATERAL (
			SELECT term, exam, first_entered_at FROM ` + fromYearResults + ` AND (term, exam) > (spellings.term, spellings.exam)
			ORDER BY term, exam, first_entered_at LIMIT 1
		) AS following
	)
	SELECT * FROM spellings`

// selectSubjectSpellings returns a query of the subjects in source, a table with its WHERE clause.
// For all sections it reads one index entry per distinct subject.
func selectSubjectSpellings(source string, isForOneSection bool) string {
	if isForOneSection {
		return `SELECT subject FROM ` + source + ` AND section_id = @section`
	}
	return `
		WITH RECURSIVE spellings AS (
			(SELECT subject FROM ` + source + ` ORDER BY subject LIMIT 1)
			UNION ALL
			SELECT following.* FROM spellings, LATERAL (
				SELECT subject FROM ` + source + ` AND subject > spellings.subject ORDER BY subject LIMIT 1
			) AS following
		)
		SELECT * FROM spellings`
}

// ListMarkLabels returns the labels that forms and filters offer. Only subjects depend on sectionId.
func (h Handler) ListMarkLabels(ctx context.Context, request api.ListMarkLabelsRequestObject) (api.ListMarkLabelsResponseObject, error) {
	actor, sectionID := session.GetActor(ctx), request.Params.SectionID
	labels, err := database.QueryOne[api.MarkLabels](ctx, h.DB, `
		SELECT ARRAY(SELECT name FROM academic_years WHERE institution_id = @institution ORDER BY start_date DESC) AS academic_years,
			to_jsonb(ARRAY(
				SELECT jsonb_build_object('term', min(term), 'exam', min(exam)) FROM (`+selectExamSpellings+`) AS spellings
				GROUP BY lower(term), lower(exam) ORDER BY min(first_entered_at) DESC, lower(term) DESC, lower(exam) DESC
			)) AS exams,
			ARRAY(
				SELECT min(subject) FROM (
					(`+selectSubjectSpellings(fromTimetable, sectionID != nil)+`)
					UNION ALL
					(`+selectSubjectSpellings(fromYearResults, sectionID != nil)+`)
				) AS spellings
				GROUP BY lower(subject) ORDER BY lower(subject)
			) AS subjects`,
		pgx.NamedArgs{"institution": actor.InstitutionID, "year": getAcademicYear(actor, request.Params.AcademicYear), "section": sectionID})
	return api.ListMarkLabels200JSONResponse(labels), err
}
