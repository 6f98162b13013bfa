package auth

import (
	"bytes"
	"context"
	"crypto/rand"
	"embed"
	"errors"
	"fmt"
	"html/template"

	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/passwordlinks"
)

const contentSecurityPolicy = "default-src 'none'; style-src 'nonce-%[1]s'; script-src 'nonce-%[1]s'; connect-src 'self'; " +
	"base-uri 'none'; form-action 'none'; frame-ancestors 'none'"

//go:embed page
var pageFiles embed.FS

var passwordPage = template.Must(template.ParseFS(pageFiles, "page/set_password.html", "page/set_password.css", "page/set_password.js"))

// GetSetPasswordPage serves the page that mailed links open. It leaves the link unused, because mail
// scanners open links before their recipient does.
func (h Handler) GetSetPasswordPage(ctx context.Context, request api.GetSetPasswordPageRequestObject) (api.GetSetPasswordPageResponseObject, error) {
	link, err := passwordlinks.Find(ctx, h.DB, h.Now(), request.Params.Token)
	expired := errors.Is(err, pgx.ErrNoRows)
	if err != nil && !expired {
		return nil, err
	}
	nonce := rand.Text()
	var page bytes.Buffer
	err = passwordPage.Execute(&page, map[string]any{
		"Link": link, "Expired": expired, "IsInvitation": link.Purpose == passwordlinks.Invitation, "Nonce": nonce,
	})
	return api.GetSetPasswordPage200TextHTMLResponse{
		Body:    &page,
		Headers: api.GetSetPasswordPage200ResponseHeaders{ContentSecurityPolicy: fmt.Sprintf(contentSecurityPolicy, nonce), ReferrerPolicy: "no-referrer"},
	}, err
}
