package fees

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/api"
	"rostra/internal/audit"
	"rostra/internal/database"
	"rostra/internal/problem"
	"rostra/internal/session"
)

// selectAccounts returns the years in which the student had a section or has a receipt. A student
// whose dates lie outside every academic year gets the current one, so that they can still pay.
const selectAccounts = `
	WITH balances AS (
		SELECT * FROM student_balances WHERE institution_id = $1 AND student_id = $2
	), payments_without_section AS (
		SELECT academic_year, coalesce(sum(amount) FILTER (WHERE voided_at IS NULL), 0) AS paid
		FROM fee_collections
		WHERE institution_id = $1 AND student_id = $2 AND academic_year NOT IN (SELECT academic_year FROM balances)
		GROUP BY academic_year
	)
	SELECT years.name AS academic_year, coalesce(fee, 0) AS fee, coalesce(concession, 0) AS concession,
		coalesce(concessions.reason, '') AS concession_reason, coalesce(concessions.version, 1) AS version,
		coalesce(fee - concession, 0) AS net_fee,
		coalesce(balances.paid, payments.paid, 0) AS paid, coalesce(balance, -payments.paid, 0) AS balance
	FROM academic_years AS years
	LEFT JOIN balances ON balances.academic_year = years.name
	LEFT JOIN payments_without_section AS payments ON payments.academic_year = years.name
	LEFT JOIN concessions ON concessions.institution_id = $1 AND concessions.student_id = $2 AND concessions.academic_year = balances.academic_year
	WHERE years.institution_id = $1 AND (
		balances.academic_year IS NOT NULL OR payments.academic_year IS NOT NULL
		OR (years.name = $3 AND NOT EXISTS (SELECT FROM balances))
	)
	ORDER BY years.start_date DESC`

// GetStudentFees returns a student's account for each academic year and all their receipts.
func (h Handler) GetStudentFees(ctx context.Context, request api.GetStudentFeesRequestObject) (api.GetStudentFeesResponseObject, error) {
	actor := session.GetActor(ctx)
	fees, err := getAccounts(ctx, h.DB, actor, request.ID)
	if err != nil {
		return nil, err
	}
	fees.Items, err = database.QueryAll[api.FeeCollection](ctx, h.DB,
		selectReceipts+` AND receipts.student_id = $2 ORDER BY date DESC, length(receipt_no) DESC, receipt_no DESC`, actor.InstitutionID, request.ID)
	return api.GetStudentFees200JSONResponse(fees), err
}

// SetConcession replaces a student's concession for one academic year.
func (h Handler) SetConcession(ctx context.Context, request api.SetConcessionRequestObject) (api.SetConcessionResponseObject, error) {
	actor, body := session.GetActor(ctx), request.Body
	if err := problem.CheckTwoDecimals("amount", body.Amount); err != nil {
		return nil, err
	}
	account, err := database.InTransaction(ctx, h.DB, func(tx pgx.Tx) (api.FeeAccount, error) {
		if err := database.LockID(ctx, tx, request.ID); err != nil {
			return api.FeeAccount{}, err
		}
		before, err := getAccount(ctx, tx, actor, request.ID, body.AcademicYear)
		if err != nil {
			return api.FeeAccount{}, err
		}
		if err := problem.CheckVersion(body.Version, before.Version); err != nil {
			return api.FeeAccount{}, err
		}
		if body.Amount.GreaterThan(before.Fee) {
			return api.FeeAccount{}, problem.InvalidField("concession_exceeds_fee", "amount", fmt.Sprintf("%s exceeds the fee of %s", body.Amount, before.Fee))
		}
		_, err = tx.Exec(ctx, `
			INSERT INTO concessions (institution_id, academic_year, student_id, amount, reason, version)
			VALUES ($1, $2, $3, $4, CASE WHEN $4::numeric > 0 THEN coalesce(btrim($5), '') ELSE '' END, $6)
			ON CONFLICT (institution_id, academic_year, student_id)
			DO UPDATE SET amount = excluded.amount, reason = excluded.reason, version = excluded.version`,
			actor.InstitutionID, before.AcademicYear, request.ID, body.Amount, body.Reason, before.Version+1)
		if err != nil {
			return api.FeeAccount{}, err
		}
		after, err := getAccount(ctx, tx, actor, request.ID, &before.AcademicYear)
		if err != nil {
			return api.FeeAccount{}, err
		}
		return after.FeeAccount, audit.Record(ctx, tx, actor, audit.Entry{
			Topic: api.TopicFees, Action: "concession.updated", RecordID: request.ID, RecordLabel: after.StudentName + ", " + after.AcademicYear,
			StudentID: &request.ID, Before: before.FeeAccount, After: after.FeeAccount,
		})
	})
	return api.SetConcession200JSONResponse(account), err
}

// getAccounts returns the student and their accounts, without receipts.
func getAccounts(ctx context.Context, db database.Querier, actor session.Actor, studentID uuid.UUID) (api.StudentFees, error) {
	fees, err := database.QueryOne[api.StudentFees](ctx, db,
		`SELECT id AS student_id, name AS student_name, admission_no FROM students WHERE institution_id = $1 AND id = $2`, actor.InstitutionID, studentID)
	if err != nil {
		return fees, err
	}
	fees.Accounts, err = database.QueryAll[api.FeeAccount](ctx, db, selectAccounts, actor.InstitutionID, studentID, actor.AcademicYear)
	return fees, err
}

type studentAccount struct {
	api.FeeAccount
	StudentName string
}

// getAccount returns the student's account for academicYear, or their latest one when it is nil.
func getAccount(ctx context.Context, db database.Querier, actor session.Actor, studentID uuid.UUID, academicYear *string) (studentAccount, error) {
	fees, err := getAccounts(ctx, db, actor, studentID)
	if err != nil {
		return studentAccount{}, err
	}
	index := slices.IndexFunc(fees.Accounts, func(account api.FeeAccount) bool {
		return academicYear == nil || account.AcademicYear == *academicYear
	})
	if index < 0 {
		return studentAccount{}, errUnknownYear
	}
	return studentAccount{FeeAccount: fees.Accounts[index], StudentName: fees.StudentName}, nil
}
