package fees

import (
	"context"
	"slices"

	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/database"
	"rostra/internal/optional"
	"rostra/internal/paging"
	"rostra/internal/problem"
	"rostra/internal/sections"
	"rostra/internal/session"
)

const selectSectionFees = `
	SELECT id AS section_id, course, year, name, label, amount, coalesce(fees.version, 1) AS version FROM sections
	LEFT JOIN section_fees AS fees ON (fees.institution_id, academic_year, section_id) = ($1, $2, id)
	WHERE sections.institution_id = $1`

// Each fee belongs to one section, so the difference of two index-only counts needs no join.
const selectUnsetFeeCount = `
	SELECT (SELECT count(*) FROM sections WHERE institution_id = $1)
		- (SELECT count(*) FROM section_fees WHERE institution_id = $1 AND academic_year = $2)`

// ListSectionFees returns one page of sections with their fee for one academic year.
func (h Handler) ListSectionFees(ctx context.Context, request api.ListSectionFeesRequestObject) (api.ListSectionFeesResponseObject, error) {
	actor := session.GetActor(ctx)
	page, err := sections.ParsePage(request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	var list api.ListSectionFees200JSONResponse
	list.AcademicYear, list.AcademicYears, err = resolveAcademicYear(ctx, h.DB, actor, request.Params.AcademicYear)
	if err != nil {
		return nil, err
	}
	args := []any{actor.InstitutionID, list.AcademicYear}
	pageSQL, pageArgs := sections.BuildPageQuery(selectSectionFees, args, page)
	batch := &pgx.Batch{}
	batch.Queue(pageSQL, pageArgs...).Query(database.ScanAllInto(&list.Items))
	batch.Queue(selectUnsetFeeCount, args...).QueryRow(func(row pgx.Row) error { return row.Scan(&list.UnsetCount) })
	if err := h.DB.SendBatch(ctx, batch).Close(); err != nil {
		return nil, err
	}
	list.Items, list.NextCursor = paging.Trim(page, list.Items, func(fee api.SectionFee) sections.SortKey {
		return sections.SortKey{Course: fee.Course, Year: fee.Year, Name: fee.Name}
	})
	return list, nil
}

// SetSectionFee replaces a section's fee for one academic year.
func (h Handler) SetSectionFee(ctx context.Context, request api.SetSectionFeeRequestObject) (api.SetSectionFeeResponseObject, error) {
	actor, body := session.GetActor(ctx), request.Body
	if err := problem.CheckTwoDecimals("amount", body.Amount); err != nil {
		return nil, err
	}
	academicYear, _, err := resolveAcademicYear(ctx, h.DB, actor, body.AcademicYear)
	if err != nil {
		return nil, err
	}
	sectionFee, err := database.InTransaction(ctx, h.DB, func(tx pgx.Tx) (api.SectionFee, error) {
		if err := database.LockID(ctx, tx, request.ID); err != nil {
			return api.SectionFee{}, err
		}
		before, err := database.QueryOne[api.SectionFee](ctx, tx, selectSectionFees+` AND id = $3`, actor.InstitutionID, academicYear, request.ID)
		if err != nil {
			return before, err
		}
		if err := problem.CheckVersion(body.Version, before.Version); err != nil {
			return before, err
		}
		after := before
		after.Amount, after.Version = &body.Amount, before.Version+1
		_, err = tx.Exec(ctx, `
			INSERT INTO section_fees (institution_id, academic_year, section_id, amount, version) VALUES ($1, $2, $3, $4, $5)
			ON CONFLICT (institution_id, academic_year, section_id) DO UPDATE SET amount = excluded.amount, version = excluded.version`,
			actor.InstitutionID, academicYear, request.ID, body.Amount, after.Version)
		if err != nil {
			return after, err
		}
		return after, audit.Record(ctx, tx, actor, audit.Entry{
			Topic: api.TopicFees, Action: "section_fee.updated", RecordID: request.ID, RecordLabel: after.Label + ", " + academicYear,
			Before: before, After: after,
		})
	})
	return api.SetSectionFee200JSONResponse(sectionFee), err
}

// resolveAcademicYear returns the requested year, or the current one when it is nil, and all years, latest first.
func resolveAcademicYear(ctx context.Context, db database.Querier, actor session.Actor, requested *string) (string, []string, error) {
	academicYear := optional.GetOr(requested, actor.AcademicYear)
	academicYears, err := database.QueryValues[string](ctx, db,
		`SELECT name FROM academic_years WHERE institution_id = $1 ORDER BY start_date DESC`, actor.InstitutionID)
	if err != nil {
		return "", nil, err
	}
	if !slices.Contains(academicYears, academicYear) {
		return "", nil, errUnknownYear
	}
	return academicYear, academicYears, nil
}
