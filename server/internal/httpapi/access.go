package httpapi

import (
	"context"
	"fmt"
	"strings"

	"github.com/gin-gonic/gin"

	"rostra/api"
	"rostra/internal/problem"
	"rostra/internal/session"
)

// enforceContract authorizes and then validates each request against its operation.
func enforceContract(operations []api.Operation, sessions *session.Manager) gin.HandlerFunc {
	operationsByRoute := make(map[string]api.Operation, len(operations))
	for _, operation := range operations {
		operationsByRoute[operation.Method+operation.GinPath] = operation
	}
	return func(c *gin.Context) {
		operation := operationsByRoute[c.Request.Method+c.FullPath()]
		err := authorizeRequest(c, operation, sessions)
		if err == nil {
			err = validateRequest(c, operation)
		}
		if err != nil {
			WriteError(c, err)
		}
	}
}

func authorizeRequest(c *gin.Context, operation api.Operation, sessions *session.Manager) error {
	if operation.Allows(api.CallerPublic) {
		return nil
	}
	actor, err := sessions.Authenticate(c.Request.Context(), strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
	if err != nil {
		return err
	}
	if actor.Role == "" && !operation.Allows(api.CallerAccount) {
		return problem.Forbidden("setup_required", "the account has no institution")
	}
	if actor.NeedsTwoStepSetup && !operation.AllowedBeforeTwoStepSetup {
		return problem.Forbidden("two_step_setup_required", "the institution requires two-step sign-in, and the account has no authenticator")
	}
	if actor.Role != "" && !operation.Allows(string(actor.Role)) {
		return problem.Forbidden("role_forbidden", fmt.Sprintf("role %s may not call %s", actor.Role, operation.ID))
	}
	c.Request = c.Request.WithContext(session.WithActor(c.Request.Context(), actor))
	return nil
}

// GetClientIP returns the caller's address. It honours X-Forwarded-For from TRUSTED_PROXIES only.
func GetClientIP(ctx context.Context) string {
	return ctx.Value(gin.ContextKey).(*gin.Context).ClientIP()
}
