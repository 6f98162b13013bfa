// Package reportquery builds the filters and pages that all report queries share.
package reportquery

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/internal/calendar"
	"rostra/internal/session"
)

// ContactPhone is the SQL expression of the number to call about a row of students.
const ContactPhone = `coalesce(nullif(students.guardian_phone, ''), students.phone)`

// RangeDates is an SQL FROM item with one row, named date, per date from @from to @to.
const RangeDates = `(SELECT @from::date + day_offset AS date FROM generate_series(0, @to::date - @from::date) AS day_offset) AS dates`

// Scope is the date range and the part of the caller's institution that a report covers.
type Scope struct {
	Dates                   calendar.Range
	DepartmentID, SectionID *uuid.UUID
	// Args binds @institution_id, @from, @to, @previous_from, @department_id and @section_id.
	Args pgx.NamedArgs
}

// NewScope validates the range. A nil departmentID or sectionID selects all of them.
func NewScope(ctx context.Context, from, to calendar.Date, departmentID, sectionID *uuid.UUID) (Scope, error) {
	dates, err := calendar.NewRange(from, to)
	if err != nil {
		return Scope{}, err
	}
	return Scope{Dates: dates, DepartmentID: departmentID, SectionID: sectionID, Args: pgx.NamedArgs{
		"institution_id": session.GetActor(ctx).InstitutionID,
		"from":           from,
		"to":             to,
		"previous_from":  dates.Previous().From,
		"department_id":  departmentID,
		"section_id":     sectionID,
	}}, nil
}

// FilterSections returns the " AND …" conditions that limit column, a section id, to the scope.
// An absent filter adds no SQL, so each combination gets a query plan of its own.
func (s Scope) FilterSections(column string) string {
	conditions := ""
	if s.SectionID != nil {
		conditions += ` AND ` + column + ` = @section_id`
	}
	if s.DepartmentID != nil {
		conditions += ` AND ` + column + ` IN (SELECT id FROM sections WHERE institution_id = @institution_id AND department_id = @department_id)`
	}
	return conditions
}

// FilterEqual returns " AND expression = @name" and binds value to name, or "" when value is nil.
func FilterEqual[Value any](scope Scope, expression, name string, value *Value) string {
	if value == nil {
		return ""
	}
	scope.Args[name] = *value
	return ` AND ` + expression + ` = @` + name
}
