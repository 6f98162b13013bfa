package privacy

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/auth"
	"rostra/internal/events"
	"rostra/internal/passwordlinks"
	"rostra/internal/problem"
	"rostra/internal/session"
	"rostra/internal/staff"
)

// CloseAccount deletes the caller's account. The institution keeps their name and email on its records.
func (h Handler) CloseAccount(ctx context.Context, request api.CloseAccountRequestObject) (api.CloseAccountResponseObject, error) {
	actor := session.GetActor(ctx)
	if err := auth.VerifyPassword(ctx, h.DB, actor, "password", request.Body.Password); err != nil {
		return nil, err
	}
	return api.CloseAccount204Response{}, pgx.BeginFunc(ctx, h.DB, func(tx pgx.Tx) error {
		if actor.Role != "" {
			if err := leaveInstitution(ctx, tx, actor); err != nil {
				return err
			}
		}
		if err := passwordlinks.Revoke(ctx, tx, actor.ID); err != nil {
			return err
		}
		return auth.DeleteAccount(ctx, tx, actor.ID)
	})
}

func leaveInstitution(ctx context.Context, tx pgx.Tx, actor session.Actor) error {
	isLastManagement, err := staff.LockLastManagement(ctx, tx, actor.InstitutionID, actor.ID)
	if err != nil {
		return err
	}
	if isLastManagement {
		return problem.Conflict("last_management", "the last active Management account cannot be closed")
	}
	batch := &pgx.Batch{}
	batch.Queue(`UPDATE staff SET phone = '' WHERE institution_id = $1 AND id = $2`, actor.InstitutionID, actor.ID)
	batch.Queue(`UPDATE audit_entries SET changes = changes - 'phone' WHERE institution_id = $1 AND record_id = $2`, actor.InstitutionID, actor.ID)
	batch.Queue(`DELETE FROM notifications WHERE institution_id = $1 AND staff_id = $2`, actor.InstitutionID, actor.ID)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return err
	}
	return audit.Record(ctx, tx, actor, audit.Entry{Topic: api.TopicStaff, Action: "account.closed", RecordID: actor.ID, RecordLabel: actor.Name})
}

// DeleteInstitution deletes the members' accounts, which ends all access, and leaves the records to the purge job.
func (h Handler) DeleteInstitution(ctx context.Context, request api.DeleteInstitutionRequestObject) (api.DeleteInstitutionResponseObject, error) {
	actor := session.GetActor(ctx)
	if err := auth.VerifyPassword(ctx, h.DB, actor, "password", request.Body.Password); err != nil {
		return nil, err
	}
	return api.DeleteInstitution204Response{}, pgx.BeginFunc(ctx, h.DB, func(tx pgx.Tx) error {
		isLastManagement, err := staff.LockLastManagement(ctx, tx, actor.InstitutionID, actor.ID)
		if err != nil {
			return err
		}
		if !isLastManagement {
			return problem.Conflict("other_management_exists", "only the last active Management account can delete the institution")
		}
		batch := &pgx.Batch{}
		batch.Queue(`UPDATE institutions SET deleted_at = $2 WHERE id = $1`, actor.InstitutionID, actor.Now)
		queueAccountDeletion(batch, actor.InstitutionID)
		if err := tx.SendBatch(ctx, batch).Close(); err != nil {
			return err
		}
		return events.PublishAccessChange(ctx, tx, actor.InstitutionID, actor.InstitutionID)
	})
}

// queueAccountDeletion deletes the accounts, sessions and invitations of an institution's members.
func queueAccountDeletion(batch *pgx.Batch, institutionID uuid.UUID) {
	batch.Queue(`DELETE FROM password_links WHERE account_id IN (SELECT id FROM staff WHERE institution_id = $1)`, institutionID)
	batch.Queue(`DELETE FROM accounts WHERE id IN (SELECT id FROM staff WHERE institution_id = $1)`, institutionID)
}
