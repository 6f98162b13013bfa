package students

import (
	"rostra/api"
	"rostra/internal/calendar"
)

// changeDetails are the parts of a request that the record itself does not keep.
type changeDetails struct {
	EffectiveDate *calendar.Date `json:"effectiveDate,omitempty"`
	Reason        string         `json:"reason,omitempty"`
}

// auditedFields is a student as the audit log shows one: with a section label and no ids.
type auditedFields struct {
	changeDetails
	AdmissionNo   string            `json:"admissionNo"`
	Name          string            `json:"name"`
	Dob           *calendar.Date    `json:"dob,omitempty"`
	Gender        string            `json:"gender,omitempty"`
	Phone         string            `json:"phone,omitempty"`
	Email         string            `json:"email,omitempty"`
	Address       string            `json:"address,omitempty"`
	GuardianName  string            `json:"guardianName,omitempty"`
	GuardianPhone string            `json:"guardianPhone,omitempty"`
	Section       string            `json:"section"`
	AdmissionDate calendar.Date     `json:"admissionDate"`
	Status        api.StudentStatus `json:"status"`
}

func newAuditedFields(student api.Student, details changeDetails) auditedFields {
	return auditedFields{
		changeDetails: details, AdmissionNo: student.AdmissionNo, Name: student.Name, Dob: student.Dob, Gender: student.Gender,
		Phone: student.Phone, Email: student.Email, Address: student.Address, GuardianName: student.GuardianName,
		GuardianPhone: student.GuardianPhone, Section: student.SectionLabel, AdmissionDate: student.AdmissionDate, Status: student.Status,
	}
}
