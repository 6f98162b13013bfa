package httpapi

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// fetchChunks serves chunks as one JSON body with a Content-Length, and returns what a gzip client reads.
func fetchChunks(t *testing.T, chunks ...string) (body string, wasCompressed bool) {
	t.Helper()
	handler, err := compressResponses(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Type", "application/json")
		w.Header().Set("Content-Length", strconv.Itoa(len(strings.Join(chunks, ""))))
		for _, chunk := range chunks {
			_, err := io.WriteString(w, chunk)
			assert.NoError(t, err)
		}
	}))
	require.NoError(t, err)
	server := httptest.NewServer(handler)
	defer server.Close()
	response, err := server.Client().Get(server.URL)
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return string(content), response.Uncompressed
}

func TestSmallBodyWithAContentLengthArrivesUncompressed(t *testing.T) {
	t.Parallel()

	body, wasCompressed := fetchChunks(t, `{"items":[]}`)

	assert.Equal(t, `{"items":[]}`, body)
	assert.False(t, wasCompressed)
}

func TestLargeBodyInSeveralWritesArrivesCompressed(t *testing.T) {
	t.Parallel()
	text := strings.Repeat("a", minCompressedBytes)

	body, wasCompressed := fetchChunks(t, `"`, text, `"`)

	assert.Equal(t, `"`+text+`"`, body)
	assert.True(t, wasCompressed)
}
