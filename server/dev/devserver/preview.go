package main

import (
	"io/fs"
	"net/http"
	"strings"
)

// newPreviewHandler serves an exported single-page app: a path that names no file gets index.html.
func newPreviewHandler(files fs.FS) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, request *http.Request) {
		name := strings.TrimPrefix(request.URL.Path, "/")
		if info, err := fs.Stat(files, name); err != nil || info.IsDir() {
			name = "index.html"
		}
		http.ServeFileFS(w, request, files, name)
	})
}
