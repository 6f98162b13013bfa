package demo

import (
	"context"

	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/calendar"
)

// leavePlan is a request that starts StartOffset weekdays from today.
type leavePlan struct {
	StartOffset     int
	Days            float64
	Type            api.LeaveType
	Status          api.LeaveStatus
	Reason, Comment string
}

var pastLeavePlans = []leavePlan{
	{-22, 2, api.LeaveTypeSick, api.LeaveStatusApproved, "Viral fever", "Get well soon."},
	{-40, 1, api.LeaveTypeCasual, api.LeaveStatusRejected, "Cousin's engagement", "This is exam week. Could you take a later day?"},
	{-62, 0.5, api.LeaveTypeCasual, api.LeaveStatusApproved, "Passport appointment", ""},
	{-85, 1, api.LeaveTypeCasual, api.LeaveStatusCancelled, "Moving house", ""},
}

// currentLeavePlans are given to the members without a login, one each.
var currentLeavePlans = []leavePlan{
	{0, 2, api.LeaveTypeSick, api.LeaveStatusApproved, "Recovering from a sprained ankle", "Rest well."},
	{-1, 3, api.LeaveTypeCasual, api.LeaveStatusApproved, "Family function in Kochi", ""},
	{7, 2, api.LeaveTypeCasual, api.LeaveStatusPending, "Presenting a paper at a conference", ""},
	{2, 1, api.LeaveTypeCasual, api.LeaveStatusApproved, "Daughter's school day", ""},
	{9, 5, api.LeaveTypeUnpaid, api.LeaveStatusApproved, "Travelling abroad", "Cover is arranged."},
	{5, 0.5, api.LeaveTypeSick, api.LeaveStatusPending, "Dental appointment", ""},
	{3, 2, api.LeaveTypeCasual, api.LeaveStatusApproved, "Housewarming", ""},
	{-4, 1, api.LeaveTypeSick, api.LeaveStatusApproved, "Migraine", ""},
	{13, 2, api.LeaveTypeCasual, api.LeaveStatusApproved, "Thesis defence", "Good luck!"},
}

func (c *College) listLeavePlans(memberIndex int) []leavePlan {
	member := c.Staff[memberIndex]
	if member == c.Faculty {
		return append([]leavePlan{{4, 3, api.LeaveTypeCasual, api.LeaveStatusPending, "Sister's wedding", ""}}, pastLeavePlans...)
	}
	if c.hasLogin(member) {
		upcoming := leavePlan{11 + 3*memberIndex, 1, api.LeaveTypeCasual, api.LeaveStatusApproved, "Visiting my parents", "Enjoy the break."}
		return append([]leavePlan{upcoming}, pastLeavePlans...)
	}
	past := pickRandom(c, pastLeavePlans)
	past.StartOffset += c.random.IntN(24) - 12
	const loginCount, planCycleLength = 4, 30
	if planIndex := (memberIndex - loginCount) % planCycleLength; planIndex < len(currentLeavePlans) {
		return []leavePlan{past, currentLeavePlans[planIndex]}
	}
	return []leavePlan{past}
}

func seedLeave(ctx context.Context, tx pgx.Tx, college *College) error {
	var rows [][]any
	for index, member := range college.Staff {
		for _, plan := range college.listLeavePlans(index) {
			rows = append(rows, college.buildLeaveRow(member, plan))
		}
	}
	err := copyRows(ctx, tx, "leave_requests", []string{
		"institution_id", "id", "staff_id", "type", "from_date", "to_date", "half_day", "days", "reason", "status",
		"reviewer_id", "comment", "decided_at", "created_at",
	}, rows)
	if err != nil {
		return err
	}
	// The joins here and in seedNotifications need statistics of the rows that this transaction copied.
	if _, err := tx.Exec(ctx, `ANALYZE staff, tasks, worksheets, worksheet_entries, leave_requests`); err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `
		WITH approved AS (SELECT * FROM leave_requests WHERE institution_id = $1 AND status = 'approved'),
		charged AS (
			INSERT INTO leave_charges (institution_id, staff_id, year, leave_request_id, days)
			SELECT $1, staff_id, year, id, share.days FROM approved, split_leave_days(from_date, to_date, half_day) AS share WHERE type <> 'unpaid'
		)
		DELETE FROM worksheets USING approved
		WHERE worksheets.institution_id = $1 AND worksheets.staff_id = approved.staff_id AND NOT half_day AND date BETWEEN from_date AND to_date`,
		college.ID)
	return err
}

func (c *College) buildLeaveRow(member Member, plan leavePlan) []any {
	from := addWeekdays(c.Today, plan.StartOffset)
	to := addWeekdays(from, max(int(plan.Days)-1, 0))
	requestedOn := addWeekdays(c.Today, min(plan.StartOffset-2, -1))
	var reviewerID, decidedAt any
	if plan.Status == api.LeaveStatusApproved || plan.Status == api.LeaveStatusRejected {
		reviewerID, decidedAt = c.HR.ID, c.getInstant(requestedOn, 16, c.random.IntN(60))
		if member == c.HR {
			reviewerID = c.Management.ID
		}
	}
	return []any{
		c.ID, c.newID(), member.ID, plan.Type, from, to, plan.Days < 1, plan.Days, plan.Reason, plan.Status,
		reviewerID, plan.Comment, decidedAt, c.getInstant(requestedOn, 9, c.random.IntN(300)),
	}
}

// addWeekdays moves by weekdayCount weekdays from the first weekday on or after date.
func addWeekdays(date calendar.Date, weekdayCount int) calendar.Date {
	if date.ISOWeekday() > 5 {
		date = date.AddDays(8 - date.ISOWeekday())
	}
	step := 1
	if weekdayCount < 0 {
		step = -1
	}
	for weekdayCount != 0 {
		if date = date.AddDays(step); date.ISOWeekday() <= 5 {
			weekdayCount -= step
		}
	}
	return date
}
