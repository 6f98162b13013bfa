package commonpasswords

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestTheListHas30000PasswordsOfAllowedLength(t *testing.T) {
	passwords, err := loadPasswords()
	require.NoError(t, err)

	allowedCount := 0
	for password := range passwords {
		if utf8.RuneCountInString(password) >= 10 {
			allowedCount++
		}
	}
	assert.Equal(t, 30_000, allowedCount)
}

func TestAPasswordIsFoundInAnyLetterCase(t *testing.T) {
	isCommon, err := Contains("QwertyUIOP")

	require.NoError(t, err)
	assert.True(t, isCommon)
}
