package faulttest

import (
	"bufio"
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/dev/demo"
	"rostra/internal/apitest"
	"rostra/internal/database"
)

// college is a small demo college, dated by the real clock because the binary takes no other.
type college struct {
	*demo.College
	DB *pgxpool.Pool
}

func seedCollege(t *testing.T, databaseURL string) college {
	t.Helper()
	pool, err := database.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	require.NoError(t, database.Migrate(t.Context(), pool))
	generated, err := demo.Generate(t.Context(), pool, demo.Options{Size: demo.TestSize, Seed: 1, Now: time.Now()})
	require.NoError(t, err)
	return college{College: generated, DB: pool}
}

// client calls one server as one member.
type client struct {
	URL, Token string
}

func signIn(t *testing.T, serverURL string, member demo.Member) client {
	t.Helper()
	status, body, err := client{URL: serverURL}.post(t.Context(), "/auth/sign-in", apitest.Object{"email": member.Email, "password": demo.Password})
	require.NoError(t, err)
	require.Equal(t, http.StatusOK, status, "%s", body)
	var result api.SignInResult
	require.NoError(t, json.Unmarshal(body, &result))
	return client{URL: serverURL, Token: result.Token}
}

func (c client) send(ctx context.Context, method, path string, body []byte) (*http.Response, error) {
	request, err := http.NewRequestWithContext(ctx, method, c.URL+path, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Authorization", "Bearer "+c.Token)
	request.Header.Set("Content-Type", "application/json")
	return http.DefaultClient.Do(request)
}

func (c client) fetch(ctx context.Context, method, path string, body []byte) (status int, responseBody []byte, err error) {
	response, err := c.send(ctx, method, path, body)
	if err != nil {
		return 0, nil, err
	}
	defer response.Body.Close()
	responseBody, err = io.ReadAll(response.Body)
	return response.StatusCode, responseBody, err
}

func (c client) post(ctx context.Context, path string, body apitest.Object) (status int, responseBody []byte, err error) {
	encoded, err := json.Marshal(body)
	if err != nil {
		return 0, nil, err
	}
	return c.fetch(ctx, http.MethodPost, path, encoded)
}

func (c client) createRecord(t *testing.T, path string, body apitest.Object) {
	t.Helper()
	status, responseBody, err := c.post(t.Context(), path, body)
	require.NoError(t, err)
	require.Equal(t, http.StatusCreated, status, "%s", responseBody)
}

// openStream returns the data of each event on /events. The channel is closed when the stream ends.
func (c client) openStream(t *testing.T) <-chan string {
	t.Helper()
	response, err := c.send(t.Context(), http.MethodGet, "/events", nil)
	require.NoError(t, err)
	t.Cleanup(func() { _ = response.Body.Close() })
	require.Equal(t, http.StatusOK, response.StatusCode)

	const maxUnreadEvents = 100_000
	payloads := make(chan string, maxUnreadEvents)
	go func() {
		defer close(payloads)
		for lines := bufio.NewScanner(response.Body); lines.Scan(); {
			if payload, ok := strings.CutPrefix(lines.Text(), "data: "); ok {
				payloads <- payload
			}
		}
	}()
	return payloads
}
