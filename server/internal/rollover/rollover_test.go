package rollover_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

// fixture is a two-year course with one student in each year, on the first day after its academic year.
type fixture struct {
	*apitest.College
	FinalSectionID, JuniorID, SeniorID uuid.UUID
	Request                            api.NewRollover
}

func newFixture(t *testing.T) *fixture {
	college := apitest.NewCollege(t)
	finalSectionID := college.AddSection("B.Sc Physics", 2, "A")
	college.Exec(`INSERT INTO section_fees SELECT institution_id, '2026-27', id, year * 1000 FROM sections`)
	college.SetTime("2027-06-01T05:00:00Z")
	return &fixture{
		College: college, FinalSectionID: finalSectionID,
		JuniorID: college.AddStudent("Aarav Shah"), SeniorID: college.AddStudentTo(finalSectionID, "Diya Menon", "2025-06-01"),
		Request: acceptPlan(college.Management),
	}
}

// acceptPlan returns the request that follows the suggested plan and keeps each fee.
func acceptPlan(client *apitest.Client) api.NewRollover {
	plan := apitest.Decode[api.RolloverPlan](client.Get("/rollover"))
	request := api.NewRollover{
		FromAcademicYear: plan.FromAcademicYear, AcademicYear: plan.AcademicYear, StartDate: plan.StartDate, EndDate: plan.EndDate,
		HeldBackStudentIds: []uuid.UUID{},
	}
	for _, section := range plan.Sections {
		decision := api.RolloverSection{SectionID: section.ID, Outcome: api.RolloverOutcomeGraduate, NextSectionID: section.NextSectionID, Fee: section.Fee}
		if section.NextSectionID != nil {
			decision.Outcome = api.RolloverOutcomePromote
		}
		request.Sections = append(request.Sections, decision)
	}
	return request
}

func (f *fixture) postRollover() apitest.Response {
	return f.Management.Post("/rollover", f.Request)
}

func (f *fixture) describeStudent(id uuid.UUID) string {
	student := apitest.Decode[api.Student](f.Admin.Get("/students/" + id.String()))
	return fmt.Sprintf("%s in %s", student.Status, student.SectionLabel)
}

func TestPlanSuggestsTheFollowingYear(t *testing.T) {
	t.Parallel()
	request := newFixture(t).Request

	assert.Equal(t, []string{"2027-28", "2027-06-01", "2028-05-31"}, []string{request.AcademicYear, request.StartDate.String(), request.EndDate.String()})
}

func TestPlanPrefersTheNextSectionWithTheSameName(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.AddSection("B.Sc Physics", 1, "B")
	college.AddSection("B.Sc Physics", 2, "A")
	expectedID := college.AddSection("B.Sc Physics", 2, "B")

	assert.Equal(t, &expectedID, acceptPlan(college.Management).Sections[1].NextSectionID)
}

func TestRolloverPromotesOneStepAndGraduatesFinalYears(t *testing.T) {
	t.Parallel()
	college := newFixture(t)

	college.postRollover().ExpectStatus(http.StatusCreated)

	assert.Equal(t, "active in B.Sc Physics 2 A", college.describeStudent(college.JuniorID))
	assert.Equal(t, "graduated in B.Sc Physics 2 A", college.describeStudent(college.SeniorID))
}

func TestRolloverStartsTheAcademicYear(t *testing.T) {
	t.Parallel()
	college := newFixture(t)

	college.postRollover().ExpectStatus(http.StatusCreated)

	assert.Equal(t, "2027-28", apitest.Decode[api.RolloverPlan](college.Management.Get("/rollover")).FromAcademicYear)
}

func TestHeldBackStudentsStay(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	college.Request.HeldBackStudentIds = []uuid.UUID{college.JuniorID, college.SeniorID}

	college.postRollover().ExpectStatus(http.StatusCreated)

	assert.Equal(t, "active in B.Sc Physics 1 A", college.describeStudent(college.JuniorID))
	assert.Equal(t, "active in B.Sc Physics 2 A", college.describeStudent(college.SeniorID))
}

func TestAStudentAdmittedForTheNewYearStays(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	studentID := college.AddStudentTo(college.SectionID, "Farhan Ali", "2027-06-01")

	college.postRollover().ExpectStatus(http.StatusCreated)

	assert.Equal(t, "active in B.Sc Physics 1 A", college.describeStudent(studentID))
}

