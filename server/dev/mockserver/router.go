package main

import (
	"maps"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"rostra/api"
	"rostra/dev/examples"
)

const heartbeatInterval = 20 * time.Second

// reply is an operation's successful response as the contract declares it.
type reply struct {
	Status      int
	ContentType string
	Schema      *openapi3.Schema
}

func newRouter() (*gin.Engine, error) {
	operations, err := api.LoadOperations()
	if err != nil {
		return nil, err
	}
	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	store := newStore(operations)
	for _, operation := range operations {
		router.Handle(operation.Method, operation.GinPath, newHandler(operation, store))
	}
	return router, nil
}

func newHandler(operation api.Operation, store *store) gin.HandlerFunc {
	declared := findReply(operation.Operation)
	return func(c *gin.Context) {
		request := record{}
		if c.ContentType() == gin.MIMEJSON && c.Request.ContentLength != 0 && c.BindJSON(&request) != nil {
			return
		}
		switch declared.ContentType {
		case "":
			store.apply(operation, c.Request.URL.Path, request, record{})
			c.Status(declared.Status)
		case "text/event-stream":
			serveHeartbeats(c)
		case gin.MIMEJSON:
			response, _ := examples.Build(declared.Schema).(record)
			store.apply(operation, c.Request.URL.Path, request, response)
			setCallerRole(c, operation, request, response)
			c.JSON(declared.Status, response)
		default:
			c.Data(declared.Status, declared.ContentType, nil)
		}
	}
}

// findReply selects the highest 2xx status, which is 201 for a create.
func findReply(operation *openapi3.Operation) reply {
	var declared reply
	for statusText, response := range operation.Responses.Map() {
		status, _ := strconv.Atoi(statusText) // "default" gives 0.
		if status <= declared.Status || status >= http.StatusMultipleChoices {
			continue
		}
		declared = reply{Status: status}
		if contentTypes := slices.Sorted(maps.Keys(response.Value.Content)); len(contentTypes) > 0 {
			declared.ContentType = contentTypes[0]
			if schema := response.Value.Content[contentTypes[0]].Schema; schema != nil {
				declared.Schema = schema.Value
			}
		}
	}
	return declared
}

// setCallerRole lets each test login see its own tabs: the token is the role in front of the email's @.
func setCallerRole(c *gin.Context, operation api.Operation, request, response record) {
	var role string
	switch operation.ID {
	case "signIn":
		email, _ := request["email"].(string)
		role, _, _ = strings.Cut(email, "@")
		response["token"] = role
	case "getMe":
		role = strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
	default:
		// A replacement token would lose the role, so the caller's token is returned instead.
		if _, replacesToken := operation.Operation.Extensions["x-replaces-token"]; replacesToken {
			response["token"] = strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
		}
		return
	}
	if !api.Role(role).Valid() {
		role = string(api.RoleManagement)
	}
	response["staff"].(record)["role"] = role
}

func serveHeartbeats(c *gin.Context) {
	c.Header("Content-Type", "text/event-stream")
	for {
		if _, err := c.Writer.WriteString(": heartbeat\n\n"); err != nil {
			return
		}
		c.Writer.Flush()
		select {
		case <-c.Request.Context().Done():
			return
		case <-time.After(heartbeatInterval):
		}
	}
}
