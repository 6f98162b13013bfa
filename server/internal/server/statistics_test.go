package server_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/internal/apitest"
	"rostra/internal/database"
)

// Migration 038 gives the reason. A new table sets the parameter in its CREATE TABLE.
func TestEveryTableOfAnInstitutionIsAnalyzedWhateverItsSize(t *testing.T) {
	t.Parallel()
	college := apitest.NewCollege(t)

	tablesWithoutParameter, err := database.QueryValues[string](t.Context(), college.DB, `
		SELECT relname::text FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
		WHERE relkind = 'r' AND attname = 'institution_id' AND 'autovacuum_analyze_scale_factor=0' <> ALL (coalesce(reloptions, '{}'))`)

	require.NoError(t, err)
	assert.Empty(t, tablesWithoutParameter)
}
