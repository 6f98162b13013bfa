package mailcatcher

import (
	_ "embed"
	"html/template"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"
)

//go:embed inbox.html
var inboxSource string

var inboxTemplate = template.Must(template.New("inbox").Funcs(template.FuncMap{
	"split":     strings.Split,
	"hasPrefix": strings.HasPrefix,
}).Parse(inboxSource))

// RegisterRoutes adds the inbox page at / and its JSON listing at /mail, which takes a recipient parameter.
func (c *Catcher) RegisterRoutes(router gin.IRouter) {
	router.GET("/", func(ctx *gin.Context) {
		ctx.Render(http.StatusOK, render.HTML{Template: inboxTemplate, Data: c.ListMessages("")})
	})
	router.GET("/mail", func(ctx *gin.Context) {
		ctx.JSON(http.StatusOK, gin.H{"items": c.ListMessages(ctx.Query("recipient"))})
	})
}
