package service

import (
	"encoding/base64"
	"encoding/json"
)

// encodeCursor needs no signature: a cursor holds a position and grants no access.
func encodeCursor(cursor any) (string, error) {
	encoded, err := json.Marshal(cursor)
	return base64.RawURLEncoding.EncodeToString(encoded), err
}

func decodeCursor[T any](text string) (cursor T, isValid bool) {
	encoded, err := base64.RawURLEncoding.DecodeString(text)
	isValid = err == nil && json.Unmarshal(encoded, &cursor) == nil
	return cursor, isValid
}
