package server_test

import (
	"compress/gzip"
	"io"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/api"
	"rostra/dev/demo"
	"rostra/internal/calendar"
	"rostra/internal/database"
	"rostra/internal/database/databasetest"
)

// forEachRelease runs test on a server whose database is a release's dump, not yet migrated.
func forEachRelease(t *testing.T, test func(t *testing.T, f fixture)) {
	dumpPaths, err := filepath.Glob("testdata/releases/*.sql.gz")
	require.NoError(t, err)
	require.NotEmpty(t, dumpPaths)
	for _, dumpPath := range dumpPaths {
		t.Run(filepath.Base(dumpPath), func(t *testing.T) {
			test(t, startFixture(t, seed{DatabaseURL: restoreDump(t, dumpPath)}))
		})
	}
}

func restoreDump(t *testing.T, dumpPath string) (databaseURL string) {
	file, err := os.Open(dumpPath)
	require.NoError(t, err)
	defer file.Close()
	reader, err := gzip.NewReader(file)
	require.NoError(t, err)
	statements, err := io.ReadAll(reader)
	require.NoError(t, err)

	databaseURL = databasetest.CreateEmpty(t)
	conn, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	defer conn.Close(t.Context())
	_, err = conn.Exec(t.Context(), string(statements))
	require.NoError(t, err)
	return databaseURL
}

// loadCollege reads the ids that buildRequest needs from the only college in the database.
func (f fixture) loadCollege() *demo.College {
	loadMember := func(role api.Role) demo.Member {
		member, err := database.QueryOne[demo.Member](f.t.Context(), f.DB, `SELECT id, email FROM staff WHERE email = $1`, demo.FormatLoginEmail(role))
		require.NoError(f.t, err)
		return member
	}
	college := &demo.College{
		Admin: loadMember(api.RoleAdmin), Faculty: loadMember(api.RoleFaculty), HR: loadMember(api.RoleHr), Management: loadMember(api.RoleManagement),
		Today: calendar.DateOf(f.Now()),
	}
	var err error
	college.ID, err = database.QueryValue[uuid.UUID](f.t.Context(), f.DB, `SELECT id FROM institutions`)
	require.NoError(f.t, err)
	college.Sections, err = database.QueryAll[demo.Section](f.t.Context(), f.DB, `
		SELECT id, department_id FROM sections WHERE id IN (SELECT section_id FROM section_faculty WHERE staff_id = $1)`, college.Faculty.ID)
	require.NoError(f.t, err)
	return college
}

func TestAReleasedDatabaseKeepsItsRowsThroughAllMigrations(t *testing.T) {
	t.Parallel()
	forEachRelease(t, func(t *testing.T, f fixture) {
		rowCounts := map[string]int{}
		for table := range f.hashTables() {
			rowCounts[table] = f.CountRows(table)
		}
		// A migration merges this rollup's rows by date. The next test checks its totals.
		delete(rowCounts, "collection_day_totals")

		require.NoError(t, database.Migrate(t.Context(), f.DB))

		for table, rowCount := range rowCounts {
			assert.GreaterOrEqual(t, f.CountRows(table), rowCount, table)
		}
	})
}

func TestAReleasedDatabasesCollectionTotalsEqualItsReceiptsAfterAllMigrations(t *testing.T) {
	t.Parallel()
	forEachRelease(t, func(t *testing.T, f fixture) {
		require.NoError(t, database.Migrate(t.Context(), f.DB))

		assert.Zero(t, f.CountRows(`(
			SELECT date, sum(amount), count(*) FROM fee_collections WHERE voided_at IS NULL GROUP BY date
			EXCEPT SELECT date, amount, receipt_count FROM collection_day_totals
		) AS differences`))
	})
}

func TestAReleasedDatabasesRollupsEqualItsEntriesAfterAllMigrations(t *testing.T) {
	t.Parallel()
	forEachRelease(t, func(t *testing.T, f fixture) {
		require.NoError(t, database.Migrate(t.Context(), f.DB))

		assert.Zero(t, f.CountRows(`(
			SELECT student_id, section_id, date, count(*) AS entry_count, count(*) FILTER (WHERE status <> 'absent') AS attended_count
			FROM attendance_entries JOIN attendance_sessions ON id = session_id GROUP BY student_id, section_id, date
		) AS recount LEFT JOIN attendance_bitmaps USING (student_id, section_id)
		WHERE (entry_count, attended_count) IS DISTINCT FROM
			(count_attendance_bits(entry_bits, bits_from, date, date), count_attendance_bits(attended_bits, bits_from, date, date))`))
		assert.Equal(t, 1, f.CountRows(`(SELECT sum(bit_count(entry_days)) AS entry_count FROM attendance_months) AS packed
			WHERE entry_count = (SELECT count(*) FROM attendance_entries)`))
	})
}

func TestAReleasedDatabasesAbsencesEqualItsEntriesAfterAllMigrations(t *testing.T) {
	t.Parallel()
	forEachRelease(t, func(t *testing.T, f fixture) {
		require.NoError(t, database.Migrate(t.Context(), f.DB))

		absenceCount := f.CountRows(`attendance_entries WHERE status = 'absent'`)
		require.Positive(t, absenceCount)
		assert.Equal(t, absenceCount, f.CountRows(`attendance_entries AS entries
			JOIN attendance_sessions ON id = session_id JOIN attendance_absences USING (date, student_id, section_id)
			WHERE period_bits & (1 << period) <> 0`))
	})
}

func TestAReleasedDatabaseServesEveryReadAfterAllMigrations(t *testing.T) {
	t.Parallel()
	forEachRelease(t, func(t *testing.T, f fixture) {
		require.NoError(t, database.Migrate(t.Context(), f.DB))
		f.Own = f.loadCollege()

		for _, operation := range listOperations(t) {
			if operation.Method == http.MethodGet {
				read := f.buildRequest(operation)
				assert.Equal(t, "200 success", describeResponse(f.sendAllowed(f.signInSender(read), read)), operation.ID)
			}
		}
	})
}

// An earlier release's replica keeps serving during an upgrade, and its department list locks the tables in this order.
func TestAnUpgradeDoesNotDeadlockWithAReadOfDepartmentsAndThenSections(t *testing.T) {
	t.Parallel()
	pool, err := database.Open(t.Context(), restoreDump(t, "testdata/releases/1.0.0.sql.gz"))
	require.NoError(t, err)
	defer pool.Close()
	migrationResult := make(chan error, 1)

	readErr := pgx.BeginFunc(t.Context(), pool, func(tx pgx.Tx) error {
		_, err := tx.Exec(t.Context(), `SELECT FROM departments`)
		require.NoError(t, err)
		go func() { migrationResult <- database.Migrate(t.Context(), pool) }()
		require.Eventually(t, func() bool {
			isBlocked, _ := database.QueryValue[bool](t.Context(), pool, `
				SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation')`)
			return isBlocked
		}, time.Minute, 10*time.Millisecond)
		_, err = tx.Exec(t.Context(), `SELECT FROM sections`)
		return err
	})

	assert.NoError(t, readErr)
	assert.NoError(t, <-migrationResult)
}
