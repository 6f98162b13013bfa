package authenticator

import (
	"context"
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/sha256"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rostra/internal/database"
)

const aesKeyBytes = 32

// Cipher encrypts TOTP secrets with AES-256-GCM. A ciphertext is bound to its account's id.
type Cipher struct {
	aead cipher.AEAD
}

// NewCipher derives the key from serverSecret, so that it differs from the key that signs tokens.
func NewCipher(serverSecret string) (Cipher, error) {
	key, err := hkdf.Key(sha256.New, []byte(serverSecret), nil, "authenticator_secret", aesKeyBytes)
	if err != nil {
		return Cipher{}, err
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return Cipher{}, err
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	return Cipher{aead: aead}, err
}

func (c Cipher) encryptSecret(accountID uuid.UUID, secret string) []byte {
	return c.aead.Seal(nil, nil, []byte(secret), accountID[:])
}

func (c Cipher) decryptSecret(accountID uuid.UUID, encryptedSecret []byte) (secret string, ok bool) {
	plaintext, err := c.aead.Open(nil, nil, encryptedSecret, accountID[:])
	return string(plaintext), err == nil
}

// ReencryptSecrets moves the secrets that were encrypted under previousServerSecret to c's key.
// It returns the number of secrets that neither key decrypts.
func (c Cipher) ReencryptSecrets(ctx context.Context, db database.Querier, previousServerSecret string) (unreadableCount int, err error) {
	previous, err := NewCipher(previousServerSecret)
	if err != nil {
		return 0, err
	}
	type storedSecret struct {
		AccountID       uuid.UUID
		EncryptedSecret []byte
	}
	rows, err := database.QueryAll[storedSecret](ctx, db, `SELECT account_id, encrypted_secret FROM authenticators ORDER BY account_id`)
	if err != nil {
		return 0, fmt.Errorf("read authenticator secrets: %w", err)
	}
	batch := &pgx.Batch{}
	for _, row := range rows {
		if _, isCurrent := c.decryptSecret(row.AccountID, row.EncryptedSecret); isCurrent {
			continue
		}
		secret, ok := previous.decryptSecret(row.AccountID, row.EncryptedSecret)
		if !ok {
			unreadableCount++
			continue
		}
		// The second condition keeps a secret that another server stored meanwhile.
		batch.Queue(`UPDATE authenticators SET encrypted_secret = $3 WHERE account_id = $1 AND encrypted_secret = $2`,
			row.AccountID, row.EncryptedSecret, c.encryptSecret(row.AccountID, secret))
	}
	return unreadableCount, db.SendBatch(ctx, batch).Close()
}
