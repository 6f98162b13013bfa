package server_test

import (
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rostra/api"
)

const (
	allStaff      = "admin faculty hr management"
	office        = "admin management"
	officeFaculty = "admin faculty management"
	personnel     = "hr management"
)

// accessRules state who may call what, independently of x-roles. The first pattern that matches
// "METHOD /path" applies.
var accessRules = []struct{ pattern, callers string }{
	{`/(healthz|readyz|set-password|auth/(sign-in|sign-up.*|forgot|set-password))$`, api.CallerPublic},
	{`POST /(auth/sign-out|me/closure)$`, "account " + allStaff},
	{`POST /institutions$`, "account management"},
	{` /(auth/.*|me|events|search|dashboard|notification.*|push-tokens.*)$`, allStaff},
	{` /(institution|rollover)\b|/erasure$`, "management"},

	{`GET /(courses|departments|holidays|period-times|sections(/\{id\})?|staff(/\{id\})?|.*/timetable)$`, allStaff},
	{`GET /staff/\{id\}/leave-balances$`, allStaff},
	{` /staff\b`, personnel},

	{`POST /attendance-corrections/\{id\}/decision$`, "admin"},
	{`POST /attendance-sessions/\{id\}/corrections$`, "faculty management"},
	{`GET /attendance/(board|absentees)$`, office},
	{` /(reports/)?attendance`, officeFaculty},

	{`GET /(students/(export|duplicates)|fees|day-book)$`, office},
	{`GET /(students|sections|fees|section-fees|mark-labels)\b`, officeFaculty},
	{` /(departments|holidays|period-times|sections|students|fees|marks|enquir)`, office},

	{`GET /reports/staff$`, personnel},
	{`GET /(reports|audit-entries)\b`, office},

	{`POST /tasks(/\{id\}/takeover)?$| /(worksheet-statuses|leave-calendar|leave-queue)$| /leave-requests/\{id\}/(decision|review)$`, personnel},
	{` /(tasks|worksheets|leave-requests)\b`, allStaff},
}

func listExpectedCallers(operation api.Operation) []string {
	for _, rule := range accessRules {
		if regexp.MustCompile(rule.pattern).MatchString(operation.Method + " " + operation.Path) {
			return strings.Fields(rule.callers)
		}
	}
	return nil
}

func listSignedInCallers() []string {
	return strings.Fields(api.CallerAccount + " " + allStaff)
}

func TestTheContractDeclaresTheExpectedCallers(t *testing.T) {
	for _, operation := range listOperations(t) {
		assert.ElementsMatch(t, listExpectedCallers(operation), operation.Roles, "%s %s", operation.Method, operation.Path)
	}
}

func TestEveryProtectedOperationRefusesARequestWithNoToken(t *testing.T) {
	t.Parallel()
	f := startFixture(t, createSeed(t))

	for _, operation := range listOperations(t) {
		if !slices.Contains(listExpectedCallers(operation), api.CallerPublic) {
			assert.Equal(t, "401 invalid_token", describeResponse(f.send(f.Anonymous, f.buildRequest(operation))), operation.ID)
		}
	}
}

func TestEveryOperationRefusesTheOtherRoles(t *testing.T) {
	t.Parallel()
	f := startFixture(t, createSeed(t))

	for _, operation := range listOperations(t) {
		expectedCallers, valid := listExpectedCallers(operation), f.buildRequest(operation)
		for _, caller := range listSignedInCallers() {
			if !slices.Contains(expectedCallers, caller) && !slices.Contains(expectedCallers, api.CallerPublic) {
				response := f.send(f.signInCaller(caller), valid)
				assert.Contains(t, []string{"403 role_forbidden", "403 setup_required"}, describeResponse(response), "%s as %s", operation.ID, caller)
			}
		}
	}
}

// A write is sent with an unknown id and no body, so it passes the role check and changes no record.
func TestEveryOperationAdmitsItsRoles(t *testing.T) {
	t.Parallel()
	f := startFixture(t, createSeed(t))

	for _, operation := range listOperations(t) {
		probe := f.buildRequest(operation)
		if operation.Method != http.MethodGet {
			probe = probe.WithParameter("id", uuid.NewString())
			probe.Body, probe.RawBody = nil, nil
		}
		for _, caller := range listExpectedCallers(operation) {
			client := f.signInCaller(caller)
			if operation.Method == http.MethodGet && strings.HasPrefix(operation.Path, "/staff/{id}") {
				probe = probe.WithParameter("id", client.ID)
			}
			assert.NotRegexp(t, `^(401|5\d\d|403 (role_forbidden|setup_required))`, describeResponse(f.sendAllowed(client, probe)), "%s as %s", operation.ID, caller)
		}
	}
}
