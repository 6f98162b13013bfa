package imports_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"rostra/api"
	"rostra/internal/apitest"
)

func buildWorkbook(t *testing.T, header, row []any) string {
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A1", &header))
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A2", &row))
	buffer, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return buffer.String()
}

func TestFilesAsOfficesSaveThemGiveTheSameStudent(t *testing.T) {
	t.Parallel()
	for name, content := range map[string]string{
		"template": "Admission number,Name,Date of birth,Gender,Phone,Guardian name,Course,Year,Section,Admission date\n" +
			"2025-0031,Renée Paul,2007-05-02,female,9000000111,Anne Paul,B.A English,2,C,2025-07-18\n",
		"register in Windows-1252": "Register 2026;;;\r\n\r\nS.No;REG. NO;First Name;Surname;D.O.B.;Sex;Mobile No.;Mother's Name;Programme;Yr;Div;D.O.J\r\n" +
			"1;2025-0031;Ren\xe9e;Paul;02.05.2007;F;9000000111.0;Anne Paul;BA ENGLISH;II;c;18.07.2025\r\n",
		"month first with a class label": "Adm No\tStudent\tDOB\tGender\tContact\tParent\tClass\tJoined\tEmail\n" +
			"2025–0031\tRene\u0301e  Paul\t5/2/07\tFemale.\t9000000111\tAnne Paul\tB.A English 2 C\t7/18/25\tN/A\n",
		"workbook with typed cells": buildWorkbook(t,
			[]any{"Admission No", "Name", "DOB", "Gender", "Phone", "Guardian", "Course", "Year", "Section", "Admission Date"},
			[]any{"2025-0031", "Renée Paul", time.Date(2007, 5, 2, 0, 0, 0, 0, time.UTC), "F", 9000000111, "Anne Paul", "B.A English", 2, "C", "18 Jul 2025"}),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			college := apitest.NewCollege(t)
			sectionID := college.AddSection("B.A English", 2, "C")

			require.Empty(t, importStudents(t, college, "", content).Errors)

			assert.Equal(t, 1, college.CountRows(`students WHERE (admission_no, name, dob, gender, phone, email, guardian_name, section_id, admission_date)
				= ('2025-0031', 'Renée Paul', '2007-05-02', 'female', '9000000111', '', 'Anne Paul', $1, '2025-07-18')`, sectionID))
		})
	}
}

func TestDateOrderIsDecidedAcrossColumns(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	importStudents(t, college, "", "Name,DOB,Admission date\nTara Rao,03/04/2008,25/06/2026\n")

	assert.Equal(t, 1, college.CountRows(`students WHERE dob = '2008-04-03' AND admission_date = '2026-06-25'`))
}

func TestPreviewAsksAboutAnAmbiguousDate(t *testing.T) {
	t.Parallel()

	report := importStudents(t, apitest.NewCollege(t), "dryRun=true", "Name,DOB\nTara Rao,03/04/2008\n")

	assert.Equal(t, new("03/04/2008"), report.AmbiguousDate)
	assert.Zero(t, report.ValidCount)
}

func TestImportRefusesAFileWithBothDateOrders(t *testing.T) {
	t.Parallel()

	postStudents(t, apitest.NewCollege(t), "", "Name,DOB\nTara Rao,25/04/2008\nOmar Ali,04/25/2008\n").
		ExpectProblem(http.StatusBadRequest, "date_order_required")
}

func TestDateOrderParameterSettlesAnAmbiguousDate(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	importStudents(t, college, "dateOrder=month_first", "Name,DOB\nTara Rao,03/04/2008\n")

	assert.Equal(t, 1, college.CountRows(`students WHERE dob = '2008-03-04'`))
}

func TestRejectedRowIsReportedAndOthersAreSaved(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	report := importStudents(t, college, "", "List\nName,Course,Year,Sec\nTara Rao,BSc Physics,1,A\nOmar Ali,BSc Physics,1,F\n")

	assert.Equal(t, []api.ImportError{
		{Row: 4, Column: "Sec", Field: api.ImportFieldSection, Code: api.ImportErrorCodeUnknownSection, Value: "F", Context: "B.Sc Physics year 1"},
	}, report.Errors)
	assert.Equal(t, []api.ImportRejectedRow{{Row: 4, Cells: []string{"Omar Ali", "BSc Physics", "1", "F"}}}, report.RejectedRows)
	assert.Equal(t, 1, college.CountRows("students"))
}

