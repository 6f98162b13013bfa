package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rostra/api"
)

// Object is a JSON request body.
type Object = map[string]any

// Client sends requests as one caller and checks each response against the contract.
type Client struct {
	ID    uuid.UUID
	Email string
	Token string
	env   *Environment
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

var getContractRouter = sync.OnceValues(func() (routers.Router, error) {
	operations, err := api.LoadOperations()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(operations[0].Spec)
})

// NewClient returns a client that sends token, or no Authorization header when token is empty.
func (e *Environment) NewClient(token string) *Client {
	return &Client{Token: token, env: e}
}

func (c *Client) Get(path string) Response            { return c.SendJSON(http.MethodGet, path, nil) }
func (c *Client) Delete(path string) Response         { return c.SendJSON(http.MethodDelete, path, nil) }
func (c *Client) Post(path string, body any) Response { return c.SendJSON(http.MethodPost, path, body) }
func (c *Client) Put(path string, body any) Response  { return c.SendJSON(http.MethodPut, path, body) }
func (c *Client) Patch(path string, body any) Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// SendJSON sends body as JSON, or no body when it is nil.
func (c *Client) SendJSON(method, path string, body any) Response {
	if body == nil {
		return c.Send(method, path, "", nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.env.t, err)
	return c.Send(method, path, "application/json", encoded)
}

// Send sends raw bytes.
func (c *Client) Send(method, path, contentType string, body []byte) Response {
	t := c.env.t
	request := c.newRequest(method, path, body)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	httpResponse, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, t: t}
	require.NoError(t, validateResponse(request, response), "%s %s does not match the contract: %s", method, path, responseBody)
	return response
}

func (c *Client) newRequest(method, path string, body []byte) *http.Request {
	request, err := http.NewRequestWithContext(c.env.t.Context(), method, c.env.URL+path, bytes.NewReader(body))
	require.NoError(c.env.t, err)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

func validateResponse(request *http.Request, response Response) error {
	router, err := getContractRouter()
	if err != nil {
		return err
	}
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		return err
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		// kin-openapi has no decoder for the HTML and ZIP bodies.
		Options: &openapi3filter.Options{ExcludeResponseBody: !json.Valid(response.Body)},
	})
}

// ExpectStatus fails the test unless the response has status.
func (r Response) ExpectStatus(status int) Response {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "body: %s", r.Body)
	return r
}

// ExpectProblem fails the test unless the response is a problem with status and code.
func (r Response) ExpectProblem(status int, code string) api.Problem {
	r.t.Helper()
	var refusal api.Problem
	require.NoError(r.t, json.Unmarshal(r.ExpectStatus(status).Body, &refusal))
	require.Equal(r.t, code, refusal.Code, "body: %s", r.Body)
	return refusal
}

// Decode returns the JSON body of a successful response and fails the test on any other.
func Decode[T any](response Response) T {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, "body: %s", response.Body)
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
