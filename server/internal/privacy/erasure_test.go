package privacy_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

// addFormerStudent takes a student from an enquiry to a withdrawal through the API, so that each
// module stores what it stores in production.
func addFormerStudent(college *apitest.College) (studentPath string) {
	admin := college.Admin
	enquiryID := uuid.NewString()
	admin.Post("/enquiries", apitest.Object{
		"id": enquiryID, "name": "Diya Menen", "phone": "9000000901", "course": "B.Sc Physics", "source": "web", "notes": "Has asthma",
	}).ExpectStatus(http.StatusCreated)
	admin.Post("/enquiries/"+enquiryID+"/follow-ups", apitest.Object{"date": "2026-06-10", "outcome": "Spoke to Suresh"}).ExpectStatus(http.StatusCreated)
	student := apitest.Decode[api.Student](admin.Post("/students", apitest.Object{
		"enquiryId": enquiryID, "name": "Diya Menon", "dob": "2007-03-14", "gender": "female", "phone": "9000000901", "email": "diya@example.com",
		"address": "12 Banyan Road", "guardianName": "Suresh Menon", "guardianPhone": "9000000902",
		"sectionId": college.SectionID, "admissionDate": "2026-06-01",
	}))
	studentPath = "/students/" + student.ID.String()
	admin.Patch(studentPath, apitest.Object{"phone": "9000000903"}).ExpectStatus(http.StatusOK)
	admin.Post(studentPath+"/fees", apitest.Object{"amount": 500, "date": "2026-06-10", "mode": "bank", "reference": "From Suresh"}).
		ExpectStatus(http.StatusCreated)
	sessionID := uuid.NewString()
	entries := []apitest.Object{{"studentId": student.ID, "status": "absent"}}
	college.Faculty.Post("/attendance-sessions", apitest.Object{"id": sessionID, "sectionId": college.SectionID, "date": "2026-06-09", "period": 1, "entries": entries}).
		ExpectStatus(http.StatusCreated)
	entries[0]["status"] = "present"
	college.Faculty.Post("/attendance-sessions/"+sessionID+"/corrections", apitest.Object{"reason": "Diya was at the asthma clinic", "entries": entries}).
		ExpectStatus(http.StatusCreated)
	admin.Post(studentPath+"/status-changes", apitest.Object{"status": "withdrawn", "date": "2026-06-10", "reason": "Worsening asthma"}).
		ExpectStatus(http.StatusCreated)
	return studentPath
}

func TestErasureLeavesNoPersonalDetailInAnyTable(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentPath := addFormerStudent(college)

	college.Management.Post(studentPath+"/erasure", nil).ExpectStatus(http.StatusNoContent)

	assert.NotRegexp(t, `Diya|diya@|Suresh|900000090|2007-03-14|Banyan|asthma|female`, exportText(t, college))
}

func TestErasureKeepsTotals(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentPath := addFormerStudent(college)

	college.Management.Post(studentPath+"/erasure", nil).ExpectStatus(http.StatusNoContent)

	assert.Equal(t, 1, college.CountRows(`student_balances WHERE paid = 500`))
	assert.Equal(t, 1, college.CountRows(`attendance_entries`))
	assert.Equal(t, 1, college.CountRows(`enquiries WHERE status = 'converted'`))
}

func TestErasureLeavesANamesakeUnchanged(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentPath := addFormerStudent(college)
	namesakeID := college.AddStudent("Diya Menon")

	college.Management.Post(studentPath+"/erasure", nil).ExpectStatus(http.StatusNoContent)

	assert.Equal(t, "Diya Menon", apitest.Decode[api.Student](college.Admin.Get("/students/"+namesakeID.String())).Name)
}

func TestErasureKeepsTheNotificationsAboutANamesake(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentPath := addFormerStudent(college)
	leave := apitest.Object{"type": "casual", "fromDate": "2026-06-17", "toDate": "2026-06-17", "reason": "Family visit"}
	college.AddMember("Diya Menon", api.RoleFaculty).Post("/leave-requests", leave).ExpectStatus(http.StatusCreated)

	college.Management.Post(studentPath+"/erasure", nil).ExpectStatus(http.StatusNoContent)

	assert.Equal(t, 1, college.CountRows(`notifications WHERE staff_id = $1 AND title LIKE 'Diya Menon%'`, college.HR.ID))
}

