// Package faults delays or fails requests in front of a handler, by rules that change at run time.
package faults

import (
	"crypto/rand"
	"net/http"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"

	"rostra/api"
)

// Rule is one fault. An empty Token, Method or PathPrefix matches every request.
type Rule struct {
	ID      string `json:"id"`
	DelayMs int    `json:"delayMs" binding:"min=0,max=600000"`
	// Status is the answer after the delay. With 0 the request reaches the handler.
	Status     int    `json:"status"  binding:"omitempty,min=400,max=599"`
	Token      string `json:"token"`
	Method     string `json:"method"`
	PathPrefix string `json:"pathPrefix"`
}

func (r Rule) matches(request *http.Request) bool {
	return (r.Token == "" || request.Header.Get("Authorization") == "Bearer "+r.Token) &&
		(r.Method == "" || request.Method == r.Method) &&
		strings.HasPrefix(request.URL.Path, r.PathPrefix)
}

// Injector holds the active rules. Its zero value has none.
type Injector struct {
	mutex sync.Mutex
	rules []Rule
}

// Wrap applies the newest matching rule to each request before next serves it.
func (i *Injector) Wrap(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, request *http.Request) {
		rule := i.findRule(request)
		select {
		case <-request.Context().Done():
			return
		case <-time.After(time.Duration(rule.DelayMs) * time.Millisecond):
		}
		if rule.Status == 0 {
			next.ServeHTTP(w, request)
			return
		}
		writeProblem(w, rule)
	})
}

// RegisterRoutes adds the control API under /faults.
func (i *Injector) RegisterRoutes(router gin.IRouter) {
	router.GET("/faults", func(c *gin.Context) { c.JSON(http.StatusOK, gin.H{"items": i.listRules()}) })
	router.POST("/faults", func(c *gin.Context) {
		var rule Rule
		if err := c.ShouldBindJSON(&rule); err != nil {
			c.JSON(http.StatusBadRequest, gin.H{"detail": err.Error()})
			return
		}
		c.JSON(http.StatusCreated, i.addRule(rule))
	})
	router.DELETE("/faults", func(c *gin.Context) {
		i.deleteRules(func(Rule) bool { return true })
		c.Status(http.StatusNoContent)
	})
	router.DELETE("/faults/:id", func(c *gin.Context) {
		i.deleteRules(func(rule Rule) bool { return rule.ID == c.Param("id") })
		c.Status(http.StatusNoContent)
	})
}

func (i *Injector) addRule(rule Rule) Rule {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	rule.ID = rand.Text()
	i.rules = append(i.rules, rule)
	return rule
}

func (i *Injector) deleteRules(matches func(Rule) bool) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.rules = slices.DeleteFunc(i.rules, matches)
}

func (i *Injector) listRules() []Rule {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return append([]Rule{}, i.rules...)
}

// findRule returns the zero Rule, which has no effect, when none matches.
func (i *Injector) findRule(request *http.Request) Rule {
	for _, rule := range slices.Backward(i.listRules()) {
		if rule.matches(request) {
			return rule
		}
	}
	return Rule{}
}

func writeProblem(w http.ResponseWriter, rule Rule) {
	code := "internal_error"
	switch rule.Status {
	case http.StatusUnauthorized:
		code = "invalid_token"
	case http.StatusForbidden:
		code = "role_forbidden"
	}
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(rule.Status)
	_ = render.WriteJSON(w, api.Problem{ // A write fails only when the client has gone.
		Title: http.StatusText(rule.Status), Status: rule.Status, Code: code, Detail: "injected by a fault rule", RequestID: rule.ID,
	})
}
