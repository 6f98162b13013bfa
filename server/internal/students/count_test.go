package students_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"rostra/api"
	"rostra/internal/apitest"
)

func TestCountCoversTheInstitutionsActiveStudents(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.AddStudent("Diya Menon")
	college.AddStudentTo(college.AddSection("B.Com", 1, "A"), "Aarav Shah", "2026-06-01")
	college.Exec(`UPDATE students SET status = 'withdrawn' WHERE id = $1`, college.AddStudent("Rohan Gupta"))
	college.AddCollege().AddStudent("Meera Nair")

	assert.Equal(t, 2, apitest.Decode[api.StudentCount](college.Faculty.Get("/students/count")).ActiveCount)
}
