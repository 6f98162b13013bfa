package server_test

import (
	"bytes"
	"mime/multipart"
	"regexp"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/dev/demo"
	"rostra/internal/apitest"
	"rostra/internal/database"
)

const newPassword = "a new password for tests"

// requestAdjustments complete the requests whose examples cannot succeed in the demo college.
var requestAdjustments = map[string]func(f fixture, r *request){
	"signIn": func(f fixture, r *request) {
		r.Body = apitest.Object{"email": f.Own.Admin.Email, "password": demo.Password}
	},
	"confirmSignUp": func(f fixture, r *request) {
		email := uuid.NewString() + "@example.com"
		f.Anonymous.Post("/auth/sign-up", apitest.Object{"email": email})
		r.Body["email"], r.Body["code"] = email, f.findInMail(email, `\b(\d{6})\b`)
	},
	"setPassword": func(f fixture, r *request) {
		r.Body["token"] = f.requestResetToken()
	},
	"getSetPasswordPage": func(f fixture, r *request) {
		r.Parameters["token"] = f.requestResetToken()
	},
	"changePassword": func(_ fixture, r *request) {
		r.Body = apitest.Object{"currentPassword": demo.Password, "newPassword": newPassword}
	},
	"createInstitution":   func(_ fixture, r *request) { r.Caller = api.CallerAccount },
	"signOutOtherDevices": confirmPassword,
	"previewRollover":     graduateAllSections,
	"rollOverYear":        graduateAllSections,
	"deleteInstitution":   confirmPassword,
	"exportInstitution":   confirmPassword,
	"closeAccount": func(f fixture, r *request) {
		r.Caller = string(api.RoleHr)
		confirmPassword(f, r)
	},
	"createDepartment": func(_ fixture, r *request) { r.Body["name"] = "Botany" },
	"deleteDepartment": func(f fixture, r *request) {
		r.Parameters["id"] = f.createRecord("/departments", apitest.Object{"name": uuid.NewString()})
	},
	"createSection":    func(_ fixture, r *request) { r.Body["name"] = "Z" },
	"deleteSection":    func(f fixture, r *request) { r.Parameters["id"] = f.createEmptySection() },
	"revokeInvitation": useInvitation,
	"resendInvitation": useInvitation,
	"transferStudent":  func(f fixture, r *request) { r.Body["sectionId"] = f.Own.Sections[1].ID.String() },
	"changeStudentStatus": func(f fixture, r *request) {
		r.Parameters["id"], r.Body["status"] = f.createWithdrawnStudent(), "active"
	},
	"eraseStudent": func(f fixture, r *request) { r.Parameters["id"] = f.createWithdrawnStudent() },
	"replacePeriodTimes": func(f fixture, r *request) {
		r.Body["items"] = apitest.Decode[apitest.Object](f.SignInAs(f.Own.Admin.ID).Get("/period-times"))["items"]
	},
	"createAttendanceSession": func(f fixture, r *request) {
		r.Caller, r.Body["period"] = string(api.RoleAdmin), 8
		r.Body["entries"] = f.listRosterEntries()
	},
	"updateAttendanceSession": func(f fixture, r *request) {
		r.Caller, r.Body["entries"] = string(api.RoleAdmin), f.listChangedEntries(r.Parameters["id"])
	},
	"createAttendanceCorrection": func(f fixture, r *request) {
		r.Parameters["id"] = f.findID(f.Own, recordSources["attendance-sessions"]+
			" AND date < '2026-10-15' AND id NOT IN (SELECT session_id FROM attendance_corrections)")
		r.Caller, r.Body["entries"] = string(api.RoleFaculty), f.listChangedEntries(r.Parameters["id"])
	},
	"cancelLeaveRequest": func(f fixture, r *request) {
		r.Parameters["id"] = f.createRecord("/leave-requests",
			apitest.Object{"type": "unpaid", "fromDate": "2026-12-22", "toDate": "2026-12-22", "reason": "Family visit"})
	},
	"reassignTasks": func(f fixture, r *request) {
		r.Parameters["id"] = f.Own.Staff[len(f.Own.Staff)-1].ID.String()
		f.Exec(`UPDATE staff SET active = false WHERE id = $1`, r.Parameters["id"])
	},
	"importStudents": func(f fixture, r *request) {
		r.Parameters["sectionId"], r.Parameters["admissionDate"] = f.Own.Sections[0].ID.String(), "2026-10-15"
		f.attachFile(r, "Name,Date of birth,Guardian name,Guardian phone\nDiya Shah,2008-03-14,Mehul Shah,9000000201\n")
	},
	"importStaff": func(f fixture, r *request) {
		f.attachFile(r, "Name,Email,Role\nZoe Nunez,zoe@example.com,faculty\n")
	},
}

