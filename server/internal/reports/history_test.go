package reports_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"rostra/api"
	"rostra/internal/apitest"
	"rostra/internal/calendar"
)

const (
	// historyTimeZone is UTC+14, so most instants fall on different local and UTC dates.
	historyTimeZone  = "Pacific/Kiritimati"
	historyUTCOffset = 14 * time.Hour
	attendanceTarget = 75
	timetablePeriods = 2
)

// The history crosses a new year, where the attendance bitmaps change rows.
var (
	historyStart  = apitest.ParseDate("2026-12-10")
	historyEnd    = apitest.ParseDate("2027-02-05")
	timetableFrom = apitest.ParseDate("2026-12-14")
	holiday       = calendar.Range{From: apitest.ParseDate("2026-12-24"), To: apitest.ParseDate("2026-12-27")}
	openEnded     = apitest.ParseDate("2199-12-31")
	subjects      = []string{"Optics", "Statistics"}
)

type section struct {
	ID, DepartmentID, FacultyID uuid.UUID
	Course                      string
	Year                        int
	Fee                         decimal.Decimal
}

type membership struct {
	Section     *section
	From, Until calendar.Date
}

type student struct {
	ID          uuid.UUID
	Memberships []membership
}

type classSlot struct {
	Section *section
	Date    calendar.Date
	Period  int
}

type class struct {
	classSlot
	ID       uuid.UUID
	Subject  string
	Statuses map[uuid.UUID]string
}

type receipt struct {
	ID      uuid.UUID
	Student *student
	Date    calendar.Date
	Amount  decimal.Decimal
	Mode    string
	IsVoid  bool
}

type enquiry struct {
	ID, CreatedBy                      uuid.UUID
	Course, Source, Status, LostReason string
	CreatedOn, ConvertedOn             calendar.Date
}

// history drives a college through random writes and keeps a plain copy of the resulting records.
type history struct {
	*apitest.College
	random        *rand.Rand
	today         calendar.Date
	departmentIDs []uuid.UUID
	sections      []*section
	students      []*student
	classes       []*class
	receipts      []*receipt
	enquiries     []*enquiry
}

func generateHistory(t *testing.T, seed uint64) *history {
	h := &history{College: apitest.NewCollege(t), random: rand.New(rand.NewPCG(seed, 0))}
	h.Exec(`UPDATE institutions SET time_zone = $1`, historyTimeZone)
	h.addSections()
	h.setToday(historyStart)
	for range 20 {
		h.admitStudent(nil)
	}
	writes := []func(){
		h.markClass, h.markClass, h.markClass, h.markClass, h.editClass, h.editClass, h.changeEnrolment,
		h.collectFee, h.collectFee, h.editReceipt, h.addEnquiry, h.addEnquiry, h.advanceEnquiry,
	}
	for date := historyStart; !date.After(historyEnd); date = date.AddDays(1) {
		h.setToday(date)
		for range 10 {
			pickRandom(h, writes)()
		}
	}
	return h
}

func pickRandom[T any](h *history, values []T) T {
	return values[h.random.IntN(len(values))]
}

func (h *history) setToday(date calendar.Date) {
	h.today = date
	timeOfDay := time.Duration(h.random.IntN(24*60)) * time.Minute
	h.SetTime(date.StartIn(time.UTC).Add(timeOfDay - historyUTCOffset).Format(time.RFC3339))
}

func (h *history) pickPastDate() calendar.Date {
	return h.today.AddDays(-h.random.IntN(4))
}

func (h *history) addSections() {
	commerce := apitest.Decode[api.Department](h.Admin.Post("/departments", apitest.Object{"name": "Commerce"}))
	h.departmentIDs = []uuid.UUID{h.DepartmentID, commerce.ID}
	h.Exec(`DELETE FROM sections`)
	h.Exec(`INSERT INTO holidays (institution_id, id, name, from_date, to_date) VALUES ($1, $1, 'Winter break', $2, $3)`, h.ID, holiday.From, holiday.To)
	for index, course := range []string{"B.Sc Physics", "B.Com", "B.Sc Physics", "B.Com"} {
		added := &section{
			DepartmentID: h.departmentIDs[index%2], FacultyID: h.AddMember(fmt.Sprint("Lecturer ", index), api.RoleFaculty).ID,
			Course: course, Year: index/2 + 1, Fee: decimal.NewFromInt(int64(1000 + 500*index)),
		}
		added.ID = h.AddSection(course, added.Year, "A", added.FacultyID)
		h.Exec(`UPDATE sections SET department_id = $2 WHERE id = $1`, added.ID, added.DepartmentID)
		h.Exec(`INSERT INTO section_fees (institution_id, academic_year, section_id, amount) VALUES ($1, '2026-27', $2, $3)`, h.ID, added.ID, added.Fee)
		h.Exec(`
			INSERT INTO timetable_slots (institution_id, section_id, weekday, period, subject, faculty_id, valid_from)
			SELECT $1, $2, weekday, period, subject, $3, $4
			FROM generate_series(1, 5) AS weekday, unnest($5::text[]) WITH ORDINALITY AS periods (subject, period)`,
			h.ID, added.ID, added.FacultyID, timetableFrom, subjects)
		h.sections = append(h.sections, added)
	}
}

func (h *history) admitStudent(enquiryID *uuid.UUID) {
	first := membership{Section: pickRandom(h, h.sections), From: h.today, Until: openEnded}
	// Names repeat, so paging by name meets ties.
	body := apitest.Object{"name": pickRandom(h, []string{"Zoë Núñez", "Aarav Shah", "diya Menon"}), "sectionId": first.Section.ID, "admissionDate": h.today}
	if enquiryID != nil {
		body["enquiryId"] = enquiryID
	}
	admitted := apitest.Decode[api.Student](h.Admin.Post("/students", body))
	h.students = append(h.students, &student{ID: admitted.ID, Memberships: []membership{first}})
}

