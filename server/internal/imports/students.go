package imports

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/calendar"
	"rostra/internal/session"
	"rostra/internal/students"
)

const (
	maxStudentRowCount   = 20_000
	maxAdmissionNoLength = 40
)

var (
	studentFields = slices.Concat(nameFields, []api.ImportField{
		api.ImportFieldAdmissionNo, api.ImportFieldGender, api.ImportFieldPhone, api.ImportFieldEmail, api.ImportFieldAddress,
		api.ImportFieldGuardianName, api.ImportFieldGuardianPhone,
	}, sectionFields, dateFields, []api.ImportField{api.ImportFieldStatus})

	gendersByKey = map[string]string{
		"f": "female", "female": "female", "girl": "female", "woman": "female",
		"m": "male", "male": "male", "boy": "male", "man": "male", "o": "other", "other": "other", "others": "other",
	}
	statusesByKey = map[string]api.StudentStatus{
		"": api.StudentStatusActive, "active": api.StudentStatusActive, "enrolled": api.StudentStatusActive,
		"current": api.StudentStatusActive, "studying": api.StudentStatusActive, "admitted": api.StudentStatusActive,
		"withdrawn": api.StudentStatusWithdrawn, "left": api.StudentStatusWithdrawn, "discontinued": api.StudentStatusWithdrawn,
		"graduated": api.StudentStatusGraduated, "passedout": api.StudentStatusGraduated, "alumni": api.StudentStatusGraduated,
	}
)

// ImportStudents previews or saves the students in a file.
func (h Handler) ImportStudents(ctx context.Context, request api.ImportStudentsRequestObject) (api.ImportStudentsResponseObject, error) {
	actor, params := session.GetActor(ctx), request.Params
	file, err := readUpload(request.Body, uploadOptions{
		Fields: studentFields, MaxRowCount: maxStudentRowCount, Sheet: params.Sheet, Columns: params.Columns,
	})
	if err != nil {
		return nil, err
	}
	file.requireField(api.ImportFieldSection, params.SectionID != nil || file.hasColumn(api.ImportFieldCourse, api.ImportFieldDepartment))
	file.requireField(api.ImportFieldAdmissionDate, params.AdmissionDate != nil)
	file.settleDateOrder(params.DateOrder)
	err = runImport(ctx, h.DB, file, params.DryRun,
		func(tx pgx.Tx) ([]api.Student, error) { return checkStudentRows(ctx, tx, actor, file, params) },
		func(tx pgx.Tx, records []api.Student) error { return students.InsertAll(ctx, tx, actor, records) })
	return api.ImportStudents200JSONResponse(file.report), err
}

// studentRow is a row of the file with the student that it describes.
type studentRow struct {
	reader       *rowReader
	student      api.Student
	sectionLabel string
}

func checkStudentRows(ctx context.Context, tx pgx.Tx, actor session.Actor, file *upload, params api.ImportStudentsParams) ([]api.Student, error) {
	finder, err := loadSectionFinder(ctx, tx, actor.InstitutionID, params.SectionID, file.hasColumn(sectionFields...))
	if err != nil {
		return nil, err
	}
	rows := make([]studentRow, len(file.table.Rows))
	for index, tableRow := range file.table.Rows {
		reader := file.newRowReader(tableRow)
		student := readPersonalDetails(reader)
		rowSection := finder.findSection(reader)
		student.SectionID = rowSection.ID
		readEnrolment(reader, &student, params.AdmissionDate, actor.Today())
		rows[index] = studentRow{reader: reader, student: student, sectionLabel: rowSection.Label}
	}
	known, err := loadKnownStudents(ctx, tx, actor.InstitutionID, rows)
	if err != nil {
		return nil, err
	}
	var records []api.Student
	for _, row := range rows {
		candidate := newIdentity(row.student)
		isDuplicate, numberHolder := known.findDuplicate(candidate)
		if numberHolder != "" {
			row.reader.addError(api.ImportFieldAdmissionNo, api.ImportErrorCodeAdmissionNoTaken, numberHolder)
		}
		if file.classifyRow(row.reader, api.ImportPerson{Name: row.student.Name, Description: row.sectionLabel}, isDuplicate) {
			known.addStudent(candidate)
			records = append(records, row.student)
		}
	}
	return records, nil
}

func readPersonalDetails(row *rowReader) api.Student {
	const tooLong = api.ImportErrorCodeValueTooLong
	admissionNo, gender := row.getIdentifier(api.ImportFieldAdmissionNo), row.getText(api.ImportFieldGender)
	if len(admissionNo) > maxAdmissionNoLength {
		row.addError(api.ImportFieldAdmissionNo, tooLong, "")
	}
	return api.Student{
		ID: uuid.Must(uuid.NewV7()), AdmissionNo: admissionNo, Name: row.readName(), Dob: row.readDate(api.ImportFieldDob),
		Gender: row.validateCell(api.ImportFieldGender, cmp.Or(gendersByKey[buildKey(gender)], gender), "StudentGender", tooLong),
		Phone:  row.readPhone(api.ImportFieldPhone), Email: row.readEmail(),
		Address:       row.validateCell(api.ImportFieldAddress, row.getCell(api.ImportFieldAddress), "StudentAddress", tooLong),
		GuardianName:  row.validateCell(api.ImportFieldGuardianName, row.getText(api.ImportFieldGuardianName), "GuardianName", tooLong),
		GuardianPhone: row.readPhone(api.ImportFieldGuardianPhone),
	}
}

// readEnrolment fills in the student's admission date, status and leaving date.
func readEnrolment(row *rowReader, student *api.Student, fallbackDate *calendar.Date, today calendar.Date) {
	admissionDate := cmp.Or(row.readDate(api.ImportFieldAdmissionDate), fallbackDate)
	if admissionDate == nil {
		row.addError(api.ImportFieldAdmissionDate, api.ImportErrorCodeValueRequired, "")
		return
	}
	student.AdmissionDate = *admissionDate
	if refusal := students.CheckDates(student.Dob, student.AdmissionDate, today); refusal != nil {
		for field := range refusal.Fields {
			row.addError(api.ImportField(field), api.ImportErrorCode(refusal.Code), "")
		}
	}
	student.Status = statusesByKey[buildKey(row.getText(api.ImportFieldStatus))]
	switch student.Status {
	case "":
		row.addError(api.ImportFieldStatus, api.ImportErrorCodeInvalidStatus, "")
	case api.StudentStatusWithdrawn, api.StudentStatusGraduated:
		student.LeftOn = row.readDate(api.ImportFieldLeftOn)
		if student.LeftOn == nil {
			row.addError(api.ImportFieldLeftOn, api.ImportErrorCodeValueRequired, "")
		} else if student.LeftOn.Before(student.AdmissionDate) {
			row.addError(api.ImportFieldLeftOn, api.ImportErrorCodeLeftBeforeAdmission, "")
		}
	}
}
