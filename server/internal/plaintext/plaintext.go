// Package plaintext brings typed text into the form in which it is stored and compared.
package plaintext

import "strings"

// CollapseSpaces trims text and replaces each inner run of white space with one space.
func CollapseSpaces(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

// NormalizeEmail removes the case and the surrounding white space of an account's email.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}
