package requests

import (
	"bytes"
	"crypto/rand"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"regexp"
	"strings"

	"github.com/google/uuid"

	"rostra/dev/demo"
	"rostra/internal/database"
)

func newUniqueText() string {
	return strings.ToLower(rand.Text()[:12])
}

func newEmail() string {
	return newUniqueText() + "@example.com"
}

// NewHTTPRequest returns a request to the target that carries the account's token, or none for uuid.Nil.
func (b *Builder) NewHTTPRequest(accountID uuid.UUID, method, path, contentType string, body []byte) *http.Request {
	request, err := http.NewRequestWithContext(b.ctx, method, b.URL+path, bytes.NewReader(body))
	if err != nil {
		b.recordError(err)
		return nil
	}
	request.Header.Set("Content-Type", contentType)
	if accountID != uuid.Nil {
		token, err := b.GetToken(accountID)
		b.recordError(err)
		request.Header.Set("Authorization", "Bearer "+token)
	}
	return request
}

// post returns the id in the response, if it has one.
func (b *Builder) post(accountID uuid.UUID, path string, body Object) (id string) {
	var record struct{ ID string }
	b.sendJSON(accountID, http.MethodPost, path, body, &record)
	return record.ID
}

// sendJSON sends no body when body is nil, and decodes the response's body, if it has one, into result.
func (b *Builder) sendJSON(accountID uuid.UUID, method, path string, body Object, result any) {
	encoded, err := Request{Body: body}.EncodeBody()
	b.recordError(err)
	request := b.NewHTTPRequest(accountID, method, path, "application/json", encoded)
	if b.err != nil {
		return
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		b.recordError(err)
		return
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	b.recordError(err)
	if response.StatusCode >= http.StatusMultipleChoices {
		b.recordError(fmt.Errorf("%s %s: %s", method, path, content))
	}
	if len(content) > 0 {
		b.recordError(json.Unmarshal(content, result))
	}
}

func (b *Builder) createRecord(path string, body Object) (id string) {
	return b.post(b.College.Management.ID, path, body)
}

func (b *Builder) execute(sql string, args ...any) {
	_, err := b.DB.Exec(b.ctx, sql, args...)
	b.recordError(err)
}

// createAccount adds an account with the demo password and no institution.
func (b *Builder) createAccount() demo.Member {
	account := demo.Member{ID: uuid.New(), Email: newEmail()}
	b.execute(`
		INSERT INTO accounts (id, email, name, password_hash, created_at)
		SELECT $1, $2, 'Zoe Nunez', password_hash, created_at FROM accounts WHERE id = $3`, account.ID, account.Email, b.College.Management.ID)
	return account
}

// createMember adds a Faculty member who has no records.
func (b *Builder) createMember() demo.Member {
	member := b.createAccount()
	b.execute(`
		INSERT INTO staff (institution_id, id, name, email, role, created_at)
		SELECT $1, id, name, email, 'faculty', created_at FROM accounts WHERE id = $2`, b.College.ID, member.ID)
	return member
}

func (b *Builder) createStudent() (id string) {
	return b.createRecord("/students", Object{"name": "Diya Shah", "sectionId": b.getSection(0).ID, "admissionDate": b.formatDate(-14)})
}

func (b *Builder) createWithdrawnStudent() (id string) {
	id = b.createStudent()
	b.createRecord("/students/"+id+"/status-changes", Object{"status": "withdrawn", "date": b.formatDate(-13)})
	return id
}

func (b *Builder) requestResetToken() string {
	email := b.createMember().Email
	b.post(uuid.Nil, "/auth/forgot", Object{"email": email})
	return b.findInMail(email, `token=(\S+)`)
}

// findInMail returns the first group of pattern. It reads the outbox first, because a message
// leaves it only after reaching the inbox.
func (b *Builder) findInMail(recipient, pattern string) string {
	bodies, err := database.QueryValues[string](b.ctx, b.DB, `SELECT body FROM mail_outbox WHERE recipient = $1`, recipient)
	b.recordError(err)
	if b.Inbox != nil {
		for _, message := range b.Inbox.ListMessages(recipient) {
			bodies = append(bodies, message.Body)
		}
	}
	match := regexp.MustCompile(pattern).FindStringSubmatch(strings.Join(bodies, "\n"))
	if match == nil {
		b.recordError(fmt.Errorf("no mail to %s matches %s", recipient, pattern))
		return ""
	}
	return match[1]
}

// TargetNewInstitution makes the caller the founder of a new institution, and sectionId its only section, which has a fee.
func (b *Builder) TargetNewInstitution(r *Request) {
	callAsFounder(b, r)
	departmentID := b.post(r.AccountID, "/departments", Object{"name": "Physics"})
	sectionID := b.post(r.AccountID, "/sections", Object{"departmentId": departmentID, "course": "B.Sc Physics", "year": 1, "name": "A"})
	b.sendJSON(r.AccountID, http.MethodPut, "/sections/"+sectionID+"/fee", Object{"amount": 50_000}, &Object{})
	r.Parameters["sectionId"] = sectionID
}
