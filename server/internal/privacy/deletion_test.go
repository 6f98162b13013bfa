package privacy_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/dev/demo"
	"rostra/internal/apitest"
	"rostra/internal/database"
)

func TestClosedAccountCannotSignIn(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.Faculty.Post("/me/closure", confirmation).ExpectStatus(http.StatusNoContent)

	college.Faculty.Get("/me").ExpectStatus(http.StatusUnauthorized)
	college.Anonymous.Post("/auth/sign-in", apitest.Object{"email": college.Faculty.Email, "password": apitest.Password}).
		ExpectStatus(http.StatusUnauthorized)
}

func TestClosedAccountLeavesAnInactiveMemberWithNoPhone(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.Faculty.Patch("/me", apitest.Object{"phone": "9000000777"}).ExpectStatus(http.StatusOK)

	college.Faculty.Post("/me/closure", confirmation).ExpectStatus(http.StatusNoContent)

	assert.Equal(t, 1, college.CountRows(`staff WHERE id = $1 AND NOT active`, college.Faculty.ID))
	assert.NotContains(t, exportText(t, college), "9000000777")
}

func TestLastManagementCannotCloseTheirAccount(t *testing.T) {
	t.Parallel()

	apitest.NewCollege(t).Management.Post("/me/closure", confirmation).ExpectProblem(http.StatusConflict, "last_management")
}

func TestParallelClosuresLeaveOneManagement(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	var closures sync.WaitGroup

	for _, member := range []*apitest.Client{college.Management, college.AddMember("Ravi Iyer", api.RoleManagement)} {
		closures.Go(func() { member.Post("/me/closure", confirmation) })
	}
	closures.Wait()

	assert.Equal(t, 1, college.CountRows(`staff WHERE role = 'management' AND active`))
}

func TestDeletionNeedsThePassword(t *testing.T) {
	t.Parallel()

	apitest.NewCollege(t).Management.Post("/institution/deletion", apitest.Object{"password": "another password"}).
		ExpectProblem(http.StatusBadRequest, "wrong_password")
}

func TestDeletionIsRefusedWhileOtherManagementExists(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.AddMember("Ravi Iyer", api.RoleManagement)

	college.Management.Post("/institution/deletion", confirmation).ExpectProblem(http.StatusConflict, "other_management_exists")
}

func TestDeletionEndsMembersStreams(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	stream := college.Faculty.OpenStream("/events")

	college.Management.Post("/institution/deletion", confirmation).ExpectStatus(http.StatusNoContent)

	stream.ExpectEnd()
}

func TestDeletionLeavesOtherInstitutionsUnchanged(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	other := college.AddCollege()

	college.Management.Post("/institution/deletion", confirmation).ExpectStatus(http.StatusNoContent)

	other.Faculty.Get("/me").ExpectStatus(http.StatusOK)
}

func TestDeletionLeavesNoRowOfAFullInstitution(t *testing.T) {
	t.Parallel()
	env := apitest.NewEnvironment(t)
	size := demo.Size{SectionCount: 5, StudentsPerSection: 5, FacultyCount: 10, AttendanceDayCount: 5, ReceiptCount: 20, EnquiryCount: 20}
	college, err := demo.Generate(t.Context(), env.DB, demo.Options{Size: size, Now: env.Now()})
	require.NoError(t, err)
	signIn := env.Anonymous.Post("/auth/sign-in", apitest.Object{"email": college.Management.Email, "password": demo.Password})
	management := env.NewClient(apitest.Decode[api.SignInResult](signIn).Token)

	management.Post("/institution/deletion", apitest.Object{"password": demo.Password}).ExpectStatus(http.StatusNoContent)

	tables, err := database.QueryValues[string](t.Context(), env.DB,
		`SELECT table_name::text FROM information_schema.columns WHERE column_name = 'institution_id'`)
	require.NoError(t, err)
	for _, table := range append(tables, "institutions", "accounts", "sessions", "password_links") {
		assert.Zero(t, env.CountRows(table), table)
	}
}
