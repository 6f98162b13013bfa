// Package passwordlinks mails the single-use links that set a password, and looks them up.
package passwordlinks

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/internal/database"
	"rostra/internal/mail"
	"rostra/internal/session"
)

// Purpose is what setting a password through a link does.
type Purpose string

const (
	// Invitation creates the account of an invited member.
	Invitation Purpose = "invitation"
	// Reset replaces the password of an existing account.
	Reset Purpose = "reset"
)

const (
	invitationLifetime = 7 * 24 * time.Hour
	resetLifetime      = time.Hour
)

// decoyNamespace gives each unknown email an id of its own, so a repeated request updates its row as a real one does.
// It is random, because a client chooses the ids of invited members and must not be able to choose a decoy's.
var decoyNamespace = uuid.New()

const invitationBody = `Hello %s,

%s has invited you to join %s on Rostra.

Choose your password here, then sign in to the Rostra app with this email address:

%s

The link works once, for 7 days. If you weren't expecting it, you can ignore this message.
`

const resetBody = `Hello,

Choose a new password for your Rostra account here:

%s

The link works once, for 1 hour. If you didn't ask for it, ignore this message and your password stays as it is.
`

// Link is a link that can still be used.
type Link struct {
	AccountID uuid.UUID
	Purpose   Purpose
	Email     string
	// InstitutionName is empty for an account with no institution.
	InstitutionName string
}

// SendInvitation mails a link to an invited member and invalidates their earlier link.
// It does not read the accounts table, so its result cannot reveal whether email has an account.
func SendInvitation(ctx context.Context, tx pgx.Tx, actor session.Actor, publicURL string, staffID uuid.UUID, name, email string) error {
	if err := throttleInvitation(ctx, tx, actor, email); err != nil {
		return err
	}
	institutionName, err := database.QueryValue[string](ctx, tx, `SELECT name FROM institutions WHERE id = $1`, actor.InstitutionID)
	if err != nil {
		return err
	}
	url, err := storeLink(ctx, tx, publicURL, Link{AccountID: staffID, Purpose: Invitation, Email: email}, actor.Now.Add(invitationLifetime))
	if err != nil {
		return err
	}
	return mail.Enqueue(ctx, tx, mail.Message{
		Recipient: email,
		Subject:   "Join " + institutionName + " on Rostra",
		Body:      fmt.Sprintf(invitationBody, name, actor.Name, institutionName, url),
	})
}

// SendReset mails a link to an account and invalidates its earlier link.
func SendReset(ctx context.Context, tx pgx.Tx, now time.Time, publicURL string, accountID uuid.UUID, email string) error {
	url, err := storeLink(ctx, tx, publicURL, Link{AccountID: accountID, Purpose: Reset, Email: email}, now.Add(resetLifetime))
	if err != nil {
		return err
	}
	return mail.Enqueue(ctx, tx, mail.Message{Recipient: email, Subject: "Reset your Rostra password", Body: fmt.Sprintf(resetBody, url)})
}

// SendDecoyReset does the writes of SendReset for an email with no account, so that both take equally long.
// Its link matches no account and its message has no recipient, so Find and the dispatcher ignore them.
func SendDecoyReset(ctx context.Context, tx pgx.Tx, now time.Time, publicURL, email string) error {
	return SendReset(ctx, tx, now, publicURL, uuid.NewSHA1(decoyNamespace, []byte(email)), "")
}

// Revoke invalidates the member's link, if they have one.
func Revoke(ctx context.Context, tx pgx.Tx, staffID uuid.UUID) error {
	_, err := tx.Exec(ctx, `DELETE FROM password_links WHERE account_id = $1`, staffID)
	return err
}

// Find returns the link of token and locks it for db's transaction. It returns pgx.ErrNoRows when the
// link has expired or was used, or when its member was deactivated, removed or given another email.
func Find(ctx context.Context, db database.Querier, now time.Time, token string) (Link, error) {
	return database.QueryOne[Link](ctx, db, `
		SELECT links.account_id, links.purpose, links.email, coalesce(institutions.name, '') AS institution_name
		FROM password_links links
		LEFT JOIN accounts ON accounts.id = links.account_id
		LEFT JOIN staff ON staff.id = links.account_id
		LEFT JOIN institutions ON institutions.id = staff.institution_id
		WHERE links.token_hash = $1 AND links.expires_at > $2 AND staff.active IS NOT false
			AND CASE links.purpose
				WHEN 'invitation' THEN staff.invitation_pending AND staff.email = links.email
				ELSE accounts.email = links.email
			END
		FOR UPDATE OF links`, hashToken(token), now)
}

func storeLink(ctx context.Context, tx pgx.Tx, publicURL string, link Link, expiresAt time.Time) (url string, err error) {
	token := rand.Text()
	_, err = tx.Exec(ctx, `
		INSERT INTO password_links (account_id, token_hash, purpose, email, expires_at) VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (account_id) DO UPDATE SET token_hash = $2, purpose = $3, email = $4, expires_at = $5`,
		link.AccountID, hashToken(token), link.Purpose, link.Email, expiresAt)
	return publicURL + "/set-password?token=" + token, err
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
