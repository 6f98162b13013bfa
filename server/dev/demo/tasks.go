package demo

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"

	"rostra/api"
)

type taskTemplate struct{ Title, Description string }

var taskTemplatesByRole = map[api.Role][]taskTemplate{
	api.RoleFaculty: {
		{"Accreditation report", "Write the department's part of criterion 2, with the last three years of results and the feedback summary."},
		{"Set the mid-term question paper", "Two sets with answer keys. Hand them to the exam cell in a sealed cover."},
		{"Exam seating plan", "Halls A to C, 30 students a hall, with no two students of one section side by side."},
		{"Update the course handbook", "Add the new reading list and the revised assessment weights."},
		{"Meet guardians of low-attendance students", "Speak to each family below the target and note what was agreed."},
		{"Library book requests", "List the titles that next term's courses need, with editions."},
		{"Plan the guest lecture", "Confirm the speaker, book the seminar hall and send the notice."},
		{"Enter internal marks", "First internal, all sections."},
	},
	api.RoleAdmin: {
		{"Verify scholarship forms", "Check the income certificates and bank details before the forms go to the portal."},
		{"Send fee reminders", "Call the guardians with a balance from the second instalment."},
		{"File the university returns", "Enrolment by course and year, signed by the principal."},
		{"Update the prospectus", "New fee table, hostel photographs and last year's placements."},
		{"Print the new ID cards", "Late admissions and replacements."},
		{"Reconcile the bank statement", "Match last month's bank and online receipts."},
		{"Arrange the open day desk", "Brochures, enquiry forms and two student volunteers."},
		{"Archive transfer certificates", "Scan and file those issued this year."},
	},
	api.RoleHr: {
		{"Shortlist for the lab assistant post", "Five candidates, with interview slots for next week."},
		{"Collect appraisal forms", "Self-appraisals from all departments."},
		{"Renew the staff health cover", "Compare three quotes and confirm the list of dependants."},
		{"Plan the faculty workshop", "One day on outcome-based teaching."},
		{"Update emergency contacts", "Ask every member to confirm theirs."},
		{"Review the leave policy", "Draft changes for the next council meeting."},
		{"Induction for new faculty", "Campus tour, timetable and accounts."},
		{"Audit the service records", "Check that certificates are on file."},
	},
	api.RoleManagement: {
		{"Sign off the appraisal ratings", "All departments are in the shared folder."},
		{"Approve the hiring plan", "Two lecturers and one lab assistant."},
		{"Chair the interview panel", "Lab assistant post, five candidates."},
		{"Review the workshop budget", "Speaker fees and lunch for 40."},
		{"Sign the experience letters", "Three letters are ready."},
		{"Approve the holiday list", "For the staff notice board."},
		{"Meet the staff council", "The agenda has gone out."},
		{"Confirm probation reviews", "Two members complete a year."},
	},
}

// taskPlan is the state of one of a member's tasks. Every login has all of them; others have a sample.
type taskPlan struct {
	DueInDays, AgeDays, Progress int
	Priority                     api.TaskPriority
	Status                       api.TaskStatus
}

var taskPlans = []taskPlan{
	{-2, 12, 60, api.TaskPriorityHigh, api.TaskStatusInProgress},
	{0, 8, 35, api.TaskPriorityNormal, api.TaskStatusInProgress},
	{4, 6, 80, api.TaskPriorityNormal, api.TaskStatusInProgress},
	{15, 1, 0, api.TaskPriorityLow, api.TaskStatusOpen},
	{-1, 9, 100, api.TaskPriorityHigh, api.TaskStatusDone},
	{-12, 24, 100, api.TaskPriorityNormal, api.TaskStatusDone},
	{-20, 30, 0, api.TaskPriorityLow, api.TaskStatusCancelled},
	{-34, 45, 100, api.TaskPriorityNormal, api.TaskStatusDone},
}

var progressNotes = []string{"Made a start.", "First draft is ready.", "Waiting for the last few details.", ""}

func seedTasks(ctx context.Context, tx pgx.Tx, college *College) error {
	var taskRows, eventRows [][]any
	for _, assignee := range college.Staff {
		templates, templateOffset := taskTemplatesByRole[assignee.Role], 0
		if !college.hasLogin(assignee) {
			templateOffset = college.random.IntN(len(templates))
		}
		for index, plan := range taskPlans {
			if !college.hasLogin(assignee) {
				if college.random.IntN(len(taskPlans)+4) > index {
					continue
				}
				shiftDays := college.random.IntN(4)
				plan.DueInDays, plan.AgeDays = plan.DueInDays-shiftDays, plan.AgeDays+shiftDays
				plan.Priority = pickRandom(college, taskPlans).Priority
			}
			if assignee != college.Faculty && plan.Status == api.TaskStatusInProgress {
				plan.Progress = 25 + 5*college.random.IntN(14)
			}
			assigner := college.Management
			if assignee == college.Management || (index%3 == 2 && assignee != college.HR) {
				assigner = college.HR
			}
			taskRow, events := college.buildTask(templates[(index+templateOffset)%len(templates)], plan, assignee, assigner)
			taskRows, eventRows = append(taskRows, taskRow), append(eventRows, events...)
		}
	}
	err := copyRows(ctx, tx, "tasks", []string{
		"institution_id", "id", "title", "description", "assignee_id", "assigner_id", "due_date", "priority", "status", "progress",
		"completed_on", "created_at", "updated_at",
	}, taskRows)
	if err != nil {
		return err
	}
	return copyRows(ctx, tx, "task_events", []string{"institution_id", "task_id", "kind", "actor_id", "assignee_id", "progress", "note", "created_at"}, eventRows)
}

func (c *College) buildTask(template taskTemplate, plan taskPlan, assignee, assigner Member) (taskRow []any, eventRows [][]any) {
	id := c.newID()
	var updatedAt time.Time
	addEvent := func(kind api.TaskEventKind, actor Member, ageDays, progress int, note string) {
		updatedAt = c.getInstant(c.Today.AddDays(-ageDays), 10+c.random.IntN(7), c.random.IntN(60))
		eventRows = append(eventRows, []any{c.ID, id, kind, actor.ID, assignee.ID, progress, note, updatedAt})
	}
	addEvent(api.TaskEventKindAssigned, assigner, plan.AgeDays, 0, "")
	createdAt, lastChangeAgeDays := updatedAt, max(1-plan.DueInDays, 1)
	if plan.Progress > 0 {
		addEvent(api.TaskEventKindProgressed, assignee, plan.AgeDays-2, 20, progressNotes[0])
		addEvent(api.TaskEventKindProgressed, assignee, lastChangeAgeDays, plan.Progress, pickProgressNote(c, plan.Status))
	}
	if plan.Status == api.TaskStatusCancelled {
		addEvent(api.TaskEventKindCancelled, assigner, lastChangeAgeDays, 0, "Put off until next term.")
	}
	var completedOn any
	if plan.Status == api.TaskStatusDone {
		completedOn = c.Today.AddDays(-lastChangeAgeDays)
	}
	return []any{
		c.ID, id, template.Title, template.Description, assignee.ID, assigner.ID, c.Today.AddDays(plan.DueInDays),
		plan.Priority, plan.Status, plan.Progress, completedOn, createdAt, updatedAt,
	}, eventRows
}

func pickProgressNote(college *College, status api.TaskStatus) string {
	if status == api.TaskStatusDone {
		return ""
	}
	return pickRandom(college, progressNotes[1:])
}

func (c *College) hasLogin(member Member) bool {
	return member.Email == FormatLoginEmail(member.Role)
}
