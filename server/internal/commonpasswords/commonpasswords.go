// Package commonpasswords recognizes the passwords that are most frequent in public breaches.
package commonpasswords

import (
	"bytes"
	"compress/gzip"
	_ "embed"
	"io"
	"strings"
	"sync"
)

// NOTICE.md gives the list's source and licence.
//
//go:embed passwords.txt.gz
var compressedList []byte

var loadPasswords = sync.OnceValues(func() (map[string]bool, error) {
	reader, err := gzip.NewReader(bytes.NewReader(compressedList))
	if err != nil {
		return nil, err
	}
	list, err := io.ReadAll(reader)
	passwords := map[string]bool{}
	for line := range strings.Lines(string(list)) {
		passwords[strings.TrimSuffix(line, "\n")] = true
	}
	return passwords, err
})

// Contains reports whether the list has password, in any letter case.
func Contains(password string) (bool, error) {
	passwords, err := loadPasswords()
	return passwords[strings.ToLower(password)], err
}
