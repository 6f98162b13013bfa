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
	"rostra/internal/jobs"
	"rostra/internal/privacy"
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

func TestDeletionEndsAccessBeforeThePurge(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.Management.Post("/institution/deletion", confirmation).ExpectStatus(http.StatusNoContent)

	college.Admin.Get("/students").ExpectStatus(http.StatusUnauthorized)
}

func TestMemberOfADeletedInstitutionCanBeInvitedBeforeThePurge(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.Management.Post("/institution/deletion", confirmation).ExpectStatus(http.StatusNoContent)

	assert.Zero(t, college.CountRows(`accounts WHERE email = $1`, college.Faculty.Email))
	college.AddCollege().Management.Post("/staff", apitest.Object{"name": "Nikhil Das", "email": college.Faculty.Email, "role": "faculty"}).
		ExpectStatus(http.StatusCreated)
}

func TestMemberWhoJoinsDuringTheDeletionHasNoAccess(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	college.Management.Post("/institution/deletion", confirmation).ExpectStatus(http.StatusNoContent)

	college.AddMember("Ravi Iyer", api.RoleAdmin).Get("/students").ExpectProblem(http.StatusForbidden, "account_disabled")
}

func runPurge(t *testing.T, env *apitest.Environment) {
	t.Helper()
	require.NoError(t, jobs.Execute(t.Context(), env.DB, privacy.ListJobs()[0], env.Now()))
}

func TestPurgeResumesAfterItsSessionLimit(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	college.Exec(`
		INSERT INTO attendance_sessions (institution_id, id, section_id, date, period, marked_by, present_count, absent_count, late_count, submitted_at)
		SELECT $1, gen_random_uuid(), $2, '2026-06-09', period, $3, 0, 0, 0, now() FROM generate_series(1, 3) AS period`,
		college.ID, college.SectionID, college.Faculty.ID)
	college.Management.Post("/institution/deletion", confirmation).ExpectStatus(http.StatusNoContent)
	var institutionCounts []int

	for range 2 {
		require.NoError(t, jobs.Execute(t.Context(), college.DB, privacy.NewPurgeJob(2), college.Now()))
		institutionCounts = append(institutionCounts, college.CountRows(`institutions`))
	}

	assert.Equal(t, []int{1, 0}, institutionCounts)
}

func TestDeletionLeavesOtherInstitutionsUnchanged(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	other := college.AddCollege()

	college.Management.Post("/institution/deletion", confirmation).ExpectStatus(http.StatusNoContent)
	runPurge(t, college.Environment)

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
	runPurge(t, env)

	tables, err := database.QueryValues[string](t.Context(), env.DB,
		`SELECT table_name::text FROM information_schema.columns WHERE column_name = 'institution_id'`)
	require.NoError(t, err)
	for _, table := range append(tables, "institutions", "accounts", "sessions", "password_links") {
		assert.Zero(t, env.CountRows(table), table)
	}
}
