package imports

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/calendar"
	"rostra/internal/database"
)

// identity holds the values that tell two students apart, in comparable form. A zero value is unknown.
type identity struct {
	name, nameKey, admissionNo, phoneKey, guardianKey string
	dob                                               calendar.Date
	sectionID                                         uuid.UUID
	isStored, isErased                                bool
}

func newIdentity(student api.Student) *identity {
	// A spreadsheet drops a phone's leading zero or plus sign, so only the last digits are compared.
	const comparedDigitCount = 7
	phoneKey := buildKey(student.Phone)
	result := &identity{
		name: student.Name, nameKey: buildKey(student.Name), admissionNo: strings.ToLower(student.AdmissionNo),
		phoneKey: phoneKey[max(len(phoneKey)-comparedDigitCount, 0):], guardianKey: buildKey(student.GuardianName),
		sectionID: student.SectionID, isErased: student.ErasedAt != nil,
	}
	if student.Dob != nil {
		result.dob = *student.Dob
	}
	return result
}

// knownStudents indexes the stored students and the file's valid rows so far.
type knownStudents struct {
	byAdmissionNo map[string]*identity
	byNameKey     map[string][]*identity
}

// loadKnownStudents loads the stored students who share a name or an admission number with one of candidates.
func loadKnownStudents(ctx context.Context, tx pgx.Tx, institutionID uuid.UUID, candidates []studentRow) (knownStudents, error) {
	names, admissionNos := make([]string, len(candidates)), make([]string, len(candidates))
	for index, candidate := range candidates {
		names[index], admissionNos[index] = candidate.student.Name, candidate.student.AdmissionNo
	}
	const selectStudents = `SELECT admission_no, name, dob, phone, guardian_name, section_id, erased_at FROM students WHERE institution_id = $1`
	stored, err := database.QueryAll[api.Student](ctx, tx,
		selectStudents+` AND build_name_key(name) = ANY (ARRAY(SELECT build_name_key(unnest($2::text[]))))
		UNION `+selectStudents+` AND lower(admission_no) = ANY (ARRAY(SELECT lower(unnest($3::text[]))))`, institutionID, names, admissionNos)
	known := knownStudents{byAdmissionNo: map[string]*identity{}, byNameKey: map[string][]*identity{}}
	for _, student := range stored {
		storedIdentity := newIdentity(student)
		storedIdentity.isStored = true
		known.addStudent(storedIdentity)
	}
	return known, err
}

func (k knownStudents) addStudent(student *identity) {
	if student.admissionNo != "" {
		k.byAdmissionNo[student.admissionNo] = student
	}
	k.byNameKey[student.nameKey] = append(k.byNameKey[student.nameKey], student)
}

// findDuplicate reports whether candidate is known. numberHolder names another student who has its admission number.
func (k knownStudents) findDuplicate(candidate *identity) (isDuplicate bool, numberHolder string) {
	if holder, isTaken := k.byAdmissionNo[candidate.admissionNo]; isTaken {
		// A stored name can have been corrected since the file was written.
		isRenamed := holder.isStored && areKnown(holder.dob, candidate.dob) && holder.dob == candidate.dob
		if holder.isErased || holder.nameKey == candidate.nameKey || isRenamed {
			return true, ""
		}
		return false, holder.name
	}
	return slices.ContainsFunc(k.byNameKey[candidate.nameKey], candidate.isSamePersonAs), ""
}

// isSamePersonAs compares two students who have the same name and no common admission number.
func (i *identity) isSamePersonAs(other *identity) bool {
	hasTwoNumbers := areKnown(i.admissionNo, other.admissionNo)
	switch {
	case hasTwoNumbers && !other.isStored:
		return false
	case areKnown(i.dob, other.dob):
		return i.dob == other.dob && (!areDifferent(i.phoneKey, other.phoneKey) || !areDifferent(i.guardianKey, other.guardianKey))
	case areKnown(i.phoneKey, other.phoneKey):
		return i.phoneKey == other.phoneKey
	default:
		return !hasTwoNumbers && i.sectionID == other.sectionID && !areDifferent(i.guardianKey, other.guardianKey)
	}
}

func areKnown[Value comparable](first, second Value) bool {
	var unknown Value
	return first != unknown && second != unknown
}

func areDifferent(first, second string) bool {
	return areKnown(first, second) && first != second
}