func confirmPassword(_ fixture, r *request) {
	r.Body["password"] = demo.Password
}

func graduateAllSections(f fixture, r *request) {
	r.Body["fromAcademicYear"] = f.Own.AcademicYear
	var sections []any
	for _, section := range f.Own.Sections {
		sections = append(sections, apitest.Object{"sectionId": section.ID.String(), "outcome": "graduate"})
	}
	r.Body["sections"], r.Body["startDate"], r.Body["endDate"] = sections, "2027-01-01", "2027-12-31"
}

func useInvitation(f fixture, r *request) {
	r.Parameters["id"] = f.createRecord("/staff", apitest.Object{"name": "Zoe Nunez", "email": uuid.NewString() + "@example.com", "role": "hr"})
}

func (f fixture) createRecord(path string, body apitest.Object) (id string) {
	return apitest.Decode[struct{ ID string }](f.SignInAs(f.Own.Management.ID).Post(path, body)).ID
}

func (f fixture) createEmptySection() (id string) {
	return f.createRecord("/sections", apitest.Object{"departmentId": f.Own.DepartmentIDs[0], "course": uuid.NewString(), "year": 1, "name": "A"})
}

func (f fixture) createWithdrawnStudent() (id string) {
	id = f.createRecord("/students", apitest.Object{"name": "Diya Shah", "sectionId": f.Own.Sections[1].ID, "admissionDate": "2026-10-01"})
	f.createRecord("/students/"+id+"/status-changes", apitest.Object{"status": "withdrawn", "date": "2026-10-02"})
	return id
}

// listChangedEntries marks one present student of the session as late.
func (f fixture) listChangedEntries(sessionID any) []any {
	studentID, err := database.QueryValue[string](f.t.Context(), f.DB,
		`SELECT student_id::text FROM attendance_entries WHERE session_id = $1 AND status = 'present' ORDER BY 1`, sessionID)
	require.NoError(f.t, err)
	return []any{apitest.Object{"studentId": studentID, "status": "late"}}
}

func (f fixture) listRosterEntries() []any {
	var entries []any
	for _, student := range apitest.Decode[struct{ Items []struct{ ID string } }](
		f.SignInAs(f.Own.Admin.ID).Get("/sections/" + f.Own.Sections[0].ID.String() + "/roster")).Items {
		entries = append(entries, apitest.Object{"studentId": student.ID, "status": "present"})
	}
	return entries
}

func (f fixture) requestResetToken() string {
	f.Anonymous.Post("/auth/forgot", apitest.Object{"email": f.Own.Admin.Email})
	return f.findInMail(f.Own.Admin.Email, `token=(\S+)`)
}

func (f fixture) findInMail(recipient, pattern string) string {
	messages := f.ListMail(recipient)
	require.NotEmpty(f.t, messages)
	return regexp.MustCompile(pattern).FindStringSubmatch(messages[len(messages)-1].Body)[1]
}

func (f fixture) attachFile(r *request, content string) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	file, err := form.CreateFormFile("file", "people.csv")
	require.NoError(f.t, err)
	_, err = file.Write([]byte(content))
	require.NoError(f.t, err)
	require.NoError(f.t, form.Close())
	r.RawBody, r.ContentType = body.Bytes(), form.FormDataContentType()
}
