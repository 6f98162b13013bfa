// Package apitest runs the real API on a database of its own for one test.
package apitest

import (
	"context"
	"log/slog"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"rostra/internal/calendar"
	"rostra/internal/config"
	"rostra/internal/database"
	"rostra/internal/database/databasetest"
	"rostra/internal/mail"
	"rostra/internal/server"
)

const (
	// StartTime is the clock's initial value: Wednesday 10 June 2026, 10:30 in Asia/Kolkata.
	StartTime = "2026-06-10T05:00:00Z"
	// PublicURL is the base of the links in mail.
	PublicURL = "https://rostra.example"
	// JWTSecret is the server's JWT_SECRET.
	JWTSecret = "a test secret of at least 32 bytes"
)

// Environment is one server with its database and clock.
type Environment struct {
	DB  *pgxpool.Pool
	URL string
	// Anonymous sends requests with no token.
	Anonymous *Client

	t      testing.TB
	now    *atomic.Pointer[time.Time]
	server *server.Server
}

// NewEnvironment starts a server on an empty database. Each override can change its options.
func NewEnvironment(t testing.TB, overrides ...func(*server.Options)) *Environment {
	t.Helper()
	env := &Environment{DB: databasetest.Open(t), t: t, now: new(atomic.Pointer[time.Time])}
	env.SetTime(StartTime)
	env.startServer(overrides...)
	return env
}

// StartReplica starts a second server on the same database and clock.
func (e *Environment) StartReplica(overrides ...func(*server.Options)) *Environment {
	replica := &Environment{DB: e.DB, t: e.t, now: e.now}
	replica.startServer(overrides...)
	return replica
}

func (e *Environment) startServer(overrides ...func(*server.Options)) {
	options := server.Options{
		Config:     config.Config{PublicURL: PublicURL, JWTSecret: JWTSecret, SignUpOpen: true},
		DB:         e.DB,
		Logger:     slog.New(slog.NewTextHandler(e.t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		Now:        e.Now,
		BcryptCost: bcrypt.MinCost,
	}
	for _, override := range overrides {
		override(&options)
	}
	var err error
	e.server, err = server.New(options)
	require.NoError(e.t, err)

	var broker sync.WaitGroup
	broker.Go(func() { e.server.Broker.Run(e.t.Context()) })
	httpServer := httptest.NewServer(e.server.Handler)
	e.t.Cleanup(func() {
		broker.Wait()
		httpServer.Close()
	})
	e.URL = httpServer.URL
	e.Anonymous = e.NewClient("")
}

// Now returns the clock's value. The clock moves only through SetTime and Advance.
func (e *Environment) Now() time.Time {
	return *e.now.Load()
}

// SetTime sets the clock to an RFC 3339 instant.
func (e *Environment) SetTime(instant string) {
	parsed, err := time.Parse(time.RFC3339, instant)
	require.NoError(e.t, err)
	e.now.Store(&parsed)
}

// Advance moves the clock forward by duration.
func (e *Environment) Advance(duration time.Duration) {
	e.now.Store(new(e.Now().Add(duration)))
}

// Exec runs a statement that arranges test data.
func (e *Environment) Exec(sql string, args ...any) {
	e.t.Helper()
	_, err := e.DB.Exec(context.Background(), sql, args...)
	require.NoError(e.t, err)
}

// CountRows returns the row count of a table, or of any FROM clause such as "tasks WHERE id = $1".
func (e *Environment) CountRows(fromClause string, args ...any) int {
	e.t.Helper()
	rowCount, err := database.QueryValue[int](context.Background(), e.DB, "SELECT count(*) FROM "+fromClause, args...)
	require.NoError(e.t, err)
	return rowCount
}

// ListMail returns the outbox's messages for recipient, oldest first.
func (e *Environment) ListMail(recipient string) []mail.Message {
	e.t.Helper()
	messages, err := database.QueryAll[mail.Message](context.Background(), e.DB,
		`SELECT recipient, subject, body FROM mail_outbox WHERE recipient = $1 ORDER BY id`, recipient)
	require.NoError(e.t, err)
	return messages
}

// ParseDate parses a YYYY-MM-DD literal and panics on a malformed one.
func ParseDate(text string) calendar.Date {
	date, err := calendar.ParseDate(text)
	if err != nil {
		panic(err)
	}
	return date
}
