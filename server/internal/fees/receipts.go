package fees

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/database"
	"rostra/internal/numbering"
	"rostra/internal/optional"
	"rostra/internal/problem"
	"rostra/internal/session"
)

const selectReceipts = `
	SELECT receipts.id, student_id, students.name AS student_name, admission_no, academic_year, amount, date, mode, reference,
		receipt_no, collected_by, voided_at, void_reason, created_at, receipts.version,
		(SELECT name FROM staff WHERE institution_id = $1 AND id = collected_by) AS collected_by_name,
		(SELECT label FROM sections WHERE institution_id = $1 AND id = coalesce((
			SELECT section_id FROM student_balances
			WHERE institution_id = $1 AND student_id = receipts.student_id AND academic_year = receipts.academic_year
		), students.section_id)) AS section_label
	FROM fee_collections AS receipts
	JOIN students ON students.institution_id = $1 AND students.id = receipts.student_id
	WHERE receipts.institution_id = $1`

// GetFeeCollection returns one receipt.
func (h Handler) GetFeeCollection(ctx context.Context, request api.GetFeeCollectionRequestObject) (api.GetFeeCollectionResponseObject, error) {
	receipt, err := getReceipt(ctx, h.DB, session.GetActor(ctx), request.ID)
	return api.GetFeeCollection200JSONResponse(receipt), err
}

// CollectFee records a payment under the next receipt number of its date's year.
func (h Handler) CollectFee(ctx context.Context, request api.CollectFeeRequestObject) (api.CollectFeeResponseObject, error) {
	actor := session.GetActor(ctx)
	if err := checkPayment(actor, request.Body.Amount, request.Body.Date); err != nil {
		return nil, err
	}
	receipt, created, err := database.CreateOnce(ctx, h.DB, request.Body.ID,
		func(tx pgx.Tx, id uuid.UUID) (api.FeeCollection, error) {
			return database.QueryOne[api.FeeCollection](ctx, tx, selectReceipts+` AND receipts.id = $2 AND receipts.student_id = $3`, actor.InstitutionID, id, request.ID)
		},
		func(tx pgx.Tx, id uuid.UUID) (api.FeeCollection, error) {
			if err := insertReceipt(ctx, tx, actor, request.ID, id, *request.Body); err != nil {
				return api.FeeCollection{}, err
			}
			return recordReceiptChange(ctx, tx, actor, "receipt.created", id, nil)
		})
	if created {
		return api.CollectFee201JSONResponse(receipt), err
	}
	return api.CollectFee200JSONResponse(receipt), err
}

// UpdateFeeCollection corrects a receipt that is not void. Its number, student and collector stay.
func (h Handler) UpdateFeeCollection(ctx context.Context, request api.UpdateFeeCollectionRequestObject) (api.UpdateFeeCollectionResponseObject, error) {
	actor, edit := session.GetActor(ctx), *request.Body
	receipt, err := database.InTransaction(ctx, h.DB, func(tx pgx.Tx) (api.FeeCollection, error) {
		before, err := lockReceipt(ctx, tx, actor, request.ID)
		if err != nil {
			return before, err
		}
		if err := checkReceiptEdit(ctx, tx, actor, before, edit); err != nil {
			return before, err
		}
		_, err = tx.Exec(ctx, `
			UPDATE fee_collections SET amount = coalesce($3, amount), date = coalesce($4, date), mode = coalesce($5, mode),
				reference = coalesce(btrim($6), reference), academic_year = coalesce($7, academic_year), version = version + 1
			WHERE institution_id = $1 AND id = $2`,
			actor.InstitutionID, request.ID, edit.Amount, edit.Date, edit.Mode, edit.Reference, edit.AcademicYear)
		if err != nil {
			return before, err
		}
		return recordReceiptChange(ctx, tx, actor, "receipt.updated", request.ID, &before)
	})
	return api.UpdateFeeCollection200JSONResponse(receipt), err
}

