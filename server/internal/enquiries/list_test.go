package enquiries_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

var expectedListOrder = []string{"Overdue", "Due today", "Lost", "Unscheduled", "Due tomorrow"}

// newListCollege has the enquiries of expectedListOrder, created a minute apart.
func newListCollege(t *testing.T) *apitest.College {
	t.Helper()
	college := apitest.NewCollege(t)
	var lastPath string
	for _, body := range []apitest.Object{
		{"name": "Due today", "nextFollowUp": "2026-06-10"},
		{"name": "Due tomorrow", "nextFollowUp": "2026-06-11"},
		{"name": "Overdue", "nextFollowUp": "2026-06-08"},
		{"name": "Unscheduled"},
		{"name": "Lost", "nextFollowUp": "2026-06-01"},
	} {
		college.Advance(time.Minute)
		lastPath = createEnquiry(college, body)
	}
	college.Admin.Patch(lastPath, lostEdit).ExpectStatus(http.StatusOK)
	return college
}

// listNames returns the names on all pages of path, which must have a query string.
func listNames(college *apitest.College, path string) []string {
	var names []string
	for cursor := new(""); cursor != nil; {
		page := apitest.Decode[api.EnquiryList](college.Admin.Get(path + "&cursor=" + *cursor))
		for _, enquiry := range page.Items {
			names = append(names, enquiry.Name)
		}
		cursor = page.NextCursor
	}
	return names
}

func TestDueEnquiriesComeFirstAtEveryPageSize(t *testing.T) {
	t.Parallel()
	college := newListCollege(t)

	for limit := 1; limit <= len(expectedListOrder); limit++ {
		assert.Equal(t, expectedListOrder, listNames(college, fmt.Sprint("/enquiries?limit=", limit)), "limit %d", limit)
	}
}

func TestDueFilterListsTodayAndOverdue(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []string{"Overdue", "Due today"}, listNames(newListCollege(t), "/enquiries?due=true"))
}

func TestStatusFilterListsOneStatus(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []string{"Lost"}, listNames(newListCollege(t), "/enquiries?status=lost"))
}

func TestCountsMatchTheFilters(t *testing.T) {
	t.Parallel()
	counts := apitest.Decode[api.EnquiryCounts](newListCollege(t).Admin.Get("/enquiry-counts"))

	assert.Equal(t, api.EnquiryCounts{Total: 5, Due: 2, New: 4, Lost: 1}, counts)
}

func TestSearchMatchesNameOrPhone(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	createEnquiry(college, nil)
	createEnquiry(college, apitest.Object{"name": "Elena Muñoz", "phone": "(020) 555-0199"})

	for _, query := range []string{"MUÑ", "mun", "munoz elena", "5550199", "555-0199"} {
		assert.Equal(t, []string{"Elena Muñoz"}, listNames(college, "/enquiries?q="+url.QueryEscape(query)), query)
	}
}

func TestDuplicatesIgnorePunctuationAndPrefixes(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	createEnquiry(college, apitest.Object{"phone": "090000 00101"})
	createEnquiry(college, apitest.Object{"name": "Same ending", "phone": "80000 00101"})

	for _, phone := range []string{"9000000101", "+91 90000-00101"} {
		assert.Equal(t, []string{"Rohan Gupta"}, listNames(college, "/enquiry-duplicates?phone="+url.QueryEscape(phone)), phone)
	}
}

func TestDuplicatesExcludeClosedEnquiries(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.Admin.Patch(createEnquiry(college, nil), lostEdit).ExpectStatus(http.StatusOK)

	assert.Empty(t, listNames(college, "/enquiry-duplicates?phone=9000000101"))
}
