package apitest

import (
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rostra/internal/database"
)

// OpenEnvironment starts a server on the database at databaseURL, with its clock at the RFC 3339 startTime.
func OpenEnvironment(t testing.TB, databaseURL, startTime string) *Environment {
	t.Helper()
	pool, err := database.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	env := &Environment{DB: pool, t: t, now: new(atomic.Pointer[time.Time])}
	env.SetTime(startTime)
	env.startServer()
	return env
}

// SignInAs returns a client with a new session of an existing account.
func (e *Environment) SignInAs(accountID uuid.UUID) *Client {
	token, err := e.server.Sessions.Create(e.t.Context(), e.DB, accountID)
	require.NoError(e.t, err)
	client := e.NewClient(token)
	client.ID = accountID
	return client
}
