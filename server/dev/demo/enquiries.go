package demo

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/internal/calendar"
)

// A repeated value is drawn more often.
var (
	enquirySources   = []string{"walk_in", "walk_in", "walk_in", "phone", "phone", "web", "web", "web", "web", "referral", "other"}
	convertedSources = []string{"walk_in", "walk_in", "walk_in", "walk_in", "phone", "web", "web", "referral", "referral", "referral"}
	recentStatuses   = []string{"contacted", "contacted", "contacted", "interested", "interested", "lost"}
	lostReasons      = []string{
		"Chose another college", "Chose another college", "Chose another college", "Fees too high", "Fees too high",
		"No response", "No response", "Too far from home", "Not eligible",
	}
	enquiryNotes = []string{
		"", "", "Asked about the hostel.", "Prefers a call after 5 pm.", "Waiting for board results.",
		"Wants to know about scholarships.", "An elder sibling studied here.",
	}
	// followUpOutcomes has the outcomes of a first, second and third follow-up.
	followUpOutcomes = [][]string{
		{"Sent the prospectus and fee details.", "Explained the course and who can apply.", "Answered questions about the timetable."},
		{"Visited with a parent. Asked about the hostel and paying in two parts.", "Comparing us with two other colleges.", "Asked about the bus routes."},
		{"Met the head of department.", "Will bring the mark sheets next week.", "Will decide after talking to the family."},
	}
)

type enquiry struct {
	person
	Phone, Course, Source, Status, LostReason string
	CreatedOn                                 calendar.Date
	// LastContactOn is the latest possible date of a follow-up.
	LastContactOn                     calendar.Date
	NextFollowUp, LostOn, ConvertedOn *calendar.Date
	StudentID                         *uuid.UUID
}

func seedEnquiries(ctx context.Context, tx pgx.Tx, college *College) error {
	enquiries := college.buildConvertedEnquiries()
	for len(enquiries) < college.Size.EnquiryCount {
		enquiries = append(enquiries, college.buildUnconvertedEnquiry())
	}
	staffIDs := college.listOfficeStaffIDs()
	var enquiryRows, followUpRows [][]any
	for index, enquiry := range enquiries {
		id, staffID := college.newID(), pickRandom(college, staffIDs)
		enquiryRows = append(enquiryRows, []any{
			college.ID, id, enquiry.getFullName(), enquiry.Phone, fmt.Sprintf("%s%d@example.com", strings.ToLower(enquiry.FirstName), index),
			enquiry.Course, enquiry.Source, enquiry.Status, enquiry.NextFollowUp, pickRandom(college, enquiryNotes), enquiry.LostReason,
			enquiry.LostOn, enquiry.StudentID, enquiry.ConvertedOn, staffID, enquiry.CreatedOn, college.pickOfficeInstant(enquiry.CreatedOn),
		})
		followUpRows = append(followUpRows, college.buildFollowUpRows(enquiry, id, staffID)...)
	}
	enquiryColumns := []string{
		"institution_id", "id", "name", "phone", "email", "course", "source", "status", "next_follow_up", "notes", "lost_reason",
		"lost_on", "student_id", "converted_on", "created_by", "created_on", "created_at",
	}
	if err := copyRows(ctx, tx, "enquiries", enquiryColumns, enquiryRows); err != nil {
		return err
	}
	followUpColumns := []string{"institution_id", "id", "enquiry_id", "date", "outcome", "next_date", "staff_id", "created_at"}
	if err := copyRows(ctx, tx, "follow_ups", followUpColumns, followUpRows); err != nil {
		return err
	}
	// Without statistics the planner joins the two freshly loaded tables with a quadratic loop.
	if _, err := tx.Exec(ctx, `ANALYZE enquiries, students`); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `
		UPDATE students SET enquiry_id = enquiries.id FROM enquiries
		WHERE students.institution_id = $1 AND enquiries.institution_id = $1 AND enquiries.student_id = students.id`, college.ID)
	return err
}

// buildConvertedEnquiries gives the most recently admitted first-year students an enquiry each.
func (c *College) buildConvertedEnquiries() []enquiry {
	const convertedPercentage = 32
	var enquiries []enquiry
	for _, section := range c.Sections {
		if section.Year != 1 {
			continue
		}
		for _, student := range section.Students {
			enquiries = append(enquiries, enquiry{
				person: student.person, Phone: student.Phone, Course: section.Course, Source: pickRandom(c, convertedSources), Status: "converted",
				CreatedOn: student.AdmissionDate.AddDays(-2 - c.random.IntN(20)), LastContactOn: student.AdmissionDate,
				ConvertedOn: &student.AdmissionDate, StudentID: &student.ID,
			})
		}
	}
	slices.SortStableFunc(enquiries, func(first, second enquiry) int { return second.ConvertedOn.Compare(*first.ConvertedOn) })
	return enquiries[:min(len(enquiries), c.Size.EnquiryCount*convertedPercentage/100)]
}

// buildUnconvertedEnquiry returns an open enquiry of the last weeks, or an older one that was lost.
func (c *College) buildUnconvertedEnquiry() enquiry {
	const newDayCount, openDayCount = 4, 40
	ageDays := c.random.IntN(c.Today.DaysSince(c.YearStart))
	if c.random.IntN(8) == 0 {
		ageDays = c.random.IntN(openDayCount / 2)
	}
	result := enquiry{
		person: c.newPerson(), Phone: c.newPhone(), Course: pickRandom(c, c.Sections).Course, Source: pickRandom(c, enquirySources),
		Status: "lost", CreatedOn: c.Today.AddDays(-ageDays),
	}
	if ageDays < newDayCount {
		result.Status = "new"
	} else if ageDays < openDayCount {
		result.Status = pickRandom(c, recentStatuses)
	}
	switch result.Status {
	case "new":
		result.NextFollowUp = new(c.Today.AddDays(c.random.IntN(4)))
	case "lost":
		result.LastContactOn = result.CreatedOn.AddDays(min(ageDays, 5+c.random.IntN(25)))
		result.LostOn, result.LostReason = new(result.LastContactOn), pickRandom(c, lostReasons)
	default:
		result.LastContactOn = c.Today.AddDays(-3)
		result.NextFollowUp = new(c.Today.AddDays(pickRandom(c, []int{-2, -1, 0, 0, 1, 1, 2, 2, 3, 3, 4, 4, 5, 5, 6, 7, 7, 8, 9, 10, 12, 14})))
	}
	return result
}

// buildFollowUpRows spreads follow-ups evenly up to LastContactOn. Each one schedules the next.
func (c *College) buildFollowUpRows(enquiry enquiry, enquiryID, staffID uuid.UUID) [][]any {
	if enquiry.Status == "new" {
		return nil
	}
	spanDays := enquiry.LastContactOn.DaysSince(enquiry.CreatedOn)
	followUpCount := min(spanDays, 1+c.random.IntN(len(followUpOutcomes)))
	var rows [][]any
	nextDate := enquiry.NextFollowUp
	for index := followUpCount - 1; index >= 0; index-- {
		date := enquiry.CreatedOn.AddDays(spanDays * (index + 1) / followUpCount)
		rows = append(rows, []any{c.ID, c.newID(), enquiryID, date, pickRandom(c, followUpOutcomes[index]), nextDate, staffID, c.pickOfficeInstant(date)})
		nextDate = &date
	}
	return rows
}
