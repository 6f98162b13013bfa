package students

import (
	"context"
	"fmt"
	"maps"
	"regexp"
	"slices"
	"strconv"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/numbering"
	"rostra/internal/session"
)

// sequenceNumberPattern matches the admission numbers that the yearly sequence could also produce.
var sequenceNumberPattern = regexp.MustCompile(`^(\d{4})-(\d{4}|[1-9]\d{4,8})$`)

// InsertAll stores validated records with their memberships, as one audited write.
// It keeps each AdmissionNo that is set and assigns the others.
func InsertAll(ctx context.Context, tx pgx.Tx, actor session.Actor, records []api.Student) error {
	if err := assignAdmissionNumbers(ctx, tx, actor.InstitutionID, records); err != nil {
		return err
	}
	_, err := tx.CopyFrom(ctx, pgx.Identifier{"students"}, []string{
		"institution_id", "id", "admission_no", "name", "dob", "gender", "phone", "email", "address",
		"guardian_name", "guardian_phone", "section_id", "admission_date", "status",
	}, pgx.CopyFromSlice(len(records), func(index int) ([]any, error) {
		student := records[index]
		return []any{
			actor.InstitutionID, student.ID, student.AdmissionNo, student.Name, student.Dob, student.Gender, student.Phone, student.Email,
			student.Address, student.GuardianName, student.GuardianPhone, student.SectionID, student.AdmissionDate, string(student.Status),
		}, nil
	}))
	if err != nil {
		return err
	}
	_, err = tx.CopyFrom(ctx, pgx.Identifier{"section_memberships"}, []string{"institution_id", "student_id", "section_id", "from_date", "until_date"},
		pgx.CopyFromSlice(len(records), func(index int) ([]any, error) {
			student := records[index]
			return []any{actor.InstitutionID, student.ID, student.SectionID, student.AdmissionDate, student.LeftOn}, nil
		}))
	if err != nil {
		return err
	}
	return audit.Record(ctx, tx, actor, audit.Entry{
		Topic: api.TopicStudents, Action: "students.imported", RecordID: uuid.New(), RecordLabel: fmt.Sprintf("Spreadsheet of %d", len(records)),
		After: map[string]int{"studentCount": len(records)},
	})
}

// assignAdmissionNumbers first moves each year's sequence past the numbers that records already
// have, so neither these assignments nor later admissions can collide with them.
func assignAdmissionNumbers(ctx context.Context, tx pgx.Tx, institutionID uuid.UUID, records []api.Student) error {
	highestValuesByYear := map[int]int{}
	unnumberedByYear := map[int][]*api.Student{}
	for index := range records {
		student := &records[index]
		if match := sequenceNumberPattern.FindStringSubmatch(student.AdmissionNo); match != nil {
			year, _ := strconv.Atoi(match[1]) // The pattern admits digits only.
			value, _ := strconv.Atoi(match[2])
			highestValuesByYear[year] = max(highestValuesByYear[year], value)
		} else if student.AdmissionNo == "" {
			year := student.AdmissionDate.Year()
			unnumberedByYear[year] = append(unnumberedByYear[year], student)
		}
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO number_sequences AS sequences (institution_id, kind, year, last_value)
		SELECT $1, $2, key::integer, value::integer FROM json_each_text($3)
		ON CONFLICT (institution_id, kind, year) DO UPDATE SET last_value = greatest(sequences.last_value, excluded.last_value)`,
		institutionID, numbering.Admission, highestValuesByYear)
	if err != nil {
		return err
	}
	for _, year := range slices.Sorted(maps.Keys(unnumberedByYear)) {
		firstValue, err := numbering.Reserve(ctx, tx, institutionID, numbering.Admission, year, len(unnumberedByYear[year]))
		if err != nil {
			return err
		}
		for offset, student := range unnumberedByYear[year] {
			student.AdmissionNo = numbering.Format(numbering.Admission, year, firstValue+offset)
		}
	}
	return nil
}
