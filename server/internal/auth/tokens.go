// Package auth creates and verifies credentials: tokens, sign-in codes and password hashes.
package auth

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"tramo/server/internal/clock"
)

// Tokens signs and hashes with one key per purpose, so that one kind of token never passes as another.
type Tokens struct {
	accessKey  []byte
	refreshKey []byte
	hashKey    []byte
	parser     *jwt.Parser
}

// RefreshClaims identifies a refresh token. Its successor has the next generation.
type RefreshClaims struct {
	SessionID  string
	Generation int
}

type claims struct {
	jwt.RegisteredClaims
	Generation int `json:"gen,omitempty"`
}

// NewTokens derives the keys from secret.
func NewTokens(secret string, clock clock.Clock) *Tokens {
	return &Tokens{
		accessKey:  computeHMAC([]byte(secret), "access"),
		refreshKey: computeHMAC([]byte(secret), "refresh"),
		hashKey:    computeHMAC([]byte(secret), "hash"),
		parser: jwt.NewParser(
			jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(clock.Now)),
	}
}

// SignAccessToken returns an access token of the session.
func (t *Tokens) SignAccessToken(sessionID string, expiresAt time.Time) (string, error) {
	return signToken(t.accessKey, sessionID, 0, expiresAt)
}

// ParseAccessToken returns the session id of a valid access token.
func (t *Tokens) ParseAccessToken(token string) (string, error) {
	parsed, err := t.parseToken(t.accessKey, token)
	return parsed.Subject, err
}

// SignRefreshToken returns a refresh token.
func (t *Tokens) SignRefreshToken(refresh RefreshClaims, expiresAt time.Time) (string, error) {
	return signToken(t.refreshKey, refresh.SessionID, refresh.Generation, expiresAt)
}

// ParseRefreshToken returns the claims of a valid refresh token.
func (t *Tokens) ParseRefreshToken(token string) (RefreshClaims, error) {
	parsed, err := t.parseToken(t.refreshKey, token)
	return RefreshClaims{SessionID: parsed.Subject, Generation: parsed.Generation}, err
}

// Hash returns a keyed hash, so that a copy of the database does not reveal even a six-digit code.
func (t *Tokens) Hash(text string) []byte {
	return computeHMAC(t.hashKey, text)
}

// GenerateSignInSecrets returns a link token of 128 random bits and a six-digit code.
func GenerateSignInSecrets() (token, code string, err error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", "", err
	}
	return rand.Text(), fmt.Sprintf("%06d", number), nil
}

func signToken(key []byte, sessionID string, generation int, expiresAt time.Time) (string, error) {
	registered := jwt.RegisteredClaims{Subject: sessionID, ExpiresAt: jwt.NewNumericDate(expiresAt)}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims{registered, generation}).SignedString(key)
}

func (t *Tokens) parseToken(key []byte, token string) (claims, error) {
	var parsed claims
	_, err := t.parser.ParseWithClaims(token, &parsed, func(*jwt.Token) (any, error) { return key, nil })
	return parsed, err
}

func computeHMAC(key []byte, text string) []byte {
	mac := hmac.New(sha256.New, key)
	mac.Write([]byte(text))
	return mac.Sum(nil)
}
