package main

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"regexp"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
)

type mockClient struct {
	t      *testing.T
	router http.Handler
	token  string
}

func newMockClient(t *testing.T) *mockClient {
	router, err := newRouter()
	require.NoError(t, err)
	return &mockClient{t: t, router: router}
}

func (c *mockClient) sendJSON(method, path, body string) record {
	request := httptest.NewRequest(method, path, strings.NewReader(body))
	request.Header.Set("Content-Type", gin.MIMEJSON)
	request.Header.Set("Authorization", "Bearer "+c.token)
	recorder := httptest.NewRecorder()
	c.router.ServeHTTP(recorder, request)
	require.Less(c.t, recorder.Code, http.StatusMultipleChoices)

	var response record
	if recorder.Body.Len() > 0 {
		require.NoError(c.t, json.Unmarshal(recorder.Body.Bytes(), &response))
	}
	return response
}

func (c *mockClient) listDepartmentNames() []string {
	var names []string
	for _, item := range c.sendJSON(http.MethodGet, "/departments", "")["items"].([]any) {
		names = append(names, item.(record)["name"].(string))
	}
	return names
}

func (c *mockClient) createDepartment(name string) (path string) {
	return "/departments/" + c.sendJSON(http.MethodPost, "/departments", `{"name":"`+name+`"}`)["id"].(string)
}

func TestEveryJSONAnswerMatchesItsSchema(t *testing.T) {
	operations, err := api.LoadOperations()
	require.NoError(t, err)
	client := newMockClient(t)
	pathParameter := regexp.MustCompile(`\{\w+\}`)

	for _, operation := range operations {
		if declared := findReply(operation.Operation); declared.ContentType == gin.MIMEJSON {
			response := client.sendJSON(operation.Method, pathParameter.ReplaceAllString(operation.Path, uuid.NewString()), "")
			assert.NoError(t, declared.Schema.VisitJSON(response), operation.ID)
		}
	}
}

func TestACreatedRecordIsListed(t *testing.T) {
	client := newMockClient(t)
	client.createDepartment("Botany")

	assert.Equal(t, []string{"Botany", "Physics"}, client.listDepartmentNames())
}

func TestARepeatedCreateIsStoredOnce(t *testing.T) {
	client := newMockClient(t)
	body := `{"id":"` + uuid.NewString() + `","name":"Botany"}`
	client.sendJSON(http.MethodPost, "/departments", body)
	client.sendJSON(http.MethodPost, "/departments", body)

	assert.Equal(t, []string{"Botany", "Physics"}, client.listDepartmentNames())
}

func TestAnEditIsStored(t *testing.T) {
	client := newMockClient(t)
	client.sendJSON(http.MethodPatch, client.createDepartment("Botany"), `{"name":"Zoology"}`)

	assert.Equal(t, []string{"Zoology", "Physics"}, client.listDepartmentNames())
}

func TestADeletedRecordIsNotListed(t *testing.T) {
	client := newMockClient(t)
	client.sendJSON(http.MethodDelete, client.createDepartment("Botany"), "")

	assert.Equal(t, []string{"Physics"}, client.listDepartmentNames())
}

func TestATestLoginGetsItsRole(t *testing.T) {
	client := newMockClient(t)
	client.token = client.sendJSON(http.MethodPost, "/auth/sign-in", `{"email":"hr@lakeside.example"}`)["token"].(string)

	assert.Equal(t, "hr", client.sendJSON(http.MethodGet, "/me", "")["staff"].(record)["role"])
}

func TestAReplacementTokenKeepsTheRole(t *testing.T) {
	client := newMockClient(t)
	client.token = "hr"

	assert.Equal(t, "hr", client.sendJSON(http.MethodPost, "/auth/change-password", "{}")["token"])
}
