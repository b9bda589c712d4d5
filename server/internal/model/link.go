package model

// LinkState is why a share link opens nothing.
type LinkState string

// The states of a link that does not work.
const (
	LinkExpired LinkState = "expired"
	LinkRevoked LinkState = "revoked"
	LinkUnknown LinkState = "unknown"
)

// LinkError rejects a share link.
type LinkError struct {
	State LinkState
	// Language is that of the project, or "" when the link names none.
	Language Language
}

func (e *LinkError) Error() string { return "the share link is " + string(e.State) }
