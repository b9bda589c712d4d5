package auth

import (
	"crypto/hmac"
	"encoding/base64"

	"github.com/google/uuid"
)

// A token is short, since a spreadsheet formula holds a URL of at most 255 characters.
const shareSignatureBytes = 16

var shareEncoding = base64.RawURLEncoding.Strict()

// SignShareToken returns the token of the links of a deliverable: its id and a 128-bit HMAC.
// Expiry and revocation are stored with the deliverable, so the token never changes.
func SignShareToken(secret, deliverableID string) string {
	id := uuid.MustParse(deliverableID)
	signature := computeHMAC([]byte(secret), "share:"+deliverableID)[:shareSignatureBytes]
	return shareEncoding.EncodeToString(append(id[:], signature...))
}

// ParseShareToken returns the id of the deliverable, or false for a token that secret did not sign.
func ParseShareToken(secret, token string) (deliverableID string, ok bool) {
	decoded, err := shareEncoding.DecodeString(token)
	if err != nil || len(decoded) != len(uuid.Nil)+shareSignatureBytes {
		return "", false
	}
	deliverableID = uuid.UUID(decoded).String()
	return deliverableID, hmac.Equal([]byte(token), []byte(SignShareToken(secret, deliverableID)))
}
