package auth_test

import (
	"context"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/internal/apitest"
	"rostra/internal/server"
)

// statementRecorder is a pgx.QueryTracer that keeps the text of each statement.
type statementRecorder struct {
	mutex      sync.Mutex
	statements []string
}

func (r *statementRecorder) TraceQueryStart(ctx context.Context, _ *pgx.Conn, data pgx.TraceQueryStartData) context.Context {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	// The event broker starts listening at a time of its own.
	if !strings.HasPrefix(data.SQL, "LISTEN") {
		r.statements = append(r.statements, data.SQL)
	}
	return ctx
}

func (r *statementRecorder) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}

func (r *statementRecorder) drainStatements() []string {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	statements := r.statements
	r.statements = nil
	return statements
}

func TestMailRequestsRunTheSameStatementsForKnownAndUnknownEmails(t *testing.T) {
	t.Parallel()
	college, recorder := apitest.NewCollege(t), new(statementRecorder)
	config := college.DB.Config()
	config.ConnConfig.Tracer = recorder
	tracedPool, err := pgxpool.NewWithConfig(t.Context(), config)
	require.NoError(t, err)
	t.Cleanup(tracedPool.Close)
	replica := college.StartReplica(func(options *server.Options) { options.DB = tracedPool })
	listStatements := func(path, email string) []string {
		replica.Anonymous.Post(path, apitest.Object{"email": email}).ExpectStatus(http.StatusAccepted)
		return recorder.drainStatements()
	}

	for _, path := range []string{"/auth/forgot", "/auth/sign-up"} {
		expected := listStatements(path, college.HR.Email)

		require.NotEmpty(t, expected)
		assert.Equal(t, expected, listStatements(path, newEmail), path)
	}
}

func TestADecoyLinkSetsNoPassword(t *testing.T) {
	t.Parallel()
	env := apitest.NewEnvironment(t)
	env.Anonymous.Post("/auth/forgot", apitest.Object{"email": newEmail}).ExpectStatus(http.StatusAccepted)

	setPassword(env, extractFromLatestMail(t, env, "", tokenPattern)).ExpectProblem(http.StatusBadRequest, "link_expired")
}
