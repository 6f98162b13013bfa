package demo

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/calendar"
	"rostra/internal/database"
)

const maxWorksheetAgeDays = 60

var activitiesByRole = map[api.Role][]string{
	api.RoleFaculty:    {"Lectures and tutorials", "Prepared lecture notes", "Graded assignments", "Mentoring hour", "Department meeting", "Project guidance"},
	api.RoleAdmin:      {"Front desk and fee counter", "Enquiry follow-up calls", "Updated student records", "Issued certificates", "Bank deposit"},
	api.RoleHr:         {"Staff records and payroll inputs", "Reviewed leave requests", "Screening calls", "One-to-one meetings", "Policy drafting"},
	api.RoleManagement: {"Meetings with department heads", "Reviewed admissions", "Campus round", "Met guardians", "University correspondence"},
}

// seedWorksheets leaves today's worksheet of each login unsubmitted, so that there is one to fill in.
func seedWorksheets(ctx context.Context, tx pgx.Tx, college *College) error {
	workingDates, err := database.QueryValues[calendar.Date](ctx, tx, `
		SELECT $2::date - age_days FROM generate_series(0, $3::integer) AS age_days, list_worksheet_statuses($1, $2::date - age_days)
		WHERE staff_id = $4 AND status = 'missing' ORDER BY age_days`,
		college.ID, college.Today, min(college.Size.AttendanceDayCount, maxWorksheetAgeDays), college.HR.ID)
	if err != nil {
		return err
	}
	progressedTaskIDs, err := mapProgressedTasks(ctx, tx, college)
	if err != nil {
		return err
	}
	var worksheetRows, entryRows [][]any
	for _, member := range college.Staff {
		for _, date := range workingDates {
			submittedAt := college.getInstant(date, 15, college.random.IntN(180))
			isSkipped := college.random.IntN(12) == 0
			if college.hasLogin(member) {
				isSkipped = date == college.Today
			}
			if isSkipped || submittedAt.After(college.Now) {
				continue
			}
			id, totalHours := college.newID(), 0.0
			for index, entry := range college.buildWorksheetEntries(member.Role, progressedTaskIDs[memberDate{member.ID, date}]) {
				totalHours += entry.Hours
				entryRows = append(entryRows, []any{college.ID, id, index, entry.Activity, entry.Hours, entry.TaskID})
			}
			worksheetRows = append(worksheetRows, []any{college.ID, id, member.ID, date, totalHours, submittedAt})
		}
	}
	if err := copyRows(ctx, tx, "worksheets", []string{"institution_id", "id", "staff_id", "date", "total_hours", "submitted_at"}, worksheetRows); err != nil {
		return err
	}
	return copyRows(ctx, tx, "worksheet_entries", []string{"institution_id", "worksheet_id", "entry_index", "activity", "hours", "task_id"}, entryRows)
}

type worksheetEntry struct {
	Activity string
	Hours    float64
	TaskID   *uuid.UUID
}

// buildWorksheetEntries returns the role's main activity and two others, the last of them on taskID if that is set.
func (c *College) buildWorksheetEntries(role api.Role, taskID *uuid.UUID) []worksheetEntry {
	activities := activitiesByRole[role]
	entries := []worksheetEntry{{Activity: activities[0], Hours: 3 + float64(c.random.IntN(4))/2}}
	for _, index := range c.random.Perm(len(activities) - 1)[:2] {
		entries = append(entries, worksheetEntry{Activity: activities[index+1], Hours: 1 + float64(c.random.IntN(6))/4})
	}
	if taskID != nil {
		entries[2].Activity, entries[2].TaskID = "Assigned work", taskID
	}
	return entries
}

type memberDate struct {
	StaffID uuid.UUID
	Date    calendar.Date
}

// mapProgressedTasks returns the task that a member reported progress on, for each such date.
func mapProgressedTasks(ctx context.Context, tx pgx.Tx, college *College) (map[memberDate]*uuid.UUID, error) {
	rows, _ := tx.Query(ctx, `
		SELECT assignee_id, (created_at AT TIME ZONE $2)::date, task_id FROM task_events WHERE institution_id = $1 AND kind = 'progressed' ORDER BY id`,
		college.ID, TimeZone) // ForEachRow returns the query error.
	taskIDs := map[memberDate]*uuid.UUID{}
	var key memberDate
	var taskID uuid.UUID
	_, err := pgx.ForEachRow(rows, []any{&key.StaffID, &key.Date, &taskID}, func() error {
		taskIDs[key] = new(taskID)
		return nil
	})
	return taskIDs, err
}
