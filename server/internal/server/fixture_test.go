package server_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/dev/demo"
	"rostra/dev/examples"
	"rostra/internal/apitest"
	"rostra/internal/database"
	"rostra/internal/database/databasetest"
)

// seed is a database with two small demo colleges and an account that has no institution.
type seed struct {
	DatabaseURL  string
	Own, Foreign *demo.College
	NewAccountID uuid.UUID
}

// fixture is a server on a seed's database or on a copy of it.
type fixture struct {
	*apitest.Environment
	seed
	t *testing.T
	// senders holds the one session per account that builds and sends requests.
	senders map[uuid.UUID]*apitest.Client
}

func createSeed(t *testing.T) seed {
	created := seed{DatabaseURL: databasetest.Create(t), NewAccountID: uuid.New()}
	pool, err := database.Open(t.Context(), created.DatabaseURL)
	require.NoError(t, err)
	defer pool.Close()
	now, err := time.Parse(time.RFC3339, examples.Instant)
	require.NoError(t, err)

	created.Foreign, err = demo.Generate(t.Context(), pool, demo.Options{Size: demo.TestSize, Seed: 2, Now: now})
	require.NoError(t, err)
	// Every demo college has the same emails, and an email is unique across institutions.
	_, err = pool.Exec(t.Context(), `UPDATE accounts SET email = 'foreign.' || email; UPDATE staff SET email = 'foreign.' || email`)
	require.NoError(t, err)
	created.Own, err = demo.Generate(t.Context(), pool, demo.Options{Size: demo.TestSize, Seed: 1, Now: now})
	require.NoError(t, err)
	_, err = pool.Exec(t.Context(), `
		INSERT INTO accounts (id, email, name, password_hash, created_at)
		SELECT $1, 'founder@example.com', name, password_hash, created_at FROM accounts WHERE id = $2`,
		created.NewAccountID, created.Own.Management.ID)
	require.NoError(t, err)
	return created
}

func startFixture(t *testing.T, source seed) fixture {
	return fixture{
		Environment: apitest.OpenEnvironment(t, source.DatabaseURL, examples.Instant), seed: source, t: t,
		senders: map[uuid.UUID]*apitest.Client{},
	}
}

func startFixtureOnCopy(t *testing.T, source seed) fixture {
	source.DatabaseURL = databasetest.Clone(t, source.DatabaseURL)
	return startFixture(t, source)
}

func listOperations(t *testing.T) []api.Operation {
	operations, err := api.LoadOperations()
	require.NoError(t, err)
	return operations
}

func findMember(college *demo.College, role api.Role) demo.Member {
	return map[api.Role]demo.Member{
		api.RoleAdmin: college.Admin, api.RoleFaculty: college.Faculty, api.RoleHr: college.HR, api.RoleManagement: college.Management,
	}[role]
}

// signInCaller takes a value of x-roles and returns such a caller of the own college.
func (f fixture) signInCaller(caller string) *apitest.Client {
	switch caller {
	case api.CallerPublic:
		return f.Anonymous
	case api.CallerAccount:
		return f.SignInAs(f.NewAccountID)
	default:
		return f.SignInAs(findMember(f.Own, api.Role(caller)).ID)
	}
}

// hashTables returns a digest of each table, except those that record sessions and attempts.
func (f fixture) hashTables() map[string]string {
	type tableDigest struct{ Name, Digest string }
	rows, err := database.QueryAll[tableDigest](f.t.Context(), f.DB, `
		SELECT tablename AS name,
			md5(query_to_xml(format('SELECT md5(string_agg(r::text, %L ORDER BY r::text)) FROM %I r', '', tablename), true, false, '')::text) AS digest
		FROM pg_tables WHERE schemaname = 'public' AND tablename NOT IN ('sessions', 'throttle_counters')`)
	require.NoError(f.t, err)
	digests := map[string]string{}
	for _, row := range rows {
		digests[row.Name] = row.Digest
	}
	return digests
}
