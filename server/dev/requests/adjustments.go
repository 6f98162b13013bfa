package requests

import (
	"bytes"
	"fmt"
	"io"
	"mime/multipart"

	"github.com/google/uuid"

	"rostra/dev/demo"
)

const newPassword = "a new password for tests"

type adjustment func(b *Builder, r *Request)

// adjustments complete the requests whose examples would fail, succeed only once or change nothing.
var adjustments = map[string]adjustment{
	"signIn": func(b *Builder, r *Request) {
		r.Body = Object{"email": b.createMember().Email, "password": demo.Password}
	},
	"signUp": func(_ *Builder, r *Request) { r.Body["email"] = newEmail() },
	"confirmSignUp": func(b *Builder, r *Request) {
		email := newEmail()
		b.post(uuid.Nil, "/auth/sign-up", Object{"email": email})
		r.Body["email"], r.Body["code"] = email, b.findInMail(email, `\b(\d{6})\b`)
	},
	"forgotPassword":     func(b *Builder, r *Request) { r.Body["email"] = b.createMember().Email },
	"setPassword":        func(b *Builder, r *Request) { r.Body["token"] = b.requestResetToken() },
	"getSetPasswordPage": func(b *Builder, r *Request) { r.Parameters["token"] = b.requestResetToken() },
	"changePassword": func(b *Builder, r *Request) {
		r.AccountID, r.Body = b.createMember().ID, Object{"currentPassword": demo.Password, "newPassword": newPassword}
	},
	"signOut":             callAsNewMember,
	"signOutOtherDevices": combine(callAsNewMember, confirmPassword),
	"closeAccount":        combine(callAsNewMember, confirmPassword),

	"signOutDevice":        endOwnSession,
	"signOutMember":        func(b *Builder, r *Request) { r.Parameters["id"] = b.createMember().ID.String() },
	"signOutAllMembers":    signOutNewInstitution,
	"startTwoStepSetup":    combine(callAsNewMember, confirmPassword),
	"confirmTwoStepSetup":  confirmNewKey,
	"replaceRecoveryCodes": combine(callAsNewMember, confirmBothFactors),
	"turnOffTwoStep":       combine(callAsNewMember, confirmBothFactors),
	"resetTwoStep":         resetNewMember,
	"setTwoStepPolicy":     combine(callAsFounder, confirmBothFactors),

	"createInstitution": func(b *Builder, r *Request) { r.AccountID = b.createAccount().ID },
	"updateInstitution": setUniqueText("name"),
	"deleteInstitution": confirmPassword,
	"exportInstitution": confirmPassword,
	"previewRollover":   graduateAllSections,
	"rollOverYear":      graduateAllSections,

	"createDepartment": setUniqueText("name"),
	"updateDepartment": setUniqueText("name"),
	"deleteDepartment": func(b *Builder, r *Request) {
		r.Parameters["id"] = b.createRecord("/departments", Object{"name": newUniqueText()})
	},
	"createSection": setUniqueText("course"),
	"updateSection": setUniqueText("course"),
	"deleteSection": func(b *Builder, r *Request) {
		r.Parameters["id"] = b.createRecord("/sections", Object{"departmentId": b.getSection(0).DepartmentID, "course": newUniqueText(), "year": 1, "name": "A"})
	},
	"replacePeriodTimes": func(b *Builder, r *Request) {
		r.Body["items"] = b.queryJSON(`
			SELECT json_agg(json_build_object(
				'period', period, 'startTime', to_char(start_time, 'HH24:MI'), 'endTime', to_char(end_time, 'HH24:MI')) ORDER BY period)
			FROM period_times WHERE institution_id = $1`, b.College.ID)
	},
	"replaceSectionTimetable": func(b *Builder, r *Request) {
		r.Body["slots"] = b.queryJSON(`
			SELECT json_agg(json_build_object('weekday', weekday, 'period', period, 'subject', $3::text, 'facultyId', faculty_id))
			FROM timetable_slots WHERE institution_id = $1 AND section_id = $2`, b.College.ID, r.Parameters["id"], newUniqueText())
	},
	"createHoliday": func(b *Builder, r *Request) { r.Body = b.buildHoliday() },
	"updateHoliday": setUniqueText("name"),
	"deleteHoliday": func(b *Builder, r *Request) { r.Parameters["id"] = b.createRecord("/holidays", b.buildHoliday()) },

	"inviteStaff":      func(_ *Builder, r *Request) { r.Body["email"] = newEmail() },
	"updateStaff":      setUniqueText("name"),
	"revokeInvitation": useInvitation,
	"resendInvitation": useInvitation,
	"importStaff": func(b *Builder, r *Request) {
		b.AttachFile(r, "Name,Email,Role\nZoe Nunez,"+newEmail()+",faculty\n")
	},

	"updateStudent": setUniqueText("address"),
	"transferStudent": func(b *Builder, r *Request) {
		r.Parameters["id"], r.Body["sectionId"] = b.createStudent(), b.getSection(1).ID.String()
	},
	"changeStudentStatus": func(b *Builder, r *Request) {
		r.Parameters["id"], r.Body["status"] = b.createWithdrawnStudent(), "active"
	},
	"eraseStudent": func(b *Builder, r *Request) { r.Parameters["id"] = b.createWithdrawnStudent() },
	"importStudents": func(b *Builder, r *Request) {
		r.Parameters["sectionId"], r.Parameters["admissionDate"] = b.getSection(0).ID.String(), b.formatDate(0)
		b.AttachFile(r, "Name,Date of birth,Guardian name,Guardian phone\nDiya "+newUniqueText()+",2008-03-14,Mehul Shah,9000000201\n")
	},

	// The demo college has no period 8, so that period is free in every section and on every date.
	"createAttendanceSession": func(b *Builder, r *Request) {
		r.AccountID, r.Body["id"], r.Body["period"] = b.getSection(0).FacultyIDs[0], uuid.NewString(), 8
		r.Body["date"] = b.formatDate(-b.index / len(b.College.Sections))
		r.Body["entries"] = b.listRosterEntries(`'status', 'present'`, r.Body["date"])
	},
	"updateAttendanceSession": func(b *Builder, r *Request) {
		r.AccountID, r.Body["entries"] = b.College.Admin.ID, b.listChangedEntries(r.Parameters["id"])
	},
	"createAttendanceCorrection": requestCorrection,
	"decideAttendanceCorrection": func(b *Builder, r *Request) {
		correction := Request{Parameters: Object{}}
		requestCorrection(b, &correction)
		r.Parameters["id"] = b.post(correction.AccountID, fmt.Sprintf("/attendance-sessions/%s/corrections", correction.Parameters["id"]), correction.Body)
	},

	"updateEnquiry":       setUniqueText("notes"),
	"updateFeeCollection": setUniqueText("reference"),
	"voidFeeCollection": func(b *Builder, r *Request) {
		r.Parameters["id"] = b.createRecord("/students/"+b.FindFieldID("studentId")+"/fees", Object{"amount": 500, "date": b.formatDate(0), "mode": "cash"})
	},

	"createMark": setUniqueText("exam"),
	"updateMark": setUniqueText("exam"),
	"deleteMark": func(b *Builder, r *Request) {
		r.Parameters["id"] = b.createRecord("/students/"+b.FindFieldID("studentId")+"/marks",
			Object{"term": "Semester 1", "exam": newUniqueText(), "subject": "Optics", "marks": 40, "maxMarks": 50})
	},
	"getMarkSheet": func(b *Builder, r *Request) {
		r.Parameters["subject"] = b.queryJSON(`
			SELECT to_json(coalesce(min(subject), 'Optics')) FROM timetable_slots WHERE institution_id = $1 AND section_id = $2`,
			b.College.ID, r.Parameters["id"])
	},
	"updateMarkSheet": func(b *Builder, r *Request) {
		r.Body["exam"], r.Body["entries"] = newUniqueText(), b.listRosterEntries(`'marks', 40`, b.formatDate(0))
	},

	"updateTask": setUniqueText("title"),
	"takeOverTask": func(b *Builder, r *Request) {
		assignerID := b.createMember().ID
		r.Parameters["id"] = b.createRecord("/tasks", Object{"title": "Exam seating plan", "assigneeId": b.College.Faculty.ID, "dueDate": b.formatDate(0)})
		b.execute(`UPDATE tasks SET assigner_id = $2 WHERE id = $1`, r.Parameters["id"], assignerID)
		b.execute(`UPDATE staff SET active = false WHERE id = $1`, assignerID)
	},
	"reassignTasks": func(b *Builder, r *Request) {
		r.Parameters["id"] = b.createMember().ID.String()
		b.createRecord("/tasks", Object{"title": "Exam seating plan", "assigneeId": r.Parameters["id"], "dueDate": b.formatDate(0)})
		b.execute(`UPDATE staff SET active = false WHERE id = $1`, r.Parameters["id"])
	},
	"submitWorksheet":    callAsNewMember,
	"createLeaveRequest": func(b *Builder, r *Request) { r.AccountID, r.Body = b.createMember().ID, b.buildLeave() },
	"cancelLeaveRequest": func(b *Builder, r *Request) {
		r.AccountID = b.createMember().ID
		r.Parameters["id"] = b.post(r.AccountID, "/leave-requests", b.buildLeave())
	},
	"decideLeaveRequest": func(b *Builder, r *Request) {
		r.Parameters["id"] = b.post(b.createMember().ID, "/leave-requests", b.buildLeave())
	},
}

