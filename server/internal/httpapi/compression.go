package httpapi

import (
	"compress/gzip"
	"fmt"
	"net/http"

	"github.com/klauspost/compress/gzhttp"
)

const minCompressedBytes = 16 << 10

// compressResponses gzips large JSON bodies only: an event stream must not be buffered, and a ZIP does not shrink.
func compressResponses(handler http.Handler) (http.Handler, error) {
	wrap, err := gzhttp.NewWrapper(
		gzhttp.ContentTypes([]string{"application/json"}), gzhttp.MinSize(minCompressedBytes),
		gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false),
	)
	if err != nil {
		return nil, fmt.Errorf("configure response compression: %w", err)
	}
	return wrap(handler), nil
}
