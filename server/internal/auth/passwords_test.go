package auth

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
)

// bcrypt reports a mismatch only after it has done the full work; a malformed hash returns at once.
func TestDecoyHashIsComparedInFull(t *testing.T) {
	t.Parallel()

	err := bcrypt.CompareHashAndPassword([]byte(formatDecoyHash(bcrypt.MinCost)), []byte("any password"))

	assert.ErrorIs(t, err, bcrypt.ErrMismatchedHashAndPassword)
}

func TestPasswordWithBytesBeyondTheLimitDoesNotMatch(t *testing.T) {
	t.Parallel()
	password := strings.Repeat("a", maxPasswordBytes)
	hash, err := Handler{BcryptCost: bcrypt.MinCost}.hashPassword(password)
	require.NoError(t, err)

	assert.False(t, matchesPassword(hash, password+"b"))
}
