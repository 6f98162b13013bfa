package reports_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/internal/apitest"
	"rostra/internal/database"
)

func addOwingStudents(college *apitest.College, studentCount int) {
	college.Exec(`INSERT INTO section_fees VALUES ($1, '2026-27', $2, 1000)`, college.ID, college.SectionID)
	college.Exec(`
		WITH added AS (
			INSERT INTO students (institution_id, id, admission_no, name, section_id, admission_date)
			SELECT $1, gen_random_uuid(), number::text, 'Diya Menon', $2, '2026-06-01' FROM generate_series(1, $3) AS number
			RETURNING id
		)
		INSERT INTO section_memberships (institution_id, student_id, section_id, from_date) SELECT $1, id, $2, '2026-06-01' FROM added`,
		college.ID, college.SectionID, studentCount)
}

func TestRefreshReadsFewRowsPerStudentOfAnInstitutionWithoutStatistics(t *testing.T) {
	t.Parallel()
	const studentCount = 600
	analyzed := apitest.NewCollege(t)
	addOwingStudents(analyzed, studentCount)
	analyzed.Exec(`ANALYZE section_memberships, outstanding_balances`)
	college := analyzed.AddCollege()
	addOwingStudents(college, studentCount)

	readCount, err := database.InTransaction(t.Context(), college.DB, func(tx pgx.Tx) (int, error) {
		const selectReadCount = `
			SELECT sum(seq_tup_read + idx_tup_fetch) FROM pg_stat_xact_user_tables WHERE relname IN ('section_memberships', 'outstanding_balances')`
		before, err := database.QueryValue[int](t.Context(), tx, selectReadCount)
		require.NoError(t, err)
		_, err = tx.Exec(t.Context(), `SELECT refresh_outstanding_balances($1, array_agg(id)) FROM students WHERE institution_id = $1`, college.ID)
		require.NoError(t, err)
		after, err := database.QueryValue[int](t.Context(), tx, selectReadCount)
		return after - before, err
	})

	require.NoError(t, err)
	assert.Less(t, readCount, 10*studentCount)
}
