package marks

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

const (
	// inSection matches the rows of institution $1, academic year $2 and section $3.
	inSection = `(institution_id, academic_year, section_id) = ($1, $2, $3)`
	// inSheet also matches term $4, exam $5 and subject $6. sheetKey.listArguments returns the values.
	inSheet = inSection + ` AND (lower(term), lower(exam), lower(subject)) = (lower($4), lower($5), lower($6))`
)

// RebuildResults recomputes the exam_results rows of sectionIDs in academicYear from mark_records.
func RebuildResults(ctx context.Context, tx pgx.Tx, institutionID uuid.UUID, academicYear string, sectionIDs []uuid.UUID) error {
	batch := &pgx.Batch{}
	for _, sectionID := range sectionIDs {
		queueRebuild(batch, inSection, institutionID, academicYear, sectionID)
	}
	return tx.SendBatch(ctx, batch).Close()
}

// queueRebuild recomputes the exam_results rows that match condition, which is inSection or inSheet.
func queueRebuild(batch *pgx.Batch, condition string, arguments ...any) {
	batch.Queue(`DELETE FROM exam_results WHERE `+condition, arguments...)
	batch.Queue(`
		INSERT INTO exam_results (institution_id, academic_year, section_id, term, exam, subject, mark_count, total_marks, total_max_marks,
			highest_percentage, lowest_percentage, band_counts, first_entered_at)
		SELECT $1, $2, $3, min(term), min(exam), min(subject), count(*), sum(marks), sum(max_marks), max(percentage), min(percentage),
			ARRAY[
				count(*) FILTER (WHERE band = 0), count(*) FILTER (WHERE band = 1), count(*) FILTER (WHERE band = 2),
				count(*) FILTER (WHERE band = 3), count(*) FILTER (WHERE band = 4)
			], min(created_at)
		FROM (
			-- OFFSET 0 computes each percentage once, and not once per aggregate.
			SELECT *, compute_mark_percentage(marks, max_marks) AS percentage FROM mark_records WHERE `+condition+` OFFSET 0
		) AS records, width_bucket(percentage, '{40,60,75,90}'::float8[]) AS band
		GROUP BY lower(term), lower(exam), lower(subject)`, arguments...)
}
