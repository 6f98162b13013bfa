package reports

import (
	"context"
	"maps"
	"slices"
	"strings"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/reportquery"
)

const (
	daysToConvert = `greatest(converted_on - created_on, 0)`

	selectConversion = `
		count(*) FILTER (WHERE status = 'converted') AS converted_count,
		compute_percentage(count(*) FILTER (WHERE status = 'converted'), count(*)) AS conversion_rate`
)

// keysByDimension holds the SQL expression that groups enquiries by each dimension. The report and the
// rows behind its figures both use it. It is NULL for an enquiry that is in no group of the dimension.
var keysByDimension = map[api.EnquiryDimension]string{
	api.EnquiryDimensionStatus:     `status`,
	api.EnquiryDimensionSource:     `source`,
	api.EnquiryDimensionCourse:     `course`,
	api.EnquiryDimensionStaff:      `created_by`,
	api.EnquiryDimensionLostReason: `CASE WHEN status = 'lost' THEN lost_reason END`,
	api.EnquiryDimensionTimeToConvert: `CASE WHEN status = 'converted' THEN
		(ARRAY[0, 1, 8, 15, 31])[width_bucket(` + daysToConvert + `, ARRAY[0, 1, 8, 15, 31])] END`,
}

// selectEnquiries returns a FROM clause of the department's enquiries created from fromParameter to toExpression.
func selectEnquiries(scope reportquery.Scope, fromParameter, toExpression string) string {
	clause := `enquiries WHERE institution_id = @institution_id AND created_on BETWEEN ` + fromParameter + ` AND ` + toExpression
	if scope.DepartmentID != nil {
		clause += ` AND lower(course) IN (
			SELECT lower(course) FROM sections WHERE institution_id = @institution_id AND department_id = @department_id)`
	}
	return clause
}

// GetEnquiryReport returns the conversion of the range's enquiries, in total and by every dimension.
func (h Handler) GetEnquiryReport(ctx context.Context, request api.GetEnquiryReportRequestObject) (api.GetEnquiryReportResponseObject, error) {
	scope, err := reportquery.NewScope(ctx, request.Params.From, request.Params.To, request.Params.DepartmentID, nil)
	if err != nil {
		return nil, err
	}
	report, err := database.QueryOne[api.EnquiryReport](ctx, h.DB, `
		SELECT current.*, previous.total AS previous_total, previous.conversion_rate AS previous_conversion_rate
		FROM (
			SELECT count(*) AS total, `+selectConversion+`,
				percentile_cont(0.5) WITHIN GROUP (ORDER BY `+daysToConvert+`) FILTER (WHERE status = 'converted') AS median_days_to_convert
			FROM `+selectEnquiries(scope, "@from", "@to")+`
		) AS current, (
			SELECT count(*) AS total, `+selectConversion+` FROM `+selectEnquiries(scope, "@previous_from", "@from::date - 1")+`
		) AS previous`, scope.Args)
	if err != nil {
		return nil, err
	}
	report.Groups, err = database.QueryAll[api.EnquiryGroup](ctx, h.DB, buildEnquiryGroupQuery(scope), scope.Args)
	return api.GetEnquiryReport200JSONResponse(report), err
}

// buildEnquiryGroupQuery reads the enquiries once, into one row per combination of keys. It groups those
// by each dimension's exact value, then merges the few groups that differ only in case.
func buildEnquiryGroupQuery(scope reportquery.Scope) string {
	var keys, columns, groupQueries []string
	for _, dimension := range slices.Sorted(maps.Keys(keysByDimension)) {
		key, column := keysByDimension[dimension], string(dimension)+`_key`
		keys, columns = append(keys, key), append(columns, column)
		groupQueries = append(groupQueries, `
			SELECT '`+string(dimension)+`' AS dimension, `+column+`::text AS value, sum(count) AS count, sum(converted_count) AS converted_count
			FROM combinations WHERE `+column+` IS NOT NULL GROUP BY `+column)
	}
	return `
		WITH combinations (count, converted_count, ` + strings.Join(columns, `, `) + `) AS (
			SELECT count(*)::integer, count(student_id)::integer, ` + strings.Join(keys, `, `) + `
			FROM ` + selectEnquiries(scope, "@from", "@to") + ` GROUP BY ` + strings.Join(keys, `, `) + `
		)
		SELECT dimension, lower(value) AS key, min(coalesce(staff.name, value) COLLATE "C") AS label,
			sum(count) AS count, sum(converted_count) AS converted_count,
			compute_percentage(sum(converted_count)::bigint, sum(count)::bigint) AS conversion_rate
		FROM (` + strings.Join(groupQueries, ` UNION ALL `) + `) AS groups
		LEFT JOIN staff ON staff.institution_id = @institution_id AND staff.id = CASE WHEN dimension = 'staff' THEN value::uuid END
		GROUP BY dimension, key ORDER BY dimension, count DESC, label, key`
}

// ListEnquiryReportRows returns a page of the enquiries of one group, or of all, and the totals of all pages.
func (h Handler) ListEnquiryReportRows(ctx context.Context, request api.ListEnquiryReportRowsRequestObject) (api.ListEnquiryReportRowsResponseObject, error) {
	params := request.Params
	scope, err := reportquery.NewScope(ctx, params.From, params.To, params.DepartmentID, nil)
	if err != nil {
		return nil, err
	}
	enquiries := selectEnquiries(scope, "@from", "@to")
	if params.Dimension != nil {
		scope.Args["key"] = params.Key
		enquiries += ` AND lower((` + keysByDimension[*params.Dimension] + `)::text) = lower(coalesce(@key, ''))`
	}
	page, err := database.QueryOne[api.EnquiryReportPage](ctx, h.DB, `SELECT count(*) AS total_count, `+selectConversion+` FROM `+enquiries, scope.Args)
	if err != nil {
		return nil, err
	}
	page.Items, page.NextCursor, err = reportquery.PageQuery[api.EnquiryReportRow]{
		SQL: `
			SELECT id, name, phone, course, source, status, lost_reason, created_on,
				CASE WHEN status = 'converted' THEN ` + daysToConvert + ` END AS days_to_convert,
				(SELECT name FROM staff WHERE institution_id = @institution_id AND id = created_by) AS staff_name
			FROM ` + enquiries + ` AND (@after_id::uuid IS NULL OR (created_on, id) < (@after_date, @after_id))
			ORDER BY created_on DESC, id DESC LIMIT @limit`,
		Limit: params.Limit, Cursor: params.Cursor,
		GetSortKey: func(row api.EnquiryReportRow) reportquery.SortKey {
			return reportquery.SortKey{Date: &row.CreatedOn, ID: row.ID}
		},
	}.Run(ctx, h.DB, scope)
	return api.ListEnquiryReportRows200JSONResponse(page), err
}
