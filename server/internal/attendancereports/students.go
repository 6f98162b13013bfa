package attendancereports

import (
	"bytes"
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/optional"
	"rostra/internal/paging"
	"rostra/internal/reportquery"
)

// selectTarget is the SQL expression of the institution's attendance target.
const selectTarget = `(SELECT attendance_target FROM institutions WHERE id = @institution_id)`

const (
	bitmapsInRange    = `attendance_bitmaps WHERE institution_id = @institution_id AND bits_until > @from AND bits_from <= @to`
	countEntryBits    = `count_attendance_bits(entry_bits, bits_from, @from, @to)`
	countAttendedBits = `count_attendance_bits(attended_bits, bits_from, @from, @to)`

	// selectStanding compares the columns attended_count and entry_count with the target.
	selectStanding = `
		coalesce(compute_percentage(attended_count, entry_count) < ` + selectTarget + `, false) AS is_below_target,
		count_classes_needed(attended_count, entry_count, ` + selectTarget + `) AS classes_needed`
)

// percentageKey holds the values that the list is sorted by.
type percentageKey struct {
	Percentage float64
	StudentID  uuid.UUID
}

func (c StudentCounts) getSortKey() percentageKey {
	return percentageKey{c.Percentage, c.StudentID}
}

func (c StudentCounts) compareWith(key percentageKey) int {
	if c.Percentage != key.Percentage {
		return cmp.Compare(c.Percentage, key.Percentage)
	}
	return bytes.Compare(c.StudentID[:], key.StudentID[:])
}

// ListAttendanceByStudent returns a page of the students who have entries in the scope.
func (h Handler) ListAttendanceByStudent(ctx context.Context, request api.ListAttendanceByStudentRequestObject) (api.ListAttendanceByStudentResponseObject, error) {
	params := request.Params
	scope, err := reportquery.NewScope(ctx, params.From, params.To, params.DepartmentID, params.SectionID)
	if err != nil {
		return nil, err
	}
	page, err := paging.Parse[percentageKey](params.Limit, params.Cursor)
	if err != nil {
		return nil, err
	}
	students, err := CountByStudent(ctx, h.DB, scope, optional.GetOr(params.BelowTarget, false))
	if err != nil {
		return nil, err
	}
	lowest, nextCursor := paging.Trim(page, selectLowest(students, page), StudentCounts.getSortKey)
	items, err := listStudentRows(ctx, h.DB, scope, lowest)
	return api.ListAttendanceByStudent200JSONResponse{Items: items, NextCursor: nextCursor, TotalCount: len(students)}, err
}

// selectLowest returns the rows of page in order, without sorting the other students.
func selectLowest(students []StudentCounts, page paging.Page[percentageKey]) []StudentCounts {
	var lowest []StudentCounts
	for _, student := range students {
		isOnEarlierPage := page.After != nil && student.compareWith(*page.After) <= 0
		isOnLaterPage := len(lowest) == page.QueryLimit() && student.compareWith(lowest[len(lowest)-1].getSortKey()) > 0
		if isOnEarlierPage || isOnLaterPage {
			continue
		}
		index, _ := slices.BinarySearchFunc(lowest, student.getSortKey(), StudentCounts.compareWith)
		lowest = slices.Insert(lowest, index, student)
		lowest = lowest[:min(len(lowest), page.QueryLimit())]
	}
	return lowest
}

// listStudentRows adds the name, contact, sections and standing to each of students.
func listStudentRows(ctx context.Context, db database.Querier, scope reportquery.Scope, students []StudentCounts) ([]api.StudentAttendanceRow, error) {
	return database.QueryAll[api.StudentAttendanceRow](ctx, db, `
		SELECT student_id, entry_count, attended_count, percentage, name, admission_no,
			`+reportquery.ContactPhone+` AS contact_phone, `+selectStanding+`,
			(
				SELECT string_agg(label, ', ' ORDER BY label) FROM (
					SELECT (SELECT label FROM sections WHERE institution_id = @institution_id AND id = section_id)
					FROM `+bitmapsInRange+scope.FilterSections("section_id")+` AND student_id = counts.student_id AND `+countEntryBits+` > 0
				) AS labels
			) AS section_label
		FROM `+BindStudentCounts(scope, students)+`
		JOIN students ON (students.institution_id, students.id) = (@institution_id, student_id)
		ORDER BY percentage, student_id`, scope.Args)
}
