package requests

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/pquerna/otp/totp"

	"rostra/api"
	"rostra/dev/demo"
)

func (b *Builder) createSession(accountID uuid.UUID) (id string) {
	id = uuid.NewString()
	b.execute(`INSERT INTO sessions (id, account_id, created_at, expires_at) VALUES ($1, $2, now(), now())`, id, accountID)
	return id
}

// startTwoStepSetup returns the code that confirms the setup, at the server's time.
func (b *Builder) startTwoStepSetup(accountID uuid.UUID) (code string) {
	var setup api.AuthenticatorKey
	var me api.Me
	b.sendJSON(accountID, http.MethodPost, "/auth/two-step/setup", Object{"password": demo.Password}, &setup)
	b.sendJSON(accountID, http.MethodGet, "/me", nil, &me)
	code, err := totp.GenerateCode(setup.Key, me.Now)
	b.recordError(err)
	return code
}

// enableTwoStep returns one of the account's recovery codes.
func (b *Builder) enableTwoStep(accountID uuid.UUID) (recoveryCode string) {
	code := b.startTwoStepSetup(accountID)
	sessionID := b.queryJSON(`SELECT to_json(session_id) FROM authenticator_setups JOIN sessions ON id = session_id WHERE sessions.account_id = $1`, accountID)
	var result api.ConfirmedSetup
	b.sendJSON(accountID, http.MethodPost, "/auth/two-step/confirm", Object{"code": code}, &result)
	// Confirming replaced the session's id, and GetToken keeps returning the token of the earlier one.
	b.execute(`UPDATE sessions SET id = $2 WHERE account_id = $1`, accountID, sessionID)
	if b.err != nil {
		return ""
	}
	return result.RecoveryCodes[0]
}

func endOwnSession(b *Builder, r *Request) {
	r.AccountID = b.createMember().ID
	r.Parameters["id"], r.Body["password"] = b.createSession(r.AccountID), demo.Password
}

func confirmNewKey(b *Builder, r *Request) {
	r.AccountID = b.createMember().ID
	r.Body["code"] = b.startTwoStepSetup(r.AccountID)
}

func confirmBothFactors(b *Builder, r *Request) {
	r.Body["password"], r.Body["code"] = demo.Password, b.enableTwoStep(r.AccountID)
}

// resetNewMember has a caller of its own, because one session's concurrent password checks are throttled.
func resetNewMember(b *Builder, r *Request) {
	member := b.createMember()
	b.enableTwoStep(member.ID)
	r.AccountID, r.Parameters["id"], r.Body["password"] = b.createMember().ID, member.ID.String(), demo.Password
	b.execute(`UPDATE staff SET role = 'hr' WHERE id = $1`, r.AccountID)
}

// callAsFounder makes the caller the Management of a new institution, so the request cannot affect the demo college.
func callAsFounder(b *Builder, r *Request) {
	r.AccountID = b.createAccount().ID
	b.post(r.AccountID, "/institutions", Object{"name": newUniqueText(), "academicYear": b.College.AcademicYear, "departments": []string{}})
}

// signOutNewInstitution ends one colleague's session in an institution of its own, so the demo college's tokens stay valid.
func signOutNewInstitution(b *Builder, r *Request) {
	callAsFounder(b, r)
	confirmPassword(b, r)
	colleagueID := b.createMember().ID
	b.execute(`UPDATE staff SET institution_id = (SELECT institution_id FROM staff WHERE id = $2) WHERE id = $1`, colleagueID, r.AccountID)
	b.createSession(colleagueID)
}
