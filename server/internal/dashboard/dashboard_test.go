package dashboard_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

func getDashboard(client *apitest.Client) api.Dashboard {
	return apitest.Decode[api.Dashboard](client.Get("/dashboard"))
}

func TestEachRoleGetsOnlyItsParts(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	type parts struct{ attendance, office, team bool }

	for client, expected := range map[*apitest.Client]parts{
		college.Faculty:    {},
		college.HR:         {team: true},
		college.Admin:      {attendance: true, office: true},
		college.Management: {attendance: true, office: true, team: true},
	} {
		dashboard := getDashboard(client)
		assert.Equal(t, expected, parts{dashboard.Attendance != nil, dashboard.Office != nil, dashboard.Team != nil})
	}
}

func TestCollectionsCountTodayOnly(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	feesPath := "/students/" + college.AddStudent("Aarav Shah").String() + "/fees"
	for amount, date := range map[int]string{500: "2026-06-10", 1500: "2026-06-10", 900: "2026-06-09"} {
		college.Admin.Post(feesPath, apitest.Object{"amount": amount, "date": date, "mode": "cash"}).ExpectStatus(http.StatusCreated)
	}

	office := getDashboard(college.Admin).Office

	assert.Equal(t, "2000", office.CollectedTotal.String())
	assert.Equal(t, 2, office.ReceiptCount)
}

func TestDueTasksIncludeOverdueAndOmitLater(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	for title, dueDate := range map[string]string{"Report": "2026-06-10", "Forms": "2026-06-11", "Seating": "2026-06-12"} {
		college.HR.Post("/tasks", apitest.Object{"title": title, "assigneeId": college.Faculty.ID, "dueDate": dueDate, "priority": "normal"}).
			ExpectStatus(http.StatusCreated)
	}
	college.SetTime("2026-06-11T05:00:00Z")

	own := getDashboard(college.Faculty).Own

	assert.Equal(t, api.DashboardOwnFigures{DueTaskCount: 2, OverdueTaskCount: 1, FirstDueTaskTitle: new("Report"), UnreadCount: 3}, own)
}

func TestAdmissionsAreComparedWithThePreviousSevenDays(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	for _, admissionDate := range []string{"2026-06-10", "2026-06-04", "2026-06-03", "2026-05-27"} {
		college.AddStudentTo(college.SectionID, "Aarav Shah", admissionDate)
	}

	office := getDashboard(college.Admin).Office

	assert.Equal(t, []int{2, 1}, []int{office.WeekAdmissionCount, office.PreviousWeekAdmissionCount})
}

func TestPendingLeaveReportsItsEarliestDate(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	requestLeave(college.Faculty)

	team := getDashboard(college.HR).Team

	assert.Equal(t, 1, team.PendingLeaveCount)
	assert.Equal(t, "2026-06-15", team.EarliestLeaveDate.String())
}

func requestLeave(client *apitest.Client) {
	client.Post("/leave-requests", apitest.Object{"type": "casual", "fromDate": "2026-06-15", "toDate": "2026-06-16", "reason": "Wedding"}).
		ExpectStatus(http.StatusCreated)
}

func TestOwnPendingLeaveWaitsOnlyForOtherReviewers(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	requestLeave(college.HR)

	own := getDashboard(college.HR).Team

	assert.Zero(t, own.PendingLeaveCount)
	assert.Nil(t, own.EarliestLeaveDate)
	assert.Equal(t, 1, getDashboard(college.Management).Team.PendingLeaveCount)
}

func TestOwnPendingLeaveWaitsForTheOnlyReviewer(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	requestLeave(college.Management)

	college.Management.Patch("/staff/"+college.HR.ID.String(), apitest.Object{"active": false}).ExpectStatus(http.StatusOK)

	assert.Equal(t, 1, getDashboard(college.Management).Team.PendingLeaveCount)
}

func TestTeacherWhoMovedToHRGetsNoClasses(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.AddStudent("Aarav Shah")

	college.Management.Patch("/staff/"+college.Faculty.ID.String(), apitest.Object{"role": "hr"}).ExpectStatus(http.StatusOK)

	assert.Empty(t, getDashboard(college.Faculty).Classes)
}

func TestWorksheetCountOmitsADeactivatedMember(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.Faculty.Post("/worksheets", apitest.Object{"date": "2026-06-10", "entries": []apitest.Object{{"activity": "Handover", "hours": 2}}}).
		ExpectStatus(http.StatusCreated)

	college.HR.Patch("/staff/"+college.Faculty.ID.String(), apitest.Object{"active": false}).ExpectStatus(http.StatusOK)

	assert.Zero(t, getDashboard(college.HR).Team.WorksheetCount)
}
