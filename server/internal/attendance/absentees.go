package attendance

import (
	"context"

	"github.com/google/uuid"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/paging"
	"rostra/internal/session"
)

type absenteeKey struct {
	AbsenceCount int16
	Name         *string
	StudentID    uuid.UUID
}

// ListAbsentees returns a page of the students who missed a class on the date, most periods missed first.
func (h Handler) ListAbsentees(ctx context.Context, request api.ListAbsenteesRequestObject) (api.ListAbsenteesResponseObject, error) {
	actor := session.GetActor(ctx)
	page, err := paging.Parse[absenteeKey](request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	var after absenteeKey
	if page.After != nil {
		after = *page.After
	}
	// Names order only the students with equal counts, so they are read for the counts that reach the page.
	// absence_count counts distinct periods, as the cursor does: a transferred student can miss one period in two sections.
	rows, err := database.QueryAll[api.Absentee](ctx, h.DB, `
		WITH section_absences AS NOT MATERIALIZED (
			SELECT * FROM attendance_absences WHERE institution_id = $1 AND date = $2 AND period_bits <> 0
				AND ($3::uuid IS NULL OR section_id IN (SELECT id FROM sections WHERE institution_id = $1 AND department_id = $3))
		), absences AS (
			SELECT student_id, bit_count(bit_or(period_bits)::bit(9)) AS absence_count, bit_or(period_bits) AS period_bits
			FROM section_absences GROUP BY student_id
		), candidates AS (
			SELECT * FROM absences WHERE absence_count = $4
			UNION ALL
			(SELECT * FROM absences WHERE $5::text IS NULL OR absence_count < $4 ORDER BY absence_count DESC FETCH FIRST $7 ROWS WITH TIES)
		)
		SELECT student_id, name, guardian_name, guardian_phone,
			(
				SELECT min((SELECT label FROM sections WHERE institution_id = $1 AND id = section_absences.section_id) COLLATE "C")
				FROM section_absences WHERE student_id = candidates.student_id
			) AS section_label,
			ARRAY(SELECT period FROM generate_series(1, 8) AS period WHERE period_bits & (1 << period) <> 0) AS absent_periods
		FROM candidates`+joinStudent+`
		WHERE absence_count <> $4 OR (sort_name, student_id) > (normalize_text($5) COLLATE "C", $6)
		ORDER BY absence_count DESC, sort_name, student_id LIMIT $7`,
		actor.InstitutionID, getDateOrToday(actor, request.Params.Date), request.Params.DepartmentID,
		after.AbsenceCount, after.Name, after.StudentID, page.QueryLimit())
	items, nextCursor := paging.Trim(page, rows, func(row api.Absentee) absenteeKey {
		return absenteeKey{int16(len(row.AbsentPeriods)), &row.Name, row.StudentID}
	})
	return api.ListAbsentees200JSONResponse{Items: items, NextCursor: nextCursor}, err
}