func TestRowErrorsNameTheirCause(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.AddSection("B.Com", 1, "A")
	college.AddSection("B.Com", 1, "B")

	for expected, content := range map[api.ImportErrorCode]string{
		"value_required":          "Name,Phone\n,9000000101",
		"value_too_long":          "Name\n" + strings.Repeat("a", 121),
		"extra_cells":             "Name,Address\nTara,7 Mill Lane, Pune",
		"invalid_date":            "Name,DOB\nTara,31/02/2008",
		"dob_too_late":            "Name,DOB\nTara,2028-01-01",
		"admission_date_too_late": "Name,Admission date\nTara,2062-01-01",
		"left_before_admission":   "Name,Status,Left on\nTara,Withdrawn,2026-05-01",
		"invalid_phone":           "Name,Phone\nTara,98450",
		"phone_rounded":           "Name,Phone\nTara,9.19E+11",
		"invalid_email":           "Name,Email\nTara,tara.example.com",
		"invalid_year":            "Name,Year\nTara,2026",
		"invalid_status":          "Name,Status\nTara,Paid",
		"unknown_department":      "Name,Department\nTara,Law",
		"unknown_course":          "Name,Course\nTara,LLB",
		"unknown_year":            "Name,Course,Year\nTara,B.Com,3rd year",
		"section_ambiguous":       "Name,Course\nTara,B.Com",
		"admission_no_taken":      "Name,Admission no\nTara,A7\nOmar,a7",
	} {
		rowErrors := importStudents(t, college, "dryRun=true", content).Errors

		require.Len(t, rowErrors, 1, expected)
		assert.Equal(t, expected, rowErrors[0].Code)
	}
}

func TestNewNumbersFollowTheImportedOnes(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	importStudents(t, college, "", "Name,Admission no\nAnu Roy,\nBen Roy,2026-0007\nCy Roy,OLD/12\n")

	college.Admin.Post("/students", apitest.Object{"name": "Dev Roy", "sectionId": college.SectionID, "admissionDate": "2026-06-10"}).
		ExpectStatus(http.StatusCreated)

	var numbers []string
	for _, student := range listStudents(college) {
		numbers = append(numbers, student.AdmissionNo)
	}
	assert.Equal(t, []string{"2026-0008", "2026-0007", "OLD/12", "2026-0009"}, numbers)
}

func TestSecondImportOfAFileAddsNobody(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	content := "Name,Admission no,DOB,Phone\nAnu Roy,2026-0007,,\nBen Roy,,2008-01-01,\nCy Roy,,,9000000101\nDev Roy,,,\n"
	importStudents(t, college, "", content)

	report := importStudents(t, college, "", content)

	assert.Equal(t, 4, report.DuplicateCount)
	assert.Equal(t, 4, college.CountRows("students"))
}

func TestStoredStudentIsFoundWhateverTheSpelling(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	importStudents(t, college, "", "Name,Admission no\nZoë D’Souza-Rao,\nअनु राय,\nBen Roy,AB-7\n")

	report := importStudents(t, college, "", "Name,Admission no\nZOE DSOUZA RAO,\nअनु. राय,\nCy Roy,ab-7\n")

	assert.Equal(t, 2, report.DuplicateCount)
	assert.Equal(t, api.ImportErrorCodeAdmissionNoTaken, report.Errors[0].Code)
}

func TestNamesakesAreDifferentStudents(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	for _, content := range []string{
		"Name,DOB\nAnu Roy,2008-01-01\nAnu Roy,2008-01-02",
		"Name,Phone\nAnu Roy,9000000101\nAnu Roy,9000000102",
		"Name,DOB,Admission no\nAnu Roy,2008-01-01,A1\nAnu Roy,2008-01-01,A2",
		"Name,DOB,Phone,Guardian\nAnu Roy,2008-01-01,9000000101,Uma Roy\nAnu Roy,2008-01-01,9000000102,Yash Roy",
	} {
		assert.Equal(t, 2, importStudents(t, college, "dryRun=true", content).ValidCount, content)
	}
}

func TestErasedStudentIsNotImportedAgain(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	content := "Name,Admission no\nAnu Roy,2026-0007\n"
	importStudents(t, college, "", content)
	college.Exec(`UPDATE students SET name = 'Erased student', erased_at = $1`, college.Now())

	assert.Equal(t, 1, importStudents(t, college, "", content).DuplicateCount)
}

func TestFormerStudentKeepsStatusAndLeavingDate(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	importStudents(t, college, "", "Name,Status,Left on\nAnu Roy,Withdrawn,2026-06-05\n")

	student := listStudents(college)[0]
	assert.Equal(t, "withdrawn 2026-06-05", fmt.Sprint(student.Status, " ", student.LeftOn))
}

func BenchmarkImport10000Students(b *testing.B) {
	var content strings.Builder
	content.WriteString("Name,DOB,Gender,Phone,Email,Address,Guardian,Guardian phone,Course,Year,Section,Admission date\n")
	for index := range 10_000 {
		fmt.Fprintf(&content, "Student %[1]d,%02[2]d/04/2008,F,90000%05[1]d,s%[1]d@example.com,%[1]d Mill Lane,Parent %[1]d,80000%05[1]d,BSc Physics,I,A,01/06/2026\n",
			index, 1+index%28)
	}
	for range b.N {
		b.StopTimer()
		college := apitest.NewCollege(b)
		b.StartTimer()
		require.Equal(b, 10_000, importStudents(b, college, "", content.String()).ValidCount)
	}
}