func combine(first, second adjustment) adjustment {
	return func(b *Builder, r *Request) {
		first(b, r)
		second(b, r)
	}
}

func setUniqueText(field string) adjustment {
	return func(_ *Builder, r *Request) { r.Body[field] = newUniqueText() }
}

func callAsNewMember(b *Builder, r *Request) {
	r.AccountID = b.createMember().ID
}

func confirmPassword(_ *Builder, r *Request) {
	r.Body["password"] = demo.Password
}

func graduateAllSections(b *Builder, r *Request) {
	var sections []any
	for _, section := range b.College.Sections {
		sections = append(sections, Object{"sectionId": section.ID.String(), "outcome": "graduate"})
	}
	startDate := b.College.YearEnd.AddDays(1)
	r.Body["fromAcademicYear"], r.Body["academicYear"] = b.College.AcademicYear, fmt.Sprintf("%d-%02d", startDate.Year(), (startDate.Year()+1)%100)
	r.Body["sections"], r.Body["startDate"], r.Body["endDate"] = sections, startDate.String(), startDate.AddDays(364).String()
}

func useInvitation(b *Builder, r *Request) {
	r.Parameters["id"] = b.createRecord("/staff", Object{"name": "Zoe Nunez", "email": newEmail(), "role": "faculty"})
}

