package paging_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rostra/internal/paging"
)

type nameKey struct{ Name string }

func buildKey(name string) nameKey { return nameKey{Name: name} }

func TestNoParametersSelectTheFirstFiftyRows(t *testing.T) {
	page, err := paging.Parse[nameKey](nil, nil)

	require.NoError(t, err)
	assert.Equal(t, paging.Page[nameKey]{Limit: 50}, page)
}

func TestTheCursorContinuesAfterTheLastReturnedRow(t *testing.T) {
	rows, cursor := paging.Trim(paging.Page[nameKey]{Limit: 2}, []string{"Asha", "Zoë", "Zubin"}, buildKey)
	nextPage, err := paging.Parse[nameKey](nil, cursor)

	require.NoError(t, err)
	assert.Equal(t, []string{"Asha", "Zoë"}, rows)
	assert.Equal(t, &nameKey{Name: "Zoë"}, nextPage.After)
}

func TestAFullLastPageHasNoCursor(t *testing.T) {
	rows, cursor := paging.Trim(paging.Page[nameKey]{Limit: 2}, []string{"Asha", "Zoë"}, buildKey)

	assert.Len(t, rows, 2)
	assert.Nil(t, cursor)
}

func TestAMalformedCursorIsRefused(t *testing.T) {
	const encodedArray = "WzFd"
	for _, cursor := range []string{"not base64!", "bm90IGpzb24", encodedArray} {
		_, err := paging.Parse[nameKey](nil, &cursor)
		assert.ErrorContains(t, err, "invalid_cursor", cursor)
	}
}
