package auth

import (
	"context"

	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/database"
	"rostra/internal/session"
)

// ListSignIns returns the caller's unexpired sessions, the current one first.
func (h Handler) ListSignIns(ctx context.Context, _ api.ListSignInsRequestObject) (api.ListSignInsResponseObject, error) {
	actor := session.GetActor(ctx)
	items, err := database.QueryAll[api.ActiveSignIn](ctx, h.DB, `
		SELECT id, created_at, id = $2 AS is_current FROM sessions WHERE account_id = $1 AND expires_at > $3
		ORDER BY is_current DESC, created_at DESC`, actor.ID, actor.SessionID, actor.Now)
	return api.ListSignIns200JSONResponse{Items: items}, err
}

// SignOutOtherDevices deletes each session of the caller except the current one. It asks for the
// password, so that a stolen token cannot sign the owner out.
func (h Handler) SignOutOtherDevices(ctx context.Context, request api.SignOutOtherDevicesRequestObject) (api.SignOutOtherDevicesResponseObject, error) {
	actor := session.GetActor(ctx)
	if err := VerifyPassword(ctx, h.DB, actor, "password", request.Body.Password); err != nil {
		return nil, err
	}
	return api.SignOutOtherDevices204Response{}, pgx.BeginFunc(ctx, h.DB, func(tx pgx.Tx) error {
		return endSessions(ctx, tx, actor.InstitutionID, actor.ID, actor.SessionID)
	})
}