func requestCorrection(b *Builder, r *Request) {
	r.AccountID, r.Parameters["id"] = b.getSection(0).FacultyIDs[0], b.findID(recordSources["attendance-sessions"]+" AND date < @today")
	r.Body = Object{"reason": "She was at the sports meet.", "entries": b.listChangedEntries(r.Parameters["id"])}
}

func (b *Builder) buildHoliday() Object {
	date := b.formatDate(60 + b.index)
	return Object{"name": newUniqueText(), "fromDate": date, "toDate": date}
}

// buildLeave spans three days, so it includes a weekday.
func (b *Builder) buildLeave() Object {
	return Object{"type": "casual", "fromDate": b.formatDate(7), "toDate": b.formatDate(9), "reason": "Family visit"}
}

// listChangedEntries marks one present student of the session as late.
func (b *Builder) listChangedEntries(sessionID any) any {
	return b.queryJSON(`
		SELECT json_build_array(json_build_object('studentId', student_id, 'status', 'late')) FROM attendance_entries
		WHERE institution_id = $1 AND session_id = $2 AND status = 'present' ORDER BY student_id LIMIT 1`, b.College.ID, sessionID)
}

// listRosterEntries returns an object per student with studentId and member, an SQL pair of name and value.
func (b *Builder) listRosterEntries(member string, date any) any {
	return b.queryJSON(`SELECT json_agg(json_build_object('studentId', student_id, `+member+`)) FROM list_roster($1, $2, $3)`,
		b.College.ID, b.getSection(0).ID, date)
}

// AttachFile makes content the uploaded CSV file of r.
func (b *Builder) AttachFile(r *Request, content string) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	file, err := form.CreateFormFile("file", "people.csv")
	if err == nil {
		_, err = io.WriteString(file, content)
	}
	b.recordError(err)
	b.recordError(form.Close())
	r.RawBody, r.ContentType = body.Bytes(), form.FormDataContentType()
}
