package twostep

import (
	"context"

	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/auth"
	"rostra/internal/authenticator"
	"rostra/internal/database"
	"rostra/internal/problem"
	"rostra/internal/session"
	"rostra/internal/staff"
)

// GetTwoStepStatus returns the state of the caller's second factor and the institution's policy.
func (h Handler) GetTwoStepStatus(ctx context.Context, _ api.GetTwoStepStatusRequestObject) (api.GetTwoStepStatusResponseObject, error) {
	actor := session.GetActor(ctx)
	status, err := database.QueryOne[api.TwoStepStatus](ctx, h.DB, `
		SELECT two_step_required AS is_required,
			EXISTS (SELECT FROM authenticators WHERE account_id = $2) AS is_enabled,
			(SELECT count(*) FROM recovery_codes WHERE account_id = $2) AS recovery_code_count
		FROM institutions WHERE id = $1`, actor.InstitutionID, actor.ID)
	return api.GetTwoStepStatus200JSONResponse(status), err
}

// StartTwoStepSetup returns a new key for the caller's authenticator app.
func (h Handler) StartTwoStepSetup(ctx context.Context, request api.StartTwoStepSetupRequestObject) (api.StartTwoStepSetupResponseObject, error) {
	actor := session.GetActor(ctx)
	if err := h.reauthenticate(ctx, actor, *request.Body); err != nil {
		return nil, err
	}
	member, err := staff.Get(ctx, h.DB, actor, actor.ID)
	if err != nil {
		return nil, err
	}
	key, err := h.Authenticators.StartSetup(ctx, actor, member.Email)
	if err != nil {
		return nil, err
	}
	return api.StartTwoStepSetup200JSONResponse{Key: key.Secret(), URL: key.URL()}, nil
}

// ConfirmTwoStepSetup activates the new key and returns new recovery codes. It ends the caller's other
// sessions, so that each remaining session has proved the key.
func (h Handler) ConfirmTwoStepSetup(ctx context.Context, request api.ConfirmTwoStepSetupRequestObject) (api.ConfirmTwoStepSetupResponseObject, error) {
	actor := session.GetActor(ctx)
	var confirmed api.ConfirmTwoStepSetup200JSONResponse
	err := pgx.BeginFunc(ctx, h.DB, func(tx pgx.Tx) (err error) {
		confirmed.RecoveryCodes, err = h.activateKey(ctx, tx, actor, request.Body.Code)
		if err != nil {
			return err
		}
		confirmed.Token, err = h.Sessions.ReplaceToken(ctx, tx, actor)
		return err
	})
	return confirmed, err
}

func (h Handler) activateKey(ctx context.Context, tx pgx.Tx, actor session.Actor, code string) (recoveryCodes []string, err error) {
	before, err := staff.Lock(ctx, tx, actor, actor.ID)
	if err != nil {
		return nil, err
	}
	// EndSessions locks the account, which precedes its setup row in the lock order. A wrong code rolls it back.
	if err := auth.EndSessions(ctx, tx, actor.InstitutionID, actor.ID, actor.SessionID); err != nil {
		return nil, err
	}
	if err := h.Authenticators.ConfirmSetup(ctx, tx, actor, code); err != nil {
		return nil, err
	}
	made := turnedOn
	if *before.TwoStepEnabled {
		made = authenticatorReplaced
	}
	if err := reportChange(ctx, tx, actor, before, made); err != nil {
		return nil, err
	}
	return authenticator.ReplaceRecoveryCodes(ctx, tx, actor.ID)
}

// ReplaceRecoveryCodes returns new recovery codes and invalidates the earlier ones.
func (h Handler) ReplaceRecoveryCodes(ctx context.Context, request api.ReplaceRecoveryCodesRequestObject) (api.ReplaceRecoveryCodesResponseObject, error) {
	actor := session.GetActor(ctx)
	if err := h.reauthenticate(ctx, actor, *request.Body); err != nil {
		return nil, err
	}
	codes, err := database.InTransaction(ctx, h.DB, func(tx pgx.Tx) ([]string, error) {
		member, err := lockEnrolledCaller(ctx, tx, actor)
		if err != nil {
			return nil, err
		}
		if err := reportChange(ctx, tx, actor, member, recoveryCodesReplaced); err != nil {
			return nil, err
		}
		return authenticator.ReplaceRecoveryCodes(ctx, tx, actor.ID)
	})
	return api.ReplaceRecoveryCodes200JSONResponse{RecoveryCodes: codes}, err
}

// TurnOffTwoStep removes the caller's second factor, ends their other sessions and replaces their token.
func (h Handler) TurnOffTwoStep(ctx context.Context, request api.TurnOffTwoStepRequestObject) (api.TurnOffTwoStepResponseObject, error) {
	actor := session.GetActor(ctx)
	// The policy is checked first, so that a refusal uses up no recovery code.
	isRequired, err := database.QueryValue[bool](ctx, h.DB, `SELECT two_step_required FROM institutions WHERE id = $1`, actor.InstitutionID)
	if err != nil {
		return nil, err
	}
	if isRequired {
		return nil, problem.Forbidden("two_step_mandatory", "the institution requires two-step sign-in")
	}
	if err := h.reauthenticate(ctx, actor, *request.Body); err != nil {
		return nil, err
	}
	token, err := database.InTransaction(ctx, h.DB, func(tx pgx.Tx) (string, error) {
		member, err := lockEnrolledCaller(ctx, tx, actor)
		if err != nil {
			return "", err
		}
		if err := removeSecondFactor(ctx, tx, actor, member, turnedOff); err != nil {
			return "", err
		}
		return h.Sessions.ReplaceToken(ctx, tx, actor)
	})
	return api.TurnOffTwoStep200JSONResponse{Token: token}, err
}

// removeSecondFactor also ends each of member's sessions other than actor's own.
func removeSecondFactor(ctx context.Context, tx pgx.Tx, actor session.Actor, member api.Staff, made change) error {
	if err := authenticator.Delete(ctx, tx, member.ID); err != nil {
		return err
	}
	if err := auth.EndSessions(ctx, tx, actor.InstitutionID, member.ID, actor.SessionID); err != nil {
		return err
	}
	return reportChange(ctx, tx, actor, member, made)
}