// changeEnrolment transfers, withdraws, graduates or readmits a student as of today.
func (h *history) changeEnrolment() {
	changed, next := pickRandom(h, h.students), membership{Section: pickRandom(h, h.sections), From: h.today, Until: openEnded}
	last, path := &changed.Memberships[len(changed.Memberships)-1], "/students/"+changed.ID.String()
	switch {
	case last.From == h.today:
		return
	case !changed.isActive():
		h.Admin.Post(path+"/status-changes", apitest.Object{"status": "active", "date": h.today, "sectionId": next.Section.ID}).ExpectStatus(http.StatusCreated)
		changed.Memberships = append(changed.Memberships, next)
	case next.Section == last.Section:
		status := pickRandom(h, []string{"withdrawn", "graduated"})
		h.Admin.Post(path+"/status-changes", apitest.Object{"status": status, "date": h.today}).ExpectStatus(http.StatusCreated)
		last.Until = h.today
	default:
		h.Admin.Post(path+"/transfers", apitest.Object{"sectionId": next.Section.ID, "date": h.today}).ExpectStatus(http.StatusCreated)
		last.Until = h.today
		changed.Memberships = append(changed.Memberships, next)
	}
}

// drawMarks stores a random status for each student on the roster of marked and returns them as entries.
func (h *history) drawMarks(marked *class) []apitest.Object {
	var entries []apitest.Object
	for _, member := range h.students {
		if member.getSectionOn(marked.Date) == marked.Section {
			marked.Statuses[member.ID] = pickRandom(h, []string{"present", "present", "late", "absent"})
			entries = append(entries, apitest.Object{"studentId": member.ID, "status": marked.Statuses[member.ID]})
		}
	}
	return entries
}

func (h *history) markClass() {
	slot := classSlot{Section: pickRandom(h, h.sections), Date: h.pickPastDate(), Period: pickRandom(h, []int{1, 2, 8})}
	marked := &class{classSlot: slot, ID: uuid.New(), Statuses: map[uuid.UUID]string{}}
	entries := h.drawMarks(marked)
	if h.isMarked(slot) || len(entries) == 0 {
		return
	}
	body := apitest.Object{"id": marked.ID, "sectionId": slot.Section.ID, "date": slot.Date, "period": slot.Period, "entries": entries}
	marked.Subject = apitest.Decode[api.AttendanceSession](h.Admin.Post("/attendance-sessions", body)).Subject
	h.classes = append(h.classes, marked)
}

func (h *history) editClass() {
	if len(h.classes) == 0 {
		return
	}
	edited := pickRandom(h, h.classes)
	if entries := h.drawMarks(edited); len(entries) > 0 {
		h.Admin.Patch("/attendance-sessions/"+edited.ID.String(), apitest.Object{"entries": entries}).ExpectStatus(http.StatusOK)
	}
}

func (h *history) drawPayment(paid *receipt) {
	paid.Date, paid.Amount = h.pickPastDate(), decimal.New(int64(1+h.random.IntN(60_000)), -2)
	paid.Mode = pickRandom(h, []string{"cash", "card", "bank", "online"})
}

func (h *history) collectFee() {
	paid := &receipt{Student: pickRandom(h, h.students)}
	h.drawPayment(paid)
	paid.ID = addReceipt(h.College, paid.Student.ID, paid.Amount.String(), paid.Date.String(), paid.Mode)
	h.receipts = append(h.receipts, paid)
}

func (h *history) editReceipt() {
	if len(h.receipts) == 0 {
		return
	}
	switch edited := pickRandom(h, h.receipts); {
	case edited.IsVoid:
	case h.random.IntN(3) == 0:
		edited.IsVoid = true
		voidReceipt(h.College, edited.ID)
	default:
		h.drawPayment(edited)
		h.Admin.Patch("/fees/"+edited.ID.String(), apitest.Object{"amount": edited.Amount, "date": edited.Date, "mode": edited.Mode}).ExpectStatus(http.StatusOK)
	}
}

func (h *history) addEnquiry() {
	author := pickRandom(h, []*apitest.Client{h.Admin, h.Management})
	added := &enquiry{
		ID: uuid.New(), CreatedBy: author.ID, CreatedOn: h.today, Status: "new",
		Course: pickRandom(h, []string{"B.Sc Physics", "B.Com", "b.com", "Law"}), Source: pickRandom(h, []string{"walk_in", "web", "referral"}),
	}
	author.Post("/enquiries", apitest.Object{"id": added.ID, "name": "Rohan Gupta", "phone": "9000000101", "course": added.Course, "source": added.Source}).
		ExpectStatus(http.StatusCreated)
	h.enquiries = append(h.enquiries, added)
}

func (h *history) advanceEnquiry() {
	if len(h.enquiries) == 0 {
		return
	}
	advanced := pickRandom(h, h.enquiries)
	if advanced.Status == "converted" || advanced.Status == "lost" {
		return
	}
	advanced.Status = pickRandom(h, []string{"interested", "lost", "converted"})
	body := apitest.Object{"status": advanced.Status}
	switch advanced.Status {
	case "converted":
		advanced.ConvertedOn = h.today
		h.admitStudent(&advanced.ID)
		return
	case "lost":
		advanced.LostReason = pickRandom(h, []string{"Fees too high", "fees too high", "Moved away"})
		body["lostReason"] = advanced.LostReason
	}
	h.Admin.Patch("/enquiries/"+advanced.ID.String(), body).ExpectStatus(http.StatusOK)
}
