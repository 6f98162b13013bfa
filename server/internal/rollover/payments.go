package rollover

import (
	"context"

	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/database"
	"rostra/internal/session"
)

// moveAdvancePayments assigns to the new year the receipts of students admitted after the old year's end.
// They paid before the new year existed, and a credit in one year does not reduce another year's balance.
func moveAdvancePayments(ctx context.Context, tx pgx.Tx, actor session.Actor, request api.NewRollover) error {
	receipts, err := database.QueryAll[api.FeeCollection](ctx, tx, `
		UPDATE fee_collections SET academic_year = $3, version = version + 1
		WHERE institution_id = $1 AND academic_year = $2 AND student_id IN (
		    SELECT id FROM students
		    WHERE institution_id = $1 AND admission_date > (SELECT end_date FROM academic_years WHERE institution_id = $1 AND name = $2)
		)
		RETURNING student_id, receipt_no`, actor.InstitutionID, request.FromAcademicYear, request.AcademicYear)
	if err != nil {
		return err
	}
	changes := make([]audit.StudentChange, len(receipts))
	for index, receipt := range receipts {
		changes[index] = audit.StudentChange{
			StudentID: &receipt.StudentID, Before: map[string]any{"academicYear": request.FromAcademicYear},
			After: map[string]any{"academicYear": request.AcademicYear, "receiptNo": receipt.ReceiptNo},
		}
	}
	// The event is published even with no receipts, because the new year changes every balance.
	entry := audit.Entry{Topic: api.TopicFees, Action: "receipt.moved", RecordID: actor.InstitutionID, RecordLabel: "Academic year " + request.AcademicYear}
	return audit.RecordAll(ctx, tx, actor, entry, "", changes...)
}
