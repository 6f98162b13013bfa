package demo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/dev/demo"
	"rostra/internal/apitest"
)

func TestEachRoleHasAWorkingLogin(t *testing.T) {
	t.Parallel()
	env := apitest.NewEnvironment(t)
	size := demo.Size{SectionCount: 5, StudentsPerSection: 6, FacultyCount: 10, AttendanceDayCount: 5, ReceiptCount: 20, EnquiryCount: 20}
	_, err := demo.Generate(t.Context(), env.DB, demo.Options{Size: size, Seed: 1, Now: env.Now()})
	require.NoError(t, err)

	for _, role := range []api.Role{api.RoleAdmin, api.RoleFaculty, api.RoleHr, api.RoleManagement} {
		response := env.Anonymous.Post("/auth/sign-in", apitest.Object{"email": demo.FormatLoginEmail(role), "password": demo.Password})
		assert.Equal(t, role, apitest.Decode[api.SignInResult](response).Staff.Role)
	}
}
