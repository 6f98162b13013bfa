package reports_test

import (
	"math/rand/v2"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/internal/apitest"
)

// selectStaleBalances is a FROM clause of the students whose rollup row differs from a recount.
const selectStaleBalances = `outstanding_balances AS stored FULL JOIN (
	SELECT student_id, sum(balance) AS balance FROM student_balances AS balances, institutions
	WHERE balance > 0 AND balances.academic_year <= institutions.academic_year GROUP BY student_id
) AS recounted USING (student_id) WHERE stored.balance IS DISTINCT FROM recounted.balance`

func TestOutstandingBalancesEqualARecountAfterEveryWrite(t *testing.T) {
	t.Parallel()
	college, random := apitest.NewCollege(t), rand.New(rand.NewPCG(1, 0))
	college.Exec(`INSERT INTO academic_years VALUES ($1, '2027-28', '2027-06-21', '2028-05-31')`, college.ID)
	sectionIDs := []uuid.UUID{college.SectionID, college.AddSection("B.Com", 1, "A")}
	studentIDs := []uuid.UUID{college.AddStudent("Diya Menon"), college.AddStudent("Aarav Shah"), college.AddStudentTo(sectionIDs[1], "Zoë Núñez", "2027-06-20")}
	writes := []string{
		`INSERT INTO section_fees SELECT institution, year, section, number * 50 FROM input
		ON CONFLICT (institution_id, academic_year, section_id) DO UPDATE SET amount = excluded.amount`,
		`INSERT INTO concessions SELECT institution, year, student, number * 10 FROM input
		ON CONFLICT (institution_id, academic_year, student_id) DO UPDATE SET amount = excluded.amount`,
		`INSERT INTO fee_collections (institution_id, id, student_id, academic_year, amount, date, mode, receipt_no, collected_by, created_at)
		SELECT institution, gen_random_uuid(), student, year, number * 10, '2026-06-02', 'cash', gen_random_uuid(), collector, now() FROM input`,
		`UPDATE fee_collections SET academic_year = year FROM input WHERE student_id = student`,
		`UPDATE fee_collections SET voided_at = now() FROM input WHERE student_id = student AND academic_year = year`,
		`UPDATE section_memberships SET section_id = section FROM input WHERE student_id = student`,
		`UPDATE academic_years SET start_date = date '2027-06-20' + number FROM input WHERE name = '2027-28'`,
		`UPDATE academic_years SET end_date = date '2027-06-20' - number % 2 FROM input WHERE name = '2026-27'`,
		`UPDATE institutions SET academic_year = year FROM input`,
	}

	for range 150 {
		write := writes[random.IntN(len(writes))]
		college.Exec(`
			WITH input (institution, collector, year, section, student, number) AS (VALUES ($1::uuid, $2::uuid, $3::text, $4::uuid, $5::uuid, $6::integer))
			`+write, college.ID, college.Admin.ID, []string{"2026-27", "2027-28"}[random.IntN(2)],
			sectionIDs[random.IntN(len(sectionIDs))], studentIDs[random.IntN(len(studentIDs))], 1+random.IntN(40))

		require.Zero(t, college.CountRows(selectStaleBalances), write)
	}
}

func TestBalanceIncludesAPaymentMadeDuringAFeeChange(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	studentID := college.AddStudent("Diya Menon")
	setFee(college, "2026-27", 1000)
	feeChange, err := college.DB.Begin(t.Context())
	require.NoError(t, err)
	_, err = feeChange.Exec(t.Context(), `UPDATE section_fees SET amount = 3000`)
	require.NoError(t, err)

	addReceipt(college, studentID, "1000", "2026-06-02", "cash")
	require.NoError(t, feeChange.Commit(t.Context()))

	assert.Equal(t, "2000", apitest.Decode[api.OutstandingBalancePage](college.Admin.Get("/reports/balances")).Total.String())
}

func TestBalanceSurvivesRenamingTheYear(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)
	setFee(college, "2026-27", 1000)
	addReceipt(college, college.AddStudent("Diya Menon"), "400", "2026-06-02", "cash")

	college.Exec(`UPDATE academic_years SET name = 'Year 1'`)

	assert.Equal(t, "600", apitest.Decode[api.OutstandingBalancePage](college.Admin.Get("/reports/balances")).Total.String())
}
