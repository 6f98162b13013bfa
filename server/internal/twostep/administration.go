package twostep

import (
	"context"

	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/session"
	"rostra/internal/staff"
)

// ResetTwoStep removes the second factor of a colleague who has lost it. Their password stays.
func (h Handler) ResetTwoStep(ctx context.Context, request api.ResetTwoStepRequestObject) (api.ResetTwoStepResponseObject, error) {
	actor := session.GetActor(ctx)
	if err := h.reauthenticate(ctx, actor, *request.Body); err != nil {
		return nil, err
	}
	return api.ResetTwoStep204Response{}, pgx.BeginFunc(ctx, h.DB, func(tx pgx.Tx) error {
		member, err := staff.LockColleague(ctx, tx, actor, request.ID)
		if err != nil {
			return err
		}
		if err := checkEnrolled(member); err != nil {
			return err
		}
		return removeSecondFactor(ctx, tx, actor, member, resetByColleague)
	})
}

// SetTwoStepPolicy sets whether the institution requires two-step sign-in. The caller must have it already.
func (h Handler) SetTwoStepPolicy(ctx context.Context, request api.SetTwoStepPolicyRequestObject) (api.SetTwoStepPolicyResponseObject, error) {
	actor, policy := session.GetActor(ctx), request.Body
	if err := h.reauthenticate(ctx, actor, api.Reauthentication{Password: policy.Password, Code: policy.Code}); err != nil {
		return nil, err
	}
	return api.SetTwoStepPolicy204Response{}, pgx.BeginFunc(ctx, h.DB, func(tx pgx.Tx) error {
		if _, err := lockEnrolledCaller(ctx, tx, actor); err != nil {
			return err
		}
		result, err := tx.Exec(ctx, `UPDATE institutions SET two_step_required = $2 WHERE id = $1 AND two_step_required <> $2`,
			actor.InstitutionID, policy.IsRequired)
		if err != nil || result.RowsAffected() == 0 {
			return err
		}
		action := "two_step.made_optional"
		if policy.IsRequired {
			action = "two_step.required"
		}
		// An event that carries the institution's id makes each of its open streams check its access.
		return audit.Record(ctx, tx, actor, audit.Entry{
			Topic: api.TopicInstitution, Action: action, RecordID: actor.InstitutionID, RecordLabel: "All staff",
		})
	})
}
