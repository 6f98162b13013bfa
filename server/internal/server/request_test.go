package server_test

import (
	"cmp"
	"encoding/json"
	"fmt"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/dev/demo"
	"rostra/dev/requests"
	"rostra/internal/apitest"
)

// runBuilder returns what build makes for college, and fails the test when the builder fails.
func runBuilder[T any](f fixture, college *demo.College, build func(*requests.Builder) T) T {
	target := requests.Target{
		URL: f.URL, DB: f.DB, College: college,
		GetToken: func(accountID uuid.UUID) (string, error) { return f.getSender(accountID).Token, nil },
	}
	builder := target.NewBuilder(f.t.Context(), 0)
	built := build(builder)
	require.NoError(f.t, builder.Err())
	return built
}

// buildRequest returns a request of the own college that succeeds.
func (f fixture) buildRequest(operation api.Operation) requests.Request {
	return runBuilder(f, f.Own, func(b *requests.Builder) requests.Request { return b.Build(operation) })
}

func (f fixture) buildValue(field string, schema *openapi3.Schema) any {
	return runBuilder(f, f.Own, func(b *requests.Builder) any { return b.BuildValue(field, schema) })
}

func (f fixture) findForeignPathID(path string) string {
	return runBuilder(f, f.Foreign, func(b *requests.Builder) string { return b.FindPathID(path) })
}

func (f fixture) findForeignFieldID(field string) string {
	return runBuilder(f, f.Foreign, func(b *requests.Builder) string { return b.FindFieldID(field) })
}

// signInSender returns the caller that the request succeeds for.
func (f fixture) signInSender(request requests.Request) *apitest.Client {
	if request.AccountID == uuid.Nil {
		return f.Anonymous
	}
	return f.getSender(request.AccountID)
}

func (f fixture) getSender(accountID uuid.UUID) *apitest.Client {
	if f.senders[accountID] == nil {
		f.senders[accountID] = f.SignInAs(accountID)
	}
	return f.senders[accountID]
}

// send returns the complete response, so a stream must be refused for it to return.
func (f fixture) send(client *apitest.Client, sent requests.Request) apitest.Response {
	body, err := sent.EncodeBody()
	require.NoError(f.t, err)
	return client.Send(sent.Method, sent.FormatTarget(), sent.ContentType, body)
}

// sendAllowed is send for a request that can open a stream, which it reports as 200.
func (f fixture) sendAllowed(client *apitest.Client, sent requests.Request) apitest.Response {
	if sent.IsStream() {
		client.OpenStream(sent.FormatTarget())
		return apitest.Response{Status: http.StatusOK}
	}
	return f.send(client, sent)
}

// describeResponse returns the status with the problem's code, such as "403 role_forbidden".
func describeResponse(response apitest.Response) string {
	var refusal api.Problem
	_ = json.Unmarshal(response.Body, &refusal) // Any other body leaves the code empty.
	return fmt.Sprint(response.Status, " ", cmp.Or(refusal.Code, "success"))
}
