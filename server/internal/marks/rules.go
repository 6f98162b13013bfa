package marks

import (
	"cmp"
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"rostra/internal/database"
	"rostra/internal/optional"
	"rostra/internal/problem"
	"rostra/internal/session"
)

// auditFields is a mark as the audit log shows it.
type auditFields struct {
	Term     string          `json:"term"`
	Exam     string          `json:"exam"`
	Subject  string          `json:"subject"`
	Marks    decimal.Decimal `json:"marks"`
	MaxMarks decimal.Decimal `json:"maxMarks"`
}

// lockMarks serializes the institution's writes of marks, so that exam_results is rebuilt from current rows.
func lockMarks(ctx context.Context, tx pgx.Tx, actor session.Actor) error {
	return database.LockID(ctx, tx, actor.InstitutionID)
}

// checkMarks validates a mark. marksField is the path of marks in the request.
func checkMarks(marksField string, marks, maxMarks decimal.Decimal) error {
	if err := cmp.Or(problem.CheckTwoDecimals(marksField, marks), problem.CheckTwoDecimals("maxMarks", maxMarks)); err != nil {
		return err
	}
	if marks.GreaterThan(maxMarks) {
		return problem.InvalidField("marks_out_of_range", marksField, "must not exceed maxMarks "+maxMarks.String())
	}
	return nil
}

func getAcademicYear(actor session.Actor, requested *string) string {
	return optional.GetOr(requested, actor.AcademicYear)
}