// VoidFeeCollection voids a receipt. One that is already void keeps its first reason.
func (h Handler) VoidFeeCollection(ctx context.Context, request api.VoidFeeCollectionRequestObject) (api.VoidFeeCollectionResponseObject, error) {
	actor := session.GetActor(ctx)
	receipt, err := database.InTransaction(ctx, h.DB, func(tx pgx.Tx) (api.FeeCollection, error) {
		before, err := lockReceipt(ctx, tx, actor, request.ID)
		if err != nil || before.VoidedAt != nil {
			return before, err
		}
		_, err = tx.Exec(ctx, `
			UPDATE fee_collections SET voided_at = $3, void_reason = btrim($4), version = version + 1 WHERE institution_id = $1 AND id = $2`,
			actor.InstitutionID, request.ID, actor.Now, request.Body.Reason)
		if err != nil {
			return before, err
		}
		return recordReceiptChange(ctx, tx, actor, "receipt.voided", request.ID, &before)
	})
	return api.VoidFeeCollection200JSONResponse(receipt), err
}

func getReceipt(ctx context.Context, db database.Querier, actor session.Actor, id uuid.UUID) (api.FeeCollection, error) {
	return database.QueryOne[api.FeeCollection](ctx, db, selectReceipts+` AND receipts.id = $2`, actor.InstitutionID, id)
}

func lockReceipt(ctx context.Context, tx pgx.Tx, actor session.Actor, id uuid.UUID) (api.FeeCollection, error) {
	return database.QueryOne[api.FeeCollection](ctx, tx, selectReceipts+` AND receipts.id = $2 FOR UPDATE OF receipts`, actor.InstitutionID, id)
}

func insertReceipt(ctx context.Context, tx pgx.Tx, actor session.Actor, studentID, id uuid.UUID, body api.NewFeeCollection) error {
	account, err := getAccount(ctx, tx, actor, studentID, body.AcademicYear)
	if err != nil {
		return err
	}
	sequenceValue, err := numbering.Reserve(ctx, tx, actor.InstitutionID, numbering.Receipt, body.Date.Year(), 1)
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO fee_collections (institution_id, id, student_id, academic_year, amount, date, mode, reference, receipt_no, collected_by, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, coalesce(btrim($8), ''), $9, $10, $11)`,
		actor.InstitutionID, id, studentID, account.AcademicYear, body.Amount, body.Date, body.Mode, body.Reference,
		numbering.Format(numbering.Receipt, body.Date.Year(), sequenceValue), actor.ID, actor.Now)
	return err
}

func checkReceiptEdit(ctx context.Context, tx pgx.Tx, actor session.Actor, receipt api.FeeCollection, edit api.FeeCollectionEdit) error {
	if receipt.VoidedAt != nil {
		return problem.Forbidden("receipt_void", "receipt "+receipt.ReceiptNo+" is void and cannot be edited")
	}
	if err := problem.CheckVersion(edit.Version, receipt.Version); err != nil {
		return err
	}
	if edit.AcademicYear != nil {
		if _, err := getAccount(ctx, tx, actor, receipt.StudentID, edit.AcademicYear); err != nil {
			return err
		}
	}
	return checkPayment(actor, optional.GetOr(edit.Amount, receipt.Amount), optional.GetOr(edit.Date, receipt.Date))
}

// recordReceiptChange audits the difference between before and the stored receipt, and returns the stored receipt.
func recordReceiptChange(
	ctx context.Context, tx pgx.Tx, actor session.Actor, action string, id uuid.UUID, before *api.FeeCollection,
) (api.FeeCollection, error) {
	after, err := getReceipt(ctx, tx, actor, id)
	if err != nil {
		return after, err
	}
	return after, audit.Record(ctx, tx, actor, audit.Entry{
		Topic: api.TopicFees, Action: action, RecordID: id, RecordLabel: after.ReceiptNo, StudentID: &after.StudentID,
		Before: selectAuditedFields(before), After: selectAuditedFields(&after),
	})
}

func selectAuditedFields(receipt *api.FeeCollection) map[string]any {
	if receipt == nil {
		return nil
	}
	fields := map[string]any{"amount": receipt.Amount, "date": receipt.Date, "mode": receipt.Mode, "academicYear": receipt.AcademicYear}
	if receipt.Reference != "" {
		fields["reference"] = receipt.Reference
	}
	if receipt.VoidedAt != nil {
		fields["voidReason"] = receipt.VoidReason
	}
	return fields
}
