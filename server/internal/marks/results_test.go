package marks_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/internal/apitest"
)

func getResults(college *apitest.College, query string) api.ResultsReport {
	return apitest.Decode[api.ResultsReport](college.Management.Get("/reports/results?" + query))
}

func TestResultsWithoutMarksHaveNoPercentage(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	assert.Equal(t, api.ResultSummary{BandCounts: []int{0, 0, 0, 0, 0}}, getResults(college, "").Summary)
}

func TestSummaryCountsEachBandFromItsLowerBound(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	for _, marks := range []float64{19.5, 20, 30, 37.5, 45, 50} {
		addMark(college, college.AddStudent("Diya Menon"), apitest.Object{"marks": marks})
	}

	assert.Equal(t, api.ResultSummary{
		MarkCount: 6, Percentage: new(67.3), HighestPercentage: new(100.0), LowestPercentage: new(39.0), BandCounts: []int{1, 1, 1, 1, 2},
	}, getResults(college, "").Summary)
}

func TestSectionsAndSubjectsAreListedLowestFirst(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	addMark(college, college.AddStudent("Aarav Shah"), nil)
	studentID := college.AddStudentTo(college.AddSection("B.Sc Physics", 2, "A"), "Diya Menon", "2026-06-01")
	addMark(college, studentID, apitest.Object{"subject": "Mechanics", "marks": 30})
	addMark(college, studentID, apitest.Object{"marks": 20})

	var rows []string
	for _, section := range getResults(college, "").Items {
		for _, subject := range section.Subjects {
			rows = append(rows, fmt.Sprintf("%s: %s %v", section.SectionLabel, subject.Subject, *subject.Summary.Percentage))
		}
	}

	assert.Equal(t, []string{"B.Sc Physics 2 A: Optics 40", "B.Sc Physics 2 A: Mechanics 60", "B.Sc Physics 1 A: Optics 80"}, rows)
}

// addSectionsScoring adds one section per element of marks, named A, B and so on, each with that one mark.
func addSectionsScoring(college *apitest.College, marks ...int) {
	for index, mark := range marks {
		sectionID := college.AddSection("B.Com", 1, string(rune('A'+index)))
		addMark(college, college.AddStudentTo(sectionID, "Diya Menon", "2026-06-01"), apitest.Object{"marks": mark})
	}
}

func TestResultsContinueOnTheNextPageAmongEqualPercentages(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	addSectionsScoring(college, 30, 30, 20)

	secondPage := getResults(college, "limit=2&cursor="+*getResults(college, "limit=2").NextCursor)

	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, "B.Com 1 B", secondPage.Items[0].SectionLabel)
	assert.Nil(t, secondPage.NextCursor)
}

func TestResultTotalsCoverAllPages(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	addSectionsScoring(college, 40, 30, 20)

	firstPage := getResults(college, "limit=1")

	assert.Equal(t, 3, firstPage.SectionCount)
	assert.Equal(t, new(60.0), firstPage.Summary.Percentage)
}

func TestWeakestSubjectsAreTheLowestFiveOfAllPages(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	addSectionsScoring(college, 45, 15, 40, 25, 30)
	studentID := college.AddStudent("Aarav Shah")
	addMark(college, studentID, apitest.Object{"marks": 50})
	addMark(college, studentID, apitest.Object{"subject": "Mechanics", "marks": 10})

	var rows []string
	for _, weak := range getResults(college, "limit=1").WeakestSubjects {
		rows = append(rows, weak.Section.SectionLabel+": "+weak.Result.Subject)
	}

	assert.Equal(t, []string{"B.Sc Physics 1 A: Mechanics", "B.Com 1 B: Optics", "B.Com 1 D: Optics", "B.Com 1 E: Optics", "B.Com 1 C: Optics"}, rows)
}

func TestResultsFilterByExam(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentID := college.AddStudent("Diya Menon")
	addMark(college, studentID, nil)
	addMark(college, studentID, apitest.Object{"exam": "Final", "marks": 10})

	assert.Equal(t, new(20.0), getResults(college, "term=Semester+1&exam=final").Summary.Percentage)
}

func TestResultsFollowEditsAndRemovals(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	edited, removed := addMark(college, college.AddStudent("Aarav Shah"), nil), addMark(college, college.AddStudent("Diya Menon"), nil)

	college.Admin.Patch("/marks/"+edited.ID.String(), apitest.Object{"marks": 25}).ExpectStatus(http.StatusOK)
	college.Admin.Delete("/marks/" + removed.ID.String()).ExpectStatus(http.StatusNoContent)

	assert.Equal(t, new(50.0), getResults(college, "").Summary.Percentage)
}

func TestMarkMovedToAnotherExamLeavesTheResultsOfTheFirst(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	moved := addMark(college, college.AddStudent("Diya Menon"), nil)

	college.Admin.Patch("/marks/"+moved.ID.String(), apitest.Object{"exam": "Final"}).ExpectStatus(http.StatusOK)

	assert.Zero(t, getResults(college, "exam=Midterm").Summary.MarkCount)
	assert.Equal(t, 1, getResults(college, "exam=Final").Summary.MarkCount)
}

func TestSubjectSumsItsExamsWhateverTheCase(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentID := college.AddStudent("Diya Menon")
	addMark(college, studentID, nil)
	addMark(college, studentID, apitest.Object{"exam": "Final", "subject": "optics", "marks": 10})

	assert.Equal(t, []api.SubjectResult{{Subject: "Optics", Summary: api.ResultSummary{
		MarkCount: 2, Percentage: new(50.0), HighestPercentage: new(80.0), LowestPercentage: new(20.0), BandCounts: []int{1, 0, 0, 1, 0},
	}}}, getResults(college, "").Items[0].Subjects)
}

func TestResultsFilterBySection(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	addMark(college, college.AddStudent("Aarav Shah"), nil)
	addMark(college, college.AddStudentTo(college.AddSection("B.Sc Physics", 2, "A"), "Diya Menon", "2026-06-01"), nil)

	assert.Equal(t, 1, getResults(college, "sectionId="+college.SectionID.String()).Summary.MarkCount)
}

func TestParallelWritesAreAllInTheResults(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	var requests sync.WaitGroup
	for range 10 {
		requests.Go(func() { postMark(college.Admin, college.AddStudent("Diya Menon"), nil) })
	}
	requests.Wait()

	assert.Equal(t, 10, getResults(college, "").Summary.MarkCount)
}

func TestLabelsListTheNewestExamFirst(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentID := college.AddStudent("Diya Menon")
	addMark(college, studentID, nil)
	college.Advance(time.Hour)
	addMark(college, studentID, apitest.Object{"exam": "Final", "subject": "Mechanics"})

	assert.Equal(t, api.MarkLabels{
		AcademicYears: []string{"2026-27"},
		Exams:         []api.ExamLabel{{Term: "Semester 1", Exam: "Final"}, {Term: "Semester 1", Exam: "Midterm"}},
		Subjects:      []string{"Mechanics", "Optics"},
	}, apitest.Decode[api.MarkLabels](college.Admin.Get("/mark-labels")))
}

func TestLabelsOfASectionListOnlyItsSubjects(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	addMark(college, college.AddStudent("Aarav Shah"), nil)
	addMark(college, college.AddStudentTo(college.AddSection("B.Com", 1, "A"), "Diya Menon", "2026-06-01"), apitest.Object{"subject": "Accounting"})

	labels := apitest.Decode[api.MarkLabels](college.Admin.Get("/mark-labels?sectionId=" + college.SectionID.String()))

	assert.Equal(t, []string{"Optics"}, labels.Subjects)
}
