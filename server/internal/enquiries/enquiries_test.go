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

var lostEdit = apitest.Object{"status": "lost", "lostReason": "Fees too high"}

func postEnquiry(college *apitest.College, overrides apitest.Object) apitest.Response {
	body := apitest.Object{"name": "Rohan Gupta", "phone": "90000 00101", "course": "B.Com", "source": "walk_in"}
	maps.Copy(body, overrides)
	return college.Admin.Post("/enquiries", body)
}

// createEnquiry returns the path of the new enquiry.
func createEnquiry(college *apitest.College, overrides apitest.Object) string {
	return "/enquiries/" + apitest.Decode[api.Enquiry](postEnquiry(college, overrides).ExpectStatus(http.StatusCreated)).ID.String()
}

func getEnquiry(college *apitest.College, path string) api.Enquiry {
	return apitest.Decode[api.Enquiry](college.Management.Get(path))
}

func TestEnquiryStartsAsNew(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	assert.Equal(t, api.EnquiryStatusNew, getEnquiry(college, createEnquiry(college, nil)).Status)
}

func TestPhoneMustHaveSevenToFifteenDigits(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	statusesByPhone := map[string]int{
		"98450": http.StatusBadRequest, "123-456": http.StatusBadRequest, "1234567890123456": http.StatusBadRequest,
		"123-4567": http.StatusCreated, "+123 456 789 012 345": http.StatusCreated,
	}

	for phone, status := range statusesByPhone {
		assert.Equal(t, status, postEnquiry(college, apitest.Object{"phone": phone}).Status, phone)
	}
}

func TestRepeatedCreateSavesOneEnquiry(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	body := apitest.Object{"id": uuid.New()}

	postEnquiry(college, body).ExpectStatus(http.StatusCreated)
	postEnquiry(college, body).ExpectStatus(http.StatusOK)

	assert.Equal(t, 1, college.CountRows("enquiries"))
}

func TestDuplicatePhoneIsSaved(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	createEnquiry(college, nil)

	postEnquiry(college, nil).ExpectStatus(http.StatusCreated)
}

func TestCreationDateFollowsTheInstitutionTimeZone(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.SetTime("2026-06-10T18:31:00Z")

	assert.Equal(t, "2026-06-11", getEnquiry(college, createEnquiry(college, nil)).CreatedOn.String())
}

func TestEditChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	path := createEnquiry(college, nil)
	expected := getEnquiry(college, path)
	expected.Course, expected.Version = "BCA", 2

	college.Admin.Patch(path, apitest.Object{"course": " BCA "}).ExpectStatus(http.StatusOK)

	assert.Equal(t, expected, getEnquiry(college, path))
}

func TestEditOfAnOutdatedVersionIsRefused(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	path := createEnquiry(college, nil)
	college.Management.Patch(path, apitest.Object{"version": 1, "course": "BCA"}).ExpectStatus(http.StatusOK)

	college.Admin.Patch(path, apitest.Object{"version": 1, "course": "BBA"}).ExpectProblem(http.StatusConflict, "version_outdated")
}

func TestStatusCannotBeSetToConverted(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.Admin.Patch(createEnquiry(college, nil), apitest.Object{"status": "converted"}).ExpectStatus(http.StatusBadRequest)
}

func TestLostRequiresAReason(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	refusal := college.Admin.Patch(createEnquiry(college, nil), apitest.Object{"status": "lost"}).ExpectProblem(http.StatusBadRequest, "invalid_request")

	assert.Contains(t, *refusal.Fields, "lostReason")
}

func TestLostEnquiryKeepsItsReasonAndDate(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	enquiry := apitest.Decode[api.Enquiry](college.Admin.Patch(createEnquiry(college, nil), lostEdit))

	assert.Equal(t, []string{"Fees too high", "2026-06-10"}, []string{enquiry.LostReason, enquiry.LostOn.String()})
}

func TestLostEnquiryHasNoNextFollowUp(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	path := createEnquiry(college, apitest.Object{"nextFollowUp": "2026-06-12"})

	assert.Nil(t, apitest.Decode[api.Enquiry](college.Admin.Patch(path, lostEdit)).NextFollowUp)
}

func TestLostStatusIsFinal(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	path := createEnquiry(college, nil)
	college.Admin.Patch(path, lostEdit).ExpectStatus(http.StatusOK)

	college.Admin.Patch(path, apitest.Object{"status": "interested"}).ExpectProblem(http.StatusConflict, "enquiry_closed")
}

func TestAnotherInstitutionCannotReadAnEnquiry(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.AddCollege().Admin.Get(createEnquiry(college, nil)).ExpectStatus(http.StatusNotFound)
}
