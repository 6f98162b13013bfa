package fees_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/internal/apitest"
)

func listSectionFees(college *apitest.College, query string) api.SectionFeeList {
	return apitest.Decode[api.SectionFeeList](college.Admin.Get("/section-fees?" + query))
}

func TestSectionFeesContinueAfterOneHundredSections(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.AddNumberedSections("B.Com", 100)

	firstPage := listSectionFees(college, "")
	require.NotNil(t, firstPage.NextCursor)
	lastPage := listSectionFees(college, "cursor="+*firstPage.NextCursor)

	assert.Len(t, firstPage.Items, 100)
	require.Len(t, lastPage.Items, 1)
	assert.Equal(t, college.SectionID, lastPage.Items[0].SectionID)
	assert.Nil(t, lastPage.NextCursor)
}

func TestUnsetCountCoversAllPagesAndExcludesAZeroFee(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.AddNumberedSections("B.Com", 3)
	college.AddCollege()
	college.Admin.Put("/sections/"+college.SectionID.String()+"/fee", apitest.Object{"amount": 0}).ExpectStatus(http.StatusOK)

	assert.Equal(t, 3, listSectionFees(college, "limit=1").UnsetCount)
}

func TestUnsetCountIgnoresAnotherYearsFee(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.Exec(`INSERT INTO academic_years VALUES ($1, '2025-26', '2025-06-01', '2026-05-31')`, college.ID)
	college.Admin.Put("/sections/"+college.SectionID.String()+"/fee", apitest.Object{"amount": 500}).ExpectStatus(http.StatusOK)

	assert.Equal(t, 1, listSectionFees(college, "academicYear=2025-26").UnsetCount)
}
