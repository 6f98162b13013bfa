package enquiries_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

func postFollowUp(college *apitest.College, enquiryPath string, overrides apitest.Object) apitest.Response {
	body := apitest.Object{"date": "2026-06-10", "outcome": "Sent the prospectus."}
	maps.Copy(body, overrides)
	return college.Admin.Post(enquiryPath+"/follow-ups", body)
}

func listOutcomes(college *apitest.College, enquiryPath string) []string {
	var outcomes []string
	for _, followUp := range apitest.Decode[api.FollowUpList](college.Admin.Get(enquiryPath + "/follow-ups")).Items {
		outcomes = append(outcomes, followUp.Outcome)
	}
	return outcomes
}

func TestFirstFollowUpSetsContacted(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	path := createEnquiry(college, nil)

	postFollowUp(college, path, nil).ExpectStatus(http.StatusCreated)

	assert.Equal(t, api.EnquiryStatusContacted, getEnquiry(college, path).Status)
}

func TestFollowUpKeepsInterested(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	path := createEnquiry(college, nil)
	college.Admin.Patch(path, apitest.Object{"status": "interested"}).ExpectStatus(http.StatusOK)

	postFollowUp(college, path, nil).ExpectStatus(http.StatusCreated)

	assert.Equal(t, api.EnquiryStatusInterested, getEnquiry(college, path).Status)
}

func TestNextDateBecomesTheNextFollowUp(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	path := createEnquiry(college, nil)

	postFollowUp(college, path, apitest.Object{"nextDate": "2026-06-15"}).ExpectStatus(http.StatusCreated)

	assert.Equal(t, new(apitest.ParseDate("2026-06-15")), getEnquiry(college, path).NextFollowUp)
}

func TestFollowUpWithoutNextDateClearsTheNextFollowUp(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	path := createEnquiry(college, apitest.Object{"nextFollowUp": "2026-06-10"})

	postFollowUp(college, path, nil).ExpectStatus(http.StatusCreated)

	assert.Nil(t, getEnquiry(college, path).NextFollowUp)
}

func TestFollowUpsAreListedLatestFirst(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	path := createEnquiry(college, nil)
	postFollowUp(college, path, apitest.Object{"date": "2026-06-10", "outcome": "Visited"}).ExpectStatus(http.StatusCreated)
	postFollowUp(college, path, apitest.Object{"date": "2026-06-08", "outcome": "Called"}).ExpectStatus(http.StatusCreated)

	assert.Equal(t, []string{"Visited", "Called"}, listOutcomes(college, path))
}

func TestRepeatedFollowUpIsSavedOnce(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	path, body := createEnquiry(college, nil), apitest.Object{"id": uuid.New()}

	postFollowUp(college, path, body).ExpectStatus(http.StatusCreated)
	postFollowUp(college, path, body).ExpectStatus(http.StatusOK)

	assert.Len(t, listOutcomes(college, path), 1)
}

func TestFutureFollowUpIsRefused(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	postFollowUp(college, createEnquiry(college, nil), apitest.Object{"date": "2026-06-11"}).ExpectProblem(http.StatusBadRequest, "future_date")
}

func TestNextDateBeforeTheFollowUpIsRefused(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	postFollowUp(college, createEnquiry(college, nil), apitest.Object{"nextDate": "2026-06-09"}).ExpectProblem(http.StatusBadRequest, "next_date_before_date")
}

func TestLostEnquiryRefusesAFollowUp(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	path := createEnquiry(college, nil)
	college.Admin.Patch(path, lostEdit).ExpectStatus(http.StatusOK)

	postFollowUp(college, path, nil).ExpectProblem(http.StatusConflict, "enquiry_closed")
}