func addEnquiry(college *apitest.College, name, phone, email string) (enquiryPath string) {
	body := apitest.Object{"name": name, "phone": phone, "email": email, "course": "B.Com", "source": "web", "notes": "Needs a hostel"}
	return "/enquiries/" + apitest.Decode[api.Enquiry](college.Admin.Post("/enquiries", body)).ID.String()
}

func TestErasureClearsDuplicateEnquiries(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentPath := addFormerStudent(college)
	addEnquiry(college, "Diya", "+91 90000 00901", "")
	addEnquiry(college, "Diya S Menon", "9000000444", "Diya@example.com")
	lostPath := addEnquiry(college, "Menon Diya", "9000000902", "")
	college.Admin.Post(lostPath+"/follow-ups", apitest.Object{"date": "2026-06-10", "outcome": "Diya will visit"}).ExpectStatus(http.StatusCreated)
	college.Admin.Patch(lostPath, apitest.Object{"status": "lost", "lostReason": "Diya enquired twice"}).ExpectStatus(http.StatusOK)

	college.Management.Post(studentPath+"/erasure", nil).ExpectStatus(http.StatusNoContent)

	assert.NotRegexp(t, `Diya|90000 00901|9000000444|hostel`, exportText(t, college))
}

func TestErasureKeepsAnEnquiryUnderTheGuardiansName(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentPath := addFormerStudent(college)
	college.Admin.Patch(studentPath, apitest.Object{"name": "Diya Suresh Menon"}).ExpectStatus(http.StatusOK)
	addEnquiry(college, "Suresh Menon", "9000000902", "")

	college.Management.Post(studentPath+"/erasure", nil).ExpectStatus(http.StatusNoContent)

	assert.Equal(t, 1, college.CountRows(`enquiries WHERE name = 'Suresh Menon'`))
}

func TestErasureKeepsTheEnquiriesOfASiblingAndANamesake(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentPath := addFormerStudent(college)
	addEnquiry(college, "Rohan Menon", "9000000902", "")
	addEnquiry(college, "Diya Menon", "9000000444", "")

	college.Management.Post(studentPath+"/erasure", nil).ExpectStatus(http.StatusNoContent)

	assert.Equal(t, 2, college.CountRows(`enquiries WHERE notes = 'Needs a hostel'`))
}

func TestRepeatedErasureIsLoggedOnce(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentID := college.AddStudent("A. (Kabir) Shah+")
	college.Exec(`UPDATE students SET status = 'graduated'`)

	for range 2 {
		college.Management.Post("/students/"+studentID.String()+"/erasure", nil).ExpectStatus(http.StatusNoContent)
	}

	assert.Equal(t, 1, college.CountRows(`audit_entries WHERE action = 'student.erased'`))
}

func TestActiveStudentCannotBeErased(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.Management.Post("/students/"+college.AddStudent("Kabir Shah").String()+"/erasure", nil).ExpectProblem(http.StatusConflict, "student_active")
}

func TestAnotherInstitutionsStudentCannotBeErased(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.AddCollege().Management.Post(addFormerStudent(college)+"/erasure", nil).ExpectProblem(http.StatusForbidden, "unknown_record")
}

func TestErasureLeavesTheHistoryOfAnotherRecordWithTheSameID(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	sharedID := uuid.NewString()
	college.Admin.Post("/departments", apitest.Object{"id": sharedID, "name": "Commerce"}).ExpectStatus(http.StatusCreated)
	college.Admin.Post("/students", apitest.Object{"id": sharedID, "name": "Kabir Shah", "sectionId": college.SectionID, "admissionDate": "2026-06-01"}).
		ExpectStatus(http.StatusCreated)
	college.Exec(`UPDATE students SET status = 'graduated'`)

	college.Management.Post("/students/"+sharedID+"/erasure", nil).ExpectStatus(http.StatusNoContent)

	assert.Equal(t, 1, college.CountRows(`audit_entries WHERE action = 'department.created' AND record_label = 'Commerce'`))
}
