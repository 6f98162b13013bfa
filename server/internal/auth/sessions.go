package auth

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/database"
	"rostra/internal/events"
	"rostra/internal/session"
	"rostra/internal/staff"
)

// ListSignIns returns the caller's unexpired sessions, the current one first.
func (h Handler) ListSignIns(ctx context.Context, _ api.ListSignInsRequestObject) (api.ListSignInsResponseObject, error) {
	actor := session.GetActor(ctx)
	items, err := database.QueryAll[api.ActiveSignIn](ctx, h.DB, `
		SELECT id, created_at, device_name, id = $2 AS is_current FROM sessions WHERE account_id = $1 AND expires_at > $3
		ORDER BY is_current DESC, created_at DESC`, actor.ID, actor.SessionID, actor.Now)
	return api.ListSignIns200JSONResponse{Items: items}, err
}

// SignOutOtherDevices deletes each session of the caller except the current one, whose token it replaces.
// It asks for the password, so that a stolen token cannot sign the owner out.
func (h Handler) SignOutOtherDevices(ctx context.Context, request api.SignOutOtherDevicesRequestObject) (api.SignOutOtherDevicesResponseObject, error) {
	actor := session.GetActor(ctx)
	if err := VerifyPassword(ctx, h.DB, actor, "password", request.Body.Password); err != nil {
		return nil, err
	}
	token, err := database.InTransaction(ctx, h.DB, func(tx pgx.Tx) (string, error) {
		if err := EndSessions(ctx, tx, actor.InstitutionID, actor.ID, actor.SessionID); err != nil {
			return "", err
		}
		return h.Sessions.ReplaceToken(ctx, tx, actor)
	})
	return api.SignOutOtherDevices200JSONResponse{Token: token}, err
}

// SignOutDevice deletes one session of the caller. Like SignOutOtherDevices, it asks for the password.
func (h Handler) SignOutDevice(ctx context.Context, request api.SignOutDeviceRequestObject) (api.SignOutDeviceResponseObject, error) {
	actor := session.GetActor(ctx)
	if err := VerifyPassword(ctx, h.DB, actor, "password", request.Body.Password); err != nil {
		return nil, err
	}
	return api.SignOutDevice204Response{}, pgx.BeginFunc(ctx, h.DB, func(tx pgx.Tx) error {
		_, err := database.QueryValue[uuid.UUID](ctx, tx, `DELETE FROM sessions WHERE id = $1 AND account_id = $2 RETURNING id`, request.ID, actor.ID)
		if err != nil {
			return err
		}
		return events.PublishAccessChange(ctx, tx, actor.InstitutionID, actor.ID)
	})
}

// SignOutMember deletes each session of a colleague, who can sign in again at once.
func (h Handler) SignOutMember(ctx context.Context, request api.SignOutMemberRequestObject) (api.SignOutMemberResponseObject, error) {
	actor := session.GetActor(ctx)
	return api.SignOutMember204Response{}, pgx.BeginFunc(ctx, h.DB, func(tx pgx.Tx) error {
		member, err := staff.LockColleague(ctx, tx, actor, request.ID)
		if err != nil {
			return err
		}
		if err := EndSessions(ctx, tx, actor.InstitutionID, member.ID, uuid.Nil); err != nil {
			return err
		}
		return audit.Record(ctx, tx, actor, audit.Entry{Topic: api.TopicStaff, Action: "staff.signed_out", RecordID: member.ID, RecordLabel: member.Name})
	})
}

// SignOutAllMembers deletes each session of the caller's active colleagues. A deactivated member's sessions
// grant nothing and stay, because their "Account disabled" makes the app delete its cached records.
func (h Handler) SignOutAllMembers(ctx context.Context, request api.SignOutAllMembersRequestObject) (api.SignOutAllMembersResponseObject, error) {
	actor := session.GetActor(ctx)
	if err := VerifyPassword(ctx, h.DB, actor, "password", request.Body.Password); err != nil {
		return nil, err
	}
	return api.SignOutAllMembers204Response{}, pgx.BeginFunc(ctx, h.DB, func(tx pgx.Tx) error {
		// Like EndSessions, this locks each account before its sessions, so the two cannot deadlock.
		accountIDs, err := database.QueryValues[uuid.UUID](ctx, tx, `
			SELECT id FROM accounts JOIN staff USING (id) WHERE institution_id = $1 AND id <> $2 AND active
			ORDER BY id FOR NO KEY UPDATE OF accounts`, actor.InstitutionID, actor.ID)
		if err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `DELETE FROM sessions WHERE account_id = ANY($1)`, accountIDs); err != nil {
			return err
		}
		// An event that carries the institution's id makes each of its open streams check its access.
		return audit.Record(ctx, tx, actor, audit.Entry{
			Topic: api.TopicInstitution, Action: "institution.signed_out", RecordID: actor.InstitutionID, RecordLabel: "All staff",
		})
	})
}