func TestEachYearKeepsItsOwnBalance(t *testing.T) {
	t.Parallel()
	college := newFixture(t)

	college.postRollover().ExpectStatus(http.StatusCreated)

	assert.Equal(t, 2, college.CountRows(
		`student_balances WHERE student_id = $1 AND (academic_year, balance) IN (('2026-27', 1000), ('2027-28', 2000))`, college.JuniorID))
}

func TestAGraduateOwesNothingForTheNewYear(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	college.SetTime("2027-06-15T05:00:00Z")

	college.postRollover().ExpectStatus(http.StatusCreated)

	assert.Zero(t, college.CountRows(`student_balances WHERE student_id = $1 AND academic_year = '2027-28'`, college.SeniorID))
}

func TestPreviewEqualsTheResultAndSavesNothing(t *testing.T) {
	t.Parallel()
	college := newFixture(t)

	preview := college.Management.Post("/rollover/preview", college.Request).ExpectStatus(http.StatusOK)

	assert.JSONEq(t, string(preview.Body), string(college.postRollover().ExpectStatus(http.StatusCreated).Body))
}

func TestParallelRepeatsPromoteOnce(t *testing.T) {
	t.Parallel()
	college := newFixture(t)

	statuses := make([]int, 3)
	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = college.postRollover().Status })
	}
	requests.Wait()

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusOK, http.StatusOK}, statuses)
	assert.Equal(t, "active in B.Sc Physics 2 A", college.describeStudent(college.JuniorID))
}

func TestAPlanForAnEarlierYearIsRefused(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	college.postRollover().ExpectStatus(http.StatusCreated)
	college.Request.AcademicYear = "2027/28"

	college.postRollover().ExpectProblem(http.StatusConflict, "academic_year_changed")
}

func TestAYearThatHasNotStartedCannotBeRolledOver(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	college.SetTime("2027-05-20T05:00:00Z")
	college.postRollover().ExpectStatus(http.StatusCreated)
	college.Request = acceptPlan(college.Management)

	college.postRollover().ExpectProblem(http.StatusConflict, "academic_year_not_started")
}

func TestTheYearStartsAfterTheLastMarkedClass(t *testing.T) {
	t.Parallel()
	college := newFixture(t)
	college.Admin.Post("/attendance-sessions", apitest.Object{
		"id": uuid.New(), "sectionId": college.SectionID, "date": "2027-06-01", "period": 1,
		"entries": []apitest.Object{{"studentId": college.JuniorID, "status": "present"}},
	}).ExpectStatus(http.StatusCreated)

	refusal := college.postRollover().ExpectProblem(http.StatusBadRequest, "start_too_early")

	assert.Equal(t, "2027-06-02", refusal.AdditionalProperties["earliestStartDate"])
}

func TestInvalidRequestsAreRefused(t *testing.T) {
	t.Parallel()
	college := newFixture(t)

	for code, invalidate := range map[string]func(*api.NewRollover){
		"academic_year_name_taken":     func(request *api.NewRollover) { request.AcademicYear = "2026-27" },
		"academic_year_dates_reversed": func(request *api.NewRollover) { request.EndDate = request.StartDate },
		"section_missing":              func(request *api.NewRollover) { request.Sections = request.Sections[:1] },
		"section_repeated":             func(request *api.NewRollover) { request.Sections[1] = request.Sections[0] },
		"next_section_invalid":         func(request *api.NewRollover) { request.Sections[0].NextSectionID = nil },
		"unknown_record":               func(request *api.NewRollover) { request.HeldBackStudentIds = []uuid.UUID{uuid.New()} },
	} {
		college.Request = acceptPlan(college.Management)
		invalidate(&college.Request)

		assert.Contains(t, string(college.postRollover().Body), `"code":"`+code+`"`)
	}
}

func TestPromotionIsInTheStudentsHistory(t *testing.T) {
	t.Parallel()
	college := newFixture(t)

	college.postRollover().ExpectStatus(http.StatusCreated)

	assert.Equal(t, 1, college.CountRows(
		`audit_entries WHERE student_id = $1 AND changes->'section' = '{"before": "B.Sc Physics 1 A", "after": "B.Sc Physics 2 A"}'`, college.JuniorID))
}
